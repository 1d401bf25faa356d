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

/** "Crew T-shirt (Black / M)" */
export function itemLabel(name: string, variant?: string | null): string {
  return variant ? `${name} (${variant})` : name
}
