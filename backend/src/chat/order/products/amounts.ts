// Which of some products a weight, price or size means, and how many it comes to.
import type { Amount, Count, Mention } from "../../acts/mentions/mention"
import type { Product } from "../../catalogue/catalogue"
import type { Figure } from "../../catalogue/figures"
import { familyCount, prefer } from "../../catalogue/products"
import { isThai } from "../../text/spelling"
import { bulkUnits, pairedGoods } from "../../words/lexicon"

const KILO = 1000
/** A greater weight is more likely that of a person. */
export const HEAVIEST_LOOSE = 30 * KILO
const DOZEN = 12
/** Among more families, a weight is no clue to which is meant. */
const MOST_FAMILIES = 3
const MOST_RANKED = 60

function findFigure(
  { name, variant }: Product,
  holds: (figure: Figure) => boolean,
): Figure | undefined {
  return variant.figures.find(holds) ?? name.figures.find(holds)
}

/** How much of a unit, or how many of a classifier, one of the product holds. */
export function sizeIn(product: Product, unit?: string): number | undefined {
  return findFigure(product, (figure) => figure.unit === unit)?.value
}

function hasFigure(
  product: Product,
  { value, unit }: Pick<Count, "value" | "unit">,
): boolean {
  const isOfUnit = (own: string): boolean =>
    own === unit || (unit === "โหล" && isThai(own))
  return (
    findFigure(
      product,
      (each) => each.value === value && isOfUnit(each.unit),
    ) !== undefined
  )
}

/** The largest packs of each family that make up a weight which no pack has. */
function makingUp(
  products: Product[],
  { value, unit }: Figure,
  areNamed: boolean,
): Product[] {
  const isBulk = bulkUnits.has(unit)
  if (products.every((each) => !sizeIn(each, unit)))
    return areNamed || isBulk ? products : []
  if (!isBulk) return []
  if (familyCount(products) > MOST_FAMILIES) return products
  const whole = products.filter(
    (each) => value % (sizeIn(each, unit) ?? NaN) === 0,
  )
  const isLarger = (other: Product, than: Product): boolean =>
    other.name === than.name && sizeIn(other, unit)! > sizeIn(than, unit)!
  return whole.filter((each) => !whole.some((other) => isLarger(other, each)))
}

/** The smallest, middle or largest, by their measure or else their price. */
function ofRank(products: Product[], rank: number): Product[] {
  if (products.length <= MOST_RANKED && familyCount(products) > 2) {
    return [...new Set(products.map(({ name }) => name))].flatMap((name) =>
      ofRank(
        products.filter((each) => each.name === name),
        rank,
      ),
    )
  }
  const unit = products[0] && findFigure(products[0], () => true)?.unit
  const sizes = new Set(products.map((each) => sizeIn(each, unit)))
  const bySize = sizes.size > 1 && !sizes.has(undefined)
  const sizeOf = (each: Product): number =>
    bySize ? sizeIn(each, unit)! : each.price_minor
  const steps = [...new Set(products.map(sizeOf))].sort((a, b) => a - b)
  const step = steps.length > 1 ? steps[rank * (steps.length - 1)] : undefined
  return products.filter((each) => sizeOf(each) === step)
}

/** "3 ก้อน" are singles where those are sold, and otherwise the pack of three. */
function ofCount(products: Product[], count: Count): Product[] {
  const singles = products.filter(
    (each) => (sizeIn(each, count.unit) ?? 1) === 1,
  )
  return singles.length && count.unit !== "โหล"
    ? singles
    : prefer(products, (each) => hasFigure(each, count))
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
  const { measure, price, rank, ranked, hints, count } = mention
  const areNamed = mention.words.length > 0
  let products = all
  const narrow = (found: Product[], isRequired = false): void => {
    if (found.length || isRequired) products = found
  }
  if (measure) {
    const exact = products.filter((each) => hasFigure(each, measure))
    products =
      exact.length || isStrict ? exact : makingUp(products, measure, areNamed)
  }
  if (price) {
    const prices = [price, price / (count?.value ?? 1)].map(
      (each) => each * minorPerUnit,
    )
    const isOnlyClue = !areNamed && !measure && rank === undefined
    narrow(
      products.filter((each) => prices.includes(each.price_minor)),
      isOnlyClue && (isStrict || !count),
    )
  }
  if (ranked?.isAmong(products)) narrow(ranked.among(products))
  else if (rank !== undefined)
    narrow(ofRank(products, rank), isStrict && !measure)
  for (const hint of hints) narrow(hint.among(products))
  return count?.unit && products.length > 1
    ? ofCount(products, count)
    : products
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
    if (!count && measure.value % KILO === 0 && measure.value <= HEAVIEST_LOOSE)
      return measure.value / KILO
  }
  if (!count?.unit) return times
  if (count.unit === "โหล") {
    const isDozen =
      (product.name.text + product.variant.text).includes("โหล") ||
      hasFigure(product, { ...count, value: DOZEN })
    return isDozen ? times / DOZEN : times
  }
  const pack = sizeIn(product, count.unit) ?? 1
  // ชิ้น counts a pack or two as readily as what is in them.
  return count.unit === "ชิ้น" && times < pack && times <= 2
    ? times
    : times / pack
}

export function comesInPairs({ name, variant }: Product): boolean {
  return pairedGoods.some(
    (word) => name.text.includes(word) || variant.text.includes(word),
  )
}
