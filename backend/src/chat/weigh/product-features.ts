// The evidence on whether a product is wanted at all. None of it names a trade or product.
import { mentionsOf } from "../acts/clauses/clause"
import { describes, isNamed } from "../acts/mentions/mention"
import type { Product } from "../catalogue/catalogue"
import { overlap, productsOf } from "../catalogue/products"
import { isOrdered } from "../order/cart"
import { isLoose, isOpen, type Item } from "../order/item"
import { sumOf } from "../order/shop/sums"
import {
  type Evidence,
  isCustomers,
  isSpecific,
  mayBe,
  type Saying,
  type Sighting,
} from "./evidence"
import { holding, under } from "./model"

/** What the chat holds on one product. */
export type Dossier = {
  product: Product
  /** The reducer's item that is, or may be, this product. */
  item?: Item
  sightings: Sighting[]
}

const SAYINGS_IN_MESSAGE = 3

/** How far the chat has come. */
export function stageOf({ cart, sayings }: Evidence): string {
  const length = sayings.length > SAYINGS_IN_MESSAGE ? "monologue" : "message"
  const commitment = cart.isCommitted ? "committed" : "uncommitted"
  return `${cart.turn > 1 ? "dialogue" : length} ${commitment}`
}

function isDescribed({ mention }: Sighting): boolean {
  return describes(mention)
}

function effectOf({ deed, isHeeded }: Saying): string {
  return `${deed} ${isHeeded ? "heeded" : "idle"}`
}

/** What the reducer made of it. */
function conclusion({ product, item }: Dossier, evidence: Evidence): string[] {
  const { cart, once, sightings } = evidence
  const isIn = (groups: { products: Product[] }[]): boolean =>
    groups.some((each) => mayBe(each, product))
  const marks = holding({
    product: true,
    unsure: item?.isUnsure,
    sure: item && !item.isUnsure && !item.isTentative,
    tentative: item?.isTentative,
    claimed: item?.isClaimed,
    bare: item?.isBare,
    shaky: item?.isShaky,
    inferred: item?.isInferred,
    touched: item?.isTouched,
    uncounted: item && !item.amount.count,
    reworked: item && item.quotes.length > 1,
    "in unknown words": item?.alias,
    "in the last turn": item?.turn === cart.turn,
    "while looking back": item?.turn === cart.last.lookedBack,
    "only named, then asked":
      item?.isTentative && cart.last.askedOfGoods >= item.turn,
    "all only named": item && cart.items.every((each) => each.isTentative),
    "all heeded": sightings
      .filter(isCustomers)
      .every(({ saying }) => saying.isHeeded),
    "nothing held": !cart.items.length,
    "beside loose goods": cart.items.some(
      (each) => each !== item && isLoose(each),
    ),
    "beside unknown goods": cart.items.some(({ products }) => !products.length),
    "once held": !item && isIn(once),
    "given up": isIn(cart.givenUp),
    "sold out": cart.soldOut.has(product),
    "in focus": isIn(cart.focus),
    mooted: isIn(cart.mooted),
    asked: isIn(cart.asked),
  })
  return [...marks, ...under(stageOf(evidence), marks)]
}

function wording(sighting: Sighting): string[] {
  const { mention, saying, isElliptic } = sighting
  return [
    effectOf(saying),
    ...under("sign", [...saying.signs]),
    ...holding({
      alone: !isOpen(sighting),
      elliptic: isElliptic,
      counted: mention.count,
      strange: mention.strange,
      misfit: mention.misfits.length,
      wordy: saying.otherWords > 2,
      terse: !saying.otherWords,
      "one word": mention.words.length === 1,
      "unknown words": saying.hasUnknown,
    }),
  ]
}

/** Who spoke of it, how much of its name they said, and how the customer last did. */
function talk({ product, sightings }: Dossier): string[] {
  const described = sightings.filter(isDescribed)
  const customers = described.findLast(isCustomers)
  const last = described.at(-1)?.saying
  const words = described.flatMap(({ mention }) => mention.words)
  const letters = sumOf(
    [...new Set(words.map(({ text }) => text))].map(({ length }) => length),
  )
  const share = words.some(({ term }) => term.isCode)
    ? 1
    : letters / product.name.text.length
  return [
    ...sightings.map((each) =>
      [
        each.saying.side,
        each.saying.deed,
        isDescribed(each) ? "describes" : "implies",
        isOpen(each) ? "several" : "it",
      ].join(" "),
    ),
    ...under("customer last:", customers ? wording(customers) : ["never"]),
    ...(last ? [`last word ${last.side} ${last.deed}`] : []),
    ...holding({
      "never named": !described.some(({ mention }) => isNamed(mention)),
      "under a third of its name": share < 1 / 3,
      "under half of its name": share < 1 / 2,
      "all of its name": share >= 1,
    }),
  ]
}

