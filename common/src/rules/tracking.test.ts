import { expect, test } from "vitest"
import { trackingOf } from "./tracking"

test.each([
  ["EF123456785TH", "Thailand Post"],
  ["TH0112AB3CD4E", "Flash Express"],
  ["TH01234567890A", "Flash Express"],
  ["THT01435ABCD56Z", "Flash Express"],
  ["TH251234567890A", "SPX Express"],
  ["TH2512345678901", "SPX Express"],
  ["SPXTH01234567890C", "SPX Express"],
  ["KEX12345678901", "KEX"],
  ["NVTHSHOP1000000001", "Ninja Van"],
])("%s is %s's", (number, courier) => {
  expect(trackingOf(number).courier.en).toBe(courier)
})

test("a number is read as a receipt prints it", () => {
  expect(trackingOf(" ef 1234 5678-5 th\u200b").url).toBe(
    "https://track.thailandpost.co.th/?trackNumber=EF123456785TH",
  )
})

test.each([
  null,
  "",
  "820123456789",
  "ABCD123456789",
  "TH0123456789",
  "EF123456785CN",
  "EF123456785TH, EF123456799TH",
  "KEX12345678901&next=x",
  "Lalamove",
])("%s tells no courier", (number) => {
  expect(trackingOf(number)).toBeUndefined()
})
