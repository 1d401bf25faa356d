import { distance } from "fastest-levenshtein"
import { codeKey } from "../catalogue/catalogue"
import { type Figure, numeralValue } from "../catalogue/figures"
import type { Term, Terms } from "../catalogue/terms"
import { piecesOf } from "../catalogue/wording"
import { memoise } from "../memoise"
import { Gap, isModelPlus, scan, type Word } from "../text/scan"
import { isThai, looseLetter, looseSpelling } from "../text/spelling"
import { type Recognition, splitRun } from "../text/split-run"
import {
  isListed,
  letterNames,
  numberWords,
  opensListed,
  type Role,
  roles,
  synonymsOf,
  type Trait,
  traits,
} from "../words/lexicon"

/** A word of the chat, with all that it might mean. */
export type Token = Word & {
  role?: Role | "number"
  /** Where the catalogue has it. */
  term?: Term
  trait?: Trait
  /** It came in a longer stretch that some product's wording has too. */
  isInPhrase?: boolean
  value?: number
  number?: NumberSense
}

/** What the words around a number make of it. */
export type NumberSense =
  | { kind: "bare" | "labelled" | "price" | "position" | "vague" }
  | { kind: "count"; unit?: string }
  | { kind: "measure"; figure: Figure }

/** These keep their role inside a name, since they say nothing of the order. */
const PLAIN_ROLES = new Set<Token["role"]>([
  "classifier",
  "label",
  "sizeLabel",
  "filler",
  "everyday",
])
const LIST_NUMBER = /^\W{0,2}\d\d?\.(?!\d)|(?<=^|\s)\d\d?\)/g
const LONGEST_CODE = 8
/** Shorter all-digit SKUs pass for quantities, prices and postcodes. */
const PLAIN_CODE_DIGITS = 6

export function isPlain({ role }: Token): boolean {
  return PLAIN_ROLES.has(role)
}

export function isUnknown({ role, term, trait }: Token): boolean {
  return !role && !term && !trait
}

function splitChatRun(terms: Terms, run: string): string[] {
  let loose = ""
  const looseAt = [0]
  for (let at = 0; at < run.length; at++) {
    looseAt.push((loose += looseLetter(run, at)).length)
  }
  return splitRun(run, (from, to): Recognition => {
    const piece = run.slice(from, to)
    if (isListed(piece))
      return /^(?:end|filler|question)$/.test(roles.get(piece) ?? "") &&
        piece.length > 1
        ? "grammar"
        : "exact"
    // What the dictionary makes of a loanword is scraps, and they are no words.
    if (piece.length < 3 || looseAt[to]! - looseAt[from]! < 2) return "unknown"
    const spelt = terms.spell(piece, loose.slice(looseAt[from], looseAt[to]))
    if (!spelt) return "unknown"
    return spelt.join("") === piece ? "exact" : "loose"
  })
}

function tokenOf(terms: Terms, { start, end, gap }: Word, text: string): Token {
  const numeral = numeralValue(text)
  const value = numeral ?? numberWords.get(text)
  const term =
    numeral === undefined && !/^[ก-ฮ]$/.test(text) ? terms.of(text) : undefined
  return {
    text,
    start,
    end,
    gap,
    role: value === undefined ? roles.get(text) : "number",
    term,
    trait: traits.get(text),
    value,
  }
}

/** A token for each piece of a stretch of some wording, with scraps rejoined. */
function phraseTokens(terms: Terms, word: Word, pieces: string[]): Token[] {
  const parts: string[] = []
  pieces.forEach((piece, at) => {
    const last = pieces[at - 1] ?? ""
    const isScrap = [last, piece].some((p) => p.length < 3 && !isListed(p))
    const joined = (parts.at(-1) ?? "") + piece
    const isGrammar =
      [last, piece].every((p) => p.length > 2 || isListed(p)) &&
      roles.has(last) &&
      !PLAIN_ROLES.has(roles.get(last))
    if (
      at &&
      (isScrap || isGrammar || /\d/.test(last + piece)) &&
      (terms.of(joined) || piece.length < 2)
    )
      parts.splice(-1, 1, joined)
    else parts.push(piece)
  })
  return parts.map((part, at) => {
    const token = tokenOf(
      terms,
      { ...word, gap: at ? Gap.none : word.gap },
      part,
    )
    if (parts.length === 1) return token
    const role = !token.role || isPlain(token) ? token.role : "everyday"
    return { ...token, role, value: undefined, isInPhrase: true }
  })
}

