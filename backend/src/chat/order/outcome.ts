// Writes a verdict as the lines, choices and unread words of a reading.
import { limits } from "@chat-orders/common/rules/limits"
import type { ChatReading, Quote } from "@chat-orders/common/schemas/chat"
import type { Product } from "../catalogue/catalogue"
import type { Span } from "../text/spans"
import type { Verdict } from "../weigh/verdict"
import { type Item, qtyIn } from "./item"

export type Quoter = (span: Span) => Quote
type Goods = Pick<ChatReading, "lines" | "choices" | "unread" | "truncated">

const MOST_QUESTIONS = 20
/** More than a choice shows, since the sold-out among them go last. */
const MOST_CANDIDATES = 16
const MOST_QUOTES = 5

function wholeQty(item: Item): number {
  return Math.min(Math.max(Math.ceil(qtyIn(item)) || 1, 1), limits.lineQty)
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

function spansOf({ quotes }: Item): Span[] {
  const byStart = new Map(quotes.map((span) => [span.start, span]))
  return [...byStart.values()].sort((a, b) => a.start - b.start)
}

function inOrder(a: Quote, b: Quote): number {
  return a.paste - b.paste || a.start - b.start
}

export function goodsOf({ lines, questions }: Verdict, quote: Quoter): Goods {
  const choices: Goods["choices"] = []
  const unread: Goods["unread"] = []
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

  for (const item of questions) {
    const spans = spansOf(item)
    const words = ownQuote(item.products.length === 1 ? spans.reverse() : spans)
    const question = { ...words, qty: wholeQty(item) }
    if (item.products.length)
      choices.push({ ...question, product_ids: ranked(item.products) })
    else
      unread.push({ ...question, alias: item.alias && quote(item.alias).text })
  }
  return {
    lines: lines.slice(0, limits.orderLines).map((item) => ({
      product_id: item.products[0]!.id,
      qty: qtyIn(item),
      quotes: spansOf(item).slice(-MOST_QUOTES).map(quote),
    })),
    choices: choices.sort(inOrder).slice(0, MOST_QUESTIONS),
    unread: unread.sort(inOrder).slice(0, MOST_QUESTIONS),
    truncated:
      lines.length > limits.orderLines ||
      Math.max(choices.length, unread.length) > MOST_QUESTIONS,
  }
}
