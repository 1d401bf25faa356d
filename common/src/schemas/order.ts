import { z } from "zod"
import {
  type OrderMove,
  orderMoves,
  orderStatuses,
} from "../rules/order-status"
import {
  addressSchema,
  choicesSchema,
  contactSchema,
  orderSources,
} from "./customer"
import { idField, momentField } from "./fields"
import { paymentKinds } from "./method"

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
})
export type OrderLine = z.infer<typeof orderLineSchema>

export const orderEventSchema = z.object({
  id: z.int(),
  kind: z.enum([
    "placed",
    ...(Object.keys(orderMoves) as OrderMove[]),
    "email_resent",
    // Money arrived online for an order that could no longer take it.
    "stray_payment",
  ]),
  actor: z.enum(["member", "customer", "system"]),
  member_name: z.string().nullable(),
  /** The reason for a rejection, or a tracking number. */
  detail: z.string().nullable(),
  created_at: momentField,
})
export type OrderEvent = z.infer<typeof orderEventSchema>

export const transferNoticeSchema = z.object({
  id: idField,
  amount_minor: z.int(),
  amount_mismatch: z.boolean(),
  paid_at: momentField,
  /** Needs the member's token. */
  slip_url: z.string().nullable(),
  /** The number of another order that was sent the same slip. */
  reused_on: z.int().nullable(),
  note: z.string().nullable(),
  state: z.enum(["pending", "accepted", "rejected"]),
  reject_reason: z.string().nullable(),
  created_at: momentField,
})
export type TransferNotice = z.infer<typeof transferNoticeSchema>

export const paymentAttemptSchema = z.object({
  id: idField,
  provider_ref: z.string(),
  state: z.enum(["created", "approved", "captured", "failed"]),
  amount_minor: z.int(),
  /** Captured, but it did not pay the order. Staff must settle it by hand. */
  stray: z.boolean(),
  created_at: momentField,
})
export type PaymentAttempt = z.infer<typeof paymentAttemptSchema>

export const emailLogSchema = z.object({
  id: idField,
  kind: z.enum(["order_placed", "payment_received"]),
  state: z.enum(["queued", "sent", "failed"]),
  attempts: z.int(),
  last_error: z.string().nullable(),
  created_at: momentField,
})
export type EmailLog = z.infer<typeof emailLogSchema>

export const orderSummarySchema = z.object({
  id: idField,
  number: z.int(),
  status: z.enum(orderStatuses),
  source: z.enum(orderSources),
  /** Name and phone as they were on the order; the email as it is now. */
  customer: contactSchema,
  item_count: z.int(),
  total_minor: z.int(),
  has_stray_payment: z.boolean(),
  created_at: momentField,
})
export type OrderSummary = z.infer<typeof orderSummarySchema>

/** Its lists run from oldest to newest. */
export const orderSchema = orderSummarySchema.extend({
  ...choicesSchema.shape,
  shop_id: idField,
  revision: z.int(),
  customer_id: idField,
  address_snapshot: addressSchema,
  delivery_method_name: z.string(),
  payment_method_label: z.string(),
  payment_kind: z.enum(paymentKinds),
  subtotal_minor: z.int(),
  delivery_fee_minor: z.int(),
  discount_minor: z.int(),
  note: z.string().nullable(),
  tracking_no: z.string().nullable(),
  invoice_token: z.string(),
  invoice_url: z.string(),
  /** The path of the payment QR, while one can be paid. */
  promptpay_qr_url: z.string().nullable(),
  /** When the order is cancelled if it is still awaiting payment. */
  expires_at: momentField.nullable(),
  created_by: idField,
  updated_at: momentField,
  lines: z.array(orderLineSchema),
  events: z.array(orderEventSchema),
  transfer_notices: z.array(transferNoticeSchema),
  payment_attempts: z.array(paymentAttemptSchema),
  emails: z.array(emailLogSchema),
})
export type Order = z.infer<typeof orderSchema>

export const orderOverviewSchema = z.object({
  /** Slips that wait for review. */
  in_review: z.int(),
  /** From this member's latest order. */
  last_choices: choicesSchema.nullable(),
})
export type OrderOverview = z.infer<typeof orderOverviewSchema>
