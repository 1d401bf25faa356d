import { z } from "zod"
import { blankable, flagField } from "./fields"
import { stockCountField } from "./product"

/** The form fields beside the multipart `file`. */
export const importOptionsSchema = z.object({
  apply: flagField,
  /** The count for new products whose row has none. */
  opening_stock: blankable(z.string().transform(Number).pipe(stockCountField)),
})
export type ImportOptions = z.output<typeof importOptionsSchema>

const rowRemarkSchema = z.object({ row: z.int(), reason: z.string() })

export const importReportSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.array(rowRemarkSchema),
  /** Rows that come in, but not quite as written. */
  warnings: z.array(rowRemarkSchema),
  /** New products without a count, for which the preview asks for one. */
  without_stock: z.int(),
})
export type ImportReport = z.infer<typeof importReportSchema>
