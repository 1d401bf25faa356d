import { LRUCache } from "lru-cache"
import {
  type Catalogue,
  CatalogueBuilder,
  type CatalogueEntry,
} from "../chat/goods/catalogue"
import { db } from "../lib/database/connection"
import { allOf, select, sql } from "../lib/database/sql"

type Row = CatalogueEntry & { position: number }
type Index = { version: number; catalogue: Promise<Catalogue> }

/** Small enough that other requests are answered between two batches. */
const BATCH = 500
const CACHED_PRODUCTS = 120_000
/** What an index weighs besides its products, counted in products. */
const INDEX_WEIGHT = 300

const indexes = new LRUCache<string, Index>({ maxSize: CACHED_PRODUCTS })

function readBatch(shopId: string, after: Row | undefined): Promise<Row[]> {
  return select<Row>(
    db,
    sql`
      SELECT id, sku, name, variant, position FROM products
      WHERE ${allOf([
        sql`shop_id = ${shopId}::uuid AND active`,
        after && sql`(name, position) > (${after.name}, ${after.position})`,
      ])}
      ORDER BY name, position LIMIT ${BATCH}`,
  )
}

async function buildIndex(shopId: string): Promise<Catalogue> {
  const builder = new CatalogueBuilder()
  let rows: Row[] = []
  do {
    rows = await readBatch(shopId, rows.at(-1))
    for (const row of rows) builder.add(row)
  } while (rows.length === BATCH)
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
