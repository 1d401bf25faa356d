import type { Catalogue } from "./catalogue"
import {
  countOf,
  doubtfulMeasureOf,
  figureKey,
  measureOf,
  type Figure,
} from "./figures"
import { months, units } from "./lexicon"
import { Gap } from "./scan"
import type { Token } from "./tokens"

/** Blanks the numbers of a list, which count up from 1 or open a line. */
export function blankListMarkers(text: string): string {
  let expected = 1
  return text.replace(
    /(?<=^|\s)\(?(\d{1,2})(?:\.(?![\d-])|\)|\uFE0F?\u20E3)/g,
    (marker: string, number: string, at: number) => {
      const opensLine = /(^|\n)[ \t]*$/.test(
        text.slice(Math.max(at - 9, 0), at),
      )
      const isInline =
        Number(number) === expected &&
        (expected > 1 || /\s2[.)]\s*\S/.test(text.slice(at, at + 200)))
      if (!opensLine && !isInline) return marker
      expected = Number(number) + 1
      return "\n".padEnd(marker.length)
    },
  )
}

const OFFER = /(?:ซื้อ|buy)? ?\d{1,2} ?(?:แถม|ฟรี|get) ?\d{1,2}(?: free)?/gi
const DATE = new RegExp(
  `(?<!\\d)\\d\\d? ?(?:${months.join("|").replaceAll(".", "\\.")})(?:คม|ยน|พันธ์|นี้)?(?![ก-๎])`,
  "g",
)

/** The numbers of "buy 1 get 1" and "25 ธ.ค." order nothing. */
export function blankOffersAndDates(text: string): string {
  const blank = (found: string): string => " ".repeat(found.length)
  return text.replace(OFFER, blank).replace(DATE, blank)
}

/** Part of a date, phone number, house number or range. */
function isInFigure(text: string, { start, end }: Token): boolean {
  return (
    /\d[-/]$/.test(text.slice(Math.max(start - 2, 0), start)) ||
    /^[-/]\d/.test(text.slice(end, end + 2))
  )
}

/** The two words on either side of a number. */
type Neighbours = Partial<
  Record<"earlier" | "before" | "after" | "beyond", Token>
>
type Reading = { token: Token; usesNext?: boolean }

function readNumber(
  { vocabulary, hasPair }: Catalogue,
  number: Token,
  { earlier, before, after, beyond }: Neighbours,
): Reading {
  const value = number.value ?? 0
  const termOf = (figure: Figure | undefined): number | undefined =>
    figure && vocabulary.termOf(figureKey(figure))
  const withNext = (changes: Partial<Token>): Reading => ({
    token: { ...number, end: after?.end ?? number.end, ...changes },
    usesNext: true,
  })
  const quantity = { role: "quantity", term: undefined } as const
  const noise = { token: { ...number, role: "everyday" } } as const

  // In "42 คู่นึง" the classifier goes with the word after it.
  const isCountedAfter =
    beyond?.gap === Gap.none && /^(นึง|เดียว)$/.test(beyond.text)
  const count = after?.role && !isCountedAfter && countOf(value, after.text)
  if (after?.role === "afterFigure") {
    // Children's sizes are ages: "3-6 เดือน".
    const isVariant = hasPair(number.term ?? -1, after.term ?? -1)
    return withNext({ role: isVariant ? undefined : "everyday" })
  }
  if (before?.role === "beforeFigure" && !count) return noise
  if (after?.text === "฿") return noise

  // "S 1 M 2" is a run of sizes, even where cable is sold by the metre.
  const isAmongSizes = before?.trait === "size" || before?.role === "times"
  const doubtful =
    after && !isAmongSizes ? doubtfulMeasureOf(value, after.text) : undefined
  const measure =
    termOf(doubtful) === undefined
      ? after && measureOf(value, after.text)
      : doubtful
  if (measure) {
    const term = termOf(measure)
    return withNext({ role: undefined, trait: "figure", term, figure: measure })
  }
  // In "เบอร์ 1 กับ 2" the label holds for both.
  const sharesLabel =
    before?.role === "and" &&
    earlier?.labelled &&
    !count &&
    (!after || after.role)
  if (before?.role === "sizeLabel" || sharesLabel) {
    const term = number.term ?? vocabulary.termOf(String(value))
    const variant = { role: undefined, trait: "figure", labelled: true }
    return { token: { ...number, ...variant, term } }
  }
  // "ทั้ง 2" and "2 สีเลย" count variants, but "2 สีดำ" counts goods.
  if (
    before?.text === "ทั้ง" ||
    (after?.role === "label" && (!beyond || beyond.role))
  )
    return { token: { ...number, role: "every" } }
  if (/^0\d/.test(number.text)) return { token: { ...number, role: undefined } }
  if (after?.role === "dozen") {
    return withNext({ ...quantity, value: value * 12 })
  }
  if (count) {
    const isRange =
      before?.role === "number" &&
      before.value === undefined &&
      Number(before.text) < value
    return withNext({
      ...quantity,
      term: termOf(count),
      figure: count,
      isGuess: isRange,
    })
  }
  if (before?.role === "times" || before?.role === "each") {
    return { token: { ...number, ...quantity } }
  }
  return { token: number }
}

/**
 * Tells quantities from prices, measures and sizes by the words around them. A
 * bare number stays a "number": only the goods beside it can tell.
 */
export function readNumbers(
  catalogue: Catalogue,
  text: string,
  tokens: Token[],
): Token[] {
  const read: Token[] = []
  let used: Token | undefined
  tokens.forEach((token, at) => {
    if (token === used) return
    const before = token.gap <= Gap.space ? read.at(-1) : undefined
    const next = tokens[at + 1]
    const after = next && next.gap <= Gap.space ? next : undefined

    if (token.role === "number") {
      const reading = readNumber(catalogue, token, {
        earlier: read.at(-2),
        before,
        after,
        beyond: tokens[at + 2],
      })
      if (reading.usesNext) used = after
      const isNoise = reading.token.role === "number" && isInFigure(text, token)
      read.push(isNoise ? { ...token, value: undefined } : reading.token)
    } else if (token.role === "dozen") {
      read.push({ ...token, role: "quantity", value: 12 })
    } else if (
      !token.role &&
      token.term === undefined &&
      units.has(token.text)
    ) {
      read.push({ ...token, role: "everyday" })
    } else read.push(token)
  })
  return read
}
