import { z } from "zod"
import { orderMoveNames } from "../rules/order-moves"
import { orderStatuses, paymentKinds } from "../rules/order-status"
import { addressSchema, choicesSchema, orderSources } from "./customer"
import { idField, momentField } from "./fields"
import {
  paymentAttemptSchema,
  paymentSchema,
  transferNoticeSchema,
} from "./payment"

export const orderLineSchema = z.object({
  id: idField,
  product_id: idField,
  name_snapshot: z.string(),
  variant_snapshot: z.string().nullable(),
  sku_snapshot: z.string(),
  /** The product's picture as it is now. */
  image_url: z.string().nullable(),
  unit_price_minor: z.int(),
  qty: z.int(),
  line_total_minor: z.int(),
  returned_qty: z.int(),
})
export type OrderLine = z.infer<typeof orderLineSchema>

export const orderEventSchema = z.object({
  id: z.int(),
  kind: z.enum([
    "placed",
    ...orderMoveNames,
    "method_replaced",
    // These three change nothing that a revision stands for.
    "email_resent",
    "payment_declined",
    "order_confirmed",
  ]),
  actor: z.enum(["member", "customer", "system"]),
  member_name: z.string().nullable(),
  /**
   * A rejection's reason, a tracking number, the goods of a return, a new
   * method's label, or the fields of a correction with commas between.
   */
  detail: z.string().nullable(),
  /** The money that it was about. */
  amount_minor: z.int().nullable(),
  created_at: momentField,
})
export type OrderEvent = z.infer<typeof orderEventSchema>

export const emailLogSchema = z.object({
  id: idField,
  kind: z.enum(["order_placed", "payment_received"]),
  state: z.enum(["queued", "sent", "failed"]),
  attempts: z.int(),
  last_error: z.string().nullable(),
  /** It went out with another total, or to another address, than the order has now. */
  outdated: z.boolean(),
  created_at: momentField,
})
export type EmailLog = z.infer<typeof emailLogSchema>

export const orderSummarySchema = z.object({
  id: idField,
  number: z.int(),
  revision: z.int(),
  status: z.enum(orderStatuses),
  source: z.enum(orderSources),
  /** The order's own copy. It has no id or phone until the details are given. */
  customer: z.object({
    id: idField.nullable(),
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
  }),
  /** It needs an address and has none, so it cannot ship. */
  lacks_address: z.boolean(),
  /** It lacks an address or a phone, and its invoice asks for them. */
  lacks_details: z.boolean(),
  delivery_method_name: z.string(),
  pickup: z.boolean(),
  payment_kind: z.enum(paymentKinds),
  item_count: z.int(),
  returned_count: z.int(),
  /** Its first three lines, less what was returned. */
  goods: z.array(
    z.object({
      name: z.string(),
      variant: z.string().nullable(),
      qty: z.int(),
    }),
  ),
  total_minor: z.int(),
  /** Received, less what was undone or given back. */
  paid_minor: z.int(),
  /** Still owed. Negative when the shop owes. */
  balance_minor: z.int(),
  waiting_notices: z.int(),
  has_stray_payment: z.boolean(),
  created_at: momentField,
})
export type OrderSummary = z.infer<typeof orderSummarySchema>

/** Its lists run from oldest to newest. */
export const orderSchema = orderSummarySchema.extend({
  ...choicesSchema.shape,
  shop_id: idField,
  customer_id: idField.nullable(),
  /** Joined to that record by a phone typed on the invoice, so it never changes the record. */
  customer_unverified: z.boolean(),
  address_snapshot: addressSchema.nullable(),
  payment_method_label: z.string(),
  /** The method was deactivated, so the invoice shows no account. */
  payment_method_retired: z.boolean(),
  subtotal_minor: z.int(),
  delivery_fee_minor: z.int(),
  discount_minor: z.int(),
  /** The discount is the delivery fee, whatever that becomes. */
  free_delivery: z.boolean(),
  written_off_minor: z.int(),
  note: z.string().nullable(),
  tracking_no: z.string().nullable(),
  invoice_token: z.string(),
  invoice_url: z.string(),
  /** The path of the payment QR, while one can be paid. */
  promptpay_qr_url: z.string().nullable(),
  /** When the order is cancelled if it is still awaiting payment. */
  expires_at: momentField.nullable(),
  /** When the customer confirmed a cash-on-delivery order as it now stands. */
  confirmed_at: momentField.nullable(),
  created_by: idField,
  updated_at: momentField,
  lines: z.array(orderLineSchema),
  events: z.array(orderEventSchema),
  transfer_notices: z.array(transferNoticeSchema),
  payment_attempts: z.array(paymentAttemptSchema),
  payments: z.array(paymentSchema),
  emails: z.array(emailLogSchema),
})
export type Order = z.infer<typeof orderSchema>

export const orderOverviewSchema = z.object({
  /** Orders of any status with a slip that waits for review. */
  in_review: z.int(),
  /** From this member's latest order, passing over pickups and cash on delivery. */
  last_choices: choicesSchema.nullable(),
})
export type OrderOverview = z.infer<typeof orderOverviewSchema>
