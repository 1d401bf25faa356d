import { type Clause, isAside } from "./clauses"
import { type Context, leadsToPlaces } from "./context"
import {
  HOUSE,
  LANDMARK,
  STREET_OPENER,
  STREET_SIGN,
  STREET_START,
} from "./patterns"
import { isSmallTalk } from "./small-talk"
import type { Span } from "../text/spans"

/** The address line, and where in the text it and its label were read. */
export type Street = { line1?: string; spans: Span[] }

const OPENS_WITH_LANDMARK = new RegExp(`^\\(?${LANDMARK}`, "i")
const HOUSE_AND_ROAD = new RegExp(
  `^(?:บ้านเลขที่ ?)?\\d.*(?:${STREET_OPENER}| (?:road|rd|street)\\b)`,
  "i",
)
const QUESTION = /(?:ไหม|มั้ย|มั๊ย|เท่าไหร่|หรอ|เหรอ)(?<!สายไหม)$/
const NUMBERED_HOUSE = new RegExp(`${HOUSE_AND_ROAD.source}|${HOUSE}`, "i")
const HOUSE_NUMBER = /^\d|\d\/\d/
/** "The", "New" and "Tower A" are part of a name where they have capitals. */
const CAPITALISED = /\b[A-Z][A-Za-z]*/g

function isTalk(text: string, { mentionsGoods }: Context): boolean {
  return /\p{L}/u.test(text) && (isSmallTalk(text) || mentionsGoods(text))
}

/** Drops the talk before the street: "โอนแล้ว 99/1 ม.2" is "99/1 ม.2". */
function withoutLeadingTalk(clause: Clause, context: Context): Clause {
  const at = clause.text.search(STREET_START)
  const head = clause.text.slice(0, Math.max(at, 0))
  if (STREET_SIGN.test(head) || /[a-z]-?$/i.test(head)) return clause
  if (!isTalk(head.replace(/^The /, ""), context)) return clause
  const start = clause.start + at
  return { ...clause, start, from: start, text: clause.text.slice(at) }
}

/** Whether its own words show it to be part of a street address. */
function isStreet({ text }: Clause, context: Context): boolean {
  if (!NUMBERED_HOUSE.test(text) && context.mentionsGoods(text)) return false
  if (OPENS_WITH_LANDMARK.test(text)) return true
  if (!STREET_SIGN.test(text) || QUESTION.test(text)) return false
  const lead = text.slice(0, text.search(STREET_SIGN))
  const judged = /\d/.test(text) ? lead : text
  return (
    /^\d/.test(text) ||
    !(
      isTalk(judged.replace(CAPITALISED, ""), context) ||
      (lead !== "" && context.mentionsGoods(lead))
    )
  )
}

type Verdict = "street" | "unsure" | "other"

/** What a clause is, given the part of the street that comes after it. */
function judge(
  clause: Clause,
  later: Clause[],
  context: Context,
  name?: Span,
): Verdict {
  if (isStreet(clause, context)) return "street"
  if (isTalk(clause.text, context)) return "other"
  if (/^\d/.test(clause.text)) {
    const isNumbered = later.some(({ text }) => HOUSE_NUMBER.test(text))
    return isNumbered ? "other" : "street"
  }
  const isExpected =
    clause.label === "address" ||
    leadsToPlaces(context, clause) ||
    (name !== undefined && name.end <= clause.start)
  return isExpected ? "street" : "unsure"
}

/** Goes back from the place names for as long as the address goes on. */
function streetBefore(context: Context, places: Span, name?: Span): Clause[] {
  const kept: Clause[] = []
  let unsure: Clause[] = []
  const earlier = context.clauses.filter(({ end }) => end <= places.start)
  for (const whole of earlier.toReversed()) {
    if (isAside(whole)) break
    const trimmed = withoutLeadingTalk(whole, context)
    const isOnPlacesLine =
      leadsToPlaces(context, whole) &&
      !context.text.slice(whole.end, places.start).includes("\n")
    // On a line of its own, talk gives way only to a house number, since the
    // names of goods hold street words too.
    const clause =
      isOnPlacesLine || NUMBERED_HOUSE.test(trimmed.text) ? trimmed : whole
    const isHouse = isOnPlacesLine && /^\d/.test(clause.text)
    const verdict = isHouse ? "street" : judge(clause, kept, context, name)
    if (verdict === "street") {
      kept.unshift(clause, ...unsure)
      unsure = []
    }
    if (verdict === "unsure") unsure.unshift(clause)
    const isStart = verdict === "other" || clause.label === "address"
    if (isStart && kept.length) break
  }
  return kept
}

/** Parts written among the place names or after them. */
function streetAfter(
  context: Context,
  places: Span,
  isNumbered: boolean,
): Clause[] {
  return context.clauses.filter((clause) => {
    if (clause.end <= places.start || isAside(clause)) return false
    if (isStreet(clause, context)) return true
    const isExpected =
      clause.end <= places.end ||
      clause.label === "address" ||
      (!isNumbered && /^\d/.test(clause.text))
    return isExpected && !isTalk(clause.text, context)
  })
}

function opensStreet(clause: Clause, { needsLabels }: Context): boolean {
  const { label, text } = clause
  if (isAside(clause) || !/\d/.test(text)) return false
  if (label === "address") return true
  if (label === "delivery" && STREET_SIGN.test(text)) return true
  return !needsLabels && HOUSE_AND_ROAD.test(text)
}

/** With no place to go by: a labelled address, or a numbered house and road. */
function streetAlone(context: Context): Clause[] {
  const kept: Clause[] = []
  for (const clause of context.clauses) {
    const last = kept.at(-1)
    if (last) {
      const isNextLine = /^[ ,.]*\n *$/.test(
        context.text.slice(last.end, clause.start),
      )
      const fits = isStreet(clause, context) || !isTalk(clause.text, context)
      if (!isNextLine || clause.isGoods || !fits) break
    }
    if (last || opensStreet(clause, context)) kept.push(clause)
  }
  return kept
}

function streetClauses(context: Context, name?: Span): Clause[] {
  const { places } = context
  if (!places) return streetAlone(context)
  const leading = streetBefore(context, places, name)
  return [...leading, ...streetAfter(context, places, leading.length > 0)]
}

/** Everything of the address that is not a place name or the postcode. */
export function findStreet(context: Context, name?: Span): Street {
  const kept = streetClauses(context, name)
  const line = kept.map(({ text }) => text).join(" ")
  return {
    line1: line.replace(/ +/g, " ") || undefined,
    spans: kept.map(({ from, end }) => ({ start: from, end })),
  }
}
