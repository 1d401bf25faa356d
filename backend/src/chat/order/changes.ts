// Changes of mind: goods taken out, exchanged, put off or accepted.
import type { CustomerAct } from "../acts/act"
import { familiesOf } from "../acts/find-mentions"
import { describes, isForeign, isNamed, type Mention } from "../acts/mention"
import type { Span } from "../text/spans"
import {
  type Cart,
  drop,
  giveUp,
  isOpen,
  type Item,
  itemsAmong,
  productsOf,
  query,
  remember,
  shared,
  turnTo,
} from "./cart"
import { contextsOf, resolve, resolveOrdered, withTraitsOf } from "./resolve"
import { counted, place, qtyIn, statesQty, takeOrder, wishOf } from "./wishes"

function itemsMeant(cart: Cart, mention: Mention): Item[] {
  if (isForeign(mention) && !mention.words.length)
    return cart.items.filter(
      ({ alias }) =>
        alias &&
        (alias.text.includes(mention.strange!.text) ||
          mention.strange!.text.includes(alias.text)),
    )
  const items = itemsAmong(cart, resolveOrdered(cart, mention))
  const settled = items.filter((each) => !each.isUnsure)
  return settled.length === 1 &&
    items.length > 1 &&
    resolveOrdered(cart, mention).length === 1
    ? settled
    : items
}

function inFocus(cart: Cart): Item[] {
  return itemsAmong(cart, productsOf(cart.focus))
}

export function ask(
  cart: Cart,
  goods: Mention[],
  { isPast = false, isEither = false } = {},
): void {
  const topics = goods.flatMap((mention) => {
    const found = resolve(cart, mention)
    if (
      !isNamed(mention) &&
      ((!found.isElliptic && !mention.measure) || mention.strange)
    )
      return isForeign(mention) ? { ...found, products: [] } : []
    if (
      !found.products.length ||
      (!mention.words.length && mention.misfits.length > 0)
    )
      return []
    const ordered = itemsAmong(cart, found.products).length
      ? []
      : resolveOrdered(cart, { ...mention, measure: undefined })
    const isAboutOrdered =
      ordered.length > 0 &&
      isNamed(mention) &&
      !mention.measure &&
      mention.rank === undefined &&
      found.products.length > 1
    const topic = isAboutOrdered ? { ...found, products: ordered } : found
    for (const item of itemsAmong(cart, topic.products)) item.isTouched = true
    turnTo(cart, [topic])
    return topic
  })
  if (!topics.length) {
    cart.asideTurn = cart.turn
    return
  }
  const last = goods.at(-1)!
  cart.subject = last.products
  for (const topic of topics.slice(0, -1))
    topic.products = withTraitsOf(cart, last, topic.products)
  if (cart.offer && goods.some(isNamed))
    cart.offer = {
      ...cart.offer,
      topics: cart.offer.topics.filter(
        ({ products }) => shared(products, productsOf(topics)).length > 0,
      ),
    }
  const isSameTurn = cart.askedTurn === cart.turn
  const isList =
    goods.length === topics.length &&
    goods.slice(1).every((each) => each.isJoined)
  cart.focus = isList
    ? topics
    : topics
        .filter(
          (each, at) =>
            at === 0 ||
            !each.products.length ||
            shared(each.products, topics[0]!.products).length > 0,
        )
        .slice(-2)
  if (!isList && cart.focus.every(({ products }) => products.length))
    cart.focus = cart.focus.slice(-1)
  // Of "12 หรือ 24", one may have been missed.
  if (isEither)
    cart.focus = [
      {
        ...topics.at(-1)!,
        amount: {},
        products: familiesOf(productsOf(topics.slice(-2))),
      },
    ]
  cart.listing = isSameTurn ? [...cart.listing, ...topics] : topics
  cart.askedTurn = cart.turn
  if (isPast && !cart.items.length) cart.lookedBackTurn = cart.turn
  if (isPast) return
  cart.asked.push(...topics)
  cart.mooted.push(...topics)
}

