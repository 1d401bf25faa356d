import { readdirSync, readFileSync } from "node:fs"
import { parse } from "csv-parse/sync"
import { stringify } from "csv-stringify/sync"
import { expect, test } from "vitest"
import writeWorkbook from "write-excel-file/node"
import { openWorkbook } from "../src/services/catalogue/import/files/workbook"
import { form, ok } from "./support/client"
import { read } from "./support/product-file"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()

const FOLDER = new URL("fixtures/products/", import.meta.url)
const fixture = (name) => readFileSync(new URL(name, FOLDER))

/** SKU|name|variant|price|stock, where the opening count is 9. */
// prettier-ignore
const RIGHT = {
  "counts-with-units.csv": [
    "|น้ำผึ้งป่า||250|5", "|ครีมมือ||120|8", "|ลิปมัน||59|12", "|สบู่ก้อน||40|9", "|แหวนเงิน||390|2",
  ],
  "lazada-ended-sale.xlsx": ["BOARD-1|เขียงมะขาม||450|5"],
  "lazada-variants.xlsx": ["COAST-R|ที่รองแก้วไม้|กลม|60|14", "COAST-S|ที่รองแก้วไม้|เหลี่ยม|75|6"],
  "loyverse.csv": ["10001|สมุดปกผ้า||89|12", "10002|ดินสอไม้||10|150"],
  "merged-cells.xlsx": [
    "P1|กระโปรงพลีท|S|390|4", "P2|กระโปรงพลีท|M|390|5", "P3|กระโปรงพลีท|L|390|6", "P4|ถุงผ้าเล็ก||49.5|10",
  ],
  "promo-above-price.csv": ["|ลิปสติก||299|10", "|แป้งพัฟ||350|10", "|อายไลเนอร์||150|5"],
  "reused-codes.1.csv": ["1|น้ำพริกเผา||80|30", "2|น้ำพริกตาแดง||60|3"],
  "reused-codes.2.csv": ["1|ถุงเท้า||39|100", "2|ร่มพับ||199|7"],
  "scent.csv": ["|สบู่สมุนไพร|มะลิ|59|10", "|สบู่สมุนไพร|ตะไคร้|59|20", "|สบู่สมุนไพร|กุหลาบ|69|5"],
  "sheet-price-title.csv": ["BR-1|ไม้กวาด||55|7"],
  "shopee-thai.xlsx": [
    "SOCK-K-M|ถุงเท้าข้อสั้น|ดำ / M|39|12", "SOCK-W-M|ถุงเท้าข้อสั้น|ขาว / M|39|7", "SOCK-W-L|ถุงเท้าข้อสั้น|ขาว / L|45|3",
  ],
  "shopify-dash-option.csv": ["|Cup||100|5", "CUP-X|Cup||120|2"],
  "shopify-total-row.csv": ["CUP-1|Cup||100|9", "PL-1|Plate||150|9"],
  "size-spelling.csv": ["|เสื้อครอป|S|190|3", "|เสื้อครอป|M|190|4", "|เสื้อครอป|XL|220|1"],
  "sold-and-left.csv": ["|กิ๊บติดผม||15|3"],
  "stock-title.csv": ["|ผ้าพันคอ||120|15", "|ผ้าคลุมไหล่||220|8"],
  "tiktok-variants.xlsx": ["CLIP-P|กิ๊บติดผม|ชมพู|25|40", "CLIP-V|กิ๊บติดผม|ม่วง|29|18"],
  "woo-other-language.csv": ["HV-1|Havlu||180|4"],
  "woo-thai-attributes.csv": ["|เสื้อลินิน|ขาว / M / สั้น|490|3", "|เสื้อลินิน|ฟ้า / L / สั้น|520|5"],
  "woo-thai-sale-price.csv": ["UMB-1|ร่มกระดาษสา||199|8"],
  "woo-thai-sold-out.csv": ["FAN-1|พัดสาน||85|0", "FAN-2|พัดใบลาน||65|9"],
}
const ANSWERS = {
  "woo-other-language.csv": {
    İsim: "name",
    "Normal fiyat": "price",
    Stok: "stock",
  },
}

const line = ({ sku, name, variant, price_minor, available, stock }) =>
  [sku, name, variant, price_minor / 100, available ?? stock].join("|")

function apply(shop, name, fields = {}) {
  const columns = JSON.stringify(ANSWERS[name])
  const file = fixture(name)
  return shop.owner.post(
    "/product-imports",
    form({ file, columns, apply: "true", opening_stock: "9", ...fields }),
  )
}

async function listed(shop) {
  return (await ok(shop.owner.get("/products"))).items.map(line).sort()
}

/** The file's rows as other programs and people save them. */
async function savedAgain(name) {
  const rows = name.endsWith(".csv")
    ? parse(fixture(name), { bom: true })
    : (await openWorkbook(fixture(name)))[0].top.map(({ cells }) => cells)
  const typed = (cell) =>
    /^[1-9]\d{0,14}(\.\d+)?$/.test(cell) ? Number(cell) : cell || null
  const titled = [
    ["รายการสินค้า มกราคม"],
    [],
    ...rows.map((cells) => ["", ...cells]),
  ]
  return [
    stringify(rows, { bom: true, record_delimiter: "windows" }),
    stringify(rows, { delimiter: ";", quoted: true }),
    stringify(
      rows.flatMap((cells) => [cells, []]),
      { delimiter: "\t" },
    ),
    stringify(titled.map((cells) => cells.map(typed))),
    await writeWorkbook(rows.map((cells) => cells.map(String))).toBuffer(),
    await writeWorkbook(titled.map((cells) => cells.map(typed))).toBuffer(),
  ]
}

test.each(readdirSync(FOLDER))("%s, however it is saved", async (name) => {
  const shop = await openShop()
  const { warnings } = await ok(apply(shop, name))
  expect(await listed(shop)).toEqual(RIGHT[name].toSorted())
  if (name.startsWith("promo")) expect(warnings).toHaveLength(3)

  for (const file of await savedAgain(name)) {
    const { created, asks } = await read(file, "THB", ANSWERS[name])
    expect([...asks, ...created.map(line)]).toEqual(RIGHT[name])
  }
})

test("a header in another language waits for the owner", async () => {
  const shop = await openShop()
  const reply = await apply(shop, "woo-other-language.csv", { columns: "{}" })
  expect(reply.status).toBe(409)
})

const PASTES = RIGHT["reused-codes.1.csv"]

test.each([
  [undefined, 409, PASTES],
  ["false", 200, PASTES],
  ["new", 200, [...PASTES, ...RIGHT["reused-codes.2.csv"]]],
  ["true", 200, ["1|ถุงเท้า||39|30", "2|ร่มพับ||199|3"]],
  ["keep", 200, ["1|น้ำพริกเผา||39|30", "2|น้ำพริกตาแดง||199|3"]],
])(
  "known codes under other names, with rename=%s",
  async (rename, status, right) => {
    const shop = await openShop()
    await ok(apply(shop, "reused-codes.1.csv"))
    expect((await apply(shop, "reused-codes.2.csv", { rename })).status).toBe(
      status,
    )
    expect(await listed(shop)).toEqual(right.toSorted())
  },
)
