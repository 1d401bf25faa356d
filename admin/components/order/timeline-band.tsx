import type { OrderEvent } from "@chat-orders/common/schemas/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { Band } from "./band"

export function TimelineBand({ events }: { events: OrderEvent[] }): ReactNode {
  const { moment } = useDisplay()
  return (
    <Band title={t("order.timeline")}>
      <View role="list" aria-label={t("order.timeline")}>
        {events.map((event, index) => {
          const latest = index === events.length - 1
          return (
            <View key={event.id} role="listitem" className="flex-row gap-3">
              <View className="items-center">
                <View
                  className={`mt-1.5 h-3 w-3 rounded-full ${latest ? "bg-action" : "bg-outline"}`}
                />
                {!latest && <View className="-mb-1.5 w-0.5 flex-1 bg-rule" />}
              </View>
              <View className={`flex-1 ${latest ? "" : "pb-4"}`}>
                <Text variant="row">{t(`order.event.${event.kind}`)}</Text>
                {event.detail && (
                  <Text variant="caption" tone="body">
                    {event.detail}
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
