import { afterAll, afterEach, beforeEach, describe, expect, test } from "vitest"
import { expectBooksBalance } from "./support/books"
import { client, ok } from "./support/client"
import { drawSlip, textOf } from "./support/invoice"
import { addMethod } from "./support/invoice-states"
import { startPaymentCompany } from "./support/payment-company"
import { dealings, MALEE, tradingShop } from "./support/sale"
import { serve } from "./support/server"
import { ADDRESS } from "./support/shop"

const company = await startPaymentCompany()
serve({ environment: { PAYMENT_PROVIDER: company.path } })
afterAll(company.stop)
afterEach(() => expectBooksBalance())

let shop, shirt
beforeEach(async () => {
  shop = await tradingShop()
  shirt = await shop.product(99)
})

const HOME = {
  line1: "7 หมู่ 2",
  subdistrict: "สุเทพ",
  district: "เมืองเชียงใหม่",
  province: "เชียงใหม่",
  postcode: "50200",
}
const PLOY = { name: "Ploy S.", phone: "089-111-2222", ...HOME }
const LATER = {
  details_later: true,
  customer: { name: "ploy🌷" },
  address: null,
}

const hold = async (changed = {}) =>
  dealings(shop, await shop.place([[shirt, 2]], { ...LATER, ...changed }))
const kindsOf = (order) => order.events.map((event) => event.kind)
const recordOf = ({ customer_id }) =>
  ok(shop.owner.get(`/customers/${customer_id}`))

function expectKept({ body }, typed) {
  for (const [name, value] of Object.entries(typed))
    expect(body).toContain(`name="${name}" value="${value}"`)
}

describe("with a transfer notice", () => {
  test("the details make a new customer, and a double tap counts once", async () => {
    const { customer, latest } = await hold()
    expect(await customer.read()).not.toContain("ploy🌷")
    const typed = { ...PLOY, postcode: "๕๐๒๐๐" }
    const answers = await Promise.all([
      customer.report(typed),
      customer.report(typed),
    ])
    expect(answers.map((answer) => answer.status)).toEqual([303, 303])
    const order = await latest()
    expect(kindsOf(order)).toEqual([
      "placed",
      "transfer_reported",
      "details_given",
    ])
    expect(order).toMatchObject({
      lacks_details: false,
      address_snapshot: HOME,
    })
    expect(await recordOf(order)).toMatchObject({
      name: "Ploy S.",
      phone: "+66891112222",
      addresses: [HOME],
    })
    expect(await customer.read()).toContain("Ploy S. ••• ••• 2222 7 หมู่ 2")
  })

  test("faulty details lose neither the slip nor the typing", async () => {
    const { customer, latest } = await hold()
    const typed = { ...PLOY, phone: "089", postcode: "502" }
    const refused = await customer.report({
      ...typed,
      slip: await drawSlip("x"),
    })
    expect(refused.status).toBe(400)
    expect(textOf(refused.body)).toMatch(
      /do not send it again.*valid phone number.*5 digits.*Save details/,
    )
    expect(refused.body).not.toMatch(/choose your slip again| open=""/)
    expectKept(refused, typed)
    expect(await latest()).toMatchObject({
      lacks_details: true,
      transfer_notices: [{ slip_url: expect.any(String) }],
    })
    expect((await customer.give(PLOY)).status).toBe(303)
    expect((await latest()).address_snapshot).toMatchObject(HOME)
  })

  test("a faulty amount does not lose good details", async () => {
    const { customer, latest } = await hold()
    const refused = await customer.report({ ...PLOY, amount: "34o" })
    expect(textOf(refused.body)).toMatch(/Your details are saved.*not sent yet/)
    expectKept(refused, { amount: "34o" })
    expect(await latest()).toMatchObject({
      address_snapshot: HOME,
      transfer_notices: [],
    })
  })

  test("faults in both, or a file too large, keep all that was typed", async () => {
    const { customer } = await hold()
    const typed = { ...PLOY, phone: "089", amount: "34o", note: "ค่ะ" }
    const both = await customer.report(typed)
    expect(textOf(both.body)).toMatch(/Enter an amount.*valid phone number/)
    expectKept(both, typed)
    expectKept(
      await customer.report({ slip: Buffer.alloc(6 * 2 ** 20), ...typed }),
      typed,
    )
  })

  test("details left blank are asked for next", async () => {
    const { customer } = await hold()
    expect((await customer.report({ name: "", phone: " " })).status).toBe(303)
    expect(await customer.read()).toContain("Save details")
  })
})

