import { z } from "zod"
import { limits } from "../rules/limits"
import { orderStatuses } from "../rules/order-status"
import type { Country } from "../rules/phone"
import { mergeLines } from "../rules/stock"
import { requiredWords } from "../words/problems"
import {
  addressInputSchema,
  choicesSchema,
  contactInputSchema,
} from "./customer"
import { pageQuery } from "./envelope"
import {
  blankable,
  idField,
  idsField,
  minorField,
  noteField,
  saying,
  schemaPer,
  searchField,
  textField,
} from "./fields"

export const wantedLineSchema = z.object({
  product_id: idField,
  qty: z.int().min(1).max(limits.lineQty),
})

const wantedLines = z.array(wantedLineSchema).min(1).max(limits.orderLines)

/** Checked again once merged, so that two lines cannot pass the limit. */
export const wantedLinesField = wantedLines
  .transform(mergeLines)
  .pipe(wantedLines)

const orderContactSchema = schemaPer((country: Country) =>
  contactInputSchema(country)
    .partial({ phone: true })
    .extend({
      /** Says that it is still this customer, whatever the phone now is. */
      id: idField.nullish(),
      /** These are for this order alone, and leave a known customer's record as it is. */
      order_only: z
        .array(z.enum(["name", "email"]))
        .max(2)
        .optional(),
    }),
)
export type OrderContact = z.output<ReturnType<typeof orderContactSchema>>

const orderFields = schemaPer((country: Country) =>
  choicesSchema.extend({
    customer: orderContactSchema(country),
    /** Needed, but for a pickup or with `details_later`. */
    address: addressInputSchema(country).nullish(),
    lines: wantedLinesField,
    discount_minor: minorField.default(0),
    note: noteField.default(null),
    /** Makes the discount the delivery fee. */
    free_delivery: z.boolean().optional(),
    /** The invoice asks the customer for the phone and address. */
    details_later: z.boolean().optional(),
    /** The total that Review showed. Any other total is refused. */
    expected_total_minor: minorField.optional(),
  }),
)

function hasPhone(order: z.output<ReturnType<typeof orderFields>>): boolean {
  return Boolean(order.details_later || order.customer.phone)
}
const phoneRequired = saying(requiredWords, ["customer", "phone"])

export const orderRequestSchema = schemaPer((country: Country) =>
  orderFields(country).refine(hasPhone, phoneRequired),
)
export type OrderRequest = z.output<ReturnType<typeof orderRequestSchema>>
export type OrderRequestBody = z.input<ReturnType<typeof orderRequestSchema>>

const revisionField = z.int().min(1)

/** The order goes to another customer's record, but whoever paid is that person. */
const samePersonField = z.boolean().optional()

export const orderEditSchema = schemaPer((country: Country) =>
  orderFields(country)
    .extend({ revision: revisionField, same_person: samePersonField })
    .refine(hasPhone, phoneRequired),
)
export type OrderEdit = z.output<ReturnType<typeof orderEditSchema>>

export const moveRequestSchema = z.object({
  revision: revisionField.optional(),
})
export type MoveRequest = z.output<typeof moveRequestSchema>

export const trackingField = blankable(textField(100))

export const correctionSchema = schemaPer((country: Country) =>
  moveRequestSchema.extend({
    customer: orderContactSchema(country).partial().optional(),
    address: addressInputSchema(country).optional(),
    note: noteField,
    tracking_no: trackingField,
    same_person: samePersonField,
  }),
)
export type Correction = z.output<ReturnType<typeof correctionSchema>>

export const confirmRequestSchema = moveRequestSchema.extend({
  /** Needed where several notices wait. */
  notice_id: idField.optional(),
})
export type ConfirmRequest = z.output<typeof confirmRequestSchema>

export const partPaymentRequestSchema = confirmRequestSchema.extend({
  /** What arrived, where that is not what the notice says. */
  amount_minor: minorField.min(1).optional(),
})
export type PartPaymentRequest = z.output<typeof partPaymentRequestSchema>

export const rejectRequestSchema = confirmRequestSchema.extend({
  reason: noteField,
})
export type RejectRequest = z.output<typeof rejectRequestSchema>

export const refundRequestSchema = moveRequestSchema.extend({
  amount_minor: minorField.min(1),
  /** It is a gift, so the customer does not come to owe it again. */
  write_off: z.boolean().optional(),
})
export type RefundRequest = z.output<typeof refundRequestSchema>

export const returnRequestSchema = moveRequestSchema.extend({
  lines: wantedLinesField,
  /** The units go back on sale. */
  restock: z.boolean(),
})
export type ReturnRequest = z.output<typeof returnRequestSchema>

export const shipRequestSchema = moveRequestSchema.extend({
  tracking_no: trackingField,
})
export type ShipRequest = z.output<typeof shipRequestSchema>

/** What orders of several statuses can have in common. */
export const orderFlags = [
  "slip_waiting",
  "to_ship",
  "owes_us",
  "we_owe",
  "lacks_details",
] as const
export type OrderFlag = (typeof orderFlags)[number]

export const orderQuery = pageQuery.extend({
  status: blankable(z.enum(orderStatuses)),
  flag: blankable(z.enum(orderFlags)),
  /** A number ("12", "#12"), or part of a name, phone or tracking number. */
  q: searchField,
  customer_id: idField.optional(),
})
export type OrderQuery = z.output<typeof orderQuery>

export const wholeOrdersQuery = z.object({ ids: idsField })
