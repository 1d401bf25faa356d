import { limits } from "@chat-orders/common/rules/limits"
import { pictureUrlField, UNSTORABLE } from "@chat-orders/common/schemas/fields"
import type { Wording } from "@chat-orders/common/words/language"
import { type Cell, codeOf, folded, saysNothing, textOf } from "./cells"
import type { Price, Stock } from "./numbers"
import { type Remark, skipReasons, warningReasons } from "./reasons"

/** One sellable product of a file. Undefined leaves a stored value alone. */
export type Listing = {
  row: number
  import_key: string
  /** Empty when the file gives none, like the name. */
  sku: string
  name: string
  variant: string | null | undefined
  price_minor: number
  image_url: string | undefined
  active: boolean | undefined
  stock: Stock
  warnings: Wording[]
}

/** A row as its format's reader understood it, not yet checked. */
export type Draft = Omit<Listing, "price_minor" | "image_url"> & {
  price: Price | undefined
  picture: string
}

/** What a reader makes of a row: a product, or the reason it is none. */
export type Reading = Draft | Remark

const YES =
  /^(1|true|yes|y|active|published?|unlisted|enabled|on|ใช่|เปิด|เปิดขาย|ขาย|วางขาย|พร้อมขาย|ใช้งาน|เปิดใช้งาน)$/
/** WooCommerce writes 0, -1 and 2 for private, draft and pending. */
const NO =
  /^(0|-1|2|false|no|n|inactive|unpublished|draft|archived|private|disabled|discontinued|off|ไม่|ไม่ใช่|ปิด|ปิดขาย|ปิดการขาย|เลิกขาย|งดขาย|หยุดขาย|ไม่ใช้งาน|ปิดใช้งาน)$/

/** Letters that an earlier save in another character set replaced. */
const LOST_LETTERS = /(^|\s)\?{3,}|\uFFFD/
/** A long barcode as Excel saves it: 8.85123E+12. */
const SHORTENED = /^\d([.,]\d+)?E\+\d+$/i

export function flagOf(cell: Cell | undefined): boolean | undefined {
  // Data tools write a column of whole numbers as 1.0 and 0.0.
  const text = folded(textOf(cell)).replace(/[.,]0+$/, "")
  if (YES.test(text)) return true
  return NO.test(text) ? false : undefined
}

/** A status that is neither is left unread, and the owner is told. */
export function statusWarnings(...cells: (Cell | undefined)[]): Wording[] {
  return cells
    .map(textOf)
    .filter((text) => !saysNothing(text) && flagOf(text) === undefined)
    .map(warningReasons.unknownStatus)
}

export function skuOf(cell: Cell | undefined): string {
  const sku = codeOf(cell)
  return saysNothing(sku) ? "" : sku
}

/** "Red / M". Undefined when the file has none of the options' columns. */
export function variantOf(options: (Cell | undefined)[]): Draft["variant"] {
  if (options.every((option) => option === undefined)) return undefined
  const values = options.map(textOf).filter((value) => !saysNothing(value))
  return values.join(" / ") || null
}

function textProblem({ sku, name, variant }: Draft): Wording | undefined {
  for (const text of [sku, name, variant ?? ""]) {
    if (text.length > limits.productTextLength) return skipReasons.tooLong
    if (UNSTORABLE.test(text) || LOST_LETTERS.test(text)) {
      return skipReasons.garbled
    }
  }
  if (SHORTENED.test(sku)) return skipReasons.shortenedSku(sku)
  return undefined
}

/** Holds a draft to the rules that every product keeps. */
export function toListing(draft: Draft): Listing | Remark {
  const { row, import_key, sku, name, variant, active, stock } = draft
  const { price, picture, warnings } = draft
  const problem = textProblem(draft)
  if (problem) return { row, reason: problem }
  if (!price) return { row, reason: skipReasons.noPrice }
  if ("problem" in price) return { row, reason: price.problem }
  let image_url: string | undefined
  if (!saysNothing(picture)) {
    image_url = pictureUrlField.safeParse(picture).data ?? undefined
    if (!image_url) warnings.push(warningReasons.badPicture(picture))
  }
  const price_minor = price.minor
  // prettier-ignore
  return {
    row, import_key, sku, name, variant, price_minor, image_url, active, stock,
    warnings,
  }
}
