import { z } from "zod"
import { limits } from "@chat-orders/common/rules/limits"
import { holdingStatuses } from "@chat-orders/common/rules/order-status"
import { availableStock } from "@chat-orders/common/rules/stock"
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
import { lockProducts, moveStock, type StockedProduct } from "./stock.service"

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

function belowReserved(product: StockedProduct, holds: StockHolds): Refusal {
  const holders = [
    ...holds.orders.map((order) => `#${order.number}`),
    ...holds.reservations.map((reservation) => reservation.reference),
  ]
  const named =
    holders.slice(0, MOST_HOLDERS_NAMED).join(", ") +
    (holders.length > MOST_HOLDERS_NAMED ? ", …" : "")
  const free = availableStock(product)
  const wording = {
    en: `At most ${free} can be taken off${named && `: the rest is reserved for ${named}`}`,
    th: `ลดได้ไม่เกิน ${free} ชิ้น${named && ` ส่วนที่เหลือถูกจองไว้ให้ ${named}`}`,
  }
  return new Refusal(409, "stock_reserved", wording, { field: "delta" })
}

/** True for a repeat, as when the first reply was lost. */
async function madeEarlier(
  tx: Tx,
  product_id: string,
  idempotency_key: string,
  delta: number,
): Promise<boolean> {
  const earlier = await tx.stockMovement.findFirst({
    where: { product_id, idempotency_key },
  })
  if (!earlier || earlier.on_hand_delta === delta) return Boolean(earlier)
  throw new Refusal(409, "idempotency_key_reused", {
    en: `An adjustment of ${earlier.on_hand_delta} was already saved. Close this and check the count`,
    th: `บันทึกการปรับสต็อก ${earlier.on_hand_delta} ไปแล้ว โปรดปิดหน้านี้และตรวจสอบจำนวน`,
  })
}

export async function adjustStock(
  caller: Caller,
  id: string,
  { delta, reason }: StockAdjustment,
  key?: string,
): Promise<Product> {
  await db.$transaction(async (tx) => {
    const product = found((await lockProducts(tx, caller.shop_id, [id]))[0])
    if (key && (await madeEarlier(tx, id, key, delta))) return
    if (availableStock(product) + delta < 0) {
      throw belowReserved(product, await holdsOn(tx, caller.shop_id, id))
    }
    if (product.stock_on_hand + delta > limits.stock) {
      throw badField("delta", {
        en: `Stock can be at most ${limits.stock}`,
        th: `สต็อกต้องไม่เกิน ${limits.stock}`,
      })
    }
    await moveStock(tx, [{ kind: "adjust", product_id: id, qty: delta }], {
      member_id: caller.id,
      reason,
      idempotency_key: key || undefined,
    })
  })
  announce(caller.shop_id, "products")
  return readProduct(caller.shop_id, id)
}
