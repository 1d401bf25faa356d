export const orderStatuses = [
  "awaiting_payment",
  "payment_review",
  "paid",
  "shipped",
  "cancelled",
] as const
export type OrderStatus = (typeof orderStatuses)[number]

/** Orders in these statuses hold their lines as reserved stock. */
export const holdingStatuses: readonly OrderStatus[] = [
  "awaiting_payment",
  "payment_review",
]

export const paymentKinds = [
  "bank_transfer",
  "online",
  "cash_on_delivery",
] as const
export type PaymentKind = (typeof paymentKinds)[number]

/** How an order stands. A list's row, the whole order and its invoice all tell. */
export type Standing = {
  status: OrderStatus
  payment_kind: PaymentKind
  paid_minor: number
  balance_minor: number
  waiting_notices: number
  item_count: number
  returned_count: number
  lacks_address: boolean
  lacks_details: boolean
}

export function isUnpaid({ status }: Pick<Standing, "status">): boolean {
  return holdingStatuses.includes(status)
}

export function paysOnDelivery(order: Pick<Standing, "payment_kind">): boolean {
  return order.payment_kind === "cash_on_delivery"
}

export function isWhollyReturned(order: Standing): boolean {
  return order.returned_count === order.item_count
}

/** Someone has sent money for it, or says so. */
export function holdsMoney(order: Standing): boolean {
  return order.paid_minor > 0 || order.waiting_notices > 0
}

/** What the page, the QR and the email ask the customer to send now. */
export function amountAsked(order: Standing): number {
  if (paysOnDelivery(order) || order.waiting_notices > 0) return 0
  return Math.max(0, order.balance_minor)
}

/** What the courier takes at the door. */
export function cashToCollect(order: Standing): number {
  return paysOnDelivery(order) ? Math.max(0, order.balance_minor) : 0
}

/** Its page offers Confirm order, since nothing is paid in advance to show consent. */
export function awaitsConfirmation(
  order: Standing & { confirmed_at: string | null },
): boolean {
  return paysOnDelivery(order) && isUnpaid(order) && !order.confirmed_at
}

/** Whether the shop's time limit on unpaid orders runs for it. */
export function isTimed(
  order: Pick<Standing, "status" | "payment_kind" | "paid_minor">,
): boolean {
  const { status, paid_minor } = order
  return status === "awaiting_payment" && !paid_minor && !paysOnDelivery(order)
}

/** Which email fits an order now. One that is called off has none. */
export function emailKindFor(
  order: Standing,
): "order_placed" | "payment_received" | null {
  if (order.status === "cancelled" || isWhollyReturned(order)) return null
  return order.balance_minor > 0 ? "order_placed" : "payment_received"
}
