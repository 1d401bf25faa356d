// Several words that are one thing: a code, an expression or a misspelt name.
import { codeKey } from "../../catalogue/catalogue"
import { Terms } from "../../catalogue/terms"
import { Gap, type Word } from "../../text/scan"
import { isThai } from "../../text/spelling"
import {
  isListed,
  letterNames,
  numberWords,
  opensListed,
  roles,
  synonymsOf,
  traits,
} from "../../words/lexicon"
import { isGlued, phraseTokens, plays, type Token, tokenOf } from "./token"

export type WordLine = {
  terms: Terms
  text: string
  offset: number
  words: Word[]
}
/** Some tokens, and how many of the line's words they were made from. */
export type Taken = [tokens: Token[], length: number]

const LONGEST_CODE = 8
const LONGEST_EXPRESSION = 4
const LONGEST_TYPO = 6
/** Shorter all-digit SKUs pass for quantities, prices and postcodes. */
const PLAIN_CODE_DIGITS = 6

/** The words from `at` on, for as long as each may continue the stretch. */
function stretchAt(
  words: Word[],
  at: number,
  longest: number,
  continues = (word: Word) => word.gap <= Gap.space,
): Word[] {
  let end = at + 1
  while (end < at + longest && words[end] && continues(words[end]!)) end++
  return words.slice(at, end)
}

function joined(stretch: Word[], separator = ""): Word {
  const { start, gap } = stretch[0]!
  const text = stretch.map((word) => word.text).join(separator)
  return { text, start, end: stretch.at(-1)!.end, gap }
}

function mayBeInCode({ text, gap }: Word): boolean {
  return gap <= Gap.space && (text.length < 3 || !isThai(text))
}

/** Whether it can be nothing but a code: not "cap 2", nor a bare "12". */
function looksLikeCode(
  written: string,
  stretch: Word[],
  terms: Terms,
): boolean {
  if (/^\d+$/.test(written))
    return written.length >= PLAIN_CODE_DIGITS || /^0\d\d/.test(written)
  const isWord = ({ text }: Word): boolean =>
    /^\d/.test(text) || isListed(text) || terms.of(text) !== undefined
  return /^\S*[\d-]\S*$|^[A-Z]+ \d\d+$/.test(written) || !stretch.every(isWord)
}

