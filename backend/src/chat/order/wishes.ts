// What an order for goods does to the cart.
import type { CustomerAct, Manner } from "../acts/act"
import {
  type Amount,
  describes,
  isForeign,
  isNamed,
  type Mention,
  opensName,
} from "../acts/mention"
import type { Product } from "../catalogue/catalogue"
import { piecesOf } from "../catalogue/wording"
import type { Span } from "../text/spans"
import { synonymsOf, traits } from "../words/lexicon"
import {
  type Cart,
  drop,
  isOpen,
  type Item,
  itemsAmong,
  productsOf,
  query,
  shared,
  type Topic,
  turnTo,
} from "./cart"
import { areKin, comesInPairs, nearest, qtyOf, sizeIn } from "./fit"
import { type Found, resolve, resolveOrdered, withTraitsOf } from "./resolve"

export type Order = Omit<CustomerAct & { kind: "order" }, "kind">

/** An order while it is being carried out. */
type Wish = Order & {
  /** The items that it has made or changed so far. */
  placed: Item[]
  /** The items that were being spoken of when it came. */
  inFocus: Item[]
}

const MOST_SPREAD = 8

export function qtyIn({
  products,
  amount,
}: Pick<Item, "products" | "amount">): number {
  return qtyOf(products[0], amount)
}

export function counted(value: number): Amount {
  return { count: { value, isDerived: true } }
}

/** Whether it says how many. A weight that is one pack's only says which. */
export function statesQty(topic: Pick<Topic, "products" | "amount">): boolean {
  return topic.amount.count !== undefined || qtyIn(topic) !== 1
}

function quoteOf({ start, end, goods }: Order, found: Found): Span {
  return goods.length > 1 ? found.quote : { start, end }
}

function create(cart: Cart, found: Found, wish: Wish): Item {
  const asked = cart.focus.find(
    ({ products }) =>
      found.isElliptic && shared(products, found.products).length > 0,
  )
  const item: Item = {
    products: found.products,
    amount:
      statesQty(found) || found.amount.measure
        ? found.amount
        : (asked?.amount ?? {}),
    isUnsure: found.isUnsure || wish.isUnsure,
    isTentative: wish.isTentative && !cart.offer?.sells,
    isInferred: found.isElliptic || !statesQty(found),
    isShaky: wish.isShaky,
    isBare: wish.isBare,
    unit: found.amount.count?.unit,
    quotes: [quoteOf(wish, found)],
    turn: cart.turn,
  }
  cart.items.push(item)
  return item
}

/** The same goods again: the words narrow them, count them or add to them. */
function update(cart: Cart, item: Item, found: Found, wish: Wish): Item {
  const products = shared(item.products, found.products)
  const [had, now] = [
    qtyIn({ ...item, products }),
    qtyIn({ ...found, products }),
  ]
  const isNarrower = products.length < item.products.length
  const isCounted = item.amount.count !== undefined
  const share = statesQty(found)
    ? now
    : had /
      (wish.goods.slice(wish.placed.length).filter(({ count }) => !count)
        .length || 1)
  if (
    isNarrower &&
    isCounted &&
    share < had &&
    Number.isInteger(share) &&
    (wish.manner === "plain" || wish.manner === "more" || wish.goods.length > 1)
  ) {
    item.amount = counted(had - share)
    return create(
      cart,
      { ...found, products, amount: counted(share) },
      { ...wish, isTentative: item.isTentative },
    )
  }
  const adds =
    (wish.manner === "more" ||
      (wish.manner === "also" &&
        isCounted &&
        statesQty(found) &&
        now < had &&
        wish.goods.length > 0)) &&
    !item.isTentative &&
    !isNarrower &&
    !(item.isUnsure && item.turn === cart.turn)
  if (
    adds ||
    (wish.placed.includes(item) &&
      isCounted &&
      found.amount.count &&
      !isNarrower &&
      !found.isElliptic)
  ) {
    item.amount = counted(had + now)
    item.isInferred ||= !statesQty(found) && !found.amount.measure
  } else if (statesQty(found)) {
    item.amount = { count: found.amount.count, measure: found.amount.measure }
  } else if (found.amount.measure && !isNarrower && !isCounted)
    item.amount = found.amount
  const settles =
    (!found.isElliptic ||
      isNarrower ||
      (cart.listedTurn === cart.turn - 1 &&
        shared(productsOf(cart.listed), products).length > 0)) &&
    products.length === 1 &&
    !found.isUnsure &&
    !wish.isTentative
  item.isUnsure =
    (item.isUnsure && !settles && !isNarrower) ||
    (found.isUnsure && (isNarrower || (now !== had && statesQty(found)))) ||
    wish.isUnsure
  item.isTentative &&= wish.isTentative && !cart.offer?.sells
  item.isSpread = false
  item.isBare &&= wish.isBare
  item.isTouched ||= wish.isShaky || (item.turn === cart.turn && isCounted)
  item.isInferred ||= qtyIn({ ...item, products }) !== had || isNarrower
  item.isShaky &&= wish.isShaky
  item.products = products
  item.quotes.push(quoteOf(wish, found))
  item.turn = cart.turn
  return item
}

