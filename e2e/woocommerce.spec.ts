// Against a real WordPress with WooCommerce: see docs/woocommerce.md.
import { randomUUID } from "node:crypto"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { expect, test } from "@playwright/test"
import { freePort } from "../scripts/free-port"
import { configure, ok, openShop, startServer } from "./support/server"
import {
  administer,
  atCheckout,
  furnish,
  installPlugin,
  placeOrder,
  SITE,
  visit,
} from "./woocommerce-site"

const A_MINUTE = { timeout: 60_000, intervals: [2000] }

let DATA_DIR, origin, stopServer, shop, admin, checkouts

async function addToSite(fields) {
  const sku = randomUUID().slice(0, 8)
  const product = {
    sku,
    name: `Mug ${sku}`,
    regular_price: "150",
    manage_stock: true,
  }
  return admin.rest("POST", "/wc/v3/products", { ...product, ...fields })
}

const inApp = async ({ sku }) =>
  (await ok(shop.owner.get(`/products?q=${sku}`))).items[0]
const onSite = async ({ id }) =>
  (await admin.rest("GET", `/wc/v3/products/${id}`)).stock_quantity
const change = ({ id }, fields) =>
  admin.rest("PUT", `/wc/v3/orders/${id}`, fields)

/** [available, reserved, to ship] in the app, and the first of those on the site. */
function expectCounts(item, counts, patience = A_MINUTE) {
  return expect(async () => {
    const shown = await onSite(item)
    const { available, stock_reserved, to_ship } = await inApp(item)
    expect([available, stock_reserved, to_ship]).toEqual(counts)
    expect(shown).toBe(available)
  }).toPass(patience)
}

