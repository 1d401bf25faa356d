import { BANGKOK } from "@chat-orders/common/rules/address"
import { PARTICLE } from "../details/patterns"
import { after, anyOf, before, type Span } from "../text/spans"
import {
  type Area,
  type Level,
  LEVELS,
  provinceOf,
} from "../gazetteer/gazetteer"
import { isThai } from "../text/spelling"
import {
  LEVEL_LETTERS,
  LEVEL_PREFIXES,
  LEVEL_SUFFIXES,
  NAMED_WORDS,
  NAMING_WORDS,
  POSTCODE_LABELS,
  SHORT_NAMING_WORDS,
} from "./words"

/** Text that may be a place name. Its span includes a marker such as "ต.". */
export type Phrase = Span & {
  written: string
  /** Such as "ต." or "District", or else empty. */
  marker: string
  /** The level that its marker gives it. */
  marked?: Level
  /** Whether other letters run into it on that side. */
  joinedLeft: boolean
  joinedRight: boolean
}

/** One way to read a phrase. `slips` counts its spelling errors. */
export type Mention = Phrase & { area: Area; slips: number }

function levelGroups(markers: Record<Level, string[]>): string {
  const groups = LEVELS.map((level) => `(?<${level}>${anyOf(markers[level])})`)
  return `(?:${groups.join("|")})`
}

export const ANY_PREFIX = anyOf(Object.values(LEVEL_PREFIXES).flat())
/** "Not ต.ป่าแดด", in a message that corrects an address. */
export const DENIED_PLACE = new RegExp(`ไม่ใช่ ?${ANY_PREFIX} ?[ก-๛]+`, "g")
const PREFIX = new RegExp(`${levelGroups(LEVEL_PREFIXES)}[ .:]{0,4}$`, "i")
const LETTER_PREFIX = /(?<![ก-๛])([ตอจ])[ ,:]{0,2}$/
const SUFFIX = new RegExp(`^ ${levelGroups(LEVEL_SUFFIXES)}(?! ?:)`, "i")
const NAMES_SOMETHING = new RegExp(
  [
    `${anyOf(NAMING_WORDS)}$`,
    `(?<![ก-๛])${anyOf([...NAMING_WORDS, ...SHORT_NAMING_WORDS])} ?$`,
    "(?:ถนน|ถ\\.) ?[ก-๛]+ ?- ?$",
  ].join("|"),
  "i",
)
const IS_NAMED = new RegExp(`^(?:-[a-z ]+)?[ \\d]+${anyOf(NAMED_WORDS)}`, "i")
/** Some subdistricts are named after a road, and follow the road itself. */
const HAS_ROAD = /ถนน|ถ\.|\b(?:road|rd|thanon)\b/i
const BANGKOK_MARKER = /^ ?(?:แขวง|เขต|kh?wa?e?a?ng|khet)(?!\/)/i
const NEXT_PART = new RegExp(
  `^(?:${ANY_PREFIX}|${PARTICLE}|${anyOf(POSTCODE_LABELS)}|โทร|เบอร์|ชื่อ)`,
)

type Marker = { level: Level; text: string }

function markerOf(match: RegExpExecArray | null): Marker | undefined {
  const level = LEVELS.find((each) => match?.groups?.[each])
  return match && level ? { level, text: match[0] } : undefined
}

function prefixOf(left: string): Marker | undefined {
  const [text = "", letter = ""] = LETTER_PREFIX.exec(left) ?? []
  const level = LEVEL_LETTERS[letter]
  return level ? { level, text } : markerOf(PREFIX.exec(left))
}

/** "District" closes the name before it, unless it opens a field of a form. */
function closesEarlierName(left: string): boolean {
  return /[a-z] (?:sub[ -]?)?(?:district|province) *$/i.test(left)
}

/** The name with its context, or nothing where it names a road or the like. */
export function phraseAt(text: string, name: Span): Phrase | undefined {
  const written = text.slice(name.start, name.end)
  const left = before(text, name.start)
  const right = after(text, name.end)
  const prefix = closesEarlierName(left) ? undefined : prefixOf(left)
  const suffix = markerOf(SUFFIX.exec(right))
  const marked = (prefix ?? suffix)?.level
  const isOther =
    NAMES_SOMETHING.test(left) ||
    IS_NAMED.test(right) ||
    (/^(?:ถนน|thanon)/i.test(written) && !HAS_ROAD.test(left))
  if (!marked && isOther) return undefined
  const thai = isThai(written)
  return {
    start: name.start - (prefix?.text.length ?? 0),
    end: name.end + (suffix?.text.length ?? 0),
    written,
    marker: prefix?.text ?? suffix?.text ?? "",
    marked,
    joinedLeft: thai && !prefix && /[ก-๛]$/.test(left),
    joinedRight: thai && /^[ก-๛]/.test(right) && !NEXT_PART.test(right),
  }
}

/** Only Bangkok is divided into แขวง and เขต. */
export function isMarkedAsBangkok({ marker }: Phrase): boolean {
  return BANGKOK_MARKER.test(marker)
}

export function isRightlyMarked(mention: Mention): boolean {
  const { area, marked } = mention
  return (
    marked === area.level &&
    (!isMarkedAsBangkok(mention) || provinceOf(area).name === BANGKOK)
  )
}

/** A bare เมือง, which is the capital district of any province. */
export function isAnyCapital({ written }: Phrase): boolean {
  return /^(?:เมือง|m[aeu]+ng)$/i.test(written)
}
