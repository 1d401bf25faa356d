// Unlike its Node build, this one unpacks by the directory that was checked.
import readSheets, { type Row, type Sheet } from "read-excel-file/universal"
import { Refusal } from "../../../lib/refusal"
import type { Cell } from "./cells"
import { findHeader, HEADER_SEARCH_ROWS, type SheetRow } from "./header"
import { warningReasons } from "./reasons"
import { noHeader, wrongFormat } from "./refusals"
import { Table } from "./table"
import { checkWorkbookSize } from "./workbook-size"

/** An .xlsx file is a zip archive, whatever its name. */
export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString("latin1", 0, 4) === "PK\x03\x04"
}

function toCell(value: Row[number]): Cell {
  if (typeof value === "number") return value
  // Sheets have no time zone; the reader gives their clock time as UTC.
  if (value instanceof Date) {
    return (value.toJSON() ?? "").replace(/T00:00:00.*|\..*/, "")
  }
  return String(value ?? "")
}

function toSheetRow(values: Row, index: number): SheetRow {
  return { row: index + 1, cells: values.map(toCell) }
}

async function unpack(bytes: Buffer): Promise<Sheet[]> {
  try {
    await checkWorkbookSize(bytes)
    return await readSheets(bytes)
  } catch (error) {
    throw error instanceof Refusal ? error : wrongFormat()
  }
}

/** Reads the first sheet that lists products, and names any others that do. */
export async function readWorkbook(bytes: Buffer): Promise<Table> {
  const [first, ...others] = (await unpack(bytes)).flatMap((sheet) => {
    const top = sheet.data.slice(0, HEADER_SEARCH_ROWS).map(toSheetRow)
    const header = findHeader(top)
    return header ? [{ ...sheet, header }] : []
  })
  if (!first) throw noHeader()
  const table = new Table(first.header)
  first.data.forEach((values, index) => table.add(toSheetRow(values, index)))
  for (const other of others) {
    table.warnings.push({
      row: first.header.row,
      reason: warningReasons.otherSheet(first.sheet, other.sheet),
    })
  }
  return table
}
