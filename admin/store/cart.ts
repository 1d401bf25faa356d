// The goods of a draft: what it may have, at what price, and how many.
import { limits } from "@chat-orders/common/rules/limits"
import { obtainable } from "@chat-orders/common/rules/stock"
import { countItems } from "@chat-orders/common/rules/totals"
import type { Passage } from "@chat-orders/common/schemas/chat"
import type { ShortLine } from "@chat-orders/common/schemas/envelope"
import type { Product } from "@chat-orders/common/schemas/product"
import { itemLabel } from "@chat-orders/common/words/order"
import {
  type Agreed,
  type Draft,
  type Line,
  type Offer,
  withNews,
  without,
} from "./draft"

/** A line of the order being edited keeps its name, its price and its units. */
export function offerOf(product: Product, agreed: Agreed | null): Offer {
  const own = agreed?.lines.find((line) => line.product_id === product.id)
  const { name, variant } = own ?? product
  return {
    product_id: product.id,
    name,
    variant,
    image_url: product.image_url,
    unit_price_minor: own?.unit_price_minor ?? product.price_minor,
    available: obtainable(product, own?.qty),
    held_by_others: product.stock_reserved - (own?.qty ?? 0),
  }
}

export function labelOf({ name, variant }: Offer): string {
  return itemLabel(name, variant)
}

export function lineFor(draft: Draft, product_id: string): Line | undefined {
  return draft.lines.find((line) => line.product_id === product_id)
}

export function mostOf(offer: Offer): number {
  return Math.min(offer.available, limits.lineQty)
}

export function hasRoomFor(draft: Draft, offer: Offer): boolean {
  return (
    draft.lines.length < limits.orderLines ||
    lineFor(draft, offer.product_id) !== undefined
  )
}

export function offerFor(draft: Draft, id: string): Offer | undefined {
  return (
    lineFor(draft, id) ?? draft.offers.find((offer) => offer.product_id === id)
  )
}

/** Stays the same in later readings, for as long as the passage is in question. */
export function keyOf({ paste, start }: Passage, kind = "goods"): string {
  return `${paste}:${start}:${kind}`
}

/** What the chat asks of a product, with the passages that staff resolved to it. */
export function wishFor(
  { heard, agreed, answers }: Draft,
  id: string,
): { qty: number; words: string } {
  const isIt = (line: { product_id: string }): boolean => line.product_id === id
  if (!heard) return { qty: agreed?.lines.find(isIt)?.qty ?? 0, words: "" }
  const wishes = [
    ...heard.goods.filter(isIt),
    ...[...heard.choices, ...heard.unread]
      .filter((passage) => answers[keyOf(passage)] === id)
      .map(({ qty, text }) => ({ qty, quotes: [text] })),
  ]
  return {
    qty: countItems(wishes),
    words: wishes
      .flatMap(({ quotes }) => quotes)
      .join(" → ")
      .replace(/\s+/g, " "),
  }
}

/** Capped at what is available. Zero takes the line out. */
function putLine(draft: Draft, offer: Offer, wanted: number): Draft {
  const qty = Math.min(wanted, mostOf(offer))
  const present = lineFor(draft, offer.product_id)
  if (qty <= 0) {
    return { ...draft, lines: draft.lines.filter((line) => line !== present) }
  }
  if (!hasRoomFor(draft, offer)) return draft
  const next = { ...offer, qty }
  return {
    ...draft,
    lines: present
      ? draft.lines.map((line) => (line === present ? next : line))
      : [...draft.lines, next],
  }
}

/** A count by staff, which no later paste changes. */
export function setQuantity(draft: Draft, offer: Offer, wanted: number): Draft {
  const id = offer.product_id
  return {
    ...putLine(draft, offer, wanted),
    counted: { ...draft.counted, [id]: wishFor(draft, id).qty },
  }
}

/** Gives every product that staff have not counted the chat's count. */
export function followChat(draft: Draft): Draft {
  const wished = draft.heard?.goods ?? draft.agreed?.lines ?? []
  return [...draft.lines, ...wished].reduce((rest, { product_id: id }) => {
    const offer = offerFor(draft, id)
    return offer && !(id in draft.counted)
      ? putLine(rest, offer, wishFor(draft, id).qty)
      : rest
  }, draft)
}

/** Hands these products back to the chat. */
export function uncount(draft: Draft, ids: string[]): Draft {
  return followChat({ ...draft, counted: without(draft.counted, ids) })
}

export function isShort(line: Line): boolean {
  return line.qty > line.available
}

export function fitToStock(draft: Draft): Draft {
  return draft.lines
    .filter(isShort)
    .reduce((rest, line) => setQuantity(rest, line, line.qty), draft)
}

/** Takes in the server's word on the lines that it could not reserve. */
export function markShort(draft: Draft, short: ShortLine[]): Draft {
  const lines = draft.lines.map((line) => ({
    ...line,
    ...short.find(({ product_id }) => product_id === line.product_id),
  }))
  return { ...draft, lines }
}

/** As many as one read of products takes, the cart's first. */
export function productIdsOf({ lines, offers }: Draft): string[] {
  const ids = [...lines, ...offers].map((offer) => offer.product_id)
  return [...new Set(ids)].slice(0, limits.pageSize)
}

/**
 * Takes in today's prices and stock. A product that was `sought` and not found
 * has been deleted, and none of it can be had. A quantity is for staff to lower.
 */
export function refreshProducts(
  draft: Draft,
  products: Product[],
  sought: string[] = [],
): Draft {
  const offers = new Map(
    products.map((product) => [product.id, offerOf(product, draft.agreed)]),
  )
  const renew = <Old extends Offer>(old: Old): Old => ({
    ...old,
    ...(sought.includes(old.product_id) && { available: 0, held_by_others: 0 }),
    ...offers.get(old.product_id),
  })
  return draft.lines.reduce(
    (rest, line) =>
      withNews(rest, {
        kind: "repriced",
        id: line.product_id,
        label: labelOf(line),
        from: line.unit_price_minor,
        to: renew(line).unit_price_minor,
      }),
    {
      ...draft,
      lines: draft.lines.map(renew),
      offers: draft.offers.map(renew),
    },
  )
}
