// Whether a number is a variant, a price or a count of the goods beside it.
import type { Product } from "../../catalogue/catalogue"
import { figureKey } from "../../catalogue/figures"
import { familiesOf } from "../../catalogue/products"
import { Term } from "../../catalogue/term"
import { Gap } from "../../text/scan"
import { isThai } from "../../text/spelling"
import { bundles } from "../../words/lexicon"
import { LARGEST_BARE_COUNT } from "../tokens/numbers"
import { isGlued, type NumberSense, plays, type Token } from "../tokens/token"
import { Gathering, isCount } from "./gathering"
import { type Count, describes, isMention } from "./mention"
import { takeMisfit, takeTerm } from "./take-term"

/** A bare number above this is rather a size or a price than a count, where it is one. */
const LARGEST_USUAL_COUNT = 12
const SAMPLED = 50

/** The products that a number here could be a variant of. */
function poolOf({ open, isCounted, topic }: Gathering): Product[] {
  if (!open?.words.length) return topic
  return isCounted ? familiesOf(open.products) : open.products
}

/** Whether some wording has the number before the next word: "25 Honey", "3 คัพ". */
function leadsOwnWord(line: Gathering, { text }: Token, term: Term): boolean {
  const phrases = (line.near(1)?.term?.forms ?? []).map(
    (form) => ` ${text} ${form}`,
  )
  return term.wordings
    .slice(0, SAMPLED)
    .some((wording) =>
      phrases.some((phrase) => ` ${wording.text}`.includes(phrase)),
    )
}

/** In "เบอร์ 6 กับ 7 อย่างละวง", neither number is a count. */
function isInListOfVariants(line: Gathering): boolean {
  const followsVariant =
    plays(line.near(-1), "and") &&
    line.parts.findLast(isMention)?.words.at(-1)?.trait === "figure"
  return followsVariant || line.ahead(12).some((token) => plays(token, "each"))
}

function nextNumber(line: Gathering): Token | undefined {
  return line.near(plays(line.near(1), "times") ? 2 : 1)
}

function isBareVariant(line: Gathering, token: Token, term: Term): boolean {
  const { value = 0, text } = token
  const pool = poolOf(line)
  const fitting = term.among(pool)
  const isUnusual = value > LARGEST_USUAL_COUNT
  if (!line.open && plays(line.near(-1), "and") && plays(line.near(1), "each"))
    return true
  if (
    (isUnusual || !line.isNaming || fitting.length > 0) &&
    leadsOwnWord(line, token, term)
  )
    return true
  // Nobody orders 38 of something, where 38 is a size.
  if (!fitting.length)
    return isUnusual && value % 5 !== 0 && value % 12 !== 0 && term.isOfVariant
  if (line.isNaming && line.open!.words.some((word) => word.term === term))
    return false
  const next = nextNumber(line)
  if (next && isCount(next)) return true
  if (!/^\d/.test(text)) return false
  if (/^0|\./.test(text) || value > LARGEST_BARE_COUNT) return true
  const narrows = fitting.length < pool.length && !line.open?.measure
  if (isUnusual && (narrows || next?.trait || plays(next, "label"))) return true
  if (narrows && isInListOfVariants(line)) return true
  // "iPhone 15" and "AirBeat 2", but not the 2 of "lipstick 2".
  const isOfEveryName =
    !narrows &&
    fitting.every(({ name }) => term.isIn(name) && !name.figures.length)
  const followsLatin = line.near(-1)?.term?.forms.some((form) => !isThai(form))
  return (
    (followsLatin || (isGlued(token) && isOfEveryName)) &&
    (value > 3 || isOfEveryName) &&
    line.continuesName(token, term)
  )
}

/** "12 ชิ้น" is a pack's size where another count follows, or a set's name has it. */
function isPackSize(line: Gathering, term: Term): boolean {
  const fitting = term.among(poolOf(line))
  const words = line.isNaming ? line.open!.words : []
  if (!fitting.length || words.some((word) => word.term === term)) return false
  const isOfSet =
    words.some(({ text }) => bundles.has(text)) &&
    fitting.every(({ name }) => term.isIn(name))
  return (
    isOfSet || line.isLabelled || nextNumber(line)?.number?.kind === "count"
  )
}

