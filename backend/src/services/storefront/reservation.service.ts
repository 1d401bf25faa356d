// The storefront's sales, through the same stock code as chat orders.
import type { WantedLine } from "@chat-orders/common/rules/stock"
import type {
  Reservation,
  ReservationRequest,
} from "@chat-orders/common/schemas/storefront"
import type { Wording } from "@chat-orders/common/words/language"
import { announce } from "../../lib/changes"
import { db, type Tx } from "../../lib/database/connection"
import { prepared, sql } from "../../lib/database/sql"
import { found, Refusal } from "../../lib/refusal"
import {
  asChanges,
  difference,
  lockProducts,
  moveStock,
  requireStock,
} from "../stock/stock.service"

type Stored = Reservation & { id: string }

const BATCH = 500

const CONFLICTS = {
  reference_reused: {
    en: "This reference was already used with other lines",
    th: "เลขอ้างอิงนี้ถูกใช้กับรายการสินค้าอื่นแล้ว",
  },
  already_released: {
    en: "This reservation was released, so it cannot be committed",
    th: "การจองนี้ถูกยกเลิกแล้ว จึงยืนยันไม่ได้",
  },
  already_committed: {
    en: "This reservation was committed, so it cannot be released",
    th: "การจองนี้ถูกยืนยันแล้ว จึงยกเลิกไม่ได้",
  },
} satisfies Record<string, Wording>

function conflict(code: keyof typeof CONFLICTS): Refusal {
  return new Refusal(409, code, CONFLICTS[code])
}

/**
 * Read once the reservation is locked: a statement that waited for the lock
 * would still see the lines from before a website edited them.
 */
export function reservedLines(tx: Tx, id: string): Promise<WantedLine[]> {
  return prepared(
    tx,
    sql`SELECT product_id, qty FROM reservation_lines
        WHERE reservation_id = ${id}::uuid ORDER BY product_id`,
  )
}

/** Runs `work` in a transaction that has the reservation to itself. */
async function withReservation(
  shopId: string,
  reference: string,
  work: (tx: Tx, reservation: Stored) => Promise<Reservation["state"]>,
): Promise<Reservation> {
  const result = await db.$transaction(async (tx) => {
    const [row] = await prepared<Omit<Stored, "lines">>(
      tx,
      sql`
        SELECT id, reference, state, iso(expires_at) AS expires_at
        FROM reservations
        WHERE shop_id = ${shopId}::uuid AND reference = ${reference}
        FOR NO KEY UPDATE`,
    )
    const { id, ...locked } = found(row)
    const reservation = { ...locked, lines: await reservedLines(tx, id) }
    const state = await work(tx, { id, ...reservation })
    if (state !== reservation.state) {
      await tx.reservation.update({ where: { id }, data: { state } })
    }
    return { ...reservation, state }
  })
  announce(shopId, "products")
  return result
}

async function holdStock(
  tx: Tx,
  shopId: string,
  reservation_id: string,
  lines: WantedLine[],
): Promise<void> {
  const ids = lines.map((line) => line.product_id)
  requireStock(lines, await lockProducts(tx, shopId, ids))
  await moveStock(tx, asChanges("reserve", lines), { reservation_id })
}

/** A repeat holds nothing more, and answers with the reservation as it stands. */
export async function reserve(
  shopId: string,
  { reference, lines, ttl_seconds }: ReservationRequest,
): Promise<{ reservation: Reservation; repeated: boolean }> {
  const expires_at = new Date(Date.now() + ttl_seconds * 1000).toISOString()
  const created = await db.$transaction(async (tx) => {
    const [row] = await prepared<{ id: string }>(
      tx,
      sql`
        INSERT INTO reservations (shop_id, reference, expires_at)
        VALUES (${shopId}::uuid, ${reference}, ${expires_at}::timestamptz)
        ON CONFLICT DO NOTHING RETURNING id`,
    )
    if (!row) return false
    await holdStock(tx, shopId, row.id, lines)
    await tx.reservationLine.createMany({
      data: lines.map((line) => ({ ...line, reservation_id: row.id })),
    })
    return true
  })
  const reservation = await withReservation(
    shopId,
    reference,
    async (_tx, held) => {
      if (difference(held.lines, lines).length > 0)
        throw conflict("reference_reused")
      return held.state
    },
  )
  return { reservation, repeated: !created }
}

/** After a lapse, it takes the stock only if that is still there. */
export function commit(
  shopId: string,
  reference: string,
): Promise<Reservation> {
  return withReservation(
    shopId,
    reference,
    async (tx, { id, state, lines }) => {
      if (state === "released") throw conflict("already_released")
      if (state === "lapsed") await holdStock(tx, shopId, id, lines)
      if (state !== "committed") {
        const cause = { reservation_id: id }
        await moveStock(tx, asChanges("sell", lines), cause)
        await moveStock(tx, asChanges("dispatch", lines), cause)
      }
      return "committed"
    },
  )
}

async function letGo(tx: Tx, { id, state, lines }: Stored): Promise<void> {
  if (state !== "held") return
  await moveStock(tx, asChanges("release", lines), { reservation_id: id })
}

export function release(
  shopId: string,
  reference: string,
): Promise<Reservation> {
  return withReservation(shopId, reference, async (tx, reservation) => {
    if (reservation.state === "committed") throw conflict("already_committed")
    await letGo(tx, reservation)
    return "released"
  })
}

/** Frees the stock of checkouts that were abandoned. */
export async function lapseReservations(): Promise<void> {
  const now = new Date()
  const overdue = await prepared<{ shop_id: string; reference: string }>(
    db,
    sql`SELECT shop_id, reference FROM reservations
        WHERE state = 'held' AND expires_at <= ${now.toISOString()}::timestamptz
        LIMIT ${BATCH}`,
  )
  for (const { shop_id, reference } of overdue) {
    await withReservation(shop_id, reference, async (tx, reservation) => {
      const { state, expires_at } = reservation
      const renewed = new Date(expires_at) > now
      if (state !== "held" || renewed) return state
      await letGo(tx, reservation)
      return "lapsed"
    })
  }
  if (overdue.length === BATCH) await lapseReservations()
}
