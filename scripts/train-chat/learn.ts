import { qtyIn } from "../../backend/src/chat/order/item"
import type { Candidate } from "../../backend/src/chat/weigh/candidates"
import {
  hypothesesOf,
  likeliestCarts,
} from "../../backend/src/chat/weigh/carts"
import type { Weights } from "../../backend/src/chat/weigh/model"
import { BARS, verdictOn } from "../../backend/src/chat/weigh/verdict"
import {
  type Model,
  type Odds,
  weigh,
} from "../../backend/src/chat/weigh/weigh"
import type { Example } from "./examples"
import { type Contest, fitter } from "./fit"

export type Marks = { isRight: boolean; hasWrongLine: boolean; asks: boolean }

/** A cart has few features, and each says much. A line has many, which say little. */
const PENALTIES = { search: 5, line: 5, cart: 1 }
const MOST_ROUNDS = 8
/** How much more a fixture counts after each round that fails it. */
const EMPHASIS = 3
/** Fixtures must clear the bar by this much, so that small talk cannot tip them. */
const MARGIN = 0.02

function wantedIn({ candidates, want }: Example): Candidate[] {
  return candidates
    .flat()
    .filter(({ product, qty }) => want[product.id] === qty)
}

/** For each product: none of it, or which count? */
function countContests({ candidates, want, weight }: Example): Contest[] {
  return candidates.map((rivals) => ({
    answers: [[], ...rivals.map(({ features }) => features)],
    right: 1 + rivals.findIndex(({ product, qty }) => want[product.id] === qty),
    weight,
  }))
}

/** Which cart, and is it the whole order? */
function cartContest(example: Example, search: Weights): Contest {
  const { candidates, want, isOpen, weight } = example
  const wanted = wantedIn(example)
  const others = likeliestCarts(candidates, search).filter(
    (lines) =>
      lines.length !== wanted.length ||
      lines.some((line) => !wanted.includes(line)),
  )
  const hypotheses = hypothesesOf([wanted, ...others], example)
  const isWhole = !isOpen && wanted.length === Object.keys(want).length
  return {
    answers: hypotheses.map(({ lines, features }) => [
      features,
      ...lines.flatMap((line) => line.features),
    ]),
    right: hypotheses.findIndex((each) => each.isWhole === isWhole),
    weight,
  }
}

export function mark(example: Example, odds: Odds, line: number): Marks {
  const { want } = example
  const { lines, questions } = verdictOn(odds, example, { ...BARS, line })
  const hasWrongLine = lines.some(
    (item) => want[item.products[0]!.id] !== qtyIn(item),
  )
  const isRight = !hasWrongLine && lines.length === Object.keys(want).length
  return { isRight, hasWrongLine, asks: questions.length > 0 }
}

function passes(fixture: Example, model: Model): boolean {
  const odds = weigh(fixture, model)
  return [BARS.line - MARGIN, BARS.line + MARGIN]
    .map((bar) => mark(fixture, odds, bar))
    .every(({ isRight, asks }) => isRight && asks === (fixture.isOpen ?? asks))
}

/** Fits the examples as well as it can, while reading the fixtures rightly. */
export function learn(
  examples: Example[],
  fixtures: Example[],
): Model & { failing: Example[] } {
  const all = [...fixtures, ...examples]
  const search = fitter(all.flatMap(countContests), () => PENALTIES.search)()
  const contests = all.map((each) => cartContest(each, search))
  const ofCarts = new Set(
    contests.flatMap(({ answers }) =>
      answers.flatMap(([features = []]) => features),
    ),
  )
  const fit = fitter(
    contests,
    (feature) => PENALTIES[ofCarts.has(feature) ? "cart" : "line"],
  )
  for (let round = 1; ; round++) {
    const rank = fit()
    const failing = fixtures.filter((each) => !passes(each, { search, rank }))
    if (!failing.length || round === MOST_ROUNDS)
      return { search, rank, failing }
    for (const each of failing) contests[all.indexOf(each)]!.weight *= EMPHASIS
  }
}
