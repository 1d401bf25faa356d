import type { OrderEvent } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import type { Prisma } from "../../generated/prisma/client"
import { insertRows } from "../../lib/database/rows"
import type { Sql } from "../../lib/database/sql"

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

export function eventRow(
  order_id: string,
  kind: OrderEvent["kind"],
  { actor, detail, amount_minor, request_hash }: Happening,
): Prisma.OrderEventCreateManyInput {
  return {
    order_id,
    kind,
    actor: typeof actor === "string" ? actor : "member",
    member_id: memberIdOf(actor),
    detail,
    amount_minor,
    request_hash,
  }
}

export function insertEvent(...event: Parameters<typeof eventRow>): Sql {
  return insertRows("order_events", [eventRow(...event)])
}
