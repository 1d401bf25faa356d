import { canMove } from "@chat-orders/common/rules/order-moves"
import type { Order, TransferNotice } from "@chat-orders/common/schemas/order"
import type { ReactNode } from "react"
import { Notice } from "@/components/ui/notice"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"

/** The transfer that Confirm and Reject would act on. */
export function pendingNotice(order: Order): TransferNotice | undefined {
  return canMove(order, "payment_confirmed")
    ? order.transfer_notices.filter(({ state }) => state === "pending").at(-1)
    : undefined
}

export function isDoubtful(notice: TransferNotice): boolean {
  return notice.amount_mismatch || notice.reused_on !== null
}

type DoubtsProps = { order: Order; notice: TransferNotice }

/** What staff should know about a transfer before they trust it. */
export function Doubts({ order, notice }: DoubtsProps): ReactNode {
  const { money } = useDisplay()
  const excess = notice.amount_minor - order.total_minor
  const difference = money(Math.abs(excess))
  return (
    <>
      {notice.amount_mismatch && excess !== 0 && (
        <Notice
          message={t(excess < 0 ? "order.short" : "order.over", { difference })}
        />
      )}
      {notice.reused_on !== null && (
        <Notice
          kind="danger"
          message={t("order.reused", { number: String(notice.reused_on) })}
        />
      )}
    </>
  )
}
