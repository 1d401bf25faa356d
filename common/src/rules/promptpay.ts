import { normalisePhone } from "./phone"
import { stripInvisible, toAsciiDigits } from "./text"

/**
 * The digits that a PromptPay QR carries: 10 for a mobile number, 13 for a
 * national or tax ID, 15 for an e-wallet. Null for anything else.
 */
export function normalisePromptPayId(typed: string): string | null {
  const digits = toAsciiDigits(stripInvisible(typed))
    .replace(/[\s().-]/g, "")
    .replace(/^0066(?=\d{9}$)/, "0")
  if (/^(0\d{9}|\d{13}|\d{15})$/.test(digits)) return digits
  const mobile = /^\+66(\d{9})$/.exec(normalisePhone(typed, "TH") ?? "")
  return mobile && `0${mobile[1]}`
}

function hasCheckDigit(id: string): boolean {
  const sum = [...id.slice(0, 12)].reduce(
    (total, digit, at) => total + Number(digit) * (13 - at),
    0,
  )
  return (11 - (sum % 11)) % 10 === Number(id[12])
}

/** A bank account's number, or a mistyped ID, can have the right length. */
export function isLikelyPromptPayId(id: string): boolean {
  if (id.length === 10) return /^0[689]/.test(id)
  return id.length === 15 || hasCheckDigit(id)
}
