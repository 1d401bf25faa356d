import { ok } from "../support/client"

export const on = (order, body = {}) => ({
  params: { id: order.id },
  body: { revision: order.revision, ...body },
})

export async function paid(shop) {
  const { id } = await ok(shop.report(await shop.newOrder()))
  return ok(shop.owner.post(`/orders/${id}/confirm-payment`))
}

export default {
  "POST /orders": (shop) => ({
    body: shop.orderBody({ discount_minor: 1, note: "n" }),
  }),
  "GET /orders": () => ({}),
  "GET /orders/:id": (shop) => ({ params: { id: shop.someOrder.id } }),
  "PUT /orders/:id": async (shop) =>
    on(await shop.newOrder(), shop.orderBody()),
  "GET /orders/overview": () => ({}),
  "GET /orders/whole": (shop) => ({ query: { ids: shop.someOrder.id } }),
  "PATCH /orders/:id": async (shop) => {
    const { customer, address } = shop.orderBody()
    return on(await shop.newOrder(), { customer, address, note: "n" })
  },
  "POST /orders/:id/ship": async (shop) =>
    on(await paid(shop), { tracking_no: "t" }),
  "POST /orders/:id/return": async (shop) =>
    on(await paid(shop), { lines: shop.orderBody().lines, restock: true }),
  "POST /orders/:id/cancel": async (shop) => on(await shop.newOrder()),
  "POST /orders/:id/resend-email": async (shop) => {
    const { id } = await shop.newOrder({
      customer: { name: "N", phone: "0822222222", email: "n@example.com" },
    })
    return { params: { id } }
  },
}
