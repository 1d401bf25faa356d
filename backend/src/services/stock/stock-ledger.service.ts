import { z } from "zod"
import { limits } from "@chat-orders/common/rules/limits"
import { holdingStatuses } from "@chat-orders/common/rules/order-status"
import { onShelf } from "@chat-orders/common/rules/shelf"
import type { Page, PageQuery } from "@chat-orders/common/schemas/envelope"
import type {
  Product,
  StockAdjustment,
  StockHolds,
  StockMovement,
} from "@chat-orders/common/schemas/product"
import { announce } from "../../lib/changes"
import { db, type Tx } from "../../lib/database/connection"
import { allOf, jsonList, select, sql } from "../../lib/database/sql"
import { readCursor, toPage } from "../../lib/paging"
import { badField, found, Refusal } from "../../lib/refusal"
import { readProduct } from "../catalogue/product.service"
import type { Caller } from "../accounts/session.service"
import { countedReason, countTooLow } from "./count-words"
import { lockProducts, moveStock } from "./stock.service"

const MOST_HOLDERS_NAMED = 10

async function holdsOn(
  tx: Tx,
  shopId: string,
  productId: string,
): Promise<StockHolds> {
  const orders = sql`
    SELECT o.id, o.number, o.status, o.customer_name, l.qty,
      iso(o.created_at) AS created_at
    FROM orders o JOIN order_lines l ON l.order_id = o.id
    WHERE o.shop_id = ${shopId}::uuid AND l.product_id = ${productId}::uuid
      AND o.status = ANY(${[...holdingStatuses]}::order_status[])
    ORDER BY o.number LIMIT ${limits.pageSize}`
  const reservations = sql`
    SELECT r.reference, l.qty, iso(r.expires_at) AS expires_at
    FROM reservations r JOIN reservation_lines l ON l.reservation_id = r.id
    WHERE r.state = 'held' AND l.product_id = ${productId}::uuid
    ORDER BY r.created_at LIMIT ${limits.pageSize}`
  const [holds] = await select<StockHolds>(
    tx,
    sql`SELECT ${jsonList(orders)} AS orders, ${jsonList(reservations)} AS reservations`,
  )
  return found(holds)
}

export async function readHolds(
  shopId: string,
  id: string,
): Promise<StockHolds> {
  const { stock_reserved } = await readProduct(shopId, id)
  return stock_reserved > 0
    ? holdsOn(db, shopId, id)
    : { orders: [], reservations: [] }
}

export async function listMovements(
  shopId: string,
  id: string,
  { cursor, limit }: PageQuery,
): Promise<Page<StockMovement>> {
  await readProduct(shopId, id)
  const before = readCursor(cursor, z.int32())
  const rows = await select<StockMovement>(
    db,
    sql`
      SELECT m.id, m.kind, m.on_hand_delta, m.reserved_delta, m.reason, m.order_id,
        (SELECT name FROM members WHERE id = m.member_id) AS member_name,
        (SELECT number FROM orders WHERE id = m.order_id) AS order_number,
        (SELECT reference FROM reservations WHERE id = m.reservation_id)
          AS reservation_reference,
        iso(m.created_at) AS created_at
      FROM stock_movements m
      WHERE ${allOf([
        sql`m.product_id = ${id}::uuid`,
        sql`m.kind <> 'dispatch'`,
        before !== undefined && sql`m.id < ${before}`,
      ])}
      ORDER BY m.id DESC LIMIT ${limit + 1}`,
  )
  return toPage(rows, limit, (movement) => movement.id)
}

/** The orders and reservations that hold a product, as "#12, web-7". */
export async function holdersOf(
  tx: Tx,
  shopId: string,
  productId: string,
): Promise<string> {
  const { orders, reservations } = await holdsOn(tx, shopId, productId)
  const holders = [
    ...orders.map((order) => `#${order.number}`),
    ...reservations.map((reservation) => reservation.reference),
  ]
  const more = holders.length > MOST_HOLDERS_NAMED ? ", …" : ""
  return holders.slice(0, MOST_HOLDERS_NAMED).join(", ") + more
}

/** An owner's change to on-hand, by a difference or by a count. */
type Correction = {
  reason: string
  /** The change for the locked product, unless it refuses. */
  deltaFor: (
    product: Product,
    holders: () => Promise<string>,
  ) => Promise<number>
  /** Whether a movement under the same idempotency key was this very one. */
  repeats: (earlier: {
    on_hand_delta: number
    reason: string | null
  }) => boolean
}

async function correctStock(
  { id: member_id, shop_id }: Caller,
  product_id: string,
  key: string | undefined,
  { reason, deltaFor, repeats }: Correction,
): Promise<Product> {
  const idempotency_key = key || undefined
  await db.$transaction(async (tx) => {
    await lockProducts(tx, shop_id, [product_id])
    const product = await readProduct(shop_id, product_id, tx)
    const where = { product_id, idempotency_key }
    const earlier = key && (await tx.stockMovement.findFirst({ where }))
    if (earlier) {
      if (repeats(earlier)) return
      throw new Refusal(409, "idempotency_key_reused", {
        en: `An adjustment of ${earlier.on_hand_delta} was already saved. Close this and check the count`,
        th: `บันทึกการปรับสต็อก ${earlier.on_hand_delta} ไปแล้ว โปรดปิดหน้านี้และตรวจสอบจำนวน`,
      })
    }
    const qty = await deltaFor(product, () =>
      holdersOf(tx, shop_id, product_id),
    )
    const cause = { member_id, reason, idempotency_key }
    await moveStock(tx, [{ kind: "adjust", product_id, qty }], cause)
  })
  announce(shop_id, "products")
  return readProduct(shop_id, product_id)
}

export function adjustStock(
  caller: Caller,
  id: string,
  { delta, reason }: StockAdjustment,
  key?: string,
): Promise<Product> {
  return correctStock(caller, id, key, {
    reason,
    repeats: (earlier) => earlier.on_hand_delta === delta,
    async deltaFor({ available, stock_on_hand }, holders) {
      if (available + delta < 0) {
        const named = await holders()
        const wording = {
          en: `At most ${available} can be taken off${named && `: the rest is reserved for ${named}`}`,
          th: `ลดได้ไม่เกิน ${available} ชิ้น${named && ` ส่วนที่เหลือถูกจองไว้ให้ ${named}`}`,
        }
        throw new Refusal(409, "stock_reserved", wording, { field: "delta" })
      }
      if (stock_on_hand + delta > limits.stock) {
        throw badField("delta", {
          en: `Stock can be at most ${limits.stock}`,
          th: `สต็อกต้องไม่เกิน ${limits.stock}`,
        })
      }
      return delta
    },
  })
}

/** The ledger records a count also when it changes nothing. */
export function countStock(
  caller: Caller,
  id: string,
  count: number,
  key?: string,
): Promise<Product> {
  const reason = countedReason(count)[caller.shop.language]
  return correctStock(caller, id, key, {
    reason,
    repeats: (earlier) => earlier.reason === reason,
    async deltaFor(product, holders) {
      const delta = count - onShelf(product)
      if (product.available + delta >= 0) return delta
      const wording = countTooLow(product, await holders())
      throw new Refusal(409, "stock_reserved", wording, { field: "count" })
    },
  })
}
