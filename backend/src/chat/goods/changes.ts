// What a message means for goods that earlier messages ordered.
import type { ChangeKind } from "@chat-orders/common/schemas/chat"
import type { Entry } from "./cart"
import type { Catalogue } from "./catalogue"
import { confidenceIn } from "./confidence"
import type { Item } from "./context"
import { MOST_OPTIONS, Naming } from "./match"
import { Gap } from "./scan"

export type Change = { kind: ChangeKind; products: number[] }

/** "เพิ่มชาไทย 1" and "ชาไทยอีก 1" add to a count; "เพิ่มชาไทยเป็น 3" states one. */
function isOnTop({ link, quantity, after }: Item): boolean {
  if (after?.role === "to") return false
  if (link === "more" || quantity?.value === 0) return true
  return !quantity && after?.role === "more" && after.gap === Gap.none
}

function kindsOf(entry: Entry, entries: Entry[]): ChangeKind[] {
  const alike = entries.filter(
    ({ products }) => products[0] === entry.products[0],
  )
  if (alike.every(({ item }) => isOnTop(item))) return ["more"]
  const isUncounted = alike.length === 1 && entry.qty === undefined
  return [
    ...(entry.replacesEarlier ? (["instead"] as const) : []),
    ...(isUncounted ? (["uncounted"] as const) : []),
  ]
}

function refusalOf(catalogue: Catalogue, item: Item, next?: Item): Change[] {
  const confidence = confidenceIn(catalogue, item)
  if (confidence === "none" || item.match.naming === Naming.none) return []
  // "ขอเปลี่ยนชาไทยได้ไหม" names no replacement, and "ไม่เอา 1 ตัว" may leave some.
  const isUnfinished =
    item.before?.role === "change" && next?.link !== "replaces"
  const isOutright =
    confidence === "sure" &&
    !item.quantity &&
    !isUnfinished &&
    item.match.products.length <= MOST_OPTIONS
  return [
    { kind: isOutright ? "refused" : "doubted", products: item.match.products },
  ]
}

export function readChanges(
  catalogue: Catalogue,
  items: Item[],
  entries: Entry[],
): Change[] {
  return [
    ...items.flatMap((item, at) =>
      item.mood === "refuse" ? refusalOf(catalogue, item, items[at + 1]) : [],
    ),
    ...entries.flatMap((entry) =>
      kindsOf(entry, entries).map((kind) => ({
        kind,
        products: entry.products,
      })),
    ),
  ]
}
