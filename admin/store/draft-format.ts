// How a draft is written on the device, and how one from an older release is read.
import { z } from "zod"
import { type Draft, draftSchema } from "./draft"
import { toFormat2 } from "./draft-format-2"

type Stored = Record<string, unknown>

/**
 * The first turns format 1 into 2, and so on. Add one whenever a stored draft
 * would no longer fit `draftSchema`, and never change one that is released.
 */
const migrations: ((draft: Stored) => Stored)[] = [toFormat2]

/** Format 1 had no `format`. */
const envelopeSchema = z.looseObject({
  format: z.int().min(1).default(1),
  member_id: z.string(),
})

export function writeDraft(draft: Draft): string {
  return JSON.stringify({ format: migrations.length + 1, ...draft })
}

/** Throws for a draft that is damaged, or from a newer release. */
export function readDraft(json: string, steps = migrations): Draft {
  const { format, ...stored } = envelopeSchema.parse(JSON.parse(json))
  if (format > steps.length + 1) throw new Error(`Unknown format ${format}`)
  return draftSchema.parse(
    steps
      .slice(format - 1)
      .reduce<Stored>((draft, step) => step(draft), stored),
  )
}

/** The member whose unreadable draft this is, or null where even that is lost. */
export function authorOf(json: string): string | null {
  try {
    return envelopeSchema.parse(JSON.parse(json)).member_id
  } catch {
    return null
  }
}
