import {
  countOf,
  doubtfulMeasureOf,
  figureKey,
  measureOf,
  numeralValue,
} from "./figures"
import { inGlossary, isTradeWord, keysOf, roles } from "./lexicon"
import { joinExpressions, joinStretches, scan } from "./scan"
import { tidy } from "./spelling"
import { splitRun } from "./split-run"

export const SKU_MARK = "#"

/** Punctuation counts only between two numbers: TS-01 is ts01, 1-23 not 12-3. */
export function skuKey(sku: string): string | undefined {
  const code = sku
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\d]+/gu, "-")
    .replace(/(?<!\d)-|-(?!\d)/g, "")
  return code ? SKU_MARK + code : undefined
}

export function splitName(run: string): string[] {
  return splitRun(run, {
    recognise: (piece) => (isTradeWord(piece) ? "exact" : undefined),
  })
}

/** The keys of a product's name or variant, in the order written. */
export function productKeys(
  text: string,
  split: (run: string) => string[],
): string[] {
  const words = joinExpressions(scan(tidy(text), split), inGlossary)
  return joinStretches(words, 2, ([number, unit]) => {
    const value = number && numeralValue(number.text)
    if (!number || !unit || value === undefined) return undefined
    const figure =
      measureOf(value, unit.text) ??
      countOf(value, unit.text) ??
      (value < 10 ? doubtfulMeasureOf(value, unit.text) : undefined)
    return figure && { ...number, text: figureKey(figure) }
  })
    .filter(({ text: word }) => /[\p{L}\d]/u.test(word) && !isLabel(word))
    .flatMap((word) => keysOf(word.text))
}

/** "สีดำ" and "ดำ" are the same variant. */
function isLabel(word: string): boolean {
  const role = roles.get(word)
  return role === "label" || role === "sizeLabel"
}
