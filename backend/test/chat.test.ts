import { beforeEach, expect, test } from "vitest"
import { limits } from "@chat-orders/common/rules/limits"
import { chatReadingSchema } from "@chat-orders/common/schemas/chat"
import { db } from "../src/lib/database/connection"
import { ok } from "./support/client"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()
let shop
beforeEach(async () => {
  shop = await openShop()
})

const read = async (text, reader = shop.owner) =>
  chatReadingSchema
    .strict()
    .parse(await ok(reader.post("/chat/read", { text })))
const line = (product, qty) => ({ product_id: product.id, qty })
const PLACE = "แขวงคลองเตย เขตคลองเตย กทม 10110"

test("one message fills in the goods, the contact and the address", async () => {
  const shirt = await shop.product(5, { name: "เสื้อโปโล", variant: "ขาว / 32" })
  const bag = await shop.product(5, { name: "กระเป๋าสาน" })
  const reading = await read(
    `เอาโปโลขาว 2 ตัว กับกระเป๋าสานค่ะ\nวิภา แสงทอง 089-000-1122\n32 ซอยทดสอบ 3 ${PLACE}`,
    await shop.hire(),
  )

  expect(reading).toMatchObject({
    contact: { name: "วิภา แสงทอง", phone: "+66890001122" },
    address: { line1: "32 ซอยทดสอบ 3", district: "คลองเตย", postcode: "10110" },
    lines: [line(shirt, 2), line(bag, 1)],
    shortages: [],
    choices: [],
  })
  expect(reading.customer).toBeUndefined()
  expect(reading.products).toEqual(expect.arrayContaining([shirt, bag]))
})

test("an open variant comes back as a choice", async () => {
  const small = await shop.product(1, { name: "Linen Shirt", variant: "S" })
  const large = await shop.product(0, { name: "Linen Shirt", variant: "L" })
  const { lines, choices, products } = await read("2 Linen shirts please")

  expect(lines).toEqual([])
  expect(choices).toMatchObject([{ qty: 2, product_ids: [small.id, large.id] }])
  expect(products).toHaveLength(2)
})

test("a later paste changes the order of the earlier ones", async () => {
  const mug = await shop.product(9, { name: "Mug" })
  const reading = await ok(
    shop.owner.post("/chat/read", {
      earlier: ["2 mugs please"],
      text: "make it 3",
    }),
  )
  expect(reading.lines).toMatchObject([line(mug, 3)])
})

test("staff can say which speaker is the shop", async () => {
  const mug = await shop.product(9, { name: "Mug" })
  const text = "10:41 Nok 2 mugs\n10:42 Fon 3 mugs"
  const reading = await ok(
    shop.owner.post("/chat/read", { text, shop_names: ["Nok"] }),
  )
  expect(reading).toMatchObject({ lines: [line(mug, 3)], display_name: "Fon" })
})

test("an alias is read as soon as it is saved", async () => {
  const mug = await shop.product(9, { name: "Mug" })
  expect((await read("เอาจอกยักษ์ 2 ใบ")).unread).toMatchObject([
    { alias: "จอกยักษ์" },
  ])

  await ok(shop.owner.patch(`/products/${mug.id}`, { aliases: ["จอกยักษ์"] }))
  expect((await read("เอาจอกยักษ์ 2 ใบ")).lines).toMatchObject([line(mug, 2)])
})

test("lines are capped at the stock of the moment, and say so", async () => {
  const mug = await shop.product(3, { name: "Mug" })
  expect((await read("3 mugs")).lines).toMatchObject([line(mug, 3)])

  await shop.place([[mug, 2]])
  expect(await read("3 mugs")).toMatchObject({
    lines: [line(mug, 1)],
    shortages: [{ product_id: mug.id, wanted: 3, available: 1 }],
  })

  await shop.place([[mug, 1]])
  expect(await read("3 mugs")).toMatchObject({
    lines: [],
    shortages: [{ product_id: mug.id, wanted: 3, available: 0 }],
    products: [{ id: mug.id }],
  })
})

