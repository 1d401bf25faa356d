import type { Correctable } from "@chat-orders/common/rules/order-moves"
import type { Order, OrderEvent } from "@chat-orders/common/schemas/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { Band } from "./band"
import { type Money, writeOffWords } from "./effects"

function titleOf({ pickup }: Order, { kind }: OrderEvent): string {
  return pickup && kind === "shipped"
    ? t("order.handedOver")
    : t(`order.event.${kind}`)
}

function detailOf({ kind, detail }: OrderEvent): string | null {
  if (kind !== "corrected" || !detail) return detail
  const parts = detail.split(",") as Correctable[]
  return parts.map((part) => t(`order.part.${part}`)).join(", ")
}

function writeOffOf(
  { payments }: Order,
  { id }: OrderEvent,
  money: Money,
): string | undefined {
  const upTo = (eventId: number): number =>
    payments
      .filter((row) => row.kind === "written_off" && row.event_id <= eventId)
      .reduce((sum, row) => sum + row.amount_minor, 0)
  return writeOffWords(upTo(id - 1), upTo(id), money)
}

export function TimelineBand({ order }: { order: Order }): ReactNode {
  const { moment, money } = useDisplay()
  return (
    <Band title={t("order.timeline")}>
      <View role="list" aria-label={t("order.timeline")}>
        {order.events.map((event) => {
          const latest = event === order.events.at(-1)
          const details = [
            detailOf(event),
            writeOffOf(order, event, money),
          ].filter(Boolean)
          return (
            <View key={event.id} role="listitem" className="flex-row gap-3">
              <View className="items-center">
                <View
                  className={`mt-1.5 h-3 w-3 rounded-full ${latest ? "bg-action" : "bg-outline"}`}
                />
                {!latest && <View className="-mb-1.5 w-0.5 flex-1 bg-rule" />}
              </View>
              <View className={`flex-1 ${latest ? "" : "pb-4"}`}>
                <View className="flex-row gap-3">
                  <Text variant="row" className="flex-1">
                    {titleOf(order, event)}
                  </Text>
                  {event.amount_minor !== null && (
                    <Text variant="row">
                      {money(Math.abs(event.amount_minor))}
                    </Text>
                  )}
                </View>
                {details.length > 0 && (
                  <Text variant="caption" tone="body">
                    {details.join("\n")}
                  </Text>
                )}
                <Text variant="caption">
                  {moment(event.created_at)} ·{" "}
                  {event.member_name ?? t(`order.actor.${event.actor}`)}
                </Text>
              </View>
            </View>
          )
        })}
      </View>
    </Band>
  )
}
