import sharp from "sharp"
import { beforeEach, expect, test } from "vitest"
import { client, form, ok } from "./support/client"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()
let shop, owner
beforeEach(async () => {
  shop = await openShop()
  owner = shop.owner
})

test("a method that orders use can only be deactivated", async () => {
  await shop.place([[await shop.product(1), 1]])
  const spare = await ok(
    owner.post("/delivery-methods", { name: "Spare", fee_minor: 0 }),
  )
  expect((await owner.delete(`/delivery-methods/${spare.id}`)).status).toBe(204)
  for (const path of [
    `/delivery-methods/${shop.delivery.id}`,
    `/payment-methods/${shop.payment.id}`,
  ]) {
    expect((await owner.delete(path)).body.code).toBe("method_in_use")
    expect(
      await ok(owner.patch(path, { active: false, replacement_id: null })),
    ).toMatchObject({
      active: false,
      in_use: true,
    })
  }
})

test("a bank transfer always has somewhere to go, and PromptPay only baht", async () => {
  const path = `/payment-methods/${shop.payment.id}`
  expect(
    (await owner.patch(path, { account_number: "" })).body.fields,
  ).toHaveProperty("account_number")
  expect(
    (await ok(owner.patch(path, { promptpay_id: "+66 81-234-5678" })))
      .promptpay_id,
  ).toBe("0812345678")
  const abroad = await openShop({ currency: "USD", country: "US" })
  const { body } = await abroad.owner.patch(
    `/payment-methods/${abroad.payment.id}`,
    { promptpay_id: "0812345678" },
  )
  expect(body.fields).toHaveProperty("promptpay_id")
})

test("the currency is fixed once the shop has a fee", async () => {
  expect((await owner.patch("/shop", { currency: "JPY" })).body.code).toBe(
    "currency_fixed",
  )
  expect(
    (await owner.patch("/shop", { currency: "THB", name: "New" })).body.name,
  ).toBe("New")
  await ok(owner.delete(`/delivery-methods/${shop.delivery.id}`))
  expect((await ok(owner.patch("/shop", { currency: "JPY" }))).currency).toBe(
    "JPY",
  )
})

test("a duplicate phone names its owner, and only orderless customers are deleted", async () => {
  const shirt = await shop.product(2)
  const order = await shop.place([[shirt, 1]])
  const customer = { name: "Somchai", phone: "0899999999" }
  await ok(
    owner.put(
      `/orders/${order.id}`,
      shop.request([[shirt, 1]], { customer, revision: 1 }),
    ),
  )
  const path = `/customers/${order.customer_id}`

  const { status, body } = await owner.patch(path, { phone: "089 999 9999" })
  expect([status, body.fields.phone]).toEqual([
    409,
    "This phone number belongs to Somchai",
  ])
  expect(
    (await owner.delete(`/customers/${(await shop.order(order)).customer_id}`))
      .status,
  ).toBe(409)
  expect((await owner.delete(path)).status).toBe(204)
  expect((await owner.get(path)).status).toBe(404)
})

test("a picture is judged by content, scaled down and stripped of metadata", async () => {
  const photo = await sharp({
    create: { width: 2000, height: 1000, channels: 3, background: "red" },
  })
    .withExif({ IFD0: { Artist: "Private" } })
    .jpeg()
    .toBuffer()
  const { url } = await ok(owner.post("/images", form({ file: photo })))
  const stored = await sharp((await client().get(url)).body).metadata()
  expect([stored.width, stored.exif]).toEqual([512, undefined])

  const svg = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  )
  expect((await owner.post("/images", form({ file: svg }))).status).toBe(400)
  expect(
    (await owner.post("/images", form({ file: Buffer.alloc(11 * 2 ** 20) })))
      .status,
  ).toBe(413)
  expect(
    (await owner.patch("/shop", { logo_url: "javascript:alert(1)" })).status,
  ).toBe(400)
})
