import { type Cell, isBlank } from "../cells"
import { tooManyRows, workbookTooLarge } from "../refusals"
import { type Archive, type Attributes, unescapeXml } from "./archive"
import { MOST_CELLS, MOST_ROWS, type SheetRow } from "./sheet"

/** A number as its format shows it. */
export type Display = (number: number) => Cell

/** What a workbook's sheets share. A cell names its string and style by index. */
export type Book = {
  archive: Archive
  strings: string[]
  displays: (Display | undefined)[]
}

/** What a spreadsheet shows for a formula that was saved without its result. */
const NOT_CALCULATED = "#VALUE!"

/** Gathers a cell's value or its runs of text, but not their phonetic guides. */
export class CellText {
  private gathered = ""
  private reading = false
  private phonetic = false

  readonly open = (tag: string): void => {
    this.phonetic ||= tag === "rPh"
    this.reading = !this.phonetic && (tag === "v" || tag === "t")
  }

  readonly text = (text: string): void => {
    if (this.reading) this.gathered += text
  }

  close(tag: string): void {
    this.phonetic &&= tag !== "rPh"
    this.reading = false
  }

  take(): string {
    const text = this.gathered
    this.gathered = ""
    if (!/[&_]/.test(text)) return text
    return unescapeXml(text).replace(/_x([\dA-F]{4})_/g, (_, code: string) =>
      String.fromCharCode(parseInt(code, 16)),
    )
  }
}

function valueOf(
  text: string,
  { t: type = "n", s: style }: Attributes,
  book: Book,
): Cell {
  if (text === "") return ""
  if (type === "s") return book.strings[Number(text)] ?? ""
  if (type === "b") return text === "1" ? "TRUE" : "FALSE"
  const number = type === "n" ? Number(text) : NaN
  if (!Number.isFinite(number)) return text
  return book.displays[Number(style ?? 0)]?.(number) ?? number
}

/** From 0, of an address such as "AB12". */
function columnOf(address: string): number {
  let column = 0
  for (let at = 0; address.charCodeAt(at) > 64; at++) {
    column = column * 26 + address.charCodeAt(at) - 64
  }
  return column - 1
}

/** A sheet's filled rows, held to the limits as they grow. */
class Grid {
  readonly rows = new Map<number, SheetRow>()
  private size = 0
  private last?: SheetRow

  set(row: number, column: number, cell: Cell): void {
    const { cells } = this.rows.get(row) ?? this.start(row)
    this.spend(column + 1 - cells.length)
    while (cells.length < column) cells.push("")
    cells[column] = cell
  }

  /** A merged cell's value stands in each of its rows. */
  merge(range: string): void {
    const [top = 0, bottom = 0] = range.match(/\d+/g)?.map(Number) ?? []
    const column = columnOf(range)
    const cell = this.rows.get(top)?.cells[column] ?? ""
    if (bottom <= top || isBlank(cell)) return
    this.spend(bottom - top)
    for (let row = top; row <= bottom; row++) {
      const spanned = this.rows.get(row)
      if (!spanned) continue
      this.set(row, column, cell)
      ;(spanned.merged ??= []).push(column)
    }
  }

  private start(row: number): SheetRow {
    if (this.rows.size === MOST_ROWS) throw tooManyRows()
    // A copy has none of the spare room of an array that grew.
    if (this.last) this.last.cells = this.last.cells.slice()
    this.last = { row, cells: [] }
    this.rows.set(row, this.last)
    return this.last
  }

  private spend(cells: number): void {
    this.size += Math.max(cells, 1)
    if (this.size > MOST_CELLS) throw workbookTooLarge()
  }
}

/** With `most`, only that many rows, and merged cells are left as they are. */
export async function readWorksheet(
  book: Book,
  path: string,
  most?: number,
): Promise<SheetRow[]> {
  const grid = new Grid()
  const content = new CellText()
  let [row, column] = [0, -1]
  let cell: Attributes = {}
  let formula = false
  await book.archive(path, {
    open(tag, attributes) {
      content.open(tag)
      if (tag === "c") {
        cell = attributes()
        column = cell.r ? columnOf(cell.r) : column + 1
        formula = false
      } else if (tag === "row") {
        row = Number(attributes().r) || row + 1
        column = -1
      } else if (tag === "f") formula = cell.t !== "str"
      else if (tag === "mergeCell" && !most) grid.merge(attributes().ref ?? "")
    },
    text: content.text,
    close(tag) {
      content.close(tag)
      if (tag !== "c") return
      const value = valueOf(content.take(), cell, book)
      if (!isBlank(value)) grid.set(row, column, value)
      else if (formula) grid.set(row, column, NOT_CALCULATED)
    },
    done: () => grid.rows.size > (most ?? Infinity),
  })
  return [...grid.rows.values()].slice(0, most)
}
