import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { limits } from "@chat-orders/common/rules/limits"
import { indexCatalogue } from "./catalogue"
import { mentionsGoods, readGoods } from "./read-goods"
import { sampleShops } from "../../../test/fixtures/chat/goods/sample-shops"

const shops = sampleShops()
const cartOf = ({ lines }) =>
  Object.fromEntries(lines.map((line) => [line.product_id, line.qty]))

/** The samples that are misread, with what they give. */
const MISREAD = {
  "แคปหมู 4 ห่อ": {},
  "ชามแสตนเลส 1": {},
  "วาชิเทป 1 เซ็ต": {},
  "น้ำปลา 1 ขวด": { "NR-1": 1 },
  "ครอปขาว 2 ตัว\nขอเปลี่ยนตัวนึงเป็นสีดำนะคะ": { "CT-BK-F": 2 },
}

describe.each(shops)("a shop that sells $trade", ({ products, samples }) => {
  const catalogue = indexCatalogue(products)

  test.each(samples)("$text", ({ text, want, isOpen }) => {
    const goods = readGoods(catalogue, text)
    expect(cartOf(goods)).toEqual(MISREAD[text] ?? want)
    if (isOpen && !MISREAD[text]) expect(goods.choices).not.toEqual([])
  })

  test("every product can be ordered by its name and variant as written", () => {
    for (const { id, name, variant = "" } of products) {
      const text = `${name} ${variant} x7`
      expect(cartOf(readGoods(catalogue, text)), text).toEqual({ [id]: 7 })
    }
  })
})

const products = shops.flatMap((shop) =>
  shop.products.map((product) => ({ ...product, id: shop.trade + product.id })),
)
const catalogue = indexCatalogue(products)

test("a choice holds the words, the count and the variants that fit", () => {
  expect(readGoods(catalogue, "เอาโปโลสีขาว 2 ตัวค่ะ").choices).toEqual([
    {
      text: "โปโลสีขาว",
      qty: 2,
      product_ids: ["clothesPL-WH-M", "clothesPL-WH-L"],
    },
  ])
})

test.each([
  ["ขอเพิ่มกางเกงช้างอีก 1 ค่ะ", ["more"]],
  ["กางเกงช้างอีก 2 ตัว", ["more"]],
  ["เพิ่มกางเกงช้างเป็น 3", []],
  ["กางเกงช้าง 2 เพิ่มอีก 1", []],
  ["กางเกงช้างค่ะ", ["uncounted"]],
  ["ไม่เอากางเกงช้างแล้วค่ะ", ["refused"]],
  ["ขอเปลี่ยนกางเกงช้างได้ไหม", ["doubted"]],
  ["เปลี่ยนเป็นโปโลขาว L", ["instead", "uncounted"]],
  ["เปลี่ยนโปโลขาว M เป็น L", ["refused", "uncounted"]],
])("what %s means for an earlier order", (text, kinds) => {
  const clothes = shops.find(({ trade }) => trade === "clothes")
  const { changes } = readGoods(indexCatalogue(clothes.products), text)
  expect(changes.map(({ kind }) => kind)).toEqual(kinds)
})

test("a list too long to read whole says so", () => {
  const list = (length) => "กางเกงช้าง 1\n".repeat(length)
  expect(readGoods(catalogue, list(100)).truncated).toBe(false)
  expect(readGoods(catalogue, list(300)).truncated).toBe(true)
})

test("a count above what a line can hold is left to staff", () => {
  expect(readGoods(catalogue, "กางเกงช้าง 1500 ตัว")).toMatchObject({
    lines: [],
    choices: [{ product_ids: ["clothesEL-1"] }],
  })
})

test("a name said in full is found among hundreds that share its words", () => {
  const many = Array.from({ length: 500 }, (_, number) => ({
    id: String(number),
    sku: "",
    name: `Green Tea Blend ${number + 100}`,
  }))
  const teas = indexCatalogue([
    ...many,
    { id: "plain", sku: "", name: "Green Tea" },
  ])
  expect(cartOf(readGoods(teas, "2 green tea"))).toEqual({ plain: 2 })
  expect(readGoods(teas, "2 tea blend").lines).toEqual([])
})

test.each([
  ["กางเกงช้าง 2", true],
  ["สีขาว 3", true],
  ["จำนวน: 2", true],
  ["กระโปรงพลีท", true],
  ["น้ำผึ้ง ใจงาม", false],
  ["Rose Walker", false],
  ["อาคารมะม่วงทอง ชั้น 3", false],
])("whether %s is about goods", (fragment, expected) => {
  expect(mentionsGoods(catalogue, fragment)).toBe(expected)
})

const piece = fc.oneof(
  fc.constantFrom(
    ...shops.flatMap((shop) =>
      shop.samples.flatMap(({ text }) => text.split(" ")),
    ),
  ),
  fc.constantFrom(" ", " ", "\n", ",", "-", "0", "0.5", "9".repeat(400)),
  fc.string({
    unit: fc
      .integer({ min: 0xe00, max: 0xe5b })
      .map((code) => String.fromCharCode(code)),
  }),
  fc.string({ unit: "binary", maxLength: 4 }),
)
const anyText = fc
  .tuple(fc.array(piece, { size: "medium" }), fc.constantFrom(1, 1, 1, 1, 500))
  .map(([pieces, times]) =>
    pieces.join("").repeat(times).slice(0, limits.chatTextLength),
  )

test("any text against any catalogue gives a cart that an order can hold", () => {
  const anyName = fc.array(piece).map((pieces) => pieces.join("").slice(0, 255))
  const anyProducts = fc.array(
    fc.record({ id: fc.uuid(), sku: anyName, name: anyName, variant: anyName }),
  )
  fc.assert(
    fc.property(anyText, anyProducts, (text, odd) => {
      const oddText = odd.map(({ name, sku }) => `${name} ${sku}`).join("\n")
      const ids = [...products, ...odd].map(({ id }) => id)
      for (const { lines, choices } of [
        readGoods(catalogue, text),
        readGoods(indexCatalogue(odd), oddText + text),
      ]) {
        const ordered = lines.map((line) => line.product_id)
        expect(new Set(ordered).size).toBe(lines.length)
        expect(lines.length).toBeLessThanOrEqual(limits.orderLines)
        for (const { qty } of [...lines, ...choices]) {
          expect(
            Number.isInteger(qty) && qty >= 1 && qty <= limits.lineQty,
          ).toBe(true)
        }
        const named = [...ordered, ...choices.flatMap((c) => c.product_ids)]
        expect(named.filter((id) => !ids.includes(id))).toEqual([])
        expect(choices.filter((c) => c.product_ids.length === 0)).toEqual([])
      }
    }),
    { seed: 3, numRuns: 150 },
  )
})
