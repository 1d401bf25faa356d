import type { Country } from "@chat-orders/common/rules/phone"
import type { ChatReading } from "@chat-orders/common/schemas/chat"
import { contextOf } from "./details/context"
import { findEmails } from "./details/emails"
import type { GoodsHint } from "./details/goods-talk"
import { findName } from "./details/name"
import { findPhones } from "./details/phones"
import { findSenderLines } from "./details/sender"
import { findStreet } from "./details/street"
import type { Gazetteer } from "./gazetteer/gazetteer"
import { DENIED_PLACE } from "./locality/mentions"
import { type Locality, readLocality } from "./locality/read-locality"
import { cover, type Span, spansOf, textOf } from "./text/spans"

export type DetailsOptions = {
  country: Country
  /** Absent outside Thailand. */
  gazetteer?: Gazetteer
  /** Keeps the shop's goods out of the name and the address line. */
  mentionsGoods: GoodsHint
  isShopsPhone(phone: string): boolean
}

export type Person = ChatReading["contact"]

export type Details = Pick<Locality, "misfit"> & {
  person: Person
  /** A label or a title shows the name to be one. */
  isNameLabelled: boolean
  /** Whoever is named as sending or ordering, where that is someone else. */
  sender?: Person
  address: ChatReading["address"]
  /** All that was read or set aside. */
  spans: Span[]
}

const LINK = /https?:\/\/\S+/gi
const NO_LOCALITY: Locality = { place: {}, spans: [] }

/** The surest parts are read first and covered, so each step sees less to mistake. */
function readOnePerson(text: string, options: DetailsOptions): Details {
  const { country, gazetteer, mentionsGoods, isShopsPhone } = options
  const emails = findEmails(text)
  let unread = cover(text, emails)

  const phones = findPhones(unread, country)
  const own = phones.filter(({ e164 }) => !isShopsPhone(e164))
  const phone = own.find((each) => each.isRecipients) ?? own[0]
  unread = cover(unread, phones)

  const locality = gazetteer ? readLocality(unread, gazetteer) : NO_LOCALITY
  unread = cover(unread, locality.spans)

  const rules = { needsLabels: !gazetteer, mentionsGoods }
  const hasContact = own.length + emails.length > 0
  const name = findName(contextOf(unread, locality.spans, rules), hasContact)
  const names = name ? [name] : []
  unread = cover(unread, names)

  const street = findStreet(contextOf(unread, locality.spans, rules), name)
  return {
    person: { name: name?.name, phone: phone?.e164, email: emails[0]?.address },
    isNameLabelled: name?.isLabelled ?? false,
    address: { line1: street.line1, ...locality.place },
    misfit: locality.misfit,
    spans: [emails, phones, locality.spans, names, street.spans].flat(),
  }
}

/** Reads who a parcel is for and where it goes, from normalised text. */
export function readDetails(text: string, options: DetailsOptions): Details {
  const senders = findSenderLines(text, options.mentionsGoods)
  const ignored = [
    ...spansOf(text, LINK),
    ...spansOf(text, DENIED_PLACE),
    ...senders,
  ]
  const details = readOnePerson(cover(text, ignored), options)
  const senderText = senders.map((line) => textOf(text, line)).join("\n")
  return {
    ...details,
    sender:
      senderText && !/ที่อยู่(?:เก่า|เดิม)|old address/i.test(senderText)
        ? readOnePerson(
            senderText.replace(
              /(?:ชื่อ)?(?:ผู้|คน)(?:ฝากส่ง|ส่ง|สั่ง|ซื้อ|โอน)(?: ?ชื่อ|คือ)?|ส่งในนาม|^จาก|sender|from/i,
              "ชื่อ ",
            ),
            options,
          ).person
        : undefined,
    spans: [...ignored, ...details.spans],
  }
}
