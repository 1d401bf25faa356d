import type { Totals } from "@chat-orders/common/rules/totals"
import { totalsRows } from "@chat-orders/common/words/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { language } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { Text } from "./text"

type Row = { key: string; label: string; minor: number }

/** Amounts, with a rule above the last. */
export function RuledRows({ rows }: { rows: Row[] }): ReactNode {
  const { money } = useDisplay()
  return (
    <View className="gap-1">
      {rows.map(({ key, label, minor }, index) => {
        const last = index === rows.length - 1
        const variant = last ? "total" : "body"
        return (
          <View
            key={key}
            accessible
            testID={key}
            className={`flex-row flex-wrap gap-x-4 ${last ? "mt-2 border-t border-rule pt-3" : ""}`}
          >
            <Text variant={variant} tone={last ? "ink" : "muted"}>
              {label}
            </Text>
            <Text variant={variant} className="grow text-right">
              {money(minor)}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

export function TotalsTable({ totals }: { totals: Totals }): ReactNode {
  return <RuledRows rows={totalsRows(totals, language)} />
}
