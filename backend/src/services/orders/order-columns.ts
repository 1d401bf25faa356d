// The wire shapes of an order, as columns selected from `orders o`.
import { jsonList, jsonRow, sql } from "../../lib/database/sql"

export const LACKS_DETAILS = sql`
  (o.lacks_address OR o.customer_phone IS NULL) AND o.status <> 'cancelled'`

/** `Standing`, but for the status. */
const STANDING = sql`
  o.payment_kind::text, o.paid_minor, o.balance_minor, o.waiting_notices,
  o.lacks_address, ${LACKS_DETAILS} AS lacks_details,
  units.item_count, units.returned_count`

/** Stands after `orders o` wherever `STANDING` is selected. */
export const WITH_UNITS = sql`
  CROSS JOIN LATERAL (
    SELECT sum(qty)::int AS item_count, sum(returned_qty)::int AS returned_count
    FROM order_lines WHERE order_id = o.id
  ) units`

/** What staff and the customer both see of any order. */
export const HEADLINE = sql`
  o.id, o.number, o.revision, o.delivery_method_name, o.pickup, o.total_minor,
  iso(o.created_at) AS created_at, ${STANDING},
  (SELECT count(*) > 0 FROM payment_attempts WHERE order_id = o.id AND stray)
    AS has_stray_payment`

/** And of a whole one. It needs the order's `payment_methods method`. */
export const PARTICULARS = sql`
  o.invoice_token, o.subtotal_minor, o.delivery_fee_minor, o.discount_minor,
  o.written_off_minor, o.tracking_no,
  iso(o.expires_at) AS expires_at, iso(o.confirmed_at) AS confirmed_at,
  NOT method.active AS payment_method_retired,
  -- While money is owed, a bank account shows as it is now.
  CASE WHEN o.balance_minor > 0 AND method.kind = 'bank_transfer'
    THEN method.label ELSE o.payment_method_label END AS payment_method_label`

export const WHOLE_ORDERS = sql`
  orders o JOIN payment_methods method ON method.id = o.payment_method_id
  ${WITH_UNITS}`

export const SUMMARY = sql`
  ${HEADLINE}, o.status, o.source,
  ${jsonRow(sql`
    SELECT o.customer_id AS id, o.customer_name AS name,
      o.customer_phone AS phone, o.customer_email AS email`)} AS customer,
  ${jsonList(sql`
    SELECT name_snapshot AS name, variant_snapshot AS variant, qty - returned_qty AS qty
    FROM order_lines WHERE order_id = o.id AND returned_qty < qty
    ORDER BY position LIMIT 3`)} AS goods`

/** Other notices with this slip: any sent before it, and any that was accepted. */
const TWINS = sql`
  SELECT other.number, sent.state
  FROM slips twin
  JOIN transfer_notices sent ON sent.id = twin.notice_id
  JOIN orders other ON other.id = sent.order_id
  WHERE (twin.upload_hash = s.upload_hash OR twin.bank_reference = s.bank_reference)
    AND other.shop_id = o.shop_id AND sent.id <> n.id
    AND (sent.created_at <= n.created_at OR sent.state = 'accepted')`

const GRAVEST = sql`
  ORDER BY sent.state <> 'accepted', sent.state <> 'pending', sent.created_at LIMIT 1`

const NOTICES = sql`
  SELECT n.id, n.amount_minor, n.due_minor,
    n.amount_minor <> n.due_minor AS amount_mismatch, iso(n.paid_at) AS paid_at,
    n.paid_at < o.created_at - interval '72 hours' AS predates_order,
    '/transfer-notices/' || s.notice_id || '/slip' AS slip_url,
    elsewhere.number AS reused_on, elsewhere.state AS reused_state,
    here.state AS repeated_state,
    n.note, n.state, n.reject_reason, iso(n.created_at) AS created_at
  FROM transfer_notices n
  LEFT JOIN slips s ON s.notice_id = n.id
  LEFT JOIN LATERAL (${TWINS} AND other.id <> o.id ${GRAVEST}) elsewhere ON true
  LEFT JOIN LATERAL (${TWINS} AND other.id = o.id ${GRAVEST}) here ON true
  WHERE n.order_id = o.id ORDER BY n.order_revision, n.created_at`

export const DETAIL = sql`
  ${SUMMARY}, ${PARTICULARS},
  o.shop_id, o.customer_id, o.customer_unverified, o.address_snapshot,
  o.delivery_method_id, o.payment_method_id, o.free_delivery, o.note,
  method.active AND method.promptpay_id IS NOT NULL AS has_promptpay,
  o.created_by, iso(o.updated_at) AS updated_at,
  ${jsonList(sql`
    SELECT l.id, product_id, name_snapshot, variant_snapshot, sku_snapshot,
      unit_price_minor, qty, line_total_minor, returned_qty,
      (SELECT image_url FROM products WHERE id = l.product_id)
    FROM order_lines l WHERE order_id = o.id ORDER BY position`)} AS lines,
  ${jsonList(sql`
    SELECT e.id, kind, actor, detail, amount_minor, iso(e.created_at) AS created_at,
      (SELECT name FROM members WHERE id = e.member_id) AS member_name
    FROM order_events e WHERE order_id = o.id ORDER BY e.id`)} AS events,
  ${jsonList(NOTICES)} AS transfer_notices,
  ${jsonList(sql`
    SELECT id, provider_ref, state, amount_minor, stray,
      iso(a.created_at) AS created_at
    FROM payment_attempts a WHERE order_id = o.id
    ORDER BY a.created_at`)} AS payment_attempts,
  ${jsonList(sql`
    SELECT id, kind, amount_minor, method_kind, method_label, notice_id,
      undoes_id, event_id, member_id, iso(p.created_at) AS created_at
    FROM payments p WHERE order_id = o.id ORDER BY id`)} AS payments,
  ${jsonList(sql`
    SELECT id, kind, state, attempts, last_error, iso(m.created_at) AS created_at,
      ((sent_to, sent_total_minor) <> (o.customer_email, o.total_minor)) IS TRUE
        AS outdated
    FROM email_logs m WHERE order_id = o.id ORDER BY m.created_at`)} AS emails`
