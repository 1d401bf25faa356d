import { limits } from "@chat-orders/common/rules/limits"
import { fillCart, type Entry } from "./cart"
import type { Catalogue } from "./catalogue"
import { confidenceIn } from "./confidence"
import { resolveItems, type Item } from "./context"
import { Naming } from "./match"
import { blankListMarkers, blankOffers, readNumbers } from "./numbers"
import { isPhrase, isUnknown, type Part } from "./parts"
import { readPhrases } from "./phrases"
import { readMentions } from "./sentences"
import { tidy } from "./spelling"
import { tokenise } from "./tokens"

export type Goods = {
  lines: { product_id: string; qty: number }[]
  /** Goods that the message leaves open, each with the products that fit. */
  choices: { text: string; qty: number; product_ids: string[] }[]
}

const MOST_CHOICES = 20
const MOST_OPTIONS = 24

function readParts(catalogue: Catalogue, text: string): Part[] {
  const tokens = readNumbers(catalogue, text, tokenise(catalogue, text))
  return readPhrases(catalogue, tokens)
}

function readItems(catalogue: Catalogue, parts: Part[]): Item[] {
  return resolveItems(catalogue, readMentions(parts))
}

function wordsOf(text: string, { item }: Entry): string {
  const starts = item.tokens.map((token) => token.start)
  const ends = item.tokens.map((token) => token.end)
  return text.slice(Math.min(...starts), Math.max(...ends)).replace(/\s+/g, " ")
}

/** The products and quantities that a message orders from a catalogue. */
export function readGoods(catalogue: Catalogue, message: string): Goods {
  const text = blankOffers(blankListMarkers(tidy(message)))
  const quantities = new Map<string, number>()
  const choices: Goods["choices"] = []

  const items = readItems(catalogue, readParts(catalogue, text))

  for (const entry of fillCart(catalogue, items)) {
    const ids = entry.products.slice(0, MOST_OPTIONS).map(catalogue.idOf)
    const qty = Math.min(entry.qty ?? 1, limits.lineQty)
    if (entry.isSure && ids[0]) {
      quantities.set(ids[0], (quantities.get(ids[0]) ?? 0) + qty)
    } else choices.push({ text: wordsOf(text, entry), qty, product_ids: ids })
  }
  return {
    lines: Array.from(quantities, ([product_id, qty]) => ({
      product_id,
      qty: Math.min(qty, limits.lineQty),
    })).slice(0, limits.orderLines),
    choices: choices.slice(0, MOST_CHOICES),
  }
}

/** Whether a piece of a message is about goods, and so is no name or address. */
export function mentionsGoods(catalogue: Catalogue, fragment: string): boolean {
  const parts = readParts(catalogue, tidy(fragment))
  const items = readItems(catalogue, parts)
  if (parts.some(isUnknown)) {
    // People and streets have words of goods in their names, but no counts.
    return items.some(
      (item) =>
        (item.quantity !== undefined || item.mood === "want") &&
        item.match.naming >= Naming.part &&
        confidenceIn(catalogue, item) === "sure",
    )
  }
  return (
    parts.some((part) => !isPhrase(part) && part.role === "quantity") ||
    items.some(
      (item) =>
        item.quantity ??
        (item.match.naming > Naming.none &&
          item.tokens.some((token) => token.text.length > 4 || token.isSku)),
    )
  )
}
