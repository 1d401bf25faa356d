import { expect, test } from "vitest"
import { dialogues } from "../../test/fixtures/chat/dialogues"
import { cartOf, shopFacts } from "../../test/fixtures/chat/shop-facts"
import { sampleProducts } from "../demo/sample-catalogue"
import { readChat } from "./read-chat"

const demo = shopFacts(sampleProducts)

test.each(dialogues)("$kind: $text", async ({ lines, want, isOpen }) => {
  const reading = await readChat([lines.join("\n")], demo)
  expect(cartOf(reading)).toEqual(want)
  expect(reading.choices.length + reading.unread.length > 0).toBe(isOpen)
})
