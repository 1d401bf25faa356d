import { open, orderShirts, sheet, staffMoves } from "./order-support"
import { expectAccessible } from "./support/access"
import { button, clipboardOf, shown } from "./support/app"
import { ADDRESS, ok } from "./support/server"
import { expect, test } from "./support/test"

const NEW_HOME = "45/2 ถ.นิมมานเหมินท์ ต.สุเทพ อ.เมือง จ.เชียงใหม่ 50200"

const field = (page, label) => sheet(page).getByLabel(label, { exact: true })

async function paste(page, message) {
  await page.evaluate((text) => navigator.clipboard.writeText(text), message)
  await button(sheet(page), "Paste from chat").click()
  await expect(field(page, "Postcode")).toHaveValue("50200")
}

/** Answers with the body that was sent. */
async function save(page) {
  const sent = page.waitForRequest((request) => request.method() === "PATCH")
  await button(page, "Save").click()
  await expect(sheet(page)).toBeHidden()
  return (await sent).postDataJSON()
}

test("details that come in the chat are pasted, and rename no known customer", async ({
  page,
  shop,
}) => {
  const known = (await orderShirts(shop)).order.customer
  const { order } = await orderShirts(shop, {
    details_later: true,
    customer: { name: "Mali" },
    address: null,
  })
  await open(page, shop, order)
  await expect(page.getByText("No address yet. The invoice")).toBeVisible()
  await button(page, "Copy message").click()
  await expect
    .poll(() => clipboardOf(page))
    .toContain("Fill in your details and pay here:")

  await button(page, "Add details").first().click()
  await paste(page, `มาลี ใจดี 081-234-5678\n${NEW_HOME}`)
  await expect(page.getByText("This is Malee Test's phone")).toBeVisible()
  await expectAccessible(page)
  await save(page)
  expect(await shop.order(order)).toMatchObject({
    lacks_details: false,
    customer: { id: known.id, name: "มาลี ใจดี" },
    address_snapshot: { province: "เชียงใหม่", recipient_name: null },
  })
  expect(await ok(shop.owner.get(`/customers/${known.id}`))).toMatchObject(
    known,
  )
})

test("a correction sends only what changed, and shows a colleague's change", async ({
  page,
  shop,
}) => {
  const address = { ...ADDRESS, recipient_name: "Somchai" }
  const { order } = await orderShirts(shop, { address })
  await ok(shop.report(order))
  await staffMoves(shop, order, "confirm-payment")
  await open(page, shop, order)

  await button(page, "Correct details").click()
  await paste(page, NEW_HOME)
  await ok(shop.owner.patch(`/orders/${order.id}`, { note: "Gift wrap" }))
  await expect(
    shown(page, "Note was changed meanwhile to: Gift wrap"),
  ).toBeVisible()
  expect(Object.keys(await save(page))).toEqual(["address", "revision"])
  expect(await shop.order(order)).toMatchObject({
    note: "Gift wrap",
    address_snapshot: { postcode: "50200", recipient_name: "Somchai" },
  })

  const { revision } = await staffMoves(shop, order, "ship", {
    tracking_no: "WRONG",
  })
  await expect(button(page, "Copy tracking number")).toBeVisible()
  await button(page, "Correct details").click()
  await field(page, "Tracking number").fill("EF582568151TH")
  await expect(field(page, "Phone")).toBeHidden()
  expect(await save(page)).toEqual({ tracking_no: "EF582568151TH", revision })
  await expect(page.getByRole("listitem").last()).toContainText(
    "Details correctedTracking number",
  )
})

test("a new phone asks whose it is, and someone else inherits nothing", async ({
  page,
  shop,
}) => {
  const customer = {
    name: "Malee",
    phone: "0812345678",
    email: "malee@example.com",
  }
  const address = { ...ADDRESS, recipient_name: "Malee's mother" }
  const { order } = await orderShirts(shop, { customer, address })
  const answers = sheet(page).getByRole("radio")
  await open(page, shop, order)

  await button(page, "Correct details").click()
  await field(page, "Phone").fill("081-234-5679")
  await answers.first().click()
  await save(page)
  expect(await shop.order(order)).toMatchObject({
    customer: { ...order.customer, phone: "+66812345679" },
    invoice_token: order.invoice_token,
  })

  await button(page, "Correct details").click()
  await field(page, "Phone").fill("0899990000")
  await answers.last().click()
  await expect(field(page, "Address line")).toHaveValue("")
  await paste(page, `สมชาย รักดี\n${NEW_HOME}`)
  await save(page)
  const handedOn = await shop.order(order)
  expect(handedOn).toMatchObject({
    customer: { name: "สมชาย รักดี", phone: "+66899990000", email: null },
    address_snapshot: { postcode: "50200", recipient_name: null },
  })
  expect(handedOn.customer.id).not.toBe(order.customer.id)
  expect(handedOn.invoice_token).not.toBe(order.invoice_token)
})

test("a pickup is handed over, with no tracking number", async ({
  page,
  shop,
}) => {
  const counter = { name: "At the shop", fee_minor: 0, pickup: true }
  const { id } = await ok(shop.owner.post("/delivery-methods", counter))
  const { order } = await orderShirts(shop, {
    delivery_method_id: id,
    address: null,
  })
  await ok(shop.report(order))
  await staffMoves(shop, order, "confirm-payment")
  await open(page, shop, order)
  await button(page, "Copy message").click()
  await expect
    .poll(() => clipboardOf(page))
    .toContain("Paid in full\n\nPickup: At the shop")

  await button(page, "Handed over").click()
  await expect(sheet(page).getByRole("textbox")).toBeHidden()
  await button(sheet(page), "Handed over").click()
  await expect(page.getByRole("listitem").last()).toContainText("Handed over")
})
