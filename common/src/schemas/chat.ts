import { z } from "zod"
import { limits } from "../rules/limits"
import { customerSchema } from "./customer"
import { idField, requiredText, saying } from "./fields"
import { wantedLineSchema } from "./order-request"
import { productSchema } from "./product"

export const chatRequestSchema = z.object({
  text: z.string().refine(
    (text) => text.length <= limits.chatTextLength,
    saying({
      en: `This message is too long. Paste at most ${limits.chatTextLength} characters at a time`,
      th: `ข้อความยาวเกินไป วางได้ครั้งละไม่เกิน ${limits.chatTextLength} ตัวอักษร`,
    }),
  ),
})

export const placeSchema = z.object({
  subdistrict: z.string().optional(),
  district: z.string().optional(),
  province: z.string().optional(),
  postcode: z.string().optional(),
})
export type Place = z.infer<typeof placeSchema>

export const placeQuery = z.object({ q: requiredText(limits.searchLength) })

/** How some goods stand to what earlier messages ordered. */
const changeKindField = z.enum([
  "more",
  "uncounted",
  "instead",
  "refused",
  "doubted",
])
export type ChangeKind = z.infer<typeof changeKindField>

/** What a message says. A part that it does not determine is left out. */
export const chatReadingSchema = z.object({
  contact: z.object({
    name: z.string().optional(),
    phone: z.string().optional(),
    email: z.string().optional(),
  }),
  address: placeSchema.extend({ line1: z.string().optional() }),
  /** The returning customer with that phone, or the only one with that email. */
  customer: customerSchema.optional(),
  /** Which of that customer's saved addresses the message gives. */
  address_id: idField.optional(),
  /** Capped at available stock. A sold-out product has no line. */
  lines: z.array(wantedLineSchema),
  /** Goods of which the message asked for more than is available. */
  shortages: z.array(
    z.object({ product_id: idField, wanted: z.int(), available: z.int() }),
  ),
  /** Goods whose variant the message leaves open. */
  choices: z.array(
    z.object({ text: z.string(), qty: z.int(), product_ids: z.array(idField) }),
  ),
  /** What the message means for a cart that already holds goods. */
  changes: z.array(
    z.object({ kind: changeKindField, product_ids: z.array(idField) }),
  ),
  /** The message names more goods than one reading takes. */
  truncated: z.boolean(),
  /** Every product of the lines, shortages and choices. */
  products: z.array(productSchema),
})
export type ChatReading = z.infer<typeof chatReadingSchema>
