import { pipeline } from "node:stream/promises"
import { setImmediate } from "node:timers/promises"
import { limits } from "@chat-orders/common/rules/limits"
import { CsvError, type Options, Parser } from "csv-parse"
import { parse } from "csv-parse/sync"
import {
  findHeader,
  type Header,
  HEADER_SEARCH_ROWS,
  type SheetRow,
} from "./header"
import {
  noHeader,
  rowTooLong,
  strayQuote,
  tooManyRows,
  wrongFormat,
} from "./refusals"
import { LAST_SHEET_ROW, Table } from "./table"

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

/** `start` is the header's first byte, and `above` the rows before that. */
type Layout = {
  delimiter: string
  header: Header
  start: number
  above: number
}

/** Numbers rows as they are parsed; `on_record` would double the time. */
class RowParser extends Parser {
  readonly parsed: SheetRow[] = []

  constructor(private readonly layout: Layout) {
    super({ ...AS_PEOPLE_SAVE, delimiter: layout.delimiter })
  }

  get row(): number {
    return this.layout.above + this.info.records + this.info.empty_lines
  }

  override push(cells: string[] | null): boolean {
    if (!cells) return super.push(null)
    this.parsed.push({ row: this.row, cells })
    return true
  }
}

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes)
  } catch {
    throw wrongFormat()
  }
}

/** The separator is the one under which the top of the file has a header. */
function findLayout(csv: Buffer): Layout {
  for (const delimiter of SEPARATORS) {
    const rows: (SheetRow & { end: number })[] = []
    parse(csv.subarray(0, CHUNK_BYTES), {
      ...AS_PEOPLE_SAVE,
      delimiter,
      skip_records_with_error: true,
      to: HEADER_SEARCH_ROWS,
      on_record: (cells, { records, empty_lines, bytes }) => {
        rows.push({ row: records + empty_lines, cells, end: bytes })
        return null
      },
    })
    const header = findHeader(rows)
    if (!header) continue
    const title = rows.findLast(({ row }) => row < header.row)
    return { delimiter, header, start: title?.end ?? 0, above: title?.row ?? 0 }
  }
  throw noHeader()
}

export async function readCsv(bytes: Buffer): Promise<Table> {
  const csv = Buffer.from(decode(bytes))
  const layout = findLayout(csv)
  const table = new Table(layout.header)
  const parser = new RowParser(layout)
  const collect = (): void =>
    parser.parsed.splice(0).forEach((row) => table.add(row))

  // csv-parse is slow on rows that are not as wide as its first, so it starts
  // at the header. It pauses between chunks for other requests' sake.
  async function* chunks(): AsyncGenerator<Buffer> {
    let rowStart = layout.start
    for (let at = layout.start; at < csv.length; at += CHUNK_BYTES) {
      const before = parser.row
      yield csv.subarray(at, at + CHUNK_BYTES)
      await setImmediate()
      collect()
      if (parser.row > before) rowStart = at
      if (at - rowStart > MOST_ROW_BYTES) throw rowTooLong(parser.row + 1)
      const ragged = parser.info.invalid_field_length
      if (parser.row > LAST_SHEET_ROW || ragged > limits.importRows) {
        throw tooManyRows()
      }
    }
  }

  try {
    await pipeline(chunks, parser.resume())
  } catch (error) {
    throw error instanceof CsvError ? strayQuote(parser.row + 1) : error
  }
  collect()
  return table
}
