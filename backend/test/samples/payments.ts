import { form, ok } from "../support/client"
import { on, paid } from "./orders"

async function underReview(shop) {
  const path = `/orders/${(await shop.newOrder()).id}/transfer-notice`
  return ok(shop.owner.post(path, form(shop.transfer)))
}

export default {
  "POST /orders/:id/transfer-notice": async (shop) => ({
    params: { id: (await shop.newOrder()).id },
    body: shop.transfer,
  }),
  "GET /transfer-notices/:id/slip": async (shop) => ({
    params: { id: (await underReview(shop)).transfer_notices[0].id },
  }),
  "POST /orders/:id/confirm-payment": async (shop) =>
    on(await underReview(shop)),
  "POST /orders/:id/reject-payment": async (shop) =>
    on(await underReview(shop), { reason: "r" }),
  "POST /orders/:id/accept-part-payment": async (shop) => {
    const order = await ok(shop.report(await shop.newOrder()))
    return on(order, {
      amount_minor: 1,
      notice_id: order.transfer_notices[0].id,
    })
  },
  "POST /orders/:id/undo-payment": async (shop) => on(await paid(shop)),
  "POST /orders/:id/refund": async (shop) =>
    on(await paid(shop), { amount_minor: 1, write_off: true }),
  "POST /orders/:id/settle": async (shop) => {
    const path = `/orders/${(await paid(shop)).id}/refund`
    return on(await ok(shop.owner.post(path, { amount_minor: 1 })))
  },
  "POST /orders/:id/collect": async (shop) => {
    const cash = await ok(
      shop.owner.post("/payment-methods", {
        kind: "cash_on_delivery",
        label: "Cash",
      }),
    )
    const { id } = await shop.newOrder({ payment_method_id: cash.id })
    return on(await ok(shop.owner.post(`/orders/${id}/ship`)))
  },
}
