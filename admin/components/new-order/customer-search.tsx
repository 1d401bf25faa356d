import { normalisePhone } from "@chat-orders/common/rules/phone"
import type { Customer } from "@chat-orders/common/schemas/customer"
import { emailField } from "@chat-orders/common/schemas/fields"
import { type ReactNode, useEffect, useState } from "react"
import { Keyboard, View } from "react-native"
import { Notice } from "@/components/ui/notice"
import { SearchBox } from "@/components/ui/search-box"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { Spinner } from "@/components/ui/states"
import { Text } from "@/components/ui/text"
import { useDebounced } from "@/lib/debounce"
import { t } from "@/lib/i18n"
import { useDisplay, useShop } from "@/providers/member"
import { useCustomers } from "@/queries/customers"
import { dropCustomer, pickCustomer } from "@/store/buyer"
import { useDraftHandle } from "@/store/current-draft"

const MATCHES_SHOWN = 6

type MatchesProps = { typed: string; onSettled: () => void }

function Matches({ typed, onSettled }: MatchesProps): ReactNode {
  const q = useDebounced(typed)
  const { change } = useDraftHandle()
  const display = useDisplay()
  const phone = normalisePhone(q, useShop().country)
  const email = emailField.safeParse(q).data
  const query = useCustomers(phone ? { phone } : { q })
  const matches = query.data ?? []
  const settled = query.isSuccess && !query.isPlaceholderData
  // Only a sole match fills the form: a longer email may be on its way.
  const [first] = matches
  const exact =
    settled &&
    q === typed &&
    matches.length === 1 &&
    (first?.phone === phone || (email && first?.email === email))

  function handlePick(customer: Customer): void {
    void change((draft) => pickCustomer(draft, customer))
    onSettled()
  }

  function handleNew(): void {
    void change((draft) =>
      dropCustomer(draft, phone ? { phone: q } : { email }),
    )
    onSettled()
  }

  useEffect(() => {
    if (exact && first) handlePick(first)
  })

  if (query.isPaused && !settled) {
    return <Notice icon="cloud-offline-outline" message={t("common.connect")} />
  }
  if (query.error && !query.isFetching) {
    const retry = { label: t("common.retry"), onPress: () => query.refetch() }
    return <Notice kind="danger" message={query.error.message} action={retry} />
  }
  if (!query.data) return <Spinner className="py-4" />
  return (
    <SectionCard ruled>
      {matches.slice(0, MATCHES_SHOWN).map((customer) => (
        <SettingsRow
          key={customer.id}
          icon="person-outline"
          title={customer.name}
          caption={[display.phone(customer.phone), customer.email]
            .filter(Boolean)
            .join("\n")}
          onPress={() => handlePick(customer)}
        />
      ))}
      {(matches.length === 0 || matches.length > MATCHES_SHOWN) && (
        <Text role="status" variant="caption" className="px-4 py-3">
          {t(matches.length ? "wizard.keepTyping" : "wizard.noCustomer")}
        </Text>
      )}
      {Boolean(phone ?? email) && !exact && (
        <SettingsRow
          icon="person-add-outline"
          title={t("wizard.newCustomer")}
          caption={q}
          onPress={handleNew}
        />
      )}
    </SectionCard>
  )
}

/** Answers as staff type. A whole phone or email with one holder fills the form. */
export function CustomerSearch(): ReactNode {
  const [search, setSearch] = useState("")
  const typed = search.trim()

  function handleSettled(): void {
    setSearch("")
    Keyboard.dismiss()
  }

  return (
    <View className="gap-2">
      <SearchBox
        label={t("wizard.searchCustomers")}
        value={search}
        onChangeText={setSearch}
      />
      {typed !== "" && <Matches typed={typed} onSettled={handleSettled} />}
    </View>
  )
}