/** The items that new goods may take the place of, and whether they surely do. */
function rivalsOf(
  cart: Cart,
  item: Item,
  found: Found,
  wish: Wish,
): { rivals: Item[]; isSure: boolean } {
  const others = cart.items.filter(
    (each) => each !== item && !wish.placed.includes(each),
  )
  const related = (are: (a: Product, b: Product) => boolean): Item[] =>
    others.filter(
      ({ products: [other] }) =>
        other && item.products.slice(0, 20).some((each) => are(each, other)),
    )
  const narrowed = (items: Item[]): Item[] => {
    const focused = items.filter((each) => wish.inFocus.includes(each))
    return focused.length ? focused : items
  }
  const siblings = narrowed(related((a, b) => a.name === b.name))
  const kin = siblings.length ? siblings : narrowed(related(areKin))
  const manner: Manner =
    wish.manner === "plain" && cart.offer?.manner === "instead"
      ? "instead"
      : wish.manner
  if (manner === "instead" || manner === "rather") {
    const rivals = kin.length ? kin : narrowed(others)
    return {
      rivals,
      isSure:
        rivals.length === 1 &&
        (kin.length > 0 || manner === "instead" || others.length === 1),
    }
  }
  if (manner !== "plain" && manner !== "settling")
    return { rivals: [], isSure: true }
  const isLoose = (each: Item): boolean =>
    each.turn < cart.turn &&
    Boolean(each.isTentative || each.isUnsure || isOpen(each))
  const isSecondThought = (each: Item): boolean =>
    manner === "settling"
      ? !statesQty(found) ||
        qtyIn(found) === qtyIn(each) ||
        each.turn < cart.turn
      : each.turn < cart.turn && !statesQty(found) && found.isElliptic === true
  const rivals = kin.filter((each) =>
    siblings.includes(each)
      ? isLoose(each) || isSecondThought(each)
      : each.isTentative && isLoose(each),
  )
  item.isInferred ||= siblings.some(({ turn }) => turn < cart.turn)
  return { rivals, isSure: rivals.length === 1 }
}

function takeOver(item: Item, from: Item): void {
  const isBundled = (each: Item): boolean =>
    each.products.some(({ name, variant }) => name.isBundle || variant.isBundle)
  if (isBundled(item) && !isBundled(from) && from.products.length)
    item.isInferred = true
  else if (
    !statesQty(item) &&
    from.amount.count &&
    !(item.amount.measure && qtyIn(from) === 1)
  ) {
    item.amount = counted(qtyIn(from))
    item.isInferred = true
  } else if (!statesQty(item) && !item.amount.measure && qtyIn(from) > 1)
    item.amount = from.amount
  item.quotes.unshift(...from.quotes)
  item.isTentative &&= from.isTentative
}

