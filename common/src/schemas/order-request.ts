import { z } from "zod"
import { limits } from "../rules/limits"
import { orderStatuses } from "../rules/order-status"
import type { Country } from "../rules/phone"
import { mergeLines } from "../rules/stock"
import {
  addressInputSchema,
  choicesSchema,
  contactInputSchema,
} from "./customer"
import { pageQuery } from "./envelope"
import {
  blankable,
  idField,
  minorField,
  noteField,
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

export const orderRequestSchema = schemaPer((country: Country) =>
  choicesSchema.extend({
    customer: contactInputSchema(country),
    address: addressInputSchema(country),
    lines: wantedLinesField,
    discount_minor: minorField.default(0),
    note: noteField.default(null),
    /** The total that Review showed. Any other total is refused. */
    expected_total_minor: minorField.optional(),
  }),
)
export type OrderRequest = z.output<ReturnType<typeof orderRequestSchema>>
export type OrderRequestBody = z.input<ReturnType<typeof orderRequestSchema>>

const revisionField = z.int().min(1)

export const orderEditSchema = schemaPer((country: Country) =>
  orderRequestSchema(country).extend({ revision: revisionField }),
)
export type OrderEdit = z.output<ReturnType<typeof orderEditSchema>>

export const moveRequestSchema = z.object({
  revision: revisionField.optional(),
})
export const rejectRequestSchema = moveRequestSchema.extend({
  reason: noteField,
})
export const shipRequestSchema = moveRequestSchema.extend({
  tracking_no: blankable(textField(100)),
})

export const orderQuery = pageQuery.extend({
  status: blankable(z.enum(orderStatuses)),
  /** A number ("12", "#12"), or any part of the customer's name or phone. */
  q: searchField,
  customer_id: idField.optional(),
})
export type OrderQuery = z.output<typeof orderQuery>
