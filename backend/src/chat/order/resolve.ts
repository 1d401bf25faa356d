// Reads a mention in the light of what was said before it.
import { familiesOf } from "../acts/find-mentions"
import {
  describes,
  isForeign,
  isNamed,
  type Mention,
  opensName,
} from "../acts/mention"
import type { Product } from "../catalogue/catalogue"
import { bundles } from "../words/lexicon"
import {
  type Cart,
  isOpen,
  type Item,
  itemsAmong,
  productsOf,
  shared,
  type Topic,
} from "./cart"
import { areKin, fit, nearest, plainest } from "./fit"

export type Found = Topic & {
  /** It leaves out the name, and was completed from other goods. */
  isElliptic?: boolean
  isPriced?: boolean
}

const MOST_KIN = 300

function kinOf(context: Product[], pool: Product[] | undefined): Product[] {
  const family = familiesOf(context)
  if (!pool) return family
  const siblings = shared(pool, family)
  if (siblings.length || pool.length * context.length > MOST_KIN ** 2 / 10)
    return siblings
  return pool.filter((each) => context.some((other) => areKin(each, other)))
}

/** Whether the words only pick among the context's kin, and name nothing anew. */
function isEllipticIn(mention: Mention, kin: Product[]): boolean {
  return (
    !mention.words.some(
      ({ term }) => term.coded.length > 0 || opensName(term, kin),
    ) &&
    (!isNamed({ ...mention, products: kin }) ||
      kin.length < mention.products.length)
  )
}

/** The goods that a mention may lean on, the likeliest first. */
export function contextsOf(cart: Cart): Product[][] {
  const focus = productsOf(cart.focus)
  const items = cart.items.toReversed()
  const open = items.filter(isOpen).map(({ products }) => products)
  const isAnswered = cart.items.some(
    (item) =>
      !isOpen(item) &&
      item.turn < cart.turn &&
      shared(item.products, focus).length === focus.length,
  )
  return [
    ...(isAnswered ? [...open, focus] : [focus, ...open]),
    ...cart.history,
    ...items.slice(0, 20).map(({ products }) => products),
  ].filter((products) => products.length > 0)
}

/** The goods in focus, unless the classifier is that of just one line, and not theirs. */
function countedIn(cart: Cart, unit?: string): Product[] {
  const focus = productsOf(cart.focus)
  const focused = itemsAmong(cart, focus)
  const isOwn = (item: Item): boolean => item.unit === unit
  const among = focused.some(isOwn)
    ? focused
    : focused.length &&
        focused.every((each) => each.unit) &&
        !/^(?:ชิ้น|อัน)$/.test(unit ?? "") &&
        cart.askedTurn < cart.turn
      ? cart.items
      : []
  const [only, another] = unit ? among.filter(isOwn) : []
  return only && !another ? only.products : focus
}

