// Folds the server's reading of a chat message into a draft, and out again.
import { normalisePhone } from "@chat-orders/common/rules/phone"
import { countItems } from "@chat-orders/common/rules/totals"
import type { ChatReading } from "@chat-orders/common/schemas/chat"
import type { Address, Customer } from "@chat-orders/common/schemas/customer"
import { labelOf, lineFor, offerOf, takeFromChat } from "./cart"
import { addressParts, hasAddress, placeParts, without } from "./details"
import {
  type Detail,
  type Draft,
  type News,
  type Offer,
  withNews,
} from "./draft"

/**
 * A message states a quantity rather than adding to one, since customers
 * repeat and correct themselves far more often than they order twice.
 */
function hearLine(draft: Draft, offer: Offer, wanted: number): Draft {
  const present = lineFor(draft, offer.product_id)
  if (!present) return takeFromChat(draft, offer, wanted)
  if (present.qty === wanted) return draft
  const about = { id: offer.product_id, label: labelOf(offer) }
  if (present.set_by === "staff") {
    return withNews(draft, {
      ...about,
      kind: "kept",
      from: wanted,
      to: present.qty,
    })
  }
  const taken = takeFromChat(draft, offer, wanted)
  if (lineFor(taken, offer.product_id)?.qty !== wanted) return taken
  return withNews(taken, {
    ...about,
    kind: "recounted",
    from: present.qty,
    to: wanted,
  })
}

/** Before the server's cap, which cannot know what an edited order holds. */
function wantedIn({ lines, shortages }: ChatReading): Map<string, number> {
  return new Map([
    ...lines.map(({ product_id, qty }) => [product_id, qty] as const),
    ...shortages.map(({ product_id, wanted }) => [product_id, wanted] as const),
  ])
}

function hearGoods(draft: Draft, reading: ChatReading): Draft {
  const offers = (ids: string[]): Offer[] =>
    ids.flatMap((id) =>
      reading.products
        .filter((product) => product.id === id)
        .map((product) => offerOf(product, draft.agreed)),
    )
  const wanted = wantedIn(reading)
  const taken = offers([...wanted.keys()]).reduce(
    (rest, offer) => hearLine(rest, offer, wanted.get(offer.product_id) ?? 0),
    draft,
  )
  const asked = reading.choices.map(({ text, qty, product_ids }) => ({
    text,
    qty,
    options: offers(product_ids),
  }))
  // "Size M, please" answers the question that an earlier message left.
  const open = draft.questions.filter(
    ({ options }) => !options.some(({ product_id }) => wanted.has(product_id)),
  )
  const byText = new Map([...open, ...asked].map((each) => [each.text, each]))
  return { ...taken, questions: [...byText.values()] }
}

/** Parts of one address add up. Places of two addresses must never mix. */
function hearDetails(
  { heard }: Draft,
  { contact, address }: ChatReading,
): Draft["heard"] {
  const elsewhere =
    placeParts.some((part) => address[part]) &&
    addressParts.some(
      (part) => address[part] && heard[part] && address[part] !== heard[part],
    )
  const kept = elsewhere ? without(heard, placeParts) : heard
  return { ...kept, ...contact, ...address }
}

/** The phone decides who the customer is, and a typed one comes first. */
function customerFor(draft: Draft, reading: ChatReading): Customer | null {
  const { typed, heard, country } = draft
  const given = typed.phone ?? heard.phone
  const phone = given && normalisePhone(given, country)
  const candidates = [draft.customer, reading.customer]
  return (
    candidates.find((each) => each && (!given || each.phone === phone)) ??
    (typed.phone ? draft.customer : null)
  )
}

/** The saved address that the messages name, or that they say nothing against. */
function addressFor(
  { heard, typed, customer, saved_address }: Draft,
  reading: ChatReading,
): Address | null {
  const saved = customer?.addresses ?? []
  const named = saved.find(({ id }) => id === reading.address_id)
  if (named) return named
  if (!hasAddress(heard) && hasAddress(typed)) return saved_address
  return (
    [saved_address, ...saved].find(
      (address) =>
        address &&
        addressParts.every(
          (part) => !heard[part] || heard[part] === address[part],
        ),
    ) ?? null
  )
}

function hearCustomer(draft: Draft, reading: ChatReading): Draft {
  const given = { ...reading.contact, ...reading.address }
  // A field that staff emptied is free to be filled again.
  const emptied = (Object.keys(given) as Detail[]).filter(
    (detail) => !draft.typed[detail]?.trim(),
  )
  const told = {
    ...draft,
    typed: without(draft.typed, emptied),
    heard: hearDetails(draft, reading),
  }
  const customer = customerFor(told, reading)
  const same = customer?.id === draft.customer?.id
  const saved_address = addressFor(
    { ...told, customer, saved_address: same ? draft.saved_address : null },
    reading,
  )
  const heard = saved_address ? without(told.heard, addressParts) : told.heard
  return { ...told, customer, saved_address, heard }
}

export function saysNothing(reading: ChatReading): boolean {
  const details = Object.keys({ ...reading.contact, ...reading.address })
  return details.length + wantedIn(reading).size + reading.choices.length === 0
}

export function applyReading(
  draft: Draft,
  text: string,
  reading: ChatReading,
): Draft {
  if (draft.messages.includes(text)) return draft
  const { lines, questions, news, messages, heard, customer, saved_address } =
    draft
  const next = hearCustomer(hearGoods(draft, reading), reading)
  const wanted = wantedIn(reading)
  const given = { ...reading.contact, address: hasAddress(reading.address) }
  return {
    ...next,
    messages: [...messages, text],
    last_paste: {
      before: {
        lines,
        questions,
        news,
        messages,
        heard,
        customer,
        saved_address,
      },
      item_count: countItems(
        next.lines.filter((line) => wanted.has(line.product_id)),
      ),
      found: (["name", "phone", "email", "address"] as const).filter(
        (part) => given[part],
      ),
    },
  }
}

function isFromChat({ kind }: News): boolean {
  return kind !== "repriced" && kind !== "withdrawn"
}

/** For when staff have seen what became of the messages' goods, and go on. */
export function withoutChatNews(draft: Draft): Draft {
  return { ...draft, news: draft.news.filter((item) => !isFromChat(item)) }
}

/** Takes back the last paste. What staff have done since stays. */
export function undoPaste(draft: Draft): Draft {
  if (!draft.last_paste) return draft
  const { before } = draft.last_paste
  const lines = draft.lines.flatMap((line) => {
    if (line.set_by !== "chat") return line
    const was = before.lines.find((old) => old.product_id === line.product_id)
    return was ? { ...line, qty: was.qty, set_by: was.set_by } : []
  })
  const news = [
    ...withoutChatNews(draft).news,
    ...before.news.filter(isFromChat),
  ]
  return { ...draft, ...before, lines, news, last_paste: null }
}
