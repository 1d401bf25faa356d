import type { Readable } from "node:stream"
import { limits } from "@chat-orders/common/rules/limits"
import { fromBufferPromise } from "yauzl"
import { tooManyRows, workbookTooLarge } from "./refusals"
import { LAST_SHEET_ROW } from "./table"

const MOST_UNPACKED_BYTES = 6 * limits.importBytes
const MOST_PARTS = 20_000
/** The reader fills a sheet's whole rectangle, however few cells are used. */
const MOST_CELLS = 100 * limits.importRows

/** A row's or a cell's address, and the slash if it holds nothing. */
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["'][^<>/]{0,200}(\/?)/g

function columnNumber(letters: string): number {
  let number = 0
  for (const letter of letters) number = number * 26 + letter.charCodeAt(0) - 64
  return number
}

/** How many cells a sheet's XML spans, found without building any of them. */
async function spanOf(xml: Readable): Promise<number> {
  let [lastRow, lastColumn, filledRows] = [0, 0, 0]
  let tail = ""
  for await (const chunk of xml.setEncoding("latin1")) {
    const text: string = tail + chunk
    const cut = Math.max(text.lastIndexOf("<"), text.length - 1000)
    tail = text.slice(cut)
    for (const found of text.slice(0, cut).matchAll(ADDRESS)) {
      const [, letters, digits, empty] = found
      const row = Number(digits)
      if (row > LAST_SHEET_ROW) throw workbookTooLarge()
      if (!letters || empty) continue
      if (row > lastRow) [lastRow, filledRows] = [row, filledRows + 1]
      lastColumn = Math.max(lastColumn, columnNumber(letters))
    }
    if (filledRows > limits.importRows + 1) throw tooManyRows()
  }
  return lastRow * lastColumn
}

/**
 * Refuses a small file that would fill the memory once read. The sizes that
 * the archive states are checked first, and yauzl holds each part to its own.
 */
export async function checkWorkbookSize(bytes: Buffer): Promise<void> {
  const zip = await fromBufferPromise(bytes)
  if (zip.entryCount > MOST_PARTS) throw workbookTooLarge()
  let [unpacked, cells] = [0, 0]
  for await (const part of zip.eachEntry()) {
    if (!/\.(xml|rels)$/.test(part.fileName)) continue
    unpacked += part.uncompressedSize
    if (unpacked > MOST_UNPACKED_BYTES) throw workbookTooLarge()
    cells += await spanOf(await zip.openReadStreamPromise(part))
    if (cells > MOST_CELLS) throw workbookTooLarge()
  }
}
