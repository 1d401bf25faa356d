import type { Request } from "express"
import { z } from "zod"
import { limits } from "@chat-orders/common/rules/limits"
import { idParams } from "@chat-orders/common/schemas/envelope"
import { orderSchema } from "@chat-orders/common/schemas/order"
import type { Language } from "@chat-orders/common/words/language"
import { readSlipImage } from "../services/payments/slip.service"
import {
  enterTransfer,
  type PostedTransfer,
} from "../services/payments/transfer-notice.service"
import { action } from "./action"

/** Only text here. The service reads it by the shop's currency and clock. */
export const transferContract = {
  form: { field: "slip", maxBytes: limits.slipBytes },
  body: z.object({
    amount: z.string().describe("As typed, in major units"),
    paid_at: z.string().describe("YYYY-MM-DDTHH:mm on the shop's clock"),
    note: z.string().optional(),
  }),
}

export function postedTransfer(
  { body, file }: Request,
  language: Language,
): PostedTransfer {
  return { fields: body, slip: file?.path, language }
}

export const enter = action(
  { ...transferContract, params: idParams, returns: orderSchema, status: 201 },
  ({ caller, params, req, language }) =>
    enterTransfer(caller, params.id, postedTransfer(req, language)),
)

export const slip = action(
  { params: idParams, sends: "image/*" },
  async ({ shopId, params, res }) => {
    const { content_type, bytes } = await readSlipImage(shopId, params.id)
    res.type(content_type).send(bytes)
  },
)
