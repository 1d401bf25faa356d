import { slipVerify, trueMoneySlipVerify } from "promptparse/validate"

/** "014:00111222233344ABCD12" from the text of a slip's QR, or else null. */
export function bankReferenceIn(payload: string): string | null {
  // promptparse never returns from a field whose length has a minus sign.
  if (!/^\w+$/.test(payload)) return null
  const bank = slipVerify(payload)
  if (bank) return `${bank.sendingBank}:${bank.transRef}`
  const wallet = trueMoneySlipVerify(payload)?.transactionId
  return wallet ? `truemoney:${wallet}` : null
}
