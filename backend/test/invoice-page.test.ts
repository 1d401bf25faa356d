import { parse } from "promptparse"
import { describe, expect, test, vi } from "vitest"
import { db } from "../src/lib/database/connection"
import { readQrCodes } from "../src/lib/qr-reader"
import * as invoices from "../src/services/orders/invoice.service"
import { expectBooksBalance } from "./support/books"
import { client, form, ok } from "./support/client"
import {
  customerOf,
  drawSlip,
  invoiced,
  invoicePath,
  textOf,
} from "./support/invoice"
import { serve } from "./support/server"

const server = serve()

describe("the page", () => {
  test("follows an order from due to shipped", async () => {
    const { customer, staff } = await invoiced()
    const due = await customer.read()
    for (const part of [
      "Test Shop",
      "Order #1",
      "2 × ฿150.00",
      "Subtotal ฿300.00",
      "Delivery ฿40.00",
      "Total ฿340.00",
      "000-0-00000-0",
      "แขวงคลองเตย",
    ]) {
      expect(due).toContain(part)
    }
    expect(due.indexOf("Amount due ฿340.00")).toBeLessThan(
      due.indexOf("Your order"),
    )

    await customer.report()
    expect(await customer.read()).toContain(
      "The shop is checking your transfer",
    )
    await staff("reject-payment", { reason: "Nothing arrived" })
    expect(await customer.read()).toMatch(
      /Nothing arrived.*Tell us you have paid/,
    )
    await customer.report()
    await staff("confirm-payment")
    expect(await customer.read()).toContain("payment received")
    await staff("ship", { tracking_no: "TH0123" })
    const { body } = await customer.open()
    expect(textOf(body)).toContain("Tracking number TH0123")
    expect(body).not.toMatch(/promptpay\.png|000-0-00000-0/)
  })

  test("speaks the shop's language unless another is chosen, also after a post", async () => {
    const { order, customer } = await invoiced({ profile: { language: "th" } })
    expect(await customer.read()).toContain("ยอดที่ต้องชำระ")
    expect((await customer.open("?lang=xx")).body).toContain('<html lang="th"')
    expect((await customer.open("?lang=en")).body).toContain("Amount due")
    const sent = await client().post(
      invoicePath(order, "/transfer-notice?lang=en"),
      form({ amount: "340", paid_at: "2025-01-06T10:00" }),
    )
    expect(sent.headers.get("location")).toBe(invoicePath(order, "?lang=en"))
  })

  test("that cannot be read offers to try again, and does not call the order missing", async () => {
    const { customer } = await invoiced()
    vi.spyOn(invoices, "readInvoice").mockRejectedValueOnce(
      new Error("no database"),
    )
    const { status, body } = await customer.open()
    expect(status).toBe(500)
    expect(textOf(body)).toContain("This page cannot open right now")
    expect(body).toContain('href="">Try again</a>')
    expect(await customer.read()).toContain("Amount due")
  })

  test("shows the time limit, and no QR once it passed while the server was down", async () => {
    const { shop, product, place } = await invoiced()
    await ok(shop.owner.patch("/shop", { unpaid_limit_minutes: 60 }))
    const order = await place(1)
    const limit = (expires_at) =>
      db.order.update({ where: { id: order.id }, data: { expires_at } })
    await limit(new Date("2090-01-05T17:30Z"))
    expect(await customerOf(order).read()).toContain("Pay by 6 Jan 2090, 00:30")

    await limit(new Date(Date.now() + 300))
    await server.stop()
    await server.start()
    await expect.poll(() => shop.stock(product)).toEqual([5, 2])
    const { body } = await customerOf(order).open()
    expect(body).toContain("The time to pay has passed")
    expect(body).not.toMatch(/promptpay\.png/)
    await expectBooksBalance()
  })

  test("a wrong link gets a friendly 404, and one with a word stuck on opens", async () => {
    const { customer } = await invoiced()
    expect((await customer.open(encodeURIComponent("ค่ะ"))).status).toBe(200)
    for (const token of ["short", "x".repeat(32), "%00"]) {
      const page = await client().get(`/invoice/${token}`, {
        "accept-language": "th",
      })
      expect(page.status).toBe(404)
      expect(page.body).toContain("ไม่พบออเดอร์นี้")
    }
  })

  test("an unpaid invoice shows corrected bank details, and an open page learns of it", async () => {
    const { shop, customer } = await invoiced()
    const before = (await customer.open("/status")).body.version
    expect((await customer.open()).body).toContain(`data-version="${before}"`)
    await ok(
      shop.owner.patch(`/payment-methods/${shop.payment.id}`, {
        account_number: "111-1-11111-1",
      }),
    )
    expect((await customer.open()).body).toContain('data-copy="1111111111"')
    expect((await customer.open("/status")).body.version).not.toBe(before)
  })

  test("Save QR needs no download in a chat app's browser", async () => {
    const { customer } = await invoiced()
    const downloads = async (agent) => {
      const { body } = await customer.open("", { "user-agent": agent })
      expect(body).toContain('href="#qr"')
      return body.includes(" download=")
    }
    const iphone =
      "Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) Mobile/15E148"
    expect(await downloads(`${iphone} Safari/604.1`)).toBe(true)
    for (const app of [
      "Safari Line/14.9.0",
      "[FBAN/MessengerForiOS;FBAV/460.0]",
      "Instagram 330.0",
    ])
      expect(await downloads(`${iphone} ${app}`), app).toBe(false)
    expect(
      await downloads("Mozilla/5.0 (Linux; Android 14; wv) Chrome/125"),
    ).toBe(false)
  })

  test("pictures load from this server or over https, with no referrer", async () => {
    const { shop, product, customer } = await invoiced()
    const own = await ok(
      shop.owner.post("/images", form({ file: await drawSlip("x") })),
    )
    const shownFor = async (url) => {
      await ok(shop.owner.patch("/shop", { logo_url: url }))
      await ok(shop.owner.patch(`/products/${product.id}`, { image_url: url }))
      const { body } = await customer.open()
      return body.match(/<[^>]+>/g).filter((tag) => tag.includes(url))
    }
    const picture = expect.stringMatching(
      /^<img .*referrerPolicy="no-referrer"/,
    )
    for (const url of [own.url, "https://cdn.example.com/a.png"])
      expect(await shownFor(url)).toEqual([picture, picture])
    expect(await shownFor("http://cdn.example.com/a.png")).toEqual([])
  })
})

