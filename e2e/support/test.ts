import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { test as base, expect } from "@playwright/test"
import { freePort } from "../../scripts/free-port"
import { blankDatabase } from "./database"
import { configure, openShop, startServer } from "./server"

export { expect }

export const test = base.extend({
  /** The real demo server, one for each worker, on a database of its own. */
  origin: [
    async ({}, use) => {
      const DATA_DIR = mkdtempSync(join(tmpdir(), "chat-orders-e2e-"))
      const PORT = String(await freePort())
      configure("demo", { DATA_DIR, PORT, ...(await blankDatabase()) })
      const stop = await startServer()
      await use(`http://localhost:${PORT}`)
      await stop()
      rmSync(DATA_DIR, { recursive: true, force: true })
    },
    { scope: "worker", auto: true, timeout: 180_000 },
  ],

  baseURL: ({ origin }, use) => use(origin),

  /** A new shop for this test alone, with the helpers of the server's tests. */
  shop: async ({ origin: _ }, use) => use(await openShop()),

  /** Any uncaught error in the page fails the test. */
  page: async ({ page }, use) => {
    const errors = []
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message))
    await use(page)
    expect(errors).toEqual([])
  },

  /** Opens a page on another device, with storage of its own. */
  device: async ({ browser }, use) => {
    const contexts = []
    await use(async (options = {}) => {
      contexts.push(await browser.newContext(options))
      return contexts.at(-1).newPage()
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
})
