// A clause with no goods: an answer, or a word on the order as a whole.
import type { Deed, Force } from "../act"
import { type Clause, has, isQuestion } from "../clauses/clause"

function acceptance(clause: Clause): Force | undefined {
  const { otherWords } = clause
  const buys =
    has(clause, "want") || (has(clause, "request", "more") && !otherWords)
  if (
    buys &&
    !has(clause, "aside", "past", "not", "only", "same", "change", "less")
  ) {
    if (otherWords < 2) return clause.hasUnknown ? "agree" : "buy"
    return clause.wordsUntilVerb ? undefined : "vague"
  }
  if (has(clause, "yes", "settle", "fancy") && !has(clause, "mayI"))
    return "agree"
  return has(clause, "nod") ? "nod" : undefined
}

export function answerIn(clause: Clause): Deed | undefined {
  const isBare = !clause.otherWords && !has(clause, "aside")
  const isOfOrder = !has(clause, "aside", "cancel", "not")
  if (has(clause, "soldOut")) {
    // In bubbles, "หมดหรอคะ" is all that shows of the shop's answer.
    const echoesShop =
      isQuestion(clause) &&
      clause.otherWords < 2 &&
      !has(clause, "gift", "aside", "less")
    return echoesShop ? { kind: "soldOut", goods: [] } : undefined
  }
  if (
    has(clause, "if") ||
    (has(clause, "have") && !has(clause, "callOff")) ||
    isQuestion(clause)
  )
    return { kind: "ask", goods: [] }
  if (
    has(clause, "resume") ||
    (isBare && has(clause, "same") && has(clause, "want"))
  )
    return { kind: "resume" }
  if (has(clause, "callOff")) return isOfOrder ? { kind: "callOff" } : undefined
  if (isOfOrder && has(clause, "change", "less") && has(clause, "label"))
    return { kind: "unclear", goods: [] }
  if (has(clause, "takeAll")) return { kind: "accept", force: "all" }
  if (has(clause, "ponder", "notYet")) return { kind: "defer" }
  if (has(clause, "ordered") && has(clause, "want"))
    return { kind: "decline", isEnough: true }
  if (has(clause, "later"))
    return has(clause, "aside") ? undefined : { kind: "decline" }
  if (
    has(clause, "cancel") &&
    has(clause, "ordered") &&
    clause.wordsUntilVerb === clause.otherWords
  )
    return { kind: "callOff" }
  if (has(clause, "cancel", "out"))
    return isBare && !has(clause, "mayI", "same")
      ? { kind: "withdraw" }
      : undefined
  if (has(clause, "no") || (isBare && has(clause, "not", "enough")))
    return { kind: "decline", isEnough: has(clause, "enough") }
  const force = acceptance(clause)
  return force && { kind: "accept", force }
}
