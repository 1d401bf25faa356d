import { anyId } from "promptparse/generate"
import { plainAmount } from "@chat-orders/common/rules/money"

/** `id` is as `normalisePromptPayId` gives it. With no amount, the payer types one. */
export function promptPayPayload(id: string, satang?: number): string {
  const type =
    id.length === 10 ? "MSISDN" : id.length === 13 ? "NATID" : "EWALLETID"
  const amount = satang && Number(plainAmount(satang, "THB"))
  return anyId({ type, target: id, amount })
}
