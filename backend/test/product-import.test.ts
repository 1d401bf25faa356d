import { expect, test } from "vitest"
import writeWorkbook from "write-excel-file/node"
import { pool } from "../src/lib/database/connection"
import { expectBooksBalance } from "./support/books"
import { form, ok } from "./support/client"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()

const HEADER = "รหัสสินค้า,ชื่อสินค้า,ราคา,คงเหลือ"
const RENAMING = { apply: "true", rename: "true" }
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
  expect(preview).toMatchObject({
    created: 3,
    updated: 0,
    unchanged: 0,
    skipped: [{ row: 4, reason: expect.stringContaining('Price "free"') }],
    warnings: [{ row: 5, reason: expect.stringContaining("negative") }],
    without_stock: 1,
    questions: [],
    columns: [
      { title: "รหัสสินค้า", field: "sku", samples: ["007", "B", "C"] },
      { field: "name" },
      { field: "price" },
      { field: "stock" },
    ],
    rows: [
      { row: 2, product_id: null, name: "Cap", price_minor: 1999, stock: 3 },
      { row: 3, stock: null },
      { row: 5, stock: 0 },
    ],
  })
  expect(await products(shop)).toEqual([])

  const options = { apply: "true", opening_stock: "12" }
  expect(await ok(send(shop.owner, file, options))).toEqual({
    ...preview,
    rows: preview.rows.with(1, { ...preview.rows[1], stock: 12 }),
  })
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

  const report = await ok(
    send(shop.owner, csv("A,Linen shirt,180,2"), RENAMING),
  )
  expect(report).toMatchObject({ created: 0, updated: 1 })
  expect(report.rows[0].was).toEqual({ name: "Shirt", price_minor: 15000 })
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
  await ok(send(shop.owner, await workbook.toBuffer(), RENAMING))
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

test("an open question stops an import, and its answer is remembered", async () => {
  const [shop, other] = [await openShop(), await openShop()]
  const file = Buffer.from("ชื่อ,ราคาหน้าร้าน,ราคาออนไลน์\nหมวก,100,120")
  const refused = await send(shop.owner, file)
  expect([refused.status, refused.body.code]).toEqual([409, "open_question"])
  expect(await products(shop)).toEqual([])

  const choose = (columns) =>
    send(shop.owner, file, { apply: "true", columns: JSON.stringify(columns) })
  expect((await choose({ ราคา: "price" })).status).toBe(400)
  expect(
    (await choose({ ราคาหน้าร้าน: "price", ราคาออนไลน์: "price" })).status,
  ).toBe(400)
  await ok(choose({ ราคาออนไลน์: "price" }))
  const next = Buffer.from("ราคาออนไลน์,ราคาหน้าร้าน,ชื่อ\n130,110,หมวก")
  await ok(send(shop.owner, next))
  expect(await products(shop)).toMatchObject([{ price_minor: 13000 }])
  expect((await send(other.owner, next)).status).toBe(409)

  await ok(choose({ ราคาหน้าร้าน: "price" }))
  await ok(send(shop.owner, next))
  expect(await products(shop)).toMatchObject([{ price_minor: 11000 }])
})

test("rows that are one product are never merged", async () => {
  const shop = await openShop()
  const file = csv("A,Cap,5,3", "A,Cap,6,4")
  expect((await send(shop.owner, file)).body.message).toContain("Rows 2 and 3")
  await ok(send(shop.owner, file, { apply: "true", skip_repeats: "true" }))
  expect(await products(shop)).toMatchObject([
    { price_minor: 500, available: 3 },
  ])
})

test("a file publishes its own drafts, but not what the owner withdrew", async () => {
  const shop = await openShop()
  const file = (status) =>
    Buffer.from(
      `Name,Price,Status,Aliases\nBag,1,${status},\nCap,1,active,"hat, ${status}"`,
    )
  await ok(send(shop.owner, file("draft")))
  const [, cap] = await products(shop)
  await ok(shop.owner.patch(`/products/${cap.id}`, { active: false }))
  const { warnings } = await ok(send(shop.owner, file("active")))
  expect(warnings).toEqual([
    { row: 3, reason: expect.stringContaining("deactivated") },
  ])
  expect(await products(shop)).toMatchObject([
    { active: true },
    { active: false, aliases: ["hat", "draft", "active"] },
  ])
})

test("a stock count allows for what is reserved and to ship", async () => {
  const shop = await openShop()
  await ok(send(shop.owner, csv("A,Bag,5,10", "B,Cap,5,10", "C,Hat,5,10")))
  const [bag, cap] = await products(shop)
  const paid = await shop.place([[bag, 2]])
  await ok(shop.report(paid))
  await ok(shop.owner.post(`/orders/${paid.id}/confirm-payment`))
  await shop.place([
    [bag, 1],
    [cap, 4],
  ])

  const count = Buffer.from("SKU,นับได้\nA,7\nB,3\nC,\nD,1")
  expect(await ok(send(shop.owner, count))).toMatchObject({
    updated: 0,
    other_counts: 2,
  })
  const report = await ok(
    send(shop.owner, count, { apply: "true", set_stock: "true" }),
  )
  expect(report.rows).toMatchObject([{ stock: 7, was: { stock: 10 } }])
  expect(report.skipped).toEqual([
    { row: 3, reason: expect.stringContaining("4 reserved for #2") },
    { row: 5, reason: expect.stringContaining('SKU "D"') },
  ])
  expect(await products(shop)).toMatchObject([
    { available: 4, stock_reserved: 1, to_ship: 2 },
    { available: 6 },
    { available: 10 },
  ])
  await expectBooksBalance()
})

test("imports at once make each product once, and orders meanwhile succeed", async () => {
  const shop = await openShop()
  await ok(send(shop.owner, csv(...many(20))))
  const lines = (await products(shop)).map((product) => [product, 1])
  const imports = [11, 12, 13].map((price) =>
    ok(
      send(shop.owner, csv(...many(300, price)), {
        apply: "true",
        set_stock: String(price === 12),
      }),
    ),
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
  const failed = await send(
    shop.owner,
    csv("B,Bag,5,1", "A,Unwritable,5,1"),
    RENAMING,
  )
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
