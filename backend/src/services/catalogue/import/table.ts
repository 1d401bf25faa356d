import { limits } from "@chat-orders/common/rules/limits"
import { type Cell, isBlank } from "./cells"
import { type Header, settleColumns, type SheetRow } from "./header"
import type { Remark } from "./reasons"
import { tooManyRows } from "./refusals"

/** No spreadsheet has a row below this, not even an empty one. */
export const LAST_SHEET_ROW = 1_048_576

/** Longer than any value that is stored, so a cut cell still fails its limit. */
const KEPT_LENGTH = 2 * limits.urlLength

/** A row's cells by field. A field is absent when the file has no column. */
export type Entry<Field extends string = string> = {
  /** As a spreadsheet numbers it. */
  row: number
  cells: Partial<Record<Field, Cell>>
  /** How many cells the row has; Infinity if one past the header is filled. */
  width: number
}

/** The rows below a header, kept only as far as their columns are read. */
export class Table {
  readonly entries: Entry[] = []
  readonly warnings: Remark[] = []
  private readonly columns: [string, number][]
  private narrowest = Number.MAX_VALUE

  constructor(readonly header: Header) {
    this.columns = settleColumns(header)
  }

  add({ row, cells }: SheetRow): void {
    if (row <= this.header.row || cells.every(isBlank)) return
    if (this.entries.length === limits.importRows) throw tooManyRows()
    const picked: Entry["cells"] = {}
    for (const [field, column] of this.columns) {
      const cell = cells[column] ?? ""
      picked[field] =
        typeof cell === "string" ? cell.slice(0, KEPT_LENGTH) : cell
    }
    const spills = !cells.slice(this.header.cells.length).every(isBlank)
    const width = spills ? Infinity : cells.length
    this.narrowest = Math.min(this.narrowest, width)
    this.entries.push({ row, cells: picked, width })
  }

  /**
   * Whether an unquoted separator has pushed cells out of their columns. Some
   * programs end every row but the header with a separator, which is harmless.
   */
  overflows({ width }: Entry): boolean {
    return width > Math.max(this.header.cells.length, this.narrowest)
  }
}
