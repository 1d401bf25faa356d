// Sorts the cart into what is sure, what staff must pick and what was not read.
import { limits } from "@chat-orders/common/rules/limits"
import type { ChatReading, Quote } from "@chat-orders/common/schemas/chat"
import type { Product } from "../catalogue/catalogue"
import type { ShopFacts } from "../shop"
import type { Span } from "../text/spans"
import type { Cart } from "./cart"
import { crossCheck, type Quoter } from "./cross-check"
import { isOpen, type Item, qtyIn } from "./item"

export type Goods = Pick<
  ChatReading,
  "lines" | "choices" | "unread" | "doubts" | "truncated"
>

const MOST_QUESTIONS = 20
/** More than a choice shows, since the sold-out among them go last. */
const MOST_CANDIDATES = 16
const MOST_QUOTES = 5

function wholeQty(item: Item): number {
  return Math.min(Math.max(Math.ceil(qtyIn(item)) || 1, 1), limits.lineQty)
}

function isLine(item: Item): boolean {
  return (
    !isOpen(item) &&
    !item.isUnsure &&
    !item.amount.count?.isVague &&
    qtyIn(item) === wholeQty(item)
  )
}

/** Those with the fewest words beyond the customer's come first. */
function ranked(products: Product[]): string[] {
  return products
    .toSorted(
      (a, b) =>
        a.name.text.length - b.name.text.length || a.position - b.position,
    )
    .slice(0, MOST_CANDIDATES)
    .map(({ id }) => id)
}

function inOrder(a: Quote, b: Quote): number {
  return a.paste - b.paste || a.start - b.start
}

export function goodsOf(cart: Cart, shop: ShopFacts, quote: Quoter): Goods {
  const doubts = crossCheck(cart, shop, quote)
  const lines = new Map<string, Goods["lines"][number]>()
  const choices: Goods["choices"] = []
  const unread: Goods["unread"] = cart.unclear.map((span) => ({
    ...quote(span),
    qty: 1,
  }))
  // A client keys staff's answers by where the words start, so no two start alike.
  const starts = new Set<number>()
  const ownQuote = (spans: Span[]): Quote => {
    const span = {
      ...(spans.find(({ start }) => !starts.has(start)) ?? spans[0]!),
    }
    while (starts.has(span.start) && span.start + 1 < span.end) span.start++
    starts.add(span.start)
    return quote(span)
  }

  for (const item of cart.items) {
    const spans = [
      ...new Map(
        item.quotes.map(({ start, end }) => [start, { start, end }]),
      ).values(),
    ].sort((a, b) => a.start - b.start)
    const qty = wholeQty(item)
    const [product] = item.products
    if (!product) {
      unread.push({
        ...ownQuote(spans),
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
      choices.push({
        ...ownQuote(isOpen(item) ? spans : spans.toReversed()),
        qty,
        product_ids: ranked(item.products),
      })
    }
  }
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
