import {
  type ColumnChoices,
  type ImportColumn,
  type ImportReport,
  repeatableFields,
} from "@chat-orders/common/schemas/product-import"
import { t } from "@/lib/i18n"
import type { ImportAnswers } from "@/services/catalogue"

/** What every part of the preview shows, and how it asks for another reading. */
export type PreviewProps = {
  report: ImportReport
  answers: ImportAnswers
  onAnswer: (answers: ImportAnswers) => void
}

/**
 * A column takes its field from any that had it. The rows may now be others,
 * so what the owner agreed to about them is asked again.
 */
export function withColumns(
  { columns = {}, rename, skip_repeats, ...kept }: ImportAnswers,
  chosen: ColumnChoices,
): ImportAnswers {
  const taken = Object.values(chosen).filter(
    (field) => field && !repeatableFields.includes(field),
  )
  const standing = Object.entries(columns).map(([title, field]) => [
    title,
    taken.includes(field) ? null : field,
  ])
  return { ...kept, columns: { ...Object.fromEntries(standing), ...chosen } }
}

export function samplesOf(column: ImportColumn | undefined): string {
  return column?.samples.join(" · ") || t("products.emptyColumn")
}
