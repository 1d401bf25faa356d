import { DateTime } from "luxon"
import { stripInvisible, toAsciiDigits } from "@chat-orders/common/rules/text"

const BUDDHIST_ERA_OFFSET = 543
const FIRST_YEAR = 2000
const TYPED =
  /^(\d{4})-(\d\d?)-(\d\d?)[T\s]+(\d\d?)[:.](\d\d)(?::\d\d(?:\.\d+)?)?$/

/** A moment as a datetime-local field holds it. */
export function toWallClock(moment: Date, zone: string): string {
  return DateTime.fromJSDate(moment, { zone }).toFormat("yyyy-MM-dd'T'HH:mm")
}

/**
 * Reads YYYY-MM-DDTHH:mm on a zone's clock, with a Gregorian or Buddhist-era
 * year. Null where that is no moment of this century.
 */
export function fromWallClock(typed: string, zone: string): Date | null {
  const parts = TYPED.exec(toAsciiDigits(stripInvisible(typed)).trim())
  if (!parts) return null
  const [given = 0, month, day, hour, minute] = parts.slice(1).map(Number)
  // The era comes off first, since 29 February 2567 exists only as 2024.
  const buddhist = given >= FIRST_YEAR + BUDDHIST_ERA_OFFSET
  const year = buddhist ? given - BUDDHIST_ERA_OFFSET : given
  const moment = DateTime.fromObject(
    { year, month, day, hour, minute },
    { zone },
  )
  return moment.isValid && year >= FIRST_YEAR ? moment.toJSDate() : null
}
