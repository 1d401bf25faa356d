import type { Ordering } from "../../acts/act"
import { describes, isNamed, type Mention } from "../../acts/mentions/mention"
import { overlap, prefer, productsOf } from "../../catalogue/products"
import type { Span } from "../../text/spans"
import { synonymsOf } from "../../words/lexicon"
import {
  type Cart,
  drop,
  inStock,
  itemsAmong,
  turnsSince,
  turnTo,
} from "../cart"
import { areSiblings, isOpen, type Item, qtyIn, query, topicOf } from "../item"
import type { Found } from "../products/resolve"
import { sumOf } from "../shop/sums"
import { enterIn, isManner, place, type Wish, wishOf } from "./place"
import { shareTraits, spread } from "./spread"
import { inItsClause, wanted } from "./wanted"

/** Goods that the catalogue does not know, which staff will be shown. */
function placeUnknown(
  cart: Cart,
  mention: Mention,
  found: Found,
  wish: Wish,
): void {
  const { strange, count, price } = mention
  if (wish.isTentative || (price && !count)) return
  // Unknown words with a count may be another name for what was just asked about.
  const asked = inStock(cart, productsOf(cart.focus))
  const isGuessed =
    strange &&
    count &&
    cart.asked.length > 0 &&
    itemsAmong(cart, asked).every(({ isTentative }) => isTentative)
  const item = enterIn(
    cart,
    { ...found, products: isGuessed ? asked : [], isUnsure: true },
    wish,
  )
  const isLikelyGoods =
    count ||
    synonymsOf(strange?.text ?? "") ||
    isManner(wish, "also") ||
    wish.goods.length > 1
  item.alias = strange
  item.isTentative = strange && !isLikelyGoods
  wish.placed.push(item)
  if (isManner(wish, "instead", "rather", "only") && !cart.lost)
    query(wish.focused, found.quote)
  // A count that comes next may be of these unknown goods too.
  if (count)
    cart.focus = cart.focus.map((topic) => ({ ...topic, isUnsure: true }))
}

/** A bare count straight after a written list may be for any of its entries. */
function listCounted(cart: Cart, mention: Mention, wish: Wish): Item[] {
  if (describes(mention) || !isManner(wish, "plain", "more", "instead", "only"))
    return []
  const total = sumOf(cart.items.map(qtyIn))
  const mayBeTheirTotal =
    cart.items.length > 1 && total > 4 && mention.count?.value === total
  if (
    mayBeTheirTotal &&
    isManner(wish, "plain") &&
    !wish.isScoped &&
    wish.focused.some(({ amount }) => amount.count)
  )
    return cart.items
  const entries = cart.items.filter(
    ({ turn, isBare, amount }) =>
      turn === cart.turn && isBare && amount.count?.isTallied,
  )
  const isUnprompted =
    !wish.placed.length && turnsSince(cart, "askedOfGoods") > 0
  return entries.length > 1 &&
    isUnprompted &&
    wish.focused.includes(entries.at(-1)!)
    ? entries
    : []
}

function takeMention(cart: Cart, said: Mention, wish: Wish): void {
  if (
    said.isEach ||
    (said.isEvery && !said.count && !isManner(wish, "instead", "rather"))
  )
    return spread(cart, said, wish)
  const mention = inItsClause(cart, said, wish)
  const found = mention && wanted(cart, mention, wish)
  if (!mention || !found) return
  if (!found.products.length) return placeUnknown(cart, mention, found, wish)
  const listed = productsOf(listCounted(cart, mention, wish))
  // A pick adds to a line, so only a count that adds can be a choice.
  const products = isManner(wish, "more") ? listed : []
  if (listed.length)
    wish.placed.push(
      enterIn(cart, { ...found, products, isUnsure: true }, wish),
    )
  else place(cart, found, wish)
  const item = wish.placed.at(-1)!
  if (item.isUnsure) item.alias = mention.strange ?? item.alias
  shareTraits(cart, mention, wish)
  turnTo(cart, [{ ...found, amount: {} }])
}

