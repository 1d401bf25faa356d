import { addressLines } from "@chat-orders/common/rules/address"
import {
  addressInputSchema,
  type Customer,
} from "@chat-orders/common/schemas/customer"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { z } from "zod"
import { useAddressFields } from "@/components/contact/address-fields"
import { finishing, SubmitFooter } from "@/components/forms/form-frames"
import { RemovalSheet } from "@/components/forms/removal-sheet"
import { useEdits } from "@/components/forms/use-edits"
import { IconButton } from "@/components/ui/button"
import { SectionCard } from "@/components/ui/section"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { type AddressPart, addressValues } from "@/lib/address-form"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useDisplay, useShop } from "@/providers/member"
import { useDeleteAddress, useEditAddress } from "@/queries/customers"

type SavedAddressProps = {
  customerId: string
  address: Customer["addresses"][number]
}

function AddressSheet({
  customerId,
  address,
  onClose,
}: SavedAddressProps & { onClose: () => void }): ReactNode {
  const { country } = useShop()
  const form = useSchemaForm(
    z.object({ address: addressInputSchema(country) }),
    {
      defaultValues: { address: addressValues(address, country) },
    },
  )
  const { isDirty, dirtyFields } = form.formState
  const { fields, suggestions } = useAddressFields(form)
  const edits = useEdits(
    address,
    dirtyFields.address ?? {},
    (part, value) =>
      `${t(`wizard.field_${part as AddressPart}`)}: ${value ?? "–"}`,
  )
  const save = useEditAddress(customerId, address.id, {
    inline: true,
    onFailure: edits.onFailure,
    onDone: finishing(onClose),
  })
  const handleSubmit = form.handleSubmit((typed) =>
    save.run(edits.patchOf(typed.address)),
  )

  return (
    <Sheet
      title={t("customers.editAddress")}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <>
          {suggestions}
          <SubmitFooter write={edits.showing(save)} onSubmit={handleSubmit} />
        </>
      }
    >
      <Text variant="caption">{t("customers.ordersKeepAddress")}</Text>
      {fields}
    </Sheet>
  )
}

function SavedAddress({ customerId, address }: SavedAddressProps): ReactNode {
  const { country } = useShop()
  const { phone } = useDisplay()
  const [sheet, setSheet] = useState<"edit" | "remove" | null>(null)
  const handleClose = (): void => setSheet(null)
  const remove = useDeleteAddress(customerId, {
    inline: true,
    onDone: finishing(handleClose, t("customers.addressRemoved")),
  })
  const { line1, recipient_name, recipient_phone } = address
  const recipient = [recipient_name, recipient_phone && phone(recipient_phone)]
    .filter(Boolean)
    .join(" · ")

  return (
    <View className="flex-row items-start py-1 pl-4 pr-1">
      <View className="flex-1 py-2">
        {recipient !== "" && <Text variant="row">{recipient}</Text>}
        <Text selectable tone="body">
          {addressLines(address, country).join("\n")}
        </Text>
      </View>
      <IconButton
        icon="create-outline"
        tone="action"
        label={`${t("customers.editAddress")}, ${line1}`}
        onPress={() => setSheet("edit")}
      />
      <IconButton
        icon="trash-outline"
        tone="muted"
        label={`${t("customers.removeAddress")}, ${line1}`}
        onPress={() => setSheet("remove")}
      />
      {sheet === "edit" && (
        <AddressSheet
          customerId={customerId}
          address={address}
          onClose={handleClose}
        />
      )}
      {sheet === "remove" && (
        <RemovalSheet
          title={t("settings.deleteQuestion", { name: line1 })}
          message={t("customers.ordersKeepAddress")}
          write={remove}
          id={address.id}
          onClose={handleClose}
        />
      )}
    </View>
  )
}

export function SavedAddresses({
  customer,
}: {
  customer: Customer
}): ReactNode {
  if (customer.addresses.length === 0) return null
  return (
    <SectionCard ruled title={t("customers.addresses")}>
      {customer.addresses.map((address) => (
        <SavedAddress
          key={address.id}
          customerId={customer.id}
          address={address}
        />
      ))}
    </SectionCard>
  )
}
