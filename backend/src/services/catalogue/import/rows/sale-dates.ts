import { DateTime } from "luxon"

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[ T]|$)/
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})(?:[ T]|$)/
const TIME = /[ T](\d\d?):(\d\d)(?::(\d\d))?/

/** Year, month and day. A spreadsheet's 1/2/2027 can be read in two ways. */
function daysIn(text: string): number[][] {
  const [, ...ordered] = YEAR_FIRST.exec(text) ?? []
  if (ordered.length) return [ordered.map(Number)]
  const [, a, b, year] = YEAR_LAST.exec(text) ?? []
  if (!year) return []
  return [[year, b, a].map(Number), [year, a, b].map(Number)]
}

/**
 * Whether a sale's start or end has come on the shop's clock. Undefined when
 * the date is unreadable, or its possible readings disagree.
 */
export function hasCome(
  text: string,
  edge: "start" | "end",
  now: DateTime,
): boolean | undefined {
  const time = TIME.exec(text)
  const [hour, minute, second] = [1, 2, 3].map((n) => Number(time?.[n] ?? 0))
  const answers = daysIn(text)
    .map(([written = 0, month, day]) => {
      // Thai spreadsheets count years from the Buddhist era.
      const year = written > 2400 ? written - 543 : written
      const parts = { year, month, day, hour, minute, second }
      return DateTime.fromObject(parts, { zone: now.zone })
    })
    .filter((moment) => moment.isValid)
    // A sale runs through its last day, also when a save has dropped the time.
    .map((moment) =>
      edge === "end" && !hour && !minute ? moment.endOf("day") : moment,
    )
    .map((moment) => moment <= now)
  return new Set(answers).size === 1 ? answers[0] : undefined
}
