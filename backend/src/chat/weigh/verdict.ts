// Turns the odds into lines that go in, and questions for staff.
import { describes } from "../acts/mentions/mention"
import { derived, isLoose, isOpen, type Item, qtyIn } from "../order/item"
import { sumOf } from "../order/shop/sums"
import type { ShopFacts } from "../shop"
import type { Span } from "../text/spans"
import { costOfAll } from "./arithmetic"
import { type Candidate, type Field, fieldOf } from "./candidates"
import { isLineQty } from "./counts"
import { type Evidence, mayBe } from "./evidence"
import { type Odds, weigh } from "./weigh"

export type Verdict = {
  /** Each is of one product, in a whole count. */
  lines: Item[]
  /** Goods for staff to pick or dismiss. With no products, they are unread words. */
  questions: Item[]
}

/** Chances, chosen by cross-validation. */
export const BARS = {
  /** From here a line goes in. Above a half, so that no two rivals both do. */
  line: 0.9,
  /** From here it is worth a question. */
  choice: 0.2,
  /** Staff are asked something unless the lines are this likely the whole order. */
  whole: 0.7,
  /** From here, what the reducer left unsettled is not worth their time. */
  settled: 0.95,
}

/** The weights were trained on no longer order. */
const MOST_ITEMS_WEIGHED = 12

/** Where to look when the order seems to be more than was read. */
function suspectWords({ cart, sayings }: Evidence): Span[] {
  const idle = sayings.filter(
    ({ side, isHeeded }) => side === "customer" && !isHeeded,
  )
  const words =
    cart.bill ??
    idle.findLast(({ goods }) => goods.length) ??
    idle.at(-1) ??
    sayings.at(-1)
  return words ? [words] : []
}

function unreadOf(quote: Span): Item {
  return { products: [], amount: {}, quotes: [quote], turn: 0 }
}

function itemOf(
  { product, qty, item, sightings }: Candidate,
  evidence: Evidence,
): Item {
  const products = [product]
  const isAsHeld = item && !isOpen(item) && qtyIn(item) === qty
  const grounds = [
    sightings.findLast(({ mention }) => describes(mention)),
    sightings.findLast(({ amount }) => qtyIn({ products, amount }) === qty),
  ].flatMap((each) => each?.quote ?? [])
  const quotes = [...(item?.quotes ?? []), ...(isAsHeld ? [] : grounds)]
  return {
    products,
    amount: derived(qty),
    quotes: quotes.length ? quotes : suspectWords(evidence),
    turn: evidence.cart.turn,
  }
}

/** Whatever the odds, the shop's words change nothing until the customer has answered them. */
function mayGoIn(
  { product, qty, item, sightings }: Candidate,
  { customersEnd }: Evidence,
): boolean {
  const words = [
    ...sightings.map(({ quote }) => quote),
    ...(item?.quotes ?? []),
  ]
  if (!words.some(({ start }) => start < customersEnd)) return false
  if (!item) return true
  const { amount, quotes } = item
  const mayChange = isLoose(item) || quotes.at(-1)!.end < customersEnd
  return (
    !amount.count?.isVague &&
    (mayChange || qty === qtyIn({ products: [product], amount }))
  )
}

function chancesOfLines(odds: Odds): Map<Candidate, number> {
  const chances = new Map<Candidate, number>()
  for (const { lines, chance } of odds)
    for (const line of lines)
      chances.set(line, (chances.get(line) ?? 0) + chance)
  return chances
}

/** The items that no line settles, then other plausible goods. `plausible` has the likeliest first. */
function choicesBeside(
  sure: Candidate[],
  plausible: Candidate[],
  evidence: Evidence,
): Item[] {
  const unsettled = evidence.cart.items.flatMap((item) => {
    const own = sure.filter((line) => line.item === item)
    if (own[0]) {
      const had = qtyIn({ ...item, products: [own[0].product] })
      const rest = isOpen(item) ? had - sumOf(own.map(({ qty }) => qty)) : 0
      return rest > 0 ? { ...item, amount: derived(rest) } : []
    }
    const line = plausible.find(
      (each) => each.item === item && mayGoIn(each, evidence),
    )
    return line && !isOpen(item) ? itemOf(line, evidence) : item
  })
  const unordered = plausible.filter(
    (line) =>
      [...sure, ...plausible].find(
        ({ product }) => product === line.product,
      ) === line && !unsettled.some((item) => mayBe(item, line.product)),
  )
  return [...unsettled, ...unordered.map((line) => itemOf(line, evidence))]
}

export function verdictOn(
  odds: Odds,
  { evidence, arithmetic }: Field,
  bars = BARS,
): Verdict {
  const chances = chancesOfLines(odds)
  const above = (bar: number): Candidate[] =>
    [...chances.keys()].filter((line) => chances.get(line)! >= bar)
  const sure = above(bars.line).filter((line) => mayGoIn(line, evidence))
  const lines = sure.map((line) => itemOf(line, evidence))
  const asWhole = odds.find(
    (each) =>
      each.isWhole &&
      each.lines.length === sure.length &&
      each.lines.every((line) => sure.includes(line)),
  )
  const isSumUnmet =
    evidence.cart.bill &&
    lines.length > 0 &&
    arithmetic.grade(costOfAll(lines)) === "is higher"
  const wholeChance = asWhole && !isSumUnmet ? asWhole.chance : 0
  if (wholeChance >= bars.settled) return { lines, questions: [] }

  const plausible = above(bars.choice)
    .filter((line) => !sure.includes(line))
    .sort((a, b) => chances.get(b)! - chances.get(a)!)
  const questions = [
    ...choicesBeside(sure, plausible, evidence),
    ...evidence.cart.unclear.map(unreadOf),
  ]
  if (questions.length || wholeChance >= bars.whole) return { lines, questions }
  return { lines, questions: suspectWords(evidence).map(unreadOf) }
}

/** The cart as the reducer left it. */
function unweighed({ cart }: Evidence): Verdict {
  const firm = cart.items.filter(
    (item) =>
      !isOpen(item) &&
      !item.isUnsure &&
      !item.amount.count?.isVague &&
      isLineQty(qtyIn(item)),
  )
  const lines = [
    ...new Map(firm.map((item) => [item.products[0], item])).values(),
  ]
  const rest = cart.items.filter((item) => !lines.includes(item))
  return { lines, questions: [...rest, ...cart.unclear.map(unreadOf)] }
}

/** The fourth stage: which goods are lines, and what staff are asked. */
export function decide(evidence: Evidence, shop: ShopFacts): Verdict {
  const { cart, start } = evidence
  const isBeyondEvidence =
    cart.items.length > MOST_ITEMS_WEIGHED ||
    cart.items.some(({ quotes }) => quotes.at(-1)!.end < start)
  if (isBeyondEvidence) return unweighed(evidence)
  const field = fieldOf(evidence, shop)
  return verdictOn(weigh(field), field)
}
