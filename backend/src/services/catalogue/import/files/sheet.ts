import { limits } from "@chat-orders/common/rules/limits"
import type { Cell } from "../cells"

/** The header is looked for among this many rows from the top. */
export const TOP_ROWS = 100
export const MOST_ROWS = limits.importRows + TOP_ROWS
export const MOST_CELLS = 100 * limits.importRows
/** No spreadsheet has a row below this, not even an empty one. */
export const LAST_SHEET_ROW = 1_048_576

export type SheetRow = {
  /** As a spreadsheet numbers it. */
  row: number
  cells: Cell[]
  /** The columns in which its cell is merged with another row's. */
  merged?: number[]
}

/** A workbook's sheet, or a CSV file as one separator splits it. */
export type Sheet = {
  /** Null in a CSV file. */
  name: string | null
  top: SheetRow[]
  /** The filled rows from that one on. */
  rowsFrom: (row: number) => Promise<SheetRow[]>
}
