// The shop's own sum is a clue to whatever is open: one answer makes it exact.
import type { Bill } from "../../acts/act"
import type { Product } from "../../catalogue/catalogue"
import { overlap, productsOf } from "../../catalogue/products"
import { type Cart, drop, isOrdered, turnsSince, turnTo } from "../cart"
import { isOpen, type Item, itemFrom, qtyIn, type Topic } from "../item"
import { qtyOf, sizeIn } from "../products/amounts"
import { followNewSum } from "./mend"
import {
  agrees,
  costOf,
  mayBeFee,
  subtotalOf,
  subtotalsOf,
  sumOf,
} from "./sums"

/** For each item, the product that it is, or nothing if it is not wanted. */
type Way = (Product | undefined)[]
type Sum = Bill & { subtotals: Set<number> }

const MOST_WAYS = 2000
/** A longer order is not worked backwards from its sum. */
const MOST_ITEMS_SOLVED = 20
const MOST_MOOTED_VARIANTS = 6

function waysToMake(
  { subtotals }: Sum,
  items: Item[],
  mayGo: (item: Item) => unknown,
): Way[] {
  const options = items.map((item): Way =>
    mayGo(item) ? [...item.products, undefined] : item.products,
  )
  if (options.reduce((ways, each) => ways * each.length, 1) > MOST_WAYS)
    return []
  return options
    .reduce<Way[]>(
      (ways, each) =>
        ways.flatMap((way) => each.map((option) => [...way, option])),
      [[]],
    )
    .filter((way) =>
      subtotals.has(
        sumOf(way.map((product, at) => costOf(product, items[at]!))),
      ),
    )
}

/** Goods that were lately offered or asked about, and neither ordered nor declined. */
function mootedItems(cart: Cart): Item[] {
  const isLatest = ({ products }: Topic, at: number): boolean =>
    !cart.mooted
      .slice(at + 1)
      .some((later) => overlap(later.products, products))
  return cart.mooted
    .filter(isLatest)
    .filter(
      ({ products }) =>
        products.length > 0 &&
        products.length <= MOST_MOOTED_VARIANTS &&
        !isOrdered(cart, products),
    )
    .slice(-3)
    .map((topic) => itemFrom(topic, cart.turn))
}

/** Takes whatever all the ways agree on. */
function adopt(cart: Cart, sum: Sum, items: Item[], ways: Way[]): void {
  items.forEach((item, at) => {
    const chosen = [...new Set(ways.map((way) => way[at]))]
    const products = chosen.filter((product) => product !== undefined)
    const isCertain = products.length === chosen.length
    if (!products.length) drop(cart, [item])
    else if (!cart.items.includes(item)) {
      const isUnsure =
        !isCertain ||
        mayBeFee(sum, costOf(products[0], item) / cart.minorPerUnit)
      cart.items.push({
        ...item,
        products,
        isUnsure,
        quotes: [...item.quotes, sum],
      })
    } else if (isCertain) {
      Object.assign(item, {
        products,
        isUnsure: false,
        isInferred: false,
        isShaky: false,
        isTouched: false,
      })
    }
  })
}

/** Whether answers to the open questions, or one more or fewer goods, make the sum exact. */
function solve(cart: Cart, sum: Sum): boolean {
  const known = cart.items.filter(({ products }) => products.length > 0)
  const unknown = cart.items.filter(({ products }) => !products.length)
  const isDoubted = (item: Item): unknown =>
    sum.isSum && (item.isUnsure || item.isTentative)
  const ways = waysToMake(sum, known, isDoubted)
  if (ways.length) {
    if (sum.isSum)
      drop(
        cart,
        unknown.filter(({ amount }) => !amount.count),
      )
    adopt(cart, sum, known, ways)
    return true
  }
  if (!sum.isSum || cart.items.every(({ isTentative }) => isTentative))
    return false

  const items = [...known, ...mootedItems(cart)]
  const isChange = (item: Item, product?: Product): unknown =>
    known.includes(item) ? !product && !isDoubted(item) : product
  // Of several changes at once, some would fit by chance.
  const mended = waysToMake(
    sum,
    items,
    (item) =>
      isDoubted(item) ||
      item.isShaky ||
      item.isTouched ||
      !known.includes(item),
  ).filter(
    (way) => items.filter((item, at) => isChange(item, way[at])).length === 1,
  )
  if (!mended.length) return false
  drop(cart, unknown)
  adopt(cart, sum, items, mended)
  return true
}

/** The counts that an item may have had all along, going by what the customer said. */
function otherCounts({ counts }: Cart, item: Item): number[] {
  const { count } = item.amount
  if (
    isOpen(item) ||
    (count && !count.isDerived && !item.isUnsure && !item.isTouched)
  )
    return []
  const qty = qtyIn(item)
  const changed = item.isTouched
    ? [...counts].flatMap((each) => [qty + each, qty - each])
    : []
  return [...new Set([1, qty * 2, ...counts, ...changed])].filter(
    (each) => Number.isInteger(each) && each > 0,
  )
}

