import { PARTICLE, STREET_SIGN } from "../details/patterns"
import { anyOf, before, overlaps, type Span } from "../details/text"
import { type Area, lineage } from "../gazetteer/gazetteer"
import type { Mention } from "./mentions"
import type { Postcode } from "./postcodes"
import { EVERYDAY_NAMES, WHEREABOUTS } from "./words"

/** One consistent account of the text: an area and the words that support it. */
export type Reading = {
  area: Area
  mentions: Mention[]
  postcode?: Postcode
  score: number
}

const POINTS = {
  marked: 5,
  bare: 3,
  /** "แขวงบางนา", where only the district still has that name. */
  mismarked: 2,
  postcode: 3,
  /** The postcode belongs to the district, though not to that subdistrict. */
  nearbyPostcode: 1.5,
  perSlip: -1,
  joined: -1,
  /** A name that could be either is the larger area, which claims less. */
  perLevel: 0.3,
  inOrder: 0.1,
  perLetter: 0.04,
}
const RANK = { subdistrict: 0, district: 1, province: 2 }
/** Bounds the combinations tried where a name is repeated many times. */
const MOST_REPEATS = 3

const GAP = new RegExp(`^(?:[^\\p{L}\\d]|${PARTICLE}|[ตอจ](?![ก-๛]))*$`, "u")
const SAYS_WHERE = new RegExp(`${anyOf(WHEREABOUTS)} ?$`, "i")
const EVERYDAY = new Set(EVERYDAY_NAMES)

/** Whether only spaces, punctuation and the like lie between the two. */
export function adjoins(text: string, a: Span, b: Span): boolean {
  const from = Math.min(a.end, b.end)
  const to = Math.max(a.start, b.start)
  return from <= to && to - from <= 16 && GAP.test(text.slice(from, to))
}

function pointsFor(mention: Mention): number {
  const { area, marked, slips, written } = mention
  const stated = marked === area.level ? POINTS.marked : POINTS.mismarked
  return (
    (marked ? stated : POINTS.bare) +
    slips * POINTS.perSlip +
    (mention.joinedLeft || mention.joinedRight ? POINTS.joined : 0) +
    RANK[area.level] * POINTS.perLevel +
    written.length * POINTS.perLetter
  )
}

function followsStreet(text: string, { start }: Span): boolean {
  return STREET_SIGN.test(before(text, start))
}

function isCapitalAlone({ written }: Mention): boolean {
  return /^(?:เมือง|m[aeu]+ng)$/i.test(written)
}

/** Whether the mention is a place even with no other part beside it. */
function standsAlone(text: string, mention: Mention): boolean {
  const { area, marked, written } = mention
  if (mention.joinedRight || mention.slips > 1) return false
  if (marked)
    return /[. ]|ตำบล|อำเภอ|จังหวัด|แขวง|เขต/.test(markerText(text, mention))
  if (mention.slips >= 1 || EVERYDAY.has(written.toLowerCase())) return false
  if (area.level === "subdistrict" || isCapitalAlone(mention)) return false
  if (!mention.joinedLeft && followsStreet(text, mention)) {
    return area.level === "province"
  }
  return SAYS_WHERE.test(before(text, mention.start)) && written.length > 3
}

function markerText(text: string, mention: Mention): string {
  return text.slice(mention.start, mention.end).replace(mention.written, "")
}

/** Whether the other parts of a reading bear the mention out. */
function isBorneOut(text: string, mention: Mention, others: Span[]): boolean {
  const { start, end, marked, joinedLeft, joinedRight } = mention
  const touchesLeft = others.some((other) => other.end === start)
  const touchesRight = others.some((other) => other.start === end)
  // Part of a longer word is a place only in a message typed without spaces.
  if (joinedLeft && !touchesLeft && !touchesRight) {
    return standsAlone(text, mention)
  }
  if (joinedRight && !touchesRight) {
    const closesAddress =
      mention.area.level === "province" || isCapitalAlone(mention)
    if (!closesAddress || !(marked || touchesLeft)) return false
  }
  if (marked && others.length) return true
  return (
    others.some((other) => adjoins(text, mention, other)) ||
    standsAlone(text, mention)
  )
}

