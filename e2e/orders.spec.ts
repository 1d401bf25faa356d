import { expectAccessible } from "./support/access"
import { button, shown, signInAs } from "./support/app"
import { ok } from "./support/server"
import { expect, test } from "./support/test"

const rows = (page) => button(page, /^#\d+,/)

test("acceptance 1, empty shop: Orders shows No orders yet", async ({
  page,
}) => {
  await signInAs(page, "empty@demo.test")
  await expect(shown(page, "No orders yet")).toBeVisible()
  await expectAccessible(page)
  await button(page, "Create an order").click()
  await expect(page).toHaveURL(/new-order/)
})

test("orders are filtered by status and found by number, name or phone", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(9)
  await shop.place([[shirt, 1]])
  const customer = { name: "สมชาย รักไทย", phone: "0899990000" }
  await ok(
    shop.report(
      await shop.place([[shirt, 2]], { customer, source: "instagram" }),
    ),
  )
  await signInAs(page, shop.email)
  await expect(rows(page)).toHaveText([
    /#2.*Payment review.*฿340\.00/,
    /#1.*Awaiting payment.*฿190\.00/,
  ])
  await expect(button(page, /^#2,.*Instagram/)).toBeVisible()
  await expectAccessible(page)

  await page.getByRole("radio", { name: "Payment review" }).click()
  await expect(rows(page)).toHaveText([/#2/])
  await page.getByRole("radio", { name: "Shipped" }).click()
  await button(page, "Show all orders").click()
  await expect(rows(page)).toHaveCount(2)

  for (const [typed, found] of [
    ["#1", /#1/],
    ["รักไ", /#2/],
    ["malee", /#1/],
    ["089-999", /#2/],
  ]) {
    await page.getByRole("searchbox").fill(typed)
    await expect(rows(page)).toHaveText([found])
  }
})

test("the list scrolls on past its first page", async ({ page, shop }) => {
  const shirt = await shop.product(40)
  for (let placed = 0; placed < 40; placed++) await shop.place([[shirt, 1]])
  await signInAs(page, shop.email)
  await button(page, /^#40,/).hover()
  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(button(page, /^#1,/)).toBeInViewport({ timeout: 300 })
  }).toPass()
})

test("new orders, statuses and the badge change live", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(9)
  await signInAs(page, shop.email)
  await expect(shown(page, "No orders yet")).toBeVisible()

  const order = await shop.place([[shirt, 1]])
  await expect(rows(page)).toHaveText([/Awaiting payment/])
  await ok(shop.report(order))
  await expect(
    page.getByRole("tab", { name: "Orders, 1 to review" }),
  ).toBeVisible()

  await rows(page).click()
  await expect(button(page, "Confirm payment")).toBeVisible()
  await ok(shop.owner.post(`/orders/${order.id}/confirm-payment`, {}))
  await expect(button(page, "Mark shipped")).toBeVisible()
})
