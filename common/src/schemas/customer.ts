import { z } from "zod"
import { limits } from "../rules/limits"
import type { Country } from "../rules/phone"
import { toAsciiDigits } from "../rules/text"
import { wasShape } from "./edits"
import { pageQuery } from "./envelope"
import {
  blankable,
  countryField,
  emailField,
  emailKeyField,
  idField,
  momentField,
  nameField,
  phoneField,
  requiredText,
  saying,
  schemaPer,
  searchField,
  textField,
} from "./fields"

export const contactInputSchema = schemaPer((country: Country) =>
  z.object({
    name: nameField,
    phone: phoneField(country),
    email: blankable(emailField),
  }),
)

export const contactPatchSchema = schemaPer((country: Country) =>
  contactInputSchema(country).partial().extend(wasShape),
)
export type ContactPatch = z.output<ReturnType<typeof contactPatchSchema>>

export const addressInputSchema = schemaPer((country: Country) => {
  const optionalName = blankable(textField(limits.nameLength)).default(null)
  return z
    .object({
      line1: requiredText(limits.addressLineLength),
      subdistrict: optionalName,
      district: optionalName,
      province: nameField,
      postcode: requiredText(20).overwrite(toAsciiDigits),
      country: countryField.default(country),
      recipient_name: optionalName,
      recipient_phone: blankable(phoneField(country)).default(null),
    })
    .refine(
      (address) => address.country !== "TH" || /^\d{5}$/.test(address.postcode),
      saying(
        { en: "A Thai postcode has 5 digits", th: "รหัสไปรษณีย์ต้องมี 5 หลัก" },
        ["postcode"],
      ),
    )
})

export const addressSchema = z.object({
  line1: z.string(),
  subdistrict: z.string().nullable(),
  district: z.string().nullable(),
  province: z.string(),
  postcode: z.string(),
  country: z.string(),
  recipient_name: z.string().nullable(),
  recipient_phone: z.string().nullable(),
})
export type Address = z.infer<typeof addressSchema>

/** Checked as a whole, once it is laid over the saved address. */
export const addressPatchSchema = addressSchema.partial().extend(wasShape)
export type AddressPatch = z.output<typeof addressPatchSchema>

export const addressParams = z.object({ id: idField, address_id: idField })

export const orderSources = ["facebook", "line", "instagram", "other"] as const
export type OrderSource = (typeof orderSources)[number]

/** What was picked on an earlier order, to preselect on the next. */
export const choicesSchema = z.object({
  source: z.enum(orderSources),
  delivery_method_id: idField,
  payment_method_id: idField,
})
export type Choices = z.infer<typeof choicesSchema>

export const contactSchema = z.object({
  id: idField,
  name: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
})

export const customerSchema = contactSchema.extend({
  shop_id: idField,
  /** Their own come before those of a gift's recipient, and then the last used first. */
  addresses: z.array(addressSchema.extend({ id: idField })),
  /** Null for a customer with no orders, who can be deleted. */
  last_choices: choicesSchema.nullable(),
  created_at: momentField,
  updated_at: momentField,
})
export type Customer = z.infer<typeof customerSchema>

export const customerQuery = pageQuery.extend({
  phone: searchField,
  email: emailKeyField.optional(),
  /** Any part of a name, phone or email. */
  q: searchField,
})
export type CustomerQuery = z.output<typeof customerQuery>
