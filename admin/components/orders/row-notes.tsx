import type { Colour } from "@chat-orders/common/look/palette"
import { canMove } from "@chat-orders/common/rules/order-moves"
import { hasFlag } from "@chat-orders/common/rules/list-filters"
import type { OrderSummary } from "@chat-orders/common/schemas/order"
import { itemLabel } from "@chat-orders/common/words/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { owedWords } from "./owed-words"

type RowNote = { icon: IconName; tone: Colour; text: string }

function goodsWords(order: OrderSummary): string {
  const { goods, item_count, returned_count } = order
  const count = goods.reduce(
    (left, { qty }) => left - qty,
    item_count - returned_count,
  )
  return [
    ...goods.map(
      ({ name, variant, qty }) => `${qty} × ${itemLabel(name, variant)}`,
    ),
    ...(count > 0 ? [t("orders.moreItems", { count })] : []),
  ].join("\n")
}

/** What a row says beyond its status and total. An ordinary unpaid order has none. */
export function useRowNotes(order: OrderSummary): RowNote[] {
  const owed = owedWords(order, useDisplay().money)
  const notes: RowNote[] = []
  if (hasFlag(order, "to_ship")) {
    const icon = order.pickup ? "storefront-outline" : "car-outline"
    notes.push(
      { icon: "cube-outline", tone: "body", text: goodsWords(order) },
      { icon, tone: "body", text: order.delivery_method_name },
    )
  }
  if (owed) notes.push({ icon: "cash-outline", tone: "notice", text: owed })
  if (canMove(order, "details_given")) {
    const text = t(order.lacks_address ? "orders.noAddress" : "orders.noPhone")
    notes.push({ icon: "location-outline", tone: "notice", text })
  }
  return notes
}

export function RowNotes({ notes }: { notes: RowNote[] }): ReactNode {
  if (notes.length === 0) return null
  return (
    <View className="gap-0.5">
      {notes.map(({ icon, tone, text }) => (
        <View key={icon} className="flex-row gap-3">
          <View className="w-6 items-center pt-0.5">
            <Icon name={icon} size={18} tone={tone} />
          </View>
          <Text variant="caption" tone={tone} className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  )
}
