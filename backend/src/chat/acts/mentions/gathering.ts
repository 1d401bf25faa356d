import type { Product } from "../../catalogue/catalogue"
import { familiesOf } from "../../catalogue/products"
import { Term } from "../../catalogue/term"
import { Terms } from "../../catalogue/terms"
import type { Wording } from "../../catalogue/wording"
import { Gap } from "../../text/scan"
import { isThai } from "../../text/spelling"
import { LARGEST_BARE_COUNT } from "../tokens/numbers"
import { isGlued, isPlain, plays, type Token } from "../tokens/token"
import { isNamed, type Mention } from "./mention"

export type Part = Token | Mention

/** A line's tokens while they are being gathered into mentions. */
export class Gathering {
  /** The mentions so far, and the tokens that are part of none. */
  readonly parts: Part[] = []
  /** The mention that the next token may join. */
  open?: Mention
  /** The open mention's count came after its words, which ends them. */
  isCounted = false
  /** The token in hand. */
  at = 0
  private openUntil = 0

  constructor(
    readonly terms: Terms,
    readonly tokens: Token[],
    /** The families that the chat was last about. */
    public topic: Product[],
    readonly minorPerUnit: number,
  ) {}

  close(): void {
    const { open } = this
    if (open?.strange && outweighsStrange(open)) open.strange = undefined
    if (open && isNamed(open)) this.topic = familiesOf(open.products)
    this.open = undefined
    this.isCounted = false
  }

  /** Makes the token part of the open mention, or of a new one. */
  extend({ start, end, gap }: Token): Mention {
    if (!this.open) {
      this.open = {
        start,
        end,
        gap,
        words: [],
        products: [],
        hints: [],
        misfits: [],
      }
      this.parts.push(this.open)
    }
    this.open.end = end
    this.openUntil = this.at
    return this.open
  }

  addWord(token: Token, term: Term): true {
    const mention = this.extend(token)
    mention.products = mention.words.length
      ? term.among(mention.products)
      : term.products
    mention.words.push({ ...token, term })
    return true
  }

  /** A neighbour of the token in hand, with at most a space between. */
  near(step: number): Token | undefined {
    const token = this.tokens[this.at + step]
    const gap = step > 0 ? token?.gap : this.tokens[this.at]!.gap
    return gap !== undefined && gap <= Gap.space ? token : undefined
  }

  ahead(most: number): Token[] {
    return this.tokens.slice(this.at + 1, this.at + 1 + most)
  }

  /** The catalogue's words and the counts, from here to the end of this list. */
  restOfList(): Token[] {
    const rest = this.ahead(30)
    const stop = rest.findIndex(
      (token) =>
        token.gap > Gap.space ||
        !(isPlain(token) || plays(token, undefined, "number", "times")),
    )
    return rest
      .slice(0, stop < 0 ? undefined : stop)
      .filter((token) => isCount(token) || (token.term && !token.role))
  }

  get wordsSinceOpen(): number {
    return this.open ? this.at - 1 - this.openUntil : 0
  }

  /** Whether the open mention has words and can take more. */
  get isNaming(): boolean {
    return !this.isCounted && Boolean(this.open?.words.length)
  }

  get isLabelled(): boolean {
    return plays(this.near(-1), "label", "sizeLabel")
  }

  fitsOpen(term?: Term): boolean {
    return (
      this.isNaming && term !== undefined && term.isAmong(this.open!.products)
    )
  }

  /** Whether the token is one word with the mention, as its script writes words. */
  touchesOpen(token: Token): boolean {
    const last = this.near(-1)
    if (!last || !this.open || this.wordsSinceOpen) return false
    return isGlued(token) || !isThai(token.text + last.text)
  }

  /** Whether some product has the token straight after the word before it. */
  continuesName({ text }: Token, term: Term): boolean {
    const last = this.near(-1)
    if (!last || this.wordsSinceOpen || !this.fitsOpen(term)) return false
    const phrases = (last.term?.forms ?? [last.text]).flatMap((form) => [
      `${form} ${text}`,
      form + text,
    ])
    const hasPhrase = ({ text: own }: Wording): boolean =>
      phrases.some((phrase) => own.includes(phrase))
    return term
      .among(this.open!.products)
      .slice(0, 20)
      .some(({ name, variant }) => hasPhrase(name) || hasPhrase(variant))
  }
}

export function isCount({ number, value = 0 }: Token): boolean {
  return (
    number?.kind === "count" ||
    (number?.kind === "bare" && value <= LARGEST_BARE_COUNT)
  )
}

/** A code, or several words that agree, outweigh unknown words amid them or in English. */
function outweighsStrange({ words, strange }: Mention): boolean {
  const naming = words.filter(({ trait }) => !trait).length
  const isTranslated = words.some(
    ({ text, term }) => !isThai(text) && term.forms.every(isThai),
  )
  const isAhead =
    (strange?.end ?? Infinity) <=
    (words.findLast(({ trait }) => !trait)?.start ?? 0)
  return (
    words.some(({ term }) => term.isCode) ||
    (isTranslated && naming > 1) ||
    (isAhead && naming > 2)
  )
}
