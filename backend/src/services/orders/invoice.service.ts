// Reads an order for its customer, and nothing else from its rows.
import { addressLines } from "@chat-orders/common/rules/address"
import { canMove } from "@chat-orders/common/rules/order-status"
import { displayPhone } from "@chat-orders/common/rules/phone"
import type { Order } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { db } from "../../lib/database/connection"
import {
  jsonList,
  jsonRow,
  prepared,
  type Sql,
  sql,
} from "../../lib/database/sql"
import { qrPicture } from "../../lib/qr"
import { promptPayPayload } from "../payments/promptpay-qr"
import { found } from "../../lib/refusal"
import type { Invoice } from "@chat-orders/common/schemas/invoice"
import { readPaymentMethod } from "../accounts/method.service"
import { SHOP_COLUMNS } from "../accounts/shop.service"

type Row = Omit<Invoice, "recipient"> &
  Pick<Order, "address_snapshot"> & { name: string; phone: string }

/** A picture elsewhere would tell its host who opened which invoice, and when. */
function ownPicture(column: Sql): Sql {
  return sql`CASE WHEN ${column} LIKE '/images/%' THEN ${column} END`
}

// An overdue order reads as cancelled at once, before the job gets to it.
const INVOICE = sql`
  o.id, o.number, o.revision, o.invoice_token,
  CASE WHEN o.expires_at <= now() THEN 'cancelled' ELSE o.status END AS status,
  coalesce(o.expires_at <= now(), false) OR EXISTS (
    SELECT FROM order_events WHERE order_id = o.id AND kind = 'expired'
  ) AS expired,
  o.customer_name AS name, o.customer_phone AS phone, o.address_snapshot,
  o.delivery_method_name, o.payment_method_label, o.tracking_no,
  o.subtotal_minor, o.delivery_fee_minor, o.discount_minor, o.total_minor,
  iso(o.expires_at) AS expires_at, iso(o.created_at) AS created_at,
  EXISTS (SELECT FROM payment_attempts WHERE order_id = o.id AND stray)
    AS has_stray_payment,
  EXISTS (
    SELECT FROM payment_attempts
    WHERE order_id = o.id AND state = 'approved' AND order_revision = o.revision
  ) AS confirming,
  ${jsonRow(sql`SELECT ${SHOP_COLUMNS} FROM shops WHERE id = o.shop_id`)} AS shop,
  (SELECT ${ownPicture(sql`logo_url`)} FROM shops WHERE id = o.shop_id) AS logo_url,
  ${jsonList(sql`
    SELECT l.id, name_snapshot, variant_snapshot, unit_price_minor, qty,
      line_total_minor, (
        SELECT ${ownPicture(sql`image_url`)} FROM products WHERE id = l.product_id
      ) AS image_url
    FROM order_lines l WHERE order_id = o.id ORDER BY position`)} AS lines,
  ${jsonRow(sql`
    SELECT kind, bank_name, account_name, account_number, promptpay_id
    FROM payment_methods WHERE id = o.payment_method_id`)} AS method,
  ${jsonRow(sql`
    SELECT amount_minor, iso(paid_at) AS paid_at, state, reject_reason
    FROM transfer_notices WHERE order_id = o.id
    ORDER BY created_at DESC LIMIT 1`)} AS notice,
  ${jsonRow(sql`
    SELECT state, order_revision <> o.revision AS outdated
    FROM payment_attempts WHERE order_id = o.id
    ORDER BY created_at DESC LIMIT 1`)} AS attempt`

/** Enough for its owner to know it, and too little for anyone else to call. */
function maskPhone(e164: string, { country }: Shop): string {
  return displayPhone(e164, country).replace(/\d(?=(\D*\d){4})/g, "•")
}

export async function readInvoice(token: string): Promise<Invoice> {
  const [row] = await prepared<{ invoice: Row | null }>(
    db,
    sql`SELECT ${jsonRow(sql`
      SELECT ${INVOICE} FROM orders o
      WHERE o.invoice_token = ${token}`)} AS invoice`,
  )
  const { name, phone, address_snapshot: to, ...invoice } = found(row?.invoice)
  const recipient = {
    name: to.recipient_name ?? name,
    phone: maskPhone(to.recipient_phone ?? phone, invoice.shop),
    address: addressLines(to, invoice.shop.country),
  }
  return { ...invoice, recipient }
}

/** What the PromptPay QR says, while the order can be paid by one. */
export function payloadDue(invoice: Invoice): string | undefined {
  const { promptpay_id } = invoice.method
  return promptpay_id && canMove(invoice.status, "transfer_reported")
    ? promptPayPayload(promptpay_id, invoice.total_minor)
    : undefined
}

export function invoiceQr(invoice: Invoice): Promise<Buffer> {
  return qrPicture(found(payloadDue(invoice)))
}

/** Has no amount. The owner scans it to see whose name the bank shows. */
export async function testQr(shopId: string, id: string): Promise<Buffer> {
  const { promptpay_id } = await readPaymentMethod(shopId, id)
  return qrPicture(promptPayPayload(found(promptpay_id)))
}
