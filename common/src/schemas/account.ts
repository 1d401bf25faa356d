import isByteLength from "validator/lib/isByteLength"
import { z } from "zod"
import { limits } from "../rules/limits"
import {
  emailField,
  emailKeyField,
  idField,
  momentField,
  nameField,
  saying,
  UNSTORABLE,
} from "./fields"
import { shopSchema } from "./shop"

const newPasswordField = z
  .string()
  .min(limits.passwordMinLength)
  .refine(
    (text) =>
      !UNSTORABLE.test(text) &&
      isByteLength(text, { max: limits.passwordBytes }),
    saying({
      en: "Too long: use at most 72 Latin or 24 Thai letters",
      th: "ยาวเกินไป ใช้ได้ไม่เกิน 72 ตัวอักษรอังกฤษ หรือ 24 ตัวอักษรไทย",
    }),
  )

const typedPasswordField = z.string().min(1).max(1000)

export const signInSchema = z.object({
  email: emailKeyField.min(1),
  password: typedPasswordField,
})
export type SignInInput = z.output<typeof signInSchema>

export const memberSchema = z.object({
  id: idField,
  shop_id: idField,
  role: z.enum(["owner", "staff"]),
  name: z.string(),
  email: z.string(),
  created_at: momentField,
})
export type Member = z.infer<typeof memberSchema>

/** Who is signed in, where, and what this server is set up to do. */
export const profileSchema = z.object({
  member: memberSchema,
  shop: shopSchema,
  server: z.object({
    sends_email: z.boolean(),
    takes_online_payment: z.boolean(),
    /** False where invoice links open only on the server's own computer. */
    has_public_url: z.boolean(),
  }),
})
export type Profile = z.infer<typeof profileSchema>

export const sessionSchema = profileSchema.extend({ token: z.string() })
export type Session = z.infer<typeof sessionSchema>

export const passwordChangeSchema = z.object({
  current_password: typedPasswordField,
  new_password: newPasswordField,
})
export type PasswordChange = z.output<typeof passwordChangeSchema>

export const newMemberSchema = z.object({
  name: nameField.optional(),
  email: emailField,
  password: newPasswordField,
})
export type NewMember = z.output<typeof newMemberSchema>

export const memberPasswordSchema = newMemberSchema.pick({ password: true })

/** The web app's address, and its QR as a data URI. */
export const appLinkSchema = z.object({ url: z.string(), qr: z.string() })
export type AppLink = z.infer<typeof appLinkSchema>
