import { type Figure, numeralValue } from "../../catalogue/figures"
import { Term } from "../../catalogue/term"
import { Terms } from "../../catalogue/terms"
import { Gap, type Word } from "../../text/scan"
import { isThai } from "../../text/spelling"
import {
  isListed,
  numberWords,
  type Role,
  roles,
  type Trait,
  traits,
} from "../../words/lexicon"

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

export function plays(
  token: Pick<Token, "role"> | undefined,
  ...parts: Token["role"][]
): boolean {
  return token !== undefined && parts.includes(token.role)
}

/** Whether it says nothing of the order, and so may be part of a name. */
export function isPlain(token: Pick<Token, "role">): boolean {
  return plays(token, "classifier", "label", "sizeLabel", "filler", "everyday")
}

export function isUnknown({ role, term, trait }: Token): boolean {
  return !role && !term && !trait
}

/** Whether it follows the word before it with no space. */
export function isGlued(word?: Pick<Word, "gap">): boolean {
  return word?.gap === Gap.none
}

export function tokenOf(
  terms: Terms,
  { start, end, gap }: Word,
  text: string,
): Token {
  const numeral = numeralValue(text)
  const value = numeral ?? numberWords.get(text)
  const isWord = numeral === undefined && (text.length > 1 || !isThai(text))
  return {
    text,
    start,
    end,
    gap,
    role: value === undefined ? roles.get(text) : "number",
    term: isWord ? terms.of(text) : undefined,
    trait: traits.get(text),
    isInPhrase: false,
    value,
    number: undefined,
  }
}

/** Inside a name, a word of grammar is only a word: the สาม of หมูสามชั้น. */
export function asNamePart(token: Token): Token {
  const role = !token.role || isPlain(token) ? token.role : "everyday"
  return { ...token, role, value: undefined, isInPhrase: true }
}

/** Whether two pieces of a wording mean nothing apart, as those of a loanword. */
function belongTogether(first: string, second: string): boolean {
  const role = roles.get(first)
  return (
    [first, second].some((piece) => piece.length < 3 && !isListed(piece)) ||
    (role !== undefined && !isPlain({ role })) ||
    /\d/.test(first + second)
  )
}

/** The tokens for a word that stands for some pieces of a wording. */
export function phraseTokens(
  terms: Terms,
  word: Word,
  pieces: string[],
): Token[] {
  const parts: string[] = []
  pieces.forEach((piece, at) => {
    const whole = (parts.at(-1) ?? "") + piece
    const joins =
      at > 0 &&
      belongTogether(pieces[at - 1]!, piece) &&
      (piece.length < 2 || terms.of(whole))
    if (joins) parts.splice(-1, 1, whole)
    else parts.push(piece)
  })
  const tokens = parts.map((part, at) =>
    tokenOf(terms, at ? { ...word, gap: Gap.none } : word, part),
  )
  return tokens.length > 1 ? tokens.map(asNamePart) : tokens
}
