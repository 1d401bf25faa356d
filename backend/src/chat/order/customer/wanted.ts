// What one mention in an order stands for, given the cart and the order's words.
import {
  describes,
  describesUnpriced,
  isForeign,
  isNamed,
  type Mention,
  opensName,
} from "../../acts/mentions/mention"
import { overlap, productsOf } from "../../catalogue/products"
import {
  type Cart,
  inFocus,
  inStock,
  isOrdered,
  itemsAmong,
  turnsSince,
  turnTo,
} from "../cart"
import { derived, isOpen, qtyIn, topicOf } from "../item"
import { comesInPairs, HEAVIEST_LOOSE, sizeIn } from "../products/amounts"
import { nearest, plainest } from "../products/likeness"
import { type Found, resolve, resolveOrdered } from "../products/resolve"
import { isManner, type Wish } from "./place"

/** Goods given up longer ago than this are not what a bare name brings back. */
const TURNS_TO_RETURN = 6

/** A bare "7" that answers "which size?" is a size. */
function asVariant(cart: Cart, mention: Mention): Mention {
  const term = describes(mention) ? undefined : mention.count?.orVariant
  const item =
    term &&
    cart.items.findLast(
      (each) => isOpen(each) && each.amount.count && each.turn < cart.turn,
    )
  return item && term.isAmong(item.products)
    ? { ...mention, count: undefined, hints: [term] }
    : mention
}

/** A mention as it is meant after those before it in its clause, if at all. */
export function inItsClause(
  cart: Cart,
  mention: Mention,
  { placed }: Wish,
): Mention | undefined {
  const last = placed.at(-1)
  const isStrayRank =
    mention.rank !== undefined && !mention.words.length && !mention.count
  if (last && !isOpen(last) && !mention.isJoined && isStrayRank)
    return undefined
  if (!last || mention.isJoined || describes(mention))
    return asVariant(cart, mention)
  // "เซ็ตของขวัญไว้เยี่ยมพนักงาน 3 ชุด" counts the set, and not the word before the count.
  if (!last.amount.count) return { ...mention, strange: undefined }
  // "เอา 2 ให้แม่ชุดนึง" says what one of them is for.
  return mention.strange || mention.isMore ? mention : undefined
}

/** "เอาแค่ 2" limits goods that are ordered, whatever else was just spoken of. */
function focusOnOrdered(cart: Cart, mention: Mention, wish: Wish): void {
  if (isManner(wish, "plain", "also") || inFocus(cart).length) return
  const isAfterShortage =
    isManner(wish, "only") &&
    cart.lost &&
    !describes(mention) &&
    turnsSince(cart, "askedOfGoods") > 2
  const latest = isAfterShortage
    ? cart.items.toSorted((a, b) => b.turn - a.turn).slice(0, 1)
    : []
  const [item, another] = wish.isScoped
    ? itemsAmong(cart, cart.subject)
    : latest
  if (item && !another) turnTo(cart, [topicOf(item)])
}

/** A name alone may stand for the variant that is ordered, or was until just now. */
function asKnownBefore(
  cart: Cart,
  mention: Mention,
  found: Found,
  wish: Wish,
): Found {
  const { count, measure } = mention
  if (!isNamed(mention)) return found
  if (
    (isManner(wish, "only") || mention.isMore) &&
    !count?.unit &&
    !(count && isOrdered(cart, found.products))
  ) {
    const products = resolveOrdered(cart, mention)
    if (products.length) return { ...found, products }
  }
  const [gone, another] = cart.givenUp.filter(({ products }) =>
    overlap(inStock(cart, products), mention.products),
  )
  if (
    !gone ||
    another ||
    wish.isBare ||
    count ||
    measure ||
    isOrdered(cart, mention.products)
  )
    return found
  if (!wish.isSame && cart.turn - gone.turn >= TURNS_TO_RETURN) return found
  return {
    ...found,
    products: gone.products,
    amount: wish.isSame ? gone.amount : {},
  }
}

