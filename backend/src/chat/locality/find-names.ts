import { BANGKOK } from "@chat-orders/common/rules/address"
import { distance } from "fastest-levenshtein"
import { PARTICLE } from "../details/patterns"
import { anyOf, cover, type Span, spansOf, textOf } from "../details/text"
import { type Area, type Gazetteer, provinceOf } from "../gazetteer/gazetteer"
import { spellingKey, thaiLetterKey } from "../gazetteer/spelling"
import {
  ANY_PREFIX,
  isAnyCapital,
  isMarkedAsBangkok,
  type Mention,
  type Phrase,
  phraseAt,
} from "./mentions"
import type { Postcode } from "./postcodes"
import { LEVEL_SUFFIXES } from "./words"

const LONGEST_LATIN_NAME = 6
// These bound the search for misspellings in a long message.
const MOST_GUESSES = 100
const MOST_PROVINCES = 6
const REACH = 70
/** A name that differs only in tone marks or like-sounding letters. */
const RESPELLING = 0.2

const MARKER = new RegExp(
  `${ANY_PREFIX}|${anyOf(Object.values(LEVEL_SUFFIXES).flat())}`,
  "gi",
)
const THAI_WORD = new RegExp(`[ก-๛]+?(?=${PARTICLE}|[^ก-๛]|$)`, "g")

type Spelled = Span & { key: string }

/** Thai has no spaces between words, so a name may start at any letter. */
function thaiNames(text: string, gazetteer: Gazetteer): Spelled[] {
  const found: Spelled[] = []
  for (const { index: start } of text.matchAll(/(?<![เ-ไ])[ก-ฮเ-ไ]/g)) {
    let key = ""
    for (let end = start + 1; end <= text.length; end++) {
      const letter = text.charAt(end - 1)
      const next = text.charAt(end)
      key += thaiLetterKey(letter)
      if (!gazetteer.thaiStems.has(key)) break
      if (/[ .-]/.test(letter)) {
        if (/[ .-]/.test(next)) break
      } else if (gazetteer.byKey.has(key) && !/[ฯ-ู็-์]/.test(next)) {
        if (!/\d[\d/]/.test(letter + next)) found.push({ start, end, key })
      }
    }
  }
  return found
}

/** Every run of a few Latin words. */
function latinPhrases(text: string): Spelled[] {
  const latin = spansOf(text, /[a-z]+/gi)
  return latin.flatMap(({ start }, first) => {
    const runs: Spelled[] = []
    for (const { end } of latin.slice(first, first + LONGEST_LATIN_NAME)) {
      const written = text.slice(start, end)
      if (!/^[a-z' -]{1,40}$/i.test(written)) break
      runs.push({ start, end, key: spellingKey(written) })
    }
    return runs
  })
}

function exactMentions(phrase: Phrase, areas: Area[]): Mention[] {
  const isRespelled = (area: Area): boolean =>
    area.name !== phrase.written &&
    areas.some(({ name }) => name === phrase.written)
  return areas.map((area) => ({
    ...phrase,
    area,
    slips: isRespelled(area) ? RESPELLING : 0,
  }))
}

function allowedSlips(key: string, { marked }: Phrase): number {
  const lengths = marked ? [3, 6, 11] : [5, 8, 13]
  return lengths.filter((length) => key.length >= length).length
}

/** Names get cut short: อ.กันทรฯ, จ.ฉะเชิง, คลองเตย for คลองเตยเหนือ. */
function mayBeCutShort(key: string, phrase: Phrase, area: Area): boolean {
  if (key.length < 4 || isAnyCapital(phrase)) return false
  if (phrase.marked === area.level || phrase.written.endsWith("ฯ")) return true
  return (
    area.level === "subdistrict" &&
    key.length >= 7 &&
    !area.parent?.keys.includes(key)
  )
}

function slipsFrom(
  area: Area,
  key: string,
  phrase: Phrase,
  allowed: number,
): number {
  let slips = Infinity
  for (const known of area.keys) {
    if (known.length > key.length && known.startsWith(key)) {
      if (mayBeCutShort(key, phrase, area)) slips = Math.min(slips, 1)
    }
    if (Math.abs(known.length - key.length) <= allowed) {
      slips = Math.min(slips, distance(key, known))
    }
  }
  return slips
}

function nearMentions(key: string, phrase: Phrase, pool: Area[]): Mention[] {
  const allowed = allowedSlips(key, phrase)
  const found: Mention[] = []
  for (const area of allowed ? pool : []) {
    const slips = slipsFrom(area, key, phrase, allowed)
    if (slips > 0 && slips <= allowed) found.push({ ...phrase, area, slips })
  }
  return found
}

/** Whether it is sure enough to say in which province to look for the rest. */
function isAnchor(mention: Mention): boolean {
  const { area, marked, joinedLeft, joinedRight } = mention
  if (isAnyCapital(mention)) return false
  return (
    marked !== undefined ||
    (area.level !== "subdistrict" && !joinedLeft && !joinedRight)
  )
}

/** Every province, and all that lies in those that the clues point to. */
function areasNear(clues: Area[], { provinces }: Gazetteer): Area[] {
  const larger = clues.filter(({ level }) => level !== "subdistrict")
  const likely = new Set((larger.length ? larger : clues).map(provinceOf))
  if (!likely.size) return provinces.flatMap((each) => [each, ...each.children])
  const districts = [...likely]
    .slice(-MOST_PROVINCES)
    .flatMap(({ children }) => children)
  return [
    ...provinces,
    ...districts,
    ...districts.flatMap(({ children }) => children),
  ]
}

function thaiWords(text: string, markers: Span[]): Spelled[] {
  return spansOf(cover(text, markers), THAI_WORD).map((word) => ({
    ...word,
    key: spellingKey(textOf(text, word)),
  }))
}

/** The names that lie within an address's length of a landmark. */
function within(names: Spelled[], landmarks: Span[]): Spelled[] {
  const ends = [...new Set(landmarks.map(({ end }) => end))]
  return names
    .filter(({ start }) => ends.some((end) => Math.abs(end - start) <= REACH))
    .sort((a, b) => a.start - b.start)
    .slice(-MOST_GUESSES)
}

/**
 * Every place that the text may name. Exact names are found anywhere; wrong
 * spellings only near them or a postcode, and in the provinces they point to.
 */
export function findMentions(
  text: string,
  postcodes: Postcode[],
  gazetteer: Gazetteer,
): Mention[] {
  const latin = latinPhrases(text)
  const exact = [...thaiNames(text, gazetteer), ...latin].flatMap((name) => {
    const areas = gazetteer.byKey.get(name.key)
    const phrase = areas && phraseAt(text, name)
    return phrase ? exactMentions(phrase, areas) : []
  })

  const anchors = exact.filter(isAnchor)
  const markers = spansOf(text, MARKER)
  const guesses = within(
    [...thaiWords(text, markers), ...latin],
    [...postcodes, ...markers, ...anchors],
  ).flatMap((name) => {
    const phrase = phraseAt(text, name)
    return phrase ? { key: name.key, phrase } : []
  })
  const clues = [
    ...anchors.map(({ area }) => area),
    ...postcodes.flatMap(({ areas }) => areas.map(provinceOf)),
    ...(guesses.some(({ phrase }) => isMarkedAsBangkok(phrase))
      ? gazetteer.provinces.filter(({ name }) => name === BANGKOK)
      : []),
  ]
  const pool = areasNear(clues, gazetteer)
  return [
    ...exact,
    ...guesses.flatMap(({ key, phrase }) => nearMentions(key, phrase, pool)),
  ]
}
