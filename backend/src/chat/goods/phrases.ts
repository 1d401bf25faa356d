import type { Catalogue } from "./catalogue"
import { isPhrase, type Part } from "./parts"
import { Gap } from "./scan"
import { intersect, nothing, overlap, type Sorted } from "./sorted"
import { isThai } from "./spelling"
import type { Token } from "./tokens"

/** Looking at this many products is as much work as one more phrase. */
const PRODUCTS_PER_PHRASE = 30
const LONGEST_PHRASE = 40
/** How many products are looked at one by one, where very many fit. */
export const SAMPLE = 120
/** A bare number above this is more likely a price than a quantity. */
const LARGEST_BARE_QUANTITY = 50

export function productsOf(catalogue: Catalogue, token: Token): Sorted {
  return token.term === undefined ? nothing : catalogue.productsWith(token.term)
}

class PhraseReader {
  readonly parts: Part[] = []
  work = 0
  private open: Token[] = []
  /** The products that the open phrase fits. */
  private fitting = nothing
  /** The products of the kind last named, which a lone variant may belong to. */
  private kind = nothing

  constructor(private readonly catalogue: Catalogue) {}

  read(token: Token, previous: Token | undefined, ahead: Token[]): void {
    if (token.gap > Gap.space) this.close()
    if (token.role === "label" || token.role === "sizeLabel") return
    // "บราวนี่กล่อง 6 ชิ้น", "ต้นใหญ่": the classifier only carries the variant.
    const [next] = ahead
    if (token.role === "classifier" && next?.trait && this.fits(next)) return

    if (this.describesGoods(token, previous, ahead)) {
      const labelled =
        previous?.role === "label" || previous?.role === "sizeLabel"
      const gap = labelled ? previous.gap : token.gap
      const trait = token.value === undefined ? token.trait : "figure"
      const term = this.paddedTerm(token) ?? token.term
      this.extend({ ...token, role: undefined, labelled, gap, trait, term })
      return
    }
    this.close()
    this.parts.push(token.role === "number" ? bareQuantity(token) : token)
  }

  close(): void {
    if (this.open.length === 0) return
    this.parts.push({ tokens: this.open })
    this.work +=
      1 +
      Math.floor(Math.min(this.fitting.length, SAMPLE) / PRODUCTS_PER_PHRASE)
    this.open = []
    this.fitting = nothing
  }

  private describesGoods(
    token: Token,
    previous: Token | undefined,
    [next, afterNext]: Token[],
  ): boolean {
    const { term, role } = token
    if (!role) return term !== undefined || token.trait !== undefined
    if (term === undefined) return false
    const fits = this.fits(token)
    const isCounted = opensCount(next, afterNext)

    if (role === "classifier") {
      return (
        this.open.length === 0 &&
        previous?.role !== "each" &&
        next?.role !== "beforeFigure" &&
        !(next?.gap === Gap.none && !next.role && !next.trait) &&
        !/^(นึง|หนึ่ง|เดียว|นี้|นั้น)$/.test(next?.text ?? "") &&
        this.catalogue.opensName(term)
      )
    }
    if (role === "every") return fits
    if (role === "everyday") {
      return token.value === undefined && fits && previous?.role === "label"
    }
    const isOfKind = (): boolean =>
      overlap(this.kind, productsOf(this.catalogue, token))
    if (role === "quantity") return fits || (isCounted && isOfKind())
    if (role !== "number" || !/^\d/.test(token.text)) return false

    const last = this.open.at(-1)?.term
    if (fits && last !== undefined && this.catalogue.hasPair(last, term)) {
      return true
    }
    const opensPair =
      next?.term !== undefined && this.catalogue.hasPair(term, next.term)
    if (opensPair && next.gap === Gap.none) return true
    if ((token.value ?? Infinity) < 10) {
      return isCounted && (fits || (this.open.length === 0 && isOfKind()))
    }
    const hasFigure = this.open.some((said) => said.trait === "figure")
    return fits || opensPair || ((isCounted || !hasFigure) && isOfKind())
  }

  /** "เบอร์ 2" is shade 02, where the goods just named have one. */
  private paddedTerm({ labelled, value }: Token): number | undefined {
    const { vocabulary, productsWith } = this.catalogue
    const term = labelled ? vocabulary.termOf(`0${value}`) : undefined
    if (term === undefined) return undefined
    const isOfKind =
      this.kind.length === 0 || overlap(this.kind, productsWith(term))
    return isOfKind ? term : undefined
  }

