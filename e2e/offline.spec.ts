import { button, shown, signInAs, storedBy } from "./support/app"
import { ok } from "./support/server"
import { expect, test } from "./support/test"

const reserveRead = (page) =>
  expect
    .poll(() => storedBy(page))
    .toMatch(/^(?=.*reserve\W+products)(?=.*reserve\W+customers)/)

test("offline, each listed order opens as it was last known, and lists filter and search", async ({
  page,
  context,
  shop,
}) => {
  const lines = [[await shop.product(5), 1]]
  const first = await shop.place(lines)
  await shop.place(lines, { customer: { name: "Anong", phone: "0899990000" } })
  await ok(shop.report(first))
  const rows = button(page, /^#\d,/)
  const filter = (name) => page.getByRole("radio", { name }).click()
  await signInAs(page, shop.email, "/")
  await filter(/^Paid/)
  await expect(rows).toHaveCount(0)
  await filter(/^All/)
  await button(page, /^#1,/).click()
  await expect(button(page, "Confirm payment")).toBeVisible()
  await button(page, "Back").click()

  await ok(shop.owner.post(`/orders/${first.id}/confirm-payment`, {}))
  await expect.poll(() => storedBy(page)).toContain("payment_confirmed")
  await reserveRead(page)
  await context.setOffline(true)
  await expect(shown(page, "Offline")).toBeVisible()

  await filter(/^Paid/)
  await expect(rows).toHaveCount(1)
  await rows.click()
  await expect(button(page, "Mark shipped")).toBeVisible()
  await expect(shown(page, /^Saved copy, from/)).toBeVisible()
  await button(page, "Back").click()

  await filter(/^All/)
  await page.getByRole("searchbox").fill("089-999")
  await expect(button(page, /^#1,/)).toBeHidden()
  await button(page, /^#2,/).click()
  await expect(button(page, "Copy link")).toBeVisible()
  await button(page, "Back").click()

  await page.getByRole("tab", { name: "Customers" }).click()
  await button(page, /^Malee Test/).click()
  await expect(shown(page, "081 234 5678")).toBeVisible()
  await expect(rows).toHaveCount(1)
})

test("New order is filled in offline though it was never opened, up to Place order", async ({
  page,
  context,
  shop,
}) => {
  await shop.place([[await shop.product(5), 1]])
  await shop.product(5, { sku: "H", name: "Hat", price_minor: 5000 })
  await signInAs(page, shop.email, "/")
  await reserveRead(page)
  await context.setOffline(true)
  await expect(shown(page, "Offline")).toBeVisible()

  await button(page, "New order").click()
  await page.getByRole("searchbox").fill("hat")
  await expect(button(page, "Add one: Shirt")).toBeHidden()
  await button(page, "Add one: Hat").click()
  await button(page, "Next").click()
  await page.getByRole("searchbox").fill("malee")
  await button(page, /^Malee Test/).click()
  await button(page, "Next").click()
  await expect(page.getByRole("radio", { name: /^Post/ })).toBeChecked()
  await button(page, "Next").click()
  await expect(page.getByTestId("total_minor")).toContainText("฿90.00")
  await button(page, "Place order").click()
  await expect(shown(page, "Connect to the internet")).toBeVisible()
})

test("a new slip sounds, until the switch is off", async ({ page, shop }) => {
  const lines = [[await shop.product(5), 1]]
  await page.addInitScript(() => {
    const { play } = Audio.prototype
    window.plays = []
    Audio.prototype.play = function () {
      window.plays.push(play.call(this).then(() => this.duration))
      return window.plays.at(-1)
    }
  })
  const played = () => page.evaluate(() => Promise.all(window.plays))
  const slipArrives = async (badge) => {
    await ok(shop.report(await shop.place(lines)))
    await expect(page.getByRole("tab").first()).toContainText(badge)
  }
  await signInAs(page, shop.email, "/")
  await page.getByRole("tab", { name: "Settings" }).click()
  await reserveRead(page)
  await slipArrives("1")
  await expect.poll(played).toEqual([0.7])
  await page.getByRole("switch", { name: "Sound for a new slip" }).click()
  await slipArrives("2")
  expect(await played()).toEqual([0.7])
})
