import { expectAccessible } from "./support/access"
import { button, cutOff, shown, signInAs } from "./support/app"
import { ADDRESS, ok } from "./support/server"
import { expect, test } from "./support/test"
import {
  choice,
  expectStep,
  field,
  fillToReview,
  next,
  ordersOf,
  placeAndExpect,
  quantity,
  row,
  startOrder,
  totalOf,
} from "./support/wizard"

test("acceptance 2, stock cap: neither stepping nor typing passes 3", async ({
  page,
  shop,
}) => {
  await shop.product(3)
  await shop.product(0, { name: "Hat" })
  await startOrder(page, shop.email)
  await expect(row(page, "Hat")).toContainText("Out of stock")
  await expect(button(page, "Next")).toBeDisabled()

  const more = button(page, "Add one: Shirt")
  for (let taps = 0; taps < 3; taps++) await more.click()
  await expect(more).toBeDisabled()
  await more.click({ force: true })
  await expect(quantity(page, "Shirt")).toHaveValue("3")
  await expect(page.getByTestId("cart-bar")).toHaveText(/3 items.*฿450\.00/)
  await expectAccessible(page)

  await quantity(page, "Shirt").fill("๒")
  await expect(quantity(page, "Shirt")).toHaveValue("2")
  await quantity(page, "Shirt").fill("50")
  await expect(quantity(page, "Shirt")).toHaveValue("3")
  await expect(shown(page, "You can add at most 3")).toBeVisible()
  await quantity(page, "Shirt").fill("")
  await quantity(page, "Shirt").blur()
  await expect(button(page, "Next")).toBeDisabled()
})

test("acceptance 3, totals: 2 × 150.00 and delivery make 340.00", async ({
  page,
  shop,
}) => {
  await shop.product(3)
  await startOrder(page, shop.email)
  await fillToReview(page, 2)
  await expect(totalOf(page, "subtotal")).toContainText("฿300.00")
  await expect(totalOf(page, "delivery_fee")).toContainText("฿40.00")
  await expect(totalOf(page, "total")).toContainText("฿340.00")
  await expectAccessible(page)

  await page.getByRole("switch", { name: "Free delivery" }).click()
  await expect(totalOf(page, "total")).toContainText("฿300.00")
  await field(page, "Discount").fill("300")
  await expect(page.getByRole("alert")).toHaveText(
    "The total must stay above zero",
  )
  await expect(button(page, "Place order")).toBeDisabled()
  await field(page, "Discount").fill("฿10.50")
  await field(page, "Note").fill("Wrap it")
  await placeAndExpect(page, 1)
  expect(await ordersOf(shop)).toMatchObject([
    { discount_minor: 5050, total_minor: 28950, note: "Wrap it" },
  ])
})

test("acceptance 4, customer lookup: +66812345678 fills the form", async ({
  page,
  shop,
}) => {
  const customer = {
    name: "Malee Test",
    phone: "0812345678",
    email: "malee@example.com",
  }
  await shop.place([[await shop.product(3), 1]], {
    customer,
    source: "instagram",
  })
  await startOrder(page, shop.email)
  await button(page, "Add one: Shirt").click()
  await next(page, "Customer")

  const search = page.getByRole("searchbox")
  await search.fill("+66812345678")
  await expect(field(page, "Name")).toHaveValue("Malee Test")
  await expect(field(page, "Phone")).toHaveValue("081 234 5678")
  await expect(field(page, "Email")).toHaveValue("malee@example.com")
  await expect(field(page, "Address line")).toHaveValue(ADDRESS.line1)
  await expect(choice(page, ADDRESS.line1)).toBeChecked()
  await expect(choice(page, "Instagram")).toBeChecked()
  await expectAccessible(page)

  await button(page, "Clear").click()
  await expect(field(page, "Address line")).toHaveValue("")
  await search.fill("mal")
  await button(page, /^Malee Test/).click()
  await expect(field(page, "Postcode")).toHaveValue("10110")
})

test("acceptance 5, placing reserves stock: a typed order leaves 1 available", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(3)
  await startOrder(page, shop.email)
  await quantity(page, "Shirt").fill("2")
  await next(page, "Customer")
  await button(page, "Next").click()
  await expect(shown(page, "Required")).toHaveCount(5)
  await expect(shown(page, "Choose the source channel")).toBeVisible()

  await page.getByRole("searchbox").fill("089 111 2233")
  await button(page, /^New customer/).click()
  await choice(page, "Facebook").click()
  await field(page, "Name").pressSequentially("Somying")
  await field(page, "Address line").fill("45/6 Moo 2")
  await field(page, "Postcode").fill("50200")
  await expect(button(page, /^สุเทพ/)).toBeVisible()
  await expectAccessible(page)
  await button(page, /^สุเทพ/).click()
  await expect(field(page, "Province")).toHaveValue("เชียงใหม่")
  await expect(shown(page, "Required")).toHaveCount(0)
  await next(page, "Delivery & payment")
  await expectAccessible(page)
  await button(page, "Next").dblclick({ delay: 60 })
  await expectStep(page, "Review")
  await placeAndExpect(page, 1)

  expect(await shop.stock(shirt)).toEqual([3, 2])
  expect(await ordersOf(shop)).toMatchObject([
    {
      source: "facebook",
      customer: { name: "Somying", phone: "+66891112233" },
      address_snapshot: { subdistrict: "สุเทพ", postcode: "50200" },
      total_minor: 34000,
    },
  ])
  await page.goBack()
  await expectStep(page, "Orders")
  await expect(page.getByText(/^Drafts/)).toHaveCount(0)
  await startOrder(page)
  await expect(row(page, "Shirt")).toContainText("1 available")
})

