// The one rule for whose order it is once staff change its contact or address.
import { isDeepStrictEqual } from "node:util"
import { holdsMoney } from "@chat-orders/common/rules/order-status"
import type { Address } from "@chat-orders/common/schemas/customer"
import type { Order } from "@chat-orders/common/schemas/order"
import type { OrderContact } from "@chat-orders/common/schemas/order-request"
import type { Customer } from "../../generated/prisma/client"
import type { Tx } from "../../lib/database/connection"
import { violates } from "../../lib/database/errors"
import { prepared, sql } from "../../lib/database/sql"
import { Refusal } from "../../lib/refusal"
import { randomToken } from "../../lib/secrets"
import {
  customerClauses,
  insertAddress,
  phoneTaken,
} from "../customers/customer-filing"
import type { OrderChanges } from "./order-status.service"

/** The buyer and the address as staff now give them. */
export type Party = {
  customer: OrderContact
  address: Address | null
  same_person?: boolean
}

type Buyer = OrderContact & { phone: string; address: Address | null }

/** Only what differs from the order is deliberate. The rest may be out of date. */
function isForRecord(
  field: "name" | "phone" | "email",
  customer: OrderContact,
  order: Order,
): boolean {
  return (
    customer[field] !== order.customer[field] &&
    !customer.order_only?.some((only) => only === field)
  )
}

/**
 * For a phone that may be mistyped. A known one joins the order to that record,
 * and leaves the record alone.
 */
export async function fileUnverified(
  tx: Tx,
  { shop_id }: Order,
  { name, phone, email, address }: Buyer,
): Promise<OrderChanges> {
  const { count: created } = await tx.customer.createMany({
    data: { shop_id, name, phone, email },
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

/** Under the record of that phone, as a new order would be. */
async function fileByPhone(
  tx: Tx,
  order: Order,
  { customer: given, address }: Party,
): Promise<OrderChanges> {
  const order_only = (["name", "email"] as const).filter(
    (field) => !isForRecord(field, given, order),
  )
  const customer = { ...given, order_only }
  const [filed] = await prepared<OrderChanges>(
    tx,
    sql`WITH ${customerClauses(order.shop_id, [{ customer, address }])}
        SELECT customer_id, customer_email FROM filed`,
  )
  return {
    ...filed,
    customer_phone: customer.phone ?? null,
    customer_unverified: false,
  }
}

async function correctRecord(
  tx: Tx,
  order: Order,
  { id, shop_id }: Customer,
  { customer, address }: Party,
): Promise<void> {
  const changed = (field: "name" | "phone" | "email"): string | undefined =>
    isForRecord(field, customer, order)
      ? (customer[field] ?? undefined)
      : undefined
  const data = {
    name: changed("name"),
    phone: changed("phone"),
    email: changed("email"),
  }
  const holder =
    data.phone &&
    (await tx.customer.findFirst({
      where: { shop_id, phone: data.phone, id: { not: id } },
    }))
  if (holder) throw phoneTaken("customer.phone", holder)
  // Even with nothing to change, this takes the customer's lock before the address's.
  await tx.customer
    .updateMany({ where: { id }, data: { ...data, updated_at: new Date() } })
    .catch((error: unknown) => {
      throw violates(error, "unique") ? phoneTaken("customer.phone") : error
    })
  if (address && !isDeepStrictEqual(address, order.address_snapshot)) {
    await prepared(tx, insertAddress(id, address))
  }
}

/**
 * A new phone may be a stranger's, who must not get this name and address. So
 * unless the order is now for someone else, mail goes only where staff say.
 */
async function refile(
  tx: Tx,
  order: Order,
  party: Party,
): Promise<OrderChanges> {
  const { customer, address, same_person } = party
  const { name, phone, email = null } = customer
  if (same_person)
    return fileByPhone(tx, order, { customer: { ...customer, email }, address })
  const phoneAlone =
    phone &&
    name === order.customer.name &&
    isDeepStrictEqual(address, order.address_snapshot)
  if (!phoneAlone) return fileByPhone(tx, order, party)
  return {
    ...(await fileUnverified(tx, order, { name, phone, email, address })),
    customer_email: email,
  }
}

/** The first customer's link must show nothing of the second, nor the other way round. */
async function handOver(
  tx: Tx,
  order: Order,
  party: Party,
): Promise<OrderChanges> {
  if (holdsMoney(order) && !party.same_person) {
    throw new Refusal(
      409,
      "holds_money",
      {
        en: `${order.customer.name} has sent money for this order. Say that this is the same person, or place a new order`,
        th: `${order.customer.name} โอนเงินสำหรับออเดอร์นี้แล้ว โปรดยืนยันว่าเป็นคนเดียวกัน หรือสร้างออเดอร์ใหม่`,
      },
      { field: "customer.phone" },
    )
  }
  return {
    ...(await refile(tx, order, party)),
    invoice_token: randomToken(),
    link_revision: order.revision + 1,
    confirmed_at: null,
  }
}

async function filing(
  tx: Tx,
  order: Order,
  party: Party,
): Promise<OrderChanges> {
  const { customer } = party
  const was = order.customer
  const email = customer.email === undefined ? was.email : customer.email
  const asNew = {
    ...party,
    customer: { ...customer, email: email ?? customer.email },
  }
  if (!was.id) return fileByPhone(tx, order, asNew)

  const record = await tx.customer.findUniqueOrThrow({ where: { id: was.id } })
  const phone = customer.phone ?? was.phone
  const newPhone = phone !== was.phone && phone !== record.phone
  if (newPhone && customer.id !== was.id) return handOver(tx, order, party)
  if (order.customer_unverified) {
    // The customer may have mistyped a stranger's phone, whose record this then is.
    return newPhone
      ? refile(tx, order, asNew)
      : { customer_phone: phone, customer_email: email }
  }
  await correctRecord(tx, order, record, party)
  return {
    customer_phone: newPhone ? phone : record.phone,
    customer_email: email,
  }
}

/** The order's columns for that party. A new `invoice_token` means another customer. */
export async function changeParty(
  tx: Tx,
  order: Order,
  party: Party,
): Promise<OrderChanges> {
  return {
    ...(await filing(tx, order, party)),
    customer_name: party.customer.name,
    address_snapshot: party.address,
  }
}
