import {
  amountAsked,
  cashToCollect,
  holdingStatuses,
  isWhollyReturned,
  type OrderStatus,
  orderStatuses,
  paysOnDelivery,
  type Standing,
} from "./order-status"

export type MoveRule = {
  from: readonly OrderStatus[]
  when?: (order: Standing) => boolean
  /** Without it, the order's money decides: see `outcomeOf`. */
  to?: OrderStatus
  /** Its amount comes in or goes out. */
  money?: "in" | "out"
}

const any = orderStatuses
const open = [...holdingStatuses, "paid", "shipped"] as const
const slipWaits = (order: Standing): boolean => order.waiting_notices > 0
const wasPaid = (order: Standing): boolean => order.paid_minor > 0

/**
 * Every way that an order can change, named as its timeline names it. The
 * server enforces this table and the app picks its buttons from it.
 */
const orderMoves = {
  edited: { from: ["awaiting_payment"] },
  corrected: { from: any },
  details_given: { from: open, when: (order) => order.lacks_details },

  transfer_reported: { from: any },
  payment_confirmed: { from: any, when: slipWaits, money: "in" },
  part_paid: { from: any, when: slipWaits, money: "in" },
  payment_rejected: { from: any, when: slipWaits },
  paid_online: {
    from: open,
    when: (order) => amountAsked(order) > 0,
    money: "in",
  },
  // Money that arrived online though the order no longer asked for it.
  stray_payment: { from: any, money: "in" },
  collected: {
    from: ["shipped"],
    when: (order) => cashToCollect(order) > 0,
    money: "in",
  },
  payment_undone: { from: any, when: wasPaid, money: "out" },
  refunded: { from: any, when: wasPaid, money: "out" },
  settled: {
    from: ["paid", "shipped", "cancelled"],
    when: (order) => order.balance_minor !== 0,
  },

  shipped: {
    from: ["awaiting_payment", "paid"],
    when: (order) =>
      (order.status === "paid" || paysOnDelivery(order)) &&
      !order.lacks_address &&
      !isWhollyReturned(order),
    to: "shipped",
  },
  returned: {
    from: ["paid", "shipped"],
    when: (order) => !isWhollyReturned(order),
  },
  cancelled: { from: holdingStatuses, to: "cancelled" },
  expired: { from: ["awaiting_payment"], to: "cancelled" },
} satisfies Record<string, MoveRule>

export type OrderMove = keyof typeof orderMoves
export const orderMoveNames = Object.keys(orderMoves) as OrderMove[]

export function moveRule(move: OrderMove): MoveRule {
  return orderMoves[move]
}

export function canMove(order: Standing, move: OrderMove): boolean {
  const { from, when } = moveRule(move)
  return from.includes(order.status) && (when?.(order) ?? true)
}

export type Correctable = "customer" | "address" | "note" | "tracking_no"

/** What a correction may change: the parcel is addressed once it has shipped. */
export function correctable({ status }: Standing): Correctable[] {
  return status === "shipped"
    ? ["tracking_no", "note"]
    : ["customer", "address", "note"]
}
