// What an email says, worked out once for its HTML and its text.
import { addressLines } from "@chat-orders/common/rules/address"
import { displayMoney } from "@chat-orders/common/rules/money"
import { displayPhone } from "@chat-orders/common/rules/phone"
import type { EmailLog, Order } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import type { Language } from "@chat-orders/common/words/language"
import { displayMoment } from "@chat-orders/common/words/moments"
import { itemLabel, totalsRows } from "@chat-orders/common/words/order"
import { settings } from "../lib/settings"
import { oneLine } from "./mail"
import { emailWords } from "./words"

export type Letter = {
  language: Language
  subject: string
  shop: { name: string; logo?: string; contacts: string }
  title: string
  paragraphs: string[]
  link: { label: string; caption: string; url: string }
  order: { heading: string; date: string }
  items: { label: string; picture?: string; each: string; amount: string }[]
  /** The total is last. */
  totals: { label: string; amount: string }[]
  details: { label: string; lines: string[] }[]
  closing: string
}

function pictureAt(url: string | null): string | undefined {
  return url?.replace(/^\//, `${settings.publicUrl}/`)
}

function detailsOf(
  order: Order,
  { language, country }: Shop,
): Letter["details"] {
  const words = emailWords[language]
  const { address_snapshot: address, customer } = order
  const phone = address?.recipient_phone ?? customer.phone
  const destination = [
    address?.recipient_name ?? customer.name,
    ...(address ? addressLines(address, country) : []),
    ...(phone ? [displayPhone(phone, country)] : []),
  ]
  return [
    { label: words.deliverTo, lines: destination },
    { label: words.delivery, lines: [order.delivery_method_name] },
    {
      label: words.tracking,
      lines: order.tracking_no ? [order.tracking_no] : [],
    },
    { label: words.payment, lines: [order.payment_method_label] },
  ]
    .filter(({ lines }) => lines.length > 0)
    .map(({ label, lines }) => ({ label, lines: lines.map(oneLine) }))
}

/** The staff's note is never part of it. Bank details are on the invoice alone, where they stay current. */
export function writeLetter(
  kind: EmailLog["kind"],
  order: Order,
  shop: Shop,
): Letter {
  const { language } = shop
  const words = emailWords[language]
  const { subject, title, lead } = words[kind]
  const money = (minor: number): string => displayMoney(minor, shop.currency)
  const moment = (at: string): string =>
    displayMoment(at, language, shop.time_zone)
  const shopName = oneLine(shop.name)
  const due = order.status === "awaiting_payment"
  return {
    language,
    subject: subject(shopName, order.number),
    shop: {
      name: shopName,
      logo: pictureAt(shop.logo_url),
      contacts: oneLine(
        [shop.contact_email, shop.contact_phone].filter(Boolean).join(" · "),
      ),
    },
    title,
    paragraphs: [
      words.greeting(oneLine(order.customer.name)),
      due ? `${lead} ${words.pleasePay}` : lead,
      ...(order.expires_at ? [words.payBy(moment(order.expires_at))] : []),
    ],
    link: {
      label: due ? words.viewAndPay : words.view,
      caption: words.orOpen,
      url: order.invoice_url,
    },
    order: {
      heading: words.order(order.number),
      date: moment(order.created_at),
    },
    items: order.lines.map((line) => ({
      label: oneLine(itemLabel(line.name_snapshot, line.variant_snapshot)),
      picture: pictureAt(line.image_url),
      each: `${line.qty} × ${money(line.unit_price_minor)}`,
      amount: money(line.line_total_minor),
    })),
    totals: totalsRows(order, language).map(({ label, minor }) => ({
      label,
      amount: money(minor),
    })),
    details: detailsOf(order, shop),
    closing: words.questions,
  }
}
