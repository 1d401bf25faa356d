import type { Delivery, Payment, ShopFacts } from "../shop"
import {
  after,
  anyOf,
  before,
  cover,
  overlaps,
  type Span,
  spansOf,
} from "../text/spans"
import {
  deliveryKinds,
  deliverySpeeds,
  deliveryWays,
  METHOD_PHRASES,
  paymentWays,
  pickup,
} from "../words/methods"
import { anyPattern } from "../words/phrases"
import type { CustomerAct, Method, ShopMethods, Stance } from "./act"

/** The ways of delivery and payment that a text names, in the order written. */
export type FindMethods = (text: string) => Method[]

function wordPattern(entries: string[]): RegExp {
  return new RegExp(`(?<!รหัส)${anyOf(entries)}`, "gi")
}

const CARRIERS = deliveryWays.map(wordPattern)
const KINDS = deliveryKinds.map(({ called, carriers }) => ({
  called: wordPattern(called),
  named: wordPattern([...called, ...carriers]),
}))
const PICKUP = anyPattern([pickup.join("|")], "gi")
const PAYMENTS = Object.entries(paymentWays).map(([kind, ways]) => ({
  kind,
  called: anyPattern(ways, "gi"),
}))
const ANY_WAY = anyPattern(
  [
    ...CARRIERS,
    PICKUP,
    ...[...KINDS, ...PAYMENTS].map(({ called }) => called),
  ].map(({ source }) => source),
)

/** A method's whole name, and the part by which one of the shop's own is called. */
function namesFor({ name: written }: Delivery, all: Delivery[]): string[] {
  const name = written.toLowerCase()
  const [own = ""] = ANY_WAY.test(name)
    ? []
    : name.replace(/^(?:จัด)?ส่ง(?:โดย|ทาง|ด้วย)?/, "").split(/ส่ง| \(/)
  const bySpeed = deliverySpeeds
    .map((speed) =>
      all.every((each) => each.name.includes(speed) === (each.name === written))
        ? [`ส่ง${speed}`, `ส่งแบบ${speed}`]
        : [],
    )
    .flat()
  return [name, own.trim(), ...bySpeed].filter(
    (each) => each.length > 4 && !deliverySpeeds.includes(each),
  )
}

/** Of several accounts, the one whose bank or PromptPay the text names. */
function paymentOf(
  { payments }: ShopFacts,
  kind: string,
  text: string,
): Payment | undefined {
  const fitting = payments.filter((payment) => payment.kind === kind)
  const isMeant = ({ bank_name, promptpay_id }: Payment): unknown =>
    METHOD_PHRASES.promptPay.test(text)
      ? promptpay_id
      : bank_name &&
        text.includes(bank_name.replace(/^ธนาคาร|(?<=กร)ไทย$/g, ""))
  return fitting.find(isMeant) ?? fitting[0]
}

export function methodFinder(shop: ShopFacts): FindMethods {
  const { deliveries } = shop
  const named = (way: RegExp): Delivery[] =>
    deliveries.filter(({ name }) => name.search(way) >= 0)
  const ownNames = deliveries.map((each) => ({
    id: each.id,
    names: namesFor(each, deliveries),
  }))
  const ways = [
    ...CARRIERS.map((called) => ({ called, id: named(called)[0]?.id })),
    ...KINDS.flatMap((kind) =>
      named(kind.named).length === 1
        ? { called: kind.called, id: named(kind.named)[0]!.id }
        : [],
    ),
    {
      called: PICKUP,
      id: (deliveries.find((each) => each.pickup) ?? named(PICKUP)[0])?.id,
    },
  ]
  return (text) => {
    const found: Method[] = []
    const add = (spans: Span[], type: Method["type"], id?: string): void => {
      const fresh = spans
        .slice(0, 10)
        .filter((span) => !found.some((other) => overlaps(other, span)))
      found.push(...fresh.map((span) => ({ ...span, type, id })))
    }
    const lower = text.toLowerCase()
    for (const { id, names } of ownNames) {
      const name = names.find((each) => lower.includes(each)) ?? ""
      const start = lower.indexOf(name)
      if (name) add([{ start, end: start + name.length }], "delivery", id)
    }
    if (!ANY_WAY.test(text)) return found
    for (const { called, id } of ways)
      add(spansOf(text, called), "delivery", id)
    for (const { called, kind } of PAYMENTS)
      add(spansOf(text, called), "payment", paymentOf(shop, kind, text)?.id)
    return found.sort((a, b) => a.start - b.start)
  }
}

function isRefused(text: string, { start, end }: Method): boolean {
  return (
    METHOD_PHRASES.refusedBefore.test(before(text, start)) ||
    METHOD_PHRASES.refusedAfter.test(after(text, end))
  )
}

function isPreferred(text: string, { start, end }: Method): boolean {
  return (
    METHOD_PHRASES.preferredBefore.test(before(text, start)) ||
    METHOD_PHRASES.preferredAfter.test(after(text, end))
  )
}

function stanceOn(text: string, method: Method): Stance {
  const lead = before(text, method.start)
  const [rest = ""] = after(text, method.end).split(METHOD_PHRASES.sentenceEnd)
  if (isRefused(text, method)) return "refused"
  if (
    METHOD_PHRASES.askedBefore.test(lead) ||
    METHOD_PHRASES.pastBefore.test(lead)
  )
    return "asked"
  if (METHOD_PHRASES.requestedAfter.test(rest)) return "requested"
  return METHOD_PHRASES.askedAfter.test(rest) ? "asked" : "chosen"
}

function moved(method: Method, offset: number): Method {
  return { ...method, start: method.start + offset, end: method.end + offset }
}

export function methodActs(
  find: FindMethods,
  line: string,
  offset: number,
): CustomerAct[] {
  const settled = new Set<Method["type"]>()
  const options = line.includes("/")
    ? spansOf(line, METHOD_PHRASES.formOptions)
    : []
  return find(cover(line, options)).flatMap((found) => {
    const stance = stanceOn(line, found)
    // "ส่ง EMS นะ แฟลชชอบทำหาย" gives a reason, not a second choice.
    if (
      stance === "chosen" &&
      settled.has(found.type) &&
      !isPreferred(line, found)
    )
      return []
    if (stance === "chosen") settled.add(found.type)
    if (stance === "refused") settled.delete(found.type)
    const method = moved(found, offset)
    return {
      kind: "method",
      method,
      stance,
      start: method.start,
      end: method.end,
    }
  })
}

export function shopMethods(
  find: FindMethods,
  text: string,
  offset: number,
): ShopMethods {
  const methods = find(text)
  const isEither = METHOD_PHRASES.either.test(text)
  const isProposed = (method: Method): boolean =>
    !isRefused(text, method) &&
    (isEither ||
      METHOD_PHRASES.shopCan.test(before(text, method.start)) ||
      METHOD_PHRASES.shopProposes.test(after(text, method.end)))
  return {
    offered: methods.filter(isProposed).map((method) => moved(method, offset)),
    refused: methods.filter((method) => isRefused(text, method)),
    refuses: !methods.length && METHOD_PHRASES.shopRefuses.test(text),
    isEither,
  }
}
