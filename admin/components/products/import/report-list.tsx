import type {
  ImportColumn,
  ImportReport,
  ImportRow,
} from "@chat-orders/common/schemas/product-import"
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
import { Figures } from "../figures"
import { type PreviewProps, withColumns } from "./answers"
import { ColumnRow, ColumnSheet } from "./column-row"
import { FileSettings } from "./file-settings"
import { PlannedRow } from "./planned-row"
import { QuestionCard } from "./question-card"

type Remark = ImportReport["skipped"][number]
type Tab = {
  name: "updated" | "created" | "skipped" | "warnings" | "columns"
  items: (ImportRow | Remark | ImportColumn)[]
  /** More than its items, where the report lists only the first. */
  count: number
}
type ReportProps = PreviewProps & { applied: boolean }

export function changesIn(report: ImportReport): number {
  return report.created + report.updated
}

function tabsOf({ report, applied }: ReportProps): Tab[] {
  const tab = (
    name: Tab["name"],
    items: Tab["items"],
    count = items.length,
  ): Tab => ({ name, items, count })
  const columns = applied ? [] : [tab("columns", report.columns)]
  // Until the columns are settled, the rows would only mislead.
  if (report.questions[0]?.kind === "column") return columns
  return [
    tab(
      "updated",
      report.rows.filter((row) => row.product_id),
      report.updated,
    ),
    tab(
      "created",
      report.rows.filter((row) => !row.product_id),
      report.created,
    ),
    tab("skipped", report.skipped),
    tab("warnings", report.warnings),
    ...columns,
  ].filter(({ count }) => count > 0)
}

function Outcome({ report, applied }: ReportProps): ReactNode {
  const skipped = report.skipped.length
  return (
    <SectionCard>
      {applied ? (
        <Notice kind="success" message={t("products.imported")} />
      ) : changesIn(report) > 0 ? (
        <Notice kind="info" message={t("products.previewOnly")} />
      ) : (
        <Notice message={t("products.nothingToImport")} />
      )}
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
  )
}

function RemarkRow({ row, reason }: Remark): ReactNode {
  return (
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
  )
}

/** What a file does to the catalogue. It may have remarks on thousands of rows. */
export function ReportList(props: ReportProps): ReactNode {
  const { report, answers, applied, onAnswer } = props
  const [wanted, setWanted] = useState<Tab["name"]>()
  const [column, setColumn] = useState<ImportColumn>()
  const tabs = tabsOf(props)
  const shown = tabs.find(({ name }) => name === wanted) ?? tabs[0]
  const unlisted = shown ? shown.count - shown.items.length : 0

  const header = (
    <View className="gap-3 pb-1">
      {report.questions.length > 0 ? (
        <QuestionCard {...props} />
      ) : (
        <Outcome {...props} />
      )}
      {!applied && <FileSettings {...props} />}
      <ChoiceGroup
        label={t("products.show")}
        className="flex-row flex-wrap gap-x-2"
      >
        {tabs.map(({ name, count }) => (
          <Chip
            key={name}
            label={`${t(`products.${name}`)} (${displayCount(count)})`}
            chosen={name === shown?.name}
            onPress={() => setWanted(name)}
          />
        ))}
      </ChoiceGroup>
    </View>
  )

  return (
    <>
      <FlashList
        data={shown?.items}
        getItemType={() => shown?.name}
        renderItem={({ item }) =>
          "reason" in item ? (
            <RemarkRow {...item} />
          ) : "samples" in item ? (
            <ColumnRow column={item} onPress={() => setColumn(item)} />
          ) : (
            <PlannedRow planned={item} />
          )
        }
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        ListFooterComponent={
          unlisted > 0 ? (
            <Text variant="caption" className="pt-3 text-center">
              {t("products.andMore", { more: displayCount(unlisted) })}
            </Text>
          ) : null
        }
        contentContainerStyle={{ padding: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={DISMISS_ON_DRAG}
      />
      {column && (
        <ColumnSheet
          column={column}
          onChoose={(field) =>
            onAnswer(withColumns(answers, { [column.title]: field }))
          }
          onClose={() => setColumn(undefined)}
        />
      )}
    </>
  )
}
