import { randomUUID } from "node:crypto"
import { afterEach, beforeAll, describe, expect, test } from "vitest"
import { changes } from "../src/lib/changes"
import { db, pool } from "../src/lib/database/connection"
import { ok } from "./support/client"
import { mailServer } from "./support/mail-server"
import { dealings, tradingShop } from "./support/sale"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

const smtp = await mailServer()
const environment = {
  SMTP_URL: smtp.url,
  PUBLIC_URL: "https://orders.example.com",
  MAIL_FROM: "",
}
const server = serve({ environment })

let shop, shirt
beforeAll(async () => {
  shop = await tradingShop()
  shirt = await shop.product(1000, { variant: "Black / M" })
})
afterEach(() => {
  smtp.receiving = async () => {}
})

let phones = 0
const buyer = (name = "Malee Test") => ({
  name,
  phone: `08100${String(++phones).padStart(5, "0")}`,
  email: `${randomUUID()}@example.com`,
})
const place = (changed = {}) =>
  shop.place([[shirt, 2]], { customer: buyer(), ...changed })
const mailFor = (order) => smtp.to(order.customer.email)
const expectLogs = (order, ...logs) =>
  expect
    .poll(() =>
      db.emailLog.findMany({
        where: { order_id: order.id },
        orderBy: { created_at: "asc" },
      }),
    )
    .toMatchObject(logs)
const sent = { state: "sent", last_error: null }

const refuse = (responseCode) => {
  smtp.receiving = async () => {
    throw Object.assign(new Error("Not today"), { responseCode })
  }
}
/** Makes an order's waiting email due, and answers how long it had to wait. */
const skipWait = async (order) => {
  const { rows } = await pool.query(
    `WITH waiting AS (SELECT id, next_attempt_at FROM email_logs WHERE order_id = $1 AND state = 'queued')
     UPDATE email_logs SET next_attempt_at = now() FROM waiting WHERE email_logs.id = waiting.id
     RETURNING extract(epoch FROM waiting.next_attempt_at - now())::float AS seconds`,
    [order.id],
  )
  return rows[0]?.seconds
}
/** The email that `queue` adds to its order fails once, then waits until `skipWait`. */
const heldBack = async (queue, ...earlier) => {
  refuse(451)
  const order = await queue()
  await expectLogs(order, ...earlier, { state: "queued", attempts: 1 })
  await db.emailLog.updateMany({
    where: { order_id: order.id },
    data: { next_attempt_at: new Date("2100-01-01") },
  })
  smtp.receiving = async () => {}
  return order
}
const placeWaiting = () => heldBack(place)
const restart = async (changed) => {
  await server.stop()
  await server.start({ ...environment, ...changed })
}

