import sharp from "sharp"

/** A 720 × 1000 PNG. Two are the same picture only for the same colour. */
export function slipPicture(background) {
  const create = { width: 720, height: 1000, channels: 3, background } as const
  return sharp({ create }).png().toBuffer()
}