/** Words that were not understood still answer an open question, or raise one. */
export function remark(
  cart: Cart,
  act: CustomerAct & { kind: "remark" },
): void {
  const answers = (mention: Mention): boolean =>
    !isNamed(mention) &&
    !isForeign(mention) &&
    describes(mention) &&
    itemsMeant(cart, mention).some(
      (item) => isOpen(item) && item.turn < cart.turn,
    )
  if (act.goods.length > 1 && act.goods.every(answers))
    return takeOrder(cart, { ...act, manner: "plain", isShaky: true })
  for (const mention of act.goods.filter(describes)) {
    const [item, another] = itemsMeant(cart, mention)
    if (!item || another) continue
    const products = resolveOrdered(cart, mention)
    const isRecounted =
      mention.count &&
      isNamed(mention) &&
      qtyIn({ products, amount: mention }) !== qtyIn(item)
    if (act.isOminous || isRecounted) query([item], act)
    else if (isOpen(item) && item.turn < cart.turn && act.goods.length === 1) {
      Object.assign(item, {
        products: shared(item.products, products),
        isInferred: true,
      })
      item.quotes.push(act)
    }
  }
  const [{ count } = { count: undefined }] = act.goods.filter(
    (each) => !describes(each) && !isForeign(each),
  )
  const [item, another] = inFocus(cart)
  const isWanted =
    cart.offer?.sells ||
    cart.offer?.topics.length ||
    shared(productsOf(cart.asked), productsOf(cart.focus)).length > 0
  if (
    count &&
    cart.focus.length === 1 &&
    !another &&
    (item ? !item.amount.count : isWanted)
  ) {
    return takeOrder(cart, { ...act, manner: "plain", isTentative: true })
  }
  const total = cart.items.reduce((sum, each) => sum + qtyIn(each), 0)
  if (
    count &&
    item &&
    !another &&
    count.unit === item.unit &&
    count.value > qtyIn(item) &&
    count.value !== total
  )
    query([item], act)
  const { askedTurn } = cart
  ask(cart, act.goods)
  cart.askedTurn = askedTurn
}

/** A change to some goods that was not understood: staff must look at them. */
export function doubt(cart: Cart, goods: Mention[], quote: Span): void {
  if (
    !goods.length &&
    cart.items.some(({ turn }) => turn === cart.turn) &&
    cart.items.some(({ quotes }) => quotes.length > 1)
  )
    return
  const named = goods.flatMap((mention) => itemsMeant(cart, mention))
  const focused = inFocus(cart)
  const items = named.length
    ? named
    : focused.length && !goods.some(isForeign)
      ? focused
      : cart.items
  if (items.length) query(items, quote)
  else cart.unclear.push(quote)
  ask(cart, goods.filter(isNamed))
}

export function remove(
  cart: Cart,
  { goods, mayBeOther, start, end }: CustomerAct & { kind: "remove" },
): void {
  const quote = { start, end }
  for (const mention of goods) {
    const items = itemsMeant(cart, mention)
    const [item] = items
    if (!item) {
      if (isForeign(mention) && !mayBeOther && !cart.offer?.sells && !cart.lost)
        doubt(cart, [mention], quote)
      const { products } = resolve(cart, mention)
      remember(cart, [{ products, amount: {}, quote }])
      cart.asked = cart.asked.filter(
        (topic) => !shared(topic.products, products).length,
      )
      continue
    }
    const fewer = qtyIn({ products: item.products, amount: mention })
    const isPart =
      statesQty({ products: item.products, amount: mention }) ||
      (mention.measure !== undefined && !mention.words.length)
    if (isPart && items.length > 1) query(items, quote)
    else if (isPart && fewer < qtyIn(item)) {
      item.amount = counted(qtyIn(item) - fewer)
      item.quotes.push(quote)
    } else {
      giveUp(cart, items)
      // "L, not M": what was just named takes over the count.
      const heir = cart.items.find(
        (each) =>
          each.turn === cart.turn &&
          !each.amount.count &&
          each.products[0]?.name === item.products[0]?.name &&
          each.quotes[0]!.start > item.quotes[0]!.start + 0 &&
          each.quotes.at(-1)!.end > start - 20,
      )
      if (heir && item.amount.count)
        Object.assign(heir, {
          amount: counted(qtyIn(item)),
          isTentative: false,
        })
      else cart.lost = item
    }
    turnTo(cart, [{ products: productsOf(items), amount: {}, quote }])
  }
}

