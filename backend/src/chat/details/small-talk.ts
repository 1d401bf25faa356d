import { EVERYDAY_WORDS, NEVER_IN_NAMES } from "./small-talk-words"

const segmenter = new Intl.Segmenter("th", { granularity: "word" })

/** Enough of a run of text to judge it by. */
const SAMPLE_LENGTH = 80

function wordsIn(text: string): string[] {
  return [...segmenter.segment(text.slice(0, SAMPLE_LENGTH).toLowerCase())]
    .map(({ segment }) => segment)
    .filter((segment) => /\p{L}/u.test(segment))
}

/** Whether the text is conversation or goods, and so not a name. */
export function isSmallTalk(text: string): boolean {
  const found = wordsIn(text)
  // The segmenter splits some listed words in two.
  const pairs = found.map((word, at) => word + (found[at + 1] ?? ""))
  return (
    [...found, ...pairs].some((word) => NEVER_IN_NAMES.has(word)) ||
    found.every((word) => EVERYDAY_WORDS.has(word))
  )
}
