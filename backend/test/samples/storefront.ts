import { randomUUID } from "node:crypto"
import { ok } from "../support/client"

const reservation = (shop) => ({
  reference: randomUUID(),
  lines: [{ product_id: shop.someProduct.id, qty: 1 }],
  ttl_seconds: 3600,
})

async function held(shop) {
  const body = reservation(shop)
  await ok(shop.as.storefront.post("/storefront/reservations", body))
  return { params: { reference: body.reference } }
}

export default {
  "GET /storefront-keys": () => ({}),
  "POST /storefront-keys": () => ({ body: { label: "L" } }),
  "DELETE /storefront-keys/:id": async (shop) => ({
    params: { id: (await ok(shop.owner.post("/storefront-keys"))).id },
  }),
  "GET /storefront/products": () => ({}),
  "GET /storefront/products/:id": (shop) => ({
    params: { id: shop.someProduct.id },
  }),
  "POST /storefront/reservations": (shop) => ({ body: reservation(shop) }),
  "POST /storefront/reservations/:reference/commit": held,
  "POST /storefront/reservations/:reference/release": held,
}
