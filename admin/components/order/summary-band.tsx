import { canMove } from "@chat-orders/common/rules/order-moves"
import type { Order } from "@chat-orders/common/schemas/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { SourceIcon } from "@/components/orders/source-icon"
import { Button, IconButton } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { copyText } from "@/lib/clipboard"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { Band, Fact } from "./band"

type SummaryBandProps = { order: Order; onShip: () => void }

export function SummaryBand({ order, onShip }: SummaryBandProps): ReactNode {
  const { money, moment } = useDisplay()
  const { tracking_no, expires_at } = order
  return (
    <Band>
      <View className="flex-row items-center gap-3">
        <SourceIcon source={order.source} size={28} />
        <View className="flex-1">
          <Text variant="row" numberOfLines={2}>
            {order.customer.name}
          </Text>
          <Text variant="caption">
            {t(`common.${order.source}`)} ·{" "}
            {t("common.items", { count: order.item_count })}
          </Text>
        </View>
        <Text variant="title">{money(order.total_minor)}</Text>
      </View>
      {order.payment_attempts
        .filter((attempt) => attempt.stray)
        .map(({ id, amount_minor, provider_ref }) => (
          <Notice
            key={id}
            kind="danger"
            message={t("order.stray", {
              amount: money(amount_minor),
              reference: provider_ref,
            })}
          />
        ))}
      {expires_at && canMove(order, "expired") && (
        <Notice
          icon="time-outline"
          message={t("order.expires", { moment: moment(expires_at) })}
        />
      )}
      {canMove(order, "shipped") && (
        <Button icon="cube-outline" label={t("order.ship")} onPress={onShip} />
      )}
      {tracking_no && (
        <Fact
          label={t("order.tracking")}
          action={
            <IconButton
              look="soft"
              icon="copy-outline"
              label={t("order.copyTracking")}
              onPress={() => copyText(tracking_no, t("order.trackingCopied"))}
            />
          }
        >
          {tracking_no}
        </Fact>
      )}
    </Band>
  )
}
