// What the shop's words do: they point, settle what was open, and cross-check.
import type { ShopAct } from "../acts/act"
import { describes, isForeign, isNamed, type Mention } from "../acts/mention"
import type { Product } from "../catalogue/catalogue"
import type { Span } from "../text/spans"
import {
  type Cart,
  giveUp,
  isOpen,
  itemsAmong,
  productsOf,
  query,
  remember,
  shared,
  type Topic,
  turnTo,
} from "./cart"
import { areKin } from "./fit"
import { contextsOf, type Found, resolve } from "./resolve"
import { counted, qtyIn, statesQty } from "./wishes"

/** In a list, each variant is one of the goods last named, whatever stood between. */
function resolveList(cart: Cart, goods: Mention[]): Found[] {
  const contexts = contextsOf(cart)
  let named: Product[][] = []
  let last: Product[] | undefined
  return goods.flatMap((mention) => {
    const bare = !describes({ ...mention, price: undefined })
    const found = resolve(
      cart,
      bare ? { ...mention, price: undefined } : mention,
      [...named, ...contexts],
    )
    if (
      mention.strange &&
      isNamed(mention) &&
      !itemsAmong(cart, found.products).length &&
      itemsAmong(cart, mention.products).length
    )
      found.products = mention.products
    if (bare && last) found.products = last
    if (found.products.length) last = found.products
    if (isNamed(mention) && !found.isElliptic) named = [found.products]
    const isVague =
      new Set(found.products.map(({ name }) => name)).size > 3 ||
      (mention.words.length === 1 &&
        !mention.count &&
        !mention.measure &&
        new Set(mention.products.map(({ name }) => name)).size > 3 &&
        isNamed(mention))
    const counts =
      found.products.length > 0 &&
      !isVague &&
      (!mention.misfits.length ||
        (mention.words.length > 0 && !mention.count)) &&
      (isNamed(mention) || found.isElliptic)
    return counts ? found : []
  })
}

/** "เสื้อยืด", then "ดำ", then "2 ตัว" are one topic. */
function merged(topics: Found[]): Found[] {
  return topics.reduce<Found[]>((all, topic) => {
    const last = all.at(-1)
    const narrows =
      last &&
      !(statesQty(last) && statesQty(topic)) &&
      shared(last.products, topic.products).length === topic.products.length
    if (!narrows) return [...all, topic]
    return [
      ...all.slice(0, -1),
      {
        ...topic,
        isElliptic: last.isElliptic,
        amount: statesQty(topic) ? topic.amount : last.amount,
        quote: { start: last.quote.start, end: topic.quote.end },
      },
    ]
  }, [])
}

/** The shop's account of the order settles whatever the customer's left open. */
function settle(cart: Cart, echoes: Found[]): void {
  for (const item of [...cart.items]) {
    const own = echoes.filter(
      ({ products }) =>
        shared(products, item.products).length > 0 &&
        (!isOpen(item) || itemsAmong(cart, products).every(isOpen)),
    )
    const [echo] = own
    if (
      !echo ||
      !own.every(
        (each) =>
          statesQty(each) ||
          (own.length === 1 && !each.isElliptic && !item.isTentative),
      )
    )
      continue
    const sum = own.reduce((all, each) => all + qtyIn(each), 0)
    if (own.length > 1 && (!isOpen(item) || sum !== qtyIn(item))) continue
    if (
      statesQty(echo) &&
      sum !== qtyIn({ ...item, products: echo.products }) &&
      (echo.isElliptic || !item.isUnsure)
    )
      continue
    const parts = own.map((each) => ({
      ...item,
      products: shared(item.products, each.products),
      amount: statesQty(each) ? each.amount : item.amount,
      isUnsure:
        item.isUnsure &&
        (each.isUnsure ||
          (each.isElliptic && !isOpen(item) && !describesMore(each))),
      isShaky: item.isShaky && !statesQty(each),
      quotes:
        isOpen(item) || item.isUnsure
          ? [...item.quotes, each.quote]
          : item.quotes,
    }))
    cart.items.splice(cart.items.indexOf(item), 1, ...parts)
  }
  const unknown = cart.items.filter(
    ({ products, isUnsure }) =>
      isUnsure && !shared(products, productsOf(echoes)).length,
  )
  const extra = echoes.filter(
    (each) =>
      !each.isElliptic &&
      !each.isUnsure &&
      !itemsAmong(cart, each.products).length,
  )
  const isOneToOne = unknown.length === extra.length
  for (const item of unknown) {
    const agrees = (echo: Found): boolean =>
      statesQty(echo) && statesQty(item)
        ? qtyIn(echo) === qtyIn({ ...item, products: echo.products })
        : isOneToOne && !item.products.length
    const echo =
      extra.find(agrees) ??
      (isOneToOne && !item.products.length ? extra[0] : undefined)
    if (!echo) continue
    extra.splice(extra.indexOf(echo), 1)
    Object.assign(item, {
      products: echo.products,
      isUnsure: !agrees(echo),
      amount: statesQty(echo) ? echo.amount : item.amount,
    })
    item.quotes.push(echo.quote)
  }
}

