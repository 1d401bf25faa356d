import type { EmailLog } from "@chat-orders/common/schemas/order"
import type { Tx } from "../lib/database/connection"
import { prepared, type Sql, sql } from "../lib/database/sql"
import { settings } from "../lib/settings"

export const EMAIL_NOT_SET_UP = "Email is not set up"

/**
 * Queues an email if `recipient`, a query of one `email`, has one. Without a
 * mail server it fails at once, so that it does not go out weeks later.
 */
export function insertEmail(
  orderId: string,
  kind: EmailLog["kind"],
  recipient: Sql,
): Sql {
  const [state, error] = settings.sendsEmail
    ? ["queued", null]
    : ["failed", EMAIL_NOT_SET_UP]
  return sql`
    INSERT INTO email_logs (order_id, kind, state, last_error)
    SELECT ${orderId}::uuid, ${kind}::email_kind, ${state}::email_state, ${error}::text
    FROM (${recipient}) recipient WHERE email IS NOT NULL`
}

/** False where the customer has no email. */
export async function queueEmail(
  tx: Tx,
  order: { id: string; customer_id: string },
  kind: EmailLog["kind"],
): Promise<boolean> {
  const recipient = sql`SELECT email FROM customers WHERE id = ${order.customer_id}::uuid`
  const queued = await prepared(
    tx,
    sql`${insertEmail(order.id, kind, recipient)} RETURNING id`,
  )
  return queued.length > 0
}
