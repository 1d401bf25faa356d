// Tells counts from measures, prices, sizes and dates by the words around them.
import { figureKey, measureOf } from "../../catalogue/figures"
import { Terms } from "../../catalogue/terms"
import { Gap } from "../../text/scan"
import {
  classifiers,
  doubtfulUnits,
  ordinals,
  ranks,
  type Role,
  units,
} from "../../words/lexicon"
import { IDIOMS } from "../../words/phrases"
import {
  isGlued,
  isPlain,
  isUnknown,
  type NumberSense,
  plays,
  type Token,
} from "./token"

const DOZEN = 12
/** A number above this is no count of goods, unless a classifier says so. */
export const LARGEST_BARE_COUNT = 50
const LONGEST_FIGURE = 6

type TokenLine = { terms: Terms; tokens: Token[]; source: string }
/** What the tokens from some place up to `last` are as one. */
type Merged = { last: number; token: Partial<Token> }

function near({ tokens }: TokenLine, at: number): Token | undefined {
  const token = tokens[at]
  return token && token.gap <= Gap.space ? token : undefined
}

function numberOf(value: number, number: NumberSense, last: number): Merged {
  return { last, token: { role: "number", value, number } }
}

function noise(last: number, role: Role = "everyday"): Merged {
  return { last, token: { role } }
}

/** So many of the unit, dozen or classifier at `at`. */
function amountIn(
  { terms, tokens }: TokenLine,
  at: number,
  stated: number,
): Merged | undefined {
  const [word, half, beyond] = [tokens[at]!, tokens[at + 1], tokens[at + 2]]
  const hasHalf =
    half?.value === 0.5 && isGlued(half) && !units.has(beyond?.text ?? "")
  const [value, last] = hasHalf ? [stated + 0.5, at + 1] : [stated, at]
  const doubtful = measureOf(value, word.text, doubtfulUnits)
  const figure =
    doubtful && terms.ofFigure(figureKey(doubtful))
      ? doubtful
      : measureOf(value, word.text)
  if (figure) return numberOf(value, { kind: "measure", figure }, last)
  if (word.role === "dozen")
    return numberOf(value * DOZEN, { kind: "count", unit: "โหล" }, last)
  const unit = classifiers.get(word.text)
  return unit ? numberOf(value, { kind: "count", unit }, last) : undefined
}

/** "3-6", "20x30" and "12/11": a variant, a vague count or a date. */
function readPair(line: TokenLine, at: number): Merged | undefined {
  const { terms, tokens, source } = line
  const { start, value = 0 } = tokens[at]!
  const [written, sign] =
    /^\d+([-x*/])\d+/i.exec(source.slice(start, start + 12)) ?? []
  if (!written) return undefined
  let last = at
  while ((tokens[last + 1]?.start ?? Infinity) < start + written.length) last++
  const term = terms.ofFigure(written.toLowerCase().replace("*", "x"))
  if (term) return { last, token: { role: undefined, term, trait: "figure" } }
  // A live sale writes a size and a count so: A11/ดำ/37/1.
  const isSizeAndCount =
    source[start - 1] === "/" || (value > 31 && terms.ofFigure(String(value)))
  if (sign === "/") return isSizeAndCount ? undefined : noise(last)
  if (sign !== "-") return undefined
  const unit = near(line, last + 1)
  if (plays(unit, "afterFigure") || written.length > 5) return noise(last)
  return numberOf(
    value,
    { kind: "vague" },
    last + Number(plays(unit, "classifier")),
  )
}

/** "The black one" counts nothing. */
function isPronoun({ tokens }: TokenLine, at: number): boolean {
  if (tokens[at]!.text !== "one") return false
  const lead = tokens.slice(Math.max(0, at - 5), at)
  const article = lead.findLastIndex(({ text }) => IDIOMS.article.test(text))
  return (
    article >= 0 &&
    lead
      .slice(article + 1)
      .every((each) => plays(each, undefined, "number", "everyday"))
  )
}

/** Laughter, a time, a date, a reference or a turn of phrase. */
function readNonNumber(
  line: TokenLine,
  at: number,
  lead?: Token,
): Merged | undefined {
  const { text, value, end } = line.tokens[at]!
  const next = near(line, at + 1)
  const isIdiom =
    text !== "หนึ่ง" &&
    IDIOMS.trailingOne.test(text) &&
    (!lead?.term || lead.role)
  const isLaughter = IDIOMS.laughter.test(text) && !plays(next, "currency")
  const isDefinite = lead?.text === "the" && /^[a-z]/.test(text)
  if (isIdiom || isLaughter || isDefinite || (lead && isPronoun(line, at)))
    return noise(at, "filler")
  const isTime =
    /^\d\d?\.[0-5]\d$/.test(text) &&
    !units.has(next?.text ?? "") &&
    !line.terms.ofFigure(String(value))
  if (isTime || /^\d+$/.exec(text)?.[0][LONGEST_FIGURE]) return noise(at)
  if (IDIOMS.month.test(line.source.slice(end, end + 6)))
    return noise(Math.min(at + 2, line.tokens.length - 1))
  const isPromotion = plays(next, "gift") && plays(near(line, at + 2), "number")
  return isPromotion ? noise(at + 2, "gift") : undefined
}

