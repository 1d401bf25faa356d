import { afterEach, expect, test } from "vitest"
import { expectBooksBalance, expectNoDeadlock } from "./support/books"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()
afterEach(async () => {
  await expectBooksBalance()
  await expectNoDeadlock()
})

const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, i) => call(i)))
const tally = (replies) =>
  replies.reduce(
    (counts, { status }) => ({
      ...counts,
      [status]: (counts[status] ?? 0) + 1,
    }),
    {},
  )

test("200 racers for 10 units make 10 orders and 190 conflicts", async () => {
  const shop = await openShop()
  const [scarce, other] = [await shop.product(10), await shop.product(500)]
  const replies = await times(200, (i) => {
    const lines = [
      [scarce, 1],
      [other, 1],
    ]
    const customer = { name: "Racer", phone: `08100000${10 + (i % 40)}` }
    return shop.owner.post(
      "/orders",
      shop.request(i % 2 ? lines : lines.reverse(), { customer }),
    )
  })

  expect(tally(replies)).toEqual({ 201: 10, 409: 190 })
  expect(await shop.stock(other)).toEqual([500, 10])
})

test("of 20 buyers from chat and storefront, one gets the last unit", async () => {
  const shop = await openShop()
  const [last, storefront] = [await shop.product(1), await shop.storefront()]
  const request = shop.request([[last, 1]])
  const replies = await times(20, (i) =>
    i % 2
      ? shop.owner.post("/orders", request)
      : storefront.post("/storefront/reservations", {
          reference: `web-${i}`,
          lines: request.lines,
        }),
  )

  expect(tally(replies)).toEqual({ 201: 1, 409: 19 })
  for (const { body } of replies.filter((reply) => reply.status === 409)) {
    expect(body.lines).toEqual([{ product_id: last.id, available: 0 }])
  }
})

test("of edits that race each other, one is applied", async () => {
  const shop = await openShop()
  const shirt = await shop.product(50)
  const order = await shop.place([[shirt, 1]])
  const replies = await times(12, (i) =>
    shop.owner.put(
      `/orders/${order.id}`,
      shop.request([[shirt, i + 2]], { revision: 1 }),
    ),
  )

  expect(tally(replies)).toEqual({ 200: 1, 409: 11 })
  const winner = replies.find((reply) => reply.status === 200).body
  expect(await shop.stock(shirt)).toEqual([50, winner.lines[0].qty])
})

test("an edit, a transfer notice and a cancellation settle in some order", async () => {
  const shop = await openShop()
  const shirt = await shop.product(100)
  await times(20, async () => {
    const order = await shop.place([[shirt, 1]])
    const [edit, notice, cancel] = await Promise.all([
      shop.owner.put(
        `/orders/${order.id}`,
        shop.request([[shirt, 3]], { revision: 1 }),
      ),
      shop.report(order),
      shop.owner.post(`/orders/${order.id}/cancel`),
    ])
    const final = await shop.order(order)
    expect([cancel.status, final.status]).toEqual([200, "cancelled"])
    expect([200, 409]).toContain(edit.status)
    expect(notice.status).toBe(201)
    expect(final.item_count).toBe(edit.status === 200 ? 3 : 1)
    const late = notice.body.events.at(-2).kind === "cancelled"
    expect(final.transfer_notices).toMatchObject([
      { state: "pending", amount_mismatch: late || edit.status === 200 },
    ])
  })
  expect(await shop.stock(shirt)).toEqual([100, 0])
})