function describesMore(found: Found): boolean {
  return statesQty(found)
}

export function tell(cart: Cart, act: ShopAct & { kind: "tell" }): void {
  const { purpose, manner, isQuestion, sells } = act
  const topics = merged(resolveList(cart, act.goods)).flatMap((topic) => {
    if (purpose === "list" && topic.amount.count) cart.stock.push(topic)
    const products =
      cart.soldOut.size && topic.products.length > 1
        ? topic.products.filter((each) => !cart.soldOut.has(each))
        : topic.products
    return products.length
      ? {
          ...topic,
          products,
          amount:
            purpose === "list"
              ? { measure: topic.amount.measure }
              : topic.amount,
        }
      : []
  })
  if (purpose === "echo") {
    settle(cart, sells ? topics.filter(statesQty) : topics)
    const recap = topics.filter(
      (each) =>
        (statesQty(each) ||
          (!each.isElliptic &&
            each.isPriced &&
            (act.isBilled || topics.some(statesQty)))) &&
        (!each.isElliptic ||
          (each.products.length === 1 &&
            (topics.length > 1 || cart.items.length < 2))),
    )
    if (recap.length)
      Object.assign(cart, {
        recap,
        recapTurn: cart.turn,
        recapBill: undefined,
        beforeRecap: cart.history,
      })
  }
  cart.mooted.push(...topics)
  const earlier = cart.offer?.topics ?? []
  const isNew = (topic: Topic): boolean =>
    !itemsAmong(cart, topic.products).some(
      (item) => !isOpen(item) && !item.isTentative,
    )
  const bare = topics.map((topic) => ({ ...topic, amount: {} }))
  if (purpose === "offer") {
    const isCountOnly =
      earlier.length > 0 &&
      !act.goods.some((each) => describes({ ...each, price: undefined }))
    const offered = isCountOnly
      ? earlier.map((topic) => ({
          ...topic,
          amount: { count: act.goods.find(({ count }) => count)?.count },
        }))
      : topics
    cart.offer = { topics: offered, manner, isQuestion, sells }
    if (offered.length) turnTo(cart, offered)
    if (offered.length > 1) cart.listing = offered
    return
  }
  const focus = productsOf(cart.focus)
  const within = shared(focus, productsOf(topics))
  const isSpent = cart.focus.every(
    (topic) =>
      !isNew(topic) || topic.products.every((each) => cart.soldOut.has(each)),
  )
  const fresh = bare.filter(isNew)
  if (
    purpose === "echo" &&
    (act.isBilled || (isQuestion && !sells)) &&
    !cart.items.length &&
    !cart.asked.length &&
    cart.recap.length
  ) {
    // The order was made elsewhere, as in a live sale, and waits for a yes.
    cart.items = cart.recap.map(({ products, amount, quote }) => ({
      products,
      amount,
      quotes: [quote],
      turn: cart.turn,
      isTentative: true,
      isClaimed: true,
    }))
    cart.offer = { topics: [], manner: "also", isQuestion: true, sells: true }
    return turnTo(cart, bare)
  }
  // What follows a set is what it holds.
  if (
    fresh[0]?.products.every(({ name }) => name.isBundle) ||
    earlier[0]?.products.every(({ name }) => name.isBundle)
  )
    fresh.splice(earlier.length ? 0 : 1)
  cart.offer = {
    topics: [...earlier, ...(isSpent || sells || act.isPriced ? fresh : [])],
    manner: "also",
    isQuestion: false,
    sells: false,
  }
  if (topics.length && act.goods.some(describes)) {
    const listed =
      cart.listedTurn === cart.turn ? [...cart.listed, ...bare] : bare
    Object.assign(cart, { listed, listedTurn: cart.turn })
    if (listed.length > 1)
      cart.listing = listed.toSorted((a, b) => a.quote.start - b.quote.start)
  }
  remember(cart, topics)
  if (act.isBilled && !cart.items.length && fresh.length > 1) cart.focus = fresh
  else if (
    within.length &&
    !isSpent &&
    (within.length < focus.length || cart.focus.length === 1)
  ) {
    cart.focus = [{ ...cart.focus.at(-1)!, products: within, isUnsure: false }]
  } else if (
    (isSpent ||
      act.isPriced ||
      cart.askedTurn < cart.turn - 1 ||
      cart.focus.some(({ isUnsure }) => isUnsure) ||
      new Set(focus.map(({ name }) => name)).size > 1) &&
    fresh.length &&
    (!within.length || cart.lost) &&
    (act.isPriced || !itemsAmong(cart, focus).some(isOpen))
  )
    cart.focus = fresh
}

