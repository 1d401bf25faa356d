import { afterEach, beforeEach, describe, expect, test } from "vitest"
import { db, pool } from "../src/lib/database/connection"
import { expectBooksBalance } from "./support/books"
import { ok } from "./support/client"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()
let shop, shirt, storefront
beforeEach(async () => {
  shop = await openShop()
  shirt = await shop.product(3)
  storefront = await shop.storefront()
})
afterEach(() => expectBooksBalance())

const reserve = (reference, qty) =>
  storefront.post("/storefront/reservations", {
    reference,
    lines: [{ product_id: shirt.id, qty }],
  })
const finish = (reference, how) =>
  storefront.post(
    `/storefront/reservations/${encodeURIComponent(reference)}/${how}`,
  )
const adjust = (delta) =>
  shop.owner.post(`/products/${shirt.id}/stock-adjustments`, {
    delta,
    reason: "Recount",
  })

describe("the storefront", () => {
  async function lapse(reference) {
    await db.reservation.updateMany({
      where: { reference },
      data: { expires_at: new Date(0) },
    })
    await expect.poll(() => shop.stock(shirt)).toEqual([3, 0])
  }

  test("reads the rows that chat orders reserve from", async () => {
    await shop.place([[shirt, 2]])
    expect(
      (await ok(storefront.get("/storefront/products"))).items,
    ).toMatchObject([{ id: shirt.id, available: 1 }])
    expect((await reserve("w1", 2)).body.lines).toEqual([
      { product_id: shirt.id, available: 1 },
    ])
    expect((await reserve("w1", 1)).status).toBe(201)
  })

  test("may repeat a reservation and a commit, each applied once", async () => {
    const replies = await Promise.all([reserve("#1/ก", 2), reserve("#1/ก", 2)])
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 201])
    expect(
      (Date.parse(replies[0].body.expires_at) - Date.now()) / 60_000,
    ).toBeCloseTo(30, 0)
    expect((await reserve("#1/ก", 1)).body.code).toBe("reference_reused")
    await Promise.all([
      ok(finish("#1/ก", "commit")),
      ok(finish("#1/ก", "commit")),
    ])
    expect((await finish("#1/ก", "release")).status).toBe(409)
    expect(await shop.stock(shirt)).toEqual([1, 0])
  })

  test("may repeat a release, and cannot commit after it", async () => {
    await ok(reserve("w2", 2))
    await Promise.all([
      ok(finish("w2", "release")),
      ok(finish("w2", "release")),
    ])
    expect((await finish("w2", "commit")).status).toBe(409)
    expect(await shop.stock(shirt)).toEqual([3, 0])
  })

  test("commits after a lapse only while the stock is still there", async () => {
    await ok(reserve("w3", 2))
    await lapse("w3")
    const order = await shop.place([[shirt, 2]])
    expect((await finish("w3", "commit")).body.lines).toEqual([
      { product_id: shirt.id, available: 1 },
    ])
    await ok(shop.owner.post(`/orders/${order.id}/cancel`))
    expect((await ok(finish("w3", "commit"))).state).toBe("committed")
    expect(await shop.stock(shirt)).toEqual([1, 0])
  })

  test("loses a revoked key, which is never listed", async () => {
    const { items } = await ok(shop.owner.get("/storefront-keys"))
    expect(
      JSON.stringify([items, await db.storefrontKey.findMany()]),
    ).not.toContain(storefront.token)
    await ok(shop.owner.delete(`/storefront-keys/${items[0].id}`))
    expect((await storefront.get("/storefront/products")).status).toBe(401)
  })
})

describe("stock", () => {
  test("cannot be lowered below what is reserved, whose holders are named", async () => {
    await shop.place([[shirt, 1]])
    await ok(reserve("web-7", 1))
    const { status, body } = await adjust(-2)
    expect(status).toBe(409)
    expect(body.message).toContain("#1, web-7")
    expect((await ok(adjust(-1))).available).toBe(0)
    expect(
      await ok(shop.owner.get(`/products/${shirt.id}/holds`)),
    ).toMatchObject({
      orders: [{ number: 1, qty: 1 }],
      reservations: [{ reference: "web-7", qty: 1 }],
    })
    expect(
      (await ok(shop.owner.get(`/products/${shirt.id}/stock-movements`))).items,
    ).toMatchObject([
      { kind: "adjust", on_hand_delta: -1, reason: "Recount" },
      { kind: "reserve", reservation_reference: "web-7" },
      { kind: "reserve", order_number: 1 },
      { kind: "open", on_hand_delta: 3 },
    ])
  })

  test("is adjusted once by a request that is sent again", async () => {
    const send = (delta) =>
      shop.owner.post(
        `/products/${shirt.id}/stock-adjustments`,
        { delta, reason: "Lost" },
        { "idempotency-key": "sheet-1" },
      )
    await Promise.all([ok(send(-3)), ok(send(-3))])
    expect((await send(5)).body.code).toBe("idempotency_key_reused")
    expect(await shop.stock(shirt)).toEqual([0, 0])
  })

  test("is not overwritten by a form that was open during a sale", async () => {
    await ok(reserve("w4", 1))
    await ok(finish("w4", "commit"))
    const saved = await ok(
      shop.owner.patch(`/products/${shirt.id}`, { ...shirt, name: "Renamed" }),
    )
    expect(saved).toMatchObject({ name: "Renamed", stock_on_hand: 2 })
  })

  test("is bounded by the database itself", async () => {
    for (const change of ["stock_reserved = 4", "stock_reserved = -1"]) {
      await expect(
        pool.query(`UPDATE products SET ${change} WHERE id = $1`, [shirt.id]),
      ).rejects.toThrow("products_stock_in_bounds")
    }
  })
})

describe("a shelf count", () => {
  const count = (count, headers?) =>
    shop.owner.post(`/products/${shirt.id}/stock-counts`, { count }, headers)

  async function paidOrder(qty) {
    const order = await shop.place([[shirt, qty]])
    await ok(shop.report(order))
    return ok(shop.owner.post(`/orders/${order.id}/confirm-payment`))
  }

  test("does not put paid units back on sale", async () => {
    const order = await paidOrder(2)
    expect(await ok(count(3))).toMatchObject({ available: 1, to_ship: 2 })
    expect(await ok(count(10))).toMatchObject({ available: 8, to_ship: 2 })
    await ok(shop.owner.post(`/orders/${order.id}/ship`))
    expect(await ok(count(7))).toMatchObject({ available: 7, to_ship: 0 })
  })

  test("is refused below what is reserved and to ship", async () => {
    await paidOrder(1)
    await shop.place([[shirt, 1]])
    const { status, body } = await count(1)
    expect(status).toBe(409)
    expect(body.fields.count).toMatch(/least 2 .*1 to ship.*1 reserved for #2/)
    expect((await ok(count(2))).available).toBe(0)
  })

  test("sent again after a parcel has left changes nothing", async () => {
    const order = await paidOrder(2)
    const headers = { "idempotency-key": "count-1" }
    await ok(count(3, headers))
    await ok(shop.owner.post(`/orders/${order.id}/ship`))
    expect((await ok(count(3, headers))).available).toBe(1)
    expect((await count(4, headers)).body.code).toBe("idempotency_key_reused")
  })
})
