// Reads a mention in the light of what was said before it.
import {
  describes,
  isNamed,
  type Mention,
  opensName,
} from "../../acts/mentions/mention"
import type { Product } from "../../catalogue/catalogue"
import {
  familiesOf,
  familyCount,
  overlap,
  prefer,
  productsOf,
  shared,
} from "../../catalogue/products"
import { bundles } from "../../words/lexicon"
import { IDIOMS } from "../../words/phrases"
import { type Cart, inFocus, isOrdered, itemsAmong, turnsSince } from "../cart"
import { isOpen, type Item, type Topic } from "../item"
import { fit } from "./amounts"
import { kinAmong, nearest, plainest } from "./likeness"

export type Found = Topic & {
  price?: number
}
type Meant = Pick<Found, "products" | "isElliptic" | "isUnsure">

const MOST_KIN_PAIRS = 2000
const MOST_ITEMS_IN_CONTEXT = 12

/** The goods that a mention may lean on, the likeliest first. */
export function contextsOf(cart: Cart): Product[][] {
  const focus = productsOf(cart.focus)
  const items = cart.items.slice(-MOST_ITEMS_IN_CONTEXT).reverse()
  const open = items.filter(isOpen).map(({ products }) => products)
  const isSettled =
    focus.length === 1 &&
    items.some(
      (item) =>
        !isOpen(item) && item.turn < cart.turn && item.products[0] === focus[0],
    )
  const all = [
    ...(isSettled ? [...open, focus] : [focus, ...open]),
    ...cart.history,
    ...items.map(({ products }) => products),
  ]
  return [...new Set(all)].filter((products) => products.length > 0)
}

function havingWords({ words: said }: Mention, products: Product[]): Product[] {
  return said.reduce((rest, { term }) => term.among(rest), products)
}

function kinOf(mention: Mention, context: Product[]): Product[] {
  const siblings = havingWords(mention, familiesOf(context))
  if (
    siblings.length ||
    mention.products.length * context.length > MOST_KIN_PAIRS
  )
    return siblings
  return kinAmong(mention.products, context)
}

/** Whether the words only pick among the context's kin, and name nothing anew. */
function isEllipticIn(mention: Mention, kin: Product[]): boolean {
  if (mention.words.some(({ term }) => term.isCode || opensName(term, kin)))
    return false
  return (
    kin.length < mention.products.length ||
    !isNamed({ ...mention, products: kin })
  )
}

/** What the mention means among some goods, or else among their nearest kin. */
function meantIn(
  cart: Cart,
  mention: Mention,
  context: Product[],
): Meant | undefined {
  const kin = kinOf(mention, context)
  if (!kin.length) return undefined
  const isElliptic = isEllipticIn(mention, kin)
  if (!isElliptic && !overlap(context, kin)) return undefined
  const own = mention.words.length
    ? plainest(mention, isElliptic ? kin : undefined)
    : kin
  const within = shared(context, own)
  const others = isElliptic ? own : shared(own, familiesOf(within))
  for (const isStrict of [true, false]) {
    const same = fit(within, mention, cart.minorPerUnit, isStrict)
    if (same.length && (isStrict || !mention.measure))
      return { products: same, isElliptic }
    const related = fit(others, mention, cart.minorPerUnit, isStrict)
    if (related.length)
      return { products: nearest(related, context), isElliptic }
  }
  return undefined
}

function meantAnywhere({ minorPerUnit }: Cart, mention: Mention): Meant {
  if (!mention.words.length) {
    const measured = mention.measured?.products ?? []
    return { products: familyCount(measured) === 1 ? measured : [] }
  }
  const plain = plainest(mention)
  for (const [among, isStrict] of [
    [plain, true],
    [mention.products, true],
    [plain, false],
  ] as const) {
    const products = fit(among, mention, minorPerUnit, isStrict)
    if (products.length) return { products }
  }
  return { products: plain, isUnsure: true }
}

/** The goods in focus, unless the classifier is that of just one line, and not theirs. */
function countedIn(cart: Cart, unit?: string): Product[] {
  const focused = unit ? inFocus(cart) : []
  const isOwn = (item: Item): boolean => item.unit === unit
  const rulesThemOut =
    focused.length > 0 &&
    focused.every((each) => each.unit && !isOwn(each)) &&
    !IDIOMS.anyUnit.test(unit!)
  const [only, another] = (
    rulesThemOut && turnsSince(cart, "askedOfGoods") ? cart.items : focused
  ).filter(isOwn)
  return only && !another ? only.products : productsOf(cart.focus)
}

