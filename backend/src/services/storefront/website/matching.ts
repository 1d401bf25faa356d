// Finds the website's items among the products that the shop already has.
import { folded } from "../../catalogue/import/cells"
import { familyOf } from "../../catalogue/import/import-key"

export type Matchable = {
  id: string
  import_key: string | null
  sku: string
  name: string
  variant: string | null
}

/** An item that has neither is new. */
export type Match = { product_id?: string; candidates: string[] }

/** What two must have in common. Empty where it says nothing. */
type Likeness = (entry: Matchable) => string

const MOST_CANDIDATES = 5

const exportRow: Likeness = ({ import_key }) => import_key ?? ""
const exportId: Likeness = ({ import_key }) => familyOf(import_key)
const code: Likeness = ({ sku }) => folded(sku)
const title: Likeness = ({ name }) => folded(name)

/** The same for "Tee" in "Red / M" and for "Tee - M, Red". */
const label: Likeness = ({ name, variant }) =>
  folded(`${name} ${variant ?? ""}`)
    .split(/[\s/,()–-]+/)
    .filter(Boolean)
    .sort()
    .join(" ")

function both(a: Likeness, b: Likeness): Likeness {
  return (entry) => a(entry) && b(entry) && `${a(entry)}\n${b(entry)}`
}

const exactLabel: Likeness = (entry) =>
  entry.name && `${title(entry)}\n${folded(entry.variant ?? "")}`

/** Surest first. A code alone is not among them: shops reuse their codes. */
const PROOFS = [
  exportRow,
  both(code, exactLabel),
  both(code, label),
  both(exportId, label),
  exactLabel,
]
const HINTS = [exportId, code, label]

function grouped(
  entries: Iterable<Matchable>,
  likeness: Likeness,
): Map<string, Matchable[]> {
  const groups = new Map<string, Matchable[]>()
  for (const entry of entries) {
    const key = likeness(entry)
    const group = groups.get(key) ?? []
    if (key && group.length < MOST_CANDIDATES)
      groups.set(key, [...group, entry])
  }
  return groups
}

/** Pairs only what is found once on either side. The owner settles the rest. */
export function matchItems(
  items: Matchable[],
  products: Matchable[],
): Map<string, Match> {
  const matches = new Map<string, Match>()
  const [unmatched, free] = [new Set(items), new Set(products)]
  for (const proof of PROOFS) {
    if (free.size === 0) return matches
    const alike = grouped(free, proof)
    for (const [key, [item, otherItem]] of grouped(unmatched, proof)) {
      const [product, otherProduct] = alike.get(key) ?? []
      if (!item || !product || otherItem || otherProduct) continue
      const otherCode = item.sku && product.sku && code(item) !== code(product)
      if (otherCode && proof === exactLabel) continue
      matches.set(item.id, { product_id: product.id, candidates: [] })
      unmatched.delete(item)
      free.delete(product)
    }
  }
  const hints = HINTS.map((hint) => ({ hint, alike: grouped(free, hint) }))
  for (const item of unmatched) {
    const alike = hints.flatMap(
      ({ hint, alike }) => alike.get(hint(item)) ?? [],
    )
    const ids = new Set(alike.map(({ id }) => id))
    matches.set(item.id, { candidates: [...ids].slice(0, MOST_CANDIDATES) })
  }
  return matches
}
