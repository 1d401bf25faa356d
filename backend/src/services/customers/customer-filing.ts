// Files an order's buyer and address in the shop's records.
import type { Address } from "@chat-orders/common/schemas/customer"
import type { OrderContact } from "@chat-orders/common/schemas/order-request"
import { asRowsOf, columnsOf } from "../../lib/database/rows"
import { type Sql, sql } from "../../lib/database/sql"
import { Refusal } from "../../lib/refusal"
import { sha256 } from "../../lib/secrets"

/** Equal for one address typed with other spacing, commas or letter case. */
export function fingerprint(address: Address): string {
  const parts = Object.entries(address)
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([, part]) => (part ?? "").toLowerCase())
    // A gap between digits stays: "1 23" and "12 3" are different houses.
    .map((part) =>
      part.replace(/(?<=\d)[\s,.]+(?=\d)/g, "_").replace(/[\s,.]/g, ""),
    )
  return sha256(parts.join("\n"))
}

export function phoneTaken(
  field: string,
  holder?: { name: string } | null,
): Refusal {
  return new Refusal(
    409,
    "phone_taken",
    {
      en: `This phone number belongs to ${holder?.name ?? "another customer"}`,
      th: `เบอร์นี้เป็นของ ${holder?.name ?? "ลูกค้ารายอื่น"}`,
    },
    { field },
  )
}

/** Saves an address, once, for the customer whose `id` the query selects. */
export function insertAddress(customer: Sql, address: Address): Sql {
  const row = { ...address, fingerprint: fingerprint(address) }
  const columns = columnsOf(row)
  return sql`
    INSERT INTO addresses (customer_id, ${columns})
    SELECT (${customer}), ${columns} FROM ${asRowsOf("addresses", [row])}
    ON CONFLICT (customer_id, fingerprint) DO UPDATE SET last_used_at = now()`
}

function upsertCustomer(
  shopId: string,
  { name, phone, email, order_only = [] }: OrderContact,
): Sql {
  return sql`
    INSERT INTO customers AS known (shop_id, name, phone, email)
    VALUES (${shopId}::uuid, ${name}, ${phone}, ${email ?? null})
    ON CONFLICT (shop_id, phone) DO UPDATE SET
      name = CASE WHEN ${order_only.includes("name")} THEN known.name ELSE excluded.name END,
      email = CASE WHEN ${order_only.includes("email")} THEN known.email
        ELSE coalesce(excluded.email, known.email) END,
      updated_at = now()
    RETURNING id, email`
}

/**
 * WITH clauses that find or create the customer by phone and save the address.
 * `customer` is one row: the record's id, and the email that the order gets. A
 * missing email erases nothing. Without a phone there is no record.
 */
export function customerClauses(
  shopId: string,
  contact: OrderContact,
  address?: Address | null,
): Sql {
  const { phone, email } = contact
  const record = phone
    ? upsertCustomer(shopId, contact)
    : sql`SELECT NULL::uuid AS id, NULL::text AS email`
  const saving =
    phone && address
      ? sql`${insertAddress(sql`SELECT id FROM record`, address)} RETURNING 1`
      : sql`SELECT 1 FROM record`
  return sql`
    record AS (${record}),
    customer AS (
      SELECT id, CASE WHEN ${email === undefined} THEN email ELSE ${email ?? null} END AS email
      FROM record
    ),
    address_saved AS (${saving})`
}
