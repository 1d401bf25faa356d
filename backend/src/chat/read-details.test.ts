import { describe, expect, test } from "vitest"
import { generateMessages } from "../../test/fixtures/chat/addresses/generated"
import {
  fieldsOf,
  missedFields,
} from "../../test/fixtures/chat/addresses/labelled"
import { writtenMessages } from "../../test/fixtures/chat/addresses/written"
import { loadGazetteer } from "./gazetteer/gazetteer"
import { cartOf, shopFacts } from "../../test/fixtures/chat/shop-facts"
import { readChat } from "./read-chat"

const shop = shopFacts()
const read = (text: string) => readChat([text], shop)

test.each(writtenMessages)("$kind: $text", async ({ text, want, line1 }) => {
  expect(fieldsOf(await read(text))).toEqual({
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

describe("outside Thailand", () => {
  test("reads a local phone, an email, and what is labelled", async () => {
    const { contact, address } = await readChat(
      [
        "2 tote bags\nName: Wei Ling\nAddress: 10 Anson Road #12-01\nSingapore 079903\n9123 4567 wl@example.com",
      ],
      { ...shop, country: "SG" },
    )
    expect(contact).toEqual({
      name: "Wei Ling",
      phone: "+6591234567",
      email: "wl@example.com",
    })
    expect(address).toEqual({ line1: "10 Anson Road #12-01 Singapore 079903" })
  })

  test("guesses no name, street or Thai place", async () => {
    const { contact, address } = await readChat(
      ["Dana Reyes, 12 Bangkok Street, 10110, (415) 555-2671"],
      { ...shop, country: "US" },
    )
    expect(contact).toEqual({ phone: "+14155552671" })
    expect(address).toEqual({})
  })
})

describe("beside goods", () => {
  const grocer = shopFacts([
    { sku: "foam", name: "โฟมล้างหน้า" },
    { sku: "honey", name: "น้ำผึ้ง" },
    { sku: "house", name: "บ้านแมว", variant: "L" },
    { sku: "mango", name: "มะม่วงน้ำดอกไม้" },
    { sku: "navy", name: "เสื้อโปโล", variant: "กรมท่า / L" },
    { sku: "white", name: "เสื้อโปโล", variant: "ขาว / L" },
  ])
  const NAME = "มานี มีสุข"

  test.each([
    [`โฟมล้างหน้า ${NAME} 9/1 ม.2`, NAME, "9/1 ม.2", { foam: 1 }],
    [`โฟมล้างหน้า2หลอด${NAME} 9/1 ม.2`, NAME, "9/1 ม.2", { foam: 2 }],
    [`${NAME}\nโฟมล้างหน้า 2 9/1 ม.2`, NAME, "9/1 ม.2", { foam: 2 }],
    [`${NAME}\nโปโล 1 ตัว\nกรม L\n9/1 ม.2`, NAME, "9/1 ม.2", { navy: 1 }],
    [`${NAME}\nร้านน้ำผึ้งป้าน้อย 12 ม.2`, NAME, "ร้านน้ำผึ้งป้าน้อย 12 ม.2", {}],
    ["น้ำผึ้ง ใจงาม 9/1 ม.2", "น้ำผึ้ง ใจงาม", "9/1 ม.2", {}],
    [`บ้านแมว L 1\n${NAME} 9/1 ม.2`, NAME, "9/1 ม.2", { house: 1 }],
    ["มะม่วง น้ำดอกไม้\n9/1 ม.2", undefined, "9/1 ม.2", { mango: 1 }],
  ])(
    "parts them from the details in %j",
    async (opening, name, line1, cart) => {
      const text = `${opening} ต.สุเทพ อ.เมือง จ.เชียงใหม่ 0812345678`
      const reading = await readChat([text], grocer)
      expect([reading.contact.name, reading.address.line1]).toEqual([
        name,
        line1,
      ])
      expect(cartOf(reading)).toEqual(cart)
    },
  )
})
