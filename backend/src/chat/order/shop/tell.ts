// What the shop's mention of goods leaves a short answer to mean.
import type { Telling } from "../../acts/act"
import { describesUnpriced } from "../../acts/mentions/mention"
import { familyCount, productsOf, shared } from "../../catalogue/products"
import {
  type Cart,
  inFocus,
  inStock,
  itemsAmong,
  moot,
  remember,
  turnsSince,
  turnTo,
} from "../cart"
import { isOpen, itemFrom, type Topic } from "../item"
import { hearEcho } from "./echo"
import { goodsTold } from "./told"

function withoutAmount(topic: Topic): Topic {
  return { ...topic, amount: {} }
}

function isUnsettled(cart: Cart, { products }: Topic): boolean {
  return !itemsAmong(cart, products).some(
    (item) => !isOpen(item) && !item.isTentative,
  )
}

function hearOffer(
  cart: Cart,
  topics: Topic[],
  { goods, manner, isQuestion, sells }: Telling,
): void {
  // "…รับ 2 เลยไหม" is about the goods that the turn has told of.
  const told = cart.offer?.topics.length
    ? cart.offer.topics
    : turnsSince(cart, "shopTold") || cart.told.length > 1
      ? []
      : cart.told
  const count = goods.find((each) => each.count)?.count
  const isOfTold =
    told.length > 0 &&
    !goods.some(describesUnpriced) &&
    (count ?? told === cart.offer?.topics)
  const offered = isOfTold
    ? told.map((topic) => ({ ...topic, amount: { count } }))
    : topics
  cart.offer = { topics: offered, manner, isQuestion, sells }
  if (offered.length) turnTo(cart, offered)
  if (offered.length > 1) cart.listing = offered
}

/** The order was made elsewhere, as in a live sale, and the recap waits for a yes. */
function claimsOrder(cart: Cart, telling: Telling): boolean {
  const { recap } = cart
  const entries = recap?.topics ?? []
  const isDrawnUp =
    cart.turn > 1 &&
    entries.length > 2 &&
    entries.every(({ amount }) => amount.count) &&
    familyCount(productsOf(entries)) >= entries.length
  const asksToConfirm =
    telling.purpose === "echo" &&
    (telling.isBilled || isDrawnUp || (telling.isQuestion && !telling.sells))
  if (!recap || !asksToConfirm || cart.items.length || cart.asked.length)
    return false
  cart.items = recap.topics.map((topic) =>
    itemFrom(topic, cart.turn, { isTentative: true, isClaimed: true }),
  )
  cart.offer = { topics: [], isQuestion: true, sells: true }
  turnTo(cart, recap.topics.map(withoutAmount))
  return true
}

/** What follows a set is what it holds, and is not on offer. */
function withoutContents(fresh: Topic[], earlier: Topic[]): Topic[] {
  const isSet = (topic?: Topic): boolean =>
    topic !== undefined && topic.products.every(({ name }) => name.isBundle)
  if (isSet(earlier[0])) return []
  return isSet(fresh[0]) ? fresh.slice(0, 1) : fresh
}

function noteListing(cart: Cart, topics: Topic[]): void {
  cart.told = turnsSince(cart, "shopTold") ? topics : [...cart.told, ...topics]
  cart.last.shopTold = cart.turn
  if (cart.told.length > 1)
    cart.listing = cart.told.toSorted((a, b) => a.quote.start - b.quote.start)
}

/** The shop narrows what the customer asked about. It takes the focus only for a reason. */
function focusAfter(
  cart: Cart,
  topics: Topic[],
  fresh: Topic[],
  telling: Telling,
  isSpent: boolean,
): Topic[] {
  const { focus } = cart
  const products = productsOf(focus)
  const within = shared(products, productsOf(topics))
  if (telling.isBilled && !cart.items.length && fresh.length > 1) return fresh
  if (
    within.length &&
    !isSpent &&
    (within.length < products.length || focus.length === 1)
  ) {
    return [{ ...focus.at(-1)!, products: within, isUnsure: false }]
  }
  if (!fresh.length || (within.length && !cart.lost)) return focus
  const isVague =
    focus.some(({ isUnsure }) => isUnsure) || familyCount(products) > 1
  const isFree =
    (isSpent || isVague || turnsSince(cart, "askedOfGoods") > 1) &&
    !inFocus(cart).some(isOpen)
  return telling.isPriced || isFree ? fresh : focus
}

function hearStatement(cart: Cart, topics: Topic[], telling: Telling): void {
  const earlier = cart.offer?.topics ?? []
  const fresh = withoutContents(
    topics.filter((topic) => isUnsettled(cart, topic)),
    earlier,
  )
  const isSpent = cart.focus.every(
    (topic) =>
      !isUnsettled(cart, topic) || !inStock(cart, topic.products).length,
  )
  const isProposal = isSpent || telling.sells || telling.isPriced
  cart.offer = { topics: [...earlier, ...(isProposal ? fresh : [])] }
  if (topics.length && telling.goods.some(describesUnpriced))
    noteListing(
      cart,
      fresh.length === 1 && fresh[0] === topics[0] && !cart.items.length
        ? fresh
        : topics,
    )
  remember(cart, productsOf(topics))
  cart.focus = focusAfter(cart, topics, fresh, telling, isSpent)
}

export function tell(cart: Cart, telling: Telling): void {
  const { purpose } = telling
  const told = goodsTold(cart, telling.goods)
  if (purpose !== "offer")
    cart.stock = [
      ...cart.stock.slice(-20),
      ...told.filter(({ amount }) => amount.count),
    ]
  const topics = told.flatMap((topic) => {
    const products = isOpen(topic)
      ? inStock(cart, topic.products)
      : topic.products
    const amount =
      purpose === "list" ? { measure: topic.amount.measure } : topic.amount
    return products.length ? { ...topic, products, amount } : []
  })
  if (purpose === "echo")
    hearEcho(
      cart,
      cart.items.length ? topics : withoutContents(topics, []),
      telling,
    )
  moot(cart, topics)
  if (purpose === "offer") hearOffer(cart, topics, telling)
  else if (!claimsOrder(cart, telling))
    hearStatement(cart, topics.map(withoutAmount), telling)
}
