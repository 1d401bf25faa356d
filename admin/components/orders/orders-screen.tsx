import {
  type OrderStatus,
  orderStatuses,
} from "@chat-orders/common/rules/order-status"
import { statusWords } from "@chat-orders/common/words/order"
import { router } from "expo-router"
import { type ReactNode, useState } from "react"
import { ScrollView, View } from "react-native"
import { DraftShelf } from "@/components/drafts/draft-shelf"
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
import { OrderRow } from "./order-row"

const FILTERS = [undefined, ...orderStatuses]

function startOrder(): void {
  router.push("/new-order")
}

export function OrdersScreen(): ReactNode {
  const [status, setStatus] = useState<OrderStatus>()
  const [search, setSearch] = useState("")
  const q = useDebounced(search).trim()
  const orders = useOrders({ status, q })
  const { role } = useMember()
  const narrowed = Boolean(status ?? q)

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
        header={!narrowed && <DraftShelf />}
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
                action={{ label: t("orders.createFirst"), onPress: startOrder }}
              />
            </>
          )
        }
      />
      <Tappable
        label={t("orders.new")}
        onPress={startOrder}
        className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-action shadow-md"
      >
        <Icon name="add" size={30} tone="card" />
      </Tappable>
    </Screen>
  )
}
