import { describe, expect, test } from "vitest"
import { sampleShops } from "../../test/fixtures/chat/goods/sample-shops"
import { cartOf, shopFacts } from "../../test/fixtures/chat/shop-facts"
import { readChat } from "./read-chat"

describe.each(sampleShops())(
  "a shop that sells $trade",
  ({ products, samples }) => {
    const shop = shopFacts(products)

    test.each(samples)("$text", async ({ text, want, isOpen }) => {
      const reading = await readChat([text], shop)
      expect(cartOf(reading)).toEqual(want)
      if (isOpen)
        expect([...reading.choices, ...reading.unread]).not.toEqual([])
    })

    test("every product can be ordered by its name and variant as written", async () => {
      for (const { id, name, variant = "" } of products) {
        const text = `${name} ${variant} x7`
        expect(cartOf(await readChat([text], shop)), text).toEqual({ [id]: 7 })
      }
    })
  },
)
