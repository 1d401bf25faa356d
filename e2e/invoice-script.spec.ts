import sharp from "sharp"
import { comeBack, heading, invoiceFor } from "./invoice-support"
import { button, clipboardOf } from "./support/app"
import { ok } from "./support/server"
import { expect, test } from "./support/test"

test("Copy gives what a bank's app takes, also where the Clipboard API is refused", async ({
  page,
  shop,
}) => {
  await page.goto((await invoiceFor(shop)).link)
  await button(page, "Copy Account number").click()
  await expect(button(page, "Copied Account number")).toBeVisible()
  expect(await clipboardOf(page)).toBe("1234567890")

  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error("denied"))
  })
  await button(page, "Copy Amount due").click()
  await expect.poll(() => clipboardOf(page)).toBe("340.00")
})

test("a large photo is previewed and shrunk, and outlasts a lost signal and a typo", async ({
  page,
  shop,
}) => {
  const { link, order } = await invoiceFor(shop)
  const noise = { type: "gaussian", mean: 128, sigma: 30 }
  const buffer = await sharp({
    create: { width: 3000, height: 2000, channels: 3, noise },
  })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100 })
    .toBuffer()
  expect(buffer.length).toBeGreaterThan(5 * 2 ** 20)
  await page.goto(link)
  await page
    .getByLabel("Slip")
    .setInputFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer })

  await page.context().setOffline(true)
  await button(page, "Send to the shop").click()
  await expect(page.getByRole("alert")).toContainText("Check your connection")
  await page.context().setOffline(false)

  await page.getByLabel("Amount transferred").fill("34o")
  await button(page, "Send to the shop").click()
  await expect(page.getByText("Enter an amount such as")).toBeVisible()
  await expect(page.getByLabel("Amount transferred")).toBeFocused()
  await expect(page.getByAltText("Your slip")).toHaveJSProperty(
    "naturalWidth",
    2000,
  )

  await page.getByLabel("Amount transferred").fill("340")
  await button(page, "Send to the shop").click()
  await expect(heading(page, "Thank you")).toBeVisible()
  const [{ slip_url }] = (await shop.order(order)).transfer_notices
  const stored = await sharp(await ok(shop.owner.get(slip_url))).metadata()
  expect([stored.width, stored.height]).toEqual([1333, 2000])
})

test("an open page follows the order, but never under someone's hands", async ({
  page,
  shop,
}) => {
  const { link, staff, raiseTo490 } = await invoiceFor(shop)
  await page.goto(link)
  await page.getByLabel("Note").fill("half typed")
  await raiseTo490()
  await comeBack(page)
  await expect(page.getByText("This order has changed.")).toBeInViewport()
  await expect(page.getByLabel("Note")).toHaveValue("half typed")
  await page.getByRole("link", { name: "See the latest" }).click()
  await expect(page.getByLabel("Amount transferred")).toHaveValue("490.00")

  await button(page, "Send to the shop").click()
  await expect(heading(page, "Thank you")).toBeVisible()
  await staff("confirm-payment")
  await expect(heading(page, "payment received")).toBeVisible({
    timeout: 30_000,
  })
})

test("the transfer's time catches up on return from the bank's app, unless it was set", async ({
  page,
  shop,
}) => {
  let now = "2026-03-01T10:20"
  await page.route("**/status", async (route) => {
    const json = await (await route.fetch()).json()
    await route.fulfill({ json: { ...json, now } })
  })
  await page.goto((await invoiceFor(shop)).link)
  const time = page.getByLabel("Date and time")
  await comeBack(page)
  await expect(time).toHaveValue(now)

  await time.fill("2026-03-01T09:00")
  now = "2026-03-01T10:40"
  await Promise.all([page.waitForEvent("requestfinished"), comeBack(page)])
  await expect(time).toHaveValue("2026-03-01T09:00")
})
