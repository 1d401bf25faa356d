import type { ChatReading } from "@chat-orders/common/schemas/chat"
import type { Customer } from "@chat-orders/common/schemas/customer"
import { toAsciiDigits } from "@chat-orders/common/rules/text"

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

/** The saved address that a message gives again, in the same or other words. */
export function findSavedAddress(
  saved: Customer["addresses"],
  { line1, subdistrict, postcode }: ChatReading["address"],
): string | undefined {
  if (!line1) return undefined
  return saved.find(
    (address) =>
      essence(address.line1) === essence(line1) &&
      (!postcode || address.postcode === postcode) &&
      (!subdistrict ||
        (address.subdistrict ?? subdistrict).endsWith(subdistrict)),
  )?.id
}
