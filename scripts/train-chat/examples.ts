// The chats that the reader's weights are trained on, all model-written and model-labelled.
import { readFileSync } from "node:fs"
import { gunzipSync } from "node:zlib"
import { hearChat } from "../../backend/src/chat/read-chat"
import type { ShopFacts } from "../../backend/src/chat/shop"
import { type Field, fieldOf } from "../../backend/src/chat/weigh/candidates"
import { sampleProducts } from "../../backend/src/demo/sample-catalogue"
import {
  type LabelledShop,
  labelledShops,
} from "../../backend/test/fixtures/chat/conversations/judge"
import { dialogues, echoOf } from "../../backend/test/fixtures/chat/dialogues"
import { sampleShops } from "../../backend/test/fixtures/chat/goods/sample-shops"
import { shopFacts } from "../../backend/test/fixtures/chat/shop-facts"

type Labelled = {
  text: string
  want: Record<string, number>
  /** Whether staff must be asked something. Where it is absent, either will do. */
  isOpen?: boolean
}

export type Example = Labelled & Field & { shop: ShopFacts; weight: number }

function examplesOf(shop: ShopFacts, chats: Labelled[]): Promise<Example[]> {
  return Promise.all(
    chats.map(async ({ text, want, isOpen }) => {
      const { evidence } = await hearChat([text], shop)
      return { text, want, isOpen, shop, weight: 1, ...fieldOf(evidence, shop) }
    }),
  )
}

function conversationsOf({
  products,
  shop,
  cases,
}: LabelledShop): Promise<Example[]> {
  return examplesOf(shopFacts(products, shop), cases)
}

/** By shop. The reader's rules were tuned on the studied ones, and never on the unseen. */
export function conversations(
  kind: "studied" | "unseen",
): Promise<Example[][]> {
  const file = readFileSync(new URL(`${kind}.json.gz`, import.meta.url))
  const { shops } = JSON.parse(gunzipSync(file).toString()) as {
    shops: LabelledShop[]
  }
  return Promise.all(shops.map(conversationsOf))
}

/** The customer's bubbles up to their last word on goods, as staff paste them before the address comes. */
export async function openingsOf(examples: Example[]): Promise<Example[]> {
  const openings = examples
    .filter(
      ({ evidence: { cart }, want }) =>
        cart.turn === 1 && cart.isCommitted && Object.keys(want).length > 0,
    )
    .map(({ text, want, shop, evidence }) => {
      const last = evidence.sayings.findLast(
        ({ deed }) => !["none", "method"].includes(deed),
      )
      const end = text.indexOf("\n", last?.end ?? text.length)
      return examplesOf(
        shop,
        end < 0 ? [] : [{ text: text.slice(0, end), want }],
      )
    })
  return (await Promise.all(openings)).flat()
}

/** What the tests hold the reader to. */
export async function fixtures(): Promise<Example[]> {
  const demo = shopFacts(sampleProducts)
  const groups = await Promise.all([
    ...dialogues.map(({ lines, want, isOpen }) =>
      examplesOf(demo, [
        { text: lines.join("\n"), want, isOpen },
        { text: [...lines, ...echoOf(want)].join("\n"), want },
      ]),
    ),
    ...sampleShops().map(({ products, samples }) =>
      examplesOf(
        shopFacts(products),
        samples.map((each) => ({ ...each, isOpen: each.isOpen || undefined })),
      ),
    ),
    ...labelledShops().map(conversationsOf),
  ])
  return groups.flat()
}
