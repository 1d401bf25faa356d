import { limits } from "@chat-orders/common/rules/limits"
import type { ChatReading } from "@chat-orders/common/schemas/chat"
import { fillCart, MOST_ENTRIES, type Entry } from "./cart"
import type { Catalogue } from "./catalogue"
import { readChanges } from "./changes"
import { confidenceIn } from "./confidence"
import { resolveItems, type Item } from "./context"
import { MOST_OPTIONS, Naming } from "./match"
import { blankListMarkers, blankOffersAndDates, readNumbers } from "./numbers"
import { isPhrase, isUnknown, type Part, type Phrase } from "./parts"
import { readPhrases } from "./phrases"
import { readMentions } from "./sentences"
import { tidy } from "./spelling"
import { tokenise } from "./tokens"

export type Goods = Pick<ChatReading, "changes" | "truncated"> & {
  lines: { product_id: string; qty: number }[]
  /** Goods that the message leaves open, each with the products that fit. */
  choices: { text: string; qty: number; product_ids: string[] }[]
}

/** Bounds the work on a message, far above the lines that an order can hold. */
const MOST_PHRASES = 250
const MOST_CHOICES = 20
/** Enough of a piece of a message to tell what it is about. */
const TELLING = { letters: 80, phrases: 6 }

function readParts(
  catalogue: Catalogue,
  text: string,
  mostPhrases: number,
): ReturnType<typeof readPhrases> {
  const tokens = readNumbers(catalogue, text, tokenise(catalogue, text))
  return readPhrases(catalogue, tokens, mostPhrases)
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
  const text = blankOffersAndDates(blankListMarkers(tidy(message)))
  const quantities = new Map<string, number>()
  const choices: Goods["choices"] = []

  const idsOf = (products: number[]): string[] =>
    products.slice(0, MOST_OPTIONS).map(catalogue.idOf)

  const { parts, isCut } = readParts(catalogue, text, MOST_PHRASES)
  const items = readItems(catalogue, parts)
  const entries = fillCart(catalogue, items)

  for (const entry of entries) {
    const ids = idsOf(entry.products)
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
    changes: readChanges(catalogue, items, entries).map(
      ({ kind, products }) => ({ kind, product_ids: idsOf(products) }),
    ),
    truncated:
      isCut ||
      entries.length > MOST_ENTRIES ||
      quantities.size > limits.orderLines ||
      choices.length > MOST_CHOICES,
  }
}

/** A short word of goods may be a nickname: ส้ม, แก้ว. */
function isTelling({ tokens }: Phrase): boolean {
  const letters = tokens.reduce((sum, token) => sum + token.text.length, 0)
  return letters > 4 || tokens.some((token) => token.isSku)
}

function isColourAndSize({ tokens }: Phrase): boolean {
  const traits = tokens.map((token) => token.trait)
  return traits.includes("colour") && traits.includes("size")
}

/** Whether a piece of a message is about goods, and so is no name or address. */
export function mentionsGoods(catalogue: Catalogue, fragment: string): boolean {
  const text = tidy(fragment.slice(0, TELLING.letters))
  const { parts } = readParts(catalogue, text, TELLING.phrases)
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
    parts.some((part) =>
      isPhrase(part) ? isColourAndSize(part) : part.role === "quantity",
    ) ||
    items.some(
      (item) =>
        item.quantity ?? (item.match.naming > Naming.none && isTelling(item)),
    )
  )
}
