import { after, before } from "../../text/spans"
import { BILL_PHRASES, IDIOMS } from "../../words/phrases"
import type { Bill } from "../act"

/** A larger amount after a bare "+" is more goods, and no fee. */
const LARGEST_ADDED_FEE = 100
/** A number so many times smaller than another is a count beside a sum. */
const COUNT_RATIO = 40

/** The sums in one of the shop's turns. Its span is that of the total, if it has one. */
export function readBill(text: string, offset: number): Bill {
  const amounts: number[] = []
  const fees: number[] = []
  let total: number | undefined
  let span = { start: 0, end: text.length }
  for (const { 0: written, index } of text.matchAll(BILL_PHRASES.amount)) {
    const amount = Number(written.replaceAll(",", ""))
    const end = index + written.length
    const lead = before(text, index)
    const label = BILL_PHRASES.totalBefore.exec(lead)?.[0]
    const isAdded = amount < LARGEST_ADDED_FEE && lead.trimEnd().endsWith("+")
    if (!label && IDIOMS.laughter.test(written)) continue
    if (!amounts.length) span = { start: index, end }
    amounts.push(amount)
    if (label ?? BILL_PHRASES.totalAfter.test(after(text, end))) {
      total = amount
      span = { start: index - (label?.length ?? 0), end }
    } else if (isAdded || BILL_PHRASES.feeBefore.test(lead)) fees.push(amount)
  }
  const sums = amounts.filter(
    (amount) =>
      !fees.includes(amount) && amount * COUNT_RATIO > Math.max(...amounts),
  )
  const isLone = sums.length === 1 && !BILL_PHRASES.unitPrice.test(text)
  return {
    start: offset + span.start,
    end: offset + span.end,
    total,
    fees,
    amounts,
    isSum: total !== undefined || isLone,
    mayHoldFee: BILL_PHRASES.includesFee.test(text),
  }
}
