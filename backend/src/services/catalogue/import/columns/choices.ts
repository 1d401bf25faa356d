// What the owner says that columns mean, now and in an earlier import.
import {
  type ColumnChoices,
  type ImportField,
  repeatableFields,
} from "@chat-orders/common/schemas/product-import"
import { sha256 } from "../../../../lib/secrets"
import { folded } from "../cells"
import { noSuchColumn, rivalColumns } from "../refusals"
import type { Column, Table } from "../table"
import { titleOf } from "./titles"

export type Choices = Map<Column, ImportField | null>

function isSingle(field: ImportField | null): boolean {
  return field !== null && !repeatableFields.includes(field)
}

/** Those `given` now, and the `remembered` ones that they leave standing. */
export function settleChoices(
  { columns }: Table,
  given: ColumnChoices,
  remembered: ColumnChoices,
): Choices {
  const choices: Choices = new Map()
  const holderOf = (field: ImportField | null): Column | undefined =>
    isSingle(field)
      ? columns.find((column) => choices.get(column) === field)
      : undefined

  for (const [written, field] of Object.entries(given)) {
    const title = folded(titleOf(written))
    const column = columns.find(
      (column) => column.title === written || folded(column.title) === title,
    )
    if (!column) throw noSuchColumn(titleOf(written))
    const rival = holderOf(field)
    if (rival) throw rivalColumns(rival.title, column.title)
    choices.set(column, field)
  }
  for (const column of columns) {
    const field = remembered[memoryKey(column)]
    if (field === undefined || choices.has(column)) continue
    choices.set(column, holderOf(field) ? null : field)
  }
  return choices
}

function memoryKey({ title }: Column): string {
  return sha256(folded(title))
}

export function toRemember(choices: Choices): ColumnChoices {
  return Object.fromEntries(
    [...choices].map(([column, field]) => [memoryKey(column), field]),
  )
}

/** The same for files with the same titles in any order. Undefined with none. */
export function titlesHash({ header }: Table): string | undefined {
  const titles = header.titles.filter(Boolean).map(folded).sort()
  return titles.length > 0 ? sha256(titles.join("\n")) : undefined
}
