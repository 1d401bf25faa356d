import type { StockMovement } from "@chat-orders/common/schemas/product"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { displayDifference } from "@/lib/counts"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"

const CARD = "rounded-lg bg-card px-4 py-3 shadow-sm"

function causeOf(movement: StockMovement): string | null {
  const { order_number, reservation_reference: reference } = movement
  if (order_number !== null) {
    return t("products.order", { number: String(order_number) })
  }
  return reference === null
    ? movement.reason
    : t("products.storefront", { reference })
}

export function LedgerRow({
  movement,
}: {
  movement: StockMovement
}): ReactNode {
  const navigation = useNavigation()
  const { moment } = useDisplay()
  const { order_id } = movement
  const kind = t(`products.moved_${movement.kind}`)
  const cause = causeOf(movement)
  const when = [moment(movement.created_at), movement.member_name]
    .filter(Boolean)
    .join(" · ")
  const changes = [
    { counter: t("products.onHand"), delta: movement.on_hand_delta },
    { counter: t("products.reserved"), delta: movement.reserved_delta },
  ]
    .filter(({ delta }) => delta !== 0)
    .map(({ counter, delta }) => `${counter} ${displayDifference(delta)}`)

  const content = (
    <>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text variant="row">{kind}</Text>
          {cause !== null && (
            <Text variant="caption" tone={order_id ? "action" : "body"}>
              {cause}
            </Text>
          )}
        </View>
        <View className="items-end pt-0.5">
          {changes.map((change) => (
            <Text key={change} variant="caption" weight="semibold" tone="body">
              {change}
            </Text>
          ))}
        </View>
      </View>
      <Text variant="caption">{when}</Text>
    </>
  )

  if (!order_id) return <View className={CARD}>{content}</View>
  return (
    <Tappable
      label={[kind, cause, ...changes, when].join(", ")}
      onPress={() => navigation.navigate("Order", { id: order_id })}
      className={CARD}
    >
      {content}
    </Tappable>
  )
}
