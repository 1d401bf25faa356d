// What another release of the app left on the device.
import { expectAccessible } from "./support/access"
import { button, signInAs, storedBy } from "./support/app"
import { expect, test } from "./support/test"

test("a cache and a profile in older shapes neither crash the app nor sign out", async ({
  page,
  shop,
}) => {
  await shop.place([[await shop.product(3), 1]])
  await signInAs(page, shop.email, "/")
  const stored = () => page.evaluate(() => localStorage["query-cache"] ?? "")
  await expect.poll(stored).toContain("Malee Test")
  const script = await page.locator("script[src]").getAttribute("src")
  const older = (await stored())
    .replace(/[0-9a-f]{32}/.exec(script)[0], "older")
    .replaceAll('"customer":', '"buyer":')
  await page.goto("/app/manifest.json")
  await page.evaluate((cache) => {
    localStorage["query-cache"] = cache
    localStorage["session-profile"] = JSON.stringify({ shop: "older" })
  }, older)
  await page.goto("/app")
  await expect(button(page, /^#1,.*Malee Test/)).toBeVisible()
})

test("a draft that cannot be read is told of, and kept until it is discarded", async ({
  page,
  shop,
}) => {
  await signInAs(page, shop.email, "/manifest.json")
  await page.evaluate(() => (localStorage["draft:cut"] = '{"lines":['))
  await page.goto("/app")
  const notice = page.getByText("1 draft cannot be opened")
  await expect(notice).toBeVisible()
  await expectAccessible(page)
  expect(await storedBy(page)).toContain("draft:cut")
  await button(page, "Discard").click()
  await button(page.getByRole("dialog"), "Discard").click()
  await expect(notice).toBeHidden()
  expect(await storedBy(page)).not.toContain("draft:cut")
})
