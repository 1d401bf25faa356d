import { type ComponentProps, type ReactNode, useEffect, useMemo } from "react"
import { View } from "react-native"
import { useAddressFields } from "@/components/contact/address-fields"
import { ChatNotice } from "@/components/new-order/chat-notice"
import { CustomerSearch } from "@/components/new-order/customer-search"
import { DraftGate } from "@/components/new-order/draft-gate"
import { DraftNotices } from "@/components/new-order/draft-notices"
import {
  KnownCustomer,
  SavedAddresses,
} from "@/components/new-order/known-customer"
import {
  type StepProps,
  useStepNavigation,
} from "@/components/new-order/navigation"
import { DetailsLater, PickupChoice } from "@/components/new-order/no-address"
import { PasteButton } from "@/components/new-order/paste-button"
import { MatchQuestion, Questions } from "@/components/new-order/questions"
import { SourcePicker } from "@/components/new-order/source-picker"
import { StepScreen } from "@/components/new-order/step-screen"
import { Button } from "@/components/ui/button"
import { Field } from "@/components/ui/field"
import { Notice } from "@/components/ui/notice"
import { SectionCard } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { typeDetails } from "@/store/buyer"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import { detailsOf, filledFromChat, needsAddress } from "@/store/details"
import { pick } from "@/store/methods"
import {
  contactForm,
  customerStepSchema,
  isBuyerInDoubt,
  isDone,
} from "@/store/progress"

type FieldLook = Partial<Omit<ComponentProps<typeof Field>, "control" | "name">>

function CustomerForm(): ReactNode {
  const { read, change } = useDraftHandle()
  const { advanceFrom } = useStepNavigation()
  const draft = useDraft((whole) => whole)
  const values = useMemo(() => contactForm(draft), [draft])
  const marked = filledFromChat(draft)
  const later = draft.details_later

  // The draft holds the values, and the form only checks them.
  const form = useSchemaForm(customerStepSchema(draft.country), {
    values,
    resetOptions: { keepErrors: true, keepIsSubmitted: true },
  })
  const { trigger, formState } = form
  const { isSubmitted } = formState
  useEffect(() => {
    if (isSubmitted) void trigger()
  }, [values, isSubmitted, trigger])

  const address = useAddressFields(form, {
    marked,
    onChange: (parts) => change((latest) => typeDetails(latest, parts)),
  })

  function handleNext(): void {
    if (isDone(read(), "customer")) advanceFrom("customer")
    // It shows what is wrong, and puts the cursor there.
    else void form.handleSubmit(() => undefined)()
  }

  function handleLater(): void {
    void change((latest) => ({ ...latest, details_later: true }))
    if (isDone(read(), "customer")) advanceFrom("customer")
    else if (!detailsOf(read()).name) form.setFocus("customer.name")
  }

  function field(
    detail: "name" | "phone" | "email",
    look: FieldLook,
  ): ReactNode {
    return (
      <Field
        control={form.control}
        name={`customer.${detail}`}
        label={t(`wizard.field_${detail}`)}
        marked={marked.includes(detail)}
        // These are a customer's, so the device's own contact card is no help.
        autoComplete="off"
        onChangeText={(text) =>
          change((latest) => typeDetails(latest, { [detail]: text }))
        }
        {...look}
      />
    )
  }

  return (
    <StepScreen
      step="customer"
      footer={
        <>
          {address.suggestions}
          {isSubmitted && !draft.source && (
            <Notice kind="danger" message={t("wizard.chooseSource")} />
          )}
          {isSubmitted && isBuyerInDoubt(draft) && (
            <Notice kind="danger" message={t("wizard.sayWho")} />
          )}
          <View className="flex-row gap-3">
            <PasteButton />
            <Button
              label={t("wizard.next")}
              onPress={handleNext}
              className="grow"
            />
          </View>
        </>
      }
    >
      <CustomerSearch />
      <ChatNotice />
      <DraftNotices />
      <Questions step="customer" />
      <DetailsLater onChoose={handleLater} />
      <SectionCard>
        <SourcePicker
          chosen={draft.source}
          onPick={(source) =>
            change((latest) => pick(latest, "source", source))
          }
        />
        {field("name", {
          autoCapitalize: "words",
          ...(later && { enterKeyHint: "go", onSubmitEditing: handleNext }),
        })}
        {field("phone", { kind: "phone", optional: later })}
        <KnownCustomer />
        <MatchQuestion />
        {field("email", { kind: "email", optional: true })}
      </SectionCard>
      {(!later || needsAddress(draft)) && (
        <SectionCard title={t("wizard.address")}>
          <PickupChoice />
          {needsAddress(draft) ? (
            <>
              <SavedAddresses />
              {address.fields}
            </>
          ) : (
            <Text variant="caption">{t("wizard.pickupHint")}</Text>
          )}
        </SectionCard>
      )}
    </StepScreen>
  )
}

export default function CustomerStep({ route }: StepProps): ReactNode {
  return (
    <DraftGate id={route.params?.draft}>
      <CustomerForm />
    </DraftGate>
  )
}
