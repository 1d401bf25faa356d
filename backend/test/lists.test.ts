import fc from "fast-check"
import { beforeAll, expect, test } from "vitest"
import { ok } from "./support/client"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()
let shop, products
beforeAll(async () => {
  shop = await openShop()
  products = []
  for (const [sku, name, variant] of [
    ["TS-S", "เสื้อยืดคอกลม", "ดำ / S"],
    ["TS-M", "เสื้อยืดคอกลม", "ดำ / M"],
    ["TS-L", "เสื้อยืดคอกลม", "ขาว / L"],
    ["007", "Vitamin C Serum 100%", "30 ml"],
  ]) {
    products.push(await shop.product(50, { sku, name, variant }))
  }
  for (let i = 1; i <= 13; i++) {
    const customer = {
      name: i % 2 ? "สมชาย ใจดี" : "Anna O'Neil",
      phone: i % 2 ? "0812341299" : "0895550001",
    }
    await shop.place([[products[i === 13 ? 3 : 1], 1]], { customer })
  }
})

/** Every item of a list, a few at a time. */
async function walk(path, query = {}) {
  const items = []
  let cursor = ""
  do {
    const page = await ok(
      shop.owner.get(
        `${path}?${new URLSearchParams({ ...query, limit: 3, cursor })}`,
      ),
    )
    items.push(...page.items)
    cursor = page.next_cursor
  } while (cursor)
  return items
}
const numbers = async (query) =>
  (await walk("/orders", query)).map((order) => order.number)
const skus = async (query) =>
  (await walk("/products", query)).map((product) => product.sku)

test.each([
  ["", [13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]],
  ["12", [12]],
  ["#๑๒", [12]],
  ["#99", []],
  ["ชาย", [13, 11, 9, 7, 5, 3, 1]],
  ["o'NEIL ann", [12, 10, 8, 6, 4, 2]],
  ["089-555", [12, 10, 8, 6, 4, 2]],
  ["1299", [13, 11, 9, 7, 5, 3, 1]],
  ["%", []],
])("orders that match %j, newest first", async (q, expected) => {
  expect(await numbers({ q })).toEqual(expected)
})

test("orders are filtered by status and customer, and slips are counted", async () => {
  const [newest] = await walk("/orders")
  await ok(shop.report(newest))
  expect(await numbers({ status: "payment_review" })).toEqual([13])
  expect(await numbers({ customer_id: newest.customer.id })).toHaveLength(7)
  expect(await ok(shop.owner.get("/orders/overview"))).toMatchObject({
    in_review: 1,
    last_choices: { source: "line" },
  })
})

test.each([
  ["ยืด", ["TS-S", "TS-M", "TS-L"]],
  ["ดำ เสื้อ", ["TS-S", "TS-M"]],
  ["ts-l", ["TS-L"]],
  ["SERUM ๓๐", ["007"]],
  ["%", ["007"]],
  ["_", []],
])("products that match %j", async (q, expected) => {
  expect(await skus({ q })).toEqual(expected)
})

test("a search finds what a plain comparison finds, whatever its length or signs", async () => {
  const other = await openShop()
  const text = (maxLength) =>
    fc.string({
      unit: fc.constantFrom(..."ก้ำaB1 '\\%_:*&|!(😀"),
      minLength: 1,
      maxLength,
    })
  const names = fc
    .sample(text(10), { seed: 7, numRuns: 25 })
    .map((n) => `x${n}`.trim())
  for (const name of names) await other.product(0, { name, sku: "" })
  const parts = names.map((name) => [...name].slice(1, 6).join(""))

  for (const q of [...parts, ...fc.sample(text(3), { seed: 8, numRuns: 50 })]) {
    const query = new URLSearchParams({ q, limit: 100 })
    const { items } = await ok(other.owner.get(`/products?${query}`))
    const words = q.toLowerCase().split(" ")
    expect(items.map(({ name }) => name).sort(), q).toEqual(
      names
        .filter((name) => words.every((w) => name.toLowerCase().includes(w)))
        .sort(),
    )
  }
})

test("recent products are those last ordered", async () => {
  const { items } = await ok(shop.owner.get("/products/recent"))
  expect(items.map((product) => product.sku)).toEqual(["007", "TS-M"])
})

test("a limit past 100 and a made-up cursor are refused", async () => {
  expect((await shop.owner.get("/customers?limit=101")).status).toBe(400)
  expect(
    (await shop.owner.get("/customers?cursor=abc")).body.fields,
  ).toHaveProperty("cursor")
})
