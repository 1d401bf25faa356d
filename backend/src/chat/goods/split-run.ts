/** How well a piece of text is known as a word: exactly, loosely or not. */
export type Recogniser = (piece: string) => "exact" | "loose" | undefined

const segmenter = new Intl.Segmenter("th", { granularity: "word" })

/** The segmenter is quadratic in the length of its input. */
const SEGMENTER_WINDOW = 120
const LONGEST_WORD = 20

const costs = {
  exact: 10,
  loose: 17,
  unknown: 19,
  /** Keeps a long unknown piece from being cheaper than the words in it. */
  unknownLetter: 2,
  /** For a cut in the middle of what the dictionary takes for one word. */
  strayCut: 3,
  /** For leaving part of such a word unexplained. */
  remnant: 16,
}

function dictionaryCuts(run: string): Set<number> {
  const cuts = new Set([run.length])
  for (let from = 0; from < run.length; from += SEGMENTER_WINDOW) {
    const window = run.slice(from, from + SEGMENTER_WINDOW)
    for (const { index } of segmenter.segment(window)) cuts.add(from + index)
  }
  return cuts
}

/** A Thai vowel or tone mark is never parted from its consonant. */
function splitsSyllable(run: string, at: number): boolean {
  return /[ะ-ฺๅ็-๎]/.test(run.charAt(at)) || /[เ-ไั]/.test(run.charAt(at - 1))
}

/**
 * Splits text written without spaces into its cheapest sequence of words. Known
 * words lead, since the dictionary lacks loanwords, brands and typos. The
 * dictionary keeps them from being found inside other words (ชา in ชาย).
 */
export function splitRun(run: string, recognise: Recogniser): string[] {
  const cuts = dictionaryCuts(run)
  const best = new Float64Array(run.length + 1).fill(Infinity).fill(0, 0, 1)
  const wordStart = new Int32Array(run.length + 1)
  const ends = Array.from(
    best,
    (_, at) => cuts.has(at) || !splitsSyllable(run, at),
  )

  for (let from = 0; from < run.length; from++) {
    const sofar = best[from] ?? Infinity
    if (sofar === Infinity) continue
    let withinWord = true
    for (let to = from + 1; to <= run.length; to++) {
      if (!withinWord && to - from > LONGEST_WORD) break
      if (!ends[to]) continue
      const known =
        to - from <= LONGEST_WORD ? recognise(run.slice(from, to)) : undefined
      let cost = Infinity
      if (known) cost = costs[known]
      else if (withinWord) {
        cost = costs.unknown + costs.unknownLetter * (to - from)
        if (!cuts.has(from) || !cuts.has(to)) cost += costs.remnant
      }
      if (cuts.has(to)) withinWord = false
      else cost += costs.strayCut
      if (sofar + cost < (best[to] ?? 0)) {
        best[to] = sofar + cost
        wordStart[to] = from
      }
    }
  }

  const words: string[] = []
  for (let to = run.length; to > 0; to = wordStart[to] ?? 0) {
    words.push(run.slice(wordStart[to], to))
  }
  return words.reverse()
}
