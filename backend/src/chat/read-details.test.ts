import { limits } from "@chat-orders/common/rules/limits"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { tidyMessage } from "./details/text"
import { generateMessages } from "../../test/fixtures/chat/addresses/generated"
import {
  fieldsOf,
  missedFields,
} from "../../test/fixtures/chat/addresses/labelled"
import { writtenMessages } from "../../test/fixtures/chat/addresses/written"
import { loadGazetteer } from "./gazetteer/gazetteer"
import { readDetails } from "./read-details"

const read = (text: string) => readDetails(text, { country: "TH" })
const squeezed = (text: string) => text.replace(/ +/g, " ").trim()
const ADDRESS = "8/2 ม.4 ต.สันผีเสื้อ อ.เมือง จ.เชียงใหม่ 50300"

test.each(writtenMessages)("$kind: $text", async ({ text, want, line1 }) => {
  const { contact, address } = await read(text)
  expect({ ...contact, ...address }).toEqual({
    ...want,
    line1: line1 || undefined,
  })
})

test("reads nearly every message generated from the gazetteer", async () => {
  const messages = generateMessages(await loadGazetteer(), 40, 7)
  const misread = []
  for (const { text, want, line1 } of messages) {
    const details = await read(text)
    const missed = missedFields(fieldsOf(details), want)
    if (missed.length || details.address.line1 !== line1) misread.push(text)
  }
  expect(misread.length, misread.join("\n")).toBeLessThan(messages.length / 100)
}, 30_000)

describe("phones", () => {
  test.each([
    "089-765-4321",
    "08 9765 4321",
    "089 - 765 - 4321",
    "(089) 765 4321",
    "๐๘๙๗๖๕๔๓๒๑",
    "O897654321",
    "+66 (0)89 765 4321",
    "(+66) 89 765 4321",
    "66897654321",
    "โทร 897654321",
    "50300 089 765 4321 8/2 ม.4",
    "0890001111 (ผู้สั่ง) 0897654321 (ผู้รับ)",
  ])("finds the number in %s", async (text) => {
    expect((await read(text)).contact.phone).toBe("+66897654321")
  })

  test.each([
    "089765432",
    "08976543210",
    "EX0897654321TH",
    "1-5099-00123-45-6",
  ])("finds none in %s", async (text) => {
    expect((await read(text)).contact.phone).toBeUndefined()
  })
})

describe("the rest", () => {
  test("keeps the goods on their lines, and no number of the address", async () => {
    const { rest } = await read(
      `ผ้าพันคอ 2 ผืน\nดาว ประกายแสง 0897654321\n${ADDRESS}\nถุงมือ 1`,
    )
    expect(rest.split("\n").map(squeezed)).toEqual([
      "ผ้าพันคอ 2 ผืน",
      "",
      "",
      "ถุงมือ 1",
    ])
  })

  test.each([
    ["เสื้อโปโล ขาว M 2 กรม L 1", () => false],
    ["บ้านแมว L 1", (fragment: string) => fragment.includes("บ้านแมว")],
  ])(
    "keeps %s, which looks like part of a street",
    async (goods, mentionsGoods) => {
      const { address, rest } = await readDetails(
        `${goods}\nดาว ประกายแสง ${ADDRESS}\n${goods}`,
        { country: "TH", mentionsGoods },
      )
      expect(address.line1).toBe("8/2 ม.4")
      expect(rest.split("\n").map(squeezed)).toEqual([goods, "", goods])
    },
  )

  test("keeps goods that follow the sender, but not the sender", async () => {
    const { rest } = await read(
      `ผู้รับ ดาว 0897654321 ${ADDRESS}\nผู้ส่ง เดือน 0890001111\nผ้าพันคอ 2 ผืน`,
    )
    expect(squeezed(rest)).toBe("ผ้าพันคอ 2 ผืน")
  })

  test("keeps what the catalogue knows out of the name and the street", async () => {
    const { contact, address, rest } = await readDetails(
      `มะม่วง น้ำดอกไม้\n${ADDRESS} 0897654321`,
      {
        country: "TH",
        mentionsGoods: (fragment) => fragment.includes("มะม่วง"),
      },
    )
    expect(contact.name).toBeUndefined()
    expect(address.line1).toBe("8/2 ม.4")
    expect(squeezed(rest)).toBe("มะม่วง น้ำดอกไม้")
  })
})

describe("outside Thailand", () => {
  test("reads a local phone, an email, and what is labelled", async () => {
    const { contact, address, rest } = await readDetails(
      "2 tote bags\nName: Wei Ling\nAddress: 10 Anson Road #12-01\nSingapore 079903\n9123 4567 wl@example.com",
      { country: "SG" },
    )
    expect(contact).toEqual({
      name: "Wei Ling",
      phone: "+6591234567",
      email: "wl@example.com",
    })
    expect(address).toEqual({ line1: "10 Anson Road #12-01 Singapore 079903" })
    expect(squeezed(rest)).toBe("2 tote bags")
  })

  test("guesses no name, street or Thai place", async () => {
    const { contact, address } = await readDetails(
      "Dana Reyes, 12 Bangkok Street, 10110, (415) 555-2671",
      { country: "US" },
    )
    expect(contact).toEqual({ phone: "+14155552671" })
    expect(address).toEqual({})
  })
})

test("any text is read, and the rest is that text with parts blanked", async () => {
  const scraps = writtenMessages.flatMap(({ text }) => text.split(/(?<=[\s.])/))
  const scrap = fc.oneof(
    fc.constantFrom(...scraps),
    fc.string({ unit: "binary", maxLength: 4 }),
  )
  const jumble = fc
    .array(scrap, { maxLength: 60, size: "max" })
    .map((parts) => parts.join(""))
  const repeated = scrap.map((part) => "".padEnd(limits.chatTextLength, part))
  const texts = fc.oneof({ arbitrary: jumble, weight: 9 }, repeated)
  await fc.assert(
    fc.asyncProperty(
      texts,
      fc.constantFrom("TH", "US"),
      async (text, country) => {
        const { rest } = await readDetails(text, { country })
        const tidy = tidyMessage(text)
        const altered = rest
          .split("")
          .filter(
            (unit, at) =>
              unit !== tidy[at] && (unit !== " " || tidy[at] === "\n"),
          )
        expect(rest).toHaveLength(tidy.length)
        expect(altered).toEqual([])
      },
    ),
    { seed: 3, numRuns: 300 },
  )
}, 60_000)
