import { limits } from "@chat-orders/common/rules/limits"
import { currencies, type Currency } from "@chat-orders/common/rules/money"
import { pictureUrlField, UNSTORABLE } from "@chat-orders/common/schemas/fields"
import {
  distinctAliases,
  splitAliases,
} from "@chat-orders/common/schemas/product"
import type { Wording } from "@chat-orders/common/words/language"
import {
  codeOf,
  flagOf,
  isBlank,
  isSoldOut,
  saysNothing,
  textOf,
} from "../cells"
import type { Preset } from "../columns/preset"
import { importKey } from "../import-key"
import { type Remark, skipReasons, warningReasons } from "../reasons"
import type { CellOf, Entry } from "./entries"
import {
  addStock,
  NO_COUNT,
  type NumberReader,
  type Price,
  type Stock,
} from "./numbers"
import type { SaleClock } from "./sale-dates"

/** One sellable product of a file. Undefined leaves a stored value alone. */
export type Listing = {
  row: number
  import_key: string
  /** Empty when the file gives none, like the name. */
  sku: string
  name: string
  variant: string | null | undefined
  price_minor: number | undefined
  image_url: string | undefined
  active: boolean | undefined
  aliases: string[] | undefined
  stock: Stock
  warnings: Wording[]
}

export type ListingContext = {
  preset: Preset
  cellOf: CellOf
  numbers: NumberReader
  currency: Currency
  hasCome: SaleClock
}

/** Letters that an earlier save in another character set replaced or mangled. */
const LOST_LETTERS = /(^|\s)\?{3,}|\uFFFD|à[¸¹]|(เธ[^อ].?){3}/
/** A long barcode as Excel saves it: 8.85123E+12. */
const SHORTENED = /^\d([.,]\d+)?E\+\d+$/i
/** What stands in for the option of a product that has none. */
const NO_OPTION = /^(default( title)?|ค่าเริ่มต้น|ไม่มี(ตัวเลือก)?|ไม่ระบุ)$/i
const SEVERAL_SIZES = /\b(X*S|M|L), ?(S|M|X*L)\b/i
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|ERROR!)$/

/** The sale price while it is lower and its dates hold, else the regular. */
function priceOf(
  entry: Entry,
  { numbers, cellOf, hasCome }: ListingContext,
  warnings: Wording[],
): Price | undefined {
  const [regular, sale] = [entry.price, entry.sale_price].map(numbers.price)
  if (!sale || (regular && "problem" in regular)) return regular
  const starts = textOf(cellOf(entry, "sale_starts"))
  const ends = textOf(cellOf(entry, "sale_ends"))
  const started = saysNothing(starts) || hasCome(starts, "start")
  const ended = !saysNothing(ends) && hasCome(ends, "end")
  if (started === false || ended) return regular
  if (regular) {
    const minor = "minor" in sale ? sale.minor : Infinity
    // A sale price of 0 is how sheets say that there is no sale.
    if (minor === 0 || minor === regular.minor) return regular
    if (minor > regular.minor) {
      warnings.push(warningReasons.noReduction(textOf(entry.sale_price)))
      return regular
    }
  }
  if (started === undefined || ended === undefined) {
    return { problem: skipReasons.badSaleDate(started ? ends : starts) }
  }
  if (!saysNothing(ends)) warnings.push(warningReasons.saleEnds(ends))
  return sale
}

function stockOf(entry: Entry, { numbers, cellOf }: ListingContext): Stock {
  const tracked = cellOf(entry, "tracked")
  const untracked =
    tracked !== undefined && (isBlank(tracked) || flagOf(tracked) === false)
  const own =
    untracked || entry.pooled
      ? NO_COUNT
      : [entry.stock, ...(entry.extra_stock ?? [])]
          .map(numbers.stock)
          .reduce(addStock)
  if (own !== NO_COUNT) return own
  const inStock = textOf(cellOf(entry, "in_stock"))
  if (
    flagOf(inStock) === false ||
    [inStock, ...entry.statuses].some(isSoldOut)
  ) {
    return { count: 0, warning: warningReasons.soldOut }
  }
  return entry.pooled
    ? { count: null, warning: warningReasons.sharedStock }
    : NO_COUNT
}

