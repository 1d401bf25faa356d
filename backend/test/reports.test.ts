import { parse } from "csv-parse/sync"
import { beforeEach, expect, test } from "vitest"
import { db } from "../src/lib/database/connection"
import { ok } from "./support/client"
import { dealings, tradingShop } from "./support/sale"
import { serve } from "./support/server"

serve()
let shop, lines
beforeEach(async () => {
  shop = await tradingShop()
  lines = [[await shop.product(5000, { name: "เสื้อยืด", variant: "M" }), 2]]
})

const sell = async (changed?) =>
  dealings(shop, await shop.place(lines, changed))
const exported = async (name, query = "") =>
  parse(await ok(shop.owner.get(`/exports/${name}.csv?${query}`)), {
    bom: true,
    columns: true,
  })
const sum = (rows, column) =>
  rows.reduce((total, row) => total + Math.round(row[column] * 100), 0)

/** Dates all that has happened since the last call. */
async function happenedAt(moment) {
  const change = {
    where: { shop_id: shop.id, created_at: { gt: new Date("2025-06-01") } },
    data: { created_at: new Date(moment) },
  }
  await db.order.updateMany(change)
  await db.payment.updateMany(change)
}

test("the day's figures are the sums of its exports, on both sides of the shop's midnight", async () => {
  const [undone, cancelled] = [await sell(), await sell()]
  for (const [sale, baht] of [
    [undone, 300],
    [cancelled, 100],
  ])
    await ok(sale.transfer(baht))
  await undone.make("confirm-payment")
  await cancelled.make("accept-part-payment")
  await happenedAt("2025-01-05T23:59:59.999+07:00")

  await undone.make("undo-payment")
  await cancelled.make("cancel")
  await cancelled.make("refund", { amount_minor: 2550 })
  const cash = await sell({ payment_method_id: shop.cash.id })
  await cash.make("ship")
  await cash.make("collect")
  await happenedAt("2025-01-06T00:00:00+07:00")

  const days = {
    "2025-01-05": {
      received: [{ method_label: "Bank transfer", amount_minor: 40000 }],
      given_back_minor: 0,
      debts: { owed_minor: 34000, owed_back_minor: 7450 },
    },
    "2025-01-06": {
      received: [
        { method_label: "Cash", amount_minor: 34000 },
        { amount_minor: -30000 },
      ],
      given_back_minor: 2550,
      all_debts: { owed_minor: 34000, owed_back_minor: 7450 },
    },
  }
  for (const [day, expected] of Object.entries(days)) {
    const figures = await ok(shop.owner.get(`/reports/day?day=${day}`))
    expect(figures).toMatchObject({
      ...expected,
      order_count: 1,
      total_minor: 34000,
    })

    const orders = await exported("orders", `from=${day}&to=${day}`)
    const ledger = await exported("payments", `from=${day}&to=${day}`)
    const ledgerSum = (kinds) =>
      sum(
        ledger.filter(({ kind }) => kinds.test(kind)),
        "amount",
      )
    expect(
      sum(
        orders.filter(({ status }) => status !== "cancelled"),
        "total",
      ),
    ).toBe(figures.total_minor)
    expect(sum(orders, "balance")).toBe(
      figures.debts.owed_minor - figures.debts.owed_back_minor,
    )
    expect(ledgerSum(/received|undone/)).toBe(
      sum(figures.received, "amount_minor") / 100,
    )
    expect(ledgerSum(/given_back/) + figures.given_back_minor).toBe(0)
  }
})

test("Thai, phones and codes survive Excel, and nobody's text runs as a formula", async () => {
  const customer = { name: '=HYPERLINK("x")', phone: "0812345678" }
  const sale = await sell({
    customer,
    note: "@SUM(1)\nสอง",
    payment_method_id: shop.cash.id,
  })
  await sale.make("ship", { tracking_no: "820123456789" })

  expect(await ok(shop.owner.get("/exports/orders.csv"))).toMatch(
    /^\uFEFF"number"/,
  )
  expect(await exported("orders")).toMatchObject([
    {
      customer: `'${customer.name}`,
      note: "'@SUM(1)\nสอง",
      phone: "081-234-5678",
      tracking_no: "820123456789\t",
      goods: "2 × เสื้อยืด (M)",
      total: "340.00",
    },
  ])
})

test("an export of more than one batch has every order once", async () => {
  const numbers = Array.from({ length: 310 }, (_, at) => String(at + 1))
  await Promise.all(numbers.map(() => sell()))
  await happenedAt("2025-01-05T12:00Z")
  expect((await exported("orders")).map((row) => row.number)).toEqual(numbers)
})
