import { limits } from "@chat-orders/common/rules/limits"
import { onShelf, type ShelfCounters } from "@chat-orders/common/rules/shelf"
import { availableStock } from "@chat-orders/common/rules/stock"
import {
  distinctAliases,
  websiteFields,
} from "@chat-orders/common/schemas/product"
import type {
  ImportOptions,
  ImportValues,
} from "@chat-orders/common/schemas/product-import"
import type { Wording } from "@chat-orders/common/words/language"
import type { Catalogue } from "./catalogue"
import type { Mapping } from "./columns/mapping"
import { isNumeric } from "./columns/values"
import { sourceOf } from "./import-key"
import { isRenamed, lostZeros, matchProducts } from "./matching"
import {
  columnQuestion,
  labelOf,
  type Question,
  renameQuestion,
} from "./questions"
import { type Remark, skipReasons, warningReasons } from "./reasons"
import { noHeader } from "./refusals"
import type { Listing } from "./rows/listing"

/** All that an import may write to a product, apart from its stock. */
export type ProductDetails = Omit<ImportValues, "stock"> & {
  import_key: string | null
  /** Inactive because a file said so. No file brings back any other. */
  unpublished: boolean
}
export type StoredProduct = ProductDetails &
  ShelfCounters & { id: string; linked: boolean }
export type FreshProduct = ProductDetails & {
  row: number
  stock: number | null
}

export type Update = {
  row: number
  stored: StoredProduct
  /** Only the details that differ. */
  changes: Partial<ProductDetails>
  /** What a stock count adds to the shelf. */
  delta: number
}

export type Plan = {
  created: FreshProduct[]
  updated: Update[]
  unchanged: number
  /** Those of the unchanged that get a new import key. */
  rekeyed: Update[]
  /** The ids of products whose import key goes to a new one. */
  unkeyed: string[]
  /** Rows left out since their count is less than orders need. */
  short: { row: number; stored: StoredProduct }[]
  skipped: Remark[]
  warnings: Remark[]
  questions: Question[]
  without_stock: number
  other_counts: number
}

export type PlanOptions = Pick<
  ImportOptions,
  "opening_stock" | "rename" | "set_stock"
>

/** A sheet's key says no more than the product does, unlike a platform's. */
function keyAfter(listing: Listing, stored: StoredProduct): string | null {
  const fromPlatform = (sourceOf(stored.import_key) ?? "sheet") !== "sheet"
  return fromPlatform && sourceOf(listing.import_key) === "sheet"
    ? stored.import_key
    : listing.import_key
}

/** The details that a row would change. What it cannot change is a warning. */
function changesBy(
  listing: Listing,
  stored: StoredProduct,
  keepsName: boolean,
): Update["changes"] {
  const changes: Update["changes"] = {}
  const set = <Field extends keyof ProductDetails>(
    field: Field,
    value: ProductDetails[Field] | undefined,
  ): void => {
    if (value !== undefined && value !== stored[field]) changes[field] = value
  }
  set("import_key", keyAfter(listing, stored))
  set("price_minor", listing.price_minor)
  if (listing.sku && !lostZeros(listing.sku, stored.sku))
    set("sku", listing.sku)
  if (!keepsName) {
    set("name", listing.name || undefined)
    set("variant", listing.variant)
  }
  // A picture that was uploaded in the app stays.
  if (!stored.image_url?.startsWith("/")) set("image_url", listing.image_url)
  if (stored.linked) {
    if (websiteFields.some((field) => field in changes))
      listing.warnings.push(warningReasons.linked)
    for (const field of [...websiteFields, "import_key"] as const)
      delete changes[field]
  }

  if (stored.active || stored.unpublished) set("active", listing.active)
  else if (listing.active) listing.warnings.push(warningReasons.withdrawn)
  if (changes.active !== undefined) changes.unpublished = !changes.active

  if (listing.aliases) {
    const aliases = distinctAliases([
      ...stored.aliases,
      ...listing.aliases,
    ]).slice(0, limits.productAliases)
    if (aliases.length > stored.aliases.length) changes.aliases = aliases
  }
  return changes
}

class Planner {
  readonly plan: Plan
  readonly renamed: [StoredProduct, Listing][] = []

  constructor(
    { skipped, warnings, questions }: Catalogue,
    private readonly options: PlanOptions,
  ) {
    this.plan = {
      created: [],
      updated: [],
      unchanged: 0,
      rekeyed: [],
      unkeyed: [],
      short: [],
      skipped: [...skipped],
      warnings: [...warnings],
      questions: [...questions],
      without_stock: 0,
      other_counts: 0,
    }
  }