function mayBeSame(item: Item, found: Found, { placed }: Wish): boolean {
  const isListedApart =
    placed.includes(item) &&
    item.amount.count &&
    found.amount.count &&
    (isOpen(item) ? qtyIn(found) >= qtyIn(item) : found.products.length > 1)
  const isSettled = !item.isUnsure && !item.isTentative && !isOpen(item)
  return (
    !isListedApart &&
    !(
      isSettled &&
      found.isUnsure &&
      (found.isElliptic || found.products.length > 1)
    )
  )
}

/** Puts goods in the cart, beside or in place of those that are there. */
export function place(cart: Cart, found: Found, wish: Wish): void {
  const same = itemsAmong(cart, found.products).filter((each) =>
    mayBeSame(each, found, wish),
  )
  const [open, uncounted] = [
    same.filter(isOpen),
    same.filter(({ amount }) => !amount.count),
  ]
  const exact = same.filter((each) => !isOpen(each))
  const meant =
    found.products.length === 1 &&
    exact.length &&
    !(open.length && wish.manner === "plain" && found.isElliptic)
      ? exact
      : open.length
        ? open.slice(-1)
        : uncounted.length === 1
          ? uncounted
          : same
  if (meant.length === 1) {
    wish.placed.push(update(cart, meant[0]!, found, wish))
  } else if (meant.length > 1) {
    const sum = meant.reduce((all, each) => all + qtyIn(each), 0)
    if (
      wish.manner === "more" ||
      (statesQty(found) && (qtyIn(found) !== sum || wish.manner === "instead"))
    )
      query(meant, quoteOf(wish, found))
    for (const each of meant) each.isTentative &&= wish.isTentative
    wish.placed.push(...meant)
  } else {
    const item = create(cart, found, wish)
    const { lost } = cart
    const { rivals, isSure } = lost
      ? { rivals: [], isSure: true }
      : rivalsOf(cart, item, found, wish)
    const isStandIn =
      lost &&
      wish.manner !== "more" &&
      (found.isElliptic ||
        ["instead", "rather", "settling"].includes(wish.manner))
    const from = isStandIn ? lost : isSure ? rivals[0] : undefined
    if (from && wish.goods.length < 2) takeOver(item, from)
    if (isSure) drop(cart, rivals)
    else query(rivals, quoteOf(wish, found))
    wish.placed.push(item)
  }
}

/** Whether the products differ in one way only, so that "each" can mean them all. */
function isOneRange(products: Product[]): boolean {
  const kinds = ["colour", "size", "figure"].filter((kind) => {
    const of = ({ variant }: Product): string =>
      piecesOf(variant)
        .filter(
          (piece) =>
            (traits.get(piece) ?? (/^[1-9]/.test(piece) && "figure")) === kind,
        )
        .join()
    const ways = new Set(products.map(of)).size
    return ways > 1 && ways < products.length
  })
  return products.length <= MOST_SPREAD && kinds.length === 0
}