/** Any status that says no withdraws it. One that says neither is reported. */
function activeOf(
  { statuses }: Entry,
  warnings: Wording[],
): boolean | undefined {
  let active: boolean | undefined
  for (const status of statuses) {
    if (saysNothing(status) || isSoldOut(status)) continue
    const flag = flagOf(status)
    if (flag === undefined) warnings.push(warningReasons.unknownStatus(status))
    else active = flag && active !== false
  }
  return active
}

function pictureOf(
  { picture }: Entry,
  warnings: Wording[],
): string | undefined {
  if (saysNothing(picture)) return undefined
  const [first] = picture.split(/[ ,;|]+(?=https?:)/, 1)
  const url = pictureUrlField.safeParse(first).data ?? undefined
  if (!url) warnings.push(warningReasons.badPicture(picture))
  return url
}

function aliasesOf(
  entry: Entry,
  { cellOf }: ListingContext,
): string[] | undefined {
  const written = String(cellOf(entry, "aliases") ?? "")
  if (saysNothing(written)) return undefined
  const aliases = splitAliases(written).slice(0, limits.productAliases)
  return distinctAliases(aliases.map(textOf))
}

/** "Red / M". */
function variantOf({ options }: Entry): Listing["variant"] {
  const stated = options?.filter(
    (option) => !saysNothing(option) && !NO_OPTION.test(option),
  )
  return stated && (stated.join(" / ") || null)
}

function keyOf(
  entry: Entry,
  variant: Listing["variant"],
  { preset, cellOf }: ListingContext,
): string {
  const { family, sku, name, options } = entry
  if (preset.inherits === "parent") {
    // An ID alone would confuse products of two sites, so the SKU is in it.
    const parent = codeOf(cellOf(entry, "parent"))
    return importKey(
      preset.source,
      family,
      family || sku ? [sku] : [parent, name, variant],
    )
  }
  if (!family) return importKey("sheet", "", [sku, name, variant])
  // To a platform, a dash is an option like any other. With the option columns
  // removed, only SKUs tell variants apart.
  const member = options
    ? (variant ?? options.filter(saysNothing).join(""))
    : sku
  return importKey(preset.source, family, [member])
}

function textProblem(text: string): Wording | undefined {
  if (text.length > limits.productTextLength) return skipReasons.tooLong
  const garbled = UNSTORABLE.test(text) || LOST_LETTERS.test(text)
  return garbled ? skipReasons.garbled : undefined
}

function problemOf(
  entry: Entry,
  texts: string[],
  { cellOf, currency }: ListingContext,
): Wording | undefined {
  const { sku, name, skip } = entry
  if (skip) return skip
  if (!sku && !name) return skipReasons.noName
  if (SHORTENED.test(sku)) return skipReasons.shortenedSku(sku)
  const code = textOf(cellOf(entry, "currency")).toUpperCase() as Currency
  if (code && code !== currency && currencies.includes(code)) {
    return skipReasons.otherCurrency(code, currency)
  }
  const error = [...texts, entry.price, entry.stock].find(
    (cell) => typeof cell === "string" && FORMULA_ERROR.test(cell),
  )
  if (error) return skipReasons.formulaError
  return texts.map(textProblem).find(Boolean)
}

/** What a row says of its product, or the reason that it is none. */
export function toListing(
  entry: Entry,
  context: ListingContext,
): Listing | Remark {
  const { row, sku, name, follows } = entry
  const variant = variantOf(entry)
  const aliases = aliasesOf(entry, context)
  const reason = problemOf(
    entry,
    [sku, name, variant ?? "", ...(aliases ?? [])],
    context,
  )
  if (reason) return { row, reason }
  const warnings = follows ? [warningReasons.follows(follows, name)] : []
  const price = priceOf(entry, context, warnings)
  if (price && "problem" in price) return { row, reason: price.problem }
  if (price?.minor === 0) warnings.push(warningReasons.free)
  if (variant && /\d{4}-\d\d-\d\d/.test(variant)) {
    warnings.push(warningReasons.dateAsVariant(variant))
  }
  if (variant && SEVERAL_SIZES.test(variant)) {
    warnings.push(warningReasons.severalSizes(variant))
  }
  return {
    row,
    import_key: keyOf(entry, variant, context),
    sku,
    name,
    variant,
    price_minor: price?.minor,
    image_url: pictureOf(entry, warnings),
    active: activeOf(entry, warnings),
    aliases,
    stock: stockOf(entry, context),
    warnings,
  }
}
