// Fits a log-linear model by AdaGrad, in a fixed order, so each run gives the same weights.
import { softmax, type Weights } from "../../backend/src/chat/weigh/model"

/** Rival answers, of which one is right. An answer is some lists of features, which rivals may share. */
export type Contest = { answers: string[][][]; right: number; weight: number }

/** The same, with features and their lists as numbers. */
type Encoded = {
  contest: Contest
  lists: Int32Array[]
  answers: number[][]
  features: Int32Array
}

const EPOCHS = 10
const STEP = 0.25
/** A prime, which scatters each shop's chats among the others. */
const STRIDE = 104_729
const DECIMALS = 2

function numberIn<Key>(numbers: Map<Key, number>, key: Key): number {
  const number = numbers.get(key) ?? numbers.size
  if (number === numbers.size) numbers.set(key, number)
  return number
}

function encode(contest: Contest, names: Map<string, number>): Encoded {
  const numbers = new Map<string[], number>()
  const answers = contest.answers.map((answer) =>
    answer.map((list) => numberIn(numbers, list)),
  )
  const lists = Array.from(numbers.keys(), (list) =>
    list.map((name) => numberIn(names, name)),
  )
  return {
    contest,
    answers,
    lists: lists.map((list) => new Int32Array(list)),
    features: new Int32Array(new Set(lists.flat())),
  }
}

/** Adds the slope of the contest's log loss to `slopes`. */
function addSlopes(
  { lists, answers, contest: { right, weight } }: Encoded,
  weights: Float64Array,
  slopes: Float64Array,
): void {
  const scores = lists.map((list) => {
    let score = 0
    for (const feature of list) score += weights[feature]!
    return score
  })
  const errors = new Float64Array(lists.length)
  softmax(
    answers.map((answer) =>
      answer.reduce((sum, list) => sum + scores[list]!, 0),
    ),
  ).forEach((chance, at) => {
    for (const list of answers[at]!)
      errors[list]! += weight * (chance - Number(at === right))
  })
  lists.forEach((list, at) => {
    for (const feature of list) slopes[feature]! += errors[at]!
  })
}

function descend(encoded: Encoded[], penalties: number[]): Float64Array {
  const table = (): Float64Array => new Float64Array(penalties.length)
  const [weights, slopes, squares, uses] = [table(), table(), table(), table()]
  for (const { features } of encoded) for (const each of features) uses[each]!++

  for (let step = 0; step < EPOCHS * encoded.length; step++) {
    const contest = encoded[(step * STRIDE) % encoded.length]!
    addSlopes(contest, weights, slopes)
    for (const each of contest.features) {
      const slope =
        slopes[each]! + (penalties[each]! * weights[each]!) / uses[each]!
      slopes[each] = 0
      squares[each]! += slope ** 2
      weights[each]! -=
        (STEP * slope) / Math.sqrt(penalties[each]! * (1 + squares[each]!))
    }
  }
  return weights
}

/**
 * Gives a function that fits the contests as they are weighted when it is called.
 * `penaltyOn` gives a feature's L2 penalty.
 */
export function fitter(
  contests: Contest[],
  penaltyOn: (feature: string) => number,
): () => Weights {
  const numbers = new Map<string, number>()
  const encoded = contests.map((contest) => encode(contest, numbers))
  const names = [...numbers.keys()]
  return () => {
    const weights = descend(encoded, names.map(penaltyOn))
    return new Map(
      names
        .toSorted()
        .map(
          (name) =>
            [
              name,
              Number(weights[numbers.get(name)!]!.toFixed(DECIMALS)),
            ] as const,
        )
        .filter(([, weight]) => weight !== 0),
    )
  }
}
