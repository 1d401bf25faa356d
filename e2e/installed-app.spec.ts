// The web build with its service worker.
import { once } from "node:events"
import { createServer } from "node:http"
import { buffer } from "node:stream/consumers"
import { chromium } from "@playwright/test"
import { findChromium } from "../scripts/chromium"
import { expectAccessible } from "./support/access"
import { button, shown, signInAs, storedBy, submitSignIn } from "./support/app"
import { slipPicture } from "./support/slip"
import { expect, test as base } from "./support/test"

const NEXT = "0".repeat(32)
const SCRIPT = /(?<=index-)[0-9a-f]{32}/

const test = base.extend({
  /** Stands before the shared server, so that a test can stop it or upgrade it. */
  site: async ({ origin }, use) => {
    const [hash] = SCRIPT.exec(await (await fetch(`${origin}/app`)).text())
    const site = { upgraded: false, asked: [] }
    const asNextRelease = (path, bytes) =>
      /\.(html|js)$/.test(path)
        ? String(bytes)
            .replaceAll(hash, NEXT)
            .replaceAll('revision:"', 'revision:"next')
        : bytes
    const server = createServer(async (req, res) => {
      site.asked.push(`${req.method} ${req.url}`)
      const { connection: _, upgrade, ...headers } = req.headers
      if (upgrade) return res.writeHead(501).end()
      const answer = await fetch(origin + req.url.replace(NEXT, hash), {
        method: req.method,
        headers: { ...headers, "accept-encoding": "identity" },
        body: req.method === "POST" ? await buffer(req) : undefined,
      })
      const bytes = Buffer.from(await answer.arrayBuffer())
      const kept = [...answer.headers].filter(
        ([name]) => !/content-length|etag|last-modified/.test(name),
      )
      res.writeHead(answer.status, Object.fromEntries(kept))
      res.end(site.upgraded ? asNextRelease(req.url, bytes) : bytes)
    }).listen(0, "127.0.0.1")
    await once(server, "listening")
    const stop = () => server.close().closeAllConnections()
    const url = `http://127.0.0.1:${server.address().port}`
    await use(Object.assign(site, { url, stop }))
    stop()
  },
  baseURL: ({ site }, use) => use(site.url),
  serviceWorkers: "allow",
})

const installed = (page) =>
  page.evaluate(async () => void (await navigator.serviceWorker.ready))

/** Posts to the manifest's share target, as the system's share sheet does. */
async function share(page, site, { text = "", picture = undefined }) {
  const manifest = await (await fetch(`${site.url}/app/manifest.json`)).json()
  const { action, method, enctype, params } = manifest.share_target
  await page.goto("about:blank")
  await page.setContent(`
    <form action="${site.url}${action}" method="${method}" enctype="${enctype}" accept-charset="utf-8">
      <textarea name="${params.text}">${text}</textarea>
      <input type="file" name="${params.files[0].name}" />
      <button>Share</button>
    </form>`)
  if (picture) {
    const file = { name: "slip.png", mimeType: "image/png", buffer: picture }
    await page.locator("input").setInputFiles(file)
  }
  await button(page, "Share").click()
}

test("Chromium finds no reason not to install it", async ({ site }) => {
  const executablePath = findChromium()
  test.skip(/shell/.test(executablePath), "Only a whole browser installs apps")
  // The usual context is a private window, which installs nothing.
  const context = await chromium.launchPersistentContext("", { executablePath })
  const [page] = context.pages()
  const tools = await context.newCDPSession(page)
  const errorsAt = async (path) => {
    await page.goto(site.url + path)
    return (await tools.send("Page.getInstallabilityErrors"))
      .installabilityErrors
  }
  expect(await errorsAt("/openapi.json")).not.toEqual([])
  expect(await errorsAt("/app")).toEqual([])
  await context.close()
})

test("a chat shared while signed out reaches Review, and a slip its order", async ({
  page,
  shop,
  site,
}) => {
  const order = await shop.place([[await shop.product(5), 1]])
  await page.goto("/app")
  await installed(page)
  await share(page, site, {
    text: "Shirt x2\nสมหญิง รักดี 0891112233\n45/6 หมู่ 2 ต.สุเทพ อ.เมือง จ.เชียงใหม่ 50200",
  })
  await submitSignIn(page, shop.email)
  await expect(button(page, "Place order")).toBeVisible()
  await expect(page.getByTestId("total_minor")).toContainText("฿340.00")
  expect(site.asked.join()).not.toMatch(/POST \/app|Shirt/)

  await share(page, site, { text: "Shirt x1" })
  await expect(button(page, /^สมหญิง รักดี/)).toBeVisible()
  await expectAccessible(page)
  await button(page, "Back").click()
  await expect(shown(page, "1 shared item is waiting")).toBeVisible()

  await share(page, site, { picture: await slipPicture("teal") })
  await expect(button(page, /^#1 Malee Test/)).toBeVisible()
  await expectAccessible(page)
  await button(page, /^#1 Malee Test/).click()
  await page.getByRole("dialog").getByRole("button").last().click()
  await expect(button(page, "Confirm payment")).toBeVisible()
  expect((await shop.order(order)).transfer_notices).toMatchObject([
    { amount_minor: 19000, slip_url: expect.any(String) },
  ])

  const kept = await page.evaluate(async () => {
    const all = await Promise.all(
      (await caches.keys()).map(async (name) =>
        (await caches.open(name)).keys(),
      ),
    )
    return all.flat().map(({ url }) => new URL(url).pathname)
  })
  expect(kept).toContain("/app/index.html")
  expect(kept.filter((path) => !/^\/app\/(?!.*jpeg)/.test(path))).toEqual([])
})

test("an upgrade keeps a draft, and the new release opens with the server stopped", async ({
  page,
  shop,
  site,
}) => {
  const order = await shop.place([[await shop.product(5), 1]])
  await signInAs(page, shop.email, "/")
  await installed(page)
  await expect.poll(() => storedBy(page)).toContain(order.invoice_token)
  await button(page, "New order").click()
  await button(page, "Add one: Shirt").click()
  await button(page, "Back").click()

  site.upgraded = true
  await page.evaluate(async () => {
    await (await navigator.serviceWorker.ready).update()
  })
  await expect(shown(page, "A new version is ready")).toBeVisible()
  site.stop()
  const started = page.waitForResponse((answer) =>
    answer.request().isNavigationRequest(),
  )
  await button(page, "Update").click()
  expect((await started).headers()["content-security-policy"]).toContain(
    "script-src 'self';",
  )
  await expect(page.locator(`script[src*="${NEXT}"]`)).toBeAttached()
  await expect(shown(page, "Offline")).toBeVisible()
  await expect(button(page, /^Resume.*Shirt/)).toBeVisible()
  await button(page, /^#1,/).click()
  await expect(button(page, "Copy link")).toBeVisible()
  await page.reload()
  await expect(button(page, "Copy link")).toBeVisible()
})
