// Changes of mind: goods taken out or exchanged.
import type { CustomerAct } from "../../acts/act"
import { isSubstantial } from "../../acts/customer/orders"
import {
  describes,
  isForeign,
  isNamed,
  type Mention,
} from "../../acts/mentions/mention"
import {
  familiesOf,
  familyCount,
  overlap,
  productsOf,
} from "../../catalogue/products"
import type { Span } from "../../text/spans"
import { IDIOMS } from "../../words/phrases"
import { type Cart, drop, giveUp, inFocus, remember, turnTo } from "../cart"
import {
  areSiblings,
  derived,
  isOpen,
  type Item,
  qtyIn,
  query,
  statesQty,
} from "../item"
import { contextsOf, itemsMeant, resolve } from "../products/resolve"
import { takeOrder } from "./take-order"
import { ask, doubt } from "./talk"

type Replacing = CustomerAct<"replace">

/** How far apart two parts of one sentence may stand, in characters. */
export const SAME_BREATH = 20

/** In "L, not M", what was just named takes over the count. */
function heirOf(cart: Cart, item: Item, quote: Span): Item | undefined {
  const isJustNamed = ({ turn, amount, quotes }: Item): boolean =>
    turn === cart.turn &&
    !amount.count &&
    quotes.at(-1)!.end > quote.start - SAME_BREATH
  return (
    item.amount.count &&
    cart.items.find((each) => isJustNamed(each) && areSiblings(each, item))
  )
}

function takeOut(
  cart: Cart,
  items: Item[],
  mention: Mention,
  quote: Span,
): void {
  const item = items[0]!
  const part = { products: item.products, amount: mention }
  const isPart =
    statesQty(part) || (mention.measure !== undefined && !mention.words.length)
  if (isPart && items.length > 1) query(items, quote)
  else if (isPart && qtyIn(part) < qtyIn(item)) {
    item.amount = derived(qtyIn(item) - qtyIn(part))
    item.quotes.push(quote)
  } else {
    giveUp(cart, items)
    const heir = heirOf(cart, item, quote)
    if (heir)
      Object.assign(heir, { amount: derived(qtyIn(item)), isTentative: false })
    else cart.lost = item
  }
  turnTo(cart, [{ products: productsOf(items), amount: {}, quote }])
}

export function remove(cart: Cart, act: CustomerAct<"remove">): void {
  for (const mention of act.goods) {
    const items = itemsMeant(cart, mention)
    if (items.length) {
      takeOut(cart, items, mention, act)
      continue
    }
    const answersShop = cart.offer?.sells || cart.lost
    if (isForeign(mention) && !act.mayBeOther && !answersShop)
      doubt(cart, [mention], act)
    const { products } = resolve(cart, mention)
    remember(cart, products)
    cart.asked = cart.asked.filter(
      (topic) => !overlap(topic.products, products),
    )
    cart.mooted = cart.mooted.filter(
      (topic) => !overlap(topic.products, products),
    )
  }
}

/** "เปลี่ยนถุงเป็น 1 กระสอบ" may mean another size, and not only another count. */
function recountItem(cart: Cart, item: Item, act: Replacing): void {
  const [mention] = act.goods
  const unit = mention?.count?.unit
  const isRepacked =
    item.unit &&
    unit &&
    unit !== item.unit &&
    !IDIOMS.anyUnit.test(unit) &&
    !describes(mention)
  takeOrder(cart, { ...act, manner: "plain", isScoped: true })
  if (isRepacked && familiesOf(item.products).length > 1) query([item], act)
}

function exchange(cart: Cart, item: Item, act: Replacing): void {
  const [target, another] = act.goods as [Mention, Mention?]
  turnTo(cart, [{ products: item.products, amount: {}, quote: act }])
  const found = resolve(cart, target, [item.products, ...contextsOf(cart)])
  const isSameGoods = !another && overlap(found.products, item.products)
  if (isSameGoods && (!describes(target) || statesQty(found) || isOpen(item)))
    return recountItem(cart, item, act)

  // Of two, "ตัวนึงเปลี่ยนเป็นดำ" and "เปลี่ยนเป็นดำตัวนึง" both keep the other.
  const isLikeForLike =
    !another &&
    !target.isEvery &&
    !target.measure &&
    target.rank === undefined &&
    areSiblings(found, item)
  const part =
    act.from.at(-1)!.count?.value ??
    (isLikeForLike && target.count ? qtyIn(found) : Infinity)
  const kept = qtyIn(item) - part
  cart.lost = { ...item, amount: kept > 0 ? derived(part) : item.amount }
  if (kept > 0) Object.assign(item, { amount: derived(kept), isInferred: true })
  else drop(cart, [item])
  takeOrder(cart, { ...act, manner: "instead" })
}

/** "จาก 3 เป็น 5" means the line of which there are three. */
function itemsReplaced(cart: Cart, mention: Mention): Item[] {
  const meant = itemsMeant(cart, mention)
  const value = mention.count?.value ?? 0
  const asMany = (
    isSubstantial(mention) || value < 2 ? meant : cart.items
  ).filter((each) => qtyIn(each) === value)
  return asMany.length === 1 && (describes(mention) || value > 1)
    ? asMany
    : meant
}

export function replace(cart: Cart, act: Replacing): void {
  const { from, goods } = act
  const items = [
    ...new Set(from.flatMap((mention) => itemsReplaced(cart, mention))),
  ]
  const source = from.at(-1)!
  if (
    !items.length &&
    goods.every((each) => each.isEvery && !describes(each))
  ) {
    return takeOrder(cart, { ...act, goods: from, manner: "instead" })
  }
  if (!items.length) {
    ask(cart, from.filter(describes))
    if (source.count && !cart.items.length)
      cart.lost = { products: [], amount: source, quotes: [], turn: cart.turn }
    return takeOrder(cart, {
      ...act,
      manner:
        cart.items.length && !isNamed(source) && goods.some(describes)
          ? "instead"
          : "settling",
      isUnsure:
        cart.items.length > 0 &&
        isSubstantial(source) &&
        !isNamed(source) &&
        !goods.some(describes),
    })
  }
  if (items.length > 1 && (goods.length > 1 || !goods.some(describes)))
    return query(items, act)
  for (const item of items) exchange(cart, item, act)
  const meansAll =
    from.length > 1 || [...from, ...goods].some(({ isEvery }) => isEvery)
  if (items.length > 1 && !meansAll) query(inFocus(cart), act)
}

/** "เปลี่ยนเป็นสีดำทั้งหมด": every line that comes in that kind. */
export function replaceAll(cart: Cart, act: CustomerAct<"order">): void {
  const kind = { ...act.goods[0]!, isEvery: false }
  const items = cart.items.filter(({ products }) =>
    overlap(familiesOf(products), kind.products),
  )
  const isOfOneFamily = familyCount(productsOf(items)) < 2
  if (isOfOneFamily) return takeOrder(cart, act)
  for (const item of items)
    exchange(cart, item, {
      ...act,
      kind: "replace",
      from: [kind],
      goods: [kind],
    })
}
