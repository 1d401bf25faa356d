import { ok } from "../support/client"

const on = (order, body = {}) => ({
  params: { id: order.id },
  body: { revision: order.revision, ...body },
})

export default {
  "POST /orders": (shop) => ({
    body: shop.orderBody({ discount_minor: 1, note: "n" }),
  }),
  "GET /orders": () => ({}),
  "GET /orders/:id": (shop) => ({ params: { id: shop.someOrder.id } }),
  "PUT /orders/:id": async (shop) =>
    on(await shop.newOrder(), shop.orderBody()),
  "POST /orders/:id/ship": async (shop) => {
    const { id } = await ok(shop.report(await shop.newOrder()))
    const paid = await ok(shop.owner.post(`/orders/${id}/confirm-payment`, {}))
    return on(paid, { tracking_no: "t" })
  },
  "POST /orders/:id/cancel": async (shop) => on(await shop.newOrder()),
  "POST /orders/:id/resend-email": async (shop) => {
    const { id } = await shop.newOrder({
      customer: { name: "N", phone: "0822222222", email: "n@example.com" },
    })
    return { params: { id } }
  },
}
