// Where a website order's units belong, and the stock moves that take them there.
import type { MovementKind } from "@chat-orders/common/rules/stock"
import type { OrderReport } from "@chat-orders/common/schemas/website"
import type { StockChange } from "../../stock/stock.service"

export type Stage = "on_sale" | "held" | "sold" | "shipped"
export type Position = { stage: Stage; qty: number }
export type Shift = { product_id: string; from: Position; to: Position }

const PATHS: Record<Stage, Record<Stage, MovementKind[]>> = {
  on_sale: {
    on_sale: [],
    held: ["reserve"],
    sold: ["reserve", "sell"],
    shipped: ["reserve", "sell", "dispatch"],
  },
  held: {
    on_sale: ["release"],
    held: [],
    sold: ["sell"],
    shipped: ["sell", "dispatch"],
  },
  sold: {
    on_sale: ["unpack"],
    held: ["unsell"],
    sold: [],
    shipped: ["dispatch"],
  },
  shipped: {
    on_sale: ["return"],
    held: ["return", "reserve"],
    sold: ["return", "reserve", "sell"],
    shipped: [],
  },
}

/** Every path runs in this order. */
// prettier-ignore
const STEPS: MovementKind[] = [
  "return", "unpack", "unsell", "release", "reserve", "sell", "dispatch",
]

function unitsThrough(kind: MovementKind, { from, to }: Shift): number {
  const kept = Math.min(from.qty, to.qty)
  const along = (start: Stage, end: Stage, qty: number): number =>
    PATHS[start][end].includes(kind) ? qty : 0
  return (
    along(from.stage, to.stage, kept) +
    along(from.stage, "on_sale", from.qty - kept) +
    along("on_sale", to.stage, to.qty - kept)
  )
}

/** The calls of `moveStock` that make these shifts, in order. */
export function stepsOf(shifts: Shift[]): StockChange[][] {
  return STEPS.map((kind) =>
    shifts
      .map((shift) => ({
        kind,
        product_id: shift.product_id,
        qty: unitsThrough(kind, shift),
      }))
      .filter(({ qty }) => qty > 0),
  )
}

/** The customer has yet to pay, and may never. */
export function isUnpaidCheckout(status: string): boolean {
  return status === "pending" || status === "checkout-draft"
}

export function isDiscarded(status: string): boolean {
  return status === "trash" || status === "deleted"
}

export function stageAfter(now: Stage, report: OrderReport): Stage {
  const { status, paid, stock_reduced } = report
  const taken = now === "sold" || now === "shipped"
  // Only a checkout starts an unpaid hold.
  if (isUnpaidCheckout(status)) return now === "on_sale" ? now : "held"
  // As in WooCommerce, clearing out a sale does not bring its goods back.
  if (isDiscarded(status)) return taken ? "shipped" : "on_sale"
  switch (status) {
    case "on-hold":
      return "held"
    case "processing":
      return "sold"
    case "completed":
      return "shipped"
    case "cancelled":
    case "failed":
      return "on_sale"
    // What a refund did not restock is neither for sale nor to ship.
    case "refunded":
      return taken || stock_reduced ? "shipped" : "on_sale"
  }
  // Another plugin's status, such as "checking slip" or "packed".
  if (taken) return now
  if (paid) return "sold"
  return stock_reduced ? "held" : now
}