test("the reader follows additions, renames and deactivations", async () => {
  expect((await read("1 teapot")).lines).toEqual([])
  const pot = await shop.product(3, { name: "Teapot" })
  expect((await read("1 teapot")).lines).toMatchObject([line(pot, 1)])

  await ok(shop.owner.patch(`/products/${pot.id}`, { name: "Ladle" }))
  expect((await read("1 teapot")).lines).toEqual([])
  expect((await read("1 ladle")).lines).toMatchObject([line(pot, 1)])

  await ok(shop.owner.patch(`/products/${pot.id}`, { active: false }))
  expect((await read("1 ladle")).products).toEqual([])
})

test("it sees a catalogue that another server wrote, to the last row", async () => {
  await read("CF P-1")
  await db.product.createMany({
    data: Array.from({ length: 1200 }, (_, number) => ({
      shop_id: shop.id,
      sku: `P-${number}`,
      name: "Pin",
      price_minor: 100,
      catalogue_version: 1,
    })),
  })
  await db.shop.update({
    where: { id: shop.id },
    data: { catalogue_version: { increment: 1 } },
  })

  const { products } = await read("CF P-0 P-499 P-500 P-1199")
  expect(products.map(({ sku }) => sku).sort()).toEqual([
    "P-0",
    "P-1199",
    "P-499",
    "P-500",
  ])
})

test("a returning customer is recognised, with the address that they give", async () => {
  const order = await shop.place([[await shop.product(3), 1]], {
    customer: {
      name: "Malee",
      phone: "0812345678",
      email: "malee@example.com",
    },
  })
  const same = await read(`081 234 5678\n99/1 ซ.ทดสอบ3 ${PLACE}`)
  expect(same.customer?.id).toBe(order.customer.id)
  expect(same.address_id).toBe(same.customer?.addresses[0]?.id)

  const moved = await read(`0812345678\n99/12 ซ.ทดสอบ 3 ${PLACE}`)
  expect(moved.customer?.id).toBe(order.customer.id)
  expect(moved.address_id).toBeUndefined()

  const elsewhere = await read("0812345678\n99/1 ซ.ทดสอบ 3 จ.เชียงใหม่")
  expect(elsewhere.address.province).toBe("เชียงใหม่")
  expect(elsewhere.address_id).toBeUndefined()

  expect((await read("0812345678 ส่งที่อยู่เดิมค่ะ")).address_id).toBe(same.address_id)

  expect((await read("Malee@Example.com")).customer?.id).toBe(order.customer.id)
  expect((await read("malee@example.com 0899999999")).customer).toBeUndefined()
})

test("another shop's goods and customers are not found", async () => {
  await shop.place([[await shop.product(3), 1]])
  const reading = await read("1 shirt 0812345678", (await openShop()).owner)
  expect(reading.products).toEqual([])
  expect(reading.customer).toBeUndefined()
})

test("a shop outside Thailand gets phone, email and goods, but no places", async () => {
  const abroad = await openShop({ country: "SG", currency: "SGD" })
  const shirt = await abroad.product(3)
  expect(
    await read("2 shirts please, 9123 4567, tan@example.com", abroad.owner),
  ).toMatchObject({
    contact: { phone: "+6591234567", email: "tan@example.com" },
    lines: [line(shirt, 2)],
  })
  expect((await ok(abroad.owner.get("/places?q=10110"))).items).toEqual([])
})

test("a message over the limit is refused with the limit", async () => {
  expect((await read("ก".repeat(limits.chatTextLength))).lines).toEqual([])
  const { status, body } = await shop.owner.post("/chat/read", {
    text: "ก".repeat(limits.chatTextLength + 1),
  })
  expect(status).toBe(400)
  expect(body.fields.text).toMatch(/20,?000/)
})

test("a postcode completes to its places", async () => {
  const { items } = await ok(shop.owner.get("/places?q=50200"))
  expect(items).toContainEqual({
    subdistrict: "สุเทพ",
    district: "เมืองเชียงใหม่",
    province: "เชียงใหม่",
    postcode: "50200",
  })
})
