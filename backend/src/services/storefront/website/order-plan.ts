// What one report of a website order does to stock.
import { limits } from "@chat-orders/common/rules/limits"
import {
  availableStock,
  obtainable,
  type WantedLine,
} from "@chat-orders/common/rules/stock"
import type { OrderReport } from "@chat-orders/common/schemas/website"
import type { StockedProduct } from "../../stock/stock.service"
import { shortage } from "./refusals"
import {
  isDiscarded,
  isUnpaidCheckout,
  type Position,
  type Shift,
  type Stage,
  stageAfter,
} from "./stages"

export type CountedItem = { id: string; product_id: string; counted_at: Date }

/** What we knew of the order before this report. */
export type KnownOrder = {
  stage: Stage
  lines: WantedLine[]
  expires_at: Date | null
  short: WantedLine[]
  stock_reduced: boolean
  heard_at: Date | null
}

export type Situation = {
  report: OrderReport
  /** The customer is about to pay, so a shortage refuses the order. */
  atCheckout: boolean
  known: KnownOrder
  items: CountedItem[]
  products: StockedProduct[]
  now: number
}

export type OrderPlan = {
  stage: Stage
  shifts: Shift[]
  short: WantedLine[]
  /** On hold or still to ship. */
  open: boolean
  expires_at: Date
}

/** WooCommerce's own default. */
const HOLD_MINUTES = 60

function sum(counts: number[]): number {
  return counts.reduce((total, count) => total + count, 0)
}

export function qtyOf(lines: WantedLine[], productId: string): number {
  return lines.find((line) => line.product_id === productId)?.qty ?? 0
}

function orderedUnits({ lines }: OrderReport, { id }: CountedItem): number {
  const own = lines.filter((line) => line.id === id)
  return sum(own.map(({ qty, restocked }) => Math.max(qty - restocked, 0)))
}

/**
 * Units that the site had sold before we began to count the item. Our count
 * never had them, so they must not be taken again, yet they can come back.
 */
function soldEarlier(
  { report, known, now }: Situation,
  item: CountedItem,
): number {
  const since = known.heard_at?.getTime() ?? now - report.age_seconds * 1000
  if (since >= item.counted_at.getTime()) return 0
  if (known.heard_at && !known.stock_reduced) return 0
  const out = report.stock_reduced || report.status === "completed"
  const putBack = report.put_back.filter(({ id }) => id === item.id)
  return (
    (out ? orderedUnits(report, item) : 0) + sum(putBack.map(({ qty }) => qty))
  )
}

type Demand = {
  product: StockedProduct
  from: Position
  wanted: number
  backorders: boolean
}

function demandFor(situation: Situation, product: StockedProduct): Demand {
  const { report, known } = situation
  const items = situation.items.filter((item) => item.product_id === product.id)
  const has = known.stage === "on_sale" ? 0 : qtyOf(known.lines, product.id)
  const earlier = sum(items.map((item) => soldEarlier(situation, item)))
  const from: Position =
    earlier > 0 && has === 0
      ? { stage: "shipped", qty: earlier }
      : { stage: known.stage, qty: has }
  const lines = report.lines.filter(({ id }) =>
    items.some((item) => item.id === id),
  )
  const ordered = sum(items.map((item) => orderedUnits(report, item)))
  // Units that were short and then refunded are no longer owed.
  const owed =
    known.stage === "on_sale"
      ? ordered
      : sum(lines.map(({ qty, refunded }) => qty - refunded))
  return {
    product,
    from,
    wanted: isDiscarded(report.status)
      ? from.qty
      : Math.min(ordered, Math.max(owed, from.qty)),
    backorders: lines.some(({ backorders }) => backorders),
  }
}

function requireEnough(demands: Demand[]): void {
  const short = demands.flatMap(({ product, from, wanted, backorders }) => {
    const available = obtainable(product, from.qty)
    const enough = wanted <= available || (backorders && product.active)
    return enough ? [] : [{ product, available }]
  })
  if (short.length > 0) throw shortage(short)
}

function expiry(situation: Situation, unpaid: boolean): Date {
  const { report, atCheckout, known, now } = situation
  const seconds = unpaid ? (report.hold_minutes || HOLD_MINUTES) * 60 : Infinity
  const end = now + Math.min(seconds, limits.reservationSeconds) * 1000
  const running = unpaid && !atCheckout && known.stage === "held"
  return new Date(running ? Math.min(end, Number(known.expires_at)) : end)
}

/** A sale that is already made takes what there is, and the rest is short. */
export function planOrder(situation: Situation): OrderPlan {
  const { report, atCheckout, known, products } = situation
  const demands = products.map((product) => demandFor(situation, product))
  const before =
    known.stage === "on_sale" && demands.some(({ from }) => from.qty > 0)
      ? "shipped"
      : known.stage
  const stage = atCheckout ? "held" : stageAfter(before, report)
  const unpaid = atCheckout || isUnpaidCheckout(report.status)
  if (atCheckout) requireEnough(demands)

  const shifts: Shift[] = []
  const short: WantedLine[] = []
  for (const { product, from, ...demand } of demands) {
    const product_id = product.id
    const wanted = stage === "on_sale" ? 0 : demand.wanted
    // A parcel that has left takes nothing from a later delivery of stock.
    const forgone =
      known.stage === "shipped" && stage === "shipped"
        ? qtyOf(known.short, product_id)
        : 0
    const more = Math.min(wanted - from.qty - forgone, availableStock(product))
    const qty = Math.min(wanted, from.qty + Math.max(more, 0))
    shifts.push({ product_id, from, to: { stage, qty } })
    if (qty < wanted && !unpaid) short.push({ product_id, qty: wanted - qty })
  }
  return {
    stage,
    shifts,
    short,
    open: stage === "sold" || (stage === "held" && !unpaid),
    expires_at: expiry(situation, unpaid),
  }
}