describe("what is sent", () => {
  test("an order's email has its items, totals and link, and never the note", async () => {
    const order = await place({ discount_minor: 1500, note: "haggles a lot" })
    await expectLogs(order, { ...sent, kind: "order_placed", attempts: 1 })
    const [mail, ...copies] = mailFor(order)
    expect(copies).toEqual([])
    expect(mail.subject).toBe(`Your order #${order.number} from Test Shop`)
    const theShop = [{ name: "Test Shop", address: "shop@example.com" }]
    expect([mail.from.value, mail.replyTo.value]).toEqual([theShop, theShop])
    for (const part of [mail.html, mail.text]) {
      for (const text of [
        "Shirt (Black / M)",
        "2 × ฿150.00",
        "฿300.00",
        "฿40.00",
        "−฿15.00",
        "฿325.00",
        `https://orders.example.com/invoice/${order.invoice_token}`,
      ]) {
        expect(part).toContain(text)
      }
      expect(part).not.toContain("haggles")
    }
  })

  test("Resend and a confirmed payment each send one more", async () => {
    const order = await place()
    await ok(shop.owner.post(`/orders/${order.id}/resend-email`))
    await expectLogs(order, sent, sent)
    await ok(shop.report(order))
    await ok(shop.owner.post(`/orders/${order.id}/confirm-payment`))
    await expectLogs(order, sent, sent, { ...sent, kind: "payment_received" })
    expect(mailFor(order)).toHaveLength(3)
    const receipt = mailFor(order)[2]
    expect(receipt.subject).toContain("Payment received")
    expect(receipt.text).not.toContain("and pay")
  })

  test("a Thai shop writes in Thai, with its time limit", async () => {
    const thai = await openShop({
      name: "บ้านขนม",
      language: "th",
      unpaid_limit_minutes: 60,
    })
    const order = await thai.place([[await thai.product(1), 1]], {
      customer: buyer("มาลี"),
    })
    await expectLogs(order, sent)
    const [mail] = mailFor(order)
    expect(mail.subject).toBe("ออเดอร์ #1 ของคุณจาก บ้านขนม")
    expect(mail.html).toContain('lang="th"')
    expect(mail.text).toContain("ยอดรวม: ฿190.00")
    expect(mail.text).toContain("โปรดชำระภายใน")
  })

  test("line breaks and markup in names stay text", async () => {
    const name =
      'Ann <b>"Bee"</b>, c@example.com\r\nBcc: d@example.com\r\n.\r\nend'
    const odd = await openShop({ name })
    const order = await odd.place([[await odd.product(1, { name }), 1]], {
      customer: buyer(name),
    })
    await expectLogs(order, sent)
    const [mail] = mailFor(order)
    const asOneLine = name.replaceAll("\r\n", " ")
    expect(mail.recipients).toEqual([order.customer.email])
    expect(mail.headers.has("bcc")).toBe(false)
    expect(mail.to.value).toEqual([
      { name: asOneLine, address: order.customer.email },
    ])
    expect(mail.subject).toBe(`Your order #1 from ${asOneLine}`)
    expect(mail.text).toContain(`Hello ${asOneLine},`)
    expect(mail.html).toContain("Ann &lt;b&gt;")
    expect(mail.html).not.toContain("<b>")
  })

  test("after a part payment, it asks for the rest", async () => {
    const sale = dealings(shop, await place())
    await expectLogs(sale.order, sent)
    await ok(sale.transfer(100))
    await sale.make("accept-part-payment")
    await sale.make("resend-email")
    await expectLogs(sale.order, sent, sent)
    const { text, html } = mailFor(sale.order)[1]
    expect(text).toContain("Total: ฿340.00\nPaid: −฿100.00\nRemaining: ฿240.00")
    expect(html).toContain("Please pay the remaining ฿240.00")
  })

  test("it suits cash on delivery, a pickup and missing details", async () => {
    const textFor = async (changed) => {
      const order = await place({ payment_method_id: shop.cash.id, ...changed })
      await expectLogs(order, sent)
      return mailFor(order)[0].text
    }
    const cash = await textFor({})
    expect(cash).toMatch(
      /pay ฿340\.00 when it is delivered.*View and confirm order/s,
    )
    expect(cash).not.toMatch(/and pay|pay from your invoice/)
    const pickup = await textFor({
      delivery_method_id: shop.pickup.id,
      address: null,
    })
    expect(pickup).toMatch(/when you pick it up.*Pickup by:\nMalee/s)
    const later = await textFor({ details_later: true, address: null })
    expect(later).toContain("We still need your delivery address")
    expect(pickup + later).not.toContain("Deliver to")
  })

  test("it links to the courier, and loads no picture over plain http", async () => {
    const lines = []
    for (const scheme of ["http", "https"]) {
      const image_url = `${scheme}://cdn.example.com/a.png`
      lines.push([await shop.product(1, { image_url }), 1])
    }
    const terms = { customer: buyer(), payment_method_id: shop.cash.id }
    const sale = dealings(shop, await shop.place(lines, terms))
    await expectLogs(sale.order, sent)
    await sale.make("ship", { tracking_no: "EF123456785TH" })
    await sale.make("resend-email")
    await expectLogs(sale.order, sent, sent)
    const { text, html } = mailFor(sale.order)[1]
    for (const part of [text, html])
      expect(part).toContain("?trackNumber=EF123456785TH")
    expect(html).toContain('src="https://cdn.example.com/a.png"')
    expect(html).not.toContain("http://cdn")
  })

  test("a sent email is outdated by an edit of the total, and its resend is not", async () => {
    const customer = buyer()
    const sale = dealings(shop, await place({ customer }))
    const outdated = async () =>
      (await sale.latest()).emails.map((email) => email.outdated)
    await expectLogs(sale.order, sent)
    await ok(sale.edit([[shirt, 2]], { customer, note: "Fragile" }))
    expect(await outdated()).toEqual([false])
    await ok(sale.edit([[shirt, 3]], { customer }))
    await sale.make("resend-email")
    await expectLogs(sale.order, sent, sent)
    expect(await outdated()).toEqual([true, false])
    expect(mailFor(sale.order)[1].text).toContain("Total: ฿490.00")
  })

  test("a customer without an email gets none", async () => {
    const order = await place({ customer: { ...buyer(), email: null } })
    expect(order.emails).toEqual([])
  })
})

