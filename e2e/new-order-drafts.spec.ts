import { expectAccessible } from "./support/access"
import { button, shown, submitSignIn } from "./support/app"
import { ok } from "./support/server"
import { expect, test } from "./support/test"
import {
  expectStep,
  fillToReview,
  loseNextAnswer,
  next,
  ordersOf,
  placeAndExpect,
  quantity,
  startOrder,
  totalOf,
  withoutLiveUpdates,
} from "./support/wizard"

test("field case 1: a lost answer is retried after a restart, though the order took the stock", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(2)
  await startOrder(page, shop.email)
  await fillToReview(page, 2)
  await loseNextAnswer(page)
  await button(page, "Place order").click()
  await expect(button(page, "Retry")).toBeVisible()

  await page.goto("/app")
  await button(page, /^Resume draft.*Not confirmed/).click()
  await expect(page.getByText(/cannot be doubled/)).toBeVisible()
  await placeAndExpect(page, 1)
  expect(await ordersOf(shop)).toHaveLength(1)
  expect(await shop.stock(shirt)).toEqual([2, 2])
})

test("a draft changed after a lost answer leads to the order that it placed", async ({
  page,
  shop,
}) => {
  await shop.product(5)
  await startOrder(page, shop.email)
  await fillToReview(page, 2)
  await loseNextAnswer(page)
  await button(page, "Place order").click()
  await expect(button(page, "Retry")).toBeVisible()
  await page.getByRole("switch", { name: "Free delivery" }).click()
  await button(page, "Retry").click()
  await expect(page.getByRole("alert")).toContainText(
    "already placed as order #1",
  )
  await button(page, "Open order").click()
  await expect(button(page, "Copy link")).toBeVisible()
  expect(await ordersOf(shop)).toMatchObject([{ total_minor: 34000 }])
})

test("a total that changed unseen is refused and shown", async ({
  page,
  shop,
}) => {
  await shop.product(3)
  await withoutLiveUpdates(page)
  await startOrder(page, shop.email)
  await fillToReview(page, 2)
  await ok(
    shop.owner.patch(`/delivery-methods/${shop.delivery.id}`, {
      fee_minor: 6000,
    }),
  )
  await button(page, "Place order").click()
  await expect(page.getByText(/the total is now ฿360\.00/)).toBeVisible()
  await expect(shown(page, "Post is now ฿60.00 (was ฿40.00)")).toBeVisible()
  await placeAndExpect(page, 1)
  expect(await ordersOf(shop)).toMatchObject([{ total_minor: 36000 }])
})

test("several drafts wait on Orders, and a resumed one says what changed", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(3)
  await shop.product(3, { name: "Hat" })
  await startOrder(page, shop.email)
  await fillToReview(page, 3)
  await button(page, "Finish later").click()
  await startOrder(page)
  await button(page, "Add one: Hat").click()
  await page.reload()
  await expect(quantity(page, "Hat")).toHaveValue("1")
  await button(page, "Back").click()
  await startOrder(page)
  await button(page, "Back").click()
  await expect(shown(page, "Drafts (2)")).toBeVisible()
  await expectAccessible(page)

  await button(page, "Discard draft: Hat").click()
  await button(page, "Discard").click()
  await expect(shown(page, "Drafts (1)")).toBeVisible()
  await ok(shop.owner.patch(`/products/${shirt.id}`, { price_minor: 17000 }))
  await shop.place([[shirt, 1]])
  await page.reload()
  await expect(shown(page, "Drafts (1)")).toBeVisible()
  await button(page, /^Resume draft: สมหญิง รักดี/).click()
  await expect(shown(page, "Shirt is now ฿170.00 (was ฿150.00)")).toBeVisible()
  await expect(shown(page, "Shirt: 3 wanted, only 2 left")).toBeVisible()
  await button(page, "Back").click()
  await expectStep(page, "Delivery & payment")
  await button(page, "Fit to stock").click()
  await next(page, "Review")
  await expect(totalOf(page, "total")).toContainText("฿380.00")
  await placeAndExpect(page, 2)
})

test("an expired session keeps the draft for that member alone", async ({
  page,
  shop,
}) => {
  await shop.product(3)
  const { member } = await shop.hire()
  await startOrder(page, member.email)
  await fillToReview(page, 2)
  const review = page.url()
  const password = "another-password"
  await ok(shop.owner.post(`/members/${member.id}/password`, { password }))
  await page.reload()

  await submitSignIn(page, shop.email)
  await expect(shown(page, "No orders yet")).toBeVisible()
  await page.goto(review)
  await expect(shown(page, "No orders yet")).toBeVisible()
  await expect(page.getByText(/^Drafts/)).toHaveCount(0)
  await page.getByRole("tab", { name: /Settings/ }).click()
  await button(page, /^Sign out/).click()

  await submitSignIn(page, member.email, password)
  await button(page, /^Resume draft/).click()
  await placeAndExpect(page, 1)
})

test("a product that was deleted under a draft is taken out in a tap", async ({
  page,
  shop,
}) => {
  await shop.product(3)
  const hat = await shop.product(3, { name: "Hat" })
  await withoutLiveUpdates(page)
  await startOrder(page, shop.email)
  await button(page, "Add one: Hat").click()
  await fillToReview(page, 1)
  await ok(shop.owner.delete(`/products/${hat.id}`))
  await button(page, "Place order").click()
  await expectStep(page, "Products")
  await expect(shown(page, "Hat has run out")).toBeVisible()
  await button(page, "Fit to stock").click()
  await next(page, "Customer", "Delivery & payment", "Review")
  await placeAndExpect(page, 1)
})

test("a second tab follows a draft, and lets go of it once it is placed", async ({
  page,
  shop,
}) => {
  await shop.product(9)
  await startOrder(page, shop.email)
  const other = await page.context().newPage()
  await other.goto("/app")
  await expectStep(other, "Orders")

  await page.bringToFront()
  await fillToReview(page, 2)
  await expect(button(other, /^Resume draft: สมหญิง/)).toBeVisible()
  await placeAndExpect(page, 1)
  await expect(button(other, /^Resume draft/)).toHaveCount(0)
})
