import { everydayWords } from "./words/everyday"
import * as glossary from "./words/glossary"
import * as lists from "./words/grammar"

export type Role = keyof typeof lists.grammar | "classifier" | "everyday"
export type Unit = { base: string; factor: number }

function entries(list: string): string[] {
  return list
    .trim()
    .split(/\s+/)
    .map((entry) => entry.replaceAll("_", " "))
}

/** Every entry of every line, with the first entry of its line. */
function standIns(lines: string): [string, string][] {
  return lines
    .trim()
    .split("\n")
    .map(entries)
    .flatMap((line) =>
      line.map((entry): [string, string] => [entry, line[0] ?? entry]),
    )
}

function tagged<Tag>(list: string, tag: Tag): [string, Tag][] {
  return entries(list).map((entry) => [entry, tag])
}

function unitsByWord(table: typeof glossary.units): Map<string, Unit> {
  return new Map(table.flatMap(({ words, ...unit }) => tagged(words, unit)))
}

function thaiNumbers(): [string, number][] {
  const digits = ["", ...entries(lists.thaiDigits)]
  const tens = ["", "สิบ", "ยี่สิบ", ...digits.slice(3).map((d) => `${d}สิบ`)]
  const belowHundred = tens.flatMap((ten) =>
    digits.map((digit, value) => ten + (ten && value === 1 ? "เอ็ด" : digit)),
  )
  return [
    ...belowHundred.map((word, value): [string, number] => [word, value]),
    ...digits.map((digit, value): [string, number] => [
      `${digit}ร้อย`,
      Math.max(value, 1) * 100,
    ]),
  ].slice(1)
}

export const numberWords = new Map<string, number>([
  ...thaiNumbers(),
  ...entries(lists.englishNumbers).map(
    (word, before) => [word, before + 1] as const,
  ),
  ...Object.entries(lists.otherNumbers),
])

export const afterthoughts = new Set(entries(lists.afterthoughts))

export const months = entries(lists.months)

export const editions = new Set(entries(glossary.editions))

export const units = unitsByWord(glossary.units)
export const doubtfulUnits = unitsByWord(glossary.doubtfulUnits)

export const roles = new Map<string, Role>([
  ...tagged<Role>(everydayWords, "everyday"),
  ...tagged<Role>(
    `${lists.classifiers} ${lists.otherClassifiers}`,
    "classifier",
  ),
  ...Object.entries(lists.grammar).flatMap(([role, list]) =>
    tagged(list, role as Role),
  ),
])

const meanings = new Map(
  [glossary.colours, glossary.sizes, glossary.synonyms, lists.classifiers]
    .flatMap(standIns)
    .map(([word, standIn]) => [word, standIn.split(" ")]),
)

export function inGlossary(word: string): boolean {
  return meanings.has(word)
}

/** The keys under which a word is indexed and looked up. */
export function keysOf(word: string): string[] {
  const singular = word.replace(/(?<=ss)es$|(?<=[a-z]{3})s$/, "")
  return meanings.get(word) ?? meanings.get(singular) ?? [word]
}

/** The glossary's words for what one catalogue has. */
export function glossaryWordsFor(has: (key: string) => boolean): string[] {
  return [...meanings].flatMap(([word, keys]) => (keys.every(has) ? word : []))
}

const traits = new Map([
  ...standIns(glossary.colours).map(([, key]) => [key, "colour"] as const),
  ...standIns(glossary.sizes).map(([, key]) => [key, "size"] as const),
])

/** What a key tells variants apart by, if it is that kind of word. */
export function traitOf(key: string): string | undefined {
  return traits.get(key) ?? (/^\d/.test(key) ? "figure" : undefined)
}

/** Words that a product's name is split at, whatever the dictionary says. */
export function isTradeWord(word: string): boolean {
  const role = roles.get(word)
  return (
    meanings.has(word) ||
    units.has(word) ||
    role === "label" ||
    role === "sizeLabel"
  )
}

export function isListed(word: string): boolean {
  return isTradeWord(word) || roles.has(word) || numberWords.has(word)
}
