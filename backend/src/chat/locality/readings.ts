import { type Area, lineage } from "../gazetteer/gazetteer"
import { isCredible, isPostcodeAlone } from "./credibility"
import { isRightlyMarked, type Mention } from "./mentions"
import type { Postcode } from "./postcodes"

/** One consistent account of the text: an area and the words that support it. */
export type Reading = {
  area: Area
  /** Of the area and those that it lies in, smallest first. */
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
  /** The name is only part of a word, and no other name is the rest. */
  perRaggedEdge: -1.5,
  /** A name that could be either is the larger area, which claims less. */
  perLevel: 0.3,
  inOrder: 0.2,
  perLetter: 0.04,
}
const RANK = { subdistrict: 0, district: 1, province: 2 }
/** Bounds the combinations tried where a name is repeated many times. */
const MOST_REPEATS = 3
/** Readings further than this behind the best can change nothing. */
const RIVALRY = 1

function mentionPoints(mention: Mention, beside: Mention[]): number {
  const { area, start, end, marked, slips, written } = mention
  const stated = isRightlyMarked(mention) ? POINTS.marked : POINTS.mismarked
  const raggedEdges =
    Number(mention.joinedLeft && !beside.some((each) => each.end === start)) +
    Number(mention.joinedRight && !beside.some((each) => each.start === end))
  return (
    (marked ? stated : POINTS.bare) +
    slips * POINTS.perSlip +
    raggedEdges * POINTS.perRaggedEdge +
    RANK[area.level] * POINTS.perLevel +
    written.length * POINTS.perLetter
  )
}

function postcodePoints(area: Area, { code }: Postcode): number {
  if (area.postcodes.includes(code)) return POINTS.postcode
  const isNearby =
    area.level === "subdistrict" && area.parent?.postcodes.includes(code)
  return isNearby ? POINTS.nearbyPostcode : 0
}

function namePoints(mentions: Mention[]): number {
  return mentions.reduce((sum, mention, at) => {
    const isInOrder = mention.end <= (mentions[at + 1]?.start ?? -1)
    return (
      sum + mentionPoints(mention, mentions) + (isInOrder ? POINTS.inOrder : 0)
    )
  }, 0)
}

function likeliestByArea(mentions: Mention[]): Map<Area, Mention[]> {
  const byArea = new Map<Area, Mention[]>()
  const ranked = mentions
    .map((mention) => ({ mention, points: mentionPoints(mention, []) }))
    .sort((a, b) => b.points - a.points || b.mention.start - a.mention.start)
  for (const { mention } of ranked) {
    const kept = byArea.get(mention.area) ?? []
    if (kept.length < MOST_REPEATS) byArea.set(mention.area, [...kept, mention])
  }
  return byArea
}

/** Each way to pair a mention of the area with those of the larger ones. */
function combinations(area: Area, byArea: Map<Area, Mention[]>): Mention[][] {
  let choices = (byArea.get(area) ?? []).map((mention) => [mention])
  for (const larger of lineage(area).slice(1)) {
    const options = byArea.get(larger) ?? []
    choices = choices.flatMap((chosen) => [
      chosen,
      ...options.map((option) => [...chosen, option]),
    ])
  }
  return choices
}

/** The best credible reading of the text and its close rivals, best first. */
export function rankReadings(
  text: string,
  mentions: Mention[],
  postcodes: Postcode[],
): Reading[] {
  const known = postcodes
    .filter(({ areas }) => areas.length)
    .slice(-MOST_REPEATS)
  const readings: Reading[] = known
    .filter((postcode) => isPostcodeAlone(text, postcode))
    .flatMap((postcode) =>
      postcode.areas.map((area) => ({
        area,
        mentions: [],
        postcode,
        score: POINTS.postcode,
      })),
    )
  const byArea = likeliestByArea(mentions)
  let best = 0
  for (const area of byArea.keys()) {
    const fitting = known.filter((postcode) => postcodePoints(area, postcode))
    for (const chosen of combinations(area, byArea)) {
      const points = namePoints(chosen)
      for (const postcode of [...fitting, undefined]) {
        const score = points + (postcode ? postcodePoints(area, postcode) : 0)
        if (score < best - RIVALRY || !isCredible(text, chosen, postcode))
          continue
        readings.push({ area, mentions: chosen, postcode, score })
        best = Math.max(best, score)
      }
    }
  }
  return readings
    .filter(({ score }) => score >= best - RIVALRY)
    .sort((a, b) => b.score - a.score)
}
