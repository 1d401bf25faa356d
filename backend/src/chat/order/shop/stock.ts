// What the shop says that it lacks.
import { isForeign, type Mention } from "../../acts/mentions/mention"
import type { Product } from "../../catalogue/catalogue"
import { familyCount, overlap, productsOf } from "../../catalogue/products"
import type { Span } from "../../text/spans"
import {
  type Cart,
  giveUp,
  inStock,
  itemsAmong,
  turnsSince,
  turnTo,
} from "../cart"
import { SAME_BREATH } from "../customer/changes"
import { derived, type Item, qtyIn, query } from "../item"
import { areKin } from "../products/likeness"
import { goodsTold } from "./told"

const MOST_SOLD_OUT = 100

/** Goods that the shop lacks are first of all those that were not recognised. */
function itemsLacked(
  cart: Cart,
  goods: Mention[],
  products: Product[],
): { gone: Item[]; areKnown: boolean } {
  const areUnknown = !products.length || goods.some(isForeign)
  const isUnrecognised = (item: Item): boolean =>
    item.isUnsure === true &&
    item.turn >= cart.turn - 1 &&
    (areUnknown || !goods.length || overlap(item.products, products))
  const unrecognised = cart.items.filter(isUnrecognised)
  const isVague =
    !goods.length ||
    goods.some(({ strange }) => strange) ||
    familyCount(products) > 1
  if (areUnknown || (isVague && unrecognised.length))
    return { gone: unrecognised, areKnown: false }
  return {
    gone: itemsAmong(cart, products),
    areKnown: goods.length > 0 || !cart.focus.some(({ isUnsure }) => isUnsure),
  }
}

export function soldOut(cart: Cart, goods: Mention[], quote: Span): void {
  // A bare "ไม่มีค่ะ" may answer "มีปลายทางไหม".
  const answersAside =
    turnsSince(cart, "askedAside") === 1 ||
    cart.focus.some(({ products }) => !products.length)
  if (
    !goods.length &&
    answersAside &&
    !cart.items.some(({ isUnsure }) => isUnsure)
  )
    return
  const topics = goods.length
    ? goodsTold(
        cart,
        goods.filter((each) => !isForeign(each)),
      )
    : cart.focus
  const products = productsOf(topics)
  // "เหลือ 2 ถุง วัตถุดิบหมด" gives the reason for a shortage.
  const left = cart.stock.at(-1)
  if (
    left &&
    left.quote.end > quote.start - SAME_BREATH &&
    overlap(left.products, products)
  )
    return
  const { gone, areKnown } = itemsLacked(cart, goods, products)
  if (!goods.length && gone.length > 1 && areKnown) return query(gone, quote)

  for (const product of areKnown ? products.slice(0, MOST_SOLD_OUT) : [])
    cart.soldOut.add(product)
  giveUp(cart, gone)
  // Amid unknown words, a variant that was ordered may still be what is lacking.
  const halfKnown = goods.filter(
    (each) => isForeign(each) && each.words.some(({ trait }) => !trait),
  )
  if (!gone.length) query(itemsAmong(cart, productsOf(halfKnown)), quote)
  cart.lost = gone.at(-1) ??
    cart.lost ?? { products: [], amount: {}, quotes: [], turn: cart.turn }
  cart.asked = cart.asked.filter(
    (topic) => inStock(cart, topic.products).length,
  )
  const focus = cart.focus.map((topic) => ({
    ...topic,
    products: inStock(cart, topic.products),
  }))
  if (topics.length && (gone.length || !productsOf(focus).length))
    turnTo(cart, topics)
  else cart.focus = focus
}

/** "เหลือ 2 ชิ้น": the line shrinks to that, and the rest wants a replacement. */
export function short(cart: Cart, goods: Mention[], quote: Span): void {
  for (const topic of goodsTold(cart, goods)) {
    const [item, another] = itemsAmong(cart, topic.products)
    const lacking =
      item && !another && topic.amount.count ? qtyIn(item) - qtyIn(topic) : 0
    if (topic.amount.count) cart.stock.push(topic)
    if (!item || lacking > 0) turnTo(cart, [{ ...topic, amount: {} }])
    if (!item || lacking <= 0) continue
    cart.lost = { ...item, amount: derived(lacking), quotes: [] }
    Object.assign(item, {
      amount: topic.amount,
      isInferred: true,
      quotes: [...item.quotes, quote],
    })
  }
}

/** "มีแต่สีดำ": the other kind that was just ordered is sold out. */
export function hasOnly(cart: Cart, goods: Mention[]): void {
  const left = productsOf(goodsTold(cart, goods))
  const isOtherKind = ({ products: [product], turn }: Item): boolean =>
    turn === cart.turn - 1 &&
    product !== undefined &&
    left.some((other) => areKin(product, other))
  const [gone, another] = cart.items.filter(
    (item) => isOtherKind(item) && !overlap(item.products, left),
  )
  if (cart.lost || !gone || another) return
  giveUp(cart, [gone])
  cart.lost = gone
}
