import { STREET_CLOSER } from "./patterns"
import { isSmallTalk } from "./small-talk"
import { anyOf, type Span, spansOf, textOf } from "../text/spans"
import { roles } from "../words/lexicon"
import { NAME_LINKS, SURNAME_LABELS } from "./words"

/** Words in a row that could be a person's name. */
export type NameRun = Span & { name: string; isFull: boolean }

const LONGEST_WORD = 40
const MOST_WORDS = 16
const MOST_PARTS = { thai: 2, latin: 4 }

const WORD = /\p{L}[\p{L}\p{M}'’-]*(?:(?<=\b[A-Z])\.)?/gu
const BUILDING = new RegExp(STREET_CLOSER, "i")
const SURNAME_LABEL = new RegExp(`^${anyOf(SURNAME_LABELS)}`, "i")
/** "Send to" or "I am", typed against the name. */
const LEAD_IN = /^(?:ส่ง|ถึง|ผม|ดิฉัน)(?=[ก-ฮเ-ไ].{3})/
const LINKS = new Set(NAME_LINKS)

type Word = Span & { text: string; script: keyof typeof MOST_PARTS }

function wordsOf(text: string): Word[] {
  return spansOf(text, WORD)
    .slice(0, MOST_WORDS)
    .map((span) => {
      const word = textOf(text, span)
      const script = /[ก-๛]/.test(word) ? "thai" : "latin"
      return { ...span, text: word.replace(SURNAME_LABEL, ""), script }
    })
}

function isNamePart(word: string, isVouchedFor: boolean): boolean {
  if (word.length > LONGEST_WORD || BUILDING.test(word)) return false
  // Many English words are names too: Ben Price, Minh Do.
  if (
    isVouchedFor &&
    /^[A-Z][a-z]/.test(word) &&
    !/^(?:Please|Thank)/.test(word)
  ) {
    return true
  }
  return /^[A-Z]\.$/.test(word) || !isSmallTalk(word)
}

function partsIn(run: Word[]): number {
  return run.filter(({ text }) => text && !LINKS.has(text)).length
}

function continues(text: string, run: Word[], word: Word): boolean {
  const last = run.at(-1)
  if (!last || !/^[\s.:]*$/.test(text.slice(last.end, word.start))) return false
  if (word.script !== last.script) return false
  if (!word.text || LINKS.has(word.text)) return true
  if (/^[A-Z][a-z]/.test(last.text) && roles.has(word.text)) return false
  const hasRoom = partsIn(run) < MOST_PARTS[word.script] || LINKS.has(last.text)
  return hasRoom && isNamePart(word.text, true)
}

function capitalise(name: string): string {
  return name.replace(/\b[a-z]/g, (letter) => letter.toUpperCase())
}

function toRun(words: Word[]): NameRun[] {
  // In "under Ben Price", the capitals show where the name starts.
  const from = words.findIndex(({ text }) => /^[A-Z]/.test(text))
  const run = words.slice(
    Math.max(from, 0),
    words.findLastIndex((word) => partsIn([word])) + 1,
  )
  const [first, last] = [run[0], run.at(-1)]
  if (!first || !last) return []
  const name = run
    .map(({ text }) => text)
    .filter(Boolean)
    .join(" ")
    .replace(LEAD_IN, "")
    .replace(/^[a-z -]+$/, capitalise)
  const isFull = partsIn(run) > 1
  return name.length > 1
    ? [{ start: first.start, end: last.end, name, isFull }]
    : []
}

/** Each run of name-like words, cut to the length of a name. */
export function nameRuns(text: string, isLabelled: boolean): NameRun[] {
  const runs: Word[][] = []
  let run: Word[] = []
  const words = wordsOf(text)
  // Of three words, a first that is common speech is not the first name.
  const isTalkFirst =
    words.length > 2 &&
    roles.has(words[0]!.text.replace(/ๆ$/, "")) &&
    words[0]!.script === "thai"
  for (const word of words.slice(Number(isTalkFirst && !isLabelled))) {
    if (continues(text, run, word)) {
      run.push(word)
      continue
    }
    if (
      BUILDING.test(word.text) &&
      /^ +$/.test(text.slice(run.at(-1)?.end, word.start))
    ) {
      // The words before "Tower" are the building's, unless a whole name leads.
      const hasName =
        isLabelled || word.script === "thai" ? run.length > 1 : run.length > 3
      run.length = hasName ? 2 : 0
    }
    run = isNamePart(word.text, isLabelled && word.start === 0) ? [word] : []
    runs.push(run)
  }
  return runs.flatMap(toRun)
}
