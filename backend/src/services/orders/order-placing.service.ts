import { randomUUID } from "node:crypto"
import { isTimed } from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"
import type { OrderRequest } from "@chat-orders/common/schemas/order-request"
import type { Order as StoredOrder } from "../../generated/prisma/client"
import { announce } from "../../lib/changes"
import { db } from "../../lib/database/connection"
import { violates } from "../../lib/database/errors"
import { asRowsOf, columnsOf } from "../../lib/database/rows"
import { prepared, sql } from "../../lib/database/sql"
import { Refusal } from "../../lib/refusal"
import { randomToken, sha256 } from "../../lib/secrets"
import type { Caller } from "../accounts/session.service"
import { customerClauses } from "../customers/customer-filing"
import { insertEmail } from "../email/email-log.service"
import { asChanges, stockClauses } from "../stock/stock.service"
import { insertEvent } from "./order-events"
import { readOrder } from "./order-query.service"
import {
  buyerOf,
  insertLines,
  type Quote,
  quoteOrder,
} from "./order-quote.service"
import { paymentDeadline } from "./order-status.service"

type Idempotency = { idempotency_key: string; request_hash: string }

const MOST_TRIES = 10

/** The columns that start at their default, or that the statement works out. */
// prettier-ignore
type LeftToDatabase =
  | "number" | "customer_id" | "customer_email" | "lacks_address"
  | "status" | "revision" | "link_revision" | "customer_unverified"
  | "paid_minor" | "written_off_minor" | "waiting_notices"
  | "tracking_no" | "confirmed_at" | "created_at" | "updated_at"

/** A new column of `orders` fails to compile until it is set here or listed above. */
function newOrder(
  caller: Caller,
  { customer, address }: OrderRequest,
  { terms }: Quote,
  idempotency?: Idempotency,
): Omit<StoredOrder, LeftToDatabase> {
  const timed = isTimed({ ...terms, status: "awaiting_payment", paid_minor: 0 })
  return {
    ...terms,
    id: randomUUID(),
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
 * The whole order in one statement, and so in one transaction whose locks are
 * never held across a round trip. If the stock went since the quote, the
 * database's own constraint fails it and nothing is written.
 */
async function writeOrder(
  caller: Caller,
  request: OrderRequest,
  quote: Quote,
  idempotency?: Idempotency,
): Promise<string> {
  const row = newOrder(caller, request, quote, idempotency)
  const { id } = row
  const columns = columnsOf(row)
  const cause = { order_id: id, member_id: caller.id }
  const recipient = sql`SELECT email FROM customer`
  await prepared(
    db,
    sql`
      WITH
        ${customerClauses(caller.shop_id, buyerOf(request), request.address)},
        ${stockClauses(asChanges("reserve", quote.lines), cause)},
        lines AS (${insertLines(id, quote.lines)} RETURNING 1),
        event AS (${insertEvent(id, "placed", { actor: caller })} RETURNING 1),
        email AS (${insertEmail(id, "order_placed", recipient)} RETURNING 1),
        counter AS (
          UPDATE order_counters SET last_number = last_number + 1
          WHERE shop_id = ${caller.shop_id}::uuid
            -- CASE fixes the order of locks: customer, products, counter. Every
            -- order of the shop waits for the last, so all else is written first.
            AND CASE WHEN (
              SELECT count(*) > 0 FROM (
                TABLE address_saved UNION ALL TABLE lines
                UNION ALL TABLE event UNION ALL TABLE email
              ) written
            ) THEN (SELECT count(*) > 0 FROM stock_recorded) END
          RETURNING last_number
        ),
        placed AS (
          INSERT INTO orders (number, customer_id, customer_email, ${columns})
          SELECT (SELECT last_number FROM counter), (SELECT id FROM customer),
            (${recipient}), ${columns}
          FROM ${asRowsOf("orders", [row])}
          RETURNING number
        )
      SELECT number FROM placed`,
  )
  return id
}

/** Quotes again after a lost race, to say what is short or gone by now. */
async function quoteAndWrite(
  caller: Caller,
  request: OrderRequest,
  idempotency?: Idempotency,
): Promise<string> {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const quote = await quoteOrder(db, caller.shop_id, request)
    try {
      return await writeOrder(caller, request, quote, idempotency)
    } catch (error) {
      const lostRace =
        violates(error, "check", "products_stock_in_bounds") ||
        violates(error, "foreign_key")
      if (!lostRace) throw error
    }
  }
  throw new Refusal(409, "busy", {
    en: "Stock is changing quickly. Try again",
    th: "สต็อกกำลังเปลี่ยนแปลง โปรดลองอีกครั้ง",
  })
}

/** What makes two requests the same order. Prices may move between them. */
function hashOf({ expected_total_minor: _, ...request }: OrderRequest): string {
  const lines = request.lines.map((line) => `${line.product_id} ${line.qty}`)
  const customer = {
    ...request.customer,
    email: request.customer.email ?? null,
  }
  return sha256(JSON.stringify({ ...request, customer, lines: lines.sort() }))
}

async function placedEarlier(
  shop_id: string,
  { idempotency_key, request_hash }: Idempotency,
): Promise<string | undefined> {
  const earlier = await db.order.findFirst({
    where: { shop_id, idempotency_key },
  })
  if (!earlier || earlier.request_hash === request_hash) return earlier?.id
  const { id, number } = earlier
  throw new Refusal(
    409,
    "idempotency_key_reused",
    {
      en: `This draft was already placed as order #${number}, with other contents`,
      th: `ร่างนี้ถูกสั่งไปแล้วเป็นออเดอร์ #${number} ซึ่งมีรายละเอียดต่างกัน`,
    },
    { order: { id, number } },
  )
}

export async function placeOrder(
  caller: Caller,
  request: OrderRequest,
  key?: string,
): Promise<{ order: Order; repeated: boolean }> {
  const { shop_id } = caller
  const idempotency = key
    ? { idempotency_key: key, request_hash: hashOf(request) }
    : undefined
  let id: string
  try {
    id = await quoteAndWrite(caller, request, idempotency)
  } catch (error) {
    // A repeat fails on the key, or on the very stock that the first one took.
    const earlier = idempotency && (await placedEarlier(shop_id, idempotency))
    if (!earlier) throw error
    return { order: await readOrder({ shop_id, id: earlier }), repeated: true }
  }
  announce(shop_id, "orders", "products", "customers")
  return { order: await readOrder({ shop_id, id }), repeated: false }
}
