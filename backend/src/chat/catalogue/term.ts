import type { Product } from "./catalogue"
import { piecesOf, type Wording } from "./wording"

/** Sets of products smaller than this are quicker to narrow again than to remember. */
const WORTH_REMEMBERING = 32
/** Enough of the wordings that have a word to tell what stands before it. */
const SAMPLED_WORDINGS = 8

/** A word, figure or code of the chat, as the catalogue has it. */
export class Term {
  readonly isOfVariant: boolean
  /** A bit for each wording, by its number. */
  private marks?: Uint8Array
  private all?: Product[]
  private narrowed?: WeakMap<Product[], Product[]>

  constructor(
    /** The catalogue's own spellings of it. */
    readonly forms: string[],
    readonly wordings: Wording[],
    private readonly coded: Product[] = [],
  ) {
    this.isOfVariant = wordings.some(({ kind }) => kind === "variant")
  }

  get isCode(): boolean {
    return this.coded.length > 0
  }

  get isCommon(): boolean {
    return this.products.length >= WORTH_REMEMBERING
  }

  get products(): Product[] {
    if (this.all) return this.all
    const all = [...this.coded]
    for (const wording of this.wordings) {
      for (const product of wording.products) {
        if (this.holderIn(product) === wording) all.push(product)
      }
    }
    return (this.all = all)
  }

  /** What stands before one of its pieces, in a sample of its wordings. */
  piecesBefore(piece: string): string[] {
    return this.wordings.slice(0, SAMPLED_WORDINGS).map((wording) => {
      const pieces = piecesOf(wording)
      const at = pieces.indexOf(piece)
      return at > 0 ? pieces[at - 1]! : ""
    })
  }

  isIn({ number }: Wording): boolean {
    this.marks ??= this.markWordings()
    return ((this.marks[number >> 3] ?? 0) & (1 << (number & 7))) > 0
  }

  isAmong(products: Product[]): boolean {
    if (products.length >= WORTH_REMEMBERING)
      return this.among(products).length > 0
    return products.some((each) => this.fits(each))
  }

  /** Those of the products that have it. */
  among(products: Product[]): Product[] {
    const known = this.narrowed?.get(products)
    if (known) return known
    const fitting = products.filter((each) => this.fits(each))
    const found = fitting.length < products.length ? fitting : products
    if (products.length >= WORTH_REMEMBERING)
      (this.narrowed ??= new WeakMap()).set(products, found)
    return found
  }

  private fits(product: Product): boolean {
    return this.isCode
      ? this.coded.includes(product)
      : this.holderIn(product) !== undefined
  }

  /** The first of a product's wordings that has it. */
  private holderIn({ name, variant, aliases }: Product): Wording | undefined {
    if (this.isIn(name)) return name
    if (this.isIn(variant)) return variant
    return aliases.length
      ? aliases.find((alias) => this.isIn(alias))
      : undefined
  }

  private markWordings(): Uint8Array {
    const last = this.wordings.reduce(
      (most, { number }) => Math.max(most, number),
      0,
    )
    const marks = new Uint8Array((last >> 3) + 1)
    for (const { number } of this.wordings)
      marks[number >> 3]! |= 1 << (number & 7)
    return marks
  }
}
