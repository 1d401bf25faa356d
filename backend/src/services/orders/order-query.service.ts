import { z } from "zod"
import { canMove } from "@chat-orders/common/rules/order-status"
import { toAsciiDigits } from "@chat-orders/common/rules/text"
import type { Page } from "@chat-orders/common/schemas/envelope"
import type {
  Order,
  OrderOverview,
  OrderSummary,
} from "@chat-orders/common/schemas/order"
import type { OrderQuery } from "@chat-orders/common/schemas/order-request"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { db } from "../../lib/database/connection"
import { contactSearch, matchingRows } from "../../lib/database/search"
import {
  allOf,
  jsonList,
  jsonRow,
  prepared,
  select,
  type Sql,
  sql,
} from "../../lib/database/sql"
import { onePage, readCursor, toPage } from "../../lib/paging"
import { found } from "../../lib/refusal"
import { settings } from "../../lib/settings"
import type { Caller } from "../accounts/session.service"

const SEARCHED = { name: "orders", commonFrom: 3 }

const SUMMARY = sql`
  o.id, o.number, o.status, o.source, o.total_minor,
  iso(o.created_at) AS created_at,
  ${jsonRow(sql`
    SELECT id, o.customer_name AS name, o.customer_phone AS phone, email
    FROM customers WHERE id = o.customer_id`)} AS customer,
  (SELECT sum(qty)::int FROM order_lines WHERE order_id = o.id) AS item_count,
  (SELECT count(*) > 0 FROM payment_attempts WHERE order_id = o.id AND stray)
    AS has_stray_payment`

/** The first order that was sent this slip, or any whose payment it settled. */
const REUSED_ON = sql`(
  SELECT other.number
  FROM slips twin
  JOIN transfer_notices sent ON sent.id = twin.notice_id
  JOIN orders other ON other.id = sent.order_id
  WHERE (twin.upload_hash = s.upload_hash OR twin.bank_reference = s.bank_reference)
    AND other.shop_id = o.shop_id AND other.id <> o.id
    AND (sent.created_at <= n.created_at OR sent.state = 'accepted')
  ORDER BY sent.state = 'accepted' DESC, sent.created_at LIMIT 1
)`

const DETAIL = sql`
  ${SUMMARY}, o.shop_id, o.revision, o.customer_id, o.address_snapshot,
  o.delivery_method_id, o.delivery_method_name, o.payment_method_id,
  o.payment_method_label, method.kind AS payment_kind,
  method.promptpay_id IS NOT NULL AS has_promptpay,
  o.subtotal_minor, o.delivery_fee_minor, o.discount_minor, o.note,
  o.tracking_no, o.invoice_token, iso(o.expires_at) AS expires_at,
  o.created_by, iso(o.updated_at) AS updated_at,
  ${jsonList(sql`
    SELECT l.id, product_id, name_snapshot, variant_snapshot, sku_snapshot,
      unit_price_minor, qty, line_total_minor,
      (SELECT image_url FROM products WHERE id = l.product_id)
    FROM order_lines l WHERE order_id = o.id ORDER BY position`)} AS lines,
  ${jsonList(sql`
    SELECT e.id, kind, actor, detail, iso(e.created_at) AS created_at,
      (SELECT name FROM members WHERE id = e.member_id) AS member_name
    FROM order_events e WHERE order_id = o.id ORDER BY e.id`)} AS events,
  ${jsonList(sql`
    SELECT n.id, n.amount_minor, n.amount_minor <> o.total_minor AS amount_mismatch,
      iso(n.paid_at) AS paid_at, n.note, n.state, n.reject_reason,
      '/transfer-notices/' || s.notice_id || '/slip' AS slip_url,
      ${REUSED_ON} AS reused_on, iso(n.created_at) AS created_at
    FROM transfer_notices n LEFT JOIN slips s ON s.notice_id = n.id
    WHERE n.order_id = o.id ORDER BY n.created_at`)} AS transfer_notices,
  ${jsonList(sql`
    SELECT id, provider_ref, state, amount_minor, stray,
      iso(a.created_at) AS created_at
    FROM payment_attempts a WHERE order_id = o.id
    ORDER BY a.created_at`)} AS payment_attempts,
  ${jsonList(sql`
    SELECT id, kind, state, attempts, last_error, iso(m.created_at) AS created_at
    FROM email_logs m WHERE order_id = o.id ORDER BY m.created_at`)} AS emails`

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

export async function readOrder(key: OrderKey): Promise<Order> {
  const [row] = await prepared<{ order: DetailRow | null }>(
    db,
    sql`SELECT ${jsonRow(sql`
      SELECT ${DETAIL}
      FROM orders o JOIN payment_methods method ON method.id = o.payment_method_id
      WHERE ${orderIs(key)}`)} AS order`,
  )
  const { has_promptpay, ...order } = found(row?.order)
  const path = `/invoice/${order.invoice_token}`
  const payable = has_promptpay && canMove(order.status, "transfer_reported")
  return {
    ...order,
    invoice_url: settings.publicUrl + path,
    promptpay_qr_url: payable ? `${path}/promptpay.png` : null,
  }
}

/**
 * Newest first. A search for "12" finds order 12 alone; from four digits on,
 * phone numbers that contain them follow it. "#1234" is only ever a number.
 */
export async function listOrders(
  shop: Shop,
  { status, customer_id, q = "", cursor, limit }: OrderQuery,
): Promise<Page<OrderSummary>> {
  const before = readCursor(cursor, z.int32())
  const find = (
    orders: Sql,
    conditions: Parameters<typeof allOf>[0],
  ): Promise<OrderSummary[]> =>
    select(
      db,
      sql`
        SELECT ${SUMMARY} FROM ${orders} o
        WHERE ${allOf([
          sql`shop_id = ${shop.id}::uuid`,
          status && sql`status = ${status}::order_status`,
          customer_id && sql`customer_id = ${customer_id}::uuid`,
          ...conditions,
        ])}
        ORDER BY number DESC LIMIT ${limit + 1}`,
    )

  const [, hash, digits] =
    /^(#\s*0*)?([1-9]\d{0,8})$/.exec(toAsciiDigits(q)) ?? []
  const number = Number(digits ?? 0)
  const numbered =
    number && !cursor ? await find(sql`orders`, [sql`number = ${number}`]) : []
  if (hash || (numbered.length > 0 && number < 1000)) return onePage(numbered)

  const matching = await matchingRows(SEARCHED, contactSearch(q, shop.country))
  const rest = await find(matching, [
    number > 0 && sql`number <> ${number}`,
    before !== undefined && sql`number < ${before}`,
  ])
  return toPage([...numbered, ...rest], limit, (order) =>
    // Where the numbered order alone fills a page, the rest start from the top.
    order.number === number ? (rest[0]?.number ?? 0) + 1 : order.number,
  )
}

export async function readOverview(caller: Caller): Promise<OrderOverview> {
  const [overview] = await prepared<OrderOverview>(
    db,
    sql`
      SELECT
        (SELECT count(*)::int FROM orders
         WHERE shop_id = ${caller.shop_id}::uuid AND status = 'payment_review')
          AS in_review,
        ${jsonRow(sql`
          SELECT source, delivery_method_id, payment_method_id
          FROM (
            SELECT * FROM orders WHERE shop_id = ${caller.shop_id}::uuid
            ORDER BY number DESC LIMIT 2000
          ) latest
          ORDER BY created_by = ${caller.id}::uuid DESC, number DESC
          LIMIT 1`)} AS last_choices`,
  )
  return found(overview)
}
