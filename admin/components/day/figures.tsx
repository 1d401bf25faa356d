import type { DayFigures } from "@chat-orders/common/schemas/report"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon, type IconName } from "@/components/ui/icon"
import { SectionCard } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { RuledRows } from "@/components/ui/totals-table"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"

type FigureProps = {
  icon: IconName
  caption: string
  figure: string
  note?: string
}

function Figure({ icon, caption, figure, note }: FigureProps): ReactNode {
  return (
    <View className="min-w-[50%] max-w-full grow p-1.5">
      <View
        accessible
        testID="figure"
        className="grow gap-1 rounded-xl bg-card p-3 shadow-sm"
      >
        <View className="flex-row items-center gap-2">
          <View className="h-8 w-8 items-center justify-center rounded-full bg-action-tint">
            <Icon name={icon} size={18} tone="action" />
          </View>
          <Text variant="caption" weight="medium">
            {caption}
          </Text>
        </View>
        <Text variant="sheetTitle">{figure}</Text>
        {note && (
          <Text variant="badge" tone="muted">
            {note}
          </Text>
        )}
      </View>
    </View>
  )
}

export function Figures({ figures }: { figures: DayFigures }): ReactNode {
  const { money } = useDisplay()
  const { received, given_back_minor, debts, all_debts } = figures
  const debt = (
    kind: keyof typeof debts,
  ): Pick<FigureProps, "figure" | "note"> => ({
    figure: money(debts[kind]),
    note: t("orders.onAllDays", { amount: money(all_debts[kind]) }),
  })
  const rows = received.map(({ method_kind, method_label, amount_minor }) => ({
    key: `${method_kind} ${method_label}`,
    label:
      method_label ??
      t(method_kind ? `settings.${method_kind}` : "common.other"),
    minor: amount_minor,
  }))
  if (given_back_minor) {
    rows.push({
      key: "given_back",
      label: t("orders.givenBack"),
      minor: -given_back_minor,
    })
  }
  const net = rows.reduce((sum, { minor }) => sum + minor, 0)

  return (
    <>
      <View className="-m-1.5 flex-row flex-wrap">
        <Figure
          icon="receipt-outline"
          caption={t("orders.placed")}
          figure={String(figures.order_count)}
        />
        <Figure
          icon="pricetags-outline"
          caption={t("orders.placedTotal")}
          figure={money(figures.total_minor)}
        />
        <Figure
          icon="time-outline"
          caption={t("orders.stillOwed")}
          {...debt("owed_minor")}
        />
        <Figure
          icon="arrow-undo-outline"
          caption={t("orders.owedBack")}
          {...debt("owed_back_minor")}
        />
      </View>
      <SectionCard title={t("orders.received")}>
        <RuledRows
          rows={[...rows, { key: "net", label: t("orders.net"), minor: net }]}
        />
      </SectionCard>
    </>
  )
}
