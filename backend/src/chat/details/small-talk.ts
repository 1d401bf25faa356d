import { isListed, roles } from "../words/lexicon"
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
  // As ช่วง is in the surname โชติช่วงชัย.
  const isRare = (word = ""): boolean =>
    word > "~" &&
    !NEVER_IN_NAMES.has(word) &&
    !EVERYDAY_WORDS.has(word) &&
    !isListed(word)
  const isAmidRareWords =
    found.length === 3 &&
    isRare(found[0]) &&
    isRare(found[2]) &&
    roles.get(found[1]!) === "everyday"
  return (
    found.some(
      (word) =>
        /^[a-z]{3}/.test(word) && roles.has(word) && text.includes(word),
    ) ||
    ([...found, ...pairs].some((word) => NEVER_IN_NAMES.has(word)) &&
      !isAmidRareWords) ||
    found.every((word) => EVERYDAY_WORDS.has(word))
  )
}

/** Whether it is made of common words alone, as a few first names are too. */
export function isCommonSpeech(text: string): boolean {
  return wordsIn(text).every(
    (word) => roles.has(word) && roles.get(word) !== "classifier",
  )
}
