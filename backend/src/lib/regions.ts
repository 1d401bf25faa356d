import { getCountries } from "libphonenumber-js/min"
import { currencies } from "@chat-orders/common/rules/money"
import type { Option, Regions } from "@chat-orders/common/schemas/regions"
import type { Language } from "@chat-orders/common/words/language"

/** Intl lists these zones by names that their cities have since dropped. */
const RENAMED: Record<string, string> = {
  "Asia/Calcutta": "Asia/Kolkata",
  "Asia/Katmandu": "Asia/Kathmandu",
  "Asia/Rangoon": "Asia/Yangon",
  "Asia/Saigon": "Asia/Ho_Chi_Minh",
  "Europe/Kiev": "Europe/Kyiv",
}

/** Named and sorted here, since a phone's JavaScript engine has no such lists. */
export function regionChoices(language: Language): Regions {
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
      (RENAMED[zone] ?? zone).replaceAll("_", " "),
    ),
  }
}
