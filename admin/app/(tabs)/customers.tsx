import type { Customer } from "@chat-orders/common/schemas/customer"
import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SearchBox } from "@/components/ui/search-box"
import { SettingsRow } from "@/components/ui/section"
import { EmptyState } from "@/components/ui/states"
import { useDebounced } from "@/lib/debounce"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { useCustomers } from "@/queries/customers"

function CustomerRow({ customer }: { customer: Customer }): ReactNode {
  const navigation = useNavigation()
  const { phone } = useDisplay()
  const province = customer.addresses[0]?.province
  return (
    <View className="rounded-lg bg-card shadow-sm">
      <SettingsRow
        icon="person-outline"
        title={customer.name}
        caption={[phone(customer.phone), province].filter(Boolean).join(" · ")}
        onPress={() => navigation.navigate("Customer", { id: customer.id })}
      />
    </View>
  )
}

export default function CustomersScreen(): ReactNode {
  const navigation = useNavigation()
  const [search, setSearch] = useState("")
  const q = useDebounced(search).trim()
  const customers = useCustomers({ q })

  return (
    <Screen title={t("customers.title")} layout="fixed">
      <SearchBox
        label={t("customers.search")}
        value={search}
        onChangeText={setSearch}
        className="mx-4 mb-2 mt-3"
      />
      <PagedList
        key={q}
        query={customers}
        renderRow={(customer) => <CustomerRow customer={customer} />}
        empty={
          q ? (
            <EmptyState
              icon="search-outline"
              title={t("customers.noMatch")}
              action={{
                label: t("customers.showAll"),
                onPress: () => setSearch(""),
              }}
            />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t("customers.none")}
              caption={t("customers.noneCaption")}
              action={{
                label: t("orders.createFirst"),
                onPress: () => navigation.navigate("NewOrder"),
              }}
            />
          )
        }
      />
    </Screen>
  )
}
