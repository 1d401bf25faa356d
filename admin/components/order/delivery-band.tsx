import { addressLines } from "@chat-orders/common/rules/address"
import { keptLines } from "@chat-orders/common/rules/balance"
import { trackingOf } from "@chat-orders/common/rules/tracking"
import type { Order } from "@chat-orders/common/schemas/order"
import { itemLabel } from "@chat-orders/common/words/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { IconButton } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { copyText } from "@/lib/clipboard"
import { language, t } from "@/lib/i18n"
import { openOutside } from "@/lib/open-outside"
import { useDisplay, useShop } from "@/providers/member"
import { ActionButton, type ActionProps } from "./actions"
import { Band, Fact } from "./band"

function Goods({ order }: { order: Order }): ReactNode {
  return (
    <View className="gap-2 rounded-lg bg-inset p-3">
      {keptLines(order.lines).map((line) => (
        <View key={line.id} accessible className="flex-row gap-2">
          <Text variant="row" weight="bold">
            {line.qty} ×
          </Text>
          <View className="flex-1">
            <Text variant="row">
              {itemLabel(line.name_snapshot, line.variant_snapshot)}
            </Text>
            <Text variant="caption" tone="muted-strong">
              {line.sku_snapshot}
            </Text>
          </View>
        </View>
      ))}
    </View>
  )
}

function Destination({ order }: { order: Order }): ReactNode {
  const { country } = useShop()
  const display = useDisplay()
  const { customer, address_snapshot: address } = order
  if (!address) return null
  const phone = address.recipient_phone ?? customer.phone
  const parcelLabel = [
    address.recipient_name ?? customer.name,
    ...addressLines(address, country),
    ...(phone ? [display.phone(phone)] : []),
  ].join("\n")
  return (
    <Fact
      label={t("order.address")}
      action={
        <IconButton
          look="soft"
          icon="copy-outline"
          label={t("order.copyAddress")}
          onPress={() => copyText(parcelLabel, t("order.addressCopied"))}
        />
      }
    >
      {parcelLabel}
    </Fact>
  )
}

function TrackingNumber({ number }: { number: string }): ReactNode {
  const tracking = trackingOf(number)
  const label = [t("order.tracking"), tracking?.courier[language]]
  return (
    <Fact
      label={label.filter(Boolean).join(" · ")}
      action={
        <View className="flex-row gap-2">
          {tracking && (
            <IconButton
              look="soft"
              icon="open-outline"
              label={t("order.followParcel")}
              onPress={() => openOutside(tracking.url)}
            />
          )}
          <IconButton
            look="soft"
            icon="copy-outline"
            label={t("order.copyTracking")}
            onPress={() => copyText(number, t("order.trackingCopied"))}
          />
        </View>
      }
    >
      {number}
    </Fact>
  )
}

/** With `packing` it also lists the goods, so that it holds all that a parcel needs. */
export function DeliveryBand({
  packing,
  ...props
}: ActionProps & { packing: boolean }): ReactNode {
  const { order } = props
  const title = order.pickup ? "order.pickup" : "order.shipping"
  return (
    <Band
      title={t(packing ? "order.toPack" : title)}
      action={<ActionButton compact look="plain" name="correct" {...props} />}
    >
      {packing && <Goods order={order} />}
      {order.tracking_no && <TrackingNumber number={order.tracking_no} />}
      <Destination order={order} />
      <Fact label={t("order.delivery")}>{order.delivery_method_name}</Fact>
      {order.note && <Fact label={t("order.staffNote")}>{order.note}</Fact>}
    </Band>
  )
}
