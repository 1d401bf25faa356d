import { expectAccessible } from "./support/access"
import { button, shown, signInAs } from "./support/app"
import { chooseFile, fillIn, input, submitSheet } from "./support/forms"
import { ok } from "./support/server"
import { slipPicture } from "./support/slip"
import { expect, test } from "./support/test"

async function expectFigures(page, figures) {
  for (const [label, count] of Object.entries(figures)) {
    const name = `${label}: ${count}`
    await expect(page.getByRole("group", { name, exact: true })).toBeVisible()
  }
}

test("a product is added once, found by an alias, deactivated and deleted", async ({
  page,
  shop,
}) => {
  await signInAs(page, shop.email, "/products")
  await expect(shown(page, "No products yet")).toBeVisible()
  await button(page, "Add product").click()
  await chooseFile(page, "Choose picture", "hat.png", await slipPicture("tan"))
  await expect(button(page, "Remove")).toBeVisible()
  await fillIn(page, {
    Name: "หมวกสาน",
    Variant: "M",
    SKU: "007",
    "Price (THB)": "1,290.50",
    "Opening stock": "2.5",
  })
  await page
    .getByRole("textbox", { name: "Other names" })
    .fill("งอบ, straw hat")
  await button(page, "Save").click()
  await expect(shown(page, /^Enter a whole number/)).toBeVisible()
  await expectAccessible(page)
  await fillIn(page, { "Opening stock": "๑,๒๐๐" })
  const loseReply = async (route) => {
    await route.fetch()
    await route.fulfill({ status: 504 })
  }
  await page.route("**/products", loseReply, { times: 1 })
  await button(page, "Save").click()
  await button(page, "Retry").click()
  await expectFigures(page, { Available: "1,200", Reserved: 0 })

  await page.getByRole("switch", { name: "Active" }).click()
  await expect(page.getByRole("switch")).not.toBeChecked()
  await shop.product(3)
  await button(page, "Back").click()
  await expect(button(page, /฿/)).toHaveCount(2)
  await expectAccessible(page)
  await page.getByRole("searchbox").fill("งอบ")
  await expect(button(page, /฿/)).toHaveText([/หมวกสาน.*฿1,290\.50Inactive/])
  const [hat] = (await ok(shop.owner.get("/products?q=007"))).items
  expect(hat.image_url).toMatch(/^\/images\//)

  await button(page, /฿/).click()
  await button(page, "Edit").click()
  await button(page, "Delete product").click()
  await button(page, "Delete").click()
  await expect(shown(page, "No products match")).toBeVisible()
})

test("a product shows who holds its stock, and is adjusted by a difference", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(10)
  const order = await shop.place([[shirt, 3]])
  const lines = [{ product_id: shirt.id, qty: 2 }]
  const storefront = await shop.storefront()
  await ok(
    storefront.post("/storefront/reservations", { reference: "web-1", lines }),
  )
  await signInAs(page, shop.email, `/products/${shirt.id}`)
  await expectFigures(page, { Reserved: 5, Available: 5 })
  await expect(shown(page, /^Until /)).toBeVisible()
  await expectAccessible(page)

  await button(page, "Adjust stock").click()
  await page.getByRole("radio", { name: "Remove" }).click()
  await fillIn(page, { Quantity: "6", Reason: "Water damage" })
  await expect(shown(page, "On hand goes from 10 to 4")).toBeVisible()
  await button(page, "Save").click()
  await expect(shown(page, /^At most 5 .* #1, web-1$/)).toBeVisible()
  await expectAccessible(page)
  await submitSheet(page, { Quantity: "4" })
  await expectFigures(page, { Reserved: 5, Available: 1 })
  await expect(shown(page, "Water damage")).toBeVisible()
  await expect(shown(page, "On hand −4")).toBeVisible()

  await button(page, "#1 Malee Test, Awaiting payment, × 3").click()
  await expect(page).toHaveURL(`/app/orders/${order.id}`)
})

test("field case 9: saving a form that was open during a sale leaves the stock alone", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(2)
  await signInAs(page, shop.email, `/products/${shirt.id}`)
  await button(page, "Edit").click()
  await fillIn(page, { Name: "Linen shirt" })
  await expect(input(page, "Opening stock")).toHaveCount(0)

  const order = await shop.place([[shirt, 1]])
  await ok(shop.report(order))
  await ok(shop.owner.post(`/orders/${order.id}/confirm-payment`))
  await ok(shop.owner.patch(`/products/${shirt.id}`, { price_minor: 9900 }))

  const saving = page.waitForRequest((sent) => sent.method() === "PATCH")
  await button(page, "Save").click()
  expect((await saving).postDataJSON()).toEqual({
    name: "Linen shirt",
    was: { name: "Shirt" },
  })
  await expect(shown(page, "Linen shirt")).toBeVisible()
  await expect(shown(page, "฿99.00")).toBeVisible()
  await expectFigures(page, { Available: 1, Reserved: 0, "To ship": 1 })

  await button(page, "Count the shelf").click()
  await submitSheet(page, { "On the shelf": "5" })
  await expectFigures(page, { Available: 4, "To ship": 1 })

  await button(page, "Edit").click()
  await fillIn(page, { "Price (THB)": "120" })
  await ok(shop.owner.patch(`/products/${shirt.id}`, { price_minor: 11000 }))
  await button(page, "Save").click()
  await expect(page.getByRole("alert")).toContainText("฿110.00")
  await button(page, "Save").click()
  await expect(shown(page, "฿120.00")).toBeVisible()
})

test("an import is previewed, asks for an opening count, and never resets stock", async ({
  page,
  shop,
}) => {
  const sheet = (price) =>
    [
      "รหัสสินค้า,ชื่อสินค้า,ราคา,คงเหลือ",
      `001,เสื้อยืด,${price},5`,
      "002,หมวก,90,",
      "003,ถุงผ้า,60,-2",
      ...Array.from({ length: 3000 }, (_, n) => `X${n},No price ${n},,1`),
    ].join("\r\n")
  const catalogue = async () => {
    const { items } = await ok(shop.owner.get("/products"))
    return Object.fromEntries(
      items.map((item) => [item.sku, [item.price_minor, item.stock_on_hand]]),
    )
  }
  await signInAs(page, shop.email, "/products")
  await button(page, "Import").click()
  // "ชื่อ,ราคา" in Windows-874.
  const legacy = Buffer.from("aad7e8cd2cc3d2a4d20a", "hex")
  await chooseFile(page, "Choose a file", "old.csv", legacy)
  await expect(page.getByRole("alert")).toContainText("CSV UTF-8")
  await expectAccessible(page)

  await chooseFile(page, "Choose a file", "stock.csv", sheet(150))
  await expectFigures(page, { New: 3, Updated: 0, Skipped: "3,000" })
  await page.getByRole("radio", { name: "Skipped (3,000)" }).click()
  await expect(shown(page, "Row 5")).toBeVisible()
  expect(await shown(page, "The product has no price").count()).toBeLessThan(99)
  await expectAccessible(page)
  await page.getByRole("radio", { name: "Warnings (1)" }).click()
  await expect(shown(page, /is negative, so it starts at 0/)).toBeVisible()
  await button(page, "Import 3 products").click()
  await expect(shown(page, "Required")).toBeVisible()
  expect(await catalogue()).toEqual({})

  await fillIn(page, { "Opening stock": "7" })
  await button(page, "Import 3 products").click()
  await button(page, "See products").click()
  await expect(button(page, /฿/)).toHaveCount(3)

  await button(page, "Import").click()
  await chooseFile(page, "Choose a file", "stock.csv", sheet(180))
  await expectFigures(page, { New: 0, Updated: 1, Unchanged: 2 })
  await expect(shown(page, "฿150.00 → ฿180.00")).toBeVisible()
  await button(page, "Import 1 product").click()
  await expect(shown(page, "Import complete")).toBeVisible()
  expect(await catalogue()).toEqual({
    "001": [18000, 5],
    "002": [9000, 7],
    "003": [6000, 0],
  })
})

test("an import asks which price and before renaming, and takes a column as a count", async ({
  page,
  shop,
}) => {
  const shirt = await shop.product(2)
  const choose = (name) => page.getByRole("radio", { name }).click()
  await signInAs(page, shop.email, "/products/import")
  await chooseFile(
    page,
    "Choose a file",
    "list.csv",
    "SKU,Name,Price 1,Price 2,Stock,Brand\nA,Tee,100,120,7,Mali",
  )
  await expect(shown(page, "Which column is the selling price?")).toBeVisible()
  await expectAccessible(page)
  await choose("Price 2, 120")
  await expect(shown(page, "Shirt → Tee")).toBeVisible()

  await choose("Columns (6)")
  await button(page, /^Brand, Mali, Not read/).click()
  await choose("Variant")
  await expect(button(page, /^Brand, Mali, Variant/)).toBeVisible()
  await choose("The same: use the file's names")
  await expect(button(page, "Import 1 product")).toBeVisible()
  await page.getByRole("switch", { name: "This file is a stock count" }).click()
  await choose("Updated (1)")
  await expect(shown(page, "2 → 7")).toBeVisible()
  await button(page, "Import 1 product").click()
  await expect(shown(page, "Import complete")).toBeVisible()
  expect(await ok(shop.owner.get(`/products/${shirt.id}`))).toMatchObject({
    name: "Tee",
    variant: "Mali",
    price_minor: 12000,
    available: 7,
  })
})
