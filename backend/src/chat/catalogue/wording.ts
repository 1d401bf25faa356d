import { normalise } from "../text/normalise"
import { Gap, isModelPlus, scan, type Word } from "../text/scan"
import { isThai, looseSpelling, splitsSyllable } from "../text/spelling"
import { splitRun } from "../text/split-run"
import {
  bundles,
  classifiers,
  isListed,
  opensListed,
  roles,
  synonymsOf,
  traits,
  units,
} from "../words/lexicon"
import type { Product } from "./catalogue"
import { type Figure, figureKey, figureOf, numeralValue } from "./figures"

/** A name, variant or alias, shared by all the products that have it. */
export type Wording = {
  /** Counts the catalogue's wordings from 0. */
  number: number
  kind: "name" | "variant" | "alias"
  /** In lower case, with a space between words and a bar between the pieces of one. */
  cut: string
  /** The same without the bars. */
  text: string
  figures: readonly Figure[]
  /** It says that the product is a set or a pack. */
  isBundle: boolean
  products: Product[]
  /** Worked out when first needed. */
  pieces?: string[]
  titles?: string[]
}

/** Past two pieces, a stretch of a name is indexed up to this many letters. */
const LONGEST_PHRASE = 14
const NO_FIGURES: readonly Figure[] = []

function isTradeWord(word: string): boolean {
  const role = roles.get(word)
  return (
    role === "label" ||
    role === "sizeLabel" ||
    units.has(word) ||
    synonymsOf(word) !== undefined
  )
}

/** กุ้งแห้ง is a kind of กุ้ง, though the dictionary has it as one word. */
function partsOf(word: string): string[] {
  if (traits.has(word) || units.has(word)) return [word]
  const [, kind = "", sort = ""] = /^(น้ำ|ลูก|ขี้|ใบ|ดอก|อก)(.+)/.exec(word) ?? []
  if (synonymsOf(sort)) return [kind, sort]
  for (let at = 2; at < word.length - 1; at++) {
    const head = word.slice(0, at)
    if (!opensListed(head)) break
    const tail = word.slice(at)
    if (!synonymsOf(head) || (classifiers.has(head) && tail.length < 6))
      continue
    const isWord = isListed(tail) || (at > 2 && tail.length > 3)
    if (isWord && !splitsSyllable(word, at)) return [head, ...partsOf(tail)]
  }
  return [word]
}

export function splitName(run: string): string[] {
  return splitRun(run, (from, to) => {
    const piece = run.slice(from, to)
    if (opensListed(piece) && isTradeWord(piece)) return "exact"
    if (piece.length > 3) return "trusted"
    return roles.has(piece) && piece.length > 1 ? "loose" : "unknown"
  }).flatMap(partsOf)
}

/** The word at `at`, and each longer stretch that it starts with no space in it. */
function phraseKeys(words: Word[], at: number, longest: number): string[] {
  const keys: string[] = []
  const thai = isThai(words[at]!.text)
  let phrase = ""
  for (const { text, gap } of words.slice(at)) {
    const isPair =
      keys.length === 1 &&
      /^[a-z]{3,}$/.test(phrase) &&
      /^[a-z]{3,}$/.test(text)
    if (phrase && !isPair && (gap !== Gap.none || isThai(text) !== thai)) break
    phrase += text
    if (keys.length > 1 && phrase.length > longest) break
    keys.push(looseSpelling(phrase))
  }
  return keys
}

/** "แพ็ค 6" holds six of whatever the product is counted in. */
function figureAt(
  words: Word[],
  at: number,
  value: number,
): Figure | undefined {
  const isPacked = classifiers.has(words[at - 1]?.text ?? "")
  return (
    figureOf(value, words[at + 1]?.text ?? "") ??
    (isPacked ? { value, unit: "ชิ้น" } : undefined)
  )
}

/** A text as a wording with no products yet, and the keys that lead to it. */
export function readWording(
  written: string,
  { kind, number }: Pick<Wording, "kind" | "number">,
  split: (run: string) => string[],
): { wording: Wording; keys: Set<string> } {
  const { text } = normalise(written)
  const words = scan(text, split)
    .map((word, at, all) =>
      isModelPlus(all, at) ? { ...word, text: "plus", gap: Gap.space } : word,
    )
    .filter((word) => /[\p{L}\d"]/u.test(word.text))
  const keys = new Set<string>(
    text.match(/\d+[-x]\d+/gi)?.map((key) => key.toLowerCase()),
  )
  const figures: Figure[] = []
  const unitsAt = new Set<number>()
  words.forEach((word, at) => {
    const value = numeralValue(word.text)
    const figure = value === undefined ? undefined : figureAt(words, at, value)
    if (value !== undefined) keys.add(String(value))
    if (figure) {
      figures.push(figure)
      keys.add(figureKey(figure))
      if (figureOf(1, words[at + 1]?.text ?? "")) unitsAt.add(at + 1)
    }
    if (unitsAt.has(at)) return
    const longest = kind === "alias" ? Infinity : LONGEST_PHRASE
    for (const key of phraseKeys(words, at, longest)) keys.add(key)
  })
  const cut = words
    .map((word) => (word.gap === Gap.none ? "|" : " ") + word.text)
    .join("")
    .slice(1)
  const isBundle = words.some(
    ({ text }, at) => bundles.has(text) && !unitsAt.has(at),
  )
  return {
    wording: {
      number,
      kind,
      cut,
      text: cut.replaceAll("|", ""),
      figures: figures.length ? figures : NO_FIGURES,
      isBundle,
      products: [],
      pieces: undefined,
      titles: undefined,
    },
    keys,
  }
}

export function piecesOf(wording: Wording): string[] {
  return (wording.pieces ??= wording.cut.match(/[^ |]+/g) ?? [])
}

/** A name in Thai and again in English is two names. A figure ends one too. */
export function titlesOf(wording: Wording): string[] {
  return (wording.titles ??=
    wording.text.match(/[ก-๛]+(?: [ก-๛]+)*|[^ก-๛\d ]+(?: [^ก-๛\d ]+)*/g) ?? [])
}

/** Whether a Thai word is in it as whole syllables: บอล in ลูกบอล, not ปลา in ปลาย. */
export function holdsWord({ text }: Wording, word: string): boolean {
  const start = text.indexOf(word)
  const end = start + word.length
  return (
    start >= 0 &&
    !splitsSyllable(text, start) &&
    !splitsSyllable(text, end) &&
    !/^[ก-ฮ](?![ก-ฺ็-์])/.test(text.slice(end, end + 2)) &&
    !/(?:^| )[ก-ฮ]$/.test(text.slice(0, start))
  )
}
