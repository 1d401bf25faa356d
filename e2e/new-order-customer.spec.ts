import { expectAccessible } from "./support/access"
import { button, clipboardOf, cutOff, shown, signInAs } from "./support/app"
import { ADDRESS, ok } from "./support/server"
import { expect, test } from "./support/test"
import {
  choice,
  expectStep,
  field,
  next,
  ordersOf,
  placeAndExpect,
  questions,
  startOrder,
  watchEffort,
} from "./support/wizard"

const MALEE = {
  name: "Malee Test",
  phone: "+66812345678",
  email: "malee@example.com",
}

test.beforeEach(async ({ page, shop }) => {
  await shop.place([[await shop.product(3), 1]], { customer: MALEE })
  await ok(
    shop.owner.post("/delivery-methods", {
      name: "At the shop",
      fee_minor: 0,
      pickup: true,
    }),
  )
  await signInAs(page, shop.email)
})

async function openCustomerStep(page) {
  await startOrder(page)
  await button(page, "Add one: Shirt").click()
  await next(page, "Customer")
}

test("stock is held and the link copied in 6 taps, with only the name typed", async ({
  page,
  shop,
}) => {
  const effort = await watchEffort(page)
  await openCustomerStep(page)
  await button(page, /^Customer fills in details/).click()
  await expect(field(page, "Name")).toBeFocused()
  await page.keyboard.type("Nok\n")
  await button(page, "Place order").click()
  await button(page, "Copy link").click()

  const [order] = await ordersOf(shop)
  await expect.poll(() => clipboardOf(page)).toBe(order.invoice_url)
  expect(await effort()).toEqual({ taps: 6, typed: ["Name"] })
  expect(order).toMatchObject({
    customer: { name: "Nok", phone: null },
    lacks_details: true,
  })
  expect(await shop.stock({ id: order.lines[0].product_id })).toEqual([3, 2])
})

test("a corrected phone leaves nothing of the wrong customer, and a pickup needs no address", async ({
  page,
  shop,
}) => {
  await openCustomerStep(page)
  await field(page, "Phone").fill("0812345678")
  await expect(field(page, "Email")).toHaveValue(MALEE.email)
  await expect(field(page, "Address line")).toHaveValue(ADDRESS.line1)
  await field(page, "Phone").fill("0812345679")
  for (const name of ["Name", "Email", "Address line", "Postcode"]) {
    await expect(field(page, name)).toHaveValue("")
  }
  await field(page, "Name").fill("Nok")
  await choice(page, "Customer picks up").click()
  await expectAccessible(page)
  await next(page, "Delivery & payment", "Review")
  await placeAndExpect(page, 2)
  expect((await ordersOf(shop))[0]).toMatchObject({
    customer: { name: "Nok", email: null },
    address_snapshot: null,
    pickup: true,
    lacks_details: false,
    emails: [],
  })
})

test("a known phone typed offline is shown before placing, and its record stays as it was", async ({
  page,
  shop,
}) => {
  await openCustomerStep(page)
  await expect(choice(page, "Customer picks up")).toBeVisible()
  const reconnect = await cutOff(page)
  await expect(shown(page, "Offline")).toBeVisible()
  await field(page, "Name").fill("Nok")
  await field(page, "Phone").fill("0812345678")
  await choice(page, "Customer picks up").click()
  await next(page, "Delivery & payment", "Review")

  await reconnect()
  await expect(shown(page, "Offline")).toBeHidden()
  await button(page, "Place order").click()
  await expectStep(page, "Customer")
  await expect(questions(page)).toContainText("saved as Malee Test")
  await button(page, /^Nok for this order/).click()
  await field(page, "Email").fill("")
  await next(page, "Delivery & payment", "Review")
  await placeAndExpect(page, 2)

  const [order] = await ordersOf(shop)
  expect(order).toMatchObject({ customer: { name: "Nok" }, emails: [] })
  expect(
    await ok(shop.owner.get(`/customers/${order.customer.id}`)),
  ).toMatchObject(MALEE)
})
