import { figureOfKey } from "./figures"
import { glossaryWordsFor, roles } from "./lexicon"
import { productKeys, skuKey, splitName } from "./product-keys"
import { includes, PackedLists, type Sorted } from "./sorted"
import { tidy } from "./spelling"
import { Vocabulary } from "./vocabulary"

export type CatalogueEntry = {
  id: string
  sku: string
  name: string
  variant?: string | null
}

/** A shop's products as terms. A product is its place in the order of adding. */
export type Catalogue = {
  size: number
  vocabulary: Vocabulary
  idOf(product: number): string
  nameOf(product: number): Int32Array
  nameLength(product: number): number
  variantOf(product: number): Int32Array
  /** The same number for all variants of one name. */
  familyOf(product: number): number
  productsWith(term: number): Sorted
  /** Whether some name or variant has the two terms side by side. */
  hasPair(first: number, second: number): boolean
  opensName(term: number): boolean
  /** Whether some product has the term twice, as น้ำพริกน้ำปลา has น้ำ. */
  isDoubled(term: number): boolean
}

const pairCode = (first: number, second: number): number =>
  first * 2 ** 26 + second

/** Numbers each distinct text, and works out its terms once. */
class TextTable {
  private readonly numbers = new Map<string, number>()
  private readonly terms: number[] = []
  private readonly starts = [0]

  constructor(private readonly read: (text: string) => number[]) {}

  numberOf(text: string): number {
    const known = this.numbers.get(text)
    if (known !== undefined) return known
    this.starts.push(this.terms.push(...this.read(text)))
    this.numbers.set(text, this.numbers.size)
    return this.numbers.size - 1
  }

  termsOf(number: number): number[] {
    return this.terms.slice(this.starts[number], this.starts[number + 1])
  }

  packed(): PackedLists {
    return PackedLists.of(this.terms, this.starts)
  }
}

/** Takes products a batch at a time, so that no caller need hold them all. */
export class CatalogueBuilder {
  private readonly vocabulary = new Vocabulary()
  private readonly texts = new TextTable((text) => this.read(text))
  private readonly splits = new Map<string, string[]>()
  private readonly pairs = new Set<number>()
  private readonly openers = new Set<number>()
  private readonly doubled = new Set<number>()
  private readonly ids: string[] = []
  private readonly names: number[] = []
  private readonly variants: number[] = []
  private readonly terms: number[] = []
  private readonly starts = [0]

  add(entry: CatalogueEntry): void {
    const name = this.texts.numberOf(entry.name)
    const variant = this.texts.numberOf(entry.variant ?? "")
    const nameTerms = this.texts.termsOf(name)
    if (nameTerms[0] !== undefined) this.openers.add(nameTerms[0])

    const terms = new Set<number>()
    for (const term of [...nameTerms, ...this.texts.termsOf(variant)]) {
      if (terms.has(term)) this.doubled.add(term)
      terms.add(term)
    }
    for (const term of terms) terms.add(this.bareNumber(term) ?? term)
    const sku = skuKey(tidy(entry.sku))
    if (sku) terms.add(this.vocabulary.add(sku))

    this.ids.push(entry.id)
    this.names.push(name)
    this.variants.push(variant)
    this.starts.push(this.terms.push(...terms))
  }

  build(): Catalogue {
    const { vocabulary, ids, openers } = this
    const has = (key: string): boolean => vocabulary.termOf(key) !== undefined
    for (const word of glossaryWordsFor(has)) vocabulary.addSpelling(word)
    return catalogueOf({
      vocabulary,
      ids,
      openers,
      doubled: this.doubled,
      texts: this.texts.packed(),
      names: Int32Array.from(this.names),
      variants: Int32Array.from(this.variants),
      pairs: Float64Array.from(this.pairs).sort(),
      postings: PackedLists.of(this.terms, this.starts).inverted(
        vocabulary.size,
      ),
    })
  }

  /** "serum 30" finds the 30 ml. */
  private bareNumber(term: number): number | undefined {
    const figure = figureOfKey(this.vocabulary.keyOf(term))
    return figure && this.vocabulary.add(String(figure.value))
  }

  private read(text: string): number[] {
    const terms = productKeys(text, (run) => {
      const words = this.splits.get(run) ?? splitName(run)
      this.splits.set(run, words)
      return words
    }).map((key) => this.vocabulary.add(key))

    terms.forEach((term, at) => {
      const before = terms[at - 1]
      if (before === undefined) return
      this.pairs.add(pairCode(before, term))
      if (roles.get(this.vocabulary.keyOf(before)) === "classifier") {
        this.pairs.add(pairCode(before, this.bareNumber(term) ?? term))
      }
    })
    return terms
  }
}

/** Apart from the builder, so that its working tables are not kept alive. */
function catalogueOf(parts: {
  vocabulary: Vocabulary
  ids: string[]
  openers: Set<number>
  doubled: Set<number>
  texts: PackedLists
  names: Int32Array
  variants: Int32Array
  pairs: Float64Array
  postings: PackedLists
}): Catalogue {
  const { vocabulary, ids, openers, texts, names, variants, pairs } = parts
  return {
    size: ids.length,
    vocabulary,
    idOf: (product) => ids[product]!,
    nameOf: (product) => texts.at(names[product]!),
    nameLength: (product) => texts.lengthAt(names[product]!),
    variantOf: (product) => texts.at(variants[product]!),
    familyOf: (product) => names[product]!,
    productsWith: (term) => parts.postings.at(term),
    hasPair: (first, second) =>
      first >= 0 && second >= 0 && includes(pairs, pairCode(first, second)),
    opensName: (term) => openers.has(term),
    isDoubled: (term) => parts.doubled.has(term),
  }
}

export function indexCatalogue(entries: Iterable<CatalogueEntry>): Catalogue {
  const builder = new CatalogueBuilder()
  for (const entry of entries) builder.add(entry)
  return builder.build()
}
