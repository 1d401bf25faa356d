import { pipeline } from "node:stream/promises"
import { setImmediate } from "node:timers/promises"
import { CsvError, type Options, Parser } from "csv-parse"
import { parse } from "csv-parse/sync"
import { isBlank } from "../cells"
import {
  rowTooLong,
  strayQuote,
  tooManyCells,
  tooManyRows,
  wrongFormat,
} from "../refusals"
import {
  LAST_SHEET_ROW,
  MOST_CELLS,
  MOST_ROWS,
  type Sheet,
  type SheetRow,
  TOP_ROWS,
} from "./sheet"

const SEPARATORS = [",", ";", "\t", "|"]
const CHUNK_BYTES = 128 * 1024
const MOST_ROW_BYTES = 2 * 1024 * 1024

const AS_PEOPLE_SAVE: Options = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
}

/** Numbers rows as they are parsed; `on_record` would double the time. */
class RowParser extends Parser {
  readonly rows: SheetRow[] = []
  cells = 0

  constructor(
    delimiter: string,
    private readonly rowsAbove: number,
  ) {
    super({ ...AS_PEOPLE_SAVE, delimiter })
  }

  get row(): number {
    return this.rowsAbove + this.info.records + this.info.empty_lines
  }

  override push(cells: string[] | null): boolean {
    if (!cells) return super.push(null)
    if (cells.every(isBlank)) return true
    // A copy has none of the spare room of an array that grew.
    this.rows.push({ row: this.row, cells: cells.slice() })
    this.cells += cells.length
    return true
  }
}

async function readRows(csv: Buffer, parser: RowParser): Promise<SheetRow[]> {
  // It pauses between chunks for other requests' sake.
  async function* chunks(): AsyncGenerator<Buffer> {
    let rowStart = 0
    for (let at = 0; at < csv.length; at += CHUNK_BYTES) {
      const before = parser.row
      yield csv.subarray(at, at + CHUNK_BYTES)
      await setImmediate()
      if (parser.row > before) rowStart = at
      if (at - rowStart > MOST_ROW_BYTES) throw rowTooLong(parser.row + 1)
      const ragged = parser.info.invalid_field_length
      const rows = Math.max(ragged, parser.rows.length)
      if (parser.row > LAST_SHEET_ROW || rows > MOST_ROWS) throw tooManyRows()
      if (parser.cells > MOST_CELLS) throw tooManyCells()
    }
  }

  try {
    await pipeline(chunks, parser.resume())
  } catch (error) {
    throw error instanceof CsvError ? strayQuote(parser.row + 1) : error
  }
  return parser.rows
}

function splitBy(delimiter: string, csv: Buffer): Sheet {
  const top: (SheetRow & { end: number })[] = []
  parse(csv.subarray(0, CHUNK_BYTES), {
    ...AS_PEOPLE_SAVE,
    delimiter,
    skip_records_with_error: true,
    to: TOP_ROWS,
    on_record: (cells, { records, empty_lines, bytes }) => {
      top.push({ row: records + empty_lines, cells, end: bytes })
      return null
    },
  })
  return {
    name: null,
    top: top.filter(({ cells }) => !cells.every(isBlank)),
    // csv-parse is slow on rows that are not as wide as its first, so it never
    // sees a title above the header.
    rowsFrom(first) {
      const { row = 0, end = 0 } = top.findLast(({ row }) => row < first) ?? {}
      return readRows(csv.subarray(end), new RowParser(delimiter, row))
    },
  }
}

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes)
  } catch {
    throw wrongFormat()
  }
}

/** The file under each separator. The right one is that which shows a header. */
export function openCsv(bytes: Buffer): Sheet[] {
  const csv = Buffer.from(decode(bytes))
  return SEPARATORS.map((separator) => splitBy(separator, csv))
}
