import { wallClock } from "./wall-clock"

test.each([
  ["2027-01-05T17:30Z", "Asia/Bangkok", "2027-01-06T00:30"],
  ["2027-01-05T17:30Z", "America/New_York", "2027-01-05T12:30"],
])("%s in %s is %s", (moment, zone, reading) => {
  expect(wallClock(new Date(moment), zone)).toBe(reading)
})
