// Where one clause ends and the next begins. Thai has only spaces to show it,
// and has them inside a clause too.
import { Gap } from "../../text/scan"
import { textOf } from "../../text/spans"
import { isThai } from "../../text/spelling"
import { isCloser, isOpener } from "../../words/lexicon"
import { IDIOMS } from "../../words/phrases"
import {
  describes,
  isForeign,
  isNamed,
  type Mention,
} from "../mentions/mention"
import { isGlued, plays, type Token } from "../tokens/token"
import {
  type Clause,
  has,
  hasCount,
  hasVerb,
  LINGERING,
  mentionsOf,
  type Sign,
} from "./clause"
import { mentionAt, type Position, tokenAt } from "./signs"

/** Whether a space parts it from the word before, in a script where that means something. */
export function standsApart({ gap, text }: Token): boolean {
  return gap > Gap.space || (gap === Gap.space && isThai(text))
}

/** Whether it already says all that an order or an answer needs. */
function isComplete(clause: Clause): boolean {
  if (has(clause, "if", "past", "ask", "have")) return false
  const hasObject = hasVerb(clause) && mentionsOf(clause).length > 0
  return (
    hasObject ||
    hasCount(clause) ||
    has(clause, "cancel", "callOff", "yes", "no", "soldOut")
  )
}

/** Whether it is only words so far, such as a greeting or the heading of a list. */
function isPreamble(clause: Clause): boolean {
  const isIdle = (sign: Sign): boolean =>
    LINGERING.includes(sign) || sign === "now" || sign === "yes"
  return (
    !clause.goods.length &&
    clause.otherWords > 0 &&
    [...clause.signs].every(isIdle)
  )
}

export function breaksBeforeMention(here: Position, mention: Mention): boolean {
  const { clause, source, parts, at } = here
  const last = parts[at - 1]
  if (!last || mention.gap === Gap.stop) return true
  const lead = tokenAt(here, -1)
  const hasObject = clause.goods.length > 0
  if (hasObject && !plays(lead, "and", "or")) {
    const isOwnOrder = mention.count && describes(mention)
    if (
      has(clause, "not") ||
      (isOwnOrder && has(clause, "cancel", "callOff", "out"))
    )
      return true
  }
  if (isGlued(mention)) return false
  if (
    hasObject &&
    (plays(lead, "enough", "better", "alone") ||
      (plays(lead, "out") && mention.words.length > 0))
  )
    return true
  if (!isThai(textOf(source, { start: last.start, end: mention.end })))
    return (
      mention.gap > Gap.space &&
      Boolean(isNamed(mention) || mention.measure) &&
      isPreamble(clause)
    )
  if (
    has(clause, "soldOut") &&
    (hasObject || IDIOMS.usedUp.test(textOf(source, clause)))
  )
    return true
  if (!isPreamble(clause)) return false
  return isForeign(mention)
    ? Boolean(mention.count ?? mention.measure)
    : mention.words.length > 0 || has(clause, "yes")
}

/** The goods that a ไม่มี is about, where they follow it. */
function lackedGoods(here: Position, token: Token): Mention | undefined {
  const next = mentionAt(here, 1)
  const takesObject =
    token.role === "soldOut" && !IDIOMS.usedUp.test(token.text)
  return takesObject && (isGlued(next) || !isThai(token.text))
    ? next
    : undefined
}

function opensEnglishSentence({ clause }: Position, token: Token): boolean {
  if (isThai(token.text)) return false
  if (token.text === "yes")
    return (
      token.gap === Gap.comma || (!clause.goods.length && !clause.signs.size)
    )
  return (
    token.gap === Gap.comma &&
    (plays(token, "everyday", "yes", "no") ||
      IDIOMS.newSubject.test(token.text))
  )
}

export function breaksBeforeToken(here: Position, token: Token): boolean {
  const { clause, source } = here
  if (token.gap === Gap.stop || opensEnglishSentence(here, token)) return true
  // "จี้ไม่มีสร้อย" lacks the chain, where "เสื้อไม่มีสีดำ" lacks the shirt in black.
  const lacked = isThai(token.text) && lackedGoods(here, token)
  if (lacked) {
    const between = source.slice(
      clause.goods.at(-1)?.end ?? token.start,
      token.start,
    )
    return isNamed(lacked) || isForeign(lacked) || between.includes(" ")
  }
  const isInsideMention = token.end <= clause.end
  if (
    isOpener(token.role) ||
    isInsideMention ||
    !standsApart(token) ||
    !isComplete(clause)
  )
    return false
  if (token.role === "which") return has(clause, "want", "request", "too")
  return (
    !isCloser(token.role) &&
    !plays(
      token,
      "end",
      "and",
      "or",
      "label",
      "sizeLabel",
      "classifier",
      "filler",
      "codeLabel",
    )
  )
}

export function breaksAfterToken(here: Position, token: Token): boolean {
  if (token.role === "mayI") return isThai(token.text)
  if (token.role !== "soldOut") return plays(token, "end", "question")
  const next = tokenAt(here, 1)
  const runsOn = isGlued(next) && !isOpener(next?.role)
  return (
    !runsOn && !(lackedGoods(here, token) && !mentionsOf(here.clause).length)
  )
}
