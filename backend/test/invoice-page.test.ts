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
import { ADDRESS } from "./support/shop"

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

describe("privacy", () => {
  test("field case 10: a crawler or link preview learns nothing and changes nothing", async () => {
    const { customer, latest } = await invoiced()
    const before = await latest()
    const { headers, body } = await customer.open()
    expect(headers.get("x-robots-tag")).toContain("noindex")
    expect(headers.get("cache-control")).toBe("no-store")
    expect(headers.get("referrer-policy")).toBe("no-referrer")
    expect(headers.get("content-security-policy")).toContain(
      "default-src 'none'",
    )
    expect(headers.get("content-security-policy")).not.toMatch(
      /unsafe|http:|\*/,
    )
    const head = body.slice(0, body.indexOf("<style"))
    expect(head).toMatch(/<title>Test Shop.*og:title.*og:description/)
    expect(head).not.toMatch(/Malee|5678|คลองเตย|340\.00|Shirt/)
    for (const below of ["/pay", "/transfer-notice", "/status"])
      await customer.open(below)
    expect(await latest()).toEqual(before)
  })

  test("holds no staff note, email or whole phone number", async () => {
    const { customer, edit } = await invoiced({
      changed: {
        note: "Haggles a lot",
        customer: {
          name: "Malee",
          phone: "0812345678",
          email: "malee@example.org",
        },
      },
    })
    const { body } = await customer.open()
    expect(body).toContain("••• ••• 5678")
    expect(body).not.toMatch(/Haggles|malee@|234.?5678/)

    await edit(2, {
      address: {
        ...ADDRESS,
        recipient_name: "Noi",
        recipient_phone: "0899994321",
      },
    })
    expect(await customer.read()).toContain("Noi ••• ••• 4321")
  })

  test.each([
    ["shipped", ["confirm-payment", "ship"]],
    ["cancelled", ["cancel"]],
  ])(
    "30 days after it was %s, its link shows no street or recipient",
    async (kind, moves) => {
      const address = {
        ...ADDRESS,
        recipient_name: "Noi",
        recipient_phone: "0899994321",
      }
      const { order, customer, staff } = await invoiced({
        changed: { address },
      })
      await customer.report()
      for (const move of moves) await staff(move)
      const after = async (days) => {
        await db.orderEvent.updateMany({
          where: { order_id: order.id, kind },
          data: { created_at: new Date(Date.now() - days * 24 * 3600_000) },
        })
        return customer.read()
      }
      expect(await after(29.9)).toContain(`Noi ••• ••• 4321 ${ADDRESS.line1}`)
      const old = await after(30.1)
      expect(old).toContain("กรุงเทพมหานคร 10110")
      expect(old).not.toMatch(/Noi|4321|Malee|5678|ซอยทดสอบ/)
    },
  )

  test("people's text stays text", async () => {
    const markup = `"><img src=x onerror=alert(1)></title></script>`
    const { customer, staff } = await invoiced({
      profile: { name: markup },
      changed: { customer: { name: markup, phone: "0812345678" } },
    })
    await customer.report()
    await staff("reject-payment", { reason: markup })
    const { body } = await customer.report({
      amount: markup,
      paid_at: markup,
      note: markup,
    })
    expect(body).toContain("&lt;img src=x")
    expect(body).not.toContain("<img src=x")
  })

  test("the first customer's link dies when the order goes to another", async () => {
    const { customer, edit } = await invoiced()
    await edit(2, { customer: { name: "Somchai", phone: "0899999999" } })
    for (const answer of [
      await customer.open(),
      await customer.report(),
      await customer.open(`/payments/${crypto.randomUUID()}`),
    ]) {
      expect(answer.status).toBe(404)
      expect(answer.body).not.toContain("Somchai")
    }
  })
})

describe("the PromptPay QR, decoded again", () => {
  const scan = async ({ body }) => parse((await readQrCodes(body))[0], true)

  test.each([
    ["+66 81-222-3333", "01", "0066812223333"],
    ["0-1234-56789-01-2", "02", "0123456789012"],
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
