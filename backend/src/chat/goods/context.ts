import type { Catalogue } from "./catalogue"
import { traitOf } from "./lexicon"
import { matchProducts, Naming, narrow, type Match } from "./match"
import type { Phrase } from "./parts"
import { productsOf, SAMPLE } from "./phrases"
import type { Mention } from "./sentences"
import { intersect, overlap } from "./sorted"
import type { Token } from "./tokens"

/** A mention with what it leaves unsaid filled in, and the products it fits. */
export type Item = Mention & {
  /** Its own words and those that it takes from its neighbours. */
  words: Token[]
  /** The phrases that those words come from. */
  phrases: Phrase[]
  match: Match
  /** The item that it is another variant of. */
  variantOf?: Item
}

function itemOf(
  catalogue: Catalogue,
  mention: Mention,
  words: Token[],
  phrases: Phrase[],
): Item {
  return { ...mention, words, phrases, match: matchProducts(catalogue, words) }
}

/** The word that says what kind of thing an item is. */
function kindWord(catalogue: Catalogue, item: Item): Token | undefined {
  const [product] = item.match.products
  if (product === undefined || item.match.naming === Naming.none)
    return undefined
  const name = catalogue.nameOf(product)
  return (
    item.words.find(({ term = -1, trait }) => !trait && name.includes(term)) ??
    item.words[0]
  )
}

/**
 * The words that an item takes from the goods that it is a variant of: after
 * "เสื้อยืดดำ S", "M" takes เสื้อยืด and ดำ. Undefined if it stands by itself.
 */
function wordsTaken(
  catalogue: Catalogue,
  item: Item,
  from: Item,
): Token[] | undefined {
  const kind = kindWord(catalogue, from)
  const own = item.tokens
  if (!kind) return undefined
  if (own.some(({ isSku, term }) => isSku || term === kind.term)) {
    return undefined
  }

  // A SKU stands for the words of its product.
  const source = kind.isSku ? wordsOfSku(catalogue, kind, from) : from.words
  const anchor = kind.isSku ? source[0] : kind
  if (!anchor) return undefined
  const { fitting, strays } = narrow(catalogue, [anchor, ...own])
  if (strays.some((stray) => !stray.trait)) return undefined
  const isInVariants = fitting.subarray(0, SAMPLE).some((product) => {
    const variant = catalogue.variantOf(product)
    return own.every(({ term = -1 }) => variant.includes(term))
  })
  const opener = own[0]?.term ?? -1
  const isOwnName =
    item.match.naming === Naming.whole ||
    (item.match.naming > Naming.none &&
      catalogue.opensName(opener) &&
      !catalogue.hasPair(anchor.term ?? -1, opener))
  if (isOwnName && !isInVariants) return undefined

  let products = fitting
  let replaced: Token | undefined
  return source.filter((word) => {
    if (word === anchor) return true
    const fewer = intersect(products, productsOf(catalogue, word))
    const isSaidAgain = own.some(
      ({ term, trait }) =>
        term === word.term || (trait && trait === word.trait),
    )
    // "Pro Max" goes with the "15" that it came after.
    const goesAlong =
      !word.trait &&
      catalogue.hasPair(replaced?.term ?? -1, word.term ?? -1) &&
      (replaced?.trait === "figure" || !replaced?.trait)
    const isKept = fewer.length > 0 && !isSaidAgain && !goesAlong
    if (isKept) products = fewer
    replaced =
      isKept || (isSaidAgain && word.trait !== "figure") ? undefined : word
    return isKept
  })
}

function wordsOfSku(catalogue: Catalogue, sku: Token, item: Item): Token[] {
  const [product, another] = productsOf(catalogue, sku)
  if (product === undefined || another !== undefined) return item.words
  return [...catalogue.nameOf(product), ...catalogue.variantOf(product)].map(
    (term) => {
      const text = catalogue.vocabulary.keyOf(term)
      return { ...sku, isSku: false, term, text, trait: traitOf(text) }
    },
  )
}

/** Whether the second item only says more about the first. */
function refines(catalogue: Catalogue, first: Item, second: Item): boolean {
  const isSettled = first.match.products.length === 1
  if ((first.mood === "refuse") !== (second.mood === "refuse")) return false
  if (second.link === "or" || (isSettled && second.link)) return false
  if (isSettled && first.quantity && second.quantity) return false
  const clashes = second.tokens.some(({ term, trait }) =>
    first.words.some(
      (word) =>
        word.term === term ||
        (trait && trait !== "figure" && trait === word.trait),
    ),
  )
  const { strays } = narrow(catalogue, [...first.words, ...second.tokens])
  return (
    !clashes &&
    strays.every(
      (stray) =>
        stray.trait &&
        (first.words.includes(stray) ||
          !first.words.some((word) => word.trait === stray.trait)),
    )
  )
}

