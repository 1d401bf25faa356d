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

/** A slip or picture that lies beside the backup, for several to share. */
const sharedFileSchema = z.object({
  file: z.string().regex(/^files\/\w\w\/[\w-]+$/),
  size: z.int(),
})
export type SharedFile = z.infer<typeof sharedFileSchema>

/** Its bytes are in PostgreSQL's hex notation, unless they are shared. */
export const fileRowSchema = z.looseObject({
  bytes: z.union([z.string().startsWith("\\x"), sharedFileSchema]),
})
