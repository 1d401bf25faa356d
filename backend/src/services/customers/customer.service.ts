import { z } from "zod"
import { limits } from "@chat-orders/common/rules/limits"
import { normalisePhone } from "@chat-orders/common/rules/phone"
import { contactSearch } from "@chat-orders/common/rules/search"
import type {
  ContactPatch,
  Customer,
  CustomerQuery,
} from "@chat-orders/common/schemas/customer"
import type { Page } from "@chat-orders/common/schemas/envelope"
import { idField, textField } from "@chat-orders/common/schemas/fields"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { announce } from "../../lib/changes"
import { withoutClash } from "../../lib/clash"
import { db, type Tx } from "../../lib/database/connection"
import { violates } from "../../lib/database/errors"
import { lockRow } from "../../lib/database/rows"
import { matchingRows } from "../../lib/database/search"
import {
  allOf,
  jsonList,
  jsonRow,
  prepared,
  select,
  sql,
} from "../../lib/database/sql"
import { readCursor, toPage } from "../../lib/paging"
import { found, notFound, Refusal } from "../../lib/refusal"
import { phoneTaken } from "./customer-filing"

const COLUMNS = sql`
  c.id, c.shop_id, c.name, c.phone, c.email,
  iso(c.created_at) AS created_at, iso(c.updated_at) AS updated_at,
  ${jsonList(sql`
    SELECT id, line1, subdistrict, district, province, postcode, country,
      recipient_name, recipient_phone
    FROM addresses WHERE customer_id = c.id
    ORDER BY recipient_name IS NOT NULL, last_used_at DESC
    LIMIT 100`)} AS addresses,
  ${jsonRow(sql`
    SELECT source, delivery_method_id, payment_method_id
    FROM orders WHERE customer_id = c.id
    ORDER BY customer_unverified, number DESC LIMIT 1`)} AS last_choices`

const SEARCHED = { name: "customers", commonFrom: 40 }
const sortKey = z.tuple([textField(limits.nameLength), idField])

export async function listCustomers(
  shop: Shop,
  { phone, email, q, cursor, limit }: CustomerQuery,
): Promise<Page<Customer>> {
  const after = readCursor(cursor, sortKey)
  const customers = await matchingRows(SEARCHED, contactSearch(q, shop.country))
  // Ids alone, which a search can find in the index of names without the table.
  const ids = sql`
    SELECT id FROM ${customers} matching
    WHERE ${allOf([
      sql`shop_id = ${shop.id}::uuid`,
      phone !== undefined &&
        sql`phone = ${normalisePhone(phone, shop.country)}`,
      email !== undefined && sql`email = ${email}`,
      after && sql`(name, id) > (${after[0]}, ${after[1]}::uuid)`,
    ])}
    ORDER BY name, id LIMIT ${limit + 1}`
  const rows = await select<Customer>(
    db,
    sql`SELECT ${COLUMNS} FROM customers c
        WHERE id = ANY(ARRAY(${ids})) ORDER BY name, id`,
  )
  return toPage(rows, limit, (customer) => [customer.name, customer.id])
}

export async function readCustomer(
  shopId: string,
  id: string,
  tx: Tx = db,
): Promise<Customer> {
  const [customer] = await prepared<Customer>(
    tx,
    sql`SELECT ${COLUMNS} FROM customers c
        WHERE id = ${id}::uuid AND shop_id = ${shopId}::uuid`,
  )
  return found(customer)
}

/** Runs `work` in a transaction that has the record to itself. */
export function withLockedCustomer(
  shopId: string,
  id: string,
  work: (tx: Tx, customer: Customer) => Promise<unknown>,
): Promise<unknown> {
  return db.$transaction(async (tx) => {
    await lockRow(tx, "customers", id)
    return work(tx, await readCustomer(shopId, id, tx))
  })
}

export async function editCustomer(
  shop_id: string,
  id: string,
  patch: ContactPatch,
): Promise<Customer> {
  try {
    await withLockedCustomer(shop_id, id, (tx, customer) =>
      tx.customer.updateMany({
        where: { id },
        data: withoutClash(customer, patch),
      }),
    )
  } catch (error) {
    if (!violates(error, "unique")) throw error
    const where = { shop_id, phone: patch.phone }
    throw phoneTaken("phone", await db.customer.findFirst({ where }))
  }
  announce(shop_id, "customers", "orders")
  return readCustomer(shop_id, id)
}

export async function deleteCustomer(
  shop_id: string,
  id: string,
): Promise<void> {
  const { count } = await db.customer
    .deleteMany({ where: { id, shop_id } })
    .catch((error: unknown) => {
      if (!violates(error, "foreign_key")) throw error
      throw new Refusal(409, "customer_has_orders", {
        en: "A customer who has orders cannot be deleted",
        th: "ลบลูกค้าที่มีออเดอร์แล้วไม่ได้",
      })
    })
  if (count === 0) throw notFound()
  announce(shop_id, "customers")
}
