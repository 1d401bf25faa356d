// The delivery and payment methods that a draft may use, and which to preselect.
import type { Choices } from "@chat-orders/common/schemas/customer"
import type {
  DeliveryMethod,
  PaymentMethod,
} from "@chat-orders/common/schemas/method"
import { type Agreed, type Draft, type Method, withNews } from "./draft"

export const methodKinds = ["delivery", "payment"] as const
export type MethodKind = (typeof methodKinds)[number]
export type MethodOptions = Record<MethodKind, Method[]>

/** An edited order may keep its own methods as agreed, even if deactivated. */
export function methodOptions(
  deliveries: DeliveryMethod[],
  payments: PaymentMethod[],
  agreed: Agreed | null,
): MethodOptions {
  return {
    delivery: deliveries.flatMap(({ id, name, fee_minor, active }) => {
      if (id === agreed?.delivery.id) return agreed.delivery
      return active ? { id, label: name, fee_minor } : []
    }),
    payment: payments.flatMap(({ id, label, offered }) => {
      if (id === agreed?.payment.id) return agreed.payment
      return offered ? { id, label, fee_minor: 0 } : []
    }),
  }
}

/** Picked by staff, else the customer's last, this member's last, or the only one. */
export function chosenMethod(
  draft: Pick<Draft, MethodKind | "customer">,
  kind: MethodKind,
  options: Method[],
  membersLast?: Choices | null,
): Method | null {
  const key = `${kind}_method_id` as const
  const likely = [
    draft.customer?.last_choices?.[key],
    membersLast?.[key],
    options.length === 1 && options[0]?.id,
  ].flatMap((id) => options.filter((option) => option.id === id))
  return draft[kind] ?? likely[0] ?? null
}

export function chosenSource(
  draft: Draft,
  membersLast?: Choices | null,
): Draft["source"] {
  const last = draft.customer?.last_choices ?? membersLast
  return draft.source ?? last?.source ?? null
}

/** Takes in today's fees, and lets go of a method that is no longer offered. */
export function refreshMethods(draft: Draft, options: MethodOptions): Draft {
  return methodKinds.reduce((rest, kind) => {
    const was = draft[kind]
    if (!was) return rest
    const now = options[kind].find(({ id }) => id === was.id) ?? null
    return withNews(
      { ...rest, [kind]: now },
      {
        kind: now ? "repriced" : "withdrawn",
        id: was.id,
        label: was.label,
        from: was.fee_minor,
        to: now?.fee_minor ?? 0,
      },
    )
  }, draft)
}
