import type { Place } from "@chat-orders/common/schemas/chat"
import { normalise } from "./text/normalise"
import {
  type Area,
  lineage,
  loadGazetteer,
  subdistrictsOf,
} from "./gazetteer/gazetteer"
import { spellingKey } from "./gazetteer/spelling"
import { ANY_PREFIX } from "./locality/mentions"

const PREFIXES = new RegExp(`(?<![ก-๛])${ANY_PREFIX}`, "gi")
const TERM = /(?:คลอง|kh?long) ?\d(?!\d)|[ก-๛]+|[a-z]+|\d+/gi
const MOST_TERMS = 6

/** How well a key fits an area: 0 for its whole name, 1 for its start. */
function fit(area: Area, key: string): number | undefined {
  if (area.keys.includes(key)) return 0
  if (area.keys.some((known) => known.startsWith(key))) return 1
  return key.length >= 3 && area.keys.some((known) => known.includes(key))
    ? 2
    : undefined
}

/** Ranks the subdistricts that lie in an area that the term names. */
function ranksFor(term: string, areas: Area[]): Map<Area, number> {
  const key = spellingKey(term)
  const ranks = new Map<Area, number>()
  for (const area of key ? areas : []) {
    const closeness = fit(area, key)
    if (closeness === undefined) continue
    const rank = closeness + (area.level === "subdistrict" ? 0 : 0.5)
    for (const each of subdistrictsOf(area)) {
      ranks.set(each, Math.min(rank, ranks.get(each) ?? rank))
    }
  }
  return ranks
}

/** Subdistricts that fit every term, the closest first. */
function matching(terms: string[], areas: Area[]): Area[] {
  const [first, ...others] = terms.map((term) => ranksFor(term, areas))
  return [...(first ?? [])]
    .filter(([area]) => others.every((ranks) => ranks.has(area)))
    .sort(([, a], [, b]) => a - b)
    .map(([area]) => area)
}

function placeOf(area: Area, postcode: string): Place {
  const [subdistrict, district, province] = lineage(area).map(
    ({ name }) => name,
  )
  return { subdistrict, district, province, postcode }
}

/** Whole places for the start of a postcode, of place names, or of both. */
export async function completePlace(
  query: string,
  limit: number,
): Promise<Place[]> {
  const { areas, byPostcode } = await loadGazetteer()
  const typed = normalise(query).text.replace(PREFIXES, " ")
  const typedTerms: string[] = typed.match(TERM) ?? []
  const digits = typedTerms.find((term) => /^\d/.test(term)) ?? ""
  const terms = typedTerms
    .filter((term) => !/^\d/.test(term))
    .slice(0, MOST_TERMS)
  if (!terms.length) {
    return [...byPostcode.keys()]
      .filter((code) => digits && code.startsWith(digits))
      .sort()
      .flatMap((code) =>
        (byPostcode.get(code) ?? []).map((area) => placeOf(area, code)),
      )
      .slice(0, limit)
  }
  // Spaces may fall inside one name, as in "Bang Na", or between several.
  const found = new Set([
    ...matching([terms.join("")], areas),
    ...matching(terms, areas),
  ])
  return [...found]
    .flatMap((area) =>
      area.postcodes
        .filter((code) => code.startsWith(digits))
        .map((code) => placeOf(area, code)),
    )
    .slice(0, limit)
}
