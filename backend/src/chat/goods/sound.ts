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
        .replace(/gh/g, "")
        .replace(/x/g, "ks")
  return [...letters]
    .map((letter) => sounds.get(letter) ?? "")
    .join("")
    .replace(/(.)\1+/g, "$1")
}
