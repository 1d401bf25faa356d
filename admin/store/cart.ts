// The goods of a draft: what it may have, at what price, and how many.
import { limits } from "@chat-orders/common/rules/limits"
import { obtainable } from "@chat-orders/common/rules/stock"
import type { ShortLine } from "@chat-orders/common/schemas/envelope"
import type { Product } from "@chat-orders/common/schemas/product"
import { itemLabel } from "@chat-orders/common/words/order"
import {
  type Agreed,
  type Draft,
  type Line,
  type Offer,
  type Question,
  withNews,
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

/** Capped at what is available. Zero takes the line out. */
export function setQuantity(
  draft: Draft,
  offer: Offer,
  wanted: number,
  set_by: Line["set_by"] = "staff",
): Draft {
  const qty = Math.min(wanted, mostOf(offer))
  const present = lineFor(draft, offer.product_id)
  if (qty <= 0) {
    return { ...draft, lines: draft.lines.filter((line) => line !== present) }
  }
  if (!hasRoomFor(draft, offer)) return draft
  const next = { ...offer, qty, set_by }
  return {
    ...draft,
    lines: present
      ? draft.lines.map((line) => (line === present ? next : line))
      : [...draft.lines, next],
  }
}

/** Sets a quantity that a message asked for, and says if it could not be met. */
export function takeFromChat(
  draft: Draft,
  offer: Offer,
  wanted: number,
): Draft {
  const about = { id: offer.product_id, label: labelOf(offer), from: wanted }
  if (!hasRoomFor(draft, offer)) {
    return withNews(draft, { ...about, kind: "full", to: 0 })
  }
  const taken = setQuantity(draft, offer, wanted, "chat")
  return wanted > mostOf(offer)
    ? withNews(taken, { ...about, kind: "capped", to: mostOf(offer) })
    : taken
}

/** Settles an open variant. With no `option`, those goods are left out. */
export function answerQuestion(
  draft: Draft,
  question: Question,
  option?: Offer,
): Draft {
  const questions = draft.questions.filter(({ text }) => text !== question.text)
  if (!option) return { ...draft, questions }
  const had = lineFor(draft, option.product_id)?.qty ?? 0
  return takeFromChat({ ...draft, questions }, option, had + question.qty)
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

export function productIdsOf({ lines, questions }: Draft): string[] {
  const offers = [...lines, ...questions.flatMap(({ options }) => options)]
  return [...new Set(offers.map((offer) => offer.product_id))]
}

/** Takes in today's prices and stock. A quantity is for staff to lower. */
export function refreshProducts(draft: Draft, products: Product[]): Draft {
  const offers = new Map(
    products.map((product) => [product.id, offerOf(product, draft.agreed)]),
  )
  const renew = <Old extends Offer>(old: Old): Old => ({
    ...old,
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
      questions: draft.questions.map((question) => ({
        ...question,
        options: question.options.map(renew),
      })),
    },
  )
}
