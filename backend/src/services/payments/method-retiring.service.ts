// What becomes of unpaid orders when their payment method is deactivated.
import { paysOnDelivery } from "@chat-orders/common/rules/order-status"
import type { PaymentMethod } from "@chat-orders/common/schemas/method"
import type { Tx } from "../../lib/database/connection"
import { assignments, insertRows } from "../../lib/database/rows"
import { select, type Sql, sql } from "../../lib/database/sql"
import { Refusal } from "../../lib/refusal"
import type { Caller } from "../accounts/session.service"
import { eventRow } from "../orders/order-events"

/** A parcel that is already out is collected for, whatever becomes of the method. */
function unpaidBy(shopId: string, methodId: string): Sql {
  return sql`
    SELECT id FROM orders
    WHERE shop_id = ${shopId}::uuid AND balance_minor > 0
      AND payment_method_id = ${methodId}::uuid
      AND NOT (status = 'shipped' AND payment_kind = 'cash_on_delivery')
    ORDER BY id FOR NO KEY UPDATE`
}

export async function requireNoUnpaidOrders(
  tx: Tx,
  shopId: string,
  methodId: string,
): Promise<void> {
  const { length: count } = await select(tx, unpaidBy(shopId, methodId))
  if (count === 0) return
  const orders =
    count === 1 ? "1 unpaid order uses" : `${count} unpaid orders use`
  throw new Refusal(
    409,
    "method_has_unpaid_orders",
    {
      en: `${orders} this method. Choose the method to use instead`,
      th: `มี ${count} ออเดอร์ที่ยังไม่ชำระใช้วิธีนี้อยู่ โปรดเลือกวิธีที่จะใช้แทน`,
    },
    { field: "replacement_id" },
  )
}

/** All at once, since the move changes neither status nor money. */
export async function moveUnpaidOrders(
  tx: Tx,
  actor: Caller,
  fromId: string,
  to: PaymentMethod,
): Promise<void> {
  const terms = {
    payment_method_id: to.id,
    payment_method_label: to.label,
    payment_kind: to.kind,
  }
  const row = paysOnDelivery(terms) ? { ...terms, expires_at: null } : terms
  const moved = await select<{ id: string }>(
    tx,
    sql`
      UPDATE orders SET revision = revision + 1, updated_at = now(), ${assignments("orders", row)}
      WHERE id IN (${unpaidBy(actor.shop_id, fromId)}) RETURNING id`,
  )
  const events = moved.map(({ id }) =>
    eventRow(id, "method_replaced", { actor, detail: to.label }),
  )
  if (events.length > 0) await select(tx, insertRows("order_events", events))
}
