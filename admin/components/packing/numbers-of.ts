import type { OrderSummary } from "@chat-orders/common/schemas/order"

const NAMED = 10

/** "#3, #7", short enough for a notice. */
export function numbersOf(orders: OrderSummary[]): string {
  const named = orders.slice(0, NAMED).map(({ number }) => `#${number}`)
  const more = orders.length - named.length
  return named.join(", ") + (more > 0 ? ` +${more}` : "")
}
