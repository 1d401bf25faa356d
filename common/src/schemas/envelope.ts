import { z } from "zod"
import { limits } from "../rules/limits"
import { fieldValuesSchema } from "./edits"
import { idField, textField } from "./fields"

export const idParams = z.object({ id: idField })

/** Makes a write safe to send again. */
export const retryHeaders = z.object({
  "idempotency-key": textField(255).optional(),
})

export const pageQuery = z.object({
  cursor: textField(2000).optional(),
  limit: z.coerce.number().int().min(1).max(limits.pageSize).default(30),
})
export type PageQuery = z.output<typeof pageQuery>

export type Page<Item> = { items: Item[]; next_cursor: string | null }

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() })
}

export const shortLineSchema = z.object({
  product_id: idField,
  available: z.int(),
})
export type ShortLine = z.infer<typeof shortLineSchema>

/** Every error. `message` and `fields` follow the Accept-Language header. */
export const failureSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A problem for each dotted path, such as "customer.phone". */
  fields: z.record(z.string(), z.string()).optional(),
  /** With `out_of_stock`. */
  lines: z.array(shortLineSchema).optional(),
  /** With `idempotency_key_reused`: the order that the key placed. */
  order: z.object({ id: idField, number: z.int() }).optional(),
  /** With `total_changed`: the total as it is now. */
  total_minor: z.int().optional(),
  /** With `signed_out` or `no_shop`: the caller's memberships that a shop has ended. */
  removed_members: z.array(idField).optional(),
  /** With `edit_clash`: those fields as they are now. */
  current: fieldValuesSchema.optional(),
})
export type Failure = z.infer<typeof failureSchema>
