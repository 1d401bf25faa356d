import { after, anyOf, before, type Span } from "../text/spans"
import type { Area, Gazetteer } from "../gazetteer/gazetteer"
import { AMOUNT_LABELS, CURRENCY_WORDS, POSTCODE_LABELS } from "./words"

/** Five digits that may be a postcode, with the subdistricts that have it. */
export type Postcode = Span & { code: string; labelled: boolean; areas: Area[] }

const FIVE_DIGITS = /(?<![\d/]|\d[-,])[1-9]\d{4}(?!\d|[/,-]\d{1,3}(?!\d))/g
const LABEL = new RegExp(`(?:${anyOf(POSTCODE_LABELS)}|รหัส)[ .:]{0,4}$`, "i")
const AMOUNT_BEFORE = new RegExp(`${anyOf(AMOUNT_LABELS)}[ :]{0,3}$`, "i")
const AMOUNT_AFTER = new RegExp(`^ ?${anyOf(CURRENCY_WORDS)}`, "i")
const POSTAL_LABEL = new RegExp(anyOf(POSTCODE_LABELS), "i")

export function findPostcodes(text: string, gazetteer: Gazetteer): Postcode[] {
  return [...text.matchAll(FIVE_DIGITS)].flatMap(({ 0: code, index }) => {
    const end = index + code.length
    const left = before(text, index)
    if (AMOUNT_BEFORE.test(left) || AMOUNT_AFTER.test(after(text, end))) {
      return []
    }
    const label = LABEL.exec(left)?.[0] ?? ""
    return {
      start: index - label.length,
      end,
      code,
      labelled: POSTAL_LABEL.test(label),
      areas: gazetteer.byPostcode.get(code) ?? [],
    }
  })
}
