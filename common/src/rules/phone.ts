import {
  type CountryCode,
  parsePhoneNumberFromString,
} from "libphonenumber-js/min"
import { stripInvisible, toAsciiDigits } from "./text"

export type Country = CountryCode

/**
 * E.164, or null where the text is not one phone number. Possible numbers
 * pass, not only valid ones: the library's list of Thai prefixes lags.
 */
export function normalisePhone(typed: string, country: Country): string | null {
  const text = toAsciiDigits(stripInvisible(typed))
    .trim()
    .replace(/^\(\+/, "+(")
  const phone = parsePhoneNumberFromString(text, {
    defaultCountry: country,
    extract: false,
  })
  if (!phone?.isPossible() || phone.ext) return null
  return phone.country === "TH" && !isThaiLength(phone.nationalNumber)
    ? null
    : phone.number
}

/** A mobile number short of one digit has the length of a landline. */
function isThaiLength(national: string): boolean {
  return /^([689]\d{8}|[2-57]\d{7})$/.test(national)
}

/** "081 234 5678" at home, "+65 8123 4567" abroad. */
export function displayPhone(e164: string, country: Country): string {
  const phone = parsePhoneNumberFromString(e164)
  if (!phone) return e164
  return phone.country === country
    ? phone.formatNational()
    : phone.formatInternational()
}

/**
 * The digits of a partly typed phone number,
 * or null where the text is not part of a phone number.
 */
export function phoneFragment(typed: string): string | null {
  const text = toAsciiDigits(stripInvisible(typed))
  return /^[\d\s+().-]+$/.test(text) ? text.replace(/\D/g, "") || null : null
}
