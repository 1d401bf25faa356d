// The only writer of an order's status and balance. Every change goes through
// `moveOrder`.
import {
  canMove,
  moveRule,
  type OrderMove,
} from "@chat-orders/common/rules/order-moves"
import { type Deed, outcomeOf } from "@chat-orders/common/rules/order-outcome"
import {
  isTimed,
  isUnpaid,
  type Standing,
} from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { statusWords } from "@chat-orders/common/words/order"
import type { Order as StoredOrder } from "../../generated/prisma/client"
import { announce } from "../../lib/changes"
import { db, type Tx } from "../../lib/database/connection"
import { assignments } from "../../lib/database/rows"
import { prepared, sql } from "../../lib/database/sql"
import { found, Refusal } from "../../lib/refusal"
import { queueEmail } from "../email/email-log.service"
import { recordMoney, requireCountable } from "../payments/money-ledger.service"
import { asChanges, moveStock } from "../stock/stock.service"
import { type Happening, insertEvent, memberIdOf } from "./order-events"
import { orderIs, type OrderKey, readOrder } from "./order-query.service"

type Decided =
  | "status"
  | "revision"
  | "paid_minor"
  | "written_off_minor"
  | "balance_minor"
  | "waiting_notices"

/** Columns that a move may change beside those that its outcome decides. */
export type OrderChanges = Partial<Omit<StoredOrder, Decided>>

export type Step = Deed &
  Happening & {
    /** The notice that its money came with. */
    notice_id?: string
    changes?: OrderChanges
  }

export function paymentDeadline({
  unpaid_limit_minutes: minutes,
}: Shop): Date | null {
  return minutes === null ? null : new Date(Date.now() + minutes * 60_000)
}

/** Runs `work` in a transaction that has the order to itself. */
export async function withLockedOrder<Result>(
  key: OrderKey,
  work: (tx: Tx, order: Order) => Promise<Result>,
): Promise<Result> {
  const [shopId, result] = await db.$transaction(async (tx) => {
    // A statement of its own, so that the reading sees all that it waited for.
    await prepared(
      tx,
      sql`SELECT 1 FROM orders o WHERE ${orderIs(key)} FOR NO KEY UPDATE`,
    )
    const order = await readOrder(key, tx)
    return [order.shop_id, await work(tx, order)] as const
  })
  announce(shopId, "orders", "products")
  return result
}

export function notAllowed({ status }: Standing): Refusal {
  const { en, th } = statusWords[status]
  return new Refusal(409, "move_not_allowed", {
    en: `This cannot be done while the order is “${en}”`,
    th: `ทำรายการนี้ไม่ได้ เพราะออเดอร์อยู่ในสถานะ “${th}”`,
  })
}

function refusalOf(order: Standing, move: OrderMove): Refusal {
  if (canMove({ ...order, lacks_address: false }, move)) {
    return new Refusal(409, "move_not_allowed", {
      en: "This order has no address yet",
      th: "ออเดอร์นี้ยังไม่มีที่อยู่จัดส่ง",
    })
  }
  if (!moveRule(move).from.includes(order.status) || isUnpaid(order))
    return notAllowed(order)
  return new Refusal(409, "move_not_allowed", {
    en: "There is nothing left on this order to do that with",
    th: "ออเดอร์นี้ไม่มีรายการค้างให้ดำเนินการแล้ว",
  })
}

/** `revision` is the one that the actor was looking at. */
export function requireMove(
  order: Order,
  move: OrderMove,
  revision = order.revision,
): void {
  if (!canMove(order, move)) throw refusalOf(order, move)
  if (revision !== order.revision) {
    throw new Refusal(409, "stale_revision", {
      en: "This order has changed. Check it and try again",
      th: "ออเดอร์นี้มีการเปลี่ยนแปลง โปรดตรวจสอบแล้วลองอีกครั้ง",
    })
  }
}

/** Undefined where the time limit runs on. Only a member's move can restart it. */
function deadlineAfter(
  before: Order,
  after: Parameters<typeof isTimed>[0],
  { actor }: Step,
): Date | null | undefined {
  if (!isTimed(after)) return null
  return isTimed(before) || typeof actor === "string"
    ? undefined
    : paymentDeadline(actor.shop)
}

/** Moves a locked order, with its timeline, money, email and stock. */
export async function moveOrder(
  tx: Tx,
  order: Order,
  step: Step,
): Promise<void> {
  const { move, actor, notice_id } = step
  requireMove(order, move)
  const outcome = outcomeOf(order, step)
  requireCountable(outcome)
  const { stock, ...decided } = outcome
  const changes = {
    payment_method_label: order.payment_method_label,
    ...step.changes,
    ...decided,
  }
  const row: Partial<StoredOrder> = {
    ...changes,
    revision: order.revision + 1,
    expires_at: deadlineAfter(order, { ...order, ...changes }, step),
  }
  const [event] = await prepared<{ id: number }>(
    tx,
    sql`
      WITH moved AS (
        UPDATE orders SET updated_at = now(), ${assignments("orders", row)}
        WHERE id = ${order.id}::uuid
      )
      ${insertEvent(order.id, move, step)} RETURNING id`,
  )
  const member_id = memberIdOf(actor)
  await recordMoney(tx, order, outcome, {
    move,
    event_id: found(event).id,
    member_id,
    notice_id,
  })
  if (isUnpaid(order) && outcome.status === "paid") {
    await queueEmail(tx, order.id, "payment_received")
  }
  for (const { kind, lines } of stock) {
    await moveStock(tx, asChanges(kind, lines), {
      order_id: order.id,
      member_id,
    })
  }
}
