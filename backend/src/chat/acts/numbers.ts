// Tells counts from measures, prices, sizes and dates by the words around them.
import { figureKey, measureOf } from "../catalogue/figures"
import type { Terms } from "../catalogue/terms"
import { Gap } from "../text/scan"
import {
  classifiers,
  doubtfulUnits,
  ordinals,
  ranks,
  units,
} from "../words/lexicon"
import { isUnknown, type NumberSense, type Token } from "./tokens"

const DOZEN = 12
/** These follow their classifier: ตัวนึง is one ตัว. */
const TRAILING_ONE = /^(?:นึง|นึ่ง|หนึ่ง|เดียว)$/
/** With one of these before it, a classifier alone is one: อีกตัว, สักขวด. */
const IMPLIES_ONE = /^(?:อีก|สัก|ซัก|ยก|a|an|another)$/
/** A unit that is one of itself with no number: ถุงโล, ขีดละ 55. */
const WHOLE_UNIT = /^(?:โล|กิโล|ขีด|ลิตร|kilo)$/
const MONTH = /^ ?(?:[มกพสตธ]|มี|เม|มิ)\.[คพย]/

type Line = { terms: Terms; tokens: Token[]; source: string }
/** One token made of those from `at` to `last`. */
type Reading = { last: number; token: Partial<Token> }

function near(tokens: Token[], at: number): Token | undefined {
  const token = tokens[at]
  return token && token.gap <= Gap.space ? token : undefined
}

function numberOf(value: number, number: NumberSense, last: number): Reading {
  return { last, token: { role: "number", value, number } }
}

function noise(last: number): Reading {
  return { last, token: { role: "everyday" } }
}

/** So many of the unit, dozen or classifier at `at`. */
function amountIn(line: Line, at: number, stated: number): Reading | undefined {
  const { terms, tokens } = line
  const word = tokens[at]!
  const half = tokens[at + 1]
  const hasHalf =
    half?.value === 0.5 && !half.gap && !units.has(tokens[at + 2]?.text ?? "")
  const [value, last] = hasHalf ? [stated + 0.5, at + 1] : [stated, at]
  const doubtful = measureOf(value, word.text, doubtfulUnits)
  const figure =
    doubtful && terms.of(figureKey(doubtful))
      ? doubtful
      : measureOf(value, word.text)
  if (figure) return numberOf(value, { kind: "measure", figure }, last)
  if (word.role === "dozen") {
    return numberOf(value * DOZEN, { kind: "count", unit: "โหล" }, last)
  }
  const unit = classifiers.get(word.text)
  return unit ? numberOf(value, { kind: "count", unit }, last) : undefined
}

/** "2-3", "20x30" and "12/11": a variant, a vague count or a date. */
function readPair(line: Line, at: number): Reading | undefined {
  const { terms, tokens, source } = line
  const { start, value = 0 } = tokens[at]!
  const [written, sign] =
    /^\d+([-x*/])\d+/i.exec(source.slice(start, start + 12)) ?? []
  if (!written) return undefined
  const last = tokens.findLastIndex(
    (each) => each.start < start + written.length,
  )
  const term = terms.of(written.toLowerCase().replace("*", "x"))
  if (term) return { last, token: { role: undefined, term, trait: "figure" } }
  if (sign === "/")
    return source[start - 1] === "/" ||
      (value > 31 && terms.ofFigure(String(value)))
      ? undefined
      : noise(last)
  if (sign !== "-") return undefined
  const unit = near(tokens, last + 1)
  if (unit?.role === "afterFigure" || written.length > 5) return noise(last)
  return numberOf(
    value,
    { kind: "vague" },
    last + Number(unit?.role === "classifier"),
  )
}

/** "The black one" counts nothing. */
function isPronoun(tokens: Token[], at: number): boolean {
  if (tokens[at]!.text !== "one" || !near(tokens, at)) return false
  const before = tokens.slice(Math.max(0, at - 5), at)
  const article = before.findLastIndex(({ text }) =>
    /^(?:the|this|that|which)$/.test(text),
  )
  return (
    article >= 0 &&
    before
      .slice(article + 1)
      .every(({ role }) => !role || role === "number" || role === "everyday")
  )
}

