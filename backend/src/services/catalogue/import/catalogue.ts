import { setImmediate } from "node:timers/promises"
import { currencies, type Currency } from "@chat-orders/common/rules/money"
import type { DateTime } from "luxon"
import { folded, textOf } from "./cells"
import { readCsv } from "./csv"
import type { Header } from "./header"
import { type Listing, type Reading, toListing } from "./listing"
import { numberReader } from "./numbers"
import { sheetReader } from "./plain-sheet"
import { type Remark, skipReasons, warningReasons } from "./reasons"
import { noRows, otherCurrency } from "./refusals"
import { shopifyReader } from "./shopify"
import type { Entry, Table } from "./table"
import { wooReader } from "./woocommerce"
import { isWorkbook, readWorkbook } from "./workbook"

/** Every filled row below the header is either a listing or skipped. */
export type Catalogue = {
  listings: Listing[]
  skipped: Remark[]
  warnings: Remark[]
}

/** `now` is in the shop's time zone, in which sales start and end. */
export type ReadingContext = { currency: Currency; now: DateTime }

const ROWS_BETWEEN_PAUSES = 5000

function checkCurrency(header: Header, currency: Currency): void {
  const [column = -1] = header.columns.get("price") ?? []
  const title = textOf(header.cells[column])
  const named = currencies.find((code) => title.includes(code))
  if (named && named !== currency) {
    throw otherCurrency(header.row, title, currency)
  }
}

function readerFor(
  { header, entries }: Table,
  { currency, now }: ReadingContext,
): (entry: Entry) => Reading {
  const numbers = numberReader(entries, currency)
  switch (header.source) {
    case "shopify":
      return shopifyReader(entries, numbers)
    case "woocommerce":
      return wooReader(entries, numbers, now)
    case "sheet":
      return sheetReader(numbers)
  }
}

/** In a shop's own sheet, one SKU under two names is likely a slip. */
function warnOfSharedSkus(listings: Listing[]): void {
  const firsts = new Map<string, Listing>()
  for (const listing of listings.filter(({ sku }) => sku)) {
    const first = firsts.get(folded(listing.sku))
    if (!first) firsts.set(folded(listing.sku), listing)
    else if (first.name !== listing.name) {
      listing.warnings.push(warningReasons.sharedSku(first.row))
    }
  }
}

/** Reads a product file, or throws a `Refusal`. */
export async function readCatalogue(
  bytes: Buffer,
  context: ReadingContext,
): Promise<Catalogue> {
  const table = await (isWorkbook(bytes) ? readWorkbook : readCsv)(bytes)
  if (!table.entries.length) throw noRows(table.header.row)
  checkCurrency(table.header, context.currency)
  const read = readerFor(table, context)
  const byKey = new Map<string, Listing>()
  const skipped: Remark[] = []
  for (const [index, entry] of table.entries.entries()) {
    if (index % ROWS_BETWEEN_PAUSES === 0) await setImmediate()
    const { row } = entry
    const reading = table.overflows(entry)
      ? { row, reason: skipReasons.overflows }
      : read(entry)
    const listing = "reason" in reading ? reading : toListing(reading)
    if ("reason" in listing) {
      skipped.push(listing)
      continue
    }
    const first = byKey.get(listing.import_key)
    if (first) skipped.push({ row, reason: skipReasons.repeats(first.row) })
    else byKey.set(listing.import_key, listing)
  }
  const listings = [...byKey.values()]
  if (table.header.source === "sheet") warnOfSharedSkus(listings)
  return { listings, skipped, warnings: table.warnings }
}
