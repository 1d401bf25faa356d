// The reservation behind one attempt at a website order.
import type { WantedLine } from "@chat-orders/common/rules/stock"
import type { Reservation } from "../../../generated/prisma/client"
import type { Tx } from "../../../lib/database/connection"
import { prepared, sql } from "../../../lib/database/sql"
import { found } from "../../../lib/refusal"
import { moveStock } from "../../stock/stock.service"
import { reservedLines } from "../reservation.service"
import { type Shift, type Stage, stepsOf } from "./stages"

export type Attempt = {
  id: string
  stage: Stage
  lines: WantedLine[]
  expires_at: Date
}

const STATES: Record<Stage, Reservation["state"]> = {
  on_sale: "released",
  held: "held",
  sold: "committed",
  shipped: "committed",
}

function stageOf({ state, to_ship }: Reservation): Stage {
  if (state === "committed") return to_ship ? "sold" : "shipped"
  return state === "held" ? "held" : "on_sale"
}

export async function lockAttempt(tx: Tx, id: string): Promise<Attempt> {
  const [row] = await prepared<Reservation>(
    tx,
    sql`SELECT state, to_ship, expires_at FROM reservations
        WHERE id = ${id}::uuid FOR NO KEY UPDATE`,
  )
  const reservation = found(row)
  return {
    id,
    stage: stageOf(reservation),
    lines: await reservedLines(tx, id),
    expires_at: reservation.expires_at,
  }
}

/** A failed order can be paid later: "shop.example #12", then "… #12 (2)". */
export async function startAttempt(
  tx: Tx,
  shopId: string,
  name: string,
): Promise<string> {
  for (let attempt = 1; ; attempt++) {
    const reference = attempt > 1 ? `${name} (${attempt})` : name
    const [row] = await prepared<{ id: string }>(
      tx,
      sql`INSERT INTO reservations (shop_id, reference, expires_at)
          VALUES (${shopId}::uuid, ${reference}, now())
          ON CONFLICT DO NOTHING RETURNING id`,
    )
    if (row) return row.id
  }
}

/** Moves the stock, and leaves the reservation saying where it now is. */
export async function shiftAttempt(
  tx: Tx,
  id: string,
  change: { stage: Stage; shifts: Shift[]; expires_at: Date },
): Promise<void> {
  const { stage, shifts, expires_at } = change
  for (const step of stepsOf(shifts)) {
    await moveStock(tx, step, { reservation_id: id })
  }
  const kept = shifts.filter(({ to }) => to.qty > 0)
  const products = kept.map(({ product_id }) => product_id)
  await prepared(
    tx,
    sql`
      WITH dropped AS (
        DELETE FROM reservation_lines
        WHERE reservation_id = ${id}::uuid AND product_id <> ALL(${products}::uuid[])
      ), kept AS (
        INSERT INTO reservation_lines (reservation_id, product_id, qty)
        SELECT ${id}::uuid, *
        FROM unnest(${products}::uuid[], ${kept.map(({ to }) => to.qty)}::int[])
        ON CONFLICT (reservation_id, product_id) DO UPDATE SET qty = excluded.qty
      )
      UPDATE reservations SET
        state = ${STATES[stage]}::reservation_state, to_ship = ${stage === "sold"},
        expires_at = ${expires_at.toISOString()}::timestamptz
      WHERE id = ${id}::uuid`,
  )
}
