import {
  type OrderStatus,
  orderStatuses,
} from "@chat-orders/common/rules/order-status"
import { statusWords } from "@chat-orders/common/words/order"
import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { ScrollView, View } from "react-native"
import { DraftShelf } from "@/components/drafts/draft-shelf"
import { UnreadableDrafts } from "@/components/drafts/unreadable-drafts"
import { PasteOrderButton } from "@/components/new-order/paste-button"
import { OrderRow } from "@/components/orders/order-row"
import { NextStep } from "@/components/settings/next-step"
import { Chip, ChoiceGroup } from "@/components/ui/choices"
import { Icon } from "@/components/ui/icon"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SearchBox } from "@/components/ui/search-box"
import { EmptyState } from "@/components/ui/states"
import { Tappable } from "@/components/ui/tappable"
import { useDebounced } from "@/lib/debounce"
import { language, t } from "@/lib/i18n"
import { useMember } from "@/providers/member"
import { useOrders } from "@/queries/orders"

const FILTERS = [undefined, ...orderStatuses]

export default function OrdersScreen(): ReactNode {
  const navigation = useNavigation()
  const [status, setStatus] = useState<OrderStatus>()
  const [search, setSearch] = useState("")
  const q = useDebounced(search).trim()
  const orders = useOrders({ status, q })
  const { role } = useMember()
  const narrowed = Boolean(status ?? q)

  function handleNewOrder(): void {
    navigation.navigate("NewOrder")
  }

  function handleShowAll(): void {
    setStatus(undefined)
    setSearch("")
  }

  return (
    <Screen title={t("orders.title")} layout="fixed">
      <SearchBox
        label={t("orders.search")}
        value={search}
        onChangeText={setSearch}
        className="mx-4 mt-3"
      />
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <ChoiceGroup
            label={t("orders.filter")}
            className="flex-row gap-2 px-4 py-1.5"
          >
            {FILTERS.map((filter) => (
              <Chip
                key={filter ?? "all"}
                label={filter ? statusWords[filter][language] : t("common.all")}
                chosen={filter === status}
                onPress={() => setStatus(filter)}
              />
            ))}
          </ChoiceGroup>
        </ScrollView>
      </View>
      <PagedList
        startsOverWith={`${status} ${q}`}
        query={orders}
        renderRow={(order) => <OrderRow order={order} />}
        header={
          !narrowed && (
            <>
              <UnreadableDrafts />
              <DraftShelf />
            </>
          )
        }
        bottomSpace={88}
        empty={
          narrowed ? (
            <EmptyState
              icon="search-outline"
              title={t("orders.noMatch")}
              action={{ label: t("orders.showAll"), onPress: handleShowAll }}
            />
          ) : (
            <>
              {role === "owner" && <NextStep />}
              <EmptyState
                icon="receipt-outline"
                title={t("orders.none")}
                action={{
                  label: t("orders.createFirst"),
                  onPress: handleNewOrder,
                }}
              />
            </>
          )
        }
      />
      <PasteOrderButton className="absolute bottom-4 right-20" />
      <Tappable
        label={t("orders.new")}
        onPress={handleNewOrder}
        className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-action shadow-md"
      >
        <Icon name="add" size={30} tone="card" />
      </Tappable>
    </Screen>
  )
}