function postcodePoints(area: Area, { code }: Postcode): number {
  if (area.postcodes.includes(code)) return POINTS.postcode
  const isNearby =
    area.level === "subdistrict" && area.parent?.postcodes.includes(code)
  return isNearby ? POINTS.nearbyPostcode : 0
}

/** A misspelt or unmarked subdistrict needs more than the same province. */
function isTooLoose({ mentions, postcode }: Reading): boolean {
  const [smallest, next] = mentions
  if (smallest?.area.level !== "subdistrict") return false
  const isPinned = next?.area.level === "district" || postcode
  return !isPinned && smallest.slips >= (smallest.marked ? 2 : 1)
}

function isCredible(text: string, reading: Reading): boolean {
  const { mentions, postcode } = reading
  const parts: Span[] = postcode ? [...mentions, postcode] : mentions
  if (!postcode && mentions.length > 1 && mentions.every(isWeak)) return false
  return (
    !isTooLoose(reading) &&
    mentions.every((mention) => {
      const others = parts.filter((part) => part !== mention)
      return (
        !others.some((other) => overlaps(mention, other)) &&
        isBorneOut(text, mention, others)
      )
    })
  )
}

function isWeak(mention: Mention): boolean {
  const { marked, slips, written } = mention
  return (
    !marked &&
    (slips >= 1 ||
      EVERYDAY.has(written.toLowerCase()) ||
      isCapitalAlone(mention))
  )
}

function scoreOf(area: Area, mentions: Mention[], postcode?: Postcode): number {
  const inOrder = mentions.filter(
    (mention, at) => mention.end <= (mentions[at + 1]?.start ?? -1),
  )
  return (
    mentions.reduce((sum, mention) => sum + pointsFor(mention), 0) +
    inOrder.length * POINTS.inOrder +
    (postcode ? postcodePoints(area, postcode) : 0)
  )
}

function likeliestByArea(mentions: Mention[]): Map<Area, Mention[]> {
  const byArea = new Map<Area, Mention[]>()
  const ranked = mentions
    .map((mention) => ({ mention, points: pointsFor(mention) }))
    .sort((a, b) => b.points - a.points || b.mention.start - a.mention.start)
  for (const { mention } of ranked) {
    const kept = byArea.get(mention.area) ?? []
    if (kept.length < MOST_REPEATS) byArea.set(mention.area, [...kept, mention])
  }
  return byArea
}

/** A postcode with no place name: labelled, after a street, or all there is. */
function postcodeReadings(text: string, postcode: Postcode): Reading[] {
  const isAlone = !/[\p{L}\d]/u.test(
    text.slice(0, postcode.start) + text.slice(postcode.end),
  )
  if (!postcode.labelled && !isAlone && !followsStreet(text, postcode))
    return []
  const score = POINTS.postcode
  return postcode.areas.map((area) => ({ area, mentions: [], postcode, score }))
}

/** The credible readings of the text, best first. */
export function rankReadings(
  text: string,
  mentions: Mention[],
  postcodes: Postcode[],
): Reading[] {
  const byArea = likeliestByArea(mentions)
  const lastPostcodes = postcodes
    .filter(({ areas }) => areas.length)
    .slice(-MOST_REPEATS)
  const readings = lastPostcodes.flatMap((each) => postcodeReadings(text, each))
  for (const [area, own] of byArea) {
    let choices = own.map((mention) => [mention])
    for (const larger of lineage(area).slice(1)) {
      const options = byArea.get(larger) ?? []
      choices = choices.flatMap((chosen) => [
        chosen,
        ...options.map((option) => [...chosen, option]),
      ])
    }
    const fitting = lastPostcodes.filter((each) => postcodePoints(area, each))
    for (const chosen of choices) {
      for (const postcode of [...fitting, undefined]) {
        const score = scoreOf(area, chosen, postcode)
        const reading = { area, mentions: chosen, postcode, score }
        if (isCredible(text, reading)) readings.push(reading)
      }
    }
  }
  return readings.sort((a, b) => b.score - a.score)
}
