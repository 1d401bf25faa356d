import { afterAll, afterEach, describe, expect, test } from "vitest"
import { db } from "../src/lib/database/connection"
import { OperatorError } from "../src/lib/operator-error"
import { loadProvider } from "../src/services/payments/provider"
import { settleDueAttempts } from "../src/services/payments/settlement.service"
import { expectBooksBalance } from "./support/books"
import { client, ok } from "./support/client"
import { invoiced, invoicePath, textOf } from "./support/invoice"
import { startPaymentCompany } from "./support/payment-company"
import { serve } from "./support/server"

const company = await startPaymentCompany()
const server = serve({ environment: { PAYMENT_PROVIDER: company.path } })
afterAll(company.stop)
afterEach(async () => {
  for (const call of Object.keys(company.before)) delete company.before[call]
  await expectBooksBalance()
})

const outage = () => Promise.reject(new Error("down"))
const customer = { name: "Malee", phone: "0812345678", email: "m@example.com" }
const online = () => invoiced({ online: true, changed: { customer } })

/** Presses Pay now. The payment is the company's own record, there to be changed. */
async function payNow(sale) {
  const { headers } = await sale.customer.pay()
  const payment = company.payments.get(
    headers.get("location").split("/").at(-1),
  )
  return {
    payment,
    comeBack: () => client().get(new URL(payment.return_url).pathname),
    callBack: () =>
      client().post(new URL(payment.callback_url).pathname, {
        payment: payment.reference,
      }),
  }
}

const kinds = (records) => records.map((record) => record.kind)

test("a provider from outside the source tree takes a payment", async () => {
  const sale = await online()
  const page = await sale.customer.open()
  expect(page.headers.get("content-security-policy")).toContain(
    `form-action 'self' ${company.origin}`,
  )
  const { payment, comeBack } = await payNow(sale)
  expect(payment).toMatchObject({
    amount_minor: 34000,
    currency: "THB",
    order_number: 1,
  })

  // Coming back proves nothing until the provider says so.
  await comeBack()
  expect((await sale.latest()).payment_attempts).toMatchObject([
    { state: "created" },
  ])
  payment.state = "approved"
  expect((await comeBack()).headers.get("location")).toBe(
    invoicePath(sale.order),
  )
  expect(await sale.latest()).toMatchObject({
    status: "paid",
    payment_attempts: [{ state: "captured", stray: false }],
  })
  expect(await sale.customer.read()).toContain("payment received")
  expect((await sale.customer.pay(2)).status).toBe(409)
})

test("field case 5: the return and the callback together pay once", async () => {
  const sale = await online()
  const { payment, comeBack, callBack } = await payNow(sale)
  payment.state = "approved"
  await Promise.all([comeBack(), callBack(), comeBack(), callBack()])
  const { events, emails } = await sale.latest()
  expect(kinds(events)).toEqual(["placed", "paid_online"])
  expect(kinds(emails)).toEqual(["order_placed", "payment_received"])
  expect(await sale.shop.stock(sale.product)).toEqual([3, 0])
})

test("of two tabs that both approve, one is captured", async () => {
  const sale = await online()
  const tabs = [await payNow(sale), await payNow(sale)]
  for (const { payment } of tabs) payment.state = "approved"
  await Promise.all(tabs.map((tab) => tab.comeBack()))
  await Promise.all(tabs.map((tab) => tab.callBack()))
  expect(tabs.map((tab) => tab.payment.state).sort()).toEqual([
    "captured",
    "failed",
  ])
  expect(await sale.latest()).toMatchObject({
    status: "paid",
    has_stray_payment: false,
  })
})

describe("field case 6: cancelled while the payment is under way", () => {
  test("nothing is captured", async () => {
    const sale = await online()
    const { payment, comeBack } = await payNow(sale)
    await sale.staff("cancel")
    payment.state = "approved"
    await comeBack()
    expect(payment.state).toBe("failed")
    expect(await sale.latest()).toMatchObject({
      status: "cancelled",
      payment_attempts: [{ state: "failed" }],
    })
  })

  test("money that arrives anyway is recorded once, and flagged", async () => {
    const sale = await online()
    const { payment, comeBack, callBack } = await payNow(sale)
    company.before.capture = () => sale.staff("cancel")
    payment.state = "approved"
    await comeBack()
    await callBack()
    const order = await sale.latest()
    expect(order).toMatchObject({
      has_stray_payment: true,
      payment_attempts: [{ state: "captured", stray: true }],
    })
    expect(kinds(order.events)).toEqual([
      "placed",
      "cancelled",
      "stray_payment",
    ])
    expect(await sale.shop.stock(sale.product)).toEqual([5, 0])
    expect(await sale.customer.read()).toContain("The shop owes you ฿340.00")
  })

  test("a payment that could not be closed is still followed", async () => {
    const sale = await online()
    const { payment, comeBack } = await payNow(sale)
    company.before.cancel = outage
    await sale.staff("cancel")
    await comeBack()
    expect((await sale.latest()).payment_attempts[0].state).toBe("failed")
    payment.state = "captured"
    await expect
      .poll(async () => (await sale.latest()).has_stray_payment)
      .toBe(true)
  })
})

