import { expectAccessible } from "./support/access"
import { button, clipboardOf, cutOff, shown, signInAs } from "./support/app"
import { ADDRESS } from "./support/server"
import { expect, test } from "./support/test"
import {
  choice,
  DETAILS,
  expectStep,
  field,
  next,
  ordersOf,
  paste,
  pasteOrder,
  placeAndExpect,
  quantity,
  questions,
  row,
  startOrder,
  watchEffort,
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
  test(`from a copied chat to a copied reply in 3 taps for a ${who} customer`, async ({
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
    const effort = await watchEffort(page)

    await pasteOrder(page, `สวัสดีค่ะ เอาเสื้อยืดดำ M 2 ตัว\n${details}`, "Review")
    await expect(page.getByTestId("quote")).toContainText("เสื้อยืดดำ M 2 ตัว")
    await button(page, "Place order").click()
    await button(page, "Copy message").click()

    const [order] = await ordersOf(shop)
    await expect.poll(() => clipboardOf(page)).toContain(order.invoice_url)
    expect(await effort()).toEqual({ taps: 3, typed: [] })
    expect(order).toMatchObject({
      number: 2,
      lines: [{ product_id: medium.id, qty: 2 }],
      address_snapshot: { line1 },
      total_minor: 34000,
    })
  })
}

async function undo(page) {
  await button(page, "See chat").click()
  await button(page, "Undo last paste").click()
}

test("what is unsure is asked in the customer's words, and an answer can be remembered", async ({
  page,
  shop,
}) => {
  const [medium] = await stockShirts(shop)
  const soap = await shop.product(9, { name: "สบู่ขมิ้น" })
  await shop.place([[soap, 1]])
  await signInAs(page, shop.email)
  await pasteOrder(
    page,
    `เอาเสื้อยืดดำ 3 ตัว\nเอาทองคำ 2 ก้อน\n${DETAILS}`,
    "Products",
  )
  await expect(questions(page)).toHaveText([/เสื้อยืดดำ/, /ทองคำ/])
  await expectAccessible(page)
  await button(page, "See chat").click()
  await expect(page.getByTestId("unread")).toContainText("ทองคำ")
  await expect(page.getByTestId("used").first()).toContainText("เสื้อยืดดำ")
  await expectAccessible(page)
  await button(page, "Close").click()

  await button(page, `${BLACK_M}, 9 available, ฿150.00`).click()
  await button(page, /^Find product/).click()
  await button(page.getByRole("dialog"), /^สบู่ขมิ้น/).click()
  await button(page, /^Remember/).click()
  await expect(questions(page)).toHaveCount(0)
  await expect(row(page, "สบู่ขมิ้น")).toContainText("ทองคำ")
  await next(page, "Review")
  await placeAndExpect(page, 2)
  expect((await ordersOf(shop))[0].lines).toMatchObject([
    { product_id: medium.id, qty: 3 },
    { product_id: soap.id, qty: 2 },
  ])

  await button(page, "Back").click()
  await pasteOrder(page, `เอาทองคำ 1 ก้อน\n${DETAILS}`, "Review")
})

test("a later paste changes the cart, but not a count that staff set", async ({
  page,
  shop,
}) => {
  await stockShirts(shop)
  await startOrder(page, shop.email)
  await paste(page, "เสื้อยืดดำ M 3 ตัว")
  await button(page, "Paste from chat").click()
  await expect(
    shown(page, "That message is already in this order"),
  ).toBeVisible()
  await paste(page, "เสื้อยืดดำเปลี่ยนเป็น L")
  await expect(quantity(page, BLACK_L)).toHaveValue("2")
  await expect(quantity(page, BLACK_M)).toHaveValue("0")
  await expect(questions(page)).toContainText("asks for 3, but only 2")
  await undo(page)
  await expect(quantity(page, BLACK_M)).toHaveValue("3")

  await quantity(page, BLACK_M).fill("5")
  await paste(page, "เสื้อเอาแค่ 1 ตัว")
  await expect(questions(page)).toContainText("says 1, and your 5 was kept")
  await button(page, /^Make it 1/).click()
  await expect(quantity(page, BLACK_M)).toHaveValue("1")
})

test("who the shop is gets asked once", async ({ page, shop }) => {
  await stockShirts(shop)
  const chatWith = (name) =>
    `[10:41, 09/11/2026] ${name}: เสื้อยืดดำ M 2\n[10:42, 09/11/2026] Fah: เสื้อยืดดำ L 1`
  await signInAs(page, shop.email)
  await pasteOrder(page, chatWith("Beam"), "Products")
  await button(questions(page), /^Fah/).click()
  await expect(quantity(page, BLACK_M)).toHaveValue("2")

  await page.goto("/app")
  await expect(button(page, /^Resume draft: Beam/)).toBeVisible()
  await startOrder(page)
  await paste(page, chatWith("Mint"))
  await expect(quantity(page, BLACK_M)).toHaveValue("2")
  await expect(page.getByText(/^Which of these is your shop/)).toHaveCount(0)
})

test("a paste made offline outlasts a restart, and is read once back", async ({
  page,
  shop,
}) => {
  await stockShirts(shop)
  await signInAs(page, shop.email)
  const reconnect = await cutOff(page)
  await expect(shown(page, "Offline")).toBeVisible()
  await pasteOrder(page, "TS-01 x4", "Products")
  await expect(page.getByText(/will be read once you are online/)).toBeVisible()
  await page.goto("/app")
  await expect(button(page, /^Resume draft.*not read yet/)).toBeVisible()
  await reconnect()
  await expect(button(page, /^Resume draft.*4 items/)).toBeVisible()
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
  await undo(page)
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

test("a browser that withholds the clipboard gets a text box, and a long chat is read from its end", async ({
  page,
  context,
  shop,
}) => {
  await stockShirts(shop)
  await context.clearPermissions()
  await context.grantPermissions([])
  await startOrder(page, shop.email)
  await button(page, "Paste from chat").click()
  const chat = `TS-02 x1\n${"hello there ".repeat(1700)}\nTS-01 x4`
  await field(page, "Customer's message").fill(chat)
  await button(page, "Read message").click()
  await button(page, /^Read the end/).click()
  await expect(quantity(page, BLACK_M)).toHaveValue("4")
  await expect(quantity(page, BLACK_L)).toHaveValue("0")
})
