import { DateTime } from "luxon"
import type { Period } from "@chat-orders/common/schemas/report"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { allOf, type Sql, sql } from "../../lib/database/sql"

/** The shop's rows whose `created_at` is in the period, by the shop's clock. */
export function createdIn({ from, to }: Period, shop: Shop): Sql {
  const midnight = (day: string, days = 0): string | null =>
    DateTime.fromISO(day, { zone: shop.time_zone })
      .plus({ days })
      .startOf("day")
      .toISO()
  return allOf([
    sql`shop_id = ${shop.id}::uuid`,
    from && sql`created_at >= ${midnight(from)}::timestamptz`,
    to && sql`created_at < ${midnight(to, 1)}::timestamptz`,
  ])
}
