// Puts goods in the cart: as more of the same, beside others or in their place.
import type { Manner, Ordering } from "../../acts/act"
import { type Amount, describes } from "../../acts/mentions/mention"
import type { Product } from "../../catalogue/catalogue"
import { overlap, prefer, productsOf, shared } from "../../catalogue/products"
import type { Span } from "../../text/spans"
import {
  type Cart,
  drop,
  inFocus,
  inStock,
  itemsAmong,
  turnsSince,
} from "../cart"
import {
  derived,
  isLoose,
  isOpen,
  type Item,
  qtyIn,
  query,
  statesQty,
} from "../item"
import { areKin, isBundle } from "../products/likeness"
import type { Found } from "../products/resolve"

/** An order while it is being carried out. */
export type Wish = Span &
  Ordering & {
    /** The items that it has made or changed so far. */
    placed: Item[]
    /** The items that were being spoken of when it came. */
    focused: Item[]
  }

/** Past so many items, a reading is cut short anyway. */
export const MOST_ITEMS = 150

export function wishOf(cart: Cart, order: Span & Ordering): Wish {
  return { ...order, placed: [], focused: inFocus(cart) }
}

export function isManner({ manner }: Ordering, ...manners: Manner[]): boolean {
  return manners.includes(manner)
}

function quoteOf({ start, end, goods }: Wish, found: Found): Span {
  return goods.length > 1 ? found.quote : { start, end }
}

export function enterIn(cart: Cart, found: Found, wish: Wish): Item {
  const { products, amount, isElliptic } = found
  // "5 ถุงเท่าไหร่", and then "เอาค่ะ".
  const asked = isElliptic
    ? cart.focus.find((topic) => overlap(topic.products, products))
    : undefined
  const isWordsOnly =
    wish.isShaky && !amount.count && !wish.goods.some(describes) && !cart.offer
  const item: Item = {
    products,
    amount: (amount.count ?? amount.measure) ? amount : (asked?.amount ?? {}),
    quotes: [quoteOf(wish, found)],
    turn: cart.turn,
    unit: amount.count?.unit,
    isUnsure:
      found.isUnsure ||
      wish.isUnsure ||
      isWordsOnly ||
      (isManner(wish, "only") && !inStock(cart, products).length),
    isTentative: wish.isTentative && !cart.offer?.sells,
    isBare: wish.isBare,
    isShaky: wish.isShaky,
    isInferred: isElliptic || !statesQty(found),
  }
  if (cart.items.length < MOST_ITEMS) cart.items.push(item)
  return item
}

/** Of "3 ตัว", then "ดำ 2" or "ดำ ขาว แดง": how many these words settle, if not all. */
function shareOf(item: Item, found: Found, wish: Wish): number | undefined {
  const had = qtyIn({ products: found.products, amount: item.amount })
  const uncounted = wish.goods
    .slice(wish.placed.length)
    .filter(({ count }) => !count).length
  const share = statesQty(found) ? qtyIn(found) : had / (uncounted || 1)
  const isBreakdown = isManner(wish, "plain", "more") || wish.goods.length > 1
  return item.amount.count &&
    isBreakdown &&
    share < had &&
    Number.isInteger(share)
    ? share
    : undefined
}

/** Customers restate far more often than they order twice, so adding needs a reason. */
function addsTo(cart: Cart, item: Item, found: Found, wish: Wish): boolean {
  const areCounted = Boolean(item.amount.count && found.amount.count)
  if (areCounted && wish.placed.includes(item) && !found.isElliptic) return true
  if (
    (item.isTentative && !item.amount.count) ||
    (item.isUnsure && item.turn === cart.turn)
  )
    return false
  const isSmallerExtra =
    isManner(wish, "also") &&
    areCounted &&
    wish.goods.length > 0 &&
    qtyIn(found) < qtyIn(item)
  return isManner(wish, "more") || isSmallerExtra
}

function amountAfter(cart: Cart, item: Item, found: Found, wish: Wish): Amount {
  const isNarrower = found.products.length < item.products.length
  if (!isNarrower && addsTo(cart, item, found, wish))
    return derived(qtyIn(item) + qtyIn(found))
  const reweighs = found.amount.measure && !isNarrower && !item.amount.count
  // "3 โล แพ็คละโล" says only how it is packed.
  if (
    wish.isTentative &&
    item.turn === cart.turn &&
    item.amount.measure &&
    !found.amount.count
  )
    return item.amount
  return statesQty(found) || reweighs ? found.amount : item.amount
}

/** The same goods again: the words narrow them, count them or add to them. */
function update(cart: Cart, item: Item, said: Found, wish: Wish): Item {
  const products = shared(item.products, said.products)
  const found = { ...said, products }
  const isNarrower = products.length < item.products.length
  const had = qtyIn({ products, amount: item.amount })
  const share = isNarrower ? shareOf(item, found, wish) : undefined
  if (share) {
    item.amount = derived(had - share)
    return enterIn(
      cart,
      { ...found, amount: derived(share) },
      { ...wish, isTentative: item.isTentative },
    )
  }

  const amount = amountAfter(cart, item, found, wish)
  const isChanged = isNarrower || qtyIn({ products, amount }) !== had
  const wasTold =
    turnsSince(cart, "shopTold") === 1 &&
    overlap(productsOf(cart.told), products)
  const confirms =
    (!found.isElliptic || wasTold) &&
    !isOpen(found) &&
    !found.isUnsure &&
    !wish.isTentative
  item.isUnsure =
    (item.isUnsure && !confirms && !isNarrower) ||
    (found.isUnsure && isChanged) ||
    wish.isUnsure
  item.isTentative &&= wish.isTentative && !cart.offer?.sells
  item.isBare &&= wish.isBare
  item.isShaky &&= wish.isShaky
  item.isInferred ||= isChanged
  item.isTouched ||=
    wish.isShaky || (item.turn === cart.turn && item.amount.count !== undefined)
  item.quotes.push(quoteOf(wish, found))
  return Object.assign(item, { products, amount, turn: cart.turn })
}

