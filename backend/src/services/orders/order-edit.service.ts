// An edit may change all of an unpaid order. A correction changes no goods and
// no money, and so can come later.
import { isDeepStrictEqual } from "node:util"
import {
  type Correctable,
  correctable,
} from "@chat-orders/common/rules/order-moves"
import { emailKindFor } from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"
import type {
  Correction,
  OrderEdit,
} from "@chat-orders/common/schemas/order-request"
import { announce } from "../../lib/changes"
import type { Tx } from "../../lib/database/connection"
import { queueEmail } from "../email/email-log.service"
import { difference, lockProducts, moveStock } from "../stock/stock.service"
import { changeParty, type Party } from "./order-customer.service"
import { readOrder } from "./order-query.service"
import { buyerOf, quoteOrder, readOffer } from "./order-quote.service"
import { notAllowed } from "./order-status.service"
import { type MoveContext, type StaffMove, staffMove } from "./staff-move"

/** A new customer, or one who had given no email, has not been sent the order yet. */
async function emailIfUntold(tx: Tx, before: Order): Promise<void> {
  const order = await readOrder({ shop_id: before.shop_id, id: before.id }, tx)
  const untold =
    order.invoice_token !== before.invoice_token ||
    !(before.customer.email || before.emails[0])
  const kind = emailKindFor(order)
  if (untold && kind && order.emails.length === before.emails.length) {
    await queueEmail(tx, order.id, kind)
  }
}

async function edit({
  tx,
  order,
  caller,
  request,
  move,
}: MoveContext<OrderEdit>): Promise<void> {
  const { id, shop_id } = order
  const party = await changeParty(tx, order, {
    customer: buyerOf(request),
    address: request.address ?? null,
    same_person: request.same_person,
  })
  // All of them, since an edit that leaves nothing owed goes on to sell them.
  const products = [...order.lines, ...request.lines].map(
    (line) => line.product_id,
  )
  await lockProducts(tx, shop_id, products)
  const offer = await readOffer(tx, shop_id, [request])
  const { lines, terms } = quoteOrder(offer, request, order)
  const changes = difference(order.lines, lines)
  await moveStock(tx, changes, { order_id: id, member_id: caller.id })
  await tx.orderLine.deleteMany({ where: { order_id: id } })
  await tx.orderLine.createMany({
    data: lines.map((line) => ({ ...line, order_id: id })),
  })

  const { subtotal_minor, discount_minor, total_minor } = terms
  const asConfirmed = changes.length === 0 && total_minor === order.total_minor
  await move(
    {
      changes: {
        ...terms,
        ...party,
        ...(!asConfirmed && { confirmed_at: null }),
      },
    },
    {
      ...(await readOrder({ shop_id, id }, tx)),
      subtotal_minor,
      discount_minor,
      total_minor,
    },
  )
  await emailIfUntold(tx, order)
}

function partyOf(
  order: Order,
  { customer, address, same_person }: Correction,
): Party {
  const was = order.customer
  const { id, name = was.name, phone } = customer ?? {}
  const stranger =
    was.phone &&
    phone &&
    phone !== was.phone &&
    name !== was.name &&
    id !== was.id &&
    !same_person
  return {
    customer: { ...customer, name },
    // Someone else altogether does not inherit the address.
    address: address ?? (stranger ? null : order.address_snapshot),
    same_person,
  }
}

function correctedParts(
  order: Order,
  { customer = {}, ...request }: Correction,
): Correctable[] {
  const differs = (wanted: unknown, now: unknown): boolean =>
    wanted !== undefined && !isDeepStrictEqual(wanted, now)
  const parts: Record<Correctable, boolean> = {
    customer: (["name", "phone", "email"] as const).some((field) =>
      differs(customer[field], order.customer[field]),
    ),
    address: differs(request.address, order.address_snapshot),
    note: differs(request.note, order.note),
    tracking_no: differs(request.tracking_no, order.tracking_no),
  }
  return (Object.keys(parts) as Correctable[]).filter((part) => parts[part])
}

async function correct({
  tx,
  order,
  request,
  move,
}: MoveContext<Correction>): Promise<void> {
  const parts = correctedParts(order, request)
  if (parts.length === 0) return
  if (!parts.every((part) => correctable(order).includes(part)))
    throw notAllowed(order)
  const { note, tracking_no } = request
  const party =
    parts.includes("customer") || parts.includes("address")
      ? await changeParty(tx, order, partyOf(order, request))
      : {}
  await move({
    detail: parts.join(","),
    changes: { ...party, note, tracking_no },
  })
  if (parts.includes("customer")) await emailIfUntold(tx, order)
}

/** Both may change the customer's record too. */
async function announced(moving: Promise<Order>): Promise<Order> {
  const order = await moving
  announce(order.shop_id, "customers")
  return order
}

/** The same edit of the same revision is a repeat, with or without a key. */
export const editOrder: StaffMove<OrderEdit> = (caller, id, request) =>
  announced(
    staffMove("edited", edit)(
      caller,
      id,
      request,
      `${caller.id} ${request.revision}`,
    ),
  )

export const correctOrder: StaffMove<Correction> = (...call) =>
  announced(staffMove("corrected", correct)(...call))
