import { statusColours } from "@chat-orders/common/look/palette"
import type { OrderStatus } from "@chat-orders/common/rules/order-status"
import { statusWords } from "@chat-orders/common/words/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { language } from "@/lib/i18n"

export function StatusPill({ status }: { status: OrderStatus }): ReactNode {
  const { ground, text } = statusColours[status]
  return (
    <View
      className="rounded-full px-3 py-1"
      style={{ backgroundColor: ground }}
    >
      <Text variant="badge" style={{ color: text }}>
        {statusWords[status][language]}
      </Text>
    </View>
  )
}
