import { addressLines } from "@chat-orders/common/rules/address"
import type { Order } from "@chat-orders/common/schemas/order"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { IconButton } from "@/components/ui/button"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { copyText } from "@/lib/clipboard"
import { t } from "@/lib/i18n"
import { openOutside } from "@/lib/open-outside"
import { useDisplay, useShop } from "@/providers/member"
import { Band, Fact } from "./band"

export function CustomerBand({ order }: { order: Order }): ReactNode {
  const navigation = useNavigation()
  const { country } = useShop()
  const display = useDisplay()
  const { name, phone, email } = order.customer
  const contacts = [display.phone(phone), email].filter(Boolean)
  const address = order.address_snapshot
  const parcelLabel = [
    address.recipient_name ?? name,
    ...addressLines(address, country),
    display.phone(address.recipient_phone ?? phone),
  ].join("\n")

  return (
    <Band title={t("order.customer")}>
      <View className="flex-row items-center gap-2 rounded-lg bg-inset pr-3">
        <Tappable
          label={`${name}, ${contacts.join(", ")}`}
          onPress={() =>
            navigation.navigate("Customer", { id: order.customer_id })
          }
          className="flex-1 p-3"
        >
          <Text variant="row" tone="action">
            {name}
          </Text>
          <Text variant="caption" tone="muted-strong">
            {contacts.join("\n")}
          </Text>
        </Tappable>
        <IconButton
          look="outlined"
          icon="call-outline"
          label={t("order.call", { name })}
          onPress={() => openOutside(`tel:${phone}`)}
        />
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
      <Fact
        label={t("order.address")}
        action={
          <IconButton
            look="soft"
            icon="copy-outline"
            label={t("order.copyAddress")}
            onPress={() => copyText(parcelLabel, t("order.addressCopied"))}
            className="mr-3"
          />
        }
      >
        {parcelLabel}
      </Fact>
      <Fact label={t("order.delivery")}>{order.delivery_method_name}</Fact>
      <Fact label={t("order.payment")}>{order.payment_method_label}</Fact>
      {order.note && <Fact label={t("order.staffNote")}>{order.note}</Fact>}
    </Band>
  )
}
