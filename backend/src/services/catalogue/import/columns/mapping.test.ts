import { expect, test } from "vitest"
import { like, read } from "../../../../../test/support/product-file"

/** One product, with 10, 20, 30… under the titles. */
function under(titles) {
  const numbers = titles.split(",").map((_, at) => 10 * (at + 1))
  return read([`ชื่อสินค้า,${titles}`, `หมวก,${numbers}`])
}

test.each([
  ["ราคาส่ง,ราคาปลีก,จำนวน", 20, 30],
  ["ทุน,ขาย,คงเหลือ", 20, 30],
  ["สต้อก,ราคาต้นละ", 20, 10],
  ["ราคาหลังลด,ราคาก่อนลด,จำนวนต่อแพ็ค", 10, 9],
  ["ราคารวม VAT,คงเหลือ", 10, 20],
  ["ราคาซื้อ,ราคาขาย,มูลค่าคงเหลือ,คงเหลือ", 20, 40],
  ["ราคาป้าย,ราคาขาย,สต็อกขั้นต่ำ,สต็อก", 20, 40],
  ["จำนวน,ราคา/หน่วย,ราคารวม", 20, 10],
  ["ลดเหลือ,ราคาเต็ม,ยกมา,รับเข้า,ขายออก,คงเหลือ ณ 31/12", 10, 60],
  ["Cost price,Sales price,Qty sold,Qty left", 20, 40],
  ["ลำดับ,ราคา,น้ำหนัก (กรัม)", 20, 9],
])("%s costs %i, with %i in stock", async (titles, price, stock) => {
  const { products, asks } = await under(titles)
  expect(asks).toEqual([])
  expect(products).toEqual([["", "หมวก", null, price * 100, stock]])
})

test.each([
  ["Price,price", "price: Price,price (C)"],
  ["ราคาหน้าร้าน,ราคา Shopee", "price: ราคาหน้าร้าน,ราคา Shopee"],
  ["ราคา,ราคาไลฟ์", "price: ราคา,ราคาไลฟ์"],
  ["Cost", "price: Cost"],
  ["ราคา,สต็อกหน้าร้าน,สต็อกโกดัง", "stock: สต็อกหน้าร้าน,สต็อกโกดัง"],
  ["ราคา,On hand,Available", "stock: On hand,Available"],
  ["ราคา,จำนวน,ขายแล้ว", "stock: จำนวน"],
  ["ราคา,บ้าน", "stock: บ้าน"],
])("%s asks for the %s", async (titles, question) => {
  expect((await under(titles)).asks).toEqual([question])
})

test("a header in two rows is read as one", async () => {
  const { products } = await read([
    "ชื่อสินค้า,ราคา,,สต็อก,",
    ",ส่ง,ปลีก,รับเข้า,คงเหลือ",
    "หมวก,80,120,50,7",
  ])
  expect(products).toEqual([["", "หมวก", null, 12000, 7]])
})

test("counts under sizes are variants", async () => {
  const { products } = await read([
    "ชื่อสินค้า,สี,ราคา,S,M,ไซส์ L,จำนวนรวม",
    "เสื้อ,ดำ,100,2,-,0,2",
    ",ขาว,,,4,,4",
  ])
  expect(products).toEqual([
    ["", "เสื้อ", "ดำ / S", 10000, 2],
    ["", "เสื้อ", "ดำ / L", 10000, 0],
    ["", "เสื้อ", "ขาว / M", 10000, 4],
  ])
})

test("a name, colour and price written once hold for the rows below", async () => {
  const { products, skipped } = await read([
    "ชื่อสินค้า,สี,ไซส์,ราคา,คงเหลือ",
    "เสื้อ,,,100,",
    ",ดำ,S,,1",
    ",,M,120,2",
    "ชื่อสินค้า,สี,ไซส์,ราคา,คงเหลือ",
    "หมวก,,,50,3",
    ",,,270,6",
  ])
  expect(products).toEqual([
    ["", "เสื้อ", "ดำ / S", 10000, 1],
    ["", "เสื้อ", "ดำ / M", 12000, 2],
    ["", "หมวก", null, 5000, 3],
  ])
  expect(skipped).toEqual(like(/^2 .*variations/, /^7 .*no name/))
})

test("a sheet with no header loses no row, and asks by column letter", async () => {
  const file = ["หมวก,120,7", "ร่ม,199,2"]
  expect((await read(file)).asks).toEqual([
    "name: (A)",
    "price: (B),(C)",
    "stock: (B),(C)",
  ])
  const columns = { "(A)": "name", "(B)": "price", "(C)": "stock" }
  expect((await read(file, "THB", columns)).prices).toEqual([12000, 19900])
})

test.each([
  ["A", "B"],
  ["", ""],
])(
  "a column that tells the SKUs %j and %j apart is asked about",
  async (a, b) => {
    const file = [
      "SKU,Name,Roast,Price",
      `${a},Coffee,Dark,5`,
      `${b},Coffee,Light,5`,
    ]
    expect((await read(file)).asks).toEqual(["variant: Roast"])
    const { created, asks } = await read(file, "THB", { Roast: "variant" })
    expect(asks).toEqual([])
    expect(created).toMatchObject([{ variant: "Dark" }, { variant: "Light" }])
  },
)

