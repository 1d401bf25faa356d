// What an order costs now, and what is left to pay of it.
import type { OrderStatus } from "./order-status"
import { lineTotal, type PricedLine, type Totals } from "./totals"

export type ReturnableLine = PricedLine & { returned_qty: number }

/** The two sums of an order's money ledger. */
export type Ledger = {
  /** Received, less what was undone or given back. */
  paid_minor: number
  /** A shortfall that the shop forgave or, below zero, a surplus that it kept. */
  written_off_minor: number
}

export type Costed = Omit<Totals, "delivery_fee_minor"> & {
  status: OrderStatus
  lines: readonly ReturnableLine[]
}

/** The lines less their returned units. One with none left is dropped. */
export function keptLines<Line extends { qty: number; returned_qty: number }>(
  lines: readonly Line[],
): Line[] {
  return lines
    .map((line) => ({ ...line, qty: line.qty - line.returned_qty }))
    .filter((line) => line.qty > 0)
}

/**
 * Returned lines come off less their share of the discount, rounded down. The
 * delivery fee stays until all of them are back.
 */
export function costOf(order: Costed): number {
  const { status, lines, subtotal_minor, discount_minor, total_minor } = order
  if (status === "cancelled" || keptLines(lines).length === 0) return 0
  const returned = lines.reduce(
    (sum, line) => sum + lineTotal({ ...line, qty: line.returned_qty }),
    0,
  )
  if (returned === 0) return total_minor
  // The product of two amounts is past what a float holds exactly.
  const share =
    (BigInt(discount_minor) * BigInt(returned)) / BigInt(subtotal_minor)
  return total_minor - Math.max(0, returned - Number(share))
}

/** What the customer still owes. Below zero, the shop owes. */
export function balanceOf(order: Costed & Ledger): number {
  return costOf(order) - order.paid_minor - order.written_off_minor
}

/**
 * How much of the write-off still stands. It only ever closes the gap between
 * cost and payment, so that nobody comes to owe money that was never paid.
 */
export function standingWriteOff(order: Costed & Ledger): number {
  const gap = costOf(order) - order.paid_minor
  const [least, most] = [Math.min(0, gap), Math.max(0, gap)]
  return Math.min(most, Math.max(least, order.written_off_minor))
}
