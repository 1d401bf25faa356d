import type { Product } from "../catalogue/catalogue"
import type { Figure } from "../catalogue/figures"
import type { Term } from "../catalogue/terms"
import { titlesOf, type Wording } from "../catalogue/wording"
import type { Span } from "../text/spans"
import type { Token } from "./tokens"

export type Count = {
  value: number
  /** Its classifier. */
  unit?: string
  /** The variants that have this number, where nothing shows it to be a count. */
  orVariant?: Term
  isVague?: boolean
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
const SAMPLE = 12

export function isMention(part?: Token | Mention): part is Mention {
  return part !== undefined && "words" in part
}

function namesOf(products: Product[]): Wording[] {
  const step = Math.ceil(products.length / (SAMPLE * 4)) || 1
  const names = new Set<Wording>()
  for (let at = 0; at < products.length && names.size < SAMPLE; at += step) {
    for (const name of [products[at]!.name, ...products[at]!.aliases])
      names.add(name)
  }
  return [...names]
}

function someTitle(
  term: Term,
  products: Product[],
  holds: (title: string, form: string) => boolean,
): boolean {
  return namesOf(products).some(
    (name) =>
      term.isIn(name) &&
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
    form > "~"
      ? `${title} `.includes(`${form} `)
      : title.replace(/s$/, "").endsWith(form.replace(/s$/, "")),
  )
}

export function isInName(term: Term, products: Product[]): boolean {
  return namesOf(products).some((name) => term.isIn(name))
}

/** Whether it says what the goods are, and not only which or how many. */
export function isNamed({ words, products }: Mention): boolean {
  const naming = words.filter(({ term }) => isInName(term, products))
  const letters = naming
    .filter(({ trait, role, isInPhrase }) => !trait && (!role || isInPhrase))
    .reduce((sum, { text }) => sum + text.length, 0)
  return (
    letters >= TELLING_LETTERS ||
    words.some(({ term }) => term.coded.length > 0) ||
    naming.some(
      ({ term, text }) => opensName(term, products) || /^[a-z]+\d+$/.test(text),
    )
  )
}

/** Whether it says which goods, and not only how many. */
export function describes(mention: Mention): boolean {
  const { words, misfits, measure, price, rank, position } = mention
  return (
    words.length + misfits.length > 0 ||
    [measure, price, rank, position].some((part) => part !== undefined)
  )
}

/** Whether it is about goods of which the catalogue knows at most a colour or size. */
export function isForeign(mention: Mention): boolean {
  return mention.strange !== undefined && !isNamed(mention)
}
