import type { Clause } from "./clauses"
import { type Context, leadsToPlaces } from "./context"
import { LANDMARK, STREET_OPENER, STREET_SIGN, STREET_START } from "./patterns"
import { isSmallTalk } from "./small-talk"
import type { Span } from "./text"

/** The address line, and where in the text it and its label were read. */
export type Street = { line1?: string; spans: Span[] }

const OPENS_WITH_LANDMARK = new RegExp(`^${LANDMARK}`, "i")
const HAS_STREET_WORD = new RegExp(STREET_OPENER, "i")

/** Drops the talk before the street: "โอนแล้ว 99/1 ม.2" is "99/1 ม.2". */
function withoutLeadingTalk(clause: Clause, context: Context): Clause {
  const at = clause.text.search(STREET_START)
  const head = clause.text.slice(0, Math.max(at, 0))
  if (!head || STREET_SIGN.test(head) || /[a-z]-?$/i.test(head)) return clause
  if (!isSmallTalk(head) && !context.mentionsGoods(head)) return clause
  const start = clause.start + at
  return { ...clause, start, from: start, text: clause.text.slice(at) }
}

function isTalk({ text }: Clause, context: Context): boolean {
  const withoutNumbers = text.replace(/[\d\W]*\d[\d,./-]*/y, "")
  return (
    /\p{L}/u.test(withoutNumbers) &&
    (isSmallTalk(text) || context.mentionsGoods(text))
  )
}

/** Whether its own words show it to be part of a street address. */
function isStreet(clause: Clause, context: Context): boolean {
  const { text } = clause
  if (OPENS_WITH_LANDMARK.test(text)) return true
  if (!STREET_SIGN.test(text)) return false
  const isNumbered = text.search(STREET_START) === 0 && /\d/.test(text)
  return isNumbered || !isTalk(clause, context)
}

/** Goes back from the place names for as long as the address goes on. */
function streetBefore(context: Context, places: Span, name?: Span): Clause[] {
  const kept: Clause[] = []
  let unsure: Clause[] = []
  const earlier = context.clauses.filter(({ end }) => end <= places.start)
  for (const whole of earlier.toReversed()) {
    if (whole.isGoods || whole.label === "aside") break
    const isNext = leadsToPlaces(context, whole)
    const isOnPlaceLine =
      isNext && !context.text.slice(whole.end, places.start).includes("\n")
    const trimmed = withoutLeadingTalk(whole, context)
    const clause = isOnPlaceLine || isStreet(trimmed, context) ? trimmed : whole
    const needsNumber = !kept.some(({ text }) => /^\d|\d\/\d/.test(text))
    const isHouseNumber =
      /^\d/.test(clause.text) &&
      (isOnPlaceLine || (needsNumber && !isTalk(clause, context)))
    const isAfterName = name !== undefined && name.end <= clause.start
    if (isStreet(clause, context) || isHouseNumber) {
      kept.unshift(clause, ...unsure)
      unsure = []
    } else if (
      isTalk(clause, context) ||
      /^[\d\W]+$/.test(clause.text.replace(/[ก-๛]/g, "x"))
    ) {
      if (kept.length) break
    } else if (isNext || isAfterName || clause.label === "address") {
      kept.unshift(clause, ...unsure)
      unsure = []
    } else if (name && name.start >= clause.end) break
    else unsure.unshift(clause)
    if (clause.label === "address" && kept.length) break
  }
  return kept
}

/** Parts written among the place names or after them. */
function streetAfter(
  context: Context,
  places: Span,
  hasStreet: boolean,
): Clause[] {
  return context.clauses.filter((clause) => {
    if (
      clause.end <= places.start ||
      clause.isGoods ||
      clause.label === "aside"
    ) {
      return false
    }
    if (isStreet(clause, context)) return true
    const isExpected =
      clause.end <= places.end ||
      clause.label === "address" ||
      (!hasStreet && /^\d/.test(clause.text))
    return isExpected && !isTalk(clause, context)
  })
}

/** With no place to go by: a labelled address, or a numbered house and road. */
function streetAlone(context: Context): Clause[] {
  const { clauses, text, needsLabels } = context
  const first = clauses.findIndex(
    (clause) =>
      !clause.isGoods &&
      /\d/.test(clause.text) &&
      (clause.label === "address" ||
        (clause.label === "delivery" && STREET_SIGN.test(clause.text)) ||
        (!needsLabels &&
          /^(?:บ้านเลขที่ ?)?\d/.test(clause.text) &&
          HAS_STREET_WORD.test(clause.text))),
  )
  const kept = first < 0 ? [] : clauses.slice(first, first + 1)
  for (const clause of kept.length ? clauses.slice(first + 1) : []) {
    const gap = text.slice(kept.at(-1)?.end, clause.start)
    const isNextLine = /^[ ,.]*\n *$/.test(gap) && !clause.isGoods
    if (!isNextLine || (!isStreet(clause, context) && isTalk(clause, context)))
      break
    kept.push(clause)
  }
  return kept
}

/** Everything of the address that is not a place name or the postcode. */
export function findStreet(context: Context, name?: Span): Street {
  const { places } = context
  const leading = places
    ? streetBefore(context, places, name)
    : streetAlone(context)
  const trailing = places
    ? streetAfter(context, places, leading.length > 0)
    : []
  const kept = [...leading, ...trailing]
  return {
    line1:
      kept.map(({ text }) => text.replace(/ +/g, " ")).join(" ") || undefined,
    spans: kept.map(({ from, end }) => ({ start: from, end })),
  }
}
