import { setTimeout as pause } from "node:timers/promises"
import { expectAccessible } from "./support/access"
import { button, clipboardOf, shown, signInAs, storedBy } from "./support/app"
import { chooseFile, fillIn, input, submitSheet } from "./support/forms"
import { client, ok, PASSWORD, signIn } from "./support/server"
import { slipPicture } from "./support/slip"
import { expect, test } from "./support/test"

const OWNERS_ONLY = "Settings are for the shop owner"

test("acceptance 11, role limit: a staff member who opens Settings sees it blocked", async ({
  page,
}) => {
  await signInAs(page, "staff@demo.test")
  await page.getByRole("tab", { name: "Settings" }).click()
  await expect(shown(page, OWNERS_ONLY)).toBeVisible()
  await expect(page.getByRole("button")).toHaveText([
    /Open on another phone/,
    /Change password/,
    /Sign out/,
  ])
  await expectAccessible(page)

  for (const path of ["/settings/payment-methods/new", "/products/import"]) {
    await page.goto(`/app${path}`)
    await expect(shown(page, OWNERS_ONLY)).toBeVisible()
    await expect(page).toHaveURL(/\/app\/settings$/)
  }
  await button(page, "Sign out").click()
  await expect(button(page, "Sign in")).toBeVisible()
})

test("a member changes their password and stays signed in, however late the answer", async ({
  page,
  shop,
}) => {
  const staff = await shop.hire()
  await signInAs(page, staff.member.email, "/settings")
  await button(page, "Change password").click()
  await fillIn(page, {
    "Current password": "wrong-password",
    "New password": "another-password",
  })
  await button(page, "Save").click()
  await expect(shown(page, "This is not your current password")).toBeVisible()
  await expectAccessible(page)

  // The old session ends, and the app hears of it, before the new one arrives.
  await page.route("**/auth/password", async (route) => {
    const response = await route.fetch()
    await pause(1500)
    await route.fulfill({ response })
  })
  await submitSheet(page, { "Current password": PASSWORD })
  await expect(shown(page, "Password changed")).toBeVisible()
  await expect(button(page, "Change password")).toBeVisible()
  await page.getByRole("tab", { name: "Customers" }).click()
  await expect(shown(page, "No customers yet")).toBeVisible()
  expect((await staff.get("/me")).status).toBe(401)
  await signIn(staff.member.email, "another-password")
})

test("the owner edits the shop's profile and the limit on unpaid orders", async ({
  page,
  shop,
}) => {
  await signInAs(page, shop.email, "/settings")
  await expect(shown(page, "Next step: add or import products")).toBeVisible()
  await expectAccessible(page)
  await button(page, "Time limit on unpaid orders, No limit").click()
  await page.getByRole("radio", { name: "3 days" }).click()
  await expectAccessible(page)
  await submitSheet(page, {})
  await expect(button(page, /unpaid orders, 3 days/)).toBeVisible()

  await button(page, /^Shop profile/).click()
  await chooseFile(
    page,
    "Choose picture",
    "logo.png",
    await slipPicture("navy"),
  )
  await expect(button(page, "Remove")).toBeVisible()
  await fillIn(page, { "Shop name": "ร้านมะลิ" })
  await page.getByRole("radio", { name: "ไทย" }).click()
  const pick = async (field, search, choice) => {
    await button(page, field).click()
    await fillIn(page, { Search: search })
    await page.getByRole("radio", { name: choice, exact: true }).click()
  }
  await pick("Country, Thailand", " singa", "Singapore")
  await pick("Time zone, Asia/Bangkok", "Singapore", "Asia/Singapore")
  await pick("Currency, Thai Baht (THB)", "sgd", "Singapore Dollar (SGD)")
  await expectAccessible(page)
  await button(page, "Save").click()
  await expect(shown(page, /^The currency is fixed/)).toBeVisible()
  await button(page, "Back").click()
  await button(page, "Keep editing").click()
  await expect(input(page, "Shop name")).toHaveValue("ร้านมะลิ")

  await pick(/^Currency, Singapore/, "baht", "Thai Baht (THB)")
  await button(page, "Save").click()
  await expect(button(page, "Shop profile, ร้านมะลิ")).toBeVisible()
  expect(await ok(shop.owner.get("/shop"))).toMatchObject({
    logo_url: expect.stringMatching(/^\/images\//),
    language: "th",
    country: "SG",
    time_zone: "Asia/Singapore",
    unpaid_limit_minutes: 3 * 24 * 60,
  })
})

test("the owner adds staff, sets their password and removes them", async ({
  page,
  shop,
}) => {
  const email = `nok-${shop.email}`
  await signInAs(page, shop.email, "/settings/staff")
  await expect(shown(page, "No staff yet")).toBeVisible()
  await button(page, "Add staff").click()
  await fillIn(page, { Name: "Nok", Email: shop.email, Password: PASSWORD })
  await button(page, "Save").click()
  await expect(shown(page, "This email already has an account")).toBeVisible()
  await expectAccessible(page)
  await submitSheet(page, { Email: email })
  await signIn(email)
  await expectAccessible(page)

  await button(page, "Set password, Nok").click()
  await expectAccessible(page)
  await submitSheet(page, { "New password": "a-new-password" }, "Set password")
  const nok = await signIn(email, "a-new-password")

  await button(page, "Remove, Nok").click()
  await submitSheet(page, {}, "Remove")
  await expect(shown(page, "No staff yet")).toBeVisible()
  expect((await nok.get("/me")).status).toBe(401)
})

test("a storefront key is shown once, copied and revoked", async ({
  page,
  shop,
}) => {
  await signInAs(page, shop.email, "/settings/storefront-keys")
  await button(page, "New key").click()
  await fillIn(page, { Name: "Website" })
  await button(page, "Create key").click()
  await button(page, "Copy key").click()
  await expect(shown(page, "Key copied")).toBeVisible()
  const key = await clipboardOf(page)
  await expect(shown(page, key)).toBeVisible()
  await expectAccessible(page)
  expect((await client(key).get("/storefront/products")).status).toBe(200)

  await button(page, "Done").click()
  await expect.poll(() => storedBy(page)).toContain("Website")
  expect((await storedBy(page)) + (await page.content())).not.toContain(key)
  await expectAccessible(page)

  await button(page, "Revoke, Website").click()
  await submitSheet(page, {}, "Revoke")
  await expect(shown(page, "No keys yet")).toBeVisible()
  expect((await client(key).get("/storefront/products")).status).toBe(401)
})