/** Whether the classifier after a number belongs to what follows it instead. */
function isUnitTaken({ tokens }: TokenLine, at: number): boolean {
  const [number, unit, beyond] = [tokens[at]!, tokens[at + 1]!, tokens[at + 2]]
  if (
    number.value! >= 500 &&
    plays(unit, "classifier") &&
    !units.has(unit.text) &&
    plays(beyond, "number")
  )
    return true
  if (!beyond || !isGlued(beyond)) return false
  const opensName =
    (unit.isInPhrase && beyond.isInPhrase) ||
    (isGlued(number) && ranks.has(beyond.text))
  const opensPrice = beyond.text === "ละ" && plays(tokens[at + 3], "number")
  return (
    (IDIOMS.trailingOne.test(beyond.text) && number.value !== 1) ||
    (!isGlued(unit) && Boolean(opensName || opensPrice))
  )
}

/** "3 สี" says how many kinds there are, unlike the 3 of "3 สีดำ". */
function countsKinds(line: TokenLine, at: number): boolean {
  const beyond = near(line, at + 2)
  const isLabelled =
    beyond?.term ??
    beyond?.trait ??
    (isGlued(beyond) && plays(beyond, undefined, "everyday", "same"))
  return plays(near(line, at + 1), "label") && !isLabelled
}

function readNumber(line: TokenLine, at: number, lead?: Token): Merged {
  const { value = 0, end, text } = line.tokens[at]!
  const next = near(line, at + 1)
  const as = (
    kind: "bare" | "labelled" | "price" | "count",
    last = at,
  ): Merged => numberOf(value, { kind }, last)
  const other = readPair(line, at) ?? readNonNumber(line, at, lead)
  if (other) return other
  if (IDIOMS.allOf.test(lead?.text ?? "")) {
    return noise(
      at +
        Number(plays(next, "classifier", "sizeLabel") || countsKinds(line, at)),
      "every",
    )
  }

  const amount =
    next && !isUnitTaken(line, at) ? amountIn(line, at + 1, value) : undefined
  if (plays(lead, "beforeFigure")) return noise(amount?.last ?? at)
  const isPerUnit = amount && line.source[end] === "/" && value > 9
  if (isPerUnit || plays(next, "currency")) return as("price", at + 1)
  if (amount) return amount
  if (plays(lead, "beforePrice", "aside") && value > 9) return as("price")
  if (plays(lead, "sizeLabel") || (plays(lead, "label") && !lead!.isInPhrase))
    return as("labelled")
  if (plays(next, "afterFigure") || countsKinds(line, at)) {
    const wordings = line.terms.ofFigure(String(value))?.wordings ?? []
    const isVariant = wordings.some((each) =>
      each.text.includes(`${text} ${next?.text}`),
    )
    return isVariant ? as("labelled", at + 1) : noise(at + 1)
  }
  if (IDIOMS.beforePosition.test(lead?.text ?? ""))
    return numberOf(value - 1, { kind: "position" }, at)
  if (lead?.text === "=" && value > LARGEST_BARE_COUNT) return as("price")
  if (plays(lead, "times")) return as("count")
  const isTimes =
    plays(next, "times") &&
    isGlued(next) &&
    !plays(near(line, at + 2), "number")
  return isTimes ? as("count", at + 1) : as("bare")
}

/** An amount or a place in a list that is given with no number before it. */
function readUnnumbered(
  line: TokenLine,
  at: number,
  lead?: Token,
): Merged | undefined {
  const token = line.tokens[at]!
  const { text } = token
  const next = near(line, at + 1)
  if (text === "a" || text === "an") {
    const isObject = !lead || !(isPlain(lead) || isUnknown(lead))
    const leadsGoods =
      next &&
      (next.term || (isUnknown(next) && isObject) || ranks.has(next.text))
    return leadsGoods && !amountIn(line, at + 1, 1)
      ? numberOf(1, { kind: "count" }, at)
      : undefined
  }
  // With no number after it, หนัก is the heavy kind.
  const isOfGoods =
    token.term &&
    !line.tokens
      .slice(at + 1, at + 3)
      .some((each) => plays(each, "number", "howMuch"))
  if (plays(token, "beforeFigure") && isOfGoods)
    return { last: at, token: { role: undefined, term: token.term } }
  const position = ordinals.get(text)
  if (position !== undefined && IDIOMS.beforeOrdinal.test(lead?.text ?? "")) {
    return numberOf(position, { kind: "position" }, at)
  }
  const one =
    plays(token, "classifier", "dozen") || units.has(text)
      ? amountIn(line, at, 1)
      : undefined
  if (!one) return undefined
  if (plays(next, "number") && IDIOMS.trailingOne.test(next!.text)) {
    const hasOwnUnit =
      next!.text === "หนึ่ง" && near(line, at + 2) && amountIn(line, at + 2, 1)
    return hasOwnUnit ? undefined : { ...one, last: at + 1 }
  }
  const isImplied =
    plays(lead, "each") ||
    (IDIOMS.onlyCounts.test(text) &&
      isGlued(token) &&
      plays(lead, "want") &&
      plays(next, "end")) ||
    (plays(token, "dozen") && plays(lead, "to")) ||
    (IDIOMS.impliesOne.test(lead?.text ?? "") && !token.isInPhrase)
  return isImplied || one.last > at || IDIOMS.wholeUnit.test(text)
    ? one
    : undefined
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
    const read = token.role === "number" ? readNumber : readUnnumbered
    const merged = token.text.includes(":")
      ? noise(at)
      : read(line, at, near(line, at) && result.at(-1))
    at = merged?.last ?? at
    result.push(
      merged
        ? { ...token, term: undefined, ...merged.token, end: tokens[at]!.end }
        : token,
    )
  }
  return result
}
