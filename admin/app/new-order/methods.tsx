import type { ReactNode } from "react"
import { DraftGate } from "@/components/new-order/draft-gate"
import { DraftNotices } from "@/components/new-order/draft-notices"
import { useMethodOptions } from "@/components/new-order/draft-watch"
import {
  type StepProps,
  useStepNavigation,
} from "@/components/new-order/navigation"
import { Questions } from "@/components/new-order/questions"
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
import { useDraft, useDraftHandle } from "@/store/current-draft"
import type { Draft, Method } from "@/store/draft"
import { type MethodKind, methodKinds, pick } from "@/store/methods"
import { isDone } from "@/store/progress"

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

function captionOf(
  { agreed, heard }: Draft,
  kind: MethodKind,
  { id, in_person }: Method,
): string {
  return [
    in_person && t(`wizard.inPerson_${kind}`),
    id === agreed?.[kind].id && t("wizard.asAgreed"),
    id === heard?.[`${kind}_method_id`] && t("wizard.asAsked"),
  ]
    .filter(Boolean)
    .join(" · ")
}

type MethodListProps = { kind: MethodKind; options: Method[] }

function MethodList({ kind, options }: MethodListProps): ReactNode {
  const { change } = useDraftHandle()
  const { money } = useDisplay()
  const draft = useDraft((whole) => whole)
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
              caption={captionOf(draft, kind, method)}
              value={kind === "delivery" ? money(method.fee_minor) : undefined}
              chosen={method.id === draft[kind]?.id}
              onPress={() => change((latest) => pick(latest, kind, method))}
            />
          ))}
        </ChoiceGroup>
      )}
    </SectionCard>
  )
}

function Methods(): ReactNode {
  const { read } = useDraftHandle()
  const { advanceFrom, returnTo } = useStepNavigation()
  const ready = useDraft((draft) => isDone(draft, "methods"))
  const deliveries = useDeliveryMethods()
  const payments = usePaymentMethods()
  const options = useMethodOptions()
  const refetch = (): unknown => [deliveries.refetch(), payments.refetch()]

  function handleNext(): void {
    // What was a pickup may now need an address.
    if (isDone(read(), "customer")) advanceFrom("methods")
    else returnTo("customer")
  }

  return (
    <StepScreen
      step="methods"
      footer={
        <Button
          label={t("wizard.next")}
          disabled={!ready}
          onPress={handleNext}
        />
      }
    >
      <DraftNotices />
      <Questions step="methods" />
      {options ? (
        <>
          <StaleNotice query={{ ...deliveries, refetch }} />
          {methodKinds.map((kind) => (
            <MethodList key={kind} kind={kind} options={options[kind]} />
          ))}
        </>
      ) : (
        <Unloaded
          query={{ ...(deliveries.data ? payments : deliveries), refetch }}
        />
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
