// The shop's account of the order, once the customer has let it stand.
import { subtotalOf, subtotalsOf } from "./bill"
import {
  type Cart,
  drop,
  isOpen,
  type Item,
  itemsAmong,
  productsOf,
  shared,
} from "./cart"
import { qtyIn } from "./wishes"

/** Whether the recap's goods come to a sum that the shop states with them. */
function addsUp({ recap, recapBill, minorPerUnit }: Cart): boolean {
  const subtotal = subtotalOf(recap)
  if (!recapBill || !subtotal) return false
  return (
    subtotalsOf(recapBill, minorPerUnit).has(subtotal) ||
    recapBill.amounts.includes(subtotal / minorPerUnit)
  )
}

/** Whether the recap leaves nothing out. */
export function isWhole(cart: Cart): boolean {
  const { recap, recapBill, minorPerUnit } = cart
  if (!recapBill || !addsUp(cart)) return false
  return recapBill.total === undefined
    ? recap.length > 1
    : recapBill.total * minorPerUnit - subtotalOf(recap)! <=
        Math.max(
          recapBill.mayHoldFee ? 150 : 60,
          recapBill.fees.reduce((sum, fee) => sum + fee, 0),
        ) *
          minorPerUnit
}

/**
 * Settles what was open, which includes goods that were talked over again
 * before the recap. What the customer had only just said stands against it.
 */
export function letStand(cart: Cart): void {
  const { recap, recapTurn } = cart
  if (!cart.items.some((item) => !item.isTentative) || !addsUp(cart)) return
  const isLoose = (item: Item): boolean =>
    Boolean(item.isUnsure || item.isTentative || isOpen(item))
  const yields = (item: Item): boolean =>
    isLoose(item) ||
    (isWhole(cart) &&
      (item.turn < recapTurn - 1 ||
        Boolean(item.isInferred || item.isTouched) ||
        !item.amount.count))
  const omitted = isWhole(cart)
    ? cart.items.filter(
        (item) =>
          !shared(item.products, productsOf(recap)).length && yields(item),
      )
    : []
  drop(cart, omitted)
  const matched = new Set<Item>()
  for (const { products, amount, quote } of recap) {
    const own = itemsAmong(cart, products).filter((each) => !matched.has(each))
    const item = own.find((each) => !isLoose(each)) ?? own[0]
    if (own.filter((each) => !isLoose(each)).length > 1) continue
    if (item && yields(item)) {
      const isChanged =
        isLoose(item) || qtyIn(item) !== qtyIn({ products, amount })
      if (isChanged)
        Object.assign(item, {
          products: shared(item.products, products),
          amount,
          quotes: [...item.quotes, quote],
        })
      Object.assign(item, { isUnsure: false, isInferred: false })
    } else if (!item && isWhole(cart) && !itemsAmong(cart, products).length) {
      const wasSpokenOf = cart.beforeRecap.some(
        (each) => shared(each, products).length > 0,
      )
      if (wasSpokenOf || omitted.length)
        cart.items.push({ products, amount, quotes: [quote], turn: recapTurn })
    }
    if (item) matched.add(item)
    if (item && isWhole(cart) && products.length === 1)
      drop(
        cart,
        own.filter(
          (each) =>
            each !== item &&
            isLoose(each) &&
            !recap.some(
              (other) =>
                other.products !== products &&
                shared(other.products, each.products).length > 0,
            ),
        ),
      )
  }
}
