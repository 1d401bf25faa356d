// Brings an online payment to its end. The browser's return, the provider's
// callback and the job all only say when to look: the provider is always
// asked, and never inside a transaction.
import { amountAsked } from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"
import type { PaymentAttempt } from "../../generated/prisma/client"
import { db } from "../../lib/database/connection"
import { prepared, sql } from "../../lib/database/sql"
import { log } from "../../lib/log"
import {
  type Callback,
  inTime,
  openedSchema,
  type PaymentProvider,
  provider,
  type Standing,
  standingSchema,
} from "./provider"
import { moveOrder, withLockedOrder } from "../orders/order-status.service"
import { insertEvent } from "../orders/order-events"
import { readOrder } from "../orders/order-query.service"

export const FIRST_CHECK_SECONDS = 3
const BATCH = 20

type Attempt = PaymentAttempt & {
  order: Order
  currency: string
}

/** This is the very payment that the order, as it stands, asks for. */
function pays(order: Order, attempt: Attempt, seen: Standing): boolean {
  return (
    order.revision === attempt.order_revision &&
    amountAsked(order) === seen.amount_minor &&
    attempt.currency === seen.currency
  )
}

/** Whether to take approved money. One attempt of an order at a time may. */
function decide(
  attempt: Attempt,
  seen: Standing,
): Promise<"capture" | "wait" | "drop"> {
  const { id, order_id, order_revision } = attempt
  return withLockedOrder(attempt.order, async (tx, order) => {
    if (!pays(order, attempt, seen)) return "drop"
    const rivals = await tx.paymentAttempt.count({
      where: { order_id, order_revision, state: "approved", id: { not: id } },
    })
    if (rivals > 0) return "wait"
    const { count } = await tx.paymentAttempt.updateMany({
      where: { id, state: { in: ["created", "approved"] } },
      data: { state: "approved" },
    })
    return count > 0 ? "capture" : "drop"
  })
}

/** Money has moved, so it goes on the order, whether or not that asked for it. */
function recordCapture(attempt: Attempt, seen: Standing): Promise<void> {
  return withLockedOrder(attempt.order, async (tx, order) => {
    const stray = !pays(order, attempt, seen)
    const { count } = await tx.paymentAttempt.updateMany({
      where: { id: attempt.id, state: { not: "captured" } },
      data: {
        state: "captured",
        stray,
        amount_minor: seen.amount_minor,
        next_check_at: null,
      },
    })
    if (count === 0) return
    // Another currency has no place in the ledger, so the timeline alone tells.
    const money =
      seen.currency === attempt.currency
        ? { amount_minor: seen.amount_minor }
        : { detail: seen.currency }
    await moveOrder(
      tx,
      order,
      stray
        ? { ...money, move: "stray_payment", actor: "system" }
        : { ...money, move: "paid_online", actor: "customer" },
    )
  })
}

/** Until the provider too calls it failed, money may come, so checks go on. */
async function recordFailure(attempt: Attempt, seen: Standing): Promise<void> {
  const { id, order_id, amount_minor } = attempt
  const declined = seen.state === "failed"
  if (attempt.state !== "failed") {
    await withLockedOrder(attempt.order, async (tx) => {
      const { count } = await tx.paymentAttempt.updateMany({
        where: { id, state: { in: ["created", "approved"] } },
        data: { state: "failed" },
      })
      if (count === 0 || !declined) return
      await prepared(
        tx,
        insertEvent(order_id, "payment_declined", {
          actor: "system",
          amount_minor,
        }),
      )
    })
  }
  if (!declined) return
  await db.paymentAttempt.updateMany({
    where: { id, state: "failed" },
    data: { next_check_at: null },
  })
}

async function advance(
  company: PaymentProvider,
  attempt: Attempt,
): Promise<void> {
  const reference = attempt.provider_ref
  const inspect = async (): Promise<Standing> =>
    standingSchema.parse(await inTime(company.inspect(reference)))

  let seen = await inspect()
  let unwanted = !pays(attempt.order, attempt, seen)
  if (seen.state === "approved" && !unwanted) {
    const step = await decide(attempt, seen)
    unwanted = step === "drop"
    if (step === "capture") {
      // Whatever it answers, only the provider's books say what happened.
      await inTime(company.capture(reference)).catch((err: unknown) =>
        log.warn({ err, attempt: attempt.id }, "capture failed"),
      )
      seen = await inspect()
    }
  }
  if (seen.state === "captured") return recordCapture(attempt, seen)
  if (seen.state === "failed") return recordFailure(attempt, seen)
  if (!unwanted) return
  await recordFailure(attempt, seen)
  if (company.cancel) await inTime(company.cancel(reference))
}

/** Safe to repeat, and to run on several servers at once. A fault is left to the job. */
export async function settle(
  where: { id: string } | { provider_ref: string },
): Promise<void> {
  const attempt = await db.paymentAttempt.findUnique({
    where,
    include: {
      order: {
        select: {
          id: true,
          shop_id: true,
          shop: { select: { currency: true } },
        },
      },
    },
  })
  if (!provider || !attempt || attempt.state === "captured") return
  const { currency } = attempt.order.shop
  const order = await readOrder(attempt.order)
  await advance(provider, { ...attempt, order, currency }).catch(
    (err: unknown) =>
      log.error({ err, attempt: attempt.id }, "payment could not be settled"),
  )
}

export async function settleByCallback(callback: Callback): Promise<void> {
  try {
    const named = await provider?.referenceIn?.(callback)
    if (!named) return
    await settle({ provider_ref: openedSchema.shape.reference.parse(named) })
  } catch (err) {
    log.warn({ err }, "payment callback could not be read")
  }
}

/**
 * Claims the attempts that are due by moving their next check, which comes
 * more rarely with age. After a week only approved ones are still followed.
 */
export async function settleDueAttempts(): Promise<void> {
  const due = await prepared<{ id: string }>(
    db,
    sql`
      WITH due AS (
        SELECT id, now() - created_at AS age FROM payment_attempts
        WHERE next_check_at <= now()
        ORDER BY next_check_at LIMIT ${BATCH} FOR NO KEY UPDATE SKIP LOCKED
      )
      UPDATE payment_attempts a SET next_check_at = CASE
        WHEN age < interval '7 days' OR state = 'approved' THEN now() + least(
          age / 4 + ${FIRST_CHECK_SECONDS}::int * interval '1 second',
          interval '1 hour')
        END
      FROM due WHERE a.id = due.id RETURNING a.id`,
  )
  await Promise.all(due.map(settle))
}
