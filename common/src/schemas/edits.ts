// A form sends only the fields that it changed, and beside them what they were
// when it opened. So it cannot overwrite what a colleague saved meanwhile.
import { z } from "zod"

const plainValue = z.union([z.string(), z.number(), z.boolean(), z.null()])

/** Some fields of a record, as the API answers them. */
export const fieldValuesSchema = z.record(
  z.string(),
  plainValue.or(z.array(z.string())),
)
export type FieldValues = z.infer<typeof fieldValuesSchema>

/** Extends the schema of a PATCH. A field that differs by now is a 409 `edit_clash`. */
export const wasShape = { was: fieldValuesSchema.optional() }
