import type { Place } from "@chat-orders/common/schemas/chat"
import { anyOf, overlaps, type Span, spansOf } from "../text/spans"
import {
  type Area,
  type Gazetteer,
  LEVELS,
  lineage,
  provinceOf,
  subdistrictsOf,
} from "../gazetteer/gazetteer"
import { adjoins, isWhereabouts } from "./credibility"
import { findMentions } from "./find-names"
import { isRightlyMarked, type Mention } from "./mentions"
import { findPostcodes, type Postcode } from "./postcodes"

import { rankReadings, type Reading } from "./readings"
import { COUNTRY_NAMES } from "./words"

/** The four place fields, and where in the text they were read. */
export type Locality = {
  place: Place
  spans: Span[]
  /** A written postcode that the named place lacks, and those that it has. */
  misfit?: { written: string; postcodes: string[] }
}

/** Readings this close to the best are as likely, and must agree with it. */
const TIE = 0.15
const MOST_EXTRAS = 30

const COUNTRY = new RegExp(
  `(?<![ก-๛])${anyOf(COUNTRY_NAMES)}(?![ก-๛\\d])`,
  "gi",
)

function only<T>(values: T[]): T | undefined {
  return new Set(values).size === 1 ? values[0] : undefined
}

/** Whether the rival rests on a marked name that the best reading ignores. */
function contradicts(rival: Reading, best: Reading): boolean {
  return rival.mentions.some(
    (mention) =>
      isRightlyMarked(mention) &&
      !lineage(best.area).includes(mention.area) &&
      !best.mentions.some((other) => overlaps(mention, other)),
  )
}

/** The subdistricts that fit everything that the reading says. */
function candidatesOf({ area, postcode }: Reading): Area[] {
  const all = subdistrictsOf(area)
  const served = all.filter((each) => postcode?.areas.includes(each))
  return served.length ? served : all
}

/** Grows the spans by those of the extras that continue them. */
function withAdjoining(text: string, spans: Span[], extras: Span[]): Span[] {
  const first = Math.min(...spans.map(({ start }) => start))
  const grown = [...spans]
  const inOrder = extras
    .filter(({ start }) => start >= first)
    .sort((a, b) => a.start - b.start || b.end - a.end)
  for (const extra of inOrder.slice(0, MOST_EXTRAS)) {
    if (grown.some((span) => overlaps(span, extra))) continue
    if (grown.some((span) => adjoins(text, span, extra))) grown.push(extra)
  }
  return grown
}

/** The reading's own words, their repeats, and a postcode or country after. */
function spansRead(
  text: string,
  best: Reading,
  mentions: Mention[],
  postcodes: Postcode[],
): Span[] {
  const areas = lineage(best.area)
  const repeats = mentions.filter(
    ({ area, slips, joinedLeft, joinedRight }) =>
      areas.includes(area) && slips < 1 && !joinedLeft && !joinedRight,
  )
  const own = [
    ...best.mentions,
    ...repeats.filter(({ marked }) => marked),
    ...postcodes.filter((each) => each === best.postcode || each.labelled),
  ]
  const extras = [...repeats, ...postcodes, ...spansOf(text, COUNTRY)]
  return withAdjoining(text, own, extras)
}

/**
 * A written postcode stands if it is of the right province, since the post
 * office has codes and exceptions that the gazetteer lacks.
 */
function writtenPostcode(area: Area, written: Postcode[]): string | undefined {
  const known = provinceOf(area).postcodes
  return written.find(({ code, areas }) =>
    areas.length
      ? known.includes(code)
      : known.some((each) => each.slice(0, 4) === code.slice(0, 4)),
  )?.code
}

/** Fills each field for which the text leaves only one value possible. */
export function readLocality(text: string, gazetteer: Gazetteer): Locality {
  const postcodes = findPostcodes(text, gazetteer)
  const mentions = findMentions(text, postcodes, gazetteer)
  const readings = rankReadings(text, mentions, postcodes)
  const [best] = readings
  if (!best) return { place: {}, spans: [] }

  const likely = readings.filter(
    (reading) =>
      best.score - reading.score <= TIE || contradicts(reading, best),
  )
  const distinct = new Map(likely.toReversed().map((each) => [each.area, each]))
  const candidates = [...distinct.values()].flatMap(candidatesOf)
  const place: Place = {}
  LEVELS.forEach((level, depth) => {
    const name = only(candidates.map((each) => lineage(each)[depth]?.name))
    if (name) place[level] = name
  })

  // A name that fills no field stays in the text, for staff to see.
  const settled = mentions.filter(({ area }) => place[area.level] === area.name)
  const used = best.mentions.filter((mention) => settled.includes(mention))
  const spans = spansRead(text, { ...best, mentions: used }, settled, postcodes)
  const written = postcodes.filter((each) => spans.includes(each))
  const own = [...new Set(candidates.flatMap((each) => each.postcodes))]
  const postcode =
    only(likely.map((reading) => reading.postcode?.code)) ??
    writtenPostcode(best.area, written) ??
    only(own) ??
    written[0]?.code
  if (postcode) place.postcode = postcode
  const fits = !written[0] || written.some(({ code }) => own.includes(code))
  const isInPassing =
    spans.length === 1 && spans.every((span) => isWhereabouts(text, span))
  return {
    place,
    spans: isInPassing ? [] : spans,
    misfit: fits ? undefined : { written: written[0]!.code, postcodes: own },
  }
}