  private fits(token: Token): boolean {
    return (
      !this.repeats(token) &&
      overlap(this.fitting, productsOf(this.catalogue, token))
    )
  }

  /** A word said again opens the next phrase, unless a name has it twice. */
  private repeats({ term = -1 }: Token): boolean {
    const times = this.open.filter((said) => said.term === term).length
    if (times === 0) return false
    const { isDoubled, nameOf, variantOf } = this.catalogue
    const count = (terms: Int32Array): number =>
      terms.reduce((sum, other) => sum + Number(other === term), 0)
    return !(
      isDoubled(term) &&
      this.fitting
        .subarray(0, SAMPLE)
        .some(
          (product) =>
            count(nameOf(product)) + count(variantOf(product)) > times,
        )
    )
  }

  private extend(token: Token): void {
    const products = productsOf(this.catalogue, token)
    if (this.open.length >= LONGEST_PHRASE) this.close()

    if (this.fits(token)) this.fitting = intersect(this.fitting, products)
    else if (this.followsAdjectives(token)) this.fitting = products
    else if (!this.isUnsoldVariant(token)) this.restartAt(token, products)
    this.open.push(token)
    if (!token.trait && this.open.every((t) => t.trait || t === token)) {
      const isLoneVariant =
        overlap(this.kind, products) &&
        !this.catalogue.opensName(token.term ?? -1)
      if (!isLoneVariant) this.kind = products
    }
  }

  /** "red tee" is about tees, whatever else the shop has in red. */
  private followsAdjectives(token: Token): boolean {
    return (
      !token.trait &&
      this.open.length > 0 &&
      this.open.every((said) => said.trait && !isThai(said.text))
    )
  }

  /** A colour or size that the product does not come in still belongs to it. */
  private isUnsoldVariant(token: Token): boolean {
    const mayBeName =
      token.gap === Gap.space &&
      !token.labelled &&
      isThai(token.text) &&
      this.catalogue.opensName(token.term ?? -1)
    return (
      this.open.length > 0 &&
      token.trait !== undefined &&
      !mayBeName &&
      !this.open.some((said) => said.trait === token.trait)
    )
  }

  /**
   * Opens a phrase. It takes the end of the last one if that fits and is set
   * closer to it: "หมวก ครีมกันแดด" has no cream hat in it.
   */
  private restartAt(token: Token, products: Sorted): void {
    let cut = { at: this.open.length, gap: token.gap, products }
    let fitting = products
    for (let at = this.open.length - 1; at > 0; at--) {
      const said = this.open[at]
      if (!said || said.labelled || said.term === token.term) break
      fitting = intersect(fitting, productsOf(this.catalogue, said))
      if (fitting.length === 0) break
      if (said.gap > cut.gap) cut = { at, gap: said.gap, products: fitting }
    }
    const taken = this.open.splice(cut.at)
    this.close()
    this.open = taken
    this.fitting = cut.products
  }
}

/** Whether a count comes next, so that the number before it is none. */
function opensCount(next?: Token, afterNext?: Token): boolean {
  if (!next || next.gap > Gap.space) return false
  if (next.role === "and")
    return afterNext?.role === "number" && isThai(next.text)
  return (
    ["number", "quantity", "times", "each"].includes(next.role ?? "") &&
    (next.role !== "each" || isThai(next.text))
  )
}

function bareQuantity(token: Token): Token {
  const isQuantity = (token.value ?? Infinity) <= LARGEST_BARE_QUANTITY
  return { ...token, role: isQuantity ? "number" : "everyday" }
}

/** Stops after the work of `mostPhrases` ordinary phrases. */
export function readPhrases(
  catalogue: Catalogue,
  tokens: Token[],
  mostPhrases: number,
): { parts: Part[]; isCut: boolean } {
  const reader = new PhraseReader(catalogue)
  const isWhole = tokens.every((token, at) => {
    if (reader.work >= mostPhrases) return false
    reader.read(token, tokens[at - 1], tokens.slice(at + 1, at + 3))
    return true
  })
  reader.close()

  const { parts } = reader
  const linked = parts.map((part, at) => {
    if (!isPhrase(part)) return part
    const [left, right] = [parts[at - 1], parts[at + 1]]
    return {
      ...part,
      before: isPhrase(left) ? left.tokens.at(-1) : left,
      after: isPhrase(right) ? right.tokens[0] : right,
    }
  })
  return { parts: linked, isCut: !isWhole }
}
