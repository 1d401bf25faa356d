import { distance } from "fastest-levenshtein"
import type { Area } from "../gazetteer/gazetteer"
import { skeletonOf } from "../gazetteer/spelling"
import { isThai } from "../text/spelling"
import { isAnyCapital, type Mention, type Phrase } from "./mentions"

type Guess = Phrase & { key: string; isRealName: boolean }

/** The slips counted for a romanised name with only its vowels wrong. */
const SOUNDS_ALIKE = 1.8

/** One more slip is forgiven at each of these lengths. */
function allowedSlips({ key, marked, isRealName }: Guess): number {
  const lengths = marked ? [3, 6, 11] : [5, 8, 13]
  const slips = lengths.filter((length) => key.length >= length).length
  // A real name from elsewhere is more likely a mix-up than two slips.
  return isRealName ? Math.min(slips, 1) : slips
}

/** Names get cut short: อ.กันทรฯ, จ.ฉะเชิง, คลองเตย for คลองเตยเหนือ. */
function mayBeCutShort(key: string, phrase: Phrase, area: Area): boolean {
  if (key.length < 4 || isAnyCapital(phrase)) return false
  if (phrase.marked === area.level || phrase.written.endsWith("ฯ")) return true
  return (
    area.level === "subdistrict" &&
    key.length >= 7 &&
    !area.parent?.keys.includes(key)
  )
}

function slipsBetween(key: string, known: string, allowed: number): number {
  if (Math.abs(known.length - key.length) > allowed + 1) return Infinity
  const slips = distance(key, known)
  const soundsAlike =
    slips > 1 &&
    slips <= allowed + 2 &&
    key[0] === known[0] &&
    !isThai(key) &&
    skeletonOf(key).length >= 3 &&
    skeletonOf(key) === skeletonOf(known)
  if (soundsAlike) return Math.min(slips, SOUNDS_ALIKE)
  return slips <= allowed ? slips : Infinity
}

/** The areas of the pool whose name the phrase may be a misspelling of. */
export function nearMentions(phrase: Guess, pool: Area[]): Mention[] {
  const { key } = phrase
  const allowed = allowedSlips(phrase)
  const isThaiKey = isThai(key)
  const found: Mention[] = []
  for (const area of allowed ? pool : []) {
    let slips = Infinity
    for (const known of area.keys) {
      // Thai keys sort after all Latin ones, and never match them.
      if (known > "~" !== isThaiKey) continue
      const isCut =
        known.length >= key.length &&
        known.startsWith(key) &&
        mayBeCutShort(key, phrase, area)
      slips = Math.min(
        slips,
        slipsBetween(key, known, allowed),
        isCut ? 1 : slips,
      )
    }
    if (slips > 0 && slips < Infinity) found.push({ ...phrase, area, slips })
  }
  return found
}
