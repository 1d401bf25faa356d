// Files an order's buyer and address in the shop's records.
import {
  type Address,
  addressSchema,
} from "@chat-orders/common/schemas/customer"
import type { OrderContact } from "@chat-orders/common/schemas/order-request"
import { columnsOf } from "../../lib/database/rows"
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

type Buyer = { customer: OrderContact; address?: Address | null }

const ADDRESS_COLUMNS = columnsOf({ ...addressSchema.shape, fingerprint })

/** Saves each address once. `owned` selects a `customer_id` and its `address`. */
function insertAddresses(owned: Sql): Sql {
  return sql`
    INSERT INTO addresses (customer_id, ${ADDRESS_COLUMNS})
    SELECT DISTINCT ON (owned.customer_id, fingerprint) owned.customer_id, ${ADDRESS_COLUMNS}
    FROM (${owned}) owned, json_populate_record(NULL::addresses, address)
    ON CONFLICT (customer_id, fingerprint) DO UPDATE SET last_used_at = now()`
}

function withFingerprint(address: Address): object {
  return { ...address, fingerprint: fingerprint(address) }
}

export function insertAddress(customerId: string, address: Address): Sql {
  const json = JSON.stringify(withFingerprint(address))
  return insertAddresses(
    sql`SELECT ${customerId}::uuid AS customer_id, ${json}::json AS address`,
  )
}

function buyerRow({ customer, address }: Buyer, index: number): object {
  const { name, phone, email, order_only = [] } = customer
  return {
    place: index + 1,
    name,
    phone,
    email,
    has_own_email: email !== undefined,
    new_name: order_only.includes("name") ? null : name,
    new_email: order_only.includes("email") ? null : email,
    address: address && withFingerprint(address),
  }
}

/**
 * WITH clauses that find or create customers by phone and save their addresses.
 * `filed` has a row for each buyer: their `place` in the list, from 1, and their
 * order's `customer_id` and `customer_email`. A missing email erases nothing.
 * Without a phone there is no record.
 */
export function customerClauses(shopId: string, buyers: Buyer[]): Sql {
  return sql`
    buyers AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(buyers.map(buyerRow))}::json) AS (
        place int, name text, phone text, email text, has_own_email boolean,
        new_name text, new_email text, address json)
    ),
    records AS (
      -- Of one person's orders at the same instant, any may count as the last.
      INSERT INTO customers AS known (shop_id, name, phone, email)
      SELECT ${shopId}::uuid, max(name), phone, max(email)
      FROM buyers WHERE phone IS NOT NULL GROUP BY phone ORDER BY phone
      ON CONFLICT (shop_id, phone) DO UPDATE SET updated_at = now(), (name, email) = (
        SELECT coalesce(max(new_name), known.name), coalesce(max(new_email), known.email)
        FROM buyers WHERE buyers.phone = known.phone)
      RETURNING id AS customer_id, phone, email AS known_email
    ),
    filed AS (
      SELECT place, customer_id, address,
        CASE WHEN has_own_email THEN email ELSE known_email END AS customer_email
      FROM buyers LEFT JOIN records USING (phone)
    ),
    addresses_saved AS (
      ${insertAddresses(sql`
        SELECT customer_id, address FROM filed
        WHERE customer_id IS NOT NULL AND address IS NOT NULL`)}
      RETURNING 1
    )`
}