/** "อย่างละ 2" and "ทุกสี": a count for each of several goods. */
function spread(cart: Cart, mention: Mention, wish: Wish): void {
  const count = mention.isEach ? (mention.count ?? { value: 1 }) : undefined
  const found = resolve(cart, { ...mention, count })
  if (describes(mention))
    place(cart, { ...found, amount: { measure: mention.measure } }, wish)
  shareTraits(cart, mention, wish)
  const from = cart.items.findLastIndex(({ amount }) => amount.count) + 1
  const waiting = cart.items
    .slice(from)
    .filter((each, _, all) => each.turn === all.at(-1)!.turn)
  const ordered = cart.items.map(({ products }) => ({ products }))
  const listed = [
    cart.focus,
    ...(wish.manner === "plain" || waiting.length ? [] : [ordered]),
    cart.listing,
  ].find((topics) => topics.length > 1)
  const isListMeant =
    !describes(mention) &&
    listed &&
    waiting.length < 2 &&
    (listed === cart.focus ||
      shared(productsOf(listed), productsOf(cart.focus)).length > 0)
  if (isListMeant || (!waiting.length && !describes(mention))) {
    for (const topic of isListMeant ? listed : cart.focus) {
      place(
        cart,
        { ...found, products: topic.products, amount: { count } },
        {
          ...wish,
          goods: [],
          manner: wish.manner === "more" ? "more" : "also",
        },
      )
    }
  }
  const items = [...new Set([...waiting, ...wish.placed])].filter((each) =>
    cart.items.includes(each),
  )
  for (const item of items) {
    const isOwn = waiting.includes(item) || wish.manner !== "more"
    if (
      count &&
      isOwn &&
      !wish.goods.some(
        (each) =>
          each !== mention &&
          each.count &&
          item.quotes.at(-1)?.start === each.start,
      )
    )
      item.amount = { ...item.amount, count }
    item.isTentative = false
  }
  const last = items.at(-1)
  if (
    !last ||
    !isOpen(last) ||
    ((waiting.length > 1 || isListMeant) && !mention.isEvery) ||
    !isOneRange(last.products)
  )
    return
  const products = last.products.filter((each) => !cart.soldOut.has(each))
  drop(cart, [last])
  cart.items.push(
    ...products.map((each) => ({
      ...last,
      amount: { count },
      products: [each],
      quotes: [...last.quotes],
      isSpread: true,
    })),
  )
}

function shareTraits(cart: Cart, mention: Mention, { placed }: Wish): void {
  for (const item of placed)
    item.products = withTraitsOf(cart, mention, item.products)
}

/** A bare "7" that answers "which size?" is a size. */
function asVariant(cart: Cart, mention: Mention): Mention {
  const term = mention.count?.orVariant
  const item = cart.items.findLast(
    (each) => isOpen(each) && each.amount.count && each.turn < cart.turn,
  )
  if (!term || !item || describes(mention) || !term.among(item.products).length)
    return mention
  return { ...mention, count: undefined, hints: [term] }
}

