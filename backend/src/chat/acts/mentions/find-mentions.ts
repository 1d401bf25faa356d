// Groups a line's tokens into mentions: the words that fit one product, with
// their count. A word that fits no product together with them starts the next.
import { Gap } from "../../text/scan"
import { isThai } from "../../text/spelling"
import { ranks } from "../../words/lexicon"
import { IDIOMS } from "../../words/phrases"
import { isGlued, isPlain, isUnknown, plays, type Token } from "../tokens/token"
import { Gathering, type Part } from "./gathering"
import { describes, isMention } from "./mention"
import { isClassifierInName, takeCommon, takeUnknown } from "./take-common"
import { takeNumber } from "./take-number"
import { asLoanword, takeMisfit, takeTerm } from "./take-term"

const MOST_WORDS_BETWEEN = 5

function takeRank(line: Gathering, token: Token): true {
  if (line.open?.rank !== undefined || (line.isCounted && line.near(1)?.number))
    line.close()
  const mention = line.extend(token)
  mention.rank = ranks.get(token.text)
  mention.ranked = token.term
  return true
}

function takeSpread(line: Gathering, token: Token): true {
  const last = line.near(-1)?.number && line.parts.findLast(isMention)
  if (line.isCounted) line.close()
  const mention = line.extend(token)
  if (token.role === "every") return (mention.isEvery = true)
  // "2 each" has its count before it, and that may have gone to the last goods.
  if (last && last !== mention && !isThai(token.text)) {
    mention.count = last.count
    if (last.price === undefined) last.count = undefined
  }
  return (mention.isEach = true)
}

/** In "สบู่อีก 2", "สบู่ออก 1" and "2 more soaps", a cue stands between goods and count. */
function takeInnerCue(line: Gathering, token: Token): boolean {
  const { open, parts } = line
  if (!open) return false
  const countFollows = line
    .ahead(3)
    .find((each) => !plays(each, "more", "filler"))?.number
  const isInside = open.count
    ? !isThai(token.text) && !describes(open)
    : countFollows && !plays(token, "less")
  if (!isInside) return false
  line.extend(token)
  line.isCounted = false
  if (plays(token, "more")) return (open.isMore = true)
  const { start, gap } = open
  parts.splice(parts.lastIndexOf(open), 0, {
    ...token,
    role: "less",
    start,
    end: start,
    gap,
  })
  open.gap = Gap.none
  return true
}

/** Whether the token became part of a mention. */
function take(line: Gathering, token: Token): boolean {
  const { role, term, trait, text, number } = token
  if (number) return takeNumber(line, token, number)
  if (term && role) {
    const endsName =
      role === "aside" &&
      isGlued(token) &&
      line.touchesOpen(token) &&
      line.fitsOpen(term)
    if (endsName || line.continuesName(token, term))
      return line.addWord(token, term)
  }
  if (ranks.has(text) && !line.fitsOpen(term)) return takeRank(line, token)
  const known = asLoanword(line, token) ?? term
  if (!role && known) return takeTerm(line, token, known)
  if (!role && trait) return takeMisfit(line, token)
  const next = line.near(1)
  const opensNickname =
    IDIOMS.beforeNickname.test(text) && isGlued(next) && isUnknown(next!)
  if (!role || opensNickname || isClassifierInName(line, token))
    return takeUnknown(line, token)
  if (isPlain(token)) return term !== undefined && takeCommon(line, token, term)
  if (plays(token, "each", "every")) return takeSpread(line, token)
  if (role === "this")
    return (
      !line.open &&
      !IDIOMS.day.test(line.near(-1)?.text ?? "") &&
      (line.extend(token).points = true)
    )
  if (plays(token, "more", "less", "out") && takeInnerCue(line, token))
    return true
  if (!plays(token, "times", "beforePrice", "too", "codeLabel")) line.close()
  return false
}

export function findGoods(line: Gathering): Part[] {
  for (; line.at < line.tokens.length; line.at++) {
    const token = line.tokens[line.at]!
    const isListed =
      token.gap === Gap.comma &&
      line.open?.count &&
      line.open.products.length < 2
    if (
      isListed ||
      token.gap === Gap.stop ||
      line.wordsSinceOpen > MOST_WORDS_BETWEEN
    )
      line.close()
    if (!take(line, token)) line.parts.push(token)
  }
  line.close()
  return line.parts
}
