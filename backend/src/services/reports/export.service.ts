// The books as CSV files, read and sent a batch at a time.
import { addressLines } from "@chat-orders/common/rules/address"
import { plainAmount } from "@chat-orders/common/rules/money"
import { displayPhone } from "@chat-orders/common/rules/phone"
import type { Address } from "@chat-orders/common/schemas/customer"
import type { Period } from "@chat-orders/common/schemas/report"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { itemLabel } from "@chat-orders/common/words/order"
import type { Order, OrderLine, Payment } from "../../generated/prisma/client"
import { type Cell, csvRows } from "../../lib/csv"
import { db } from "../../lib/database/connection"
import {
  jsonList,
  jsonRow,
  select,
  type Sql,
  sql,
} from "../../lib/database/sql"
import { toWallClock } from "../../lib/wall-clock"
import { createdIn } from "./period"

const BATCH = 300

type Writing = {
  money: (minor: number) => Cell
  moment: (at: Date | null) => Cell
  phone: (e164?: string | null) => Cell
  address: (address: Address | null) => Cell
}

function writingOf({ currency, time_zone, country }: Shop): Writing {
  return {
    money: (minor) => ({ figure: plainAmount(minor, currency) }),
    moment: (at) => at && toWallClock(at, time_zone).replace("T", " "),
    phone: (e164) => e164 && displayPhone(e164, country).replaceAll(" ", "-"),
    address: (address) => address && addressLines(address, country).join(" "),
  }
}

type Sheet<Row> = {
  table: Sql
  /** Orders the rows of one instant. */
  key: Sql
  /** What else to select for each `entry` of the table. */
  extras: Sql
  columns: Record<string, (row: Row, write: Writing) => Cell>
}

export type Export = (shop: Shop, period: Period) => AsyncGenerator<string>

function exportOf<Row extends { created_at: Date }>({
  table,
  key,
  extras,
  columns,
}: Sheet<Row>): Export {
  return async function* (shop, period) {
    const write = writingOf(shop)
    yield csvRows([Object.keys(columns)], { first: true })
    for (let after = sql`true`; ;) {
      const rows = await select<Row & { key: number }>(
        db,
        sql`
          SELECT *, ${key} AS key, ${extras} FROM ${table} entry
          WHERE ${createdIn(period, shop)} AND ${after}
          ORDER BY created_at, ${key} LIMIT ${BATCH}`,
      )
      const last = rows.at(-1)
      if (!last) return
      yield csvRows(
        rows.map((row) =>
          Object.values(columns).map((cell) => cell(row, write)),
        ),
      )
      after = sql`(created_at, ${key}) > (${last.created_at.toISOString()}::timestamptz, ${last.key}::int)`
    }
  }
}

type OrderRow = Omit<Order, "address_snapshot"> & {
  address_snapshot: Address | null
  lines: OrderLine[]
}

function describeLine(line: OrderLine): string {
  const returned =
    line.returned_qty > 0 ? ` [${line.returned_qty} returned]` : ""
  return `${line.qty} × ${itemLabel(line.name_snapshot, line.variant_snapshot)}${returned}`
}

export const exportOrders = exportOf<OrderRow>({
  table: sql`orders`,
  key: sql`number`,
  extras: sql`${jsonList(sql`
    SELECT name_snapshot, variant_snapshot, qty, returned_qty
    FROM order_lines WHERE order_id = entry.id ORDER BY position`)} AS lines`,
  columns: {
    number: (order) => ({ figure: String(order.number) }),
    placed_at: (order, { moment }) => moment(order.created_at),
    status: (order) => order.status,
    source: (order) => order.source,
    customer: (order) => order.customer_name,
    phone: (order, { phone }) => phone(order.customer_phone),
    email: (order) => order.customer_email,
    recipient: (order) => order.address_snapshot?.recipient_name,
    recipient_phone: (order, { phone }) =>
      phone(order.address_snapshot?.recipient_phone),
    address: (order, { address }) => address(order.address_snapshot),
    goods: (order) => order.lines.map(describeLine).join(", "),
    delivery_method: (order) => order.delivery_method_name,
    tracking_no: (order) => order.tracking_no,
    payment_method: (order) => order.payment_method_label,
    subtotal: (order, { money }) => money(order.subtotal_minor),
    delivery_fee: (order, { money }) => money(order.delivery_fee_minor),
    discount: (order, { money }) => money(order.discount_minor),
    total: (order, { money }) => money(order.total_minor),
    paid: (order, { money }) => money(order.paid_minor),
    written_off: (order, { money }) => money(order.written_off_minor),
    balance: (order, { money }) => money(order.balance_minor),
    note: (order) => order.note,
  },
})

type PaymentRow = Payment & {
  order: Pick<Order, "number" | "customer_name">
  member_name: string | null
  paid_at: Date | null
}

export const exportPayments = exportOf<PaymentRow>({
  table: sql`payments`,
  key: sql`id`,
  extras: sql`
    ${jsonRow(sql`SELECT number, customer_name FROM orders WHERE id = entry.order_id`)} AS order,
    (SELECT name FROM members WHERE id = entry.member_id) AS member_name,
    (SELECT paid_at FROM transfer_notices WHERE id = entry.notice_id) AS paid_at`,
  columns: {
    recorded_at: (row, { moment }) => moment(row.created_at),
    order_number: (row) => ({ figure: String(row.order.number) }),
    customer: (row) => row.order.customer_name,
    kind: (row) => row.kind,
    amount: (row, { money }) => money(row.amount_minor),
    method_kind: (row) => row.method_kind,
    method: (row) => row.method_label,
    transferred_at: (row, { moment }) => moment(row.paid_at),
    recorded_by: (row) => row.member_name,
  },
})
