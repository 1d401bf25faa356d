import { plainAmount } from "@chat-orders/common/rules/money"
import fc from "fast-check"
import { DateTime } from "luxon"
import { describe, expect, test } from "vitest"
import writeWorkbook from "write-excel-file/node"
import { readCatalogue } from "./catalogue"
import { planImport } from "./plan"

const now = DateTime.fromISO("2027-01-06T00:30", { zone: "Asia/Bangkok" })

async function read(file, currency = "THB") {
  const bytes = Buffer.from(Array.isArray(file) ? file.join("\n") : file)
  const plan = planImport(await readCatalogue(bytes, { currency, now }), [], 9)
  const remarks = (list) => list.map(({ row, reason }) => `${row} ${reason.en}`)
  return {
    ...plan,
    products: plan.created.map((p) => [
      p.sku,
      p.name,
      p.variant,
      p.price_minor,
      p.opening_stock,
    ]),
    prices: plan.created.map((p) => p.price_minor),
    skipped: remarks(plan.skipped),
    warnings: remarks(plan.warnings),
  }
}

const like = (...patterns) => patterns.map((p) => expect.stringMatching(p))

describe("a plain sheet", () => {
  test("reads the same however it was saved", async () => {
    const product = fc.record({
      name: fc.stringMatching(/^[ก-ฮA-Z][ก-ฮa-z,;"|]{0,8} [a-z]{1,4}$/),
      minor: fc.integer({ min: 0, max: 2_000_000_000 }),
      count: fc.integer({ min: 0, max: 99_999 }),
    })
    const saving = fc.record({
      bom: fc.constantFrom("", "\uFEFF"),
      newline: fc.constantFrom("\n", "\r\n", "\r"),
      separator: fc.constantFrom(",", ";", "\t"),
      top: fc.constantFrom([], [["สต็อก มกราคม"], []], [["", "", "", ""]]),
      header: fc.constantFrom(
        ["รหัสสินค้า", "ชื่อสินค้า", "ราคา (บาท)", "คงเหลือ"],
        [" sku ", "PRODUCT_NAME", "Price", "Qty"],
      ),
      order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      gaps: fc.boolean(),
      money: fc.constantFrom(
        (text) => text,
        (text) => text.replace(".", ","),
        (text) => `฿${text.replace(/\B(?=(\d{3})+\.)/g, ",")}`,
        (text) => text.replace(".", ",").replace(/\B(?=(\d{3})+,)/g, "."),
      ),
    })
    const products = fc.array(product, { minLength: 1, maxLength: 6 })
    await fc.assert(
      fc.asyncProperty(products, saving, async (items, how) => {
        const body = items.map(({ name, minor, count }, n) => [
          `00${n}`,
          name,
          how.money(plainAmount(minor, "THB")),
          String(count),
        ])
        const rows = [how.header, ...body]
          .map((cells) => how.order.map((column) => cells[column]))
          .flatMap((cells) => (how.gaps ? [cells, []] : [cells]))
        const quote = (cell) =>
          cell.includes(how.separator) || cell.includes('"')
            ? `"${cell.replaceAll('"', '""')}"`
            : cell
        const text = [...how.top, ...rows]
          .map((cells) => cells.map(quote).join(how.separator))
          .join(how.newline)
        const { products, skipped } = await read(how.bom + text)
        expect(skipped).toEqual([])
        expect(products).toEqual(
          items.map((p, n) => [`00${n}`, p.name, null, p.minor, p.count]),
        )
      }),
      { seed: 4, numRuns: 200 },
    )
  })

  test("names each skipped row as a spreadsheet numbers it", async () => {
    const { products, skipped, warnings } = await read([
      "Stock list",
      "",
      "SKU,Name,Price,Stock",
      'A,"Two\nlines",๑๒๐ บาท,"1,200 ชิ้น"',
      "",
      "B,Cap,ask,1",
      "C,Bag,1,290.50,4",
      "D,,10,1",
      "E,Rope,10,2.5",
      "a,Two lines,130,1",
      "8.85123E+12,Soap,10,1",
      "F,?????? ???,10,1",
      "G,Hat,-5,1",
      'H,12" plate,10,-3',
      "H,Bowl,10,",
      ",รวม,999,9",
    ])
    expect(products).toEqual([
      ["A", "Two lines", null, 12000, 1200],
      ["H", '12" plate', null, 1000, 0],
      ["H", "Bowl", null, 1000, 9],
    ])
    expect(skipped).toEqual(
      like(
        /^6 Price "ask"/,
        /^7 .*more cells/,
        /^8 .*no name/,
        /^9 Stock "2.5"/,
        /^10 .*as row 4/,
        /^11 .*shortened/,
        /^12 .*were lost/,
        /^13 Price "-5"/,
        /^16 A total/,
      ),
    )
    expect(warnings).toEqual(like(/^14 .*negative/, /^15 .*also on row 14/))
  })

  test.each([
    [["1.290", "12,50"], "THB", [129000, 1250]],
    [["1,290", "12.50"], "THB", [129000, 1250]],
    [["1.290", "2.500.000"], "THB", [129000, 250000000]],
    [["12.500", "1290.000"], "THB", [1250, 129000]],
    [["1,290", "45"], "THB", [129000, 4500]],
    [["1.290", "45"], "THB", [4500]],
    [["1,290", "12,5"], "THB", [1250]],
    [["1,290", "12,5", "19.99"], "THB", [1250, 1999]],
    [["150.000"], "VND", [150000]],
    [["1.250", "0.5"], "KWD", [1250, 500]],
  ])("the column %j in %s gives %j", async (column, currency, expected) => {
    const rows = column.map((price, n) => `P${n};${price}`)
    const { prices, skipped } = await read(["Name;Price", ...rows], currency)
    expect(prices).toEqual(expected)
    expect(skipped).toEqual(
      expected.length < column.length ? like(/^2 .*ambiguous/) : [],
    )
  })

  test("tells a split price from a separator that ends every row", async () => {
    const split = await read(["Name,Price,Stock", "Cap,1,290,", "Bag,5,1"])
    expect(split.skipped).toEqual(like(/^2 .*more cells/))
    const ended = await read(["Name,Price,Stock", "Cap,4,2,", "Bag,5,1,"])
    expect(ended.prices).toEqual([400, 500])
  })

  test("takes the selling price, never the cost", async () => {
    const { products } = await read([
      "ชื่อสินค้า (Name),ขนาด,สี,ราคา (ทุน),ราคาขาย,ราคาพิเศษ,จำนวน,คงเหลือ",
      "เสื้อ,M,ดำ,50,150,0,100,7",
      "เสื้อ,L,ดำ,50,150,120,100,หมด",
    ])
    expect(products).toEqual([
      ["", "เสื้อ", "ดำ / M", 15000, 7],
      ["", "เสื้อ", "ดำ / L", 12000, 0],
    ])
  })

  test.each([
    ["", /No row names the columns/],
    ["Name,Cost\nCap,5", /Name and Price/],
    ["Title\nName,Price", /no products below the header in row 2/],
    ["Name,Price,price\nCap,1,2", /Row 1: .*"Price" and "price"/],
    ["Name,Price (USD)\nCap,1", /not in the shop's currency/],
    ['Name,Price\nCap,1\n"Bag,2\nHat,3', /Row 3: a quotation mark/],
    ['Name,Price\n"Bag,2\n"Hat",3', /Row 2: a quotation mark/],
    ["PK\x03\x04 cut short", /CSV UTF-8 or \.xlsx/],
  ])("refuses %j", async (file, message) => {
    await expect(read(file)).rejects.toThrow(message)
  })
})

describe("a workbook", () => {
  test("reads the first sheet of products, numbers and all", async () => {
    const header = ["SKU", "Name", "Price", "Stock"]
    const file = await writeWorkbook([
      { sheet: "Notes", data: [["Counted on Monday"]] },
      {
        sheet: "Shirts",
        data: [
          ["Shirts"],
          [],
          header,
          ["007", "เสื้อ", 19.99 * 3, 3],
          [8851234567890, "Soap", "฿1,290.50", null],
          ["C", "Thread", 1.234, 1],
        ],
      },
      { sheet: "Bags", data: [header, ["D", "Bag", 5, 1]] },
    ]).toBuffer()
    const { products, skipped, warnings } = await read(file)
    expect(products).toEqual([
      ["007", "เสื้อ", null, 5997, 3],
      ["8851234567890", "Soap", null, 129050, 9],
    ])
    expect(skipped).toEqual(like(/^6 .*too many decimal/))
    expect(warnings).toEqual(like(/"Shirts".*"Bags"/))
  })

  test("is refused when one far cell makes it vast", async () => {
    const far = [...Array(16_000).fill(null), "x"]
    const rows = [["Name", "Price"], ...Array(1000).fill(["Cap", 1]), far]
    await expect(read(await writeWorkbook(rows).toBuffer())).rejects.toThrow(
      /too large once unpacked/,
    )
  })
})

test.each([
  "Handle,Title,Published,Status,Option1 Value,Option2 Value,Variant SKU,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,Variant Compare At Price,Image Src,Variant Image",
  "URL handle,Title,Published on online store,Status,Option1 value,Option2 value,SKU,Inventory tracker,Inventory quantity,Price,Compare-at price,Product image URL,Variant image URL",
])("a Shopify export with the header %.10s…", async (header) => {
  const { products, created, skipped, without_stock } = await read([
    header,
    "tee,Tee,TRUE,active,S,Red,'0041,shopify,4,19.99,25,https://p.test/a,",
    "tee,,,,M,Red,X,shopify,-2,21,25,https://p.test/b,https://p.test/m",
    "tee,,,,,,,,,,,https://p.test/c,",
    "mug,Mug,false,active,Default Title,,X,,1,5,,,",
    "pin,Pin,true,draft,Default Title,,,shopify,,2,,,",
  ])
  expect(products).toEqual([
    ["0041", "Tee", "S / Red", 1999, 4],
    ["X", "Tee", "M / Red", 2100, 0],
    ["X", "Mug", null, 500, 9],
    ["", "Pin", null, 200, 9],
  ])
  expect(created.map((p) => [p.active, p.image_url])).toEqual([
    [true, "https://p.test/a"],
    [true, "https://p.test/m"],
    [false, null],
    [false, null],
  ])
  expect(skipped).toEqual(like(/^4 Only an extra picture/))
  expect(without_stock).toBe(2)
})

describe("a WooCommerce export", () => {
  test("sells simple products and variations", async () => {
    const { products, created, skipped, warnings } = await read([
      "ID,Type,SKU,Name,Published,In stock?,Stock,Regular price,Images,Parent,Attribute 1 value(s)",
      '3,"variation, virtual",,,1,1,parent,30,,id:1,"1\\,5 m"',
      '1,variable,,Rope &amp; hook,0,1,50,,"https://p.test/a, https://p.test/b",,"1\\,5 m, 2 m"',
      "2,variable,tee,Tee,1,1,,,,,Red",
      "4,variation,tee-red,Tee - Red,1,1,'-1,20,,tee,Red",
      '5,"simple, downloadable",song,Song,\'-1,1,,3,,,Blue',
      "6,simple,cap,Cap,1.0,0,,8,,,",
      "7,grouped,set,Set,1,1,,,,,",
      "8,external,flag,Flag,1,1,,11,,,",
    ])
    expect(products).toEqual([
      ["", "Rope & hook", "1,5 m", 3000, 9],
      ["tee-red", "Tee", "Red", 2000, 0],
      ["song", "Song", null, 300, 9],
      ["cap", "Cap", null, 800, 0],
    ])
    expect(created.map((p) => p.active)).toEqual([false, true, false, true])
    expect(created[0].image_url).toBe("https://p.test/a")
    expect(skipped).toEqual(like(/^3 A var/, /^4 A var/, /^8 A gr/, /^9 An ex/))
    expect(warnings).toEqual(
      like(/^2 .*shared/, /^5 .*negative/, /^7 .*out of/),
    )
  })

  test.each([
    ["", "", [1500]],
    ["2027-01-06 0:00:00", "2027-01-06 23:59:59", [1500]],
    ["", "2027-01-06", [1500]],
    ["", "2027-01-05 23:59:59", [2000]],
    ["2027-01-07 0:00:00", "", [2000]],
    ["", "31/12/2569 23:59", [2000]],
    ["2/1/2027", "", []],
    ["", "soon", []],
  ])("a sale from %j to %j costs %j", async (starts, ends, expected) => {
    const { prices } = await read([
      "Type,Name,Date sale price starts,Date sale price ends,Sale price,Regular price",
      `simple,Cap,${starts},${ends},15,20`,
    ])
    expect(prices).toEqual(expected)
  })
})
