import { limits } from "@chat-orders/common/rules/limits"
import { folded, isBlank, textOf } from "./cells"
import {
  findHeader,
  type Header,
  laterHeader,
  MOST_COLUMNS,
} from "./columns/header"
import type { Meaning } from "./columns/preset"
import { openCsv } from "./files/csv"
import type { Sheet, SheetRow } from "./files/sheet"
import { isWorkbook, openWorkbook } from "./files/workbook"
import * as refusals from "./refusals"

export type Column = {
  index: number
  /** Unique in its table: a missing or repeated one gains the column's letter. */
  title: string
  meaning?: Meaning
  rank: number
  /** Its first filled cells. */
  values: string[]
}

export type Table = {
  header: Header
  columns: Column[]
  /** The filled rows below the header. */
  rows: SheetRow[]
  /** Null for a CSV file. */
  sheet: string | null
  /** The workbook's sheets that hold a table, and those that surely list products. */
  sheets: { name: string; products: boolean }[]
}

const VALUES_KEPT = 100

type Headed = { sheet: Sheet; header: Header }

function letterOf(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26))
  return index < 26 ? letter : letterOf(Math.floor(index / 26) - 1) + letter
}

function columnsOf({ titles, recognised }: Header, rows: SheetRow[]): Column[] {
  const values = titles.map((): string[] => [])
  for (const { cells } of rows) {
    for (let at = 0; at < Math.min(cells.length, MOST_COLUMNS); at++) {
      const kept = (values[at] ??= [])
      if (kept.length < VALUES_KEPT && !isBlank(cells[at]))
        kept.push(textOf(cells[at]))
    }
  }
  const keys = titles.map(folded)
  return values.flatMap((values, index) => {
    const [written, letter] = [titles[index], letterOf(index)]
    if (!written && values.length === 0) return []
    const unique = written && keys.indexOf(folded(written)) === index
    const title = unique ? written : `${written ?? ""} (${letter})`.trim()
    return { index, title, rank: 0, ...recognised[index], values }
  })
}

/** A marketplace's products start at the first id, or else the first price. */
function withoutInstructions(
  { preset, recognised }: Header,
  rows: SheetRow[],
): SheetRow[] {
  const column = ["family", "price"]
    .map((wanted) => recognised.findIndex((found) => found?.meaning === wanted))
    .find((index) => index >= 0)
  if (!preset.instructions || column === undefined) return rows
  const start = rows.findIndex(({ cells }) =>
    /^[^\p{L}\d]*\d[\d.,E+ ]*"?$/iu.test(textOf(cells[column])),
  )
  return rows.slice(Math.max(start, 0))
}

/** Where names and their figures come a second time, under the same titles. */
function tableBeside(
  { titles }: Header,
  columns: Column[],
): Column | undefined {
  const filled = columns.filter(({ values }) => values.length > 0)
  const again = ({ index }: Column): Column | undefined =>
    filled.find(
      (other) => other.index > index && titles[other.index] === titles[index],
    )
  const name = filled.find(({ meaning }) => meaning === "name")
  const second = name && again(name)
  if (!second) return undefined
  const between = filled.filter(
    ({ index }) => index > name.index && index < second.index,
  )
  return between.some((column) => column.meaning && again(column))
    ? second
    : undefined
}

function listsProducts({ score, recognised }: Header): boolean {
  return (
    score > 0 && !recognised.some((found) => found?.meaning === "order_number")
  )
}

function chooseSheet(
  headed: Headed[],
  name?: string | null,
): Headed | undefined {
  if (!name)
    return headed.find(({ header }) => listsProducts(header)) ?? headed[0]
  const named = headed.find(({ sheet }) => sheet.name === name)
  if (!named) throw refusals.noSuchSheet(name)
  return named
}

function chooseSeparator(headed: Headed[]): Headed | undefined {
  return headed.toSorted(
    ({ header: a }, { header: b }) =>
      b.score - a.score || b.titles.length - a.titles.length,
  )[0]
}

/** Finds the table of products in a file, or throws a `Refusal`. */
export async function readTable(
  bytes: Buffer,
  sheetName?: string | null,
): Promise<Table> {
  const workbook = isWorkbook(bytes)
  const headed = (
    workbook ? await openWorkbook(bytes) : openCsv(bytes)
  ).flatMap((sheet) => {
    const header = findHeader(sheet.top)
    return header ? { sheet, header } : []
  })
  const chosen = workbook
    ? chooseSheet(headed, sheetName)
    : chooseSeparator(headed)
  if (!chosen) throw refusals.noHeader()

  const { sheet, header } = chosen
  const below = (await sheet.rowsFrom(header.row)).filter((row) => {
    if (row.row <= header.row) return false
    const later = laterHeader(row, header)
    if (later === "other") throw refusals.secondTable(row.row)
    return !later
  })
  const rows = withoutInstructions(header, below)
  if (rows.length === 0) throw refusals.noRows(header.row)
  if (rows.length > limits.importRows) throw refusals.tooManyRows()
  const columns = columnsOf(header, rows)
  const orders = columns.find(({ meaning }) => meaning === "order_number")
  if (orders) throw refusals.listsOrders(orders.title)
  const beside = tableBeside(header, columns)
  if (beside) throw refusals.tableBeside(letterOf(beside.index))
  const sheets = headed.flatMap(({ sheet: { name }, header }) =>
    name === null ? [] : { name, products: listsProducts(header) },
  )
  return { header, columns, rows, sheet: sheet.name, sheets }
}
