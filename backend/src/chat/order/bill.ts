// The shop's own sums, as a check on the reading and a clue to what is open.
import type { Bill } from "../acts/act"
import type { Product } from "../catalogue/catalogue"
import {
  type Cart,
  drop,
  type Item,
  itemsAmong,
  productsOf,
  turnTo,
} from "./cart"
import { qtyOf, sizeIn } from "./fit"

type Costed = Pick<Item, "products" | "amount" | "isUnsure">
/** For each item, the product that it is, or nothing if it is not wanted. */
type Way = (Product | undefined)[]

const MOST_WAYS = 2000
/** In major units: the most that a sum may hold of fees that it does not state. */
const LARGEST_UNSTATED_FEE = 300

function costOf(product: Product | undefined, { amount }: Costed): number {
  return product ? product.price_minor * qtyOf(product, amount) : 0
}

/** What the goods come to, where every item's price is known. */
export function subtotalOf(items: Costed[]): number | undefined {
  const costs = items.map(
    (item) =>
      new Set(
        item.products.slice(0, 50).map((product) => costOf(product, item)),
      ),
  )
  return costs.every(({ size }) => size === 1) &&
    !items.some((item) => item.isUnsure && item.products.length > 1)
    ? costs.reduce((sum, [cost]) => sum + cost!, 0)
    : undefined
}

/** What a bill says that the goods may come to, in minor units. */
export function subtotalsOf(
  { total, fees, amounts }: Bill,
  minorPerUnit: number,
): Set<number> {
  const allFees = fees.reduce((sum, fee) => sum + fee, 0)
  const goods = amounts.filter((amount) => !fees.includes(amount))
  const last = total ?? Math.max(...goods)
  const subtotals = [last, last - allFees, ...fees.map((fee) => last - fee)]
  if (total === undefined && fees.length)
    subtotals.push(goods.reduce((sum, each) => sum + each, 0))
  return new Set(subtotals.map((amount) => Math.round(amount * minorPerUnit)))
}

function mayBeFee(bill: Bill, amount: number): boolean {
  return (
    !bill.fees.length &&
    amount > 0 &&
    amount <= LARGEST_UNSTATED_FEE &&
    ((bill.mayHoldFee && (amount % 5 === 0 || amount < 150)) ||
      (amount >= 20 &&
        (amount <= 60
          ? amount % 5 === 0
          : amount <= 150 && amount % 10 === 0 && bill.total !== undefined)))
  )
}

/** Goods that were lately offered or asked about, and neither ordered nor declined. */
function possibleItems(cart: Cart): Item[] {
  return cart.mooted
    .filter(
      ({ products }, at, all) =>
        products.length > 0 &&
        products.length < 7 &&
        !itemsAmong(cart, products).length &&
        !all
          .slice(at + 1)
          .some((later) =>
            later.products.some((each) => products.includes(each)),
          ),
    )
    .slice(-3)
    .map(({ products, amount, quote }) => ({
      products,
      amount,
      quotes: [quote],
      turn: cart.turn,
    }))
}

function waysToMake(
  subtotals: Set<number>,
  items: Item[],
  mayGo: (item: Item) => boolean,
): Way[] {
  const options = items.map((item) =>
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
        way.reduce((sum, product, at) => sum + costOf(product, items[at]!), 0),
      ),
    )
}

/** Where one count that was only inferred can make the sum exact, that is the count. */
function recount(cart: Cart, bill: Bill, subtotals: Set<number>): void {
  const subtotal = subtotalOf(cart.items)
  if (subtotal === undefined || agrees(bill, subtotal, cart.minorPerUnit, []))
    return
  const [only, another] = cart.items.flatMap((item) => {
    const [product, other] = item.products
    if (
      !product ||
      other ||
      (item.amount.count &&
        !item.amount.count.isDerived &&
        !item.isUnsure &&
        !item.isTouched)
    )
      return []
    const qty = qtyOf(product, item.amount)
    const isPlausible = (value: number): boolean =>
      value === 1 ||
      value === qty * 2 ||
      cart.counts.has(value) ||
      (item.isTouched === true && cart.counts.has(Math.abs(value - qty)))
    const counts = [...subtotals].map(
      (sum) =>
        qtyOf(product, item.amount) + (sum - subtotal) / product.price_minor,
    )
    return counts
      .filter(
        (value) => Number.isInteger(value) && value > 0 && isPlausible(value),
      )
      .map((value) => ({ item, value }))
  })
  if (only && !another)
    Object.assign(only.item, {
      amount: { count: { value: only.value } },
      isUnsure: false,
      quotes: [...only.item.quotes, bill],
    })
}

/** Where only one item is not known, what is left of the sum is its price. */
function nameByPrice(cart: Cart, bill: Bill, subtotals: Set<number>): void {
  const [item, another] = cart.items.filter(({ isUnsure }) => isUnsure)
  const rest = subtotalOf(cart.items.filter((each) => each !== item))
  if (!item?.alias || another || rest === undefined) return
  const { measure } = item.amount
  const products = cart.catalogue.few.filter(
    (each) =>
      subtotals.has(rest + costOf(each, item)) &&
      Number.isInteger(qtyOf(each, item.amount)) &&
      (!measure || sizeIn(each, measure.unit)),
  )
  if (!products.length) return
  item.products = products
  item.isUnsure = mayBeFee(bill, costOf(products[0], item) / cart.minorPerUnit)
  item.quotes.push(bill)
}

