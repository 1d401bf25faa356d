import { firstToken, type Part } from "./parts"
import { Gap } from "./scan"

/** What the customer does with some goods. */
export type Mood = "plain" | "want" | "ask" | "refuse" | "aside"

export const moods: Partial<Record<string, Mood>> = {
  want: "want",
  more: "want",
  rather: "want",
  prefer: "want",
  ask: "ask",
  remark: "ask",
  cancel: "refuse",
  not: "refuse",
  change: "refuse",
  aside: "aside",
}
const clauseOpeners = new Set([...Object.keys(moods), "and", "or", "to", "end"])

export function splitClauses(parts: Part[]): Part[][] {
  const clauses: Part[][] = []
  for (const part of parts) {
    const { gap, role = "" } = firstToken(part)
    const clause = clauses.at(-1)
    if (clause && gap < Gap.comma && !clauseOpeners.has(role)) clause.push(part)
    else clauses.push([part])
  }
  return clauses
}
