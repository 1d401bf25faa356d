import fc from "fast-check"
import { parse, withCrcTag } from "promptparse"
import sharp from "sharp"
import { expect, test } from "vitest"
import { limits } from "@chat-orders/common/rules/limits"
import { qrOutline } from "../../lib/qr"
import { promptPayPayload } from "./promptpay-qr"
import { readQrCodes } from "../../lib/qr-reader"
import { bankReferenceIn } from "./slip-reference"

test("the payload states any total to the satang", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: limits.amountMinor }), (satang) => {
      const amount = parse(
        promptPayPayload("0000000000", satang),
        true,
      ).getTagValue("54")
      expect(amount).toMatch(/^\d+\.\d\d$/)
      expect(Number(amount.replace(".", ""))).toBe(satang)
    }),
    { seed: 1 },
  )
})

test("the outline in the page scans as its payload", async () => {
  const payload = promptPayPayload("0000000000", 34000)
  const { size, path } = await qrOutline(payload)
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 ${size} ${size}"><path stroke="black" d="${path}"/></svg>`
  const picture = await sharp(Buffer.from(svg))
    .flatten({ background: "white" })
    .png()
    .toBuffer()
  expect(await readQrCodes(picture)).toEqual([payload])
})

test("a payment QR, or one with a negative length, is no slip's reference", () => {
  expect(bankReferenceIn(promptPayPayload("0000000000", 34000))).toBeNull()
  expect(bankReferenceIn(withCrcTag("000201" + "01-4", "91"))).toBeNull()
})
