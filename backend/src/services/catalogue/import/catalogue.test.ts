import { plainAmount } from "@chat-orders/common/rules/money"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { like, read } from "../../../../test/support/product-file"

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
    ["Dear customer\nThank you", /Name and Price/],
    ["Order ID,Name,Price\n1,Cap,5", /lists orders/],
    ["Title\nName,Price", /no products below the header in row 2/],
    [
      "Name,Price,Qty\nCap,1,2\nName,Qty,Price\nBag,3,4",
      /Row 3 starts another/,
    ],
    ["Name,Price (USD)\nCap,1", /not in the shop's currency/],
    ['Name,Price\nCap,1\n"Bag,2\nHat,3', /Row 3: a quotation mark/],
    ['Name,Price\n"Bag,2\n"Hat",3', /Row 2: a quotation mark/],
    ["PK\x03\x04 cut short", /CSV UTF-8 or \.xlsx/],
  ])("refuses %j", async (file, message) => {
    await expect(read(file)).rejects.toThrow(message)
  })
})

test("any table is read or refused, and accounts for every row that it reads", async () => {
  // prettier-ignore
  const title = fc.constantFrom(
    "Name", "ราคา", "SKU", "คงเหลือ", "สี", "Handle", "Type", "Parent", "Sale price",
    "Product ID", "catId", "Status", "Aliases", "__proto__", "x", "",
  )
  // prettier-ignore
  const cell = fc.constantFrom(
    "", "-", "1", "1.290", "-3", "หมวก", "รวม", "variation", "id:1", "〃", "#N/A", "9".repeat(30),
  )
  const rows = fc.array(fc.array(cell, { minLength: 5, maxLength: 6 }), {
    maxLength: 5,
  })
  await fc.assert(
    fc.asyncProperty(
      fc.array(title, { minLength: 5, maxLength: 5 }),
      rows,
      async (header, body) => {
        const plan = await read([header, ...body].map(String)).catch(
          (error) => {
            expect(error.status).toBe(400)
          },
        )
        if (!plan) return
        const skipped = plan.skipped.map((remark) => parseInt(remark))
        const seen = [...plan.created.map(({ row }) => row), ...skipped].sort()
        const filled = [header, ...body].flatMap((cells, at) =>
          cells.some(Boolean) ? at + 1 : [],
        )
        expect(seen).toEqual(filled.filter((row) => row >= seen[0]))
      },
    ),
    { seed: 4, numRuns: 150 },
  )
})
