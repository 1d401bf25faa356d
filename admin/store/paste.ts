// A draft's pastes, and the server's reading of them. What the chat means is
// worked out there, and never here.
import { limits } from "@chat-orders/common/rules/limits"
import type { ChatReading } from "@chat-orders/common/schemas/chat"
import { phoneValue } from "@/lib/address-form"
import { refile, refill } from "./buyer"
import {
  followChat,
  lineFor,
  offerOf,
  refreshProducts,
  uncount,
  wishFor,
} from "./cart"
import { detailsOf, hasAddress, isSameName, phoneOf, toldOf } from "./details"
import { type Draft, type Heard, without } from "./draft"
import { afterOpening, goodsIn, openingOf } from "./opening"

/** What the server is to read, oldest first. */
export function conversationOf({ agreed, pastes }: Draft): string[] {
  return agreed ? [openingOf(agreed), ...pastes] : pastes
}

/** From the start of a line where there is one, so that no message is cut in half. */
function endOf(text: string): string {
  const end = text.slice(-limits.chatTextLength)
  return end.slice(end.indexOf("\n") + 1)
}

/** Why the draft cannot take this text, if it cannot. */
export function pasteProblem(
  draft: Draft,
  text: string,
): "pastedBefore" | "pastesFull" | null {
  if (draft.pastes.includes(text)) return "pastedBefore"
  const earlier = conversationOf(draft)
  const full =
    earlier.length > limits.chatPastes ||
    earlier.join("").length > limits.chatHistoryLength
  return full ? "pastesFull" : null
}

export function readAgain(draft: Draft): Draft {
  return { ...draft, turn: draft.turn + 1 }
}

export function addPaste(draft: Draft, text: string): Draft {
  if (text.length > limits.chatTextLength) {
    return { ...draft, long_paste_end: endOf(text) }
  }
  const pastes = [...draft.pastes, text]
  return readAgain({ ...draft, pastes, long_paste_end: null })
}

/**
 * The server does not know whom the order is already for. Someone else who is
 * named with an address is then its recipient, and not a new buyer.
 */
function namesRecipient(draft: Draft, reading: ChatReading): boolean {
  const { contact, recipient, address } = reading
  const fixed = draft.typed.phone ?? draft.agreed?.customer.phone
  const buyer = fixed && phoneOf(draft)
  if (!buyer || buyer === contact.phone || recipient || !hasAddress(address)) {
    return false
  }
  const shown = detailsOf(draft)
  if (isSameName(contact.name, shown.recipient_name)) return true
  // A phone that was the buyer's until staff corrected it is nobody's.
  const corrected =
    phoneValue(contact.phone, draft.country) === draft.overruled.phone
  return Boolean(
    contact.phone && !corrected && !isSameName(contact.name, shown.name),
  )
}

function peopleIn(
  draft: Draft,
  reading: ChatReading,
): Pick<Heard, "contact" | "recipient"> {
  const { contact, recipient, customer } = reading
  const { name, phone } = contact
  return namesRecipient(draft, reading)
    ? { contact: {}, recipient: { name, phone } }
    : { contact: { ...contact, phone: phone ?? customer?.phone }, recipient }
}

export type Answer = {
  /** The draft's when it asked. */
  turn: number
  reading: ChatReading
  /** For an edit: the reading of its opening alone. */
  opening?: ChatReading
}

/** Replaces the reading before. An answer to other pastes than the draft has now is dropped. */
export function takeReading(
  draft: Draft,
  { turn, reading, opening }: Answer,
): Draft {
  if (turn !== draft.turn || turn === draft.heard?.turn) return draft
  const { agreed } = draft
  const { lines: _, shortages: __, products, customer, ...rest } = reading
  const whole = {
    ...rest,
    ...peopleIn(draft, reading),
    turn,
    goods: goodsIn(reading),
  }
  const { heard, unsure } =
    agreed && opening
      ? afterOpening(whole, opening, agreed)
      : { heard: whole, unsure: {} }
  const counted = { ...unsure, ...draft.counted }
  const stillNeeded = draft.offers.filter(
    ({ product_id: id }) =>
      !products.some((product) => product.id === id) &&
      (id in counted || agreed?.lines.some((line) => line.product_id === id)),
  )
  const told = refill(draft, {
    ...refreshProducts(draft, products),
    heard,
    counted,
    offers: [...products.map((each) => offerOf(each, agreed)), ...stillNeeded],
  })
  const bringsAddress =
    hasAddress(heard.address) &&
    toldOf(told, "address") !== toldOf(draft, "address")
  return followChat(
    refile(draft, {
      ...told,
      customer: customer?.phone === phoneOf(told) ? customer : draft.customer,
      details_later: draft.details_later && !bringsAddress,
    }),
  )
}

/** Takes back the last paste, with staff's answers to it. All else that they did stays. */
export function undoPaste(draft: Draft): Draft {
  const pastes = draft.pastes.slice(0, -1)
  const keys = Object.keys(draft.answers).filter((key) =>
    key.startsWith(`${pastes.length}:`),
  )
  const picked = keys
    .flatMap((key) => draft.answers[key] ?? [])
    .filter((id) => lineFor(draft, id)?.qty === wishFor(draft, id).qty)
  const rest = readAgain({
    ...draft,
    pastes,
    answers: without(draft.answers, keys),
    heard: pastes.length > 0 ? draft.heard : null,
  })
  return uncount(refile(draft, rest), picked)
}
