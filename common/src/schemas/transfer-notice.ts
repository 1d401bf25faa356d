import { z } from "zod"
import type { Currency } from "../rules/money"
import {
  noteField,
  requiredText,
  saying,
  schemaPer,
  typedAmountField,
} from "./fields"

/** Slips are scaled down to this, at which their small QR still reads. */
export const SLIP_LONGEST_SIDE = 2000

/** The form fields beside the multipart `slip`, for customers and staff. */
export const transferFormSchema = schemaPer((currency: Currency) =>
  z.object({
    amount: typedAmountField(currency).refine(
      (minor) => minor > 0,
      saying({
        en: "The amount must be more than 0",
        th: "จำนวนเงินต้องมากกว่า 0",
      }),
    ),
    /** YYYY-MM-DDTHH:mm on the shop's clock. */
    paid_at: requiredText(40),
    note: noteField,
  }),
)
export type TransferForm = z.output<ReturnType<typeof transferFormSchema>>
