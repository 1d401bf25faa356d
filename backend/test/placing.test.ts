import { randomUUID } from "node:crypto"
import { afterEach, beforeEach, expect, test } from "vitest"
import { orderSchema } from "@chat-orders/common/schemas/order"
import { expectBooksBalance } from "./support/books"
import { ok } from "./support/client"
import { serve } from "./support/server"
import { ADDRESS, openShop } from "./support/shop"

serve()
let shop
beforeEach(async () => {
  shop = await openShop()
})
afterEach(() => expectBooksBalance())

const place = (lines, changed?, headers?) =>
  shop.owner.post("/orders", shop.request(lines, changed), headers)
const customers = async (query = "") =>
  (await ok(shop.owner.get(`/customers?${query}`))).items

test("an order is priced by the server, numbered, and reserves its stock", async () => {
  const shirt = await shop.product(3, { variant: "M" })
  const { status, body } = await place([[shirt, 2]], { total_minor: 1 })

  expect(status).toBe(201)
  expect(orderSchema.strict().parse(body)).toMatchObject({
    number: 1,
    revision: 1,
    status: "awaiting_payment",
    subtotal_minor: 30000,
    total_minor: 34000,
    customer: { name: "Malee Test", phone: "+66812345678", email: null },
    lines: [
      {
        name_snapshot: "Shirt",
        variant_snapshot: "M",
        line_total_minor: 30000,
      },
    ],
    events: [{ kind: "placed", actor: "member" }],
    emails: [],
  })
  expect(body.invoice_url).toMatch(
    /^http:\/\/localhost:\d+\/invoice\/[\w-]{32}$/,
  )
  expect(await shop.stock(shirt)).toEqual([3, 2])
})

test("a conflict lists every short line, and leaves nothing behind", async () => {
  const [some, plenty, retired] = [
    await shop.product(1),
    await shop.product(9),
    await shop.product(5, { active: false }),
  ]
  const { status, body } = await place([
    [some, 2],
    [plenty, 1],
    [retired, 1],
  ])

  expect(status).toBe(409)
  expect(body.lines).toEqual([
    { product_id: some.id, available: 1 },
    { product_id: retired.id, available: 0 },
  ])
  expect(await customers()).toEqual([])
  expect((await shop.place([[plenty, 1]])).number).toBe(1)
})

test("the same product on two lines is one line, under the same limit", async () => {
  const shirt = await shop.product(2000)
  const order = await shop.place([
    [shirt, 1],
    [{ id: shirt.id.toUpperCase() }, 2],
  ])
  expect(order.lines).toMatchObject([{ qty: 3 }])
  expect(
    (
      await place([
        [shirt, 999],
        [shirt, 1],
      ])
    ).status,
  ).toBe(400)
})

test("a total that differs from the one shown is refused with the new one", async () => {
  const shirt = await shop.product(3)
  await shop.owner.patch(`/products/${shirt.id}`, { price_minor: 16000 })
  const { status, body } = await place([[shirt, 2]], {
    expected_total_minor: 34000,
  })
  expect([status, body.code, body.total_minor]).toEqual([
    409,
    "total_changed",
    36000,
  ])
})

test("a discount must leave something to pay, and a total must fit", async () => {
  const shirt = await shop.product(3)
  const gold = await shop.product(3, { price_minor: 2_000_000_000 })
  expect(
    (await place([[shirt, 1]], { discount_minor: 19000 })).body.fields,
  ).toHaveProperty("discount_minor")
  expect((await place([[gold, 2]])).status).toBe(400)
  expect(
    (await shop.place([[shirt, 1]], { discount_minor: 18999 })).total_minor,
  ).toBe(1)
})

test("a lost reply, and eight copies at once, make one order and one email", async () => {
  const last = await shop.product(1)
  const send = () =>
    place(
      [[last, 1]],
      { customer: { name: "A", phone: "0812345678", email: "a@example.com" } },
      { "idempotency-key": "draft-1" },
    )
  const replies = [
    ...(await Promise.all(Array.from({ length: 8 }, send))),
    await send(),
  ]

  expect(replies.map((reply) => reply.status).sort()).toEqual([
    ...Array(8).fill(200),
    201,
  ])
  expect(new Set(replies.map((reply) => reply.body.id)).size).toBe(1)
  expect(replies.at(-1).body.emails).toHaveLength(1)
  expect(await shop.stock(last)).toEqual([1, 1])
})

