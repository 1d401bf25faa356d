import { randomUUID } from "node:crypto"
import { expectAccessible } from "./support/access"
import { button } from "./support/app"
import { ADDRESS, ok, signIn } from "./support/server"
import { expect, test } from "./support/test"

/** A new product of the sample shop, which is the one that has the storefront. */
async function stockUp(stock_on_hand) {
  const owner = await signIn("owner@demo.test", "demo-password")
  const first = async (path) => (await ok(owner.get(path))).items[0].id
  const sku = randomUUID()
  const { id } = await ok(
    owner.post("/products", {
      sku,
      name: "Product A",
      price_minor: 15000,
      stock_on_hand,
    }),
  )
  const email = `${sku}@example.com`
  return {
    email,
    shelf: `/demo/storefront?q=${sku}`,
    orderInChat: async (qty) =>
      owner.post("/orders", {
        source: "line",
        customer: { name: "Web Watcher", phone: "0800000555", email },
        address: ADDRESS,
        lines: [{ product_id: id, qty }],
        delivery_method_id: await first("/delivery-methods"),
        payment_method_id: await first("/payment-methods"),
      }),
    onHand: async () => (await ok(owner.get(`/products/${id}`))).stock_on_hand,
  }
}

test("check 5, placing reserves stock: the storefront shows 1", async ({
  page,
}) => {
  const product = await stockUp(3)
  await page.goto(product.shelf)
  await expect(page.getByText("3 available")).toBeVisible()
  await ok(product.orderInChat(2))
  await expect(page.getByText("1 available")).toBeVisible()
  await expectAccessible(page)
})

test("a checkout keeps the last unit from the chats until it is abandoned", async ({
  page,
}) => {
  const product = await stockUp(1)
  await page.goto(product.shelf)
  await button(page, "Reserve Product A").click()
  await expect(page.getByText("Reserved for you")).toBeVisible()
  await expectAccessible(page)
  expect((await product.orderInChat(1)).status).toBe(409)

  await button(page, "Abandon").click()
  await expect(page.getByText("The item is back on sale")).toBeVisible()
  expect((await product.orderInChat(1)).status).toBe(201)
})

test("paying sells the unit, and a visitor who was too slow is told", async ({
  device,
}) => {
  const product = await stockUp(1)
  const [quick, slow] = await Promise.all(
    [1, 2].map(() => device({ javaScriptEnabled: false })),
  )
  for (const visitor of [quick, slow]) await visitor.goto(product.shelf)
  await button(quick, "Reserve Product A").click()
  await button(quick, "Pay").click()
  await expect(quick.getByText("Paid.")).toBeVisible()
  expect(await product.onHand()).toBe(0)

  await button(slow, "Reserve Product A").click()
  await expect(slow.getByRole("alert")).toContainText("stock")
  await slow.goto(product.shelf)
  await expect(button(slow, "Reserve Product A")).toBeDisabled()
})

test("an email in the inbox leads to its invoice", async ({ page }) => {
  const product = await stockUp(1)
  const order = await ok(product.orderInChat(1))
  const mail = page.getByRole("link", { name: product.email })
  await expect(async () => {
    await page.goto("/demo/inbox")
    expect(await mail.count()).toBe(1)
  }).toPass()
  await expectAccessible(page)
  await mail.click()
  const newTab = page.context().waitForEvent("page")
  await page.getByRole("link", { name: "ดูใบแจ้งหนี้และชำระเงิน" }).click()
  await expect(await newTab).toHaveURL(order.invoice_url)
})