describe.each(["online", "cash_on_delivery"])("agreeing to pay %s", (kind) => {
  let sale, terms
  beforeEach(async () => {
    terms = { payment_method_id: (await addMethod(shop, kind)).id }
    sale = await hold(terms)
  })

  test("goes on with the revision that the details raise, also on a second tap", async () => {
    await ok(sale.customer.pay(1, PLOY))
    const { status, headers } = await sale.customer.pay(1, PLOY)
    expect(status).toBe(303)
    const payment = company.payments.get(
      headers.get("location").split("/").at(-1),
    )
    if (kind === "online") {
      payment.state = "approved"
      await client().get(new URL(payment.return_url).pathname)
    }
    expect(kindsOf(await sale.latest())).toEqual([
      "placed",
      "details_given",
      kind === "online" ? "paid_online" : "order_confirmed",
    ])
  })

  test("is refused from a page older than an edit, and keeps the typing", async () => {
    await ok(sale.edit([[shirt, 3]], LATER))
    const refused = await sale.customer.pay(1, PLOY)
    expect(refused.status).toBe(409)
    expect(refused.body).toContain("its total is now ฿490.00")
    expectKept(refused, { ...PLOY, revision: 2 })
    expect(kindsOf(await sale.latest())).toEqual(["placed", "edited"])
  })

  test("is refused when an edit came between the two taps", async () => {
    await ok(sale.customer.pay(1, PLOY))
    await ok(sale.edit([[shirt, 3]], { customer: PLOY }))
    expect((await sale.customer.pay(1, PLOY)).status).toBe(409)
    expect((await sale.latest()).confirmed_at).toBeNull()
  })

  test("waits for the details", async () => {
    for (const typed of [{}, { ...PLOY, line1: "" }]) {
      const refused = await sale.customer.pay(1, typed)
      expect([refused.status, refused.body]).toEqual([
        400,
        expect.stringContaining('id="line1-error"'),
      ])
    }
    expect(await sale.latest()).toMatchObject({
      revision: 1,
      confirmed_at: null,
      payment_attempts: [],
    })
  })
})

describe("whoever holds the link", () => {
  const known = async () =>
    recordOf(await shop.place([[shirt, 1]], { customer: MALEE }))

  test("neither reads nor changes the record of a phone that they type", async () => {
    const before = await known()
    const [guess, unknown] = [await hold(), await hold()]
    await ok(
      guess.customer.give({
        ...PLOY,
        phone: MALEE.phone,
        email: "thief@example.com",
      }),
    )
    await ok(unknown.customer.give({ ...PLOY, phone: "0899995678" }))
    const fromTotal = async ({ customer }) =>
      (await customer.read()).replace(/^.*?Amount due|#\d/g, "")
    expect(await fromTotal(guess)).toBe(await fromTotal(unknown))

    await ok(guess.transfer(340))
    expect(await guess.make("confirm-payment")).toMatchObject({
      customer: { id: before.id, name: "Ploy S.", email: null },
      customer_unverified: true,
      emails: [],
    })
    expect(await recordOf(await guess.latest())).toEqual(before)
  })

  test.each([MALEE.phone, PLOY.phone])(
    "changes nothing of the buyer that staff named, as %s",
    async (phone) => {
      await known()
      const { customer, latest } = await hold({ customer: MALEE })
      const before = await recordOf(await latest())
      expect((await customer.open()).body).not.toMatch(/Malee|malee@|ซอยทดสอบ/)
      await ok(customer.give({ ...PLOY, phone }))
      const order = await latest()
      expect(order).toMatchObject({
        customer: { id: before.id, phone: before.phone },
        address_snapshot: HOME,
      })
      expect(await recordOf(order)).toEqual(before)
    },
  )

  test("cannot move an address that was given, by any form, and is told so", async () => {
    const byCash = { payment_method_id: shop.cash.id }
    const [byCustomer, byStaff] = [
      await hold(byCash),
      await hold({ ...byCash, customer: MALEE, address: ADDRESS }),
    ]
    await ok(byCustomer.customer.give(PLOY))
    const elsewhere = { ...PLOY, name: "Thief", line1: "1 Elsewhere" }
    for (const { customer, latest } of [byCustomer, byStaff]) {
      const { address_snapshot, customer: buyer, revision } = await latest()
      for (const refused of [
        await customer.give(elsewhere),
        await customer.pay(revision, elsewhere),
        await customer.report(elsewhere),
      ]) {
        expect(refused.status).toBe(409)
        expect(refused.body).toContain("already has its details")
      }
      expect(await latest()).toMatchObject({
        address_snapshot,
        customer: buyer,
        waiting_notices: 1,
      })
    }
  })

  test("gives only a name and phone for a pickup, or where staff gave the address", async () => {
    for (const changed of [
      { delivery_method_id: shop.pickup.id },
      { address: ADDRESS },
    ]) {
      const { order, customer, latest } = await hold(changed)
      expect((await customer.open()).body).not.toContain('name="line1"')
      await ok(customer.give(PLOY))
      expect(await latest()).toMatchObject({
        lacks_details: false,
        address_snapshot: order.address_snapshot,
      })
    }
  })

  test("gives no details to a cancelled order, though its slip is kept", async () => {
    const { customer, make, latest } = await hold()
    await make("cancel")
    expect((await customer.give(PLOY)).status).toBe(409)
    expect((await customer.report(PLOY)).status).toBe(303)
    expect(await latest()).toMatchObject({
      customer_id: null,
      waiting_notices: 1,
    })
  })
})

test("a postcode's places are for those with a link", async () => {
  const { customer } = await hold()
  const { items } = await ok(customer.open("/places?postcode=50200"))
  expect(items).toContainEqual({ ...HOME, line1: undefined })
  expect((await customer.open("/places?postcode=5")).status).toBe(400)
  const stranger = await client().get(
    `/invoice/${"x".repeat(32)}/places?postcode=50200`,
  )
  expect(stranger.status).toBe(404)
})
