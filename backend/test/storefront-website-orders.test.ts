import { readFileSync } from "node:fs"
import fc from "fast-check"
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest"
import { db } from "../src/lib/database/connection"
import { lapseReservations } from "../src/services/storefront/reservation.service"
import { expectBooksBalance } from "./support/books"
import { ok } from "./support/client"
import { serve } from "./support/server"
import { openShop } from "./support/shop"
import { linkSite, siteOrder } from "./support/website"

serve()
let shop, site, item, order
beforeAll(async () => {
  shop = await openShop()
  site = await linkSite(shop)
})
beforeEach(async () => {
  item = await site.add({ stock: 5 })
  order = siteOrder([[item, 2]])
})
afterAll(() => expectBooksBalance())

const counts = () => site.counts(item)
const sellInChat = async (qty) => shop.place([[await site.product(item), qty]])
const restock = async (delta) =>
  ok(
    shop.owner.post(
      `/products/${(await site.product(item)).id}/stock-adjustments`,
      { delta, reason: "Delivery" },
    ),
  )
const attempts = () => ({
  reference: { startsWith: `shop.example #${order().id}` },
})
const shortSale = async () =>
  (await site.status()).short_sales.find(({ id }) => id === order().id)

async function lapse() {
  await db.reservation.updateMany({
    where: attempts(),
    data: { expires_at: new Date(0) },
  })
  await lapseReservations()
}

async function hoursHeld() {
  const { expires_at } = await db.reservation.findFirst({
    where: { ...attempts(), state: "held" },
  })
  return Math.round((expires_at - Date.now()) / 3_600_000)
}

test.each([
  ["pending", [3, 2, 0]],
  ["on-hold", [3, 2, 0]],
  ["processing", [3, 0, 2]],
  ["completed", [3, 0, 0]],
  ["failed", [5, 0, 0]],
  ["failed pending", [5, 0, 0]],
  ["failed processing", [3, 0, 2]],
  ["on-hold cancelled", [5, 0, 0]],
  ["on-hold checking-slip", [3, 2, 0]],
  ["on-hold trash", [5, 0, 0]],
  ["processing on-hold", [3, 2, 0]],
  ["processing packed", [3, 0, 2]],
  ["processing cancelled", [5, 0, 0]],
  ["processing refunded", [3, 0, 0]],
  ["processing deleted", [3, 0, 0]],
  ["processing trash processing", [3, 0, 2]],
  ["completed processing", [3, 0, 2]],
  ["completed cancelled", [5, 0, 0]],
  ["completed deleted", [3, 0, 0]],
])(
  "checkout, then %s, each sent twice, leaves %j",
  async (statuses, expected) => {
    await ok(site.checkout(order("checkout-draft")))
    for (const status of statuses.split(" ")) {
      const report = order(status, status === "deleted" ? { lines: [] } : {})
      await site.report(report)
      await site.report(report)
    }
    expect(await counts()).toEqual(expected)
  },
)

// Both checkouts with declined and repeated attempts, then orders that were
// edited, trashed, restored, deleted, oversold and refunded.
test("calls recorded from the plugin on a real site get the same stock back", async () => {
  const { id: shop_id, owner, storefront } = await openShop()
  const key = await storefront()
  const recording = new URL("fixtures/woocommerce-calls.jsonl", import.meta.url)
  for (const line of readFileSync(recording, "utf8").trim().split("\n")) {
    const { path, body, stock } = JSON.parse(line)
    expect((await ok(key.post(path, body))).stock, line).toEqual(stock)
    // The recording took minutes, so its orders would seem older than the link.
    await db.websiteItem.updateMany({
      where: { shop_id, counted_at: { not: null } },
      data: { counted_at: new Date(0) },
    })
  }
  const { items } = await ok(owner.get("/products"))
  expect(
    items
      .map((one) => [one.sku, one.price_minor, one.available, one.to_ship])
      .sort(),
  ).toEqual([
    ["AAA", 15000, 0, 1],
    ["BBB", 15000, 0, 1],
    ["CCC", 17550, 7, 0],
    ["UUU", 15000, 0, 0],
    ["VVV-M", 49000, 0, 2],
  ])
})

