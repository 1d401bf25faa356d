import { chooseMore, sheet, staffMoves } from "./order-support"
import {
  NO_ADDRESS,
  otherMethods,
  placePaid,
  watchPrinter,
} from "./packing-support"
import { expectAccessible } from "./support/access"
import { button, shown, signInAs } from "./support/app"
import { ADDRESS, ok } from "./support/server"
import { expect, test } from "./support/test"

const field = (page, number) =>
  page.getByRole("textbox", { name: new RegExp(`^#${number} `) })

async function paste(page, number, text) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text)
  await field(page, number).press("ControlOrMeta+v")
}

const outcomes = (shop, orders) =>
  Promise.all(
    orders.map(async (order) => {
      const { status, tracking_no } = await shop.order(order)
      return [status, tracking_no]
    }),
  )

test("30 parcels are labelled and shipped in six taps", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(30)
  const { cash } = await otherMethods(shop)
  const orders = []
  while (orders.length < 30) orders.push(await shop.place([[shirt, 1]], cash))
  const numbers = orders.map(({ number }) => `EF${123456700 + number}TH`)
  const printout = await watchPrinter(page)
  await signInAs(page, shop.email, "/")
  await page.evaluate(() => {
    window.taps = 0
    addEventListener("pointerdown", () => window.taps++, true)
  })

  await button(page, "Packing").click()
  await button(page, "Select all").click()
  await button(page, "Print labels").click()
  await button(page, "Print").click()
  const { pages, content } = await printout()
  expect(pages).toEqual(orders.map(() => "100×150"))
  await expect(content.locator("h1")).toHaveText(
    orders.map(({ number }) => `#${number}`),
  )

  await button(page, "Ship").click()
  await paste(page, 1, ["Tracking", ...numbers, ""].join("\r\n"))
  await button(page, "Mark 30 shipped").click()
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Orders")
  expect(await page.evaluate(() => window.taps)).toBe(6)
  expect(await outcomes(shop, orders)).toEqual(
    numbers.map((number) => ["shipped", number]),
  )
  expect(await shop.stock(shirt)).toEqual([0, 0])
})

test("labels and the pick list hold the whole selection, on the remembered paper", async ({
  page,
  shop,
}) => {
  const name = `<img src=x> & "Cap"`
  const cap = await shop.product(200, { name, sku: "CAP" })
  const { cash } = await otherMethods(shop)
  const long = "ที่ทำการ".repeat(25)
  await shop.place([[cap, 2]], {
    ...cash,
    address: {
      ...ADDRESS,
      recipient_name: long,
      line1: (long + long + long).slice(0, 500),
    },
  })
  const paid = await placePaid(shop, [[cap, 3]])
  await staffMoves(shop, paid, "return", {
    lines: [{ product_id: cap.id, qty: 2 }],
    restock: true,
  })
  await shop.place([[cap, 1]], { ...cash, ...NO_ADDRESS })
  await Promise.all(
    Array.from({ length: 100 }, () => shop.place([[cap, 1]], cash)),
  )
  const printout = await watchPrinter(page)
  await signInAs(page, shop.email, "/packing")

  await button(page, "Select all").click()
  await expect(shown(page, "102 of 103 selected")).toBeVisible()
  await button(page, "Print labels").click()
  await page.getByRole("radio", { name: /^A4/ }).click()
  await sheet(page).getByLabel("Sender's address").fill("5 Market Road")
  await button(page, "Print").click()
  const { pages, content } = await printout()
  expect(pages).toEqual(Array(26).fill("210×297"))
  const labels = content.locator("section")
  await expect(labels.nth(0)).toContainText("Cash to collect ฿340.00")
  await expect(labels.nth(1)).toContainText(
    /#2.*Test Shop5 Market Road.*Malee Test.*10110081 234 5678\s+Goods/s,
  )
  await expect(labels.nth(1)).toContainText(`1 × ${name}`)
  await page.emulateMedia({ media: "print" })
  const [needed, room] = await labels
    .first()
    .evaluate((label) => [label.scrollHeight, label.clientHeight])
  expect(room).toBeGreaterThan(500)
  expect(needed).toBe(room)
  await page.emulateMedia({ media: null })

  await page.reload()
  await button(page, "Pick list").click()
  expect((await printout()).pages).toEqual(["210×297"])
  await expect(content.locator("td")).toHaveText([/CAP #1 ×2 #2 #4 /, "103"])

  await button(page, "Open #103").click()
  await chooseMore(page, "Print label")
  await button(page, "Print").click()
  await printout()
  await expect(content.locator("h1")).toHaveText(["#103"])
})

test("orders that cannot ship are named with the reason, and the rest ship", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(9)
  const { cash, pickup } = await otherMethods(shop)
  const orders = [
    await placePaid(shop, [[shirt, 1]]),
    await placePaid(shop, [[shirt, 1]], pickup),
    await placePaid(shop, [[shirt, 1]]),
    await shop.place([[shirt, 1]], cash),
  ]
  await placePaid(shop, [[shirt, 1]], NO_ADDRESS)
  await signInAs(page, shop.email, "/packing")
  await expect(
    page.getByRole("checkbox", { name: /^#5,.*No address yet/ }),
  ).toBeDisabled()
  await button(page, "Select all").click()
  await expectAccessible(page)

  const address = { ...ADDRESS, line1: "7 New Road" }
  await ok(shop.owner.patch(`/orders/${orders[2].id}`, { address }))
  await button(page, "Ship").click()
  await paste(page, 3, "EF000000001TH\nEF000000002TH\nEF000000003TH")
  await expect(page.getByText(/more numbers than rows/)).toBeVisible()
  const twoBoxes = "EF000000011TH, EF000000012TH"
  await field(page, 1).focus()
  await page.keyboard.type(`${twoBoxes}\nTHREE\nFOUR`)
  await staffMoves(shop, orders[3], "cancel")
  await button(page, "Mark 4 shipped").click()

  await expect(shown(page, "Could not ship: #3, #4")).toBeVisible()
  await expect(page.getByText(/^It changed after/)).toBeVisible()
  await expect(page.getByText(/^It was cancelled/)).toBeVisible()
  await expectAccessible(page)
  await button(page, "Mark 1 shipped").click()
  await button(page, "Back to packing").click()
  await expect(shown(page, "0 of 1 selected")).toBeVisible()
  expect(await outcomes(shop, orders)).toEqual([
    ["shipped", twoBoxes],
    ["shipped", null],
    ["shipped", "THREE"],
    ["cancelled", null],
  ])
})

test("a lost answer stops the run, and the next try ships each order once", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(9)
  const orders = [
    await placePaid(shop, [[shirt, 1]]),
    await placePaid(shop, [[shirt, 1]]),
  ]
  await signInAs(page, shop.email, "/packing")
  await button(page, "Select all").click()
  await button(page, "Ship").click()
  await field(page, 2).fill("TWO")
  await page.route(
    "**/orders/*/ship",
    async (route) => {
      await route.fetch()
      await route.abort()
    },
    { times: 1 },
  )
  await button(page, "Mark 2 shipped").click()
  await expect(shown(page, "Could not reach the server")).toHaveCount(2)
  await button(page, "Mark 2 shipped").click()
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Orders")
  expect(await outcomes(shop, orders)).toEqual([
    ["shipped", null],
    ["shipped", "TWO"],
  ])
})
