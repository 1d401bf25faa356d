import { folded } from "./cells"
import { familyOf, sourceOf } from "./import-key"

/** What a row of a file and a stored product are compared by. */
export type Identifiable = {
  import_key: string | null
  sku: string
  name: string
  variant?: string | null
}

type Rule = {
  /** What the two must have in common. Empty where the rule says nothing. */
  key: (item: Identifiable) => string
  allows?: (row: Identifiable, product: Identifiable) => boolean
}

function joined(...parts: string[]): string {
  return parts.every(Boolean) ? folded(parts.join("\n")) : ""
}

function label({ name, variant }: Identifiable): string {
  return name && `${name}\n${variant ?? ""}`
}

/** The platform that both came from, which knows them as two products. */
function sharedPlatform(a: Identifiable, b: Identifiable): string | undefined {
  const source = sourceOf(a.import_key)
  return source !== "sheet" && source === sourceOf(b.import_key)
    ? source
    : undefined
}

/** Opening a CSV in a spreadsheet and saving it turns 00123 into 123. */
export function lostZeros(written: string, stored: string): boolean {
  return /^0\d+$/.test(stored) && written === stored.replace(/^0+/, "")
}

/** Letters and digits alone, and a variant's options in any order. */
function essence(text: string): string {
  return folded(text)
    .split(/[/,]/)
    .map((part) => part.replace(/[^\p{L}\p{M}\p{N}]/gu, ""))
    .sort()
    .join("")
}

/** Whether a row calls a product something else. A first variant only adds to it. */
export function isRenamed(row: Identifiable, product: Identifiable): boolean {
  const differs = (written: string, stored: string): boolean =>
    written !== stored && essence(written) !== essence(stored)
  if (row.name && differs(row.name, product.name)) return true
  if (row.variant === undefined || !product.variant) return false
  return differs(row.variant ?? "", product.variant)
}

const bySku: Required<Rule> = {
  key: ({ sku }) => joined(sku),
  // Shopify lets different products share a SKU.
  allows: (row, product) => sharedPlatform(row, product) !== "shopify",
}

const byName: Required<Rule> = {
  key: (item) => joined(label(item)),
  allows: (row, product) =>
    !sharedPlatform(row, product) &&
    (!row.sku || !product.sku || lostZeros(row.sku, product.sku)),
}

/** Surest first. Each pairs only what it finds once on either side. */
const RULES: Rule[] = [
  { key: ({ import_key }) => import_key ?? "" },
  { key: (item) => joined(item.sku, label(item)) },
  { key: (item) => joined(familyOf(item.import_key), item.sku) },
  { key: (item) => joined(familyOf(item.import_key), label(item)) },
  { ...bySku, key: ({ sku, variant }) => joined(sku, variant ?? "") },
  bySku,
  byName,
]

/** Each key's one item, or null for several. With `among`, only its keys. */
function singles<Item extends Identifiable>(
  items: Item[],
  { key }: Rule,
  among?: Map<string, unknown>,
): Map<string, Item | null> {
  const found = new Map<string, Item | null>()
  for (const item of among?.size === 0 ? [] : items) {
    const value = key(item)
    if (!value || among?.has(value) === false) continue
    found.set(value, found.has(value) ? null : item)
  }
  return found
}

/** Bounds the work when thousands of products share one SKU or name. */
const MOST_LOOKALIKES = 100

function grouped<Item extends Identifiable>(
  items: Iterable<Item>,
  { key }: Rule,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>()
  for (const item of items) {
    const value = key(item)
    const group = groups.get(value)
    if (!group) groups.set(value, [item])
    else if (group.length < MOST_LOOKALIKES) group.push(item)
  }
  groups.delete("")
  return groups
}

function variantsAgree(a: Identifiable, b: Identifiable): boolean {
  return !a.variant || !b.variant || folded(a.variant) === folded(b.variant)
}

/**
 * Finds the stored product of each row. A row is "unclear" when it could be a
 * product that no row took, and is absent from the answer when it is new.
 */
export function matchProducts<
  Row extends Identifiable,
  Product extends Identifiable,
>(rows: Row[], products: Product[]): Map<Row, Product | "unclear"> {
  const matches = new Map<Row, Product | "unclear">()
  const free = new Set(products)
  for (const rule of RULES) {
    if (!free.size || matches.size === rows.length) return matches
    const stored = singles(products, rule)
    for (const [key, row] of singles(rows, rule, stored)) {
      const product = stored.get(key)
      if (!row || !product || matches.has(row) || !free.has(product)) continue
      if (rule.allows?.(row, product) === false) continue
      matches.set(row, product)
      free.delete(product)
    }
  }
  for (const rule of [bySku, byName]) {
    const left = grouped(free, rule)
    for (const row of rows.filter((row) => !matches.has(row))) {
      const couldBe = left
        .get(rule.key(row))
        ?.some((other) => rule.allows(row, other) && variantsAgree(row, other))
      if (couldBe) matches.set(row, "unclear")
    }
  }
  return matches
}
