// Folds the server's reading of a chat message into a draft, and out again.
import { normalisePhone } from "@chat-orders/common/rules/phone"
import { countItems } from "@chat-orders/common/rules/totals"
import type { ChatReading } from "@chat-orders/common/schemas/chat"
import type { Address, Customer } from "@chat-orders/common/schemas/customer"
import { lineFor, productIdsOf } from "./cart"
import { addressParts, hasAddress, placeParts, without } from "./details"
import type { Detail, Draft, News } from "./draft"
import { hearGoods, wantedIn } from "./paste-goods"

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

/**
 * The phone decides who the customer is, and a typed one comes first. Once they
 * are known, another phone that comes with an address is that of a recipient.
 */
function customerFor(draft: Draft, reading: ChatReading): Customer | null {
  const { typed, heard, country } = draft
  const namesAnother = reading.contact.phone && !hasAddress(reading.address)
  if (draft.customer && !namesAnother && typed.phone === undefined) {
    return draft.customer
  }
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

/** A refusal says something only to a draft that has those goods. */
export function saysNothing(draft: Draft, reading: ChatReading): boolean {
  const details = Object.keys({ ...reading.contact, ...reading.address })
  const held = productIdsOf(draft)
  const changes = reading.changes.filter(({ product_ids }) =>
    product_ids.some((id) => held.includes(id)),
  )
  return (
    !reading.truncated &&
    wantedIn(reading).size === 0 &&
    [...details, ...reading.choices, ...changes].length === 0
  )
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
      dropped: lines
        .map(({ product_id }) => product_id)
        .filter((id) => !lineFor(next, id)),
      overruled: addressParts.some((part) => {
        const [typed, told] = [next.typed[part]?.trim(), reading.address[part]]
        return typed && told && typed !== told
      }),
    },
  }
}

export function keepTypedAddress(draft: Draft): Draft {
  const { last_paste } = draft
  return {
    ...draft,
    last_paste: last_paste && { ...last_paste, overruled: false },
  }
}

/** Lets the address of the last paste show, where staff had typed another. */
export function yieldToChat(draft: Draft): Draft {
  return {
    ...keepTypedAddress(draft),
    typed: without(draft.typed, addressParts),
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
  const { before, dropped } = draft.last_paste
  const lines = draft.lines.flatMap((line) => {
    if (line.set_by !== "chat") return line
    const was = before.lines.find((old) => old.product_id === line.product_id)
    return was ? { ...line, qty: was.qty, set_by: was.set_by } : []
  })
  const restored = before.lines.filter(
    ({ product_id }) =>
      dropped.includes(product_id) && !lineFor(draft, product_id),
  )
  const news = [
    ...withoutChatNews(draft).news,
    ...before.news.filter(isFromChat),
  ]
  return {
    ...draft,
    ...before,
    lines: [...lines, ...restored],
    news,
    last_paste: null,
  }
}
