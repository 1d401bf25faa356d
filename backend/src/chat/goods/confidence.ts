import { distance } from "fastest-levenshtein"
import type { Catalogue } from "./catalogue"
import type { Item } from "./context"
import { editions, keysOf, roles, traitOf } from "./lexicon"
import { Naming } from "./match"
import type { Phrase } from "./parts"
import { Gap } from "./scan"
import { isThai, looseSpelling } from "./spelling"
import type { Token } from "./tokens"

/** Whether an item goes in the cart, is offered to staff, or is passed over. */
export type Confidence = "sure" | "unsure" | "none"

/** Whether two words are written as one name would be. */
function runTogether(left: Token, right: Token): boolean {
  return (
    isThai(left.text) === isThai(right.text) &&
    right.gap <= (isThai(right.text) ? Gap.none : Gap.space)
  )
}

function isStrange(token: Token): boolean {
  return !token.role && !token.trait && !token.isSku && token.text.length > 1
}

/**
 * Whether the words beside a phrase make it other goods: กระเป๋าหนัง is not
 * กระเป๋าผ้า, nor "hair serum" a Vitamin C Serum.
 */
function isOtherGoods(
  catalogue: Catalogue,
  { tokens, before, after }: Phrase,
  product: number,
  isCounted: boolean,
): boolean {
  if (tokens.some((token) => token.isSku)) return false
  const keyOf = (term: number): string => catalogue.vocabulary.keyOf(term)
  const name = Array.from(catalogue.nameOf(product))
  const isSlipOfName = ({ text }: Token): boolean =>
    text.length > 2 &&
    name.some(
      (term) =>
        keyOf(term).endsWith(text) ||
        distance(looseSpelling(text), looseSpelling(keyOf(term))) <= 1,
    )
  if (!tokens.some(({ term = -1 }) => name.includes(term))) return false
  const [first, last] = [tokens[0]!, tokens.at(-1)!]
  const isOneWord = tokens.filter((token) => !token.trait).length <= 1

  const saysOpening = tokens.some((token) => token.term === name[0])
  // ครีม is a colour, but ครีมกันแดด is no แว่นกันแดด.
  const isOtherKind =
    before?.trait === "colour" &&
    !before.labelled &&
    !saysOpening &&
    isThai(before.text) &&
    isThai(keyOf(name[0] ?? -1))
  const isQualified =
    before !== undefined &&
    (isStrange(before) || isOtherKind) &&
    runTogether(before, first) &&
    !isSlipOfName(before) &&
    (!saysOpening || (isOneWord && before.term === undefined))

  const lastAt = name.lastIndexOf(last.term ?? -1)
  const goesOn =
    lastAt >= 0 &&
    (isOneWord || name.slice(lastAt + 1).some((term) => !traitOf(keyOf(term))))
  const isContinued =
    goesOn &&
    after !== undefined &&
    isStrange(after) &&
    runTogether(last, after) &&
    !isSlipOfName(after) &&
    !(isCounted && catalogue.opensName(after.term ?? -1))
  return isQualified || isContinued
}

/** Whether the word after a phrase names another model: 13 mini, SPF30, T7. */
function isOtherModel(
  catalogue: Catalogue,
  { tokens, after }: Phrase,
  { words }: Item,
  product: number,
): boolean {
  const last = tokens.at(-1)!
  if (!after || after.gap > Gap.space || last.isSku) return false
  const terms = [...catalogue.nameOf(product), ...catalogue.variantOf(product)]
  if (terms.includes(after.term ?? -1)) return false
  if (last.trait === "figure" && editions.has(keysOf(after.text)[0]!)) {
    return true
  }

  // The catalogue has an unsaid number or English word in the same place.
  const at = terms.lastIndexOf(last.term ?? -1)
  const next = at < 0 ? undefined : terms[at + 1]
  if (next === undefined || words.some(({ term }) => term === next)) {
    return false
  }
  const sold = catalogue.vocabulary.keyOf(next)
  const isLatin = (text: string): boolean => /^[a-z]/.test(text)
  return /^\d+$/.test(after.text)
    ? /^\d+$/.test(sold) &&
        /^[a-z]{1,3}$/.test(last.text) &&
        after.gap === Gap.none
    : isStrange(after) &&
        after.term === undefined &&
        isThai(last.text) &&
        isLatin(after.text) &&
        isLatin(sold) &&
        !traitOf(sold)
}

export function confidenceIn(catalogue: Catalogue, item: Item): Confidence {
  const { products, naming, isNear } = item.match
  const [product] = products
  if (product === undefined) return "none"
  const isOrdered =
    item.mood === "want" ||
    item.quantity !== undefined ||
    (item.every !== undefined && products.length > 1)

  if (naming === Naming.none) {
    if (!isOrdered || item.unknownWords > 0 || item.followsUnknown)
      return "none"
    const saysEnough =
      item.match.saysVariant &&
      (item.words.length > 1 || item.words.some((word) => !word.trait))
    return saysEnough && !isNear ? "sure" : "unsure"
  }
  if (
    item.phrases.some(
      (phrase) =>
        isOtherGoods(catalogue, phrase, product, item.quantity !== undefined) ||
        isOtherModel(catalogue, phrase, item, product),
    )
  ) {
    const saysMore = naming >= Naming.part || item.words.length > 1
    return saysMore && isOrdered ? "unsure" : "none"
  }
  // "ใส่กล่องให้ด้วย" asks for wrapping, even where boxes are sold.
  const isPackaging = item.words.every(
    ({ text }) => roles.get(text) === "classifier",
  )
  if (isPackaging && !item.quantity) return "none"
  const isLoneWord = naming === Naming.word && item.words.length === 1
  if (!isOrdered && item.unknownWords > (isLoneWord ? 0 : 2)) return "none"
  if (isLoneWord && !isOrdered && item.words[0]!.text.length < 5) return "none"
  return isNear || item.words.every((word) => word.isGuess) ? "unsure" : "sure"
}
