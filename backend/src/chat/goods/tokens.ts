import { memoise } from "../memoise"
import type { Catalogue } from "./catalogue"
import { numeralValue, type Figure } from "./figures"
import {
  isListed,
  keysOf,
  numberWords,
  roles,
  traitOf,
  type Role,
} from "./lexicon"
import { skuKey } from "./product-keys"
import { Gap, joinExpressions, joinStretches, scan, type Word } from "./scan"
import { isThai } from "./spelling"
import { type KnownWords, splitRun } from "./split-run"
import type { Vocabulary } from "./vocabulary"

/** A word of a message, with all that it might mean. */
export type Token = Word & {
  /** Its term, if the catalogue has it. */
  term?: number
  /** Its part in the sentence. A token that has one is no part of a name. */
  role?: Role | "number" | "quantity"
  trait?: string
  isSku?: boolean
  /** Whether a word such as สี or "size" introduces it. */
  labelled?: boolean
  /** The start of a longer word, or the end of a range such as 2-3. */
  isGuess?: boolean
  value?: number
  figure?: Figure
}

const LONGEST_SKU = 8
/** Shorter all-digit SKUs pass for quantities, prices and postcodes. */
const PLAIN_SKU_DIGITS = 6

function isKnown(vocabulary: Vocabulary, word: string): boolean {
  return (
    isListed(word) ||
    keysOf(word).some((key) => vocabulary.termOf(key) !== undefined)
  )
}

