import type { z } from "zod"
import type { AmountProblem } from "../rules/money"
import type { Language, Wording } from "./language"

export const amountProblemWords: Record<AmountProblem, Wording> = {
  unreadable: {
    en: "Enter an amount such as 1,290.50",
    th: "กรอกจำนวนเงิน เช่น 1,290.50",
  },
  ambiguous: {
    en: "The dot could mean decimals or thousands. Write it like 1290 or 1.29",
    th: "ไม่แน่ใจว่าจุดคือทศนิยมหรือหลักพัน โปรดเขียนเป็น 1290 หรือ 1.29",
  },
  too_fine: {
    en: "This amount has too many decimal places",
    th: "จำนวนเงินมีทศนิยมมากเกินไป",
  },
  too_big: { en: "This amount is too large", th: "จำนวนเงินสูงเกินไป" },
}

export const requiredWords: Wording = { en: "Required", th: "จำเป็นต้องกรอก" }
const INVALID: Wording = { en: "This is not valid", th: "ข้อมูลไม่ถูกต้อง" }

function atLeast(min: number | bigint, origin: string): Wording {
  if (origin === "array") {
    return { en: `Add at least ${min}`, th: `ต้องมีอย่างน้อย ${min} รายการ` }
  }
  if (origin !== "string") {
    return { en: `Must be ${min} or more`, th: `ต้องไม่น้อยกว่า ${min}` }
  }
  return min === 1
    ? requiredWords
    : { en: `Use at least ${min} characters`, th: `ต้องมีอย่างน้อย ${min} ตัวอักษร` }
}

function atMost(max: number | bigint, origin: string): Wording {
  return origin === "string"
    ? { en: `Use at most ${max} characters`, th: `ต้องไม่เกิน ${max} ตัวอักษร` }
    : { en: `Must be at most ${max}`, th: `ต้องไม่เกิน ${max}` }
}

function wordingOf(issue: z.core.$ZodRawIssue): Wording {
  if (issue.code === "custom") {
    return (issue.params?.wording as Wording | undefined) ?? INVALID
  }
  if (issue.input === undefined || issue.input === null) return requiredWords
  switch (issue.code) {
    case "too_small":
      return atLeast(issue.minimum, issue.origin)
    case "too_big":
      return atMost(issue.maximum, issue.origin)
    case "invalid_value":
      return {
        en: `Choose one of: ${issue.values.join(", ")}`,
        th: `เลือกจาก: ${issue.values.join(", ")}`,
      }
    case "invalid_type":
      return { ...INVALID, en: `Expected ${issue.expected}` }
    default:
      return INVALID
  }
}

/** Parse options that word a schema's problems, for forms and the API alike. */
export function problemsIn(language: Language): { error: z.core.$ZodErrorMap } {
  return { error: (issue) => wordingOf(issue)[language] }
}
