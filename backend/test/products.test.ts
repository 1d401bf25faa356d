import { beforeAll, describe, expect, test } from "vitest"
import { db } from "../src/lib/database/connection"
import { expectBooksBalance } from "./support/books"
import { ok } from "./support/client"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()

async function search(shop, q) {
  const query = new URLSearchParams({ q })
  const { items } = await ok(shop.owner.get(`/products?${query}`))
  return items.map(({ sku }) => sku).sort()
}

describe("aliases", () => {
  const version = async ({ id }) =>
    (await db.shop.findUnique({ where: { id } })).catalogue_version

  test("are kept once each, and every change reaches the chat reader", async () => {
    const shop = await openShop()
    const staff = await shop.hire()
    const { id, aliases } = await shop.product(1, {
      aliases: [" Tee ", "tee", "เสื้อ\u200Bยืด"],
    })
    expect(aliases).toEqual(["Tee", "เสื้อยืด"])

    const start = await version(shop)
    const add = (alias) => ok(staff.post(`/products/${id}/aliases`, { alias }))
    await Promise.all([add("top"), add("คอกลม")])
    expect((await add("TOP")).aliases).toHaveLength(4)
    expect(await search(shop, "คอกลม")).toEqual(["A"])
    const added = await version(shop)
    expect(added).toBeGreaterThan(start)

    const edit = (member) => member.patch(`/products/${id}`, { aliases: [] })
    expect((await edit(staff)).status).toBe(403)
    expect((await ok(edit(shop.owner))).aliases).toEqual([])
    expect(await version(shop)).toBeGreaterThan(added)
    expect(await search(shop, "คอกลม")).toEqual([])
  })

  test("are refused when blank, or past the fiftieth", async () => {
    const shop = await openShop()
    const aliases = Array.from({ length: 50 }, (_, n) => `name ${n}`)
    const { id } = await shop.product(1, { aliases })
    const add = async (alias) =>
      (await shop.owner.post(`/products/${id}/aliases`, { alias })).status
    expect(await add("\u200B ")).toBe(400)
    expect(await add("one more")).toBe(400)
    expect(await add("name 3")).toBe(200)
  })
})

describe("Thai typed without spaces", () => {
  let shop
  beforeAll(async () => {
    shop = await openShop()
    for (const [sku, name, variant, aliases] of [
      ["K-M", "เสื้อยืดคอกลม", "ดำ / M"],
      ["K-XL", "เสื้อยืดคอกลม", "ดำ / XL"],
      ["W", "เสื้อยืดคอกลม", "ขาว / S"],
      ["CROP", "เสื้อ ครอป", "ขาว"],
      ["LIP", "ลิปทินท์", "แดง", ["ทาปาก"]],
      ["TEA", "ชามะลิ กระป๋อง", "แดง"],
    ]) {
      await shop.product(1, { sku, name, variant, aliases })
    }
  })

  test.each([
    ["เสื้อยืดดำ", ["K-M", "K-XL"]],
    ["เสื้อยืดสีดำไซส์xl", ["K-XL"]],
    ["ดำM", ["K-M"]],
    ["เสื้อขาว", ["CROP", "W"]],
    ["เสื้อครอปขาว", ["CROP"]],
    ["เสื้อยื", ["K-M", "K-XL", "W"]],
    ["ลิป", ["LIP"]],
    ["ลิปแดง", ["LIP"]],
    ["ทาปากสีแดง", ["LIP"]],
    ["เสื้อยืดแดง", []],
  ])("%s finds %j", async (q, expected) => {
    expect(await search(shop, q)).toEqual(expected)
  })
})

test("Add product, sent again, makes one product with one opening count", async () => {
  const shop = await openShop()
  const body = { sku: "N", name: "Cap", price_minor: 100, stock_on_hand: 4 }
  const send = (changed?) =>
    shop.owner.post(
      "/products",
      { ...body, ...changed },
      { "idempotency-key": "k" },
    )
  const replies = await Promise.all([send(), send(), send()])
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201])
  expect((await send({ name: "Hat" })).body.code).toBe("idempotency_key_reused")
  expect((await ok(shop.owner.get("/products"))).items).toMatchObject([body])
})

test("two forms keep each other's fields, and clash on the same one", async () => {
  const shop = await openShop()
  const { id } = await shop.product(1, { aliases: ["tee"] })
  const save = (patch) => shop.owner.patch(`/products/${id}`, patch)
  await ok(save({ price_minor: 200, was: { price_minor: 15000 } }))
  await ok(shop.owner.post(`/products/${id}/aliases`, { alias: "top" }))
  expect(await ok(save({ name: "Tee", was: { name: "Shirt" } }))).toMatchObject(
    { name: "Tee", price_minor: 200 },
  )
  const { body } = await save({ aliases: [], was: { aliases: ["tee"] } })
  expect(body).toMatchObject({
    code: "edit_clash",
    current: { aliases: ["tee", "top"] },
  })
})

describe("deleting", () => {
  const remove = async (shop, { id }) =>
    (await shop.owner.delete(`/products/${id}`)).status

  test("takes a product that was never ordered, and no other", async () => {
    const shop = await openShop()
    const [spare, sold] = [await shop.product(3), await shop.product(3)]
    const order = await shop.place([[sold, 1]])
    await ok(shop.owner.post(`/orders/${order.id}/cancel`))
    expect(await remove(shop, sold)).toBe(409)
    expect(await remove(shop, spare)).toBe(204)
    expect(await remove(shop, spare)).toBe(404)
  })

  test("and an order for it at once: one of the two succeeds", async () => {
    const shop = await openShop()
    for (let round = 0; round < 5; round++) {
      const product = await shop.product(1)
      const [removed, placed] = await Promise.all([
        remove(shop, product),
        shop.owner.post("/orders", shop.request([[product, 1]])),
      ])
      expect(`${removed} ${placed.status}`).toMatch(/204 404|409 201/)
    }
    await expectBooksBalance()
  })
})
