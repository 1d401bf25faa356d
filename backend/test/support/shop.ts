import { randomUUID } from "node:crypto"
import { db } from "../../src/lib/database/connection"
import { foundShop } from "../../src/services/accounts/setup.service"
import { client, form, ok } from "./client"

export const PASSWORD = "test-password"

export const ADDRESS = {
  line1: "99/1 ซอยทดสอบ 3",
  subdistrict: "คลองเตย",
  district: "คลองเตย",
  province: "กรุงเทพมหานคร",
  postcode: "10110",
  country: "TH",
}

export async function signIn(email, password = PASSWORD) {
  const session = await ok(client().post("/auth/sign-in", { email, password }))
  return { ...client(session.token), member: session.member }
}

/** A new shop with an owner, a 40.00 delivery and a bank transfer method. */
export async function openShop(profile = {}) {
  const email = `${randomUUID()}@example.com`
  const details = {
    name: "Test Shop",
    contact_email: "shop@example.com",
    currency: "THB",
    country: "TH",
    time_zone: "Asia/Bangkok",
    language: "en",
    ...profile,
  }
  await db.$transaction((tx) =>
    foundShop(tx, details, { email, password: PASSWORD }),
  )
  const owner = await signIn(email)
  const delivery = await ok(
    owner.post("/delivery-methods", { name: "Post", fee_minor: 4000 }),
  )
  const payment = await ok(
    owner.post("/payment-methods", {
      kind: "bank_transfer",
      label: "Bank transfer",
      bank_name: "Test Bank",
      account_name: "Test Shop Ltd",
      account_number: "000-0-00000-0",
    }),
  )

  /** `lines` is a list of [product, qty]. */
  const request = (lines, changed = {}) => ({
    source: "line",
    customer: { name: "Malee Test", phone: "0812345678" },
    address: ADDRESS,
    lines: lines.map(([product, qty]) => ({ product_id: product.id, qty })),
    delivery_method_id: delivery.id,
    payment_method_id: payment.id,
    ...changed,
  })

  return {
    id: owner.member.shop_id,
    email,
    owner,
    delivery,
    payment,
    request,
    place: (lines, changed?) =>
      ok(owner.post("/orders", request(lines, changed))),
    order: ({ id }) => ok(owner.get(`/orders/${id}`)),
    /** Costs 150.00 unless told otherwise. */
    product: (stock_on_hand, fields = {}) =>
      ok(
        owner.post("/products", {
          sku: "A",
          name: "Shirt",
          price_minor: 15000,
          stock_on_hand,
          ...fields,
        }),
      ),
    /** [on hand, reserved] */
    stock: async ({ id }) => {
      const product = await ok(owner.get(`/products/${id}`))
      return [product.stock_on_hand, product.stock_reserved]
    },
    /** Staff enter a transfer of the whole total. */
    report: (order) =>
      owner.post(
        `/orders/${order.id}/transfer-notice`,
        form({
          amount: String(order.total_minor / 100),
          paid_at: order.created_at.slice(0, 16),
        }),
      ),
    hire: async () => {
      const staff = { email: `${randomUUID()}@example.com`, password: PASSWORD }
      await ok(owner.post("/members", staff))
      return signIn(staff.email)
    },
    storefront: async () =>
      client((await ok(owner.post("/storefront-keys"))).key),
  }
}
