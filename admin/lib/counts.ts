import { stripInvisible, toAsciiDigits } from "@chat-orders/common/rules/text"
import { fail } from "@chat-orders/common/schemas/fields"
import { z } from "zod"

const WHOLE_NUMBER = /^(\d{1,15}|[1-9]\d{0,2}(,\d{3}){1,4})$/

/** A count as people type it ("12", "1,200", "๑๒"), then held to `rule`. */
export function typedCountField(
  rule: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return z
    .string()
    .overwrite((typed) => toAsciiDigits(stripInvisible(typed)).trim())
    .min(1)
    .transform((text, context) =>
      WHOLE_NUMBER.test(text)
        ? Number(text.replaceAll(",", ""))
        : fail(context, {
            en: "Enter a whole number, such as 12",
            th: "กรอกจำนวนเต็ม เช่น 12",
          }),
    )
    .pipe(rule)
}

/** "1,200", the same in Thai and English. */
export function displayCount(count: number): string {
  return count.toLocaleString("en")
}

/** "+3" or "−3". */
export function displayDifference(delta: number): string {
  return (delta < 0 ? "−" : "+") + displayCount(Math.abs(delta))
}
