// Words that the catalogue lacks, or shares with common speech, as แก้ว and เด็ก.
import { figureKey } from "../../catalogue/figures"
import { familyCount } from "../../catalogue/products"
import { Term } from "../../catalogue/term"
import { isThai } from "../../text/spelling"
import { numberWords, ranks } from "../../words/lexicon"
import { LARGEST_BARE_COUNT } from "../tokens/numbers"
import { isGlued, isPlain, isUnknown, plays, type Token } from "../tokens/token"
import { Gathering, isCount } from "./gathering"
import { endsName, isInName, isNamed, opensName } from "./mention"
import { takeMisfit, takeTerm } from "./take-term"

/** Two common words may be a variant of the goods that the chat is about: ติดมัน. */
function isVariantInTopic(line: Gathering, term: Term, next?: Token): boolean {
  const second = next?.isInPhrase && isGlued(next) ? next.term : undefined
  return (
    second !== undefined &&
    term
      .among(line.topic)
      .some(({ variant }) => term.isIn(variant) && second.isIn(variant))
  )
}

/** Whether it leads a stretch of some name that has a telling word: ที่วาง, ซักผ้า. */
function leadsPhrase(line: Gathering, token: Token, term: Term): boolean {
  if (!token.isInPhrase) return false
  const rest = line.ahead(3)
  if (
    numberWords.has(token.text) &&
    rest[0]?.isInPhrase &&
    plays(rest[1], "label", "sizeLabel")
  )
    return true
  const telling = rest.find(
    (each, at) =>
      !each.role &&
      rest.slice(0, at + 1).every((part) => isGlued(part) && part.term),
  )?.term
  if (!telling) return isVariantInTopic(line, term, rest[0])
  const both = telling.among(term.products)
  if (opensName(term, both)) return true
  if (!rest[0]!.isInPhrase || token.text === "สำหรับ") return false
  const isInseparable =
    !rest[0]!.trait && both.length === telling.products.length
  return (
    plays(token, "filler", "everyday") ||
    (plays(token, "classifier") && isInseparable)
  )
}

/** Whether a count or a variant of its own follows it. */
function standsForGoods(line: Gathering, token: Token, term: Term): boolean {
  const next = line.near(1)
  const isOwn = (other?: Term): boolean =>
    other !== undefined && other.isAmong(term.products)
  if (next?.number?.kind === "measure") {
    return (
      !line.topic.length ||
      isOwn(line.terms.ofFigure(figureKey(next.number.figure)))
    )
  }
  if (plays(line.near(-1), "everyday")) return false
  if (!next) return true
  if (isUnknown(next))
    return (
      isGlued(next) &&
      plays(token, "everyday") &&
      line.restOfList().some(isCount)
    )
  if (plays(next, "label", "sizeLabel")) return isOwn(line.near(2)?.term)
  if (next.number) return next.value! <= LARGEST_BARE_COUNT
  return next.isInPhrase || !isPlain(next)
}

/** Whether it is meant as the first word of a name, and not as in "กล่องเล็ก" or "ใบละ". */
function headsName(line: Gathering, token: Token, term: Term): boolean {
  const next = line.near(1)
  if (
    ranks.has(next?.text ?? "") ||
    plays(next, "this", "beforePrice", "same") ||
    !opensName(term)
  )
    return false
  const goesOn = next?.term?.isAmong(term.products)
  if (goesOn !== undefined && !next?.role) return goesOn
  if (goesOn && plays(next, "everyday") && isGlued(next)) return true
  return (
    !line.isNaming &&
    (term.isAmong(line.topic) || standsForGoods(line, token, term))
  )
}

export function takeCommon(line: Gathering, token: Token, term: Term): boolean {
  if (
    token.isInPhrase &&
    plays(token, "everyday", "filler") &&
    line.fitsOpen(term)
  )
    return line.addWord(token, term)
  const isLabelledVariant =
    plays(token, "everyday") && plays(line.near(-1), "label")
  if (isLabelledVariant || leadsPhrase(line, token, term))
    return takeTerm(line, token, term)
  const mayName = plays(token, "classifier", "everyday")
  if (
    (mayName || (token.isInPhrase && !plays(token, "filler"))) &&
    headsName(line, token, term)
  )
    return takeTerm(line, token, term)
  const mayNarrow = line.isNaming
    ? line.wordsSinceOpen < 2
    : term.isAmong(line.topic)
  if (!mayName || !mayNarrow) return false
  if (line.isCounted) line.close()
  line.extend(token).hints.push(term)
  return true
}

/** หมูแผ่น is not some other หมู, counted in แผ่น. */
export function isClassifierInName(line: Gathering, token: Token): boolean {
  const [word, another] = line.open?.words ?? []
  if (
    !plays(token, "classifier") ||
    !isGlued(token) ||
    !word ||
    another ||
    word.text.length > 4
  )
    return false
  const next = line.near(1)
  const endsWord =
    !next ||
    (isGlued(next)
      ? plays(next, "end", "too", "question", "have")
      : next.number?.kind === "count")
  return endsWord && !line.fitsOpen(token.term)
}

/** Whether an unknown word makes the goods others: the แตะ of รองเท้าแตะ, or a model. */
function altersGoods(line: Gathering, token: Token): boolean {
  const open = line.open!
  const { words, products } = open
  const last = words.at(-1)!
  const isLatin = /^[a-z]+$/.test(token.text)
  if (isLatin && !line.wordsSinceOpen && line.near(-1) && line.near(1)?.number)
    return true
  if (!line.touchesOpen(token)) return false
  if (!isThai(token.text) && !isNamed(open)) return true
  // The ครีม of ครีมกันแดด is no colour.
  const endsCompound =
    words.length === 1 &&
    last.trait === "colour" &&
    !plays(line.tokens[line.at - 2], "label") &&
    token.text.length > 2
  if (endsCompound && !isNamed(open)) return true
  const isGeneric =
    words.length === 1 && last.text.length < 5 && familyCount(products) > 1
  return (
    isInName(last.term, products) &&
    (isGeneric || !endsName(last.term, products))
  )
}

/** Whether it goes on with the unknown words before it, or follows their English count. */
function continuesUnknown(line: Gathering, token: Token): boolean {
  const { strange, count, measure } = line.open!
  if (line.isCounted) return false
  if (isThai(token.text))
    return strange !== undefined && line.touchesOpen(token)
  return line.wordsSinceOpen <= ((count ?? measure) && !strange ? 2 : 0)
}

export function takeUnknown(line: Gathering, token: Token): boolean {
  const isStrayLetter =
    token.text.length === 1 && isThai(token.text) && !line.touchesOpen(token)
  if (isStrayLetter) return false
  if (line.isLabelled && line.open?.words.length) return takeMisfit(line, token)
  if (line.isNaming) {
    if (!altersGoods(line, token)) return false
  } else if (line.open && !continuesUnknown(line, token)) line.close()
  const mention = line.extend(token)
  const { start = token.start, text = "" } = mention.strange ?? {}
  mention.strange = { start, end: token.end, text: text + token.text }
  return true
}
