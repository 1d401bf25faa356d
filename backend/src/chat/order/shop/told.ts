import {
  describesUnpriced,
  isNamed,
  type Mention,
} from "../../acts/mentions/mention"
import type { Product } from "../../catalogue/catalogue"
import { familyCount, shared } from "../../catalogue/products"
import { around } from "../../text/spans"
import { type Cart, isOrdered } from "../cart"
import { statesQty } from "../item"
import { contextsOf, type Found, resolve } from "../products/resolve"

/** Past so many families, the shop's word is only a word, such as ขนม. */
const MOST_FAMILIES = 3

function isTopic(mention: Mention, found: Found): boolean {
  const { words: said, count, measure, misfits } = mention
  const isLoneWord = said.length === 1 && !count && !measure && isNamed(mention)
  if (
    familyCount(isLoneWord ? mention.products : found.products) > MOST_FAMILIES
  )
    return false
  const isAsSold = !misfits.length || (said.length > 0 && !count)
  return (
    found.products.length > 0 &&
    isAsSold &&
    (isNamed(mention) || found.isElliptic === true)
  )
}

/** "เสื้อยืด", then "ดำ", then "2 ตัว" are one topic. */
function joinTopic(topics: Found[], topic: Found): void {
  const last = topics.at(-1)
  const refines =
    last &&
    !(statesQty(last) && statesQty(topic)) &&
    shared(last.products, topic.products).length === topic.products.length
  if (!refines) topics.push(topic)
  else {
    const amount = statesQty(topic) ? topic.amount : last.amount
    topics.splice(-1, 1, {
      ...topic,
      isElliptic: last.isElliptic,
      amount,
      quote: around([last.quote, topic.quote]),
    })
  }
}

/** The goods that the shop tells of. In a list, each variant is one of the goods last named. */
export function goodsTold(cart: Cart, goods: Mention[]): Found[] {
  const contexts = contextsOf(cart)
  const topics: Found[] = []
  let named: Product[][] = []
  let last: Product[] | undefined
  for (const mention of goods) {
    const isBareCount = !describesUnpriced(mention)
    const found = resolve(
      cart,
      isBareCount ? { ...mention, price: undefined } : mention,
      [...named, ...contexts],
    )
    const isOrderedInOtherWords =
      mention.strange &&
      isNamed(mention) &&
      !isOrdered(cart, found.products) &&
      isOrdered(cart, mention.products)
    if (isOrderedInOtherWords) found.products = mention.products
    if (isBareCount && last) found.products = last
    if (found.products.length) last = found.products
    if (isNamed(mention) && !found.isElliptic) named = [found.products]
    if (isTopic(mention, found)) joinTopic(topics, found)
  }
  return topics
}
