import { type Cell, isBlank, isFigure, textOf } from "../cells"
import type { SheetRow } from "../files/sheet"
import { ownSheet } from "./own-sheet"
import { platforms } from "./platforms"
import type { Meaning, Preset } from "./preset"
import { readingsOf, type Recognised, recogniser, titleOf } from "./titles"

export const MOST_COLUMNS = 500

export type Header = {
  /** The last row of titles. Where there are none, the row above the data. */
  row: number
  titles: string[]
  preset: Preset
  recognised: (Recognised | undefined)[]
  /** How many kinds of column it names. 0 if it is known only by its place. */
  score: number
}

const recognisers = [...platforms, ownSheet].map((preset) => ({
  preset,
  recognise: recogniser(preset),
}))

function byValues(
  { values = [] }: Preset,
  column: number,
  below: SheetRow[],
): Recognised | undefined {
  const [meaning] =
    values.find(([, pattern]) => {
      const texts = below
        .map(({ cells }) => cells[column])
        .filter((cell) => !isBlank(cell))
      const fitting = texts.filter((cell) => pattern.test(String(cell).trim()))
      return fitting.length > texts.length / 2
    }) ?? []
  return meaning && { meaning, rank: 0 }
}

/** The titles under the platform that knows most of them, else as a sheet's. */
function readTitles({ row, cells }: SheetRow, below: SheetRow[]): Header {
  const titles = cells.slice(0, MOST_COLUMNS).map(titleOf)
  const readings = titles.map((title) =>
    isFigure(title) || !title ? [] : readingsOf(title),
  )
  const headers = recognisers.map(({ preset, recognise }) => {
    const recognised = readings.map((keys, column) =>
      keys.length > 0
        ? (byValues(preset, column, below) ?? recognise(keys))
        : undefined,
    )
    const meanings = new Set(
      recognised.flatMap((found) => found?.meaning ?? []),
    )
    const fits = preset.signs.some((sign) =>
      sign.every((meaning) => meanings.has(meaning)),
    )
    const enough = preset !== ownSheet || meanings.size > 1
    return {
      row,
      titles,
      preset,
      recognised,
      score: fits && enough ? meanings.size : 0,
    }
  })
  return best(headers) ?? headers.at(-1)!
}

/** On a tie the first, but of a platform's rows of titles the one for people. */
function best(headers: Header[]): Header | undefined {
  const known = headers.filter(({ score }) => score > 0)
  const exported = known.filter(({ preset }) => preset !== ownSheet)
  return (exported.length > 0 ? exported : known).sort(
    (a, b) => b.score - a.score || (a.preset.instructions ? b.row - a.row : 0),
  )[0]
}

function placeOf({ recognised }: Header, meaning: Meaning): number {
  return recognised.findIndex((found) => found?.meaning === meaning)
}

/** A header in two rows, such as ราคา spanning ปลีก and ส่ง, made into one. */
function joined(upper: SheetRow, lower: SheetRow): SheetRow | undefined {
  const header = readTitles(upper, [])
  const naming = Math.max(placeOf(header, "name"), placeOf(header, "sku"))
  const spans = lower.cells.some(
    (cell, at) => !isBlank(cell) && isBlank(upper.cells[at]),
  )
  if (naming < 0 || !isBlank(lower.cells[naming]) || !spans) return undefined
  let group = ""
  const width = Math.max(upper.cells.length, lower.cells.length)
  const cells = Array.from(
    { length: Math.min(width, MOST_COLUMNS) },
    (_, at) => {
      const [own, part] = [textOf(upper.cells[at]), textOf(lower.cells[at])]
      group = own || group
      return part ? `${group} ${part}` : own
    },
  )
  return { row: lower.row, cells }
}

function filledIn({ cells }: SheetRow): Cell[] {
  return cells.filter((cell) => !isBlank(cell))
}

/** With no title known, the header is the fullest row above the first numbers. */
function byPlace(top: SheetRow[]): Header | undefined {
  const widest = Math.max(...top.map((row) => filledIn(row).length))
  const wide = top.filter(
    (row) => filledIn(row).length > Math.max(1, widest / 4),
  )
  const start = wide.findIndex((row) => filledIn(row).some(isFigure))
  const data = wide[start]
  if (!data) return undefined
  const [titles = { row: data.row - 1, cells: data.cells.map(() => "") }] = wide
    .slice(0, start)
    .filter((row) => filledIn(row).length > filledIn(data).length / 2)
    .sort((a, b) => filledIn(b).length - filledIn(a).length || b.row - a.row)
  return readTitles(titles, wide.slice(start))
}

/** The row that names most columns, so that a title above it does no harm. */
export function findHeader(top: SheetRow[]): Header | undefined {
  const candidates = top.flatMap((row, at) => {
    const next = top[at + 1]
    const pair = next?.row === row.row + 1 && joined(row, next)
    return pair ? [pair, row] : [row]
  })
  const found = best(candidates.map((row) => readTitles(row, [])))
  if (!found) return byPlace(top)
  const below = top.filter(({ row }) => row > found.row)
  return readTitles({ row: found.row, cells: found.titles }, below)
}

/** A header further down: the same again, as on each printed page, or another. */
export function laterHeader(
  row: SheetRow,
  first: Header,
): "same" | "other" | undefined {
  if (row.cells.some(isFigure) || filledIn(row).length < 2) return undefined
  if (first.titles.every((title, at) => title === titleOf(row.cells[at])))
    return "same"
  if (
    first.preset !== ownSheet ||
    !row.cells.some((cell) => cell && first.titles.includes(titleOf(cell)))
  ) {
    return undefined
  }
  const { score, recognised } = readTitles(row, [])
  if (score === 0) return undefined
  const agrees = recognised.every(
    (found, at) => !found || found.meaning === first.recognised[at]?.meaning,
  )
  return agrees ? "same" : "other"
}
