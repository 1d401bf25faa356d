import { balanceOf, type Costed, costOf, type Ledger } from "../rules/balance"
import type { OrderStatus } from "../rules/order-status"
import type { Totals, TotalsProblem } from "../rules/totals"
import type { Language, Wording } from "./language"

export const statusWords: Record<OrderStatus, Wording> = {
  awaiting_payment: { en: "Awaiting payment", th: "รอชำระเงิน" },
  payment_review: { en: "Payment review", th: "รอตรวจสอบยอด" },
  paid: { en: "Paid", th: "ชำระแล้ว" },
  shipped: { en: "Shipped", th: "จัดส่งแล้ว" },
  cancelled: { en: "Cancelled", th: "ยกเลิกแล้ว" },
}

export const totalsWords: Record<keyof Totals, Wording> = {
  subtotal_minor: { en: "Subtotal", th: "ค่าสินค้า" },
  delivery_fee_minor: { en: "Delivery", th: "ค่าจัดส่ง" },
  discount_minor: { en: "Discount", th: "ส่วนลด" },
  total_minor: { en: "Total", th: "ยอดรวม" },
}

export const totalsProblemWords: Record<TotalsProblem, Wording> = {
  total_not_positive: {
    en: "The total must stay above zero",
    th: "ยอดรวมต้องมากกว่าศูนย์",
  },
  total_too_big: {
    en: "The total is too large for one order",
    th: "ยอดรวมสูงเกินกว่าที่ออเดอร์เดียวรับได้",
  },
}

export type TotalsRow = { key: keyof Totals; label: string; minor: number }

/** The rows under an order's items, wherever they are shown. Total is last. */
export function totalsRows(totals: Totals, language: Language): TotalsRow[] {
  return (Object.keys(totalsWords) as (keyof Totals)[])
    .filter((key) => key !== "discount_minor" || totals[key] > 0)
    .map((key) => ({
      key,
      label: totalsWords[key][language],
      minor: key === "discount_minor" ? -totals[key] : totals[key],
    }))
}

const balanceWords = {
  returned: { en: "Returned", th: "คืนสินค้า" },
  cancelled: statusWords.cancelled,
  paid: { en: "Paid", th: "ชำระแล้ว" },
  waived: { en: "Waived", th: "ร้านยกให้" },
  kept: { en: "Not refunded", th: "ไม่คืนเงิน" },
  remaining: { en: "Remaining", th: "ยอดคงเหลือ" },
  owedBack: { en: "To be refunded", th: "ยอดรอคืนเงิน" },
} satisfies Record<string, Wording>

export type BalanceRow = Omit<TotalsRow, "key"> & {
  key: keyof typeof balanceWords
}

/**
 * The rows that lead from the total to the balance, which is last. An order
 * that is simply unpaid, paid in full or cancelled has none.
 */
export function balanceRows(
  order: Costed & Ledger,
  language: Language,
): BalanceRow[] {
  const { status, total_minor, paid_minor, written_off_minor } = order
  const [cost, balance] = [costOf(order), balanceOf(order)]
  const whole = cost === total_minor || status === "cancelled"
  if (whole && !written_off_minor && (!paid_minor || !balance)) return []
  const row = (key: BalanceRow["key"], minor: number): BalanceRow => ({
    key,
    label: balanceWords[key][language],
    minor,
  })
  const steps = [
    row(status === "cancelled" ? "cancelled" : "returned", cost - total_minor),
    row("paid", -paid_minor),
    row(written_off_minor > 0 ? "waived" : "kept", -written_off_minor),
  ]
  return [
    ...steps.filter(({ minor }) => minor !== 0),
    row(balance < 0 ? "owedBack" : "remaining", Math.abs(balance)),
  ]
}

/** "Crew T-shirt (Black / M)" */
export function itemLabel(name: string, variant?: string | null): string {
  return variant ? `${name} (${variant})` : name
}
