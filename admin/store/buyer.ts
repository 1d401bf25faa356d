// What staff and the server do to a draft's details. The phone decides who the
// customer is, and whatever came from a record leaves with that record.
import { displayPhone } from "@chat-orders/common/rules/phone"
import type { Address } from "@chat-orders/common/schemas/customer"
import {
  addressParts,
  filledFromChat,
  hasNewPhone,
  type Layer,
  personOf,
  phoneOf,
  recordLayer,
  savedAddressOf,
  toldOf,
  type Topic,
  topicNames,
  topics,
} from "./details"
import { type Detail, type Draft, type Known, without } from "./draft"

const CONTACT = ["name", "phone", "email"] as const
const DESTINATION = [...addressParts, "country", ...topics.recipient] as const

/** Whether a text is the record's with some change, and not one typed in its place. */
function stemsFrom(recorded: string, text = ""): boolean {
  const [core = ""] = recorded.split("@")
  const half = Math.ceil(core.length / 2)
  return (
    recorded.includes(text) ||
    [core.slice(0, half), core.slice(-half)].some(
      (part) => part && text.includes(part),
    )
  )
}

function untype(draft: Draft, details: readonly Detail[]): Draft {
  return {
    ...draft,
    typed: without(draft.typed, details),
    reworked: draft.reworked.filter((detail) => !details.includes(detail)),
  }
}

/** "Same person" holds for one phone and its holder; "someone else" until the phone is back. */
function standingAnswer(before: Draft, after: Draft): boolean | null {
  const phone = phoneOf(after)
  if (phone && !hasNewPhone(after)) return null
  const changed =
    phone !== phoneOf(before) || after.customer?.id !== before.customer?.id
  return after.same_customer && changed ? null : after.same_customer
}

/** Ends every change that may touch the phone or the record. */
export function refile(before: Draft, after: Draft): Draft {
  const fits = after.customer?.phone === phoneOf(after)
  const matched = { ...after, customer: fits ? after.customer : null }
  const next = { ...matched, same_customer: standingAnswer(before, matched) }
  const was = personOf(before)
  if (personOf(next)?.id === was?.id) return next
  const recorded = recordLayer(before)
  const gone = [
    ...next.reworked.filter((detail) =>
      stemsFrom(recorded[detail], next.typed[detail]),
    ),
    ...(["name", ...DESTINATION] as const).filter(
      (detail) => !next.typed[detail]?.trim(),
    ),
  ]
  return {
    ...untype(next, gone),
    reworked: [],
    naming: null,
    saved_address: was ? null : next.saved_address,
  }
}

/** Staff have seen what the chat says of these, and set them as they are. */
export function overrule(draft: Draft, seen: readonly Topic[]): Draft {
  const told = seen.map((topic) => [topic, toldOf(draft, topic)])
  return {
    ...draft,
    overruled: { ...draft.overruled, ...Object.fromEntries(told) },
  }
}

export function typeDetails(draft: Draft, typed: Layer): Draft {
  const touched = topicNames.filter((topic) =>
    topics[topic].some((detail) => detail in typed),
  )
  const notRecords = [
    "phone",
    ...filledFromChat(draft),
    ...Object.keys(draft.typed),
  ]
  const begun = personOf(draft) ? Object.keys(without(typed, notRecords)) : []
  return refile(draft, {
    ...overrule(draft, touched),
    typed: { ...draft.typed, ...typed },
    reworked: [...draft.reworked, ...(begun as Detail[])],
    // The rest of the address must not shift under a changed part.
    ...(touched.includes("address") && {
      saved_address: savedAddressOf(draft),
    }),
  })
}

/** Lets the chat's word on a topic show, where staff had set another. */
export function yieldToChat(draft: Draft, topic: Topic): Draft {
  if (topic === "phone" && draft.agreed) {
    return typeDetails(draft, { phone: toldOf(draft, topic) })
  }
  return refile(draft, {
    ...untype(draft, topics[topic]),
    ...(topic === "address" && { saved_address: null }),
  })
}

/** A field that staff emptied is free to take what the chat has newly said. */
export function refill(before: Draft, after: Draft): Draft {
  const emptied = topicNames
    .filter((topic) => toldOf(before, topic) !== toldOf(after, topic))
    .flatMap((topic) => [...topics[topic]])
    .filter((detail) => !after.typed[detail]?.trim())
  return untype(after, emptied)
}

/** One of the customer's addresses, or null for an empty form. */
export function pickAddress(draft: Draft, address: Address | null): Draft {
  const rest = overrule(untype(draft, DESTINATION), ["address"])
  if (address) return { ...rest, saved_address: address }
  const blanks = Object.fromEntries(addressParts.map((part) => [part, ""]))
  return {
    ...rest,
    saved_address: null,
    typed: { ...rest.typed, ...blanks },
    reworked: [...rest.reworked, ...addressParts],
  }
}

function startOver(draft: Draft, typed: Layer, customer: Known | null): Draft {
  const rest = overrule(untype(draft, CONTACT), CONTACT)
  return refile(draft, {
    ...rest,
    typed: { ...rest.typed, ...typed },
    customer,
  })
}

/** Staff chose them, so their phone counts as typed and no paste replaces them. */
export function pickCustomer(draft: Draft, customer: Known): Draft {
  const phone = displayPhone(customer.phone, draft.country)
  return { ...startOver(draft, { phone }, customer), naming: "record" }
}

/** Goes on with a new customer, of whom `typed` is known so far. */
export function dropCustomer(draft: Draft, typed: Layer = {}): Draft {
  return draft.customer
    ? startOver(draft, { phone: "", ...typed }, null)
    : typeDetails(draft, typed)
}

/** Takes in who has `phone` now, if that is still the form's. */
export function recognise(
  draft: Draft,
  phone: string,
  holder: Known | null,
): Draft {
  return phoneOf(draft) === phone
    ? refile(draft, { ...draft, customer: holder })
    : draft
}

/** Neither answer changes the record. */
export function chooseName(draft: Draft, naming: "record" | "order"): Draft {
  return { ...(naming === "record" ? untype(draft, ["name"]) : draft), naming }
}

export function answerSameCustomer(draft: Draft, same: boolean): Draft {
  return refile(draft, { ...draft, same_customer: same })
}
