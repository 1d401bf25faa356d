// What a customer may know of an order, and may say of it.
import { z } from "zod"
import type { Standing } from "../rules/order-status"
import type { Totals } from "../rules/totals"
import type { PaymentMethod } from "./method"
import type { Order, OrderLine } from "./order"
import type { PaymentAttempt, TransferNotice } from "./payment"
import type { Shop } from "./shop"

type OrderColumn =
  | "id"
  | "number"
  | "revision"
  | "invoice_token"
  | "delivery_method_name"
  | "pickup"
  | "payment_method_label"
  | "payment_method_retired"
  | "written_off_minor"
  | "tracking_no"
  | "expires_at"
  | "confirmed_at"
  | "created_at"

type AccountColumn =
  "bank_name" | "account_name" | "account_number" | "promptpay_id"

export type Invoice = Totals &
  Standing &
  Pick<Order, OrderColumn> & {
    shop: Shop
    /** It was cancelled because its time limit passed. */
    expired: boolean
    /** An online payment of it is approved, and about to be captured. */
    confirming: boolean
    /** The phone is masked. An old link has no name, phone or street line. */
    recipient: { name: string | null; phone: string | null; address: string[] }
    lines: Omit<OrderLine, "product_id" | "sku_snapshot">[]
    /** As it is now, so that a correction reaches the customer. Null once retired. */
    account: Pick<PaymentMethod, AccountColumn> | null
    /** Notices in review that were sent through this link, the oldest first. */
    waiting: Pick<TransferNotice, "amount_minor" | "paid_at">[]
    /** Those that no later notice, payment, shipping or cancelling has answered. */
    rejections: { amount_minor: number | null; reason: string | null }[]
    refunded_minor: number
    /** An online payment came in another currency, so the balance leaves it out. */
    has_uncounted_payment: boolean
    /** The latest that was opened through this link. */
    attempt: { state: PaymentAttempt["state"]; outdated: boolean } | null
  }

/** Never fails, so that a fault in one part of a form cannot lose the others. */
export const asTyped = z.string().catch("").optional().meta({ type: "string" })

/** What the page's forms also take while the order lacks its details. */
export const typedDetailsSchema = z.object({
  name: asTyped,
  phone: asTyped,
  line1: asTyped,
  subdistrict: asTyped,
  district: asTyped,
  province: asTyped,
  postcode: asTyped,
})
export type TypedDetails = z.output<typeof typedDetailsSchema>
