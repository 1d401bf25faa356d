import { slipVerify, trueMoneySlipVerify } from "promptparse/validate"
import { SLIP_LONGEST_SIDE } from "@chat-orders/common/schemas/transfer-notice"
import { type ImageUpload, scanImage, type StoredImage } from "../../lib/images"

export type Slip = StoredImage & {
  upload_hash: string
  /** Names one transfer. It shows a slip's reuse, never that money arrived. */
  bank_reference: string | null
}

/** "014:00111222233344ABCD12" from the text of a slip's QR, or else null. */
export function bankReferenceIn(payload: string): string | null {
  // promptparse never returns from a field whose length has a minus sign.
  if (!/^\w+$/.test(payload)) return null
  const bank = slipVerify(payload)
  if (bank) return `${bank.sendingBank}:${bank.transRef}`
  const wallet = trueMoneySlipVerify(payload)?.transactionId
  return wallet ? `truemoney:${wallet}` : null
}

export async function readSlip(upload: ImageUpload): Promise<Slip> {
  const { codes, ...slip } = await scanImage(upload, {
    field: "slip",
    longestSide: SLIP_LONGEST_SIDE,
  })
  const bank_reference = codes.map(bankReferenceIn).find(Boolean) ?? null
  return { ...slip, bank_reference }
}
