import { displayMoney } from "@chat-orders/common/rules/money"
import {
  amountAsked,
  awaitsConfirmation,
} from "@chat-orders/common/rules/order-status"
import type { Invoice, TypedDetails } from "@chat-orders/common/schemas/invoice"
import type { Language } from "@chat-orders/common/words/language"
import { displayMoment } from "@chat-orders/common/words/moments"
import type { QrOutline } from "../../lib/qr"
import { sha256 } from "../../lib/secrets"
import { invoiceWords } from "./words"

/** A form that was turned down, with what had been typed in it. */
export type Refused = {
  /** The one to send again, by the end of its address. */
  form: "transfer-notice" | "pay" | "details"
  /** The part of it that was stored all the same. */
  saved?: "notice" | "details"
  /** Problems that are not in one field. */
  messages: string[]
  fields: Record<string, string>
  typed: TypedDetails & { amount?: string; paid_at?: string; note?: string }
  hadSlip: boolean
}

/** All that the page is drawn from. */
export type InvoiceView = {
  invoice: Invoice
  language: Language
  /** The shop's clock, as the transfer form takes it. */
  now: string
  qr?: QrOutline
  /** Present where the order can be paid online. */
  providerOrigins?: string[]
  /** It is open in a chat app's browser, which may not download. */
  inApp: boolean
  demo: boolean
  refused?: Refused
}

export type Phrase = keyof typeof invoiceWords

/** The props of each part of the page: the view, and its ways of writing. */
export type PartProps = InvoiceView & {
  /** `value` takes the place of the phrase's "{}". */
  say: (phrase: Phrase, value?: string) => string
  money: (minor: number) => string
  moment: (iso: string) => string
}

export function toPartProps(view: InvoiceView): PartProps {
  const { currency, time_zone } = view.invoice.shop
  return {
    ...view,
    say: (phrase, value = "") =>
      invoiceWords[phrase][view.language].replace("{}", () => value),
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

/** The page leads with an amount, and waits for the customer. */
export function isDue(invoice: Invoice): boolean {
  return (
    awaitsConfirmation(invoice) ||
    (amountAsked(invoice) > 0 && !invoice.confirming)
  )
}

/** A due order has none where its method was retired, or its provider is gone. */
export function payingForm({
  invoice,
  providerOrigins,
}: InvoiceView): "transfer" | "online" | "confirm" | undefined {
  if (!isDue(invoice)) return undefined
  if (awaitsConfirmation(invoice)) return "confirm"
  if (invoice.account) return "transfer"
  return providerOrigins && "online"
}

/** What the transfers in review would still leave to pay. */
export function unreported({
  waiting,
  waiting_notices,
  balance_minor,
  account,
}: Invoice): number {
  if (!account || !waiting_notices || waiting.length < waiting_notices) return 0
  const reported = waiting.reduce((sum, notice) => sum + notice.amount_minor, 0)
  return Math.max(0, balance_minor - reported)
}

/** Changes whenever an open page would mislead someone about to pay. */
export function versionOf(invoice: Invoice): string {
  const { revision, status, account, confirming, confirmed_at } = invoice
  const facts = [
    revision,
    status,
    account,
    confirming,
    confirmed_at,
    invoice.payment_method_retired,
  ]
  return sha256(JSON.stringify(facts)).slice(0, 12)
}
