// What whoever holds an order's link may say of it. They can fill its gaps
// once, and never read or change a record that the shop already had.
import { awaitsConfirmation } from "@chat-orders/common/rules/order-status"
import type { Address } from "@chat-orders/common/schemas/customer"
import type { Order } from "@chat-orders/common/schemas/order"
import { announce } from "../../lib/changes"
import type { Tx } from "../../lib/database/connection"
import { prepared } from "../../lib/database/sql"
import { insertAddress } from "../customers/customer-filing"
import { insertEvent } from "./order-events"
import {
  moveOrder,
  type OrderChanges,
  withLockedOrder,
} from "./order-status.service"

export type GivenDetails = {
  name: string
  phone: string
  address: Address | null
}

/** A known phone joins the order to that record, and leaves the record alone. */
async function identify(
  tx: Tx,
  { shop_id }: Order,
  { name, phone, address }: GivenDetails,
): Promise<OrderChanges> {
  const { count: created } = await tx.customer.createMany({
    data: { shop_id, name, phone },
    skipDuplicates: true,
  })
  const { id } = await tx.customer.findFirstOrThrow({
    where: { shop_id, phone },
  })
  if (created && address) await prepared(tx, insertAddress(id, address))
  return {
    customer_id: id,
    customer_name: name,
    customer_phone: phone,
    customer_unverified: !created,
    address_snapshot: address,
  }
}

/** Staff have said who buys. So another phone is the recipient's. */
function addressTo(
  { customer }: Order,
  { name, phone, address }: GivenDetails,
): OrderChanges {
  if (phone === customer.phone)
    return { customer_name: name, address_snapshot: address }
  return {
    address_snapshot: address && {
      ...address,
      recipient_name: name,
      recipient_phone: phone,
    },
  }
}

/** False where the order has its details already, which then stay. */
export async function giveDetails(
  invoice_token: string,
  typed: GivenDetails,
): Promise<boolean> {
  const shopId = await withLockedOrder({ invoice_token }, async (tx, order) => {
    if (!order.lacks_details) return null
    const given = {
      ...typed,
      address: order.lacks_address ? typed.address : order.address_snapshot,
    }
    const changes = order.customer.id
      ? addressTo(order, given)
      : await identify(tx, order, given)
    await moveOrder(tx, order, {
      move: "details_given",
      actor: "customer",
      changes,
    })
    return order.shop_id
  })
  if (shopId) announce(shopId, "customers")
  return shopId !== null
}

/** The customer agrees to pay at the door. False if the order has changed since `revision`. */
export function confirmOrder(
  invoice_token: string,
  revision: number,
): Promise<boolean> {
  return withLockedOrder({ invoice_token }, async (tx, order) => {
    if (order.revision !== revision) return false
    if (!awaitsConfirmation(order)) return true
    await tx.order.updateMany({
      where: { id: order.id },
      data: { confirmed_at: new Date() },
    })
    await prepared(
      tx,
      insertEvent(order.id, "order_confirmed", { actor: "customer" }),
    )
    return true
  })
}
