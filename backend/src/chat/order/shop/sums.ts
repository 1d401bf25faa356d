// The arithmetic of holding goods against a sum that the shop states.
import type { Bill } from "../../acts/act"
import type { Product } from "../../catalogue/catalogue"
import { isOpen, type Portion } from "../item"
import { qtyOf } from "../products/amounts"

/** In major units: how much of a sum may be fees that it includes, labels or only might. */
const LARGEST_FEE = { included: 300, inTotal: 150, inBareSum: 60 }
const SMALLEST_FEE = 20

export function sumOf(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0)
}

export function costOf(
  product: Product | undefined,
  { amount }: Portion,
): number {
  return product ? product.price_minor * qtyOf(product, amount) : 0
}

/** What the goods come to, where the price of each is known. */
export function subtotalOf(portions: Portion[]): number | undefined {
  const hasOnePrice = (portion: Portion): boolean => {
    const { products, isUnsure } = portion
    return (
      !isOpen(portion) ||
      (products.length > 0 &&
        !isUnsure &&
        products.every(
          (each) => costOf(each, portion) === costOf(products[0], portion),
        ))
    )
  }
  return portions.every(hasOnePrice)
    ? sumOf(portions.map((each) => costOf(each.products[0], each)))
    : undefined
}

/** What a bill says that the goods may come to, in minor units. */
export function subtotalsOf(
  { total, fees, amounts }: Bill,
  minorPerUnit: number,
): Set<number> {
  const goods = amounts.filter((amount) => !fees.includes(amount))
  const stated = total ?? Math.max(0, ...goods)
  const subtotals = [
    stated,
    stated - sumOf(fees),
    ...fees.map((fee) => stated - fee),
  ]
  if (total === undefined && fees.length) subtotals.push(sumOf(goods))
  return new Set(
    subtotals
      .filter((amount) => amount > 0)
      .map((amount) => Math.round(amount * minorPerUnit)),
  )
}

/** Whether an amount, in major units, could be a fee that the bill does not state. */
export function mayBeFee(
  { fees, total, mayHoldFee }: Bill,
  amount: number,
): boolean {
  if (fees.length || amount <= 0) return false
  if (mayHoldFee)
    return (
      amount < LARGEST_FEE.inTotal ||
      (amount <= LARGEST_FEE.included && amount % 5 === 0)
    )
  if (amount <= LARGEST_FEE.inBareSum)
    return amount >= SMALLEST_FEE && amount % 5 === 0
  return (
    total !== undefined && amount <= LARGEST_FEE.inTotal && amount % 10 === 0
  )
}

/** Whether a sum can be that of these goods, with fees or less a discount. */
export function agrees(
  bill: Bill,
  subtotal: number,
  minorPerUnit: number,
  ownFees: number[] = [],
): boolean {
  const goods = subtotal / minorPerUnit
  const rest = (bill.total ?? Math.max(...bill.amounts)) - goods
  const discounts = [-rest, sumOf(bill.fees) - rest]
  return (
    subtotalsOf(bill, minorPerUnit).has(subtotal) ||
    bill.amounts.some(
      (amount) => amount === goods || discounts.includes(amount),
    ) ||
    ownFees.includes(rest * minorPerUnit) ||
    mayBeFee(bill, rest)
  )
}
