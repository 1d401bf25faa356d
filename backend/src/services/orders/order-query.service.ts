import { amountAsked } from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"
import { db, type Tx } from "../../lib/database/connection"
import { anyId, prepared, type Sql, sql } from "../../lib/database/sql"
import { found } from "../../lib/refusal"
import { settings } from "../../lib/settings"
import { DETAIL, WHOLE_ORDERS } from "./order-columns"

type DetailRow = Omit<Order, "invoice_url" | "promptpay_qr_url"> & {
  has_promptpay: boolean
}

/** Staff name an order within their shop; a customer, by its link. */
export type OrderKey =
  { shop_id: string; id: string } | { invoice_token: string }

export function orderIs(key: OrderKey): Sql {
  return "id" in key
    ? sql`o.id = ${key.id}::uuid AND o.shop_id = ${key.shop_id}::uuid`
    : sql`o.invoice_token = ${key.invoice_token}`
}

function withLinks({ has_promptpay, ...order }: DetailRow): Order {
  const path = `/invoice/${order.invoice_token}`
  const payable = has_promptpay && amountAsked(order) > 0
  return {
    ...order,
    invoice_url: settings.publicUrl + path,
    promptpay_qr_url: payable ? `${path}/promptpay.png` : null,
  }
}

async function ordersWhere(tx: Tx, condition: Sql): Promise<Order[]> {
  const rows = await prepared<{ order: DetailRow }>(
    tx,
    sql`SELECT to_json(whole) AS order
        FROM (SELECT ${DETAIL} FROM ${WHOLE_ORDERS} WHERE ${condition}) whole`,
  )
  return rows.map(({ order }) => withLinks(order))
}

export async function readOrder(key: OrderKey, tx: Tx = db): Promise<Order> {
  return found((await ordersWhere(tx, orderIs(key)))[0])
}

/** Those of `ids` that are this shop's, the oldest first. */
export async function readOrders(
  shopId: string,
  ids: string[],
): Promise<Order[]> {
  const orders = await ordersWhere(
    db,
    sql`o.id = ${anyId(ids)} AND o.shop_id = ${shopId}::uuid`,
  )
  return orders.sort((a, b) => a.number - b.number)
}
