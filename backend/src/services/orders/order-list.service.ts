import { z } from "zod"
import {
  contactSearch,
  numberSearch,
  type Search,
} from "@chat-orders/common/rules/search"
import type { Page } from "@chat-orders/common/schemas/envelope"
import type {
  OrderOverview,
  OrderSummary,
} from "@chat-orders/common/schemas/order"
import type {
  OrderFlag,
  OrderQuery,
} from "@chat-orders/common/schemas/order-request"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { db } from "../../lib/database/connection"
import { isMatch, matchingRows } from "../../lib/database/search"
import {
  allOf,
  anyId,
  jsonRow,
  prepared,
  select,
  type Sql,
  sql,
} from "../../lib/database/sql"
import { onePage, readCursor, toPage } from "../../lib/paging"
import { found } from "../../lib/refusal"
import type { Caller } from "../accounts/session.service"
import { LACKS_DETAILS, SUMMARY, WITH_UNITS } from "./order-columns"

const SEARCHED = { name: "orders", commonFrom: 10 }

const FLAGS: Record<OrderFlag, Sql> = {
  slip_waiting: sql`waiting_notices > 0`,
  to_ship: sql`
    (status = 'paid' OR status = 'awaiting_payment' AND payment_kind = 'cash_on_delivery')
    AND EXISTS (SELECT FROM order_lines WHERE order_id = o.id AND returned_qty < qty)`,
  owes_us: sql`balance_minor > 0`,
  we_owe: sql`balance_minor < 0`,
  lacks_details: LACKS_DETAILS,
}

/** Orders that were placed before their customer got the name or phone searched for. */
function ofCorrectedCustomers(shopId: string, search: Search): Sql {
  return sql`(
    SELECT * FROM orders WHERE customer_id = ANY(ARRAY(
      SELECT id FROM customers
      WHERE shop_id = ${shopId}::uuid AND corrected AND ${isMatch(search)}
    )) OFFSET 0)`
}

/** Planned once, unlike the search that finds the ids. */
async function summaries(ids: Sql): Promise<OrderSummary[]> {
  const rows = await select<{ id: string }>(db, ids)
  if (rows.length === 0) return []
  return prepared(
    db,
    sql`SELECT ${SUMMARY} FROM orders o ${WITH_UNITS}
        WHERE o.id = ${anyId(rows.map((row) => row.id))} ORDER BY number DESC`,
  )
}

/** Newest first, after the order whose number is searched for. */
export async function listOrders(
  shop: Shop,
  { status, flag, customer_id, q = "", cursor, limit }: OrderQuery,
): Promise<Page<OrderSummary>> {
  const before = readCursor(cursor, z.int32())
  const idsAmong = (
    orders: Sql,
    conditions: Parameters<typeof allOf>[0],
  ): Sql => sql`(
    SELECT id FROM ${orders} o
    WHERE ${allOf([
      sql`shop_id = ${shop.id}::uuid`,
      status && sql`status = ${status}::order_status`,
      flag && FLAGS[flag],
      customer_id && sql`customer_id = ${customer_id}::uuid`,
      ...conditions,
    ])}
    ORDER BY number DESC LIMIT ${limit + 1})`

  const { number, isAll } = numberSearch(q)
  const numbered =
    number && !cursor
      ? await summaries(idsAmong(sql`orders`, [sql`number = ${number}`]))
      : []
  if (isAll(numbered.length > 0)) return onePage(numbered)

  const search = contactSearch(q, shop.country)
  const others = [
    number > 0 && sql`number <> ${number}`,
    before !== undefined && sql`number < ${before}`,
  ]
  const matching = idsAmong(await matchingRows(SEARCHED, search), others)
  const rest = await summaries(
    search.length > 0
      ? sql`${matching} UNION ${idsAmong(ofCorrectedCustomers(shop.id, search), others)}`
      : matching,
  )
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
         WHERE shop_id = ${caller.shop_id}::uuid AND ${FLAGS.slip_waiting})
          AS in_review,
        ${jsonRow(sql`
          SELECT source, delivery_method_id, payment_method_id
          FROM (
            SELECT * FROM orders WHERE shop_id = ${caller.shop_id}::uuid
            ORDER BY number DESC LIMIT 2000
          ) latest
          ORDER BY pickup OR payment_kind = 'cash_on_delivery',
            created_by = ${caller.id}::uuid DESC, number DESC
          LIMIT 1`)} AS last_choices`,
  )
  return found(overview)
}
