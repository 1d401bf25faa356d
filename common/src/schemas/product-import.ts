import { z } from "zod"
import { blankable, fail, flagField, idField, textField } from "./fields"
import { stockCountField } from "./product"

/** What a column of a product file can mean. */
export const importFields = [
  "name",
  "variant",
  "sku",
  "price",
  "sale_price",
  "stock",
  "image",
  "active",
  "aliases",
  // Added to the stock, as a second warehouse's is.
  "extra_stock",
  // The count of the variant that its title names, as under S, M and L.
  "variant_stock",
  // Likewise its price.
  "variant_price",
  "sale_starts",
  "sale_ends",
] as const
export type ImportField = (typeof importFields)[number]

/** Several columns may mean one of these. Any other field has one at most. */
export const repeatableFields: readonly ImportField[] = [
  "variant",
  "image",
  "active",
  "extra_stock",
  "variant_stock",
  "variant_price",
]

export const importSources = [
  "shopify",
  "woocommerce",
  "shopee",
  "lazada",
  "tiktok",
  "loyverse",
  "sheet",
] as const
export type ImportSource = (typeof importSources)[number]

const importField = z.enum(importFields)
const columnChoicesSchema = z.record(z.string(), importField.nullable())
/** What the owner says that columns mean, by title. Null is "do not read". */
export type ColumnChoices = z.infer<typeof columnChoicesSchema>

const jsonField = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    return fail(context, { en: "Must be JSON", th: "ต้องเป็น JSON" })
  }
})

/**
 * For a known code under another name: rename the product, update all but the
 * name, add the row as a new product, or leave the row out.
 */
export const renameAnswers = ["true", "keep", "new", "false"] as const

/** The form fields beside the multipart `file`. */
export const importOptionsSchema = z.object({
  apply: flagField,
  /** The count for new products whose row has none. */
  opening_stock: blankable(z.string().transform(Number).pipe(stockCountField)),
  columns: blankable(jsonField.pipe(columnChoicesSchema)),
  rename: z.enum(renameAnswers).optional(),
  /** The file is a count of the shelf, so it sets existing products' stock. */
  set_stock: flagField,
  /** Of rows that are one product, the first comes in and the rest do not. */
  skip_repeats: flagField,
  /** By default, the workbook's first sheet of products. */
  sheet: blankable(textField(100)),
})
export type ImportOptions = z.output<typeof importOptionsSchema>

const rowRemarkSchema = z.object({ row: z.int(), reason: z.string() })

const importColumnSchema = z.object({
  title: z.string(),
  field: importField.nullable(),
  /** It has no field but is read all the same, like Shopify's Handle. */
  supporting: z.boolean(),
  samples: z.array(z.string()),
})
export type ImportColumn = z.infer<typeof importColumnSchema>

const importQuestionSchema = z.object({
  /** Answered by `columns`, by that or `skip_repeats`, and by `rename`. */
  kind: z.enum(["column", "repeats", "rename"]),
  message: z.string(),
  /** The field that one of the columns in `titles` may mean. */
  field: importField.nullable(),
  titles: z.array(z.string()),
})
export type ImportQuestion = z.infer<typeof importQuestionSchema>

const importValuesSchema = z.object({
  sku: z.string(),
  name: z.string(),
  variant: z.string().nullable(),
  price_minor: z.int(),
  image_url: z.string().nullable(),
  active: z.boolean(),
  aliases: z.array(z.string()),
  /** On the shelf. Null for a new product that is given no count. */
  stock: z.int().nullable(),
})
export type ImportValues = z.infer<typeof importValuesSchema>

const importRowSchema = importValuesSchema.extend({
  row: z.int(),
  /** Null for a new product. */
  product_id: idField.nullable(),
  /** The present value of each field that changes. */
  was: importValuesSchema.partial(),
})
export type ImportRow = z.infer<typeof importRowSchema>

export const importReportSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.array(rowRemarkSchema),
  /** Rows that come in, but not quite as written. */
  warnings: z.array(rowRemarkSchema),
  /** New products without a count, for which the preview asks for one. */
  without_stock: z.int(),
  /** Existing products whose count in the file is not what is on the shelf. */
  other_counts: z.int(),
  source: z.enum(importSources),
  /** The workbook's sheets that could be read, and the one that was. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  columns: z.array(importColumnSchema),
  /** Applying is refused while any is open. */
  questions: z.array(importQuestionSchema),
  /** The first thousand changed products, then the first thousand new ones. */
  rows: z.array(importRowSchema),
})
export type ImportReport = z.infer<typeof importReportSchema>