describe("the queue", () => {
  test("orders go on while the mail server is slow, and devices hear the outcome", async () => {
    const gate = { arrived: false }
    smtp.receiving = () =>
      new Promise((open) => Object.assign(gate, { arrived: true, open }))
    const order = await place()
    await expect.poll(() => gate.arrived).toBe(true)
    await place({ customer: { ...buyer(), email: null } })
    expect((await shop.order(order)).emails).toMatchObject([
      { state: "queued" },
    ])

    const leaseEnd = async () =>
      (
        await db.emailLog.findFirst({ where: { order_id: order.id } })
      ).next_attempt_at.getTime()
    const first = await leaseEnd()
    await expect.poll(leaseEnd).toBeGreaterThan(first)

    const heard = new Promise((resolve) =>
      changes.once("changed", (...change) => resolve(change)),
    )
    gate.open()
    expect(await heard).toEqual([shop.id, ["orders"]])
    expect((await shop.order(order)).emails).toMatchObject([sent])
  })

  test("a mail server that was down gets the email when it is back", async () => {
    await smtp.down()
    const order = await place()
    await expectLogs(order, {
      state: "queued",
      attempts: 1,
      last_error: expect.stringContaining("ECONNREFUSED"),
    })
    await smtp.up()
    await skipWait(order)
    await expectLogs(order, { ...sent, attempts: 2 })
    expect(mailFor(order)).toHaveLength(1)
  })

  test("a refused email is tried four times, each after a longer wait", async () => {
    refuse(550)
    const order = await place()
    const waits = []
    for (const attempts of [1, 2, 3]) {
      await expectLogs(order, { state: "queued", attempts })
      waits.push(await skipWait(order))
    }
    await expectLogs(order, {
      state: "failed",
      attempts: 4,
      last_error: expect.stringContaining("550 Not today"),
    })
    expect(waits[1]).toBeGreaterThan(waits[0])
    expect(waits[2]).toBeGreaterThan(waits[1])
    expect(mailFor(order)).toEqual([])
  })

  test("a cancelled order's email does not go out", async () => {
    const order = await placeWaiting()
    await ok(shop.owner.post(`/orders/${order.id}/cancel`))
    await skipWait(order)
    await expectLogs(order, {
      state: "failed",
      last_error: "The order was cancelled first",
    })
    expect(mailFor(order)).toEqual([])
  })

  test("a receipt does not go out once its payment is undone", async () => {
    const sale = dealings(shop, await place())
    await expectLogs(sale.order, sent)
    await ok(sale.transfer(340))
    await heldBack(() => sale.make("confirm-payment"), sent)
    await sale.make("undo-payment")
    await skipWait(sale.order)
    await expectLogs(sale.order, sent, {
      kind: "payment_received",
      state: "failed",
      last_error: "The payment was undone or refunded first",
    })
    expect(mailFor(sale.order)).toHaveLength(1)
  })

  test("a corrected address gets the email, and a removed one none", async () => {
    const [corrected, removed] = [await placeWaiting(), await placeWaiting()]
    const email = "corrected@example.com"
    await ok(dealings(shop, corrected).correct({ customer: { email } }))
    await ok(dealings(shop, removed).correct({ customer: { email: null } }))
    await Promise.all([corrected, removed].map(skipWait))
    await expectLogs(corrected, sent)
    await expectLogs(removed, { state: "failed" })
    expect(smtp.to(email)).toHaveLength(1)
    expect([corrected, removed].flatMap(mailFor)).toEqual([])
  })

  test("a restart mid-queue sends each email once, by the new settings", async () => {
    const waiting = await placeWaiting()
    const orders = await Promise.all(Array.from({ length: 12 }, () => place()))
    await restart({ MAIL_FROM: "orders@mail.example.com" })
    await skipWait(waiting)
    for (const order of [waiting, ...orders]) {
      await expectLogs(order, sent)
      expect(mailFor(order)).toHaveLength(1)
    }
    const [mail] = mailFor(waiting)
    expect(mail.from.value).toEqual([
      { name: "Test Shop", address: "orders@mail.example.com" },
    ])
    expect(mail.replyTo.value[0].address).toBe("shop@example.com")
  })

  test("without a mail server, nothing waits to go out later", async () => {
    const waiting = await placeWaiting()
    await restart({ SMTP_URL: "" })
    const notSetUp = { state: "failed", last_error: "Email is not set up" }
    await expectLogs(waiting, notSetUp)
    expect((await place()).emails).toMatchObject([notSetUp])
  })
})
