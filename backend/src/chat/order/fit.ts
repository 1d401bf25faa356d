// Which of some products a mention means, and how many of them it comes to.
import type { Amount, Mention } from "../acts/mention"
import { type Product, wordingsOf } from "../catalogue/catalogue"
import type { Figure } from "../catalogue/figures"
import { piecesOf, titlesOf, type Wording } from "../catalogue/wording"
import {
  bulkUnits,
  bundles,
  isListed,
  pairedGoods,
  roles,
  traits,
} from "../words/lexicon"

/** Among more products than this, a mention is too vague for fine judgement. */
const MOST_COMPARED = 60
const KILO = 1000

function prefer(
  products: Product[],
  holds: (product: Product) => boolean,
): Product[] {
  const preferred = products.filter(holds)
  return preferred.length && preferred.length < products.length
    ? preferred
    : products
}

function figuresOf({ name, variant }: Product): Figure[] {
  return [...variant.figures, ...name.figures]
}

export function sizeIn(product: Product, unit?: string): number | undefined {
  return figuresOf(product).find((figure) => figure.unit === unit)?.value
}

function hasFigure(
  product: Product,
  { value, unit }: Partial<Figure>,
): boolean {
  return figuresOf(product).some(
    (each) => each.unit === unit && each.value === value,
  )
}

function piecesIn({ name, variant }: Product): string[] {
  return [...piecesOf(name), ...piecesOf(variant)]
}

function isSaidInFull(wording: Wording, { words }: Mention): boolean {
  const forms = words
    .flatMap(({ term }) => term.forms)
    .sort((a, b) => b.length - a.length)
  const titles = titlesOf(wording)
  return (titles.length > 2 ? [titles.join(" ")] : titles).some((title) => {
    const rest = forms.reduce((left, form) => left.replace(form, " "), title)
    return (
      rest !== title &&
      rest.split(" ").every((word) => !word || roles.get(word) === "label")
    )
  })
}

/** "iPhone 15" is not the iPhone 15 Pro, where there is one with no more words. */
function outdoes(plain: Product, longer: Product, { words }: Mention): boolean {
  const [few, many] = [piecesIn(plain), piecesIn(longer)]
  if (few.length >= many.length || !few.every((piece) => many.includes(piece)))
    return false
  const before = many[many.findIndex((piece) => !few.includes(piece)) - 1]
  return words.some(({ term }) =>
    term.forms.some((form) => before && form.endsWith(before)),
  )
}

/** The products that the words mean at face value: those named in full, and singles. */
export function plainest(mention: Mention): Product[] {
  const { words, count, hints } = mention
  let { products } = mention
  if (products.length < 2) return products
  const asksBundle =
    words.some(({ text }) => bundles.has(text)) ||
    hints.some(({ forms }) => forms.some((form) => bundles.has(form))) ||
    bundles.has(count?.unit ?? "")
  if (!asksBundle && !mention.price) {
    products = prefer(
      products,
      ({ name, variant }) => !name.isBundle && !variant.isBundle,
    )
  }
  const letters = words.reduce(
    (sum, { term }) => sum + Math.max(...term.forms.map((form) => form.length)),
    0,
  )
  const verdicts = new Map<Wording, boolean>()
  const isSaid = (wording: Wording): boolean => {
    if (
      wording.kind === "variant" ||
      (products.length > MOST_COMPARED &&
        wording.cut.length > letters + words.length * 2)
    )
      return false
    if (!verdicts.has(wording))
      verdicts.set(wording, isSaidInFull(wording, mention))
    return verdicts.get(wording)!
  }
  const isHinted = hints.some(
    (hint) => prefer(products, (each) => hint.fits(each)) !== products,
  )
  if (!isHinted)
    products = prefer(products, (product) => wordingsOf(product).some(isSaid))
  if (products.length > MOST_COMPARED || isHinted) return products
  const forms = words.length === 1 ? words[0]!.term.forms : []
  if (products.some(({ name }) => forms.includes(piecesOf(name)[0]!))) {
    // หมอน is a หมอนยางพารา sooner than a ปลอกหมอน.
    products = prefer(
      products,
      (each) =>
        !piecesOf(each.name).some((piece) =>
          forms.some((form) => piece !== form && piece.endsWith(form)),
        ),
    )
  }
  return prefer(
    products,
    (product) => !products.some((other) => outdoes(other, product, mention)),
  )
}

/** The largest packs that make up a weight which no pack has. */
function makingUp(
  products: Product[],
  { value, unit }: Figure,
  isNamed: boolean,
): Product[] {
  const isUnmeasured = products.every(
    (each) => sizeIn(each, unit) === undefined,
  )
  if (isUnmeasured && (isNamed || bulkUnits.has(unit))) return products
  if (!bulkUnits.has(unit)) return []
  if (new Set(products.map(({ name }) => name)).size > 3) return products
  const whole = products.filter(
    (each) => value % (sizeIn(each, unit) ?? NaN) === 0,
  )
  const largest = whole.reduce(
    (most, each) => Math.max(most, sizeIn(each, unit)!),
    0,
  )
  const names = new Set(
    whole
      .filter((each) => sizeIn(each, unit) === largest)
      .map(({ name }) => name),
  )
  return whole.filter(
    (each) => sizeIn(each, unit) === largest || !names.has(each.name),
  )
}

