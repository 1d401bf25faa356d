const FIRST_THAI = "ก".charCodeAt(0)
const LAST_THAI = "๛".charCodeAt(0)

export function isThai(text: string): boolean {
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at)
    if (code >= FIRST_THAI && code <= LAST_THAI) return true
  }
  return false
}

const SOUND_ALIKES = new Map(
  ["สศษซ", "นณ", "ลฬ", "พภ", "ทธฑฒฐ", "คฆ", "ยญ", "ไใ", "ิี", "ึื", "ุู"].flatMap(
    (group) => [...group].map((letter) => [letter, group.charAt(0)] as const),
  ),
)

/** What the letter at `at` adds to the loose spelling of a Thai text. */
export function looseLetter(text: string, at: number): string {
  const letter = text.charAt(at)
  if ((letter >= "็" && letter <= "์") || text.charAt(at + 1) === "์") return ""
  return SOUND_ALIKES.get(letter) ?? letter
}

/**
 * A word without what people leave out or mix up: tone marks, silent letters,
 * letters that sound the same, accents and the English plural.
 */
export function looseSpelling(word: string): string {
  if (isThai(word)) {
    let loose = ""
    for (let at = 0; at < word.length; at++) loose += looseLetter(word, at)
    return loose
  }
  const plain = /^[a-z\d]*$/.test(word)
    ? word
    : word.normalize("NFD").replace(/[\u0300-\u036f']/g, "")
  if (!plain.endsWith("s") && !plain.endsWith("ie")) return plain
  return plain
    .replace(/(?<=..)ies?$/, "y")
    .replace(/(?<=ss|sh|ch|x|..[tg]o)es$|(?<=..[^s])s$/, "")
}

/** A Thai vowel or tone mark is never parted from its consonant. */
export function splitsSyllable(run: string, at: number): boolean {
  const next = run.charAt(at)
  const last = run.charAt(at - 1)
  return (
    (next >= "ะ" && next <= "ฺ") ||
    (next >= "็" && next <= "๎") ||
    (last >= "เ" && last <= "ไ") ||
    last === "ั" ||
    run.charAt(at + 1) === "์"
  )
}
