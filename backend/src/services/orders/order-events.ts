import type { OrderEvent } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { type Sql, sql } from "../../lib/database/sql"

/** A member, or someone without an account. */
export type Actor = { id: string; shop: Shop } | "customer" | "system"

/** What the timeline keeps of an event. */
export type Happening = {
  actor: Actor
  detail?: string | null
  amount_minor?: number
  /** By which a repeat of its request is known. */
  request_hash?: string
}

export function memberIdOf(actor: Actor): string | undefined {
  return typeof actor === "string" ? undefined : actor.id
}

export function insertEvent(
  orderId: string,
  kind: OrderEvent["kind"],
  { actor, detail, amount_minor, request_hash }: Happening,
): Sql {
  const actorKind = typeof actor === "string" ? actor : "member"
  return sql`
    INSERT INTO order_events (order_id, kind, actor, member_id, detail, amount_minor, request_hash)
    VALUES (${orderId}::uuid, ${kind}, ${actorKind}::actor_kind,
      ${memberIdOf(actor) ?? null}::uuid, ${detail ?? null},
      ${amount_minor ?? null}::int, ${request_hash ?? null})`
}
