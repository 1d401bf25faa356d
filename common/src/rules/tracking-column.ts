// A column of tracking numbers, as copied from a courier's sheet or message.
import { stripInvisible, toAsciiDigits } from "./text"

export type ColumnProblem = "too_many" | "gaps" | "unclear" | "unknown_order"

export type ColumnReading =
  { filled: Map<number, string> } | { problem: ColumnProblem }

type Row = { lead?: number; codes: string[]; blank: boolean }

/** "#12", "12." or a cell of its own, but not the first group of "8200 1234 5678". */
const LEAD = /^(?:#(\d{1,7})\b[.):]?|(\d{1,7})(?:[.):\t,;]| +(?=\p{L})))/u
const CODE = /^(?=(?:.*\d){4})[a-z\d -]{8,40}$/i
const SPACED = /^[a-z]{0,4}[\d -]+[a-z]{0,2}$/i
/** A date or a Thai phone number, which a title or a neighbouring column may hold. */
const LOOKALIKE = /^(\d{4}-\d\d-\d\d|\d\d?-\d\d?-\d{4}|0[2-9](?:[ -]?\d){7,8})$/

function isCode(text: string): boolean {
  return CODE.test(text) && !LOOKALIKE.test(text)
}

function codesIn(cell: string): string[] {
  const words = cell.split(/\s+/).filter(isCode)
  return words.length < 2 && SPACED.test(cell) && isCode(cell) ? [cell] : words
}

function readRow(line: string): Row {
  const [lead = "", hashed, bare] = LEAD.exec(line.trimStart()) ?? []
  const cells = line
    .trimStart()
    .slice(lead.length)
    .split(/[\t,;:"]/)
  return {
    lead: lead ? Number(hashed ?? bare) : undefined,
    codes: cells.flatMap((cell) => codesIn(cell.trim())),
    blank: !line.trim(),
  }
}

/** Without the titles above and the empty rows around. One line is read across. */
function readRows(text: string): Row[] {
  const all = toAsciiDigits(stripInvisible(text))
    .split(/\r\n?|\n/)
    .map(readRow)
  const used = all.map(({ lead, codes }) => Boolean(lead ?? codes[0]))
  const rows = all.slice(used.indexOf(true), used.lastIndexOf(true) + 1)
  const [only] = rows
  return only && rows.length === 1 && !only.lead
    ? only.codes.map((code) => ({ codes: [code], blank: false }))
    : rows
}

function fill(rows: Row[], orders: (number | undefined)[]): ColumnReading {
  const filled = new Map<number, string>()
  rows.forEach(({ codes: [code] }, index) => {
    const order = orders[index]
    if (code && order) filled.set(order, code)
  })
  return { filled }
}

/** Whether it is more than one field's own number. */
export function isColumn(text: string): boolean {
  return /[\r\n\t]/.test(text.trim()) || readRows(text).length > 1
}

/**
 * Gives each number to the order that its row names, or else to the orders in
 * turn from the one at `start`. A customer must never get another's number, so
 * any doubt fills nothing.
 */
export function readTrackingColumn(
  text: string,
  orders: number[],
  start: number,
): ColumnReading {
  const rows = readRows(text)
  const written = rows.filter((row) => !row.blank)
  if (Math.max(...rows.map(({ codes }) => codes.length)) !== 1) {
    return { problem: "unclear" }
  }

  const leads = written.map(({ lead }) => lead)
  const counted =
    !text.includes("#") && leads.every((lead, at) => lead === at + 1)
  if (leads.some(Boolean) && !counted) {
    const named = orders.filter((order) => leads.includes(order))
    return named.length === leads.length
      ? fill(written, leads)
      : { problem: "unknown_order" }
  }

  const below = orders.slice(start)
  if (written.length > below.length) return { problem: "too_many" }
  const fitting = [written, rows].find(({ length }) => length === below.length)
  if (!fitting && written.length < rows.length) return { problem: "gaps" }
  return fill(fitting ?? rows, below)
}
