import { isTimed } from "@chat-orders/common/rules/order-status"
import type { OrderRequest } from "@chat-orders/common/schemas/order-request"
import type { Order as StoredOrder } from "../../generated/prisma/client"
import { db } from "../../lib/database/connection"
import { asRowsOf, columnsOf, insertRows } from "../../lib/database/rows"
import { prepared, sql } from "../../lib/database/sql"
import { randomToken } from "../../lib/secrets"
import type { Caller } from "../accounts/session.service"
import { customerClauses } from "../customers/customer-filing"
import { insertEmails } from "../email/email-log.service"
import { asChanges, stockClauses } from "../stock/stock.service"
import { eventRow } from "./order-events"
import { buyerOf, type Quote } from "./order-quote.service"
import { paymentDeadline } from "./order-status.service"

export type Idempotency = { idempotency_key: string; request_hash: string }

export type Placing = {
  id: string
  caller: Caller
  request: OrderRequest
  idempotency?: Idempotency
}

/** The columns that start at their default, or that the statement works out. */
// prettier-ignore
type LeftToDatabase =
  | "number" | "customer_id" | "customer_email" | "lacks_address"
  | "status" | "revision" | "link_revision" | "customer_unverified"
  | "paid_minor" | "written_off_minor" | "waiting_notices"
  | "tracking_no" | "confirmed_at" | "created_at" | "updated_at"

/** A new column of `orders` fails to compile until it is set here or listed above. */
function newOrder({
  id,
  caller,
  request: { customer, address },
  terms,
  idempotency,
}: Placing & Quote): Omit<StoredOrder, LeftToDatabase> {
  const timed = isTimed({ ...terms, status: "awaiting_payment", paid_minor: 0 })
  return {
    ...terms,
    id,
    shop_id: caller.shop_id,
    customer_name: customer.name,
    customer_phone: customer.phone ?? null,
    address_snapshot: address ?? null,
    balance_minor: terms.total_minor,
    invoice_token: randomToken(),
    idempotency_key: idempotency?.idempotency_key ?? null,
    request_hash: idempotency?.request_hash ?? null,
    expires_at: timed ? paymentDeadline(caller.shop) : null,
    created_by: caller.id,
  }
}

/**
 * Whole orders in one statement, and so in one transaction whose locks are
 * never held across a round trip. If the stock went since a quote, the
 * database's own constraint fails it and nothing is written.
 */
export async function writeOrders(
  shopId: string,
  orders: (Placing & Quote)[],
): Promise<void> {
  const rows = orders.map(newOrder)
  const columns = columnsOf(rows[0] ?? {})
  const buyers = orders.map(({ request }) => ({
    customer: buyerOf(request),
    address: request.address,
  }))
  const lines = orders.flatMap(({ id, lines }) =>
    lines.map((line) => ({ ...line, order_id: id })),
  )
  const events = orders.map(({ id, caller }) =>
    eventRow(id, "placed", { actor: caller }),
  )
  const reserved = orders.flatMap(({ id, caller, lines }) =>
    asChanges("reserve", lines).map((change) => ({
      ...change,
      order_id: id,
      member_id: caller.id,
    })),
  )
  await prepared(
    db,
    sql`
      WITH
        ${customerClauses(shopId, buyers)},
        ${stockClauses(reserved)},
        lines AS (${insertRows("order_lines", lines)} RETURNING 1),
        events AS (${insertRows("order_events", events)} RETURNING 1),
        counter AS (
          UPDATE order_counters SET last_number = last_number + ${orders.length}::int
          WHERE shop_id = ${shopId}::uuid
            -- CASE fixes the order of locks: customers, products, counter. Every
            -- order of the shop waits for the last, so all else is written first.
            AND CASE WHEN (
              SELECT count(*) > 0 FROM (
                TABLE addresses_saved UNION ALL TABLE lines UNION ALL TABLE events
              ) written
            ) THEN (SELECT count(*) > 0 FROM stock_recorded) END
          RETURNING last_number - ${orders.length}::int AS before
        ),
        placed AS (
          INSERT INTO orders (number, customer_id, customer_email, ${columns})
          SELECT (SELECT before FROM counter) + place,
            filed.customer_id, filed.customer_email, ${columns}
          FROM ${asRowsOf("orders", rows)} WITH ORDINALITY
          JOIN filed ON place = ordinality
          RETURNING id, customer_email
        )
      ${insertEmails("order_placed", sql`TABLE placed`)}`,
  )
}
