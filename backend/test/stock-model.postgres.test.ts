import fc from "fast-check"
import { expect, test } from "vitest"
import { db } from "../src/lib/database/connection"
import { expireUnpaidOrders } from "../src/services/orders/order-expiry.service"
import { lapseReservations } from "../src/services/storefront/reservation.service"
import { expectBooksBalance, expectNoDeadlock } from "./support/books"
import { form } from "./support/client"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()

const PRODUCTS = 6
const OPENING = 40
const weights = {
  place: 6,
  edit: 3,
  report: 4,
  "confirm-payment": 3,
  "reject-payment": 1,
  cancel: 1,
  expire: 1,
  adjust: 3,
  import: 1,
  reserve: 3,
  commit: 2,
  release: 1,
  lapse: 1,
}
const operation = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(weights).flatMap(([kind, weight]) =>
      Array(weight).fill(kind),
    ),
  ),
  pick: fc.nat(1000),
  delta: fc.integer({ min: -4, max: 14 }),
  lines: fc.array(
    fc.tuple(fc.nat(PRODUCTS - 1), fc.integer({ min: 1, max: 3 })),
    { minLength: 1, maxLength: 4 },
  ),
})

test("3,000 random operations in parallel leave every unit accounted for", async () => {
  const shop = await openShop()
  const { owner } = shop
  const storefront = await shop.storefront()
  const products = []
  for (let i = 0; i < PRODUCTS; i++)
    products.push(await shop.product(OPENING, { sku: `P${i}`, name: `P${i}` }))

  // The model: on-hand as the acknowledged replies alone imply it.
  const onHand = new Map(products.map(({ id }) => [id, OPENING]))
  const add = (id, qty) => onHand.set(id, onHand.get(id) + qty)
  const sold = new Set()
  const sell = (sale, lines) => {
    if (!sold.has(sale))
      lines.forEach((line) => add(line.product_id, -line.qty))
    sold.add(sale)
  }
  const orders = [await shop.place([[products[0], 1]])]
  const references = ["none"]

  async function run({ kind, pick, delta, lines }, index) {
    const recent = (list) => list.at(-1 - (pick % Math.min(list.length, 12)))
    const [order, reference, product] = [
      recent(orders),
      recent(references),
      products[pick % PRODUCTS],
    ]
    const customer = { name: "Buyer", phone: `081000000${pick % 5}` }
    const request = shop.request(
      lines.map(([i, qty]) => [products[i], qty]),
      { customer },
    )
    const then = async (call, onSuccess?) => {
      const reply = await call
      if (reply.status < 300) onSuccess?.(reply.body)
      return reply.status
    }
    const past = { expires_at: new Date(0) }

    switch (kind) {
      case "place":
        return then(owner.post("/orders", request), (placed) =>
          orders.push(placed),
        )
      case "edit":
        return then(
          owner.put(`/orders/${order.id}`, {
            ...request,
            revision: (await shop.order(order)).revision,
          }),
        )
      case "report":
        return then(shop.report(order))
      case "confirm-payment":
        return then(owner.post(`/orders/${order.id}/${kind}`), (paid) => {
          if (paid.status === "paid") sell(paid.id, paid.lines)
        })
      case "expire":
        await db.order.updateMany({
          where: { id: order.id, status: "awaiting_payment" },
          data: past,
        })
        return expireUnpaidOrders().then(() => 200)
      case "adjust":
        return then(
          owner.post(`/products/${product.id}/stock-adjustments`, {
            delta: delta || 1,
            reason: "Count",
          }),
          () => add(product.id, delta || 1),
        )
      case "import": {
        const rows = products
          .map(({ sku }) => `${sku},${sku},${100 + pick},999`)
          .reverse()
        const file = Buffer.from(["sku,name,price,stock", ...rows].join("\n"))
        return then(
          owner.post("/product-imports", form({ file, apply: "true" })),
        )
      }
      case "reserve":
        return then(
          storefront.post("/storefront/reservations", {
            reference: `r${index}`,
            lines: request.lines,
          }),
          (held) => references.push(held.reference),
        )
      case "commit":
        return then(
          storefront.post(`/storefront/reservations/${reference}/commit`),
          (sale) => sell(reference, sale.lines),
        )
      case "release":
        return then(
          storefront.post(`/storefront/reservations/${reference}/release`),
        )
      case "lapse":
        await db.reservation.updateMany({ where: { reference }, data: past })
        return lapseReservations().then(() => 200)
      default:
        return then(owner.post(`/orders/${order.id}/${kind}`))
    }
  }

  const queue = fc
    .sample(operation, { seed: 20270106, numRuns: 3000, unbiased: true })
    .entries()
  const outcomes = new Set()
  await Promise.all(
    Array.from({ length: 16 }, async () => {
      for (const [index, step] of queue)
        outcomes.add(`${step.kind} ${await run(step, index)}`)
    }),
  )

  expect(
    [...outcomes].filter((outcome) => !/ (200|201|404|409)$/.test(outcome)),
  ).toEqual([])
  expect([...outcomes]).toContain("place 409")
  for (const kind of Object.keys(weights)) {
    expect([...outcomes]).toContainEqual(expect.stringMatching(`^${kind} 20`))
  }
  const stored = await db.product.findMany()
  expect(
    new Map(stored.map((product) => [product.id, product.stock_on_hand])),
  ).toEqual(onHand)
  await expectBooksBalance()
  await expectNoDeadlock()
}, 240_000)
