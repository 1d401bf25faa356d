import { canMove } from "@chat-orders/common/rules/order-moves"
import type { Order } from "@chat-orders/common/schemas/order"
import { balanceRows } from "@chat-orders/common/words/order"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { Thumbnail } from "@/components/ui/thumbnail"
import { RuledRows, TotalsTable } from "@/components/ui/totals-table"
import { language, t } from "@/lib/i18n"
import { showProblem } from "@/lib/toast"
import { useDisplay } from "@/providers/member"
import { useOnline } from "@/providers/online"
import { Band } from "./band"

export function ItemsBand({ order }: { order: Order }): ReactNode {
  const navigation = useNavigation()
  const { money } = useDisplay()
  const online = useOnline()
  const toBalance = balanceRows(order, language)

  function handleEdit(): void {
    if (online) navigation.navigate("NewOrder", { edit: order.id })
    else showProblem(t("common.connect"))
  }

  return (
    <Band
      title={t("order.items")}
      action={
        canMove(order, "edited") && (
          <Button
            compact
            look="plain"
            icon="create-outline"
            label={t("order.edit")}
            onPress={handleEdit}
          />
        )
      }
    >
      {order.lines.map((line) => {
        const details = [line.variant_snapshot, line.sku_snapshot].filter(
          Boolean,
        )
        return (
          <View
            key={line.id}
            className="flex-row gap-3 border-b border-inset pb-3"
          >
            <Thumbnail url={line.image_url} />
            <View className="flex-1">
              <Text variant="row">{line.name_snapshot}</Text>
              {details.length > 0 && (
                <Text variant="caption">{details.join(" · ")}</Text>
              )}
              <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Text variant="caption" tone="body">
                  {line.qty} × {money(line.unit_price_minor)}
                </Text>
                <Text variant="row">{money(line.line_total_minor)}</Text>
              </View>
              {line.returned_qty > 0 && (
                <Text variant="caption" weight="medium" tone="notice">
                  {t("order.cameBack", { count: line.returned_qty })}
                </Text>
              )}
            </View>
          </View>
        )
      })}
      <TotalsTable totals={order} />
      {toBalance.length > 0 && <RuledRows rows={toBalance} />}
    </Band>
  )
}
