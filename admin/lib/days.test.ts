import { addDays, monthOf } from "./days"

test("days step over the end of a month and a year", () => {
  expect(addDays("2027-01-01", -1)).toBe("2026-12-31")
  expect(addDays("2028-02-28", 1)).toBe("2028-02-29")
})

test.each([
  ["2027-01-31", "2027-01-01", "2027-01-31"],
  ["2028-02-10", "2028-02-01", "2028-02-29"],
  ["2026-12-01", "2026-12-01", "2026-12-31"],
])("the month of %s runs from %s to %s", (day, from, to) => {
  expect(monthOf(day)).toEqual({ from, to })
})