describe("the PromptPay QR, decoded again", () => {
  const scan = async ({ body }) => parse((await readQrCodes(body))[0], true)

  test.each([
    ["+66 81-222-3333", "01", "0066812223333"],
    ["0-1234-56789-01-6", "02", "0123456789016"],
    ["004 9990 0028 8505", "03", "004999000288505"],
  ])("carries %s and the exact amount", async (promptpay_id, tag, target) => {
    const { shop, customer, edit } = await invoiced()
    const method = `/payment-methods/${shop.payment.id}`
    await ok(shop.owner.patch(method, { promptpay_id }))
    await edit(2, { discount_minor: 1 })
    const code = await scan(await customer.open("/promptpay.png"))
    expect(code.getTagValue("29", "00")).toBe("A000000677010111")
    expect(code.getTagValue("29", tag)).toBe(target)
    expect(["53", "54", "58"].map((id) => code.getTagValue(id))).toEqual([
      "764",
      "339.99",
      "TH",
    ])

    const trial = await scan(await shop.owner.get(`${method}/promptpay.png`))
    expect(trial.getTagValue("29", tag)).toBe(target)
    expect(trial.getTagValue("54")).toBeUndefined()
  })

  test("exists only for a PromptPay ID, while payment is due", async () => {
    const { shop, customer, place } = await invoiced()
    await customer.report()
    expect((await customer.open("/promptpay.png")).status).toBe(404)
    const method = `/payment-methods/${shop.payment.id}`
    await ok(shop.owner.patch(method, { promptpay_id: null }))
    expect(
      (await customerOf(await place()).open("/promptpay.png")).status,
    ).toBe(404)
    expect((await shop.owner.get(`${method}/promptpay.png`)).status).toBe(404)
  })
})

test("with default settings, nothing that a customer does marks an order paid", async () => {
  const { shop, product, order, customer, latest } = await invoiced()
  // As if a provider had been set when the order was placed.
  const id = crypto.randomUUID()
  await db.paymentMethod.update({
    where: { id: shop.payment.id },
    data: { kind: "online", promptpay_id: null },
  })
  await db.paymentAttempt.create({
    data: {
      id,
      order_id: order.id,
      order_revision: 1,
      provider_ref: id,
      amount_minor: 34000,
    },
  })
  expect(await customer.read()).toContain("Online payment is not available")
  expect((await customer.pay()).status).toBe(409)
  const approve = new URLSearchParams({ outcome: "approve" })
  expect((await client().post(`/sandbox/payments/${id}`, approve)).status).toBe(
    404,
  )
  await customer.open(`/payments/${id}?state=captured`)
  await client().post("/payments/callback", {
    reference: id,
    state: "captured",
  })
  await customer.report({
    status: "paid",
    state: "accepted",
    slip: await drawSlip("x"),
  })
  const confirm = await client(order.invoice_token).post(
    `/orders/${order.id}/confirm-payment`,
    {},
  )
  expect(confirm.status).toBe(401)
  expect((await latest()).status).toBe("payment_review")
  expect(await shop.stock(product)).toEqual([5, 2])
})
