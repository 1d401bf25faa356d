import { z } from "zod"
import { paymentKinds } from "../rules/order-status"
import { idField, momentField } from "./fields"

/** A row of an order's money ledger. Rows are never changed. */
export const paymentSchema = z.object({
  id: z.int(),
  kind: z.enum(["received", "undone", "given_back", "written_off"]),
  /** What it takes off the balance. So it is negative when undone or given back. */
  amount_minor: z.int(),
  /** How the money came. Null for a refund or a write-off. */
  method_kind: z.enum(paymentKinds).nullable(),
  /** Null also where it came in another way than the order's method. */
  method_label: z.string().nullable(),
  notice_id: idField.nullable(),
  undoes_id: z.int().nullable(),
  /** The timeline's entry for it. */
  event_id: z.int(),
  member_id: idField.nullable(),
  created_at: momentField,
})
export type Payment = z.infer<typeof paymentSchema>

const noticeStateField = z.enum(["pending", "accepted", "rejected"])

export const transferNoticeSchema = z.object({
  id: idField,
  amount_minor: z.int(),
  /** The order's balance when the notice came. */
  due_minor: z.int(),
  amount_mismatch: z.boolean(),
  paid_at: momentField,
  /** It is dated over three days before the order was placed. */
  predates_order: z.boolean(),
  /** Needs the member's token. */
  slip_url: z.string().nullable(),
  /** The number of another order that was sent the same slip. */
  reused_on: z.int().nullable(),
  /** What became of the slip there. */
  reused_state: noticeStateField.nullable(),
  /** What became of it, where this very order was sent the slip before. */
  repeated_state: noticeStateField.nullable(),
  note: z.string().nullable(),
  state: noticeStateField,
  reject_reason: z.string().nullable(),
  created_at: momentField,
})
export type TransferNotice = z.infer<typeof transferNoticeSchema>

export const paymentAttemptSchema = z.object({
  id: idField,
  provider_ref: z.string(),
  state: z.enum(["created", "approved", "captured", "failed"]),
  amount_minor: z.int(),
  /** Captured, though the order no longer asked for this payment. */
  stray: z.boolean(),
  created_at: momentField,
})
export type PaymentAttempt = z.infer<typeof paymentAttemptSchema>
