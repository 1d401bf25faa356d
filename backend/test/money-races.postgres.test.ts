import { afterAll, afterEach, beforeAll, expect, test } from "vitest"
import { balanceOf } from "@chat-orders/common/rules/balance"
import { expectBooksBalance, expectNoDeadlock } from "./support/books"
import { client, ok } from "./support/client"
import { startPaymentCompany } from "./support/payment-company"
import { dealings, tradingShop } from "./support/sale"
import { serve } from "./support/server"

const company = await startPaymentCompany()
serve({ environment: { PAYMENT_PROVIDER: company.path } })
afterAll(company.stop)

let shop, shirt, card
beforeAll(async () => {
  shop = await tradingShop()
  shirt = await shop.product(10_000)
  card = await ok(
    shop.owner.post("/payment-methods", { kind: "online", label: "Card" }),
  )
})
afterEach(async () => {
  await expectBooksBalance()
  await expectNoDeadlock()
})

/**
 * An order of 340, paid on delivery, whose customer had begun to pay by card
 * before that was agreed. `capture` makes that money arrive after all.
 */
async function saleAfter(steps) {
  const sale = dealings(
    shop,
    await shop.place([[shirt, 2]], { payment_method_id: card.id }),
  )
  const { headers } = await sale.customer.pay()
  const payment = company.payments.get(
    headers.get("location").split("/").at(-1),
  )
  await ok(sale.edit([[shirt, 2]], { payment_method_id: shop.cash.id }))
  for (const step of steps)
    await ok(Number(step) ? sale.transfer(step) : sale.attempt(step))
  const capture = () => {
    payment.state = "captured"
    return client().post("/payments/callback", { payment: payment.reference })
  }
  return { ...sale, capture }
}

const RIVALS = {
  nothing: async () => ({ status: 200 }),
  confirm: (sale) => sale.attempt("confirm-payment"),
  cancel: (sale) => sale.attempt("cancel"),
  ship: (sale) => sale.attempt("ship"),
  edit: (sale) => sale.edit([[shirt, 1]]),
  capture: (sale) => sale.capture(),
}

test.each([
  ["accept-part-payment", "part_paid", [100]],
  ["undo-payment", "payment_undone", [340, "confirm-payment"]],
  ["collect", "collected", ["ship", 100]],
  ["refund", "refunded", [200, "accept-part-payment"]],
  ["return", "returned", [340, "confirm-payment", 10]],
  ["settle", "settled", [400, "confirm-payment", 10]],
])(
  "%s applies once against itself and any other move",
  async (move, event, steps) => {
    for (const [name, rival] of Object.entries(RIVALS)) {
      const sale = await saleAfter(steps)
      const { revision } = await sale.latest()
      const body = {
        revision,
        amount_minor: 5000,
        restock: true,
        lines: [{ product_id: shirt.id, qty: 1 }],
      }
      const [first, other, ...copies] = await Promise.all([
        sale.attempt(move, body),
        rival(sale),
        sale.attempt(move, body),
        sale.attempt(move, body),
      ])
      const order = await sale.latest()
      const times = order.events.filter(({ kind }) => kind === event).length
      const statuses = [first, ...copies].map((reply) => reply.status).sort()

      // Where the rival came first, staff were looking at an older order.
      expect(statuses, name).toEqual([times ? 200 : 409, 409, 409])
      expect(name === "nothing" ? [1] : [0, 1], name).toContain(times)
      expect([200, 204, 409], name).toContain(other.status)
      expect(order.balance_minor, name).toBe(balanceOf(order))
      const captures = order.payments.filter(
        (row) => row.method_kind === "online",
      )
      expect(captures, name).toHaveLength(name === "capture" ? 1 : 0)
    }
  },
)

test("copies of a whole refund or return that name no revision apply once too", async () => {
  const sale = await saleAfter([340, "confirm-payment"])
  const body = {
    amount_minor: 34000,
    restock: true,
    lines: [{ product_id: shirt.id, qty: 2 }],
  }
  const replies = await Promise.all(
    ["refund", "return", "refund", "return"].map((move) =>
      sale.attempt(move, body),
    ),
  )
  expect(replies.map((reply) => reply.status).sort()).toEqual([
    200, 200, 409, 409,
  ])
  expect(await sale.latest()).toMatchObject({
    paid_minor: 0,
    balance_minor: 0,
    returned_count: 2,
  })
})