describe("checkout", () => {
  test("trying again holds no more, and the answer says what is the customer's", async () => {
    await sellInChat(3)
    await ok(site.checkout(order("pending")))
    expect(
      await ok(site.checkout(order("pending", { hold_minutes: 10 }))),
    ).toEqual({
      stock: { [item.id]: 0 },
      held: { [item.id]: 2 },
      held_seconds: 600,
    })
  })

  test("a shortage names each product, and holds nothing", async () => {
    const tee = await site.add({
      name: "Tee",
      attributes: ["Red", "M"],
      stock: 1,
    })
    const hat = await site.add({ name: "Hat", stock: 0 })
    const report = siteOrder([
      [item, 1],
      [tee, 1],
      [hat, 1],
      [tee, 1],
    ])("pending")
    const { status, body } = await site.checkout(report)
    expect([status, body.code]).toEqual([409, "out_of_stock"])
    expect(body.message).toContain("Only 1 left of “Tee – Red / M”.")
    expect(body.message).toContain("“Hat” has just sold out.")
    expect(await counts()).toEqual([5, 0, 0])
  })

  test("each attempt at a failed order has its own reference", async () => {
    await ok(site.checkout(order("pending")))
    const failure = order("failed")
    await site.report(failure)
    await ok(site.checkout(order("pending")))
    await site.report(failure)
    expect(
      await db.reservation.findMany({
        where: attempts(),
        orderBy: { reference: "asc" },
      }),
    ).toMatchObject([
      { reference: `shop.example #${failure.id}`, state: "released" },
      { reference: `shop.example #${failure.id} (2)`, state: "held" },
    ])
  })

  test("a new order with the id of a shipped one leaves that one sold", async () => {
    await site.report(order("completed"))
    expect(await counts()).toEqual([3, 0, 0])
    await ok(site.checkout(order("pending", { lines: [[item, 1]] })))
    expect(await counts()).toEqual([2, 1, 0])
  })

  test("an abandoned one lapses, and a later save of it holds nothing", async () => {
    await ok(site.checkout(order("pending")))
    await lapse()
    await site.report(order("pending"))
    expect(await counts()).toEqual([5, 0, 0])
  })

  test("an order on hold is asked for daily, which renews its hold", async () => {
    await ok(site.checkout(order("pending", { hold_minutes: 0 })))
    expect(await hoursHeld()).toBe(1)
    await site.report(order("on-hold"))
    expect((await site.poll()).resend).not.toContain(order().id)

    const yesterday = Date.now() - 25 * 3_600_000
    await db.websiteOrder.updateMany({
      where: { id: order().id },
      data: { heard_at: new Date(yesterday) },
    })
    await db.reservation.updateMany({
      where: attempts(),
      data: { expires_at: new Date(yesterday + 168 * 3_600_000) },
    })
    expect((await site.poll()).resend).toContain(order().id)
    await site.report(order("on-hold"))
    expect(await hoursHeld()).toBe(168)
  })
})

test("an edit and a restocking refund move only the difference", async () => {
  const other = await site.add()
  await site.report(order("processing"))
  await site.report(order("processing", { lines: [[other, 3]] }))
  expect([await counts(), await site.counts(other)]).toEqual([
    [5, 0, 0],
    [2, 0, 3],
  ])
  await site.report(
    order("processing", { lines: [[other, 3, { restocked: 1 }]] }),
  )
  expect(await site.counts(other)).toEqual([3, 0, 2])
  await site.report(
    order("completed", { lines: [[other, 3, { restocked: 1 }]] }),
  )
  await site.report(
    order("refunded", { lines: [[other, 3, { restocked: 2 }]] }),
  )
  expect(await site.counts(other)).toEqual([4, 0, 0])
})

