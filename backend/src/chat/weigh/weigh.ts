// How likely each reading of the order is, given all the evidence.
import type { Field } from "./candidates"
import { type Hypothesis, hypothesesOf, likeliestCarts } from "./carts"
import { scoreOf, softmax, type Weights } from "./model"
import trained from "./weights.json"

/** The first weights find the likeliest carts, and the second rank them. */
export type Model = { search: Weights; rank: Weights }

export type Odds = (Hypothesis & { chance: number })[]

const TRAINED: Model = {
  search: new Map(Object.entries(trained.search)),
  rank: new Map(Object.entries(trained.rank)),
}

export function weigh(field: Field, { search, rank } = TRAINED): Odds {
  const { candidates } = field
  const hypotheses = hypothesesOf(likeliestCarts(candidates, search), field)
  const scores = new Map(
    candidates
      .flat()
      .map((line) => [line, scoreOf(rank, line.features.flat())]),
  )
  const chances = softmax(
    hypotheses.map(({ lines, features }) =>
      lines.reduce(
        (sum, line) => sum + scores.get(line)!,
        scoreOf(rank, features),
      ),
    ),
  )
  return hypotheses.map((each, at) => ({ ...each, chance: chances[at]! }))
}
