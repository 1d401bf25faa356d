// A sum that no longer fits shows a change that was not understood.
import type { Bill } from "../../acts/act"
import type { Product } from "../../catalogue/catalogue"
import { type Cart, giveUp } from "../cart"
import { derived, isOpen, type Item, qtyIn } from "../item"
import { agrees, costOf, subtotalOf, subtotalsOf } from "./sums"

/** One item with another variant or count. A count of 0 takes it out. */
type Change = { item: Item; product: Product; qty: number }

const MOST_VARIANTS = 12

/** Each single change that would make the sum exact. */
export function changesToFit(
  cart: Cart,
  bill: Bill,
  subtotal: number,
): Change[] {
  const sums = [...subtotalsOf(bill, cart.minorPerUnit)]
  return cart.items
    .filter((item) => !isOpen(item))
    .flatMap((item) => {
      const own = item.products[0]!
      const had = qtyIn(item)
      return sums.flatMap((sum): Change[] => {
        const cost = sum - subtotal + costOf(own, item)
        const qty = cost / own.price_minor
        if (Number.isInteger(qty) && qty >= 0)
          return [{ item, product: own, qty }]
        return own.name.products
          .slice(0, MOST_VARIANTS)
          .filter(
            ({ price_minor }) =>
              price_minor * had === cost || price_minor === cost,
          )
          .map((product) => ({
            item,
            product,
            qty: cost / product.price_minor,
          }))
      })
    })
}

/** The shop summed these same goods before, so the customer has changed them since. */
export function followNewSum(cart: Cart, bill: Bill): void {
  const subtotal = subtotalOf(
    cart.items.filter(({ products, isShaky }) => products.length || !isShaky),
  )
  if (
    !subtotal ||
    subtotal !== cart.summed ||
    agrees(bill, subtotal, cart.minorPerUnit)
  )
    return
  const [only, another] = changesToFit(cart, bill, subtotal)
  if (!only || another) return
  const { item, product, qty } = only
  if (!qty) return giveUp(cart, [item])
  Object.assign(item, { products: [product], amount: derived(qty) })
  item.quotes.push(bill)
}
