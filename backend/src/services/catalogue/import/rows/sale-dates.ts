import { DateTime, Info } from "luxon"
import { format } from "numfmt"

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[ T]|$)/
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)(?:[ T,]|$)/
const DAY_THEN_NAME =
  /^(?<day>\d\d?)[- ]?(?<name>[^\d\s-]+)[- ]?(?<year>\d{4}|\d\d)\b/
const NAME_THEN_DAY = /^(?<name>[a-z]+) (?<day>\d\d?),? (?<year>\d{4})/i
const TIME = /[ T](\d\d?):(\d\d)(?::(\d\d))?(?: ?([AP])M)?/i
/** Days since 1899, as a date shows once its format is lost: 2009 to 2064. */
const SERIAL = /^[45]\d{4}(\.\d+)?$/

const MONTHS = new Map(
  ["en", "th"].flatMap((locale) =>
    (["short", "long"] as const).flatMap((length) =>
      Info.months(length, { locale }).map(
        (name, at) => [name.toLowerCase(), at + 1] as const,
      ),
    ),
  ),
)

/** Thai spreadsheets count from the Buddhist era, where 2027 is 2570, or 70. */
function yearOf(written: string): number {
  const year = Number(written)
  const full = year > 99 ? year : year + (year < 55 ? 2000 : 2500)
  return full > 2400 ? full - 543 : full
}

/** Year, month and day. A spreadsheet's 1/2/2027 can be read in two ways. */
function daysIn(text: string): number[][] {
  const [, first, ...rest] = YEAR_FIRST.exec(text) ?? []
  if (first) return [[yearOf(first), ...rest.map(Number)]]
  const [, a, b, last] = YEAR_LAST.exec(text) ?? []
  if (last) {
    return [
      [b, a],
      [a, b],
    ].map((pair) => [yearOf(last), ...pair.map(Number)])
  }
  const {
    day,
    name = "",
    year = "",
  } = (DAY_THEN_NAME.exec(text) ?? NAME_THEN_DAY.exec(text))?.groups ?? {}
  const month = MONTHS.get(name.toLowerCase())
  return month ? [[yearOf(year), month, Number(day)]] : []
}

/**
 * Whether a sale's start or end has come on the shop's clock. Undefined when
 * the date is unreadable, or its possible readings disagree.
 */
function hasCome(
  typed: string,
  edge: "start" | "end",
  now: DateTime,
): boolean | undefined {
  const text = SERIAL.test(typed)
    ? format("yyyy-mm-dd hh:mm:ss", Number(typed))
    : typed
  const time = TIME.exec(text)
  const [clock = 0, minute, second] = [1, 2, 3].map((n) =>
    Number(time?.[n] ?? 0),
  )
  const half = time?.[4]?.toUpperCase()
  const hour = half ? (clock % 12) + (half === "P" ? 12 : 0) : clock
  const answers = daysIn(text)
    .map(([year, month, day]) => {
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

export type SaleClock = (
  text: string,
  edge: "start" | "end",
) => boolean | undefined

/** Keeps its answers: time zones are slow, and a file repeats a few dates. */
export function saleClock(now: DateTime): SaleClock {
  const answers = new Map<string, boolean | undefined>()
  return (text, edge) => {
    const key = edge + text
    if (!answers.has(key)) answers.set(key, hasCome(text, edge, now))
    return answers.get(key)
  }
}
