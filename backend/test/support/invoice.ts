import QRCode from "qrcode"
import sharp from "sharp"
import { client, form, ok } from "./client"
import { openShop } from "./shop"

export const invoicePath = (order, below = "") =>
  `/invoice/${order.invoice_token}${below}`

/** What a reader sees of a page, without its markup, styles or script. */
export function textOf(html) {
  return html
    .replace(/<(style|script)>.*?<\/\1>/gs, "")
    .replace(/<[^>]+>/g, " ")
    .replace(/\s+/g, " ")
}

/** A customer with the order's link, and no account. */
export function customerOf(order, query = "") {
  const web = client()
  const post = (to, body) => web.post(invoicePath(order, to + query), body)
  return {
    open: (below?, headers?) => web.get(invoicePath(order, below), headers),
    read: async () => textOf((await web.get(invoicePath(order))).body),
    report: (fields = {}) =>
      post(
        "/transfer-notice",
        form({ amount: "340", paid_at: "2025-01-06T10:00", ...fields }),
      ),
    pay: (revision = order.revision, details = {}) =>
      post("/pay", new URLSearchParams({ revision, ...details })),
    give: (details) => post("/details", new URLSearchParams(details)),
  }
}

/** An order of 340.00 (2 of 5 in stock) in a shop of its own. */
export async function invoiced({
  online = false,
  profile = {},
  changed = {},
} = {}) {
  const shop = await openShop(profile)
  const product = await shop.product(5)
  const method = online
    ? await ok(
        shop.owner.post("/payment-methods", { kind: "online", label: "Card" }),
      )
    : await ok(
        shop.owner.patch(`/payment-methods/${shop.payment.id}`, {
          promptpay_id: "0812223333",
        }),
      )
  const terms = { payment_method_id: method.id, ...changed }
  const place = (qty = 2) => shop.place([[product, qty]], terms)
  const order = await place()
  return {
    shop,
    product,
    order,
    place,
    customer: customerOf(order),
    latest: () => shop.order(order),
    staff: (move, body = {}) =>
      ok(shop.owner.post(`/orders/${order.id}/${move}`, body)),
    edit: async (qty, more = {}) =>
      ok(
        shop.owner.put(`/orders/${order.id}`, {
          ...shop.request([[product, qty]], { ...terms, ...more }),
          revision: (await shop.order(order)).revision,
        }),
      ),
  }
}

/** A picture the size of a bank's slip, with a small QR near its corner. */
export async function drawSlip(payload) {
  const input = await QRCode.toBuffer(payload, { scale: 5 })
  const create = { width: 1000, height: 1400, channels: 3, background: "#dfe" }
  return sharp({ create })
    .composite([{ input, left: 740, top: 1100 }])
    .png()
    .toBuffer()
}
