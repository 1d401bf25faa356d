import { type Cell, isBlank } from "../cells"
import { skipReasons } from "../reasons"
import type { Entry } from "./entries"

const TOTAL =
  /^((grand |sub ?)?totals?|sum|สรุป|(ยอด|ผล|สรุป)?รวม(ยอด|สินค้า|สุทธิ)?(ทั้งหมด|ทั้งสิ้น)?)( ?\(?\d+ ?(รายการ|items?)\)?)? ?:?$/i
/** Also true of รวมมิตร and of Total Care shampoo. */
const PERHAPS_TOTAL = /^(ยอด|ผล)?รวม|รวม$|^สรุป|total\b/i

function saysTotal({ family, sku, name, options = [] }: Entry): boolean {
  return (
    TOTAL.test(family || sku || name) &&
    [sku, name, ...options].every(
      (word) => /^(\d|$)/.test(word) || TOTAL.test(word),
    )
  )
}

function roughly(cell: Cell | undefined): number {
  return Number(String(cell ?? "").replace(/[^\d.]/g, ""))
}

function addsUp(entry: Entry, block: Entry[]): boolean {
  const sums = (field: "price" | "stock"): boolean => {
    const sum = block.reduce((sum, row) => sum + roughly(row[field]), 0)
    return sum > 0 && Math.abs(sum - roughly(entry[field])) < 0.01
  }
  return block.length > 2
    ? sums("price") || sums("stock")
    : sums("price") && (block.length > 1 || sums("stock"))
}

/** A total says so, or hints at it and adds up the block of rows above it. */
export function skipTotals(entries: Entry[]): void {
  let start = 0
  entries.forEach((entry, at) => {
    const { family, sku, name, price } = entry
    const hints = !family && !sku && PERHAPS_TOTAL.test(name)
    const total =
      saysTotal(entry) || (hints && addsUp(entry, entries.slice(start, at)))
    if (total) entry.skip ??= skipReasons.total
    if (total || hints || isBlank(price)) start = at + 1
  })
}
