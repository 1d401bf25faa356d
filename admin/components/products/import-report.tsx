import type { ImportReport } from "@chat-orders/common/schemas/product-import"
import { FlashList } from "@shopify/flash-list"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Chip, ChoiceGroup } from "@/components/ui/choices"
import { DISMISS_ON_DRAG } from "@/components/ui/keyboard"
import { ListCell } from "@/components/ui/list-cell"
import { Notice } from "@/components/ui/notice"
import { SectionCard } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { displayCount } from "@/lib/counts"
import { t } from "@/lib/i18n"
import { Figures } from "./figures"

const REMARK_KINDS = ["skipped", "warnings"] as const

type ReportProps = { fileName: string; report: ImportReport; applied: boolean }

export function changesIn(report: ImportReport): number {
  return report.created + report.updated
}

function Outcome({ report, applied }: ReportProps): ReactNode {
  if (applied) return <Notice kind="success" message={t("products.imported")} />
  return changesIn(report) > 0 ? (
    <Notice kind="info" message={t("products.previewOnly")} />
  ) : (
    <Notice message={t("products.nothingToImport")} />
  )
}

/** What a file does to the catalogue. It may have remarks on thousands of rows. */
export function ImportReportList(props: ReportProps): ReactNode {
  const { fileName, report } = props
  const kinds = REMARK_KINDS.filter((kind) => report[kind].length > 0)
  const [shown, setShown] = useState(kinds[0])
  const skipped = report.skipped.length

  const header = (
    <View className="gap-4 pb-1">
      <Outcome {...props} />
      <SectionCard>
        <Text variant="row" heading={2} numberOfLines={1}>
          {fileName}
        </Text>
        <Figures
          figures={[
            { label: t("products.created"), count: report.created },
            { label: t("products.updated"), count: report.updated },
            { label: t("products.unchanged"), count: report.unchanged },
            {
              label: t("products.skipped"),
              count: skipped,
              tone: skipped > 0 ? "danger" : "ink",
            },
          ]}
        />
      </SectionCard>
      {kinds.length > 0 && (
        <ChoiceGroup
          label={t("products.remarks")}
          className="flex-row flex-wrap gap-x-2"
        >
          {kinds.map((kind) => (
            <Chip
              key={kind}
              label={`${t(`products.${kind}`)} (${displayCount(report[kind].length)})`}
              chosen={kind === shown}
              onPress={() => setShown(kind)}
            />
          ))}
        </ChoiceGroup>
      )}
    </View>
  )

  return (
    <FlashList
      data={shown ? report[shown] : []}
      renderItem={({ item: { row, reason } }) => (
        <View className="flex-row gap-3 border-b border-rule py-2.5">
          <View className="min-w-16">
            <Text variant="caption" weight="semibold" tone="ink">
              {t("products.row", { row: String(row) })}
            </Text>
          </View>
          <Text variant="caption" tone="body" className="flex-1">
            {reason}
          </Text>
        </View>
      )}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      contentContainerStyle={{ padding: 16 }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_ON_DRAG}
    />
  )
}
