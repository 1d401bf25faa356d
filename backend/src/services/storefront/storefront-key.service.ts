import type {
  IssuedKey,
  StorefrontKey,
} from "@chat-orders/common/schemas/storefront"
import type { StorefrontKey as KeyRow } from "../../generated/prisma/client"
import { announce } from "../../lib/changes"
import { db } from "../../lib/database/connection"
import { prepared, sql } from "../../lib/database/sql"
import { notFound, Refusal } from "../../lib/refusal"
import { randomToken, sha256 } from "../../lib/secrets"

function toKey({ id, label, hint, created_at }: KeyRow): StorefrontKey {
  return { id, label, hint, created_at: created_at.toISOString() }
}

export async function shopForKey(key: string): Promise<string> {
  const [row] = await prepared<{ shop_id: string }>(
    db,
    sql`SELECT shop_id FROM storefront_keys WHERE key_hash = ${sha256(key)}`,
  )
  if (row) return row.shop_id
  throw new Refusal(401, "bad_key", {
    en: "This storefront key is unknown or was revoked",
    th: "คีย์หน้าร้านนี้ไม่ถูกต้องหรือถูกเพิกถอนแล้ว",
  })
}

export async function listKeys(shop_id: string): Promise<StorefrontKey[]> {
  const keys = await db.storefrontKey.findMany({
    where: { shop_id },
    orderBy: { created_at: "asc" },
  })
  return keys.map(toKey)
}

/** The key itself is in this answer alone. */
export async function issueKey(
  shop_id: string,
  label?: string,
): Promise<IssuedKey> {
  const key = `sf_${randomToken()}`
  const row = await db.storefrontKey.create({
    data: { shop_id, label, key_hash: sha256(key), hint: key.slice(-4) },
  })
  announce(shop_id, "settings")
  return { ...toKey(row), key }
}

export async function revokeKey(shop_id: string, id: string): Promise<void> {
  const { count } = await db.storefrontKey.deleteMany({
    where: { id, shop_id },
  })
  if (count === 0) throw notFound()
  announce(shop_id, "settings")
}
