// What a customer may know of an order.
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
  | "has_stray_payment"
  | "created_at"

type AccountColumn =
  "bank_name" | "account_name" | "account_number" | "promptpay_id"
type NoticeColumn = "amount_minor" | "paid_at" | "state" | "reject_reason"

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
    /** Those sent since the order has had this link, the oldest first. */
    notices: Pick<TransferNotice, NoticeColumn>[]
    /** The latest, likewise. */
    attempt: { state: PaymentAttempt["state"]; outdated: boolean } | null
  }