/** What "เอา 2", "อันนี้" or "1 ชุด" is about. */
function meantByCount(
  cart: Cart,
  mention: Mention,
  contexts: Product[][],
): Meant {
  const {
    points,
    count,
    hints: [unit],
  } = mention
  const told =
    points && turnsSince(cart, "shopTold") === 1 && !cart.offer?.sells
      ? productsOf(cart.told)
      : []
  const focus =
    told.length && !isOrdered(cart, told) ? told : countedIn(cart, count?.unit)
  const isSet = ({ name }: Product): boolean =>
    name.isBundle && unit?.isIn(name) === true
  if (
    bundles.has(count?.unit ?? "") &&
    !focus.some(({ name }) => name.isBundle)
  ) {
    const sets = contexts.find((each) => each.some(isSet))?.filter(isSet)
    if (sets) return { products: sets, isElliptic: true }
  }
  // "2 ลัง" is of the variant that comes in ลัง.
  const packed =
    unit && !unit.isAmong(focus)
      ? nearest(unit.among(familiesOf(focus)), focus)
      : []
  return {
    products: fit(
      packed.length ? packed : focus,
      mention,
      cart.minorPerUnit,
      false,
    ),
    isElliptic: true,
    isUnsure:
      cart.focus.some(({ isUnsure }) => isUnsure) ||
      (unit && familyCount(focus) > 2),
  }
}

function meantBy(cart: Cart, mention: Mention, contexts: Product[][]): Meant {
  const { words: said, position, price, strange } = mention
  if (strange && !said.length) return { products: [] }
  if (strange && said.some(({ trait }) => !trait))
    return meantAnywhere(cart, mention)
  if (position !== undefined) {
    const listed =
      (cart.listing.length > Math.max(1, position) || cart.items.length < 2
        ? cart.listing
        : cart.items
      ).at(position)?.products ?? []
    return {
      products: fit(listed, mention, cart.minorPerUnit, false),
      isElliptic: true,
    }
  }
  if (!describes(mention)) return meantByCount(cart, mention, contexts)
  const hasPrice = (context: Product[]): boolean =>
    fit(familiesOf(context), mention, cart.minorPerUnit, true).length > 0
  for (const context of price && !said.length
    ? prefer(contexts, hasPrice)
    : contexts) {
    const meant = meantIn(cart, mention, context)
    if (meant) return meant
  }
  return meantAnywhere(cart, mention)
}

export function resolve(
  cart: Cart,
  mention: Mention,
  contexts = contextsOf(cart),
): Found {
  const { count, measure, misfits, strange, price, start, end } = mention
  const { products, isElliptic, isUnsure } = meantBy(cart, mention, contexts)
  return {
    products,
    amount: { count, measure },
    quote: { start, end },
    isUnsure: isUnsure || misfits.length > 0 || strange !== undefined,
    isElliptic,
    price,
  }
}

/** The same, for a mention of goods that should already be in the cart. */
export function resolveOrdered(cart: Cart, mention: Mention): Product[] {
  const ordered = productsOf(
    mention.words.length ? itemsAmong(cart, mention.products) : cart.items,
  )
  if (!describes(mention) || mention.position !== undefined)
    return shared(ordered, resolve(cart, mention).products)
  if (mention.misfits.length) return []
  const named = havingWords(mention, ordered)
  const fitting = (products: Product[], isStrict: boolean): Product[] =>
    fit(products, mention, cart.minorPerUnit, isStrict)
  if (mention.rank !== undefined) {
    const isOfRank = (
      product: Product,
      family = product.name.products,
    ): boolean =>
      fitting(family, family.length > 1 || !mention.words.length).includes(
        product,
      )
    return named.filter((each) => isOfRank(each))
  }
  const plain = named.length > 1 ? plainest(mention) : []
  const meant = prefer(named, (each) => plain.includes(each))
  const exact = fitting(meant, true)
  const focus = isNamed(mention) ? [] : productsOf(cart.focus)
  return prefer(exact.length ? exact : fitting(meant, false), (each) =>
    focus.includes(each),
  )
}

export function itemsMeant(cart: Cart, mention: Mention): Item[] {
  const { strange } = mention
  if (strange && !mention.words.length) {
    return cart.items.filter(
      ({ alias }) =>
        alias &&
        (alias.text.includes(strange.text) ||
          strange.text.includes(alias.text)),
    )
  }
  const products = resolveOrdered(cart, mention)
  const items = itemsAmong(cart, products)
  return products.length === 1 ? prefer(items, (each) => !each.isUnsure) : items
}

/** In "กรมกับขาว ไซส์ L", the size that comes last is that of both. */
export function withTraitsOf(
  cart: Cart,
  last: Mention,
  all: Product[],
): Product[] {
  let products = all
  for (const { term } of last.words.slice(isNamed(last) ? 1 : 0)) {
    if (term.isOfVariant && term.isAmong(products))
      products = term.among(products)
  }
  const measured = last.measure
    ? fit(products, last, cart.minorPerUnit, true)
    : []
  return measured.length ? measured : products
}
