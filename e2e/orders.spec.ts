import { customerReports, staffMoves } from "./order-support"
import { NO_ADDRESS, otherMethods, placePaid } from "./packing-support"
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

test("debts, missing details and a slip on a shipped order each have a filter", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(9)
  const deposit = await shop.place([[shirt, 2]])
  await customerReports(deposit, "100")
  await staffMoves(shop, deposit, "accept-part-payment")
  await staffMoves(shop, await placePaid(shop, [[shirt, 2]]), "return", {
    lines: [{ product_id: shirt.id, qty: 1 }],
    restock: true,
  })
  await placePaid(shop, [[shirt, 1]], NO_ADDRESS)
  const shipped = await placePaid(shop, [[shirt, 1]])
  await staffMoves(shop, shipped, "ship")
  await customerReports(shipped, "20")
  await signInAs(page, shop.email, "/")

  await page.getByRole("radio", { name: "Payment review (1)" }).click()
  await expect(rows(page)).toHaveText([/#4.*Shipped.*Check the transfer/])
  for (const [name, found] of [
    ["Owes us", /#1.*฿240\.00 remaining/],
    ["We owe", /#2.*1 × Shirt.*Post.*owes the customer ฿150\.00/],
    ["Missing details", /#3.*No address yet/],
  ]) {
    await button(page, "More filters").click()
    await page.getByRole("radio", { name }).click()
    await expect(page.getByRole("radio", { name })).toBeChecked()
    await expect(rows(page)).toHaveText([found])
  }
  await expect(button(page, /^Mark shipped/)).toBeHidden()
})

test("a row's footer makes the next move, and a double tap makes only one", async ({
  page,
  shop,
}) => {
  const { cash, pickup } = await otherMethods(shop)
  const order = await shop.place([[await shop.product(9), 1]], {
    ...cash,
    ...pickup,
  })
  await page.clock.setFixedTime(Date.now())
  await signInAs(page, shop.email, "/")
  const moves = []
  page.on("request", (request) => {
    if (request.url().includes(`${order.id}/`))
      moves.push(request.url().split("/").pop())
  })

  await button(page, "Handed over #1").click()
  await button(page, "Mark cash collected #1").click()
  await expect(rows(page)).toHaveText([/Handed over.*฿150\.00 to collect/])
  expect((await shop.order(order)).balance_minor).toBe(15000)

  await page.clock.setFixedTime(Date.now() + 1000)
  await button(page, "Mark cash collected #1").click()
  await button(page, "Undo").click()
  await expect.poll(() => moves).toEqual(["ship", "collect", "undo-payment"])
  await expect(button(page, "Mark cash collected #1")).toBeVisible()
})
