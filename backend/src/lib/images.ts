import { limits } from "@chat-orders/common/rules/limits"
import { badField } from "./refusal"

export type StoredImage = { content_type: string; bytes: Buffer<ArrayBuffer> }

type Cleaning = {
  /** The form field that a refusal names. */
  field: string
  longestSide: number
}

type Sharp = typeof import("sharp").default

let loading: Promise<Sharp> | undefined

async function loadSharp(): Promise<Sharp> {
  const { default: sharp } = await import("sharp")
  sharp.cache(false)
  // Judged by content: no other decoder ever sees an upload.
  sharp.block({ operation: ["VipsForeignLoad"] })
  sharp.unblock({
    operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer"],
  })
  return sharp
}

async function convert(
  upload: Buffer,
  { field, longestSide }: Cleaning,
): Promise<StoredImage> {
  const sharp = await (loading ??= loadSharp())
  const unreadable = (): never => {
    throw badField(field, {
      en: "Choose a JPEG or PNG picture",
      th: "เลือกรูปภาพชนิด JPEG หรือ PNG",
    })
  }
  if (upload.length === 0) unreadable()
  const image = sharp(upload, { limitInputPixels: false, failOn: "error" })
  const { width, height, format } = await image.metadata().catch(unreadable)
  if (width * height > limits.imagePixels) {
    const millions = limits.imagePixels / 1e6
    throw badField(field, {
      en: `This picture has over ${millions} million pixels. Send a smaller one`,
      th: `รูปมีขนาดเกิน ${millions} ล้านพิกเซล โปรดส่งรูปที่เล็กลง`,
    })
  }
  const bytes = await image
    .autoOrient()
    .resize(longestSide, longestSide, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .toBuffer()
    .catch(unreadable)
  return { content_type: `image/${format}`, bytes: Buffer.from(bytes) }
}

let previous: Promise<unknown> = Promise.resolve()

/**
 * An uploaded JPEG or PNG, upright, scaled down and without its metadata.
 * Uploads take turns, since a decoded picture can be 200 MB.
 */
export function cleanImage(
  upload: Buffer,
  cleaning: Cleaning,
): Promise<StoredImage> {
  const image = previous.then(() => convert(upload, cleaning))
  previous = image.then(
    () => {},
    () => {},
  )
  return image
}
