// Every line that the customer may want, each with the evidence on it.
import type { Product } from "../catalogue/catalogue"
import { prefer, productsOf } from "../catalogue/products"
import { isOpen } from "../order/item"
import type { ShopFacts } from "../shop"
import { Arithmetic, costOfAll } from "./arithmetic"
import { countsOf } from "./counts"
import { type Evidence, isSpecific, mayBe } from "./evidence"
import { under } from "./model"
import { type Dossier, productFeatures } from "./product-features"

export type Candidate = Dossier & {
  qty: number
  /** The evidence on the product, which its other counts share, and on this count. */
  features: [string[], string[]]
}

/** All that there is to weigh. */
export type Field = {
  evidence: Evidence
  arithmetic: Arithmetic
  /** For each product, its rival counts. */
  candidates: Candidate[][]
}

const MOST_UNORDERED = 24

/** Goods that are or were ordered, that either side spoke of, or that are siblings of a line. */
function productsIn({ cart, sightings, once }: Evidence): Product[] {
  const ordered = productsOf(cart.items.filter((item) => !isOpen(item)))
  const latest = sightings.toReversed()
  const others = [
    ...cart.items,
    ...latest,
    ...once,
    ...cart.focus,
    ...latest.map(({ mention }) => mention),
    ...ordered.map(({ name }) => name),
  ].filter(isSpecific)
  return [
    ...new Set([...ordered, ...productsOf(others).slice(0, MOST_UNORDERED)]),
  ]
}

function dossierOn(product: Product, { cart, sightings }: Evidence): Dossier {
  const items = cart.items.filter((each) => mayBe(each, product))
  const exact = prefer(items, (each) => !isOpen(each))
  return {
    product,
    item: prefer(exact, (each) => !each.isUnsure)[0],
    sightings: sightings.filter((each) => mayBe(each, product)),
  }
}

/** Evidence counts in general, and once more given what the reducer concluded. */
function given({ item }: Dossier, features: string[]): string[] {
  const standing = item && (isOpen(item) ? "open:" : "held:")
  const distinct = [...new Set(features)]
  return [...distinct, ...under(standing ?? "out:", distinct)]
}

export function fieldOf(evidence: Evidence, shop: ShopFacts): Field {
  const products = productsIn(evidence)
  const arithmetic = new Arithmetic(evidence, shop, products)
  const asHeld = arithmetic.grade(costOfAll(evidence.cart.items))
  const candidates = products.map((product) => {
    const dossier = dossierOn(product, evidence)
    const shared = given(dossier, [
      ...productFeatures(dossier, evidence),
      ...under("price in", arithmetic.sidesStating(product.price_minor)),
      `sum as held ${asHeld}`,
    ])
    const counts = countsOf(dossier, evidence, arithmetic)
    return Array.from(counts, ([qty, sources]): Candidate => {
      const cost =
        qty > 1 ? arithmetic.sidesStating(qty * product.price_minor) : []
      const own = given(dossier, [
        ...under("count", sources),
        ...under("count only", sources.length === 1 ? sources : []),
        ...under("cost in", cost),
      ])
      return { ...dossier, qty, features: [shared, own] }
    })
  })
  return { evidence, arithmetic, candidates }
}
