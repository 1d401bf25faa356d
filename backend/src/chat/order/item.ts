import type { Amount, Mention } from "../acts/mentions/mention"
import type { Product } from "../catalogue/catalogue"
import type { Span } from "../text/spans"
import { qtyOf } from "./products/amounts"

/** Goods that were spoken of. */
export type Topic = {
  /** What they may be. None, for goods that the catalogue does not know. */
  products: Product[]
  /** As it was said. A weight is a count only of some one product. */
  amount: Amount
  quote: Span
  /** The words may have meant other goods. */
  isUnsure?: boolean
  /** They leave out the name, and were completed from other goods. */
  isElliptic?: boolean
}

/** Goods that the customer wants. It is a line once it is sure and has one product. */
export type Item = Omit<Topic, "quote"> & {
  quotes: Span[]
  /** The turn that last touched it. */
  turn: number
  /** The classifier that the customer counts it in. */
  unit?: string
  /** The unknown words that name it. */
  alias?: Mention["strange"]
  /** Named or fancied, and not yet bought. */
  isTentative?: boolean
  /** Only the shop has said that it is ordered. */
  isClaimed?: boolean
  /** No word asked for it. */
  isBare?: boolean
  /** It came with words that were not understood, and may be no order at all. */
  isShaky?: boolean
  /** It rests on the likelier of two readings, so a cross-check outweighs it. */
  isInferred?: boolean
  /** The customer spoke of it again, in words that changed nothing. */
  isTouched?: boolean
}

export type Portion = Pick<Topic, "products" | "amount" | "isUnsure">

export function isOpen({ products }: Portion): boolean {
  return products.length !== 1
}

export function isLoose(item: Item): boolean {
  return Boolean(item.isUnsure || item.isTentative) || isOpen(item)
}

export function qtyIn({ products, amount }: Portion): number {
  return qtyOf(products[0], amount)
}

/** Whether it says how many. A weight that is one pack's only says which. */
export function statesQty(portion: Portion): boolean {
  return portion.amount.count !== undefined || qtyIn(portion) !== 1
}

export function derived(value: number): Amount {
  return { count: { value, isDerived: true } }
}

export function topicOf({ products, quotes, isUnsure }: Item): Topic {
  return { products, amount: {}, quote: quotes.at(-1)!, isUnsure }
}

export function itemFrom(
  { products, amount, quote }: Topic,
  turn: number,
  marks: Partial<Item> = {},
): Item {
  return { products, amount, quotes: [quote], turn, ...marks }
}

export function areSiblings(a: Portion, b: Portion): boolean {
  return a.products[0]?.name === b.products[0]?.name
}

/** Leaves the items for staff to look at, for the sake of these words. */
export function query(items: Item[], quote: Span): void {
  for (const item of items) {
    item.isUnsure = true
    item.quotes.push(quote)
  }
}
