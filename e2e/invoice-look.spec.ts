import { freePort } from "../scripts/free-port"
import { invoiceFor } from "./invoice-support"
import { expectAccessible } from "./support/access"
import { ADDRESS, database, ok } from "./support/server"
import { slipPicture } from "./support/slip"
import { expect, test } from "./support/test"

test.use({ viewport: { width: 320, height: 568 } })

const LONG = "ห้างหุ้นส่วนจำกัดผ้าฝ้ายทอมือย้อมครามธรรมชาติบ้านหนองบัวน้อย".repeat(3)
const UNBROKEN = "W".repeat(50)

async function expectFits(page) {
  const outside = await page
    .locator("body *:not(path)")
    .evaluateAll((all) =>
      all
        .filter((element) => element.getBoundingClientRect().right > innerWidth)
        .map((element) => element.outerHTML.slice(0, 200)),
    )
  expect(outside).toEqual([])
  await expect(page.locator("html")).toHaveJSProperty("scrollWidth", 320)
}

for (const language of ["th", "en"]) {
  test(`the main states are accessible and fit 320 px, in ${language}`, async ({
    page,
    shop,
  }) => {
    const profile = {
      language,
      name: LONG,
      contact_phone: "02 000 0000",
      unpaid_limit_minutes: 60,
    }
    await ok(shop.owner.patch("/shop", profile))
    const check = async (sign, link?) => {
      if (link) await page.goto(link)
      await expect(page.locator(sign).first()).toBeVisible()
      await expectAccessible(page)
      await expectFits(page)
    }

    const { link, order, staff } = await invoiceFor(shop)
    await check(".qr", link)
    await page.locator("#amount").fill("x")
    await page.locator("#send").click()
    await check("#amount-error")
    await shop.report(order)
    await check(".disc.payment_review", link)
    await staff("reject-payment", { reason: LONG })
    await check(".danger", link)
    await shop.report(order)
    await staff("confirm-payment")
    await check(".disc.paid", link)
    await staff("ship", { tracking_no: UNBROKEN })
    await page.goto(link)
    await page.locator("summary").click()
    await check(".disc.shipped")

    const online = await invoiceFor(shop, "online")
    await check("form", online.link)
    await page.locator("form button").click()
    await check("[value=decline]")
    await page.locator("[value=decline]").click()
    await check(".danger")
    const attempts = { order_id: online.order.id }
    await database().paymentAttempt.updateMany({
      where: attempts,
      data: { state: "approved" },
    })
    await check(".disc.awaiting_payment", online.link)
    await database().paymentAttempt.updateMany({
      where: attempts,
      data: { state: "failed" },
    })
    await online.staff("cancel")
    await check(".disc.cancelled", online.link)
    await check(".verdict", `/invoice/gone?lang=${language}`)
  })
}

test("100 lines with long names and large sums fit 320 px, and print without controls", async ({
  page,
  shop,
}) => {
  const lines = []
  for (let line = 0; line < 100; line++) {
    const fields = {
      name: LONG,
      variant: UNBROKEN,
      price_minor: line ? 100 : 1_900_000,
    }
    lines.push([await shop.product(999, fields), 999])
  }
  const bank = {
    bank_name: LONG,
    account_name: UNBROKEN,
    account_number: "1".repeat(50),
  }
  await ok(shop.owner.patch(`/payment-methods/${shop.payment.id}`, bank))
  const order = await shop.place(lines, {
    customer: { name: LONG, phone: "0812345678" },
    address: { ...ADDRESS, line1: LONG + UNBROKEN },
  })
  await page.goto(order.invoice_url)
  await expect(page.getByRole("listitem")).toHaveCount(100)
  await expectFits(page)

  await page.emulateMedia({ media: "print" })
  await expect(page.getByRole("button")).toHaveCount(0)
  await expect(page.getByText(bank.account_number)).toBeVisible()
})

test.describe("in LINE's browser", () => {
  test.use({
    userAgent: "Mozilla/5.0 (iPhone) Safari Line/14.9.0",
    javaScriptEnabled: false,
  })

  test("Save QR shows the whole code for a screenshot", async ({
    page,
    shop,
  }) => {
    await page.goto((await invoiceFor(shop)).link)
    await page.getByRole("link", { name: "Save QR" }).click()
    await expect(page.getByText("Take a screenshot now")).toBeInViewport()
    await expect(page.getByAltText("PromptPay QR")).toBeInViewport({ ratio: 1 })
    await page.getByRole("link", { name: "Done" }).click()
    await expect(page.getByText("Take a screenshot now")).toBeHidden()
  })

  test("a picture loads from its own https address, which is not told the link", async ({
    page,
    shop,
  }) => {
    const logo_url = `https://localhost:${await freePort()}/logo.png`
    const body = await slipPicture("teal")
    await ok(shop.owner.patch("/shop", { logo_url }))
    await page.route(logo_url, (route) => route.fulfill({ body }))
    const asked = page.waitForRequest(logo_url)
    await page.goto((await invoiceFor(shop)).link)
    expect((await asked).headers().referer).toBeFalsy()
    await expect(page.locator(".logo")).not.toHaveJSProperty("naturalWidth", 0)
  })
})
