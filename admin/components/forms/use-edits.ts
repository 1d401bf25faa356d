import type { FieldValues } from "@chat-orders/common/schemas/edits"
import { useState } from "react"
import { t } from "@/lib/i18n"
import { CallFailure } from "@/services/failure"

type Edits = {
  /** The edited fields, and beside them what this form last saw there. */
  patchOf: <Values extends object>(
    values: Values,
  ) => Partial<Values> & { was: FieldValues }
  /** For the write. Once a clash has been shown, saving again overrules it. */
  onFailure: (failure: CallFailure) => boolean
  /** The write, with any clash as its failure. */
  showing: <Write extends { failure: CallFailure | null }>(
    write: Write,
  ) => Write
}

/**
 * Keeps a form from overwriting what someone else saved while it was open.
 * `describe` puts one of their values into words.
 */
export function useEdits(
  record: object | undefined,
  dirtyFields: Partial<Record<string, unknown>>,
  describe: (field: string, value: FieldValues[string]) => string,
): Edits {
  const [seen, setSeen] = useState(record ?? {})
  const [clash, setClash] = useState<CallFailure | null>(null)
  const edited = <Values extends object>(values: Values): Partial<Values> =>
    Object.fromEntries(
      Object.entries(values).filter(([name]) => dirtyFields[name]),
    ) as Partial<Values>

  return {
    patchOf: (values) => ({
      ...edited(values),
      was: edited(seen) as FieldValues,
    }),
    showing: (write) => ({ ...write, failure: write.failure ?? clash }),
    onFailure({ status, body }) {
      const { current } = body
      if (!current) return false
      const theirs = Object.entries(current).map((field) => describe(...field))
      const message = [body.message, ...theirs, t("common.overrule")].join("\n")
      setClash(new CallFailure({ ...body, message }, status))
      setSeen({ ...seen, ...current })
      return true
    },
  }
}

/** A `describe` of the form "Name: Malee". A field without a label gives its value alone. */
export function byLabel(
  labels: Partial<Record<string, string>>,
): Parameters<typeof useEdits>[2] {
  return (field, value) =>
    [labels[field], value ?? "–"].filter(Boolean).join(": ")
}
