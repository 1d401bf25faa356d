// The last look at the cart: whatever lacks good evidence is left to staff.
import type { Doubt, Quote } from "@chat-orders/common/schemas/chat"
import type { Bill } from "../acts/act"
import type { Product } from "../catalogue/catalogue"
import { overlap, productsOf } from "../catalogue/products"
import type { ShopFacts } from "../shop"
import type { Span } from "../text/spans"
import { type Cart, drop, itemsAmong, type Recap, turnsSince } from "./cart"
import { isOpen, type Item, itemFrom, qtyIn } from "./item"
import { changesToFit } from "./shop/mend"
import { isWhole, yieldsTo } from "./shop/recap"
import { agrees, subtotalOf, subtotalsOf } from "./shop/sums"

export type Quoter = (span: Span) => Quote

function recapDoubts(
  cart: Cart,
  recap: Recap,
  isSumOff: boolean,
  quote: Quoter,
): Doubt[] {
  const isAll = isWhole(recap, cart.minorPerUnit)
  const doubts: Doubt[] = []
  const note = (
    span: Span,
    [product, another]: Product[],
    recap_qty: number,
    read_qty: number,
  ): void => {
    if (
      !product ||
      another ||
      !Number.isInteger(recap_qty) ||
      !Number.isInteger(read_qty)
    )
      return
    doubts.push({
      kind: "recap",
      ...quote(span),
      product_id: product.id,
      recap_qty,
      read_qty,
    })
  }
  const recapped = productsOf(recap.topics)
  for (const item of isAll
    ? cart.items.filter(({ products }) => !overlap(products, recapped))
    : []) {
    if (item.isUnsure || item.isTentative) drop(cart, [item])
    else note(recap.bill!, item.products, 0, qtyIn(item))
    item.isUnsure = true
  }
  const isAccount =
    cart.items.length > 0 && (cart.bill ?? recap.topics.length > 1)
  for (const entry of isAccount
    ? recap.topics.filter((each) => !isOpen(each))
    : []) {
    const [item] = itemsAmong(cart, entry.products)
    if (
      (item && qtyIn(item) === qtyIn(entry)) ||
      !Number.isInteger(qtyIn(entry))
    )
      continue
    note(entry.quote, entry.products, qtyIn(entry), item ? qtyIn(item) : 0)
    if (item) item.isUnsure ||= yieldsTo(recap, item)
    else if (isSumOff || isAll)
      cart.items.push(itemFrom(entry, recap.turn, { isUnsure: true }))
  }
  return doubts
}

function queryWeak(items: Item[]): void {
  for (const item of items)
    item.isUnsure ||=
      item.isInferred || item.isTentative || item.isShaky || item.isTouched
}

/** The sum is off, so something was misread: the weaker lines, or one that it leaves out. */
function querySum(
  cart: Cart,
  bill: Bill,
  subtotal: number,
  isExplained: boolean,
): void {
  const { items } = cart
  queryWeak(items)
  if (items.some(({ isUnsure }) => isUnsure)) return
  const subtotals = subtotalsOf(bill, cart.minorPerUnit)
  const suspects = isExplained ? [] : changesToFit(cart, bill, subtotal)
  for (const { item } of suspects) item.isUnsure = true
  if (Math.min(...subtotals) > subtotal && !isExplained) cart.unclear.push(bill)
}

/** A customer who pays or gives an address wants something: likely what they asked about. */
function impliedItems(cart: Cart): Item[] {
  const { mooted, recap } = cart
  const last = [...mooted, ...cart.asked].findLast(
    ({ products }) => products.length > 0,
  )
  const focus = productsOf(cart.focus)
  const topics =
    recap?.topics ??
    (last ? [{ ...last, products: focus.length ? focus : last.products }] : [])
  const isPlain =
    cart.turn > 2 &&
    productsOf(mooted).length === 1 &&
    !cart.givenUp.length &&
    !mooted.some((each) => each.isUnsure || each.amount.count)
  return topics.map((topic) =>
    itemFrom(topic, cart.turn, { isUnsure: !isPlain }),
  )
}

/** With no payment or address, weak words are not enough once the chat has gone on. */
function queryUncommitted(cart: Cart): void {
  const isOnlyNamed = cart.items.every(({ isTentative }) => isTentative)
  for (const item of cart.items) {
    const wentOn = item.turn < cart.turn || !turnsSince(cart, "askedOfGoods")
    const mayBeOld =
      item.isBare && item.turn === cart.last.lookedBack && !cart.bill
    item.isUnsure ||=
      (isOnlyNamed && wentOn) || (item.isShaky && cart.turn > 1) || mayBeOld
  }
}

/** Holds the goods against the shop's recap and total, and queries what they belie. */
export function crossCheck(
  cart: Cart,
  { deliveries }: ShopFacts,
  quote: Quoter,
): Doubt[] {
  const { bill, recap, minorPerUnit } = cart
  const subtotal = subtotalOf(cart.items)
  const fees = deliveries.map(({ fee_minor }) => fee_minor)
  const isOff = bill && subtotal && !agrees(bill, subtotal, minorPerUnit, fees)
  const doubts = recap ? recapDoubts(cart, recap, Boolean(isOff), quote) : []
  if (isOff) querySum(cart, bill, subtotal, doubts.length > 0)
  // Goods that were not recognised may be a line's, under another name.
  if (
    bill &&
    cart.items.some(({ products, amount }) => !products.length && amount.count)
  )
    queryWeak(cart.items)
  if (isOff && bill.total !== undefined) {
    doubts.push({
      kind: "total",
      ...quote(bill),
      stated_minor: Math.round(bill.total * minorPerUnit),
      subtotal_minor: Math.round(subtotal),
    })
  }
  if (!cart.isCommitted) queryUncommitted(cart)
  else if (!cart.items.length) cart.items = impliedItems(cart)
  return doubts
}
