import type { Wording } from "@chat-orders/common/words/language"
import type { DateTime } from "luxon"
import { codeOf, folded, isBlank, textOf } from "./cells"
import { WOO_ATTRIBUTES, type wooTitles } from "./column-titles"
import { importKey } from "./import-key"
import {
  type Draft,
  flagOf,
  type Reading,
  skuOf,
  statusWarnings,
  variantOf,
} from "./listing"
import type { NumberReader, Stock } from "./numbers"
import { skipReasons, warningReasons } from "./reasons"
import { hasCome } from "./sale-dates"
import type { Entry } from "./table"

type WooEntry = Entry<keyof typeof wooTitles>
type Cells = WooEntry["cells"]

/** A type is a list, such as "simple, downloadable, virtual". */
const UNSELLABLE: [RegExp, Wording][] = [
  [/\bvariable\b/i, skipReasons.variableParent],
  [/\bgrouped\b/i, skipReasons.grouped],
  [/\bexternal\b/i, skipReasons.external],
]

/** A variation names its parent by SKU or as "id:100". */
function byReference(entries: WooEntry[]): Map<string, Cells> {
  const products = new Map<string, Cells>()
  for (const { cells } of entries) {
    if (!isBlank(cells.parent)) continue
    if (!isBlank(cells.id)) products.set(`id:${textOf(cells.id)}`, cells)
    if (!isBlank(cells.sku)) products.set(folded(codeOf(cells.sku)), cells)
  }
  return products
}

/** WordPress stores a title's ampersands escaped. */
function nameOf(cells: Cells | undefined): string {
  return textOf(cells?.name).replaceAll("&amp;", "&")
}

/** A variation's own name, where it has one, is like "Hoodie - Red, No". */
function variationNames(
  cells: Cells,
  parent: Cells | undefined,
): Pick<Draft, "name" | "variant"> {
  const own = nameOf(cells)
  const name = nameOf(parent) || own.replace(/^(.+) - .*/, "$1")
  const attributes = variantOf(
    WOO_ATTRIBUTES.map((n) => cells[`attribute${n}`]),
  )?.replaceAll("\\,", ",")
  const suffix = own.startsWith(`${name} - `) && own.slice(name.length + 3)
  return { name, variant: attributes || suffix || undefined }
}

function firstPicture(cells: Cells | undefined): string {
  const [first = ""] = textOf(cells?.picture).split(/, |,(?=https?:)/)
  return first.replaceAll("\\,", ",")
}

function stockOf(
  cells: Cells,
  parent: Cells | undefined,
  numbers: NumberReader,
): Stock {
  const blank = isBlank(cells.stock)
  const pooled =
    folded(textOf(cells.stock)) === "parent" ||
    (blank && !isBlank(parent?.stock))
  if ((blank || pooled) && flagOf(cells.inStock) === false) {
    return { count: 0, warning: warningReasons.soldOut }
  }
  return pooled
    ? { count: null, warning: warningReasons.sharedStock }
    : numbers.stock(cells.stock)
}

/** The sale price while it is lower and its dates hold, else the regular. */
function priceNow(
  cells: Cells,
  numbers: NumberReader,
  now: DateTime,
): Pick<Draft, "price" | "warnings"> {
  const regular = numbers.price(cells.price)
  const sale = numbers.price(cells.salePrice)
  if (!sale || (regular && "problem" in regular)) {
    return { price: regular, warnings: [] }
  }
  const [starts, ends] = [textOf(cells.saleStarts), textOf(cells.saleEnds)]
  const started = starts ? hasCome(starts, "start", now) : true
  const ended = ends ? hasCome(ends, "end", now) : false
  const dearer = regular && "minor" in sale && sale.minor >= regular.minor
  if (dearer || started === false || ended) {
    return { price: regular, warnings: [] }
  }
  if (started === undefined || ended === undefined) {
    const problem = skipReasons.badSaleDate(started ? ends : starts)
    return { price: { problem }, warnings: [] }
  }
  return { price: sale, warnings: ends ? [warningReasons.saleEnds(ends)] : [] }
}

export function wooReader(
  entries: WooEntry[],
  numbers: NumberReader,
  now: DateTime,
): (entry: WooEntry) => Reading {
  const products = byReference(entries)
  return ({ row, cells }) => {
    const type = textOf(cells.type)
    const unsellable = UNSELLABLE.find(([pattern]) => pattern.test(type))
    if (unsellable) return { row, reason: unsellable[1] }
    const isVariation = type ? /variation/i.test(type) : !isBlank(cells.parent)
    const parent = isVariation
      ? products.get(folded(codeOf(cells.parent)))
      : undefined
    const { name, variant } = isVariation
      ? variationNames(cells, parent)
      : { name: nameOf(cells), variant: undefined }
    const [id, sku] = [textOf(cells.id), skuOf(cells.sku)]
    const { price, warnings } = priceNow(cells, numbers, now)
    return {
      row,
      // An ID alone would confuse products of two sites, so the SKU is in it.
      import_key: importKey(
        "woocommerce",
        id,
        id || sku ? [sku] : [codeOf(cells.parent), name, variant],
      ),
      sku,
      name,
      variant,
      price,
      picture: firstPicture(cells) || firstPicture(parent),
      active:
        flagOf(parent?.published) === false ? false : flagOf(cells.published),
      stock: stockOf(cells, parent, numbers),
      warnings: [...warnings, ...statusWarnings(cells.published)],
    }
  }
}
