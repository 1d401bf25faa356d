import { form, ok } from "./client"
import { customerOf } from "./invoice"
import { openShop } from "./shop"

export const MALEE = {
  name: "Malee",
  phone: "0812345678",
  email: "malee@example.com",
}

/** A shop with PromptPay, cash on delivery and a pickup beside the usual methods. */
export async function tradingShop() {
  const shop = await openShop()
  const { owner } = shop
  await ok(
    owner.patch(`/payment-methods/${shop.payment.id}`, {
      promptpay_id: "0812223333",
    }),
  )
  const cash = await ok(
    owner.post("/payment-methods", { kind: "cash_on_delivery", label: "Cash" }),
  )
  const pickup = await ok(
    owner.post("/delivery-methods", {
      name: "Pickup",
      fee_minor: 0,
      pickup: true,
    }),
  )
  return { ...shop, cash, pickup }
}

/** All that staff and the customer can do to one order. Amounts are in baht. */
export function dealings(shop, order) {
  const path = `/orders/${order.id}`
  const attempt = (move, body?, headers?) =>
    shop.owner.post(`${path}/${move}`, body, headers)
  let transfers = 0
  return {
    order,
    attempt,
    customer: customerOf(order),
    make: (move, body?) => ok(attempt(move, body)),
    latest: () => shop.order(order),
    /** Staff enter a transfer that differs from every other. */
    transfer: (baht, fields = {}) =>
      attempt(
        "transfer-notice",
        form({
          amount: String(baht),
          paid_at: "2025-01-06T10:00",
          note: String(++transfers),
          ...fields,
        }),
      ),
    correct: (body) => shop.owner.patch(path, body),
    edit: async (lines, changed = {}) => {
      const { revision, payment_method_id } = await shop.order(order)
      const body = { revision, payment_method_id, customer: MALEE, ...changed }
      return shop.owner.put(path, shop.request(lines, body))
    },
  }
}

/** [status, paid, balance], in baht. */
export const moneyOf = (order) => [
  order.status,
  order.paid_minor / 100,
  order.balance_minor / 100,
]

/** Each row of the ledger, as "received 300". */
export const ledgerOf = (order) =>
  order.payments.map((row) => `${row.kind} ${row.amount_minor / 100}`)

export const refusal = async (call) => {
  const { status, body } = await call
  return `${status} ${body.code}`
}
