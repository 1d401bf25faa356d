import type { Order } from "@chat-orders/common/schemas/order"
import { db, type Tx } from "../../lib/database/connection"
import { moveOrder, withLockedOrder } from "./order-status.service"

const BATCH = 500

/** Asked again under the lock: a notice or another server may have come first. */
async function expireIfOverdue(tx: Tx, order: Order): Promise<void> {
  if (!order.expires_at || Date.parse(order.expires_at) > Date.now()) return
  await moveOrder(tx, order, { move: "expired", actor: "system" })
}

/** Cancels the unpaid orders whose time limit has passed. */
export async function expireUnpaidOrders(): Promise<void> {
  const overdue = await db.order.findMany({
    where: { expires_at: { lte: new Date() } },
    select: { shop_id: true, id: true },
    take: BATCH,
  })
  for (const key of overdue) await withLockedOrder(key, expireIfOverdue)
  if (overdue.length === BATCH) await expireUnpaidOrders()
}
