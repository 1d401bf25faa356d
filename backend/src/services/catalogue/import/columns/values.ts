// What a column holds, by its first values.
import { flagOf, isFigure, isSoldOut, saysNothing } from "../cells"
import type { Column } from "../table"

export function stated({ values }: Column): string[] {
  return values.filter((value) => !saysNothing(value))
}

export function hasFigures(column: Column): boolean {
  return column.values.some((value) => isFigure(value) || /ละ ?\d/.test(value))
}

/** Mostly numbers, and none as long as a barcode. */
export function isNumeric(column: Column): boolean {
  const numbers = column.values.filter(
    (value) => (isFigure(value) && !/\d{9}/.test(value)) || isSoldOut(value),
  )
  return numbers.length > stated(column).length / 2
}

/** Different codes such as AB-12, each with a digit and no space. */
export function isCodes(column: Column): boolean {
  const codes = stated(column)
  return (
    new Set(codes).size === Math.max(codes.length, 2) &&
    codes.every(
      (code) =>
        /^(?=.*\d)(?=0|.*[A-Z-])[\w-]{4,30}$/i.test(code) &&
        !/^\d{4}-\d\d-/.test(code),
    )
  )
}

export function isFlags(column: Column): boolean {
  return column.values.some(
    (value) => isSoldOut(value) || flagOf(value) !== undefined,
  )
}
