// Finds the lines in which a customer gives a name, phone or address.
import { PHONE, STREET_SIGN } from "../details/patterns"
import {
  ADDRESS_LABELS,
  DELIVERY_LABELS,
  NAME_LABELS,
  RECIPIENT_LABELS,
  TITLES,
} from "../details/words"
import { ANY_PREFIX } from "../locality/mentions"
import { type DetailsOptions, readDetails } from "../read-details"
import { anyOf, around, cover, spansOf } from "../text/spans"
import type { Turn } from "../turns/read-turns"
import type { Line } from "../turns/transcript"
import { deliveryWays } from "../words/methods"
import { anyPattern, DETAIL_PHRASES } from "../words/phrases"
import type { CustomerAct } from "./act"

const POSTCODE =
  /(?<![\d/-]|(?:ห้อง|เลขที่|ยอด|รวม|โอน|room) ?)[1-9]\d{4}(?![\d/-])/
const DETAIL = anyPattern([
  String.raw`(?:\d[ ().-]{0,3}){8}|@|${POSTCODE.source}|กทม|กรุงเทพ|bangkok`,
  `(?<![ก-๛])${ANY_PREFIX}`,
  anyOf([...NAME_LABELS, ...ADDRESS_LABELS, ...DELIVERY_LABELS]),
  `^${anyOf(TITLES)}`,
  `\\d.{0,30}(?:${STREET_SIGN.source})|\\d/\\d`,
])
const RECIPIENT = anyPattern([`^(?:ชื่อ)?${anyOf(RECIPIENT_LABELS)}`])
const CARRIER = anyOf(deliveryWays.flat())
/** "ส่งแฟลช", as a word of its own, is no part of the name beside it. */
const METHOD = anyPattern(
  [
    `(?<!\\S)(?:เอา|ขอ)?ส่ง ?${CARRIER}\\S*`,
    `(?<!\\S)(?=[ก-๛])${CARRIER}(?:นะ)?(?!\\S)`,
    `(?:by|via) ${CARRIER}|cash on delivery|bank transfer`,
  ],
  "gi",
)

/** Stands for details that were read. It ends a sentence, as they do. */
export const READ = ";"
/** How many lines away from a phone or an address its name may stand. */
const REACH = 2
/** A single message is read whole, since a bare place name shows no sign. */
const SHORT_MESSAGE = 600
/** These bound the work on a long chat, of which the end counts most. */
const MOST_LINES = 60
const MOST_BLOCKS = 4
const LONGEST_BLOCK = 5000

/** A line, and the turn that it is in. */
type Placed = Line & { turn: number }

export function hasAddress({ text }: Line): boolean {
  return /\d{5}|\d\/\d|[ตอจซถ]\./.test(text)
}

function holds(lines: Line[], sign: RegExp): boolean {
  return lines.some(({ text }) => text.search(sign) >= 0)
}

function detailLinesOf(
  { isShop, lines }: Turn,
  at: number,
  turns: Turn[],
): Line[] {
  if (isShop) return []
  const length = lines.reduce((sum, { text }) => sum + text.length, 0)
  if (turns.length === 1 && length <= SHORT_MESSAGE) return lines
  const signs = lines.map(({ text }) => DETAIL.test(text.slice(-LONGEST_BLOCK)))
  if (!signs.includes(true)) {
    return holds(turns[at - 1]?.lines ?? [], DETAIL_PHRASES.shopAsks)
      ? lines.slice(0, REACH + 1)
      : []
  }
  return lines.filter((_, i) =>
    signs.slice(Math.max(0, i - REACH), i + REACH + 1).includes(true),
  )
}

/** Whether a second address or phone, or a correction, begins with the first line. */
function startsBlock(block: Placed[], rest: Placed[]): boolean {
  const line = rest[0]!
  const given = [PHONE, POSTCODE].filter((sign) => holds(block, sign))
  if (given.length && holds([line], DETAIL_PHRASES.correction)) return true
  // A recipient who follows the buyer's unlabelled phone is a second person.
  if (
    holds([line], RECIPIENT) &&
    holds([line], PHONE) &&
    given.includes(PHONE) &&
    !given.includes(POSTCODE) &&
    !holds(block, STREET_SIGN) &&
    !holds(block, DETAIL_PHRASES.twoParties)
  )
    return true
  const isNewTurn = line.turn !== block.at(-1)!.turn
  if (!isNewTurn && holds([...block, line], DETAIL_PHRASES.twoParties))
    return false
  const ahead = isNewTurn
    ? rest.filter(({ turn }) => turn === line.turn)
    : [line]
  return given.some((sign) => holds(ahead, sign))
}

function readBlock(
  lines: Line[],
  options: DetailsOptions,
): CustomerAct<"details"> {
  const whole = lines.map(({ text }) => text.replaceAll("\t", " ")).join("\n")
  const text = cover(whole, spansOf(whole, METHOD), READ).slice(-LONGEST_BLOCK)
  const details = readDetails(text, options)
  let next = text.length - whole.length
  const spans = lines.flatMap((line) => {
    const shift = line.start - next
    next += line.text.length + 1
    return details.spans
      .map(({ start, end }) => ({
        start: Math.max(start + shift, line.start),
        end: Math.min(end + shift, line.end),
      }))
      .filter(({ start, end }) => start < end)
  })
  const isCorrection = holds(lines, DETAIL_PHRASES.correction)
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
): CustomerAct<"details">[] {
  const lines = turns
    .flatMap((each, turn) =>
      detailLinesOf(each, turn, turns).map((line) => ({ ...line, turn })),
    )
    .slice(-MOST_LINES)
    .filter(
      (line) =>
        !holds([line], DETAIL_PHRASES.notTheCustomer) ||
        holds([line], PHONE) ||
        holds([line], POSTCODE),
    )
  const blocks: Placed[][] = []
  lines.forEach((line, at) => {
    const block = blocks.at(-1)
    if (block && !startsBlock(block, lines.slice(at, at + 5))) block.push(line)
    else blocks.push([line])
  })
  return blocks.slice(-MOST_BLOCKS).map((block) => readBlock(block, options))
}
