import { normalisePhone } from "./phone"
import { stripInvisible, toAsciiDigits } from "./text"

/**
 * The digits that a PromptPay QR carries: 10 for a mobile number, 13 for a
 * national or tax ID, 15 for an e-wallet. Null for anything else.
 */
export function normalisePromptPayId(typed: string): string | null {
  const digits = toAsciiDigits(stripInvisible(typed)).replace(/[\s().-]/g, "")
  if (/^(0\d{9}|\d{13}|\d{15})$/.test(digits)) return digits
  const mobile = /^\+66(\d{9})$/.exec(normalisePhone(typed, "TH") ?? "")
  return mobile && `0${mobile[1]}`
}
