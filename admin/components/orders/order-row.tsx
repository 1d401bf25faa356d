import { canMove } from "@chat-orders/common/rules/order-moves"
import type { OrderSummary } from "@chat-orders/common/schemas/order"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { RowFooter } from "./row-footer"
import { RowNotes, useRowNotes } from "./row-notes"
import { SourceIcon } from "./source-icon"
import { statusLabel, StatusPill } from "./status-pill"

function owesStrayPayment(order: OrderSummary): boolean {
  return order.has_stray_payment && order.balance_minor < 0
}

/** What staff must open the order to deal with. */
function nextAction(order: OrderSummary): string | null {
  if (owesStrayPayment(order)) return t("orders.strayPayment")
  return canMove(order, "payment_confirmed") ? t("orders.checkTransfer") : null
}

/** An order in a list. It opens Order detail. */
export function OrderRow({ order }: { order: OrderSummary }): ReactNode {
  const navigation = useNavigation()
  const { money, moment } = useDisplay()
  const notes = useRowNotes(order)
  const action = nextAction(order)
  const tone = owesStrayPayment(order) ? "danger" : "action"
  const items = t("common.items", { count: order.item_count })
  // In the order shown, so that voice control finds the row by what is seen.
  const spoken = [
    `#${order.number}`,
    moment(order.created_at),
    statusLabel(order),
    order.customer.name,
    items,
    money(order.total_minor),
    ...notes.map(({ text }) => text),
    action,
    t(`common.${order.source}`),
  ]

  function handleOpen(): void {
    navigation.navigate("Order", { id: order.id })
  }

  return (
    <View className="rounded-lg bg-card shadow-sm">
      <Tappable label={spoken.filter(Boolean).join(", ")} onPress={handleOpen}>
        <View className="gap-2 px-4 py-3">
          <View className="flex-row flex-wrap items-start justify-between gap-x-3">
            <View className="shrink">
              <Text variant="cardTitle">#{order.number}</Text>
              <Text variant="caption">{moment(order.created_at)}</Text>
            </View>
            <StatusPill status={order.status} pickup={order.pickup} />
          </View>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <SourceIcon source={order.source} size={24} />
            <View className="min-w-[40%] flex-1">
              <Text variant="row" numberOfLines={2}>
                {order.customer.name}
              </Text>
              <Text variant="caption">{items}</Text>
            </View>
            <Text variant="total" className="ml-auto">
              {money(order.total_minor)}
            </Text>
          </View>
          <RowNotes notes={notes} />
        </View>
        {action && (
          <View className="flex-row items-center gap-2 border-t border-inset px-4 py-2.5">
            <Text
              variant="caption"
              weight="semibold"
              tone={tone}
              className="flex-1"
            >
              {action}
            </Text>
            <Icon name="chevron-forward" size={16} tone={tone} />
          </View>
        )}
      </Tappable>
      {!action && <RowFooter order={order} onOpen={handleOpen} />}
    </View>
  )
}
