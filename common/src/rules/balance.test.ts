import fc from "fast-check"
import { expect, test } from "vitest"
import { balanceRows } from "../words/order"
import { balanceOf, costOf } from "./balance"
import { orderTotals } from "./totals"

const line = fc
  .record({
    unit_price_minor: fc.nat(500_000),
    qty: fc.integer({ min: 1, max: 999 }),
    back: fc.nat(),
  })
  .map(({ back, ...priced }) => ({
    ...priced,
    returned_qty: back % (priced.qty + 1),
  }))

const shipped = fc
  .tuple(
    fc.array(line, { minLength: 1, maxLength: 4 }),
    fc.integer({ min: 1, max: 90_000 }),
    fc.nat(),
  )
  .map(([lines, fee, off]) => ({
    status: "shipped",
    lines,
    ...orderTotals(lines, fee, off % orderTotals(lines, fee).total_minor),
  }))

test("a returned line bears its share of the discount, rounded down, and no fee", () => {
  const lines = [{ unit_price_minor: 10000, qty: 3, returned_qty: 1 }]
  const order = { status: "paid", lines, ...orderTotals(lines, 4000, 1000) }
  expect(costOf(order)).toBe(33000 - (10000 - 333))
})

test("one more returned unit never raises the cost, which stays within the total", () => {
  fc.assert(
    fc.property(shipped, (order) => {
      const [first, ...rest] = order.lines
      const returned_qty = Math.min(first.qty, first.returned_qty + 1)
      const after = costOf({
        ...order,
        lines: [{ ...first, returned_qty }, ...rest],
      })
      expect(Number.isInteger(after) && after >= 0).toBe(true)
      expect(after).toBeLessThanOrEqual(costOf(order))
      expect(costOf(order)).toBeLessThanOrEqual(order.total_minor)
    }),
    { seed: 12 },
  )
})

test("the rows under a total lead to the balance", () => {
  const ledger = fc.record({
    paid_minor: fc.integer({ min: 1, max: 1e9 }),
    written_off_minor: fc.integer({ min: 1, max: 500 }),
  })
  fc.assert(
    fc.property(shipped, ledger, (costed, sums) => {
      const order = { ...costed, ...sums }
      const rows = balanceRows(order, "en")
      const last = rows.pop()
      const left = rows.reduce((sum, row) => sum + row.minor, order.total_minor)
      expect([left, last.minor]).toEqual([balanceOf(order), Math.abs(left)])
    }),
    { seed: 13 },
  )
})
