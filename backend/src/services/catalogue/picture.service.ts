import type { Picture } from "@chat-orders/common/schemas/shop"
import { db } from "../../lib/database/connection"
import { cleanImage, type ImageUpload } from "../../lib/images"
import { found } from "../../lib/refusal"

const LONGEST_SIDE = 512

/** Product pictures and logos. They are public; slips are not kept here. */
export async function storePicture(
  shop_id: string,
  upload: ImageUpload,
): Promise<Picture> {
  const image = await cleanImage(upload, {
    field: "file",
    longestSide: LONGEST_SIDE,
  })
  const { id } = await db.picture.create({
    data: { shop_id, ...image },
    select: { id: true },
  })
  return { url: `/images/${id}` }
}

export async function readPicture(
  id: string,
): Promise<{ content_type: string; bytes: Uint8Array }> {
  return found(await db.picture.findUnique({ where: { id } }))
}
