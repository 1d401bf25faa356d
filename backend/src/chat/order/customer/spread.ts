// "อย่างละ 2" and "ทุกสี": a count for each of several goods.
import {
  type Count,
  describes,
  type Mention,
} from "../../acts/mentions/mention"
import type { Product } from "../../catalogue/catalogue"
import { overlap, productsOf } from "../../catalogue/products"
import { piecesOf } from "../../catalogue/wording"
import { type Trait, traits } from "../../words/lexicon"
import { type Cart, drop, inFocus, inStock } from "../cart"
import { isOpen, type Item, type Portion, qtyIn } from "../item"
import { resolve, withTraitsOf } from "../products/resolve"
import { isManner, place, type Wish } from "./place"

const MOST_SPREAD = 8

function traitOf(piece: string): Trait | undefined {
  return traits.get(piece) ?? (/^[1-9]/.test(piece) ? "figure" : undefined)
}

/** Whether the products differ in one way only, so that "each" can mean them all. */
function isOneRange(products: Product[]): boolean {
  const isSecondWay = (trait: string): boolean => {
    const ways = new Set(
      products.map(({ variant }) =>
        piecesOf(variant)
          .filter((piece) => traitOf(piece) === trait)
          .join(),
      ),
    )
    return ways.size > 1 && !ways.has("") && ways.size < products.length
  }
  return (
    products.length <= MOST_SPREAD &&
    !["colour", "size", "figure"].some(isSecondWay)
  )
}

/** The goods last named together that still lack a count. */
function waitingForCount({ items }: Cart): Item[] {
  const uncounted = items.slice(
    items.findLastIndex(({ amount }) => amount.count) + 1,
  )
  return uncounted.filter(({ turn }) => turn === uncounted.at(-1)!.turn)
}

/** The several goods that a bare "อย่างละ 1" is about: those in focus, ordered or listed. */
function listMeant(
  cart: Cart,
  wish: Wish,
  waiting: Item[],
): Portion[] | undefined {
  if (waiting.length > 1) return undefined
  const ordered =
    isManner(wish, "plain") || waiting.length ? [] : [...cart.items]
  const list = [
    cart.focus,
    ordered.length ? inFocus(cart) : [],
    ordered,
    cart.listing,
  ].find((each) => each.length > 1)
  const focus = productsOf(cart.focus)
  return list && (!focus.length || overlap(productsOf(list), focus))
    ? list
    : undefined
}

/** "อย่างละครึ่ง" halves the count of the goods that are still open. */
function countOfEach(cart: Cart, { count = { value: 1 } }: Mention): Count {
  const halved =
    count.value === 0.5 && !count.unit && cart.items.findLast(isOpen)
  return halved ? { value: qtyIn(halved) / 2 } : count
}

export function shareTraits(
  cart: Cart,
  mention: Mention,
  { placed }: Wish,
): void {
  const hasTraits = mention.words.some(({ term }) => term.isOfVariant)
  if (!hasTraits && !mention.measure) return
  for (const item of placed.filter(isOpen))
    item.products = withTraitsOf(cart, mention, item.products)
}

export function spread(cart: Cart, mention: Mention, wish: Wish): void {
  const count = mention.isEach ? countOfEach(cart, mention) : undefined
  const found = resolve(cart, { ...mention, count })
  const start = wish.placed.length
  if (describes(mention))
    place(cart, { ...found, amount: { measure: mention.measure } }, wish)
  shareTraits(cart, mention, wish)

  const waiting = waitingForCount(cart)
  const list = describes(mention) ? undefined : listMeant(cart, wish, waiting)
  const isOfFocus = !describes(mention) && !waiting.length
  for (const { products } of list ?? (isOfFocus ? cart.focus : [])) {
    const manner = isManner(wish, "more") ? "more" : "also"
    place(
      cart,
      {
        ...found,
        products,
        amount: { count },
        isUnsure: found.isUnsure && !list,
      },
      { ...wish, goods: [], manner },
    )
  }
  const items = [...new Set([...waiting, ...wish.placed.slice(start)])].filter(
    (each) => cart.items.includes(each),
  )
  for (const item of items) {
    if (count && (waiting.includes(item) || !isManner(wish, "more")))
      item.amount = { ...item.amount, count }
    item.isTentative = false
  }

  const last = items.at(-1)
  const isOfVariants = mention.isEvery || (waiting.length < 2 && !list)
  if (
    !last ||
    last.products.length < 2 ||
    !isOfVariants ||
    !isOneRange(last.products)
  )
    return
  drop(cart, [last])
  for (const product of inStock(cart, last.products)) {
    const item = {
      ...last,
      amount: { count },
      products: [product],
      quotes: [...last.quotes],
    }
    cart.items.push(item)
    wish.placed.push(item)
  }
}
