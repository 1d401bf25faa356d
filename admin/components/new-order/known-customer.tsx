import { addressLines } from "@chat-orders/common/rules/address"
import type { Address } from "@chat-orders/common/schemas/customer"
import type { ReactNode } from "react"
import { shallow } from "zustand/shallow"
import { SameCustomerQuestion } from "@/components/contact/same-customer-question"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { Notice } from "@/components/ui/notice"
import { addressValues } from "@/lib/address-form"
import { t } from "@/lib/i18n"
import { answerSameCustomer, dropCustomer, pickAddress } from "@/store/buyer"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import {
  hasNewPhone,
  isMatchUnseen,
  personOf,
  savedAddressesOf,
  savedAddressOf,
} from "@/store/details"

const ADDRESSES_SHOWN = 10

/** Says whose record the order will use, and what it will do to it. */
export function KnownCustomer(): ReactNode {
  const { change } = useDraftHandle()
  const draft = useDraft((whole) => whole)
  const { agreed, typed, reworked } = draft
  const person = personOf(draft)
  if (agreed && hasNewPhone(draft)) {
    return (
      <SameCustomerQuestion
        name={agreed.customer.name}
        holder={draft.customer}
        holdsMoney={agreed.paid_minor > 0}
        same={draft.same_customer}
        onAnswer={(same) => change((now) => answerSameCustomer(now, same))}
      />
    )
  }
  if (!person || isMatchUnseen(draft)) return null
  const { name } = person
  const renamed =
    reworked.includes("name") &&
    !draft.details_later &&
    ![name, ""].includes(typed.name?.trim() ?? "")
  if (agreed && !renamed) return null
  const clear = {
    label: t("wizard.clear"),
    onPress: () => change(dropCustomer),
  }
  return (
    <Notice
      kind={renamed ? "warning" : "success"}
      icon="person-circle-outline"
      message={t(renamed ? "wizard.renamed" : "wizard.returning", { name })}
      action={agreed ? undefined : clear}
    />
  )
}

export function SavedAddresses(): ReactNode {
  const { change } = useDraftHandle()
  const country = useDraft((draft) => draft.country)
  const addresses = useDraft(savedAddressesOf)
  const chosen = useDraft(savedAddressOf)
  if (addresses.length === 0) return null
  const isChosen = (address: Address): boolean =>
    shallow(addressValues(address, country), addressValues(chosen, country))
  const isNew = !addresses.some(isChosen)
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
            chosen={isChosen(address)}
            onPress={() => change((draft) => pickAddress(draft, address))}
          />
        )
      })}
      <ChoiceRow
        label={t("wizard.newAddress")}
        chosen={isNew}
        onPress={() => isNew || change((draft) => pickAddress(draft, null))}
      />
    </ChoiceGroup>
  )
}
