import type { Wording } from "@chat-orders/common/words/language"
import { type Cell, codeOf, isBlank, saysNothing, textOf } from "../cells"
import type { Mapping } from "../columns/mapping"
import type { Role } from "../columns/preset"
import type { SheetRow } from "../files/sheet"
import { skipReasons } from "../reasons"
import type { Column, Table } from "../table"
import { skipTotals } from "./totals"

/** A row by what its cells mean. What the file has no column for is undefined. */
export type Entry = {
  row: number
  cells: Cell[]
  family: string
  sku: string
  name: string
  options: string[] | undefined
  price: Cell | undefined
  sale_price: Cell | undefined
  stock: Cell | undefined
  extra_stock: Cell[] | undefined
  picture: string
  statuses: string[]
  /** Its count is one pool with other rows'. */
  pooled: boolean
  /** The row from which it took a name that it left blank. */
  follows: number | undefined
  /** Why it is no product. */
  skip: Wording | undefined
}

/** A row's cell for a role that has one column. */
export type CellOf = (row: { cells: Cell[] }, role: Role) => Cell | undefined

export function cellReader({ columns }: Mapping): CellOf {
  return ({ cells }, role) => {
    const column = columns.get(role)?.[0]
    return column && (cells[column.index] ?? "")
  }
}

/**
 * Whether an unquoted separator has pushed a row's cells out of their columns.
 * Some programs end every row but the header with a separator, which is harmless.
 */
function overflowTest({
  header,
  rows,
  sheet,
}: Table): (cells: Cell[]) => boolean {
  if (sheet !== null) return () => false
  const titled = header.titles.length
  const narrowest = rows.reduce(
    (least, { cells }) => Math.min(least, cells.length),
    Infinity,
  )
  return (cells) =>
    cells.length > titled &&
    (cells.length > narrowest || !cells.slice(titled).every(isBlank))
}

export function readEntries(table: Table, mapping: Mapping): Entry[] {
  const cellOf = cellReader(mapping)
  const overflows = overflowTest(table)
  const textsOf = ({ cells }: SheetRow, role: Role): string[] | undefined =>
    mapping.columns.get(role)?.map(({ index }) => textOf(cells[index]))
  const code = (row: SheetRow, role: Role): string => {
    const text = codeOf(cellOf(row, role))
    return saysNothing(text) ? "" : text
  }
  const [stockColumn] = mapping.columns.get("stock") ?? []

  function toEntry(row: SheetRow): Entry {
    const written = textsOf(row, "variant")
    const options = table.header.preset.joinedOptions
      ? written?.flatMap((option) => option.split(/ ?,(?!(?<=\d,)\d{3}\b) ?/))
      : written
    const entry: Entry = {
      row: row.row,
      cells: row.cells,
      family: code(row, "family"),
      sku:
        code(row, "sku") ||
        (options?.some(Boolean) ? "" : code(row, "family_sku")),
      name: textOf(cellOf(row, "name")),
      options,
      price: cellOf(row, "price"),
      sale_price: cellOf(row, "sale_price"),
      stock: cellOf(row, "stock"),
      extra_stock: mapping.columns
        .get("extra_stock")
        ?.map(({ index }) => row.cells[index] ?? ""),
      picture: textsOf(row, "image")?.find(Boolean) ?? "",
      statuses: textsOf(row, "active") ?? [],
      pooled: Boolean(stockColumn && row.merged?.includes(stockColumn.index)),
      follows: undefined,
      skip: undefined,
    }
    if (overflows(row.cells)) entry.skip = skipReasons.overflows
    return entry
  }
  const entries = table.rows.map(toEntry)
  skipTotals(entries)
  return entries
}

/** What stands before the option in a title such as "Stock size M". */
const BEFORE_OPTION =
  /^(ไซ[สซด]์|ขนาด|size|จำนวน|คงเหลือ|สต[็๊]อ[กค]|stock|qty|ราคา|price|\(.*\)|\s)+(?=.)/i

/** A row's filled cells in these columns, by the option that each title names. */
function byOption({ cells }: Entry, columns: Column[] = []): Map<string, Cell> {
  const filled = new Map<string, Cell>()
  for (const { index, title } of columns) {
    const cell = cells[index] ?? ""
    const option = title
      .replace(/ ?\((บาท|฿|THB)\)$/i, "")
      .replace(BEFORE_OPTION, "")
      .replace(/^\((.*)\)$/, "$1")
    if (!saysNothing(textOf(cell)))
      filled.set(filled.has(option) ? title : option, cell)
  }
  return filled
}

/** A row with a count or price under each of S, M and L is one product for each. */
export function eachVariant(entry: Entry, { columns }: Mapping): Entry[] {
  const counted = columns.get("variant_stock")
  const priced = columns.get("variant_price")
  if (entry.skip || (!counted && !priced)) return [entry]
  const [counts, prices] = [byOption(entry, counted), byOption(entry, priced)]
  const options = [...new Set([...counts.keys(), ...prices.keys()])]
  if (options.length === 0) return [entry]
  const sharesCount = options.length > 1 && !isBlank(entry.stock)
  return options.map((option) => ({
    ...entry,
    options: [...(entry.options ?? []), option],
    price: prices.get(option) ?? entry.price,
    stock: counts.get(option) ?? entry.stock,
    pooled: !counts.has(option) && (entry.pooled || sharesCount),
  }))
}
