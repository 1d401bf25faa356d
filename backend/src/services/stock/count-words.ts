import type { ShelfCounters } from "@chat-orders/common/rules/shelf"
import type { Wording } from "@chat-orders/common/words/language"

export function countedReason(count: number): Wording {
  return { en: `Counted ${count} on the shelf`, th: `นับของบนชั้นได้ ${count}` }
}

export const countedInFile: Wording = {
  en: "Stock count from a file",
  th: "นับสต็อกจากไฟล์",
}

/** Why a count is refused: it leaves too few for the orders already taken. */
export function countTooLow(
  { to_ship, stock_reserved }: ShelfCounters,
  holders: string,
): Wording {
  const least = to_ship + stock_reserved
  const listed = (...parts: (string | 0)[]): string =>
    parts.filter(Boolean).join(", ")
  const en = listed(
    to_ship && `${to_ship} to ship`,
    stock_reserved &&
      `${stock_reserved} reserved${holders && ` for ${holders}`}`,
  )
  const th = listed(
    to_ship && `รอส่ง ${to_ship}`,
    stock_reserved && `จองไว้ ${stock_reserved}${holders && ` ให้ ${holders}`}`,
  )
  return {
    en: `Orders need at least ${least} on the shelf: ${en}. Count packed parcels too, or change those orders first`,
    th: `ออเดอร์ต้องใช้อย่างน้อย ${least} ชิ้น (${th}) โปรดนับของที่แพ็กแล้วด้วย หรือแก้ออเดอร์เหล่านั้นก่อน`,
  }
}