export function replace(
  cart: Cart,
  act: CustomerAct & { kind: "replace" },
): void {
  const { from, goods, start, end } = act
  const items = from.flatMap((mention) => {
    // "จาก 3 เป็น 5" means the line of which there are three.
    const meant =
      describes(mention) || isForeign(mention)
        ? itemsMeant(cart, mention)
        : cart.items
    const asMany = meant.filter((each) => qtyIn(each) === mention.count?.value)
    return asMany.length === 1 &&
      (describes(mention) || mention.count!.value > 1)
      ? asMany
      : itemsMeant(cart, mention)
  })
  const [item] = items
  const source = from.at(-1)!
  if (!item) {
    ask(cart, from.filter(describes))
    if (source.count && !cart.items.length)
      cart.lost = { products: [], amount: source, quotes: [], turn: cart.turn }
    return takeOrder(cart, {
      goods,
      start,
      end,
      manner: cart.items.length && !isNamed(source) ? "instead" : "settling",
    })
  }
  if (new Set(items).size > 1) {
    if (!goods.some(describes) || goods.length > 1) return query(items, act)
    for (const each of new Set(items)) exchange(cart, each, act)
    if (
      !from.some(({ isEvery }) => isEvery) &&
      !goods[0]!.isEvery &&
      from.length === 1
    )
      query(inFocus(cart), act)
    return
  }
  exchange(cart, item, act)
}

function exchange(
  cart: Cart,
  item: Item,
  { from, goods, start, end }: CustomerAct & { kind: "replace" },
): void {
  const quote = { start, end }
  turnTo(cart, [{ products: item.products, amount: {}, quote }])
  const had = qtyIn(item)
  const { unit } = item
  const first = resolve(cart, goods[0]!, [item.products, ...contextsOf(cart)])
  if (
    shared(first.products, item.products).length &&
    goods.length === 1 &&
    (!describes(goods[0]!) || statesQty(first) || isOpen(item))
  ) {
    takeOrder(cart, { ...quote, goods, manner: "plain" })
    const [was, is] = [unit, goods[0]!.count?.unit]
    if (
      was &&
      is &&
      was !== is &&
      !describes(goods[0]!) &&
      !/^(?:อัน|ชิ้น|โหล)$/.test(is) &&
      item.products[0]!.name.products.length > 1
    )
      query([item], quote)
    return
  }
  const part = from.at(-1)!.count?.value
  const asked =
    goods.length === 1 && first.amount.count && !goods[0]!.isEvery
      ? qtyIn(first)
      : undefined
  const isSibling =
    first.products[0]?.name === item.products[0]?.name &&
    !first.amount.measure &&
    goods[0]!.rank === undefined
  if (part !== undefined && part < had) item.amount = counted(had - part)
  else if (
    asked !== undefined &&
    asked < had &&
    isSibling &&
    part === undefined
  ) {
    // "Change to 1 black", of two: the other may be kept or not.
    item.amount = counted(had - asked)
    item.isInferred = true
  } else drop(cart, [item])
  cart.lost = {
    ...item,
    amount: part !== undefined && part < had ? counted(part) : item.amount,
  }
  takeOrder(cart, {
    ...quote,
    goods: goods.map((each) => ({ ...each, isEvery: false })),
    manner: "instead",
  })
}

/** "ไม่เอาแล้ว", with no goods named. */
export function withdraw(cart: Cart, quote: Span): void {
  const focused = inFocus(cart)
  const isAboutOther =
    cart.offer?.sells ||
    cart.offer?.isQuestion ||
    cart.shopAskedTurn === cart.turn - 1 ||
    cart.lost ||
    (cart.focus.length > 0 && !focused.length)
  if (isAboutOther) return decline(cart)
  if (cart.items.length === 1 || focused.length === cart.items.length)
    giveUp(cart, cart.items)
  else if (
    focused.length === 1 &&
    (focused[0]!.isTentative || cart.askedTurn >= cart.turn - 2) &&
    cart.asideTurn < cart.turn
  )
    giveUp(cart, focused)
  else query(cart.items, quote)
  cart.asked = []
}

