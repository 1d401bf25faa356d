import { expect } from "vitest"
import { pool } from "../../src/lib/database/connection"

const FAULTS = `
  SELECT 'ledger' AS fault, p.id FROM products p
  WHERE (stock_on_hand, stock_reserved, stock_to_ship) <> (
    SELECT coalesce(sum(on_hand_delta), 0)::int, coalesce(sum(reserved_delta), 0)::int,
      coalesce(sum(to_ship_delta), 0)::int
    FROM stock_movements WHERE product_id = p.id)
  UNION ALL
  SELECT 'reserved', p.id FROM products p
  WHERE stock_reserved <> (
    SELECT coalesce(sum(qty), 0) FROM order_lines l JOIN orders o ON o.id = l.order_id
    WHERE product_id = p.id AND status IN ('awaiting_payment', 'payment_review')
  ) + (
    SELECT coalesce(sum(qty), 0)
    FROM reservation_lines l JOIN reservations r ON r.id = l.reservation_id
    WHERE product_id = p.id AND state = 'held')
  UNION ALL
  SELECT 'subtotal', o.id FROM orders o
  WHERE subtotal_minor IS DISTINCT FROM
    (SELECT sum(line_total_minor) FROM order_lines WHERE order_id = o.id)
  UNION ALL
  SELECT 'timeline', o.id FROM orders o
  WHERE NOT (
    -- In data format 1, a stray payment made no revision.
    SELECT revision BETWEEN count(*) FILTER (WHERE kind <> 'stray_payment') AND count(*)
    FROM order_events WHERE order_id = o.id
      AND kind NOT IN ('email_resent', 'payment_declined', 'order_confirmed'))
  UNION ALL
  SELECT 'money', o.id FROM orders o
  WHERE (paid_minor, written_off_minor) <> (
    SELECT coalesce(sum(amount_minor) FILTER (WHERE kind <> 'written_off'), 0)::int,
      coalesce(sum(amount_minor) FILTER (WHERE kind = 'written_off'), 0)::int
    FROM payments WHERE order_id = o.id)
  UNION ALL
  SELECT 'waiting', o.id FROM orders o
  WHERE waiting_notices <> (
    SELECT count(*) FROM transfer_notices WHERE order_id = o.id AND state = 'pending')
  UNION ALL
  SELECT 'to ship', o.id FROM orders o
  LEFT JOIN (
    SELECT order_id, sum(to_ship_delta) AS units FROM stock_movements GROUP BY order_id
  ) moved ON order_id = o.id
  WHERE units <> (
    SELECT coalesce(sum(qty - returned_qty), 0) FROM order_lines
    WHERE order_id = o.id AND status = 'paid')
  UNION ALL
  SELECT 'numbers', shop_id FROM order_counters c
  WHERE (last_number, last_number) <> (
    SELECT count(*)::int, coalesce(max(number), 0) FROM orders WHERE shop_id = c.shop_id)`

/** Both ledgers add up, reserved equals what is held, and no order is partial. */
export async function expectBooksBalance(database = pool) {
  expect((await database.query(FAULTS)).rows).toEqual([])
}

export async function expectNoDeadlock(database = pool) {
  const { rows } = await database.query(
    "SELECT deadlocks FROM pg_stat_database WHERE datname = current_database()",
  )
  expect(Number(rows[0].deadlocks)).toBe(0)
}
