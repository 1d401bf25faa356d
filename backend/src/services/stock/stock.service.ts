// The only writer of stock counters, and of the ledger that adds up to them.
import {
  type MovementKind,
  obtainable,
  type WantedLine,
} from "@chat-orders/common/rules/stock"
import type { ShortLine } from "@chat-orders/common/schemas/envelope"
import type { Product } from "../../generated/prisma/client"
import type { Tx } from "../../lib/database/connection"
import { asRowsOf, columnsOf } from "../../lib/database/rows"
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
 * ledger; `stock_recorded` has a row for each change. The database refuses a
 * result outside 0 ≤ reserved ≤ on-hand.
 */
export function stockClauses(changes: (StockChange & StockCause)[]): Sql {
  const ids = changes.map((change) => change.product_id)
  const movements = changes.map(({ qty, ...change }) => {
    const [onHand, reserved, toShip] = EFFECTS[change.kind]
    return {
      ...change,
      on_hand_delta: onHand * qty,
      reserved_delta: reserved * qty,
      to_ship_delta: toShip * qty,
    }
  })
  const columns = columnsOf(movements[0] ?? {})
  return sql`
    movements AS (SELECT ${columns} FROM ${asRowsOf("stock_movements", movements)}),
    stock_locked AS MATERIALIZED (
      SELECT FROM products WHERE id = ANY(${ids}::uuid[])
      ORDER BY id FOR NO KEY UPDATE
    ),
    stock_moved AS (
      UPDATE products SET
        stock_on_hand = stock_on_hand + change.on_hand,
        stock_reserved = stock_reserved + change.reserved,
        stock_to_ship = stock_to_ship + change.to_ship,
        updated_at = now()
      FROM (
        SELECT product_id, sum(on_hand_delta) AS on_hand,
          sum(reserved_delta) AS reserved, sum(to_ship_delta) AS to_ship
        FROM movements GROUP BY product_id
      ) change
      -- Counting takes every lock before the first write.
      WHERE id = ANY(${ids}::uuid[]) AND id = change.product_id
        AND (SELECT count(*) FROM stock_locked) > 0
      RETURNING 1
    ),
    stock_recorded AS (
      INSERT INTO stock_movements (${columns})
      SELECT * FROM movements WHERE (SELECT count(*) FROM stock_moved) >= 0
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
  const caused = changes.map(({ kind, product_id, qty }) => ({
    kind,
    product_id,
    qty,
    ...cause,
  }))
  await run(tx, sql`WITH ${stockClauses(caused)} SELECT 1`)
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
