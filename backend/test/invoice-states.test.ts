import { randomUUID } from "node:crypto"
import { gzipSync } from "node:zlib"
import { parse } from "promptparse"
import { afterAll, beforeAll, expect, test } from "vitest"
import { readQrCodes } from "../src/lib/qr-reader"
import { client, ok } from "./support/client"
import { customerOf, invoiced, textOf } from "./support/invoice"
import { stageIn, STATES } from "./support/invoice-states"
import { startPaymentCompany } from "./support/payment-company"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

const company = await startPaymentCompany()
serve({ environment: { PAYMENT_PROVIDER: company.path } })
afterAll(company.stop)

let shop, reach
beforeAll(async () => {
  shop = await openShop({ name: "ร้านผ้าฝ้ายบ้านหนองบัว", unpaid_limit_minutes: 60 })
  reach = await stageIn(
    shop,
    () => `https://cdn.example.com/s/files/1/${randomUUID()}.jpg`,
  )
})

const OFFERS = {
  qr: /promptpay\.png/,
  account: /123-4-56789-0/,
  notice: /<section[^>]* id="transfer"/,
  pay: /action="[^"]*\/pay\b/,
  details: /action="[^"]*\/details\b/,
  folded: /<details id="transfer"[^>]*on-screen">/,
  phone: /name="phone"/,
  address: /name="line1"/,
}

/** Ten TCP segments, which a server may send before it hears back. */
function expectOneRoundTrip({ body, headers }) {
  expect(headers.get("content-encoding")).toMatch(/gzip|br/)
  expect(gzipSync(body).length).toBeLessThan(14_000)
}

test.each(Object.entries(STATES))("an invoice that is %s", async (_, state) => {
  const order = await reach(state)
  const customer = customerOf(order)
  const [english, thai] = [
    await customer.open(),
    await customer.open("?lang=th"),
  ]
  expect(textOf(english.body)).toMatch(state.shows)
  for (const page of [english, thai]) {
    const offered = Object.keys(OFFERS).filter((name) =>
      OFFERS[name].test(page.body),
    )
    expect(offered.join(" ")).toBe(state.offers)
    expectOneRoundTrip(page)
  }

  const qr = await customer.open("/promptpay.png")
  if (!state.offers.includes("qr")) return expect(qr.status).toBe(404)
  const owed = ((await shop.order(order)).balance_minor / 100).toFixed(2)
  expect(parse((await readQrCodes(qr.body))[0]).getTagValue("54")).toBe(owed)
  expect(english.body).toContain(`name="amount" value="${owed}"`)
  expect(english.body).toContain(`data-copy="${owed}"`)
})

test("the fullest page, refused for every field, is one round trip too", async () => {
  const steps = [...STATES["part paid"].steps, ...STATES.rejected.steps]
  const customer = customerOf(await reach({ later: true, steps }), "?lang=th")
  const refused = await customer.report({
    amount: "x",
    paid_at: "x",
    phone: "1",
    postcode: "1",
  })
  expect(refused.status).toBe(400)
  expectOneRoundTrip(refused)
})

test("a rejection shows while another slip waits, until the customer answers it", async () => {
  const { customer, staff, latest } = await invoiced()
  for (const amount of ["100", "240"]) await ok(customer.report({ amount }))
  const [first] = (await latest()).transfer_notices
  await staff("reject-payment", { notice_id: first.id, reason: "Blurred" })
  expect(await customer.read()).toMatch(
    /checking your transfer.*฿100\.00 · “Blurred”/,
  )
  await staff("accept-part-payment")
  expect(await customer.read()).toMatch(/Blurred.*Left to pay ฿100\.00/)
  await ok(customer.report({ amount: "100" }))
  expect(await customer.read()).not.toContain("Blurred")
})

test("the next customer's page has no rejection or slip of the first", async () => {
  const { customer, staff, edit } = await invoiced()
  await ok(customer.report({ amount: "123" }))
  await staff("reject-payment", { reason: "Blurred" })
  const next = await edit(2, {
    customer: { name: "Somchai", phone: "0899999999" },
  })
  expect(await customerOf(next).read()).not.toMatch(
    /Blurred|could not confirm|฿123/,
  )
})

test("a late slip with a mistake comes back unfolded, and is then kept", async () => {
  const { customer, staff, latest } = await invoiced()
  await staff("cancel")
  const { status, body } = await customer.report({ amount: "34o" })
  expect(status).toBe(400)
  expect(body).toMatch(/<details[^>]* open="">.*value="34o"/)
  await ok(customer.report())
  expect(await latest()).toMatchObject({
    status: "cancelled",
    waiting_notices: 1,
  })
})

test("money that came in another currency is told of before the page asks again", async () => {
  const { customer } = await invoiced({ online: true })
  const { headers } = await customer.pay()
  const payment = company.payments.get(
    headers.get("location").split("/").at(-1),
  )
  Object.assign(payment, { state: "captured", currency: "USD" })
  await client().get(new URL(payment.return_url).pathname)
  expect(await customer.read()).toMatch(/another currency.*Amount due ฿340\.00/)
})