function wishFor(cart: Cart, said: Mention, wish: Wish): void {
  if (
    said.isEach ||
    (said.isEvery &&
      !said.count &&
      !(wish.manner === "instead" || wish.manner === "rather"))
  )
    return spread(cart, said, wish)
  // "เซ็ตของขวัญไว้เยี่ยมพนักงาน 3 ชุด" counts the goods, not the word before it.
  if (
    wish.placed.at(-1)?.amount.count &&
    !describes(said) &&
    !isForeign(said) &&
    !said.isJoined &&
    !said.isMore
  )
    return
  const isOnlyCount =
    isForeign(said) &&
    !said.words.length &&
    !said.isJoined &&
    wish.placed.length > 0 &&
    !wish.placed.at(-1)!.amount.count
  const mention = isOnlyCount
    ? { ...said, strange: undefined }
    : asVariant(cart, said)
  const [latest] = cart.items.toSorted((a, b) => b.turn - a.turn)
  const isFocusOrdered = itemsAmong(cart, productsOf(cart.focus)).length > 0
  const subject =
    wish.isScoped &&
    !isFocusOrdered &&
    wish.manner !== "plain" &&
    wish.manner !== "also"
      ? itemsAmong(cart, cart.subject)
      : []
  if (subject.length === 1)
    turnTo(cart, [{ ...subject[0]!, amount: {}, quote: mention }])
  if (
    latest &&
    !describes(mention) &&
    !isFocusOrdered &&
    !wish.isScoped &&
    cart.askedTurn < cart.turn - 2 &&
    wish.manner === "only" &&
    cart.lost
  )
    turnTo(cart, [{ ...latest, quote: mention }])
  let found = resolve(cart, mention)
  if (
    isNamed(mention) &&
    (!itemsAmong(cart, found.products).length || !mention.count) &&
    !mention.count?.unit &&
    (wish.manner === "only" || mention.isMore)
  ) {
    const ordered = resolveOrdered(cart, mention)
    if (ordered.length) found = { ...found, products: ordered }
  }
  if (
    isForeign(mention) &&
    !found.isElliptic &&
    mention.words.every(({ trait }) => trait && trait !== "figure")
  )
    found = { ...found, products: [] }
  const [given, also] = cart.givenUp.filter(
    ({ products }) => shared(products, mention.products).length > 0,
  )
  if (
    given &&
    !also &&
    !wish.isBare &&
    isNamed(mention) &&
    !mention.count &&
    !mention.measure &&
    !itemsAmong(cart, mention.products).length &&
    !cart.soldOut.has(given.products[0]!) &&
    (wish.isSame || cart.turn - given.turn < 6)
  ) {
    found = {
      ...found,
      products: given.products,
      amount: wish.isSame ? given.amount : {},
    }
  }
  const model =
    wish.isAsMany && wish.manner === "also" && !mention.count
      ? cart.items.at(-1)
      : undefined
  if (model) found = { ...found, amount: counted(qtyIn(model)) }
  if (wish.isSame && found.products.length > 1) {
    const before =
      cart.lost?.products ??
      productsOf(cart.items.length ? cart.items : cart.focus)
    if (before.length)
      found = { ...found, products: nearest(found.products, before) }
  }
  const isOddPair =
    mention.count?.unit === "คู่" && !found.products.every(comesInPairs)
  if (isOddPair)
    found = {
      ...found,
      amount: { ...found.amount, ...counted(mention.count!.value * 2) },
      isUnsure: true,
    }
  const isOtherWeight =
    mention.measure &&
    !mention.words.length &&
    wish.isTentative &&
    !found.products.some((each) => sizeIn(each, mention.measure?.unit))
  const isOtherCount =
    cart.offer?.asksOther && !describes(mention) && wish.isBare
  const isOtherSum =
    wish.isBare &&
    mention.price &&
    !describes({ ...mention, price: undefined }) &&
    !mention.count &&
    !cart.offer
  if (isOtherWeight || isOtherCount || isOtherSum) return
  const isScrap = !isNamed(mention) && !found.isElliptic && !mention.count
  // One short word from inside a name, with no count, is as likely a mere word.
  const [word, second] = mention.words
  const isSlight =
    word &&
    !second &&
    !mention.count &&
    !mention.measure &&
    !word.term.coded.length &&
    !word.trait &&
    word.text.length < 4 &&
    !found.isElliptic &&
    !opensName(word.term, found.products) &&
    !cart.history.some((each) => shared(each, found.products).length > 0)
  if (isSlight && (wish.isShaky || wish.isBare || wish.goods.length > 1)) return
  if (
    isSlight ||
    (mention !== wish.goods[0] &&
      !mention.isJoined &&
      !mention.count &&
      wish.goods.includes(mention) &&
      isNamed(mention))
  )
    found = { ...found, isUnsure: true }
  if (found.products.length && !(isScrap && wish.isTentative)) {
    place(cart, found, wish)
    if (mention.strange && wish.placed.at(-1)?.isUnsure)
      wish.placed.at(-1)!.alias = mention.strange
    shareTraits(cart, mention, wish)
    turnTo(cart, [{ ...found, amount: {} }])
  } else if (!wish.isTentative && !(mention.price && !mention.count)) {
    const offered = productsOf(cart.focus).filter(
      (each) => !cart.soldOut.has(each),
    )
    const isGuessed =
      mention.strange &&
      mention.count &&
      !itemsAmong(cart, offered).some((each) => !each.isTentative) &&
      cart.asked.length > 0
    const item = create(
      cart,
      { ...found, products: isGuessed ? offered : [], isUnsure: true },
      wish,
    )
    item.alias = mention.strange
    item.isTentative =
      mention.strange &&
      !mention.count &&
      !synonymsOf(mention.strange.text) &&
      wish.manner !== "also" &&
      wish.goods.length === 1
    if (["instead", "rather", "only"].includes(wish.manner) && !cart.lost)
      query(wish.inFocus, found.quote)
    wish.placed.push(item)
    // A count that comes next may be of these unknown goods too.
    if (mention.count)
      cart.focus = cart.focus.map((topic) => ({ ...topic, isUnsure: true }))
  }
}