function merged(catalogue: Catalogue, first: Item, second: Item): Item {
  const isAsked = first.mood === "ask" || second.mood === "ask"
  const isWanted = second.mood === "want" || first.mood === "want"
  const isCounted = [first, second].some(
    ({ mood, quantity }) => mood === "plain" && quantity,
  )
  const mention: Mention = {
    ...first,
    tokens: [...first.tokens, ...second.tokens],
    mood: isWanted || isCounted ? "want" : isAsked ? "ask" : first.mood,
    quantity: second.quantity ?? first.quantity,
    extra: second.extra ?? first.extra,
    every: second.every,
    line: second.line,
  }
  return {
    ...itemOf(
      catalogue,
      mention,
      [...first.words, ...second.tokens],
      [...first.phrases, second],
    ),
    variantOf: first.variantOf,
  }
}

/** "ดำกับขาว ไซส์ M": what is said last holds for the variants before it. */
function shareBackwards(catalogue: Catalogue, items: Item[]): void {
  for (const { variantOf: earlier, words } of items.toReversed()) {
    if (!earlier || earlier.match.products.length < 2) continue
    const { fitting } = narrow(catalogue, earlier.words)
    const shared = words.filter(
      (word) =>
        !earlier.words.some(
          ({ term, trait }) =>
            term === word.term || (trait && trait === word.trait),
        ) && overlap(fitting, productsOf(catalogue, word)),
    )
    const later = items.find((item) => item.variantOf === earlier)
    const isOneBreath =
      !earlier.quantity || earlier.quantity === later?.quantity
    if (!isOneBreath && !later?.tokens.some((token) => token.labelled)) continue
    earlier.words = [...earlier.words, ...shared]
    earlier.match = matchProducts(catalogue, earlier.words)
  }
}

/** "เคสกับฟิล์ม iPhone 15 อย่างละ 1": goods counted as one share a variant. */
function shareAcrossGoods(catalogue: Catalogue, items: Item[]): void {
  for (let at = items.length - 2; at >= 0; at--) {
    const [item, next] = [items[at]!, items[at + 1]!]
    const [product, another] = next.match.products
    const isPair = next.link === "and" && item.quantity === next.quantity
    if (!isPair || !item.quantity || next.variantOf) continue
    if (product === undefined || another !== undefined) continue
    if (item.words.some((word) => word.trait)) continue
    const variant = catalogue.variantOf(product)
    const shared = next.words.filter(({ term = -1 }) => variant.includes(term))
    const words = [...item.words, ...shared]
    if (narrow(catalogue, words).strays.length > 0) continue
    items[at] = itemOf(catalogue, item, words, item.phrases)
  }
}

/** "2 black and 1 white tee": variants may come before their name. */
function nameEarlierVariants(catalogue: Catalogue, items: Item[]): void {
  for (let at = items.length - 2; at >= 0; at--) {
    const [item, next] = [items[at]!, items[at + 1]!]
    if (item.match.naming !== Naming.none || item.line !== next.line) continue
    const taken = !next.followsUnknown && wordsTaken(catalogue, item, next)
    if (!taken) continue
    if (!next.link && refines(catalogue, next, item)) {
      items.splice(at, 2, merged(catalogue, next, item))
    } else {
      const words = [...taken, ...item.tokens]
      items[at] = itemOf(catalogue, item, words, next.phrases)
    }
  }
}

export function resolveItems(
  catalogue: Catalogue,
  mentions: Mention[],
): Item[] {
  const items: Item[] = []
  /** The goods under discussion. */
  let subject: Item | undefined
  for (const mention of mentions) {
    if (mention.followsUnknown) subject = undefined
    let item = itemOf(catalogue, mention, mention.tokens, [mention])
    const taken = subject && wordsTaken(catalogue, item, subject)
    if (subject && taken && refines(catalogue, subject, item)) {
      item = merged(catalogue, subject, item)
      items.splice(items.lastIndexOf(subject), 1)
    } else if (subject && taken) {
      const words = [...taken, ...mention.tokens]
      const phrases = [...subject.phrases.slice(0, 1), mention]
      item = {
        ...itemOf(catalogue, mention, words, phrases),
        variantOf: subject,
      }
    }
    items.push(item)
    if (item.match.naming !== Naming.none) subject = item
  }
  shareBackwards(catalogue, items)
  shareAcrossGoods(catalogue, items)
  nameEarlierVariants(catalogue, items)
  return items
}
