import { expectAccessible } from "./support/access"
import { button, cutOff, shown, signInAs, storedBy } from "./support/app"
import { submitSheet } from "./support/forms"
import { ADDRESS, ok } from "./support/server"
import { expect, test } from "./support/test"

const SOMCHAI = {
  name: "สมชาย รักไทย",
  phone: "0899990000",
  email: "somchai@example.com",
}

const rows = (page) => button(page, /, 0\d\d \d{3} \d{4}/)

test("customers are found by name, phone or email, with addresses and orders", async ({
  page,
  shop,
}) => {
  await signInAs(page, shop.email, "/customers")
  await expect(shown(page, "No customers yet")).toBeVisible()
  const shirt = await shop.product(9)
  await shop.place([[shirt, 1]])
  await shop.place([[shirt, 1]], { customer: SOMCHAI })
  const address = { ...ADDRESS, line1: "7 Gift Lane", recipient_name: "Noi" }
  await shop.place([[shirt, 2]], { customer: SOMCHAI, address })
  await expect(rows(page)).toHaveCount(2)
  await expectAccessible(page)

  await page.getByRole("searchbox").fill("nobody")
  await button(page, "Show all customers").click()
  for (const [typed, found] of [
    ["malee", /Malee Test/],
    ["089-999", /สมชาย/],
    ["+66812345678", /Malee Test/],
    ["SOMCHAI@", /สมชาย/],
  ]) {
    await page.getByRole("searchbox").fill(typed)
    await expect(rows(page)).toHaveText([found])
  }

  await rows(page).click()
  await expect(shown(page, SOMCHAI.email)).toBeVisible()
  await expect(shown(page, /^7 Gift Lane/)).toBeVisible()
  await expect(shown(page, /^99\/1 ซอยทดสอบ 3/)).toBeVisible()
  await expect(button(page, /^#\d+,/)).toHaveText([/#3/, /#2/])
  await expect(button(page, "Delete customer")).toHaveCount(0)
  await expect(shown(page, /has orders cannot be deleted/)).toBeVisible()
  await expectAccessible(page)

  await button(page, "Edit address, 7 Gift Lane").click()
  await submitSheet(page, { Postcode: "10111" })
  await expect(shown(page, /10111$/)).toBeVisible()
  await button(page, "Remove address, 7 Gift Lane").click()
  await submitSheet(page, {}, "Delete")
  await expect(shown(page, /^7 Gift Lane/)).toHaveCount(0)
})

test("editing a contact names the owner of a duplicate phone, and asks before losing text", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(9)
  await shop.place([[shirt, 1]])
  await shop.place([[shirt, 1]], { customer: SOMCHAI })
  const staff = await shop.hire()
  await signInAs(page, staff.member.email, "/customers")
  await button(page, /^สมชาย/).click()
  await button(page, "Edit contact").click()
  const sheet = page.getByRole("dialog")

  await sheet.getByLabel("Email").fill("not an email")
  await button(sheet, "Save").click()
  await expect(shown(sheet, "Enter a valid email")).toBeVisible()
  await sheet.getByLabel("Email").fill("")
  await sheet.getByLabel("Phone").fill("+66 81 234 5678")
  await button(sheet, "Save").click()
  await expect(
    shown(sheet, "This phone number belongs to Malee Test"),
  ).toBeVisible()
  await expectAccessible(page)

  await sheet.getByLabel("Phone").fill("๐๘๖-๑๑๑-๒๒๒๒")
  await button(sheet, "Close").click()
  await button(sheet, "Keep editing").click()
  await button(sheet, "Save").click()
  await expect(shown(page, "No email")).toBeVisible()
  await button(page, "Back").click()
  await expect(button(page, /^สมชาย รักไทย, 086 111 2222/)).toBeVisible()
})

test("a form leaves a colleague's changes alone, and shows a clash before overruling it", async ({
  page,
  shop,
}) => {
  const { customer_id } = await shop.place([[await shop.product(9), 1]])
  const path = `/customers/${customer_id}`
  await signInAs(page, shop.email, path)
  await button(page, "Edit contact").click()
  const sheet = page.getByRole("dialog")
  await sheet.getByLabel("Name").fill("Mine")
  await ok(
    shop.owner.patch(path, { name: "Theirs", email: "kept@example.com" }),
  )

  await button(sheet, "Save").click()
  await expect(sheet.getByRole("alert")).toContainText("Name: Theirs")
  await submitSheet(page, {})
  expect(await ok(shop.owner.get(path))).toMatchObject({
    name: "Mine",
    email: "kept@example.com",
  })
})

test("a customer without orders can be deleted", async ({ page, shop }) => {
  const lines = [[await shop.product(9), 1]]
  const { id, revision } = await shop.place(lines)
  const moved = shop.request(lines, { customer: SOMCHAI, revision })
  await ok(shop.owner.put(`/orders/${id}`, moved))

  await signInAs(page, shop.email, "/customers")
  await button(page, /^Malee Test/).click()
  await button(page, "Delete customer").click()
  await button(page.getByRole("dialog"), "Delete").click()
  await expect(rows(page)).toHaveText([/สมชาย/])
  expect((await ok(shop.owner.get("/customers"))).items).toHaveLength(1)
})

test("offline, customers come from the cache and editing is blocked", async ({
  page,
  shop,
}) => {
  await shop.place([[await shop.product(9), 1]])
  await signInAs(page, shop.email, "/customers")
  await expect.poll(() => storedBy(page)).toContain("99/1")
  await cutOff(page)
  await page.reload()
  await expect(shown(page, "Offline")).toBeVisible()

  // Never opened before, so the list is all that the device has of her.
  await button(page, /^Malee Test/).click()
  await button(page, "Edit contact").click()
  const sheet = page.getByRole("dialog")
  await sheet.getByLabel("Name").fill("Malee Renamed")
  await button(sheet, "Save").click()
  await expect(shown(sheet, "Connect to the internet")).toBeVisible()
  await expect(sheet.getByLabel("Name")).toHaveValue("Malee Renamed")
})
