import { isDeepStrictEqual } from "node:util"
import type { FieldValues } from "@chat-orders/common/schemas/edits"
import { Refusal } from "./refusal"

/**
 * The changes of a PATCH, unless someone has set one of those fields to
 * something else since the form opened. The caller has `record` locked.
 */
export function withoutClash<Patch extends { was?: FieldValues }>(
  record: object,
  { was = {}, ...changes }: Patch,
): Omit<Patch, "was"> {
  const wanted: Record<string, unknown> = changes
  const clashes = Object.entries(record).filter(([field, now]) =>
    [was[field], wanted[field]].every(
      (value) => value !== undefined && !isDeepStrictEqual(value, now),
    ),
  )
  if (clashes.length === 0) return changes
  throw new Refusal(
    409,
    "edit_clash",
    {
      en: "Someone else changed this while you were editing",
      th: "มีคนอื่นแก้ไขข้อมูลนี้ระหว่างที่คุณกำลังแก้",
    },
    { field: clashes[0]?.[0], current: Object.fromEntries(clashes) },
  )
}
