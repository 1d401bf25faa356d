import type {
  ChatReading,
  Doubt,
  Passage,
} from "@chat-orders/common/schemas/chat"
import { readActs } from "./acts/read-acts"
import { loadGazetteer } from "./gazetteer/gazetteer"
import { goodsOf } from "./order/outcome"
import { partiesOf, type People } from "./order/people"
import { reduce } from "./order/reduce"
import type { ShopFacts } from "./shop"
import { textOf } from "./text/spans"
import { readTurns } from "./turns/read-turns"
import { transcribe, type Transcript } from "./turns/transcript"

/** A reading, before it is held against the shop's stock and customers. */
export type Reading = Omit<
  ChatReading,
  "customer" | "address_id" | "shortages" | "products"
> & {
  /** The customer asks for the address of their last order. */
  wantsSameAddress: boolean
}

const MOST_POSTCODES = 6

function postcodeDoubts(
  { misfit, address, spans }: People,
  chat: Transcript,
): Doubt[] {
  const span =
    misfit &&
    spans.findLast((each) => textOf(chat.text, each).endsWith(misfit.written))
  if (!span) return []
  const quote = chat.quote({
    start: span.end - misfit.written.length,
    end: span.end,
  })
  const { postcode = misfit.written } = address
  return postcode === misfit.written
    ? [
        {
          kind: "postcode_queried",
          ...quote,
          postcodes: misfit.postcodes.slice(0, MOST_POSTCODES),
        },
      ]
    : [{ kind: "postcode_corrected", ...quote, postcode }]
}

/** Sorted, joined where they meet, and without any that touches an unread one. */
function tidyPassages(passages: Passage[], unread: Passage[]): Passage[] {
  const tidy: Passage[] = []
  passages.sort((a, b) => a.paste - b.paste || a.start - b.start)
  for (const { paste, start, end } of passages) {
    if (
      unread.some(
        (each) => each.paste === paste && each.start < end && start < each.end,
      )
    )
      continue
    const last = tidy.at(-1)
    if (last?.paste === paste && start <= last.end + 1)
      last.end = Math.max(last.end, end)
    else tidy.push({ paste, start, end })
  }
  return tidy
}

/**
 * Reads a draft's pastes as one conversation: into turns, then acts, then the
 * order that they leave. `shopNames` are speakers known to be the shop.
 */
export async function readChat(
  pastes: string[],
  shop: ShopFacts,
  shopNames: string[] = [],
): Promise<Reading> {
  const gazetteer = shop.country === "TH" ? await loadGazetteer() : undefined
  const chat = transcribe(pastes)
  const { turns, ...speakers } = readTurns(chat.lines, shop, shopNames)
  const moves = readActs(turns, chat.text, shop, gazetteer)
  const { cart, methods, people } = reduce(moves, shop)

  const goods = goodsOf(cart, shop, chat.quote)
  const chosen = Object.values(methods.chosen).filter(
    (method) => method !== undefined,
  )
  const lacking = chosen.flatMap((method): Doubt[] =>
    method.id
      ? []
      : [
          {
            kind: "method_not_offered",
            method: method.type,
            ...chat.quote(method),
          },
        ],
  )
  const used = [
    ...goods.lines.flatMap(({ quotes }) => quotes),
    ...goods.choices,
    ...[...people.spans, ...chosen].map(chat.quote),
  ]
  return {
    ...speakers,
    ...partiesOf(people),
    ...goods,
    address: people.address,
    wantsSameAddress: people.wantsSameAddress,
    delivery_method_id: methods.chosen.delivery?.id,
    payment_method_id: methods.chosen.payment?.id,
    doubts: [...goods.doubts, ...postcodeDoubts(people, chat), ...lacking],
    used: tidyPassages(used, goods.unread),
  }
}
