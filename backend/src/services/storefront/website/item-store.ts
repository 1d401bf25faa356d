// Writes the website's items, and through them the products that they are.
import type { Tx } from "../../../lib/database/connection"
import { asRowsOf } from "../../../lib/database/rows"
import { select, type Sql, sql } from "../../../lib/database/sql"
import { inBatches } from "../../catalogue/import-writes"
import { insertWithStock } from "../../stock/stock.service"
import { startCounting, withFirstCount } from "./counts"
import { importKeyOf, isLinkedItem, type Item, type LinkedItem } from "./item"

/** A transaction that has the catalogue to itself. */
export type Turn = { tx: Tx; shopId: string; version: number }

function asTable(items: Item[]): Sql {
  return asRowsOf("website_items", items)
}

export function storedItems(
  { tx, shopId }: Turn,
  ids: string[],
): Promise<Item[]> {
  return select(
    tx,
    sql`SELECT * FROM website_items
        WHERE shop_id = ${shopId}::uuid AND id = ANY(${ids}::text[])`,
  )
}

/**
 * Saves these items with new products. Each gets the importer's key, unless
 * another has it, so that a later export of the site finds it.
 */
export async function addProducts(
  { tx, shopId, version }: Turn,
  items: LinkedItem[],
): Promise<void> {
  for (const batch of inBatches(items)) {
    const keys = batch.map(importKeyOf)
    await insertWithStock(
      tx,
      sql`id, shop_id, sku, name, variant, price_minor, image_url,
        catalogue_version, import_key`,
      sql`
        SELECT product_id AS id, shop_id, sku, name, variant, price_minor, image_url,
          ${version}::int AS catalogue_version, coalesce(stock, 0) AS opening_stock,
          CASE WHEN unnest <> ALL(ARRAY(
            SELECT import_key FROM products
            WHERE shop_id = ${shopId}::uuid AND import_key = ANY(${keys}::text[])
          )) THEN unnest END AS import_key
        FROM ROWS FROM (${asTable(batch)}, unnest(${keys}::text[])) item`,
      {},
    )
    await upsert(
      tx,
      batch.map((item) => withFirstCount(item)),
    )
  }
}

/**
 * What the site leaves blank stays as it is, but for a picture of its own. A
 * product that was imported as a draft goes on sale once the site publishes it.
 */
async function copyDetails(
  { tx, version }: Turn,
  items: LinkedItem[],
): Promise<void> {
  const ids = items.map(({ product_id }) => product_id)
  await select(
    tx,
    sql`SELECT FROM products WHERE id = ANY(${ids}::uuid[])
        ORDER BY id FOR NO KEY UPDATE`,
  )
  const theirs = sql`(
    coalesce(nullif(i.sku, ''), p.sku), coalesce(nullif(i.name, ''), p.name),
    i.variant, coalesce(i.price_minor, p.price_minor),
    coalesce(i.image_url, substring(p.image_url FROM '^/images/.*')),
    p.active OR (p.unpublished AND i.published), p.unpublished AND NOT i.published)`
  await tx.$executeRaw`
    UPDATE products p SET updated_at = now(), catalogue_version = ${version},
      (sku, name, variant, price_minor, image_url, active, unpublished) = ${theirs}
    FROM ${asTable(items)} i
    WHERE p.id = i.product_id AND p.id = ANY(${ids}::uuid[])
      AND (p.sku, p.name, p.variant, p.price_minor, p.image_url, p.active, p.unpublished)
        IS DISTINCT FROM ${theirs}`
}

async function upsert(tx: Tx, items: Item[]): Promise<void> {
  await tx.$executeRaw`
    INSERT INTO website_items SELECT * FROM ${asTable(items)}
    ON CONFLICT (shop_id, id) DO UPDATE SET
      sku = excluded.sku, name = excluded.name, variant = excluded.variant,
      price_minor = excluded.price_minor, image_url = excluded.image_url,
      stock = excluded.stock, state = excluded.state, problem = excluded.problem,
      candidates = excluded.candidates, product_id = excluded.product_id,
      counted_at = excluded.counted_at`
}

/** A linked item also hands its details to its product, and starts its count. */
export async function saveItems(turn: Turn, items: Item[]): Promise<void> {
  const { tx } = turn
  for (const batch of inBatches(items.filter((item) => !isLinkedItem(item)))) {
    await upsert(tx, batch)
  }
  // Products are locked in id order, from one batch to the next too.
  const linked = items
    .filter(isLinkedItem)
    .sort((a, b) => (a.product_id < b.product_id ? -1 : 1))
  for (const batch of inBatches(linked)) {
    await copyDetails(turn, batch)
    await upsert(tx, await startCounting(tx, batch))
  }
}
