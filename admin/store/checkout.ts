// From a draft to the request that places it, and from an order to a draft.
import {
  type Currency,
  parseAmount,
  plainAmount,
} from "@chat-orders/common/rules/money"
import { paysOnDelivery } from "@chat-orders/common/rules/order-status"
import {
  orderTotals,
  type Totals,
  totalsProblem,
} from "@chat-orders/common/rules/totals"
import type { Order } from "@chat-orders/common/schemas/order"
import type { OrderRequestBody } from "@chat-orders/common/schemas/order-request"
import type { Product } from "@chat-orders/common/schemas/product"
import type { Wording } from "@chat-orders/common/words/language"
import { totalsProblemWords } from "@chat-orders/common/words/order"
import { amountProblemWords } from "@chat-orders/common/words/problems"
import { asSameCustomer } from "@/lib/same-customer"
import { followChat, offerOf } from "./cart"
import { hasNewPhone } from "./details"
import type { Agreed, Draft } from "./draft"
import { contactForm } from "./progress"

export type Bill = { totals: Totals; problem: Wording | null }

/** Free delivery is a discount that follows the fee. */
export function billOf(draft: Draft, currency: Currency): Bill {
  const fee = draft.delivery?.fee_minor ?? 0
  const typed = parseAmount(draft.discount.trim() || "0", currency)
  const discount =
    ("minor" in typed ? typed.minor : 0) + (draft.free_delivery ? fee : 0)
  const totals = orderTotals(draft.lines, fee, discount)
  if ("problem" in typed) {
    return { totals, problem: amountProblemWords[typed.problem] }
  }
  const problem = totalsProblem(totals)
  return { totals, problem: problem && totalsProblemWords[problem] }
}

type Request = OrderRequestBody & { same_person?: true }

/** An empty email is sent as such, so that no mail goes where staff did not see. */
export function partyOf(
  draft: Draft,
): Pick<Request, "customer" | "address" | "same_person"> {
  const { customer, address } = contactForm(draft)
  const own = draft.same_customer !== false && draft.agreed?.customer.id
  const holder = hasNewPhone(draft) ? draft.customer : null
  const { id, same_person } = own ? asSameCustomer(own, holder) : {}
  const order_only = (["name", "email"] as const).filter(
    (detail) => same_person ?? !draft.reworked.includes(detail),
  )
  return { customer: { ...customer, id, order_only }, address, same_person }
}

/** Null while a choice is missing. */
export function requestOf(draft: Draft, totals: Totals): Request | null {
  const { source, delivery, payment } = draft
  if (!source || !delivery || !payment) return null
  const { discount_minor, delivery_fee_minor, total_minor } = totals
  // With a further discount, the order has the two as one amount.
  const free = draft.free_delivery && discount_minor === delivery_fee_minor
  return {
    ...partyOf(draft),
    source,
    lines: draft.lines.map(({ product_id, qty }) => ({ product_id, qty })),
    delivery_method_id: delivery.id,
    payment_method_id: payment.id,
    discount_minor,
    free_delivery: free || undefined,
    details_later: draft.details_later || undefined,
    note: draft.note,
    expected_total_minor: total_minor,
  }
}

export type EditableOrder = { order: Order; products: Product[] }

function agreedOn(order: Order): Agreed {
  return {
    order_id: order.id,
    number: order.number,
    revision: order.revision,
    customer: order.customer,
    unverified: order.customer_unverified,
    address: order.address_snapshot,
    lines: order.lines.map((line) => ({
      product_id: line.product_id,
      name: line.name_snapshot,
      variant: line.variant_snapshot,
      unit_price_minor: line.unit_price_minor,
      qty: line.qty,
    })),
    delivery: {
      id: order.delivery_method_id,
      label: order.delivery_method_name,
      fee_minor: order.delivery_fee_minor,
      in_person: order.pickup,
    },
    payment: {
      id: order.payment_method_id,
      label: order.payment_method_label,
      fee_minor: 0,
      in_person: paysOnDelivery(order),
    },
    paid_minor: order.paid_minor,
  }
}

export function reopenOrder(
  blank: Draft,
  { order, products }: EditableOrder,
  currency: Currency,
): Draft {
  const agreed = agreedOn(order)
  const { discount_minor, free_delivery } = order
  const typed = discount_minor > 0 && !free_delivery
  return followChat({
    ...blank,
    agreed,
    offers: products.map((product) => offerOf(product, agreed)),
    details_later: order.lacks_details,
    source: order.source,
    picked: ["source"],
    delivery: agreed.delivery,
    payment: agreed.payment,
    discount: typed ? plainAmount(discount_minor, currency) : "",
    free_delivery,
    note: order.note ?? "",
  })
}