export function decline(cart: Cart): void {
  const loose = inFocus(cart).filter(
    (each) => each.isTentative && each.turn < cart.turn,
  )
  if (!cart.isCommitted) drop(cart, loose)
  cart.asked = []
  cart.mooted = []
  cart.lost = undefined
  cart.offer = undefined
  const last = cart.items.at(-1)
  if (last && !inFocus(cart).length)
    cart.focus = [
      { products: last.products, amount: {}, quote: last.quotes[0]! },
    ]
}

export function defer(cart: Cart, quote: Span): void {
  if (!cart.isCommitted && !cart.offer?.sells && !inFocus(cart).some(isOpen)) {
    query(
      inFocus(cart).filter(
        (each) =>
          each.turn < cart.turn ||
          each.quotes.every(({ end }) => end < quote.start - 20) ||
          cart.askedTurn === cart.turn,
      ),
      quote,
    )
  }
  drop(
    cart,
    cart.items.filter((each) => each.isTentative),
  )
  decline(cart)
}

export function resume(cart: Cart, quote: Span): void {
  const back = cart.givenUp.filter(
    ({ products }) => !itemsAmong(cart, products).length,
  )
  cart.items.push(
    ...back.map((item) => ({
      ...item,
      quotes: [...item.quotes, quote],
      turn: cart.turn,
      isInferred: true,
    })),
  )
  Object.assign(cart, { givenUp: [], lost: undefined })
}

export function accept(
  cart: Cart,
  act: CustomerAct & { kind: "accept" },
): void {
  const { force, start, end } = act
  if (force === "vague") {
    const before = [...cart.items]
    if (cart.offer && !inFocus(cart).length)
      accept(cart, { ...act, force: "buy" })
    for (const item of cart.items) item.isUnsure ||= !before.includes(item)
    return
  }
  if (force === "all") {
    accept(cart, { ...act, force: "buy" })
    for (const item of inFocus(cart)) {
      const left = cart.stock.findLast(
        ({ products }) => shared(products, item.products).length > 0,
      )
      if (left) item.amount = left.amount
      else if (!item.amount.count) query([item], act)
    }
    return
  }
  const { offer } = cart
  const isAnswer =
    force === "buy" ||
    offer?.isQuestion ||
    (force === "agree" && (offer?.sells || (offer && cart.lost)))
  if (!isAnswer) return
  const all = offer?.topics.length ? offer.topics : cart.focus
  const fresh = all.filter(({ products }) => !itemsAmong(cart, products).length)
  const topics = fresh.length ? fresh : all
  const isEach =
    topics.every(({ amount }) => amount.count) ||
    (!offer?.topics.length &&
      topics.every(({ products }) => itemsAmong(cart, products).length))
  const wanted = isEach
    ? topics
    : topics
        .slice(-1)
        .map((topic) => ({ ...topic, products: productsOf(topics) }))
  const buys =
    force === "buy" ||
    cart.lost !== undefined ||
    (offer?.sells && offer.isQuestion)
  const wish = wishOf(cart, {
    start,
    end,
    goods: [],
    manner: offer?.manner ?? "also",
    isTentative: !buys,
  })
  cart.offer = undefined
  for (const topic of wanted) {
    const products = topic.products.filter((each) => !cart.soldOut.has(each))
    if (products.length)
      place(
        cart,
        { ...topic, products, isUnsure: false, isElliptic: true },
        wish,
      )
  }
  for (const item of wish.placed)
    item.quotes.unshift(...wanted.slice(0, 1).map(({ quote }) => quote))
  if (wish.placed.length) cart.lost = undefined
  if (wanted.length) turnTo(cart, wanted)
}
