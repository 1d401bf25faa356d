import { button, shown, signInAs, submitSignIn } from "./support/app"
import { expect, test } from "./support/test"
import { expectStep, field, next, quantity } from "./support/wizard"

async function expectAt(page, path, heading) {
  await expectStep(page, heading)
  await expect(page).toHaveURL(({ pathname }) => pathname === `/app${path}`)
}

test("every address opens its screen, and the back arrow leads from it to Orders", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(3)
  const order = await shop.place([[shirt, 1]])
  await signInAs(page, shop.email, "/customers")
  await expectAt(page, "/customers", "Customers")
  await page.goto("/app/settings/")
  await expectStep(page, "Settings")

  for (const [path, heading] of [
    [`/orders/${order.id}`, "Order #1"],
    [`/customers/${order.customer_id}`, "Customer"],
    ["/new-order", "Products"],
    ["/products", "Products"],
    ["/products/new", "Add product"],
    ["/products/import", "Import products"],
    [`/products/${shirt.id}`, "Product"],
    [`/products/${shirt.id}/edit`, "Edit product"],
    ["/settings/shop", "Shop profile"],
    ["/settings/staff", "Staff accounts"],
    ["/settings/storefront-keys", "Website"],
    ["/settings/delivery-methods", "Delivery methods"],
    ["/settings/delivery-methods/new", "Add delivery method"],
    [`/settings/delivery-methods/${shop.delivery.id}`, "Edit delivery method"],
    ["/settings/payment-methods", "Payment methods"],
    ["/settings/payment-methods/new", "Add payment method"],
    [`/settings/payment-methods/${shop.payment.id}`, "Edit payment method"],
  ]) {
    await page.goto(`/app${path}`)
    await expectAt(page, path, heading)
    await button(page, "Back").click()
    await expectAt(page, "", "Orders")
  }

  for (const path of ["/sign-in", "/no/such/screen", "/new-order/review"]) {
    await page.goto(`/app${path}`)
    await expectAt(page, "", "Orders")
  }
  await expect(page).toHaveTitle("Chat Orders")
})

test("the browser's Back and Forward follow the screens, also after a reload", async ({
  page,
  shop,
}) => {
  const order = await shop.place([[await shop.product(3), 1]])
  const detail = [`/orders/${order.id}`, "Order #1"]
  await page.goto("/app/products")
  await expect(page).toHaveURL("/app/sign-in")
  await submitSignIn(page, shop.email)
  await button(page, /^#1,/).click()
  await expectAt(page, ...detail)
  await page.goBack()
  await expectAt(page, "", "Orders")
  await page.goForward()
  await expectAt(page, ...detail)
  await page.reload()
  await expectAt(page, ...detail)
  await page.goBack()
  await expectAt(page, "", "Orders")

  await page.getByRole("tab", { name: "Settings" }).click()
  await button(page, /^Shop profile/).click()
  await field(page, "Shop name").fill("Typed and not saved")
  await page.goBack()
  await button(page, "Keep editing").click()
  await expectAt(page, "/settings/shop", "Shop profile")
  await page.goBack()
  await button(page, "Discard").click()
  await expectAt(page, "/settings", "Settings")
  await page.goBack()
  await expectAt(page, "", "Orders")
})

test("each step of an edit opened by its address survives a reload", async ({
  page,
  shop,
}) => {
  const order = await shop.place([[await shop.product(3), 1]])
  await signInAs(page, shop.email, `/new-order?edit=${order.id}`)
  await button(page, "Add one: Shirt").click()
  const steps = [
    ["/new-order", "Products"],
    ["/new-order/customer", "Customer"],
    ["/new-order/methods", "Delivery & payment"],
    ["/new-order/review", "Review"],
  ]
  for (const [path, heading] of steps.slice(1)) {
    await next(page, heading)
    await expectAt(page, path, heading)
    await page.reload()
    await expectAt(page, path, heading)
  }
  for (const [path, heading] of steps.slice(0, -1).reverse()) {
    await page.goBack()
    await expectAt(page, path, heading)
  }
  await expect(shown(page, /^Editing #1/)).toBeVisible()
  await expect(quantity(page, "Shirt")).toHaveValue("2")
})
