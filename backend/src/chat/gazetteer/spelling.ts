import { isThai } from "../text/spelling"

// A name's key is what its likely spellings have in common. Thai and Latin
// keys share no letters, so one index holds both.

const THAI_ALIKE = "สศษ นณ ลฬ พภ ทธฑฒ ถฐ ตฏ ดฎ คฆ ไใ ิี ุู ึื".split(" ")
const THAI_IGNORED = "่้๊๋็์ฯ-. "

const THAI_KEYS = new Map<string, string>([
  ...THAI_ALIKE.flatMap((group) =>
    [...group].map((letter) => [letter, group.charAt(0)] as const),
  ),
  ...[...THAI_IGNORED].map((mark) => [mark, ""] as const),
])

export function thaiLetterKey(letter: string): string {
  return THAI_KEYS.get(letter) ?? letter
}

/** In order: Sathorn is Sathon, Ladprao is Lat Phrao, Cholburi is Chon Buri. */
const LATIN_RULES: readonly (readonly [RegExp, string])[] = [
  [/^north (.+)|(.+) north$/, "$1$2 nuea"],
  [/^south (.+)|(.+) south$/, "$1$2 tai"],
  [/[^a-z\d]/g, ""],
  [/t?[cs]h|d?j/g, "C"],
  [/[cq]|(?<!n)g/g, "k"],
  [/h(?![aeiou])|(?<=[ptkbd])h/g, ""],
  [/v/g, "w"],
  [/sr/g, "s"],
  [/ee/g, "i"],
  [/oo/g, "u"],
  [/(.)\1+/g, "$1"],
  [/(?<=[aeiou])r(?![aeiou])/g, ""],
  [/l(?![aeiou])/g, "n"],
  [/[ds](?![aeiour])/g, "t"],
  [/b(?![aeiour])/g, "p"],
  [/y(?![aeiou])/g, "i"],
  [/[ao]w(?![aeiou])|au/g, "ao"],
  [/w(?![aeiou])/g, "o"],
  [/[eu]{2}a/g, "ua"],
  [/ue|eu/g, "u"],
  [/[ao]e/g, "e"],
  [/ie/g, "ia"],
  [/(.)\1+/g, "$1"],
]

export function spellingKey(name: string): string {
  if (isThai(name)) return Array.from(name, thaiLetterKey).join("")
  return LATIN_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    name.toLowerCase(),
  )
}

/**
 * A Latin key's consonants, with those that one Thai letter can be made one.
 * It is the same however a Pali name is divided: Surasak, Sunsak.
 */
export function skeletonOf(key: string): string {
  return key
    .replace(/[Csd]/g, "t")
    .replace(/[lr]/g, "n")
    .replace(/b/g, "p")
    .replace(/[aeiouwyh]/g, "")
    .replace(/(.)\1+/g, "$1")
}
