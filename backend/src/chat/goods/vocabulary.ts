import { distance } from "fastest-levenshtein"
import { SKU_MARK } from "./product-keys"
import { consonantsOf } from "./sound"
import { isThai, looseSpelling } from "./spelling"

/** Fewer than this are shared by too many unrelated words. */
const TELLING_CONSONANTS = 4

/** A catalogue's words, figures and SKUs, each numbered as a term. */
export class Vocabulary {
  private readonly keys: string[] = []
  private readonly terms = new Map<string, number>()
  private readonly byLooseSpelling = new Map<string, string>()
  private readonly byInitial = new Map<string, string[]>()
  /** English words by their consonants; null where several share them. */
  private readonly byConsonants = new Map<string, string | null>()
  private readonly skuInitials = new Set<string>()

  get size(): number {
    return this.keys.length
  }

  add(key: string): number {
    const known = this.terms.get(key)
    if (known !== undefined) return known
    this.terms.set(key, this.keys.length)
    if (key.startsWith(SKU_MARK)) this.skuInitials.add(key.charAt(1))
    else if (!/^\d/.test(key)) this.addSpelling(key)
    return this.keys.push(key) - 1
  }

  /** Makes a word findable when it is misspelt. */
  addSpelling(word: string): void {
    const loose = looseSpelling(word)
    if (loose.length < 2 || this.byLooseSpelling.has(loose)) return
    this.byLooseSpelling.set(loose, word)
    const alike = this.byInitial.get(loose.charAt(0))
    if (alike) alike.push(loose)
    else this.byInitial.set(loose.charAt(0), [loose])

    const consonants = isThai(word) ? "" : consonantsOf(word)
    if (consonants.length < TELLING_CONSONANTS) return
    const isShared = this.byConsonants.has(consonants)
    this.byConsonants.set(consonants, isShared ? null : word)
  }

  termOf(key: string): number | undefined {
    return this.terms.get(key)
  }

  mayOpenSku(word: string): boolean {
    return this.skuInitials.has(word.charAt(0))
  }

  keyOf(term: number): string {
    return this.keys[term] ?? ""
  }

  /** The word that differs only in tone marks and the like. */
  spelledLike(word: string): string | undefined {
    return this.byLooseSpelling.get(looseSpelling(word))
  }

  /** The English word that this one spells out in Thai letters. */
  soundingLike(word: string): string | undefined {
    return (
      (isThai(word) && this.byConsonants.get(consonantsOf(word))) || undefined
    )
  }

  /** The only word that is one slip of the finger away, or two if it is long. */
  nearest(word: string): string | undefined {
    const typed = looseSpelling(word)
    if (typed.length < 4) return undefined
    const swapped = typed.charAt(1) + typed.charAt(0) + typed.slice(2)
    return (
      this.byLooseSpelling.get(swapped) ??
      this.onlyWord(typed, (known) => isSlip(typed, known))
    )
  }

  /** The only word that begins so: ผ้าปู is short for ผ้าปูที่นอน. */
  completion(word: string): string | undefined {
    const typed = looseSpelling(word)
    return word.length < 5
      ? undefined
      : this.onlyWord(typed, (known) => known.startsWith(typed))
  }

  private onlyWord(
    typed: string,
    fits: (known: string) => boolean,
  ): string | undefined {
    const [only, another] =
      this.byInitial.get(typed.charAt(0))?.filter(fits) ?? []
    return only && !another ? this.byLooseSpelling.get(only) : undefined
  }
}

function isSlip(typed: string, known: string): boolean {
  // Short words that differ in one letter are mostly different words, and a
  // Thai syllable takes more letters than an English one.
  const length = known.length - (isThai(known) ? 1 : 0)
  const allowed = length >= 8 ? 2 : length >= 5 ? 1 : 0
  if (Math.abs(typed.length - known.length) > allowed) return false
  const edits = distance(typed, known)
  const isSwap =
    edits === 2 && [...typed].sort().join("") === [...known].sort().join("")
  return edits <= allowed || isSwap
}