/** Some tokens, and how many of the line's words they were made from. */
type Taken = [tokens: Token[], words: number] | undefined
type Line = { terms: Terms; text: string; offset: number; words: Word[] }

function stretchAt(words: Word[], at: number, longest: number): Word[] {
  const stretch = words.slice(at, at + longest)
  const stop = stretch.findIndex((word, i) => i > 0 && word.gap > Gap.space)
  return stop < 0 ? stretch : stretch.slice(0, stop)
}

function joined(stretch: Word[], separator: string): Word {
  const text = stretch.map((word) => word.text).join(separator)
  return { ...stretch[0]!, text, end: stretch.at(-1)!.end }
}

/** A SKU in any case and punctuation, unless it passes for words or a count. */
function takeCode({ terms, text, offset, words }: Line, at: number): Taken {
  if (
    words[at]!.text.length > 2 &&
    isThai(words[at]!.text) &&
    !letterNames.has(words[at]!.text)
  )
    return undefined
  const before = words[at - 1]?.text ?? ""
  const isAnnounced =
    /^(?:cf|f|#|เอฟ)$/.test(before) || roles.get(before) === "codeLabel"
  const stretch = stretchAt(words, at, LONGEST_CODE)
  for (; stretch.length; stretch.pop()) {
    const word = joined(stretch, "")
    if (stretch.length > 2 && isThai(word.text)) continue
    const written = text
      .slice(word.start - offset, word.end - offset)
      .replace(
        /^[ก-๛]+ ?(?=\d)/,
        (name) => letterNames.get(name.trim()) ?? name,
      )
    const term = terms.ofCode(codeKey(written))
    if (!term || /\d\s+\d|^[^\p{L}\d]|[^\p{L}\p{M}\d]$/u.test(written)) continue
    const isPlainly = /^\d+$/.test(written)
      ? written.length >= PLAIN_CODE_DIGITS || /^0\d\d/.test(written)
      : /^\S*[\d-]\S*$|^[A-Z]+ \d\d+$/.test(written) ||
        !stretch.every(
          (w) => /^\d/.test(w.text) || isListed(w.text) || terms.of(w.text),
        )
    if (isPlainly || (isAnnounced && written.length > 1)) {
      return [[{ ...word, term }], stretch.length]
    }
  }
  return undefined
}

/** An entry of several words, such as "how much", or a model such as "S24". */
function takeCompound({ terms, words }: Line, at: number): Taken {
  if (isThai(words[at]!.text)) return undefined
  const mayBeEntry = opensListed(`${words[at]!.text} `)
  for (
    const stretch = stretchAt(words, at, 4);
    stretch.length > 1;
    stretch.pop()
  ) {
    const entry = joined(stretch, " ")
    if (mayBeEntry && isListed(entry.text)) {
      return [[tokenOf(terms, entry, entry.text)], stretch.length]
    }
    const model = joined(stretch, "")
    const isOneWord = stretch.slice(1).every(({ gap }) => gap === Gap.none)
    const isModel =
      /^\din\d$/.test(model.text) ||
      (isOneWord && /^[a-z]+\d+[a-z]*$|^\d[b-df-k]$/.test(model.text))
    if (
      (isModel ||
        (stretch.every(({ text }) => /^[a-z]{3,}$/.test(text)) &&
          !terms.of(stretch[0]!.text))) &&
      terms.of(model.text)
    ) {
      return [[tokenOf(terms, model, model.text)], stretch.length]
    }
    // Another model than those that are sold. A size runs into its count: M2.
    if (
      isModel &&
      !isListed(stretch[0]!.text) &&
      /^[a-z]{1,3}\d/.test(model.text)
    ) {
      return [[{ ...model, trait: "figure" }], stretch.length]
    }
  }
  return undefined
}

/** A typo can break a Thai word into several pieces, some of them words. */
function takeTypo({ terms, words }: Line, at: number): Taken {
  const isStrange = ({ text }: Word): boolean =>
    text >= "a" &&
    (!isListed(text) || (!roles.has(text) && !traits.has(text) && synonymsOf(text) !== undefined && isThai(text) && !terms.of(text) && text.length < 4)) && !terms.spell(text) &&
    (text.length < 4 || !terms.of(text))
  const stretch = words.slice(at, at + 6)
  const stop = stretch.findIndex(
    (word, i) =>
      (i > 0 &&
        (word.gap !== Gap.none ||
          !isThai(word.text) ||
          !isThai(stretch[0]!.text))) ||
      (roles.has(word.text) &&
        word.text.length > 2 &&
        roles.get(word.text) !== "classifier" &&
        roles.get(word.text) !== "everyday") ||
      (word.text.length > 4 && !isStrange(word)),
  )
  if (stop >= 0) stretch.length = stop
  for (; stretch.some(isStrange); stretch.pop()) {
    const word = joined(stretch, "")
    const pieces =
      word.text.length > 3 && terms.of(word.text)
        ? [word.text]
        : terms.guess(word.text)
    if (pieces) return [phraseTokens(terms, word, pieces), stretch.length]
  }
  return undefined
}

/** Two English words that a Thai name spells out as one: "red velvet". */
function takeLoanPhrase({ terms, words }: Line, at: number): Taken {
  const pair = stretchAt(words, at, 2)
  const isForeign = ({ text }: Word): boolean =>
    /^[a-z]{3,}$/.test(text) && !roles.has(text) && !numberWords.has(text)
  if (
    pair.length < 2 ||
    !pair.every(isForeign) ||
    pair.every(({ text }) => terms.of(text))
  )
    return undefined
  const word = joined(pair, "")
  const pieces = terms.guess(word.text)
  return pieces?.every(isThai)
    ? [phraseTokens(terms, word, pieces), 2]
    : undefined
}

function takeWord({ terms, words }: Line, at: number): NonNullable<Taken> {
  const word = words[at]!
  const text = isModelPlus(words, at) ? "plus" : word.text
  // The rest of a stretched ending, as in มากกก.
  if (word.gap === Gap.none && /^([ก-ฮ])\1*$/.test(text)) {
    if (words[at - 1]?.text.endsWith(text.charAt(0))) return [[], 1]
  }
  if (
    text === "no" &&
    /^\d/.test(words[at + 1]?.text ?? "") &&
    words[at + 1]!.gap !== Gap.comma
  ) {
    return [[{ ...word, role: "sizeLabel" }], 1]
  }
  const pieces =
    isListed(text) || /^\d/.test(text) ? undefined : terms.spell(text)
  return [
    pieces ? phraseTokens(terms, word, pieces) : [tokenOf(terms, word, text)],
    1,
  ]
}

/**
 * Two words that a name has side by side are that name's: the เดียว of
 * แดดเดียว is no number, and the ขาว of ขาวเหนียว has lost its tone mark.
 */
function asNeighbours(terms: Terms, last: Token, token: Token): Token[] {
  const { term, gap, role, text } = token
  if (!term || gap !== Gap.none || !isThai(text) || (last.role && !last.term))
    return [last, token]
  const [piece] = term.wordings
    .slice(0, 8)
    .map(piecesOf)
    .map((pieces) => pieces[pieces.indexOf(text) - 1] ?? "")
    .filter(
      (each) =>
        distance(looseSpelling(each), looseSpelling(last.text)) <=
        Number(isUnknown(last) && each.length > 2 && last.text.length > 2),
    )
    .sort((a, b) => Number(b === last.text) - Number(a === last.text))
  if (!piece) return [last, token]
  return [
    piece === last.text ? last : tokenOf(terms, last, piece),
    role === "number"
      ? { ...token, role: "everyday", value: undefined, isInPhrase: true }
      : token,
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
        takeCompound(line, at) ??
        takeLoanPhrase(line, at) ??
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
