import { emailField } from "@chat-orders/common/schemas/fields"
import { anyOf, before, type Span } from "../text/spans"
import { EMAIL_LABELS } from "./words"

/** Its span includes its label. */
export type Email = Span & { address: string }

const EMAIL =
  /(?<![\w.+-])[a-z\d][\w.+-]{0,63} ?@ ?(?:[a-z\d-]{1,63}\.){1,5}[a-z]{2,24}/gi
const LABEL = new RegExp(
  `${anyOf(EMAIL_LABELS)}(?: address| is)*[ .:=-]{0,4}$`,
  "i",
)

export function findEmails(text: string): Email[] {
  return [...text.matchAll(EMAIL)].flatMap(({ 0: written, index }) => {
    const { data: address } = emailField.safeParse(written.replaceAll(" ", ""))
    if (!address) return []
    const label = LABEL.exec(before(text, index))?.[0] ?? ""
    return { start: index - label.length, end: index + written.length, address }
  })
}
