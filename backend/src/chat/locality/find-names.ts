import { BANGKOK } from "@chat-orders/common/rules/address"

import { PARTICLE } from "../details/patterns"
import { anyOf, cover, type Span, spansOf, textOf } from "../text/spans"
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
import { nearMentions } from "./misspellings"
import type { Postcode } from "./postcodes"
import { LEVEL_SUFFIXES } from "./words"

const LONGEST_LATIN_NAME = 6
// These bound the work on a long message, of which the end counts most.
const MOST_LATIN_WORDS = 400
const MOST_PHRASES = 100
const MOST_REPEATS = 4
const MOST_PROVINCES = 6
const REACH = 70
/** A name that differs only in tone marks or like-sounding letters. */
const RESPELLING = 0.2

const MARKER = new RegExp(
  `${ANY_PREFIX}|${anyOf(Object.values(LEVEL_SUFFIXES).flat())}`,
  "gi",
)
/** A digit is part of a name only in Khlong 1 and its like. */
const LATIN_WORD = /[a-z]+|(?<=long ?)\d\b/gi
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
        // "คลอง 1" is a name; "คลอง 12" and "คลอง 1/4" do not hold it.
        if (!/\d[\d/]/.test(letter + next)) found.push({ start, end, key })
      }
    }
  }
  return found
}

/** Every run of a few Latin words. */
function latinPhrases(text: string): Spelled[] {
  const latin = spansOf(text, LATIN_WORD).slice(-MOST_LATIN_WORDS)
  return latin.flatMap(({ start }, first) => {
    const runs: Spelled[] = []
    for (const { end } of latin.slice(first, first + LONGEST_LATIN_NAME)) {
      const written = text.slice(start, end)
      if (!/^[a-z][a-z' -]{0,40}\d?$/i.test(written)) break
      runs.push({ start, end, key: spellingKey(written) })
    }
    return runs
  })
}

function exactMentions(phrase: Phrase, areas: Area[]): Mention[] {
  const isRespelled = (area: Area): boolean =>
    area.name !== phrase.written &&
    areas.some(({ name }) => name === phrase.written)
  // The two letters that abbreviate a province occur in many words.
  const isScrap =
    phrase.written.length <= 2 && (phrase.joinedLeft || phrase.joinedRight)
  return areas
    .filter(({ level }) => !isScrap || level !== "province")
    .map((area) => ({
      ...phrase,
      area,
      slips: isRespelled(area) ? RESPELLING : 0,
    }))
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
    .slice(0, MOST_PROVINCES)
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
  return names.filter(({ start }) =>
    ends.some((end) => Math.abs(end - start) <= REACH),
  )
}

function clarity({ marked, joinedLeft, joinedRight }: Phrase): number {
  return Number(marked !== undefined) - Number(joinedLeft) - Number(joinedRight)
}

/** The names as phrases in their context. Marked ones are dropped last. */
function phrasesOf(text: string, names: Spelled[]): (Phrase & Spelled)[] {
  const repeats = new Map<string, number>()
  return names
    .flatMap((name) => {
      const phrase = phraseAt(text, name)
      return phrase ? { ...phrase, key: name.key } : []
    })
    .sort((a, b) => clarity(b) - clarity(a) || b.start - a.start)
    .filter(({ key }) => {
      const count = (repeats.get(key) ?? 0) + 1
      repeats.set(key, count)
      return count <= MOST_REPEATS
    })
    .slice(0, MOST_PHRASES)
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
  const known = [...thaiNames(text, gazetteer), ...latin].filter(({ key }) =>
    gazetteer.byKey.has(key),
  )
  const exact = phrasesOf(text, known).flatMap((phrase) =>
    exactMentions(phrase, gazetteer.byKey.get(phrase.key) ?? []),
  )

  const anchors = exact.filter(isAnchor)
  const markers = spansOf(text, MARKER)
  const guesses = phrasesOf(
    text,
    within(
      [...thaiWords(text, markers), ...latin],
      [...postcodes, ...markers, ...anchors],
    ),
  )
  const clues = [
    ...postcodes.flatMap(({ areas }) => areas.map(provinceOf)),
    ...anchors.map(({ area }) => area),
    ...(guesses.some(isMarkedAsBangkok)
      ? gazetteer.provinces.filter(({ name }) => name === BANGKOK)
      : []),
  ]
  const pool = areasNear(clues, gazetteer)
  return [
    ...exact,
    ...guesses.flatMap((phrase) =>
      nearMentions(
        { ...phrase, isRealName: gazetteer.byKey.has(phrase.key) },
        pool,
      ),
    ),
  ]
}
