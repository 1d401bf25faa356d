import fc from "fast-check"
import { expect, test } from "vitest"
import { limits } from "./limits"
import { mergeLines } from "./stock"
import { countItems, orderTotals, totalsProblem } from "./totals"

const qty = fc.integer({ min: 1, max: limits.lineQty })
const amount = fc.oneof(fc.nat(100_000), fc.nat(limits.amountMinor))

test("a total is exact, or else refused", () => {
  const lines = fc.array(fc.record({ unit_price_minor: amount, qty }), {
    maxLength: limits.orderLines,
  })
  fc.assert(
    fc.property(lines, amount, amount, (priced, fee, discount) => {
      const gross = priced.reduce(
        (sum, line) => sum + BigInt(line.unit_price_minor) * BigInt(line.qty),
        BigInt(fee),
      )
      const totals = orderTotals(priced, fee, discount)
      expect(BigInt(totals.total_minor)).toBe(gross - BigInt(discount))
      expect(totalsProblem(totals) === null).toBe(
        gross > discount && gross <= limits.amountMinor,
      )
    }),
    { seed: 1, numRuns: 1000 },
  )
})

test("merging keeps every unit, on one line for each product", () => {
  fc.assert(
    fc.property(
      fc.array(fc.record({ product_id: fc.constantFrom("a", "b", "c"), qty })),
      (lines) => {
        const merged = mergeLines(lines)
        expect(countItems(merged)).toBe(countItems(lines))
        expect(merged.map((line) => line.product_id)).toEqual([
          ...new Set(lines.map((line) => line.product_id)),
        ])
      },
    ),
    { seed: 1 },
  )
})
