import fc from "fast-check"
import { expect, test } from "vitest"
import { isColumn, readTrackingColumn } from "./tracking-column"

const [A, B, C] = ["EF123456785TH", "TH0112AB3CD4E", "820012345678"]

function read(text, start = 0) {
  const reading = readTrackingColumn(text, [11, 12, 15], start)
  return reading.problem ?? Object.fromEntries(reading.filled)
}

test.each([
  `${A}\n${B}\n${C}`,
  `\uFEFF${A}\r\n${B}\r\n${C}\r\n`,
  `Parcels 2027-01-09\n\nเลขพัสดุ\n${A}\n${B}\n${C}\n\n`,
  `${A}\n\n${B}\n\n${C}`,
  `${A}, ${B}; ${C}`,
  `${A} ${B} ${C}`,
  `1. ${A}\n2) ${B}\n๓. ${C}`,
  `Malee\t081-234-5678\t${A}\nสมชาย\t0899990000\t${B}\nAnn\t\t${C}`,
  `Order\tTracking\n15\t${C}\n11\t${A}\n12\t${B}`,
  `#12 ${B}\n#15: ${C}\n#11 มาลี ${A}`,
])("%j fills all three rows", (text) => {
  expect(isColumn(text)).toBe(true)
  expect(read(text)).toEqual({ 11: A, 12: B, 15: C })
})

test("a short column fills down from where it is pasted", () => {
  expect(read(`${A}\n${B}`)).toEqual({ 11: A, 12: B })
  expect(read(`${A}\n${B}`, 1)).toEqual({ 12: A, 15: B })
})

test.each(["", "-", "รับเอง"])("a row of %j keeps its place", (cell) => {
  expect(read(`${A}\n${cell}\n${C}`)).toEqual({ 11: A, 15: C })
})

test.each([
  "EF 1234 5678 5 TH",
  "EF 123456785 TH",
  "8200 1234 5678",
  `${A}\n`,
  "Grab",
])("%j is one field's own", (text) => expect(isColumn(text)).toBe(false))

test.each([
  [`${A}\n${B}\n${C}\n${A}`, "too_many"],
  [`${A}\n\n\n${B}`, "gaps"],
  [`${A}\t${B}\n${C}\t${A}`, "unclear"],
  ["8.20012E+11\n8.20013E+11", "unclear"],
  ["ส่งแล้ว\nขอบคุณค่ะ", "unclear"],
  [`#11 ${A}\n#13 ${B}`, "unknown_order"],
  [`#11 ${A}\n#11 ${B}`, "unknown_order"],
  [`#1 ${A}\n#2 ${B}`, "unknown_order"],
])("%j fills nothing: %s", (text, problem) => {
  expect(read(text)).toBe(problem)
})

test("numbers keep their order under any separator", () => {
  const codes = fc.array(fc.stringMatching(/^([A-Z]{2}\d{9}TH|\d{12})$/), {
    minLength: 1,
  })
  const separators = fc.constantFrom("\n", "\r\n", "\n\n", ",", "\t", " ")
  fc.assert(
    fc.property(codes, separators, (column, separator) => {
      const orders = column.map((_, index) => 100 + index)
      const { filled } = readTrackingColumn(column.join(separator), orders, 0)
      expect(orders.map((order) => filled.get(order))).toEqual(column)
    }),
    { seed: 1 },
  )
})
