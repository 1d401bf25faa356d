import {
  customerReports,
  effectsOn,
  open,
  orderShirts,
  sheet,
  staffMoves,
} from "./order-support"
import { expectAccessible } from "./support/access"
import { button, shown, signInAs } from "./support/app"
import { slipPicture } from "./support/slip"
import { expect, test } from "./support/test"

const title = (page) => page.getByRole("heading", { level: 1 })

async function waitingSlips(shop, colours) {
  const orders = []
  for (const colour of colours) {
    const { order, shirt } = await orderShirts(shop)
    await customerReports(order, "340", { slip: await slipPicture(colour) })
    orders.push({ ...order, shirt })
  }
  return orders
}

const statusesOf = (shop, orders) =>
  Promise.all(orders.map(async (order) => (await shop.order(order)).status))

test("slips in a row take two taps to reach, and then one each", async ({
  page,
  shop,
}) => {
  const orders = await waitingSlips(shop, ["red", "green", "blue", "gold"])
  await signInAs(page, shop.email, "/")
  await page.evaluate(() => {
    window.taps = 0
    addEventListener("pointerdown", () => window.taps++, true)
  })
  const [{ slip_url }] = (await shop.order(orders[2])).transfer_notices
  const fetchedAhead = page.waitForResponse(`**${slip_url}`)

  await page.getByRole("radio", { name: /^Payment review/ }).click()
  await button(page, /^#4,/).click()
  await fetchedAhead
  for (const number of [4, 3, 2, 1]) {
    await expect(title(page)).toHaveText(`Order #${number}`)
    await button(page, "Confirm payment").click()
  }
  await expect(button(page, "Mark shipped")).toBeVisible()
  expect(await page.evaluate(() => window.taps)).toBe(2 + orders.length)
  expect(await statusesOf(shop, orders)).toEqual(orders.map(() => "paid"))

  await button(page, "Back").click()
  await expect(title(page)).toHaveText("Orders")
})

test("a double tap confirms one slip, and Undo in the toast brings it back", async ({
  page,
  shop,
}) => {
  const orders = await waitingSlips(shop, ["red", "green"])
  const [older, newer] = orders
  const confirmed = []
  page.on("request", (request) => {
    if (request.url().endsWith("/confirm-payment"))
      confirmed.push(request.url())
  })
  await open(page, shop, newer)
  await expect(title(page)).toHaveText("Order #2")
  // The worst second tap: the very moment that the next slip's button is there.
  await page.evaluate(() => {
    const watcher = new MutationObserver(() => {
      const confirm = document.querySelector("[aria-label='Confirm payment']")
      if (!confirm || !document.body.textContent.includes("Order #1")) return
      watcher.disconnect()
      confirm.click()
      window.tappedAgain = true
    })
    watcher.observe(document.body, { childList: true, subtree: true })
  })

  await button(page, "Confirm payment").click()
  await expect(shown(page, "฿340.00 received on #2")).toBeVisible()
  await expect.poll(() => page.evaluate(() => window.tappedAgain)).toBe(true)
  expect(await shop.stock(newer.shirt)).toEqual([1, 0])

  await button(page, "Undo").click()
  await expect(title(page)).toHaveText("Order #2")
  expect(confirmed).toEqual([expect.stringContaining(newer.id)])
  expect(await statusesOf(shop, orders)).toEqual([
    "payment_review",
    "payment_review",
  ])
  expect(await shop.stock(newer.shirt)).toEqual([3, 2])

  await button(page, "Confirm payment").click()
  await expect(page).toHaveURL(new RegExp(older.id))
  expect(await statusesOf(shop, orders)).toEqual(["payment_review", "paid"])
})

test("a flagged slip asks first, naming each doubt and the write-off", async ({
  page,
  shop,
}) => {
  const [first] = await waitingSlips(shop, ["red"])
  const { order } = await orderShirts(shop)
  await customerReports(order, "300", {
    slip: await slipPicture("red"),
    paid_at: "2025-01-06T00:30",
  })
  await open(page, shop, order)
  await expect(
    shown(page, "This slip also waits for review on #1"),
  ).toBeVisible()
  await staffMoves(shop, first, "confirm-payment")
  await expect(page.getByRole("alert")).toContainText(
    "already used on #1, and accepted there",
  )

  await button(page, "Confirm payment").click()
  await expect(sheet(page).getByRole("status")).toContainText([
    "Dated over three days before the order",
    "฿40.00 less than is due",
  ])
  await expect
    .poll(effectsOn(page))
    .toEqual([
      "฿300.00 recorded as received",
      "฿40.00 written off",
      "Nothing will be owed",
      "2 reserved items are sold",
    ])
  await expectAccessible(page)
  expect((await shop.order(order)).status).toBe("payment_review")
  await button(page, "Confirm anyway").click()
  await expect(page.getByRole("listitem").last()).toContainText(
    "Transfer accepted฿300.00฿40.00 written off",
  )
})

test("a question left open does not confirm a transfer that came after it", async ({
  page,
  shop,
}) => {
  const { order } = await orderShirts(shop)
  await customerReports(order, "339")
  await open(page, shop, order)
  await button(page, "Confirm payment").click()

  await customerReports(order, "1")
  await expect(page.getByText("2 transfers to review")).toBeAttached()
  await button(page, "Confirm anyway").click()
  await expect(sheet(page)).toBeHidden()
  await expect(page.getByRole("alert")).toContainText(/changed/)
  expect((await shop.order(order)).waiting_notices).toBe(2)
})
