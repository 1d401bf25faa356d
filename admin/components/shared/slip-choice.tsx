import type { Order, OrderSummary } from "@chat-orders/common/schemas/order"
import { statusWords } from "@chat-orders/common/words/order"
import { Image } from "expo-image"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { EnterTransferSheet } from "@/components/order/enter-transfer-sheet"
import { Notice } from "@/components/ui/notice"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SearchBox } from "@/components/ui/search-box"
import { SettingsRow } from "@/components/ui/section"
import { EmptyState } from "@/components/ui/states"
import { useDebounced } from "@/lib/debounce"
import { language, t } from "@/lib/i18n"
import { useStack } from "@/lib/navigation"
import type { PickedFile } from "@/lib/picked-file"
import { dropShared } from "@/providers/inbox"
import { useDisplay } from "@/providers/member"
import { useOnline } from "@/providers/online"
import { useOrders } from "@/queries/orders"
import { useWrite } from "@/queries/write"
import { ordersApi } from "@/services/orders"

type OwingRowProps = { order: OrderSummary; onPress: () => void }

function OwingRow({ order, onPress }: OwingRowProps): ReactNode {
  const { money, moment } = useDisplay()
  const status = statusWords[order.status][language]
  return (
    <View className="rounded-lg bg-card shadow-sm">
      <SettingsRow
        title={`#${order.number} ${order.customer.name}`}
        caption={`${status}\n${moment(order.created_at)}`}
        value={money(order.balance_minor)}
        onPress={onPress}
      />
    </View>
  )
}

type SlipChoiceProps = {
  slip: { id: string; picture: PickedFile }
  actions: ReactNode
}

export function SlipChoice({ slip, actions }: SlipChoiceProps): ReactNode {
  const navigation = useStack()
  const online = useOnline()
  const [search, setSearch] = useState("")
  const q = useDebounced(search).trim()
  const owing = useOrders({ flag: "owes_us", q })
  const [chosen, setChosen] = useState<Order>()
  // Read on the tap, so that the form starts from what is owed now.
  const choose = useWrite(
    { send: ordersApi.one, changes: [] },
    { onDone: (order) => setChosen(order) },
  )

  function handleSaved({ id }: Order): void {
    setChosen(undefined)
    navigation.replace("Order", { id })
    dropShared(slip.id)
  }

  return (
    <Screen
      layout="fixed"
      title={t("device.sharedSlip")}
      subtitle={t("device.whichOrder")}
      actions={actions}
    >
      <SearchBox
        label={t("device.searchOwing")}
        value={search}
        onChangeText={setSearch}
        className="mx-4 mb-2 mt-3"
      />
      <PagedList
        startsOverWith={q}
        query={owing}
        header={
          <View className="gap-3 pb-3">
            {!online && <Notice kind="info" message={t("device.slipWaits")} />}
            {/* The matches need its room while the keyboard is open. */}
            {!q && (
              <Image
                accessibilityLabel={t("device.sharedSlip")}
                source={{ uri: slip.picture.uri }}
                contentFit="contain"
                cachePolicy="none"
                style={{ height: 240 }}
              />
            )}
          </View>
        }
        renderRow={(order) => (
          <OwingRow order={order} onPress={() => choose.run(order.id)} />
        )}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t(q ? "device.noneOwingMatch" : "device.noneOwing")}
          />
        }
      />
      {chosen && (
        <EnterTransferSheet
          order={chosen}
          shared={slip.picture}
          onSaved={() => handleSaved(chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  )
}
