// Sets of products, as arrays. Only a wording's own ever changes, by growing.
import type { Product } from "./catalogue"

/** So many products say too little to be worth following. */
const MOST_IN_TOPIC = 200
/** Up to this many are quicker to scan than to hash. */
const FEW = 16

const sets = new WeakMap<Product[], Set<Product>>()

function isOneOf(products: Product[], product: Product): boolean {
  if (products.length < FEW) return products.includes(product)
  if (sets.get(products)?.size !== products.length)
    sets.set(products, new Set(products))
  return sets.get(products)!.has(product)
}

export function shared(a: Product[], b: Product[]): Product[] {
  if (a === b) return a
  return a.length > b.length
    ? shared(b, a)
    : a.filter((each) => isOneOf(b, each))
}

export function overlap(a: Product[], b: Product[]): boolean {
  if (a.length > b.length) return overlap(b, a)
  for (const product of a) if (isOneOf(b, product)) return true
  return false
}

export function productsOf(groups: { products: Product[] }[]): Product[] {
  if (groups.length === 1) return groups[0]!.products
  const all = new Set<Product>()
  for (const { products } of groups) for (const each of products) all.add(each)
  return [...all]
}

/** Those of which something holds, unless that is none. */
export function prefer<Each>(
  all: Each[],
  holds: (each: Each) => unknown,
): Each[] {
  const preferred = all.filter(holds)
  return preferred.length && preferred.length < all.length ? preferred : all
}

/** The products with all their fellow variants. */
export function familiesOf(products: Product[]): Product[] {
  if (products.length > MOST_IN_TOPIC) return products
  const family = products[0]?.name
  if (family && products.every(({ name }) => name === family))
    return family.products
  return productsOf([...new Set(products.map(({ name }) => name))])
}

/** How many names they have, counting no further than any caller cares. */
export function familyCount(products: Product[]): number {
  const names = new Set<unknown>()
  for (const { name } of products) if (names.add(name).size > FEW) break
  return names.size
}
