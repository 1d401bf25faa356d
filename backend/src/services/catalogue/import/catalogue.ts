import { setImmediate } from "node:timers/promises"
import { limits } from "@chat-orders/common/rules/limits"
import type { Currency } from "@chat-orders/common/rules/money"
import type { DateTime } from "luxon"
import { type Cell, folded, isBlank, textOf } from "./cells"
import type { Choices } from "./columns/choices"
import { mapColumns, type Mapping } from "./columns/mapping"
import { isNumeric } from "./columns/values"
import { type Question, repeatsQuestion, variantQuestion } from "./questions"
import { type Remark, skipReasons, warningReasons } from "./reasons"
import { tooManyRows } from "./refusals"
import { cellReader, eachVariant, readEntries } from "./rows/entries"
import { inheritance } from "./rows/inheritance"
import { type Listing, toListing } from "./rows/listing"
import { numberReader } from "./rows/numbers"
import { saleClock } from "./rows/sale-dates"
import type { Column, Table } from "./table"

/** Every filled row below the header is either a listing or skipped. */
export type Catalogue = {
  mapping: Mapping
  listings: Listing[]
  skipped: Remark[]
  warnings: Remark[]
  questions: Question[]
}

export type ReadingOptions = {
  currency: Currency
  /** In the shop's time zone, in which sales start and end. */
  now: DateTime
  choices: Choices
  skip_repeats?: boolean
}

/** A row, and an earlier one that it looks like. */
type Twins = [first: Listing, later: Listing]

const ROWS_BETWEEN_PAUSES = 2000
const TWINS_COMPARED = 200

async function readRows(
  table: Table,
  mapping: Mapping,
  { currency, now }: ReadingOptions,
): Promise<Pick<Catalogue, "listings" | "skipped">> {
  const { preset } = table.header
  const cellOf = cellReader(mapping)
  const entries = readEntries(table, mapping)
  inheritance[preset.inherits](entries, cellOf)
  const numbers = numberReader(entries, currency, preset)
  const context = { preset, cellOf, numbers, currency, hasCome: saleClock(now) }
  const listings: Listing[] = []
  const skipped: Remark[] = []
  for (const [index, entry] of entries.entries()) {
    if (index % ROWS_BETWEEN_PAUSES === 0) await setImmediate()
    for (const variant of eachVariant(entry, mapping)) {
      const reading = toListing(variant, context)
      if (!("reason" in reading)) listings.push(reading)
      else if (skipped.at(-1)?.row !== reading.row) skipped.push(reading)
    }
    if (listings.length > limits.importRows) throw tooManyRows()
  }
  return { listings, skipped }
}

function twinsBy(
  listings: Listing[],
  keyOf: (listing: Listing) => string,
): Twins[] {
  const firsts = new Map<string, Listing>()
  const twins: Twins[] = []
  for (const listing of listings) {
    const key = keyOf(listing)
    const first = firsts.get(key)
    if (first) twins.push([first, listing])
    else if (key) firsts.set(key, listing)
  }
  return twins
}

/** Those of the columns in which twins differ. */
function tellingApart(
  twins: Twins[],
  columns: Column[],
  table: Table,
): Column[] {
  if (twins.length === 0) return []
  const rows = new Map<number, Cell[]>(
    table.rows.map(({ row, cells }) => [row, cells]),
  )
  return columns.filter(({ index }) =>
    twins.slice(0, TWINS_COMPARED).some((pair) => {
      const [a, b] = pair.map(({ row }) => textOf(rows.get(row)?.[index]))
      return a !== b
    }),
  )
}

/** A row with figures but no name may be a variant, under an unknown title. */
function askAboutNameless(
  rows: Table["rows"],
  mapping: Mapping,
  unknown: Column[],
): Question | undefined {
  const cellOf = cellReader(mapping)
  for (const [at, row] of rows.entries()) {
    const above = rows[at - 1]
    if (!above || !isBlank(cellOf(row, "name"))) continue
    const name = textOf(cellOf(above, "name"))
    if (!name || [cellOf(row, "price"), cellOf(row, "stock")].every(isBlank))
      continue
    const columns = unknown.filter(({ index }) => {
      const own = textOf(row.cells[index])
      return own && own !== textOf(above.cells[index])
    })
    if (columns.length > 0) return variantQuestion({ name }, columns)
  }
  return undefined
}

/** What a table says of products, before it is compared with the shop's. */
export async function readCatalogue(
  table: Table,
  options: ReadingOptions,
): Promise<Catalogue> {
  const mapping = mapColumns(table, options.choices, options.currency)
  const { listings: all, skipped } = await readRows(table, mapping, options)
  const questions = [...mapping.questions]
  const unknown = mapping.spare.filter(
    ({ meaning }) => !meaning || meaning === "name",
  )

  const repeats = twinsBy(all, ({ import_key }) => import_key)
  for (const [first, { row }] of repeats) {
    skipped.push({ row, reason: skipReasons.repeats(first.row) })
  }
  const repeated = new Set(repeats.map(([, later]) => later))
  const listings = all.filter((listing) => !repeated.has(listing))
  const isOwn = table.header.preset.source === "sheet"

  if (repeats[0] && !options.skip_repeats) {
    const [first, later] = repeats[0]
    const worded = mapping.spare.filter(
      (column) => unknown.includes(column) || !isNumeric(column),
    )
    const columns = tellingApart(repeats, worded, table)
    questions.push(repeatsQuestion(first, later.row, repeats.length, columns))
  } else if (isOwn && unknown.length > 0) {
    // They come in apart, but staff might not be able to tell which is which.
    const namesakes = twinsBy(listings, ({ name }) => name)
    const alike = namesakes.some(([a, b]) => a.variant === b.variant)
    const possible = unknown.filter(
      (column) => alike || (!column.meaning && !isNumeric(column)),
    )
    const columns = tellingApart(namesakes, possible, table)
    const totals = new Set(
      skipped
        .filter(({ reason }) => reason === skipReasons.total)
        .map(({ row }) => row),
    )
    const question =
      namesakes[0] && columns.length > 0
        ? variantQuestion(namesakes[0][0], columns)
        : askAboutNameless(
            table.rows.filter(({ row }) => !totals.has(row)),
            mapping,
            unknown,
          )
    if (question) questions.push(question)
  }

  // In a shop's own sheet, one SKU under two names is likely a slip.
  for (const [first, later] of isOwn
    ? twinsBy(listings, ({ sku }) => folded(sku))
    : []) {
    if (first.name !== later.name)
      later.warnings.push(warningReasons.sharedSku(first.row))
  }
  const warnings = table.sheets
    .filter(({ name, products }) => products && name !== table.sheet)
    .map(({ name }) => ({
      row: table.header.row,
      reason: warningReasons.otherSheet(table.sheet ?? "", name),
    }))
  return { mapping, listings, skipped, warnings, questions }
}
