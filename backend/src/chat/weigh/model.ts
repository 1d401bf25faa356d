// A log-linear model: features are words, and their weights add up to a score.

export type Weights = ReadonlyMap<string, number>

/** The names of the facts that hold. */
export function holding(facts: Record<string, unknown>): string[] {
  return Object.keys(facts).filter((name) => facts[name])
}

/** The same features, as they count in one setting. */
export function under(setting: string, features: string[]): string[] {
  return features.map((feature) => `${setting} ${feature}`)
}

export function scoreOf(weights: Weights, features: string[]): number {
  return features.reduce((sum, each) => sum + (weights.get(each) ?? 0), 0)
}

/** The probability of each of some rivals, given their scores. */
export function softmax(scores: number[]): number[] {
  const best = Math.max(...scores)
  const odds = scores.map((score) => Math.exp(score - best))
  const total = odds.reduce((sum, each) => sum + each)
  return odds.map((each) => each / total)
}
