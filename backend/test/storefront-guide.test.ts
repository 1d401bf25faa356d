import { execFile } from "node:child_process"
import { readFileSync } from "node:fs"
import { promisify } from "node:util"
import { expect, test } from "vitest"
import { settings } from "../src/lib/settings"
import { expectBooksBalance } from "./support/books"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()

const guide = readFileSync(
  new URL("../../docs/storefront.md", import.meta.url),
  "utf8",
)
const block = (kind) => guide.split(`\`\`\`${kind}\n`)[1].split("```")[0]

test("the example in docs/storefront.md prints what the page says", async () => {
  const shop = await openShop()
  const mug = await shop.product(3, { sku: "MUG" })
  const env = {
    SERVER: `http://127.0.0.1:${settings.port}`,
    KEY: (await shop.storefront()).token,
  }
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["--input-type=module", "--eval", block("js")],
    { env },
  )
  expect(stdout).toBe(block("text"))
  expect(await shop.stock(mug)).toEqual([1, 0])
  await expectBooksBalance()
})
