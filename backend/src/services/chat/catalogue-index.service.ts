import { LRUCache } from "lru-cache"
import {
  type Catalogue,
  CatalogueBuilder,
  type CatalogueEntry,
} from "../../chat/goods/catalogue"
import { db } from "../../lib/database/connection"
import { select, sql } from "../../lib/database/sql"

type Index = { version: number; catalogue: Promise<Catalogue> }

/** Small enough that other requests are answered between two batches. */
const BATCH = 500
const CACHED_PRODUCTS = 120_000
/** What an index weighs besides its products, counted in products. */
const INDEX_WEIGHT = 300

const indexes = new LRUCache<string, Index>({ maxSize: CACHED_PRODUCTS })

/**
 * Reads by id, since paging by name sorts the whole table for every page until
 * the database has analysed a fresh import.
 */
async function buildIndex(shopId: string): Promise<Catalogue> {
  const batches = await select<{ ids: string }>(
    db,
    sql`
      SELECT array_agg(id)::text AS ids FROM (
        SELECT id, row_number() OVER (ORDER BY position) / ${BATCH}::int AS batch
        FROM products WHERE shop_id = ${shopId}::uuid AND active
      ) numbered
      GROUP BY batch ORDER BY batch`,
  )
  const builder = new CatalogueBuilder()
  for (const { ids } of batches) {
    const entries = await select<CatalogueEntry>(
      db,
      sql`SELECT id, sku, name, variant FROM products
          WHERE id = ANY(${ids}::text::uuid[]) ORDER BY position`,
    )
    for (const entry of entries) builder.add(entry)
  }
  return builder.build()
}

/**
 * The shop's active products, indexed. `version` comes from the database with
 * each request, so a change made through any server is seen by all. A change
 * during indexing raises it too, and the next request indexes again.
 */
export async function catalogueIndex(
  shopId: string,
  version: number,
): Promise<Catalogue> {
  const cached = indexes.get(shopId)
  if (cached && cached.version >= version) return cached.catalogue

  const index = { version, catalogue: buildIndex(shopId) }
  indexes.set(shopId, index, { size: INDEX_WEIGHT })
  try {
    const catalogue = await index.catalogue
    const size = Math.min(catalogue.size + INDEX_WEIGHT, CACHED_PRODUCTS)
    // The cache weighs a value again only when it is another object.
    if (indexes.peek(shopId) === index)
      indexes.set(shopId, { ...index }, { size })
    return catalogue
  } catch (error) {
    if (indexes.peek(shopId) === index) indexes.delete(shopId)
    throw error
  }
}
