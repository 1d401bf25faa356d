import type { z } from "zod"
import { newMemberSchema } from "@chat-orders/common/schemas/account"
import type { Option } from "@chat-orders/common/schemas/regions"
import { shopInputSchema } from "@chat-orders/common/schemas/shop"
import { type Language, languages } from "@chat-orders/common/words/language"
import { regionChoices } from "../../lib/regions"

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

export function languageName(language: Language): string {
  return (
    new Intl.DisplayNames(language, { type: "language" }).of(language) ??
    language
  )
}

/** The fields that are lists, with their choices named in `language`. */
export function setupChoices(
  language: Language,
): Partial<Record<SetupField, Option[]>> {
  return {
    ...regionChoices(language),
    language: languages.map((value) => ({ value, label: languageName(value) })),
  }
}
