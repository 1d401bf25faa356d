import { expect, test } from "vitest"
import { expectBooksBalance } from "./support/books"
import { ok } from "./support/client"
import { serveFormat1 } from "./support/format-1"
import { ledgerOf, moneyOf } from "./support/sale"

test("the first release's money is all in the ledger, and can be undone", async () => {
  const { owner, order } = await serveFormat1()
  const books = {
    awaiting_payment: ["awaiting_payment", 0, 340],
    paid_exact: ["paid", 340, 0, "received 340"],
    paid_short: ["paid", 300, 0, "received 300", "written_off 40"],
    paid_too_much: ["paid", 400, -60, "received 400"],
    shipped_short: ["shipped", 300, 0, "received 300", "written_off 40"],
    cancelled_with_waiting_notice: ["cancelled", 0, 0],
    rejected_then_paid: ["paid", 340, 0, "received 340"],
    paid_online: ["paid", 340, 0, "received 340"],
    cancelled_with_stray_capture: ["cancelled", 340, -340, "received 340"],
    unpaid_with_stray_capture: ["awaiting_payment", 100, 240, "received 100"],
    paid_online_twice: ["paid", 680, -340, "received 340", "received 340"],
  }
  for (const [name, expected] of Object.entries(books)) {
    const stored = await order(name)
    expect
      .soft([...moneyOf(stored), ...ledgerOf(stored)], name)
      .toEqual(expected)
  }
  const { items } = await ok(owner.get("/orders?flag=slip_waiting"))
  expect(items.map(({ number }) => number)).toEqual([22, 21, 9, 2])

  const { id } = await order("paid_short")
  expect(moneyOf(await ok(owner.post(`/orders/${id}/undo-payment`)))).toEqual([
    "payment_review",
    0,
    340,
  ])
  await expectBooksBalance()
})
