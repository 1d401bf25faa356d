import type { ChatReading } from "@chat-orders/common/schemas/chat"
import type { Customer } from "@chat-orders/common/schemas/customer"
import { toAsciiDigits } from "@chat-orders/common/rules/text"
import { BANGKOK } from "@chat-orders/common/rules/address"
import { ANY_PREFIX } from "./locality/mentions"

const PARTS = ["subdistrict", "district", "province", "postcode"] as const
const PREFIX = new RegExp(`^${ANY_PREFIX} ?`, "i")
const SHORT_FORMS: [RegExp, string][] = [
  [/บ้านเลขที่|เลขที่/g, ""],
  [/หมู่(?:ที่)?(?=\s*\d)/g, "ม"],
  [/ซอย/g, "ซ"],
  [/ถนน/g, "ถ"],
  [/\broad\b/g, "rd"],
]

/** The words and numbers of an address line, however they were spaced. */
function essence(line: string): string {
  const short = SHORT_FORMS.reduce(
    (text, [long, brief]) => text.replace(long, brief),
    toAsciiDigits(line).toLowerCase(),
  )
  return short.replace(/(?<=\d)[\s,.]+(?=\d)/g, "_").replace(/[\s,.]/g, "")
}

/** Staff may have saved a place with its prefix, or in a short form. */
function placeName(saved: string, province = ""): string {
  return saved
    .replace(PREFIX, "")
    .replace(/^(?:กทม\.?|กรุงเทพฯ?)$/, BANGKOK)
    .replace(/^เมือง$/, `เมือง${province}`)
}

/** The saved address that has every part that a chat gives, in the same or other words. */
export function findSavedAddress(
  saved: Customer["addresses"],
  given: ChatReading["address"],
): string | undefined {
  const { line1, province } = given
  if (!line1) return undefined
  return saved.find(
    (address) =>
      essence(address.line1) === essence(line1) &&
      PARTS.every(
        (part) =>
          !given[part] ||
          placeName(address[part] ?? "", province) === given[part],
      ),
  )?.id
}
