import fc from "fast-check"
import { DateTime } from "luxon"
import { expect, test } from "vitest"
import { readCatalogue } from "./catalogue"
import { planImport } from "./plan"
import { readTable } from "./table"

const SHEET = "SKU,Name,Variant,Price"
const SHOPIFY = "Handle,Title,Option1 Value,Variant SKU,Variant Price"
const WOO = "ID,Type,SKU,Name,Regular price"

/** Imports into `shop`, an array that stands for the products table. */
async function load(shop, ...lines) {
  const table = await readTable(Buffer.from(lines.join("\n")))
  const context = { currency: "THB", now: DateTime.now(), choices: new Map() }
  const catalogue = await readCatalogue(table, context)
  const plan = planImport(catalogue, shop, { rename: shop.rename ?? "true" })
  for (const id of plan.unkeyed) shop[id].import_key = null
  for (const { stored, changes } of [...plan.updated, ...plan.rekeyed])
    Object.assign(stored, changes)
  for (const row of plan.created) shop.push({ ...row, id: shop.length })
  const { created, updated, unchanged, skipped } = plan
  return [created.length, updated.length, unchanged, skipped.length]
}

function byHand(...products) {
  return products.map((product, id) => ({
    id,
    import_key: null,
    sku: "",
    variant: null,
    price_minor: 100,
    image_url: null,
    active: true,
    ...product,
  }))
}

// prettier-ignore
test.each([
  ["a new name under one SKU", [SHEET, "A,Cap,,1"], [SHEET, "a,Hat,,2"], 1],
  ["a SKU given later", [SHEET, ",Cap,,1"], [SHEET, "A,Cap,,1"], 1],
  ["zeros dropped by a spreadsheet", [SHEET, "007,Cap,,1"], [SHEET, "7,Cap,,2"], 1],
  ["one name under two SKUs", [SHEET, "A,Cap,,1"], [SHEET, "B,Cap,,1"], 2],
  ["one size swapped for another", [SHEET, "A,Tee,S,1", "A,Tee,L,1"], [SHEET, "A,Tee,S,1", "A,Tee,M,1"], 3],
  ["a new title under one handle", [SHOPIFY, "cap,Cap,S,,1"], [SHOPIFY, "cap,Hat,S,B,1"], 1],
  ["a renamed option", [SHOPIFY, "cap,Cap,S,A,1"], [SHOPIFY, "cap,Cap,Small,A,1"], 1],
  ["a renamed handle", [SHOPIFY, "cap,Cap,S,A,1"], [SHOPIFY, "cap-2,Cap,S,A,1"], 1],
  ["one SKU under two handles", [SHOPIFY, "cap,Cap,S,A,1"], [SHOPIFY, "bag,Bag,S,A,1"], 2],
  ["one title under two handles", [SHOPIFY, "cap,Cap,S,,1"], [SHOPIFY, "cap-2,Cap,S,,1"], 2],
  ["a new SKU under one ID", [WOO, "1,simple,A,Cap,1"], [WOO, "1,simple,B,Cap,1"], 1],
  ["a new name under one ID", [WOO, "1,simple,,Cap,1"], [WOO, "1,simple,,Hat,1"], 1],
  ["another site's ID", [WOO, "1,simple,A,Cap,1"], [WOO, "1,simple,B,Bag,1"], 2],
  ["a move between platforms", [WOO, "1,simple,A,Cap,1"], [SHOPIFY, "hat,Hat,,A,1"], 1],
])("%s", async (_, first, second, products) => {
  const shop = []
  await load(shop, ...first)
  expect((await load(shop, ...second))[3]).toBe(0)
  expect(shop).toHaveLength(products)
})

test("a price list changes nothing but prices", async () => {
  const cap = {
    sku: "A",
    name: "Cap",
    variant: "Red",
    image_url: "https://p.test/a",
    active: false,
  }
  const shop = byHand(cap)
  expect(await load(shop, "SKU,Price", "A,7", "B,8")).toEqual([0, 1, 0, 1])
  expect(shop).toMatchObject([{ ...cap, price_minor: 700 }])
})

test("a product renamed in the app is still known to its file", async () => {
  const shop = byHand({ name: "Cap" })
  expect(await load(shop, SHEET, ",Cap,,1")).toEqual([0, 0, 1, 0])
  shop[0].name = "Sun hat"
  expect(await load(shop, SHEET, ",Cap,,1")).toEqual([0, 1, 0, 0])
})

test("a row that could be either of two products is skipped", async () => {
  const shop = byHand({ sku: "A", name: "Cap" }, { sku: "A", name: "Bag" })
  expect(await load(shop, SHEET, "A,Hat,,5")).toEqual([0, 0, 0, 1])
  expect(await load(shop, SHEET, "A,Bag,,5")).toEqual([0, 1, 0, 0])
  expect(shop.map((product) => product.price_minor)).toEqual([100, 500])
})

test("every row is counted, keys stay unique, and a repeat does nothing", async () => {
  const row = fc.record({
    id: fc.constantFrom("1", "2", "3"),
    sku: fc.constantFrom("", "A", "B", "07", "7"),
    name: fc.constantFrom("Cap", "Bag", "เสื้อ"),
    size: fc.constantFrom("", "S", "M"),
    price: fc.constantFrom("1", "2", "x"),
  })
  const formats = {
    [SHEET]: (r) => [r.sku, r.name, r.size, r.price],
    [SHOPIFY]: (r) => [r.id, r.name, r.size, r.sku, r.price],
    [WOO]: (r) => [r.id, "simple", r.sku, r.name, r.price],
  }
  const file = fc.tuple(
    fc.constantFrom(...Object.keys(formats)),
    fc.array(row, { minLength: 1, maxLength: 5 }),
  )
  const answer = fc.constantFrom("true", "new", "keep", "false")
  await fc.assert(
    fc.asyncProperty(
      fc.array(file, { maxLength: 4 }),
      answer,
      async (files, rename) => {
        const shop = Object.assign([], { rename })
        for (const [header, rows] of files) {
          const lines = [header, ...rows.map((r) => formats[header](r).join())]
          const counts = await load(shop, ...lines)
          expect(counts.reduce((a, b) => a + b)).toBe(rows.length)
          const keys = shop.map((p) => p.import_key).filter(Boolean)
          expect(new Set(keys).size).toBe(keys.length)
          // A skipped row may become clear once the others are in.
          if (counts[3]) continue
          expect(await load(shop, ...lines)).toEqual([0, 0, rows.length, 0])
        }
      },
    ),
    { seed: 4, numRuns: 400 },
  )
})

test("a file leaves what the linked website says of a product", async () => {
  const cap = { sku: "A", name: "Cap", price_minor: 100, linked: true }
  const shop = byHand(cap)
  expect(await load(shop, SHEET, "A,Hat,Red,5")).toEqual([0, 0, 1, 0])
  expect(shop).toMatchObject([{ ...cap, variant: null, import_key: null }])
})