describe("field case 8: edited from 340 to 490", () => {
  test("Pay now on the old page is refused with the new total", async () => {
    const sale = await online()
    await sale.edit(3)
    const { status, body } = await sale.customer.pay(1)
    expect(status).toBe(409)
    expect(textOf(body)).toContain("its total is now ฿490.00")
    expect(body).toContain('name="revision" value="2"')
    expect((await sale.latest()).payment_attempts).toEqual([])
  })

  test("a payment already begun is not taken", async () => {
    const sale = await online()
    const { payment, comeBack } = await payNow(sale)
    await sale.edit(3)
    payment.state = "approved"
    await comeBack()
    expect(payment.state).toBe("failed")
    expect(await sale.customer.read()).toMatch(/฿490\.00.*was not taken/)
  })
})

test.each([
  [
    { state: "approved", amount_minor: 100 },
    { state: "failed", stray: false },
  ],
  [
    { state: "approved", currency: "USD" },
    { state: "failed", stray: false },
  ],
  [
    { state: "captured", amount_minor: 100 },
    { stray: true, amount_minor: 100 },
  ],
  [{ state: "captured", amount_minor: "lots" }, { state: "created" }],
  [{ state: "failed" }, { state: "failed" }],
])("a provider's %o does not pay the order", async (answer, attempt) => {
  const sale = await online()
  const { payment, comeBack } = await payNow(sale)
  Object.assign(payment, answer)
  expect((await comeBack()).status).toBe(303)
  expect(await sale.latest()).toMatchObject({
    status: "awaiting_payment",
    payment_attempts: [attempt],
  })
})

test("a declined card shows in the timeline once, and the page can still pay", async () => {
  const sale = await online()
  const { payment, comeBack, callBack } = await payNow(sale)
  payment.state = "failed"
  await Promise.all([comeBack(), callBack()])
  expect(kinds((await sale.latest()).events)).toEqual([
    "placed",
    "payment_declined",
  ])
  expect((await sale.customer.pay()).status).toBe(303)
})

test("after a deposit by transfer the card takes the rest, which cannot be undone", async () => {
  const sale = await online()
  await ok(sale.shop.report(sale.order))
  sale.order.revision = (
    await sale.staff("accept-part-payment", { amount_minor: 10000 })
  ).revision
  const { payment, comeBack } = await payNow(sale)
  expect(payment.amount_minor).toBe(24000)
  payment.state = "approved"
  await comeBack()
  expect((await sale.latest()).status).toBe("paid")
  expect((await sale.staff("undo-payment")).paid_minor).toBe(24000)
  await expect(sale.staff("undo-payment")).rejects.toThrow("409")
})

test("a callback is only a hint to ask the provider", async () => {
  const sale = await online()
  const { payment } = await payNow(sale)
  for (const body of [
    { payment: payment.reference, state: "captured" },
    { payment: "\0" },
    "not JSON",
    undefined,
  ]) {
    expect((await client().post("/payments/callback", body)).status).toBe(204)
  }
  expect((await sale.latest()).status).toBe("awaiting_payment")
})

test("an attempt left approved is settled after a restart", async () => {
  const sale = await online()
  const { payment, comeBack } = await payNow(sale)
  company.before.capture = outage
  payment.state = "approved"
  await comeBack()
  expect(await sale.customer.read()).toContain("Confirming your payment")
  expect((await sale.customer.pay()).status).toBe(409)

  await server.stop()
  delete company.before.capture
  await server.start()
  await expect.poll(async () => (await sale.latest()).status).toBe("paid")
})

test("while the provider is down, staff can move the order to a bank transfer", async () => {
  const sale = await online()
  const { payment, comeBack } = await payNow(sale)
  company.before.capture = outage
  payment.state = "approved"
  await comeBack()
  company.before.inspect = outage
  await sale.edit(2, { payment_method_id: sale.shop.payment.id })
  expect(await sale.customer.read()).toContain("Tell us you have paid")
})

test("after a closed tab, one of several servers' jobs claims the attempt", async () => {
  const sale = await online()
  const { payment } = await payNow(sale)
  const captures = []
  company.before.capture = (reference) => captures.push(reference)
  payment.state = "approved"
  await db.paymentAttempt.update({
    where: { id: payment.attempt_id },
    data: { next_check_at: new Date(0) },
  })
  await Promise.all([1, 2, 3, 4].map(() => settleDueAttempts()))
  await expect.poll(async () => (await sale.latest()).status).toBe("paid")
  expect(captures).toEqual([payment.reference])
})

test("a provider that is down leaves the page, a message and no attempt", async () => {
  const sale = await online()
  company.before.open = outage
  const { status, body } = await sale.customer.pay()
  expect(status).toBe(502)
  expect(textOf(body)).toMatch(/You were not charged.*Pay now/)
  expect((await sale.latest()).payment_attempts).toEqual([])
})

test("an order agreed as a transfer cannot be paid online", async () => {
  expect((await (await invoiced()).customer.pay()).status).toBe(409)
})

test.each([
  ["absent.mjs", null, /PAYMENT_PROVIDER .*absent\.mjs cannot be used/],
  ["throws.mjs", "throw new Error('No API key')", /No API key/],
  ["bare.mjs", "export const open = 1", /its default export must be an object/],
  [
    "partial.mjs",
    "export default { origins: [], open() {} }",
    /its inspect must be a function/,
  ],
  [
    "path.mjs",
    "export default { origins: ['https://a.example/pay'] }",
    /its origins must be a list of origins/,
  ],
])(
  "the module %s stops the start with its fault",
  async (name, source, message) => {
    const loading = loadProvider(
      source ? company.write(name, source) : `/${name}`,
    )
    await expect(loading).rejects.toThrow(message)
    await expect(loading).rejects.toBeInstanceOf(OperatorError)
  },
)
