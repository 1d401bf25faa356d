import { classifiers, doubtfulUnits, units } from "../words/lexicon"

/** A measure in its base unit (500 g), or a count in a classifier (6 ชิ้น). */
export type Figure = { value: number; unit: string }

export function numeralValue(word: string): number | undefined {
  return /^\d[\d,]*(?:\.\d+)?$/.test(word)
    ? Number(word.replaceAll(",", ""))
    : undefined
}

export function measureOf(
  value: number,
  word: string,
  table = units,
): Figure | undefined {
  const unit = table.get(word)
  if (!unit) return undefined
  return { value: Math.round(value * unit.factor * 100) / 100, unit: unit.base }
}

/** What a number and the word after it say in a product's name or variant. */
export function figureOf(value: number, word: string): Figure | undefined {
  const classifier = classifiers.get(word)
  if (classifier) return { value, unit: classifier }
  return measureOf(value, word) ?? measureOf(value, word, doubtfulUnits)
}

export function figureKey({ value, unit }: Figure): string {
  return `${value}${unit}`
}
