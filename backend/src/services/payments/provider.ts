// All that the server knows of a payment company. See docs/payments.md.
import type { IncomingHttpHeaders } from "node:http"
import { pathToFileURL } from "node:url"
import { z } from "zod"
import type { Currency } from "@chat-orders/common/rules/money"
import { minorField, requiredText } from "@chat-orders/common/schemas/fields"
import { paymentAttemptSchema } from "@chat-orders/common/schemas/payment"
import type { Language } from "@chat-orders/common/words/language"
import { OperatorError } from "../../lib/operator-error"

export type Checkout = {
  /** Unique, so it can serve as an idempotency key. */
  attempt_id: string
  shop_id: string
  order_number: number
  amount_minor: number
  currency: Currency
  language: Language
  /** Where the browser goes afterwards, whatever the outcome. */
  return_url: string
  callback_url: string
}

export const openedSchema = z.object({
  reference: requiredText(255),
  redirect_url: z.string(),
})

export const standingSchema = z.object({
  state: paymentAttemptSchema.shape.state,
  amount_minor: minorField,
  currency: z.string().toUpperCase(),
})
export type Standing = z.infer<typeof standingSchema>

export type Callback = { headers: IncomingHttpHeaders; body: string }

export type PaymentProvider = {
  /** Every origin that the browser passes on its way to the payment page. */
  origins: string[]
  open(checkout: Checkout): Promise<z.infer<typeof openedSchema>>
  inspect(reference: string): Promise<Standing>
  /** Takes approved money. It may be called twice, and must take it once. */
  capture(reference: string): Promise<void>
  /** Closes a payment that is no longer wanted. */
  cancel?(reference: string): Promise<void>
  /** Which payment a callback is about. Nothing else in it is believed. */
  referenceIn?(callback: Callback): Promise<string | null> | string | null
}

const method = z.custom((value) => typeof value === "function", "a function")
const ORIGINS = 'a list of origins, such as ["https://pay.example.com"]'
const providerShape = z.object(
  {
    origins: z.array(
      z.string(ORIGINS).regex(/^https?:\/\/[a-z0-9.-]+(:\d+)?$/, ORIGINS),
      ORIGINS,
    ),
    open: method,
    inspect: method,
    capture: method,
    cancel: method.optional(),
    referenceIn: method.optional(),
  },
  "an object",
)

export async function loadProvider(path: string): Promise<PaymentProvider> {
  const unusable = (why: string): OperatorError =>
    new OperatorError(`PAYMENT_PROVIDER ${path} cannot be used: ${why}`)
  const loaded = await import(pathToFileURL(path).href).catch(
    (error: Error) => {
      throw unusable(error.message)
    },
  )
  const [fault] = providerShape.safeParse(loaded.default).error?.issues ?? []
  if (!fault) return loaded.default
  const part = String(fault.path[0] ?? "default export")
  throw unusable(`its ${part} must be ${fault.message}.`)
}

/** Set once at start. With none, nothing can be paid online. */
export let provider: PaymentProvider | undefined

export function adoptProvider(chosen?: PaymentProvider): void {
  provider = chosen
}

const PATIENCE_MS = 15_000

/** Gives up on a provider that hangs, so that no customer or job waits on it. */
export function inTime<Answer>(call: Promise<Answer>): Promise<Answer> {
  const timeout = AbortSignal.timeout(PATIENCE_MS)
  return new Promise((resolve, reject) => {
    timeout.addEventListener("abort", () => reject(timeout.reason))
    Promise.resolve(call).then(resolve, reject)
  })
}