  skip({ row }: Listing, reason: Wording): void {
    this.plan.skipped.push({ row, reason })
  }

  create(listing: Listing): void {
    const {
      row,
      import_key,
      sku,
      name,
      price_minor,
      stock,
      active = true,
    } = listing
    if (!name) return this.skip(listing, skipReasons.unknownSku(sku))
    if (price_minor === undefined)
      return this.skip(listing, skipReasons.noPrice)
    if ("problem" in stock) return this.skip(listing, stock.problem)
    if (stock.count === null) this.plan.without_stock += 1
    this.plan.created.push({
      row,
      import_key,
      sku,
      name,
      variant: listing.variant ?? null,
      price_minor,
      image_url: listing.image_url ?? null,
      active,
      unpublished: !active,
      aliases: listing.aliases ?? [],
      stock: stock.count ?? this.options.opening_stock ?? null,
    })
    this.warn(listing, stock.warning)
  }

  update(listing: Listing, stored: StoredProduct): void {
    const { rename, set_stock } = this.options
    const { row, stock, import_key } = listing
    const renamed = isRenamed(listing, stored)
    if (renamed) {
      this.renamed.push([stored, listing])
      if (rename === "false")
        return this.skip(listing, skipReasons.otherName(labelOf(stored)))
      if (rename === "new") {
        // The row's key passes to its new product.
        if (import_key === stored.import_key) this.plan.unkeyed.push(stored.id)
        return this.create(listing)
      }
    }
    if (set_stock && "problem" in stock)
      return this.skip(listing, stock.problem)
    const { count = null, warning } = "problem" in stock ? {} : stock
    const difference = count === null ? 0 : count - onShelf(stored)
    if (difference !== 0) this.plan.other_counts += 1
    const delta = set_stock ? difference : 0
    if (availableStock(stored) + delta < 0)
      return void this.plan.short.push({ row, stored })

    const changes = changesBy(listing, stored, renamed && rename === "keep")
    const fields = Object.keys(changes)
    const update = { row, stored, changes, delta }
    if (delta !== 0 || fields.some((field) => field !== "import_key")) {
      this.plan.updated.push(update)
    } else {
      this.plan.unchanged += 1
      if (fields.length > 0) this.plan.rekeyed.push(update)
    }
    this.warn(listing, set_stock ? warning : undefined)
  }

  private warn({ row, warnings }: Listing, ofStock?: Wording): void {
    for (const reason of ofStock ? [ofStock, ...warnings] : warnings) {
      this.plan.warnings.push({ row, reason })
    }
  }
}

/**
 * A price list needs no names, and a count no prices. But where no row finds
 * its product, the file is of new ones, which need both.
 */
function missingColumns({ columns, spare, questions }: Mapping): Question[] {
  const given = new Set([
    ...columns.keys(),
    ...questions.map(({ field }) => field),
  ])
  if (given.has("variant_price") || columns.get("sale_price")?.some(isNumeric))
    given.add("price")
  const candidates = {
    name: [...spare, ...(columns.get("variant") ?? [])].filter(
      (column) => !isNumeric(column),
    ),
    price: spare.filter(isNumeric),
  }
  const missing = (["name", "price"] as const).filter(
    (field) => !given.has(field),
  )
  if (missing.every((field) => candidates[field].length > 0)) {
    return missing.map((field) => columnQuestion(field, candidates[field]))
  }
  if (given.has("sku") || given.has("name")) return []
  throw noHeader()
}

/** Decides what a file does to a shop's products, and changes nothing. */
export function planImport(
  catalogue: Catalogue,
  products: StoredProduct[],
  options: PlanOptions,
): Plan {
  const planner = new Planner(catalogue, options)
  const { plan, renamed } = planner
  const matches = matchProducts(catalogue.listings, products)
  for (const listing of catalogue.listings) {
    const match = matches.get(listing)
    if (match === "unclear") planner.skip(listing, skipReasons.unclearMatch)
    else if (match) planner.update(listing, match)
    else planner.create(listing)
  }
  if (matches.size === 0)
    plan.questions.unshift(...missingColumns(catalogue.mapping))
  if (renamed[0] && !options.rename) {
    plan.questions.push(renameQuestion(...renamed[0], renamed.length))
  }
  return plan
}
