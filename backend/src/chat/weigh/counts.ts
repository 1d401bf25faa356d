// The counts that a product may have, each with where it comes from.
import { limits } from "@chat-orders/common/rules/limits"
import type { Product } from "../catalogue/catalogue"
import { type Portion, statesQty } from "../order/item"
import { qtyOf } from "../order/products/amounts"
import { sumOf } from "../order/shop/sums"
import { type Arithmetic, costOfAll } from "./arithmetic"
import { type Evidence, mayBe, SIDES } from "./evidence"
import { holding, under } from "./model"
import type { Dossier } from "./product-features"

type Clue = [qty: number, ...sources: string[]]

const MANY = 5
const MOST_NEARBY = 6

export function isLineQty(qty: number): boolean {
  return Number.isInteger(qty) && qty > 0 && qty <= limits.lineQty
}

function kinship(portion: Portion, product: Product): string {
  if (mayBe(portion, product)) return "once held"
  if (!portion.products[0]) return "of unknown goods"
  return portion.products[0].name === product.name ? "a sibling's" : "another's"
}

function heldCounts(
  { product, item, sightings }: Dossier,
  { once }: Evidence,
): Clue[] {
  const earlier = once.map((each): Clue => [
    qtyOf(product, each.amount),
    kinship(each, product),
  ])
  if (!item) return earlier
  const { count } = item.amount
  const qty = qtyOf(product, item.amount)
  const manner = holding({
    held: true,
    "held derived": count?.isDerived,
    "held with a unit": count?.unit ?? count?.isTallied,
    "held, many and bare": qty > MANY && !count?.unit && !count?.isTallied,
  })
  const cause = sightings.findLast(({ saying }) => saying.isHeeded)?.saying
  if (count?.isDerived && cause)
    manner.push(...under("held after", [cause.deed, ...cause.signs]))
  return [...earlier, [qty, ...manner]]
}

function saidCounts({ product, item, sightings }: Dossier): Clue[] {
  const qtyIn = ({ amount }: Portion): number => qtyOf(product, amount)
  const counted = sightings.filter(({ amount }) =>
    statesQty({ products: [product], amount }),
  )
  const final = counted.at(-1)
  if (!final) return [[1, "one, as none is said"]]
  const bySide = SIDES.flatMap((side): Clue[] => {
    const said = counted.filter(({ saying }) => saying.side === side)
    const last = said.at(-1)
    if (!last) return []
    const { deed, isHeeded } = last.saying
    const manner = [
      "at all",
      `in ${deed}`,
      last.mention.words.length ? "by name" : "bare",
    ]
    const clues = said.map((each): Clue => [qtyIn(each), `${side} said`])
    clues.push([qtyIn(last), ...under(`${side} last said`, manner)])
    if (said.length > 1)
      clues.push([sumOf(said.map(qtyIn)), `${side} said in all`])
    if (item && side === "customer" && !isHeeded)
      clues.push(
        [qtyIn(item) + qtyIn(last), "held plus last"],
        [qtyIn(item) - qtyIn(last), "held less last"],
      )
    return clues
  })
  const isAgreed = counted.every((each) => qtyIn(each) === qtyIn(final))
  return [
    [1, "one"],
    [qtyIn(final), "last said", ...holding({ "always said": isAgreed })],
    ...bySide,
  ]
}

/** Counts of no named goods, which the reducer took for those of others. */
function nearbyCounts(
  { product, sightings: own }: Dossier,
  { sightings }: Evidence,
): Clue[] {
  const from = own[0]?.saying.turn ?? Infinity
  return sightings
    .filter(
      (each) =>
        each.amount.count &&
        !each.mention.words.length &&
        each.saying.turn >= from - 1 &&
        !own.includes(each),
    )
    .slice(-MOST_NEARBY)
    .map(({ amount, saying }) => [
      qtyOf(product, amount),
      `${saying.side} said nearby`,
    ])
}

function summedCounts(
  { product, item, sightings }: Dossier,
  { cart }: Evidence,
  { subtotals }: Arithmetic,
): Clue[] {
  if (!item && !sightings.length) return []
  const others = costOfAll(cart.items.filter((each) => each !== item))
  return subtotals.map((each) => [
    (each - others) / product.price_minor,
    "makes the sum",
  ])
}

export function countsOf(
  dossier: Dossier,
  evidence: Evidence,
  arithmetic: Arithmetic,
): Map<number, string[]> {
  const counts = new Map<number, string[]>()
  for (const cluesOf of [heldCounts, saidCounts, nearbyCounts, summedCounts]) {
    for (const [qty, ...sources] of cluesOf(dossier, evidence, arithmetic)) {
      if (isLineQty(qty))
        counts.set(qty, [...new Set(sources.concat(counts.get(qty) ?? []))])
    }
  }
  return counts
}
