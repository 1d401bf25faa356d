import { PARTICLE, QUANTITY } from "./patterns"
import { anyOf, type Span, spanOf, TAKEN, textOf } from "../text/spans"
import {
  ADDRESS_LABELS,
  ASIDE_LABELS,
  DELIVERY_LABELS,
  NAME_LABELS,
  NOT_TITLES,
  RELATIONS,
  SURNAME_LABELS,
  TITLES,
} from "./words"

const LABELS = ["delivery", "aside", "address", "name", "title"] as const
export type Label = (typeof LABELS)[number]

/** A stretch of the message that is about one thing. */
export type Clause = Span & {
  text: string
  label?: Label
  /** Where its label starts, or else the clause itself. */
  from: number
  /** It ends in a quantity or a price. */
  isGoods: boolean
}

// A title starts a word, or follows a label typed without a space.
const TITLE =
  `(?:(?<![ก-๛.])|(?<=ส่ง|ถึง|ให้|ชื่อ|รับ|ติดต่อ|ฝาก|ของ))(?!${anyOf(NOT_TITLES)})` +
  `${anyOf(TITLES)}(?![ะ-ู็-์])(?=[ .]{0,2}[a-zก-ไ])`

const BOUNDARY = new RegExp(
  [
    `(?<delivery>${anyOf(DELIVERY_LABELS)}(?!อยู่|บ้าน|ทำงาน)|^to\\b|\\bto:|(?<![ก-๛])ถึง(?=[ :]))`,
    `(?<aside>${anyOf(ASIDE_LABELS)})`,
    `(?<address>${anyOf(ADDRESS_LABELS)})`,
    `(?<name>(?<![เ-ไ])${anyOf(NAME_LABELS)}(?:${anyOf(RELATIONS)}(?=[ :]))?(?!ร้าน|หมู่บ้าน|บริษัท|อาคาร))`,
    `(?<title>${TITLE})`,
    `(?<quantity>${QUANTITY})`,
    // The number of an entry in a list.
    "^ {0,3}\\d\\d?[.)](?= ?[a-zก-๛])(?! ?(?:หมู่|ม\\.))",
    `\\n(?! {0,3}${anyOf(SURNAME_LABELS)})`,
    `${PARTICLE}|[${TAKEN}|;!•\\p{Extended_Pictographic}\\p{Emoji_Modifier}\\p{Regional_Indicator}]+`,
  ].join("|"),
  "gimu",
)
const CONTENT = /#?[\p{L}\d](?:[^]*[\p{L}\p{M}\d](?<!\uFE0F))?/u

/** From the first letter or digit to the last, with a bracket that they need. */
function contentOf(
  message: string,
  from: number,
  to: number,
): Span | undefined {
  const match = CONTENT.exec(message.slice(from, to))
  if (!match) return undefined
  const start = from + match.index
  const end = start + match[0].length
  const lacksOpening = message[start - 1] === "(" && /^[^(]*\)/.test(match[0])
  const lacksClosing =
    message[end] === ")" && /\([^)]*$/.test(match[0].slice(-80))
  return {
    start: start - Number(lacksOpening),
    end: end + Number(lacksClosing),
  }
}

/** Splits at line breaks, labels, titles, emoji, polite endings and goods. */
export function splitClauses(message: string): Clause[] {
  const clauses: Clause[] = []
  let pending: { label: Label; from: number } | undefined
  let position = 0

  function close(end: number, isGoods: boolean): void {
    const span = contentOf(message, position, end)
    if (!span) return
    const { label, from = span.start } = pending ?? {}
    clauses.push({ ...span, text: textOf(message, span), label, from, isGoods })
    pending = undefined
  }

  for (const match of message.matchAll(BOUNDARY)) {
    const { start, end } = spanOf(match)
    const isGoods = match.groups?.quantity !== undefined
    close(isGoods ? end : start, isGoods)
    const label = LABELS.find((each) => match.groups?.[each])
    if (label === "title" && pending?.label === "aside") pending.from = start
    else if (label === "title" && pending?.label === "name")
      pending.label = "name"
    else if (label) pending = { label, from: pending?.from ?? start }
    else if (match[0].includes(TAKEN)) pending = undefined
    position = end
  }
  close(message.length, false)
  return clauses
}

/** Whether it is plainly about something other than the delivery. */
export function isAside({ isGoods, label }: Clause): boolean {
  return isGoods || label === "aside"
}
