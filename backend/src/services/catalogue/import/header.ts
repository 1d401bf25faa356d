import { type Cell, folded, textOf } from "./cells"
import {
  sheetTitles,
  shopifyTitles,
  type Titles,
  wooTitles,
} from "./column-titles"
import { rivalColumns } from "./refusals"

/** The header is looked for among this many rows from the top. */
export const HEADER_SEARCH_ROWS = 100

export type Source = "shopify" | "woocommerce" | "sheet"
export type SheetRow = { row: number; cells: Cell[] }

/** Each field's column. Several mean that their titles tie. */
type Columns = Map<string, number[]>

export type Header = SheetRow & { source: Source; columns: Columns }

function titleKey(title: string): string {
  return folded(title).replace(/[^\p{L}\p{M}\p{N}]/gu, "")
}

/** A title as written, then without its note: "Price (THB)", "ราคา/Price". */
function readingsOf(cell: Cell): string[] {
  const title = folded(textOf(cell).slice(0, 100))
  // "Price (cost)" must not be taken for the price.
  if (/cost|ทุน|wholesale|(?<!รวม|ค่า)ส่ง(?!ฟรี)|compare/.test(title)) return []
  return [
    title,
    title.replace(/[([].*[)\]]|\b(in )?(thb|baht)\b|บาท/g, ""),
    ...(/[ก-ฮ]/.test(title) ? [title.replace(/[a-z]/g, "")] : []),
  ].map(titleKey)
}

function columnFinder(titles: Titles): (readings: string[][]) => Columns {
  const known = new Map(
    Object.entries(titles).flatMap(([field, names]) =>
      names.map((name, rank) => [titleKey(name), { field, rank }] as const),
    ),
  )
  return (readings) => {
    const columns: Columns = new Map()
    const ranks = new Map<string, number>()
    readings.forEach((keys, column) => {
      const title = keys.map((key) => known.get(key)).find(Boolean)
      if (!title) return
      const best = ranks.get(title.field) ?? Infinity
      if (title.rank === best) columns.get(title.field)?.push(column)
      if (title.rank >= best) return
      ranks.set(title.field, title.rank)
      columns.set(title.field, [column])
    })
    return columns
  }
}

const shopifyColumns = columnFinder(shopifyTitles)
const wooColumns = columnFinder(wooTitles)
const sheetColumns = columnFinder(sheetTitles)

/** A shop's own sheet may have a Type too, but not with these values. */
function isWoo(columns: Columns, rows: SheetRow[]): boolean {
  const [type = -1] = columns.get("type") ?? []
  return (
    columns.has("saleStarts") ||
    (columns.has("inStock") && columns.has("published")) ||
    rows.some(({ cells }) =>
      /^(simple|variable|variation|grouped|external)\b/i.test(
        textOf(cells[type]),
      ),
    )
  )
}

function asHeader(candidate: SheetRow, rows: SheetRow[]): Header | undefined {
  const readings = candidate.cells.map(readingsOf)
  const shopify = shopifyColumns(readings)
  if (shopify.has("handle") && shopify.has("price")) {
    return { ...candidate, source: "shopify", columns: shopify }
  }
  const woo = wooColumns(readings)
  if (woo.has("price") && isWoo(woo, rows)) {
    return { ...candidate, source: "woocommerce", columns: woo }
  }
  const sheet = sheetColumns(readings)
  const priced = sheet.has("price") || sheet.has("salePrice")
  return priced && (sheet.has("name") || sheet.has("sku"))
    ? { ...candidate, source: "sheet", columns: sheet }
    : undefined
}

/** The row that names most columns, so that titles above it do no harm. */
export function findHeader(topRows: SheetRow[]): Header | undefined {
  return topRows
    .flatMap((candidate) => asHeader(candidate, topRows) ?? [])
    .sort((a, b) => b.columns.size - a.columns.size)[0]
}

/** Each field with its one column. Two equally good ones refuse the file. */
export function settleColumns(header: Header): [string, number][] {
  return [...header.columns].map(([field, [column = 0, rival]]) => {
    if (rival === undefined) return [field, column]
    const { row, cells } = header
    throw rivalColumns(row, textOf(cells[column]), textOf(cells[rival]))
  })
}
