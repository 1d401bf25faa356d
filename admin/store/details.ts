// Who a draft is for and where it goes, as the form shows it: what staff typed,
// over what the chat says, over a record. The layers are kept apart, so each
// field knows where it came from. `buyer.ts` has the rules that change them.
import { normalisePhone } from "@chat-orders/common/rules/phone"
import type { Address } from "@chat-orders/common/schemas/customer"
import { addressValues, phoneValue, placeParts } from "@/lib/address-form"
import {
  type Agreed,
  type Detail,
  type Details,
  type Draft,
  type Known,
  perDraft,
  without,
} from "./draft"

export const addressParts = ["line1", ...placeParts] as const

/** The details that change together. */
export const topics = {
  name: ["name"],
  phone: ["phone"],
  email: ["email"],
  address: addressParts,
  recipient: ["recipient_name", "recipient_phone"],
} as const satisfies Record<string, readonly Detail[]>
export type Topic = keyof typeof topics
export const topicNames = Object.keys(topics) as Topic[]

export type Layer = Partial<Details>

export function hasAddress(layer: Layer): boolean {
  return addressParts.some((part) => layer[part])
}

function squeezed(text: string): string {
  return text.toLowerCase().replace(/[\s-]/g, "")
}

function holds(whole: string, part: string): boolean {
  return squeezed(whole).includes(squeezed(part))
}

export function isSameName(a?: string | null, b?: string | null): boolean {
  return Boolean(a && b && (holds(a, b) || holds(b, a)))
}

function phoneShown({ typed, agreed, heard, country }: Draft): string {
  const given = agreed?.customer.phone ?? heard?.contact.phone
  return typed.phone ?? phoneValue(given, country)
}

/** The form's phone in E.164, once it is a whole number. */
export const phoneOf = perDraft((draft: Draft): string | null => {
  return normalisePhone(phoneShown(draft), draft.country)
})

/** The order being edited, unless staff have given it to someone else. */
function keptOrder({ agreed, same_customer }: Draft): Agreed | null {
  return same_customer === false ? null : agreed
}

/** The known customer whose details the form starts from. An edit has its order's copy. */
export function personOf(draft: Draft): Agreed["customer"] | null {
  const own = keptOrder(draft)?.customer
  return own?.id ? own : draft.customer
}

export function savedAddressesOf(draft: Draft): Known["addresses"] {
  const { customer } = draft
  if (keptOrder(draft)?.unverified) return []
  return customer && customer.id === personOf(draft)?.id
    ? customer.addresses
    : []
}

/** The address that staff picked, else the first that the chat says nothing against. */
export function savedAddressOf(draft: Draft): Address | null {
  const { saved_address, typed, reworked, heard } = draft
  if (saved_address) return saved_address
  if (addressParts.some((part) => typed[part] || reworked.includes(part))) {
    return null
  }
  const told = heard?.address ?? {}
  const ordered = keptOrder(draft)?.address
  const saved = savedAddressesOf(draft)
  if (ordered && !placeParts.some((part) => told[part])) {
    return { ...ordered, line1: told.line1 ?? ordered.line1 }
  }
  // Unless the chat names it, a friend's address is not the buyer's, nor the reverse.
  const own = saved.filter(
    (address) =>
      !(heard?.recipient ?? address.recipient_name ?? address.recipient_phone),
  )
  return (
    [ordered, saved.find(({ id }) => id === heard?.address_id), ...own].find(
      (address) =>
        address &&
        addressParts.every(
          (part) => !told[part] || told[part] === address[part],
        ),
    ) ?? null
  )
}

export function recordLayer(draft: Draft): Details {
  const order = keptOrder(draft)
  const person = personOf(draft) ?? order?.customer
  const address = savedAddressOf(draft)
  // An order's recipient outlasts a corrected address, but not another recipient.
  const was = address ?? order?.address
  const named = draft.heard?.recipient?.name
  const stays = !named || isSameName(named, was?.recipient_name)
  const { recipient_name, recipient_phone } = (stays && was) || {}
  return {
    name: person?.name ?? "",
    phone: phoneShown(draft),
    email: order?.customer.email ?? person?.email ?? "",
    ...addressValues(
      { ...address, recipient_name, recipient_phone },
      draft.country,
    ),
  }
}

/** All that the chat says, whether or not the form shows it. */
export const toldInChat = perDraft(({ heard, country }: Draft): Layer => {
  if (!heard) return {}
  const { contact, recipient, address } = heard
  const told = {
    ...contact,
    ...address,
    phone: phoneValue(contact.phone, country),
    recipient_name: recipient?.name,
    recipient_phone: phoneValue(recipient?.phone, country),
  }
  return Object.fromEntries(Object.entries(told).filter(([, text]) => text))
})

/** What the chat says of a topic, on one line. */
export function toldOf(draft: Draft, topic: Topic): string {
  const told = toldInChat(draft)
  return topics[topic].flatMap((detail) => told[detail] ?? []).join(" ")
}

function chatLayer(draft: Draft): Layer {
  const told = toldInChat(draft)
  const person = personOf(draft)
  const phone = draft.heard?.contact.phone
  const ofAnother = person && phone && phone !== phoneOf(draft)
  const recordNames =
    person && (draft.naming === "record" || holds(person.name, told.name ?? ""))
  const nickname =
    draft.details_later && !person && !draft.agreed && draft.heard?.display_name
  return without({ ...(nickname && { name: nickname }), ...told }, [
    ...(ofAnother ? ["name", "email"] : recordNames ? ["name"] : []),
    ...(draft.agreed?.customer.phone ? ["phone"] : []),
    ...(draft.saved_address ? addressParts : []),
  ])
}

export const detailsOf = perDraft((draft: Draft): Details => {
  return { ...recordLayer(draft), ...chatLayer(draft), ...draft.typed }
})

/** The fields that show what the chat says. */
export function filledFromChat(draft: Draft): Detail[] {
  const shown = without(chatLayer(draft), Object.keys(draft.typed))
  return Object.keys(shown) as Detail[]
}

/** An edited order that waits only for a phone keeps its address. */
export function needsAddress(draft: Draft): boolean {
  const waits = draft.details_later && !keptOrder(draft)?.address
  return !waits && !draft.delivery?.in_person
}

/** Where the chat has come to say something else than staff set. */
export function contestedTopics(draft: Draft): Topic[] {
  const [told, shown] = [toldInChat(draft), detailsOf(draft)]
  const isHeld = (topic: Topic, detail: Detail): boolean =>
    topic === "phone" || topic === "address" || detail in draft.typed
  return topicNames.filter(
    (topic) =>
      (topic !== "address" || needsAddress(draft)) &&
      topics[topic].some(
        (detail) =>
          told[detail] &&
          isHeld(topic, detail) &&
          (topic === "phone"
            ? draft.heard?.contact.phone !== phoneOf(draft)
            : squeezed(told[detail]) !== squeezed(shown[detail])),
      ) &&
      toldOf(draft, topic) !== draft.overruled[topic],
  )
}

/** The phone turned out to be saved under another name, which staff have yet to see. */
export function isMatchUnseen(draft: Draft): boolean {
  const person = personOf(draft)
  if (!person || draft.naming || draft.reworked.includes("name")) return false
  const name = detailsOf(draft).name.trim()
  return name !== "" && !isSameName(name, person.name)
}

/** An edit has a phone that is neither its order's nor that customer's. */
export function hasNewPhone(draft: Draft): boolean {
  const own = draft.agreed?.customer
  const phone = phoneOf(draft)
  return Boolean(
    own?.id && phone && phone !== own.phone && draft.customer?.id !== own.id,
  )
}
