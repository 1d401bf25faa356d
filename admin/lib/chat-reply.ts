import { displayMoney } from "@chat-orders/common/rules/money"
import type { Order } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { displayMoment } from "@chat-orders/common/words/moments"
import { itemLabel, totalsRows } from "@chat-orders/common/words/order"
import { t } from "./i18n"

function invitation(order: Order, { language: lng, time_zone }: Shop): string {
  if (order.status !== "awaiting_payment")
    return t("order.replyFollow", { lng })
  if (!order.expires_at) return t("order.replyPay", { lng })
  const moment = displayMoment(order.expires_at, lng, time_zone)
  return t("order.replyPayBy", { lng, moment })
}

/**
 * A reply to paste into the chat, in the shop's language whatever the phone's.
 * The link stands alone on the last line, where chat apps make it tappable.
 */
export function chatReply(order: Order, shop: Shop): string {
  const lng = shop.language
  const money = (minor: number): string => displayMoney(minor, shop.currency)
  const paragraphs = [
    [
      t("order.replyOpening", {
        lng,
        name: order.customer.name,
        number: String(order.number),
      }),
    ],
    order.lines.map(
      (line) =>
        `• ${itemLabel(line.name_snapshot, line.variant_snapshot)} × ${line.qty} = ${money(line.line_total_minor)}`,
    ),
    totalsRows(order, lng).map((row) => `${row.label} ${money(row.minor)}`),
    order.tracking_no
      ? [`${t("order.tracking", { lng })} ${order.tracking_no}`]
      : [],
    [invitation(order, shop), order.invoice_url],
  ]
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join("\n"))
    .join("\n\n")
}
