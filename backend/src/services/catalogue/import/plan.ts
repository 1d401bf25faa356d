import type { Catalogue } from "./catalogue"
import { sourceOf } from "./import-key"
import type { Listing } from "./listing"
import { lostZeros, matchProducts } from "./matching"
import { type Remark, skipReasons } from "./reasons"

/** All that an import may write to a product that exists. Stock is not here. */
export type ProductDetails = {
  import_key: string | null
  sku: string
  name: string
  variant: string | null
  price_minor: number
  image_url: string | null
  active: boolean
}
export type StoredProduct = ProductDetails & { id: string }
/** Only the details that differ. */
export type ProductChange = Partial<ProductDetails> & { id: string }
export type FreshProduct = ProductDetails & { opening_stock: number }

export type Plan = {
  created: FreshProduct[]
  updated: ProductChange[]
  unchanged: number
  /** Those of the unchanged that get a new import key. */
  rekeyed: ProductChange[]
  skipped: Remark[]
  warnings: Remark[]
  without_stock: number
}

/** A sheet's key says no more than the product does, unlike a platform's. */
function keyAfter(listing: Listing, stored: StoredProduct): string | null {
  const fromPlatform = (sourceOf(stored.import_key) ?? "sheet") !== "sheet"
  return fromPlatform && sourceOf(listing.import_key) === "sheet"
    ? stored.import_key
    : listing.import_key
}

function merged(listing: Listing, stored: StoredProduct): ProductDetails {
  const keepsSku = !listing.sku || lostZeros(listing.sku, stored.sku)
  const uploaded = stored.image_url?.startsWith("/")
  return {
    import_key: keyAfter(listing, stored),
    sku: keepsSku ? stored.sku : listing.sku,
    name: listing.name || stored.name,
    variant: listing.variant === undefined ? stored.variant : listing.variant,
    price_minor: listing.price_minor,
    image_url: (!uploaded && listing.image_url) || stored.image_url,
    active: listing.active ?? stored.active,
  }
}

function addUpdate(plan: Plan, listing: Listing, stored: StoredProduct): void {
  const differing = Object.entries(merged(listing, stored)).filter(
    ([field, value]) => value !== stored[field as keyof ProductDetails],
  )
  const change = { id: stored.id, ...Object.fromEntries(differing) }
  if (differing.some(([field]) => field !== "import_key")) {
    plan.updated.push(change)
    return
  }
  plan.unchanged += 1
  if (differing.length) plan.rekeyed.push(change)
}

/** Decides what a file does to a shop's products, and changes nothing. */
export function planImport(
  catalogue: Catalogue,
  products: StoredProduct[],
  openingStock: number,
): Plan {
  const plan: Plan = {
    created: [],
    updated: [],
    unchanged: 0,
    rekeyed: [],
    skipped: [...catalogue.skipped],
    warnings: [...catalogue.warnings],
    without_stock: 0,
  }
  const matches = matchProducts(catalogue.listings, products)
  for (const listing of catalogue.listings) {
    const { row, stock } = listing
    const match = matches.get(listing)
    if (match === "unclear") {
      plan.skipped.push({ row, reason: skipReasons.unclearMatch })
      continue
    }
    if (match) addUpdate(plan, listing, match)
    else if (!listing.name || "problem" in stock) {
      const reason = "problem" in stock ? stock.problem : skipReasons.noName
      plan.skipped.push({ row, reason })
      continue
    } else {
      if (stock.count === null) plan.without_stock += 1
      if (stock.warning) plan.warnings.push({ row, reason: stock.warning })
      plan.created.push({
        import_key: listing.import_key,
        sku: listing.sku,
        name: listing.name,
        variant: listing.variant ?? null,
        price_minor: listing.price_minor,
        image_url: listing.image_url ?? null,
        active: listing.active ?? true,
        opening_stock: stock.count ?? openingStock,
      })
    }
    for (const reason of listing.warnings) plan.warnings.push({ row, reason })
  }
  plan.skipped.sort((a, b) => a.row - b.row)
  return plan
}