function ranked(products: Product[], rank: number): Product[] {
  const unit = products[0] && figuresOf(products[0])[0]?.unit
  const sizes = new Set(products.map((each) => sizeIn(each, unit)))
  const bySize = sizes.size > 1 && !sizes.has(undefined)
  const sizeOf = (each: Product): number =>
    bySize ? sizeIn(each, unit)! : each.price_minor
  const steps = [...new Set(products.map(sizeOf))].sort((a, b) => a - b)
  const step = steps.length > 1 ? steps[rank * (steps.length - 1)] : undefined
  return products.filter((each) => sizeOf(each) === step)
}

/**
 * Narrows products by a mention's measure, price and rank. Strictly, each must
 * hold as said. Otherwise a weight may be made up, and the others are wishes.
 */
export function fit(
  all: Product[],
  mention: Mention,
  minorPerUnit: number,
  isStrict: boolean,
): Product[] {
  const { measure, price, rank, hints, count, words } = mention
  let products = all
  const narrow = (found: Product[], isRequired: boolean): void => {
    if (found.length || isRequired) products = found
  }
  if (measure) {
    const exact = products.filter((each) => hasFigure(each, measure))
    products =
      exact.length || isStrict
        ? exact
        : makingUp(products, measure, words.length > 0)
  }
  if (price) {
    const priced = (times: number): Product[] =>
      products.filter(
        (each) => each.price_minor * times === price * minorPerUnit,
      )
    narrow(
      [...new Set([...priced(1), ...priced(count?.value ?? 1)])],
      !words.length && !measure && rank === undefined && (isStrict || !count),
    )
  }
  const isNamedRank =
    rank !== undefined &&
    hints[0]?.forms.some(isListed) &&
    !roles.has(hints[0].forms[0]!) &&
    hints[0].among(products).length > 0
  if (rank !== undefined && !isNamedRank)
    narrow(ranked(products, rank), isStrict && !measure)
  for (const hint of hints) narrow(hint.among(products), false)
  if (count?.unit && products.length > 1) {
    const isPack = (each: Product): boolean =>
      figuresOf(each).some(
        ({ value, unit }) =>
          value === count.value &&
          (unit === count.unit || (count.unit === "โหล" && unit > "~")),
      )
    const singles = products.filter(
      (each) => (sizeIn(each, count.unit) ?? 1) === 1,
    )
    narrow(
      singles.length && count.unit !== "โหล"
        ? singles
        : products.filter(isPack),
      false,
    )
  }
  return products
}

/** How many of a product an amount is. It may be a fraction, which no line takes. */
export function qtyOf(
  product: Product | undefined,
  { count, measure }: Amount,
): number {
  const times = count?.value ?? 1
  if (!product) return times
  if (measure && bulkUnits.has(measure.unit) && !hasFigure(product, measure)) {
    const size = sizeIn(product, measure.unit)
    if (size) return (times * measure.value) / size
    // Goods with no weight of their own are sold by the kilo.
    if (!count && measure.value % KILO === 0) return measure.value / KILO
  }
  if (count?.unit === "โหล") {
    const isDozen =
      piecesIn(product).some((piece) => piece.includes("โหล")) ||
      figuresOf(product).some(({ value, unit }) => value === 12 && unit > "~")
    return isDozen ? times / 12 : times
  }
  const pack = sizeIn(product, count?.unit) ?? 1
  // ชิ้น counts packs as readily as what is in them.
  return count?.unit === "ชิ้น" && times < pack && times <= 2
    ? times
    : times / pack
}

/** Whether one could be another kind of the other: น้ำพริกเผา and น้ำพริกปลาย่าง. */
export function areKin(a: Product, b: Product): boolean {
  if (a.name === b.name) return true
  const [one, other] = [piecesOf(a.name), piecesOf(b.name)]
  return one[0]! > "~"
    ? one[0] === other[0]
    : one.at(-1) === other.at(-1) || one[0] === other[0]
}

/** The candidates that differ least from one of the products spoken of. */
export function nearest(candidates: Product[], spokenOf: Product[]): Product[] {
  if (candidates.length < 2 || candidates.length > MOST_COMPARED)
    return candidates
  const known = spokenOf
    .slice(0, MOST_COMPARED)
    .map((each) => new Set(piecesIn(each)))
  const scores = candidates.map((candidate) => {
    const all = piecesIn(candidate)
    const pieces = [...new Set(all)].filter(
      (piece) => !roles.has(piece) || roles.get(piece) === "everyday",
    )
    return -Math.min(
      ...known.map(
        (set) =>
          pieces.filter((piece) => !set.has(piece)).length +
          [...set].filter((piece) => !all.includes(piece) && traits.has(piece))
            .length,
      ),
    )
  })
  const best = Math.max(...scores)
  const variants = new Set(spokenOf.flatMap(({ variant }) => piecesOf(variant)))
  const kept = (each: Product): string =>
    piecesOf(each.variant)
      .filter((piece) => variants.has(piece))
      .join()
  const closest = candidates.filter((_, at) => scores[at] === best)
  // A shorter word for a variant does not bring it any nearer.
  return candidates.filter((each) =>
    closest.some(
      (other) =>
        other === each ||
        (other.name === each.name &&
          kept(other) === kept(each) &&
          !piecesOf(each.variant).some(
            (piece) => traits.get(piece) === "edition",
          )),
    ),
  )
}

export function comesInPairs({ name, variant }: Product): boolean {
  return pairedGoods.some(
    (word) => name.text.includes(word) || variant.text.includes(word),
  )
}
