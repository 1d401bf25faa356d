import { LRUCache } from "lru-cache"
import { memoise } from "../memoise"
import { consonantsOf } from "../text/sound"
import type { Term } from "./term"
import { holdsWord, readWording, splitName, type Wording } from "./wording"

export type CatalogueEntry = {
  id: string
  sku: string
  name: string
  variant?: string | null
  price_minor?: number
  aliases?: string[]
}

export type Product = {
  id: string
  /** Its place in the catalogue. */
  position: number
  sku: string
  price_minor: number
  /** The products of one name are a family. */
  name: Wording
  variant: Wording
  aliases: readonly Wording[]
}

const NO_ALIASES: readonly Wording[] = []
const MOST_SCANNED = 600
const MOST_GUESSED = 150
const MOST_COMMON_TERMS = 500
const LIVE_CODE = /(?<![a-z\d])[a-z]{1,3}\d{1,4}(?![a-z\d])/g

/** Punctuation counts only between two numbers: TS-01 is ts01, 1-23 not 12-3. */
export function codeKey(sku: string): string {
  return sku
    .toLowerCase()
    .replace(/[^a-z\dก-๛]+/g, "-")
    .replace(/(?<!\d)-|-(?!\d)/g, "")
}

/** A live sale calls A03-BK and A03-WH by the A03 that they share. */
function codesOf(sku: string): string[] {
  const whole = codeKey(sku)
  const parts = sku.toLowerCase().match(LIVE_CODE) ?? []
  return whole ? [whole, ...parts.filter((part) => part !== whole)] : []
}

/** A typo or another script mostly leaves a word's first two sounds alone. */
function onsetOf(key: string): string {
  return consonantsOf(key.slice(0, 8))
    .replace(/(?<=^.)l/, "")
    .slice(0, 2)
}

/** Most lists have one member, for which an array of their own is wasteful. */
class Lists<Member extends object | string> {
  private readonly lists = new Map<string, Member | Member[]>()

  has(key: string): boolean {
    return this.lists.has(key)
  }

  get(key: string): Member[] {
    const list = this.lists.get(key) ?? []
    return Array.isArray(list) ? list : [list]
  }

  add(key: string, member: Member): void {
    const list = this.lists.get(key)
    if (Array.isArray(list)) list.push(member)
    else this.lists.set(key, list ? [list, member] : member)
  }

  remove(key: string, member: Member): void {
    const rest = this.get(key).filter((each) => each !== member)
    if (rest.length) this.lists.set(key, rest)
    else this.lists.delete(key)
  }
}

/** A shop's active products, found by their words and codes. */
export class Catalogue {
  /** The words that many products share, which are slow to look up for each chat. */
  readonly commonTerms = new LRUCache<string, Term>({ max: MOST_COMMON_TERMS })
  private readonly products = new Map<string, Product>()
  private readonly wordings = {
    name: new Map<string, Wording>(),
    variant: new Map<string, Wording>(),
    alias: new Map<string, Wording>(),
  }
  private readonly byKey = new Lists<Wording>()
  private readonly byCode = new Lists<Product>()
  private readonly keysByOnset = new Lists<string>()
  private readonly firstKeys: string[] = []
  /** The first two letters of each key, and the first of each code. */
  private readonly keyOpenings = new Set<string>()
  private readonly codeOpenings = new Set<string>()
  /** Wordings that no product has any longer. They stay indexed. */
  private readonly unused = new Set<Wording>()
  private added = 0
  private wordingCount = 0

  constructor(entries: CatalogueEntry[] = []) {
    this.put(entries)
  }

  get size(): number {
    return this.products.size
  }

  /** Every product, in a shop that has few enough for a price to single one out. */
  get few(): Product[] {
    return this.size <= MOST_GUESSED ? [...this.products.values()] : []
  }

  ids(): string[] {
    return [...this.products.keys()]
  }

  /** Adds products, in place of any with the same ids. */
  put(entries: CatalogueEntry[]): void {
    const split = memoise(splitName)
    this.commonTerms.clear()
    for (const {
      id,
      sku,
      name,
      variant,
      price_minor = 0,
      aliases,
    } of entries) {
      const position = this.products.get(id)?.position ?? this.added++
      this.remove(id)
      const product: Product = {
        id,
        position,
        sku,
        price_minor,
        name: this.wordingOf(name, "name", split),
        variant: this.wordingOf(variant ?? "", "variant", split),
        aliases: aliases?.length
          ? aliases.map((alias) => this.wordingOf(alias, "alias", split))
          : NO_ALIASES,
      }
      this.products.set(id, product)
      for (const wording of wordingsOf(product)) {
        wording.products.push(product)
        this.unused.delete(wording)
      }
      for (const code of codesOf(sku)) {
        this.byCode.add(code, product)
        this.codeOpenings.add(code.charAt(0))
      }
    }
  }

  remove(id: string): void {
    const product = this.products.get(id)
    if (!product) return
    this.products.delete(id)
    this.commonTerms.clear()
    for (const wording of wordingsOf(product)) {
      wording.products = wording.products.filter((each) => each !== product)
      if (!wording.products.length) this.unused.add(wording)
    }
    for (const code of codesOf(product.sku)) this.byCode.remove(code, product)
  }

  /** `key` is a loose spelling or a figure. */
  wordingsWith(key: string): Wording[] {
    const all = this.byKey.get(key)
    return this.unused.size
      ? all.filter(({ products }) => products.length > 0)
      : all
  }

  /** Finds a word that the dictionary left inside another. A large shop goes without. */
  wordingsHolding(word: string): Wording[] {
    const { name, variant } = this.wordings
    if (name.size + variant.size > MOST_SCANNED) return []
    return [...name.values(), ...variant.values()].filter(
      (wording) => holdsWord(wording, word) && wording.products.length > 0,
    )
  }

  mayOpenKey(letters: string): boolean {
    return this.keyOpenings.has(letters)
  }

  mayOpenCode(word: string): boolean {
    return this.codeOpenings.has(word.charAt(0))
  }

  productsCoded(code: string): Product[] {
    return this.byCode.get(code)
  }

  /** The longer keys that start with the same sounds. */
  keysLike(key: string): string[] {
    return this.firstKeys.length < MOST_SCANNED * 2
      ? this.firstKeys
      : this.keysByOnset.get(onsetOf(key))
  }

  private wordingOf(
    text: string,
    kind: Wording["kind"],
    split: (run: string) => string[],
  ): Wording {
    const known = this.wordings[kind].get(text)
    if (known) return known
    const { wording, keys } = readWording(
      text,
      { kind, number: this.wordingCount++ },
      split,
    )
    this.wordings[kind].set(text, wording)
    for (const key of keys) {
      if (key.length > 1 && !this.byKey.has(key)) {
        this.keyOpenings.add(key.slice(0, 2))
        this.keysByOnset.add(onsetOf(key), key)
        if (this.firstKeys.length < MOST_SCANNED * 2) this.firstKeys.push(key)
      }
      this.byKey.add(key, wording)
    }
    return wording
  }
}

function wordingsOf({ name, variant, aliases }: Product): Wording[] {
  return [name, variant, ...aliases]
}
