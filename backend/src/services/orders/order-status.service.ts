// The only writer of an order's status. Every change goes through `moveOrder`.
import {
  canMove,
  moveRule,
  type OrderMove,
} from "@chat-orders/common/rules/order-status"
import type { OrderEvent } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { statusWords } from "@chat-orders/common/words/order"
import type { Order, OrderLine, Prisma } from "../../generated/prisma/client"
import { announce } from "../../lib/changes"
import { db, type Tx } from "../../lib/database/connection"
import { prepared, type Sql, sql } from "../../lib/database/sql"
import { found, Refusal } from "../../lib/refusal"
import { queueEmail } from "../email/email-log.service"
import { orderIs, type OrderKey } from "./order-query.service"
import { asChanges, moveStock } from "../stock/stock.service"

/** A member, or someone without an account. */
export type Actor = { id: string } | "customer" | "system"

export type LockedOrder = Order & { lines: OrderLine[] }

type Step = {
  actor: Actor
  /** The revision that the actor was looking at. */
  revision?: number
  /** For the timeline. */
  detail?: string | null
  /** Other columns that change with the status. */
  data?: Omit<Prisma.OrderUncheckedUpdateInput, "status" | "revision">
}

function memberIdOf(actor: Actor): string | undefined {
  return typeof actor === "string" ? undefined : actor.id
}

export function paymentDeadline({
  unpaid_limit_minutes: minutes,
}: Shop): Date | null {
  return minutes === null ? null : new Date(Date.now() + minutes * 60_000)
}

export function insertEvent(
  orderId: string,
  kind: OrderEvent["kind"],
  actor: Actor,
  detail: string | null = null,
): Sql {
  const actorKind = typeof actor === "string" ? actor : "member"
  return sql`
    INSERT INTO order_events (order_id, kind, actor, member_id, detail)
    VALUES (${orderId}::uuid, ${kind}, ${actorKind}::actor_kind,
      ${memberIdOf(actor) ?? null}::uuid, ${detail})`
}

/** Runs `work` in a transaction that has the order to itself. */
export async function withLockedOrder<Result>(
  key: OrderKey,
  work: (tx: Tx, order: LockedOrder) => Promise<Result>,
): Promise<Result> {
  const [shopId, result] = await db.$transaction(async (tx) => {
    const [locked] = await prepared<{ id: string }>(
      tx,
      sql`SELECT id FROM orders o WHERE ${orderIs(key)} FOR NO KEY UPDATE`,
    )
    const order = await tx.order.findUniqueOrThrow({
      where: found(locked),
      include: { lines: true },
    })
    return [order.shop_id, await work(tx, order)] as const
  })
  announce(shopId, "orders", "products")
  return result
}

export function requireMove(
  order: Pick<Order, "status" | "revision">,
  move: OrderMove,
  revision = order.revision,
): void {
  if (!canMove(order.status, move)) {
    const { en, th } = statusWords[order.status]
    throw new Refusal(409, "move_not_allowed", {
      en: `This cannot be done while the order is “${en}”`,
      th: `ทำรายการนี้ไม่ได้ เพราะออเดอร์อยู่ในสถานะ “${th}”`,
    })
  }
  if (revision !== order.revision) {
    throw new Refusal(409, "stale_revision", {
      en: "This order has changed. Check it and try again",
      th: "ออเดอร์นี้มีการเปลี่ยนแปลง โปรดตรวจสอบแล้วลองอีกครั้ง",
    })
  }
}

/** Moves a locked order, with its stock, its timeline and its email. */
export async function moveOrder(
  tx: Tx,
  order: LockedOrder,
  move: OrderMove,
  { actor, revision, detail, data }: Step,
): Promise<void> {
  requireMove(order, move, revision)
  const { to, stock } = moveRule(move)
  await tx.order.update({
    where: { id: order.id },
    data: {
      // The time limit runs only while payment is awaited.
      ...(to !== order.status && { expires_at: null }),
      ...data,
      status: to,
      revision: order.revision + 1,
    },
    select: { id: true },
  })
  await prepared(tx, insertEvent(order.id, move, actor, detail))
  if (to === "paid") await queueEmail(tx, order, "payment_received")
  if (stock) {
    await moveStock(tx, asChanges(stock, order.lines), {
      order_id: order.id,
      member_id: memberIdOf(actor),
    })
  }
}
