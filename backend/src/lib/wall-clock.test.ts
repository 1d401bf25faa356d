import fc from "fast-check"
import { expect, test } from "vitest"
import { fromWallClock, toWallClock } from "./wall-clock"

test("any minute reads back the same, in either era", () => {
  const minutes = fc.integer({ min: 26_000_000, max: 60_000_000 })
  const zones = fc.constantFrom("Asia/Bangkok", "Asia/Yangon", "UTC")
  fc.assert(
    fc.property(minutes, zones, (minute, zone) => {
      const moment = new Date(minute * 60_000)
      const text = toWallClock(moment, zone)
      const buddhist = text.replace(/^\d+/, (year) => String(+year + 543))
      expect(fromWallClock(text, zone)).toEqual(moment)
      expect(fromWallClock(buddhist, zone)).toEqual(moment)
    }),
    { seed: 1 },
  )
})

test("a Buddhist-era leap day exists where the Gregorian one does", () => {
  expect(fromWallClock("2567-02-29 09.05", "UTC")).toEqual(
    new Date("2024-02-29T09:05Z"),
  )
  expect(fromWallClock("2568-02-29T09:05", "UTC")).toBeNull()
})

test.each([
  "",
  "2027-01-06",
  "06/01/2027 10:00",
  "0027-01-06T10:00",
  "2027-01-06T25:00",
  "2027-01-06T10:00Z",
])("%j is refused", (text) =>
  expect(fromWallClock(text, "Asia/Bangkok")).toBeNull(),
)
