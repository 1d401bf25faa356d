import { stripInvisible, toAsciiDigits } from "@chat-orders/common/rules/text"

export function isThai(text: string): boolean {
  return /^[ก-๎]/.test(text)
}

/** Makes text that looks the same, or differs only in emphasis, the same. */
export function tidy(text: string): string {
  return toAsciiDigits(stripInvisible(text))
    .replace(/[！-～]/g, (wide) => wide.normalize("NFKC"))
    .replace(/[‘’]/g, "'")
    .replace(/[”″]/g, '"')
    .replace(/[✖❌]/g, "×")
    .replace(/ๆ/g, "")
    .replace(/เเ/g, "แ")
    .replace(/ํ([่-๋]?)า/g, "$1ำ")
    .replace(/([่-๋])([ัิ-ู])/g, "$2$1")
    .replace(/ำ([่-๋])/g, "$1ำ")
    .replace(/([ะ-ฺเ-๎])\1+/g, "$1")
    .replace(/([ก-ฮ])\1{3,}/g, "$1")
}

const soundAlikes = new Map(
  ["สศษซ", "นณ", "ลฬ", "พภ", "ทธฑฒฐ", "คฆ", "ยญ", "ไใ", "ิี", "ึื", "ุู"].flatMap(
    (group) => [...group].map((letter) => [letter, group.charAt(0)] as const),
  ),
)

/**
 * A word without what people leave out or mix up: tone marks, silent letters,
 * letters that sound the same, accents and the English plural.
 */
export function looseSpelling(word: string): string {
  if (!isThai(word)) {
    return word
      .normalize("NFD")
      .replace(/[\u0300-\u036f']/g, "")
      .replace(/(?<=..)ies$/, "y")
      .replace(/(?<=..)ie$/, "y")
      .replace(/(?<=ss|sh|ch|x)es$|(?<=..[^s])s$/, "")
  }
  let loose = ""
  for (const letter of word.replace(/.์|[็-๋]/g, "")) {
    loose += soundAlikes.get(letter) ?? letter
  }
  return loose
}
