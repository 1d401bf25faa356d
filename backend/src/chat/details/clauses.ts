import { PARTICLE } from "./patterns"
import { anyOf, type Span, spanOf, TAKEN } from "./text"
import {
  ADDRESS_LABELS,
  ASIDE_LABELS,
  COUNTING_WORDS,
  DELIVERY_LABELS,
  NAME_LABELS,
  NOT_TITLES,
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

const TITLE =
  `(?:(?<![ก-๛.])|(?<=ส่ง|ถึง|ให้|ชื่อ|รับ|ติดต่อ|ฝาก|ของ))(?!${anyOf(NOT_TITLES)})` +
  `${anyOf(TITLES)}(?![ะ-ู็-์])(?=[ .]{0,2}[a-zก-ไ])`
const QUANTITY =
  `(?<![\\d/.]|(?:หมู่|ซอย|ชั้น|ห้อง|[มซ]\\.) ?)\\d[\\d,]{0,8} ?${anyOf(COUNTING_WORDS)}(?:(?![ก-๛])|(?=${PARTICLE}|ส่ง|กับ|และ))` +
  "|(?<![a-z])[x×*] ?\\d{1,3}(?![\\d/])"

const BOUNDARY = new RegExp(
  [
    `(?<delivery>${anyOf(DELIVERY_LABELS)}(?!อยู่|บ้าน|ทำงาน)|^to\\b|\\bto:|(?<![ก-๛])ถึง(?=[ :]))`,
    `(?<aside>${anyOf(ASIDE_LABELS)})`,
    `(?<address>${anyOf(ADDRESS_LABELS)})`,
    `(?<name>(?<![เ-ไ])${anyOf(NAME_LABELS)}(?!ร้าน|หมู่บ้าน|บริษัท|อาคาร))`,
    `(?<title>${TITLE})`,
    `(?<quantity>${QUANTITY})`,
    "^ {0,3}\\d\\d?[.)](?= ?[a-zก-๛])(?! ?(?:หมู่|ม\\.))",
    `${PARTICLE}|\\n|[${TAKEN}|;!•\\p{Extended_Pictographic}\\p{Emoji_Modifier}\\p{Regional_Indicator}]+`,
  ].join("|"),
  "gimu",
)
/** From the first letter or digit to the last, with a bracket that they need. */
const CONTENT =
  /(?:\((?=[^()]{1,80}\)))?#?[\p{L}\d](?:[^]*[\p{L}\p{M}\d](?<!\uFE0F))?(?:(?<=\([^()]{1,80})\))?/u

/** Splits at line breaks, labels, titles, emoji, polite endings and goods. */
export function splitClauses(message: string): Clause[] {
  const clauses: Clause[] = []
  let pending: { label: Label; from: number } | undefined
  let position = 0

  function close(end: number, isGoods: boolean): void {
    const content = CONTENT.exec(message.slice(position, end))
    if (!content) return
    const start = position + content.index
    const [text] = content
    const from = pending?.from ?? start
    const { label } = pending ?? {}
    clauses.push({
      start,
      end: start + text.length,
      text,
      label,
      from,
      isGoods,
    })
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
