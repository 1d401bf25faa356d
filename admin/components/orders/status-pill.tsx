import { statusColours } from "@chat-orders/common/look/palette"
import type { OrderStatus } from "@chat-orders/common/rules/order-status"
import { statusWords } from "@chat-orders/common/words/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { language, t } from "@/lib/i18n"

type StatusPillProps = { status: OrderStatus; pickup?: boolean }

export function statusLabel({ status, pickup }: StatusPillProps): string {
  return status === "shipped" && pickup
    ? t("order.handedOver")
    : statusWords[status][language]
}

export function StatusPill({ status, pickup }: StatusPillProps): ReactNode {
  const { ground, text } = statusColours[status]
  return (
    <View
      className="rounded-full px-3 py-1"
      style={{ backgroundColor: ground }}
    >
      <Text variant="badge" style={{ color: text }}>
        {statusLabel({ status, pickup })}
      </Text>
    </View>
  )
}
