import { z } from "zod"
import { limits } from "../rules/limits"
import { orderStatuses } from "../rules/order-status"
import { movementKinds } from "../rules/stock"
import { stripInvisible } from "../rules/text"
import { wasShape } from "./edits"
import { pageQuery } from "./envelope"
import {
  blankable,
  flagField,
  idField,
  idsField,
  minorField,
  momentField,
  pictureUrlField,
  requiredText,
  saying,
  searchField,
  textField,
} from "./fields"

export const stockCountField = z.int().min(0).max(limits.stock)

/** Each name once, in the spelling that came first. */
export function distinctAliases(aliases: string[]): string[] {
  const keys = aliases.map((alias) => alias.toLowerCase())
  return aliases.filter((alias, at) => keys.indexOf(alias.toLowerCase()) === at)
}

const aliasField = textField(limits.productTextLength)
  .overwrite((alias) => stripInvisible(alias).replace(/\s+/g, " ").trim())
  .min(1)

/** Aliases as they are typed in a form or a cell: on lines, or with commas. */
export function splitAliases(typed: string): string[] {
  return typed
    .split(/[,;|\n]/)
    .map((alias) => stripInvisible(alias).trim())
    .filter(Boolean)
}

export const typedAliasesField = z
  .string()
  .transform(splitAliases)
  .refine(
    (aliases) =>
      z.array(aliasField).max(limits.productAliases).safeParse(aliases).success,
    saying({
      en: `At most ${limits.productAliases} names, of ${limits.productTextLength} characters each`,
      th: `ไม่เกิน ${limits.productAliases} ชื่อ ชื่อละ ${limits.productTextLength} ตัวอักษร`,
    }),
  )

export const newAliasSchema = z.object({ alias: aliasField })

const productFields = z.object({
  sku: textField(limits.productTextLength).optional(),
  name: requiredText(limits.productTextLength),
  variant: blankable(textField(limits.productTextLength)),
  price_minor: minorField,
  image_url: pictureUrlField,
  active: z.boolean().optional(),
  aliases: z
    .array(aliasField)
    .max(limits.productAliases)
    .transform(distinctAliases)
    .optional(),
})

export const newProductSchema = productFields.extend({
  stock_on_hand: stockCountField.default(0),
})
export type NewProduct = z.output<typeof newProductSchema>

/** Stock is not among these: it changes only by an adjustment or a count. */
export const productPatchSchema = productFields.partial().extend(wasShape)
export type ProductPatch = z.output<typeof productPatchSchema>

/** Of a linked product, these are edited on the website and not here. */
export const websiteFields = [
  "sku",
  "name",
  "variant",
  "price_minor",
  "image_url",
] as const

export const productSchema = z.object({
  id: idField,
  shop_id: idField,
  sku: z.string(),
  name: z.string(),
  variant: z.string().nullable(),
  price_minor: z.int(),
  image_url: z.string().nullable(),
  stock_on_hand: z.int(),
  stock_reserved: z.int(),
  available: z.int(),
  /** Units that are paid for and still on the shelf. */
  to_ship: z.int(),
  /** The other names that customers use for it. */
  aliases: z.array(z.string()),
  active: z.boolean(),
  /** The shop's linked website sells it. */
  linked: z.boolean(),
  updated_at: momentField,
})
export type Product = z.infer<typeof productSchema>

export const productQuery = pageQuery.extend({
  /** Every word must be part of the name, variant, SKU or an alias. */
  q: searchField,
  active: flagField,
  /** Only these products, separated by commas. */
  ids: idsField.optional(),
})
export type ProductQuery = z.output<typeof productQuery>

export const stockAdjustmentSchema = z.object({
  delta: z
    .int()
    .min(-limits.stock)
    .max(limits.stock)
    .refine(
      (delta) => delta !== 0,
      saying({ en: "Must not be 0", th: "ต้องไม่เป็น 0" }),
    ),
  reason: requiredText(limits.nameLength),
})
export type StockAdjustment = z.output<typeof stockAdjustmentSchema>

export const stockCountSchema = z.object({
  /** All that is on the shelf, with the units that are reserved or to ship. */
  count: stockCountField,
})
export type StockCount = z.output<typeof stockCountSchema>

/** A change to on-hand or reserved. A dispatch changes neither. */
export const stockMovementSchema = z.object({
  id: z.int(),
  kind: z.enum(movementKinds).exclude(["dispatch"]),
  on_hand_delta: z.int(),
  reserved_delta: z.int(),
  reason: z.string().nullable(),
  member_name: z.string().nullable(),
  order_id: idField.nullable(),
  order_number: z.int().nullable(),
  reservation_reference: z.string().nullable(),
  created_at: momentField,
})
export type StockMovement = z.infer<typeof stockMovementSchema>

/** Who holds a product's reserved units: the oldest 100 of each kind. */
export const stockHoldsSchema = z.object({
  orders: z.array(
    z.object({
      id: idField,
      number: z.int(),
      status: z.enum(orderStatuses),
      customer_name: z.string(),
      qty: z.int(),
      created_at: momentField,
    }),
  ),
  reservations: z.array(
    z.object({ reference: z.string(), qty: z.int(), expires_at: momentField }),
  ),
})
export type StockHolds = z.infer<typeof stockHoldsSchema>
