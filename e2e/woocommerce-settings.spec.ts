// The app's side of the link. The plugin's calls are made by a stand-in.
import { tsImport } from "tsx/esm/api"
import { expectAccessible } from "./support/access"
import { button, clipboardOf, shown, signInAs } from "./support/app"
import { submitSheet } from "./support/forms"
import { expect, test } from "./support/test"

const { linkSite, siteOrder } = await tsImport(
  "../backend/test/support/website.ts",
  import.meta.url,
)

test("the owner gets the plugin, settles what the site reports, and unlinks it", async ({
  page,
  shop,
  origin,
}) => {
  await signInAs(page, shop.email, "/settings/storefront-keys")
  await button(page, "Copy link").click()
  await expect(shown(page, "Copied")).toBeVisible()
  await expect(await page.request.get(await clipboardOf(page))).toBeOK()
  await expect(shown(page, origin)).toBeVisible()
  await expectAccessible(page)

  const mug = await shop.product(5, { sku: "A1", name: "Mug" })
  await shop.product(5, { sku: "A2", name: "Fan" })
  const site = await linkSite(shop)
  const cup = await site.add({ sku: "A1", name: "Cup" })
  await site.add({ sku: "A2", name: "Soap" })
  const sale = siteOrder([[await site.add({ name: "Hat" }), 7]])("processing")
  await site.report(sale)
  await expect(page.getByText(/1 product linked\s+Last called/)).toBeVisible()
  await expect(shown(page, "Hat: 2 short")).toBeVisible()
  await expectAccessible(page)
  await button(page, `Dismiss, Website order #${sale.number}`).click()
  await expect(shown(page, "Sold without stock")).toBeHidden()

  await button(page, /^Not matched \(2\)/).click()
  await button(page, "Choose all with the same SKU").click()
  await page
    .getByRole("radiogroup", { name: "Soap" })
    .getByRole("radio", { name: "Add as a new product" })
    .click()
  await submitSheet(page, {}, "Save")
  await expect(page.getByText("3 products linked")).toBeVisible()
  expect(await site.product(cup)).toMatchObject({ id: mug.id, name: "Cup" })
  expect((await shop.owner.get("/products?q=A2")).body.items).toHaveLength(2)

  await button(page, "Unlink").click()
  await submitSheet(page, {}, "Unlink")
  await expect(shown(page, "Link your WooCommerce site")).toBeVisible()
})
