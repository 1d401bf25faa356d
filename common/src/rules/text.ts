const THAI_ZERO = "๐".charCodeAt(0)

export function toAsciiDigits(text: string): string {
  return text.replace(/[๐-๙]/g, (digit) =>
    String(digit.charCodeAt(0) - THAI_ZERO),
  )
}

/** Drops the zero-width and direction marks that ride along with a paste. */
export function stripInvisible(text: string): string {
  return text.replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, "")
}
