import { type Country, normalisePhone } from "@chat-orders/common/rules/phone"
import { isValidPhoneNumber } from "libphonenumber-js/min"
import { after, anyOf, before, type Span, spansOf } from "../text/spans"
import {
  ACCOUNT_LABELS,
  PHONE_LABELS,
  RECIPIENT_LABELS,
  RELATIONS,
} from "./words"

/** Its span includes its label. */
export type Phone = Span & { e164: string; isRecipients: boolean }

/** Bounds the work on a message that is nothing but numbers. */
const MOST_ATTEMPTS = 40
const FEWEST_DIGITS = 7
const MOST_DIGITS = 15

const START = new RegExp(
  [
    "\\(?\\+ ?\\d",
    "\\(?(?<![\\d+])\\d",
    // Straight after a postcode, with no space.
    "(?<=(?<!\\d)[1-9]\\d{4})0(?=\\d{8,9}(?!\\d))",
    // The letter O, typed for a zero.
    "(?<![a-z])o(?=[689]\\d)",
  ].join("|"),
  "gi",
)
const RUN = /^[(+o ]{0,3}\d+(?:(?:\)? ?[-.]? ?\(?)\d+)*/i
const THAI_START = /^\(?(?:\+|[0o]|66|[689]\d{8}(?!\d))/i
const DATE = /^\d\d?([-.])\d\d?\1(?:20|25)\d\d(?!\d)/
const LABEL_WORD = anyOf([
  ...PHONE_LABELS,
  ...RELATIONS.map((each) => `เบอร์${each}`),
])
// เมโทร, as in the name of a building, ends like the label โทร.
const LABEL = new RegExp(
  `(?:(?<!เม)${LABEL_WORD}[ .:=-]{0,4}){1,4}$|(?<![a-z])t[.:] ?$`,
  "i",
)
const ACCOUNT = new RegExp(
  `${anyOf(ACCOUNT_LABELS)}(?:เลขที่|no|[ .:#]){0,5}$`,
  "i",
)
const EXTENSION = /^ ?(?:ต่อ|ext\.?) ?\d{1,5}/i
const RECIPIENT = new RegExp(anyOf(RECIPIENT_LABELS), "i")
const REMARK = /^ ?\((?:เบอร์)?(?:ผู้|คน|สำรอง|มือถือ|บ้าน|ที่ทำงาน)[ก-๛]{0,8}\)/

/** The number at the start of a run of digits, which may go on past it. */
function leadingPhone(
  run: string,
  country: Country,
  isLabelled: boolean,
): { e164: string; length: number } | undefined {
  const possible = spansOf(run, /\d+/g).flatMap(({ end: length }) => {
    const typed = run.slice(0, length).replace(/^o/i, "0")
    const digits = typed.replace(/\D/g, "").length
    if (digits < FEWEST_DIGITS || digits > MOST_DIGITS) return []
    const e164 = normalisePhone(typed, country)
    return e164 ? { e164, length } : []
  })
  const isSurelyPhone = isLabelled || country === "TH" || run.includes("+")
  return (
    possible.find(({ e164 }) => isValidPhoneNumber(e164)) ??
    (isSurelyPhone ? possible[0] : undefined)
  )
}

function namesRecipient(label: string, message: string): boolean {
  return (
    RECIPIENT.test(label) ||
    RELATIONS.some(
      (each) => label.includes(each) && message.includes(`ให้${each}`),
    )
  )
}

export function findPhones(text: string, country: Country): Phone[] {
  const phones: Phone[] = []
  let attempts = 0
  for (const { index } of text.matchAll(START)) {
    const read = phones.at(-1)?.end ?? 0
    const run = RUN.exec(after(text, index))?.[0] ?? ""
    if (index < read || run.length < FEWEST_DIGITS || DATE.test(run)) continue
    const left = before(text, index)
    const label = LABEL.exec(left)?.[0] ?? ""
    if (ACCOUNT.test(left) || (!label && /[a-z]$/i.test(left))) continue
    if (country === "TH" && !label && !THAI_START.test(run)) continue
    if (++attempts > MOST_ATTEMPTS) break
    const phone = leadingPhone(run, country, label !== "")
    if (!phone) continue
    const right = after(text, index + phone.length)
    const tail = (EXTENSION.exec(right) ?? REMARK.exec(right))?.[0] ?? ""
    phones.push({
      start: Math.max(read, index - label.length),
      end: index + phone.length + tail.length,
      e164: phone.e164,
      isRecipients: namesRecipient(label + tail, text),
    })
  }
  return phones
}
