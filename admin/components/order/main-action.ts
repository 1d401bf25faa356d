import { canMove } from "@chat-orders/common/rules/order-moves"
import {
  amountAsked,
  awaitsConfirmation,
} from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"

type MainAction =
  "review" | "copyLink" | "ship" | "collect" | "refund" | "correct"

/** What the order waits for, which gets the screen's one filled button. */
export function mainAction(order: Order): MainAction | undefined {
  if (canMove(order, "payment_confirmed")) return "review"
  if (amountAsked(order) > 0 || awaitsConfirmation(order)) return "copyLink"
  if (canMove(order, "shipped")) return "ship"
  if (canMove(order, "collected")) return "collect"
  if (order.balance_minor < 0) return "refund"
  return canMove(order, "details_given") ? "correct" : undefined
}
