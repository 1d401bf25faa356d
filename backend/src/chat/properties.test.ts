import { limits } from "@chat-orders/common/rules/limits"
import fc from "fast-check"
import { expect, test } from "vitest"
import { dialogues, echoOf } from "../../test/fixtures/chat/dialogues"
import { cartOf, shopFacts } from "../../test/fixtures/chat/shop-facts"
import { sampleProducts } from "../demo/sample-catalogue"
import { readChat } from "./read-chat"

const SEEDED = { seed: 2027, numRuns: 200 }
const shop = shopFacts(sampleProducts)
const dialogue = fc.constantFrom(...dialogues)
const smallTalk = fc.constantFrom(
  "ขอบคุณค่ะ",
  "ขอโทษที่ตอบช้านะคะ",
  "วันนี้ฝนตกหนักมาก",
  "555",
  "thank you so much",
)

async function cartAfter(
  ...pastes: string[][]
): Promise<Record<string, number>> {
  return cartOf(
    await readChat(
      pastes.map((lines) => lines.join("\n")),
      shop,
    ),
  )
}

test("a chat reads the same in pieces, even if they overlap", async () => {
  const holds = fc.asyncProperty(
    dialogue,
    fc.nat(),
    fc.nat(),
    async ({ lines }, a, b) => {
      const cut = 1 + (a % lines.length)
      const pieces = [lines.slice(0, cut), lines.slice(b % (cut + 1))]
      expect(await cartAfter(...pieces)).toEqual(await cartAfter(lines))
    },
  )
  await fc.assert(holds, SEEDED)
})

test("small talk changes nothing", async () => {
  const holds = fc.asyncProperty(
    dialogue,
    smallTalk,
    fc.nat(),
    async ({ lines, want }, words, place) => {
      const talked = lines.toSpliced(1 + (place % lines.length), 0, words)
      expect(await cartAfter(talked)).toEqual(want)
    },
  )
  await fc.assert(holds, SEEDED)
})

test("the shop's echo changes nothing", async () => {
  const holds = fc.asyncProperty(dialogue, async ({ lines, want }) => {
    expect(await cartAfter([...lines, ...echoOf(want)])).toEqual(want)
  })
  await fc.assert(holds, SEEDED)
})

test("any text is read to whole quantities and true offsets", async () => {
  const words = dialogues.flatMap(({ lines }) => lines.join(" \n").split(" "))
  const scrap = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...new Set(words)) },
    fc.string({ unit: "binary" }),
  )
  const holds = fc.asyncProperty(
    fc.array(scrap, { size: "medium" }),
    fc.constantFrom("", " "),
    async (scraps, glue) => {
      const text = scraps.join(glue)
      const { lines, choices, unread, used } = await readChat([text], shop)
      expect(
        [...lines, ...choices, ...unread].filter(
          ({ qty }) => !Number.isInteger(qty) || qty < 1,
        ),
      ).toEqual([])
      expect(
        [...used, ...unread].filter(
          ({ start, end }) => start < 0 || start >= end || end > text.length,
        ),
      ).toEqual([])
    },
  )
  await fc.assert(holds, SEEDED)
})

test.each([
  "ก",
  "1",
  " ",
  "\n",
  "a@",
  "1/",
  "ต.",
  "ค่ะ ",
  "ชาไทย",
  "สบู่ 1 ",
  "10:41 A ",
])("the longest paste of %j comes to an end", async (unit) => {
  const reading = await readChat(["".padEnd(limits.chatTextLength, unit)], shop)
  expect(reading.lines.length).toBeLessThan(2)
})
