import type { Span } from "./spans"

/** How far a word stands from the one before it. */
export const Gap = { none: 0, space: 1, comma: 2, stop: 3 } as const

export type Word = Span & { text: string; gap: number }

const UNSPACED = String.raw`ก-ฮะ-ฺเ-ๅ็-๎\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー`
const LETTER = String.raw`(?:(?![${UNSPACED}ๆฯ])[\p{L}\u0300-\u036f\u0900-\u0dff])`
const WORD = new RegExp(
  [
    `([${UNSPACED}]+)`,
    "[2-6][xX][lL](?![a-zA-Z])",
    String.raw`\d{1,3}(?:,\d{3}){1,3}(?!\d)|\d+(?:[.:]\d+)?`,
    // A size, where "Mx2" runs it into the quantity.
    String.raw`(?:[xX]{0,2}[slSL]|[mM])(?=[xX]\d)`,
    `${LETTER}+(?:'[a-zA-Z]+)?`,
    String.raw`(?<=\d)(?:"|\.-)|[?×*=+&#฿$@%👍👌]`,
  ].join("|"),
  "gu",
)

function gapOf(between: string): number {
  if (between === "") return Gap.none
  if (between === " ") return Gap.space
  if (/[!;]|\.\s/.test(between)) return Gap.stop
  return /[,•、]| \/ /.test(between) ? Gap.comma : Gap.space
}

/**
 * Cuts a normalised line into lower-case words, numbers and meaningful signs.
 * `split` parts a run of a script that is written without spaces.
 */
export function scan(
  line: string,
  split: (run: string) => string[],
  offset = 0,
): Word[] {
  const words: Word[] = []
  let end = 0
  for (const { 0: found, 1: run, index } of line.matchAll(WORD)) {
    let start = index
    for (const piece of run ? split(run) : [found]) {
      // The dot of a Thai abbreviation, as in กก., ends no sentence.
      const isAbbreviated =
        line[end] === "." &&
        (line.charAt(end - 1) >= "ก" || words.at(-1)?.text === "no")
      const between = line.slice(end + Number(isAbbreviated), start)
      const gap = words.length ? gapOf(between) : Gap.stop
      end = start + piece.length
      const text = piece.toLowerCase()
      words.push({ text, start: offset + start, end: offset + end, gap })
      start = end
    }
  }
  return words
}

/** Whether it is the sign of "S24+", and not that of "ดำ 2+ขาว 1". */
export function isModelPlus(words: Word[], at: number): boolean {
  const [before, sign, next] = [words[at - 1], words[at], words[at + 1]]
  return (
    sign?.text === "+" &&
    sign.gap === Gap.none &&
    next?.gap !== Gap.none &&
    /\d$/.test(before?.text ?? "")
  )
}
