// Which of the products that have a mention's words are most like what was said.
import type { Mention } from "../../acts/mentions/mention"
import type { Product } from "../../catalogue/catalogue"
import { prefer } from "../../catalogue/products"
import { piecesOf, titlesOf, type Wording } from "../../catalogue/wording"
import { isThai } from "../../text/spelling"
import { bundles, roles, traits } from "../../words/lexicon"

/** Among more products than this, a mention is too vague for fine judgement. */
const MOST_COMPARED = 60
/** Any more could only make a choice vaguer, and the reading slower. */
const MOST_KEPT = 300

function piecesIn({ name, variant }: Product): string[] {
  return [...piecesOf(name), ...piecesOf(variant)]
}

function isSaidInFull(wording: Wording, forms: string[]): boolean {
  const titles = titlesOf(wording)
  return (titles.length > 2 ? [titles.join(" ")] : titles).some((title) => {
    const rest = forms.reduce((left, form) => left.replace(form, " "), title)
    return (
      rest !== title &&
      rest.split(" ").every((word) => !word || roles.get(word) === "label")
    )
  })
}

function namedInFull(products: Product[], forms: string[]): Product[] {
  const longest =
    products.length > MOST_COMPARED ? forms.join(" ").length : Infinity
  const judged = new Map<Wording, boolean>()
  const isSaid = (wording: Wording): boolean => {
    if (wording.text.length > longest) return false
    if (!judged.has(wording)) judged.set(wording, isSaidInFull(wording, forms))
    return judged.get(wording)!
  }
  return prefer(
    products,
    ({ name, aliases }) => isSaid(name) || aliases.some(isSaid),
  )
}

/** หมอน is a หมอนยางพารา sooner than a ปลอกหมอน. */
function headedBy(products: Product[], forms: string[]): Product[] {
  if (!products.some(({ name }) => forms.includes(piecesOf(name)[0]!)))
    return products
  const isTail = (piece: string): boolean =>
    forms.some((form) => piece !== form && piece.endsWith(form))
  return prefer(products, ({ name }) => !piecesOf(name).some(isTail))
}

/** "iPhone 15" is not the iPhone 15 Pro, where there is one with no more words. */
function withoutLonger(products: Product[], forms: string[]): Product[] {
  const all = products.map(piecesIn)
  const outdoes = (few: string[], many: string[]): boolean => {
    if (
      few.length >= many.length ||
      !few.every((piece) => many.includes(piece))
    )
      return false
    const lastShared = many[many.findIndex((piece) => !few.includes(piece)) - 1]
    return (
      lastShared !== undefined &&
      forms.some((form) => form.endsWith(lastShared))
    )
  }
  const isLonger = all.map((many) => all.some((few) => outdoes(few, many)))
  return isLonger.includes(true)
    ? products.filter((_, at) => !isLonger[at])
    : products
}

export function isBundle({ name, variant }: Product): boolean {
  return name.isBundle || variant.isBundle
}

function asksForBundle({ words: said, hints, count, price }: Mention): boolean {
  const all = [
    ...said.map(({ text }) => text),
    ...hints.flatMap(({ forms }) => forms),
    count?.unit ?? "",
  ]
  return price !== undefined || all.some((word) => bundles.has(word))
}

/** The products that the words mean at face value: singles, and those named in full. */
export function plainest(
  mention: Mention,
  among = mention.products,
): Product[] {
  if (among.length < 2) return among
  const products = asksForBundle(mention)
    ? among
    : prefer(among, (each) => !isBundle(each))
  const isHinted = mention.hints.some(
    (hint) => hint.among(products).length % products.length > 0,
  )
  if (isHinted) return products.slice(0, MOST_KEPT)
  const forms = mention.words
    .flatMap(({ term }) => term.forms)
    .sort((a, b) => b.length - a.length)
  const named = namedInFull(products, forms)
  if (named.length > MOST_COMPARED) return named.slice(0, MOST_KEPT)
  return withoutLonger(
    mention.words.length === 1 ? headedBy(named, forms) : named,
    forms,
  )
}

/** Whether one could be another kind of the other: น้ำพริกเผา and น้ำพริกปลาย่าง. */
export function areKin(a: Product, b: Product): boolean {
  if (a.name === b.name) return true
  const [one, other] = [piecesOf(a.name), piecesOf(b.name)]
  return (
    one[0] === other[0] ||
    (!isThai(one[0] ?? "") && one.at(-1) === other.at(-1))
  )
}

/** The products that are kin to any of the others. A family is judged once. */
export function kinAmong(products: Product[], others: Product[]): Product[] {
  const families = [
    ...new Map(others.map((each) => [each.name, each])).values(),
  ]
  const judged = new Map<Wording, boolean>()
  return products.filter((each) => {
    const isKin =
      judged.get(each.name) ?? families.some((other) => areKin(each, other))
    judged.set(each.name, isKin)
    return isKin
  })
}

/** The words that a product has beyond another's, and the colours and sizes that it lacks. */
function differences(own: string[], other: string[]): number {
  const isContent = (piece: string): boolean =>
    (roles.get(piece) ?? "everyday") === "everyday"
  const added = new Set(
    own.filter((piece) => !other.includes(piece) && isContent(piece)),
  )
  return (
    added.size +
    other.filter((piece) => !own.includes(piece) && traits.has(piece)).length
  )
}

/** The candidates that differ least from one of the products spoken of. */
export function nearest(candidates: Product[], spokenOf: Product[]): Product[] {
  if (candidates.length < 2 || candidates.length > MOST_COMPARED)
    return candidates
  const known = spokenOf.slice(0, MOST_COMPARED).map(piecesIn)
  const distances = candidates
    .map(piecesIn)
    .map((own) => Math.min(...known.map((other) => differences(own, other))))
  const closest = candidates.filter(
    (_, at) => distances[at] === Math.min(...distances),
  )

  // A shorter word for a variant does not bring it any nearer.
  const variants = new Set(spokenOf.flatMap(({ variant }) => piecesOf(variant)))
  const keptBy = ({ variant }: Product): string =>
    piecesOf(variant)
      .filter((piece) => variants.has(piece) || traits.get(piece) === "edition")
      .join()
  return candidates.filter((each) =>
    closest.some(
      (other) => other.name === each.name && keptBy(other) === keptBy(each),
    ),
  )
}
