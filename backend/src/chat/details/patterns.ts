import { anyOf } from "./text"
import {
  PARTICLES,
  SOFTENERS,
  STREET_CLOSERS,
  STREET_OPENERS,
  STREET_WORDS,
} from "./words"

/** A polite ending. The same letters inside a word, as in ค่าย, are none. */
export const PARTICLE = `(?<![เ-ไ]|การ|ร้าน|แม่|ลูก)${anyOf(SOFTENERS)}{0,3}${anyOf(PARTICLES)}[าๆบ]{0,6}(?![ก-๛])`

export const STREET_OPENER = `(?:${anyOf(STREET_WORDS)}|(?<![ก-๛])(?:${anyOf(STREET_OPENERS)}|[มถซ](?=[ \\d])))`
export const STREET_CLOSER = anyOf(STREET_CLOSERS)

/** Shows that text is about a street address, where a number alone does not. */
export const STREET_SIGN = new RegExp(
  `\\d/\\d|${STREET_OPENER}|${STREET_CLOSER}`,
  "i",
)
