// Turns a request, which holds only ids and quantities, into a priced order.
import {
  lineTotal,
  orderTotals,
  type Totals,
  totalsProblem,
} from "@chat-orders/common/rules/totals"
import type { PaymentKind } from "@chat-orders/common/schemas/method"
import type { OrderRequest } from "@chat-orders/common/schemas/order-request"
import { totalsProblemWords } from "@chat-orders/common/words/order"
import type { Order, OrderLine } from "../../generated/prisma/client"
import type { Tx } from "../../lib/database/connection"
import {
  jsonList,
  jsonRow,
  prepared,
  type Sql,
  sql,
} from "../../lib/database/sql"
import { badField, found, Refusal } from "../../lib/refusal"
import { isOffered } from "../accounts/method.service"
import {
  requireStock,
  type StockedProduct,
  stockedProducts,
} from "../stock/stock.service"

type QuotedLine = Omit<OrderLine, "id" | "order_id">

export type Quote = Totals & {
  lines: QuotedLine[]
  delivery_method_name: string
  payment_method_label: string
}

/** The order being edited. What is already on it stays as it was agreed. */
type Agreed = Order & { lines: QuotedLine[] }

type Offer = {
  products: StockedProduct[]
  delivery: { name: string; fee_minor: number; active: boolean } | null
  payment: { label: string; kind: PaymentKind; active: boolean } | null
}

async function readOffer(
  tx: Tx,
  shopId: string,
  request: OrderRequest,
): Promise<Offer> {
  const ids = request.lines.map((line) => line.product_id)
  const [offer] = await prepared<Offer>(
    tx,
    sql`
      SELECT ${jsonList(stockedProducts(shopId, ids))} AS products,
        ${jsonRow(sql`
          SELECT name, fee_minor, active FROM delivery_methods
          WHERE id = ${request.delivery_method_id}::uuid
            AND shop_id = ${shopId}::uuid`)} AS delivery,
        ${jsonRow(sql`
          SELECT label, kind, active FROM payment_methods
          WHERE id = ${request.payment_method_id}::uuid
            AND shop_id = ${shopId}::uuid`)} AS payment`,
  )
  return found(offer)
}

function unavailable(field: string, method: object | null): Refusal {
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
  { delivery }: Offer,
  request: OrderRequest,
  agreed?: Agreed,
): { name: string; fee_minor: number } {
  if (agreed?.delivery_method_id === request.delivery_method_id) {
    return {
      name: agreed.delivery_method_name,
      fee_minor: agreed.delivery_fee_minor,
    }
  }
  if (!delivery?.active) throw unavailable("delivery_method_id", delivery)
  return delivery
}

function paymentLabelFor(
  { payment }: Offer,
  request: OrderRequest,
  agreed?: Agreed,
): string {
  if (agreed?.payment_method_id === request.payment_method_id) {
    return agreed.payment_method_label
  }
  if (!payment || !isOffered(payment))
    throw unavailable("payment_method_id", payment)
  return payment.label
}

function linesFor(
  offer: Offer,
  request: OrderRequest,
  agreed?: Agreed,
): QuotedLine[] {
  return requireStock(request.lines, offer.products, agreed?.lines).map(
    ({ product, product_id, qty }, position) => {
      const terms = agreed?.lines.find(
        (line) => line.product_id === product_id,
      ) ?? {
        name_snapshot: product.name,
        variant_snapshot: product.variant,
        sku_snapshot: product.sku,
        unit_price_minor: product.price_minor,
      }
      const line = { ...terms, product_id, position, qty }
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

export async function quoteOrder(
  tx: Tx,
  shopId: string,
  request: OrderRequest,
  agreed?: Agreed,
): Promise<Quote> {
  const offer = await readOffer(tx, shopId, request)
  const delivery = deliveryFor(offer, request, agreed)
  const payment_method_label = paymentLabelFor(offer, request, agreed)
  const lines = linesFor(offer, request, agreed)
  const totals = orderTotals(lines, delivery.fee_minor, request.discount_minor)
  checkTotals(totals, request.expected_total_minor)
  return {
    ...totals,
    lines,
    delivery_method_name: delivery.name,
    payment_method_label,
  }
}

/** The columns of `orders` that a request and its quote decide. */
export function orderTerms(
  request: OrderRequest,
  { lines: _, ...quote }: Quote,
): Omit<Quote, "lines"> &
  Pick<
    Order,
    | "source"
    | "delivery_method_id"
    | "payment_method_id"
    | "note"
    | "customer_name"
    | "customer_phone"
  > & {
    address_snapshot: OrderRequest["address"]
  } {
  return {
    ...quote,
    source: request.source,
    delivery_method_id: request.delivery_method_id,
    payment_method_id: request.payment_method_id,
    note: request.note,
    customer_name: request.customer.name,
    customer_phone: request.customer.phone,
    address_snapshot: request.address,
  }
}

export function insertLines(orderId: string, lines: QuotedLine[]): Sql {
  const columns = sql`
    product_id, position, name_snapshot, variant_snapshot, sku_snapshot,
    unit_price_minor, qty, line_total_minor`
  return sql`
    INSERT INTO order_lines (order_id, ${columns})
    SELECT ${orderId}::uuid, ${columns}
    FROM json_populate_recordset(NULL::order_lines, ${JSON.stringify(lines)}::json)`
}