test("the counts of two places are added when the owner says so", async () => {
  const file = ["Name,Price,Shop,Store", "Cap,5,2,30", "Bag,5,,4", "Hat,5,,"]
  const { created } = await read(file, "THB", {
    Shop: "stock",
    Store: "extra_stock",
  })
  expect(created.map(({ stock }) => stock)).toEqual([32, 4, 9])
})

test("a subtotal is left out, and a product that only sounds like one is not", async () => {
  const { created, skipped } = await read([
    "ชื่อขนม,ราคา,คงเหลือ",
    "ลอดช่อง,30,4",
    "บัวลอย,35,6",
    "รวมหมวดขนม,65,10",
    "เฉาก๊วย,30,4",
    "รวมมิตร,30,5",
  ])
  expect(created).toHaveLength(4)
  expect(skipped).toEqual(like(/^4 A total/))
})

test("unknown titles over codes or options are asked about", async () => {
  const { asks } = await read([
    "Ref,🛍️ Name,Fits,Colour,Price",
    "C-01,Case,Phone A,Red,5",
    "C-02,Case,Phone B,Blue,5",
  ])
  expect(asks).toEqual(["sku: Ref", "variant: Ref,Fits"])
})

test.each([
  ["4 ขวด (ใกล้หมด)", [4]],
  ["เหลือ 15", [15]],
  ["ยังไม่ได้นับ", [9]],
  ["2 โหล", []],
  ["7 วัน", []],
  ["5 (จอง 2)", []],
])("the count %j is %j", async (count, expected) => {
  const { created } = await read([
    "Name,Price,Stock",
    "Bag,1,1",
    `Cap,5,${count}`,
  ])
  expect(created.slice(1).map(({ stock }) => stock)).toEqual(expected)
})

test("a full price holds where the selling price is left out", async () => {
  const { prices } = await read(["ชื่อ,ราคาเต็ม,ราคาขาย", "ก,50,40", "ข,60,-"])
  expect(prices).toEqual([4000, 6000])
})

test("codes under Item are SKUs, and sizes in one cell are reported", async () => {
  const { created, warnings } = await read([
    "Item,Description,Size,Price",
    'A-101,Tee,"S, M",5',
    "A-102,Bag,,6",
  ])
  expect(created[0]).toMatchObject({ sku: "A-101", name: "Tee" })
  expect(warnings).toEqual(like(/^2 .*one variant/))
})

test("prices under sizes are variants, which share no count", async () => {
  const { products, warnings, asks } = await read([
    "เมนู,ราคา S,ราคา (M),ราคาไซส์ L (บาท),คงเหลือ",
    "เค้กส้ม,250,390,550,4",
    "ทาร์ต,-,60,,2",
  ])
  expect(asks).toEqual([])
  expect(products).toEqual([
    ["", "เค้กส้ม", "S", 25000, 9],
    ["", "เค้กส้ม", "M", 39000, 9],
    ["", "เค้กส้ม", "L", 55000, 9],
    ["", "ทาร์ต", "M", 6000, 2],
  ])
  expect(warnings[0]).toMatch(/^2 .*stock/i)
})

test("each size takes its own price and count", async () => {
  const { products } = await read([
    "Name,Price S,Price M,Stock S,Stock M",
    "Tee,100,120,3,0",
  ])
  expect(products).toEqual([
    ["", "Tee", "S", 10000, 3],
    ["", "Tee", "M", 12000, 0],
  ])
})

test("the owner may say that each column prices a variant", async () => {
  const file = ["เมนู,แก้ว,ขวด", "โกโก้,40,55"]
  expect((await read(file)).asks).toContain("price: แก้ว,ขวด")
  const columns = { แก้ว: "variant_price", ขวด: "variant_price" }
  expect(await read(file, "THB", columns)).toMatchObject({
    asks: [],
    prices: [4000, 5500],
  })
})

test("two tables side by side are refused, since one would be lost", async () => {
  await expect(
    read(["สินค้า,ราคา,,สินค้า,ราคา", "กำไล,99,,แหวน,79"]),
  ).rejects.toThrow(/Column D/)
})

test("an unknown column that nameless rows fill is asked about", async () => {
  const file = ["ชื่อสินค้า,น้ำหนัก,ราคา", "ทุเรียนทอด,100 กรัม,120", ",250 กรัม,280"]
  expect((await read(file)).asks).toContain("variant: น้ำหนัก")
  const { created } = await read(file, "THB", { น้ำหนัก: "variant" })
  expect(created).toMatchObject([
    { variant: "100 กรัม" },
    { variant: "250 กรัม" },
  ])
})

test("a dash is none left, whatever the opening count", async () => {
  const { products, warnings } = await read([
    "รายการขนม,ราคาไลฟ์,มี (ถุง)",
    "ทองม้วน,35,18",
    "ขนมผิง,30, - ",
  ])
  expect(products.map((product) => product.at(-1))).toEqual([18, 0])
  expect(warnings).toEqual(like(/^3 A dash/))
})

test.each([
  ["งดจำหน่าย", false],
  ["ปิดการขายชั่วคราว", false],
  ["ยังไม่เปิดขาย", false],
  ["พร้อมจำหน่าย", true],
])("the status %s means active: %s", async (status, active) => {
  const reading = await read(["ชื่อ,ราคา,สถานะ", `ไขผึ้ง,90,${status}`])
  expect(reading).toMatchObject({ created: [{ active }], warnings: [] })
})
