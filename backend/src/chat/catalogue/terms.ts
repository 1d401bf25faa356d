import { distance } from "fastest-levenshtein"
import { memoise } from "../memoise"
import { consonantsOf, startsAlike } from "../text/sound"
import { isThai, looseSpelling } from "../text/spelling"
import {
  glossaryWordsLike,
  isListed,
  numberWords,
  roles,
  synonymsOf,
  traits,
  units,
} from "../words/lexicon"
import { Catalogue } from "./catalogue"
import { Term } from "./term"
import { piecesOf, type Wording } from "./wording"

/** Shorter words that differ by a tone mark are other words: ช้า is not ชา. */
const SHORTEST_LOOSE = 4
/** Fewer consonants than this are shared by too many unrelated words. */
const TELLING_CONSONANTS = 4
/** Bounds the work of guessing at one chat's unknown words. */
const MOST_COMPARISONS = 150_000

/** People write as they speak: กะโปง for กระโปรง, อาหาน for อาหาร. */
function asSpoken(key: string): string {
  return key
    .replace(/(?<=[กขคตปผพบฟด])[รล]/g, "")
    .replace(/[รล]$/, "น")
    .replace(/[ปพฟ]$/, "บ")
    .replace(/[ตทสจช]$/, "ด")
    .replaceAll("ำ", "ัม")
    .replaceAll("ร", "ล")
}

function isSlip(typed: string, known: string): boolean {
  const hasSameStart =
    typed[0] === known[0] ||
    typed[1] === known[0] ||
    (typed.length > 6 && typed[0] === known[1])
  if (!hasSameStart || Math.abs(typed.length - known.length) > 3) return false
  const edits = distance(typed, known)
  if (edits > 3) return false
  // Short words that differ in one letter are mostly different words, and a
  // Thai syllable takes more letters than an English one.
  const length =
    Math.min(typed.length + 1, known.length) - Number(isThai(known))
  const allowed = length >= 8 ? 2 : length >= 5 ? 1 : 0
  const sorted = (word: string): string => [...word].sort().join("")
  return (
    edits <= allowed ||
    (edits === 2 && length >= 4 && sorted(typed) === sorted(known)) ||
    (typed.length > 3 && asSpoken(typed) === asSpoken(known)) ||
    typed === known.replace(/(?<=^.)[รล]/, "")
  )
}

/** The pieces of a wording that a key stands for. */
function piecesUnder(key: string, wording: Wording): string[] {
  const pieces = piecesOf(wording)
  for (let from = 0; from < pieces.length; from++) {
    for (let to = from + 1; to <= pieces.length; to++) {
      const stretch = pieces.slice(from, to)
      const found = looseSpelling(stretch.join(""))
      if (found === key) return stretch
      if (!key.startsWith(found)) break
    }
  }
  return [key]
}

/** Finds the words of one chat in a catalogue, and remembers them while it is read. */
export class Terms {
  readonly loosely = memoise(looseSpelling)
  private readonly found = new Map<string, Term | undefined>()
  private readonly spellings = new Map<string, string[] | undefined>()
  private readonly guesses = new Map<string, string[] | undefined>()
  private readonly soundOf = memoise(consonantsOf)
  private comparisons = 0

  constructor(readonly catalogue: Catalogue) {}

  /** The term for a word as it is spelt, or for any that means the same. */
  of(word: string): Term | undefined {
    return this.recall(word, () => this.lookUp(word))
  }

  /** The term for a number, alone or with its unit. */
  ofFigure(key: string): Term | undefined {
    return this.recall(key, () => {
      const wordings = this.catalogue.wordingsWith(key)
      return wordings.length ? new Term([key], wordings) : undefined
    })
  }

  ofCode(code: string): Term | undefined {
    const coded = this.catalogue.productsCoded(code)
    return coded.length ? new Term([code], [], coded) : undefined
  }

  /** The catalogue's pieces for a text, which may lack its tone marks. */
  spell(text: string, key = this.loosely(text)): string[] | undefined {
    if (this.spellings.has(text)) return this.spellings.get(text)
    const wordings = this.catalogue.wordingsWith(key)
    if (!wordings.length) return undefined
    const exact = wordings.find((each) => each.text.includes(text))
    const pieces = piecesUnder(key, exact ?? wordings[0]!)
    const shortest = Math.min(text.length, pieces.join("").length)
    const isFound = exact || !isThai(text) || shortest >= SHORTEST_LOOSE
    this.spellings.set(text, isFound ? pieces : undefined)
    return this.spellings.get(text)
  }

