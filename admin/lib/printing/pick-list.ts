import { keptLines } from "@chat-orders/common/rules/balance"
import type { Order } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { displayMoment } from "@chat-orders/common/words/moments"
import { itemLabel } from "@chat-orders/common/words/order"
import { language, t } from "../i18n"
import { markup } from "./markup"
import { type Paper, PAPERS, type Printout } from "./printout"

const STYLES = `
  h1 { font-size: 14pt }
  table { width: 100%; margin-top: 2mm; border-collapse: collapse }
  tr { break-inside: avoid; border-bottom: 0.2mm solid }
  th, td { padding: 1mm 0; text-align: left; vertical-align: top }
  td b { font-size: 11pt }
  tr > :last-child { padding-left: 3mm; text-align: right; white-space: nowrap }
  span { display: inline-block; margin-right: 3mm }`

type Wanted = { name: string; sku: string; qty: number; parcels: string[] }

function picksOf(orders: Order[]): Wanted[] {
  const picks = new Map<string, Wanted>()
  for (const { number, lines } of orders) {
    for (const line of keptLines(lines)) {
      const name = itemLabel(line.name_snapshot, line.variant_snapshot)
      const pick = picks.get(line.product_id) ?? {
        name,
        sku: line.sku_snapshot,
        qty: 0,
        parcels: [],
      }
      pick.qty += line.qty
      pick.parcels.push(`#${number}${line.qty > 1 ? ` ×${line.qty}` : ""}`)
      picks.set(line.product_id, pick)
    }
  }
  const { compare } = new Intl.Collator(language, { numeric: true })
  return [...picks.values()].sort((a, b) => compare(a.name, b.name))
}

/** Each product once, with how many to take from the shelf and whose they are. */
export function pickListFor(
  orders: Order[],
  shop: Shop,
  { paper }: { paper: Paper },
): Printout {
  const picks = picksOf(orders)
  const count = picks.reduce((sum, { qty }) => sum + qty, 0)
  const facts = [
    displayMoment(new Date(), language, shop.time_zone),
    t("orders.count", { count: orders.length }),
    t("common.items", { count }),
  ]
  const rows = picks.map(
    ({ name, sku, qty, parcels }) => markup`<tr>
      <td><b>${name}</b><p>${[sku, ...parcels].map((each) => markup`<span>${each}</span> `)}</p></td>
      <td><b>${qty}</b></td>
    </tr>`,
  )
  return {
    paper,
    margin: PAPERS[paper].edge,
    styles: STYLES,
    body: markup`<h1>${t("orders.pickList")}</h1><p>${facts.join(" · ")}</p>
      <table>
        <thead><tr><th>${t("orders.goods")}</th><th>${t("orders.quantity")}</th></tr></thead>
        <tbody>${rows}</tbody>
      </table>`,
  }
}
