import { fontFaces } from "../../src/pages/fonts"
import { ok } from "../support/client"
import { customerOf } from "../support/invoice"
import { ADDRESS } from "../support/shop"

const link = (order) => ({ token: order.invoice_token })
const visit = (shop) => ({ params: link(shop.someOrder) })

async function payableOnline(shop) {
  const card = { kind: "online", label: "Card" }
  const method = await ok(shop.owner.post("/payment-methods", card))
  return shop.newOrder({ payment_method_id: method.id })
}

async function atCheckout(shop) {
  const order = await payableOnline(shop)
  await ok(customerOf(order).pay())
  const [{ id }] = (await shop.order(order)).payment_attempts
  return { ...link(order), id }
}

export default {
  "GET /invoice/:token": visit,
  "GET /invoice/:token/status": visit,
  "GET /invoice/:token/promptpay.png": visit,
  "GET /invoice/:token/transfer-notice": visit,
  "POST /invoice/:token/transfer-notice": async (shop) => ({
    params: link(await shop.newOrder()),
    body: shop.transfer,
  }),
  "GET /invoice/:token/pay": visit,
  "POST /invoice/:token/pay": async (shop) => ({
    params: link(await payableOnline(shop)),
    body: { revision: "1" },
  }),
  "GET /invoice/:token/details": visit,
  "POST /invoice/:token/details": async (shop) => ({
    params: link(
      await shop.newOrder({
        details_later: true,
        customer: { name: shop.mark },
        address: null,
      }),
    ),
    body: { name: shop.mark, phone: "0812345678", ...ADDRESS },
  }),
  "GET /invoice/:token/places": (shop) => ({
    ...visit(shop),
    query: { postcode: "10110" },
  }),
  "GET /invoice/:token/payments/:id": async (shop) => ({
    params: await atCheckout(shop),
  }),
  "POST /payments/callback": async (shop) => ({
    body: { payment: `pay_${(await atCheckout(shop)).id}` },
  }),
  "GET /fonts/:file": () => ({ params: { file: fontFaces[0].file } }),
}
