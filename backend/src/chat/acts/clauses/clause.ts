import type { Span } from "../../text/spans"
import { type Cue, isOpener } from "../../words/lexicon"
import type { Mention } from "../mentions/mention"

/** A "nod" is a polite ending with nothing before it. */
export type Sign = Cue | "yes" | "nod" | "no" | "or" | "and" | "label" | "sum"

/** A stretch of a line with one purpose. */
export type Clause = Span & {
  signs: Set<Sign>
  /** The goods that it acts on. */
  goods: Mention[]
  /** The goods named ahead of its verb: the soap of "สบู่เอาแค่ 2". */
  subjects: Mention[]
  /** How many of its words are neither grammar nor goods. */
  otherWords: number
  /** How many of those stand ahead of its last verb, and of its first goods. */
  wordsUntilVerb: number
  wordsUntilGoods: number
  /** Some of them are in no list. */
  hasUnknown: boolean
}

/** These hold on through a clause that has no goods: "เอ้ย ... เอาสีดำ". */
export const LINGERING: Sign[] = ["rather", "then", "recap"]
const NO_VERBS: Sign[] = [...LINGERING, "now", "past", "later"]

export function emptyClause(start: number): Clause {
  return {
    start,
    end: start,
    signs: new Set(),
    goods: [],
    subjects: [],
    otherWords: 0,
    wordsUntilVerb: 0,
    wordsUntilGoods: 0,
    hasUnknown: false,
  }
}

export function has({ signs }: Clause, ...wanted: Sign[]): boolean {
  return signs.size > 0 && wanted.some((sign) => signs.has(sign))
}

export function hasVerb({ signs }: Clause): boolean {
  return [...signs].some((sign) => isOpener(sign) && !NO_VERBS.includes(sign))
}

export function hasCount({ goods }: Clause): boolean {
  return goods.some(({ count }) => count)
}

export function isQuestion(clause: Clause): boolean {
  return has(clause, "question", "which", "howMuch")
}

export function mentionsOf({ subjects, goods }: Clause): Mention[] {
  return [...subjects, ...goods]
}
