import { isSupportedCountry } from "libphonenumber-js/min"
import isEmail from "validator/lib/isEmail"
import { z } from "zod"
import { limits } from "../rules/limits"
import { type Currency, parseAmount } from "../rules/money"
import { type Country, normalisePhone } from "../rules/phone"
import { stripInvisible } from "../rules/text"
import type { Wording } from "../words/language"
import { amountProblemWords } from "../words/problems"

/** The second argument of `refine`: what to say when the rule is broken. */
export function saying(
  wording: Wording,
  path?: string[],
): { params: { wording: Wording }; path?: string[] } {
  return { params: { wording }, path }
}

/** Fails a `transform` with a worded problem. */
export function fail(context: z.RefinementCtx, wording: Wording): never {
  context.addIssue({ code: "custom", params: { wording } })
  return z.NEVER
}

/** Builds a schema once for each country or currency, which is slow to do. */
export function schemaPer<Key, Schema>(
  build: (key: Key) => Schema,
): (key: Key) => Schema {
  const built = new Map<Key, Schema>()
  return (key) => {
    if (!built.has(key)) built.set(key, build(key))
    return built.get(key) as Schema
  }
}

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
export const UNSTORABLE = /[\0\uD800-\uDFFF]/u

export function textField(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max)
    .refine((text) => !UNSTORABLE.test(text))
}

export function requiredText(max: number): z.ZodString {
  return textField(max).min(1)
}

/** Blank or null becomes null; left out stays undefined. */
export function blankable<Out>(
  field: z.ZodType<Out, string>,
): z.ZodOptional<z.ZodType<Out | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(field.nullable())
    .optional()
}

export const idField = z.guid().toLowerCase()
/** In a query, with commas between. */
export const idsField = z
  .string()
  .transform((list) => list.split(","))
  .pipe(z.array(idField).max(limits.pageSize))
export const momentField = z.iso.datetime({ offset: true })
export const minorField = z.int().min(0).max(limits.amountMinor)
export const nameField = requiredText(limits.nameLength)
export const noteField = blankable(textField(limits.noteLength))
export const searchField = textField(limits.searchLength).optional()
export const flagField = z.stringbool().optional()

/** An email address as it is compared and stored. */
export const emailKeyField = textField(254).overwrite((text) =>
  stripInvisible(text).trim().toLowerCase(),
)

export const emailField = emailKeyField.min(1).refine(
  // Quoted local parts can smuggle line breaks and second addresses.
  (text) => !UNSTORABLE.test(text) && !text.includes('"') && isEmail(text),
  saying({ en: "Enter a valid email", th: "กรอกอีเมลให้ถูกต้อง" }),
)

export const countryField = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    isSupportedCountry,
    saying({
      en: "Use a two-letter country code, such as TH",
      th: "ใช้รหัสประเทศสองตัวอักษร เช่น TH",
    }),
  ) as unknown as z.ZodType<Country, string>

export function phoneField(country: Country): z.ZodType<string, string> {
  return requiredText(40).transform(
    (typed, context) =>
      normalisePhone(typed, country) ??
      fail(context, {
        en: "Enter a valid phone number",
        th: "กรอกเบอร์โทรให้ถูกต้อง",
      }),
  )
}

/** An amount typed in major units, read as minor units. */
export function typedAmountField(
  currency: Currency,
): z.ZodType<number, string> {
  return requiredText(40).transform((typed, context) => {
    const amount = parseAmount(typed, currency)
    return "minor" in amount
      ? amount.minor
      : fail(context, amountProblemWords[amount.problem])
  })
}

/** A web address, or the path of a picture kept on this server. */
export const pictureUrlField = blankable(
  textField(limits.urlLength).regex(
    /^(https?:\/\/\S+|\/images\/[0-9a-f-]{36})$/i,
  ),
)
