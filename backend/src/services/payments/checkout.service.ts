import { randomUUID } from "node:crypto"
import { displayMoney } from "@chat-orders/common/rules/money"
import { canMove } from "@chat-orders/common/rules/order-moves"
import type { Language } from "@chat-orders/common/words/language"
import { db } from "../../lib/database/connection"
import { log } from "../../lib/log"
import { Refusal } from "../../lib/refusal"
import { settings } from "../../lib/settings"
import {
  type Checkout,
  inTime,
  openedSchema,
  type PaymentProvider,
  provider,
} from "./provider"
import type { Invoice } from "@chat-orders/common/schemas/invoice"
import { FIRST_CHECK_SECONDS } from "./settlement.service"

type Visit = {
  /** The revision that the customer's page showed. */
  revision: number
  language: Language
  returnPath: (attemptId: string) => string
}

function requirePayable(invoice: Invoice, revision: number): PaymentProvider {
  if (!canMove(invoice, "paid_online") || invoice.confirming) {
    throw new Refusal(409, "move_not_allowed", {
      en: "There is nothing to pay on this order now",
      th: "ตอนนี้ออเดอร์นี้ไม่มียอดที่ต้องชำระ",
    })
  }
  if (revision !== invoice.revision) {
    const total = displayMoney(invoice.total_minor, invoice.shop.currency)
    throw new Refusal(409, "stale_revision", {
      en: `The shop changed this order, and its total is now ${total}. You were not charged. Check it before you pay`,
      th: `ร้านแก้ไขออเดอร์นี้ ยอดรวมตอนนี้คือ ${total} ยังไม่มีการตัดเงิน โปรดตรวจสอบก่อนชำระ`,
    })
  }
  if (
    provider &&
    invoice.payment_kind === "online" &&
    !invoice.payment_method_retired
  )
    return provider
  throw new Refusal(409, "method_unavailable", {
    en: "This order cannot be paid online",
    th: "ออเดอร์นี้ชำระออนไลน์ไม่ได้",
  })
}

async function openPayment(
  company: PaymentProvider,
  checkout: Checkout,
): Promise<{ reference: string; redirect_url: string }> {
  try {
    const opened = openedSchema.parse(await inTime(company.open(checkout)))
    const { origin } = new URL(opened.redirect_url, settings.publicUrl)
    if ([settings.publicUrl, ...company.origins].includes(origin)) return opened
    // The page's policy would stop the browser there without a word.
    log.error({ origin }, "the payment provider's origins lack this one")
  } catch (err) {
    log.error({ err }, "the payment provider could not open a payment")
  }
  throw new Refusal(502, "provider_failed", {
    en: "The payment service did not answer. You were not charged. Try again shortly",
    th: "ระบบชำระเงินไม่ตอบสนอง ยังไม่มีการตัดเงิน โปรดลองใหม่อีกสักครู่",
  })
}

/** Opens an online payment, and returns where the customer goes to make it. */
export async function beginCheckout(
  invoice: Invoice,
  { revision, language, returnPath }: Visit,
): Promise<string> {
  const company = requirePayable(invoice, revision)
  const id = randomUUID()
  const { reference, redirect_url } = await openPayment(company, {
    attempt_id: id,
    shop_id: invoice.shop.id,
    order_number: invoice.number,
    amount_minor: invoice.balance_minor,
    currency: invoice.shop.currency,
    language,
    return_url: settings.publicUrl + returnPath(id),
    callback_url: `${settings.publicUrl}/payments/callback`,
  })
  // No lock: should the order change meanwhile, settling sees the old revision.
  await db.paymentAttempt.create({
    data: {
      id,
      order_id: invoice.id,
      order_revision: revision,
      provider_ref: reference,
      amount_minor: invoice.balance_minor,
      next_check_at: new Date(Date.now() + FIRST_CHECK_SECONDS * 1000),
    },
    select: { id: true },
  })
  return redirect_url
}
