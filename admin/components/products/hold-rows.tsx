import type { StockHolds } from "@chat-orders/common/schemas/product"
import { statusWords } from "@chat-orders/common/words/order"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { language, t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"

type HoldRowsProps = {
  holds: StockHolds
  title?: string
  /** Runs before an order opens, to close a sheet. */
  onLeave?: () => void
}

/** The unpaid orders and storefront reservations that hold a product. */
export function HoldRows({ holds, title, onLeave }: HoldRowsProps): ReactNode {
  const navigation = useNavigation()
  const { moment } = useDisplay()
  return (
    <SectionCard ruled title={title}>
      {holds.orders.map((order) => (
        <SettingsRow
          key={order.id}
          icon="receipt-outline"
          title={`#${order.number} ${order.customer_name}`}
          caption={statusWords[order.status][language]}
          value={`× ${order.qty}`}
          onPress={() => {
            onLeave?.()
            navigation.navigate("Order", { id: order.id })
          }}
        />
      ))}
      {holds.reservations.map(({ reference, qty, expires_at }) => (
        <SettingsRow
          key={reference}
          icon="globe-outline"
          title={t("products.storefront", { reference })}
          caption={t("products.heldUntil", { moment: moment(expires_at) })}
          value={`× ${qty}`}
        />
      ))}
    </SectionCard>
  )
}
