import { onShelf } from "@chat-orders/common/rules/shelf"
import {
  type ImportColumn,
  importFields,
  type ImportReport,
  type ImportRow,
  type ImportValues,
} from "@chat-orders/common/schemas/product-import"
import type { Language } from "@chat-orders/common/words/language"
import type { Mapping } from "./columns/mapping"
import type { FreshProduct, Plan, Update } from "./plan"
import type { Remark } from "./reasons"
import type { Table } from "./table"

const ROWS_LISTED = 1000
const SAMPLES = 3
const SAMPLE_LENGTH = 60

/** How a file was understood, apart from what it does to the shop. */
export type Layout = Pick<
  ImportReport,
  "source" | "sheets" | "sheet" | "columns"
>

export function layoutOf(table: Table, mapping: Mapping): Layout {
  const read = [...mapping.columns.values()].flat()
  const columns = table.columns.map((column): ImportColumn => {
    const field = importFields.find((field) =>
      mapping.columns.get(field)?.includes(column),
    )
    return {
      title: column.title,
      field: field ?? null,
      supporting: !field && read.includes(column),
      samples: [...new Set(column.values)]
        .slice(0, SAMPLES)
        .map((value) => value.slice(0, SAMPLE_LENGTH)),
    }
  })
  const sheets = table.sheets.map(({ name }) => name)
  return {
    source: table.header.preset.source,
    sheets,
    sheet: table.sheet,
    columns,
  }
}

function valuesOf(product: ImportValues): ImportValues {
  const { sku, name, variant, price_minor, image_url, active, aliases, stock } =
    product
  return { sku, name, variant, price_minor, image_url, active, aliases, stock }
}

function newRow(product: FreshProduct): ImportRow {
  return { row: product.row, product_id: null, ...valuesOf(product), was: {} }
}

function changedRow({ row, stored, changes, delta }: Update): ImportRow {
  const stock = onShelf(stored)
  const before = valuesOf({ ...stored, stock })
  const after = valuesOf({ ...stored, ...changes, stock: stock + delta })
  const was = Object.entries(before).filter(
    ([field, value]) => value !== after[field as keyof ImportValues],
  )
  return { row, product_id: stored.id, ...after, was: Object.fromEntries(was) }
}

/** Renames come first, since the owner is asked to agree to them. */
function rowsOf({ created, updated }: Plan): ImportRow[] {
  const renames = ({ changes }: Update): number =>
    Number("name" in changes || "variant" in changes)
  return [
    ...updated
      .toSorted((a, b) => renames(b) - renames(a))
      .slice(0, ROWS_LISTED)
      .map(changedRow),
    ...created.slice(0, ROWS_LISTED).map(newRow),
  ]
}

export function reportOf(
  layout: Layout,
  plan: Plan,
  language: Language,
): ImportReport {
  const worded = (remarks: Remark[]): ImportReport["skipped"] =>
    remarks
      .map(({ row, reason }) => ({ row, reason: reason[language] }))
      .sort((a, b) => a.row - b.row)
  return {
    created: plan.created.length,
    updated: plan.updated.length,
    unchanged: plan.unchanged,
    skipped: worded(plan.skipped),
    warnings: worded(plan.warnings),
    without_stock: plan.without_stock,
    other_counts: plan.other_counts,
    ...layout,
    questions: plan.questions.map((question) => ({
      ...question,
      message: question.message[language],
    })),
    rows: rowsOf(plan),
  }
}
