import { plainAmount } from "@chat-orders/common/rules/money"
import type { PaymentMethod } from "@chat-orders/common/schemas/method"
import type { Delivery, ShopFacts } from "../../chat/shop"
import { db } from "../../lib/database/connection"
import { jsonList, prepared, sql } from "../../lib/database/sql"
import { isOffered } from "../accounts/method.service"
import type { Caller } from "../accounts/session.service"
import { catalogueIndex } from "./catalogue-index.service"

type Settings = {
  staff: { name: string }[]
  deliveries: Delivery[]
  payments: Omit<PaymentMethod, "shop_id" | "in_use" | "offered">[]
}

async function readSettings(shopId: string): Promise<Settings> {
  const own = sql`shop_id = ${shopId}::uuid`
  const [settings] = await prepared<Settings>(
    db,
    sql`SELECT
      ${jsonList(sql`SELECT name FROM members WHERE ${own} AND removed_at IS NULL`)} AS staff,
      ${jsonList(sql`
        SELECT id, name, fee_minor, pickup FROM delivery_methods
        WHERE ${own} AND active ORDER BY position`)} AS deliveries,
      ${jsonList(sql`
        SELECT id, kind, label, bank_name, account_name, account_number, promptpay_id, active
        FROM payment_methods WHERE ${own} ORDER BY position`)} AS payments`,
  )
  return settings!
}

export async function shopFactsOf({
  shop,
  catalogue_version,
}: Caller): Promise<ShopFacts> {
  const [{ staff, deliveries, payments }, catalogue] = await Promise.all([
    readSettings(shop.id),
    catalogueIndex(shop.id, catalogue_version),
  ])
  const names = [
    shop.name,
    ...staff.map(({ name }) => name),
    ...payments.map(({ account_name }) => account_name),
  ]
  const numbers = [
    shop.contact_phone,
    ...payments.flatMap((each) => [each.account_number, each.promptpay_id]),
  ]
  return {
    country: shop.country,
    minorPerUnit: Math.round(1 / Number(plainAmount(1, shop.currency))),
    names: names.filter((name) => name !== null),
    numbers: numbers.filter((number) => number !== null),
    deliveries,
    payments: payments.filter(isOffered),
    catalogue,
  }
}
