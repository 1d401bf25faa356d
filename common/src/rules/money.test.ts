import fc from "fast-check"
import { expect, test } from "vitest"
import { limits } from "./limits"
import { currencies, displayMoney, parseAmount, plainAmount } from "./money"

const seeded = { seed: 1 }

test.each([
  ["1,290.50", 129050],
  ["฿340", 34000],
  ["๓๔๐ บาท", 34000],
  ["340.-", 34000],
  [" thb 19.99 ", 1999],
  ["1,290", 129000],
  ["12,5", 1250],
  ["1.290,50", 129050],
  ["1 290", 129000],
  [".5", 50],
  ["340.000000", 34000],
])("%j is %i satang", (typed, minor) => {
  expect(parseAmount(typed, "THB")).toEqual({ minor })
})

test.each([
  ["1.290", "ambiguous"],
  ["0.005", "too_fine"],
  ["99999999999", "too_big"],
  ...["", ".", "-5", "1e3", "1,2,3", "$5", "3 40"].map((typed) => [
    typed,
    "unreadable",
  ]),
])("%j is %s", (typed, problem) => {
  expect(parseAmount(typed, "THB")).toEqual({ problem })
})

test("the currency or a known mark settles what a dot means", () => {
  expect(parseAmount("1.290", "VND")).toEqual({ minor: 1290 })
  expect(parseAmount("1.290", "KWD")).toEqual({ minor: 1290 })
  expect(parseAmount("1.290", "THB", ",")).toEqual({ minor: 129000 })
  expect(parseAmount("1.5", "JPY")).toEqual({ problem: "too_fine" })
})

test("amounts are shown in their currency's minor units", () => {
  expect([
    displayMoney(129050, "THB"),
    displayMoney(-5, "THB"),
    displayMoney(1290, "JPY"),
  ]).toEqual(["฿1,290.50", "−฿0.05", "¥1,290"])
})

test("whatever is shown reads back as the same amount", () => {
  fc.assert(
    fc.property(
      fc.nat(limits.amountMinor),
      fc.constantFrom(...currencies),
      (minor, currency) => {
        expect(parseAmount(displayMoney(minor, currency), currency)).toEqual({
          minor,
        })
        expect(parseAmount(plainAmount(minor, currency), currency)).toEqual({
          minor,
        })
      },
    ),
    { ...seeded, numRuns: 2000 },
  )
})

test("any text gives a whole amount or a problem", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(..."0123456789.,' -฿๕e") }),
      (typed) => {
        const amount = parseAmount(typed, "THB")
        expect("problem" in amount || Number.isSafeInteger(amount.minor)).toBe(
          true,
        )
      },
    ),
    { ...seeded, numRuns: 2000 },
  )
})
