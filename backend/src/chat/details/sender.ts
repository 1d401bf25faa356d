import { anyOf, type Span, spansOf } from "./text"
import { BUYER_LABELS, RECIPIENT_LABELS, SENDER_LABELS } from "./words"

// A label in brackets describes what comes before it, and opens nothing.
const OWNED = "(?:ชื่อ|เบอร์|ที่อยู่)?"
const SENDER = `${OWNED}${anyOf(SENDER_LABELS)}(?!\\))`
const BUYER = `(?<![ก-๛]|[a-z] )${OWNED}${anyOf(BUYER_LABELS)}(?!\\))`
const SENDERS = new RegExp(SENDER, "gi")
const SENDERS_AND_BUYERS = new RegExp(`${SENDER}|${BUYER}`, "gi")
const RECIPIENTS = new RegExp(
  `${OWNED}${anyOf(RECIPIENT_LABELS)}(?!\\))|^(?:ถึง|to\\b)|\\bto:| ถึง[ :]`,
  "gim",
)

/** The parts about a sender or an old address, which the parcel is not for. */
export function findSenderParts(text: string): Span[] {
  const recipients = spansOf(text, RECIPIENTS)
  const labels = spansOf(text, recipients.length ? SENDERS_AND_BUYERS : SENDERS)
  return labels.slice(0, 10).map(({ start, end }) => {
    const recipient = recipients.find((each) => each.start >= end)
    if (recipient) return { start, end: recipient.start }
    // With no label to end it, it takes its paragraph, or its line if it leads.
    const isLast = recipients.length > 0 || /\d/.test(text.slice(0, start))
    const stop = text.indexOf(isLast ? "\n\n" : "\n", end + 3)
    return { start, end: stop < 0 ? text.length : stop }
  })
}
