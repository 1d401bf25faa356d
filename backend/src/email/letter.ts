// What an email says, worked out once for its HTML and its text.
import { addressLines } from "@chat-orders/common/rules/address"
import { displayMoney } from "@chat-orders/common/rules/money"
import {
  amountAsked,
  awaitsConfirmation,
  cashToCollect,
} from "@chat-orders/common/rules/order-status"
import { displayPhone } from "@chat-orders/common/rules/phone"
import { trackingOf } from "@chat-orders/common/rules/tracking"
import type { EmailLog, Order } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import type { Language } from "@chat-orders/common/words/language"
import { displayMoment } from "@chat-orders/common/words/moments"
import {
  balanceRows,
  itemLabel,
  totalsRows,
} from "@chat-orders/common/words/order"
import { settings } from "../lib/settings"
import { safePicture } from "../pages/safe-picture"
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
  /** Up to the total, then any up to the balance. Each ends in its sum. */
  sums: { label: string; amount: string }[][]
  details: {
    label: string
    lines: string[]
    link?: { label: string; url: string }
  }[]
  closing: string
}

function pictureAt(url: string | null): string | undefined {
  return safePicture(url)?.replace(/^\//, `${settings.publicUrl}/`)
}

function recipientOf(order: Order, { country }: Shop): string[] {
  if (order.lacks_details) return []
  const { address_snapshot: address, customer, pickup } = order
  const phone = address?.recipient_phone ?? customer.phone
  return [
    address?.recipient_name ?? customer.name,
    ...(address && !pickup ? addressLines(address, country) : []),
    ...(phone ? [displayPhone(phone, country)] : []),
  ]
}

function detailsOf(order: Order, shop: Shop): Letter["details"] {
  const words = emailWords[shop.language]
  const { pickup, tracking_no } = order
  const handedOver = pickup && order.status === "shipped"
  const tracking = trackingOf(tracking_no)
  return [
    {
      label: pickup ? words.pickupBy : words.deliverTo,
      lines: recipientOf(order, shop),
    },
    {
      label: words.delivery,
      lines: [
        order.delivery_method_name,
        ...(handedOver ? [words.handedOver] : []),
      ],
    },
    {
      label: words.tracking,
      lines: tracking_no && !pickup ? [tracking_no] : [],
      link: tracking && {
        label: words.trackAt(tracking.courier[shop.language]),
        url: tracking.url,
      },
    },
    { label: words.payment, lines: [order.payment_method_label] },
  ]
    .filter(({ lines }) => lines.length > 0)
    .map((detail) => ({ ...detail, lines: detail.lines.map(oneLine) }))
}

/** How the order's money stands, and what the customer should do next. */
function requestsOf(
  order: Order,
  { language, currency, time_zone }: Shop,
): string[] {
  const words = emailWords[language]
  const money = (minor: number): string => displayMoney(minor, currency)
  const { paid_minor, balance_minor, expires_at } = order
  const owed = money(Math.abs(balance_minor))
  const whole = balance_minor === order.total_minor
  return [
    awaitsConfirmation(order) && words.pleaseConfirm,
    balance_minor > 0 && paid_minor > 0 && words.received(money(paid_minor)),
    order.waiting_notices > 0 && words.checking,
    amountAsked(order) > 0 && (whole ? words.pleasePay : words.payRest(owed)),
    cashToCollect(order) > 0 &&
      (order.pickup ? words.atCounter : words.atDoor)(owed),
    balance_minor < 0 && words.owedBack(owed),
    expires_at && words.payBy(displayMoment(expires_at, language, time_zone)),
    order.lacks_details &&
      (order.lacks_address ? words.needAddress : words.needContact),
  ].filter((sentence) => typeof sentence === "string")
}

function buttonOf(order: Order, { language }: Shop): string {
  const words = emailWords[language]
  if (amountAsked(order) > 0) return words.viewAndPay
  if (awaitsConfirmation(order)) return words.viewAndConfirm
  return order.lacks_details ? words.fillIn : words.view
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
  const shopName = oneLine(shop.name)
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
      [lead, ...requestsOf(order, shop)].join(" "),
    ],
    link: {
      label: buttonOf(order, shop),
      caption: words.orOpen,
      url: order.invoice_url,
    },
    order: {
      heading: words.order(order.number),
      date: displayMoment(order.created_at, language, shop.time_zone),
    },
    items: order.lines.map((line) => ({
      label: oneLine(itemLabel(line.name_snapshot, line.variant_snapshot)),
      picture: pictureAt(line.image_url),
      each: `${line.qty} × ${money(line.unit_price_minor)}`,
      amount: money(line.line_total_minor),
    })),
    sums: [totalsRows(order, language), balanceRows(order, language)].map(
      (rows) =>
        rows.map(({ label, minor }) => ({ label, amount: money(minor) })),
    ),
    details: detailsOf(order, shop),
    closing: words.questions,
  }
}
