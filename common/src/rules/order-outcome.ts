// What a move does to an order's status, money and stock. The server applies
// the outcome, and the app shows it to staff before they decide.
import type { Order } from "../schemas/order"
import type { Payment } from "../schemas/payment"
import { balanceOf, keptLines, type Ledger, standingWriteOff } from "./balance"
import { moveRule, type OrderMove } from "./order-moves"
import { isUnpaid, type OrderStatus } from "./order-status"
import type { MovementKind, WantedLine } from "./stock"

/** A move with its particulars. */
export type Deed = {
  move: OrderMove
  /** The money that comes in or goes out. */
  amount_minor?: number
  /** A refund is a gift, so the customer does not owe it again. */
  write_off?: boolean
  /** The goods of a return, and whether they go back on sale. */
  lines?: WantedLine[]
  restock?: boolean
}

export type Outcome = Ledger & {
  status: OrderStatus
  balance_minor: number
  waiting_notices: number
  /** Applied one after another. */
  stock: { kind: MovementKind; lines: WantedLine[] }[]
}

/** The latest payment that staff recorded, unless a refund or return followed. */
export function undoablePayment({
  payments,
  events,
}: Order): Payment | undefined {
  const undone = new Set(payments.map((row) => row.undoes_id))
  const latest = payments
    .filter((row) => row.kind === "received" && row.method_kind !== "online")
    .filter((row) => !undone.has(row.id))
    .at(-1)
  const overtaken = events.some(
    ({ id, kind }) =>
      (kind === "refunded" || kind === "returned") &&
      id > (latest?.event_id ?? 0),
  )
  return overtaken ? undefined : latest
}

export function mayUndo(
  payment: Payment,
  member: { id: string; role: string },
): boolean {
  return member.role === "owner" || payment.member_id === member.id
}

const SIGNS = { in: 1, out: -1 }

const NOTICES: Partial<Record<OrderMove, number>> = {
  transfer_reported: 1,
  payment_confirmed: -1,
  part_paid: -1,
  payment_rejected: -1,
}

function withoutPayment(order: Order, payment: Payment): Order {
  const writeOff = order.payments.find(
    (row) => row.kind === "written_off" && row.event_id === payment.event_id,
  )
  return {
    ...order,
    paid_minor: order.paid_minor - payment.amount_minor,
    written_off_minor: order.written_off_minor - (writeOff?.amount_minor ?? 0),
    waiting_notices: order.waiting_notices + (payment.notice_id ? 1 : 0),
  }
}

/** The order with the deed's own facts, before what follows from them. */
function withDeed(
  order: Order,
  { move, amount_minor = 0, lines = [] }: Deed,
): Order {
  const undone = move === "payment_undone" && undoablePayment(order)
  if (undone) return withoutPayment(order, undone)
  const { money, to } = moveRule(move)
  const returning = new Map(lines.map((line) => [line.product_id, line.qty]))
  return {
    ...order,
    status: to ?? order.status,
    paid_minor: order.paid_minor + (money ? SIGNS[money] * amount_minor : 0),
    waiting_notices: order.waiting_notices + (NOTICES[move] ?? 0),
    lines: order.lines.map((line) => ({
      ...line,
      returned_qty: line.returned_qty + (returning.get(line.product_id) ?? 0),
    })),
  }
}

function newWriteOff(
  order: Order,
  { move, write_off, amount_minor = 0 }: Deed,
): number {
  const left = balanceOf(order)
  const shortfall = Math.max(0, left)
  if (move === "settled") return left
  if (move === "payment_confirmed" && isUnpaid(order)) return shortfall
  return write_off ? Math.min(shortfall, amount_minor) : 0
}

function statusOf(order: Order, move: OrderMove): OrderStatus {
  const reopened =
    move === "payment_undone" &&
    order.status === "paid" &&
    !order.returned_count
  if (!isUnpaid(order) && !reopened) return order.status
  if (balanceOf(order) <= 0) return "paid"
  return order.waiting_notices > 0 ? "payment_review" : "awaiting_payment"
}

/** What happens to an order's units between two statuses. */
function stockBetween(before: Order, status: OrderStatus): MovementKind[] {
  if (status === before.status) return []
  if (status === "cancelled") return ["release"]
  if (status === "paid") return ["sell"]
  if (status === "shipped")
    return isUnpaid(before) ? ["sell", "dispatch"] : ["dispatch"]
  return isUnpaid(before) ? [] : ["unsell"]
}

function stockOfReturn({ status }: Order, restock = false): MovementKind[] {
  if (status === "shipped") return restock ? ["return"] : []
  return [restock ? "unpack" : "dispatch"]
}

export function outcomeOf(before: Order, deed: Deed): Outcome {
  const order = withDeed(before, deed)
  order.written_off_minor = standingWriteOff(order)
  order.written_off_minor += newWriteOff(order, deed)
  const status = statusOf(order, deed.move)
  const lines = deed.lines ?? keptLines(order.lines)
  const kinds = deed.lines
    ? stockOfReturn(before, deed.restock)
    : stockBetween(before, status)
  return {
    status,
    paid_minor: order.paid_minor,
    written_off_minor: order.written_off_minor,
    balance_minor: balanceOf(order),
    waiting_notices: order.waiting_notices,
    stock: kinds.map((kind) => ({ kind, lines })),
  }
}
