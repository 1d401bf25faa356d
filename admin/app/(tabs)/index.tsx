import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { DraftShelf } from "@/components/drafts/draft-shelf"
import { UnreadableDrafts } from "@/components/drafts/unreadable-drafts"
import { PasteOrderButton } from "@/components/new-order/paste-button"
import {
  FilterChips,
  type ListFilter,
  MoreFilters,
  queryFor,
} from "@/components/orders/filters"
import { OrderRow } from "@/components/orders/order-row"
import { NextStep } from "@/components/settings/next-step"
import { Button, IconButton } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SearchBox } from "@/components/ui/search-box"
import { EmptyState } from "@/components/ui/states"
import { Tappable } from "@/components/ui/tappable"
import { useDebounced } from "@/lib/debounce"
import { t } from "@/lib/i18n"
import { useMember } from "@/providers/member"
import { useOrders } from "@/queries/orders"

export default function OrdersScreen(): ReactNode {
  const navigation = useNavigation()
  const [filter, setFilter] = useState<ListFilter>()
  const [search, setSearch] = useState("")
  const q = useDebounced(search).trim()
  const orders = useOrders({ ...queryFor(filter), q })
  const { role } = useMember()
  const narrowed = Boolean(filter ?? q)

  function handleNewOrder(): void {
    navigation.navigate("NewOrder")
  }

  function handleShowAll(): void {
    setFilter(undefined)
    setSearch("")
  }

  return (
    <Screen
      title={t("orders.title")}
      layout="fixed"
      actions={
        <>
          {role === "owner" && (
            <IconButton
              icon="calculator-outline"
              label={t("orders.figures")}
              onPress={() => navigation.navigate("Day")}
            />
          )}
          <Button
            compact
            look="soft"
            icon="cube-outline"
            label={t("orders.packing")}
            onPress={() => navigation.navigate("Packing")}
          />
        </>
      }
    >
      <View className="ml-4 mr-2 mt-3 flex-row items-center gap-1">
        <SearchBox
          label={t("orders.search")}
          placeholder={t("orders.searchBy")}
          value={search}
          onChangeText={setSearch}
          className="flex-1"
        />
        <MoreFilters filter={filter} onChange={setFilter} />
      </View>
      <FilterChips filter={filter} onChange={setFilter} />
      <PagedList
        startsOverWith={`${filter} ${q}`}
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
