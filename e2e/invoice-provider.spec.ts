import { dirname } from "node:path"
import { tsImport } from "tsx/esm/api"
import { freePort } from "../scripts/free-port"
import { heading, invoiceFor } from "./invoice-support"
import { button } from "./support/app"
import { blankDatabase } from "./support/database"
import { configure, startServer } from "./support/server"
import { test as demoTest, expect } from "./support/test"

const { startPaymentCompany } = await tsImport(
  "../backend/test/support/payment-company.ts",
  import.meta.url,
)

/** A real shop with a provider module, in place of the demo. */
const test = demoTest.extend({
  origin: [
    async ({}, use) => {
      const company = await startPaymentCompany()
      const PORT = String(await freePort())
      const DATA_DIR = dirname(company.path)
      configure("shop", {
        PORT,
        DATA_DIR,
        PAYMENT_PROVIDER: company.path,
        ...(await blankDatabase()),
      })
      const stop = await startServer()
      await use(`http://localhost:${PORT}`)
      await stop()
      company.stop()
    },
    { scope: "worker", auto: true, timeout: 180_000 },
  ],
})

test("Pay now reaches a provider on another origin, and comes back paid", async ({
  page,
  shop,
  origin,
}) => {
  await page.goto((await invoiceFor(shop, "online")).link)
  await button(page, "Pay now").click()
  await page.waitForURL((url) => url.origin !== origin)
  await page.getByRole("link", { name: "Back to the shop" }).click()
  await expect(heading(page, "payment received")).toBeVisible()
})
