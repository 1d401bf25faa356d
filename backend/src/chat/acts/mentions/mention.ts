import type { Product } from "../../catalogue/catalogue"
import type { Figure } from "../../catalogue/figures"
import { Term } from "../../catalogue/term"
import { titlesOf, type Wording } from "../../catalogue/wording"
import type { Span } from "../../text/spans"
import { isThai, looseSpelling } from "../../text/spelling"
import type { Token } from "../tokens/token"

export type Count = {
  value: number
  /** Its classifier. */
  unit?: string
  /** The variants that have this number, where nothing shows it to be a count. */
  orVariant?: Term
  isVague?: boolean
  /** Written as in a list: "x2". */
  isTallied?: boolean
  /** It was worked out, and not said. */
  isDerived?: boolean
}

/** How much is wanted: so many, so heavy, or so many of that weight. */
export type Amount = { count?: Count; measure?: Figure }

/** Words about one kind of goods. Any part may be left to the context. */
export type Mention = Span &
  Amount & {
    /** How far it stands from the word before it. */
    gap: number
    /** The catalogue's words in it. */
    words: (Token & { term: Term })[]
    /** The products that have them all. */
    products: Product[]
    /** Common words, which narrow the products only if they can. */
    hints: Term[]
    /** Colours, sizes and the like that none of the products has. */
    misfits: Token[]
    /** Unknown words that may make it other goods. */
    strange?: Span & { text: string }
    /** The products that have its measure. */
    measured?: Term
    /** In major units. */
    price?: number
    /** From the smallest, 0, to the largest, 1. */
    rank?: number
    /** The products that have the word for that rank. */
    ranked?: Term
    /** Its place in the list that was last given. */
    position?: number
    /** "อย่างละ 2": the count is for each of the goods before it. */
    isEach?: boolean
    /** "ทุกสี", "both". */
    isEvery?: boolean
    /** "อีก 2": on top of what is ordered. */
    isMore?: boolean
    /** It continues a list, with no other words since the goods before it. */
    isJoined?: boolean
    /** "อันนี้". */
    points?: boolean
  }

/** A part of a name with fewer letters than this is in too many other words. */
const TELLING_LETTERS = 4
/** Enough of a mention's products to judge its words by. */
const SAMPLE = 48

export function isMention(part?: Token | Mention): part is Mention {
  return part !== undefined && "words" in part
}

/** Whether something holds of a name or alias that has the term, in a sample of the products. */
function someName(
  term: Term,
  products: Product[],
  holds: (name: Wording) => boolean,
): boolean {
  const step = Math.ceil(products.length / SAMPLE)
  const isMatch = (name: Wording): boolean => term.isIn(name) && holds(name)
  let last: Wording | undefined
  for (let at = 0; at < products.length; at += step) {
    const { name, aliases } = products[at]!
    if ((name !== last && isMatch(name)) || aliases.some(isMatch)) return true
    last = name
  }
  return false
}

function someTitle(
  term: Term,
  products: Product[],
  holds: (title: string, form: string) => boolean,
): boolean {
  return someName(term, products, (name) =>
    titlesOf(name).some((title) =>
      term.forms.some((form) => holds(title, form)),
    ),
  )
}

export function opensName(term: Term, products = term.products): boolean {
  return someTitle(term, products, (title, form) => title.startsWith(form))
}

/** Whether a name, or a Thai word of one, stops there. */
export function endsName(term: Term, products: Product[]): boolean {
  return someTitle(term, products, (title, form) =>
    isThai(form)
      ? `${title} `.includes(`${form} `)
      : looseSpelling(title).endsWith(looseSpelling(form)),
  )
}

export function isInName(term: Term, products: Product[]): boolean {
  return someName(term, products, () => true)
}

/** Whether it says what the goods are, and not only which or how many. */
export function isNamed({ words: said, products }: Mention): boolean {
  let letters = 0
  return said.some(({ term, text, trait, role, isInPhrase }) => {
    if (term.isCode) return true
    if (!isInName(term, products)) return false
    if (!trait && (!role || isInPhrase)) letters += text.length
    return (
      letters >= TELLING_LETTERS ||
      /^[a-z]+\d+$/.test(text) ||
      opensName(term, products)
    )
  })
}

/** Whether it says which goods by anything but their price. */
export function describesUnpriced(mention: Mention): boolean {
  const { words: said, misfits, measure, rank, position } = mention
  return (
    said.length + misfits.length > 0 ||
    (measure ?? rank ?? position) !== undefined
  )
}

/** Whether it says which goods, and not only how many. */
export function describes(mention: Mention): boolean {
  return mention.price !== undefined || describesUnpriced(mention)
}

/** Whether it is about goods of which the catalogue knows at most a colour or size. */
export function isForeign(mention: Mention): boolean {
  return mention.strange !== undefined && !isNamed(mention)
}
