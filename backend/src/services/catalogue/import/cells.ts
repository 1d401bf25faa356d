import { limits } from "@chat-orders/common/rules/limits"
import { stripInvisible } from "@chat-orders/common/rules/text"

/** Only workbooks hold numbers, which need no guess about the decimal mark. */
export type Cell = string | number

/** Longer than any value that is stored, so a cut cell still fails its limit. */
const KEPT_LENGTH = 2 * limits.urlLength

export function isBlank(cell: Cell | undefined): boolean {
  return cell === undefined || (typeof cell === "string" && !cell.trim())
}

/** Most cells are plain ASCII and Thai, singly spaced, with marks in their order. */
const UNTIDY = /[^ -~ก-๛]|^[ ']| {2}| $|[\u0E48-\u0E4B][\u0E38-\u0E3A]/

/** A cell as one tidy line of text. */
export function textOf(cell: Cell | undefined): string {
  if (cell === undefined || cell === "") return ""
  if (typeof cell === "number") {
    // Spreadsheets keep 15 digits; the rest is binary noise, as in 19.989999….
    const text = String(cell)
    return text.length > 15 ? String(Number(cell.toPrecision(15))) : text
  }
  if (cell.length <= KEPT_LENGTH && !UNTIDY.test(cell)) return cell
  return (
    stripInvisible(cell.slice(0, KEPT_LENGTH))
      .normalize("NFC")
      .replace(/\s+/g, " ")
      .trim()
      // Exporters put an apostrophe before what a spreadsheet would calculate.
      .replace(/^'(?=[=+@-])/, "")
  )
}

/** Undoes the two ways of keeping a code's leading zeros: '007 and ="007". */
export function codeOf(cell: Cell | undefined): string {
  return textOf(cell).replace(/^'|^="(.*)"$/, "$1")
}

/** What people type in a cell to say that there is nothing to put in it. */
export function saysNothing(text: string): boolean {
  return /^([-–—]*|n\/a)$/i.test(text)
}

/** Text as it is compared, so that case and width make no difference. */
export function folded(text: string): string {
  return text.normalize("NFKC").toLowerCase()
}

/** A number, perhaps with a sign, a currency or a unit: "฿1,290", "5 กระปุก". */
export function isFigure(cell: Cell): boolean {
  return (
    typeof cell === "number" ||
    /^(THB|[^\p{L}\p{N}]){0,4}\p{N}[\p{N}\s.,']{0,20}[^\p{N}]{0,12}$/u.test(
      cell,
    )
  )
}

export function isSoldOut(text: string): boolean {
  return /^((สินค้า|ของ|ขาย)?หมด(แล้ว|ชั่วคราว|สต[็๊]อ[กค])?|out of stock|sold ?out)$/i.test(
    text,
  )
}

const YES =
  /^(1|true|yes|y|✓|✔|active|live|published?|unlisted|enabled|on|in ?stock|available|ใช่|จริง|มี(ของ|สินค้า)?|ปกติ|เปิด(ขาย|ใช้งาน)?|(วาง|พร้อม)?ขาย(อยู่)?|พร้อมส่ง|ใช้งาน)$/
/** WooCommerce writes 0, -1 and 2 for private, draft and pending. */
const NO =
  /^(0|-1|2|false|no|n|inactive|unpublished|draft|archived|private|hidden|disabled|(seller |platform )?deactivated|deleted|suspended|frozen|discontinued|off|เท็จ|ไม่(ใช่|มี|ขาย|ใช้งาน)?|ปิด(การ)?(ขาย|ใช้งาน)?|(เลิก|งด|หยุด|พัก|(ยัง)?ไม่(เปิด|พร้อม)?)(การ)?ขาย|เลิกผลิต|ยกเลิก(การขาย)?|ซ่อน|(แบบ|ฉบับ)ร่าง|(ถูก)?ระงับ)$/

const FORMAL_SELL = folded("จำหน่าย")

export function flagOf(cell: Cell | undefined): boolean | undefined {
  // Data tools write 1 as 1.0, and TikTok Shop adds a code: "Live(1)".
  const text = folded(textOf(cell))
    .replace(/[.,]0+$| ?\(\d+\)$/, "")
    // จำหน่าย is the formal ขาย, and "already" or "for now" changes nothing.
    .replace(FORMAL_SELL, "ขาย")
    .replace(/ ?(แล้ว|ชั่วคราว)$/, "")
  if (YES.test(text)) return true
  return NO.test(text) ? false : undefined
}
