import { expect, test } from "vitest"
import { cartOf, shopFacts } from "../../../test/fixtures/chat/shop-facts"
import { readChat } from "../read-chat"
import weights from "./weights.json"

const shop = shopFacts([
  { sku: "TEA", name: "ชาไทย", price_minor: 12_300 },
  { sku: "SOAP", name: "สบู่ขมิ้น", price_minor: 5700 },
  { sku: "CAP", name: "หมวกแก๊ป", price_minor: 39_100 },
])

/** The customer and the shop take turns. */
function read(...messages: string[]) {
  const lines = messages.map(
    (text, at) => `10:${10 + at} ${at % 2 ? "ร้านผ้า" : "Nok"} ${text}`,
  )
  return readChat([lines.join("\n")], shop)
}

test("a recap that the customer has not answered adds no goods", async () => {
  const reading = await read(
    "เอาชาไทย 2 ถุงค่ะ",
    "ชาไทย 2 ถุง หมวกแก๊ป 1 ใบ รวม 637 บาทค่ะ",
  )
  expect(cartOf(reading)).toEqual({ TEA: 2 })
  expect(reading.choices).toMatchObject([{ product_ids: ["CAP"], qty: 1 }])
})

test("a sum that the goods do not explain is unread", async () => {
  const { unread } = await read(
    "เอาชาไทย 2 ถุงค่ะ",
    "รวม 1,777 บาทค่ะ",
    "โอนแล้วค่ะ",
  )
  expect(unread).toMatchObject([{ text: "รวม 1,777" }])
})

test("a new sum shows a change that was not understood", async () => {
  const { lines, choices } = await read(
    "เอาชาไทย 5 ถุง สบู่ขมิ้น 1 ก้อนค่ะ",
    "รวม 672 บาทค่ะ",
    "เพื่อนเทไปแล้วค่ะ หักของเขานะคะ",
    "รวม 426 บาทค่ะ",
    "โอนแล้วค่ะ",
  )
  expect([...lines, ...choices].map(({ qty }) => qty).sort()).toEqual([1, 3])
})

test("an order too long to weigh keeps all its lines", async () => {
  const skus = Array.from({ length: 40 }, (_, at) => `A${at + 10}`)
  const large = shopFacts(skus.map((sku) => ({ sku, name: `ต่างหู ${sku}` })))
  const text = skus.map((sku) => `CF ${sku} x2`).join("\n")
  expect(cartOf(await readChat([text], large))).toEqual(
    Object.fromEntries(skus.map((sku) => [sku, 2])),
  )
})

test("an order keeps its lines under any length of small talk", async () => {
  const text = `เอาชาไทย 2 ถุงค่ะ${"\nวันนี้ฝนตกหนักมาก".repeat(200)}`
  expect(cartOf(await readChat([text], shop))).toEqual({ TEA: 2 })
})

test("no weight is for a Thai word of the training chats", () => {
  expect(JSON.stringify(weights)).not.toMatch(/[ก-๛]/)
})
