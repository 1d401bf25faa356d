import type { Order } from "@chat-orders/common/schemas/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { Band } from "./band"
import { Doubts, dueWords, type NoticeProps } from "./doubts"
import { Slip } from "./slip"

/** Staff may have accepted another amount than the customer reported. */
function amountOf({ order, notice }: NoticeProps): number {
  const received = order.payments.filter(
    (row) => row.kind === "received" && row.notice_id === notice.id,
  )
  const counted = notice.state === "accepted" ? received.at(-1) : undefined
  return (counted ?? notice).amount_minor
}

/** `children` go beside the slip, under its facts. */
export function Transfer({
  order,
  notice,
  children,
}: NoticeProps & { children?: ReactNode }): ReactNode {
  const { money, moment } = useDisplay()
  const waits = notice.state === "pending"
  const amount = amountOf({ order, notice })
  const heading = [t(`order.notice.${notice.state}`), notice.reject_reason]
  return (
    <View className="gap-3">
      <View className="flex-row gap-4">
        <Slip path={notice.slip_url} />
        <View className="flex-1">
          <Text variant="caption">{heading.filter(Boolean).join(": ")}</Text>
          <Text
            variant="title"
            tone={waits && amount !== order.balance_minor ? "notice" : "ink"}
          >
            {money(amount)}
          </Text>
          {(waits || amount !== notice.amount_minor) && (
            <Text variant="caption" tone="body">
              {waits
                ? dueWords(order, money)
                : t("order.reported", { amount: money(notice.amount_minor) })}
            </Text>
          )}
          <Text variant="caption">{moment(notice.paid_at)}</Text>
          {notice.note && (
            <Text variant="caption" tone="body" className="mt-1">
              “{notice.note}”
            </Text>
          )}
          {children}
        </View>
      </View>
      <Doubts order={order} notice={notice} />
    </View>
  )
}

/** The transfers that were decided, latest first. */
export function TransfersBand({ order }: { order: Order }): ReactNode {
  const past = order.transfer_notices.filter(({ state }) => state !== "pending")
  if (past.length === 0) return null
  return (
    <Band title={t("order.transfers")}>
      {past.reverse().map((notice) => (
        <Transfer key={notice.id} order={order} notice={notice} />
      ))}
    </Band>
  )
}
