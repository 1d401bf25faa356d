import type { Order } from "@chat-orders/common/schemas/order"
import type { TransferNotice } from "@chat-orders/common/schemas/payment"
import type { ReactNode } from "react"
import { Notice } from "@/components/ui/notice"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import type { Money } from "./effects"

/** What a transfer is held against: the balance now, not when it was sent. */
export function dueWords({ balance_minor }: Order, money: Money): string {
  return balance_minor > 0
    ? t("order.due", { amount: money(balance_minor) })
    : t("order.nothingDue")
}

export type NoticeProps = { order: Order; notice: TransferNotice }

type Doubt = { message: string; kind?: "danger" | "warning" }

function amountDoubts({ order, notice }: NoticeProps, money: Money): Doubt[] {
  const excess = notice.amount_minor - order.balance_minor
  if (notice.state !== "pending" || excess === 0) return []
  if (order.status === "cancelled")
    return [{ message: t("order.lateCancelled") }]
  if (order.balance_minor <= 0) return [{ message: t("order.latePaid") }]
  const difference = money(Math.abs(excess))
  return [
    { message: t(excess < 0 ? "order.short" : "order.over", { difference }) },
  ]
}

/** What staff should know about a transfer before they trust it, gravest first. */
export function doubtsOf(props: NoticeProps, money: Money): Doubt[] {
  const { reused_on, reused_state, repeated_state, predates_order } =
    props.notice
  const doubts: Doubt[] = []
  if (reused_state) {
    doubts.push({
      message: t(`order.reused.${reused_state}`, { number: String(reused_on) }),
      kind: reused_state === "accepted" ? "danger" : "warning",
    })
  }
  if (repeated_state) {
    doubts.push({
      message: t(`order.repeated.${repeated_state}`),
      kind: repeated_state === "accepted" ? "danger" : "warning",
    })
  }
  if (predates_order) doubts.push({ message: t("order.predates") })
  return [...doubts, ...amountDoubts(props, money)]
}

export function Doubts(props: NoticeProps): ReactNode {
  const { money } = useDisplay()
  return doubtsOf(props, money).map((doubt) => (
    <Notice key={doubt.message} {...doubt} />
  ))
}