/** What was said after the words that last bore on it, above all what changed nothing. */
function sequel(
  dossier: Dossier,
  { cart, sayings, sightings }: Evidence,
): string[] {
  const since =
    dossier.item?.quotes[0] ?? dossier.sightings.findLast(isDescribed)?.quote
  if (!since) return []
  const later = sayings.filter(
    ({ side, start, deed, signs }) =>
      side === "customer" &&
      start >= since.end &&
      (deed !== "none" || signs.size > 0),
  )
  const idle = later.filter(({ isHeeded }) => !isHeeded)
  const unordered = sightings.filter(
    (each) =>
      each.quote.start >= since.end &&
      isDescribed(each) &&
      each.products.length > 0 &&
      !isOrdered(cart, each.products),
  )
  return [
    `next ${later[0] ? effectOf(later[0]) : "nothing"}`,
    ...under("later", later.map(effectOf)),
    ...under(
      "later idle",
      idle.flatMap(({ signs }) => [...signs]),
    ),
    ...unordered.flatMap(({ saying }) =>
      under("other goods later in", [saying.side, saying.deed]),
    ),
    ...holding({
      "later idle goods": idle.some((each) => mentionsOf(each).some(describes)),
      "later idle count": idle.some((each) =>
        mentionsOf(each).some(({ count }) => count),
      ),
      "later unknown goods": cart.items.some(
        ({ products, quotes }) =>
          !products.length && quotes[0]!.start >= since.end,
      ),
    }),
  ]
}

/** How it fares against the other products that the same words could mean. */
function rivalry(
  { product, sightings: own }: Dossier,
  { sightings, cart }: Evidence,
): string[] {
  const meanings = sightings.flatMap(({ mention }) =>
    mention.words.length ? mention : (mention.measured ?? []),
  )
  const fitting = (each: Product): typeof meanings =>
    meanings.filter((meaning) => mayBe(meaning, each))
  const words = fitting(product)
  const rivals = productsOf([product.name, ...words].filter(isSpecific)).filter(
    (each) => each !== product,
  )
  const lead =
    words.length - Math.max(0, ...rivals.map((each) => fitting(each).length))
  const since = own.findLast(isDescribed)?.quote.start ?? -1
  const usurpers = sightings.filter(
    (each) =>
      each.quote.start > since &&
      isDescribed(each) &&
      overlap(rivals, each.products),
  )
  return [
    rivals.length ? `lead in words ${Math.sign(lead)}` : "no rivals",
    ...usurpers.flatMap(({ saying }) =>
      under("rival later in", [saying.side, saying.deed]),
    ),
    ...holding({
      "rival held": cart.items.some(
        (each) => !isOpen(each) && overlap(rivals, each.products),
      ),
    }),
  ]
}

/** The goods in the shop's last account of the order. */
export function recapIn({ sightings }: Evidence): Sighting[] {
  const echoes = sightings.filter(
    (each) =>
      each.saying.deed === "echo" &&
      isDescribed(each) &&
      each.products.length > 0,
  )
  return echoes.filter(
    ({ saying }) => saying.turn === echoes.at(-1)!.saying.turn,
  )
}

/** Whether the shop's recap has it, and how much of a recap that is. */
function account({ product, item }: Dossier, evidence: Evidence): string[] {
  const { sayings, sums } = evidence
  const entries = recapIn(evidence)
  const turn = entries[0]?.saying.turn
  if (!turn) return []
  const entry = entries.findLast((each) => mayBe(each, product))
  const absence = item && item.turn > turn ? "precedes" : "omits"
  const presence = entry && (isOpen(entry) ? "may have" : "has")
  return under(
    `recap ${presence ?? absence} it`,
    holding({
      "at all": true,
      "in a list": entries.length > 1,
      "with counts": (entry ? [entry] : entries).some(
        ({ amount }) => amount.count,
      ),
      "with a total": sums.some((sum) => sum.turn === turn && sum.total),
      unanswered: sayings.at(-1)?.turn === turn,
      "before changes": sayings.some(
        (each) => each.turn > turn && each.isHeeded,
      ),
    }),
  )
}

export function productFeatures(
  dossier: Dossier,
  evidence: Evidence,
): string[] {
  return [conclusion, talk, sequel, rivalry, account].flatMap((features) =>
    features(dossier, evidence),
  )
}
