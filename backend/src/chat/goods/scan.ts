/** How far a word stands from the one before it. */
export const Gap = { none: 0, space: 1, comma: 2, stop: 3, line: 4 } as const

export type Word = { text: string; start: number; end: number; gap: number }

const UNSPACED = String.raw`ก-ฮะ-ฺเ-๎\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー`
const LETTER = String.raw`(?:(?![${UNSPACED}])[\p{L}\u0300-\u036f\u0900-\u0dff])`
const wordPattern = new RegExp(
  [
    `(?<unspaced>[${UNSPACED}]+)`,
    String.raw`[2-5]xl(?![a-z])`,
    String.raw`\d{1,3}(?:,\d{3}){1,3}(?!\d)|\d+(?:[.:]\d+)?`,
    // A size, where "Mx2" runs it into the quantity.
    String.raw`(?:x{0,2}[sl]|m)(?=x\d)`,
    `${LETTER}+(?:'[a-z]+)?`,
    String.raw`(?<=\d)(?:"|\.-)|[?×*=+&#฿$@%]`,
  ].join("|"),
  "giu",
)

function gapOf(between: string): number {
  if (between === "") return Gap.none
  if (/[\n\r]/.test(between)) return Gap.line
  if (/[!;]|\.\s/.test(between)) return Gap.stop
  return /[,•、]/.test(between) ? Gap.comma : Gap.space
}

/** Cuts tidied text into lower-case words, numbers and meaningful signs. */
export function scan(text: string, split: (run: string) => string[]): Word[] {
  const words: Word[] = []
  let end = 0
  for (const match of text.matchAll(wordPattern)) {
    let start = match.index
    for (const piece of match.groups?.unspaced ? split(match[0]) : [match[0]]) {
      const gap = words.length ? gapOf(text.slice(end, start)) : Gap.line
      end = start + piece.length
      const isModelPlus =
        piece === "+" &&
        /^\d\+(?![\p{L}\d])/u.test(text.slice(start - 1, end + 1))
      words.push({
        text: isModelPlus ? "plus" : piece.toLowerCase(),
        start,
        end,
        gap,
      })
      start = end
    }
  }
  return words
}

/**
 * Joins each stretch of up to `longest` words that `join` makes something of,
 * trying the longest first.
 */
export function joinStretches<W extends Word>(
  words: W[],
  longest: number,
  join: (stretch: W[], before: W | undefined) => W | undefined,
): W[] {
  const result: W[] = []
  let next = 0
  words.forEach((word, at) => {
    if (at < next) return
    let size = 1
    while (size < longest && (words[at + size]?.gap ?? Gap.line) <= Gap.space) {
      size++
    }
    for (; size > 0; size--) {
      const whole = join(words.slice(at, at + size), result.at(-1))
      if (whole) {
        result.push({ ...whole, end: (words[at + size - 1] ?? word).end })
        next = at + size
        return
      }
    }
    result.push(word)
  })
  return result
}

/** Joins entries of a word list that have spaces in them, such as "how much". */
export function joinExpressions<W extends Word>(
  words: W[],
  isEntry: (text: string) => boolean,
): W[] {
  return joinStretches(words, 3, (stretch) => {
    const text = stretch.map((word) => word.text).join(" ")
    return stretch[0] && stretch.length > 1 && isEntry(text)
      ? { ...stretch[0], text }
      : undefined
  })
}
