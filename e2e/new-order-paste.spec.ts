import { expectAccessible } from "./support/access"
import { button, clipboardOf, shown, signInAs } from "./support/app"
import { ADDRESS } from "./support/server"
import { expect, test } from "./support/test"
import {
  choice,
  copyFromChat,
  DETAILS,
  expectStep,
  field,
  next,
  ordersOf,
  paste,
  quantity,
  startOrder,
} from "./support/wizard"

const BLACK_M = "เสื้อยืด (ดำ / M)"
const BLACK_L = "เสื้อยืด (ดำ / L)"

async function stockShirts(shop) {
  const shirt = (stock, variant, sku) =>
    shop.product(stock, { name: "เสื้อยืด", variant, sku })
  return [await shirt(9, "ดำ / M", "TS-01"), await shirt(2, "ดำ / L", "TS-02")]
}

for (const [who, details, line1] of [
  ["new", DETAILS, "45/6 หมู่ 2"],
  ["returning", "ส่งที่เดิมค่ะ 081-234-5678", ADDRESS.line1],
]) {
  test(`from "+" to a copied link in 7 taps for a ${who} customer`, async ({
    page,
    shop,
  }) => {
    const [medium] = await stockShirts(shop)
    await shop.owner.post("/delivery-methods", {
      name: "Express",
      fee_minor: 9000,
    })
    await shop.place([[medium, 1]])
    await signInAs(page, shop.email)
    await copyFromChat(page, `สวัสดีค่ะ เอาเสื้อยืดดำ M 2 ตัว\n${details}`)
    await page.evaluate(() => {
      window.used = { pointerdown: 0, input: 0 }
      for (const kind in window.used) {
        addEventListener(kind, () => window.used[kind]++, true)
      }
    })

    await startOrder(page)
    await button(page, "Paste from chat").click()
    await next(page, "Customer", "Delivery & payment", "Review")
    await button(page, "Place order").click()
    await button(page, "Copy link").click()
    await expect(shown(page, "Link copied")).toBeVisible()

    expect(await page.evaluate(() => window.used)).toEqual({
      pointerdown: 7,
      input: 0,
    })
    const [order] = await ordersOf(shop)
    expect(await clipboardOf(page)).toBe(order.invoice_url)
    expect(order).toMatchObject({
      number: 2,
      lines: [{ product_id: medium.id, qty: 2 }],
      address_snapshot: { line1 },
      total_minor: 34000,
    })
  })
}

test("pasted goods are capped, never doubled or guessed, and undone in a tap", async ({
  page,
  shop,
}) => {
  await stockShirts(shop)
  await startOrder(page, shop.email)
  await paste(page, "CF TS-02 x5")
  await expect(quantity(page, BLACK_L)).toHaveValue("2")
  await expect(page.getByText(/asks for 5, but only 2/)).toBeVisible()
  await button(page, "Paste from chat").click()
  await expect(
    shown(page, "That message is already in this order"),
  ).toBeVisible()

  await paste(page, "เอาเสื้อยืดดำ 3 ตัว")
  await expect(page.getByTestId("cart-bar")).toContainText("2 items")
  await expectAccessible(page)
  await button(page, `${BLACK_M}, 9 available`).click()
  await expect(quantity(page, BLACK_M)).toHaveValue("3")

  await button(page, "Undo").click()
  await expect(quantity(page, BLACK_M)).toHaveValue("0")
  await expect(quantity(page, BLACK_L)).toHaveValue("2")
  await paste(page, "ขอบคุณค่ะ")
  await expect(page.getByText(/^No goods or details found/)).toBeVisible()
})

test("details add up over several messages, marked, and leave typing alone", async ({
  page,
  shop,
}) => {
  await stockShirts(shop)
  await startOrder(page, shop.email)
  await quantity(page, BLACK_M).fill("1")
  await next(page, "Customer")
  await field(page, "Name").fill("คุณหญิง")
  const [contact, address] = DETAILS.split("\n")
  await paste(page, contact)
  await paste(page, address)
  await expect(field(page, "Name")).toHaveValue("คุณหญิง")
  await expect(field(page, "Phone")).toHaveValue("089 111 2233")
  await expect(field(page, "District")).toHaveValue("เมืองเชียงใหม่")
  const frame = (name) => field(page, name).locator("..")
  await expect(frame("Phone")).toHaveCSS(
    "background-color",
    "rgb(238, 242, 255)",
  )
  await expect(frame("Name")).toHaveCSS(
    "background-color",
    "rgb(255, 255, 255)",
  )

  await field(page, "Email").fill("ying@example.com")
  await button(page, "Undo").click()
  await expect(field(page, "District")).toHaveValue("")
  await expect(field(page, "Phone")).toHaveValue("089 111 2233")
  await expect(field(page, "Email")).toHaveValue("ying@example.com")

  await field(page, "Subdistrict").fill("suthep")
  await button(page, /^สุเทพ › เมืองเชียงใหม่/).click()
  await field(page, "Address line").fill("1")
  await choice(page, "Other").click()
  await next(page, "Delivery & payment")
  await page.goBack()
  await expectStep(page, "Customer")
  await expect(field(page, "Postcode")).toHaveValue("50200")
})

test("a browser that withholds the clipboard gets a text box", async ({
  page,
  context,
  shop,
}) => {
  await stockShirts(shop)
  await context.clearPermissions()
  await context.grantPermissions([])
  await startOrder(page, shop.email)
  await button(page, "Paste from chat").click()
  await field(page, "Customer's message").fill("ก".repeat(5001))
  await button(page, "Read message").click()
  await expect(page.getByRole("alert")).toContainText("at most 5000 characters")
  await field(page, "Customer's message").fill("TS-01 x4")
  await button(page, "Read message").click()
  await expect(quantity(page, BLACK_M)).toHaveValue("4")
  await expect(page.getByRole("dialog")).toBeHidden()
})
