import { readFile } from "node:fs/promises"
import { heading, invoiceFor } from "./invoice-support"
import { button } from "./support/app"
import { ok } from "./support/server"
import { slipPicture } from "./support/slip"
import { expect, test } from "./support/test"

const attach = (page, buffer) =>
  page
    .getByLabel("Slip")
    .setInputFiles({ name: "สลิป.png", mimeType: "image/png", buffer })

for (const javaScriptEnabled of [true, false]) {
  test.describe(`JavaScript ${javaScriptEnabled ? "on" : "off"}`, () => {
    test.use({ javaScriptEnabled })

    test("acceptance 7, invoice link: it opens with matching totals, from this server alone", async ({
      page,
      shop,
      origin,
    }) => {
      const { link } = await invoiceFor(shop)
      await ok(
        shop.owner.patch("/shop", { logo_url: "http://localhost:9/logo.png" }),
      )
      const [origins, faults] = [new Set(), []]
      page.on("request", (request) =>
        origins.add(new URL(request.url()).origin),
      )
      page.on("console", (message) => faults.push(message.text()))
      await page.goto(link, { waitUntil: "networkidle" })
      expect([[...origins], faults]).toEqual([[origin], []])

      await expect(page.locator(".totals > *")).toHaveText([
        "Subtotal฿300.00",
        "Delivery฿40.00",
        "Total฿340.00",
      ])
      await expect(
        page.getByRole("img", { name: "PromptPay QR for ฿340.00" }),
      ).toBeInViewport({ ratio: 1 })
      await expect(button(page, /^Copy/)).toHaveCount(javaScriptEnabled ? 3 : 0)
      const saving = page.waitForEvent("download")
      await page.getByRole("link", { name: "Save QR" }).click()
      const saved = await saving
      expect(saved.suggestedFilename()).toBe("promptpay-1.png")
      expect(
        (await readFile(await saved.path())).toString("latin1", 1, 4),
      ).toBe("PNG")

      await page.getByRole("link", { name: "ไทย" }).click()
      await expect(heading(page, "ยอดที่ต้องชำระ")).toBeVisible()
    })

    test("acceptance 9, bank transfer: a notice with a slip goes to review, and Confirm lowers on-hand", async ({
      page,
      shop,
    }) => {
      const { link, order, product, staff } = await invoiceFor(shop)
      await page.goto(link)
      await attach(page, await slipPicture("seagreen"))
      await button(page, "Send to the shop").click()
      await expect(heading(page, "Thank you")).toBeInViewport()

      const { status, transfer_notices } = await shop.order(order)
      expect(status).toBe("payment_review")
      expect(transfer_notices).toMatchObject([
        { amount_minor: 34000, slip_url: expect.any(String) },
      ])
      // Prefilled on the shop's clock, though this browser's is far from it.
      expect(
        Math.abs(Date.now() - Date.parse(transfer_notices[0].paid_at)),
      ).toBeLessThan(600_000)

      await staff("confirm-payment")
      expect(await shop.stock(product)).toEqual([3, 0])
      await page.reload()
      await expect(heading(page, "payment received")).toBeVisible()
    })

    test("acceptance 10, online pay: the sandbox declines, then approves, and the order is paid", async ({
      page,
      shop,
    }) => {
      const { link, order, product } = await invoiceFor(shop, "online")
      await page.goto(link)
      await button(page, "Pay now").click()
      await button(page, "Decline").click()
      await expect(page.getByRole("alert")).toContainText("did not go through")
      await button(page, "Pay now").click()
      await button(page, "Approve").click()
      await expect(heading(page, "payment received")).toBeVisible()
      expect(await shop.order(order)).toMatchObject({
        status: "paid",
        payment_attempts: [{ state: "failed" }, { state: "captured" }],
      })
      expect(await shop.stock(product)).toEqual([3, 0])
    })

    test("field case 8: paying from an old page is refused with the new total", async ({
      page,
      shop,
    }) => {
      const { link, raiseTo490 } = await invoiceFor(shop, "online")
      // So that the script does not get there first.
      await page.route("**/status", (route) => route.abort())
      await page.goto(link)
      await raiseTo490()
      await button(page, "Pay now").click()
      await expect(page.getByRole("alert")).toContainText("now ฿490.00")
    })

    test("field case 12: a bad file is named, the typing stays, and no slip is needed", async ({
      page,
      shop,
    }) => {
      const { link, order } = await invoiceFor(shop)
      await page.goto(link)
      await page.getByLabel("Amount transferred").fill("๓๔๐")
      await page.getByLabel("Date and time").fill("2569-01-06T00:30")
      await page.getByLabel("Note").fill("โอนแล้วค่ะ")
      for (const [file, message] of [
        [Buffer.alloc(6 * 2 ** 20), "This file is larger than 5 MB"],
        [Buffer.from("%PDF-1.7"), "Choose a JPEG or PNG picture"],
      ]) {
        await attach(page, file)
        await button(page, "Send to the shop").click()
        await expect(page.getByText(message)).toBeInViewport()
      }
      await page.getByLabel("Note").press("Enter")
      await expect(heading(page, "Thank you")).toBeVisible()
      expect((await shop.order(order)).transfer_notices).toMatchObject([
        {
          amount_minor: 34000,
          paid_at: "2026-01-05T17:30:00.000Z",
          note: "โอนแล้วค่ะ",
          slip_url: null,
        },
      ])
    })
  })
}
