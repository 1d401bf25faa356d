import { limits } from "@chat-orders/common/rules/limits"
import { totalsWords } from "@chat-orders/common/words/order"
import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"
import { ChatNotice } from "@/components/new-order/chat-notice"
import { DraftGate } from "@/components/new-order/draft-gate"
import { DraftNotices } from "@/components/new-order/draft-notices"
import {
  type StepProps,
  useStepNavigation,
} from "@/components/new-order/navigation"
import { Questions } from "@/components/new-order/questions"
import {
  CustomerCard,
  ItemsCard,
  MethodsCard,
} from "@/components/new-order/review-cards"
import { StepScreen } from "@/components/new-order/step-screen"
import { usePlacing } from "@/components/new-order/use-placing"
import { Button } from "@/components/ui/button"
import { Input } from "@/components/ui/field"
import { Notice, WriteNotice } from "@/components/ui/notice"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { language, t } from "@/lib/i18n"
import { useDisplay, useShop } from "@/providers/member"
import { useOnline } from "@/providers/online"
import type { CallFailure } from "@/services/failure"
import { billOf } from "@/store/checkout"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import { hasNewPhone } from "@/store/details"
import { awaitsReading, type Draft } from "@/store/draft"
import { closeDraft } from "@/store/drafts"

function Extras({ problem }: { problem?: string }): ReactNode {
  const { change } = useDraftHandle()
  const { delivery, free_delivery, discount, note } = useDraft((all) => all)
  const set = (part: Partial<Draft>): unknown =>
    change((draft) => ({ ...draft, ...part }))
  return (
    <SectionCard ruled>
      {Boolean(delivery?.fee_minor) && (
        <SettingsRow
          icon="pricetag-outline"
          title={t("wizard.freeDelivery")}
          toggle={{
            on: free_delivery,
            onChange: (on) => set({ free_delivery: on }),
          }}
        />
      )}
      <View className="gap-3 p-4">
        <Input
          optional
          kind="amount"
          label={totalsWords.discount_minor[language]}
          value={discount}
          error={discount.trim() ? problem : undefined}
          onChangeText={(text) => set({ discount: text })}
        />
        <Input
          optional
          kind="note"
          label={t("wizard.note")}
          hint={t("wizard.noteHint", {
            used: note.length,
            most: limits.noteLength,
          })}
          maxLength={limits.noteLength}
          value={note}
          onChangeText={(text) => set({ note: text })}
        />
      </View>
    </SectionCard>
  )
}

type RefusalProps = { failure: CallFailure; onRetry: () => void }

function Refusal({ failure, onRetry }: RefusalProps): ReactNode {
  const { id } = useDraftHandle()
  const { leaveForOrder } = useStepNavigation()
  const { money } = useDisplay()
  const { order, total_minor } = failure.body
  if (order) {
    const onPress = (): void => {
      closeDraft(id)
      leaveForOrder(order.id)
    }
    const action = { label: t("wizard.openOrder"), onPress }
    return <Notice kind="danger" message={failure.message} action={action} />
  }
  if (total_minor !== undefined) {
    const message = t("wizard.totalChanged", { total: money(total_minor) })
    return <Notice message={message} />
  }
  return <WriteNotice write={{ failure, retry: onRetry }} />
}

const DOUBLE_TAP_MS = 400

/** Place order appears where Next just was, and must not take its second tap. */
function AfterDoubleTap({ children }: { children: ReactNode }): ReactNode {
  const [armed, setArmed] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [])
  return <View pointerEvents={armed ? "auto" : "none"}>{children}</View>
}

function Review(): ReactNode {
  const draft = useDraft((all) => all)
  const { money } = useDisplay()
  const online = useOnline()
  const { totals, problem } = billOf(draft, useShop().currency)
  const { submit, pending, failure } = usePlacing()
  const shown = online && failure?.code === "offline" ? null : failure
  const waiting = pending || draft.closed
  const changesHands =
    hasNewPhone(draft) &&
    (draft.same_customer === false || draft.customer !== null)
  const inDoubt = draft.unanswered && !waiting && !shown

  return (
    <StepScreen
      step="review"
      footer={
        <>
          {shown && <Refusal failure={shown} onRetry={submit} />}
          {inDoubt && <Notice message={t("wizard.unanswered")} />}
          <View accessible className="flex-row items-center gap-2">
            <Text
              variant={problem ? "caption" : "row"}
              tone={problem ? "danger" : "body"}
              className="flex-1"
            >
              {(problem ?? totalsWords.total_minor)[language]}
            </Text>
            {!problem && (
              <Text variant="total">{money(totals.total_minor)}</Text>
            )}
          </View>
          <AfterDoubleTap>
            <Button
              label={t(draft.agreed ? "wizard.saveChanges" : "wizard.place")}
              busy={waiting}
              disabled={problem !== null || (online && awaitsReading(draft))}
              onPress={submit}
            />
          </AfterDoubleTap>
        </>
      }
    >
      <DraftNotices />
      <ChatNotice />
      <Questions step="review" />
      {changesHands && (
        <Notice icon="link-outline" message={t("wizard.newLink")} />
      )}
      <ItemsCard totals={totals} />
      <CustomerCard />
      <MethodsCard />
      <Extras problem={problem?.[language]} />
    </StepScreen>
  )
}

export default function ReviewStep({ route }: StepProps): ReactNode {
  return (
    <DraftGate id={route.params?.draft}>
      <Review />
    </DraftGate>
  )
}
