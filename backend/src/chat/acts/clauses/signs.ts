// What a word of grammar does in its clause, which may hang on its neighbours.
import { after, textOf } from "../../text/spans"
import { isThai } from "../../text/spelling"
import { isCloser, isOpener } from "../../words/lexicon"
import { IDIOMS } from "../../words/phrases"
import { READ } from "../detail-acts"
import type { Part } from "../mentions/gathering"
import { isForeign, isMention, type Mention } from "../mentions/mention"
import { isGlued, plays, type Token } from "../tokens/token"
import { type Clause, has, type Sign } from "./clause"

/** A place in a line, with the clause so far. `source` is the chat. */
export type Position = {
  parts: Part[]
  at: number
  clause: Clause
  source: string
}

export function tokenAt(
  { parts, at }: Position,
  step: number,
): Token | undefined {
  const part = parts[at + step]
  return isMention(part) ? undefined : part
}

export function mentionAt(
  { parts, at }: Position,
  step: number,
): Mention | undefined {
  const part = parts[at + step]
  return isMention(part) ? part : undefined
}

/** "Just moved" limits nothing, unlike "just the soap". */
function isAdverb(here: Position, { text, end }: Token): boolean {
  return (
    text === "just" &&
    !mentionAt(here, 1)?.words.length &&
    !IDIOMS.limited.test(after(here.source, end))
  )
}

/** The ออก of "ออกใบเสร็จ" takes nothing out. */
function isOtherVerb(here: Position, { text }: Token): boolean {
  if (text !== "ออก" || !isGlued(here.parts[here.at + 1])) return false
  const next = tokenAt(here, 1)
  return next
    ? plays(next, "everyday", "aside", "classifier") || next.text === "ให้"
    : !mentionAt(here, 1)?.count
}

/** เป็น leads to other goods only where goods follow. Otherwise it is "is". */
function isCopula(here: Position, token: Token): boolean {
  if (token.role !== "to" || has(here.clause, "change")) return false
  const isLeadIn = (part: Part): boolean =>
    !isMention(part) &&
    plays(
      part,
      "label",
      "sizeLabel",
      "classifier",
      "filler",
      "codeLabel",
      "only",
    )
  const target = here.parts
    .slice(here.at + 1, here.at + 5)
    .find((part) => !isLeadIn(part))
  return (
    !isMention(target) ||
    (isForeign(target) && !plays(tokenAt(here, -1), "want", "request"))
  )
}

export function roleIn(here: Position, token: Token): Token["role"] {
  if (IDIOMS.inPlaceOf.test(token.text))
    return has(here.clause, "change") ? "to" : "filler"
  const isIdle =
    isAdverb(here, token) || isOtherVerb(here, token) || isCopula(here, token)
  return isIdle ? "everyday" : token.role
}

/** "ซื้อสบู่ไป 2 ก้อน" is done and over, unlike "ซื้อสบู่ไปฝากแม่". */
function marksPast(here: Position, { text }: Token): boolean {
  const { parts, at, clause } = here
  if (text !== "ไป" || !clause.goods.length) return false
  const next = tokenAt(here, 1)
  const hasPurpose =
    isGlued(parts[at + 1]) &&
    (!next || plays(next, "everyday") || IDIOMS.purpose.test(next.text))
  const isVerb = (part: Part): boolean =>
    !isMention(part) &&
    part.start >= clause.start &&
    IDIOMS.pastVerb.test(part.text)
  return !hasPurpose && parts.slice(Math.max(0, at - 6), at).some(isVerb)
}

/** A common verb that opens a clause may ask for goods: "ลองดู", "ใส่สบู่ 1 ก้อน". */
function asksForGoods(here: Position, token: Token): boolean {
  const { clause, source } = here
  if (clause.otherWords || clause.goods.length) return false
  if (IDIOMS.putsIn.test(token.text) && mentionAt(here, 1)?.count?.unit)
    return true
  return (
    !clause.signs.size &&
    IDIOMS.takesOffer.exec(after(source, token.start))?.index === 0
  )
}

/** The sign that a token gives its clause, or "word" where it only lengthens it. */
export function signOf(
  here: Position,
  token: Token,
): Sign | "word" | undefined {
  const { clause, source, at } = here
  const { role, text } = token
  if (
    isOpener(role) ||
    isCloser(role) ||
    role === "and" ||
    role === "or" ||
    role === "no"
  )
    return role
  if (role === "end")
    return at === 0 && isThai(text) && source[token.start - 2] !== READ
      ? "nod"
      : undefined
  // "สีดำได้ค่ะ" settles for them.
  if (
    role === "yes" &&
    mentionAt(here, -1) &&
    !clause.otherWords &&
    !clause.signs.size &&
    plays(tokenAt(here, 1), "end")
  )
    return "settle"
  if (role === "yes")
    return clause.otherWords || clause.goods.length ? "word" : "yes"
  if (plays(token, "label", "sizeLabel") || text === "จำนวน")
    return IDIOMS.phoneLabel.test(text) ? undefined : "label"
  if (asksForGoods(here, token)) return "request"
  if (marksPast(here, token)) return "remark"
  if (
    text.startsWith("o") &&
    clause.goods.length > 0 &&
    IDIOMS.takesOut.test(textOf(source, clause))
  )
    return "out"
  // "ไม่ต้องใส่ใบราคา" refuses something, though no goods.
  const isRefusedThing =
    has(clause, "cancel") &&
    !clause.goods.length &&
    plays(token, "beforePrice", "classifier") &&
    !mentionAt(here, 1)
  return isRefusedThing || plays(token, undefined, "everyday")
    ? "word"
    : undefined
}
