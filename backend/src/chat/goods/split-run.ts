export type KnownWords = {
  /** How well a piece of text is known as a word: exactly, loosely or not. */
  recognise(piece: string): "exact" | "loose" | undefined
  /** Whether two words are known to stand side by side. */
  belongTogether?(first: string, second: string): boolean
}

/** A word, and the cheapest way of splitting the text up to its end. */
type Step = { word: string; cost: number; before?: Step }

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
  /** A long known word is believed, even against the dictionary. */
  long: -12,
  /** Favours the split that the catalogue's own names were given. */
  together: -9,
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
export function splitRun(run: string, known: KnownWords): string[] {
  const cuts = dictionaryCuts(run)
  const canEnd = Array.from(
    { length: run.length + 1 },
    (_, at) => cuts.has(at) || !splitsSyllable(run, at),
  )
  const endingAt = canEnd.map((_, at): Step[] =>
    at ? [] : [{ word: "", cost: 0 }],
  )

  endingAt.forEach((earlier, from) => {
    let withinWord = true
    for (let to = from + 1; earlier.length > 0 && to <= run.length; to++) {
      const isShort = to - from <= LONGEST_WORD
      if (!withinWord && !isShort) break
      if (!canEnd[to] || !(isShort || cuts.has(to))) continue
      const word = run.slice(from, to)
      const match = isShort ? known.recognise(word) : undefined
      if (match || withinWord) {
        const isWhole = cuts.has(from) && cuts.has(to)
        const own =
          (match ? costs[match] : unknownCost(word, isWhole)) +
          (cuts.has(to) ? 0 : costs.strayCut) +
          (match === "exact" && !isWhole && word.length >= 5 ? costs.long : 0)
        const steps = earlier.map((before) => {
          const isPair = match && known.belongTogether?.(before.word, word)
          return {
            word,
            before,
            cost: before.cost + own + (isPair ? costs.together : 0),
          }
        })
        endingAt[to]?.push(cheapest(steps))
      }
      if (cuts.has(to)) withinWord = false
    }
  })

  const words: string[] = []
  let step = cheapest(endingAt[run.length] ?? [])
  for (; step.before; step = step.before) words.push(step.word)
  return words.reverse()
}

function unknownCost(piece: string, isWhole: boolean): number {
  return (
    costs.unknown +
    costs.unknownLetter * piece.length +
    (isWhole ? 0 : costs.remnant)
  )
}

function cheapest(steps: Step[]): Step {
  return steps.reduce((best, step) => (step.cost < best.cost ? step : best))
}
