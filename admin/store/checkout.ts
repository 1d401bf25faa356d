// From a draft to the request that places it, and from an order to a draft.
import {
  type Currency,
  parseAmount,
  plainAmount,
} from "@chat-orders/common/rules/money"
import {
  orderTotals,
  type Totals,
  totalsProblem,
} from "@chat-orders/common/rules/totals"
import type { Customer } from "@chat-orders/common/schemas/customer"
import { schemaPer } from "@chat-orders/common/schemas/fields"
import type { Order } from "@chat-orders/common/schemas/order"
import {
  type OrderRequestBody,
  orderRequestSchema,
} from "@chat-orders/common/schemas/order-request"
import type { Product } from "@chat-orders/common/schemas/product"
import type { Wording } from "@chat-orders/common/words/language"
import { totalsProblemWords } from "@chat-orders/common/words/order"
import { amountProblemWords } from "@chat-orders/common/words/problems"
import { isShort, offerOf } from "./cart"
import { contactForm, detailsOf, pickCustomer } from "./details"
import { type Agreed, type Draft, type Step, steps } from "./draft"

export const customerStepSchema = schemaPer((country: Draft["country"]) =>
  orderRequestSchema(country).pick({ customer: true, address: true }),
)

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

export function isCartReady({ lines }: Draft): boolean {
  return lines.length > 0 && !lines.some(isShort)
}

/** The first step that still needs something, or Review. */
export function firstOpenStep(draft: Draft): Step {
  if (!isCartReady(draft)) return "products"
  const form = contactForm(detailsOf(draft))
  const { success } = customerStepSchema(draft.country).safeParse(form)
  if (!success || !draft.source) return "customer"
  return draft.delivery && draft.payment ? "review" : "methods"
}

/** Where staff left off, unless an earlier step needs them first. */
export function resumeStep(draft: Draft): Step {
  const open = firstOpenStep(draft)
  return steps.indexOf(open) < steps.indexOf(draft.step) ? open : draft.step
}

/** Null while a choice is missing. */
export function requestOf(
  draft: Draft,
  totals: Totals,
): OrderRequestBody | null {
  const { source, delivery, payment } = draft
  if (!source || !delivery || !payment) return null
  return {
    ...contactForm(detailsOf(draft)),
    source,
    lines: draft.lines.map(({ product_id, qty }) => ({ product_id, qty })),
    delivery_method_id: delivery.id,
    payment_method_id: payment.id,
    discount_minor: totals.discount_minor,
    note: draft.note,
    expected_total_minor: totals.total_minor,
  }
}

export type EditableOrder = {
  order: Order
  /** As the record is now, so that saving does not bring back an old name. */
  customer: Customer
  products: Product[]
}

function agreedOn({ order, customer }: EditableOrder): Agreed {
  return {
    order_id: order.id,
    number: order.number,
    revision: order.revision,
    phone: customer.phone,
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
    },
    payment: {
      id: order.payment_method_id,
      label: order.payment_method_label,
      fee_minor: 0,
    },
  }
}

export function reopenOrder(
  blank: Draft,
  editable: EditableOrder,
  currency: Currency,
): Draft {
  const { order, customer, products } = editable
  const agreed = agreedOn(editable)
  const { discount_minor, delivery_fee_minor } = order
  const free_delivery =
    discount_minor > 0 && discount_minor === delivery_fee_minor
  const typed = discount_minor > 0 && !free_delivery
  return {
    ...pickCustomer(blank, customer),
    agreed,
    lines: agreed.lines.flatMap(({ product_id, qty }) =>
      products
        .filter(({ id }) => id === product_id)
        .map((product) => ({
          ...offerOf(product, agreed),
          qty,
          set_by: "order" as const,
        })),
    ),
    saved_address: order.address_snapshot,
    source: order.source,
    delivery: agreed.delivery,
    payment: agreed.payment,
    discount: typed ? plainAmount(discount_minor, currency) : "",
    free_delivery,
    note: order.note ?? "",
  }
}
