import type { Shop, ShopPatch } from "@chat-orders/common/schemas/shop"
import { announce } from "../../lib/changes"
import { withoutClash } from "../../lib/clash"
import { db, type Tx } from "../../lib/database/connection"
import { lockRow } from "../../lib/database/rows"
import { prepared, select, sql } from "../../lib/database/sql"
import { found, Refusal } from "../../lib/refusal"

export const SHOP_COLUMNS = sql`
  shops.id, shops.name, shops.logo_url, shops.currency, shops.contact_email,
  shops.contact_phone, shops.country, shops.time_zone, shops.language,
  shops.unpaid_limit_minutes, iso(shops.created_at) AS created_at`

export async function readShop(id: string, tx: Tx = db): Promise<Shop> {
  const [shop] = await prepared<Shop>(
    tx,
    sql`SELECT ${SHOP_COLUMNS} FROM shops WHERE id = ${id}::uuid`,
  )
  return found(shop)
}

/** Stored amounts would change their meaning with the currency. */
async function requireNoAmounts(tx: Tx, shop_id: string): Promise<void> {
  const where = { shop_id }
  const hasAmounts = async (): Promise<boolean> =>
    Boolean(
      (await tx.product.findFirst({ where })) ??
      (await tx.deliveryMethod.findFirst({ where })) ??
      (await tx.paymentMethod.findFirst({
        where: { shop_id, promptpay_id: { not: null } },
      })),
    )
  if (!(await hasAmounts())) {
    // This lock waits for, and then holds off, any insert that names the shop.
    await select(
      tx,
      sql`SELECT 1 FROM shops WHERE id = ${shop_id}::uuid FOR UPDATE`,
    )
    if (!(await hasAmounts())) return
  }
  throw new Refusal(
    409,
    "currency_fixed",
    {
      en: "The currency is fixed once the shop has products, fees or PromptPay",
      th: "เปลี่ยนสกุลเงินไม่ได้เมื่อร้านมีสินค้า ค่าส่ง หรือพร้อมเพย์แล้ว",
    },
    { field: "currency" },
  )
}

export async function editShop(shop: Shop, patch: ShopPatch): Promise<Shop> {
  await db.$transaction(async (tx) => {
    if (patch.currency && patch.currency !== shop.currency) {
      await requireNoAmounts(tx, shop.id)
    }
    await lockRow(tx, "shops", shop.id)
    const data = withoutClash(await readShop(shop.id, tx), patch)
    await tx.shop.update({ where: { id: shop.id }, data })
    // A new limit binds only new orders. Lifting it frees the old ones too.
    if (patch.unpaid_limit_minutes === null) {
      await tx.order.updateMany({
        where: { shop_id: shop.id, expires_at: { not: null } },
        data: { expires_at: null },
      })
    }
  })
  announce(shop.id, "settings", "orders")
  return readShop(shop.id)
}
