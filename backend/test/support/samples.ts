import sharp from "sharp"
import { routeTable } from "../../src/routes/table"
import { form, ok } from "./client"
import { openShop, PASSWORD } from "./shop"

export const nameOf = (route) => `${route.method.toUpperCase()} ${route.path}`
export const everyRoute = routeTable.map((route) => [nameOf(route), route])

/**
 * A shop with one record of every kind, each marked with `mark`, and a valid
 * call of any route against those records.
 */
export async function furnishedShop(mark) {
  const shop = await openShop({ name: mark })
  const { owner } = shop
  const picture = await sharp({
    create: { width: 9, height: 9, channels: 3, background: "red" },
  })
    .png()
    .toBuffer()
  const product = await shop.product(900, { name: mark })
  const request = shop.request([[product, 1]], {
    customer: { name: mark, phone: "0812345678" },
  })
  const order = await ok(owner.post("/orders", request))
  const reviewed = await ok(owner.post("/orders", request))
  const transfer = {
    amount: "190",
    paid_at: "2025-01-06T10:00",
    slip: picture,
    note: mark,
  }
  const { transfer_notices } = await ok(
    owner.post(`/orders/${reviewed.id}/transfer-notice`, form(transfer)),
  )
  const staff = await shop.hire()
  const storefront = await shop.storefront()
  await ok(
    storefront.post("/storefront/reservations", {
      reference: mark,
      lines: request.lines,
    }),
  )
  await ok(
    owner.patch(`/payment-methods/${shop.payment.id}`, {
      promptpay_id: "0000000000",
    }),
  )

  const ids = {
    orders: order.id,
    products: product.id,
    customers: order.customer_id,
    members: staff.member.id,
    "delivery-methods": shop.delivery.id,
    "payment-methods": shop.payment.id,
    "transfer-notices": transfer_notices[0].id,
    "storefront-keys": (await ok(owner.post("/storefront-keys"))).id,
    images: (
      await ok(owner.post("/images", form({ file: picture })))
    ).url.split("/")[2],
  }
  const bank = {
    kind: "bank_transfer",
    label: "B",
    bank_name: "B",
    account_name: "A",
    account_number: "1",
    promptpay_id: "0000000000",
  }
  const bodies = {
    "/orders": { ...request, discount_minor: 1, note: "n" },
    "/orders/:id": { ...request, revision: 1 },
    "/orders/:id/reject-payment": { reason: "r", revision: 1 },
    "/orders/:id/ship": { tracking_no: "t" },
    "/orders/:id/transfer-notice": transfer,
    "/invoice/:token/transfer-notice": transfer,
    "/invoice/:token/pay": { revision: "1" },
    "/products": {
      sku: "S",
      name: "N",
      variant: "V",
      price_minor: 1,
      stock_on_hand: 1,
    },
    "/products/:id": {
      name: "N",
      price_minor: 1,
      image_url: null,
      active: true,
    },
    "/products/:id/stock-adjustments": { delta: 1, reason: "r" },
    "/product-imports": {
      file: Buffer.from("sku,name,price\nA,B,1"),
      apply: "true",
      opening_stock: "1",
    },
    "/customers/:id": {
      name: "N",
      phone: "0811111111",
      email: "n@example.com",
    },
    "/delivery-methods": { name: "N", fee_minor: 1 },
    "/delivery-methods/:id": { name: "N", fee_minor: 1 },
    "/payment-methods": bank,
    "/payment-methods/:id": bank,
    "/members": { name: "N", email: `${mark}@example.com`, password: PASSWORD },
    "/members/:id/password": { password: PASSWORD },
    "/auth/sign-in": { email: "nobody@example.com", password: PASSWORD },
    "/auth/password": { current_password: "wrong", new_password: PASSWORD },
    "/shop": {
      name: "N",
      time_zone: "Asia/Tokyo",
      country: "TH",
      unpaid_limit_minutes: 60,
    },
    "/images": { file: picture },
    "/chat/read": { text: `${mark} 2 0812345678` },
    "/storefront-keys": { label: "L" },
    "/storefront/reservations": {
      reference: "R",
      lines: request.lines,
      ttl_seconds: 60,
    },
  }

  return {
    ...shop,
    staff,
    ids,
    as: { public: owner, member: owner, owner, storefront },
    pathOf: ({ path }) =>
      path
        .replace(/([\w-]+)\/:id/, (_, kind) => `${kind}/${ids[kind]}`)
        .replace(":reference", mark)
        .replace(":token", order.invoice_token),
    bodyOf: ({ method, path }) =>
      ["get", "delete"].includes(method) ? undefined : (bodies[path] ?? {}),
  }
}

/** Sends `body` in the encoding that the route reads. */
export function send(caller, route, path, body) {
  const encoding = route.action.contract.form
  const encoded = !encoding
    ? body
    : encoding === true
      ? new URLSearchParams(body)
      : form(body)
  return caller.call(route.method.toUpperCase(), path, encoded)
}
