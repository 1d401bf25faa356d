import { distance } from "fastest-levenshtein"
import { PARTICLE } from "../details/patterns"
import { anyOf, cover, type Span, spansOf, textOf } from "../details/text"
import { type Area, type Gazetteer, provinceOf } from "../gazetteer/gazetteer"
import { spellingKey, thaiLetterKey } from "../gazetteer/spelling"
import { ANY_PREFIX, type Mention, type Phrase, phraseAt } from "./mentions"
import { LEVEL_SUFFIXES } from "./words"

const LONGEST_LATIN_NAME = 6
/** Bounds the search for misspellings in a long message. */
const MOST_GUESSED_PHRASES = 80
const GUESSING_REACH = 90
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

/** Long names get cut short: อ.กันทรฯ, จ.ฉะเชิง. */
function mayBeCutShort(key: string, phrase: Phrase, area: Area): boolean {
  const isLarge = phrase.marked === area.level && area.level !== "subdistrict"
  return key.length >= 4 && (isLarge || phrase.written.endsWith("ฯ"))
}

function nearMentions(key: string, phrase: Phrase, pool: Area[]): Mention[] {
  const allowed = allowedSlips(key, phrase)
  const found: Mention[] = []
  for (const area of allowed ? pool : []) {
    let slips = Infinity
    for (const known of area.keys) {
      if (known.charCodeAt(0) >> 8 !== key.charCodeAt(0) >> 8) continue
      if (Math.abs(known.length - key.length) <= allowed) {
        slips = Math.min(slips, distance(key, known))
      }
      if (mayBeCutShort(key, phrase, area) && known.startsWith(key)) {
        slips = Math.min(slips, 1)
      }
    }
    if (slips > 0 && slips <= allowed) found.push({ ...phrase, area, slips })
  }
  return found
}

/** Whether it is sure enough to say in which province to look for the rest. */
function isAnchor({ area, marked, written, ...edges }: Mention): boolean {
  if (/^(?:เมือง|m[aeu]+ng)$/i.test(written)) return false
  if (marked) return true
  return area.level !== "subdistrict" && !edges.joinedLeft && !edges.joinedRight
}

function areasNear(anchors: Area[], gazetteer: Gazetteer): Area[] {
  const larger = anchors.filter(({ level }) => level !== "subdistrict")
  const provinces = new Set((larger.length ? larger : anchors).map(provinceOf))
  const districts = [...provinces].slice(-6).flatMap(({ children }) => children)
  return [
    ...gazetteer.provinces,
    ...districts,
    ...districts.flatMap(({ children }) => children),
  ]
}

/**
 * Every place that the text may name. Exact names are found anywhere; wrong
 * spellings only near them or a postcode, and in the provinces they point to.
 */
export function findMentions(
  text: string,
  postcodes: (Span & { areas: Area[] })[],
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
  const landmarks = [...postcodes, ...markers, ...anchors]
  const thai = spansOf(cover(text, markers), THAI_WORD).map((word) => ({
    ...word,
    key: spellingKey(textOf(text, word)),
  }))
  const reached = cover(
    text,
    [...new Set(landmarks.map(({ end }) => end))].map((end) => ({
      start: Math.max(0, end - GUESSING_REACH),
      end: Math.min(text.length, end + GUESSING_REACH / 2),
    })),
  )
  const guesses = [...thai, ...latin]
    .filter(({ start }) => reached[start] !== text[start])
    .slice(-MOST_GUESSED_PHRASES)
  const pool = areasNear(
    [
      ...anchors.map(({ area }) => area),
      ...postcodes.flatMap(({ areas }) => areas.map(provinceOf)),
    ],
    gazetteer,
  )
  const near = guesses.flatMap((name) => {
    const phrase = phraseAt(text, name)
    return phrase ? nearMentions(name.key, phrase, pool) : []
  })
  return [...exact, ...near]
}
