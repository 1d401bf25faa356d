import { expectAccessible } from "./support/access"
import { button, cutOff, shown, signInAs, storedBy } from "./support/app"
import { fillIn, input, submitSheet } from "./support/forms"
import { ok } from "./support/server"
import { expect, test } from "./support/test"

const listed = async (shop, path) => (await ok(shop.owner.get(path))).items

test("delivery methods are added, edited and deleted; one in use only deactivates", async ({
  page,
  shop,
}) => {
  await shop.place([[await shop.product(1), 1]])
  await signInAs(page, shop.email, "/settings/delivery-methods")
  await button(page, "Add delivery method").click()
  await fillIn(page, { Name: "Courier", "Fee (THB)": "1.290" })
  await button(page, "Save").click()
  await expect(shown(page, /decimals or thousands/)).toBeVisible()
  await expectAccessible(page)
  await fillIn(page, { "Fee (THB)": "฿1,290.50" })
  await button(page, "Save").click()

  await button(page, "Courier, ฿1,290.50").click()
  await fillIn(page, { "Fee (THB)": "๐" })
  await button(page, "Save").click()
  await button(page, "Courier, ฿0.00").click()
  await button(page, "Delete method").click()
  await submitSheet(page, {}, "Delete")
  await expect(page.getByRole("switch")).toHaveCount(1)

  await button(page, "Post, ฿40.00").click()
  await expect(shown(page, /^Orders use this method/)).toBeVisible()
  await expect(button(page, "Delete method")).toHaveCount(0)
  await button(page, "Back").click()
  await page.getByRole("switch", { name: "Post" }).click()
  await expect(button(page, "Post, ฿40.00 · Inactive")).toBeVisible()
  await expectAccessible(page)
  expect(await listed(shop, "/delivery-methods")).toMatchObject([
    { name: "Post", active: false },
  ])
  await button(page, "Back").click()
  await page.getByRole("tab", { name: "Settings" }).click()
  await expect(shown(page, "Next step: add a delivery method")).toBeVisible()
})

test("a pickup is free unless the owner gives it a fee", async ({
  page,
  shop,
}) => {
  await signInAs(page, shop.email, "/settings/delivery-methods")
  await button(page, "Add delivery method").click()
  await fillIn(page, { Name: "Counter" })
  await page.getByRole("switch", { name: "Customer picks up" }).click()
  await button(page, "Save").click()
  await expect(button(page, /^Counter,/)).toBeVisible()
  expect((await listed(shop, "/delivery-methods")).at(-1)).toMatchObject({
    pickup: true,
    fee_minor: 0,
  })
})

test("payment methods: PromptPay with a test QR, a corrected ID, and online", async ({
  page,
  shop,
}) => {
  const testQr = async () => {
    await button(page, "Test QR, QR").click()
    const picture = page.getByRole("img", { name: "Test QR" })
    const source = await picture.getAttribute("src")
    await expectAccessible(page)
    await button(page, "Close").click()
    return source
  }
  await signInAs(page, shop.email, "/settings/payment-methods")
  await button(page, "Add payment method").click()
  await fillIn(page, { Label: "QR" })
  await button(page, "Save").click()
  await expect(shown(page, "Required")).toHaveCount(3)
  await expectAccessible(page)
  await fillIn(page, { "PromptPay ID": "081-222-3333" })
  await button(page, "Save").click()
  const first = await testQr()
  expect(first).toMatch(/^data:image\/png/)

  await button(page, "QR, PromptPay · 0812223333").click()
  await fillIn(page, { "PromptPay ID": "0 0000 00000 00 1" })
  await button(page, "Save").click()
  await expect(button(page, "QR, PromptPay · 0000000000001")).toBeVisible()
  expect(await testQr()).not.toBe(first)

  await button(page, "Add payment method").click()
  await fillIn(page, { Label: "Card", "PromptPay ID": "12" })
  await page.getByRole("radio", { name: "Online card or wallet" }).click()
  await button(page, "Save").click()
  await expect(button(page, "Card, Online card or wallet")).toBeVisible()
  await expectAccessible(page)

  await button(page, /^Bank transfer,/).click()
  await fillIn(page, { Label: "Half typed" })
  await button(page, "Delete method").click()
  await submitSheet(page, {}, "Delete")
  await expect(page.getByRole("switch")).toHaveCount(2)
  expect(await listed(shop, "/payment-methods")).toMatchObject([
    { label: "QR", promptpay_id: "0000000000001" },
    { label: "Card", kind: "online", promptpay_id: null },
  ])
})

test("switching off a method moves its unpaid orders to the one that the owner picks", async ({
  page,
  shop,
}) => {
  const order = await shop.place([[await shop.product(9), 1]])
  await signInAs(page, shop.email, "/settings/payment-methods")
  await button(page, "Add payment method").click()
  await page.getByRole("radio", { name: "Cash on delivery" }).click()
  await button(page, "Save").click()

  await page.getByRole("switch", { name: "Bank transfer" }).click()
  await expect(shown(page, /^1 unpaid order uses this method/)).toBeVisible()
  await expect(page.getByRole("radio", { name: "None for now" })).toBeChecked()
  await page.getByRole("radio", { name: "Cash on delivery" }).click()
  await submitSheet(page, {}, "Switch off")
  expect((await shop.order(order)).payment_kind).toBe("cash_on_delivery")
})

test("a failed save keeps the form and offers Retry; offline, writes are blocked", async ({
  page,
  shop,
}) => {
  await signInAs(page, shop.email, "/settings/delivery-methods")
  await expect(page.getByRole("switch")).toHaveCount(1)
  await button(page, "Add delivery method").click()
  await fillIn(page, { Name: "Courier", "Fee (THB)": "60" })
  const isSave = (route) => route.request().method() === "POST"
  await page.route("/delivery-methods", (route) =>
    isSave(route) ? route.fulfill({ status: 503 }) : route.fallback(),
  )
  await button(page, "Save").click()
  await expect(shown(page, "Something went wrong")).toBeVisible()
  await expect(input(page, "Name")).toHaveValue("Courier")
  await page.unroute("/delivery-methods")
  await button(page, "Retry").click()
  await expect(page.getByRole("switch")).toHaveCount(2)

  await expect.poll(() => storedBy(page)).toContain("Courier")
  await cutOff(page)
  await page.reload()
  await expect(shown(page, "Offline")).toBeVisible()
  await page.getByRole("switch", { name: "Courier" }).click()
  await expect(shown(page, "Connect to the internet")).toBeVisible()
  await expect(page.getByRole("switch", { name: "Courier" })).toBeChecked()
})
