import { toAsciiDigits } from "@chat-orders/common/rules/text"

export type Normalised = {
  text: string
  /** Where an offset of `text` lies in what was typed. */
  originOf(at: number): number
}

/** None makes a text longer. */
const REWRITES: [RegExp, (found: string) => string][] = [
  [/[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]+/g, () => ""],
  [/\r\n?|[\u2028\u2029]/g, () => "\n"],
  [/[^\S\n\t ]/g, () => " "],
  [/[๐-๙]+/g, toAsciiDigits],
  [/[！-～]/g, (wide) => wide.normalize("NFKC")],
  [/[‐-―−]/g, () => "-"],
  [/[‘’]/g, () => "'"],
  [/[“”″]/g, () => '"'],
  [/✖/g, () => "×"],
  [/เเ/g, () => "แ"],
  [/ํ[่-๋]?า/g, (found) => `${found.slice(1, -1)}ำ`],
  [/[่-๋][ัิ-ู]|ำ[่-๋]/g, (swapped) => swapped.charAt(1) + swapped.charAt(0)],
  [/([ะ-ฺเ-๎])\1+|([ก-ฮ])\2{3,}/g, (stretched) => stretched.charAt(0)],
]

/** From `at` on, a rewritten text lies `by` units before its source. */
type Shift = { at: number; by: number }

/** Makes text that looks the same, or differs only in emphasis, the same. */
export function normalise(typed: string): Normalised {
  const passes: Shift[][] = []
  let text = typed
  for (const [pattern, rewrite] of REWRITES) {
    if (text.search(pattern) < 0) continue
    const shifts: Shift[] = []
    let by = 0
    for (const { 0: found, index } of text.matchAll(pattern)) {
      const lost = found.length - rewrite(found).length
      by += lost
      if (lost) shifts.push({ at: index + found.length - by, by })
    }
    text = text.replace(pattern, rewrite)
    if (by) passes.unshift(shifts)
  }
  const unshift = (at: number, shifts: Shift[]): number =>
    at + (shifts.findLast((shift) => shift.at <= at)?.by ?? 0)
  return { text, originOf: (at) => passes.reduce(unshift, at) }
}
