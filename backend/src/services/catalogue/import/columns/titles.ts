import { type Cell, folded, textOf } from "../cells"
import type { Meaning, Preset } from "./preset"

/** `rank` orders titles of one meaning: the lowest is preferred. */
export type Recognised = { meaning: Meaning; rank: number }

const LONGEST_TITLE = 100

export function titleOf(cell: Cell | undefined): string {
  return textOf(cell).slice(0, LONGEST_TITLE)
}

/** Tone marks are what people most often mistype: สต็อก, สต๊อก, สต้อก. */
function toneless(text: string): string {
  return text.replace(/[\u0E47-\u0E4B]/g, "")
}

/** A title's letters in lower case, with # for each number. */
function titleKey(title: string): string {
  return toneless(folded(title))
    .replace(/[^\p{L}\p{M}\p{N}]|\p{Variation_Selector}/gu, "")
    .replace(/\p{N}+/gu, "#")
}

/** A title as written, then without its note: "Price (THB)", "ราคา/Price". */
export function readingsOf(title: string): string[] {
  const bare = title.replace(/[([].*[)\]]/, "") || title
  const thai = /[ก-ฮ]/.test(bare) ? bare.replace(/[a-z]/gi, "") : bare
  return [...new Set([title, bare, thai])].map(titleKey)
}

export function recogniser({
  titles,
}: Preset): (readings: string[]) => Recognised | undefined {
  const known = titles
    .flatMap(([meaning, ...names]) => names.map((name) => ({ meaning, name })))
    .map(({ meaning, name }, rank) => ({
      found: { meaning, rank },
      pattern:
        typeof name === "string"
          ? titleKey(name)
          : new RegExp(toneless(folded(name.source))),
    }))
  return (readings) =>
    known.find(({ pattern }) =>
      typeof pattern === "string"
        ? readings.includes(pattern)
        : readings.some((reading) => pattern.test(reading)),
    )?.found
}