export function resolve(
  cart: Cart,
  mention: Mention,
  contexts = contextsOf(cart),
): Found {
  const { count, measure, misfits, words, position, start, end } = mention
  const found = (products: Product[], more: Partial<Found> = {}): Found => ({
    products,
    amount: { count, measure },
    quote: { start, end },
    isPriced: mention.price !== undefined,
    isUnsure: misfits.length > 0 || mention.strange !== undefined,
    ...more,
  })
  const fitting = (products: Product[], isStrict: boolean): Product[] =>
    fit(products, mention, cart.minorPerUnit, isStrict)

  if (isForeign(mention) && !words.length) return found([])
  if (position !== undefined)
    return found(fitting(cart.listing.at(position)?.products ?? [], false), {
      isElliptic: true,
    })
  if (!describes(mention)) {
    const isPointedAt =
      mention.points &&
      cart.listed.length > 0 &&
      !cart.offer?.sells &&
      cart.listedTurn === cart.turn - 1 &&
      !itemsAmong(cart, productsOf(cart.listed)).length
    const focus = isPointedAt
      ? productsOf(cart.listed)
      : countedIn(cart, count?.unit)
    const asksBundle =
      bundles.has(count?.unit ?? "") && !focus.some(({ name }) => name.isBundle)
    const bundle = asksBundle
      ? contexts
          .map((each) =>
            each.filter(
              ({ name }) => name.isBundle && mention.hints[0]?.isIn(name),
            ),
          )
          .find((each) => each.length)
      : undefined
    if (bundle) return found(bundle, { isElliptic: true })
    const [unit] = mention.hints
    const other =
      unit && !unit.among(focus).length ? unit.among(familiesOf(focus)) : []
    return found(fitting(other.length ? nearest(other, focus) : focus, false), {
      isElliptic: true,
      isUnsure:
        cart.focus.some(({ isUnsure }) => isUnsure) ||
        (mention.hints.length > 0 &&
          new Set(focus.map(({ name }) => name)).size > 2),
    })
  }

  const pool = words.length ? plainest(mention) : undefined
  const priced =
    mention.price && !words.length
      ? contexts.filter((each) => fitting(familiesOf(each), true).length > 0)
      : []
  for (const context of mention.strange && words.some(({ trait }) => !trait)
    ? []
    : [...priced, ...contexts]) {
    const kin = kinOf(context, words.length ? mention.products : undefined)
    const isElliptic = kin.length > 0 && isEllipticIn(mention, kin)
    const own =
      isElliptic && pool ? plainest({ ...mention, products: kin }) : pool
    const within = own ? shared(context, own) : context
    for (const isStrict of [true, false]) {
      const same = fitting(within, isStrict)
      const isMadeUp = !isStrict && measure !== undefined
      if (same.length && !isMadeUp) return found(same, { isElliptic })
      const others = fitting(
        isElliptic
          ? (own ?? kin)
          : within.length
            ? shared(pool!, familiesOf(within))
            : [],
        isStrict,
      )
      if (others.length) return found(nearest(others, context), { isElliptic })
    }
  }
  if (!pool)
    return found(
      mention.measured &&
        new Set(mention.measured.products.map(({ name }) => name)).size === 1
        ? mention.measured.products
        : [],
    )
  const exact = [
    fitting(pool, true),
    fitting(mention.products, true),
    fitting(pool, false),
  ].find((each) => each.length)
  return exact ? found(exact) : found(pool, { isUnsure: true })
}

/** The same, for a mention of goods that should already be in the cart. */
export function resolveOrdered(cart: Cart, mention: Mention): Product[] {
  const ordered = productsOf(cart.items)
  if (!describes(mention) || mention.position !== undefined)
    return shared(ordered, resolve(cart, mention).products)
  if (mention.misfits.length) return []
  if (mention.rank !== undefined) {
    const pool = mention.words.length
      ? shared(ordered, mention.products)
      : ordered
    return pool.filter((each) =>
      fit(
        each.name.products,
        mention,
        cart.minorPerUnit,
        each.name.products.length > 1 || !mention.words.length,
      ).includes(each),
    )
  }
  const named = mention.words.length
    ? shared(ordered, mention.products)
    : ordered
  const plain = shared(named, plainest(mention))
  const [fitting = []] = [true, false]
    .map((isStrict) =>
      fit(plain.length ? plain : named, mention, cart.minorPerUnit, isStrict),
    )
    .filter((each) => each.length)
  const focused = isNamed(mention)
    ? []
    : shared(fitting, productsOf(cart.focus))
  return focused.length ? focused : fitting
}

/** In "กรมกับขาว ไซส์ L", the size that comes last is that of both. */
export function withTraitsOf(
  cart: Cart,
  last: Mention,
  all: Product[],
): Product[] {
  let products = all
  for (const { term } of last.words.slice(isNamed(last) ? 1 : 0)) {
    const isVariant = term.wordings.some(({ kind }) => kind === "variant")
    if (isVariant && term.among(products).length)
      products = term.among(products)
  }
  const measured = last.measure
    ? fit(products, last, cart.minorPerUnit, true)
    : []
  return measured.length ? measured : products
}