/** "เอาแค่…" and "สรุป…" leave out what they do not name. `had` is the cart before. */
function dropTheRest(cart: Cart, wish: Wish, had: Map<Item, number>): void {
  const { placed, goods } = wish
  const isOnly = isManner(wish, "only")
  const limitsCount =
    isOnly &&
    placed.some((each) => had.has(each) && had.get(each) !== qtyIn(each))
  if (
    limitsCount ||
    !goods.some(describes) ||
    placed.some(({ products }) => !products.length)
  )
    return
  const rest = cart.items.filter(
    (each) => !placed.includes(each) && (isOnly || each.turn < cart.turn),
  )
  const siblings = rest.filter((item) =>
    placed.some((each) => areSiblings(each, item)),
  )
  const others = rest.filter((each) => !siblings.includes(each))
  const isNew = placed.some((each) => !had.has(each))
  if (
    isNew &&
    cart.offer?.sells &&
    cart.offer.manner !== "instead" &&
    overlap(productsOf(cart.offer.topics), productsOf(placed))
  )
    return
  drop(cart, siblings)
  const isOfOneFamily =
    wish.isScoped || (siblings.length > 0 && (isNew || !goods.some(isNamed)))
  if (isOfOneFamily || (!isOnly && placed.length < 2)) return
  const isSure = isOnly && !isNew && !wish.isShaky
  drop(
    cart,
    others.filter((each) => isSure || each.isTentative),
  )
  query(
    others.filter((each) => each.turn < cart.turn),
    wish,
  )
}

/** A count that came ahead of its goods is theirs: "3 ตัวค่ะ เสื้อยืดขาว L". */
function claimEarlyCount(cart: Cart, early: Item, wish: Wish): void {
  const isTheirs =
    early.turn === cart.turn || !wish.goods.some(({ count }) => count)
  if (!isTheirs || !wish.goods.some(isNamed)) return
  drop(cart, [early])
  cart.lost = early
  wish.manner = "settling"
}

/** Goods that were only named grow doubtful once the order goes on without them. */
function leaveBehind(cart: Cart, order: Ordering): void {
  const named = cart.items.filter(
    (each) => each.isTentative && !each.isClaimed && each.turn < cart.turn,
  )
  drop(
    cart,
    named.filter(({ isUnsure }) => isUnsure),
  )
  if (isManner(order, "plain") && order.goods.some(isNamed))
    for (const item of named) item.isUnsure = true
}

export function takeOrder(cart: Cart, order: Span & Ordering): void {
  const wish = wishOf(cart, order)
  const compares = isManner(order, "only", "recap", "instead")
  const had = new Map(
    compares ? cart.items.map((item) => [item, qtyIn(item)]) : [],
  )
  const wasSettled =
    compares && !cart.items.some((each) => isOpen(each) || each.isUnsure)
  const early = cart.items.find(
    (each) => !each.products.length && !each.alias && !cart.asked.length,
  )
  const size = cart.items.length
  if (early) claimEarlyCount(cart, early, wish)

  for (const mention of order.goods) takeMention(cart, mention, wish)
  const placed = [...new Set(wish.placed)]
  if (!placed.length) return
  if (
    early &&
    cart.items.length > size &&
    placed.some(({ products }) => products.length)
  )
    drop(cart, [early])
  if (isManner(order, "only", "recap")) dropTheRest(cart, wish, had)
  // "เปลี่ยนเป็นสีนี้" that changes nothing was not understood.
  const isIdle =
    wasSettled &&
    cart.items.length === size &&
    cart.items.every((item) => had.get(item) === qtyIn(item))
  if (isIdle && isManner(order, "instead") && !order.goods.some(describes))
    query(placed, order)
  if (!order.isTentative) leaveBehind(cart, order)
  cart.lost = undefined
  cart.unclear = []
  cart.focus = prefer(placed, (each) => cart.items.includes(each)).map(topicOf)
}
