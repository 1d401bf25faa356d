import { cashToCollect, isUnpaid } from "@chat-orders/common/rules/order-status"
import type { OrderSummary } from "@chat-orders/common/schemas/order"
import { t } from "@/lib/i18n"

/** Nothing, where the status and the total already tell. */
export function owedWords(
  order: OrderSummary,
  money: (minor: number) => string,
): string | undefined {
  const { balance_minor, total_minor } = order
  const amount = money(Math.abs(balance_minor))
  if (balance_minor < 0) return t("order.toRefund", { amount })
  if (cashToCollect(order) > 0) return t("order.toCollect", { amount })
  const simplyUnpaid = isUnpaid(order) && balance_minor === total_minor
  return balance_minor > 0 && !simplyUnpaid
    ? t("order.remaining", { amount })
    : undefined
}
