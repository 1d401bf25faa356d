import { randomUUID } from "node:crypto"
import { describe, expect, test } from "vitest"
import { orderStatuses } from "@chat-orders/common/rules/order-status"
import { orderSources } from "@chat-orders/common/schemas/customer"
import { INBOX_SIZE, keepMail } from "../src/demo/inbox"
import { SAMPLE_CHAT } from "../src/demo/welcome"
import { db } from "../src/lib/database/connection"
import { expectBooksBalance } from "./support/books"
import { client, ok } from "./support/client"
import { serve } from "./support/server"
import { ADDRESS, signIn } from "./support/shop"

const server = serve({ mode: "demo" })
const password = "demo-password"
const as = (who) => signIn(`${who}@demo.test`, password)
const list = async (member, path) => (await ok(member.get(path))).items
const restart = async () => {
  await server.stop()
  await server.start()
}

describe("the sample shop", () => {
  test("has its four accounts", async () => {
    const [owner, staff, empty] = await Promise.all(
      ["owner", "staff", "empty"].map(as),
    )
    expect(owner.member.role).toBe("owner")
    expect(staff.member).toMatchObject({
      role: "staff",
      shop_id: owner.member.shop_id,
    })
    expect(await list(empty, "/orders")).toEqual([])
    expect(await list(empty, "/products")).toEqual([])
    const stray = await client().post("/auth/sign-in", {
      email: "noshop@demo.test",
      password,
    })
    expect(stray).toMatchObject({ status: 403, body: { code: "no_shop" } })
  })

  test("has pictured products, some sold out and one only held", async () => {
    const products = await list(await as("staff"), "/products?limit=100")
    expect(products).toHaveLength(30)
    for (const { image_url } of products) {
      expect((await client().get(image_url)).status).toBe(200)
    }
    const soldOut = products.filter((product) => product.available === 0)
    expect(soldOut.map((product) => product.stock_on_hand).sort()).toEqual([
      0, 0, 0, 3,
    ])
    await expectBooksBalance()
  })

  test("has a week of orders in every status, from every source", async () => {
    const staff = await as("staff")
    const orders = await list(staff, "/orders")
    expect(new Set(orders.map((order) => order.status))).toEqual(
      new Set(orderStatuses),
    )
    expect(new Set(orders.map((order) => order.source))).toEqual(
      new Set(orderSources),
    )
    const times = orders.map((order) => order.created_at)
    expect(times).toEqual([...new Set(times)].sort().reverse())

    const { id } = orders.find((order) => order.status === "payment_review")
    const [notice] = (await ok(staff.get(`/orders/${id}`))).transfer_notices
    // The amount that is drawn on the slip.
    expect(notice).toMatchObject({
      amount_minor: 82000,
      amount_mismatch: false,
    })
    expect((await staff.get(notice.slip_url)).status).toBe(200)
  })

  test("reads the chat message that it suggests", async () => {
    const staff = await as("staff")
    const reading = await ok(
      staff.post("/chat/read", { text: SAMPLE_CHAT.join("\n") }),
    )
    const skus = new Map(
      (await list(staff, "/products?limit=100")).map((p) => [p.id, p.sku]),
    )
    expect(
      reading.lines.map((line) => [skus.get(line.product_id), line.qty]),
    ).toEqual([
      ["TEE-BK-M", 2],
      ["TOTE-CR", 1],
    ])
    expect(reading).toMatchObject({
      contact: {
        name: "วิภา รักไทย",
        phone: "+66800000199",
        email: "wipa@example.com",
      },
      address: { subdistrict: "จอมพล", postcode: "10900" },
    })
  })
})

const inbox = async (query = "") =>
  (
    await ok(
      client().get(`/demo/inbox${query}`, { accept: "application/json" }),
    )
  ).items

