// Tells staff where the shop's own recap or total disagrees with the reading.
import type { Doubt } from "@chat-orders/common/schemas/chat"
import { overlap, productsOf } from "../catalogue/products"
import type { ShopFacts } from "../shop"
import type { Verdict } from "../weigh/verdict"
import type { Cart } from "./cart"
import { isOpen, type Item, qtyIn } from "./item"
import type { Quoter } from "./outcome"
import { isWhole } from "./shop/recap"
import { agrees, subtotalOf } from "./shop/sums"

function recapDoubts(items: Item[], cart: Cart, quote: Quoter): Doubt[] {
  const { recap, bill, minorPerUnit } = cart
  if (!recap || !items.length) return []
  const recapped = productsOf(recap.topics)
  const omitted = (isWhole(recap, minorPerUnit) ? items : [])
    .filter(({ products }) => !overlap(products, recapped))
    .map((item) => ({
      ...item,
      quote: recap.bill!,
      theirs: 0,
      ours: qtyIn(item),
    }))
  const listed = (bill || recap.topics.length > 1 ? recap.topics : []).map(
    (entry) => {
      const item = items.find(({ products }) =>
        overlap(products, entry.products),
      )
      return { ...entry, theirs: qtyIn(entry), ours: item ? qtyIn(item) : 0 }
    },
  )
  return [...omitted, ...listed]
    .filter((each) => !isOpen(each) && each.theirs !== each.ours)
    .filter(({ theirs, ours }) => [theirs, ours].every(Number.isInteger))
    .map((each) => ({
      kind: "recap",
      ...quote(each.quote),
      product_id: each.products[0]!.id,
      recap_qty: each.theirs,
      read_qty: each.ours,
    }))
}

export function crossCheck(
  { lines, questions }: Verdict,
  cart: Cart,
  { deliveries, minorPerUnit }: ShopFacts,
  quote: Quoter,
): Doubt[] {
  const items = [...lines, ...questions].filter(({ products }) => products[0])
  const doubts = recapDoubts(items, cart, quote)
  const { bill } = cart
  const subtotal = subtotalOf(items)
  const fees = deliveries.map(({ fee_minor }) => fee_minor)
  if (!bill?.total || !subtotal) return doubts
  // Staff may yet dismiss the choices, so the lines alone may make the total too.
  const fits = [subtotal, subtotalOf(lines)].some(
    (each) => each && agrees(bill, each, minorPerUnit, fees),
  )
  if (fits) return doubts
  return doubts.concat({
    kind: "total",
    ...quote(bill),
    stated_minor: Math.round(bill.total * minorPerUnit),
    subtotal_minor: Math.round(subtotal),
  })
}
