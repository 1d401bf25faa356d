// The whole carts worth comparing, with the evidence that no single line holds.
import { isOpen, type Portion } from "../order/item"
import { qtyOf } from "../order/products/amounts"
import { sumOf } from "../order/shop/sums"
import type { Candidate, Field } from "./candidates"
import { mayBe } from "./evidence"
import { holding, scoreOf, under, type Weights } from "./model"
import { recapIn, stageOf } from "./product-features"

/** One reading of the order. */
export type Hypothesis = {
  lines: Candidate[]
  /** The customer wants nothing beside these lines. */
  isWhole: boolean
  features: string[]
}

const BEAM = 32

/** The carts whose lines score best, each taken by itself. */
export function likeliestCarts(
  candidates: Candidate[][],
  weights: Weights,
): Candidate[][] {
  let beam = [{ lines: [] as Candidate[], score: 0 }]
  for (const rivals of candidates) {
    const worst = beam[BEAM - 1]?.score ?? -Infinity
    const longer = rivals.flatMap((line) => {
      const gain = scoreOf(weights, line.features.flat())
      return beam
        .filter(({ score }) => score + gain > worst)
        .map(({ lines, score }) => ({
          lines: [...lines, line],
          score: score + gain,
        }))
    })
    beam = [...beam, ...longer].sort((a, b) => b.score - a.score).slice(0, BEAM)
  }
  return beam.map(({ lines }) => lines)
}

/** How some lines account for goods that were spoken of. */
function coverage(portion: Portion, lines: Candidate[]): string {
  const own = lines.filter(({ product }) => mayBe(portion, product))
  if (!own[0]) return "unmet"
  const addsUp =
    sumOf(own.map(({ qty }) => qty)) === qtyOf(own[0].product, portion.amount)
  return `met by ${own.length > 1 ? "several" : "one"} ${addsUp ? "in full" : "in another count"}`
}

/** Each cart twice: as the whole order, and as a part of it. */
export function hypothesesOf(
  carts: Candidate[][],
  { evidence, arithmetic }: Field,
): Hypothesis[] {
  const { cart, sightings } = evidence
  const stage = stageOf(evidence)
  const unknown = cart.items.filter(({ products }) => !products.length)
  const open = cart.items.filter(({ products }) => products.length > 1)
  const settled = cart.items.filter((item) => !isOpen(item))
  const recapped = recapIn(evidence).filter(({ amount }) => amount.count)
  const ordered = sightings
    .filter(
      ({ saying, mention }) =>
        saying.deed === "order" && mention.words.length > 0,
    )
    .slice(-8)
    .map(({ mention, amount }) => ({ products: mention.products, amount }))
  const gaps = holding({
    [stage]: true,
    "unknown goods": unknown.length,
    "unknown goods counted": unknown.some(({ amount }) => amount.count),
    "unclear change": cart.unclear.length,
    "unknown words counted": sightings.some(
      ({ mention, saying }) =>
        mention.strange && mention.count && saying.side === "customer",
    ),
  })

  return carts.flatMap((lines) => {
    const added = lines.filter(({ item }) => !item)
    const dropped = settled.filter(
      (each) => !lines.some(({ product }) => product === each.products[0]),
    )
    const recounted = lines.filter(
      ({ item, product, qty }) => item && qty !== qtyOf(product, item.amount),
    )
    const swaps = added.filter(({ product }) =>
      dropped.some(({ products }) => products[0]!.name === product.name),
    )
    const features = [
      ...arithmetic.features(
        sumOf(lines.map(({ product, qty }) => product.price_minor * qty)),
      ),
      ...open.map(
        (item) =>
          `${item.isUnsure || item.isTentative ? "doubtful" : "open"} item ${coverage(item, lines)}`,
      ),
      ...recapped.map((entry) => `recap entry ${coverage(entry, lines)}`),
      ...ordered.map((entry) => `order ${coverage(entry, lines)}`),
      `edits ${Math.min(added.length + dropped.length + recounted.length - swaps.length, 3)}`,
      ...holding({
        [`empty in ${stage}`]: !lines.length,
        "drops an item": dropped.length > added.length,
        "drops an unsure item": dropped.some(({ isUnsure }) => isUnsure),
        "swaps a variant": swaps.length,
        "swaps like for like": added.some(({ qty, product }) =>
          dropped.some(({ amount }) => qtyOf(product, amount) === qty),
        ),
        "names unknown goods":
          unknown.length > 0 && added.length === unknown.length,
        "adds a sibling": added.some((line) =>
          lines.some(
            (other) =>
              other !== line && other.product.name === line.product.name,
          ),
        ),
      }),
    ]
    return [
      { lines, isWhole: true, features },
      {
        lines,
        isWhole: false,
        features: under("part:", [...features, ...gaps, "always"]),
      },
    ]
  })
}
