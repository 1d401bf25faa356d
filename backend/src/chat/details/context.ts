import { type Clause, splitClauses } from "./clauses"
import { type GoodsHint, withoutLeadingGoods } from "./goods-talk"
import type { Span } from "../text/spans"

/** What is left of a message for the name and the street to be found in. */
export type Context = {
  /** The message with what has been read covered. */
  text: string
  clauses: Clause[]
  /** From the first place name or postcode to the last. */
  places?: Span
  /** Unlabelled text is understood only in Thai addresses. */
  needsLabels: boolean
  mentionsGoods: GoodsHint
}

/** Bounds the work on a message of very many short lines. */
const MOST_CLAUSES = 60

export function contextOf(
  text: string,
  placeSpans: Span[],
  rules: Pick<Context, "needsLabels" | "mentionsGoods">,
): Context {
  const places = placeSpans.length
    ? {
        start: Math.min(...placeSpans.map(({ start }) => start)),
        end: Math.max(...placeSpans.map(({ end }) => end)),
      }
    : undefined
  const centre = places?.start ?? text.length
  const clauses = splitClauses(text)
    .sort((a, b) => Math.abs(a.start - centre) - Math.abs(b.start - centre))
    .slice(0, MOST_CLAUSES)
    .sort((a, b) => a.start - b.start)
    .map((clause) => withoutLeadingGoods(clause, rules.mentionsGoods))
  return { text, clauses, places, ...rules }
}

/** Whether the place names come next, with no other words between. */
export function leadsToPlaces(
  { text, places }: Context,
  clause: Span,
): boolean {
  return (
    places !== undefined &&
    clause.end <= places.start &&
    !/[\p{L}\d]/u.test(text.slice(clause.end, places.start))
  )
}
