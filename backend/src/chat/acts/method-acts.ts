import type { ShopFacts } from "../shop"
import { after, anyOf, before, cover, overlaps, spansOf } from "../text/spans"
import {
  deliveryKinds,
  deliveryWays,
  paymentWays,
  pickup,
} from "../words/methods"
import type { CustomerAct, Method, ShopAct } from "./act"

const CARRIERS = deliveryWays.map(
  (way) => new RegExp(`(?<!รหัส)${anyOf(way)}`, "gi"),
)
const KINDS = deliveryKinds.map(
  ({ called, carriers }) =>
    [
      new RegExp(`(?<!รหัส)${anyOf(called)}`, "gi"),
      new RegExp(anyOf(carriers), "i"),
    ] as const,
)
const PICKUP = new RegExp(pickup.join("|"), "gi")
const PAYMENTS = Object.entries(paymentWays).map(
  ([kind, ways]) => [kind, new RegExp(ways.join("|"), "gi")] as const,
)
const ANY_WAY = new RegExp(
  [
    ...CARRIERS,
    ...KINDS.map(([word]) => word),
    PICKUP,
    ...PAYMENTS.map(([, way]) => way),
  ]
    .map(({ source }) => source)
    .join("|"),
  "i",
)

const REFUSED_BEFORE =
  /(?:ไม่(?:เอา|ต้อง|ใช่|สะดวก|อยาก|ชอบ|มี|รับ|ได้|ว่าง|ถนัด)?|อย่า|งด|ยกเลิก|เปลี่ยนจาก|แทน|\b(?:no|not|don't|can't|instead of))(?: ?(?:ส่ง|ใช้|แบบ|บริการ|เก็บ|เงิน|จ่าย|ไป|มา|เข้า|do|have|use|want|offer))* ?$/i
const REFUSED_AFTER =
  /^[^ ]{0,12}? ?(?:ไม่(?:ได้|เป็น|เอา|ไหว|สะดวก|มี|ทัน|ดี|เข้า|ผ่าน|รับ)|(?<!เ)ช้า|แพง|ชอบ(?:โยน|ทำ)|ทำของ|not available)/i
const ASKED_BEFORE =
  /(?:(?<!สา)มี|ถ้า|ค่า|หรือ|\b(?:do you|is|if|or|how much))(?: ?(?:ส่ง|บริการ|เก็บ|เงิน|แบบ|have|do|accept|offer|take|for|is|the))* ?$/i
const REQUESTED =
  /^.{0,24}?(?:ได้|ทัน)(?:ไหม|มั้ย|มั๊ย|ป่าว|ปะ|ป่ะ|มะ|เปล่า|หรือเปล่า|รึเปล่า|ใช่)|^[^.,]{0,30}\?/
const ASKED_AFTER = /^ ?[^ ]{0,14}? ?(?:ไหม|มั้ย|มั๊ย|ป่าว|หรอ|เหรอ|เท่าไ|กี่|ยังไง|หรือ)/
const PAST =
  /(?:รอบ|คราว|ครั้ง)(?:ก่อน|ที่แล้ว)(?!.*(?:(?:รอบ|คราว|ครั้ง)นี้| ขอ| เอา)).{0,20}$|last time(?!.*this time).{0,20}$/i
const PREFERRED =
  /(?:เป็น|เอา|ขอ|งั้น|เอ้ย|จะ|to)(?: ?(?:ส่ง|เก็บ|เงิน))* ?\||\| ?(?:ดีกว่า|แทน|ละกัน|instead)/
/** As a filled-in form repeats them: "ชำระ (โอน/ปลายทาง): โอน". */
const FORM_OPTIONS =
  /\([^()]{1,40}\/[^()]{1,40}\)|[^ :/]{1,20} ?\/ ?[^:]{1,30}:/g
const PARTICLE = /ค่ะ|คะ|ครับ|คับ|จ้า|นะ|แล้ว/

function paymentId(
  shop: ShopFacts,
  kind: string,
  text: string,
): string | undefined {
  const fitting = shop.payments.filter((payment) => payment.kind === kind)
  const named = fitting.find(({ bank_name, promptpay_id }) =>
    /พร้อมเพ|prompt ?pay|qr/i.test(text)
      ? promptpay_id
      : bank_name && text.includes(bank_name.replace(/^ธนาคาร|ไทย$/g, "")),
  )
  return (named ?? fitting[0])?.id
}

