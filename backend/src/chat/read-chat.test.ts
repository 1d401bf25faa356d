import { readFileSync } from "node:fs"
import { describe, expect, test } from "vitest"
import {
  judge,
  labelledShops,
} from "../../test/fixtures/chat/conversations/judge"
import { dialogues } from "../../test/fixtures/chat/dialogues"
import { cartOf, shopFacts } from "../../test/fixtures/chat/shop-facts"
import { sampleProducts } from "../demo/sample-catalogue"
import { readChat, type Reading } from "./read-chat"

const demo = shopFacts(sampleProducts)
const shop = shopFacts([
  { sku: "TEA", name: "ชาไทย", price_minor: 12_000 },
  { sku: "SOAP", name: "สบู่ขมิ้น", price_minor: 5000, aliases: ["ก้อนเหลือง"] },
  { sku: "TEE-M", name: "เสื้อยืด", variant: "ดำ / M", price_minor: 29_000 },
  { sku: "TEE-L", name: "เสื้อยืด", variant: "ดำ / L", price_minor: 29_000 },
  { sku: "CAP", name: "หมวกแก๊ป", variant: "เขียว", price_minor: 19_000 },
])
const HOME = "17/4 ม.3 ต.หนองควาย อ.หางดง จ.เชียงใหม่ 50230"

const read = (...lines: string[]): Promise<Reading> =>
  readChat([lines.join("\n")], shop)

test.each(dialogues)("$kind: $text", async ({ lines, want, isOpen }) => {
  const reading = await readChat([lines.join("\n")], demo)
  expect(cartOf(reading)).toEqual(want)
  expect(reading.choices.length + reading.unread.length > 0).toBe(isOpen)
})

describe.each(labelledShops())(
  "$shop.name",
  ({ products, shop: profile, cases }) => {
    const facts = shopFacts(products, profile)
    test.each(cases)("$id is read as labelled", async (chat) => {
      expect(judge(await readChat([chat.text], facts), chat)).toMatchObject({
        cartRight: true,
        peopleRight: true,
        methodsRight: true,
      })
    })
  },
)

test.each([
  ["chat-slow-is-tea", { "TEE-M": 1 }, { choices: [] }],
  ["chat-thailand-is-tea", {}, { choices: [] }],
  [
    "chat-false-name",
    { CAP: 1 },
    { contact: { name: "สุดา มีสุข" }, address: { line1: "8 ม.1" } },
  ],
  ["line-shop-echo", { TEA: 2 }, {}],
  ["line-shop-phone", { TEA: 2 }, { contact: { phone: "+66800000123" } }],
  ["line-ask-address", { "TEE-M": 2 }, { address: { line1: "17/4 ม.3" } }],
  [
    "line-export-header",
    { TEA: 2 },
    { contact: { name: "Kanok Jaingam" }, display_name: "Nok", source: "line" },
  ],
  [
    "messenger-labels",
    {},
    { address: { line1: "17/4 ม.3" }, display_name: "Nok" },
  ],
  ["address-one-word-name", {}, { contact: { name: "สมปอง" } }],
  [
    "address-co-ltd",
    {},
    {
      contact: { name: "NORTH STAR PARTS CO., LTD." },
      address: { line1: "12/345 M.2" },
    },
  ],
  [
    "address-unknown-postcode",
    {},
    {
      doubts: [
        { kind: "postcode_queried", text: "50203", postcodes: ["50230"] },
      ],
    },
  ],
])("the message %s", async (name, cart, rest) => {
  const file = new URL(
    `../../test/fixtures/chat/messages/${name}.txt`,
    import.meta.url,
  )
  const reading = await read(readFileSync(file, "utf8"))
  expect(cartOf(reading)).toEqual(cart)
  expect(reading).toMatchObject(rest)
})

test.each([
  ["LINE's export", "10:41\tNok\t", "10:42\tร้านผ้า\t"],
  ["LINE on a desktop", "10:41 Nok ", "10:42 ร้านผ้า "],
  ["Messenger", "Nok\n", "Enter\nYou sent\n"],
  ["WhatsApp on iOS", "[6/1/27, 10:41:07] Nok: ", "[6/1/27, 10:42:30] ร้านผ้า: "],
  ["WhatsApp on Android", "6/1/27, 10:41 - Nok: ", "6/1/27, 10:42 - ร้านผ้า: "],
])("in %s, the shop's words order nothing", async (_, customer, staff) => {
  const reading = await read(
    `${customer}เอาชาไทย 2 ถุง`,
    `${staff}รับสบู่ขมิ้น 3 ก้อนด้วยไหมคะ`,
  )
  expect(cartOf(reading)).toEqual({ TEA: 2 })
})

test("it asks who the shop is where nothing tells, and takes the answer", async () => {
  const chat = ["10:41 Nok ชาไทย 2\n10:42 Fon สบู่ขมิ้น 3"]
  expect((await readChat(chat, shop)).who_is_shop).toMatchObject([
    { name: "Fon", sample: "สบู่ขมิ้น 3" },
    { name: "Nok" },
  ])

  const answered = await readChat(chat, shop, ["Nok"])
  expect(cartOf(answered)).toEqual({ SOAP: 3 })
  expect(answered.who_is_shop ?? []).toEqual([])
})

