import { setImmediate } from "node:timers/promises"
import { LRUCache } from "lru-cache"
import { Catalogue, type CatalogueEntry } from "../../chat/catalogue/catalogue"
import { db } from "../../lib/database/connection"
import { jsonList, select, sql } from "../../lib/database/sql"

type Index = { version: number; catalogue: Promise<Catalogue> }

/** Small enough that other requests are answered between two batches. */
const BATCH = 1000
/** Past so many changed products, a new index is as quick and holds nothing stale. */
const MOST_CHANGES = 5000
const CACHED_PRODUCTS = 120_000
/** What an index weighs besides its products, counted in products. */
const INDEX_WEIGHT = 300

const indexes = new LRUCache<string, Index>({ maxSize: CACHED_PRODUCTS })

/** How many products are on sale, and which of them changed after a version. */
async function changesSince(
  shopId: string,
  version: number,
): Promise<{ size: number; ids: string[] }> {
  const [changes] = await select<{ size: number; ids: string[] | null }>(
    db,
    sql`
      SELECT count(*)::int AS size, json_agg(id ORDER BY position)
        FILTER (WHERE catalogue_version > ${version}::int) AS ids
      FROM products WHERE shop_id = ${shopId}::uuid AND active`,
  )
  return { size: changes?.size ?? 0, ids: changes?.ids ?? [] }
}

async function readEntries(ids: string[]): Promise<CatalogueEntry[]> {
  if (!ids.length) return []
  const [row] = await select<{ entries: CatalogueEntry[] }>(
    db,
    sql`SELECT ${jsonList(sql`
      SELECT id, sku, name, variant, price_minor, aliases FROM products
      WHERE id = ANY(${`{${ids.join()}}`}::text::uuid[]) ORDER BY position`)} AS entries`,
  )
  return row?.entries ?? []
}

/** The database reads each batch while the one before it is being indexed. */
async function load(catalogue: Catalogue, ids: string[]): Promise<Catalogue> {
  let entries: CatalogueEntry[] = []
  for (let at = 0; at < ids.length + BATCH; at += BATCH) {
    const indexing = setImmediate(entries).then((each) => catalogue.put(each))
    ;[entries] = await Promise.all([
      readEntries(ids.slice(at, at + BATCH)),
      indexing,
    ])
  }
  return catalogue
}

async function build(shopId: string): Promise<Catalogue> {
  return load(new Catalogue(), (await changesSince(shopId, -1)).ids)
}

async function catchUp(shopId: string, stale: Index): Promise<Catalogue> {
  const catalogue = await stale.catalogue
  const { size, ids } = await changesSince(shopId, stale.version)
  if (ids.length > MOST_CHANGES) return build(shopId)
  await load(catalogue, ids)
  if (catalogue.size === size) return catalogue

  const onSale = new Set((await changesSince(shopId, -1)).ids)
  const gone = catalogue.ids().filter((id) => !onSale.has(id))
  if (gone.length > MOST_CHANGES) return build(shopId)
  for (const id of gone) catalogue.remove(id)
  return catalogue
}

/**
 * The shop's active products, indexed. `version` comes from the database with
 * each request, so a change made through any server is seen by all. A change
 * during indexing raises it too, and the next request catches up.
 */
export async function catalogueIndex(
  shopId: string,
  version: number,
): Promise<Catalogue> {
  const cached = indexes.get(shopId)
  if (cached && cached.version >= version) return cached.catalogue

  const index = {
    version,
    catalogue: cached ? catchUp(shopId, cached) : build(shopId),
  }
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

/** Indexes the catalogue as it is now, so that the next chat need not wait. */
export async function prepareCatalogue(shopId: string): Promise<void> {
  const { catalogue_version } = await db.shop.findUniqueOrThrow({
    where: { id: shopId },
    select: { catalogue_version: true },
  })
  await catalogueIndex(shopId, catalogue_version)
}
