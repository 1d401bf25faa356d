import { ok } from "../support/client"

let lastPhone = 830_000_000
const newPhone = () => `0${++lastPhone}`
const firstOrder = (shop) =>
  shop.newOrder({ customer: { name: shop.mark, phone: newPhone() } })

async function savedAddress(shop) {
  const { customer_id: id } = await firstOrder(shop)
  const { addresses } = await ok(shop.owner.get(`/customers/${id}`))
  return { id, address_id: addresses[0].id }
}

export default {
  "PATCH /customers/:id/addresses/:address_id": async (shop) => ({
    params: await savedAddress(shop),
    body: shop.orderBody().address,
  }),
  "DELETE /customers/:id/addresses/:address_id": async (shop) => ({
    params: await savedAddress(shop),
  }),
  "GET /customers": () => ({}),
  "GET /customers/:id": (shop) => ({
    params: { id: shop.someOrder.customer_id },
  }),
  "PATCH /customers/:id": async (shop) => ({
    params: { id: (await firstOrder(shop)).customer_id },
    body: { name: "N", phone: newPhone(), email: "n@example.com" },
  }),
  "DELETE /customers/:id": async (shop) => {
    // Only a customer with no order can go, so theirs moves to another.
    const { id, revision, customer_id } = await firstOrder(shop)
    await ok(shop.owner.put(`/orders/${id}`, shop.orderBody({ revision })))
    return { params: { id: customer_id } }
  },
}
