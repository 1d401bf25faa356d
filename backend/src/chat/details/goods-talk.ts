import type { Clause } from "./clauses"
import { STREET_OPENER, STREET_START } from "./patterns"
import { isSmallTalk } from "./small-talk"

/** Whether a fragment names something that the shop sells. */
export type GoodsHint = (fragment: string) => boolean

const PLAIN_NUMBER = new RegExp(
  `^\\d[\\d,]{0,8} +(?=\\p{L})(?!${STREET_OPENER})`,
  "iu",
)

/** A count, and only then a full name and a house number. */
const NAME_AND_HOUSE = /^\d\d? [ก-๛]+ [ก-๛]+ \d+(?:\/\d| ?(?:ม\.|หมู่))/

/** The length of an opening such as "กันแดด 1 " or "CF A01 ", or else 0. */
function leadLength(text: string, mentionsGoods: GoodsHint): number {
  const at = text.search(STREET_START)
  const number = at > 0 && PLAIN_NUMBER.exec(text.slice(at))
  if (!number) return 0
  const head = text.slice(0, at)
  const lastWord = head.trimEnd().split(" ").at(-1) ?? ""
  const isCode = /(?:^| )[a-z]{1,4}-?$/i.test(head)
  return isCode ||
    NAME_AND_HOUSE.test(text.slice(at)) ||
    isSmallTalk(lastWord) ||
    mentionsGoods(head)
    ? at + number[0].length
    : 0
}

/** Drops goods and amounts that share a line with the name or address. */
export function withoutLeadingGoods(
  clause: Clause,
  mentionsGoods: GoodsHint,
): Clause {
  const length = clause.label ? 0 : leadLength(clause.text, mentionsGoods)
  if (!length) return clause
  const start = clause.start + length
  const text = clause.text.slice(length)
  return withoutLeadingGoods(
    { ...clause, start, from: start, text },
    mentionsGoods,
  )
}