/** A method's whole name, and the part by which one of the shop's own is called. */
function namesFor(written: string, { deliveries }: ShopFacts): string[] {
  const name = written.toLowerCase()
  const [own = ""] = ANY_WAY.test(name)
    ? []
    : name.replace(/^(?:จัด)?ส่ง(?:โดย|ทาง|ด้วย)?/, "").split(/ส่ง| \(/)
  const speeds = ["ด่วน", "ธรรมดา"].filter((speed) =>
    deliveries.every(
      (each) => each.name.includes(speed) === (each.name === written),
    ),
  )
  return [
    name,
    own.trim(),
    ...speeds.flatMap((speed) => [`ส่ง${speed}`, `ส่งแบบ${speed}`]),
  ].filter((each) => each.length > 4 && each !== "ธรรมดา")
}

/** The ways of delivery and payment that a text names, in the order written. */
function findMethods(shop: ShopFacts, text: string): Method[] {
  const found: Method[] = []
  const add = (way: RegExp, type: Method["type"], id?: string): void => {
    for (const span of spansOf(text, way)) {
      if (!found.some((other) => overlaps(other, span)))
        found.push({ ...span, type, id })
    }
  }
  const lower = text.toLowerCase()
  for (const { id, name } of shop.deliveries) {
    const called = namesFor(name, shop).find((each) => lower.includes(each))
    const start = lower.indexOf(called ?? "")
    if (called)
      found.push({ start, end: start + called.length, type: "delivery", id })
  }
  if (!ANY_WAY.test(text)) return found
  for (const way of CARRIERS) {
    add(
      way,
      "delivery",
      shop.deliveries.find(({ name }) => name.search(way) >= 0)?.id,
    )
  }
  for (const [word, ways] of KINDS) {
    const [only, another] = shop.deliveries.filter(
      ({ name }) => name.search(word) >= 0 || ways.test(name),
    )
    if (only && !another) add(word, "delivery", only.id)
  }
  add(
    PICKUP,
    "delivery",
    shop.deliveries.find((each) => each.pickup || each.name.search(PICKUP) >= 0)
      ?.id,
  )
  for (const [kind, way] of PAYMENTS)
    add(way, "payment", paymentId(shop, kind, text))
  return found.sort((a, b) => a.start - b.start)
}

function isRefused(text: string, { start, end }: Method): boolean {
  return (
    REFUSED_BEFORE.test(before(text, start)) ||
    REFUSED_AFTER.test(after(text, end))
  )
}

function stanceOn(
  text: string,
  method: Method,
): (CustomerAct & { kind: "method" })["stance"] {
  const lead = before(text, method.start)
  const [rest = ""] = after(text, method.end).split(PARTICLE)
  if (isRefused(text, method)) return "refused"
  if (ASKED_BEFORE.test(lead) || PAST.test(lead)) return "asked"
  if (REQUESTED.test(rest)) return "requested"
  return ASKED_AFTER.test(rest) && !/^ ?(?:เข้า|ไป|ที่|ได้)/.test(rest)
    ? "asked"
    : "chosen"
}

function moved(method: Method, offset: number): Method {
  return { ...method, start: method.start + offset, end: method.end + offset }
}

export function customerMethodActs(
  shop: ShopFacts,
  line: string,
  offset: number,
): CustomerAct[] {
  const settled = new Set<Method["type"]>()
  return findMethods(shop, cover(line, spansOf(line, FORM_OPTIONS))).flatMap(
    (found) => {
      const stance = stanceOn(line, found)
      // "ส่ง EMS นะ แฟลชชอบทำหาย" gives a reason, not a second choice.
      const isReason =
        settled.has(found.type) &&
        !PREFERRED.test(
          `${before(line, found.start)}|${after(line, found.end)}`,
        )
      if (stance === "chosen" && isReason) return []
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
    },
  )
}

export function shopMethodAct(
  shop: ShopFacts,
  text: string,
  offset: number,
): ShopAct {
  const methods = findMethods(shop, text)
  return {
    kind: "methods",
    isEither: /หรือ|\bor\b/.test(text),
    offered: methods
      .filter(
        (each) =>
          !isRefused(text, each) &&
          /^.{0,30}(?:ไหม|มั้ย|นะ|เนอะ|ดีค|หรือ|\?)|หรือ/.test(
            after(text, each.end) +
              before(text, each.start)
                .slice(-12)
                .replace(/[^]*?(หรือ|$)/, "$1"),
          ),
      )
      .map((each) => moved(each, offset)),
    refused: methods.filter((each) => isRefused(text, each)),
    refuses:
      !methods.length &&
      /^(?:ขอโทษ|ขออภัย|ไม่(?:ได้|มี|รับ)|sorry|no\b)/i.test(text),
    start: offset,
    end: offset + text.length,
  }
}
