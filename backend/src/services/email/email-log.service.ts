import type { EmailLog, Order } from "@chat-orders/common/schemas/order"
import { db, type Tx } from "../../lib/database/connection"
import { prepared, type Sql, sql } from "../../lib/database/sql"
import { settings } from "../../lib/settings"

const EMAIL_NOT_SET_UP = "Email is not set up"

/** The wait before each retry. After the last one, the email has failed. */
const BACKOFF_SECONDS = [5, 15, 60]

/** A claim that is not renewed runs out, as when its server has crashed. */
export const LEASE_SECONDS = 15
const LEASE_END = sql`now() + make_interval(secs => ${LEASE_SECONDS})`

export type ClaimedEmail = Pick<EmailLog, "id" | "kind" | "attempts"> & {
  order_id: string
  shop_id: string
}

/**
 * Queues an email for each of `orders` that has an address. Without a mail
 * server it fails at once, so that it does not go out weeks later.
 */
export function insertEmails(kind: EmailLog["kind"], orders: Sql): Sql {
  const [state, error] = settings.sendsEmail
    ? ["queued", null]
    : ["failed", EMAIL_NOT_SET_UP]
  return sql`
    INSERT INTO email_logs (order_id, kind, state, last_error)
    SELECT id, ${kind}::email_kind, ${state}::email_state, ${error}::text
    FROM (${orders}) o WHERE customer_email IS NOT NULL`
}

/** Does nothing where the order has no email address. */
export async function queueEmail(
  tx: Tx,
  orderId: string,
  kind: EmailLog["kind"],
): Promise<void> {
  const order = sql`SELECT * FROM orders WHERE id = ${orderId}::uuid`
  await prepared(tx, insertEmails(kind, order))
}

/** Leases the emails that are due. No two servers get the same one. */
export function claimEmails(most: number): Promise<ClaimedEmail[]> {
  return prepared(
    db,
    sql`
      WITH due AS MATERIALIZED (
        SELECT id FROM email_logs
        WHERE state = 'queued' AND next_attempt_at <= now()
        ORDER BY next_attempt_at LIMIT ${most} FOR NO KEY UPDATE SKIP LOCKED
      )
      UPDATE email_logs SET next_attempt_at = ${LEASE_END}
      WHERE id = ANY(ARRAY(SELECT id FROM due))
      RETURNING id, kind::text, attempts, order_id,
        (SELECT shop_id FROM orders WHERE id = order_id)`,
  )
}

/** Does nothing once the claimed attempt has been recorded. */
async function updateClaimed(email: ClaimedEmail, values: Sql): Promise<void> {
  await prepared(
    db,
    sql`UPDATE email_logs SET ${values}
        WHERE id = ${email.id}::uuid AND attempts = ${email.attempts}
          AND state = 'queued'`,
  )
}

export function renewClaim(email: ClaimedEmail): Promise<void> {
  return updateClaimed(email, sql`next_attempt_at = ${LEASE_END}`)
}

export function recordSent(email: ClaimedEmail, order: Order): Promise<void> {
  return updateClaimed(
    email,
    sql`state = 'sent', attempts = attempts + 1, last_error = NULL,
        sent_to = ${order.customer.email}, sent_total_minor = ${order.total_minor}`,
  )
}

export function recordFailure(
  email: ClaimedEmail,
  reason: string,
): Promise<void> {
  const wait = BACKOFF_SECONDS[email.attempts]
  return updateClaimed(
    email,
    sql`state = ${wait ? "queued" : "failed"}::email_state,
        attempts = attempts + 1, last_error = ${reason},
        next_attempt_at = now() + make_interval(secs => ${wait ?? 0})`,
  )
}

/** For an email that should no longer go out. It is no attempt. */
export function withdrawEmail(
  email: ClaimedEmail,
  reason: string,
): Promise<void> {
  return updateClaimed(email, sql`state = 'failed', last_error = ${reason}`)
}

/** For a server that has lost its mail settings since these were queued. */
export async function failQueuedEmails(): Promise<void> {
  await db.emailLog.updateMany({
    where: { state: "queued" },
    data: { state: "failed", last_error: EMAIL_NOT_SET_UP },
  })
}
