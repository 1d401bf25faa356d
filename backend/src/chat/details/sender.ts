import type { GoodsHint } from "./goods-talk"
import { PHONE, QUANTITY, STREET_SIGN } from "./patterns"
import { anyOf, type Span, spansOf, textOf } from "../text/spans"
import { BUYER_LABELS, RECIPIENT_LABELS, SENDER_LABELS } from "./words"

const MOST_PARTS = 10
const OWNED = "(?:ชื่อ|เบอร์|ที่อยู่)?"
// A label in brackets describes what comes before it, and opens nothing.
const SENDER = `${OWNED}${anyOf(SENDER_LABELS)}(?!\\))`
const BUYER = `(?<![ก-๛]|[a-z] )${OWNED}(?:${anyOf(BUYER_LABELS)}|จาก )(?!\\))`
const SENDERS = new RegExp(SENDER, "gi")
const SENDERS_AND_BUYERS = new RegExp(`${SENDER}|${BUYER}`, "gi")
const RECIPIENTS = new RegExp(
  `${OWNED}${anyOf(RECIPIENT_LABELS)}(?!\\))|^(?:ถึง|to\\b)|\\bto:| ถึง[ :]`,
  "gim",
)
const HAS_QUANTITY = new RegExp(QUANTITY, "i")

function partFrom(text: string, label: Span, recipients: Span[]): Span {
  const { start, end } = label
  const recipient = recipients.find((each) => each.start >= end)
  if (recipient) return { start, end: recipient.start }
  // With no label to end it, it takes its paragraph, or its line if it leads.
  const isLast = recipients.length > 0 || /\d{3}/.test(text.slice(0, start))
  const stop = text.indexOf(isLast ? "\n\n" : "\n", end + " :\n".length)
  return { start, end: stop < 0 ? text.length : stop }
}

function isGoodsLine(line: string, mentionsGoods: GoodsHint): boolean {
  if (STREET_SIGN.test(line)) return false
  return HAS_QUANTITY.test(line) || (!/\d{3}/.test(line) && mentionsGoods(line))
}

/** The lines about a sender or an old address, which the parcel is not for. */
export function findSenderLines(
  text: string,
  mentionsGoods: GoodsHint,
): Span[] {
  const recipients = spansOf(text, RECIPIENTS)
  return spansOf(
    text,
    recipients.length || spansOf(text, PHONE).length > 1
      ? SENDERS_AND_BUYERS
      : SENDERS,
  )
    .slice(0, MOST_PARTS)
    .map((label) => partFrom(text, label, recipients))
    .flatMap((part) =>
      spansOf(textOf(text, part), /.+/g)
        .slice(0, MOST_PARTS)
        .map(({ start, end }) => ({
          start: part.start + start,
          end: part.start + end,
        })),
    )
    .filter((line) => !isGoodsLine(textOf(text, line), mentionsGoods))
}
