import type { Place } from "@chat-orders/common/schemas/chat"
import { type ComponentProps, type ReactNode, useState } from "react"
import { type FieldValues, type UseFormReturn, useWatch } from "react-hook-form"
import { Keyboard, View } from "react-native"
import { Button } from "@/components/ui/button"
import { Field } from "@/components/ui/field"
import { Text } from "@/components/ui/text"
import {
  type AddressPart,
  type AddressValues,
  placeParts,
} from "@/lib/address-form"
import { t } from "@/lib/i18n"
import { PlaceSuggestions } from "./place-suggestions"

const LEAST_PLACE_LETTERS = 2

type AddressForm = UseFormReturn<{ address?: AddressValues }>

type FieldLook = Pick<
  ComponentProps<typeof Field>,
  "kind" | "optional" | "className" | "autoCapitalize"
>

type AddressOptions = {
  /** The fields to tint, since the app filled them in. */
  marked?: readonly string[]
  onChange?: (parts: Partial<AddressValues>) => void
}

/**
 * The address and recipient of a form that has `addressValues` under `address`.
 * `suggestions` belongs first in the footer, where no keyboard covers it.
 */
export function useAddressFields<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  { marked = [], onChange }: AddressOptions = {},
): { fields: ReactNode; suggestions: ReactNode } {
  // react-hook-form has no type for "any form with these fields".
  const { control, setValue } = form as unknown as AddressForm
  const address = useWatch({ control, name: "address" })
  const [completing, setCompleting] = useState<AddressPart | null>(null)
  const [gift, setGift] = useState(false)
  const thai = address?.country.trim().toUpperCase() === "TH"
  const sought = thai && completing ? address[completing].trim() : ""
  const named = Boolean(address?.recipient_name || address?.recipient_phone)

  function field(part: AddressPart, look: FieldLook = {}): ReactNode {
    return (
      <Field
        control={control}
        name={`address.${part}`}
        label={t(`wizard.field_${part}`)}
        marked={marked.includes(part)}
        // These are a customer's, so the device's own contact card is no help.
        autoComplete="off"
        onFocus={() => setCompleting(null)}
        onChangeText={(text) => {
          setCompleting(placeParts.find((each) => each === part) ?? null)
          if (named) setGift(true)
          onChange?.({ [part]: text })
        }}
        {...look}
      />
    )
  }

  function handlePlace(place: Place): void {
    setCompleting(null)
    Keyboard.dismiss()
    for (const part of placeParts) {
      setValue(`address.${part}`, place[part] ?? "", {
        shouldDirty: true,
        shouldValidate: true,
      })
    }
    onChange?.(place)
  }

  return {
    suggestions: sought.length >= LEAST_PLACE_LETTERS && (
      <PlaceSuggestions typed={sought} onPick={handlePlace} />
    ),
    fields: (
      <>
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
        {gift || named ? (
          <View className="gap-3 border-t border-inset pt-3">
            <Text variant="caption">{t("wizard.recipientHint")}</Text>
            {field("recipient_name", {
              autoCapitalize: "words",
              optional: true,
            })}
            {field("recipient_phone", { kind: "phone", optional: true })}
          </View>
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
      </>
    ),
  }
}
