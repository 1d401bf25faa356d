import { displayMoney } from "@chat-orders/common/rules/money"
import {
  amountAsked,
  awaitsConfirmation,
  cashToCollect,
} from "@chat-orders/common/rules/order-status"
import { trackingOf } from "@chat-orders/common/rules/tracking"
import type { Order } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { displayMoment } from "@chat-orders/common/words/moments"
import {
  balanceRows,
  itemLabel,
  totalsRows,
} from "@chat-orders/common/words/order"
import { t } from "./i18n"

function goodsLines({ lines }: Order, { currency }: Shop): string[] {
  return lines.map(
    (line) =>
      `• ${itemLabel(line.name_snapshot, line.variant_snapshot)} × ${line.qty} = ${displayMoney(line.line_total_minor, currency)}`,
  )
}

function moneyLines(order: Order, { language: lng, currency }: Shop): string[] {
  const toBalance = balanceRows(order, lng)
  const lines = [...totalsRows(order, lng), ...toBalance].map(
    ({ label, minor }) => `${label} ${displayMoney(minor, currency)}`,
  )
  const cash = cashToCollect(order)
  if (order.waiting_notices > 0) {
    lines.push(t("order.replyChecking", { lng }))
  } else if (cash > 0) {
    const words = order.pickup ? "order.replyCashPickup" : "order.replyCash"
    lines.push(t(words, { lng, amount: displayMoney(cash, currency) }))
  } else if (order.paid_minor > 0 && toBalance.length === 0) {
    lines.push(t("order.replyPaid", { lng }))
  }
  return lines
}

function deliveryLines(order: Order, { language: lng }: Shop): string[] {
  const { pickup, status, tracking_no, delivery_method_name: method } = order
  if (pickup) {
    return status === "shipped"
      ? [t("order.handedOver", { lng })]
      : [t("order.replyPickup", { lng, method })]
  }
  if (!tracking_no) return []
  const number = `${t("order.tracking", { lng })} ${tracking_no}`
  const tracking = trackingOf(tracking_no)
  return tracking
    ? [`${number} (${tracking.courier[lng]})`, tracking.url]
    : [number]
}

function invitation(order: Order, { language: lng, time_zone }: Shop): string {
  const context = order.lacks_details ? "details" : undefined
  if (amountAsked(order) === 0) {
    return awaitsConfirmation(order)
      ? t("order.replyConfirm", { lng, context })
      : t("order.replyFollow", { lng, context })
  }
  if (order.paid_minor > 0) return t("order.replyPayRest", { lng, context })
  if (!order.expires_at) return t("order.replyPay", { lng, context })
  const moment = displayMoment(order.expires_at, lng, time_zone)
  return t("order.replyPayBy", { lng, context, moment })
}

/**
 * A reply to paste into the chat, in the shop's language whatever the phone's.
 * The link stands alone on the last line, where chat apps make it tappable.
 */
export function chatReply(order: Order, shop: Shop): string {
  const opening = t("order.replyOpening", {
    lng: shop.language,
    name: order.customer.name,
    number: String(order.number),
  })
  return [
    [opening],
    goodsLines(order, shop),
    moneyLines(order, shop),
    deliveryLines(order, shop),
    [invitation(order, shop), order.invoice_url],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join("\n"))
    .join("\n\n")
}
