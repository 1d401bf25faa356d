import type { Clause } from "./clauses"
import { HOUSE, STREET_OPENER, STREET_START } from "./patterns"
import { isSmallTalk } from "./small-talk"
import { anyOf } from "../text/spans"
import { COUNTING_WORDS, NAME_LINKS } from "./words"

/** Whether a fragment names something that the shop sells. */
export type GoodsHint = (fragment: string) => boolean

const PLAIN_NUMBER = new RegExp(
  `^(?:\\d[\\d,]{0,8} +){1,2}(?=\\p{L})(?!${STREET_OPENER})`,
  "iu",
)

/** A count that runs into a name or a house number: "2หลอดมานี", "2 9/1". */
const JOINED_COUNT = new RegExp(
  `^\\d\\d?(?: ?${anyOf(COUNTING_WORDS)}(?=[ก-ฮเ-ไ])| (?=${HOUSE}))`,
)

const FULL_NAME_LAST = new RegExp(` (?!${anyOf(NAME_LINKS)} )[ก-๛]+ [ก-๛]+ *$`)

/** A count, and only then a full name and a house number. */
const NAME_AND_HOUSE = new RegExp(`^\\d\\d? [ก-๛]+ [ก-๛]+ ${HOUSE}`)

/** The length of goods that have no count, where a full name follows them. */
function uncountedLength(head: string, mentionsGoods: GoodsHint): number {
  const at = head.search(FULL_NAME_LAST)
  return at > 0 && mentionsGoods(head.slice(0, at)) ? at + 1 : 0
}

/** The length of an opening such as "กันแดด 1 " or "CF A01 ", or else 0. */
function leadLength(text: string, mentionsGoods: GoodsHint): number {
  const at = text.search(STREET_START)
  if (at <= 0) return 0
  const head = text.slice(0, at)
  const count = JOINED_COUNT.exec(text.slice(at))
  if (count && mentionsGoods(head)) return at + count[0].length
  const number = PLAIN_NUMBER.exec(text.slice(at))
  if (!number) return uncountedLength(head, mentionsGoods)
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
