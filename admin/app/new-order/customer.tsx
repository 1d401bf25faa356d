import type { Place } from "@chat-orders/common/schemas/chat"
import { type ComponentProps, type ReactNode, useEffect, useState } from "react"
import { Keyboard, View } from "react-native"
import { CustomerSearch } from "@/components/new-order/customer-search"
import { DraftGate } from "@/components/new-order/draft-gate"
import {
  DraftNotices,
  OpenQuestionsNotice,
} from "@/components/new-order/draft-notices"
import {
  KnownCustomer,
  SavedAddresses,
} from "@/components/new-order/known-customer"
import {
  type StepProps,
  useStepNavigation,
} from "@/components/new-order/navigation"
import {
  OtherAddressNotice,
  PasteButton,
  PasteNotice,
} from "@/components/new-order/paste"
import { PlaceSuggestions } from "@/components/contact/place-suggestions"
import { SourcePicker } from "@/components/new-order/source-picker"
import { StepScreen } from "@/components/new-order/step-screen"
import { Button } from "@/components/ui/button"
import { Field } from "@/components/ui/field"
import { Notice } from "@/components/ui/notice"
import { SectionCard } from "@/components/ui/section"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useOrderOverview } from "@/queries/orders"
import { customerStepSchema } from "@/store/checkout"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import {
  contactForm,
  detailsOf,
  filledFromChat,
  placeParts,
  typeDetails,
} from "@/store/details"
import type { Detail } from "@/store/draft"
import { chosenSource } from "@/store/methods"
import { keepTypedAddress } from "@/store/paste"

type FieldLook = Pick<
  ComponentProps<typeof Field>,
  "kind" | "optional" | "className" | "autoCapitalize"
>

const LEAST_PLACE_LETTERS = 2

function CustomerForm(): ReactNode {
  const { change } = useDraftHandle()
  const { advanceTo } = useStepNavigation()
  const details = useDraft(detailsOf)
  const marked = useDraft(filledFromChat)
  const country = useDraft((draft) => draft.country)
  const membersLast = useOrderOverview().data?.last_choices
  const source = useDraft((draft) => chosenSource(draft, membersLast))
  const [completing, setCompleting] = useState<Detail | null>(null)
  const [gift, setGift] = useState(false)

  // The draft holds the values, and the form only checks them.
  const form = useSchemaForm(customerStepSchema(country), {
    values: contactForm(details),
    resetOptions: { keepErrors: true, keepIsSubmitted: true },
  })
  const { trigger, formState } = form
  const { isSubmitted } = formState
  useEffect(() => {
    if (isSubmitted) void trigger()
  }, [details, isSubmitted, trigger])

  const thai = details.country.trim().toUpperCase() === "TH"
  const placeTyped = thai && completing ? details[completing].trim() : ""
  const hasRecipient = Boolean(details.recipient_name + details.recipient_phone)

  function field(detail: Detail, look: FieldLook = {}): ReactNode {
    const isPlace = placeParts.some((part) => part === detail)
    return (
      <Field
        control={form.control}
        name={
          detail === "name" || detail === "phone" || detail === "email"
            ? `customer.${detail}`
            : `address.${detail}`
        }
        label={t(`wizard.field_${detail}`)}
        marked={marked.includes(detail)}
        // These are a customer's, so the device's own contact card is no help.
        autoComplete="off"
        onFocus={() => setCompleting(null)}
        onChangeText={(text) => {
          setCompleting(isPlace ? detail : null)
          if (hasRecipient) setGift(true)
          void change((draft) => typeDetails(draft, { [detail]: text }))
        }}
        {...look}
      />
    )
  }

  function handlePlace(place: Place): void {
    setCompleting(null)
    Keyboard.dismiss()
    void change((draft) => typeDetails(draft, place))
  }

  function handleValid(): void {
    if (!source) return
    setCompleting(null)
    void change((draft) => ({ ...keepTypedAddress(draft), source }))
    advanceTo("methods")
  }

  return (
    <StepScreen
      step="customer"
      footer={
        <>
          {placeTyped.length >= LEAST_PLACE_LETTERS && (
            <PlaceSuggestions typed={placeTyped} onPick={handlePlace} />
          )}
          <OtherAddressNotice />
          {isSubmitted && !source && (
            <Notice kind="danger" message={t("wizard.chooseSource")} />
          )}
          <View className="flex-row gap-3">
            <PasteButton />
            <Button
              label={t("wizard.next")}
              onPress={form.handleSubmit(handleValid)}
              className="grow"
            />
          </View>
        </>
      }
    >
      <CustomerSearch />
      <PasteNotice />
      <DraftNotices />
      <OpenQuestionsNotice />
      <SectionCard>
        <SourcePicker
          chosen={source}
          onPick={(picked) => change((draft) => ({ ...draft, source: picked }))}
        />
        <KnownCustomer />
        {field("name", { autoCapitalize: "words" })}
        {field("phone", { kind: "phone" })}
        {field("email", { kind: "email", optional: true })}
      </SectionCard>
      <SectionCard title={t("wizard.address")}>
        <SavedAddresses />
        {field("line1")}
        <View className="flex-row gap-3">
          {field("postcode", {
            kind: thai ? "digits" : "code",
            className: "flex-1",
          })}
          {field("subdistrict", { className: "flex-1" })}
        </View>
        <View className="flex-row gap-3">
          {field("district", { className: "flex-1" })}
          {field("province", { className: "flex-1" })}
        </View>
        {field("country", { kind: "code", autoCapitalize: "characters" })}
        {gift || hasRecipient ? (
          <>
            {field("recipient_name", {
              autoCapitalize: "words",
              optional: true,
            })}
            {field("recipient_phone", { kind: "phone", optional: true })}
          </>
        ) : (
          <Button
            compact
            look="plain"
            icon="gift-outline"
            label={t("wizard.someoneElse")}
            onPress={() => setGift(true)}
            className="-ml-3 self-start"
          />
        )}
      </SectionCard>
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