/** A SKU or a live sale's code, in any case and punctuation. */
export function takeCode(
  { terms, text, offset, words }: WordLine,
  at: number,
): Taken | undefined {
  const first = words[at]!
  const opening = letterNames.get(first.text) ?? first.text
  if (
    !terms.catalogue.mayOpenCode(opening) ||
    (opening.length > 2 && isThai(opening))
  )
    return undefined
  const lead = words[at - 1]?.text ?? ""
  const isAnnounced =
    /^(?:cf|f|#|เอฟ)$/.test(lead) || roles.get(lead) === "codeLabel"
  for (
    const stretch = stretchAt(words, at, LONGEST_CODE, mayBeInCode);
    stretch.length;
    stretch.pop()
  ) {
    const typed = text.slice(first.start - offset, stretch.at(-1)!.end - offset)
    const written =
      opening === first.text
        ? typed
        : opening + typed.slice(first.text.length).trim()
    const term = terms.ofCode(codeKey(written))
    if (!term || /\d\s+\d|^[^\p{L}\d]|[^\p{L}\p{M}\d]$/u.test(written)) continue
    if (
      (isAnnounced && written.length > 1) ||
      looksLikeCode(written, stretch, terms)
    ) {
      return [[{ ...joined(stretch), term }], stretch.length]
    }
  }
  return undefined
}

/** An entry of several words, such as "how much". */
export function takeExpression(
  { terms, words }: WordLine,
  at: number,
): Taken | undefined {
  if (!opensListed(`${words[at]!.text} `)) return undefined
  for (
    const stretch = stretchAt(words, at, LONGEST_EXPRESSION);
    stretch.length > 1;
    stretch.pop()
  ) {
    const entry = joined(stretch, " ")
    if (isListed(entry.text))
      return [[tokenOf(terms, entry, entry.text)], stretch.length]
  }
  return undefined
}

/** Letters and digits that name a model: "S24", "2B", "3 in 1". */
export function takeModel(
  { terms, words }: WordLine,
  at: number,
): Taken | undefined {
  const first = words[at]!
  if (isThai(first.text) || first.text === "x") return undefined
  const isSpelledOut = words[at + 1]?.text === "in"
  const continues = (word: Word): boolean =>
    !isThai(word.text) && (isSpelledOut || isGlued(word))
  for (
    const stretch = stretchAt(words, at, 3, continues);
    stretch.length > 1;
    stretch.pop()
  ) {
    const model = joined(stretch)
    if (!/^[a-z]+\d+[a-z]*$|^\d[b-df-k]$|^\din\d$/.test(model.text)) continue
    if (terms.of(model.text))
      return [[tokenOf(terms, model, model.text)], stretch.length]
    // Another model than those that are sold, unless a size runs into its count: M2.
    const isOtherModel =
      !isSpelledOut && !isListed(first.text) && /^[a-z]{1,3}\d/.test(model.text)
    if (isOtherModel) return [[{ ...model, trait: "figure" }], stretch.length]
  }
  return undefined
}

/** Two English words that a name has as one, in either script: "red velvet". */
export function takeWordPair(
  { terms, words }: WordLine,
  at: number,
): Taken | undefined {
  const isContent = ({ text }: Word): boolean =>
    /^[a-z]{3,}$/.test(text) && !roles.has(text) && !numberWords.has(text)
  if (!isContent(words[at]!)) return undefined
  const pair = stretchAt(words, at, 2)
  if (
    pair.length < 2 ||
    !pair.every(isContent) ||
    pair.every(({ text }) => terms.of(text))
  )
    return undefined
  const word = joined(pair)
  if (terms.of(word.text)) return [[tokenOf(terms, word, word.text)], 2]
  const pieces = terms.guess(word.text)
  return pieces?.every(isThai)
    ? [phraseTokens(terms, word, pieces), 2]
    : undefined
}

function isStrange(terms: Terms, { text }: Word): boolean {
  if (text < "a" || roles.has(text) || traits.has(text)) return false
  // A short glossary word that the shop lacks may be a slip too: แคป for แคบ.
  if (isListed(text))
    return (
      text.length < 4 &&
      isThai(text) &&
      synonymsOf(text) !== undefined &&
      !terms.of(text)
    )
  return !terms.spell(text) && (text.length < 4 || !terms.of(text))
}

/** Neither grammar nor a long known word is part of its neighbour's typo. */
function mayBeInTypo(terms: Terms, word: Word): boolean {
  const role = roles.get(word.text)
  if (
    word.text.length > 2 &&
    role &&
    !plays({ role }, "classifier", "everyday")
  )
    return false
  return word.text.length < 5 || isStrange(terms, word)
}

/** A typo can break a Thai word into several pieces, some of them words. */
export function takeTypo(
  { terms, words }: WordLine,
  at: number,
): Taken | undefined {
  const first = words[at]!
  if (!mayBeInTypo(terms, first)) return undefined
  const continues = (word: Word): boolean =>
    isGlued(word) && isThai(word.text) && mayBeInTypo(terms, word)
  const stretch = stretchAt(
    words,
    at,
    isThai(first.text) ? LONGEST_TYPO : 1,
    continues,
  )
  const shortest = stretch.findIndex((word) => isStrange(terms, word)) + 1
  for (; shortest && stretch.length >= shortest; stretch.pop()) {
    const word = joined(stretch)
    const pieces =
      word.text.length > 3 && terms.of(word.text)
        ? [word.text]
        : terms.guess(word.text)
    if (pieces) return [phraseTokens(terms, word, pieces), stretch.length]
  }
  return undefined
}
