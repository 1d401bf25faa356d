export const orderStatuses = [
  "awaiting_payment",
  "payment_review",
  "paid",
  "shipped",
  "cancelled",
] as const

export type OrderStatus = (typeof orderStatuses)[number]

/** Orders in these statuses hold their lines as reserved stock. */
export const holdingStatuses = ["awaiting_payment", "payment_review"] as const

type MoveRule = {
  from: readonly OrderStatus[]
  to: OrderStatus
  stock?: "sell" | "release" | "dispatch"
}

/**
 * Every way that an order can change, named as its timeline names it. The
 * server enforces this table and the app picks its buttons from it.
 */
export const orderMoves = {
  edited: { from: ["awaiting_payment"], to: "awaiting_payment" },
  transfer_reported: { from: ["awaiting_payment"], to: "payment_review" },
  payment_confirmed: { from: ["payment_review"], to: "paid", stock: "sell" },
  payment_rejected: { from: ["payment_review"], to: "awaiting_payment" },
  paid_online: { from: ["awaiting_payment"], to: "paid", stock: "sell" },
  shipped: { from: ["paid"], to: "shipped", stock: "dispatch" },
  cancelled: { from: holdingStatuses, to: "cancelled", stock: "release" },
  expired: { from: ["awaiting_payment"], to: "cancelled", stock: "release" },
} as const satisfies Record<string, MoveRule>

export type OrderMove = keyof typeof orderMoves

export function moveRule(move: OrderMove): MoveRule {
  return orderMoves[move]
}

export function canMove(status: OrderStatus, move: OrderMove): boolean {
  return moveRule(move).from.includes(status)
}

/** Which email fits an order now. A cancelled order has none. */
export function emailKindFor(
  status: OrderStatus,
): "order_placed" | "payment_received" | null {
  if (status === "cancelled") return null
  return status === "paid" || status === "shipped"
    ? "payment_received"
    : "order_placed"
}
