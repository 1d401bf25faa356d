// LINE on a computer copies "10:12 Name text", where a name may hold spaces.
import { PARTICLE } from "../details/patterns"
import { anyOf, words } from "../text/spans"
import { NOTICE } from "./marks"

const MOST_WORDS = 6

const TALK = new RegExp(
  [
    PARTICLE,
    anyOf(words("เอา ไหม มั้ย เท่าไหร่ สวัสดี สนใจ ขอบคุณ โอนแล้ว สั่ง บาท ?")),
    `(?:^| )${anyOf(words("ขอ ส่ง รับ ได้ ไม่ ยอด รวม โอเค hi hello ok okay yes i cf please thanks"))}(?!ง)`,
    String.raw`\d{5}|\d/\d|^\d+$`,
  ].join("|"),
  "i",
)

export function isNameLike(text: string): boolean {
  return !TALK.test(text)
}

/** What may follow the first word of a name that comes only once. */
function continuesName(word: string, first: string): boolean {
  const isLatin = (text: string): boolean => /^[A-Z][a-z.]/.test(text)
  return (
    /^\(.*\)$|^[^\p{L}\d]+$/u.test(word) || (isLatin(first) && isLatin(word))
  )
}

/** How many of their first words the lines of one speaker have for a name. */
function nameLength(lines: string[][]): number {
  const [first = []] = lines
  const isAlone = new Set(lines.map((line) => line.join(" "))).size === 1
  let length = 1
  for (const word of first.slice(1, MOST_WORDS)) {
    const isShared = isAlone
      ? continuesName(word, first[0]!) && length + 1 < first.length
      : lines.every((line) => line[length] === word && line.length > length + 1)
    if (!isShared || NOTICE.test(word)) break
    if (lines.length < 3 && !isNameLike(word)) break
    length++
  }
  return length
}

/** The name that opens each line, or "" where it has only a time. */
export function desktopNames(lines: string[], known: string[]): string[] {
  const split = lines.map((line) => line.split(" ", MOST_WORDS + 2))
  const speakers = new Map<string, string[][]>()
  for (const line of split) {
    const group = speakers.get(line[0]!) ?? []
    group.push(line)
    speakers.set(line[0]!, group)
  }
  const lengths = new Map(
    Array.from(speakers, ([first, group]) => {
      const isName = group.length > 2 || isNameLike(first)
      return [first, isName && group[0]!.length > 1 ? nameLength(group) : 0]
    }),
  )
  return split.map((line, at) => {
    const found = line.slice(0, lengths.get(line[0]!)).join(" ")
    const isLonger = (name: string): boolean =>
      name.length > found.length && lines[at]!.startsWith(`${name} `)
    return known.find(isLonger) ?? found
  })
}
