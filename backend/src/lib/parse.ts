import type { z } from "zod"
import type { Language } from "@chat-orders/common/words/language"
import { problemsIn } from "@chat-orders/common/words/problems"
import { Refusal } from "./refusal"

const MOST_PROBLEMS = 20

/** The parsed input, or a 400 that names each field at fault. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  language: Language,
): Output {
  const result = schema.safeParse(input, problemsIn(language))
  if (result.success) return result.data
  const problems = result.error.issues
    .slice(0, MOST_PROBLEMS)
    .map((issue) => [issue.path.join(".") || "body", issue.message] as const)
  const first = problems[0]?.join(": ")
  throw new Refusal(
    400,
    "invalid",
    { en: `Please check ${first}`, th: `โปรดตรวจสอบ ${first}` },
    // Reversed, so that a field's first problem is the one that stays.
    { fields: Object.fromEntries(problems.toReversed()) },
  )
}
