// Sorts the cart into what is sure, what staff must pick and what was not read.
import { limits } from "@chat-orders/common/rules/limits"
import type {
  ChatReading,
  Doubt,
  Quote,
} from "@chat-orders/common/schemas/chat"
import type { ShopFacts } from "../shop"
import type { Span } from "../text/spans"
import { agrees, subtotalOf, subtotalsOf } from "./bill"
import {
  type Cart,
  isOpen,
  type Item,
  itemsAmong,
  productsOf,
  shared,
} from "./cart"
import { isWhole } from "./recap"
import { qtyIn } from "./wishes"

export type Goods = Pick<
  ChatReading,
  "lines" | "choices" | "unread" | "doubts" | "truncated"
>
type Quoter = (span: Span) => Quote

const MOST_QUESTIONS = 20
/** More than a choice shows, since the sold-out among them go last. */
const MOST_CANDIDATES = 24
const MOST_QUOTES = 5

function isLine(item: Item): boolean {
  const qty = qtyIn(item)
  return (
    !isOpen(item) &&
    !item.isUnsure &&
    !item.amount.count?.isVague &&
    Number.isInteger(qty) &&
    qty >= 1 &&
    qty <= limits.lineQty
  )
}

function wholeQty(item: Item): number {
  return Math.min(Math.max(Math.ceil(qtyIn(item)) || 1, 1), limits.lineQty)
}

/** A customer who pays or gives an address wants something: likely what they asked about. */
function withImplied(cart: Cart): Item[] {
  const last = [...cart.mooted, ...cart.asked].findLast(
    ({ products }) => products.length > 0,
  )
  if (cart.items.length || !cart.isCommitted) return cart.items
  const focus = productsOf(cart.focus)
  const topics = cart.recap.length
    ? cart.recap
    : last
      ? [{ ...last, products: focus.length ? focus : last.products }]
      : []
  const isUnsure =
    productsOf(cart.mooted).length > 1 ||
    cart.turn < 3 ||
    cart.givenUp.length > 0 ||
    cart.mooted.some((each) => each.isUnsure || each.amount.count)
  return topics.map(({ products, amount, quote }) => ({
    products,
    amount,
    quotes: [quote],
    turn: 0,
    isUnsure,
  }))
}

/** Holds the goods against the shop's recap and total, and queries what they belie. */
function crossCheck(cart: Cart, shop: ShopFacts, quote: Quoter): Doubt[] {
  const { bill, recap, items } = cart
  const subtotal = subtotalOf(items)
  const fees = shop.deliveries.map(({ fee_minor }) => fee_minor)
  const isOff =
    bill &&
    subtotal !== undefined &&
    items.length > 0 &&
    !agrees(bill, subtotal, cart.minorPerUnit, fees)
  const doubts: Doubt[] = []
  for (const item of isWhole(cart)
    ? items.filter(
        ({ products }) => !shared(products, productsOf(recap)).length,
      )
    : []) {
    if (item.isUnsure || item.isTentative) items.splice(items.indexOf(item), 1)
    else if (!isOpen(item))
      doubts.push({
        kind: "recap",
        ...quote(cart.recapBill!),
        product_id: item.products[0]!.id,
        recap_qty: 0,
        read_qty: wholeQty(item),
      })
    item.isUnsure = true
  }
  for (const topic of bill || recap.length > 1 ? recap : []) {
    const [product, another] = topic.products
    const own = itemsAmong(cart, topic.products)
    const [recap_qty, read_qty] = [qtyIn(topic), own[0] ? qtyIn(own[0]) : 0]
    if (
      !product ||
      another ||
      recap_qty === read_qty ||
      !Number.isInteger(recap_qty + read_qty) ||
      !items.length
    )
      continue
    if (own[0]?.isInferred || (own[0] && !own[0].amount.count))
      own[0].isUnsure = true
    if (!own.length && (isOff || isWhole(cart)))
      items.push({ ...topic, quotes: [topic.quote], turn: 0, isUnsure: true })
    doubts.push({
      kind: "recap",
      ...quote(topic.quote),
      product_id: product.id,
      recap_qty,
      read_qty,
    })
  }
  if (!isOff) return doubts
  for (const item of items)
    item.isUnsure ||=
      item.isInferred || item.isTentative || item.isShaky || item.isTouched
  if (!items.some(({ isUnsure }) => isUnsure)) {
    const subtotals = subtotalsOf(bill, cart.minorPerUnit)
    const surplus = items.filter((item) =>
      subtotals.has(subtotal - subtotalOf([item])!),
    )
    for (const item of surplus) item.isUnsure = true
    if (Math.min(...subtotals) > subtotal && !doubts.length)
      cart.unclear.push(bill)
  }
  if (bill.total === undefined) return doubts
  const stated_minor = Math.round(bill.total! * cart.minorPerUnit)
  return [
    ...doubts,
    {
      kind: "total",
      ...quote(bill),
      stated_minor,
      subtotal_minor: Math.round(subtotal),
    },
  ]
}

export function goodsOf(cart: Cart, shop: ShopFacts, quote: Quoter): Goods {
  const doubts = crossCheck(cart, shop, quote)
  const items = withImplied(cart)
  if (!cart.isCommitted && items.every(({ isTentative }) => isTentative)) {
    for (const item of items)
      item.isUnsure ||= item.turn < cart.turn || cart.askedTurn === cart.turn
  }

  for (const item of items)
    item.isUnsure ||=
      !cart.isCommitted &&
      ((item.isShaky && cart.turn > 1) ||
        (item.isBare &&
          cart.lookedBackTurn !== undefined &&
          Math.abs(item.turn - cart.lookedBackTurn) < 1 &&
          !cart.bill))
  const lines = new Map<string, Goods["lines"][number]>()
  const choices: Goods["choices"] = []
  const unread: Goods["unread"] = cart.unclear.map((span) => ({
    ...quote(span),
    qty: 1,
  }))
  for (const item of items) {
    const spans = [
      ...new Map(item.quotes.map((span) => [span.start, span])).values(),
    ].sort((a, b) => a.start - b.start)
    const qty = wholeQty(item)
    const [product] = item.products
    if (!product) {
      unread.push({
        ...quote(spans[0]!),
        qty,
        alias: item.alias && quote(item.alias).text,
      })
    } else if (isLine(item) && !lines.has(product.id)) {
      lines.set(product.id, {
        product_id: product.id,
        qty,
        quotes: spans.slice(-MOST_QUOTES).map(quote),
      })
    } else {
      const product_ids = item.products
        .slice(0, 500)
        .sort(
          (a, b) =>
            a.name.cut.length - b.name.cut.length || a.position - b.position,
        )
        .slice(0, MOST_CANDIDATES)
        .map(({ id }) => id)
      choices.push({
        ...quote(isOpen(item) ? spans[0]! : spans.at(-1)!),
        qty,
        product_ids,
      })
    }
  }
  const inOrder = (a: Quote, b: Quote): number =>
    a.paste - b.paste || a.start - b.start
  return {
    lines: [...lines.values()].slice(0, limits.orderLines),
    choices: choices.sort(inOrder).slice(0, MOST_QUESTIONS),
    unread: unread.sort(inOrder).slice(0, MOST_QUESTIONS),
    doubts: doubts.slice(0, MOST_QUESTIONS),
    truncated:
      lines.size > limits.orderLines ||
      Math.max(choices.length, unread.length) > MOST_QUESTIONS,
  }
}
