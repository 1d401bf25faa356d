// The channel and methods that a draft may use, and which to preselect.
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
    delivery: deliveries.flatMap(({ id, name, fee_minor, pickup, active }) => {
      if (id === agreed?.delivery.id) return agreed.delivery
      return active ? { id, label: name, fee_minor, in_person: pickup } : []
    }),
    payment: payments.flatMap(({ id, label, kind, offered }) => {
      if (id === agreed?.payment.id) return agreed.payment
      const in_person = kind === "cash_on_delivery"
      return offered ? { id, label, fee_minor: 0, in_person } : []
    }),
  }
}

/** A choice by staff, which no paste or preselection changes. */
export function pick<Kind extends Draft["picked"][number]>(
  draft: Draft,
  kind: Kind,
  choice: Draft[Kind],
): Draft {
  const picked = [...new Set([...draft.picked, kind])]
  return { ...draft, [kind]: choice, picked }
}

/**
 * The customer's last, else this member's last, else the only one. A pickup or
 * cash on delivery is never assumed because another customer chose it.
 */
export function usualMethod(
  draft: Draft,
  kind: MethodKind,
  options: Method[],
  membersLast?: Choices | null,
): Method | null {
  const key = `${kind}_method_id` as const
  const usual = options.filter((option) => !option.in_person)
  const among = (some: Method[], id?: string): Method | undefined =>
    some.find((option) => option.id === id)
  return (
    among(
      // An assumed pickup would hide the address that they have just sent.
      kind === "delivery" ? usual : options,
      draft.customer?.last_choices?.[key],
    ) ??
    among(usual, draft[kind]?.id) ??
    among(usual, membersLast?.[key]) ??
    [usual, options].find((some) => some.length === 1)?.[0] ??
    null
  )
}

/** Fills whatever staff have not picked: as the chat asks, as the order has it, or as usual. */
export function preselect(
  draft: Draft,
  options: MethodOptions,
  membersLast?: Choices | null,
): Draft {
  const { heard, agreed, customer, picked } = draft
  const likely = (kind: MethodKind): Method | null => {
    const method =
      options[kind].find(({ id }) => id === heard?.[`${kind}_method_id`]) ??
      agreed?.[kind] ??
      usualMethod(draft, kind, options[kind], membersLast)
    // A new fee or a withdrawal is for `refreshMethods` to take in, and to tell of.
    const was = draft[kind]
    const withdrawn = was && !options[kind].some(({ id }) => id === was.id)
    const stays = picked.includes(kind) || withdrawn || method?.id === was?.id
    return stays ? was : method
  }
  const source = picked.includes("source")
    ? draft.source
    : (heard?.source ?? customer?.last_choices?.source ?? draft.source)
  return {
    ...draft,
    source: source ?? membersLast?.source ?? null,
    delivery: likely("delivery"),
    payment: likely("payment"),
  }
}

/** Takes in today's fees. A method that is no longer offered is for staff to replace. */
export function refreshMethods(draft: Draft, options: MethodOptions): Draft {
  return methodKinds.reduce((rest, kind) => {
    const was = draft[kind]
    if (!was) return rest
    const now = options[kind].find(({ id }) => id === was.id)
    return withNews(now ? { ...rest, [kind]: now } : pick(rest, kind, null), {
      kind: now ? "repriced" : "withdrawn",
      id: was.id,
      label: was.label,
      from: was.fee_minor,
      to: now?.fee_minor ?? 0,
    })
  }, draft)
}
