import type { Clause } from "./clauses"
import { STREET_SIGN } from "./patterns"
import { isSmallTalk } from "./small-talk"
import { anyOf, type Span } from "./text"
import { LANDMARK_WORDS } from "./words"

export type Street = { line1?: string; spans: Span[] }

const LANDMARK = new RegExp(`^${anyOf(LANDMARK_WORDS)}`, "i")

export function findStreet(
  message: string,
  clauses: Clause[],
  placeSpans: Span[],
  mentionsGoods: (fragment: string) => boolean,
): Street {
  const placeStart = Math.min(...placeSpans.map(({ start }) => start))
  const kept = clauses.filter((clause) => {
    if (clause.isGoods || clause.label === "aside") return false
    if (!placeSpans.length)
      return clause.label === "address" && /\d/.test(clause.text)
    if (STREET_SIGN.test(clause.text) || LANDMARK.test(clause.text)) return true
    return (
      clause.end <= placeStart &&
      !/[\p{L}\d]/u.test(message.slice(clause.end, placeStart)) &&
      !isSmallTalk(clause.text) &&
      !mentionsGoods(clause.text)
    )
  })
  return {
    line1: kept.map(({ text }) => text).join(" ") || undefined,
    spans: kept.map(({ from, end }) => ({ start: from, end })),
  }
}