test("acceptance 6, concurrent conflict: the loser returns to the short line", async ({
  page,
  device,
  shop,
}) => {
  const shirt = await shop.product(1)
  const pages = [page, await device()]
  const sent = []
  for (const each of pages) {
    await startOrder(each, shop.email)
    await fillToReview(each, 1)
    // Both requests wait here until both have left, and then race.
    await each.route("**/orders", (route) => {
      if (route.request().method() !== "POST") return route.continue()
      if (sent.push(route) === 2) sent.forEach((held) => held.continue())
    })
  }
  const statuses = await Promise.all(
    pages.map(async (each) => {
      const answer = each.waitForResponse(
        (r) => r.request().method() === "POST",
      )
      await button(each, "Place order").click()
      return (await answer).status()
    }),
  )
  expect(statuses.toSorted()).toEqual([201, 409])
  await expect(button(pages[statuses.indexOf(201)], "Copy link")).toBeVisible()

  const loser = pages[statuses.indexOf(409)]
  await expectStep(loser, "Products")
  await expect(loser.getByTestId("short-line")).toContainText("Out of stock")
  await expect(button(loser, "Next")).toBeDisabled()
  await expectAccessible(loser)
  expect(await shop.stock(shirt)).toEqual([1, 1])

  await button(loser, "Fit to stock").click()
  await button(loser, /^1 on hold/).click()
  await button(loser, /^#1 /).click()
  await expect(button(loser, "Copy link")).toBeVisible()
})

test("acceptance 12, offline: placing is blocked and the draft survives a restart", async ({
  page,
  shop,
}) => {
  await shop.product(3)
  await startOrder(page, shop.email)
  await fillToReview(page, 2)
  const reconnect = await cutOff(page)
  await expect(shown(page, "Offline")).toBeVisible()
  await button(page, "Place order").click()
  await expect(shown(page, "Connect to the internet")).toBeVisible()

  await page.goto("/app")
  await button(page, /^Resume draft: สมหญิง รักดี/).click()
  await expectStep(page, "Review")
  await expect(totalOf(page, "total")).toContainText("฿340.00")
  expect(await ordersOf(shop)).toEqual([])

  await reconnect()
  await expect(shown(page, "Offline")).toBeHidden()
  await placeAndExpect(page, 1)
  await button(page, "Back").click()
  await expectStep(page, "Orders")
})

test("step 1 follows stock live, searches, and recovers from a server error", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(5, { variant: "ดำ / M", sku: "TS-01" })
  await shop.product(5, { name: "Apron" })
  // Before signing in, since an empty Orders screen reads the products too.
  await page.route("**/products?*", (route) => route.fulfill({ status: 503 }))
  await signInAs(page, shop.email)
  await startOrder(page)
  await expect(shown(page, "Something went wrong")).toBeVisible()
  await page.unroute("**/products?*")
  await button(page, "Retry").click()

  const rows = page.getByRole("group")
  await expect(rows).toHaveCount(2)
  await shop.place([[shirt, 2]])
  await expect(row(page, "Shirt (ดำ / M)")).toContainText("3 available")
  await page.getByRole("searchbox").fill("s-01 ดำ")
  await expect(rows).toHaveText([/Shirt/])
  await page.getByRole("searchbox").fill("")
  await expect(rows).toHaveCount(2)
  await page.reload()
  await expect(shown(page, "Recently ordered")).toBeVisible()
  // Rows are recycled, so their order in the page is not that on the screen.
  const topOf = async (name) => (await row(page, name).boundingBox()).y
  await expect(async () =>
    expect(await topOf("Shirt (ดำ / M)")).toBeLessThan(await topOf("Apron")),
  ).toPass()
})

test("step 3 sends a shop with no methods to Settings, keeping the draft", async ({
  page,
  shop,
}) => {
  await shop.product(3)
  await startOrder(page, shop.email)
  await fillToReview(page, 1)
  await ok(
    shop.owner.patch(`/delivery-methods/${shop.delivery.id}`, {
      active: false,
    }),
  )
  await expect(shown(page, "Post is no longer offered")).toBeVisible()
  await button(page, "Place order").click()
  await expect(shown(page, "Set up methods in Settings")).toBeVisible()
  await expect(button(page, "Next")).toBeDisabled()
  await button(page, "Open Settings").click()
  await expectStep(page, "Settings")
  await page.getByRole("tab", { name: /Orders/ }).click()
  await button(page, /^Resume draft/).click()
  await expectStep(page, "Delivery & payment")
})
