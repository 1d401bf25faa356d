import { emailKindFor } from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"
import { prepared } from "../../lib/database/sql"
import { Refusal } from "../../lib/refusal"
import type { Caller } from "../accounts/session.service"
import { insertEvent } from "../orders/order-events"
import { readOrder } from "../orders/order-query.service"
import { withLockedOrder } from "../orders/order-status.service"
import { queueEmail } from "./email-log.service"

const DOUBLE_TAP_MS = 15_000

/** Nothing has happened to the order since, so it would be the very same email. */
function wasJustResent({ events }: Order): boolean {
  const last = events.at(-1)
  return (
    last?.kind === "email_resent" &&
    Date.now() - Date.parse(last.created_at) < DOUBLE_TAP_MS
  )
}

export async function resendEmail(actor: Caller, id: string): Promise<Order> {
  const key = { shop_id: actor.shop_id, id }
  await withLockedOrder(key, async (tx, order) => {
    const kind = emailKindFor(order)
    if (!kind) {
      throw new Refusal(409, "move_not_allowed", {
        en: "A cancelled or returned order sends no email",
        th: "ออเดอร์ที่ยกเลิกหรือคืนสินค้าแล้วส่งอีเมลไม่ได้",
      })
    }
    if (!order.customer.email) {
      throw new Refusal(409, "no_email", {
        en: "No email – share the link",
        th: "ไม่มีอีเมล – ส่งลิงก์ให้ลูกค้าแทน",
      })
    }
    if (wasJustResent(order)) return
    await queueEmail(tx, id, kind)
    await prepared(tx, insertEvent(id, "email_resent", { actor }))
  })
  return readOrder(key)
}
