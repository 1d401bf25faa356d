// The only writer of stock counters, and of the ledger that adds up to them.
import {
  type MovementKind,
  obtainable,
  type WantedLine,
} from "@chat-orders/common/rules/stock"
import type { ShortLine } from "@chat-orders/common/schemas/envelope"
import type { Product } from "../../generated/prisma/client"
import type { Tx } from "../../lib/database/connection"
import { prepared, select, type Sql, sql } from "../../lib/database/sql"
import { Refusal } from "../../lib/refusal"

export type StockChange = WantedLine & { kind: MovementKind }

/** Why stock moved, as the ledger records it. */
export type StockCause = {
  order_id?: string
  reservation_id?: string
  member_id?: string
  reason?: string
  idempotency_key?: string
}

export type StockedProduct = Pick<
  Product,
  | "id"
  | "sku"
  | "name"
  | "variant"
  | "price_minor"
  | "active"
  | "stock_on_hand"
  | "stock_reserved"
>

type Effect = [onHand: number, reserved: number, toShip: number]

/** What one unit of each change does to the counters. */
const EFFECTS: Record<StockChange["kind"], Effect> = {
  open: [1, 0, 0],
  adjust: [1, 0, 0],
  reserve: [0, 1, 0],
  release: [0, -1, 0],
  sell: [-1, -1, 1],
  unsell: [1, 1, -1],
  dispatch: [0, 0, -1],
  unpack: [1, 0, -1],
  return: [1, 0, 0],
}

/** Up to this many changes, a statement's plan does not depend on their number. */
const FEW = 100

export function stockedProducts(shopId: string, ids: string[]): Sql {
  return sql`
    SELECT id, sku, name, variant, price_minor, active, stock_on_hand, stock_reserved
    FROM products WHERE id = ANY(${ids}::uuid[]) AND shop_id = ${shopId}::uuid`
}

/** Locks in id order, as every writer does, so that none can deadlock. */
export function lockProducts(
  tx: Tx,
  shopId: string,
  ids: string[],
): Promise<StockedProduct[]> {
  const products = stockedProducts(shopId, ids)
  return prepared(tx, sql`${products} ORDER BY id FOR NO KEY UPDATE`)
}

/** Pairs each line with its product, or refuses with every line that is short. */
export function requireStock<Line extends WantedLine>(
  lines: Line[],
  products: StockedProduct[],
  held: WantedLine[] = [],
): (Line & { product: StockedProduct })[] {
  const short: ShortLine[] = []
  const stocked = lines.map((line) => {
    const { product_id } = line
    const product = products.find(({ id }) => id === product_id)
    if (!product) {
      throw new Refusal(
        404,
        "unknown_product",
        {
          en: `This shop has no product ${product_id}`,
          th: `ไม่พบสินค้า ${product_id} ในร้านนี้`,
        },
        { field: "lines" },
      )
    }
    const own = held.find((kept) => kept.product_id === product_id)
    const available = obtainable(product, own?.qty)
    if (line.qty > available) short.push({ product_id, available })
    return { ...line, product }
  })
  if (short.length === 0) return stocked
  throw new Refusal(
    409,
    "out_of_stock",
    { en: "Some items are short of stock", th: "สินค้าบางรายการมีไม่พอ" },
    { lines: short },
  )
}

export function asChanges(
  kind: StockChange["kind"],
  lines: WantedLine[],
): StockChange[] {
  return lines.map(({ product_id, qty }) => ({ kind, product_id, qty }))
}

/** The changes that turn what is `held` into what is `wanted`. */
export function difference(
  held: WantedLine[],
  wanted: WantedLine[],
): StockChange[] {
  const gains = new Map(wanted.map((line) => [line.product_id, line.qty]))
  for (const { product_id, qty } of held) {
    gains.set(product_id, (gains.get(product_id) ?? 0) - qty)
  }
  return [...gains]
    .filter(([, gain]) => gain !== 0)
    .map(([product_id, gain]) => ({
      kind: gain > 0 ? "reserve" : "release",
      product_id,
      qty: Math.abs(gain),
    }))
}

/**
 * WITH clauses that lock the products, move their counters and write the
 * ledger; `stock_moved` has a row for each. One change per product. The
 * database refuses a result outside 0 ≤ reserved ≤ on-hand.
 */
export function stockClauses(changes: StockChange[], cause: StockCause): Sql {
  const ids = changes.map((change) => change.product_id)
  const kinds = changes.map((change) => change.kind)
  const deltas = (counter: 0 | 1 | 2): number[] =>
    changes.map(({ kind, qty }) => EFFECTS[kind][counter] * qty)
  return sql`
    stock_locked AS MATERIALIZED (
      SELECT FROM products WHERE id = ANY(${ids}::uuid[])
      ORDER BY id FOR NO KEY UPDATE
    ),
    stock_moved AS (
      UPDATE products SET
        stock_on_hand = stock_on_hand + change.on_hand_delta,
        stock_reserved = stock_reserved + change.reserved_delta,
        stock_to_ship = stock_to_ship + change.to_ship_delta,
        updated_at = now()
      FROM unnest(
        ${ids}::uuid[], ${kinds}::movement_kind[],
        ${deltas(0)}::int[], ${deltas(1)}::int[], ${deltas(2)}::int[]
      ) AS change (product_id, kind, on_hand_delta, reserved_delta, to_ship_delta)
      -- Counting takes every lock before the first write.
      WHERE id = change.product_id AND (SELECT count(*) FROM stock_locked) > 0
      RETURNING change.*
    ),
    stock_recorded AS (
      INSERT INTO stock_movements (
        product_id, kind, on_hand_delta, reserved_delta, to_ship_delta,
        order_id, reservation_id, member_id, reason, idempotency_key
      )
      SELECT *,
        ${cause.order_id ?? null}::uuid, ${cause.reservation_id ?? null}::uuid,
        ${cause.member_id ?? null}::uuid, ${cause.reason ?? null}::text,
        ${cause.idempotency_key ?? null}::text
      FROM stock_moved
      RETURNING 1
    )`
}

export async function moveStock(
  tx: Tx,
  changes: StockChange[],
  cause: StockCause,
): Promise<void> {
  if (changes.length === 0) return
  const run = changes.length > FEW ? select : prepared
  await run(tx, sql`WITH ${stockClauses(changes, cause)} SELECT 1`)
}

/**
 * Inserts many products with their `opening_stock` already counted, which is
 * twice as fast as moving it afterwards. `rows` selects it beside `columns`.
 */
export async function insertWithStock(
  tx: Tx,
  columns: Sql,
  rows: Sql,
  { member_id }: StockCause,
): Promise<void> {
  await tx.$executeRaw`
    WITH opened AS (
      INSERT INTO products (${columns}, stock_on_hand)
      SELECT ${columns}, opening_stock FROM (${rows}) fresh
      RETURNING id, stock_on_hand
    )
    INSERT INTO stock_movements (
      product_id, kind, on_hand_delta, reserved_delta, member_id
    )
    SELECT id, 'open', stock_on_hand, 0, ${member_id ?? null}::uuid
    FROM opened WHERE stock_on_hand > 0`
}
