// Finds the lines in which a customer gives a name, phone or address.
import { PHONE, STREET_SIGN } from "../details/patterns"
import {
  ADDRESS_LABELS,
  DELIVERY_LABELS,
  NAME_LABELS,
  TITLES,
} from "../details/words"
import { ANY_PREFIX } from "../locality/mentions"
import { type DetailsOptions, readDetails } from "../read-details"
import { anyOf, around, type Span } from "../text/spans"
import type { Turn } from "../turns/read-turns"
import type { Line } from "../turns/transcript"
import { deliveryWays } from "../words/methods"
import type { CustomerAct } from "./act"

export type DetailsAct = CustomerAct & { kind: "details" }

const POSTCODE = /(?<![\d/-]|(?:ห้อง|เลขที่|room) ?)[1-9]\d{4}(?![\d/-])/
const DETAIL = new RegExp(
  [
    String.raw`(?:\d[ ().-]{0,3}){8}|@|${POSTCODE.source}|กทม|กรุงเทพ|bangkok`,
    `(?<![ก-๛])${ANY_PREFIX}`,
    anyOf([...NAME_LABELS, ...ADDRESS_LABELS, ...DELIVERY_LABELS]),
    `^${anyOf(TITLES)}`,
    `\\d.*(?:${STREET_SIGN.source})|\\d/\\d`,
  ].join("|"),
  "i",
)
const CORRECTION =
  /เปลี่ยน|แก้(?!ว)|ที่ถูก|(?:ใช้|ใส่|เอา)(?:เบอร์(?:นี้)?)? ?0\d|เบอร์(?:นั้น|แรก|เก่า|เมื่อกี้)|สลับ|ผิด|ไม่ใช่|ย้าย|แทน|(?:ที่อยู่|เบอร์)ใหม่|ดีกว่า|\b(?:change|wrong|instead|sorry|actually|correction|typo)\b/i
/** "ส่งแฟลช", as a word of its own, is no part of the name beside it. */
const METHOD = new RegExp(
  `(?<!\\S)(?:เอา|ขอ)?ส่ง ?${anyOf(deliveryWays.flat())}\\S*|(?<!\\S)(?!ไปรษณี|ปณ)(?=[ก-๛])${anyOf(deliveryWays.flat())}(?:นะ)?(?!\\S)|(?:by|via) ${anyOf(deliveryWays.flat())}|cash on delivery|bank transfer`,
  "gi",
)
/** These name the shop's account, or ask about the shop. */
const ABOUT_SHOP =
  /(?:โอน|บัญชี|บช).*ชื่อ.*(?:ใช่|ถูก|หรอ)|ชื่อบัญชี|(?:สลิป|โอน)[^ ]{0,12}ชื่อ|ชื่อ(?:คน|ผู้)โอน|ร้านอยู่|หน้าร้าน/

/** How many lines away from a phone or an address its name may stand. */
const REACH = 2
/** A single message is read whole, since a bare place name shows no sign. */
const SHORT_MESSAGE = 600
/** These bound the work on a long chat, of which the end counts most. */
const MOST_BLOCKS = 5
const LONGEST_BLOCK = 1200

function detailLines(turns: Turn[]): Line[] {
  const [only] = turns
  if (
    only &&
    turns.length === 1 &&
    only.lines.reduce((sum, { text }) => sum + text.length, 0) <= SHORT_MESSAGE
  ) {
    return only.isShop ? [] : only.lines
  }
  return turns.flatMap(({ isShop, lines }, at) => {
    if (isShop) return []
    const isAsked = turns[at - 1]?.lines.some(({ text }) =>
      /(?:ขอ|แจ้ง|รบกวน).{0,8}(?:ชื่อ|ที่อยู่)|ชื่อ(?:อะไร|ผู้รับ|ด้วย)|ตำบล|อำเภอ|จังหวัด|\b(?:name|address)\b/i.test(
        text,
      ),
    )
    const signs = lines.map(
      ({ text }) =>
        DETAIL.test(text.slice(0, SHORT_MESSAGE)) ||
        DETAIL.test(text.slice(SHORT_MESSAGE).slice(-SHORT_MESSAGE)),
    )
    if (isAsked && !signs.includes(true)) return lines.slice(0, REACH + 1)
    return lines.filter((_, i) =>
      signs.slice(Math.max(0, i - REACH), i + REACH + 1).includes(true),
    )
  })
}

/** Parts the lines where a second address or phone, or a correction, begins. */
function blocksOf(lines: Line[], turnOf: Map<Line, number>): Line[][] {
  const blocks: Line[][] = []
  lines.forEach((line, at) => {
    const block = blocks.at(-1) ?? []
    const has = (sign: RegExp): boolean =>
      block.slice(-20).some(({ text }) => text.search(sign) >= 0)
    const isLabelled = /ผู้ส่ง|ผู้สั่ง|คนส่ง|คนสั่ง|ผู้รับ|ที่อยู่(?:เก่า|เดิม)|^จาก|sender|from:/i
    const isNewTurn = turnOf.get(line) !== turnOf.get(block.at(-1) ?? line)
    const ahead = isNewTurn
      ? lines
          .slice(at, at + 5)
          .filter((each) => turnOf.get(each) === turnOf.get(line))
      : [line]
    const repeats = [PHONE, POSTCODE].some(
      (sign) => has(sign) && ahead.some(({ text }) => text.search(sign) >= 0),
    )
    const corrects = CORRECTION.test(line.text) && (has(PHONE) || has(POSTCODE))
    const isOneForm =
      !isNewTurn && (has(isLabelled) || isLabelled.test(line.text)) && !corrects
    if (!blocks.length || ((repeats || corrects) && !isOneForm))
      blocks.push([line])
    else block.push(line)
  })
  return blocks.slice(-MOST_BLOCKS)
}

function readBlock(lines: Line[], options: DetailsOptions): DetailsAct {
  const whole = lines
    .map(({ text }) => text.replaceAll("\t", " "))
    .join("\n")
    .replace(METHOD, (found) => ";".repeat(found.length))
  const cut = Math.max(0, whole.length - LONGEST_BLOCK)
  const details = readDetails(whole.slice(cut), options)
  let offset = -cut
  const spans = lines.flatMap((line): Span[] => {
    const from = offset
    offset += line.text.length + 1
    return details.spans
      .map(({ start, end }) => ({
        start: line.start + Math.max(start - from, 0),
        end: Math.min(line.start + end - from, line.end),
      }))
      .filter(({ start, end }) => start < end)
  })
  const isCorrection = lines.some(({ text }) => CORRECTION.test(text))
  return {
    kind: "details",
    details: { ...details, spans },
    isCorrection,
    ...around(lines),
  }
}

export function detailActs(
  turns: Turn[],
  options: DetailsOptions,
): DetailsAct[] {
  const turnOf = new Map(
    turns.flatMap(({ lines }, at) => lines.map((line) => [line, at] as const)),
  )
  const lines = detailLines(turns).filter(
    ({ text }) => !ABOUT_SHOP.test(text) || text.search(PHONE) >= 0,
  )
  return blocksOf(lines, turnOf).map((block) => readBlock(block, options))
}
