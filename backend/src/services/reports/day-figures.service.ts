import type { DayFigures } from "@chat-orders/common/schemas/report"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { db } from "../../lib/database/connection"
import {
  jsonList,
  jsonRow,
  select,
  type Sql,
  sql,
} from "../../lib/database/sql"
import { found } from "../../lib/refusal"
import { toWallClock } from "../../lib/wall-clock"
import { createdIn } from "./period"

function debtsOf(orders: Sql): Sql {
  const balances = sql`SELECT coalesce(sum(balance_minor), 0) FROM orders WHERE ${orders}`
  return jsonRow(sql`
    SELECT (${balances} AND balance_minor > 0) AS owed_minor,
      -(${balances} AND balance_minor < 0) AS owed_back_minor`)
}

export async function readDayFigures(
  shop: Shop,
  day = toWallClock(new Date(), shop.time_zone).slice(0, 10),
): Promise<DayFigures> {
  const thatDay = createdIn({ from: day, to: day }, shop)
  const [row] = await select<{ figures: Omit<DayFigures, "day"> }>(
    db,
    sql`SELECT ${jsonRow(sql`
      SELECT count(*) AS order_count, coalesce(sum(total_minor), 0) AS total_minor,
        ${jsonList(sql`
          SELECT method_kind, method_label, sum(amount_minor) AS amount_minor
          FROM payments WHERE ${thatDay} AND kind IN ('received', 'undone')
          GROUP BY 1, 2 HAVING sum(amount_minor) <> 0 ORDER BY 3 DESC, 2`)} AS received,
        (SELECT -coalesce(sum(amount_minor), 0) FROM payments
         WHERE ${thatDay} AND kind = 'given_back') AS given_back_minor,
        ${debtsOf(thatDay)} AS debts,
        ${debtsOf(createdIn({}, shop))} AS all_debts
      FROM orders WHERE ${thatDay} AND status <> 'cancelled'`)} AS figures`,
  )
  return { day, ...found(row).figures }
}