describe("the inbox", () => {
  test("starts empty, holds an order's email, and keeps it over a restart", async () => {
    expect(await inbox()).toEqual([])
    const staff = await as("staff")
    const [[mug], [delivery], [payment]] = await Promise.all(
      ["/products?q=mug", "/delivery-methods", "/payment-methods"].map((path) =>
        list(staff, path),
      ),
    )
    const order = await ok(
      staff.post("/orders", {
        source: "line",
        customer: { name: "มาลี ใจดี", phone: "+66812345678" },
        address: ADDRESS,
        lines: [{ product_id: mug.id, qty: 2 }],
        delivery_method_id: delivery.id,
        payment_method_id: payment.id,
      }),
    )
    expect(order.total_minor).toBe(34000)
    await expect
      .poll(async () => (await ok(staff.get(`/orders/${order.id}`))).emails)
      .toMatchObject([{ kind: "order_placed", state: "sent" }])

    await restart()
    expect((await staff.get(`/orders/${order.id}`)).status).toBe(200)
    const [mail, ...others] = await inbox()
    expect(others).toEqual([])
    expect(mail.to).toBe("malee@example.com")
    expect(mail.text).toContain(order.invoice_url)
    expect((await client().get("/demo/inbox")).body).toContain(mail.subject)
    expect((await client().get(`/demo/inbox/${mail.id}`)).body).toBe(mail.html)
    expect(await inbox("?to=nobody@example.com")).toEqual([])
  })

  test("drops the oldest mail when it is full", async () => {
    const box = { name: "", address: "a@example.com" }
    for (let n = 1; n <= INBOX_SIZE; n++) {
      await keepMail({
        id: randomUUID(),
        shop: box,
        to: box,
        subject: `${n}`,
        html: "",
        text: "",
      })
    }
    expect((await inbox())[0].subject).toBe(`${INBOX_SIZE}`)
    expect(await inbox("?to=malee@example.com")).toEqual([])
  })
})

describe("the storefront page", () => {
  const visitor = client()
  const find = async (sku) =>
    (await list(await as("staff"), `/products?q=${sku}`))[0]
  const reserve = (reference, { id }) =>
    visitor.post(
      "/demo/storefront/checkouts",
      new URLSearchParams({ reference, product_id: id }),
    )
  const finish = (path) => visitor.post(`/demo/storefront/checkouts/${path}`)

  test("reserves once for a form sent twice, and sells or lets go", async () => {
    const honey = await find("HONEY-250")
    for (const reference of ["demo-a", "demo-a", "demo-b"])
      await ok(reserve(reference, honey))
    expect((await visitor.get("/demo/storefront?q=HONEY-250")).body).toContain(
      "23 available",
    )
    expect((await finish("demo-a/commit")).status).toBe(303)
    expect((await finish("demo-b/release")).status).toBe(303)
    expect((await finish("demo-b/commit")).status).toBe(409)
    expect(await find("HONEY-250")).toMatchObject({
      stock_on_hand: 24,
      stock_reserved: 0,
    })
    await expectBooksBalance()
  })

  test("cannot take what chat orders hold", async () => {
    const { status, body } = await reserve("demo-c", await find("BASKET"))
    expect(status).toBe(409)
    expect(body).toContain("Back to the storefront")
  })

  test("keeps its key from the browser, and stops when that is revoked", async () => {
    const [{ key }] = await db.$queryRaw`SELECT key FROM demo.storefront`
    expect((await ok(visitor.get("/demo/storefront"))).includes(key)).toBe(
      false,
    )
    const owner = await as("owner")
    const keys = await list(owner, "/storefront-keys")
    expect(keys).toMatchObject([{ hint: key.slice(-4) }])
    await ok(owner.delete(`/storefront-keys/${keys[0].id}`))
    expect((await visitor.get("/demo/storefront")).status).toBe(401)
    await restart()
    expect((await visitor.get("/demo/storefront")).status).toBe(200)
  })
})

test("a seeding that was cut short is done again", async () => {
  await db.user.delete({ where: { email: "noshop@demo.test" } })
  await db.emailLog.deleteMany()
  await restart()
  expect(await db.shop.count()).toBe(2)
  expect(await db.user.count()).toBe(4)
  expect(await db.order.count()).toBe(10)
  expect(await db.emailLog.count()).toBeGreaterThan(0)
  await expectBooksBalance()
})
