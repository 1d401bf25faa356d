import { outcomeOf } from "@chat-orders/common/rules/order-outcome"
import type { Order } from "@chat-orders/common/schemas/order"
import type { TransferNotice } from "@chat-orders/common/schemas/payment"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Notice, WriteNotice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { useArmed } from "@/lib/armed"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { Band } from "./band"
import { doubtsOf, type NoticeProps } from "./doubts"
import { AmountSheet, DoubtfulSheet, RejectSheet } from "./review-sheets"
import { SlipAhead } from "./slip"
import { Transfer } from "./transfers-band"
import { type OnMoved, useMove } from "./use-move"
import { useSlipRun } from "./use-slip-run"

const SHEETS = {
  doubtful: DoubtfulSheet,
  amount: AmountSheet,
  reject: RejectSheet,
}

type SheetName = keyof typeof SHEETS

function waitingOn(order: Order | undefined): TransferNotice[] {
  return (
    order?.transfer_notices.filter(({ state }) => state === "pending") ?? []
  )
}

type WaitingProps = NoticeProps & {
  /** The oldest one, which has the screen's filled button. */
  first: boolean
  onAsk: (sheet: SheetName) => void
  onDone: OnMoved
}

function WaitingTransfer({
  order,
  notice,
  first,
  onAsk,
  onDone,
}: WaitingProps): ReactNode {
  const { money } = useDisplay()
  const move = useMove(order, onDone)
  const armed = useArmed(order.revision)
  const { id: notice_id, amount_minor } = notice
  const deed = { move: "payment_confirmed", notice_id, amount_minor } as const
  const short = amount_minor < order.balance_minor
  // Only an unpaid order's shortfall is written off, so elsewhere it is no choice.
  const confirmable = outcomeOf(order, deed).balance_minor <= 0
  const lead = first ? "filled" : "soft"

  function handleConfirm(): void {
    if (doubtsOf({ order, notice }, money).length > 0) onAsk("doubtful")
    else move.run(deed)
  }

  return (
    <View className={`gap-3 ${first ? "" : "border-t border-rule pt-4"}`}>
      <Transfer order={order} notice={notice}>
        {!short && (
          <Button
            compact
            look="plain"
            label={t("order.correctAmount")}
            onPress={() => onAsk("amount")}
            className="-ml-3 self-start"
          />
        )}
      </Transfer>
      <WriteNotice write={move} />
      {short && (
        <Button
          look={lead}
          label={t("order.acceptPart")}
          onPress={() => onAsk("amount")}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          look="danger"
          label={t("order.reject")}
          onPress={() => onAsk("reject")}
          className="grow"
        />
        {confirmable && (
          <Button
            look={short ? "outlined" : lead}
            label={t("order.confirm")}
            busy={move.pending}
            disabled={!armed}
            onPress={handleConfirm}
            className="shrink grow-[2]"
          />
        )}
      </View>
    </View>
  )
}

/** Every transfer that waits on the order, whatever its status, and the way to the next. */
export function ReviewBand({ order }: { order: Order }): ReactNode {
  const { next, show, onDecided } = useSlipRun(order)
  const [asked, setAsked] = useState<NoticeProps & { sheet: SheetName }>()
  const AskedSheet = asked && SHEETS[asked.sheet]
  const waiting = waitingOn(order)

  return (
    <>
      {waiting.length > 0 && (
        <Band title={t("order.toReview", { count: waiting.length })}>
          {waiting.map((notice, index) => (
            <WaitingTransfer
              key={notice.id}
              first={index === 0}
              onAsk={(sheet) => setAsked({ sheet, order, notice })}
              onDone={onDecided}
              {...{ order, notice }}
            />
          ))}
          <Text variant="caption">{t("order.checkBank")}</Text>
        </Band>
      )}
      {waiting.length === 0 && next && (
        <Notice
          kind="info"
          icon="receipt-outline"
          message={t("order.nextWaits", { number: String(next.number) })}
          action={{ label: t("order.nextSlip"), onPress: () => show(next.id) }}
          className="mx-4 md:mx-0"
        />
      )}
      {waitingOn(next).map(
        ({ id, slip_url }) =>
          slip_url && <SlipAhead key={id} path={slip_url} />,
      )}
      {AskedSheet && (
        <AskedSheet
          order={asked.order}
          notice={asked.notice}
          onDone={onDecided}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  )
}
