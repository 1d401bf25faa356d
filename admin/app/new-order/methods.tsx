import type { ReactNode } from "react"
import { DraftGate } from "@/components/new-order/draft-gate"
import { DraftNotices } from "@/components/new-order/draft-notices"
import {
  type StepProps,
  useStepNavigation,
} from "@/components/new-order/navigation"
import { StepScreen } from "@/components/new-order/step-screen"
import { Button } from "@/components/ui/button"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { Notice } from "@/components/ui/notice"
import { SectionCard } from "@/components/ui/section"
import { StaleNotice, Unloaded } from "@/components/ui/states"
import { t } from "@/lib/i18n"
import { useOpenTab } from "@/lib/navigation"
import { useDisplay, useMember } from "@/providers/member"
import { useDeliveryMethods, usePaymentMethods } from "@/queries/methods"
import { useOrderOverview } from "@/queries/orders"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import type { Method } from "@/store/draft"
import {
  chosenMethod,
  type MethodKind,
  methodKinds,
  methodOptions,
} from "@/store/methods"

function NoMethods(): ReactNode {
  const openTab = useOpenTab()
  const owner = useMember().role === "owner"
  const message = t("wizard.setUpMethods")
  return (
    <Notice
      message={owner ? message : `${message}\n${t("wizard.askOwner")}`}
      action={{
        label: t("wizard.openSettings"),
        onPress: () => openTab("Settings"),
      }}
    />
  )
}

type MethodListProps = {
  kind: MethodKind
  options: Method[]
  chosen: Method | null
}

function MethodList({ kind, options, chosen }: MethodListProps): ReactNode {
  const { change } = useDraftHandle()
  const { money } = useDisplay()
  const agreed = useDraft((draft) => draft.agreed?.[kind].id)
  const title = t(`wizard.${kind}`)
  return (
    <SectionCard title={title}>
      {options.length === 0 ? (
        <NoMethods />
      ) : (
        <ChoiceGroup label={title}>
          {options.map((method) => (
            <ChoiceRow
              key={method.id}
              label={method.label}
              caption={method.id === agreed ? t("wizard.asAgreed") : undefined}
              value={kind === "delivery" ? money(method.fee_minor) : undefined}
              chosen={method.id === chosen?.id}
              onPress={() => change((draft) => ({ ...draft, [kind]: method }))}
            />
          ))}
        </ChoiceGroup>
      )}
    </SectionCard>
  )
}

function Methods(): ReactNode {
  const { change } = useDraftHandle()
  const { advanceTo } = useStepNavigation()
  const draft = useDraft((whole) => whole)
  const deliveries = useDeliveryMethods()
  const payments = usePaymentMethods()
  const membersLast = useOrderOverview().data?.last_choices
  const unloaded = [deliveries, payments].filter((query) => !query.data)
  const options = methodOptions(
    deliveries.data ?? [],
    payments.data ?? [],
    draft.agreed,
  )
  const chosen = {
    delivery: chosenMethod(draft, "delivery", options.delivery, membersLast),
    payment: chosenMethod(draft, "payment", options.payment, membersLast),
  }
  const refetch = (): unknown => [deliveries.refetch(), payments.refetch()]

  function handleNext(): void {
    void change((latest) => ({ ...latest, ...chosen }))
    advanceTo("review")
  }

  return (
    <StepScreen
      step="methods"
      footer={
        <Button
          label={t("wizard.next")}
          disabled={!chosen.delivery || !chosen.payment}
          onPress={handleNext}
        />
      }
    >
      <DraftNotices />
      {unloaded[0] ? (
        <Unloaded query={{ ...unloaded[0], refetch }} />
      ) : (
        <>
          <StaleNotice query={{ ...deliveries, refetch }} />
          {methodKinds.map((kind) => (
            <MethodList
              key={kind}
              kind={kind}
              options={options[kind]}
              chosen={chosen[kind]}
            />
          ))}
        </>
      )}
    </StepScreen>
  )
}

export default function MethodsStep({ route }: StepProps): ReactNode {
  return (
    <DraftGate id={route.params?.draft}>
      <Methods />
    </DraftGate>
  )
}
