import { doubtfulUnits, keysOf, roles, units, type Unit } from "./lexicon"

/** A number with what it measures or counts, such as 500 g or 3 คู่. */
export type Figure = { value: number; unit: string }

export function numeralValue(text: string): number | undefined {
  return /^\d[\d,]*(\.\d+)?$/.test(text)
    ? Number(text.replaceAll(",", ""))
    : undefined
}

function inBaseUnit(value: number, unit: Unit | undefined): Figure | undefined {
  return (
    unit && {
      value: Math.round(value * unit.factor * 100) / 100,
      unit: unit.base,
    }
  )
}

/** Measures are kept in one unit, so that half a kilo is 500 g. */
export function measureOf(value: number, word: string): Figure | undefined {
  return inBaseUnit(value, units.get(word))
}

export function doubtfulMeasureOf(
  value: number,
  word: string,
): Figure | undefined {
  return inBaseUnit(value, doubtfulUnits.get(word))
}

export function countOf(value: number, word: string): Figure | undefined {
  return roles.get(word) === "classifier"
    ? { value, unit: keysOf(word).join("") }
    : undefined
}

export function figureKey({ value, unit }: Figure): string {
  return `${value} ${unit}`
}

export function figureOfKey(key: string): Figure | undefined {
  const [, value, unit] = /^([\d.]+) (.+)$/.exec(key) ?? []
  return unit ? { value: Number(value), unit } : undefined
}

export const KILO: Figure = { value: 1000, unit: "g" }

/** A weight that may stand for a quantity: "มะม่วง 2 กิโล" is two of a kilo. */
export function isBulkWeight(figure: Figure): boolean {
  return figure.unit === KILO.unit && figure.value >= KILO.value
}

/** How many of what is sold make the stated figure: 6 คู่ is two of 3 คู่. */
export function packsIn(stated: Figure, sold: Figure[]): number | undefined {
  const pack = sold.find(({ unit, value }) => unit === stated.unit && value > 0)
  return pack && stated.value / pack.value
}

/** The same, where it comes to whole packs. */
export function multipleOf(stated: Figure, sold: Figure[]): number | undefined {
  const times = packsIn(stated, sold)
  return times && Number.isInteger(times) ? times : undefined
}
