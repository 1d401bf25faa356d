// Words that order nothing, but say what the next ones are about or raise a doubt.
import type { CustomerAct } from "../../acts/act"
import { isSubstantial } from "../../acts/customer/orders"
import {
  describes,
  isForeign,
  isNamed,
  type Mention,
  opensName,
} from "../../acts/mentions/mention"
import {
  familiesOf,
  overlap,
  productsOf,
  shared,
} from "../../catalogue/products"
import type { Span } from "../../text/spans"
import {
  type Cart,
  inFocus,
  isOrdered,
  itemsAmong,
  moot,
  turnsSince,
  turnTo,
} from "../cart"
import { isOpen, qtyIn, query, type Topic } from "../item"
import {
  itemsMeant,
  resolve,
  resolveOrdered,
  withTraitsOf,
} from "../products/resolve"
import { takeOrder } from "./take-order"

/** The goods that a question is about. Unknown ones are a topic with no products. */
function topicIn(cart: Cart, mention: Mention): Topic | undefined {
  const found = resolve(cart, mention)
  const { measure, misfits, rank } = mention
  if (isForeign(mention)) return { ...found, products: [] }
  const isStray =
    !isNamed(mention) &&
    ((!found.isElliptic && !measure) ||
      (misfits.length > 0 && !mention.words.length))
  const [word, another] = mention.words
  const isOtherWord =
    mention.strange &&
    cart.focus.length > 0 &&
    word &&
    !another &&
    !opensName(word.term)
  if (isStray || isOtherWord || !found.products.length) return undefined
  const isVague =
    isNamed(mention) &&
    isOpen(found) &&
    !measure &&
    rank === undefined &&
    !isOrdered(cart, found.products)
  const ordered = isVague ? resolveOrdered(cart, mention) : []
  return ordered.length ? { ...found, products: ordered } : found
}

/** "A ใช้กับ B ได้ไหม" is about A, where "A กับ B เท่าไหร่" is about both. */
function focusOf(topics: Topic[], isList: boolean): Topic[] {
  if (isList) return topics
  const own = topics
    .filter(
      ({ products }, at) =>
        at === 0 || !products.length || overlap(products, topics[0]!.products),
    )
    .slice(-2)
  return own.every(({ products }) => products.length) ? own.slice(-1) : own
}

export function ask(
  cart: Cart,
  goods: Mention[],
  { isPast = false, isEither = false } = {},
): void {
  // "เมมขายแยกไหม กล้องมีอยู่แล้ว" is still about the first.
  if (
    isPast &&
    cart.asked.length &&
    !turnsSince(cart, "askedOfGoods") &&
    !cart.items.length
  )
    return
  const topics = goods.flatMap((mention) => {
    const topic = topicIn(cart, mention)
    if (topic?.products.length) turnTo(cart, [topic])
    return topic ?? []
  })
  const [last, lastTopic] = [goods.at(-1), topics.at(-1)]
  if (!last || !lastTopic) {
    cart.last.askedAside = cart.turn
    return
  }
  for (const topic of topics.slice(0, -1))
    topic.products = withTraitsOf(cart, last, topic.products)
  const products = productsOf(topics)
  for (const item of itemsAmong(cart, products)) item.isTouched = true
  if (cart.offer && goods.some(isNamed))
    cart.offer.topics = cart.offer.topics.filter((each) =>
      overlap(each.products, products),
    )

  // Of "12 หรือ 24", one may have been missed.
  const either = isEither && {
    ...lastTopic,
    amount: {},
    products: familiesOf(productsOf(topics.slice(-2))),
  }
  const isList =
    goods.length === topics.length &&
    goods.slice(1).every(({ isJoined }) => isJoined)
  cart.focus = either ? [either] : focusOf(topics, isList)
  cart.subject = last.products
  cart.listing =
    turnsSince(cart, "askedOfGoods") >
    (cart.items.length || turnsSince(cart, "shopTold") < 2 ? 0 : 2)
      ? topics
      : [...cart.listing.slice(-20), ...topics]
  cart.last.askedOfGoods = cart.turn
  if (!isPast) {
    cart.asked = [...cart.asked.slice(-20), ...topics]
    moot(cart, topics)
  } else if (!cart.items.length) cart.last.lookedBack = cart.turn
}

function remarkOnItem(
  cart: Cart,
  mention: Mention,
  act: CustomerAct<"remark">,
): void {
  const [item, another] = itemsMeant(cart, mention)
  if (!item || another) return
  const products = resolveOrdered(cart, mention)
  const isRecounted =
    mention.count &&
    isNamed(mention) &&
    qtyIn({ products, amount: mention }) !== qtyIn(item)
  if (act.isOminous || isRecounted) query([item], act)
  else if (isOpen(item) && item.turn < cart.turn && act.goods.length === 1) {
    item.products = shared(item.products, products)
    item.isInferred = true
    item.quotes.push(act)
  }
}

/** Whether a count amid other words is what the goods in focus still lack. */
function countsFocus(cart: Cart): boolean {
  const [item, another] = inFocus(cart)
  if (cart.focus.length !== 1 || another) return false
  if (item) return !item.amount.count
  return (
    Boolean(cart.offer?.sells || cart.offer?.topics.length) ||
    overlap(productsOf(cart.asked), productsOf(cart.focus))
  )
}

/** Words that were not understood still answer an open question, or raise one. */
export function remark(cart: Cart, act: CustomerAct<"remark">): void {
  const { goods } = act
  const isAnswer = (mention: Mention): boolean =>
    describes(mention) &&
    !mention.strange &&
    !isNamed(mention) &&
    itemsMeant(cart, mention).some(
      (item) => isOpen(item) && item.turn < cart.turn,
    )
  if (goods.length > 1 && goods.every(isAnswer))
    return takeOrder(cart, { ...act, manner: "plain", isShaky: true })
  for (const mention of goods.filter(describes))
    remarkOnItem(cart, mention, act)

  const count = goods.find((each) => !isSubstantial(each))?.count
  if (count && countsFocus(cart))
    return takeOrder(cart, { ...act, manner: "plain", isTentative: true })
  const [item, another] = count ? inFocus(cart) : []
  const isTotal =
    count?.value === cart.items.reduce((sum, each) => sum + qtyIn(each), 0)
  if (
    count &&
    item &&
    !another &&
    !isTotal &&
    count.unit === item.unit &&
    count.value > qtyIn(item)
  )
    query([item], act)

  const { askedOfGoods } = cart.last
  ask(cart, goods)
  cart.last.askedOfGoods = askedOfGoods
}

/** A change to some goods that was not understood: staff must look at them. */
export function doubt(cart: Cart, goods: Mention[], quote: Span): void {
  const isJustMade =
    !goods.length &&
    cart.items.some(
      ({ turn, quotes }) => turn === cart.turn && quotes.length > 1,
    )
  if (isJustMade) return
  const named = goods.flatMap((mention) => itemsMeant(cart, mention))
  const items = [
    named,
    goods.some(isForeign) ? [] : inFocus(cart),
    cart.items,
  ].find((each) => each.length)
  if (items) query(items, quote)
  else cart.unclear.push(quote)
  ask(cart, goods.filter(isNamed))
}