function readNumber(line: Line, at: number, before?: Token): Reading {
  const { tokens, source } = line
  const { value = 0, end, text } = tokens[at]!
  const next = near(tokens, at + 1)
  const isTime =
    /^\d\d?\.[0-5]\d$/.test(text) &&
    !units.has(next?.text ?? "") &&
    !line.terms.ofFigure(String(value))
  const pair = isTime ? noise(at) : readPair(line, at)
  if (pair) return pair
  const isLaughter = /^5{3,}$/.test(text) && next?.role !== "currency"
  const isIdiom = /^(?:เดียว|นึง)$/.test(text) && !(before?.term && !before.role)
  if (isIdiom || isLaughter || isPronoun(tokens, at))
    return { last: at, token: { role: "filler" } }
  const beyond = near(tokens, at + 2)
  const isKinds =
    next?.role === "label" &&
    !beyond?.term &&
    !beyond?.trait &&
    !(
      beyond?.gap === Gap.none &&
      (!beyond.role || beyond.role === "everyday" || beyond.role === "same")
    )
  if (before?.text === "ทั้ง" || before?.text === "all") {
    const last =
      at +
      Number(
        isKinds || next?.role === "classifier" || next?.role === "sizeLabel",
      )
    return { last, token: { role: "every", value } }
  }
  // A classifier that opens a name or a variant belongs to that.
  const opensGoods =
    next?.isInPhrase && next.gap !== Gap.none && tokens[at + 2]?.isInPhrase
  const isTaken =
    tokens[at + 2]?.gap === Gap.none &&
    ((TRAILING_ONE.test(tokens[at + 2]!.text) && value !== 1) ||
      (tokens[at + 2]!.text === "ละ" &&
        next?.gap === Gap.space &&
        tokens[at + 3]?.role === "number"))
  if (
    source[end] === "/" &&
    value > 9 &&
    next &&
    !next.number &&
    (units.has(next.text) || next.role === "classifier")
  )
    return numberOf(value, { kind: "price" }, at + 1)
  const amount =
    next && !opensGoods && !isTaken ? amountIn(line, at + 1, value) : undefined
  if (before?.role === "beforeFigure") return noise(amount?.last ?? at)
  if (amount) return amount
  if (next?.role === "gift" && near(tokens, at + 2)?.role === "number")
    return { last: at + 2, token: { role: "gift" } }
  if (next?.role === "currency")
    return numberOf(value, { kind: "price" }, at + 1)
  if ((before?.role === "beforePrice" || before?.role === "aside") && value > 9)
    return numberOf(value, { kind: "price" }, at)
  if (before?.role === "sizeLabel" || before?.role === "label") {
    return numberOf(value, { kind: "labelled" }, at)
  }
  if (next && (next.role === "afterFigure" || isKinds)) {
    const term = line.terms.of(String(value))
    const isVariant = term?.wordings.some(({ cut }) =>
      cut.includes(`${text} ${next.text}`),
    )
    return isVariant
      ? numberOf(value, { kind: "labelled" }, at + 1)
      : noise(at + 1)
  }
  if (MONTH.test(source.slice(end, end + 6))) return noise(at + 2)
  if (text.length > 6 && !text.includes(",")) return noise(at)
  if (before?.text === "ที่" || before?.text === "ข้อ") {
    return numberOf(value - 1, { kind: "position" }, at)
  }
  if (before?.role === "times")
    return numberOf(
      value,
      { kind: before.text === "=" && value > 50 ? "price" : "count" },
      at,
    )
  const isTimes =
    next?.role === "times" &&
    !next.gap &&
    near(tokens, at + 2)?.role !== "number"
  return numberOf(
    value,
    { kind: isTimes ? "count" : "bare" },
    at + Number(isTimes),
  )
}

/** An amount or a place in a list that is given with no number before it. */
function readUnnumbered(
  line: Line,
  at: number,
  before?: Token,
): Reading | undefined {
  const { tokens } = line
  const { text, role } = tokens[at]!
  const next = near(tokens, at + 1)
  if (text === "a" || text === "an") {
    const isCount =
      next &&
      (next.term || isUnknown(next) || ranks.has(next.text)) &&
      next.role !== "classifier" &&
      !units.has(next.text)
    return isCount ? numberOf(1, { kind: "count" }, at) : undefined
  }
  const position = ordinals.get(text)
  if (
    position !== undefined &&
    /^(?:อัน|ตัว|แบบ|อย่าง|รุ่น|สี|ชุด|the)$/.test(before?.text ?? "")
  ) {
    return numberOf(position, { kind: "position" }, at)
  }
  if (role !== "classifier" && role !== "dozen" && !units.has(text))
    return undefined
  const amount = amountIn(line, at, 1)
  if (amount && next?.role === "number" && TRAILING_ONE.test(next.text)) {
    return near(tokens, at + 2) &&
      amountIn(line, at + 2, 1) &&
      next.text === "หนึ่ง"
      ? undefined
      : { ...amount, last: at + 1 }
  }
  const isOne =
    amount?.last !== at ||
    WHOLE_UNIT.test(text) ||
    before?.role === "each" ||
    (role === "dozen" && before?.role === "to") ||
    (IMPLIES_ONE.test(before?.text ?? "") && !tokens[at]!.isInPhrase)
  return isOne ? amount : undefined
}

/** Joins each number with the words that say what it is. `source` is the chat. */
export function readNumbers(
  terms: Terms,
  tokens: Token[],
  source: string,
): Token[] {
  const line = { terms, tokens, source }
  const result: Token[] = []
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at]!
    const before = near(tokens, at) && result.at(-1)
    const reading =
      token.role === "number"
        ? readNumber(line, at, before)
        : readUnnumbered(line, at, before)
    if (reading) {
      at = reading.last
      result.push({
        ...token,
        term: undefined,
        ...reading.token,
        end: tokens[at]!.end,
      })
    } else
      result.push(
        token.text.includes(":") ? { ...token, role: "everyday" } : token,
      )
  }
  return result
}
