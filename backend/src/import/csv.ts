import { pipeline } from "node:stream/promises"
import { setImmediate } from "node:timers/promises"
import { CsvError, type Options, parse } from "csv-parse"
import { parse as parseAtOnce } from "csv-parse/sync"
import {
  findHeader,
  type Header,
  HEADER_SEARCH_ROWS,
  type SheetRow,
} from "./header"
import { noHeader, strayQuote, wrongFormat } from "./refusals"
import { Table } from "./table"

const SEPARATORS = [",", ";", "\t", "|"]
const CHUNK_BYTES = 256 * 1024

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes)
  } catch {
    throw wrongFormat()
  }
}

function csvOptions(delimiter: string, take: (row: SheetRow) => void): Options {
  return {
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    trim: true,
    on_record: (cells, { records, empty_lines }) => {
      take({ row: records + empty_lines, cells })
      return null
    },
  }
}

/** The separator is the one under which the top of the file has a header. */
function findLayout(csv: Buffer): { delimiter: string; header: Header } {
  for (const delimiter of SEPARATORS) {
    const rows: SheetRow[] = []
    parseAtOnce(csv.subarray(0, CHUNK_BYTES), {
      ...csvOptions(delimiter, (row) => rows.push(row)),
      skip_records_with_error: true,
      to: HEADER_SEARCH_ROWS,
    })
    const header = findHeader(rows)
    if (header) return { delimiter, header }
  }
  throw noHeader()
}

/** Pauses between chunks, so that other requests are served meanwhile. */
async function* inChunks(csv: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < csv.length; start += CHUNK_BYTES) {
    yield csv.subarray(start, start + CHUNK_BYTES)
    await setImmediate()
  }
}

export async function readCsv(bytes: Buffer): Promise<Table> {
  const csv = Buffer.from(decode(bytes))
  const { delimiter, header } = findLayout(csv)
  const table = new Table(header)
  const parser = parse(csvOptions(delimiter, (row) => table.add(row)))
  try {
    await pipeline(inChunks(csv), parser.resume())
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw strayQuote(parser.info.records + parser.info.empty_lines + 1)
  }
  return table
}