/** "ไซส์เดิม" and "เท่ากัน" take what they leave unsaid from the goods before. */
function likeTheLast(cart: Cart, found: Found, wish: Wish): Found {
  const last = cart.items.at(-1)
  const amount =
    wish.isAsMany && isManner(wish, "also") && last && !found.amount.count
      ? derived(qtyIn(last))
      : found.amount
  const models = wish.isSame
    ? productsOf(cart.lost ? [cart.lost] : last ? cart.items : cart.focus)
    : []
  return {
    ...found,
    amount,
    products: models.length ? nearest(found.products, models) : found.products,
  }
}

/** Whether its number answers some other question: a pet's weight, an age, the sum paid. */
function isOtherNumber(
  cart: Cart,
  mention: Mention,
  { products }: Found,
  wish: Wish,
): boolean {
  const { measure, price, count } = mention
  if (mention.words.length || !(wish.isBare || (measure && wish.isShaky)))
    return false
  if (measure)
    return (
      (wish.isTentative || measure.value > HEAVIEST_LOOSE) &&
      !products.some((each) => sizeIn(each, measure.unit))
    )
  if (describesUnpriced(mention)) return false
  return price ? !count && !cart.offer : cart.offer?.asksOther === true
}

/** One short word from inside a name, with no count, is as likely a mere word. */
function isSlight(
  cart: Cart,
  mention: Mention,
  { products, isElliptic }: Found,
  wish: Wish,
): boolean {
  const [word, another] = mention.words
  if (!word || another || isElliptic || mention.count || mention.measure)
    return false
  const trailsOrder = wish.isShaky && wish.placed.length > 0
  const isShort =
    word.text.length < (trailsOrder ? 6 : 4) && !word.trait && !word.term.isCode
  return (
    isShort &&
    !opensName(word.term, products) &&
    !cart.history.some((each) => overlap(each, products))
  )
}

/** The goods that a mention orders, or nothing where it orders none. */
export function wanted(
  cart: Cart,
  mention: Mention,
  wish: Wish,
): Found | undefined {
  const { count, strange, words: said } = mention
  focusOnOrdered(cart, mention, wish)
  const found = likeTheLast(
    cart,
    asKnownBefore(cart, mention, resolve(cart, mention), wish),
    wish,
  )
  if (isOtherNumber(cart, mention, found, wish)) return undefined
  if (wish.isTentative && !count && !found.isElliptic && !isNamed(mention))
    return undefined
  // "รับอีกใบไหม", and then "ใบเดียวพอ" of the one that they have.
  const hasEnough =
    cart.offer?.manner === "more" &&
    isManner(wish, "only") &&
    !describes(mention) &&
    !cart.offer.topics.some((each) => qtyIn(each) > 1)
  if (hasEnough && !isOrdered(cart, found.products)) return undefined
  // "เตาแก๊ส 1 แก๊ส 6": a list does not count the same goods twice.
  const isRepeat =
    count &&
    isNamed(mention) &&
    !mention.isMore &&
    wish.placed.some(
      (each) =>
        each.amount.count &&
        !isOpen(each) &&
        each.products[0] === found.products[0],
    )
  const others =
    isRepeat && !isOpen(found)
      ? mention.products.filter(({ name }) => name !== found.products[0]!.name)
      : []
  if (others.length) found.products = plainest(mention, others)
  // "เข็มขัดสีดำ" is none of the black goods.
  const isOtherGoods =
    strange &&
    !found.isElliptic &&
    isForeign(mention) &&
    said.every(({ trait }) => trait && trait !== "figure")
  if (isOtherGoods) found.products = []
  if (isSlight(cart, mention, found, wish)) {
    if (wish.isShaky || wish.isBare || wish.goods.length > 1) return undefined
    found.isUnsure = true
  }
  // Goods named later in the clause, after other words, may be what the first are for.
  found.isUnsure ||=
    wish.goods.indexOf(mention) > 0 &&
    !mention.isJoined &&
    !count &&
    isNamed(mention)
  if (count?.unit === "คู่" && !found.products.every(comesInPairs)) {
    return {
      ...found,
      amount: { ...found.amount, ...derived(count.value * 2) },
      isUnsure: true,
    }
  }
  return found
}
