import { displayMoney } from "@chat-orders/common/rules/money"
import type { Language } from "@chat-orders/common/words/language"
import { displayMoment } from "@chat-orders/common/words/moments"
import type { QrOutline } from "../../lib/qr"
import { sha256 } from "../../lib/secrets"
import type { Invoice } from "@chat-orders/common/schemas/invoice"
import { invoiceWords } from "./words"

/** A form that was turned down, with what had been typed in it. */
export type Refused = {
  message: string
  fields?: Record<string, string>
  typed: { amount?: string; paid_at?: string; note?: string }
  hadSlip: boolean
  wasPayNow: boolean
}

/** All that the page is drawn from. */
export type InvoiceView = {
  invoice: Invoice
  language: Language
  /** The shop's clock, as the transfer form takes it. */
  now: string
  qr?: QrOutline
  /** Absent where the server has no payment provider. */
  providerOrigins?: string[]
  demo: boolean
  refused?: Refused
}

/** The props of each part of the page: the view, and its ways of writing. */
export type PartProps = InvoiceView & {
  say: (key: keyof typeof invoiceWords) => string
  money: (minor: number) => string
  moment: (iso: string) => string
}

export function toPartProps(view: InvoiceView): PartProps {
  const { currency, time_zone } = view.invoice.shop
  return {
    ...view,
    say: (key) => invoiceWords[key][view.language],
    money: (minor) => displayMoney(minor, currency),
    moment: (iso) => displayMoment(iso, view.language, time_zone),
  }
}

/** The invoice's path, or one below it, in the same language. */
export function linkTo(
  { invoice, language }: Pick<InvoiceView, "invoice" | "language">,
  below = "",
): string {
  const query = language === invoice.shop.language ? "" : `?lang=${language}`
  return `/invoice/${invoice.invoice_token}${below}${query}`
}

/** Changes whenever an open page would mislead someone about to pay. */
export function versionOf(invoice: Invoice): string {
  const { revision, status, account, confirming, has_stray_payment } = invoice
  const facts = [revision, status, account, confirming, has_stray_payment]
  return sha256(JSON.stringify(facts)).slice(0, 12)
}
