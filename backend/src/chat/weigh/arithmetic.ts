// How well the money stated in a chat fits what some goods come to.
import type { Product } from "../catalogue/catalogue"
import type { Portion } from "../order/item"
import { costOf, sumOf } from "../order/shop/sums"
import type { ShopFacts } from "../shop"
import { type Evidence, SIDES, type Sum } from "./evidence"
import { under } from "./model"

/** How a sum can stand to a subtotal, from the best fit to the worst. */
const GRADES = {
  exact: "fits",
  "among amounts": "fits",
  "with known fee": "fits",
  "less stated discount": "fits",
  "with round fee": "may fit",
  "less a percentage": "may fit",
  "with other fee": "hardly fits",
  "rounded down": "hardly fits",
  higher: "is higher",
  lower: "is lower",
}
type Fit = keyof typeof GRADES
const FITS = Object.keys(GRADES) as Fit[]

/** In major units. */
const FEE = { least: 20, usual: 80, most: 200 }
const PERCENTAGES = [5, 10, 15, 20]
const MOST_SUMS = 8

function statedIn({ total, amounts }: Sum): number {
  return total ?? Math.max(...amounts)
}

export function costOfAll(portions: Portion[]): number {
  return sumOf(portions.map((each) => costOf(each.products[0], each)))
}

function isPercentage(discount: number, of: number): boolean {
  return PERCENTAGES.some((each) => Math.abs((of * each) / 100 - discount) < 1)
}

/** `goods` and `knownFees` are in major units, as the sum is. */
function fitOf(sum: Sum, goods: number, knownFees: number[]): Fit {
  const { amounts, fees } = sum
  const rest = statedIn(sum) - goods
  const discounts = [-rest, sumOf(fees) - rest]
  if (discounts.includes(0) || fees.includes(rest)) return "exact"
  if (
    sum.total
      ? amounts.includes(goods) && rest <= FEE.usual
      : sumOf(amounts) - sumOf(fees) === goods
  )
    return "among amounts"
  if (knownFees.includes(rest)) return "with known fee"
  if (discounts.some((each) => each * 4 < goods && amounts.includes(each)))
    return "less stated discount"
  if (!fees.length && rest >= FEE.least) {
    if (rest <= FEE.usual) return rest % 5 ? "with other fee" : "with round fee"
    if (rest <= FEE.most && rest % 10 === 0) return "with other fee"
  }
  if (discounts.some((each) => isPercentage(each, goods)))
    return "less a percentage"
  if (rest > 0) return "higher"
  return -rest * 10 < goods && statedIn(sum) % 50 === 0
    ? "rounded down"
    : "lower"
}

export class Arithmetic {
  /** The shop's last word on what the order costs. */
  private readonly last?: Sum
  private readonly sums: Sum[]
  private readonly fees: number[]
  private readonly minorPerUnit: number
  /** What kind of sum the last one is, and what the customer has done since. */
  private readonly settings: string[]
  /** What the customer's later changes added to the order. */
  private readonly since: number
  private readonly known = new Map<number, string[]>()

  /** `products` are those that the chat may be about. */
  constructor(
    { cart, sums, sayings }: Evidence,
    shop: ShopFacts,
    products: Product[],
  ) {
    const { minorPerUnit, deliveries } = shop
    const prices = products.map((each) => each.price_minor / minorPerUnit)
    const kindOf = (sum: Sum): string => {
      if (sum.total) return "total"
      if (!prices.includes(statedIn(sum))) return "reckoning"
      return sum.isSum || sum.fees.length ? "lone price" : "price"
    }
    this.minorPerUnit = minorPerUnit
    this.sums = sums
      .filter(
        (sum) =>
          !sum.fees.includes(statedIn(sum)) &&
          (sum.total ?? statedIn(sum) >= Math.min(...prices)),
      )
      .slice(-MOST_SUMS)
    this.fees = [
      ...sums.slice(-MOST_SUMS).flatMap(({ fees }) => [...fees, sumOf(fees)]),
      ...deliveries.map((each) => each.fee_minor / minorPerUnit),
    ]
    const shops = this.sums.filter(({ side }) => side === "shop")
    const isOfOrder = (sum: Sum): unknown =>
      sum.total ?? (kindOf(sum) !== "price" && statedIn(sum) > FEE.usual)
    const last = shops.findLast(isOfOrder) ?? shops.at(-1)
    this.last = last
    this.since = last ? costOfAll(cart.items) - costOfAll(last.held) : 0
    const later = sayings.filter(
      ({ side, turn }) => last && side === "customer" && turn > last.turn,
    )
    const isTalkedOver = later.some(
      ({ deed }) => !["none", "accept", "method", "ask"].includes(deed),
    )
    const age = !last?.held.length
      ? "early"
      : this.since
        ? "outdated"
        : isTalkedOver
          ? "talked over"
          : "final"
    this.settings = last
      ? [
          `${age} sum`,
          kindOf(last),
          `${age} ${kindOf(last)}`,
          ...(this.since ? [] : ["current sum"]),
          ...(last.mayHoldFee ? ["sum with delivery"] : []),
        ]
      : []
  }

  /** What the last sum says that the goods may come to, in minor units. */
  get subtotals(): number[] {
    const { last, minorPerUnit } = this
    if (!last) return []
    return [...new Set([0, ...this.fees])].map((fee) =>
      Math.round((statedIn(last) - fee) * minorPerUnit),
    )
  }

  /** Which sides have stated an amount, given in minor units. */
  sidesStating(amount: number): string[] {
    return this.sums
      .filter(({ amounts }) => amounts.includes(amount / this.minorPerUnit))
      .map((sum) => (sum === this.last ? "last sum" : sum.side))
  }

  /** How the last sum fits goods that come to so many minor units. */
  grade(subtotal: number): string {
    return this.last
      ? GRADES[this.fit(this.last, subtotal - this.since)]
      : "is unsaid"
  }

  /** The evidence for and against such goods. */
  features(subtotal: number): string[] {
    const features = this.known.get(subtotal) ?? this.compare(subtotal)
    this.known.set(subtotal, features)
    return features
  }

  private compare(subtotal: number): string[] {
    const { last, since, settings } = this
    if (!subtotal) return under("nothing for", settings)
    const others = SIDES.flatMap((side) => {
      const fits = this.sums
        .filter((sum) => sum.side === side && sum !== last)
        .map((sum) => this.fit(sum, subtotal))
      const best = FITS.find((fit) => fits.includes(fit))
      return best ? `other ${side} sum ${GRADES[best]}` : []
    })
    if (!last) return others
    const fit = this.fit(last, subtotal)
    return [
      ...others,
      `sum ${fit}`,
      ...settings.map((setting) => `${setting} ${GRADES[fit]}`),
      ...(since
        ? [`${settings[0]} before changes ${this.grade(subtotal)}`]
        : []),
    ]
  }

  private fit(sum: Sum, subtotal: number): Fit {
    return fitOf(sum, subtotal / this.minorPerUnit, this.fees)
  }
}
