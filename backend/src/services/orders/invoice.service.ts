// Reads an order for its customer, and nothing else from its rows.
import { addressLines } from "@chat-orders/common/rules/address"
import { balanceOf } from "@chat-orders/common/rules/balance"
import { amountAsked } from "@chat-orders/common/rules/order-status"
import { displayPhone } from "@chat-orders/common/rules/phone"
import type { Invoice } from "@chat-orders/common/schemas/invoice"
import type { Order } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { db } from "../../lib/database/connection"
import { jsonList, jsonRow, prepared, sql } from "../../lib/database/sql"
import { qrPicture } from "../../lib/qr"
import { found } from "../../lib/refusal"
import { readPaymentMethod } from "../accounts/method.service"
import { SHOP_COLUMNS } from "../accounts/shop.service"
import { promptPayPayload } from "../payments/promptpay-qr"
import { HEADLINE, PARTICULARS, WHOLE_ORDERS } from "./order-columns"

type Destination = Pick<Order, "address_snapshot"> & {
  name: string
  phone: string | null
  /** It was shipped or cancelled long ago, and its link may have travelled. */
  is_old: boolean
}

type Row = Omit<Invoice, "recipient"> & { destination: Destination }

/** An earlier customer's notices are from before the order had this link. */
const OWN_NOTICES = sql`
  transfer_notices WHERE order_id = o.id AND order_revision >= o.link_revision`

const REJECTIONS = sql`
  SELECT amount_minor, detail AS reason FROM order_events e
  WHERE order_id = o.id AND kind = 'payment_rejected'
    AND EXISTS (SELECT FROM ${OWN_NOTICES} AND state = 'rejected'
      AND reject_reason IS NOT DISTINCT FROM e.detail)
    AND NOT EXISTS (
      SELECT FROM order_events WHERE order_id = o.id AND id > e.id AND kind IN (
        'transfer_reported', 'payment_confirmed', 'paid_online', 'collected',
        'settled', 'shipped', 'cancelled', 'expired'))
  ORDER BY e.id`

const INVOICE = sql`
  ${HEADLINE}, ${PARTICULARS}, o.status,
  coalesce(o.expires_at <= now(), false) OR EXISTS (
    SELECT FROM order_events WHERE order_id = o.id AND kind = 'expired'
  ) AS expired,
  EXISTS (
    SELECT FROM payment_attempts
    WHERE order_id = o.id AND state = 'approved' AND order_revision = o.revision
  ) AS confirming,
  ${jsonRow(sql`
    SELECT o.customer_name AS name, o.customer_phone AS phone, o.address_snapshot,
      EXISTS (
        SELECT FROM order_events
        WHERE order_id = o.id AND kind IN ('shipped', 'cancelled', 'expired')
          AND created_at <= now() - interval '720 hours'
      ) AS is_old`)} AS destination,
  ${jsonRow(sql`SELECT ${SHOP_COLUMNS} FROM shops WHERE id = o.shop_id`)} AS shop,
  ${jsonList(sql`
    SELECT l.id, name_snapshot, variant_snapshot, unit_price_minor, qty,
      line_total_minor, returned_qty,
      (SELECT image_url FROM products WHERE id = l.product_id)
    FROM order_lines l WHERE order_id = o.id ORDER BY position`)} AS lines,
  ${jsonRow(sql`
    SELECT bank_name, account_name, account_number, promptpay_id
    WHERE method.active AND method.kind = 'bank_transfer'`)} AS account,
  ${jsonList(sql`
    SELECT amount_minor, iso(paid_at) AS paid_at FROM ${OWN_NOTICES} AND state = 'pending'
    ORDER BY order_revision, created_at`)} AS waiting,
  ${jsonList(REJECTIONS)} AS rejections,
  (SELECT coalesce(-sum(amount_minor), 0) FROM payments
    WHERE order_id = o.id AND kind = 'given_back') AS refunded_minor,
  EXISTS (
    SELECT FROM order_events e WHERE order_id = o.id AND kind = 'stray_payment'
      AND NOT EXISTS (SELECT FROM payments WHERE order_id = o.id AND event_id = e.id)
  ) AS has_uncounted_payment,
  ${jsonRow(sql`
    SELECT state, order_revision <> o.revision AS outdated
    FROM payment_attempts WHERE order_id = o.id AND order_revision >= o.link_revision
    ORDER BY created_at DESC LIMIT 1`)} AS attempt`

/** Enough for its owner to know it, and too little for anyone else to call. */
function maskPhone(e164: string, { country }: Shop): string {
  return displayPhone(e164, country).replace(/\d(?=(\D*\d){4})/g, "•")
}

function recipientOf(
  { address_snapshot: to, is_old, ...buyer }: Destination,
  shop: Shop,
): Invoice["recipient"] {
  const address = to
    ? addressLines(is_old ? { ...to, line1: "" } : to, shop.country)
    : []
  if (is_old) return { name: null, phone: null, address }
  const phone = to?.recipient_phone ?? buyer.phone
  return {
    name: to?.recipient_name ?? buyer.name,
    phone: phone && maskPhone(phone, shop),
    address,
  }
}

/** An overdue order reads as cancelled at once, before the job gets to it. */
function asExpired(invoice: Invoice): Invoice {
  const cancelled: Invoice = {
    ...invoice,
    status: "cancelled",
    lacks_details: false,
  }
  return { ...cancelled, balance_minor: balanceOf(cancelled) }
}

export async function readInvoice(token: string): Promise<Invoice> {
  const [row] = await prepared<{ invoice: Row | null }>(
    db,
    sql`SELECT ${jsonRow(sql`
      SELECT ${INVOICE} FROM ${WHOLE_ORDERS}
      WHERE o.invoice_token = ${token}`)} AS invoice`,
  )
  const { destination, ...stored } = found(row?.invoice)
  const invoice = {
    ...stored,
    recipient: recipientOf(destination, stored.shop),
  }
  return invoice.expired ? asExpired(invoice) : invoice
}

export function paysOnline(invoice: Invoice): boolean {
  return invoice.payment_kind === "online" && !invoice.payment_method_retired
}

/** What the PromptPay QR says, while the order can be paid by one. */
export function payloadDue(invoice: Invoice): string | undefined {
  const id = invoice.account?.promptpay_id
  const amount = amountAsked(invoice)
  return id && amount > 0 ? promptPayPayload(id, amount) : undefined
}

export function invoiceQr(invoice: Invoice): Promise<Buffer> {
  return qrPicture(found(payloadDue(invoice)))
}

/** Has no amount. The owner scans it to see whose name the bank shows. */
export async function testQr(shopId: string, id: string): Promise<Buffer> {
  const { promptpay_id } = await readPaymentMethod(shopId, id)
  return qrPicture(promptPayPayload(found(promptpay_id)))
}