function joinSkus(
  vocabulary: Vocabulary,
  text: string,
  words: Word[],
): Token[] {
  return joinStretches<Token>(words, LONGEST_SKU, (stretch, before) => {
    const [first] = stretch
    const last = stretch.at(-1)
    if (!first || !last || !vocabulary.mayOpenSku(first.text)) return undefined
    if (isThai(first.text) && first.text.length > 2) return undefined
    const written = text.slice(first.start, last.end)
    const term = vocabulary.termOf(skuKey(written) ?? "")
    if (term === undefined || /\d\s+\d|^\W*[^\p{L}\d]|[?*=+]$/u.test(written)) {
      return undefined
    }
    const isAnnounced = /^(cf|f|#)$/.test(before?.text ?? "")
    const isPlain = /^\d+$/.test(written)
      ? written.length >= PLAIN_SKU_DIGITS || /^0\d\d/.test(written)
      : !stretch.every(
          (word) =>
            isKnown(vocabulary, word.text) ||
            (word.gap === Gap.space && numeralValue(word.text) !== undefined),
        ) || /^\S*[\d-]\S*$|^[A-Z]+ \d\d+$/.test(written)
    return isPlain ||
      (isAnnounced && written.length > 1) ||
      roles.get(before?.text ?? "") === "codeLabel"
      ? { ...first, text: written, term, isSku: true }
      : undefined
  })
}

/** A typo can break a Thai word into several pieces, some of them words. */
function mendTypos(vocabulary: Vocabulary, tokens: Token[]): Token[] {
  const strange = new Set(
    tokens.filter(
      ({ text, isSku }) =>
        !isSku && /^\p{L}/u.test(text) && !isKnown(vocabulary, text),
    ),
  )
  // Neither a whole word nor "ที่" or "เอา" is part of its neighbour's typo.
  const standsAlone = (token: Token, at: number): boolean =>
    !strange.has(token) &&
    (token.text.length > 4 ||
      (at === 0 &&
        token.text.length > 2 &&
        (roles.get(token.text) ?? "classifier") !== "classifier"))

  return joinStretches(tokens, 5, (stretch) => {
    const [first, ...rest] = stretch
    if (!first || !stretch.some((token) => strange.has(token))) return undefined
    const typed = stretch.map((token) => token.text).join("")
    if (!rest.every((token) => token.gap === Gap.none && isThai(token.text))) {
      const isWord = vocabulary.termOf(typed) !== undefined
      return isWord ? { ...first, text: typed } : undefined
    }
    if (stretch.some(standsAlone)) return undefined

    const isForeign = strange.has(first) && strange.has(rest.at(-1) ?? first)
    const text =
      vocabulary.spelledLike(typed) ??
      vocabulary.nearest(typed) ??
      (isForeign ? vocabulary.soundingLike(typed) : undefined)
    if (text) return { ...first, text }
    const longer = vocabulary.completion(typed)
    return longer ? { ...first, text: longer, isGuess: true } : undefined
  })
}

function withMeanings(vocabulary: Vocabulary, token: Token): Token[] {
  if (token.isSku) return [token]
  const value = numeralValue(token.text) ?? numberWords.get(token.text)
  const role = value === undefined ? roles.get(token.text) : "number"
  return keysOf(token.text).map((key, at) => ({
    ...token,
    gap: at ? Gap.none : token.gap,
    term: vocabulary.termOf(key),
    trait: traitOf(key),
    role,
    value,
  }))
}

/**
 * Words of grammar are part of a name where the catalogue has them beside the
 * word next to them: หมูสามชั้น is not three of anything. The same goes for a
 * word that lost its tone mark and became another, as ข้าว becomes ขาว.
 */
function claimForNames(catalogue: Catalogue, tokens: Token[]): void {
  const { vocabulary } = catalogue
  const alikeTerms = memoise((word) =>
    [vocabulary.spelledLike(word), vocabulary.completion(word)].map((alike) =>
      vocabulary.termOf(alike ?? ""),
    ),
  )
  const claim = (token: Token, pairs: (term: number) => boolean): void => {
    if (token.isSku || numeralValue(token.text) !== undefined) return
    const term = [token.term, ...alikeTerms(token.text)].find(
      (t) => t !== undefined && pairs(t),
    )
    if (term === undefined) return
    const trait = traitOf(vocabulary.keyOf(term))
    Object.assign(token, { term, trait, role: undefined, value: undefined })
  }
  const neighbours = tokens.flatMap((right, at) => {
    const left = tokens[at - 1]
    const widest =
      left && isThai(left.text) && isThai(right.text) ? Gap.none : Gap.space
    return left && right.gap <= widest ? [{ left, right }] : []
  })

  for (const { left, right } of neighbours) {
    const { term: first } = left
    if (
      first === undefined ||
      (left.role && (left.role !== "classifier" || right.term !== undefined))
    )
      continue
    claim(right, (second) => catalogue.hasPair(first, second))
  }
  for (const { left, right } of neighbours.reverse()) {
    const { term: second } = right
    const isCode =
      right.gap === Gap.none && /^[a-z]\d/.test(left.text + right.text)
    if (second === undefined || (right.role && !isCode)) continue
    claim(left, (first) => catalogue.hasPair(first, second))
  }
}

function knownWords({ vocabulary, hasPair }: Catalogue): KnownWords {
  const termOf = memoise(
    (word) =>
      vocabulary.termOf(word) ??
      vocabulary.termOf(vocabulary.spelledLike(word) ?? "") ??
      -1,
  )
  return {
    recognise(piece) {
      if (isListed(piece) || vocabulary.termOf(piece) !== undefined)
        return "exact"
      return vocabulary.spelledLike(piece) ? "loose" : undefined
    },
    belongTogether: (first, second) => hasPair(termOf(first), termOf(second)),
  }
}

export function tokenise(catalogue: Catalogue, text: string): Token[] {
  const { vocabulary } = catalogue
  const known = knownWords(catalogue)
  const words = scan(
    text,
    memoise((run) => splitRun(run, known)),
  )
  const tokens = mendTypos(
    vocabulary,
    joinExpressions(joinSkus(vocabulary, text, words), isListed),
  ).flatMap((token) => withMeanings(vocabulary, token))
  claimForNames(catalogue, tokens)
  return tokens
}
