import { z } from "zod"
import { saying } from "./fields"
import { paymentSchema } from "./payment"

/** YYYY-MM-DD on the shop's clock. A Buddhist-era year would find nothing. */
const dayField = z.iso.date().regex(/^2[01]/)

export const dayQuery = z.object({ day: dayField.optional() })

/** Both days are included. Without one, that end is open. */
export const periodQuery = z
  .object({ from: dayField.optional(), to: dayField.optional() })
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    saying(
      { en: "The last day is before the first", th: "วันสุดท้ายอยู่ก่อนวันแรก" },
      ["to"],
    ),
  )
export type Period = z.output<typeof periodQuery>

const debtsSchema = z.object({ owed_minor: z.int(), owed_back_minor: z.int() })

export const dayFiguresSchema = z.object({
  day: dayField,
  /** Placed that day and not cancelled. */
  order_count: z.int(),
  total_minor: z.int(),
  /** Recorded that day, less what was undone that day. The largest first. */
  received: z.array(
    paymentSchema.pick({
      method_kind: true,
      method_label: true,
      amount_minor: true,
    }),
  ),
  given_back_minor: z.int(),
  /** The balances, as they are now, of the orders placed that day. */
  debts: debtsSchema,
  /** And of all orders. */
  all_debts: debtsSchema,
})
export type DayFigures = z.infer<typeof dayFiguresSchema>
