import { getCountries } from "libphonenumber-js/min"
import type { z } from "zod"
import { currencies } from "@chat-orders/common/rules/money"
import { newMemberSchema } from "@chat-orders/common/schemas/account"
import { shopInputSchema } from "@chat-orders/common/schemas/shop"
import { type Language, languages } from "@chat-orders/common/words/language"

export const setupFormSchema = shopInputSchema
  .pick({ currency: true, country: true, time_zone: true, language: true })
  .extend({ shop_name: shopInputSchema.shape.name, ...newMemberSchema.shape })

export type SetupField = keyof z.output<typeof setupFormSchema>

export const setupDefaults: Partial<Record<SetupField, string>> = {
  currency: "THB",
  country: "TH",
  time_zone: "Asia/Bangkok",
  language: "th",
}

type Option = { value: string; label: string }

export function languageName(language: Language): string | undefined {
  return new Intl.DisplayNames(language, { type: "language" }).of(language)
}

/** The fields that are lists, with their choices named in `language`. */
export function setupChoices(
  language: Language,
): Partial<Record<SetupField, Option[]>> {
  const money = new Intl.DisplayNames(language, { type: "currency" })
  const lands = new Intl.DisplayNames(language, { type: "region" })
  const { compare } = new Intl.Collator(language)
  const list = <Value extends string>(
    values: readonly Value[],
    name: (value: Value) => string | undefined,
  ): Option[] =>
    values
      .map((value) => ({ value, label: name(value) ?? value }))
      .sort((a, b) => compare(a.label, b.label))
  return {
    currency: list(currencies, (code) => `${money.of(code)} (${code})`),
    country: list(getCountries(), (code) => lands.of(code)),
    time_zone: list(Intl.supportedValuesOf("timeZone"), (zone) =>
      zone.replaceAll("_", " "),
    ),
    language: list(languages, languageName),
  }
}
