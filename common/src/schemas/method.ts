import { z } from "zod"
import { limits } from "../rules/limits"
import { paymentKinds } from "../rules/order-status"
import { normalisePromptPayId } from "../rules/promptpay"
import { toAsciiDigits } from "../rules/text"
import type { Wording } from "../words/language"
import { wasShape } from "./edits"
import {
  blankable,
  fail,
  idField,
  minorField,
  nameField,
  textField,
} from "./fields"

const methodRecord = z.object({
  id: idField,
  shop_id: idField,
  active: z.boolean(),
  /** Orders use it, so it can be deactivated but not deleted. */
  in_use: z.boolean(),
})

export const deliveryMethodInputSchema = z.object({
  name: nameField,
  fee_minor: minorField,
  pickup: z.boolean().optional(),
  active: z.boolean().optional(),
})
export type DeliveryMethodInput = z.output<typeof deliveryMethodInputSchema>

export const deliveryMethodPatchSchema = deliveryMethodInputSchema
  .partial()
  .extend(wasShape)
export type DeliveryMethodPatch = z.output<typeof deliveryMethodPatchSchema>

export const deliveryMethodSchema = methodRecord.extend({
  name: z.string(),
  fee_minor: z.int(),
  /** The customer comes for it, so no address is needed. */
  pickup: z.boolean(),
})
export type DeliveryMethod = z.infer<typeof deliveryMethodSchema>

export const promptPayIdWords: Wording = {
  en: "Use a mobile number, a 13-digit national or tax ID, or a 15-digit e-wallet ID. Check each digit",
  th: "ใช้เบอร์มือถือ เลขบัตรประชาชนหรือเลขผู้เสียภาษี 13 หลัก หรือเลข e-Wallet 15 หลัก โปรดตรวจสอบตัวเลขอีกครั้ง",
}

const paymentFields = z.object({
  kind: z.enum(paymentKinds),
  label: nameField,
  bank_name: blankable(textField(limits.nameLength)),
  account_name: blankable(textField(limits.nameLength)),
  account_number: blankable(textField(50).overwrite(toAsciiDigits)),
  promptpay_id: blankable(
    textField(40).transform(
      (typed, context) =>
        normalisePromptPayId(typed) ?? fail(context, promptPayIdWords),
    ),
  ),
  active: z.boolean().optional(),
})

const BANK_FIELDS = ["bank_name", "account_name", "account_number"] as const

/** A transfer needs somewhere to go: a whole bank account, or PromptPay. */
export const paymentMethodInputSchema = paymentFields.superRefine(
  (method, context) => {
    if (method.kind !== "bank_transfer") return
    if (method.promptpay_id && !method.account_number) return
    for (const field of BANK_FIELDS.filter((name) => !method[name])) {
      context.addIssue({
        code: "invalid_type",
        expected: "string",
        input: null,
        path: [field],
      })
    }
  },
)
export type PaymentMethodInput = z.output<typeof paymentMethodInputSchema>

/** The kind is fixed, since unpaid invoices rely on it. */
export const paymentMethodPatchSchema = paymentFields
  .omit({ kind: true })
  .partial()
  .extend({
    ...wasShape,
    /** On deactivating: where its unpaid orders go. With null they show no way to pay. */
    replacement_id: idField.nullish(),
  })
export type PaymentMethodPatch = z.output<typeof paymentMethodPatchSchema>

export const paymentMethodSchema = methodRecord.extend({
  kind: z.enum(paymentKinds),
  label: z.string(),
  bank_name: z.string().nullable(),
  account_name: z.string().nullable(),
  account_number: z.string().nullable(),
  promptpay_id: z.string().nullable(),
  /** Active and, if online, the server has a payment provider. */
  offered: z.boolean(),
})
export type PaymentMethod = z.infer<typeof paymentMethodSchema>
