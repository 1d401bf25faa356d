import { PARTICLE, STREET_SIGN } from "../details/patterns"
import { after, anyOf, before, overlaps, type Span } from "../text/spans"
import { isAnyCapital, type Mention } from "./mentions"
import type { Postcode } from "./postcodes"
import { EVERYDAY_NAMES, WHEREABOUTS } from "./words"

// Thousands of place names are also words, surnames and roads. These rules
// say when the text around a name shows that the place is meant.

const LONGEST_GAP = 16
const GAP = new RegExp(`^(?:[^\\p{L}\\d]|${PARTICLE}|[ตอจ](?![ก-๛]))*$`, "u")
const SAYS_WHERE = new RegExp(`${anyOf(WHEREABOUTS)} ?$`, "i")
const ASKS_ON = /^(?:กี่|ได้|เท่า|ค่าส่ง|ใช้เวลา|คิด|ไหม|มั้ย)/
const EVERYDAY = new Set(EVERYDAY_NAMES)

/** Whether only spaces, punctuation and the like lie between the two. */
export function adjoins(text: string, a: Span, b: Span): boolean {
  const from = Math.min(a.end, b.end)
  const to = Math.max(a.start, b.start)
  return (
    from <= to && to - from <= LONGEST_GAP && GAP.test(text.slice(from, to))
  )
}

/** "อยู่เชียงใหม่" says where the customer is, and is no written address. */
export function isWhereabouts(text: string, { start }: Span): boolean {
  return SAYS_WHERE.test(before(text, start))
}

function followsStreet(text: string, { start }: Span): boolean {
  const left = before(text, start)
  return STREET_SIGN.test(left) && /\d/.test(left)
}

/** A mention that cannot vouch for another. */
function isWeak(mention: Mention): boolean {
  const { marked, slips, written } = mention
  if (marked) return false
  return (
    slips >= 1 ||
    written.length <= 2 ||
    EVERYDAY.has(written.toLowerCase()) ||
    isAnyCapital(mention)
  )
}

/** Whether the mention is a place even with no other part beside it. */
function standsAlone(text: string, mention: Mention): boolean {
  const { area, marker, slips, written, joinedLeft, joinedRight } = mention
  if (joinedRight && !ASKS_ON.test(after(text, mention.end))) return false
  // A marker of one letter with no dot may be the end of any word.
  if (marker.length > 1) return slips <= written.length / 5
  if (isWeak(mention) || area.level === "subdistrict") return false
  return (
    (!joinedLeft && followsStreet(text, mention)) ||
    (area.level === "province" && isWhereabouts(text, mention))
  )
}

/** Whether the other parts of a reading bear the mention out. */
function isBorneOut(text: string, mention: Mention, others: Span[]): boolean {
  const { start, end, area, marked, joinedLeft, joinedRight } = mention
  const touchesLeft = others.some((other) => other.end === start)
  const touchesRight = others.some((other) => other.start === end)
  // Part of a longer word is a place only in a message typed without spaces.
  if (joinedLeft && !touchesLeft && !touchesRight) {
    return standsAlone(text, mention)
  }
  if (joinedRight && !touchesRight) {
    const mayEndAddress = area.level === "province" && (marked || touchesLeft)
    if (!mayEndAddress) return standsAlone(text, mention)
  }
  return (
    (marked !== undefined && others.length > 0) ||
    others.some((other) => adjoins(text, mention, other)) ||
    standsAlone(text, mention)
  )
}

/** A misspelt subdistrict needs more behind it than the same province. */
function isLooseGuess(mentions: Mention[], postcode?: Postcode): boolean {
  const [smallest, next] = mentions
  if (smallest?.area.level !== "subdistrict" || smallest.slips < 1) return false
  if (next?.area.level === "district") return false
  if (postcode?.areas.includes(smallest.area)) return false
  return !smallest.marked || smallest.slips > smallest.written.length / 5
}

/** In "Mueang Chai Nat, Chai Nat" the second is not Chai Nat subdistrict. */
function isEcho([smallest, ...larger]: Mention[]): boolean {
  if (smallest?.area.level !== "subdistrict" || smallest.marked) return false
  return (
    larger.some(({ area }) => area.name.endsWith(smallest.area.name)) &&
    larger.some(({ start }) => start < smallest.start)
  )
}

/** Whether these mentions, smallest area first, can be read as one address. */
export function isCredible(
  text: string,
  mentions: Mention[],
  postcode?: Postcode,
): boolean {
  if (!postcode && mentions.every(isWeak)) return false
  if (isLooseGuess(mentions, postcode) || isEcho(mentions)) return false
  const parts: Span[] = postcode ? [...mentions, postcode] : mentions
  return mentions.every((mention) => {
    const others = parts.filter((part) => part !== mention)
    return (
      !others.some((other) => overlaps(mention, other)) &&
      isBorneOut(text, mention, others)
    )
  })
}

/** With no place name, five digits need a label, a street, or nothing else. */
export function isPostcodeAlone(text: string, postcode: Postcode): boolean {
  const others = text.slice(0, postcode.start) + text.slice(postcode.end)
  return (
    postcode.labelled ||
    followsStreet(text, postcode) ||
    !/[\p{L}\d]/u.test(others)
  )
}
