import type { Country } from "@chat-orders/common/rules/phone"
import type { ChatReading } from "@chat-orders/common/schemas/chat"
import { contextOf } from "./details/context"
import { findEmails } from "./details/emails"
import type { GoodsHint } from "./details/goods-talk"
import { findName } from "./details/name"
import { findPhones } from "./details/phones"
import { findSenderLines } from "./details/sender"
import { findStamps } from "./details/stamps"
import { findStreet } from "./details/street"
import { cover, spansOf, tidyMessage } from "./details/text"
import { loadGazetteer } from "./gazetteer/gazetteer"
import { DENIED_PLACE } from "./locality/mentions"
import { type Locality, readLocality } from "./locality/read-locality"

export type DetailsOptions = {
  country: Country
  /** Keeps the shop's goods out of the name and the address line. */
  mentionsGoods?: GoodsHint
}

export type Details = Pick<ChatReading, "contact" | "address"> & {
  /** The message with what was read blanked out. Line breaks are kept. */
  rest: string
}

const LINK = /https?:\/\/\S+/gi
const NO_LOCALITY: Locality = { place: {}, spans: [] }

/**
 * Reads who a parcel is for and where it goes. The surest parts are read
 * first and covered, so that each later step sees less to mistake.
 */
export async function readDetails(
  text: string,
  { country, mentionsGoods = () => false }: DetailsOptions,
): Promise<Details> {
  const message = tidyMessage(text)
  const ignored = [
    ...spansOf(message, LINK),
    ...spansOf(message, DENIED_PLACE),
    ...findStamps(message),
    ...findSenderLines(message, mentionsGoods),
  ]
  let unread = cover(message, ignored)

  const emails = findEmails(unread)
  unread = cover(unread, emails)

  const phones = findPhones(unread, country)
  const phone = phones.find((each) => each.isRecipients) ?? phones[0]
  unread = cover(unread, phones)

  const locality =
    country === "TH" ? readLocality(unread, await loadGazetteer()) : NO_LOCALITY
  unread = cover(unread, locality.spans)

  const rules = { needsLabels: country !== "TH", mentionsGoods }
  const hasContact = phones.length + emails.length > 0
  const name = findName(contextOf(unread, locality.spans, rules), hasContact)
  const names = name ? [name] : []
  unread = cover(unread, names)

  const street = findStreet(contextOf(unread, locality.spans, rules), name)
  const read = [ignored, emails, phones, locality.spans, names, street.spans]
  return {
    contact: {
      name: name?.name,
      phone: phone?.e164,
      email: emails[0]?.address,
    },
    address: { line1: street.line1, ...locality.place },
    rest: cover(message, read.flat(), " "),
  }
}
