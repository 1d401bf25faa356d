// A backup is gzipped JSON lines: a header, batches of rows, and a footer.
import { z } from "zod"

export const FORMAT = "chat-orders-backup"

export const headerSchema = z.object({
  format: z.literal(FORMAT),
  schema_version: z.int().positive(),
  kind: z.enum(["demo", "shop"]),
  created_at: z.string(),
})
export type Header = z.infer<typeof headerSchema>

export const entrySchema = z.union([
  z.object({ table: z.string(), rows: z.array(z.unknown()) }),
  /** The footer, which shows that the file is whole. */
  z.object({ row_count: z.int() }),
])
