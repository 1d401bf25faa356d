import type { FieldValues } from "@chat-orders/common/schemas/edits"
import { useState } from "react"
import { editedFields } from "@/components/forms/edited-fields"
import { t } from "@/lib/i18n"
import { CallFailure } from "@/services/failure"

type Edits = {
  /** Says what someone else has since put in fields that this form changed too. */
  clash: CallFailure | null
  /** The edited fields, and beside them what this form last saw there. */
  patchOf: <Values extends object>(
    values: Values,
    dirtyFields: object,
  ) => Partial<Values> & { was: FieldValues }
  /** For the write. Once a clash has been shown, saving again overrules it. */
  onFailure: (failure: CallFailure) => boolean
}

export function useEdits(
  record: FieldValues,
  describe: (current: FieldValues) => string[],
): Edits {
  const [seen, setSeen] = useState(record)
  const [clash, setClash] = useState<CallFailure | null>(null)
  return {
    clash,
    patchOf: (values, dirtyFields) => ({
      ...editedFields(values, dirtyFields),
      was: editedFields(seen, dirtyFields) as FieldValues,
    }),
    onFailure({ status, body }) {
      const { current } = body
      if (!current) return false
      const message = [
        body.message,
        ...describe(current),
        t("products.overrule"),
      ].join("\n")
      setClash(new CallFailure({ ...body, message }, status))
      setSeen({ ...seen, ...current })
      return true
    },
  }
}