test.describe(
  SITE ? "WooCommerce" : "WooCommerce (skipped: no WOOCOMMERCE_URL)",
  () => {
    test.skip(!SITE, "Set WOOCOMMERCE_URL to a throwaway site's address")
    test.describe.configure({ mode: "serial", timeout: 400_000 })
    test.use({ actionTimeout: 90_000 })

    test.beforeAll(async ({ browser }) => {
      test.setTimeout(400_000)
      DATA_DIR = mkdtempSync(join(tmpdir(), "chat-orders-e2e-"))
      const PORT = String(await freePort())
      origin = `http://127.0.0.1:${PORT}`
      configure("shop", { DATA_DIR, PORT })
      stopServer = await startServer()
      shop = await openShop()
      admin = await administer(browser)
      checkouts = await furnish(admin)
    })

    test.afterEach(({ browser }) => {
      const visitors = browser
        .contexts()
        .filter((one) => one !== admin.page.context())
      return Promise.all(visitors.map((context) => context.close()))
    })

    test.afterAll(async () => {
      await admin?.page.context().close()
      await stopServer?.()
      if (DATA_DIR) rmSync(DATA_DIR, { recursive: true, force: true })
    })

    test("the owner uploads the zip, enters the address and key, and has the site's products", async () => {
      const { page, rest } = admin
      const zip = await fetch(`${origin}/plugins/chat-orders-woocommerce.zip`)
      await installPlugin(admin, Buffer.from(await zip.arrayBuffer()))

      const mug = await addToSite({ stock_quantity: 7, sale_price: "99.50" })
      await rest("POST", "/wc/v3/orders", {
        status: "processing",
        line_items: [{ product_id: mug.id, quantity: 2 }],
      })
      const unpriced = await addToSite({ regular_price: "" })
      const colour = await rest("POST", "/wc/v3/products/attributes", {
        name: `สี${mug.id}`,
      })
      const shirt = await addToSite({
        name: "เสื้อ & ผ้า",
        type: "variable",
        manage_stock: false,
        attributes: [{ id: colour.id, variation: true, options: ["คราม"] }],
      })
      await rest("POST", `/wc/v3/products/${shirt.id}/variations`, {
        sku: `${shirt.sku}-1`,
        regular_price: "490",
        manage_stock: true,
        stock_quantity: 3,
        attributes: [{ name: colour.slug, option: "คราม" }],
      })

      await page
        .getByRole("link", { name: "Chat Orders settings" })
        .first()
        .click()
      await page.getByLabel("Server address").fill(`${origin}/app/settings`)
      await page.getByLabel("Storefront key").fill("sf_mistyped")
      await page.getByRole("button", { name: "Link this site" }).click()
      await expect(
        page.getByText("key is unknown or was revoked"),
      ).toBeVisible()
      await page
        .getByLabel("Storefront key")
        .fill((await shop.storefront()).token)
      await page.getByRole("button", { name: "Link this site" }).click()
      await expect(page.getByText(/^Linked\./)).toBeVisible()
      await expect(
        page.getByRole("row", { name: unpriced.name }),
      ).toContainText("no usable price")

      expect(await inApp(mug)).toMatchObject({
        name: mug.name,
        price_minor: 9950,
      })
      expect(await inApp(shirt)).toMatchObject({
        name: "เสื้อ & ผ้า",
        variant: "คราม",
        available: 3,
      })
      await rest("PUT", `/wc/v3/products/${shirt.id}`, { name: "เสื้อคราม" })
      await expect.poll(async () => (await inApp(shirt)).name).toBe("เสื้อคราม")
      await rest("DELETE", `/wc/v3/products/${unpriced.id}`)
      await expectCounts(mug, [5, 0, 2], { ...A_MINUTE, timeout: 180_000 })
    })

    test("a chat order lowers what the site shows", async ({ browser }) => {
      const mug = await addToSite({ stock_quantity: 9 })
      const page = await visit(browser)
      await page.goto(mug.permalink)
      await expect(page.getByText("9 in stock")).toBeVisible()
      await shop.place([[await inApp(mug), 2]])
      await expect(async () => {
        await page.goto(mug.permalink)
        await expect(page.getByText("7 in stock")).toBeVisible({ timeout: 500 })
      }).toPass(A_MINUTE)
    })

    for (const kind of ["classic", "block"]) {
      test(`a sale at the ${kind} checkout lowers what the app shows, and a shortage names the product`, async ({
        browser,
      }) => {
        const mug = await addToSite({ stock_quantity: 5 })
        const order = await placeOrder(
          await atCheckout(browser, checkouts[kind], mug, 2),
        )
        await expectCounts(mug, [3, 0, 2])
        await change(order, { status: "completed" })
        await expectCounts(mug, [3, 0, 0])

        const late = await atCheckout(browser, checkouts[kind], mug, 3)
        await shop.place([[await inApp(mug), 1]])
        expect((await placeOrder(late)).refusal).toContain(mug.name)
        await expectCounts(mug, [2, 1, 0])
      })
    }

    test("a transfer is held, fails, is paid later, is partly refunded and is cancelled", async ({
      browser,
    }) => {
      const mug = await addToSite({ stock_quantity: 5 })
      const page = await atCheckout(
        browser,
        checkouts.block,
        mug,
        3,
        "Direct bank transfer",
      )
      const order = await placeOrder(page)
      await expectCounts(mug, [2, 3, 0])
      const { payment_url, line_items } = await change(order, {
        status: "failed",
      })
      await expectCounts(mug, [5, 0, 0])

      await page.goto(payment_url)
      await page.locator("label", { hasText: "Cash on delivery" }).click()
      expect(await placeOrder(page)).toEqual(order)
      await expectCounts(mug, [2, 0, 3])
      await admin.rest("POST", `/wc/v3/orders/${order.id}/refunds`, {
        api_refund: false,
        api_restock: true,
        amount: "150",
        line_items: [{ id: line_items[0].id, quantity: 1, refund_total: 150 }],
      })
      await expectCounts(mug, [3, 0, 2])
      await change(order, { status: "cancelled" })
      await expectCounts(mug, [5, 0, 0])
    })

    test("10 checkouts race 10 chat orders for 5 units, and exactly 5 are sold", async ({
      browser,
    }) => {
      const mug = await addToSite({ stock_quantity: 5 })
      const request = shop.request([[await inApp(mug), 1]])
      const pages = []
      for (let n = 0; n < 10; n++) {
        pages.push(
          await atCheckout(
            browser,
            n % 2 ? checkouts.block : checkouts.classic,
            mug,
            1,
          ),
        )
      }
      const checkingOut = Promise.all(pages.map(placeOrder))
      // Chat orders are far quicker, so they start when the first checkout reaches us.
      await expect
        .poll(async () => (await inApp(mug)).available, {
          ...A_MINUTE,
          intervals: [5],
        })
        .toBeLessThan(5)
      const chats = await Promise.all(
        pages.map(() => shop.owner.post("/orders", request)),
      )
      const inChat = chats.filter(({ status }) => status === 201).length
      const refused = (await checkingOut).filter(({ refusal }) => refusal)
      const atSite = pages.length - refused.length
      test.info().annotations.push({
        type: "sold",
        description: `${atSite} on the site, ${inChat} in chat`,
      })
      expect(atSite + inChat).toBe(5)
      for (const { refusal } of refused) expect(refusal).toContain(mug.name)
      await expectCounts(mug, [0, inChat, atSite])
    })

    test("with our server stopped between payment and commit, the counts agree once it is back", async ({
      browser,
    }) => {
      const mug = await addToSite({ stock_quantity: 5 })
      const order = await placeOrder(
        await atCheckout(
          browser,
          checkouts.classic,
          mug,
          2,
          "Direct bank transfer",
        ),
      )
      await expectCounts(mug, [3, 2, 0])

      await stopServer()
      await change(order, { status: "processing" })
      const next = await atCheckout(browser, checkouts.block, mug, 1)
      expect((await placeOrder(next)).refusal).toContain(
        "cannot check our stock",
      )
      await next.goto(mug.permalink)
      await expect(next.getByText("3 in stock")).toBeVisible()

      stopServer = await startServer()
      await expectCounts(mug, [3, 0, 2], { ...A_MINUTE, timeout: 180_000 })
    })
  },
)
