import type { Bill, Telling } from "../acts/act"
import type { Product } from "../catalogue/catalogue"
import { overlap, productsOf } from "../catalogue/products"
import type { ShopFacts } from "../shop"
import type { Span } from "../text/spans"
import type { Item, Topic } from "./item"

/** What the shop's last turn put to the customer. */
export type Offer = Partial<
  Pick<Telling, "manner" | "isQuestion" | "sells">
> & {
  topics: Topic[]
  /** It asks for a number that is no count of goods, such as an age. */
  asksOther?: boolean
}

/** What the shop takes the order to be. */
export type Recap = {
  topics: Topic[]
  turn: number
  bill?: Bill
  /** The goods spoken of until then. */
  history: Product[][]
}

/** The goods as they stand, and what the next words would be taken to mean. */
export type Cart = Pick<ShopFacts, "catalogue" | "minorPerUnit"> & {
  items: Item[]
  /** The items that last went, which the customer may want after all. */
  givenUp: Item[]
  /** Goods that were just lost, whose count their replacement takes over. */
  lost?: Item
  /** Changes that were not understood. */
  unclear: Span[]
  /** The customer has paid or given an address. */
  isCommitted: boolean

  /** What a bare "เอา 2" is about. */
  focus: Topic[]
  /** The goods spoken of so far, the latest first. */
  history: Product[][]
  /** What the customer asked about, and all that the last of it could be. */
  asked: Topic[]
  subject: Product[]
  /** What either side brought up, and the customer has not turned down. */
  mooted: Topic[]
  /** The last list, for "the first one" and "one of each". */
  listing: Topic[]
  /** Every count that the customer has given. */
  counts: Set<number>

  offer?: Offer
  /** What the shop last told of, what it has left, and what it lacks. */
  told: Topic[]
  stock: Topic[]
  soldOut: Set<Product>
  /** These two hold until the customer changes the order. */
  recap?: Recap
  bill?: Bill
  /** What the goods came to when the shop's sum last matched them. */
  summed?: number

  turn: number
  /** The turn in which each last happened. */
  last: Record<Happening, number>
}

type Happening =
  "askedOfGoods" | "askedAside" | "lookedBack" | "shopTold" | "shopAskedAside"

const REMEMBERED = 10

export function emptyCart({
  minorPerUnit,
  catalogue,
}: Pick<Cart, "minorPerUnit" | "catalogue">): Cart {
  const never = -Infinity
  return {
    catalogue,
    minorPerUnit,
    items: [],
    givenUp: [],
    unclear: [],
    isCommitted: false,
    focus: [],
    history: [],
    asked: [],
    subject: [],
    mooted: [],
    listing: [],
    counts: new Set(),
    told: [],
    stock: [],
    soldOut: new Set(),
    turn: 0,
    last: {
      askedOfGoods: never,
      askedAside: never,
      lookedBack: never,
      shopTold: never,
      shopAskedAside: never,
    },
  }
}

export function turnsSince(cart: Cart, happening: Happening): number {
  return cart.turn - cart.last[happening]
}

export function itemsAmong({ items }: Cart, products: Product[]): Item[] {
  return items.filter((item) => overlap(item.products, products))
}

export function isOrdered({ items }: Cart, products: Product[]): boolean {
  return items.some((item) => overlap(item.products, products))
}

export function inFocus(cart: Cart): Item[] {
  return itemsAmong(cart, productsOf(cart.focus))
}

export function inStock({ soldOut }: Cart, products: Product[]): Product[] {
  return soldOut.size ? products.filter((each) => !soldOut.has(each)) : products
}

export function drop(cart: Cart, gone: Item[]): void {
  if (gone.length)
    cart.items = cart.items.filter((item) => !gone.includes(item))
}

export function giveUp(cart: Cart, gone: Item[]): void {
  if (gone.length) cart.givenUp = gone
  drop(cart, gone)
}

export function remember(cart: Cart, products: Product[]): void {
  if (products.length)
    cart.history = [products, ...cart.history.slice(0, REMEMBERED)]
}

export function moot(cart: Cart, topics: Topic[]): void {
  cart.mooted = [...cart.mooted.slice(-REMEMBERED * 2), ...topics]
}

export function turnTo(cart: Cart, topics: Topic[]): void {
  cart.focus = topics
  remember(cart, productsOf(topics))
}
