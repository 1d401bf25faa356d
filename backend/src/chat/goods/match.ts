import type { Catalogue } from "./catalogue"
import { figureOfKey, isBulkWeight, multipleOf } from "./figures"
import { roles, traitOf } from "./lexicon"
import { productsOf, SAMPLE } from "./phrases"
import { intersect, nothing, type Sorted } from "./sorted"
import { isThai } from "./spelling"
import type { Token } from "./tokens"

/** How surely some words name a product, from a variant alone to all of it. */
export const Naming = { none: 0, word: 1, part: 2, whole: 3 } as const

/** How many products a choice offers. */
export const MOST_OPTIONS = 24

export type Match = {
  /** The products that the words may mean, likeliest first. */
  products: number[]
  naming: number
  /**
   * Whether they are only near what was asked for: they lack its colour or
   * size, or are a sample of very many.
   */
  isNear: boolean
  /** Whether the likeliest has a variant, and all of it was said. */
  saysVariant: boolean
}

/** The products that fit the words. Colours and sizes that fit none are strays. */
export function narrow(
  catalogue: Catalogue,
  tokens: Token[],
): { fitting: Sorted; strays: Token[] } {
  let fitting: Sorted | undefined
  const strays: Token[] = []
  const traitsLast = tokens.toSorted((a, b) => +!!a.trait - +!!b.trait)
  for (const token of traitsLast) {
    const products = productsOf(catalogue, token)
    const fewer = fitting ? intersect(fitting, products) : products
    if (fewer.length > 0) fitting = fewer
    else strays.push(token)
  }
  return { fitting: fitting ?? nothing, strays }
}

type Candidate = {
  product: number
  naming: number
  unsaidName: number[]
  unsaidVariant: number[]
  /** Whether the words reach the end of its name. */
  saysNameEnd: boolean
  saidVariantCount: number
}

function assess(
  catalogue: Catalogue,
  tokens: Token[],
  isSaid: (term: number) => boolean,
  product: number,
): Candidate {
  const name = catalogue.nameOf(product)
  const variant = catalogue.variantOf(product)
  const unsaid = (terms: Int32Array): number[] => {
    const left: number[] = []
    for (const term of terms) if (!isSaid(term)) left.push(term)
    return left
  }
  const unsaidName = unsaid(name)
  const unsaidVariant = unsaid(variant)
  // In Thai a colour word that opens a name is a thing: ส้ม, ครีม, น้ำตาล.
  const naming = tokens.filter(
    ({ term = -1, trait, labelled, text }) =>
      name.includes(term) &&
      (!trait || (term === name[0] && !labelled && isThai(text))),
  )
  const letters = naming.reduce((sum, token) => sum + token.text.length, 0)
  const isWhole = name.length > 0 && unsaidName.length === 0
  const isPart =
    naming.some((token) => token.term === name[0] && letters > 1) ||
    (naming.length > 1 && letters > 4)

  let level: number = letters > 2 ? Naming.word : Naming.none
  if (isPart) level = Naming.part
  if (tokens.some((token) => token.isSku)) level = Naming.whole
  if (isWhole && !tokens.every((token) => token.labelled)) level = Naming.whole
  return {
    product,
    naming: level,
    unsaidName,
    unsaidVariant,
    saysNameEnd: isSaid(name.at(-1) ?? -1),
    saidVariantCount: variant.length - unsaidVariant.length,
  }
}

function isWithin(some: number[], others: number[]): boolean {
  return some.every((term) => others.includes(term))
}

/**
 * Whether `other` is `plain` with words added that the customer did not say, as
 * "iPhone 15 Pro" is to "iPhone 15".
 */
function isPlainer(plain: Candidate, other: Candidate): boolean {
  const isNameWithin = isWithin(plain.unsaidName, other.unsaidName)
  if (!isNameWithin || !isWithin(plain.unsaidVariant, other.unsaidVariant)) {
    return false
  }
  return isWithin(other.unsaidName, plain.unsaidName)
    ? plain.unsaidVariant.length < other.unsaidVariant.length &&
        (plain.saidVariantCount > 0 || plain.unsaidVariant.length === 0)
    : plain.saysNameEnd
}

function unsaidCount(candidate: Candidate): number {
  return candidate.unsaidName.length + candidate.unsaidVariant.length
}

function likeliest(candidates: Candidate[]): Candidate[] {
  const best = Math.max(...candidates.map((candidate) => candidate.naming))
  const least = best === Naming.whole ? best : Math.min(best, Naming.word)
  const ranked = candidates
    .filter((candidate) => candidate.naming >= least)
    .sort(
      (a, b) =>
        b.naming - a.naming || a.unsaidName.length - b.unsaidName.length,
    )
  const plainest = ranked
    .toSorted((a, b) => unsaidCount(a) - unsaidCount(b))
    .slice(0, 12)
  return ranked.filter((other) => !plainest.some((c) => isPlainer(c, other)))
}

/** What a stray word would have to be to contradict the product. */
function contradicts(
  catalogue: Catalogue,
  stray: Token,
  term: number,
): boolean {
  const key = catalogue.vocabulary.keyOf(term)
  if (!stray.figure) return traitOf(key) === stray.trait
  const sold = figureOfKey(key)
  return (
    sold?.unit === stray.figure.unit &&
    !(isBulkWeight(stray.figure) && multipleOf(stray.figure, [sold]))
  )
}

/** Names short enough to have been said in full, then enough for a choice. */
function sampleOf(
  catalogue: Catalogue,
  fitting: Sorted,
  words: number,
): number[] {
  if (fitting.length <= SAMPLE) return Array.from(fitting)
  const short: number[] = []
  const long: number[] = []
  for (const product of fitting) {
    if (catalogue.nameLength(product) <= words) short.push(product)
    else if (long.length < MOST_OPTIONS) long.push(product)
    if (short.length === SAMPLE) break
  }
  return [...short, ...long]
}

export function matchProducts(catalogue: Catalogue, tokens: Token[]): Match {
  const { fitting, strays } = narrow(catalogue, tokens)
  const { vocabulary } = catalogue
  const said = new Set(tokens.map((token) => token.term))
  const verdicts = new Map<number, boolean>()
  // A name's packaging and little words are rarely typed, nor a figure's unit.
  const isSaid = (term: number): boolean => {
    let verdict = verdicts.get(term)
    if (verdict === undefined) {
      const key = vocabulary.keyOf(term)
      const bare = vocabulary.termOf(String(figureOfKey(key)?.value))
      verdict =
        said.has(term) ||
        (bare !== undefined && said.has(bare)) ||
        (roles.get(key) === "everyday" && !isThai(key))
      verdicts.set(term, verdict)
    }
    return verdict
  }

  const all = sampleOf(catalogue, fitting, tokens.length).map((product) =>
    assess(catalogue, tokens, isSaid, product),
  )
  const isUnsold = strays.some(
    (stray) =>
      !stray.trait ||
      all.some(({ unsaidName, unsaidVariant }) =>
        [...unsaidName, ...unsaidVariant].some((term) =>
          contradicts(catalogue, stray, term),
        ),
      ),
  )
  const best = likeliest(all)
  const naming = best[0]?.naming ?? Naming.none
  return {
    products: best.map((candidate) => candidate.product),
    naming,
    saysVariant:
      !!best[0]?.saidVariantCount && best[0].unsaidVariant.length === 0,
    isNear: isUnsold || (fitting.length > SAMPLE && naming < Naming.whole),
  }
}
