import { randomUUID } from "node:crypto"
import { canMove } from "@chat-orders/common/rules/order-moves"
import type { Invoice } from "@chat-orders/common/schemas/invoice"
import { db } from "../../lib/database/connection"
import { log } from "../../lib/log"
import { Refusal } from "../../lib/refusal"
import { settings } from "../../lib/settings"
import { paysOnline } from "../orders/invoice.service"
import {
  type Agreement,
  agreeToOrder,
  nothingToPay,
  orderChanged,
} from "../orders/order-details.service"
import {
  type Checkout,
  inTime,
  openedSchema,
  type PaymentProvider,
  provider,
} from "./provider"
import { FIRST_CHECK_SECONDS } from "./settlement.service"

function requirePayable(invoice: Invoice, revision: number): PaymentProvider {
  if (!canMove(invoice, "paid_online") || invoice.confirming)
    throw nothingToPay()
  if (provider && paysOnline(invoice)) return provider
  if (revision !== invoice.revision) throw orderChanged(invoice, invoice.shop)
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
  agreement: Agreement,
  returnPath: (attemptId: string) => string,
): Promise<string> {
  const company = requirePayable(invoice, agreement.revision)
  const revision = await agreeToOrder(invoice, agreement)
  const id = randomUUID()
  const { reference, redirect_url } = await openPayment(company, {
    attempt_id: id,
    shop_id: invoice.shop.id,
    order_number: invoice.number,
    amount_minor: invoice.balance_minor,
    currency: invoice.shop.currency,
    language: agreement.language,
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