/** "เอาแค่…" and "สรุป…" leave out what they do not name. */
function dropTheRest(cart: Cart, wish: Wish, counts: Map<Item, number>): void {
  const { placed, manner, isScoped, goods } = wish
  if (
    !placed.length ||
    !goods.some(describes) ||
    placed.some(({ products }) => !products.length)
  )
    return
  const rest = cart.items.filter(
    (each) =>
      !placed.includes(each) && (manner === "only" || each.turn < cart.turn),
  )
  const siblings = rest.filter(({ products }) =>
    placed.some((each) => each.products[0]?.name === products[0]?.name),
  )
  const isRecounted = placed.some(
    (each) => counts.has(each) && counts.get(each) !== qtyIn(each),
  )
  const isNew = placed.some((each) => !counts.has(each))
  if (manner === "only" && isRecounted) return
  drop(cart, siblings)
  const others = rest.filter((each) => !siblings.includes(each))
  if (isScoped || (siblings.length > 0 && (isNew || !goods.some(isNamed))))
    return
  if (manner === "only" && !isNew && !wish.isShaky) drop(cart, others)
  else if (manner === "only" || placed.length > 1) {
    drop(
      cart,
      others.filter((each) => each.isTentative),
    )
    query(
      others.filter((each) => each.turn < cart.turn),
      wish,
    )
  }
}

export function wishOf(cart: Cart, order: Order): Wish {
  return {
    ...order,
    placed: [],
    inFocus: itemsAmong(cart, productsOf(cart.focus)),
  }
}

export function takeOrder(cart: Cart, order: Order): void {
  const wish = wishOf(cart, order)
  const counts = new Map(cart.items.map((item) => [item, qtyIn(item)]))
  const wasOpen = cart.items.some((each) => isOpen(each) || each.isUnsure)
  // A count that came ahead of its goods: "3 ตัวค่ะ เสื้อยืดขาว L".
  const early = cart.items.find((each) => !each.products.length && !each.alias)
  if (
    early &&
    order.goods.some(isNamed) &&
    (early.turn === cart.turn || !order.goods.some(({ count }) => count))
  ) {
    drop(cart, [early])
    cart.lost = early
    wish.manner = "settling"
  }
  for (const mention of order.goods) wishFor(cart, mention, wish)
  if (order.manner === "only" || order.manner === "recap")
    dropTheRest(cart, wish, counts)
  if (!wish.placed.length) return
  if (
    early &&
    wish.placed.some((each) => each.products.length > 0 && !counts.has(each))
  )
    drop(cart, [early])
  const isIdle =
    cart.items.length === counts.size &&
    cart.items.every((item) => counts.get(item) === qtyIn(item)) &&
    !wasOpen
  if (order.manner === "instead" && isIdle && !order.goods.some(describes))
    query(wish.placed, order)
  if (!order.isTentative)
    drop(
      cart,
      cart.items.filter(
        (each) => each.isTentative && each.isUnsure && each.turn < cart.turn,
      ),
    )
  if (
    order.manner === "plain" &&
    !order.isTentative &&
    order.goods.some(isNamed)
  ) {
    // Goods that were only named, in a chat that now goes on without them.
    for (const item of cart.items)
      item.isUnsure ||=
        item.isTentative && !item.isClaimed && item.turn < cart.turn
  }
  cart.lost = undefined
  cart.unclear = []
  cart.focus = [...new Set(wish.placed)].map(
    ({ products, quotes, isUnsure }) => ({
      products,
      amount: {},
      quote: quotes.at(-1)!,
      isUnsure,
    }),
  )
}
