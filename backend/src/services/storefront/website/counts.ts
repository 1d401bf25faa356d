// Which of the website's items we count, and what it should show for them.
import { obtainable, type StockCounters } from "@chat-orders/common/rules/stock"
import type { UnitsByItem } from "@chat-orders/common/schemas/website"
import { announce } from "../../../lib/changes"
import { db, type Tx } from "../../../lib/database/connection"
import { allOf, select, sql } from "../../../lib/database/sql"
import { asChanges, moveStock } from "../../stock/stock.service"
import type { LinkedItem } from "./item"

type Counters = StockCounters & { id: string; active: boolean }

/** For these items, or for all. */
export async function stockToShow(
  shopId: string,
  ids?: string[],
): Promise<UnitsByItem> {
  // As one JSON value, which the driver passes on faster than a whole catalogue's rows.
  const [all] = await select<{
    rows: [string, number, number, boolean][] | null
  }>(
    db,
    sql`
      SELECT json_agg(json_build_array(i.id, stock_on_hand, stock_reserved, active)) AS rows
      FROM website_items i JOIN products p ON p.id = i.product_id
      WHERE ${allOf([
        sql`i.shop_id = ${shopId}::uuid`,
        sql`state = 'linked' AND counted_at IS NOT NULL`,
        ids && sql`i.id = ANY(${ids}::text[])`,
      ])}`,
  )
  return Object.fromEntries(
    (all?.rows ?? []).map(([id, stock_on_hand, stock_reserved, active]) => [
      id,
      obtainable({ stock_on_hand, stock_reserved, active }),
    ]),
  )
}

/**
 * Our count stands where we have one, and the site's opens the ledger where we
 * have none. With neither, the site goes on selling the item without a limit.
 */
export function withFirstCount(item: LinkedItem, ours?: number): LinkedItem {
  const counts = new Set([ours, item.stock].filter(Number.isInteger))
  if (counts.size === 0) return { ...item, problem: "uncounted" }
  const problem = counts.size > 1 ? "count_differs" : null
  return { ...item, problem, counted_at: new Date() }
}

/** The products must be locked. Returns the items as they now are. */
export async function startCounting(
  tx: Tx,
  items: LinkedItem[],
): Promise<LinkedItem[]> {
  const ids = items.flatMap((item) => (item.counted_at ? [] : item.product_id))
  if (ids.length === 0) return items
  const rows = await select<Counters>(
    tx,
    sql`SELECT id, stock_on_hand, stock_reserved, active FROM products p
        WHERE id = ANY(${ids}::uuid[])
          AND EXISTS (SELECT FROM stock_movements WHERE product_id = p.id)`,
  )
  const counts = new Map(rows.map((row) => [row.id, obtainable(row)]))
  const openings = items.flatMap(({ product_id, stock, counted_at }) =>
    counted_at || !stock || counts.has(product_id)
      ? []
      : { product_id, qty: stock },
  )
  await moveStock(tx, asChanges("open", openings), {})
  return items.map((item) =>
    item.counted_at ? item : withFirstCount(item, counts.get(item.product_id)),
  )
}

/** Clears the problems that the owner has since solved by counting the shelf. */
export async function noticeCounts(shopId: string): Promise<void> {
  const solved = await select(
    db,
    sql`
      UPDATE website_items SET problem = NULL,
        counted_at = coalesce(counted_at, ${new Date().toISOString()}::timestamptz)
      WHERE shop_id = ${shopId}::uuid AND id = ANY(ARRAY(
        SELECT id FROM website_items i
        WHERE shop_id = ${shopId}::uuid AND problem IN ('uncounted', 'count_differs')
          AND EXISTS (
            SELECT FROM stock_movements m
            WHERE m.product_id = i.product_id AND kind IN ('open', 'adjust')
              AND m.created_at > coalesce(i.counted_at, '-infinity'))
        FOR NO KEY UPDATE SKIP LOCKED))
      RETURNING 1`,
  )
  if (solved.length > 0) announce(shopId, "settings")
}
