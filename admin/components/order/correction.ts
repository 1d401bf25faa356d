// The form that corrects an order: what it starts with, takes in and sends.
import { type Country, displayPhone } from "@chat-orders/common/rules/phone"
import type { ChatReading } from "@chat-orders/common/schemas/chat"
import type { Order } from "@chat-orders/common/schemas/order"
import type { correctionSchema } from "@chat-orders/common/schemas/order-request"
import type { z } from "zod"
import {
  type AddressValues,
  addressValues,
  placeParts,
} from "@/lib/address-form"

export type CorrectionValues = {
  customer: Record<"name" | "phone" | "email", string>
  address: AddressValues
  note: string
  tracking_no: string
}

type CorrectionBody = z.input<ReturnType<typeof correctionSchema>>
type Texts = Record<string, string>

export function valuesOf(order: Order, country: Country): CorrectionValues {
  const { name, phone, email } = order.customer
  return {
    customer: {
      name,
      phone: displayPhone(phone ?? "", country),
      email: email ?? "",
    },
    address: addressValues(order.address_snapshot, country),
    note: order.note ?? "",
    tracking_no: order.tracking_no ?? "",
  }
}

/** The fields that differ, or undefined where none does. */
function edited<Fields extends Texts>(
  was: Fields,
  now: Fields,
): Partial<Fields> | undefined {
  const changes = Object.entries(now).filter(
    ([name, text]) => text !== was[name],
  )
  return changes.length > 0
    ? (Object.fromEntries(changes) as Partial<Fields>)
    : undefined
}

/**
 * Only what changed, though an address goes whole. For `someoneElse` nothing of
 * the first customer's is left to stand by being omitted.
 */
export function changesOf(
  was: CorrectionValues,
  { customer, address, ...texts }: CorrectionValues,
  someoneElse: boolean,
): CorrectionBody {
  const newAddress =
    edited(was.address, address) ?? (someoneElse && was.address.line1)
  return {
    ...edited({ note: was.note, tracking_no: was.tracking_no }, texts),
    customer: someoneElse ? customer : edited(was.customer, customer),
    address: newAddress ? address : undefined,
  }
}

/** Whatever still reads as in `from` becomes as in `to`. An address counts as one. */
export function swapUntouched(
  now: CorrectionValues,
  from: CorrectionValues,
  to: CorrectionValues,
): CorrectionValues {
  const customer = { ...now.customer }
  for (const field of ["name", "email"] as const) {
    if (customer[field] === from.customer[field])
      customer[field] = to.customer[field]
  }
  const address = {
    ...(now.address.line1 === from.address.line1 ? to : now).address,
  }
  for (const field of ["recipient_name", "recipient_phone"] as const) {
    if (address[field] === from.address[field])
      address[field] = to.address[field]
  }
  return { ...now, customer, address }
}

function pastedPlace(now: AddressValues, reading: ChatReading): AddressValues {
  const saved = reading.customer?.addresses.find(
    ({ id }) => id === reading.address_id,
  )
  const read = saved ?? reading.address
  const address = { ...now, line1: read.line1 ?? now.line1 }
  for (const part of placeParts) {
    // A new street keeps none of the old one's places.
    address[part] = read[part] ?? (read.line1 ? "" : now[part])
  }
  return address
}

/**
 * The form with a message's details in it. Once an order has its buyer, a
 * contact that comes with an address is the recipient's, so that a friend's
 * details never get into the buyer's record.
 */
export function withPaste(
  now: CorrectionValues,
  reading: ChatReading,
  { hasBuyer, country }: { hasBuyer: boolean; country: Country },
): CorrectionValues {
  const { contact } = reading
  const shown = (phone = ""): string => displayPhone(phone, country)
  const addressed = hasBuyer && Boolean(reading.address.line1)
  const customer = {
    name: (!hasBuyer && contact.name) || now.customer.name,
    phone: (!addressed && shown(contact.phone)) || now.customer.phone,
    email: (!addressed && contact.email) || now.customer.email,
  }
  const address = pastedPlace(now.address, reading)
  const { name, phone } = reading.recipient ?? (addressed ? contact : {})
  if (name) address.recipient_name = name === customer.name ? "" : name
  if (name ?? phone) {
    address.recipient_phone =
      shown(phone) === customer.phone ? "" : shown(phone)
  }
  return { ...now, customer, address }
}

/** The names of the contact and address fields that differ. */
export function changedFields(
  was: CorrectionValues,
  now: CorrectionValues,
): string[] {
  return Object.keys({
    ...edited(was.customer, now.customer),
    ...edited(was.address, now.address),
  })
}
