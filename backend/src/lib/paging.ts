import type { z } from "zod"
import type { Page } from "@chat-orders/common/schemas/envelope"
import { badField } from "./refusal"

/** The sort key that `toPage` put into a cursor. */
export function readCursor<Key>(
  cursor: string | undefined,
  key: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()))
  } catch {
    throw badField("cursor", {
      en: "This cursor is not from this list",
      th: "ตำแหน่งหน้าไม่ถูกต้อง",
    })
  }
}

/** Takes `limit + 1` rows: the extra one shows that another page follows. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit)
  const last = rows.length > limit ? items.at(-1) : undefined
  return {
    items,
    next_cursor: last
      ? Buffer.from(JSON.stringify(keyOf(last))).toString("base64url")
      : null,
  }
}

export function onePage<Row>(items: Row[]): Page<Row> {
  return { items, next_cursor: null }
}
