// What staff do to an order once it is placed.
import { emailKindFor } from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"
import type { OrderEdit } from "@chat-orders/common/schemas/order-request"
import { announce } from "../../lib/changes"
import type { Tx } from "../../lib/database/connection"
import { prepared, sql } from "../../lib/database/sql"
import { found, Refusal } from "../../lib/refusal"
import { randomToken } from "../../lib/secrets"
import { customerClauses } from "../customers/customer.service"
import { queueEmail } from "../email/email-log.service"
import { readOrder } from "./order-query.service"
import { insertLines, orderTerms, quoteOrder } from "./order-quote.service"
import {
  insertEvent,
  type LockedOrder,
  moveOrder,
  paymentDeadline,
  requireMove,
  withLockedOrder,
} from "./order-status.service"
import type { Caller } from "../accounts/session.service"
import { difference, lockProducts, moveStock } from "../stock/stock.service"

type Seen = { revision?: number }

async function actOn(
  { shop_id }: Caller,
  id: string,
  work: (tx: Tx, order: LockedOrder) => Promise<void>,
): Promise<Order> {
  await withLockedOrder({ shop_id, id }, work)
  return readOrder({ shop_id, id })
}

export async function editOrder(
  actor: Caller,
  id: string,
  request: OrderEdit,
): Promise<Order> {
  const edited = await actOn(actor, id, async (tx, order) => {
    requireMove(order, "edited", request.revision)
    const [customer] = await prepared<{ id: string }>(
      tx,
      sql`WITH ${customerClauses(order.shop_id, request.customer, request.address)}
          SELECT id FROM customer`,
    )
    const customer_id = found(customer).id
    const changes = difference(order.lines, request.lines)
    await lockProducts(
      tx,
      order.shop_id,
      changes.map((change) => change.product_id),
    )
    const quote = await quoteOrder(tx, order.shop_id, request, order)
    await moveStock(tx, changes, { order_id: id, member_id: actor.id })
    await tx.orderLine.deleteMany({ where: { order_id: id } })
    await prepared(tx, insertLines(id, quote.lines))

    // The first customer's link must not show the second one's address.
    const handedOver = customer_id !== order.customer_id
    const invoice_token = handedOver ? randomToken() : order.invoice_token
    await moveOrder(tx, order, "edited", {
      actor,
      data: { ...orderTerms(request, quote), customer_id, invoice_token },
    })
    if (handedOver) await queueEmail(tx, { id, customer_id }, "order_placed")
  })
  announce(actor.shop_id, "customers")
  return edited
}

export function confirmPayment(
  actor: Caller,
  id: string,
  { revision }: Seen,
): Promise<Order> {
  return actOn(actor, id, async (tx, order) => {
    await tx.transferNotice.updateMany({
      where: { order_id: id, state: "pending" },
      data: { state: "accepted" },
    })
    await moveOrder(tx, order, "payment_confirmed", { actor, revision })
  })
}

export function rejectPayment(
  actor: Caller,
  id: string,
  { revision, reason }: Seen & { reason?: string | null },
): Promise<Order> {
  return actOn(actor, id, async (tx, order) => {
    await tx.transferNotice.updateMany({
      where: { order_id: id, state: "pending" },
      data: { state: "rejected", reject_reason: reason },
    })
    await moveOrder(tx, order, "payment_rejected", {
      actor,
      revision,
      detail: reason,
      data: { expires_at: paymentDeadline(actor.shop) },
    })
  })
}

export function shipOrder(
  actor: Caller,
  id: string,
  { revision, tracking_no }: Seen & { tracking_no?: string | null },
): Promise<Order> {
  return actOn(actor, id, (tx, order) =>
    moveOrder(tx, order, "shipped", {
      actor,
      revision,
      detail: tracking_no,
      data: { tracking_no },
    }),
  )
}

export function cancelOrder(
  actor: Caller,
  id: string,
  { revision }: Seen,
): Promise<Order> {
  return actOn(actor, id, (tx, order) =>
    moveOrder(tx, order, "cancelled", { actor, revision }),
  )
}

export function resendEmail(actor: Caller, id: string): Promise<Order> {
  return actOn(actor, id, async (tx, order) => {
    const kind = emailKindFor(order.status)
    if (!kind) {
      throw new Refusal(409, "move_not_allowed", {
        en: "A cancelled order sends no email",
        th: "ออเดอร์ที่ยกเลิกแล้วส่งอีเมลไม่ได้",
      })
    }
    if (!(await queueEmail(tx, order, kind))) {
      throw new Refusal(409, "no_email", {
        en: "No email – share the link",
        th: "ไม่มีอีเมล – ส่งลิงก์ให้ลูกค้าแทน",
      })
    }
    await prepared(tx, insertEvent(id, "email_resent", actor))
  })
}
