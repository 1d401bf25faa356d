import type { Clause } from "./clauses"
import { STREET_CLOSER, STREET_OPENER } from "./patterns"
import { isSmallTalk } from "./small-talk"
import { anyOf, type Span, spansOf, TAKEN, textOf } from "./text"
import { LANDMARK_WORDS, NAME_LINKS, SURNAME_LABELS } from "./words"

/** Its span includes its label and title. */
export type Name = Span & { name: string }

export type NameEvidence = {
  hasPhone: boolean
  /** Where the place names start, in a message that has a street address. */
  placeStart?: number
  /** Only a name with a label or a title counts. */
  labelledOnly: boolean
  mentionsGoods: (fragment: string) => boolean
}

const LONGEST_WORD = 32
const WORD = /[\p{L}][\p{L}\p{M}'’-]*(?:(?<=\b[A-Z])\.)?/gu
const STREET = new RegExp(
  `\\d|${STREET_OPENER}|(?<![ก-๛])${anyOf(LANDMARK_WORDS)}`,
  "i",
)
const BUILDING = new RegExp(STREET_CLOSER, "i")
const SURNAME_LABEL = new RegExp(`^${anyOf(SURNAME_LABELS)}`, "i")
const LINKS = new Set(NAME_LINKS)

function isLabelled({ label }: Clause): boolean {
  return label === "name" || label === "title"
}

function isNameWord(word: string): boolean {
  return (
    LINKS.has(word.toLowerCase()) ||
    /^[A-Z]\.$/.test(word) ||
    (word.length <= LONGEST_WORD && !isSmallTalk(word) && !BUILDING.test(word))
  )
}

/** The first run of words that could be a name, cut to a name's length. */
function nameWords(text: string, labelled: boolean): Span[] {
  const run: Span[] = []
  let parts = 0
  for (const span of spansOf(text, WORD).slice(0, 12)) {
    const word = textOf(text, span)
    const last = run.at(-1)
    const gap = text.slice(last?.end ?? span.start, span.start)
    if (SURNAME_LABEL.test(word) && last) {
      run.push(span)
      continue
    }
    const isThai = /[ก-๛]/.test(word)
    if (/[^ .:]/.test(gap) || parts >= (isThai ? 2 : 4)) break
    if (last && isThai !== /[ก-๛]/.test(textOf(text, last))) break
    if (isNameWord(word)) {
      run.push(span)
      if (!LINKS.has(word)) parts++
    } else if (BUILDING.test(word) && !isThai) {
      return parts > 2 || labelled ? run.slice(0, 2) : []
    } else if (last || labelled) break
  }
  return run
}

type Candidate = Name & { score: number }

function candidateIn(
  message: string,
  clause: Clause,
  evidence: NameEvidence,
): Candidate[] {
  const labelled = isLabelled(clause)
  const street = clause.text.search(STREET)
  const head = street < 0 ? clause.text : clause.text.slice(0, street)
  const run = nameWords(head, labelled)
  const [first, last] = [run[0], run.at(-1)]
  if (!first || !last) return []
  const name = run
    .map((word) => textOf(head, word).replace(SURNAME_LABEL, ""))
    .filter(Boolean)
    .join(" ")
  const end = clause.start + last.end
  const start = first.start === 0 ? clause.from : clause.start + first.start
  if (name.length < 2) return []
  if (labelled) {
    return [{ name, start, end, score: clause.label === "name" ? 20 : 10 }]
  }

  const { hasPhone, placeStart } = evidence
  const isFull = run.length > 1
  const tail = clause.text.slice(last.end)
  const leadsToPlace =
    placeStart !== undefined &&
    !/[\n\p{L}\d]/u.test(message.slice(clause.end, placeStart)) &&
    clause.end <= placeStart
  const hasStreet =
    street >= 0 &&
    (leadsToPlace ||
      /\d\/\d/.test(tail) ||
      new RegExp(STREET_OPENER, "i").test(tail))
  // A number that starts no address is a quantity or a size.
  if (street >= 0 && !hasStreet) return []
  if (!hasPhone && (placeStart === undefined || !isFull)) return []
  if (leadsToPlace && street < 0 && !hasPhone) return []
  if (evidence.mentionsGoods(name)) return []
  const touchesDetails =
    hasStreet ||
    /^[^\p{L}\d]*$/u.test(message.slice(end, message.indexOf(TAKEN, end) >>> 0))
  const score =
    (isFull ? 4 : 0) +
    (touchesDetails ? 2 : 0) +
    (clause.label === "delivery" ? 2 : 0) -
    (clause.label === "address" ? 2 : 0) -
    (street < 0 && /\p{L}/u.test(tail) ? 2 : 0)
  return [{ name, start, end, score }]
}

/** The likeliest name. With no label, it needs a phone or an address nearby. */
export function findName(
  message: string,
  clauses: Clause[],
  evidence: NameEvidence,
): Name | undefined {
  return clauses
    .filter(({ label, isGoods }) => label !== "aside" && !isGoods)
    .filter((clause) => isLabelled(clause) || !evidence.labelledOnly)
    .slice(0, 200)
    .flatMap((clause) => candidateIn(message, clause, evidence))
    .sort((a, b) => b.score - a.score)[0]
}
