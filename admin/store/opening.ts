// Pasting into an edit. The server knows nothing of the order, so "make it L" or
// "one more" would refer to nothing. The order's lines therefore open the
// conversation, and only what the pastes change of that opening counts.
import { limits } from "@chat-orders/common/rules/limits"
import type { WantedLine } from "@chat-orders/common/rules/stock"
import type { ChatReading, Passage } from "@chat-orders/common/schemas/chat"
import type { Agreed, Draft, Heard } from "./draft"

export function openingOf({ lines }: Agreed): string {
  return lines
    .map(({ name, variant, qty }) =>
      [name, variant, `x${qty}`].filter(Boolean).join(" "),
    )
    .join("\n")
    .slice(0, limits.chatTextLength)
}

/** Without the server's cap, which cannot know what an edited order holds. */
export function goodsIn({ lines, shortages }: ChatReading): Heard["goods"] {
  const goods = [
    ...lines,
    ...shortages.map((short) => ({ ...short, qty: short.wanted })),
  ].map(({ product_id, qty, quotes }) => ({
    product_id,
    qty,
    quotes: quotes.map(({ text }) => text),
  }))
  return [...new Map(goods.map((each) => [each.product_id, each])).values()]
}

function entryFor<Entry extends WantedLine>(
  entries: Entry[],
  id: string,
): Entry | undefined {
  return entries.find(({ product_id }) => product_id === id)
}

/**
 * The reading as it concerns the draft's own pastes. A line that the server did
 * not read back from the opening is `unsure`: "2" may be its count or 2 more, so
 * it stays as ordered until staff say.
 */
export function afterOpening(
  whole: Heard,
  opening: ChatReading,
  { lines }: Agreed,
): { heard: Heard; unsure: Draft["counted"] } {
  const before = goodsIn(opening)
  const raised = [...opening.choices, ...opening.unread, ...opening.doubts]
  const own = <Each extends Passage>(passages: Each[]): Each[] =>
    passages
      .filter(
        ({ paste, start }) =>
          paste > 0 || !raised.some((old) => old.start === start),
      )
      .map((passage) => ({ ...passage, paste: passage.paste - 1 }))

  const ids = new Set([...lines, ...whole.goods].map((each) => each.product_id))
  const goods = [...ids].map((product_id) => {
    const was = entryFor(before, product_id)
    const now = entryFor(whole.goods, product_id)
    const { qty = 0 } =
      (was?.qty === now?.qty ? entryFor(lines, product_id) : now) ?? {}
    const quotes = now?.quotes.filter((text) => !was?.quotes.includes(text))
    return { product_id, qty, quotes: quotes ?? [] }
  })
  const misread = lines.filter(
    ({ product_id, qty }) => entryFor(before, product_id)?.qty !== qty,
  )
  // A product's name may pass for a person's or a place's.
  const fresh = <Told extends Record<string, unknown>>(
    told: Told,
    old: Told,
  ): Told =>
    Object.fromEntries(
      Object.entries(told).filter(([key, value]) => value !== old[key]),
    ) as Told

  return {
    heard: {
      ...whole,
      goods,
      contact: fresh(whole.contact, opening.contact),
      address:
        Object.keys(fresh(whole.address, opening.address)).length > 0
          ? whole.address
          : {},
      choices: own(whole.choices),
      unread: own(whole.unread),
      doubts: own(whole.doubts),
      used: own(whole.used),
    },
    unsure: Object.fromEntries(
      misread.map(({ product_id, qty }) => [product_id, qty]),
    ),
  }
}
