import { expect, test } from "vitest"
import writeWorkbook from "write-excel-file/node"
import { pool } from "../src/lib/database/connection"
import { expectBooksBalance } from "./support/books"
import { form, ok } from "./support/client"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()

const HEADER = "รหัสสินค้า,ชื่อสินค้า,ราคา,คงเหลือ"
const csv = (...rows) => Buffer.from([HEADER, ...rows].join("\r\n"))
const many = (count, price = 10) =>
  Array.from({ length: count }, (_, n) => `S${n},Item ${n},${price},5`)

function send(member, file, fields = { apply: "true" }, headers = {}) {
  return member.post("/product-imports", form({ file, ...fields }), headers)
}

async function products(shop) {
  return (await ok(shop.owner.get("/products"))).items
}

test("a preview changes nothing, and applying does what it said", async () => {
  const shop = await openShop()
  const file = csv("007,Cap,19.99,3", "B,Bag,5,", "C,Hat,free,1", "D,Pin,1,-2")
  const preview = await ok(send(shop.owner, file, {}))
  expect(preview).toEqual({
    created: 3,
    updated: 0,
    unchanged: 0,
    skipped: [{ row: 4, reason: expect.stringContaining('Price "free"') }],
    warnings: [{ row: 5, reason: expect.stringContaining("negative") }],
    without_stock: 1,
  })
  expect(await products(shop)).toEqual([])

  const options = { apply: "true", opening_stock: "12" }
  expect(await ok(send(shop.owner, file, options))).toEqual(preview)
  expect(await products(shop)).toMatchObject([
    { sku: "B", price_minor: 500, available: 12 },
    { sku: "007", price_minor: 1999, available: 3 },
    { sku: "D", price_minor: 100, available: 0 },
  ])
  const again = await ok(
    send(shop.owner, file, {}, { "accept-language": "th" }),
  )
  expect(again).toMatchObject({ created: 0, unchanged: 3, without_stock: 0 })
  expect(again.skipped[0].reason).toContain("ราคา")
  await expectBooksBalance()
})

test("a re-import renames and reprices, but never puts back what was sold", async () => {
  const shop = await openShop()
  await ok(send(shop.owner, csv("A,Shirt,150,2")))
  const [shirt] = await products(shop)
  const storefront = await shop.storefront()
  const lines = [{ product_id: shirt.id, qty: 1 }]
  await ok(
    storefront.post("/storefront/reservations", { reference: "r", lines }),
  )
  await ok(storefront.post("/storefront/reservations/r/commit"))
  const order = await shop.place([[shirt, 1]])

  const report = await ok(send(shop.owner, csv("A,Linen shirt,180,2")))
  expect(report).toMatchObject({ created: 0, updated: 1 })
  expect(await products(shop)).toMatchObject([
    { id: shirt.id, name: "Linen shirt", price_minor: 18000, stock_on_hand: 1 },
  ])
  expect((await shop.order(order)).total_minor).toBe(order.total_minor)
  await expectBooksBalance()
})

test("a product made by hand is updated, and another shop's is not", async () => {
  const [shop, other] = [await openShop(), await openShop()]
  const kept = { variant: "Red", image_url: "https://p.test/a", active: false }
  await shop.product(4, kept)
  const theirs = await other.product(4)
  const workbook = writeWorkbook([HEADER.split(","), ["A", "เสื้อ", 99.5, 70]])
  await ok(send(shop.owner, await workbook.toBuffer()))
  expect(await products(shop)).toMatchObject([
    { ...kept, name: "เสื้อ", price_minor: 9950, stock_on_hand: 4 },
  ])
  expect(await products(other)).toEqual([theirs])
})

test("Thai with a BOM reads intact, and Windows-874 is refused", async () => {
  const shop = await openShop()
  const text = `${HEADER}\r\nA,น้ำพริกเผา,45,3`
  const windows874 = Buffer.from(
    [...text].map((letter) => {
      const code = letter.charCodeAt(0)
      return code < 0x80 ? code : code - 0xe00 + 0xa0
    }),
  )
  const refused = await send(shop.owner, windows874)
  expect(refused.status).toBe(400)
  expect(refused.body.message).toContain("CSV UTF-8 or .xlsx")
  expect(await products(shop)).toEqual([])

  await ok(send(shop.owner, Buffer.from(`\uFEFF${text}`)))
  expect(await products(shop)).toMatchObject([{ sku: "A", name: "น้ำพริกเผา" }])
})

test("imports at once make each product once, and orders meanwhile succeed", async () => {
  const shop = await openShop()
  await ok(send(shop.owner, csv(...many(20))))
  const lines = (await products(shop)).map((product) => [product, 1])
  const imports = [11, 12, 13].map((price) =>
    ok(send(shop.owner, csv(...many(300, price)))),
  )
  const orders = [1, 2, 3, 4, 5].map(() => shop.place(lines.toReversed()))
  const [reports] = await Promise.all([Promise.all(imports), ...orders])
  expect(reports.map(({ created }) => created).sort()).toEqual([0, 0, 280])
  expect(await shop.stock(lines[0][0])).toEqual([5, 5])
  await expectBooksBalance()
})

test("a failure at the last write leaves nothing behind", async () => {
  const shop = await openShop()
  const shirt = await shop.product(1)
  await pool.query("ALTER TABLE products ADD CHECK (name <> 'Unwritable')")
  const failed = await send(shop.owner, csv("B,Bag,5,1", "A,Unwritable,5,1"))
  expect(failed.status).toBe(500)
  expect(await products(shop)).toEqual([shirt])
})

test("staff, bad forms and oversized files are refused", async () => {
  const shop = await openShop()
  const status = async (...call) => (await send(...call)).status
  const file = csv("A,Cap,1,1")
  expect(await status(await shop.hire(), file)).toBe(403)
  expect(await status(shop.owner, undefined)).toBe(400)
  expect(await status(shop.owner, file, { opening_stock: "-1" })).toBe(400)
  expect(await status(shop.owner, Buffer.alloc(25 * 2 ** 20 + 1))).toBe(413)
  const rows = Buffer.from(`Name,Price${"\nA,1".repeat(100_001)}`)
  expect(await status(shop.owner, rows)).toBe(413)

  const swollen = await writeWorkbook([["Name", "Price"]]).toBuffer()
  // The first part's unpacked size, in the archive's directory.
  swollen.writeUInt32LE(2 ** 30, swollen.indexOf("PK\x01\x02") + 24)
  expect(await status(shop.owner, swollen)).toBe(413)
  expect(await products(shop)).toEqual([])
})
