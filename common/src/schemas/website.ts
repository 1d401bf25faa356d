// A linked WooCommerce site: what its plugin sends, and what the owner sees.
import { z } from "zod"
import { limits } from "../rules/limits"
import {
  idField,
  momentField,
  nameField,
  requiredText,
  textField,
} from "./fields"

export const websiteLimits = {
  itemsAtOnce: 100,
  orderLines: 1000,
  lineQty: 100_000,
} as const

export const PLUGIN_PATH = "/plugins/chat-orders-woocommerce.zip"

/** WordPress's own id of a product, a variation or an order. */
const postIdField = z.string().regex(/^\d{1,20}$/)
const postIdsField = z.array(postIdField).max(websiteLimits.itemsAtOnce)

/** Some plugins sell fractions. A part of a unit takes the whole of it. */
const unitsField = z
  .number()
  .min(0)
  .max(websiteLimits.lineQty)
  .overwrite(Math.ceil)

/** Every call names its site, so that a copy of the site is told apart. */
export const siteSchema = z.object({ site: nameField })

export const linkRequestSchema = siteSchema.extend({
  currency: requiredText(10),
  manages_stock: z.boolean(),
})
export type LinkRequest = z.output<typeof linkRequestSchema>

/** Loose, so that one odd product is listed and does not hold up the rest. */
const sentItemSchema = z.object({
  id: postIdField,
  type: z.string(),
  published: z.boolean(),
  sku: z.string(),
  name: z.string(),
  attributes: z.array(z.string()),
  /** In major units with a decimal point, tax included. */
  price: z.string(),
  image_url: z.string(),
  /** Null where the item has no count of its own. */
  stock: z.number().nullable(),
  in_stock: z.boolean(),
})
export type SentItem = z.output<typeof sentItemSchema>

export const itemsRequestSchema = siteSchema.extend({
  items: z.array(sentItemSchema).max(websiteLimits.itemsAtOnce),
  removed: postIdsField.default([]),
  /** Matching waits for the last page of a catalogue. */
  more: z.boolean().default(false),
})
export type ItemsRequest = z.output<typeof itemsRequestSchema>

/** An order as it stands. Sending it again changes nothing. */
export const orderReportSchema = siteSchema.extend({
  id: postIdField,
  number: requiredText(50),
  /** WooCommerce's, or `deleted`. */
  status: textField(50),
  paid: z.boolean().default(false),
  /** WooCommerce has taken it off its own counts. */
  stock_reduced: z.boolean().default(false),
  /** Seconds on the site's clock. An older report than the last is ignored. */
  as_of: z.number().min(0).max(1e10),
  age_seconds: z.int().default(0),
  /** WooCommerce's "Hold stock" setting, 0 where that is blank. */
  hold_minutes: z.int().min(0).default(0),
  lines: z
    .array(
      z.object({
        id: postIdField,
        qty: unitsField,
        refunded: unitsField.default(0),
        restocked: unitsField.default(0),
        backorders: z.boolean().default(false),
      }),
    )
    .max(websiteLimits.orderLines)
    .default([]),
  /** What WooCommerce put back on its own counts in this change. */
  put_back: z
    .array(z.object({ id: postIdField, qty: unitsField }))
    .max(websiteLimits.orderLines)
    .default([]),
})
export type OrderReport = z.output<typeof orderReportSchema>

const unitsByItem = z.record(postIdField, z.int())
export type UnitsByItem = z.infer<typeof unitsByItem>

/** `stock` is what the site should show, for the items that we count. */
export const siteStockSchema = z.object({ stock: unitsByItem })

export const orderAnswerSchema = siteStockSchema.extend({
  /**
   * What an unpaid checkout holds, which its own customer may still buy.
   * Left out where the report was ignored.
   */
  held: unitsByItem.optional(),
  held_seconds: z.int().optional(),
})
export type OrderAnswer = z.infer<typeof orderAnswerSchema>

export const pollAnswerSchema = siteStockSchema.extend({
  /** The orders to report again. */
  resend: postIdsField,
})
export type PollAnswer = z.infer<typeof pollAnswerSchema>

const namedSchema = z.object({
  sku: z.string(),
  name: z.string(),
  variant: z.string().nullable(),
})

const itemProblemSchema = namedSchema.extend({
  id: postIdField,
  problem: z.enum([
    "unclear",
    "no_price",
    "no_name",
    "count_differs",
    "uncounted",
  ]),
  /** The problem and its remedy, in the request's language. */
  reason: z.string(),
  product_id: idField.nullable(),
  candidates: z.array(namedSchema.extend({ id: idField })),
})
export type ItemProblem = z.infer<typeof itemProblemSchema>

const shortSaleSchema = z.object({
  id: postIdField,
  number: z.string(),
  short_at: momentField,
  lines: z.array(namedSchema.extend({ product_id: idField, qty: z.int() })),
})
export type ShortSale = z.infer<typeof shortSaleSchema>

const websiteSchema = z.object({
  address: z.string(),
  last_called_at: momentField,
  linked_count: z.int(),
  problem_count: z.int(),
  /** The first 100, the most pressing first. */
  problems: z.array(itemProblemSchema),
  /** The latest 100 sales that could not take all of their stock. */
  short_sales: z.array(shortSaleSchema),
})
export type Website = z.infer<typeof websiteSchema>

export const websiteStatusSchema = z.object({
  /** What the owner enters in the plugin, or null without PUBLIC_URL. */
  server_url: z.string().nullable(),
  website: websiteSchema.nullable(),
})
export type WebsiteStatus = z.infer<typeof websiteStatusSchema>

/** The owner's word on unclear items. A null product adds the item as new. */
export const matchesSchema = z.object({
  matches: z
    .array(z.object({ id: postIdField, product_id: idField.nullable() }))
    .min(1)
    .max(limits.pageSize),
})
export type Matches = z.output<typeof matchesSchema>

export const dismissalSchema = z.object({
  /** Items whose count the owner has checked. */
  items: postIdsField.default([]),
  /** Short sales that the owner has dealt with. */
  orders: postIdsField.default([]),
})
export type Dismissal = z.output<typeof dismissalSchema>
