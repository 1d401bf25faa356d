import { addressLines } from "@chat-orders/common/rules/address"
import type { ReactNode } from "react"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { Notice } from "@/components/ui/notice"
import { t } from "@/lib/i18n"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import {
  detailsOf,
  dropCustomer,
  isSameAddress,
  phoneOf,
  pickAddress,
} from "@/store/details"

const ADDRESSES_SHOWN = 10

/** Says whose record the order will use, and what it will do to it. */
export function KnownCustomer(): ReactNode {
  const { change } = useDraftHandle()
  const customer = useDraft((draft) => draft.customer)
  const phone = useDraft(phoneOf)
  const typedName = useDraft((draft) => detailsOf(draft).name.trim())
  if (!customer) return null
  const { name } = customer
  const otherPhone = phone !== null && phone !== customer.phone
  const renamed = typedName !== "" && typedName !== name
  const warning = otherPhone ? "otherPhone" : renamed ? "renamed" : null
  return (
    <Notice
      kind={warning ? "warning" : "success"}
      icon="person-circle-outline"
      message={t(`wizard.${warning ?? "returning"}`, { name })}
      action={{ label: t("wizard.clear"), onPress: () => change(dropCustomer) }}
    />
  )
}

export function SavedAddresses(): ReactNode {
  const { change } = useDraftHandle()
  const country = useDraft((draft) => draft.country)
  const addresses = useDraft((draft) => draft.customer?.addresses)
  const chosen = useDraft((draft) => draft.saved_address)
  if (!addresses?.length) return null
  return (
    <ChoiceGroup label={t("wizard.savedAddresses")}>
      {addresses.slice(0, ADDRESSES_SHOWN).map((address) => {
        const [street = "", ...place] = addressLines(address, country)
        return (
          <ChoiceRow
            key={address.id}
            label={street}
            caption={[place.join(" "), address.recipient_name]
              .filter(Boolean)
              .join(" · ")}
            chosen={isSameAddress(address, chosen)}
            onPress={() => change((draft) => pickAddress(draft, address))}
          />
        )
      })}
      <ChoiceRow
        label={t("wizard.newAddress")}
        chosen={!chosen}
        onPress={() => chosen && change((draft) => pickAddress(draft, null))}
      />
    </ChoiceGroup>
  )
}
