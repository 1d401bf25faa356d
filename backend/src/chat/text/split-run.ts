import { splitsSyllable } from "./spelling"

/** How well a stretch is known as a word. It is "trusted" if the dictionary says so, and "none" rules out longer ones too. */
export type Recognition =
  "grammar" | "exact" | "loose" | "trusted" | "unknown" | "none"
export type Recognise = (from: number, to: number) => Recognition

const segmenter = new Intl.Segmenter("th", { granularity: "word" })

/** The segmenter is quadratic in the length of its input. */
const SEGMENTER_WINDOW = 120
/** Words that the dictionary runs into the next: สีดำ, and โลมี. */
const LABEL = /(?:สี|(?:^|ครึ่ง|คึ่ง)(?:กิ)?โล(?![ชกห]))(?=[ก-ฮเ-ไ])/g
const LONGEST_WORD = 24
/** A known word of this length is believed, even against the dictionary. */
const TELLING_LENGTH = 5

const COSTS = {
  exact: 10,
  loose: 17,
  unknown: 19,
  /** Keeps a long unknown piece from being cheaper than the words in it. */
  unknownLetter: 2,
  /** For a short word's cut in the middle of what the dictionary takes for one. */
  strayCut: 5,
  /** For leaving part of such a word unexplained. */
  remnant: 16,
  telling: -9,
}

function dictionaryCuts(run: string): Uint8Array {
  const cuts = new Uint8Array(run.length + 1).fill(1, run.length)
  for (let from = 0; from < run.length; from += SEGMENTER_WINDOW) {
    const window = run.slice(from, from + SEGMENTER_WINDOW)
    for (const { index } of segmenter.segment(window)) cuts[from + index] = 1
  }
  for (const { 0: label, index } of run.matchAll(LABEL)) {
    if (cuts[index]) cuts[index + label.length] = 1
  }
  return cuts
}

function costOf(known: Recognition, length: number, strayCuts: number): number {
  if (known === "exact" && length >= TELLING_LENGTH) {
    return COSTS.exact + (strayCuts ? 1 : 0)
  }
  if (known === "grammar") return COSTS.exact + strayCuts
  if (known === "trusted" && !strayCuts) return COSTS.exact + length
  if (known === "exact" || known === "loose") {
    return COSTS[known] + strayCuts * COSTS.strayCut
  }
  const remnant = strayCuts ? COSTS.remnant : 0
  return COSTS.unknown + COSTS.unknownLetter * length + remnant
}

/**
 * Splits text written without spaces into its cheapest sequence of words. Known
 * words lead, since the dictionary lacks loanwords, brands and typos. The
 * dictionary keeps them from being found inside other words (ชา in ชาย).
 */
export function splitRun(run: string, recognise: Recognise): string[] {
  if (run.length < 3 || /exact|grammar/.test(recognise(0, run.length)))
    return [run]
  const cuts = dictionaryCuts(run)
  const costs = new Float64Array(run.length + 1).fill(Infinity, 1)
  const starts = new Int32Array(run.length + 1)
  const followsTelling = new Uint8Array(run.length + 1)

  for (let from = 0; from < run.length; from++) {
    if (costs[from] === Infinity) continue
    let isWithinWord = true
    let mayBeKnown = true
    for (let to = from + 1; to <= run.length; to++) {
      mayBeKnown &&= to - from <= LONGEST_WORD
      if (!mayBeKnown && !isWithinWord) break
      if (!cuts[to] && splitsSyllable(run, to)) continue
      const known: Recognition = mayBeKnown ? recognise(from, to) : "unknown"
      mayBeKnown &&= known !== "none"
      const isKnown =
        known === "exact" || known === "grammar" || known === "loose"
      if (isKnown || isWithinWord) {
        const isExcused = !isKnown && !cuts[from] && followsTelling[from]
        const cost =
          costs[from]! +
          costOf(known, to - from, 2 - cuts[from]! - cuts[to]!) +
          (isExcused ? COSTS.telling : 0)
        if (cost <= costs[to]!) {
          costs[to] = cost
          starts[to] = from
          followsTelling[to] = Number(isKnown && to - from >= TELLING_LENGTH)
        }
      }
      if (cuts[to]) isWithinWord = false
    }
  }

  const words: string[] = []
  for (let to = run.length; to > 0; to = starts[to]!) {
    words.push(run.slice(starts[to], to))
  }
  return words.reverse()
}
