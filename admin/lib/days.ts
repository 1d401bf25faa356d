// Calendar days as YYYY-MM-DD. They are reckoned in UTC, where every day is as long.
import { locales } from "@chat-orders/common/words/moments"
import { language } from "./i18n"

export type Days = { from: string; to: string }

function dayOf(date: Date): string {
  return date.toISOString().slice(0, 10)
}

export function addDays(day: string, count: number): string {
  const date = new Date(day)
  date.setUTCDate(date.getUTCDate() + count)
  return dayOf(date)
}

export function monthOf(day: string): Days {
  const last = new Date(day)
  last.setUTCMonth(last.getUTCMonth() + 1, 0)
  return { from: `${day.slice(0, 8)}01`, to: dayOf(last) }
}

/** With the month's name, since a date field's 01/10 can be read either way. */
export function displayDay(day: string): string {
  return new Date(day).toLocaleDateString(locales[language], {
    weekday: "short",
    day: "numeric",
    month: "short",
    year: "numeric",
    timeZone: "UTC",
  })
}