export function soldOut(cart: Cart, goods: Mention[]): void {
  const isAboutOther =
    cart.asideTurn === cart.turn - 1 ||
    cart.focus.some(({ products }) => !products.length)
  if (
    !goods.length &&
    isAboutOther &&
    !cart.items.some(({ isUnsure }) => isUnsure)
  )
    return
  const topics = goods.length
    ? merged(
        resolveList(
          cart,
          goods.filter((each) => !isForeign(each)),
        ),
      )
    : cart.focus
  const isUnknown =
    !topics.length ||
    goods.some(isForeign) ||
    topics.every(({ products }) => !products.length)
  const products = productsOf(topics)
  const strangers = cart.items.filter(
    (each) =>
      each.isUnsure &&
      each.turn >= cart.turn - 1 &&
      (isUnknown ||
        !goods.length ||
        shared(each.products, products).length > 0),
  )
  const isVague =
    goods.some(({ strange }) => strange) ||
    new Set(products.map(({ name }) => name)).size > 1
  const gone =
    isUnknown || ((!goods.length || isVague) && strangers.length)
      ? strangers
      : itemsAmong(cart, products)
  if (!goods.length && gone.length > 1)
    return query(gone, gone[0]!.quotes.at(-1)!)
  if (
    gone !== strangers &&
    !cart.focus.some((each) => each.isUnsure && !goods.length)
  )
    for (const product of products.slice(0, 100)) cart.soldOut.add(product)
  giveUp(cart, gone)
  cart.lost = gone.at(-1) ??
    cart.lost ?? { products: [], amount: {}, quotes: [], turn: cart.turn }
  cart.asked = cart.asked.filter((topic) =>
    topic.products.some((each) => !cart.soldOut.has(each)),
  )
  if (
    topics.length &&
    (gone.length ||
      !cart.focus.length ||
      shared(products, productsOf(cart.focus)).length ===
        productsOf(cart.focus).length)
  )
    turnTo(cart, topics)
  else
    cart.focus = cart.focus.map((topic) => ({
      ...topic,
      products: topic.products.filter((each) => !cart.soldOut.has(each)),
    }))
}

/** "เหลือ 2 ชิ้น": the shop offers what it has left. */
export function short(cart: Cart, goods: Mention[], quote: Span): void {
  for (const topic of merged(resolveList(cart, goods))) {
    const [item, another] = itemsAmong(cart, topic.products)
    if (topic.amount.count) cart.stock.push(topic)
    if (!item) turnTo(cart, [{ ...topic, amount: {} }])
    if (!item || another || !topic.amount.count || qtyIn(topic) >= qtyIn(item))
      continue
    cart.lost = {
      ...item,
      amount: counted(qtyIn(item) - qtyIn(topic)),
      quotes: [],
    }
    item.amount = topic.amount
    item.isInferred = true
    item.quotes.push(quote)
    turnTo(cart, [{ ...topic, amount: {} }])
  }
}

/** "มีแต่สีดำ": the other kinds that were just ordered are sold out. */
export function hasOnly(cart: Cart, goods: Mention[]): void {
  const left = productsOf(merged(resolveList(cart, goods)))
  const gone = cart.items.filter(
    ({ products, turn }) =>
      turn === cart.turn - 1 &&
      !shared(products, left).length &&
      products.some((each) => left.some((other) => areKin(each, other))),
  )
  if (cart.lost || gone.length !== 1) return
  giveUp(cart, gone)
  cart.lost = gone[0]
}
