// Whether a word of the catalogue joins the open mention, or starts the next.
import { familiesOf } from "../../catalogue/products"
import { Term } from "../../catalogue/term"
import { Gap } from "../../text/scan"
import { isThai } from "../../text/spelling"
import { IDIOMS } from "../../words/phrases"
import { isGlued, isUnknown, plays, type Token } from "../tokens/token"
import { Gathering, isCount } from "./gathering"
import { endsName, isInName, isNamed, opensName } from "./mention"

const LONGEST_UNKNOWN_NAME = 9

/** A word from the middle of a name, with running text on both sides, is only a word. */
function isInPassing(line: Gathering, token: Token, term: Term): boolean {
  const isRunningText = (other?: Token): boolean =>
    other !== undefined &&
    !other.isInPhrase &&
    (isUnknown(other) || other.role === "everyday" || other.text === "ที่")
  const next = line.near(1)
  const opensReason =
    token.text.length < 4 &&
    !isGlued(token) &&
    line.near(-1)?.number &&
    next &&
    !next.term &&
    plays(next, undefined, "everyday", "filler")
  const isEmbedded =
    isGlued(next) &&
    Boolean(
      opensReason ||
      (isGlued(token) && isRunningText(next) && isRunningText(line.near(-1))),
    )
  return (
    isEmbedded &&
    !token.trait &&
    !token.isInPhrase &&
    !line.fitsOpen(term) &&
    !opensName(term)
  )
}

/** Unknown words before a variant, or against the middle of a name, are part of the goods. */
function meetUnknownWords(line: Gathering, token: Token, term: Term): void {
  const { open } = line
  if (!open?.strange || open.words.length) return
  const areOfIt =
    token.trait ||
    !isInName(term, term.products) ||
    (line.touchesOpen(token) && !opensName(term))
  const isRemark =
    open.strange.text.length > LONGEST_UNKNOWN_NAME &&
    isThai(open.strange.text) &&
    !isGlued(token) &&
    !token.trait
  if (areOfIt && !isRemark) return
  if ((open.count ?? open.measure) && !line.isCounted) open.strange = undefined
  else line.close()
}

/** A weight ends its goods as a count does: "เอา 3 โล ชาไทย 2", "หมึก 1 โล หอย 1". */
function followsWeight(line: Gathering, token: Token, term: Term): boolean {
  const { open } = line
  if (!open?.measure || token.trait) return false
  if (open.words.length) {
    const isRepeat = open.words.some((word) => word.term === term)
    return (
      open.words.at(-1)!.end < open.end && (isRepeat || !line.fitsOpen(term))
    )
  }
  const isOwnOrder =
    line.restOfList().some(isCount) || !term.isAmong(line.topic)
  return (
    !open.strange &&
    !isGlued(token) &&
    isThai(token.text) &&
    isOwnOrder &&
    opensName(term)
  )
}

/** In "ทองหยิบ ทองหยอด", the second ทอง fits the first goods, and the word after it does not. */
function opensOtherName(line: Gathering, token: Token, term: Term): boolean {
  const { open } = line
  const next = line.near(1)
  if (
    !open?.words.length ||
    !next?.term ||
    !isGlued(next) ||
    !next.isInPhrase ||
    !token.isInPhrase
  )
    return false
  if (isGlued(token) && !open.words.some((word) => word.term === term))
    return false
  return (
    opensName(term) &&
    (open.words[0]!.term === term ||
      !next.term.isAmong(term.among(open.products)))
  )
}

/** For a word that no product has together with those of the open mention. */
function startsAnother(line: Gathering, token: Token, term: Term): boolean {
  const open = line.open!
  const { words, products } = open
  const last = words.at(-1)!
  if (token.trait && words.some(({ trait }) => trait === token.trait))
    return true
  // A colour and a size that are sold, though not together, are one wish.
  if (term.isAmong(familiesOf(products))) return !token.trait || !last.trait
  if (
    token.trait === "figure" &&
    term.isAmong(line.topic) &&
    !opensName(words[0]!.term)
  )
    return true
  if (term.isCode || token.gap > Gap.space || line.wordsSinceOpen > 1)
    return true
  if (token.trait || plays(line.near(-1), "label")) return false
  if (!line.touchesOpen(token)) return true
  const isComplete =
    !isNamed(open) ||
    endsName(last.term, products) ||
    !isInName(last.term, products)
  return isComplete && opensName(term)
}

/** The ไฟ of ไฟคาดหัว was only found in the middle of กราไฟท์. */
function followsScrap({ open }: Gathering, token: Token): boolean {
  const [word, another] = open!.words
  return (
    !another &&
    word!.text.length < 3 &&
    !word!.trait &&
    isGlued(token) &&
    !token.trait &&
    !isNamed(open!)
  )
}

export function takeTerm(line: Gathering, token: Token, term: Term): boolean {
  if (isInPassing(line, token, term)) return false
  meetUnknownWords(line, token, term)
  if (
    line.isCounted ||
    (line.wordsSinceOpen > 0 && line.open!.words[0]?.term === term) ||
    followsWeight(line, token, term) ||
    opensOtherName(line, token, term)
  )
    line.close()
  if (line.isNaming && !line.fitsOpen(term)) {
    if (followsScrap(line, token)) line.open!.words = []
    else if (startsAnother(line, token, term)) line.close()
    else return takeMisfit(line, token)
  }
  return line.addWord(token, term)
}

/** A colour, size or kind that the goods do not come in. */
export function takeMisfit(line: Gathering, token: Token): boolean {
  const { isLabelled } = line
  if (line.isCounted) line.close()
  if (!isLabelled && line.wordsSinceOpen > 1) return false
  const next = line.near(1)
  const opensSentence =
    !isLabelled &&
    isGlued(next) &&
    (isUnknown(next!) || plays(next, "everyday"))
  if (
    !line.open &&
    (token.trait === "edition" ||
      opensSentence ||
      (!isLabelled && IDIOMS.seldomColour.test(token.text)))
  )
    return false
  line.extend(token).misfits.push(token)
  return true
}

/** A short word's sound in the other script counts where a word beside it agrees. */
export function asLoanword(line: Gathering, token: Token): Term | undefined {
  const isSettled =
    token.term &&
    (token.trait ||
      !line.isNaming ||
      !line.touchesOpen(token) ||
      line.fitsOpen(token.term))
  if (token.role || token.text.length < 3 || isSettled) return undefined
  const next = line.near(1)
  const isCounted =
    next?.number ??
    (plays(next, "times") || (!isThai(token.text) && line.near(-1)?.number))
  const beside = [
    line.isNaming && !line.wordsSinceOpen ? line.open!.products : [],
    next?.term && !next.role ? next.term.products : isCounted ? line.topic : [],
  ].filter((products) => products.length > 0)
  const term = beside.length ? line.terms.echoOf(token.text) : undefined
  return beside.some((products) => term?.isAmong(products)) ? term : undefined
}
