import { expect, test } from "vitest"
import { db } from "../src/lib/database/connection"
import { invoiced } from "./support/invoice"
import { serve } from "./support/server"
import { ADDRESS } from "./support/shop"

serve()

test("field case 10: a crawler or link preview learns nothing and changes nothing", async () => {
  const { customer, latest } = await invoiced()
  const before = await latest()
  const { headers, body } = await customer.open()
  expect(headers.get("x-robots-tag")).toContain("noindex")
  expect(headers.get("cache-control")).toBe("no-store")
  expect(headers.get("referrer-policy")).toBe("no-referrer")
  expect(headers.get("content-security-policy")).toContain("default-src 'none'")
  expect(headers.get("content-security-policy")).not.toMatch(/unsafe|http:|\*/)
  const head = body.slice(0, body.indexOf("<style"))
  expect(head).toMatch(/<title>Test Shop.*og:title.*og:description/)
  expect(head).not.toMatch(/Malee|5678|คลองเตย|340\.00|Shirt/)
  for (const below of ["/pay", "/transfer-notice", "/status"])
    await customer.open(below)
  expect(await latest()).toEqual(before)
})

test("holds no staff note, email or whole phone number", async () => {
  const { customer, edit } = await invoiced({
    changed: {
      note: "Haggles a lot",
      customer: {
        name: "Malee",
        phone: "0812345678",
        email: "malee@example.org",
      },
    },
  })
  const { body } = await customer.open()
  expect(body).toContain("••• ••• 5678")
  expect(body).not.toMatch(/Haggles|malee@|234.?5678/)

  await edit(2, {
    address: {
      ...ADDRESS,
      recipient_name: "Noi",
      recipient_phone: "0899994321",
    },
  })
  expect(await customer.read()).toContain("Noi ••• ••• 4321")
})

test.each([
  ["shipped", ["confirm-payment", "ship"]],
  ["cancelled", ["cancel"]],
])(
  "30 days after it was %s, its link shows no street or recipient",
  async (kind, moves) => {
    const address = {
      ...ADDRESS,
      recipient_name: "Noi",
      recipient_phone: "0899994321",
    }
    const { order, customer, staff } = await invoiced({
      changed: { address },
    })
    await customer.report()
    for (const move of moves) await staff(move)
    const after = async (days) => {
      await db.orderEvent.updateMany({
        where: { order_id: order.id, kind },
        data: { created_at: new Date(Date.now() - days * 24 * 3600_000) },
      })
      return customer.read()
    }
    expect(await after(29.9)).toContain(`Noi ••• ••• 4321 ${ADDRESS.line1}`)
    const old = await after(30.1)
    expect(old).toContain("กรุงเทพมหานคร 10110")
    expect(old).not.toMatch(/Noi|4321|Malee|5678|ซอยทดสอบ/)
  },
)

test("people's text stays text", async () => {
  const markup = `"><img src=x onerror=alert(1)></title></script>`
  const { customer, staff } = await invoiced({
    profile: { name: markup },
    changed: { customer: { name: markup, phone: "0812345678" } },
  })
  await customer.report()
  await staff("reject-payment", { reason: markup })
  const { body } = await customer.report({
    amount: markup,
    paid_at: markup,
    note: markup,
  })
  expect(body).toContain("&lt;img src=x")
  expect(body).not.toContain("<img src=x")
})

test("the first customer's link dies when the order goes to another", async () => {
  const { customer, edit } = await invoiced()
  await edit(2, { customer: { name: "Somchai", phone: "0899999999" } })
  for (const answer of [
    await customer.open(),
    await customer.report(),
    await customer.open(`/payments/${crypto.randomUUID()}`),
  ]) {
    expect(answer.status).toBe(404)
    expect(answer.body).not.toContain("Somchai")
  }
})
