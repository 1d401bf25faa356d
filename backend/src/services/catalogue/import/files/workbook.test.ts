import { strToU8, zipSync } from "fflate"
import { expect, test } from "vitest"
import writeWorkbook from "write-excel-file/node"
import { like, read } from "../../../../../test/support/product-file"

/** One sheet as some exporters write it: prefixed tags and no cell addresses. */
function workbookOf(rows, after = "") {
  const link = (type, target) =>
    `<Relationships><Relationship Id="a" Type="x/${type}" Target="${target}"/></Relationships>`
  const xml = rows.map((cells) => `<x:row>${cells.join("")}</x:row>`).join("")
  const parts = {
    "_rels/.rels": link("officeDocument", "xl/workbook.xml"),
    "xl/_rels/workbook.xml.rels": link("worksheet", "/xl/s.xml"),
    "xl/workbook.xml": `<x:workbook><x:sheet name="S" r:id="a"/></x:workbook>`,
    "xl/s.xml": `<x:worksheet><x:sheetData>${xml}</x:sheetData>${after}</x:worksheet>`,
  }
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([path, text]) => [path, strToU8(text)]),
    ),
  )
}
const text = (runs) => `<x:c t="inlineStr"><x:is>${runs}</x:is></x:c>`
const words = (...cells) => cells.map((cell) => text(`<x:t>${cell}</x:t>`))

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

test("reads a number as its format shows it", async () => {
  const shown = (value, format) => ({ value, format, type: value.constructor })
  const { products, warnings } = await read(
    await writeWorkbook([
      ["SKU", "Name", "Price", "Sale price", "Sale ends", "Stock"],
      [
        shown(12, "00000"),
        "Cap",
        shown(1290.5, "#,##0"),
        null,
        null,
        shown(7, "000"),
      ],
      [
        shown(7, '"P-"000'),
        "Bag",
        50,
        40,
        shown(new Date("2027-01-05"), "d/m/yyyy"),
        1,
      ],
      [shown(8, "0"), "Hat", 50, shown(0.1, "0%"), null, 1],
    ]).toBuffer(),
  )
  expect(products).toEqual([
    ["00012", "Cap", null, 129050, 7],
    ["P-007", "Bag", null, 5000, 1],
    ["8", "Hat", null, 5000, 1],
  ])
  expect(warnings).toEqual(like(/^4 The sale price "10%"/))
})

test("reads rich text, emoji and formulas, and reports one with no result", async () => {
  const name = text(
    "<x:r><x:t>A &amp; B_x000D_</x:t></x:r><x:r><x:t>&#3586; &#128512;</x:t></x:r><x:rPh><x:t>no</x:t></x:rPh>",
  )
  const { products, skipped } = await read(
    workbookOf([
      words("Name", "Price", "Stock"),
      [
        name,
        "<x:c><x:f>2*3</x:f><x:v>6</x:v></x:c>",
        "<x:c><x:v>2</x:v></x:c>",
      ],
      [...words("Cap", "5"), "<x:c><x:f>A1-B1</x:f><x:v/></x:c>"],
    ]),
  )
  expect(products).toEqual([["", "A & B ข 😀", null, 600, 2]])
  expect(skipped).toEqual(like(/^3 A formula/))
})

test("does not give each variant a count that is merged across them", async () => {
  const { products, warnings } = await read(
    workbookOf(
      [
        words("Name", "Size", "Price", "Stock"),
        words("Tee", "S", "5", "30"),
        words("Tee", "M", "5"),
      ],
      '<x:mergeCell ref="D2:D3"/>',
    ),
  )
  expect(products.map((product) => product.at(-1))).toEqual([9, 9])
  expect(warnings).toEqual(like(/^2 .*shared/, /^3 .*shared/))
})

test("is refused when far cells make it vast", async () => {
  const far = [...words("Cap", "1"), '<x:c r="XFD1"><x:v>1</x:v></x:c>']
  const file = workbookOf([words("Name", "Price"), ...Array(1000).fill(far)])
  await expect(read(file)).rejects.toThrow(/too large once unpacked/)
})
