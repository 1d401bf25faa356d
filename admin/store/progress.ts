// Which steps of a draft still need staff.
import {
  addressInputSchema,
  contactInputSchema,
} from "@chat-orders/common/schemas/customer"
import { schemaPer } from "@chat-orders/common/schemas/fields"
import { z } from "zod"
import { isShort } from "./cart"
import { detailsOf, hasNewPhone, isMatchUnseen, needsAddress } from "./details"
import { awaitsReading, type Draft, type Step, steps } from "./draft"
import { questionsOf, stepOf } from "./questions"

export const customerStepSchema = schemaPer((country: Draft["country"]) =>
  z.object({
    customer: contactInputSchema(country).partial({ phone: true }),
    address: addressInputSchema(country).optional(),
  }),
)

export type ContactForm = z.input<ReturnType<typeof customerStepSchema>>

/** The details in the shape of a request, without those that this order can do without. */
export function contactForm(draft: Draft): ContactForm {
  const { name, phone, email, ...address } = detailsOf(draft)
  const waits = draft.details_later && !phone.trim()
  return {
    customer: { name, phone: waits ? undefined : phone, email },
    address: needsAddress(draft) ? address : undefined,
  }
}

/** Staff have yet to say who this is. */
export function isBuyerInDoubt(draft: Draft): boolean {
  const unasked = hasNewPhone(draft) && draft.same_customer === null
  return unasked || isMatchUnseen(draft)
}

/** What each step needs before the order can be sent. */
const IS_DONE: Record<Step, (draft: Draft) => boolean> = {
  products: ({ lines }) => lines.length > 0 && !lines.some(isShort),
  customer: (draft) =>
    draft.source !== null &&
    !isBuyerInDoubt(draft) &&
    customerStepSchema(draft.country).safeParse(contactForm(draft)).success,
  methods: ({ delivery, payment }) => Boolean(delivery && payment),
  review: () => false,
}

export function isDone(draft: Draft, step: Step): boolean {
  return IS_DONE[step](draft)
}

/** The first step that still needs something, or Review. */
export function firstOpenStep(draft: Draft): Step {
  return steps.find((step) => !isDone(draft, step)) ?? "review"
}

/** The first of these steps that needs something or has a question. */
export function firstAskingStep(
  draft: Draft,
  among: readonly Step[] = steps,
): Step {
  const asking = questionsOf(draft).map(stepOf)
  const stops = (step: Step): boolean =>
    awaitsReading(draft) || asking.includes(step) || !isDone(draft, step)
  return among.find(stops) ?? "review"
}

/** Where Next leads. A draft in a hurry skips the steps that have nothing to ask. */
export function stepAfter(draft: Draft, step: Step): Step {
  const later = steps.slice(steps.indexOf(step) + 1)
  const holding = step === "customer" && draft.details_later && !draft.agreed
  return draft.express || holding
    ? firstAskingStep(draft, later)
    : (later[0] ?? "review")
}

/** Where staff left off, unless an earlier step needs them first. */
export function resumeStep(draft: Draft): Step {
  const open = firstOpenStep(draft)
  return steps.indexOf(open) < steps.indexOf(draft.step) ? open : draft.step
}
