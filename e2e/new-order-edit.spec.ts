import { expectAccessible } from "./support/access"
import { button, shown, signInAs } from "./support/app"
import { ADDRESS, ok } from "./support/server"
import { expect, test } from "./support/test"
import {
  choice,
  DETAILS,
  expectStep,
  field,
  loseNextAnswer,
  next,
  ordersOf,
  paste,
  quantity,
  row,
  totalOf,
  withoutLiveUpdates,
} from "./support/wizard"

test("an edit keeps the agreed prices, units and fee", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(3)
  const hat = await shop.product(3, { name: "Hat", price_minor: 5000 })
  const order = await shop.place([[shirt, 3]], { note: "Gift" })
  await ok(
    shop.owner.patch(`/products/${shirt.id}`, {
      price_minor: 99900,
      active: false,
    }),
  )
  await ok(
    shop.owner.patch(`/delivery-methods/${shop.delivery.id}`, {
      fee_minor: 9000,
      active: false,
    }),
  )
  await signInAs(page, shop.email, `/orders/${order.id}`)
  await button(page, /^Edit/).click()
  await expect(row(page, "Shirt")).toContainText("฿150.003 available")
  await button(page, "Remove one: Shirt").click()
  await button(page, "Add one: Hat").click()
  await next(page, "Customer")
  await button(page, "Finish later").click()
  await button(page, /^Resume draft.*Editing #1/).click()
  await next(page, "Delivery & payment", "Review")
  await button(page, "Change: Products").click()
  await next(page, "Customer", "Delivery & payment")
  await expect(choice(page, /^Post.*฿40\.00/)).toBeChecked()
  await next(page, "Review")
  await button(page, "Save changes").click()

  await expect(button(page, "Copy link")).toBeVisible()
  await expect(totalOf(page, "total")).toContainText("฿390.00")
  expect(await ordersOf(shop)).toMatchObject([
    { invoice_url: order.invoice_url, revision: 2, note: "Gift" },
  ])
  expect([await shop.stock(shirt), await shop.stock(hat)]).toEqual([
    [3, 2],
    [3, 1],
  ])
  await button(page, "Back").click()
  await expectStep(page, "Orders")
  await expect(page.getByText(/^Drafts/)).toHaveCount(0)
})

test("an edit that another overtook is explained, and starts again", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(9)
  const order = await shop.place([[shirt, 1]])
  await withoutLiveUpdates(page)
  await signInAs(page, shop.email, `/new-order?edit=${order.id}`)
  await quantity(page, "Shirt").fill("2")
  await next(page, "Customer", "Delivery & payment", "Review")
  await ok(
    shop.owner.put(
      `/orders/${order.id}`,
      shop.request([[shirt, 5]], { revision: 1 }),
    ),
  )
  await button(page, "Save changes").click()
  await expect(page.getByRole("alert")).toContainText(
    "#1 has changed since you began",
  )
  await button(page, "Start again").click()
  await expect(quantity(page, "Shirt")).toHaveValue("5")

  await ok(shop.report(order))
  await page.reload()
  await expect(page.getByText(/no longer awaiting payment/)).toBeVisible()
  await button(page, "Open order").click()
  await expect(button(page, "Confirm payment")).toBeVisible()
})

test("a paste changes an order's goods and address, and neither its people nor its link", async ({
  page,
  shop,
}) => {
  const shirt = (variant) => shop.product(9, { name: "เสื้อยืด", variant })
  const [medium, large] = [await shirt("ดำ / M"), await shirt("ดำ / L")]
  const soap = await shop.product(5, { name: "สบู่ขมิ้น", price_minor: 5000 })
  const order = await shop.place(
    [
      [medium, 2],
      [soap, 3],
    ],
    {
      address: { ...ADDRESS, recipient_name: "Nok" },
    },
  )
  await signInAs(page, shop.email, `/new-order?edit=${order.id}`)
  await expectStep(page, "Products")
  await paste(page, "เสื้อยืดดำเปลี่ยนเป็น L\nสบู่เพิ่มอีก 1 ก้อน")
  await paste(page, DETAILS.split("\n")[1])
  const phone = "+66819999999"
  await ok(shop.owner.patch(`/customers/${order.customer.id}`, { phone }))
  await next(page, "Customer", "Delivery & payment", "Review")
  await expect(shown(page, "Removed: เสื้อยืด (ดำ / M) × 2")).toBeVisible()
  await expect(shown(page, "Was 3")).toBeVisible()

  await loseNextAnswer(page)
  await button(page, "Save changes").click()
  await button(page, "Retry").click()
  await expect(button(page, "Copy link")).toBeVisible()
  expect(await shop.order(order)).toMatchObject({
    invoice_url: order.invoice_url,
    customer: { id: order.customer.id, phone },
    address_snapshot: { postcode: "50200", recipient_name: "Nok" },
    lines: [
      { product_id: soap.id, qty: 4 },
      { product_id: large.id, qty: 2 },
    ],
  })
})

test("an edit of a part-paid order asks whose a new phone is, and shows what remains", async ({
  page,
  shop,
}) => {
  const order = await shop.place([[await shop.product(9), 2]])
  await ok(shop.report(order))
  await ok(
    shop.owner.post(`/orders/${order.id}/accept-part-payment`, {
      amount_minor: 10000,
    }),
  )
  await signInAs(page, shop.email, `/new-order?edit=${order.id}`)
  await button(page, "Add one: Shirt").click()
  await next(page, "Customer")
  await field(page, "Phone").fill("0891112233")
  await button(page, "Next").click()
  await expect(page.getByRole("alert")).toContainText("about this phone")
  await expect(choice(page, "Someone else")).toHaveCount(0)
  await expectAccessible(page)
  await choice(page, "Same person").click()
  await next(page, "Delivery & payment", "Review")
  await expect(page.getByTestId("paid")).toContainText("฿100.00")
  await expect(page.getByTestId("remaining")).toContainText("฿390.00")
  await button(page, "Save changes").click()
  await expect(button(page, "Copy link")).toBeVisible()
  expect(await shop.order(order)).toMatchObject({
    invoice_url: order.invoice_url,
    customer: { id: order.customer.id, phone: "+66891112233" },
    balance_minor: 39000,
  })
})
