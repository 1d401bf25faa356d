// The word lists, made ready for look-up.
import { looseSpelling } from "../text/spelling"
import * as counting from "./counting"
import { everydayWords, fillers } from "./everyday"
import { glossary } from "./glossary"
import { closers, openers, others } from "./grammar"
import { deliveryWays } from "./methods"
import { colours, editions, sizes } from "./variants"

export type Cue = keyof typeof openers | keyof typeof closers
export type Role =
  Cue | keyof typeof others | "classifier" | "filler" | "everyday"
/** What a word tells variants apart by. */
export type Trait = "colour" | "size" | "edition" | "figure"
export type Unit = { base: string; factor: number }

function entries(list: string): string[] {
  return list
    .trim()
    .split(/\s+/)
    .map((entry) => entry.replaceAll("_", " "))
}

function groupsOf(lists: string): string[][] {
  return lists.trim().split(/[,\n]/).map(entries)
}

function tagged<Tag>(list: string, tag: Tag): [string, Tag][] {
  return entries(list).map((entry) => [entry, tag])
}

function unitsByWord(table: typeof counting.units): Map<string, Unit> {
  return new Map(table.flatMap(({ words, ...unit }) => tagged(words, unit)))
}

function thaiNumbers(): [string, number][] {
  const digits = ["", ...entries(counting.thaiDigits)]
  const tens = ["", "สิบ", "ยี่สิบ", ...digits.slice(3).map((d) => `${d}สิบ`)]
  const belowHundred = tens.flatMap((ten) =>
    digits.map((digit, value) => ten + (ten && value === 1 ? "เอ็ด" : digit)),
  )
  return [
    ...belowHundred.map((word, value): [string, number] => [word, value]),
    ...["ร้อย", "พัน", "หมื่น"].flatMap((power, at) =>
      digits
        .map((digit, value): [string, number] => [
          digit + power,
          Math.max(value, 1) * 100 * 10 ** at,
        ])
        .filter(([word]) => word !== "พัน"),
    ),
  ].slice(1)
}

export const numberWords = new Map<string, number>([
  ...thaiNumbers(),
  ...entries(counting.englishNumbers).map(
    (word, at) => [word, at + 1] as const,
  ),
  ...Object.entries(counting.otherNumbers),
])
export const letterNames = new Map(Object.entries(counting.letterNames))
export const ordinals = new Map(Object.entries(counting.ordinals))
export const ranks = new Map(
  counting.ranks.flatMap(({ words, rank }) => tagged(words, rank)),
)
export const units = unitsByWord(counting.units)
export const doubtfulUnits = unitsByWord(counting.doubtfulUnits)
export const bulkUnits = new Set(entries(counting.bulkUnits))
export const pairedGoods = entries(counting.pairedGoods)
export const bundles = new Set(entries(counting.bundles))

/** Each classifier, with the one that stands for all that mean the same. */
export const classifiers = new Map(
  [
    ...entries(counting.otherClassifiers).map((word) => [word]),
    ...groupsOf(counting.classifiers),
  ].flatMap((group) => group.map((word) => [word, group[0]!] as const)),
)

export const roles = new Map<string, Role>([
  ...tagged<Role>(everydayWords, "everyday"),
  ...[...ordinals.keys()].map((word) => [word, "everyday"] as const),
  ...tagged<Role>(fillers, "filler"),
  ...tagged<Role>(deliveryWays.flat().join(" "), "aside"),
  ...[...classifiers.keys()].map((word) => [word, "classifier"] as const),
  ...Object.entries({ ...openers, ...closers, ...others }).flatMap(
    ([role, list]) => tagged(list, role as Role),
  ),
])

export function isOpener(role?: string): role is keyof typeof openers {
  return role !== undefined && role in openers
}

export function isCloser(role?: string): role is keyof typeof closers {
  return role !== undefined && role in closers
}

export const traits = new Map<string, Trait>([
  ...tagged<Trait>(colours, "colour"),
  ...tagged<Trait>(sizes, "size"),
  ...tagged<Trait>(editions, "edition"),
])

const synonyms = new Map<string, string[]>()
for (const group of [
  colours,
  sizes,
  editions,
  glossary,
  counting.classifiers,
].flatMap(groupsOf)) {
  for (const word of group) {
    const key = glossaryKey(word)
    synonyms.set(key, [...new Set([...(synonyms.get(key) ?? []), ...group])])
  }
}

/** Tone marks tell Thai words apart, and a plural is the same English word. */
function glossaryKey(word: string): string {
  return word < "ก" ? looseSpelling(word) : word
}

/** The words that mean the same, itself among them, if the glossary has it. */
export function synonymsOf(word: string): string[] | undefined {
  return synonyms.get(glossaryKey(word))
}

const byInitial = new Map<string, { word: string; loose: string }[]>()
for (const word of synonyms.keys()) {
  const loose = looseSpelling(word)
  byInitial.set(loose[0]!, [
    ...(byInitial.get(loose[0]!) ?? []),
    { word, loose },
  ])
}

/** The glossary's words whose loose spelling starts as this one does. */
export function glossaryWordsLike(
  loose: string,
): { word: string; loose: string }[] {
  return byInitial.get(loose.charAt(0)) ?? []
}

const listed = new Set(
  [roles, synonyms, numberWords, units, ranks].flatMap((map) => [
    ...map.keys(),
  ]),
)

export function isListed(word: string): boolean {
  return listed.has(word) || listed.has(glossaryKey(word))
}

const stems = new Set<string>()
for (const word of listed) {
  for (let end = 1; end <= word.length; end++) stems.add(word.slice(0, end))
}

/** Whether some listed word starts so. */
export function opensListed(text: string): boolean {
  return stems.has(text)
}