/** Closes each open question that has one answer under which the shop's sum is exact. */
function settleByBill(cart: Cart, bill: Bill): void {
  if (!bill.isSum && !bill.fees.length && bill.amounts.length > 1) return
  const subtotals = subtotalsOf(bill, cart.minorPerUnit)
  subtotals.delete(0)
  const known = cart.items.filter(({ products }) => products.length > 0)
  const isOrdered = cart.items.some((item) => !item.isTentative)
  const isLoose = (item: Item): boolean =>
    bill.isSum && Boolean(item.isUnsure || item.isTentative)
  let items = known
  let ways = waysToMake(subtotals, items, isLoose)
  if (!ways.length && bill.isSum && isOrdered) {
    items = [...known, ...possibleItems(cart)]
    ways = waysToMake(
      subtotals,
      items,
      (item) =>
        isLoose(item) ||
        Boolean(item.isShaky || item.isTouched) ||
        !known.includes(item),
    )
    // Of many changes at once, some would fit by chance.
    const changes = (way: Way): number =>
      items.filter((item, at) =>
        known.includes(item) ? !way[at] && !isLoose(item) : way[at],
      ).length
    ways = ways.filter((way) => changes(way) === 1)
  }
  if (!ways.length) {
    if (bill.isSum && isOrdered) recount(cart, bill, subtotals)
    if (bill.isSum) nameByPrice(cart, bill, subtotals)
    return
  }
  const unknown = cart.items.filter(({ products }) => !products.length)
  if (bill.isSum)
    drop(
      cart,
      unknown.filter(
        ({ amount }) => !amount.count || items.length > known.length,
      ),
    )
  items.forEach((item, at) => {
    const chosen = [...new Set(ways.map((way) => way[at]))]
    const products = chosen.filter((product) => product !== undefined)
    const isNew = !known.includes(item)
    if (!products.length) return drop(cart, [item])
    if (products.length < chosen.length && !isNew) return
    const isUnsure =
      isNew &&
      (products.length < chosen.length ||
        mayBeFee(bill, costOf(products[0], item) / cart.minorPerUnit))
    Object.assign(item, {
      products,
      isUnsure,
      isInferred: false,
      isShaky: false,
      isTouched: false,
    })
    if (isNew) cart.items.push(item)
  })
}

/** A lone price, in answer to a photo or to unknown words, says which goods those are. */
function focusOnPrice(cart: Cart, price: number, quote: Bill): void {
  const focus = productsOf(cart.focus)
  const isAsked =
    cart.askedTurn === cart.turn - 1 || (!cart.items.length && !focus.length)
  if (
    !isAsked ||
    itemsAmong(cart, focus).length ||
    cart.items.some(({ turn }) => turn === cart.turn - 1)
  )
    return
  const isVague = !focus.length || cart.focus.some(({ isUnsure }) => isUnsure)
  const priced = (products: Product[]): Product[] =>
    products.filter((each) => each.price_minor === price)
  const products = priced(focus).length
    ? priced(focus)
    : isVague
      ? priced(cart.catalogue.few)
      : []
  if (products.length)
    turnTo(cart, [{ products, amount: cart.focus[0]?.amount ?? {}, quote }])
}

export function hearBill(cart: Cart, said: Bill): void {
  // A lone amount that answers a question, or is one item's price, is no sum of the order.
  const [amount] = subtotalsOf(said, cart.minorPerUnit)
  const isAnswer =
    Math.max(cart.askedTurn, cart.asideTurn) === cart.turn - 1 &&
    !cart.items.some(
      ({ turn, isTentative }) => turn === cart.turn - 1 && !isTentative,
    )
  const isPrice =
    !said.fees.length &&
    cart.items.some(
      (item) =>
        (cart.items.length > 1 &&
          !item.isShaky &&
          item.turn === cart.turn - 1 &&
          cart.items.every(
            (other) => other === item || !(other.isShaky || other.isUnsure),
          ) &&
          costOf(item.products[0], item) === amount) ||
        (item.products[0]?.price_minor === amount &&
          qtyOf(item.products[0], item.amount) > 1),
    )
  if (
    said.amounts.length === 1 &&
    said.total === undefined &&
    !said.fees.length &&
    !cart.listed.some(() => cart.listedTurn === cart.turn)
  )
    focusOnPrice(cart, amount!, said)
  const bill = {
    ...said,
    isSum: said.total !== undefined || (said.isSum && !isAnswer && !isPrice),
  }
  if (bill.isSum && (bill.total !== undefined || !cart.bill)) cart.bill = bill
  settleByBill(cart, bill)
}

/** Whether a sum can be that of these goods, with fees or less a discount. */
export function agrees(
  bill: Bill,
  subtotal: number,
  minorPerUnit: number,
  fees: number[],
): boolean {
  const goods = subtotal / minorPerUnit
  const rest = (bill.total ?? Math.max(...bill.amounts)) - goods
  const stated = bill.fees.reduce((sum, fee) => sum + fee, 0)
  return (
    subtotalsOf(bill, minorPerUnit).has(subtotal) ||
    bill.amounts.some(
      (amount) =>
        amount === goods || amount === -rest || amount === stated - rest,
    ) ||
    fees.includes(rest * minorPerUnit) ||
    mayBeFee(bill, rest)
  )
}
