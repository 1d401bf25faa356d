// What a customer may know of an order.
import type { Totals } from "../rules/totals"
import type { PaymentMethod } from "./method"
import type { Order, OrderLine, PaymentAttempt, TransferNotice } from "./order"
import type { Shop } from "./shop"

type OrderColumn =
  | "id"
  | "number"
  | "status"
  | "revision"
  | "invoice_token"
  | "delivery_method_name"
  | "payment_method_label"
  | "tracking_no"
  | "expires_at"
  | "has_stray_payment"
  | "created_at"

type BankColumn = "bank_name" | "account_name" | "account_number"

export type Invoice = Totals &
  Pick<Order, OrderColumn> & {
    shop: Shop
    /** The shop's logo, where it is kept on this server. */
    logo_url: string | null
    /** It was cancelled because its time limit passed. */
    expired: boolean
    /** An online payment of it is approved, and about to be captured. */
    confirming: boolean
    recipient: { name: string; phone: string; address: string[] }
    lines: Omit<OrderLine, "product_id" | "sku_snapshot">[]
    /** As it is now, so that a corrected typo reaches the customer. */
    method: Pick<PaymentMethod, "kind" | "promptpay_id" | BankColumn>
    /** The latest of each. */
    notice: Pick<
      TransferNotice,
      "amount_minor" | "paid_at" | "state" | "reject_reason"
    > | null
    attempt: { state: PaymentAttempt["state"]; outdated: boolean } | null
  }
