import { isThai } from "./spelling"

function soundsByLetter(groups: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(groups).flatMap(([sound, letters]) =>
      [...letters].map((letter) => [letter, sound] as const),
    ),
  )
}

const sounds = soundsByLetter({
  k: "kgqcกขคฆ",
  s: "szซสศษ",
  j: "jจชฉ",
  t: "tdตทถธดฎฏฐ",
  p: "pbปพผภบ",
  f: "fฟฝ",
  w: "vwว",
  m: "mม",
  n: "nนณง",
  l: "lrลรฬ",
})

/**
 * A word's consonants by sound, which a loanword keeps in either script:
 * "retinol" and "เรตินอล" are both ltnl.
 */
export function consonantsOf(word: string): string {
  const letters = isThai(word)
    ? word
    : word
        .replace(/[cs]h|ti(?=on)|g(?=[ei])/g, "j")
        .replace(/c(?=[eiy])/g, "s")
        .replace(/ph/g, "f")
        .replace(/ng/g, "n")
        .replace(/gh|r(?![aeiouy])/g, "")
        .replace(/x/g, "ks")
  let consonants = ""
  for (const letter of letters) {
    const sound = sounds.get(letter)
    if (sound && !consonants.endsWith(sound)) consonants += sound
  }
  return consonants
}

const VOICED = /^[เ-ไ]?[bdบด]/
const HAS_OWN_ONSET = /^[เ-ไ]?[^aeiouhyอหฮยเ-ไ]/

/** Sounds that merge inside a word stay apart at its start: b is no p there. */
export function startsAlike(a: string, b: string): boolean {
  return [VOICED, HAS_OWN_ONSET].every((kind) => kind.test(a) === kind.test(b))
}
