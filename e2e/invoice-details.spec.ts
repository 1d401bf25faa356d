import { heading, invoiceFor } from "./invoice-support"
import { expectAccessible } from "./support/access"
import { button } from "./support/app"
import { slipPicture } from "./support/slip"
import { expect, test } from "./support/test"

const LATER = { details_later: true, customer: { name: "ploy" }, address: null }
const field = (page, label) => page.getByLabel(label, { exact: true })

async function type(page, values) {
  for (const [label, value] of Object.entries(values))
    await field(page, label).fill(value)
}

test("a postcode completes the places, and a wrong phone costs neither them nor the slip", async ({
  page,
  shop,
}) => {
  const { link, order } = await invoiceFor(shop, "bank_transfer", LATER)
  await page.goto(link)
  const buffer = await slipPicture("seagreen")
  await page
    .getByLabel("Slip")
    .setInputFiles({ name: "slip.png", mimeType: "image/png", buffer })
  await type(page, {
    "Full name": "Ploy S.",
    Phone: "089",
    "House number and street": "7 Moo 2",
    Postcode: "50200",
  })
  await expect(field(page, "Province")).toHaveValue("เชียงใหม่")
  await type(page, { District: "Wattana", Postcode: "10110" })
  await expect(field(page, "Province")).toHaveValue("กรุงเทพมหานคร")
  await expect(field(page, "District")).toHaveValue("Wattana")
  await field(page, "Choose your area").selectOption("คลองตันเหนือ · วัฒนา")
  await expectAccessible(page)
  await button(page, "Send to the shop").click()

  await expect(field(page, "Phone")).toBeFocused()
  await type(page, { Phone: "0891112222" })
  await button(page, "Save details").click()
  await expect(page.getByText("แขวงคลองตันเหนือ เขตวัฒนา")).toBeVisible()
  expect(await shop.order(order)).toMatchObject({
    customer: { name: "Ploy S." },
    transfer_notices: [{ slip_url: expect.any(String) }],
  })
})

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false })

  test("Confirm order takes the address, after a mistake", async ({
    page,
    shop,
  }) => {
    const { link, staff } = await invoiceFor(shop, "cash_on_delivery", LATER)
    await page.goto(link)
    await type(page, {
      "Full name": "Ploy S.",
      Phone: "0891112222",
      "House number and street": "7 Moo 2",
      Postcode: "502",
      Province: "Chiang Mai",
    })
    await button(page, "Confirm order").click()
    await expect(page.getByRole("alert")).toBeInViewport()
    await type(page, { Postcode: "50200" })
    await button(page, "Confirm order").click()
    await expect(heading(page, "order confirmed")).toBeInViewport()
    expect((await staff("ship")).address_snapshot.line1).toBe("7 Moo 2")
  })
})
