import { limits } from "./limits"
import { stripInvisible, toAsciiDigits } from "./text"

/**
 * Digits after the decimal point. Intl is not asked, since its answers change
 * between releases and would change the meaning of stored amounts.
 */
// prettier-ignore
const MINOR_DIGITS = {
  THB: 2, AED: 2, AUD: 2, BDT: 2, BND: 2, BRL: 2, CAD: 2, CHF: 2, CNY: 2,
  DKK: 2, EUR: 2, GBP: 2, HKD: 2, IDR: 0, INR: 2, JPY: 0, KHR: 2, KRW: 0,
  KWD: 3, LAK: 0, LKR: 2, MMK: 0, MXN: 2, MYR: 2, NOK: 2, NPR: 2, NZD: 2,
  PHP: 2, PKR: 2, PLN: 2, SAR: 2, SEK: 2, SGD: 2, TRY: 2, TWD: 2, USD: 2,
  VND: 0, ZAR: 2,
} as const

export type Currency = keyof typeof MINOR_DIGITS
export const currencies = Object.keys(MINOR_DIGITS) as Currency[]

// prettier-ignore
const SYMBOLS: Partial<Record<Currency, string>> = {
  THB: "฿", EUR: "€", GBP: "£", INR: "₹", JPY: "¥", KRW: "₩", LAK: "₭",
  PHP: "₱", USD: "$", VND: "₫",
}

/** "1290.50": what a form field, a bank app or a QR takes. */
export function plainAmount(minor: number, currency: Currency): string {
  const digits = MINOR_DIGITS[currency]
  const text = String(Math.abs(minor)).padStart(digits + 1, "0")
  const whole = text.slice(0, text.length - digits)
  const sign = minor < 0 ? "-" : ""
  return sign + (digits ? `${whole}.${text.slice(-digits)}` : whole)
}

/** "฿1,290.50", the same in Thai and English. */
export function displayMoney(minor: number, currency: Currency): string {
  const grouped = plainAmount(Math.abs(minor), currency).replace(
    /^\d+/,
    (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ","),
  )
  const symbol = SYMBOLS[currency] ?? `${currency}\u00A0`
  return `${minor < 0 ? "−" : ""}${symbol}${grouped}`
}

export type DecimalMark = "." | ","
export type AmountProblem = "unreadable" | "ambiguous" | "too_fine" | "too_big"
export type ParsedAmount = { minor: number } | { problem: AmountProblem }

const SHAPES: Record<DecimalMark, RegExp> = {
  ".": /^(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d*))?$/,
  ",": /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d+))?$/,
}

function readWith(
  text: string,
  mark: DecimalMark,
  currency: Currency,
): ParsedAmount {
  const [, whole, fraction = ""] = SHAPES[mark].exec(text) ?? []
  if (whole === undefined || whole + fraction === "") {
    return { problem: "unreadable" }
  }
  const digits = MINOR_DIGITS[currency]
  if (/[1-9]/.test(fraction.slice(digits))) return { problem: "too_fine" }
  const minor = Number(
    whole.replace(/\D/g, "") + fraction.slice(0, digits).padEnd(digits, "0"),
  )
  return minor > limits.amountMinor ? { problem: "too_big" } : { minor }
}

function withoutUnit(text: string, currency: Currency): string {
  const units = [currency, SYMBOLS[currency] ?? "$"]
  if (currency === "THB") units.push("บาท", "บ.", "BAHT")
  return units
    .reduce((rest, unit) => rest.replace(unit, ""), text.toUpperCase())
    .replace(/\s+/g, " ")
    .trim()
    .replace(/\s?[.,]-$/, "")
}

/**
 * Reads an amount as people type it: "1,290.50", "฿340", "๓๔๐ บาท", "12,5".
 * "1,290" is thousands. "1.290" could be either, so it is refused unless the
 * caller knows the decimal `mark` or the currency settles it.
 */
export function parseAmount(
  typed: string,
  currency: Currency,
  mark?: DecimalMark,
): ParsedAmount {
  const text = withoutUnit(toAsciiDigits(stripInvisible(typed)), currency)
  if (mark) return readWith(text, mark, currency)
  const digits = MINOR_DIGITS[currency]
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text) && digits !== 3) {
    return digits ? { problem: "ambiguous" } : readWith(text, ",", currency)
  }
  return readWith(text, SHAPES["."].test(text) ? "." : ",", currency)
}