test("a gift has a recipient, and the buyer keeps their own details", async () => {
  const reading = await read(
    "เอาชาไทย 1 ถุงค่ะ",
    "กนกพร ใจงาม 0800000123 kanok@example.com",
    "ส่งเป็นของขวัญให้เพื่อนนะคะ",
    `สุดา มีสุข 0800000124 ${HOME}`,
    "อีเมลเพื่อน suda@example.com",
  )
  expect(reading).toMatchObject({
    contact: {
      name: "กนกพร ใจงาม",
      phone: "+66800000123",
      email: "kanok@example.com",
    },
    recipient: { name: "สุดา มีสุข", phone: "+66800000124" },
  })
})

test("a labelled recipient after the buyer leaves the buyer's name alone", async () => {
  const reading = await read(
    "เอาชาไทย 1 ถุงค่ะ",
    "กนกพร ใจงาม 0800000123 kanok@example.com",
    "ผู้รับ สุดา มีสุข 0800000124 อีเมล suda@example.com",
    HOME,
  )
  expect(reading).toMatchObject({
    contact: { name: "กนกพร ใจงาม", email: "kanok@example.com" },
    recipient: { name: "สุดา มีสุข", phone: "+66800000124" },
  })
})

test("a friend's phone, with no address yet, is not the buyer's", async () => {
  expect(
    await read("ชาไทย 1", "วิภา รักไทย 0800000199", "เบอร์เพื่อน 0800000555 ค่ะ"),
  ).toMatchObject({
    contact: { name: "วิภา รักไทย", phone: "+66800000199" },
    recipient: { phone: "+66800000555" },
  })
})

test("a later phone and address take the place of the first", async () => {
  const reading = await read(
    `กนกพร ใจงาม 0800000123 ${HOME}`,
    "เบอร์ผิดค่ะ 0800000125",
    "เปลี่ยนที่อยู่เป็น 8 ม.1 ต.ป่าตอง อ.กะทู้ ภูเก็ต",
  )
  expect(reading).toMatchObject({
    contact: { name: "กนกพร ใจงาม", phone: "+66800000125" },
    address: { line1: "8 ม.1", postcode: "83150" },
  })
})

test.each([
  ["ส่งแฟลช เก็บปลายทางนะคะ", "Flash Express", "cash_on_delivery"],
  ["ไปรับเองค่ะ โอนแล้ว", "รับเองที่ร้าน", "bank_transfer"],
  ["ส่ง EMS กี่วันคะ มีปลายทางไหม", undefined, undefined],
])("the methods in %s", async (text, delivery_method_id, payment_method_id) => {
  expect(await read("ชาไทย 2", text)).toMatchObject({
    delivery_method_id,
    payment_method_id,
  })
})

test("an alias orders its product, and an unknown name is offered as one", async () => {
  expect(cartOf(await read("เอาก้อนเหลือง 2 ค่ะ"))).toEqual({ SOAP: 2 })
  expect((await read("เอาเจ้าทองคำ 2 ก้อน")).unread).toMatchObject([
    { alias: "เจ้าทองคำ", qty: 2 },
  ])
})

test("a recap or a total that disagrees is put to staff", async () => {
  const order = "10:41 Nok เอาชาไทย 2 ถุงค่ะ"
  expect(
    (await read(order, "10:42 ร้านผ้า ชาไทย 3 ถุง รวม 360 บาทค่ะ")).doubts,
  ).toContainEqual(
    expect.objectContaining({
      kind: "recap",
      product_id: "TEA",
      recap_qty: 3,
      read_qty: 2,
    }),
  )
  expect((await read(order, "10:42 ร้านผ้า รวม 777 บาทค่ะ")).doubts).toMatchObject(
    [{ kind: "total", stated_minor: 77_700, subtotal_minor: 24_000 }],
  )
})

test("each quote points into the paste that it came from", async () => {
  const pastes = ["สวัสดีค่ะ 🙏\r\nเอาชาไทย ๒ ถุง", "  สบู่ขมิ้น 1 กับร่มพับ 2 คัน"]
  const { lines, unread, used } = await readChat(pastes, shop)
  const quotes = [...lines.flatMap((line) => line.quotes), ...unread]

  expect(quotes.map(({ paste }) => paste)).toEqual([0, 1, 1])
  for (const { paste, start, end, text } of quotes)
    expect(pastes[paste]!.slice(start, end)).toBe(text)
  expect(used).toHaveLength(2)
})

test.each([
  ["เพิ่มอีก 1", { choices: [{ product_ids: ["TEA", "SOAP"] }] }],
  ["เอา 5 ค่ะ", { unread: [{ qty: 5 }] }],
])("after a list, %s is a question", async (text, question) => {
  const reading = await readChat(["ชาไทย x2\nสบู่ขมิ้น x3", text], shop)
  expect(cartOf(reading)).toEqual({ TEA: 2, SOAP: 3 })
  expect(reading).toMatchObject(question)
})
