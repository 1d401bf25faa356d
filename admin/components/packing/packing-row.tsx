import { canMove } from "@chat-orders/common/rules/order-moves"
import type { OrderSummary } from "@chat-orders/common/schemas/order"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { RowNotes, useRowNotes } from "@/components/orders/row-notes"
import { IconButton } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"

type PackingRowProps = {
  order: OrderSummary
  selected: boolean
  onToggle: () => void
}

export function PackingRow({
  order,
  selected,
  onToggle,
}: PackingRowProps): ReactNode {
  const navigation = useNavigation()
  const notes = useRowNotes(order)
  const ready = canMove(order, "shipped")
  const number = `#${order.number}`
  const box = selected ? "checkbox" : "square-outline"
  return (
    <View className="rounded-lg bg-card shadow-sm">
      <Tappable
        role="checkbox"
        aria-checked={selected}
        disabled={!ready}
        label={[
          number,
          order.customer.name,
          ...notes.map(({ text }) => text),
        ].join(", ")}
        onPress={onToggle}
        className="gap-1 px-4 py-3"
      >
        <View className="flex-row items-center gap-3 pr-8">
          <Icon
            name={ready ? box : "ban-outline"}
            size={24}
            tone={selected ? "action" : "muted"}
          />
          <Text variant="cardTitle">{number}</Text>
          <Text variant="row" numberOfLines={2} className="flex-1">
            {order.customer.name}
          </Text>
        </View>
        <RowNotes notes={notes} />
      </Tappable>
      <IconButton
        icon="chevron-forward"
        tone="muted"
        label={`${t("orders.open")} ${number}`}
        onPress={() => navigation.navigate("Order", { id: order.id })}
        className="absolute right-1 top-1"
      />
    </View>
  )
}
