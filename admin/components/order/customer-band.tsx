import type { Order } from "@chat-orders/common/schemas/order"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { IconButton } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { openOutside } from "@/lib/open-outside"
import { useDisplay } from "@/providers/member"
import { Band, Fact } from "./band"

export function CustomerBand({ order }: { order: Order }): ReactNode {
  const navigation = useNavigation()
  const display = useDisplay()
  const { id, name, phone, email } = order.customer
  const contacts = [
    phone ? display.phone(phone) : t("order.noPhone"),
    email,
  ].filter(Boolean)
  const who = (
    <>
      <Text variant="row" tone={id ? "action" : "ink"}>
        {name}
      </Text>
      <Text variant="caption" tone="muted-strong">
        {contacts.join("\n")}
      </Text>
    </>
  )

  return (
    <Band title={t("order.customer")}>
      <View className="flex-row items-center gap-2 rounded-lg bg-inset pr-3">
        {id ? (
          <Tappable
            label={`${name}, ${contacts.join(", ")}`}
            onPress={() => navigation.navigate("Customer", { id })}
            className="flex-1 p-3"
          >
            {who}
          </Tappable>
        ) : (
          <View className="flex-1 p-3">{who}</View>
        )}
        {phone && (
          <IconButton
            look="outlined"
            icon="call-outline"
            label={t("order.call", { name })}
            onPress={() => openOutside(`tel:${phone}`)}
          />
        )}
        {email && (
          <IconButton
            look="outlined"
            icon="mail-outline"
            label={t("order.mail", { name })}
            onPress={() =>
              openOutside(
                `mailto:${email.split("@").map(encodeURIComponent).join("@")}`,
              )
            }
          />
        )}
      </View>
      {order.customer_unverified && (
        <Notice kind="info" message={t("order.unverified")} />
      )}
      <Fact label={t("order.payment")}>{order.payment_method_label}</Fact>
    </Band>
  )
}
