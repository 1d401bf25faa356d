// Who a draft is for and where it goes. The form shows three layers: what staff
// typed, over what the chat said, over the customer's record. A paste only ever
// writes the middle one, so it cannot overwrite typing.
import { displayPhone, normalisePhone } from "@chat-orders/common/rules/phone"
import type { Address, Customer } from "@chat-orders/common/schemas/customer"
import type { Detail, Details, Draft } from "./draft"

export const placeParts = [
  "subdistrict",
  "district",
  "province",
  "postcode",
] as const
export const addressParts = ["line1", ...placeParts] as const

const CONTACT = ["name", "phone", "email"] as const
const DESTINATION = [
  ...addressParts,
  "country",
  "recipient_name",
  "recipient_phone",
] as const

type Layer = Partial<Details>

export function without(layer: Layer, details: readonly Detail[]): Layer {
  return Object.fromEntries(
    Object.entries(layer).filter(([key]) => !details.includes(key as Detail)),
  )
}

export function hasAddress(layer: Layer): boolean {
  return addressParts.some((part) => layer[part])
}

function recordLayer({ customer, saved_address, country }: Draft): Details {
  const phone = (e164?: string | null): string =>
    e164 ? displayPhone(e164, country) : ""
  return {
    name: customer?.name ?? "",
    phone: phone(customer?.phone),
    email: customer?.email ?? "",
    line1: saved_address?.line1 ?? "",
    subdistrict: saved_address?.subdistrict ?? "",
    district: saved_address?.district ?? "",
    province: saved_address?.province ?? "",
    postcode: saved_address?.postcode ?? "",
    country: saved_address?.country ?? country,
    recipient_name: saved_address?.recipient_name ?? "",
    recipient_phone: phone(saved_address?.recipient_phone),
  }
}

/**
 * A message never renames a known customer. Another name or phone that comes
 * with a new address is whom the parcel is for.
 */
function chatLayer({ heard, customer, country }: Draft): Layer {
  const { name, phone, ...rest } = heard
  const shown = phone && displayPhone(phone, country)
  if (!customer) return { ...heard, ...(shown && { phone: shown }) }
  if (!hasAddress(heard)) return rest
  const known =
    !name || customer.name.toLowerCase().includes(name.toLowerCase())
  return {
    ...rest,
    ...(!known && { recipient_name: name }),
    ...(shown && phone !== customer.phone && { recipient_phone: shown }),
  }
}

export function detailsOf(draft: Draft): Details {
  return { ...recordLayer(draft), ...chatLayer(draft), ...draft.typed }
}

/** The fields that show what a message said. */
export function filledFromChat(draft: Draft): Detail[] {
  const typed = Object.keys(draft.typed) as Detail[]
  return Object.keys(without(chatLayer(draft), typed)) as Detail[]
}

/** The form's phone in E.164, once it is a whole number. */
export function phoneOf(draft: Draft): string | null {
  return normalisePhone(detailsOf(draft).phone, draft.country)
}

export function typeDetails(draft: Draft, typed: Layer): Draft {
  return { ...draft, typed: { ...draft.typed, ...typed } }
}

function forget(draft: Draft, details: readonly Detail[]): Draft {
  return {
    ...draft,
    typed: without(draft.typed, details),
    heard: without(draft.heard, details),
    last_paste: null,
  }
}

/** One of the customer's addresses, or null for an empty form. */
export function pickAddress(draft: Draft, address: Address | null): Draft {
  return { ...forget(draft, DESTINATION), saved_address: address }
}

/** Another customer's saved address goes; one typed or pasted stays. */
function changeCustomer(draft: Draft, customer: Customer | null): Draft {
  if (customer?.id === draft.customer?.id) return { ...draft, customer }
  const rest = draft.saved_address ? pickAddress(draft, null) : draft
  const given = hasAddress(rest.typed) || hasAddress(rest.heard)
  const saved_address = given ? null : (customer?.addresses[0] ?? null)
  return { ...rest, customer, saved_address }
}

/** Staff chose them, so their phone counts as typed and no paste replaces them. */
export function pickCustomer(draft: Draft, customer: Customer): Draft {
  return typeDetails(changeCustomer(forget(draft, CONTACT), customer), {
    phone: displayPhone(customer.phone, draft.country),
  })
}

/** Goes on with a new customer, of whom `typed` is known so far. */
export function dropCustomer(draft: Draft, typed: Layer = {}): Draft {
  const rest = draft.customer ? forget(draft, CONTACT) : draft
  return typeDetails(changeCustomer(rest, null), typed)
}

/** Takes in the present record of whoever has the form's phone. */
export function recognise(draft: Draft, customer: Customer): Draft {
  return phoneOf(draft) === customer.phone
    ? changeCustomer(draft, customer)
    : draft
}

export function isSameAddress(a: Address, b: Address | null): boolean {
  return DESTINATION.every((part) => a[part] === b?.[part])
}

export type ContactForm = {
  customer: Pick<Details, (typeof CONTACT)[number]>
  address: Pick<Details, (typeof DESTINATION)[number]>
}

/** The details in the shape of an order's request. */
export function contactForm(details: Details): ContactForm {
  const { name, phone, email, ...address } = details
  return { customer: { name, phone, email }, address }
}
