import { textOf } from "./cells"
import type { sheetTitles } from "./column-titles"
import { importKey } from "./import-key"
import {
  flagOf,
  type Reading,
  skuOf,
  statusWarnings,
  variantOf,
} from "./listing"
import type { NumberReader } from "./numbers"
import { skipReasons } from "./reasons"
import type { Entry } from "./table"

type SheetEntry = Entry<keyof typeof sheetTitles>

const TOTAL = /^((grand |sub ?)?totals?|(ยอด)?รวม(ทั้งหมด|ทั้งสิ้น)?):?$/i

export function sheetReader(
  numbers: NumberReader,
): (entry: SheetEntry) => Reading {
  return ({ row, cells }) => {
    const [sku, name] = [skuOf(cells.sku), textOf(cells.name)]
    if (TOTAL.test(sku || name)) return { row, reason: skipReasons.total }
    if (!sku && !name) return { row, reason: skipReasons.noName }
    const variant = variantOf([cells.variant, cells.colour, cells.size])
    const regular = numbers.price(cells.price)
    const sale = numbers.price(cells.salePrice)
    // Beside a regular price, a sale price of 0 is how sheets say "no sale".
    const noSale = regular && sale && "minor" in sale && sale.minor === 0
    return {
      row,
      import_key: importKey("sheet", "", [sku, name, variant]),
      sku,
      name,
      variant,
      price: noSale ? regular : (sale ?? regular),
      picture: textOf(cells.picture),
      active: flagOf(cells.active),
      stock: numbers.stock(cells.stock),
      warnings: statusWarnings(cells.active),
    }
  }
}
