// Yes, no and later, which take their goods from what was said before.
import type { CustomerAct } from "../../acts/act"
import { overlap, prefer, productsOf } from "../../catalogue/products"
import type { Span } from "../../text/spans"
import {
  type Cart,
  drop,
  giveUp,
  inFocus,
  inStock,
  isOrdered,
  turnsSince,
  turnTo,
} from "../cart"
import {
  areSiblings,
  isOpen,
  type Item,
  query,
  type Topic,
  topicOf,
} from "../item"
import { SAME_BREATH } from "./changes"
import { place, wishOf } from "./place"

export function decline(cart: Cart, isEnough = false): void {
  if (!cart.isCommitted && !isEnough)
    drop(
      cart,
      inFocus(cart).filter(
        (each) =>
          each.isTentative &&
          each.turn < cart.turn &&
          (each.isClaimed || !each.amount.count),
      ),
    )
  Object.assign(cart, {
    asked: [],
    mooted: [],
    lost: undefined,
    offer: undefined,
  })
  const last = cart.items.at(-1)
  if (last && !inFocus(cart).length) cart.focus = [topicOf(last)]
}

export function callOff(cart: Cart): void {
  giveUp(cart, cart.items)
  decline(cart)
}

/** "ไม่เอาแล้ว", with no goods named. */
export function withdraw(cart: Cart, quote: Span): void {
  const { offer, items } = cart
  const focused = inFocus(cart)
  // The shop would rather sell something else, so the no may be to both.
  if (
    offer?.manner === "instead" &&
    !cart.lost &&
    focused.some(({ isTouched }) => isTouched)
  )
    query(focused, quote)
  const answersShop =
    offer?.sells ||
    offer?.isQuestion ||
    turnsSince(cart, "shopAskedAside") === 1 ||
    cart.lost
  if (answersShop || (cart.focus.length > 0 && !focused.length))
    return decline(cart)
  const wasSpokenOf =
    focused[0]?.isTentative || turnsSince(cart, "askedOfGoods") <= 2
  if (items.length === 1 || focused.length === items.length) callOff(cart)
  else if (
    focused.length === 1 &&
    wasSpokenOf &&
    turnsSince(cart, "askedAside")
  )
    giveUp(cart, focused)
  else query(items, quote)
}

/** "ขอคิดดูก่อน". Said in one breath with an order, it is about other goods. */
export function defer(cart: Cart, quote: Span): void {
  const [last] = inFocus(cart)
  const isOfWholeList =
    last && last.turn < cart.turn && cart.last.askedOfGoods < last.turn
  const focused = isOfWholeList
    ? cart.items.filter(
        ({ turn, products }) => turn === last.turn && products.length,
      )
    : inFocus(cart)
  const isJustOrdered = ({ quotes, turn }: Item): boolean =>
    turn === cart.turn &&
    quotes.at(-1)!.end >= quote.start - SAME_BREATH &&
    turnsSince(cart, "askedOfGoods") > 0
  if (!cart.isCommitted && !cart.offer?.sells && !focused.some(isOpen))
    query(
      focused.filter((each) => !isJustOrdered(each)),
      quote,
    )
  drop(
    cart,
    cart.items.filter(({ isTentative }) => isTentative),
  )
  decline(cart)
}

export function resume(cart: Cart, quote: Span): void {
  for (const item of cart.givenUp.filter(
    ({ products }) => !isOrdered(cart, products),
  )) {
    cart.items.push({
      ...item,
      quotes: [...item.quotes, quote],
      turn: cart.turn,
      isInferred: true,
    })
  }
  Object.assign(cart, { givenUp: [], lost: undefined })
}

/** What a yes is to: each of some counted goods, or one of several others. */
function onOffer(cart: Cart): Topic[] {
  const offered = cart.offer?.topics ?? []
  const topics = prefer(
    offered.length ? offered : cart.focus,
    ({ products }) => !isOrdered(cart, products),
  )
  const isEach =
    topics.every(({ amount }) => amount.count) ||
    (!offered.length &&
      topics.every(({ products }) => isOrdered(cart, products)))
  return isEach ? topics : [{ ...topics.at(-1)!, products: productsOf(topics) }]
}

function takeOffer(
  cart: Cart,
  { start, end }: Span,
  isTentative = false,
): Item[] {
  const topics = onOffer(cart)
  const wish = wishOf(cart, {
    start,
    end,
    goods: [],
    manner: cart.offer?.manner ?? "also",
    isTentative,
  })
  cart.offer = undefined
  for (const topic of topics) {
    const products = inStock(cart, topic.products)
    // "จองไว้ 2 ชุด ยืนยันไหม"
    const recapped =
      cart.recap?.turn === cart.turn - 1 &&
      !cart.items.length &&
      !topic.amount.count
        ? cart.recap.topics
        : []
    const { amount } =
      recapped.find(
        (each) => !each.isElliptic && overlap(each.products, products),
      ) ?? topic
    if (products.length)
      place(
        cart,
        { ...topic, products, amount, isUnsure: false, isElliptic: true },
        wish,
      )
    wish.placed.at(-1)?.quotes.unshift(topic.quote)
  }
  if (wish.placed.length) cart.lost = undefined
  if (topics.length) turnTo(cart, topics)
  return wish.placed
}

function takeAllLeft(cart: Cart, quote: Span): void {
  for (const item of takeOffer(cart, quote)) {
    const left = cart.stock.findLast(({ products }) =>
      overlap(products, item.products),
    )
    if (left) item.amount = left.amount
    else if (!item.amount.count) query([item], quote)
  }
}

export function accept(cart: Cart, act: CustomerAct<"accept">): void {
  const { offer, lost } = cart
  if (act.force === "all") takeAllLeft(cart, act)
  else if (act.force === "buy") takeOffer(cart, act)
  else if (act.force === "vague") {
    const rivals = cart.items.filter((item) =>
      offer?.topics.some((topic) => areSiblings(topic, item)),
    )
    if (offer && (rivals.length || !inFocus(cart).length))
      query([...rivals, ...takeOffer(cart, act)], act)
  } else if (
    offer?.isQuestion ||
    (act.force === "agree" &&
      offer &&
      (offer.sells || (lost && offer.topics.length)))
  ) {
    takeOffer(cart, act, !lost && !(offer.sells && offer.isQuestion))
  }
}
