// Files write what variants share only once. These fill it in on every row.
import type { Wording } from "@chat-orders/common/words/language"
import { type Cell, codeOf, folded, isBlank, textOf } from "../cells"
import type { Preset } from "../columns/preset"
import { skipReasons } from "../reasons"
import type { CellOf, Entry } from "./entries"

type Inherit = (entries: Entry[], cellOf: CellOf) => void

/** A long number that a spreadsheet has rounded, so that it names many. */
const ROUNDED = /E\+\d+$|^\d{15}0+$/i

/** The rows of one handle or listing. Any of them may hold the name. */
const fromFamily: Inherit = (entries, cellOf) => {
  const heads = new Map<string, Pick<Entry, "name" | "picture" | "statuses">>()
  for (const entry of entries) {
    if (entry.skip) continue
    const { name, picture, statuses, price, sku, options = [] } = entry
    if (picture && [name, price, sku, ...options].every(isBlank)) {
      entry.skip = skipReasons.pictureOnly
    }
    // Shopify makes a missing handle from the title.
    entry.family = ROUNDED.test(entry.family)
      ? ""
      : folded(entry.family || name)
    const head = heads.get(entry.family)
    heads.set(entry.family, {
      name: head?.name || name,
      picture: head?.picture || picture,
      statuses: head?.statuses.some(Boolean) ? head.statuses : statuses,
    })
  }
  for (const entry of entries) {
    const head = entry.family && heads.get(entry.family)
    if (!head) continue
    entry.name = head.name
    entry.picture = textOf(cellOf(entry, "variant_image")) || head.picture
    if (!entry.statuses.some(Boolean)) entry.statuses = head.statuses
  }
}

/** A type is a list, such as "simple, downloadable, virtual". */
const UNSELLABLE: [RegExp, Wording][] = [
  [/\bvariable\b/i, skipReasons.variableParent],
  [/\bgrouped\b/i, skipReasons.grouped],
  [/\bexternal\b/i, skipReasons.external],
]

/** A variation's own name, where it has one, is like "Hoodie - Red, No". */
function adopt(variation: Entry, parent: Entry | undefined): void {
  const own = variation.name
  variation.name = parent?.name || own.replace(/^(.+) - .*/, "$1")
  if (!variation.options?.some(Boolean)) {
    const prefix = `${variation.name} - `
    variation.options = own.startsWith(prefix)
      ? [own.slice(prefix.length)]
      : undefined
  }
  variation.picture ||= parent?.picture ?? ""
  variation.statuses = [...variation.statuses, ...(parent?.statuses ?? [])]
  variation.pooled =
    folded(textOf(variation.stock)) === "parent" ||
    (isBlank(variation.stock) && !isBlank(parent?.stock))
}

/** A WooCommerce variation names its parent by SKU or as "id:100". */
const fromParent: Inherit = (entries, cellOf) => {
  const parentOf = (entry: Entry): string =>
    folded(codeOf(cellOf(entry, "parent")))
  const unescaped = (text = ""): string => text.replaceAll("\\,", ",")
  const parents = new Map<string, Entry>()
  for (const entry of entries) {
    // WordPress stores a title's ampersands escaped.
    entry.name = entry.name.replaceAll("&amp;", "&")
    entry.picture = unescaped(entry.picture.split(/, |,(?=https?:)/)[0])
    entry.options = entry.options?.map(unescaped)
    if (parentOf(entry)) continue
    if (entry.family) parents.set(`id:${entry.family}`, entry)
    if (entry.sku) parents.set(folded(entry.sku), entry)
  }
  for (const entry of entries) {
    const type = textOf(cellOf(entry, "type"))
    entry.skip ??= UNSELLABLE.find(([pattern]) => pattern.test(type))?.[1]
    if (/variation/i.test(type) || (parentOf(entry) && !/simple/i.test(type))) {
      adopt(entry, parents.get(parentOf(entry)))
    } else entry.options = undefined
  }
}

function isDitto(cell: Cell | undefined): boolean {
  return typeof cell === "string" && /^\s*(["“”〃]+|''|,,)\s*$/.test(cell)
}

function isOpen(cell: Cell | undefined): boolean {
  return isBlank(cell) || isDitto(cell)
}

/** Its leading options too: under "Black, S", a bare "M" is black. */
function follow(entry: Entry, above: Entry): void {
  const firstOwn = entry.options?.findIndex((option) => !isOpen(option)) ?? 0
  entry.follows = above.follows ?? above.row
  entry.name = above.name
  entry.options = entry.options?.map((option, at) =>
    at < firstOwn || isDitto(option) ? (above.options?.[at] ?? "") : option,
  )
  entry.picture ||= above.picture
  if (isDitto(entry.sku)) entry.sku = above.sku
  if (!entry.statuses.some(Boolean)) entry.statuses = above.statuses
  if (!isOpen(entry.price)) return
  entry.price = above.price
  if (isOpen(entry.sale_price)) entry.sale_price = above.sale_price
}

/** People write a name once, above its variants. So does a merged cell in CSV. */
const fromAbove: Inherit = (entries) => {
  entries.forEach((entry, at) => {
    const above = entries[at - 1]
    if (!above?.name || above.skip || entry.skip) return
    const varies = entry.options?.some((option) => !isOpen(option))
    if (isDitto(entry.name) || (!entry.name && varies)) {
      follow(entry, above)
      const isHeading = !above.options?.some(Boolean) && isBlank(above.stock)
      if (varies && isHeading) above.skip = skipReasons.variableParent
    } else if (isDitto(entry.price)) entry.price = above.price
  })
}

export const inheritance: Record<Preset["inherits"], Inherit> = {
  family: fromFamily,
  parent: fromParent,
  above: fromAbove,
}
