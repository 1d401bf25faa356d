import { z } from "zod"
import { limits } from "../rules/limits"
import { currencies } from "../rules/money"
import { languages } from "../words/language"
import { wasShape } from "./edits"
import {
  blankable,
  countryField,
  emailField,
  idField,
  momentField,
  nameField,
  pictureUrlField,
  requiredText,
  saying,
  textField,
} from "./fields"

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }))
  } catch {
    return false
  }
}

export const shopInputSchema = z.object({
  name: nameField,
  logo_url: pictureUrlField,
  contact_email: emailField,
  contact_phone: blankable(textField(40)),
  currency: z.enum(currencies),
  country: countryField,
  time_zone: requiredText(64).refine(
    isTimeZone,
    saying({
      en: "Use a time zone such as Asia/Bangkok",
      th: "ใช้ชื่อเขตเวลา เช่น Asia/Bangkok",
    }),
  ),
  language: z.enum(languages),
  /** How long a new order may stay unpaid. Null is for ever. */
  unpaid_limit_minutes: z.int().min(1).max(limits.unpaidLimitMinutes).nullish(),
})
export type ShopInput = z.output<typeof shopInputSchema>

export const shopPatchSchema = shopInputSchema.partial().extend(wasShape)
export type ShopPatch = z.output<typeof shopPatchSchema>

export const shopSchema = shopInputSchema.extend({
  id: idField,
  logo_url: z.string().nullable(),
  contact_phone: z.string().nullable(),
  unpaid_limit_minutes: z.int().nullable(),
  created_at: momentField,
})
export type Shop = z.infer<typeof shopSchema>

/** The answer to an upload: a path to store as `image_url` or `logo_url`. */
export const pictureSchema = z.object({ url: z.string() })
export type Picture = z.infer<typeof pictureSchema>
