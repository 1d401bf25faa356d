import type { Totals } from "@chat-orders/common/rules/totals"
import { totalsRows } from "@chat-orders/common/words/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { language } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { Text } from "./text"

export function TotalsTable({ totals }: { totals: Totals }): ReactNode {
  const { money } = useDisplay()
  return (
    <View className="gap-1">
      {totalsRows(totals, language).map(({ key, label, minor }) => {
        const last = key === "total_minor"
        const variant = last ? "total" : "body"
        return (
          <View
            key={key}
            accessible
            testID={key}
            className={`flex-row justify-between gap-4 ${last ? "mt-2 border-t border-rule pt-3" : ""}`}
          >
            <Text variant={variant} tone={last ? "ink" : "muted"}>
              {label}
            </Text>
            <Text variant={variant}>{money(minor)}</Text>
          </View>
        )
      })}
    </View>
  )
}
