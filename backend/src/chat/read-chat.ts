import type {
  ChatReading,
  Doubt,
  Passage,
} from "@chat-orders/common/schemas/chat"
import { readActs } from "./acts/read-acts"
import { loadGazetteer } from "./gazetteer/gazetteer"
import { crossCheck } from "./order/cross-check"
import { goodsOf } from "./order/outcome"
import { partiesOf, type People } from "./order/people"
import { reduce, type State } from "./order/reduce"
import type { ShopFacts } from "./shop"
import { textOf } from "./text/spans"
import { type Conversation, readTurns } from "./turns/read-turns"
import { transcribe, type Transcript } from "./turns/transcript"
import { type Evidence, Witness } from "./weigh/evidence"
import { decide } from "./weigh/verdict"

/** A reading, before it is held against the shop's stock and customers. */
export type Reading = Omit<
  ChatReading,
  "customer" | "address_id" | "shortages" | "products"
> & {
  /** The customer asks for the address of their last order. */
  wantsSameAddress: boolean
}

type Hearing = Pick<State, "methods" | "people"> & {
  chat: Transcript
  speakers: Omit<Conversation, "turns">
  evidence: Evidence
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

/** The stages that go by rules: turns, then acts, then the order that they leave. */
export async function hearChat(
  pastes: string[],
  shop: ShopFacts,
  shopNames: string[] = [],
): Promise<Hearing> {
  const gazetteer = shop.country === "TH" ? await loadGazetteer() : undefined
  const chat = transcribe(pastes)
  const { turns, ...speakers } = readTurns(chat.lines, shop, shopNames)
  const moves = readActs(turns, chat.text, shop, gazetteer)
  const witness = new Witness(moves, chat.text)
  const { cart, methods, people } = reduce(moves, shop, witness.watch)
  return { chat, speakers, methods, people, evidence: witness.testify(cart) }
}

/**
 * Reads a draft's pastes as one conversation, and weighs the evidence on its
 * goods. `shopNames` are speakers known to be the shop.
 */
export async function readChat(
  pastes: string[],
  shop: ShopFacts,
  shopNames: string[] = [],
): Promise<Reading> {
  const hearing = await hearChat(pastes, shop, shopNames)
  const { chat, speakers, methods, people, evidence } = hearing
  const verdict = decide(evidence, shop)
  const goods = goodsOf(verdict, chat.quote)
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
    doubts: [
      ...crossCheck(verdict, evidence.cart, shop, chat.quote),
      ...postcodeDoubts(people, chat),
      ...lacking,
    ],
    used: tidyPassages(used, goods.unread),
  }
}
