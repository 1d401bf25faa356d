import { randomUUID } from "node:crypto"
import { form, ok } from "../support/client"

const read = (shop) => ({ params: { id: shop.someProduct.id } })
const change = (body) => async (shop) => ({
  params: { id: (await shop.newProduct()).id },
  body,
})

export default {
  "GET /products": () => ({}),
  "GET /products/recent": () => ({}),
  "GET /products/:id": read,
  "GET /products/:id/holds": read,
  "GET /products/:id/stock-movements": read,
  "POST /products": () => ({
    body: {
      sku: randomUUID(),
      name: "N",
      variant: "V",
      price_minor: 1,
      stock_on_hand: 1,
    },
  }),
  "PATCH /products/:id": change({
    name: "N",
    price_minor: 1,
    image_url: null,
    active: true,
  }),
  "POST /products/:id/aliases": change({ alias: "an alias" }),
  "POST /products/:id/stock-adjustments": change({ delta: 1, reason: "r" }),
  "POST /products/:id/stock-counts": change({ count: 7 }),
  "DELETE /products/:id": change(undefined),
  "POST /product-imports": () => ({
    body: {
      file: Buffer.from("sku,name,price\nA,B,1"),
      apply: "true",
      opening_stock: "1",
    },
  }),
  "POST /images": (shop) => ({ body: { file: shop.picture } }),
  "GET /images/:id": async ({ owner, picture }) => {
    const { url } = await ok(owner.post("/images", form({ file: picture })))
    return { params: { id: url.split("/")[2] } }
  },
}
