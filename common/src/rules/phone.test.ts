import { expect, test } from "vitest"
import { normalisePhone } from "./phone"
import { normalisePromptPayId } from "./promptpay"

test.each([
  "0812345678",
  "081-234-5678",
  "081.234.5678",
  "+66 81 234 5678",
  "(+66) 812345678",
  "+660812345678",
  "66812345678",
  "๐๘๑๒๓๔๕๖๗๘",
  "\u202A081 234 5678\u202C",
])("%j is one Thai number", (typed) => {
  expect(normalisePhone(typed, "TH")).toBe("+66812345678")
  expect(normalisePromptPayId(typed)).toBe("0812345678")
})

test.each([
  "",
  "081234567",
  "08123456789",
  "call 0812345678",
  "0812345678 ext. 2",
])("%j is not a phone number", (typed) => {
  expect(normalisePhone(typed, "TH")).toBeNull()
})

test("the shop's country reads local numbers only", () => {
  expect(normalisePhone("8123 4567", "SG")).toBe("+6581234567")
  expect(normalisePhone("+65 8123 4567", "TH")).toBe("+6581234567")
})

test("a PromptPay ID may be a tax or e-wallet ID, but not a landline", () => {
  expect(normalisePromptPayId("0-1234-56789-01-2")).toBe("0123456789012")
  expect(normalisePromptPayId("004 999 000 288 505")).toBe("004999000288505")
  expect(normalisePromptPayId("02-123-4567")).toBeNull()
})
