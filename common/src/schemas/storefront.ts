import { z } from "zod"
import { limits } from "../rules/limits"
import { idField, momentField, nameField } from "./fields"
import { wantedLineSchema, wantedLinesField } from "./order-request"

export const newStorefrontKeySchema = z.object({ label: nameField.optional() })

export const storefrontKeySchema = z.object({
  id: idField,
  label: z.string().nullable(),
  /** The key's last characters, to tell keys apart. */
  hint: z.string(),
  created_at: momentField,
})
export type StorefrontKey = z.infer<typeof storefrontKeySchema>

export const issuedKeySchema = storefrontKeySchema.extend({ key: z.string() })
export type IssuedKey = z.infer<typeof issuedKeySchema>

export const referenceParams = z.object({ reference: nameField })

export const reservationRequestSchema = referenceParams.extend({
  lines: wantedLinesField,
  ttl_seconds: z
    .int()
    .min(1)
    .max(limits.reservationSeconds)
    .default(30 * 60),
})
export type ReservationRequest = z.output<typeof reservationRequestSchema>

export const reservationSchema = referenceParams.extend({
  state: z.enum(["held", "committed", "released", "lapsed"]),
  lines: z.array(wantedLineSchema),
  expires_at: momentField,
})
export type Reservation = z.infer<typeof reservationSchema>
