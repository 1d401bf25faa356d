// The website reports each order as it stands, and stock is brought in line.
import type {
  OrderAnswer,
  OrderReport,
} from "@chat-orders/common/schemas/website"
import { announce } from "../../../lib/changes"
import { db, type Tx } from "../../../lib/database/connection"
import { prepared, select, sql } from "../../../lib/database/sql"
import { lockProducts } from "../../stock/stock.service"
import { lockAttempt, shiftAttempt, startAttempt } from "./attempt"
import { stockToShow } from "./counts"
import {
  type CountedItem,
  type KnownOrder,
  type OrderPlan,
  planOrder,
  qtyOf,
} from "./order-plan"
import { notLinked } from "./refusals"

type OrderRow = Pick<KnownOrder, "short" | "stock_reduced" | "heard_at"> & {
  reservation_id: string | null
  as_of: number
}

type Hold = Omit<OrderAnswer, "stock">

const NO_HOLD: Hold = { held: {}, held_seconds: 0 }
const NO_ATTEMPT: Pick<KnownOrder, "stage" | "lines" | "expires_at"> = {
  stage: "on_sale",
  lines: [],
  expires_at: null,
}
const RESENT_AT_ONCE = 20

async function lockOrder(
  tx: Tx,
  shopId: string,
  { id, number }: OrderReport,
): Promise<OrderRow & KnownOrder> {
  const [order] = await prepared<OrderRow>(
    tx,
    sql`
      INSERT INTO website_orders (shop_id, id, number)
      SELECT shop_id, ${id}, ${number} FROM websites
      WHERE shop_id = ${shopId}::uuid FOR KEY SHARE
      ON CONFLICT (shop_id, id) DO UPDATE SET number = excluded.number
      RETURNING reservation_id, as_of, stock_reduced, short, heard_at`,
  )
  if (!order) throw notLinked()
  return order.reservation_id
    ? { ...order, ...(await lockAttempt(tx, order.reservation_id)) }
    : { ...order, ...NO_ATTEMPT }
}

/** A site that is restored from a backup gives new orders the ids of lost ones. */
function reusesId(
  report: OrderReport,
  { stage, heard_at }: KnownOrder,
): boolean {
  const created = Date.now() - report.age_seconds * 1000
  return stage === "shipped" && created > Number(heard_at)
}

function countedItems(
  tx: Tx,
  shopId: string,
  ids: string[],
): Promise<CountedItem[]> {
  return select(
    tx,
    sql`SELECT id, product_id, counted_at FROM website_items
        WHERE shop_id = ${shopId}::uuid AND id = ANY(${ids}::text[])
          AND counted_at IS NOT NULL`,
  )
}

function holdOf(plan: OrderPlan, items: CountedItem[], now: number): Hold {
  if (plan.stage !== "held" || plan.open) return NO_HOLD
  const units = new Map(plan.shifts.map((s) => [s.product_id, s.to.qty]))
  return {
    held: Object.fromEntries(
      items.map(({ id, product_id }) => [id, units.get(product_id) ?? 0]),
    ),
    held_seconds: Math.ceil((plan.expires_at.getTime() - now) / 1000),
  }
}

async function applyReport(
  tx: Tx,
  shopId: string,
  report: OrderReport,
  atCheckout: boolean,
): Promise<{ hold: Hold; shortChanged?: boolean }> {
  const stored = await lockOrder(tx, shopId, report)
  if (report.as_of < stored.as_of && !atCheckout) return { hold: {} }
  const known =
    atCheckout && reusesId(report, stored)
      ? { ...stored, ...NO_ATTEMPT }
      : stored

  const itemIds = report.lines.map(({ id }) => id)
  const items = await countedItems(tx, shopId, itemIds)
  const ids = [...items, ...known.lines].map(({ product_id }) => product_id)
  const products = await lockProducts(tx, shopId, ids)
  const now = Date.now()
  const plan = planOrder({ report, atCheckout, known, items, products, now })

  const concernsStock =
    plan.short.length > 0 ||
    plan.shifts.some(({ from, to }) => from.qty + to.qty > 0)
  let attempt = known.stage === "on_sale" ? null : known.reservation_id
  if (concernsStock) {
    const name = `${report.site} #${report.number}`
    attempt ??= await startAttempt(tx, shopId, name)
  }
  if (attempt) await shiftAttempt(tx, attempt, plan)

  const heard = new Date(now).toISOString()
  const shorter = plan.short.some(
    ({ product_id, qty }) => qty > qtyOf(known.short, product_id),
  )
  await prepared(
    tx,
    sql`
      UPDATE website_orders SET
        reservation_id = ${attempt}::uuid, open = ${plan.open},
        as_of = ${String(report.as_of)}::float8, heard_at = ${heard}::timestamptz,
        stock_reduced = ${report.stock_reduced},
        short = ${JSON.stringify(plan.short)}::jsonb,
        short_at = CASE WHEN ${shorter} THEN now()
          WHEN ${plan.short.length > 0} THEN short_at END
      WHERE shop_id = ${shopId}::uuid AND id = ${report.id}`,
  )
  return {
    hold: holdOf(plan, items, now),
    shortChanged: plan.short.length + known.short.length > 0,
  }
}

/** `atCheckout`, the order is held in full or refused. Else it never is refused. */
export async function reportOrder(
  shopId: string,
  report: OrderReport,
  { atCheckout }: { atCheckout: boolean },
): Promise<OrderAnswer> {
  const { hold, shortChanged } = await db.$transaction((tx) =>
    applyReport(tx, shopId, report, atCheckout),
  )
  announce(shopId, "products")
  if (shortChanged) announce(shopId, "settings")
  const ids = report.lines.map(({ id }) => id)
  return { ...hold, stock: await stockToShow(shopId, ids) }
}

/**
 * Open orders are reported daily, which renews their holds and catches a
 * change that no hook saw. A short one is due as soon as its stock is in.
 */
export async function ordersToResend(shopId: string): Promise<string[]> {
  const orders = await prepared<{ id: string }>(
    db,
    sql`
      SELECT id FROM website_orders
      WHERE shop_id = ${shopId}::uuid AND open AND (
        heard_at < now() - interval '1 day' OR EXISTS (
          SELECT FROM jsonb_to_recordset(short) AS line (product_id uuid)
          WHERE (SELECT stock_on_hand > stock_reserved FROM products p
                 WHERE p.id = line.product_id)))
      ORDER BY heard_at LIMIT ${RESENT_AT_ONCE}`,
  )
  return orders.map(({ id }) => id)
}

/**
 * For an unlinking. No more reports will come, so the site keeps the units of
 * its open orders, as its own counts already say. Unpaid checkouts lapse.
 */
export async function handOverOrders(tx: Tx, shopId: string): Promise<void> {
  const open = await select<{ reservation_id: string }>(
    tx,
    sql`SELECT reservation_id FROM website_orders
        WHERE shop_id = ${shopId}::uuid AND open AND reservation_id IS NOT NULL`,
  )
  const attempts = []
  for (const { reservation_id } of open) {
    const attempt = await lockAttempt(tx, reservation_id)
    if (attempt.stage !== "on_sale") attempts.push(attempt)
  }
  const ids = attempts.flatMap(({ lines }) => lines.map((l) => l.product_id))
  await lockProducts(tx, shopId, ids)
  for (const { id, stage, lines, expires_at } of attempts) {
    const shifts = lines.map(({ product_id, qty }) => ({
      product_id,
      from: { stage, qty },
      to: { stage: "shipped" as const, qty },
    }))
    await shiftAttempt(tx, id, { stage: "shipped", shifts, expires_at })
  }
}