/** The items that new goods may take the place of, and whether they surely do. */
function rivalsOf(
  cart: Cart,
  found: Found,
  wish: Wish,
): { rivals: Item[]; isSure: boolean } {
  const manner =
    isManner(wish, "plain") && cart.offer?.manner === "instead"
      ? "instead"
      : wish.manner
  if (cart.lost || isManner(wish, "more", "also", "only", "recap"))
    return { rivals: [], isSure: true }
  const others = cart.items.filter((each) => !wish.placed.includes(each))
  const likeliest = (items: Item[]): Item[] =>
    prefer(items, (each) => wish.focused.includes(each))
  const candidates = found.products.slice(0, 20)
  const relatedBy = (
    are: (a: Product, b: Product) => boolean,
    among = others,
  ): Item[] =>
    likeliest(
      among.filter(
        ({ products: [other] }) =>
          other && candidates.some((each) => are(each, other)),
      ),
    )
  const siblings = relatedBy((a, b) => a.name === b.name)

  if (manner === "instead" || manner === "rather") {
    const kin = siblings.length ? siblings : relatedBy(areKin)
    const rivals = kin.length ? kin : likeliest(others)
    return {
      rivals,
      isSure:
        rivals.length === 1 &&
        (kin.length > 0 || manner === "instead" || others.length === 1),
    }
  }
  const isEarlier = (item: Item): boolean => item.turn < cart.turn
  const isSecondThought = (item: Item): boolean =>
    manner === "settling"
      ? isEarlier(item) || !statesQty(found) || qtyIn(found) === qtyIn(item)
      : isEarlier(item) &&
        (isLoose(item) || (found.isElliptic === true && !statesQty(found)))
  const rivals = siblings.length
    ? siblings.filter(isSecondThought)
    : relatedBy(
        areKin,
        others.filter((each) => each.isTentative && isEarlier(each)),
      )
  return { rivals, isSure: rivals.length === 1 }
}

/** Goods keep the count of those that they replace, unless they are a whole pack of them. */
function takeOver(item: Item, from: Item): void {
  item.quotes.unshift(...from.quotes)
  item.isTentative &&= from.isTentative
  const [former, another] = from.products
  if (former && !another)
    item.products = prefer(
      item.products,
      (each) => each.variant === former.variant && areKin(each, former),
    )
  if (statesQty(item)) return
  item.isInferred = true
  if (
    item.products.some(isBundle) &&
    from.products.some((each) => !isBundle(each))
  )
    return
  const { measure } = item.amount
  if (from.amount.count && !(measure && qtyIn(from) === 1))
    item.amount = derived(qtyIn(from))
  else if (!measure && qtyIn(from) > 1) item.amount = from.amount
}

function placeNew(cart: Cart, found: Found, wish: Wish): Item {
  const { rivals, isSure } = rivalsOf(cart, found, wish)
  const item = enterIn(cart, found, wish)
  const standsIn =
    !isManner(wish, "more") &&
    (found.isElliptic || isManner(wish, "instead", "rather", "settling"))
  const forerunner = (standsIn && cart.lost) || (isSure && rivals[0])
  if (forerunner && wish.goods.length < 2) takeOver(item, forerunner)
  if (isSure) drop(cart, rivals)
  else query(rivals, quoteOf(wish, found))
  return item
}

/** The items that the goods are the same as. */
function sameAs(cart: Cart, found: Found, wish: Wish): Item[] {
  const isListedApart = (item: Item): boolean =>
    wish.placed.includes(item) &&
    Boolean(item.amount.count && found.amount.count) &&
    (isOpen(item) ? qtyIn(found) >= qtyIn(item) : isOpen(found))
  // Words that may mean other goods leave a settled line alone.
  const isGuess = found.isUnsure && (found.isElliptic || isOpen(found))
  const same = itemsAmong(cart, found.products).filter(
    (each) => !isListedApart(each) && (!isGuess || isLoose(each)),
  )
  const open = same.findLast(isOpen)
  const exact = same.filter((each) => !isOpen(each))
  const answersOpen = open && isManner(wish, "plain") && found.isElliptic
  if (!isOpen(found) && exact.length && !answersOpen) return exact
  const uncounted = same.filter(({ amount }) => !amount.count)
  if (open) return [open]
  return uncounted.length === 1 ? uncounted : same
}

export function place(cart: Cart, found: Found, wish: Wish): void {
  const items = sameAs(cart, found, wish)
  if (items.length < 2) {
    wish.placed.push(
      items[0]
        ? update(cart, items[0], found, wish)
        : placeNew(cart, found, wish),
    )
    return
  }
  const isTheirSum =
    qtyIn(found) === items.reduce((sum, each) => sum + qtyIn(each), 0) &&
    !isManner(wish, "instead")
  if (isManner(wish, "more") || (statesQty(found) && !isTheirSum))
    query(items, quoteOf(wish, found))
  for (const item of items) item.isTentative &&= wish.isTentative
  wish.placed.push(...items)
}
