import type { Country } from "@chat-orders/common/rules/phone"
import type { ChatReading } from "@chat-orders/common/schemas/chat"
import { splitClauses } from "./details/clauses"
import { findEmails } from "./details/emails"
import { findName } from "./details/name"
import { findPhones } from "./details/phones"
import { findSenderParts } from "./details/sender"
import { findStreet } from "./details/street"
import { cover, spansOf, tidyMessage } from "./details/text"
import { loadGazetteer } from "./gazetteer/gazetteer"
import { type Locality, readLocality } from "./locality/read-locality"

export type DetailsOptions = {
  country: Country
  /** Whether a fragment names something that the shop sells. */
  mentionsGoods?: (fragment: string) => boolean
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
  const ignored = [...spansOf(message, LINK), ...findSenderParts(message)]
  let unread = cover(message, ignored)

  const emails = findEmails(unread)
  unread = cover(unread, emails)

  const phones = findPhones(unread, country)
  const phone = phones.find((each) => each.isRecipients) ?? phones[0]
  unread = cover(unread, phones)

  const locality =
    country === "TH" ? readLocality(unread, await loadGazetteer()) : NO_LOCALITY
  unread = cover(unread, locality.spans)

  const name = findName(unread, splitClauses(unread), {
    hasPhone: phones.length + emails.length > 0,
    placeStart: locality.spans.length
      ? Math.min(...locality.spans.map(({ start }) => start))
      : undefined,
    labelledOnly: country !== "TH",
    mentionsGoods,
  })
  const names = name ? [name] : []
  unread = cover(unread, names)

  const street = findStreet(
    unread,
    splitClauses(unread),
    locality.spans,
    mentionsGoods,
  )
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