describe("a sale that could not take its stock", () => {
  beforeEach(async () => {
    await ok(site.checkout(order("pending")))
    await lapse()
    await sellInChat(4)
    await site.report(order("processing"))
  })

  test("takes what there is, is listed, and takes the rest when it comes in", async () => {
    expect(await counts()).toEqual([0, 4, 1])
    expect((await shortSale()).lines).toMatchObject([
      { name: item.name, qty: 1 },
    ])
    expect((await site.poll()).resend).not.toContain(order().id)
    await restock(3)
    expect((await site.poll()).resend).toContain(order().id)
    await site.report(order("processing"))
    expect(await counts()).toEqual([2, 4, 2])
    expect(await shortSale()).toBeUndefined()
  })

  test("once shipped takes no later stock, and is listed until dismissed", async () => {
    await site.report(order("completed"))
    await restock(3)
    await site.report(order("completed"))
    expect(await counts()).toEqual([3, 4, 0])
    expect(await shortSale()).toBeDefined()
    await ok(shop.owner.post("/website/dismissals", { orders: [order().id] }))
    await site.report(order("completed"))
    expect(await shortSale()).toBeUndefined()
  })

  test("is settled by refunding what was missing", async () => {
    const lines = [[item, 2, { refunded: 1 }]]
    await site.report(order("processing", { lines }))
    expect(await shortSale()).toBeUndefined()
    await restock(3)
    await site.report(order("processing", { lines }))
    expect(await counts()).toEqual([3, 4, 1])
  })

  test("is also what a backorder becomes", async () => {
    order = siteOrder([[item, 3, { backorders: true }]])
    await ok(site.checkout(order("pending")))
    expect(await shortSale()).toBeUndefined()
    await site.report(order("processing"))
    expect((await shortSale()).lines).toMatchObject([{ qty: 3 }])
  })
})

describe("an order from before the link", () => {
  beforeEach(() => {
    order = siteOrder([[item, 2]], { age_seconds: 3600 })
  })

  test.each([
    ["completed", [5, 0, 0]],
    ["cancelled", [5, 0, 0]],
    ["processing", [5, 0, 2]],
    ["processing completed", [5, 0, 0]],
    ["on-hold", [5, 2, 0]],
    ["on-hold cancelled", [7, 0, 0]],
    ["pending processing", [3, 0, 2]],
  ])("reported as %s leaves %j", async (statuses, expected) => {
    for (const status of statuses.split(" ")) await site.report(order(status))
    expect(await counts()).toEqual(expected)
  })

  test("returns its units once when it is cancelled after shipping", async () => {
    const put_back = [{ id: item.id, qty: 2 }]
    await site.report(order("cancelled", { put_back }))
    await site.report(order("cancelled", { put_back }))
    expect(await counts()).toEqual([7, 0, 0])
  })
})

test("checkouts that race chat orders sell exactly what there is", async () => {
  const request = shop.request([[await site.product(item), 1]])
  const answers = await Promise.all(
    Array.from({ length: 10 }).flatMap(() => [
      site.checkout(siteOrder([[item, 1]])("pending")),
      shop.owner.post("/orders", request),
    ]),
  )
  expect(answers.filter(({ status }) => status < 300)).toHaveLength(5)
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(15)
  expect(await counts()).toEqual([0, 5, 0])
})

test("reports that arrive together and in any order leave what the latest says", () => {
  const change = fc.record({
    status: fc.constantFrom(
      "on-hold",
      "processing",
      "completed",
      "cancelled",
      "failed",
    ),
    qty: fc.integer({ min: 1, max: 5 }),
    arrival: fc.nat(),
  })
  const settles = fc.asyncProperty(
    fc.array(change, { minLength: 2, maxLength: 6 }),
    async (changes) => {
      item = await site.add({ stock: 5 })
      order = siteOrder([])
      await Promise.all(
        changes
          .map(({ status, qty, arrival }) =>
            order(status, { lines: [[item, qty]], arrival }),
          )
          .sort((a, b) => a.arrival - b.arrival)
          .map(site.report),
      )
      const { status, qty } = changes.at(-1)
      expect(await counts()).toEqual(
        {
          "on-hold": [5 - qty, qty, 0],
          processing: [5 - qty, 0, qty],
          completed: [5 - qty, 0, 0],
        }[status] ?? [5, 0, 0],
      )
    },
  )
  return fc.assert(settles, { seed: 14, numRuns: 20 })
})
