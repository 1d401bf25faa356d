import { canMove } from "@chat-orders/common/rules/order-moves"
import type { ReactNode } from "react"
import { Notice } from "@/components/ui/notice"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { useOrder } from "@/queries/orders"
import { fitToStock, isShort, labelOf } from "@/store/cart"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import type { Agreed, Line, News } from "@/store/draft"
import { closeDraft } from "@/store/drafts"
import { useStepNavigation } from "./navigation"

type Placed = { className?: string }

function Overtaken({
  agreed,
  className,
}: Placed & { agreed: Agreed }): ReactNode {
  const { id } = useDraftHandle()
  const { leaveForOrder, editAfresh } = useStepNavigation()
  const { order_id, number, revision } = agreed
  const order = useOrder(order_id).data
  const closed = useDraft((draft) => draft.closed)
  if (closed || !order || order.revision <= revision) return null
  const editable = canMove(order, "edited")

  function handleLeave(): void {
    closeDraft(id)
    if (!editable) return leaveForOrder(order_id)
    editAfresh(order_id)
  }

  return (
    <Notice
      kind="danger"
      message={t(editable ? "wizard.overtaken" : "wizard.notEditable", {
        number: String(number),
      })}
      action={{
        label: t(editable ? "wizard.startAgain" : "wizard.openOrder"),
        onPress: handleLeave,
      }}
      className={className}
    />
  )
}

/** Bulleted, since sentences that wrap would run into each other. */
function listed(sentences: string[]): string {
  const bullet = sentences.length > 1 ? "• " : ""
  return sentences.map((sentence) => bullet + sentence).join("\n")
}

function shortageWords(line: Line): string {
  const key = line.available > 0 ? "wizard.shortLine" : "wizard.goneLine"
  return t(key, { label: labelOf(line), left: line.available, qty: line.qty })
}

function Shortages({ className }: Placed): ReactNode {
  const { change } = useDraftHandle()
  const short = useDraft((draft) => draft.lines.filter(isShort))
  if (short.length === 0) return null
  return (
    <Notice
      kind="danger"
      message={listed(short.map(shortageWords))}
      action={{ label: t("wizard.fit"), onPress: () => change(fitToStock) }}
      className={className}
    />
  )
}

function newsWords(news: News, money: (minor: number) => string): string {
  const { kind, label, from, to } = news
  return kind === "repriced"
    ? t("wizard.repriced", { label, from: money(from), to: money(to) })
    : t("wizard.withdrawn", { label })
}

function WhatChanged({ className }: Placed): ReactNode {
  const { change } = useDraftHandle()
  const { money } = useDisplay()
  const news = useDraft((draft) => draft.news)
  if (news.length === 0) return null
  return (
    <Notice
      message={listed(news.map((item) => newsWords(item, money)))}
      action={{
        label: t("wizard.seen"),
        onPress: () => change((draft) => ({ ...draft, news: [] })),
      }}
      className={className}
    />
  )
}

/** What has changed under a draft: the order that it edits, stock, prices. */
export function DraftNotices({ className }: Placed): ReactNode {
  const agreed = useDraft((draft) => (draft.unanswered ? null : draft.agreed))
  return (
    <>
      {agreed && <Overtaken agreed={agreed} className={className} />}
      <Shortages className={className} />
      <WhatChanged className={className} />
    </>
  )
}