  /** The same for a text with a typo, cut short, or written in the other script. */
  guess(text: string): string[] | undefined {
    if (!this.guesses.has(text)) this.guesses.set(text, this.nearest(text))
    return this.guesses.get(text)
  }

  /** The term for a short loanword in the other script. Chance finds some too. */
  echoOf(word: string): Term | undefined {
    const sound = consonantsOf(word)
    if (sound.length < 2 || this.comparisons > MOST_COMPARISONS)
      return undefined
    const keys = this.catalogue.keysLike(word)
    this.comparisons += keys.length
    const alike = keys.filter(
      (key) =>
        isThai(key) !== isThai(word) &&
        !isListed(key) &&
        [sound, sound.length > 2 ? sound.slice(0, -1) : sound].includes(
          this.soundOf(key),
        ),
    )
    return alike.length
      ? new Term(
          alike,
          alike.flatMap((key) => this.catalogue.wordingsWith(key)),
        )
      : undefined
  }

  private recall(key: string, find: () => Term | undefined): Term | undefined {
    if (this.found.has(key)) return this.found.get(key)
    const { commonTerms } = this.catalogue
    const term = commonTerms.get(key) ?? find()
    if (term?.isCommon) commonTerms.set(key, term)
    this.found.set(key, term)
    return term
  }

  private lookUp(word: string): Term | undefined {
    const found = (synonymsOf(word) ?? [word]).flatMap((form) => {
      const [first = ""] = form.split(" ")
      const wordings = this.catalogue.wordingsWith(looseSpelling(first))
      const mustMatch = first !== form || (isThai(form) && form.length < 6)
      const exact = mustMatch
        ? wordings.filter((w) => w.text.includes(form))
        : wordings
      const mayBeInside =
        isThai(form) &&
        form.length > 2 &&
        !roles.has(form) &&
        !traits.has(form) &&
        !numberWords.has(form) &&
        !units.has(form)
      const all = mayBeInside
        ? exact.concat(this.catalogue.wordingsHolding(form))
        : exact
      return all.length ? { form, all } : []
    })
    if (!found.length) return undefined
    const forms = found.map(({ form }) => form)
    return new Term(forms, [...new Set(found.flatMap(({ all }) => all))])
  }

  private nearest(text: string): string[] | undefined {
    const typed = looseSpelling(text)
    if (typed.length < 3 || this.comparisons > MOST_COMPARISONS)
      return undefined
    const keys = this.catalogue.keysLike(typed)
    this.comparisons += keys.length
    const thai = isThai(typed)
    const whole = consonantsOf(text)
    // Thai leaves the end of an English word silent: the t of "peppermint".
    const sounds = [
      consonantsOf(typed),
      whole,
      /[^aeiouy]{2}$/.test(text) && !thai ? whole.slice(0, -1) : "",
    ].filter(
      ({ length }) =>
        length + Number(text.length > (thai ? 7 : 6)) >= TELLING_CONSONANTS,
    )
    const own = keys.filter((key) => key > "~" === thai)
    const [key] = [
      ...own
        .filter((each) => isSlip(typed, each))
        .sort((a, b) => distance(typed, a) - distance(typed, b)),
      ...(text.length < 5 ? [] : own.filter((each) => each.startsWith(typed))),
      ...(sounds.length ? keys : []).filter(
        (each) =>
          each > "~" !== thai &&
          startsAlike(text, each) &&
          sounds.some(
            (sound) =>
              sound === this.soundOf(each) ||
              (thai &&
                sound.length > 3 &&
                sound === this.soundOf(each).slice(0, -1)),
          ),
      ),
    ]
    const synonym = key
      ? undefined
      : glossaryWordsLike(typed).find(
          ({ word, loose }) =>
            word.length > 5 && isSlip(typed, loose) && this.of(word),
        )
    if (synonym) return [synonym.word]
    const [wording] = this.catalogue.wordingsWith(key ?? "")
    const pieces = key && wording ? piecesUnder(key, wording) : undefined
    // A loanword is not made of Thai words that sound like it.
    const isChance =
      !thai &&
      pieces &&
      pieces.length > 1 &&
      pieces.every(
        (piece) =>
          isThai(piece) &&
          ((isListed(piece) && !traits.has(piece)) || /[่-๋]/.test(piece)),
      )
    return isChance ? undefined : pieces
  }
}
