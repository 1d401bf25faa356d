import { distance } from "fastest-levenshtein"
import { Terms } from "../../catalogue/terms"
import { memoise } from "../../memoise"
import { Gap, isModelPlus, scan } from "../../text/scan"
import { isThai, looseLetter } from "../../text/spelling"
import { type Recognition, splitRun } from "../../text/split-run"
import { isListed, opensListed, roles } from "../../words/lexicon"
import {
  takeCode,
  takeExpression,
  takeModel,
  type Taken,
  takeTypo,
  takeWordPair,
  type WordLine,
} from "./stretches"
import {
  asNamePart,
  isGlued,
  isUnknown,
  phraseTokens,
  plays,
  type Token,
  tokenOf,
} from "./token"

const LIST_NUMBER = /^\W{0,2}\d\d?\.(?!\d)|(?<=^|\s)\d\d?\)/g

function splitChatRun(terms: Terms, run: string): string[] {
  let loose = ""
  const looseAt = [0]
  for (let at = 0; at < run.length; at++) {
    looseAt.push((loose += looseLetter(run, at)).length)
  }
  const opensKey = looseAt.map((at) =>
    terms.catalogue.mayOpenKey(loose.slice(at, at + 2)),
  )
  return splitRun(run, (from, to): Recognition => {
    const piece = run.slice(from, to)
    const mayBeListed = opensListed(piece)
    if (mayBeListed && isListed(piece)) {
      const isParticle = plays(
        { role: roles.get(piece) },
        "end",
        "filler",
        "question",
      )
      return isParticle && piece.length > 1 ? "grammar" : "exact"
    }
    if (!opensKey[from]) return mayBeListed ? "unknown" : "none"
    // What the dictionary makes of a loanword is scraps, and they are no words.
    const key = loose.slice(looseAt[from], looseAt[to])
    const spelt = piece.length > 2 && key.length > 1 && terms.spell(piece, key)
    if (!spelt) return "unknown"
    return spelt.join("") === piece ? "exact" : "loose"
  })
}

function takeWord({ terms, words }: WordLine, at: number): Taken {
  const [last, word, next] = [words[at - 1], words[at]!, words[at + 1]]
  const text = isModelPlus(words, at) ? "plus" : word.text
  const stretchesLast =
    isGlued(word) && last?.text.at(-1) === text[0] && /^([ก-ฮ])\1*$/.test(text)
  if (stretchesLast) return [[], 1]
  const isNumero =
    text === "no" && next?.gap !== Gap.comma && /^\d/.test(next?.text ?? "")
  if (isNumero) return [[{ ...word, role: "sizeLabel" }], 1]
  const pieces =
    isListed(text) || /^\d/.test(text) ? undefined : terms.spell(text)
  return [
    pieces ? phraseTokens(terms, word, pieces) : [tokenOf(terms, word, text)],
    1,
  ]
}

/** The piece that a token may be a misspelling of. */
function misspeltAs(
  { loosely }: Terms,
  token: Token,
  pieces: string[],
): string | undefined {
  const typed = loosely(token.text)
  const maySlip = isUnknown(token) && token.text.length > 2
  return pieces.find((piece) =>
    maySlip && piece.length > 2
      ? distance(loosely(piece), typed) <= 1
      : loosely(piece) === typed,
  )
}

/**
 * Two words that a name has side by side are that name's: the เดียว of
 * แดดเดียว is no number, and the ขาว of ขาวเหนียว has lost its tone mark.
 */
function asNeighbours(terms: Terms, last: Token, token: Token): Token[] {
  const { term, role, text } = token
  if (
    !term ||
    !isGlued(token) ||
    (token.isInPhrase && last.isInPhrase) ||
    !isThai(text) ||
    (last.role && !last.term)
  )
    return [last, token]
  const leaders = term.piecesBefore(text)
  const leader = leaders.includes(last.text)
    ? last.text
    : misspeltAs(terms, last, leaders)
  if (!leader) return [last, token]
  return [
    leader === last.text ? last : tokenOf(terms, last, leader),
    role === "number" ? asNamePart(token) : token,
  ]
}

/** Makes the function that cuts one chat's lines into tokens. */
export function tokeniser(
  terms: Terms,
): (text: string, offset: number) => Token[] {
  const split = memoise((run) => splitChatRun(terms, run))
  return (text, offset) => {
    const unnumbered = text.replace(LIST_NUMBER, (found) =>
      ",".padEnd(found.length),
    )
    const line = { terms, text, offset, words: scan(unnumbered, split, offset) }
    const tokens: Token[] = []
    for (let at = 0; at < line.words.length;) {
      const [taken, length] =
        takeCode(line, at) ??
        takeExpression(line, at) ??
        takeModel(line, at) ??
        takeWordPair(line, at) ??
        takeTypo(line, at) ??
        takeWord(line, at)
      for (const token of taken) {
        const last = tokens.pop()
        tokens.push(...(last ? asNeighbours(terms, last, token) : [token]))
      }
      at += length
    }
    return tokens
  }
}
