// The shop's account of the order settles what the customer's left open.
import type { Telling } from "../../acts/act"
import { LARGEST_BARE_COUNT } from "../../acts/tokens/numbers"
import { overlap, prefer, productsOf, shared } from "../../catalogue/products"
import { IDIOMS } from "../../words/phrases"
import { type Cart, isOrdered, itemsAmong } from "../cart"
import {
  areSiblings,
  isOpen,
  type Item,
  qtyIn,
  query,
  statesQty,
} from "../item"
import type { Found } from "../products/resolve"
import { costOf } from "./sums"

/** "ใช้ 2 ผืนพอดี", of goods that the customer has only named. */
function advisesCount(item: Item, { amount }: Found): boolean {
  return Boolean(item.isTentative && !item.amount.count && amount.count?.unit)
}

/** The shop counts and prices goods that were ordered by the crate, or with no count. */
function pricesCount(cart: Cart, item: Item, echo: Found): boolean {
  const isUncounted =
    !statesQty(item) ||
    (IDIOMS.crate.test(item.unit ?? "") &&
      item.unit !== echo.amount.count?.unit)
  return (
    isUncounted &&
    costOf(echo.products[0], echo) === (echo.price ?? 0) * cart.minorPerUnit
  )
}

/** The echoes that are this item, or its breakdown, and that agree with its count. */
function echoesOf(cart: Cart, item: Item, echoes: Found[]): Found[] {
  const own = echoes.filter(
    ({ products }) =>
      overlap(products, item.products) &&
      (!isOpen(item) || itemsAmong(cart, products).every(isOpen)),
  )
  const [echo, another] = own
  if (!echo) return []
  if (!own.every(statesQty))
    return another || echo.isElliptic || item.isTentative ? [] : own
  const sum = own.reduce((all, each) => all + qtyIn(each), 0)
  const agrees = sum === qtyIn({ products: echo.products, amount: item.amount })
  const holds = another
    ? agrees && isOpen(item)
    : agrees ||
      (echo.isElliptic
        ? advisesCount(item, echo)
        : item.isUnsure || pricesCount(cart, item, echo))
  return holds ? own : []
}

function settledBy(item: Item, echo: Found): Item {
  const isCounted = statesQty(echo)
  return {
    ...item,
    products: shared(item.products, echo.products),
    amount: isCounted ? echo.amount : item.amount,
    isUnsure:
      (item.isUnsure && echo.isUnsure) ||
      (advisesCount(item, echo) && qtyIn(echo) !== 1),
    isShaky: item.isShaky && !isCounted,
    quotes:
      isOpen(item) || item.isUnsure
        ? [...item.quotes, echo.quote]
        : item.quotes,
  }
}

/** Goods that the customer showed in a photo or called otherwise are those that the shop names. */
function nameUnknown(cart: Cart, echoes: Found[]): void {
  const echoed = productsOf(echoes)
  const unknown = cart.items.filter(
    ({ products, isUnsure }) => isUnsure && !overlap(products, echoed),
  )
  const extra = echoes.filter(
    (each) =>
      unknown.length &&
      !each.isElliptic &&
      !each.isUnsure &&
      !isOrdered(cart, each.products),
  )
  const isOneToOne = unknown.length === extra.length
  for (const item of unknown) {
    const isOnlyFit = isOneToOne && !item.products.length
    const isAlike = (echo: Found): boolean =>
      statesQty(echo) && statesQty(item)
        ? qtyIn(echo) ===
          qtyIn({ products: echo.products, amount: item.amount })
        : isOnlyFit
    const echo = extra.find(isAlike) ?? (isOnlyFit ? extra[0] : undefined)
    if (!echo) continue
    extra.splice(extra.indexOf(echo), 1)
    Object.assign(item, {
      products: echo.products,
      isUnsure: !isAlike(echo),
      amount: statesQty(echo) ? echo.amount : item.amount,
    })
    item.quotes.push(echo.quote)
  }
}

/** The shop counts out another variant than the one that was just inferred. */
function queryOtherVariants(cart: Cart, echoes: Found[]): void {
  const echoed = productsOf(echoes)
  const unechoed = cart.items.filter(
    (item) =>
      item.isInferred &&
      item.turn === cart.turn - 1 &&
      !overlap(item.products, echoed),
  )
  for (const item of unechoed) {
    const rival = echoes.find(
      (echo) =>
        echo.amount.count &&
        areSiblings(echo, item) &&
        qtyIn(echo) === qtyIn(item) &&
        !isOrdered(cart, echo.products),
    )
    if (!rival) continue
    item.products = productsOf([rival, item])
    query([item], rival.quote)
  }
}

/** An entry is of the variant that was ordered, and its price may say how many. */
function asEntry(cart: Cart, echo: Found): Found {
  const products = prefer(echo.products, (each) => isOrdered(cart, [each]))
  const [item] = itemsAmong(cart, products)
  const isItsCost =
    item &&
    !statesQty(echo) &&
    costOf(item.products[0], item) === (echo.price ?? 0) * cart.minorPerUnit
  return { ...echo, products, amount: isItsCost ? item.amount : echo.amount }
}

export function hearEcho(
  cart: Cart,
  topics: Found[],
  { sells, isBilled }: Telling,
): void {
  const echoes = sells ? topics.filter(statesQty) : topics
  for (const item of itemsAmong(cart, productsOf(echoes))) {
    const parts = echoesOf(cart, item, echoes).map((echo) =>
      settledBy(item, echo),
    )
    if (parts.length) cart.items.splice(cart.items.indexOf(item), 1, ...parts)
  }
  nameUnknown(cart, echoes)
  if (!sells) queryOtherVariants(cart, echoes)

  const isItemised = isBilled || topics.some(statesQty)
  const isEntry = (topic: Found): boolean => {
    if (!topic.isElliptic)
      return statesQty(topic) || (isItemised && topic.price !== undefined)
    // "2 ชิ้น 368" counts all the goods, and not those in focus.
    return (
      statesQty(topic) &&
      !isOpen(topic) &&
      (topics.length > 1 || cart.items.length < 2)
    )
  }
  const entries = topics
    .filter(isEntry)
    .filter((entry) => !entry.isUnsure || qtyIn(entry) <= LARGEST_BARE_COUNT)
    .map((entry) => asEntry(cart, entry))
  if (entries.length)
    cart.recap = { topics: entries, turn: cart.turn, history: cart.history }
}
