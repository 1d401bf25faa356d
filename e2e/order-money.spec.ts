import {
  chooseMore,
  customerReports,
  effectsOn,
  open,
  orderShirts,
  sheet,
  staffMoves,
} from "./order-support"
import { expectAccessible } from "./support/access"
import { button, clipboardOf, shown } from "./support/app"
import { ok } from "./support/server"
import { expect, test } from "./support/test"

async function orderForCash(shop) {
  const cash = { kind: "cash_on_delivery", label: "Cash on delivery" }
  const { id } = await ok(shop.owner.post("/payment-methods", cash))
  return orderShirts(shop, { payment_method_id: id })
}

async function copiedMessage(page) {
  await button(page, "Copy message").click()
  await expect(shown(page, "Message copied")).toBeVisible()
  return clipboardOf(page)
}

test("a deposit, its amount corrected, and then the rest", async ({
  page,
  shop,
}) => {
  const { order, shirt } = await orderShirts(shop)
  await customerReports(order, "150")
  await open(page, shop, order)

  await button(page, "Accept as part payment").click()
  await page.getByLabel("Amount that arrived").fill("100")
  await expect
    .poll(effectsOn(page))
    .toEqual([
      "฿100.00 recorded as received",
      "The customer will owe ฿240.00",
      "Stock stays as it is",
    ])
  await button(page, "Accept this amount").click()
  await expect(shown(page, "฿240.00 remaining")).toBeVisible()
  await expect(page.getByTestId("remaining")).toHaveText("Remaining฿240.00")
  expect(await copiedMessage(page)).toContain(
    "Total ฿340.00\nPaid −฿100.00\nRemaining ฿240.00\n\nPay the rest here:",
  )
  expect(await shop.stock(shirt)).toEqual([3, 2])

  await button(page, "Enter a slip from chat").click()
  await expect(page.getByLabel("Amount", { exact: true })).toHaveValue("240.00")
  await button(page, "Save transfer").click()
  await button(page, "Confirm payment").click()
  await expect(button(page, "Mark shipped")).toBeVisible()
  expect(await shop.order(order)).toMatchObject({
    paid_minor: 34000,
    written_off_minor: 0,
  })
  expect(await shop.stock(shirt)).toEqual([1, 0])

  await chooseMore(page, "Undo payment")
  await expect
    .poll(effectsOn(page))
    .toEqual([
      "฿240.00 no longer counted as received",
      "The customer will owe ฿240.00",
      "1 slip will wait for review",
      "2 items are reserved again",
    ])
  await button(sheet(page), "Undo payment").click()
  await expect(shown(page, "Transfer to review")).toBeVisible()
})

test("a cash-on-delivery parcel comes back, and the shop keeps its deposit", async ({
  page,
  shop,
}) => {
  const { order, shirt } = await orderForCash(shop)
  await open(page, shop, order)
  await chooseMore(page, "Enter a slip from chat")
  await page.getByLabel("Amount", { exact: true }).fill("40")
  await button(page, "Save transfer").click()
  await button(page, "Accept as part payment").click()
  await button(page, "Accept this amount").click()

  await button(page, "Mark shipped").click()
  await page.getByLabel("Tracking number").fill("EF582568151TH")
  await button(sheet(page), "Mark shipped").click()
  await expect(button(page, "Mark cash collected")).toBeVisible()
  expect(await copiedMessage(page)).toContain(
    [
      "Pay ฿300.00 on delivery\n",
      "Tracking number EF582568151TH (Thailand Post)",
      "https://track.thailandpost.co.th/?trackNumber=EF582568151TH",
    ].join("\n"),
  )
  expect(await shop.stock(shirt)).toEqual([1, 0])

  await chooseMore(page, "Record return")
  await expect
    .poll(effectsOn(page))
    .toEqual(["The shop will owe ฿40.00", "2 items go back on sale"])
  await expectAccessible(page)
  await button(sheet(page), "Record return").click()
  await expect(shown(page, "The shop owes the customer ฿40.00")).toBeVisible()
  await expect(button(page, "Mark cash collected")).toBeHidden()
  expect(await shop.stock(shirt)).toEqual([3, 0])

  await chooseMore(page, "Settle balance")
  await expect.poll(effectsOn(page)).toContain("฿40.00 kept by the shop")
  await button(sheet(page), "Settle balance").click()
  await expect(page.getByTestId("remaining")).toHaveText("Remaining฿0.00")
})

test("cash is collected, and a refund whose answer was lost is given once", async ({
  page,
  shop,
}) => {
  const { order } = await orderForCash(shop)
  await staffMoves(shop, order, "ship")
  await open(page, shop, order)
  await button(page, "Mark cash collected").click()
  await button(sheet(page), "Mark cash collected").click()
  await expect(shown(page, "Cash collected")).toBeVisible()

  await chooseMore(page, "Record refund")
  await page.getByLabel("Amount sent back").fill("341")
  await button(sheet(page), "Record refund").click()
  await expect(page.getByRole("alert")).toHaveText("At most ฿340.00")
  await page.getByLabel("Amount sent back").fill("50")
  await expect(page.getByRole("radio", { name: /^As a gift/ })).toBeChecked()

  const loseAnswer = (route) => route.fetch().then(() => route.abort())
  await page.route("**/refund", loseAnswer, { times: 1 })
  await button(sheet(page), "Record refund").click()
  await button(sheet(page), "Retry").click()
  await expect(shown(page, "Refund recorded")).toBeVisible()
  expect(await shop.order(order)).toMatchObject({
    paid_minor: 29000,
    balance_minor: 0,
  })
})

test("a deposit that is sent back is owed again, and a match by phone alone is pointed out", async ({
  page,
  shop,
}) => {
  const lines = [[await shop.product(3), 2]]
  const { phone } = (
    await shop.place([[await shop.product(1), 1]], {
      customer: { name: "Somchai", phone: "0899990000" },
    })
  ).customer
  const { id } = await shop.place(lines)
  const order = await ok(
    shop.owner.patch(`/orders/${id}`, { customer: { phone } }),
  )
  await customerReports(order, "100")
  await staffMoves(shop, order, "accept-part-payment")
  await open(page, shop, order)
  await expect(shown(page, /^Matched to a saved customer/)).toBeVisible()

  await chooseMore(page, "Record refund")
  await page.getByLabel("Amount sent back").fill("100")
  await button(sheet(page), "Record refund").click()
  await expect(shown(page, "Refund recorded")).toBeVisible()
  expect((await shop.order(order)).balance_minor).toBe(order.total_minor)
})

test("a slip for a cancelled order waits, and leads to its refund", async ({
  page,
  shop,
}) => {
  const { order } = await orderShirts(shop)
  await staffMoves(shop, order, "cancel")
  await customerReports(order, "340")
  await open(page, shop, order)
  await button(page, "Confirm payment").click()
  await expect.poll(effectsOn(page)).toContain("The shop will owe ฿340.00")
  await button(page, "Confirm anyway").click()

  await button(page, "Record refund").click()
  await expect(page.getByLabel("Amount sent back")).toHaveValue("340.00")
  await button(sheet(page), "Record refund").click()
  await expect(page.getByRole("listitem").last()).toContainText(
    "Refunded฿340.00",
  )
  expect(await shop.order(order)).toMatchObject({
    status: "cancelled",
    balance_minor: 0,
  })
})
