import { addressLines } from "@chat-orders/common/rules/address"
import { keptLines } from "@chat-orders/common/rules/balance"
import { displayMoney } from "@chat-orders/common/rules/money"
import { cashToCollect } from "@chat-orders/common/rules/order-status"
import { displayPhone } from "@chat-orders/common/rules/phone"
import type { Order } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { chunks } from "../chunks"
import { t } from "../i18n"
import { type Markup, markup } from "./markup"
import { type Paper, PAPERS, type Printout } from "./printout"

/** A label's inside, and its parts of fixed height, in millimetres. */
const ROOM = {
  width: 92,
  height: 135,
  top: 13,
  heading: 7,
  cash: 14,
  line: 4.8,
}
const MM_PER_POINT = 25.4 / 72
/** Of the type size. Wider than most letters, to allow for lines that break early. */
const LETTER_WIDTH = 0.64
const STACKED_MARKS = /[\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]/g

const STYLES = `
  .sheet { display: flex; flex-wrap: wrap; break-inside: avoid }
  .sheet + .sheet { page-break-before: always }
  section { height: 148mm; display: flex; flex-direction: column; overflow: hidden }
  section > * { flex: none }
  header, .cash { display: flex; align-items: center; justify-content: space-between; gap: 4mm }
  header { height: ${ROOM.top}mm; font-size: 11pt }
  h1, .cash b + b { flex: none; font-size: 22pt }
  .part { border-top: 0.4mm solid; padding: 1mm 0 }
  .cash { height: ${ROOM.cash - 1}mm; margin-bottom: 1mm; padding: 0 3mm; border: 0.8mm solid; font-size: 11pt; line-height: 1.2 }
  .cash + .part { border-top: 0 }
  .line { display: flex; gap: 1.5mm; height: ${ROOM.line}mm; white-space: nowrap }
  .cut { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  .variant { flex: none; max-width: 50% }`

type Block = { height: number; content: Markup }

function heightOf(lines: string[], points: number): number {
  const size = points * MM_PER_POINT
  const perRow = Math.floor(ROOM.width / (size * LETTER_WIDTH))
  const rows = lines.map((line) =>
    Math.ceil(line.replace(STACKED_MARKS, "").length / perRow),
  )
  return rows.reduce((sum, each) => sum + each) * size * 1.5
}

/**
 * A name and address, never cut, in the largest type that fits `height`. That is
 * reckoned, not measured, since Android prints with scripts off.
 */
function party(
  heading: string,
  texts: (string | null)[],
  most: { points: number; height: number },
): Block {
  const lines = texts.flatMap((text) => text || [])
  let points = most.points
  while (points > 6 && heightOf(lines, points) > most.height) points -= 0.5
  const [name, ...rest] = lines
  return {
    height: ROOM.heading + heightOf(lines, points),
    content: markup`<div class="part">${heading}
      <div style="font-size: ${points}pt"><b>${name}</b>${rest.map((line) => markup`<p>${line}</p>`)}</div>
    </div>`,
  }
}

function goods(order: Order, { language: lng }: Shop, height: number): Markup {
  const lines = keptLines(order.lines)
  const rows = Math.max(1, Math.floor((height - ROOM.heading) / ROOM.line))
  const listed = lines.length > rows ? lines.slice(0, rows - 1) : lines
  const more = lines.length - listed.length
  const count = order.item_count - order.returned_count
  return markup`<div class="part">${t("orders.goods", { lng })} · ${t("common.items", { count, lng })}
    ${listed.map(
      ({
        qty,
        name_snapshot: name,
        variant_snapshot: variant,
      }) => markup`<p class="line">
        <b>${qty} ×</b> <span class="cut">${name}</span>
        ${variant && markup`<span class="cut variant">(${variant})</span>`}
      </p>`,
    )}
    ${more > 0 && markup`<p><b>${t("orders.moreLines", { count: more, lng })}</b></p>`}
  </div>`
}

function label(order: Order, shop: Shop, senderAddress: string): Markup {
  const { language: lng, country } = shop
  const { customer, address_snapshot: address } = order
  const phone = address?.recipient_phone ?? customer.phone
  const cash = cashToCollect(order)
  const sender = party(
    t("orders.sender", { lng }),
    [shop.name, senderAddress.trim(), shop.contact_phone],
    { points: 9, height: 19.5 },
  )
  const recipient = party(
    t(order.pickup ? "order.pickup" : "orders.recipient", { lng }),
    [
      address?.recipient_name ?? customer.name,
      ...(address && !order.pickup ? addressLines(address, country) : []),
      phone && displayPhone(phone, country),
    ],
    { points: 14, height: 52 },
  )
  const taken =
    ROOM.top + sender.height + recipient.height + (cash && ROOM.cash)
  return markup`<section>
    <header><h1>#${order.number}</h1><b class="cut">${order.delivery_method_name}</b></header>
    ${sender.content}${recipient.content}
    ${cash > 0 && markup`<p class="cash"><b>${t("orders.cashOnDelivery", { lng })}</b> <b>${displayMoney(cash, shop.currency)}</b></p>`}
    ${goods(order, shop, ROOM.height - taken)}
  </section>`
}

export type LabelChoices = { paper: Paper; sender_address: string }

/** One label for each parcel, in the shop's language, which its couriers read. */
export function labelsFor(
  orders: Order[],
  shop: Shop,
  { paper, sender_address }: LabelChoices,
): Printout {
  const { width, edge } = PAPERS[paper]
  const across = paper === "a4" ? 2 : 1
  const labels = orders.map((order) => label(order, shop, sender_address))
  const cutLines = `
    section:nth-child(odd) { border-right: 0.2mm dashed }
    section:nth-child(-n + 2) { border-bottom: 0.2mm dashed }`
  return {
    paper,
    margin: 0,
    styles: `${STYLES}${across > 1 ? cutLines : ""}
      .sheet { width: ${width}mm }
      section { width: ${100 / across}%; padding: ${edge}mm }`,
    body: markup`${chunks(labels, across * across).map((sheet) => markup`<div class="sheet">${sheet}</div>`)}`,
  }
}
