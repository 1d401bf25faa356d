import { limits } from "@chat-orders/common/rules/limits"
import type { Catalogue } from "./catalogue"
import { confidenceIn } from "./confidence"
import type { Item } from "./context"
import {
  figureOfKey,
  isBulkWeight,
  KILO,
  multipleOf,
  packsIn,
  type Figure,
} from "./figures"
import { traitOf } from "./lexicon"
import { Naming } from "./match"

export const MOST_ENTRIES = 2 * limits.orderLines

/** Some goods that the customer wants, which are settled if only one fits. */
export type Entry = {
  item: Item
  products: number[]
  isSure: boolean
  /** Undefined where the message gives none. */
  qty?: number
  /** It takes the place of goods that this message does not name. */
  replacesEarlier?: boolean
}

function figuresOf(catalogue: Catalogue, product: number): Figure[] {
  return [
    ...catalogue.nameOf(product),
    ...catalogue.variantOf(product),
  ].flatMap((term) => figureOfKey(catalogue.vocabulary.keyOf(term)) ?? [])
}

function statedQuantity(catalogue: Catalogue, item: Item): number | undefined {
  const { quantity, extra = 0, tokens, match } = item
  const [product, another] = match.products
  const sold =
    product === undefined || another !== undefined
      ? []
      : figuresOf(catalogue, product)
  if (quantity) {
    const packs = quantity.figure && packsIn(quantity.figure, sold)
    return (packs ?? quantity.value ?? 1) + extra
  }
  const weight = tokens.find(({ figure }) => figure && isBulkWeight(figure))
  return weight?.figure && another === undefined
    ? multipleOf(weight.figure, [...sold, KILO])
    : undefined
}

function entryOf(catalogue: Catalogue, item: Item, isSure: boolean): Entry {
  const qty = statedQuantity(catalogue, item)
  return {
    item,
    products: item.match.products,
    isSure: isSure && Number.isInteger(qty ?? 1) && !item.quantity?.isGuess,
    qty: qty && Math.ceil(qty),
  }
}

function isSettled(entry: Entry): boolean {
  return entry.isSure && entry.products.length === 1
}

class Cart {
  entries: Entry[] = []
  /** What the item before this one took out, for its replacement to follow. */
  private dropped: Entry[] | undefined

  constructor(private readonly catalogue: Catalogue) {}

  refuse(entry: Entry): void {
    const gone = this.sharingProducts(entry)
    this.remove(gone)
    this.dropped = [entry, ...gone]
  }

  add(entry: Entry): void {
    const { link, variantOf } = entry.item
    const last = this.entries.at(-1)
    const same = this.sharingProducts(entry)
    const variant = this.entries.filter((other) => other.item === variantOf)

    if (link === "or" && last) {
      last.products = [...new Set([...last.products, ...entry.products])]
      last.qty ??= entry.qty
    } else if (link === "recounts") {
      this.remove(same)
      this.entries.push(entry)
    } else if (link === "replaces" || link === "prefers") {
      const related = same.length > 0 ? same : variant
      const isOutright = link === "replaces" && related.length === 0
      const gone =
        this.dropped ?? (isOutright ? this.entries.slice(-1) : related)
      if (variantOf || same.length > 0)
        entry.qty ??= gone.find((e) => e.qty)?.qty
      entry.replacesEarlier = gone.length === 0
      this.remove(gone)
      this.entries.push(entry)
    } else if (
      entry.qty === undefined &&
      link !== "more" &&
      same.some(isSettled)
    ) {
      // Goods that are named again without a count are not ordered again.
      this.remove(same)
      this.entries.push(...same)
    } else {
      if (variant[0]) this.splitTotal(variant[0], entry)
      this.remove(same.filter((other) => isHeadingOf(other, entry)))
      if (entry.item.isRecap && link !== "more" && isSettled(entry)) {
        this.remove(same.filter((other) => !other.item.isRecap))
      }
      this.entries.push(...this.spread(entry))
    }
    this.dropped = undefined
  }

  /** A stray word between goods and their count does not take the count. */
  passOver({ item, qty }: Entry): void {
    const last = this.entries.at(-1)
    const isBeside =
      last?.item.line === item.line && !item.link && !item.followsUnknown
    if (last && isBeside && item.match.naming === Naming.none) last.qty ??= qty
  }

  private sharingProducts(entry: Entry): Entry[] {
    const products = new Set(entry.products)
    return this.entries.filter((other) =>
      other.products.some((product) => products.has(product)),
    )
  }

  private remove(gone: Entry[]): void {
    this.entries = this.entries.filter((entry) => !gone.includes(entry))
  }

  /** "ดำ 2 ตัว M กับ L" is one of each. */
  private splitTotal(first: Entry, second: Entry): void {
    const { quantity, tokens } = first.item
    const countsBoth =
      first.qty === 2 &&
      second.qty === undefined &&
      (quantity?.start ?? 0) < (tokens.at(-1)?.start ?? 0) &&
      (quantity?.start ?? 0) > (tokens[0]?.start ?? 0)
    if (countsBoth) first.qty = 1
  }

  /** "ทุกสี" wants every product that fits, if they differ in that alone. */
  private spread(entry: Entry): Entry[] {
    const { familyOf, variantOf } = this.catalogue
    const { products, item } = entry
    const families = new Set(products.map(familyOf))
    const traits = new Set(
      products.flatMap((product) =>
        Array.from(variantOf(product))
          .filter((term) => !item.words.some((word) => word.term === term))
          .map((term) => traitOf(this.catalogue.vocabulary.keyOf(term))),
      ),
    )
    traits.delete(undefined)
    const isAll =
      item.every && (item.every.value ?? products.length) === products.length
    if (!isAll || families.size > 1 || traits.size > 1) return [entry]
    return products.map((product) => ({ ...entry, products: [product] }))
  }
}

/** Whether goods were only named in passing, and the later entry orders them. */
function isHeadingOf(heading: Entry, entry: Entry): boolean {
  if (heading.qty !== undefined || entry.item.link === "more") return false
  return isSettled(entry) || entry.products.length < heading.products.length
}

/** Follows the customer's wishes in order, changes of mind included. */
export function fillCart(catalogue: Catalogue, items: Item[]): Entry[] {
  const cart = new Cart(catalogue)
  for (const item of items) {
    const confidence = confidenceIn(catalogue, item)
    const entry = entryOf(catalogue, item, confidence === "sure")
    if (item.mood === "refuse") cart.refuse(entry)
    else if (item.mood === "ask" || cart.entries.length > MOST_ENTRIES) continue
    else if (confidence === "none") cart.passOver(entry)
    else if (item.mood !== "aside" || item.quantity) cart.add(entry)
  }
  return cart.entries
    .filter((entry) => entry.qty !== 0)
    .map((entry) => ({
      ...entry,
      isSure: isSettled(entry) && (entry.qty ?? 1) <= limits.lineQty,
    }))
}
