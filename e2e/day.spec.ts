import { readFile } from "node:fs/promises"
import { staffMoves } from "./order-support"
import { placePaid } from "./packing-support"
import { expectAccessible } from "./support/access"
import { button, shown, signInAs } from "./support/app"
import { database } from "./support/server"
import { expect, test } from "./support/test"

async function exported(page, label) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, label).click(),
  ])
  const text = await readFile(await download.path(), "utf8")
  expect(text[0]).toBe("\uFEFF")
  return [download.suggestedFilename(), text.trim().split("\n").length - 1]
}

test("the owner reads a day's figures on the shop's clock, and exports the books", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(9)
  await shop.place([[shirt, 1]])
  await staffMoves(shop, await shop.place([[shirt, 1]]), "cancel")
  const paid = await placePaid(shop, [[shirt, 2]])
  await staffMoves(shop, paid, "return", {
    lines: [{ product_id: shirt.id, qty: 1 }],
    restock: true,
  })
  await staffMoves(shop, paid, "refund", { amount_minor: 10000 })
  // Already 1 March in Bangkok, and still February on the device.
  const dated = {
    where: { shop_id: shop.id },
    data: { created_at: "2026-02-28T17:30:00Z" },
  }
  await database().order.updateMany(dated)
  await database().payment.updateMany(dated)
  await signInAs(page, shop.email, "/")
  await button(page, "Day's figures").click()

  const figures = page.getByTestId("figure")
  await expect(figures.nth(2)).toHaveText(/฿0\.00All days: ฿190\.00/)
  await page.getByLabel("Day", { exact: true }).fill("2026-03-02")
  await button(page, "Day before").click()
  await expect(figures).toHaveText([
    /placed2$/,
    /฿530\.00/,
    /Still owed฿190\.00/,
    /Owed back฿50\.00/,
  ])
  await expect(page.getByTestId(/^(bank_transfer|given_back|net)/)).toHaveText([
    /Bank transfer฿340\.00/,
    /฿100\.00/,
    /฿240\.00/,
  ])

  expect(await exported(page, "Export orders")).toEqual([
    "orders-2026-03-01.csv",
    3,
  ])
  await page.getByRole("radio", { name: "Month" }).click()
  expect(await exported(page, "Export payments")).toEqual([
    "payments-2026-03-01-to-2026-03-31.csv",
    2,
  ])

  await page.getByRole("radio", { name: "Other dates" }).click()
  await page.getByLabel("Last day").fill("2026-02-28")
  await expect(shown(page, "The last day is before the first")).toBeVisible()
  await expect(button(page, "Export orders")).toBeDisabled()
  await page.getByLabel("First day").fill("2026-01-01")
  expect(await exported(page, "Export orders")).toEqual([
    "orders-2026-01-01-to-2026-02-28.csv",
    0,
  ])
  await expectAccessible(page)
})

test("staff pack, and are not shown the figures", async ({ page, shop }) => {
  await signInAs(page, (await shop.hire()).member.email, "/day")
  await page.getByRole("tab", { name: "Orders" }).click()
  await expect(button(page, "Packing")).toBeVisible()
  await expect(button(page, "Day's figures")).toBeHidden()
})
