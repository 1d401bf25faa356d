import { SLIP_LONGEST_SIDE } from "@chat-orders/common/schemas/transfer-notice"
import { withTicketFor } from "../../lib/database/bytes"
import { db, type Tx } from "../../lib/database/connection"
import { select, sql } from "../../lib/database/sql"
import { type ImageUpload, scanImage, type StoredImage } from "../../lib/images"
import { found } from "../../lib/refusal"
import { bankReferenceIn } from "./slip-reference"

export type Slip = StoredImage & {
  upload_hash: string
  /** Names one transfer. It shows a slip's reuse, never that money arrived. */
  bank_reference: string | null
}

export async function readSlip(upload: ImageUpload): Promise<Slip> {
  const { codes, ...slip } = await scanImage(upload, {
    field: "slip",
    longestSide: SLIP_LONGEST_SIDE,
  })
  const bank_reference = codes.map(bankReferenceIn).find(Boolean) ?? null
  return { ...slip, bank_reference }
}

export async function storeSlip(
  tx: Tx,
  notice_id: string,
  slip: Slip,
): Promise<void> {
  await withTicketFor(slip.bytes, (bytes) =>
    tx.slip.create({
      data: { ...slip, notice_id, bytes },
      select: { notice_id: true },
    }),
  )
}

export async function readSlipImage(
  shopId: string,
  noticeId: string,
): Promise<StoredImage> {
  const [image] = await select<StoredImage>(
    db,
    sql`SELECT content_type, bytes FROM slips
        JOIN transfer_notices n ON n.id = notice_id JOIN orders o ON o.id = n.order_id
        WHERE notice_id = ${noticeId} AND o.shop_id = ${shopId}`,
  )
  return found(image)
}