function isPrice(line: Gathering, { number, value = 0 }: Token): boolean {
  const isLarge = value > LARGEST_BARE_COUNT
  if (number?.kind === "price" || number?.kind === "labelled") return true
  if (value <= LARGEST_USUAL_COUNT || number?.kind === "vague") return false
  if (number?.kind === "count" && !(number.unit && isLarge)) return false
  const followsCount = line.isCounted && !line.near(1)?.term
  if (number?.kind === "bare" && (isLarge || followsCount)) return true
  const products = line.open?.words.length ? line.open.products : line.topic
  return products
    .slice(0, SAMPLED)
    .some(({ price_minor }) => price_minor === value * line.minorPerUnit)
}

function takePrice(line: Gathering, token: Token): void {
  if (line.open?.price !== undefined || line.wordsSinceOpen > 2) line.close()
  const mention = line.extend(token)
  line.isCounted ||= describes(mention) && !line.near(1)?.number
  mention.price = token.value
}

function takeCount(line: Gathering, token: Token, count: Count): void {
  const rest = line.restOfList()
  // In "2 navy 1 white" each count leads its goods, since none comes last.
  const leadsGoods =
    rest[0]?.term !== undefined &&
    !isCount(rest.at(-1)!) &&
    !plays(line.near(-1), "left") &&
    !plays(
      line.tokens[line.tokens.indexOf(rest.at(-1)!, line.at) + 1],
      "cancel",
      "notYet",
    )
  const isEnglish = !isThai(token.text + (line.near(1)?.text ?? "ก"))
  const opensNext =
    leadsGoods &&
    isEnglish &&
    (token.gap > Gap.space || !/^\d/.test(token.text))
  const isFar =
    token.number?.kind === "bare" &&
    line.wordsSinceOpen > 2 &&
    line.tokens
      .slice(line.at - line.wordsSinceOpen, line.at)
      .some((each) => plays(each, "everyday"))
  if (line.open?.count || isFar || opensNext) line.close()

  const mention = line.extend(token)
  const followsGoods =
    describes(mention) || Boolean(mention.strange ?? mention.isEach)
  const hint = count.unit && line.terms.of(count.unit)
  if (hint) mention.hints.push(hint)
  mention.count = count
  line.isCounted = followsGoods || (rest.length > 0 && !leadsGoods)
}

export function takeNumber(
  line: Gathering,
  token: Token,
  sense: NumberSense,
): boolean {
  const { value = 0 } = token
  if (sense.kind === "measure") {
    if (line.open?.measure || (line.isCounted && line.near(1)?.number))
      line.close()
    const mention = line.extend(token)
    mention.measure = sense.figure
    mention.measured = line.terms.ofFigure(figureKey(sense.figure))
    return true
  }
  if (sense.kind === "position") {
    if (line.open && describes(line.open)) return false
    line.extend(token).position = value
    return true
  }

  const unit = sense.kind === "count" ? sense.unit : undefined
  const term = line.terms.ofFigure(`${value}${unit ?? ""}`)
  const variant: Token = { ...token, role: undefined, term, trait: "figure" }
  const isBare = sense.kind === "bare"
  if (
    term &&
    (sense.kind === "labelled" ||
      (isBare && isBareVariant(line, token, term)) ||
      (unit && isPackSize(line, term)))
  ) {
    return takeTerm(line, variant, term)
  }
  if (sense.kind === "labelled" && value <= LARGEST_BARE_COUNT)
    return takeMisfit(line, variant)
  if (isPrice(line, token)) takePrice(line, token)
  else
    takeCount(line, token, {
      value,
      unit,
      orVariant: isBare ? term : undefined,
      isTallied: sense.kind === "count" && !unit,
      isVague: sense.kind === "vague",
    })
  return true
}
