import { anyOf } from "../text/spans"
import {
  COUNTING_WORDS,
  LANDMARK_WORDS,
  NUMBERED_WORDS,
  PARTICLES,
  SOFTENERS,
  STREET_CLOSERS,
  STREET_OPENERS,
  STREET_WORDS,
} from "./words"

// Pattern sources that several steps build on. Thai has no word boundary, so
// a lookaround for Thai letters stands in for \b.

/** A polite ending. The same letters inside a word, as in ค่าย, are none. */
export const PARTICLE = `(?<![เ-ไ])${anyOf(SOFTENERS)}{0,3}${anyOf(PARTICLES)}[าๆบ]{0,6}(?![ก-๛])`

/** A count or a price, as in "2 ตัว", "x2" and "590 บาท", but not "หมู่ 2". */
export const QUANTITY = [
  `(?<![\\d/.]|(?:หมู่|ซอย|ชั้น|ห้อง|[มซ]\\.) ?)\\d[\\d,]{0,8} ?` +
    `${anyOf(COUNTING_WORDS)}(?=[^ก-๛]|$|${PARTICLE}|ส่ง|กับ|และ)`,
  "(?<![a-z])[x×*] ?\\d{1,3}(?![\\d/])",
].join("|")

/** A number that can only be a house's: "9/1", "12 ม.2". */
export const HOUSE = "\\d{1,5}(?:/\\d| ?(?:ม\\.|หมู่))"

export const STREET_OPENER = `(?:${[
  anyOf(STREET_WORDS),
  `(?<![ก-๛])(?:${anyOf(STREET_OPENERS)}(?![ะ-ู็-์])|[ถซ] )`,
  `(?<![ก-๛])${anyOf(NUMBERED_WORDS)}(?=[ .]{0,2}[a-z]?\\d)`,
].join("|")})`

export const STREET_CLOSER = `${anyOf(STREET_CLOSERS)}(?![ะ-ู็-์])`

export const LANDMARK = `(?<![ก-๛])${anyOf(LANDMARK_WORDS)}`

/** Shows that text is about a street address, where a number alone does not. */
export const STREET_SIGN = new RegExp(
  `\\d ?/ ?\\d|${STREET_OPENER}|${STREET_CLOSER}`,
  "i",
)

/** Where a name must end: a number, a street word or an unknown place. */
export const STREET_START = new RegExp(
  `#?\\d|${STREET_OPENER}|${LANDMARK}|(?<![ก-๛])(?:[ตอจ]\\.|ตำบล|อำเภอ|แขวง|จังหวัด)`,
  "i",
)

/** Looks like a phone number, at a glance. */
export const PHONE = /(?<![\d-])(?:0|\+\d\d)(?:[ -]?\d){8,9}(?!\d)/g

export const COMPANY = /^[a-z &]+ co\.?,? ?ltd\b\.?/i
