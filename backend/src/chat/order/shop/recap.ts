// The shop's account of the order, once the customer has let it stand.
import { overlap, prefer, productsOf, shared } from "../../catalogue/products"
import { type Cart, drop, isOrdered, itemsAmong, type Recap } from "../cart"
import { isLoose, type Item, itemFrom, qtyIn, type Topic } from "../item"
import { mayBeFee, subtotalOf, subtotalsOf, sumOf } from "./sums"

/** Whether the recap's goods come to a sum that the shop states with them. */
function addsUp({ topics, bill }: Recap, minorPerUnit: number): boolean {
  const subtotal = subtotalOf(topics)
  if (!bill || !subtotal) return false
  const holdsFee =
    bill.total !== undefined &&
    topics.length > 1 &&
    mayBeFee(bill, bill.total - subtotal / minorPerUnit)
  return (
    holdsFee ||
    subtotalsOf(bill, minorPerUnit).has(subtotal) ||
    bill.amounts.includes(subtotal / minorPerUnit)
  )
}

/** Whether the recap leaves nothing out: its total has no room for more than fees. */
export function isWhole(recap: Recap, minorPerUnit: number): boolean {
  const { topics, bill } = recap
  if (!bill || !addsUp(recap, minorPerUnit)) return false
  if (bill.total === undefined) return topics.length > 1
  const rest = bill.total - subtotalOf(topics)! / minorPerUnit
  return rest <= sumOf(bill.fees) || (bill.mayHoldFee && mayBeFee(bill, rest))
}

/** Goods that were talked over again before the recap are open. Those only just ordered stand. */
export function yieldsTo({ turn }: Recap, item: Item): boolean {
  return (
    isLoose(item) ||
    item.turn < turn - 1 ||
    Boolean(item.isInferred || item.isTouched) ||
    !item.amount.count
  )
}

function takeEntry(item: Item, entry: Topic): void {
  if (isLoose(item) || qtyIn(item) !== qtyIn(entry)) {
    Object.assign(item, {
      products: shared(item.products, entry.products),
      amount: entry.amount,
    })
    item.quotes.push(entry.quote)
  }
  Object.assign(item, { isUnsure: false, isInferred: false })
}

/** A recap that adds up settles what was open. It adds only goods that were spoken of. */
export function letStand(cart: Cart, recap: Recap): void {
  if (
    cart.items.every(({ isTentative }) => isTentative) ||
    !addsUp(recap, cart.minorPerUnit)
  )
    return
  const isAll = isWhole(recap, cart.minorPerUnit)
  const matched = new Set<Item>()
  const added = recap.topics.filter(
    ({ products }) => !isOrdered(cart, products),
  )
  for (const entry of recap.topics) {
    const own = itemsAmong(cart, entry.products)
    const [item, another] = prefer(
      own.filter((each) => !matched.has(each)),
      (each) => !isLoose(each),
    )
    if (!item) continue
    const isOfSeveral = another && !isLoose(another)
    for (const each of isOfSeveral ? own : [item]) matched.add(each)
    if (
      !isOfSeveral &&
      (isAll ? added.length > 0 || yieldsTo(recap, item) : isLoose(item))
    )
      takeEntry(item, entry)
  }
  if (!isAll) return
  const omitted = cart.items.filter(
    (item) => !matched.has(item) && yieldsTo(recap, item),
  )
  drop(cart, omitted)
  const isExpected = ({ products }: Topic): boolean =>
    omitted.length > 0 || recap.history.some((each) => overlap(each, products))
  cart.items.push(
    ...added.filter(isExpected).map((entry) => itemFrom(entry, recap.turn)),
  )
}

/** Paying or giving an address buys the goods that were asked about and then recapped. */
export function commit(cart: Cart): void {
  const { recap } = cart
  cart.isCommitted = true
  if (!recap || (cart.items.length > 0 && !cart.bill)) return
  const isLone =
    !cart.items.length && recap.topics.length === 1 && cart.mooted.length > 0
  for (const entry of recap.topics.filter(
    ({ products }) => !isOrdered(cart, products),
  )) {
    const wasSpokenOf =
      overlap(productsOf(cart.asked), entry.products) ||
      (isLone && recap.history.some((each) => overlap(each, entry.products)))
    if (wasSpokenOf)
      cart.items.push(itemFrom(entry, cart.turn, { isInferred: true }))
  }
}
