import { limits } from "./limits"

export type PricedLine = { unit_price_minor: number; qty: number }

export type Totals = {
  subtotal_minor: number
  delivery_fee_minor: number
  discount_minor: number
  total_minor: number
}

export function lineTotal(line: PricedLine): number {
  return line.unit_price_minor * line.qty
}

export function countItems(lines: readonly { qty: number }[]): number {
  return lines.reduce((count, line) => count + line.qty, 0)
}

export function orderTotals(
  lines: readonly PricedLine[],
  delivery_fee_minor = 0,
  discount_minor = 0,
): Totals {
  const subtotal_minor = lines.reduce((sum, line) => sum + lineTotal(line), 0)
  return {
    subtotal_minor,
    delivery_fee_minor,
    discount_minor,
    total_minor: subtotal_minor + delivery_fee_minor - discount_minor,
  }
}

export type TotalsProblem = "total_not_positive" | "total_too_big"

export function totalsProblem(totals: Totals): TotalsProblem | null {
  if (totals.total_minor <= 0) return "total_not_positive"
  const beforeDiscount = totals.total_minor + totals.discount_minor
  return beforeDiscount > limits.amountMinor ? "total_too_big" : null
}
