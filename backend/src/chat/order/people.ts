import type { ChatReading } from "@chat-orders/common/schemas/chat"
import type { CustomerAct } from "../acts/act"
import type { Details, Person } from "../read-details"
import type { Span } from "../text/spans"

/** Who buys, who receives and where, as it stands. */
export type People = Pick<Details, "address" | "misfit"> & {
  /** The person given with the address. */
  addressee: Person
  /** The buyer, where the chat shows that to be someone else. */
  buyer?: Person
  isGift: boolean
  /** A friend or a gift first came up since the last details. */
  awaitsFriend?: boolean
  wantsSameAddress: boolean
  spans: Span[]
}

export function nobody(): People {
  return {
    addressee: {},
    address: {},
    isGift: false,
    wantsSameAddress: false,
    spans: [],
  }
}

function given<Fields extends object>(fields: Fields): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value),
  ) as Partial<Fields>
}

function differ(a?: string, b?: string): boolean {
  return Boolean(a && b && !a.includes(b) && !b.includes(a))
}

/** A new place replaces the old whole. A lone part corrects or completes it. */
function moved(
  old: ChatReading["address"],
  now: ChatReading["address"],
  isCorrection: boolean,
): ChatReading["address"] {
  const levels = ["subdistrict", "district", "province"] as const
  const isElsewhere = levels.some(
    (level) => old[level] && now[level] && old[level] !== now[level],
  )
  if (isElsewhere) {
    if (!now.line1 && !now.district && old.district) return old
    return {
      ...now,
      line1: now.line1 ?? (isCorrection ? old.line1 : undefined),
    }
  }
  const isWhole =
    now.province !== undefined || (isCorrection && /\d/.test(now.line1 ?? ""))
  return {
    ...old,
    ...given(now),
    line1: isWhole ? (now.line1 ?? old.line1) : (old.line1 ?? now.line1),
  }
}

export function hearDetails(
  people: People,
  { details, isCorrection }: CustomerAct<"details">,
): void {
  const { person, sender, address, spans } = details
  const { addressee } = people
  const hasPlace = address.district !== undefined
  const isAnother =
    differ(addressee.name, person.name) &&
    (differ(addressee.phone, person.phone) || !addressee.phone)
  if (sender) people.buyer = { ...people.buyer, ...given(sender) }
  const isFriends =
    (hasPlace ? people.isGift : people.awaitsFriend && !people.buyer) &&
    !people.address.district &&
    differ(addressee.phone, person.phone)
  people.awaitsFriend = false
  if ((hasPlace && isAnother) || isFriends) {
    people.buyer ??= addressee
    people.addressee = person
  } else if (
    !hasPlace &&
    !isCorrection &&
    people.address.district &&
    (differ(addressee.phone, person.phone) ||
      (people.isGift && addressee.name && addressee.phone))
  ) {
    if (people.isGift || people.buyer)
      people.buyer = { ...people.buyer, ...given(person) }
  } else {
    const keepsName = addressee.name && !hasPlace && !details.isNameLabelled
    people.addressee = {
      ...addressee,
      ...given(person),
      ...(keepsName && { name: addressee.name }),
    }
  }
  people.address = moved(people.address, address, isCorrection)
  if (address.postcode === people.address.postcode)
    people.misfit = details.misfit
  people.spans.push(...spans)
}

/** A lone person is the buyer, unless said to be someone else. */
export function partiesOf({
  addressee,
  buyer,
  isGift,
  address,
}: People): Pick<ChatReading, "contact" | "recipient"> {
  const isOther =
    buyer && (buyer.name || buyer.phone)
      ? differ(buyer.name, addressee.name) ||
        differ(buyer.phone, addressee.phone)
      : isGift && address.province !== undefined
  if (!isOther || !(addressee.name || addressee.phone))
    return { contact: { ...buyer, ...given(addressee) } }
  return {
    contact: buyer ?? {},
    recipient: { name: addressee.name, phone: addressee.phone },
  }
}
