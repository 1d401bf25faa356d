import type { Bill, Manner } from "../acts/act"
import type { Amount, Mention } from "../acts/mention"
import type { Catalogue, Product } from "../catalogue/catalogue"
import type { Span } from "../text/spans"

/** Goods that the customer wants. It is a line once it is sure and has one product. */
export type Item = {
  /** What it may be. None, for goods that the catalogue does not know. */
  products: Product[]
  /** As it was said. A weight is a count only of some one product. */
  amount: Amount
  /** The classifier that the customer counts it in. */
  unit?: string
  /** Staff must look at it. */
  isUnsure?: boolean
  /** Named or fancied, and not yet bought. */
  isTentative?: boolean
  /** It rests on the likelier of two readings, so a cross-check outweighs it. */
  isInferred?: boolean
  /** It came with words that were not understood, and may be no order at all. */
  isShaky?: boolean
  /** The customer spoke of it again, in words that changed nothing. */
  isTouched?: boolean
  /** No verb asked for it. */
  isBare?: boolean
  /** Only the shop has said that it is ordered. */
  isClaimed?: boolean
  /** It came from "every colour", which a list of colours may yet narrow. */
  isSpread?: boolean
  /** The unknown words that name it. */
  alias?: Mention["strange"]
  quotes: Span[]
  /** The turn that last touched it. */
  turn: number
}

/** Goods that were spoken of. */
export type Topic = {
  products: Product[]
  amount: Amount
  quote: Span
  /** The words may have meant other goods. */
  isUnsure?: boolean
}

/** What the shop's last turn put to the customer. */
export type Offer = {
  topics: Topic[]
  manner: Manner
  isQuestion: boolean
  sells: boolean
  /** It asks for a number that is no count of goods, such as an age. */
  asksOther?: boolean
}

/** The goods as they stand, and what the next words would be taken to mean. */
export type Cart = {
  items: Item[]
  turn: number
  minorPerUnit: number
  catalogue: Catalogue
  /** What a bare "เอา 2" is about. */
  focus: Topic[]
  /** The goods spoken of so far, the latest first. */
  history: Product[][]
  /** What the customer asked about. */
  asked: Topic[]
  /** All that the goods last asked about could be. */
  subject: Product[]
  askedTurn: number
  /** What either side brought up, and the customer has not turned down. */
  mooted: Topic[]
  /** The last turn in which they asked about something else. */
  asideTurn: number
  shopAskedTurn: number
  /** The last list, for "the first one" and "one of each". */
  listing: Topic[]
  listed: Topic[]
  listedTurn: number
  offer?: Offer
  /** Goods that were just lost, whose count their replacement takes over. */
  lost?: Item
  /** Every count that the customer has given. */
  counts: Set<number>
  soldOut: Set<Product>
  /** What the shop said that it has left. */
  stock: Topic[]
  /** The items that last went, which the customer may want after all. */
  givenUp: Item[]
  /** What the shop took the order to be, since the customer last changed it. */
  recap: Topic[]
  recapTurn: number
  /** The sums that came with it, and the goods spoken of until then. */
  recapBill?: Bill
  beforeRecap: Product[][]
  bill?: Bill
  /** Changes that were not understood. */
  unclear: Span[]
  /** The customer has paid or given an address. */
  isCommitted: boolean
  /** The customer has spoken of another order, so bare goods may be that one's. */
  lookedBackTurn?: number
}

const REMEMBERED_TOPICS = 10

export function emptyCart({
  minorPerUnit,
  catalogue,
}: Pick<Cart, "minorPerUnit" | "catalogue">): Cart {
  return {
    items: [],
    turn: 0,
    minorPerUnit,
    catalogue,
    focus: [],
    history: [],
    asked: [],
    subject: [],
    mooted: [],
    askedTurn: -Infinity,
    asideTurn: -Infinity,
    shopAskedTurn: -Infinity,
    listing: [],
    listed: [],
    listedTurn: 0,
    soldOut: new Set(),
    counts: new Set(),
    stock: [],
    givenUp: [],
    recap: [],
    recapTurn: 0,
    beforeRecap: [],
    unclear: [],
    isCommitted: false,
  }
}

const sets = new WeakMap<Product[], Set<Product>>()

export function shared(a: Product[], b: Product[]): Product[] {
  const [fewer, more] = a.length <= b.length ? [a, b] : [b, a]
  if (fewer === more) return fewer
  if (more.length < 16) return fewer.filter((each) => more.includes(each))
  const members = sets.get(more) ?? new Set(more)
  sets.set(more, members)
  return fewer.filter((each) => members.has(each))
}

export function productsOf(topics: Pick<Topic, "products">[]): Product[] {
  if (topics.length === 1) return topics[0]!.products
  return [...new Set(topics.flatMap(({ products }) => products))]
}

export function itemsAmong({ items }: Cart, products: Product[]): Item[] {
  return items.filter((item) => shared(item.products, products).length > 0)
}

export function isOpen({ products }: Item): boolean {
  return products.length !== 1
}

export function drop(cart: Cart, gone: Item[]): void {
  cart.items = cart.items.filter((item) => !gone.includes(item))
}

export function giveUp(cart: Cart, gone: Item[]): void {
  if (gone.length) cart.givenUp = gone
  drop(cart, gone)
}

export function query(items: Item[], quote: Span): void {
  for (const item of items) {
    item.isUnsure = true
    item.quotes.push(quote)
  }
}

export function remember(cart: Cart, topics: Topic[]): void {
  const products = productsOf(topics)
  if (!products.length) return
  cart.history = [products, ...cart.history.slice(0, REMEMBERED_TOPICS)]
}

export function turnTo(cart: Cart, topics: Topic[]): void {
  cart.focus = topics
  remember(cart, topics)
}
