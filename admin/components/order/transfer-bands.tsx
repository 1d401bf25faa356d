import type { Order, TransferNotice } from "@chat-orders/common/schemas/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { WriteNotice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { Band } from "./band"
import { Doubts, isDoubtful, pendingNotice } from "./doubts"
import { Slip } from "./slip"
import { useMove } from "./use-move"

type TransferProps = { order: Order; notice: TransferNotice; heading: string }

function Transfer({ order, notice, heading }: TransferProps): ReactNode {
  const { money, moment } = useDisplay()
  return (
    <View className="gap-3">
      <View className="flex-row gap-4">
        <Slip path={notice.slip_url} />
        <View className="flex-1">
          <Text variant="caption">{heading}</Text>
          <Text
            variant="title"
            tone={notice.amount_mismatch ? "notice" : "ink"}
          >
            {money(notice.amount_minor)}
          </Text>
          <Text variant="caption" tone="body">
            {t("order.orderTotal", { total: money(order.total_minor) })}
          </Text>
          <Text variant="caption">{moment(notice.paid_at)}</Text>
          {notice.note && (
            <Text variant="caption" tone="body" className="mt-1">
              “{notice.note}”
            </Text>
          )}
        </View>
      </View>
      <Doubts order={order} notice={notice} />
    </View>
  )
}

type ReviewBandProps = {
  order: Order
  /** Confirm was pressed on a transfer that is worth a second look. */
  onDoubt: () => void
  onReject: () => void
}

export function ReviewBand({
  order,
  onDoubt,
  onReject,
}: ReviewBandProps): ReactNode {
  const move = useMove(order, t("order.confirmed"))
  const notice = pendingNotice(order)
  if (!notice) return null

  const handleConfirm = isDoubtful(notice)
    ? onDoubt
    : () => move.run({ action: "confirm-payment" })

  return (
    <Band title={t("order.transferToReview")}>
      <Transfer
        order={order}
        notice={notice}
        heading={t("order.transferred")}
      />
      <Text variant="caption">{t("order.checkBank")}</Text>
      <WriteNotice write={move} />
      <View className="flex-row gap-2">
        <Button
          look="danger"
          label={t("order.reject")}
          onPress={onReject}
          className="grow"
        />
        <Button
          label={t("order.confirm")}
          busy={move.pending}
          onPress={handleConfirm}
          className="shrink grow-[2]"
        />
      </View>
    </Band>
  )
}

export function PastTransfersBand({ order }: { order: Order }): ReactNode {
  const inReview = pendingNotice(order)
  const past = order.transfer_notices.filter((notice) => notice !== inReview)
  if (past.length === 0) return null
  return (
    <Band title={t("order.transfers")}>
      {past.reverse().map((notice) => (
        <Transfer
          key={notice.id}
          order={order}
          notice={notice}
          heading={[t(`order.notice.${notice.state}`), notice.reject_reason]
            .filter(Boolean)
            .join(": ")}
        />
      ))}
    </Band>
  )
}