test("orders that arrive together each get their own contents, or their own refusal", async () => {
  const [shirt, last] = [await shop.product(500), await shop.product(1)]
  const kinds = [
    (i) => [
      [[shirt, i + 1]],
      {
        customer: {
          name: `N${i}`,
          phone: `08100000${10 + i}`,
          email: `n${i}@example.com`,
        },
      },
    ],
    (i) => [
      [[shirt, i + 1]],
      { customer: { name: `N${i}` }, details_later: true, address: null },
    ],
    (i) => [
      [[shirt, i + 1]],
      { customer: { name: `N${i}`, phone: "0899999999" } },
    ],
    () => [[[shirt, 1]], { expected_total_minor: 1 }],
    () => [[[last, 1]]],
  ]
  const asked = Array.from({ length: 25 }, (_, i) => kinds[i % 5](i))
  const replies = await Promise.all(asked.map((request) => place(...request)))

  expect(replies.filter(({ status }) => status === 409)).toHaveLength(9)
  for (const [i, { body }] of replies.entries()) {
    if (i % 5 > 2) continue
    const { name, email = null, phone } = asked[i][1].customer
    expect(body).toMatchObject({ item_count: i + 1, customer: { name, email } })
    expect(body.emails).toHaveLength(email ? 1 : 0)
    const [record] = phone ? await customers(`phone=${phone}`) : []
    expect(body.customer_id).toBe(record?.id ?? null)
  }
})

test("a key used with other contents is refused, naming its order", async () => {
  const shirt = await shop.product(9)
  const headers = { "idempotency-key": randomUUID() }
  const first = await ok(place([[shirt, 1]], {}, headers))
  const { status, body } = await place([[shirt, 2]], {}, headers)
  expect([status, body.order]).toEqual([409, { id: first.id, number: 1 }])
})

test("the customer is found by phone; nothing known is erased or saved twice", async () => {
  const shirt = await shop.product(9)
  const as = (customer, line1) =>
    shop.place([[shirt, 1]], { customer, address: { ...ADDRESS, line1 } })
  await as(
    { name: "Malee", phone: "081-234-5678", email: " Malee@Example.com " },
    "1 Soi A",
  )
  await as({ name: "Malee", phone: "๐๘๑๒๓๔๕๖๗๘" }, "2 Soi B")
  await as(
    { name: "Malee T.", phone: "+66 81 234 5678", email: "" },
    "1  soi a",
  )

  for (const query of [
    "phone=%2B66812345678",
    "email=MALEE@example.com",
    "q=081-23",
    "q=lee",
  ]) {
    expect(await customers(query)).toMatchObject([
      {
        name: "Malee T.",
        email: "malee@example.com",
        addresses: [{ line1: "1 Soi A" }, { line1: "2 Soi B" }],
        last_choices: { source: "line", delivery_method_id: shop.delivery.id },
      },
    ])
  }
  expect(await customers("phone=081")).toEqual([])
})

test("an order keeps its snapshots when products, methods and customers change", async () => {
  const shirt = await shop.product(3)
  const order = await shop.place([[shirt, 1]])
  await ok(
    shop.owner.patch(`/products/${shirt.id}`, { name: "New", price_minor: 1 }),
  )
  await ok(
    shop.owner.patch(`/delivery-methods/${shop.delivery.id}`, {
      name: "New",
      fee_minor: 1,
    }),
  )
  await ok(shop.owner.patch(`/customers/${order.customer_id}`, { name: "New" }))
  expect(await shop.order(order)).toEqual(order)
})

test("inactive methods, and online ones without a provider, are not taken", async () => {
  const shirt = await shop.product(3)
  const online = await ok(
    shop.owner.post("/payment-methods", { kind: "online", label: "Card" }),
  )
  expect(online.offered).toBe(false)
  expect(
    (await place([[shirt, 1]], { payment_method_id: online.id })).body.code,
  ).toBe("method_unavailable")
  await shop.owner.patch(`/delivery-methods/${shop.delivery.id}`, {
    active: false,
  })
  expect((await place([[shirt, 1]])).body.fields).toHaveProperty(
    "delivery_method_id",
  )
})

test("problems are named by field, in the caller's language", async () => {
  const bad = {
    customer: { name: " ", phone: "081234567", email: "x" },
    note: "n".repeat(501),
  }
  const { status, body } = await place([], bad, { "accept-language": "th-TH" })
  expect(status).toBe(400)
  expect(Object.keys(body.fields).sort()).toEqual([
    "customer.email",
    "customer.name",
    "customer.phone",
    "lines",
    "note",
  ])
  expect(body.fields["customer.phone"]).toBe("กรอกเบอร์โทรให้ถูกต้อง")
})
