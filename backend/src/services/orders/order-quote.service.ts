// Turns a request, which holds only ids and quantities, into a priced order.
import {
  lineTotal,
  orderTotals,
  type Totals,
  totalsProblem,
} from "@chat-orders/common/rules/totals"
import type { PaymentKind } from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"
import type {
  OrderContact,
  OrderRequest,
} from "@chat-orders/common/schemas/order-request"
import { totalsProblemWords } from "@chat-orders/common/words/order"
import { requiredWords } from "@chat-orders/common/words/problems"
import type { OrderLine } from "../../generated/prisma/client"
import type { Tx } from "../../lib/database/connection"
import { jsonList, prepared, sql } from "../../lib/database/sql"
import { badField, found, Refusal } from "../../lib/refusal"
import { isOffered } from "../accounts/method.service"
import {
  requireStock,
  type StockedProduct,
  stockedProducts,
} from "../stock/stock.service"

type QuotedLine = Omit<OrderLine, "id" | "order_id" | "returned_qty">

type TermColumn =
  | "source"
  | "note"
  | "free_delivery"
  | "delivery_method_id"
  | "delivery_method_name"
  | "pickup"
  | "payment_method_id"
  | "payment_method_label"
  | "payment_kind"

export type Quote = {
  lines: QuotedLine[]
  /** The columns of `orders` that it decides. */
  terms: Totals & Pick<Order, TermColumn>
}

/** The order being edited. What is already on it stays as it was agreed. */
type Agreed = Order

type Delivery = { name: string; fee_minor: number; pickup: boolean }
type Paying = { label: string; kind: PaymentKind }

type Offered<Method> = Method & { id: string; active: boolean }

/** What the shop sells now, as far as some requests need to know. */
export type Offer = {
  products: StockedProduct[]
  deliveries: Offered<Delivery>[]
  payments: Offered<Paying>[]
}

export async function readOffer(
  tx: Tx,
  shopId: string,
  requests: OrderRequest[],
): Promise<Offer> {
  const ids = requests.flatMap(({ lines }) =>
    lines.map((line) => line.product_id),
  )
  const deliveries = requests.map((request) => request.delivery_method_id)
  const payments = requests.map((request) => request.payment_method_id)
  const [offer] = await prepared<Offer>(
    tx,
    sql`
      SELECT ${jsonList(stockedProducts(shopId, ids))} AS products,
        ${jsonList(sql`
          SELECT id, name, fee_minor, pickup, active FROM delivery_methods
          WHERE id = ANY(${deliveries}::uuid[]) AND shop_id = ${shopId}::uuid`)} AS deliveries,
        ${jsonList(sql`
          SELECT id, label, kind, active FROM payment_methods
          WHERE id = ANY(${payments}::uuid[]) AND shop_id = ${shopId}::uuid`)} AS payments`,
  )
  return found(offer)
}

function unavailable(field: string, method?: object): Refusal {
  return new Refusal(
    method ? 409 : 404,
    "method_unavailable",
    {
      en: "This method is no longer offered. Choose another",
      th: "วิธีนี้ไม่เปิดให้ใช้แล้ว โปรดเลือกวิธีอื่น",
    },
    { field },
  )
}

function deliveryFor(
  { deliveries }: Offer,
  request: OrderRequest,
  agreed?: Agreed,
): Delivery {
  if (agreed?.delivery_method_id === request.delivery_method_id) {
    return {
      name: agreed.delivery_method_name,
      fee_minor: agreed.delivery_fee_minor,
      pickup: agreed.pickup,
    }
  }
  const delivery = deliveries.find(
    ({ id }) => id === request.delivery_method_id,
  )
  if (!delivery?.active) throw unavailable("delivery_method_id", delivery)
  return delivery
}

function paymentFor(
  { payments }: Offer,
  request: OrderRequest,
  agreed?: Agreed,
): Paying {
  if (agreed?.payment_method_id === request.payment_method_id) {
    return { label: agreed.payment_method_label, kind: agreed.payment_kind }
  }
  const payment = payments.find(({ id }) => id === request.payment_method_id)
  if (!payment || !isOffered(payment))
    throw unavailable("payment_method_id", payment)
  return payment
}

function linesFor(
  offer: Offer,
  request: OrderRequest,
  agreed?: Agreed,
): QuotedLine[] {
  return requireStock(request.lines, offer.products, agreed?.lines).map(
    ({ product, product_id, qty }, position) => {
      const kept = agreed?.lines.find((line) => line.product_id === product_id)
      const line = {
        product_id,
        position,
        qty,
        name_snapshot: kept ? kept.name_snapshot : product.name,
        variant_snapshot: kept ? kept.variant_snapshot : product.variant,
        sku_snapshot: kept ? kept.sku_snapshot : product.sku,
        unit_price_minor: kept ? kept.unit_price_minor : product.price_minor,
      }
      return { ...line, line_total_minor: lineTotal(line) }
    },
  )
}

function checkTotals(totals: Totals, expected: number | undefined): void {
  if (expected !== undefined && expected !== totals.total_minor) {
    throw new Refusal(
      409,
      "total_changed",
      {
        en: "A price or fee has changed. Check the new total",
        th: "ราคาหรือค่าส่งมีการเปลี่ยนแปลง โปรดตรวจสอบยอดรวมใหม่",
      },
      { total_minor: totals.total_minor },
    )
  }
  const problem = totalsProblem(totals)
  if (!problem) return
  const discounted =
    problem === "total_not_positive" && totals.discount_minor > 0
  throw badField(
    discounted ? "discount_minor" : "lines",
    totalsProblemWords[problem],
  )
}

export function quoteOrder(
  offer: Offer,
  request: OrderRequest,
  agreed?: Agreed,
): Quote {
  const delivery = deliveryFor(offer, request, agreed)
  if (!(request.address || request.details_later || delivery.pickup)) {
    throw badField("address", requiredWords)
  }
  const payment = paymentFor(offer, request, agreed)
  const lines = linesFor(offer, request, agreed)
  const {
    source,
    note,
    delivery_method_id,
    payment_method_id,
    free_delivery = false,
  } = request
  const discount = free_delivery ? delivery.fee_minor : request.discount_minor
  const totals = orderTotals(lines, delivery.fee_minor, discount)
  checkTotals(totals, request.expected_total_minor)
  const terms = {
    ...totals,
    source,
    note,
    free_delivery,
    delivery_method_id,
    delivery_method_name: delivery.name,
    pickup: delivery.pickup,
    payment_method_id,
    payment_method_label: payment.label,
    payment_kind: payment.kind,
  }
  return { lines, terms }
}

/** Until the details come, the name may be a chat's nickname, and renames nobody. */
export function buyerOf({
  customer,
  details_later,
}: OrderRequest): OrderContact {
  if (!details_later) return customer
  return { ...customer, order_only: ["name", ...(customer.order_only ?? [])] }
}
