import { afterthoughts } from "./lexicon"
import type { Token } from "./tokens"

/** Words in a row that describe one product. */
export type Phrase = {
  tokens: Token[]
  /** The words on either side, which can show that other goods are meant. */
  before?: Token
  after?: Token
}

/** A message is phrases, and the tokens between them. */
export type Part = Phrase | Token

export function isPhrase(part: Part | undefined): part is Phrase {
  return part !== undefined && "tokens" in part
}

export function firstToken(part: Part): Token {
  return isPhrase(part) ? part.tokens[0]! : part
}

export function isQuantity(part: Part | undefined): part is Token {
  return (
    !isPhrase(part) && (part?.role === "quantity" || part?.role === "number")
  )
}

export function isUnknown(part: Part): boolean {
  return !isPhrase(part) && !part.role && part.text.length > 1
}

export function isAfterthought(part: Part): boolean {
  return !isPhrase(part) && afterthoughts.has(part.text)
}

export function isEach(part: Part | undefined): boolean {
  return !isPhrase(part) && part?.role === "each"
}
