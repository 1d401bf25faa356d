// Offline, the app filters and searches by itself. It must agree with the server.
import { beforeAll, expect, test } from "vitest"
import {
  filterCustomers,
  filterOrders,
  filterProducts,
} from "@chat-orders/common/rules/list-filters"
import { orderStatuses } from "@chat-orders/common/rules/order-status"
import { orderFlags } from "@chat-orders/common/schemas/order-request"
import { ok } from "./support/client"
import { serve } from "./support/server"
import { ADDRESS, openShop } from "./support/shop"

serve()
let shop
const listed = async (path, filter = {}) =>
  (await ok(shop.owner.get(`${path}?${new URLSearchParams(filter)}`))).items
const searches = (...typed) => typed.map((q) => ({ q }))

beforeAll(async () => {
  shop = await openShop()
  const lines = [[await shop.product(50, { variant: "Red / M" }), 1]]
  await shop.product(1, { sku: "B-๑๒", name: "หมวก", aliases: ["cap"] })
  await shop.product(1, { sku: "C", name: "Old shirt", active: false })
  const cod = await ok(
    shop.owner.post("/payment-methods", {
      kind: "cash_on_delivery",
      label: "COD",
    }),
  )
  const move = (order, path, body = {}) =>
    ok(shop.owner.post(`/orders/${order.id}/${path}`, body))
  const reported = async (changed = {}) => {
    const order = await shop.place(lines, changed)
    await ok(shop.report(order))
    return order
  }
  const paid = async () => move(await reported(), "confirm-payment")

  await shop.place(lines, {
    customer: { name: "สมหญิง รักดี", phone: "0891112233", email: "y@a.test" },
  })
  await reported({ customer: { name: "Wei Ling", phone: "+6581234567" } })
  await paid()
  const shipped = await move(await paid(), "ship", { tracking_no: "KEX9090" })
  await move(shipped, "return", { ...shop.request(lines), restock: true })
  await move(await shop.place(lines), "cancel")
  await shop.place(lines, {
    payment_method_id: cod.id,
    address: {
      ...ADDRESS,
      recipient_name: "Granny",
      recipient_phone: "0867770000",
    },
  })
  await shop.place(lines, {
    details_later: true,
    customer: { name: "Ploy" },
    address: null,
  })
})

test("orders: every status, flag and kind of search", async () => {
  const rows = await listed("/orders")
  const orders = await listed("/orders/whole", {
    ids: rows.map(({ id }) => id).join(),
  })
  const numbers = (items) => items.map(({ number }) => number)
  const finding = [
    ...orderStatuses.map((status) => ({ status })),
    ...orderFlags.map((flag) => ({ flag })),
    ...searches("2", "#3", "ออเดอร์ ๔", "test MALEE", "รักดี", "granny"),
    ...searches("089-111", "+66 89 111", "66891112233", "+658123", "7770"),
    { q: "kex90" },
    { customer_id: rows.at(-1).customer.id },
    { status: "paid", q: "2" },
  ]
  for (const filter of [...finding, ...searches("#99", "nobody", "%")]) {
    const expected = numbers(await listed("/orders", filter))
    const found = numbers(filterOrders(orders, filter, "TH"))
    expect({ filter, found }).toEqual({ filter, found: expected })
    expect(found.length > 0).toBe(finding.includes(filter))
  }
})

test.each([
  [
    "/customers",
    filterCustomers,
    [
      ...searches("wei", "๐๘๙", "+6581", "a.test", "nobody"),
      { phone: "089 111 2233" },
      { email: "Y@a.test" },
    ],
  ],
  [
    "/products",
    filterProducts,
    [
      ...searches("shirt", "red SHIRT", "b-12", "cap", "หมวก", "none"),
      { active: true, q: "shirt" },
      { active: false },
    ],
  ],
])("%s", async (path, rule, filters) => {
  const records = await listed(path)
  const ids = (items) => items.map(({ id }) => id).sort()
  for (const filter of filters) {
    expect({ filter, found: ids(rule(records, filter, "TH")) }).toEqual({
      filter,
      found: ids(await listed(path, filter)),
    })
  }
})