/** Where one count that was only inferred can make the sum exact, that is the count. */
function recount(cart: Cart, sum: Sum): void {
  const subtotal = subtotalOf(cart.items)
  if (
    subtotal === undefined ||
    agrees(sum, subtotal, cart.minorPerUnit) ||
    cart.items.every(({ isTentative }) => isTentative)
  )
    return
  const [only, another] = cart.items.flatMap((item) =>
    otherCounts(cart, item)
      .filter((value) =>
        sum.subtotals.has(
          subtotal + (value - qtyIn(item)) * item.products[0]!.price_minor,
        ),
      )
      .map((value) => ({ item, value })),
  )
  if (!only || another) return
  Object.assign(only.item, {
    amount: { count: { value: only.value } },
    isUnsure: false,
  })
  only.item.quotes.push(sum)
}

/** Where only one item is not known, what is left of the sum is its price. */
function nameByPrice(cart: Cart, sum: Sum): void {
  const [item, another] = cart.items.filter(({ isUnsure }) => isUnsure)
  const rest = subtotalOf(cart.items.filter((each) => each !== item))
  if (!item?.alias || another || rest === undefined) return
  const { measure } = item.amount
  const isSoldSo = (each: Product): boolean =>
    Number.isInteger(qtyOf(each, item.amount)) &&
    (!measure || sizeIn(each, measure.unit) !== undefined)
  const products = cart.catalogue.few.filter(
    (each) => sum.subtotals.has(rest + costOf(each, item)) && isSoldSo(each),
  )
  if (!products.length) return
  item.products = products
  item.isUnsure = mayBeFee(sum, costOf(products[0], item) / cart.minorPerUnit)
  item.quotes.push(sum)
}

/** A lone price, in answer to a photo or to unknown words, says which goods those are. */
function focusOnPrice(cart: Cart, sum: Sum): void {
  const focus = productsOf(cart.focus)
  const isLonePrice =
    sum.amounts.length === 1 &&
    sum.total === undefined &&
    turnsSince(cart, "shopTold") > 0
  const isAsked =
    turnsSince(cart, "askedOfGoods") === 1 ||
    (!cart.items.length && !focus.length)
  if (
    !isLonePrice ||
    !isAsked ||
    isOrdered(cart, focus) ||
    cart.items.some(({ turn }) => turn === cart.turn - 1)
  )
    return
  const hasPrice = ({ price_minor }: Product): boolean =>
    sum.subtotals.has(price_minor)
  const isVague =
    !focus.some(hasPrice) &&
    (!focus.length || cart.focus.some(({ isUnsure }) => isUnsure))
  const products = (isVague ? cart.catalogue.few : focus).filter(hasPrice)
  if (products.length)
    turnTo(cart, [
      { products, amount: cart.focus[0]?.amount ?? {}, quote: sum },
    ])
}

/** A lone amount that answers a question, or is one item's price, is no sum of the order. */
function isOnlyPrice(cart: Cart, { fees, subtotals }: Sum): boolean {
  const { items } = cart
  const latest = items.filter(({ turn }) => turn === cart.turn - 1)
  const followsQuestion =
    Math.min(
      turnsSince(cart, "askedOfGoods"),
      turnsSince(cart, "askedAside"),
    ) === 1
  const isNearLastSum =
    cart.summed !== undefined &&
    items.length > 1 &&
    Math.abs(Math.max(...subtotals) - cart.summed) < cart.summed / 5
  if (
    followsQuestion &&
    !isNearLastSum &&
    latest.every(({ isTentative }) => isTentative)
  )
    return true
  if (fees.length) return false
  const isUnitPrice = items.some(
    (item) =>
      qtyIn(item) > 1 && subtotals.has(item.products[0]?.price_minor ?? 0),
  )
  const isAllSure =
    items.length > 1 && !items.some((each) => each.isShaky || each.isUnsure)
  return (
    isUnitPrice ||
    (isAllSure &&
      latest.some((item) => subtotals.has(costOf(item.products[0], item))))
  )
}

export function hearBill(cart: Cart, bill: Bill): void {
  const sum = { ...bill, subtotals: subtotalsOf(bill, cart.minorPerUnit) }
  sum.isSum &&= bill.total !== undefined || !isOnlyPrice(cart, sum)
  if (cart.recap?.turn === cart.turn) cart.recap.bill = bill
  if (sum.isSum && (bill.total !== undefined || cart.bill?.total === undefined))
    cart.bill = sum
  focusOnPrice(cart, sum)
  const isPriceList = !sum.isSum && !bill.fees.length && bill.amounts.length > 1
  if (isPriceList || cart.items.length > MOST_ITEMS_SOLVED) return
  if (!solve(cart, sum) && sum.isSum) {
    recount(cart, sum)
    nameByPrice(cart, sum)
    followNewSum(cart, sum)
  }
  const subtotal = subtotalOf(cart.items)
  if (subtotal && sum.subtotals.has(subtotal)) cart.summed = subtotal
}
