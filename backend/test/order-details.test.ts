import { afterEach, beforeEach, describe, expect, test } from "vitest"
import { expectBooksBalance } from "./support/books"
import { ok } from "./support/client"
import { customerOf } from "./support/invoice"
import { dealings, MALEE, refusal, tradingShop } from "./support/sale"
import { serve } from "./support/server"
import { ADDRESS } from "./support/shop"

serve()
let shop, shirt, sale
const place = async (changed = {}) =>
  dealings(
    shop,
    await shop.place([[shirt, 2]], { customer: MALEE, ...changed }),
  )
beforeEach(async () => {
  shop = await tradingShop()
  shirt = await shop.product(50)
  sale = await place()
})
afterEach(() => expectBooksBalance())

const LATER = {
  details_later: true,
  customer: { name: "Ploy🌷" },
  address: undefined,
}
const SOMCHAI = { name: "Somchai", phone: "0899999999" }
const record = () => ok(shop.owner.get(`/customers/${sale.order.customer_id}`))
const pay = async (paying = sale) => {
  await ok(paying.transfer(340))
  return paying.make("confirm-payment")
}
const found = async (list, query) =>
  (await ok(shop.owner.get(`/${list}?${new URLSearchParams(query)}`))).items

describe("without an address", () => {
  test("an order needs a phone and an address unless it says otherwise", async () => {
    const fields = async (changed) =>
      (await shop.owner.post("/orders", shop.request([[shirt, 1]], changed)))
        .body.fields
    expect(await fields({ address: undefined })).toEqual({
      address: "Required",
    })
    expect(await fields({ customer: { name: "A" } })).toEqual({
      "customer.phone": "Required",
    })
  })

  test("a name holds the stock, and the parcel waits for the details", async () => {
    const held = await place(LATER)
    expect(held.order.customer).toEqual({
      id: null,
      name: "Ploy🌷",
      phone: null,
      email: null,
    })
    expect(await shop.stock(shirt)).toEqual([50, 4])
    expect(await found("orders", { flag: "lacks_details" })).toMatchObject([
      { number: 2 },
    ])
    await pay(held)
    expect((await held.attempt("ship")).body.message).toBe(
      "This order has no address yet",
    )

    const filled = await ok(
      held.correct({
        customer: { ...SOMCHAI, email: "s@example.com" },
        address: ADDRESS,
      }),
    )
    expect(filled).toMatchObject({
      invoice_url: held.order.invoice_url,
      lacks_details: false,
      emails: [{ kind: "payment_received" }],
    })
    expect((await held.make("ship")).status).toBe("shipped")
  })

  test("a nickname on a held order renames nobody", async () => {
    await place({ ...LATER, customer: { name: "Ploy🌷", phone: MALEE.phone } })
    expect((await record()).name).toBe("Malee")
  })

  test("a pickup needs none to be handed over, but does to be posted", async () => {
    const pickup = await place({
      address: undefined,
      delivery_method_id: shop.pickup.id,
    })
    expect((await pickup.edit([[shirt, 2]], { address: null })).status).toBe(
      400,
    )
    await pay(pickup)
    expect(await pickup.make("ship")).toMatchObject({
      pickup: true,
      lacks_details: false,
    })
  })
})

describe("a correction", () => {
  test("reaches the address until the order ships, and the tracking number after", async () => {
    await pay()
    const address = { ...ADDRESS, line1: "7 Soi New" }
    expect((await sale.correct({ tracking_no: "TH1" })).status).toBe(409)
    const corrected = await ok(
      sale.correct({ address, note: "Fragile", customer: MALEE }),
    )
    expect(corrected).toMatchObject({
      status: "paid",
      address_snapshot: address,
      invoice_url: sale.order.invoice_url,
    })
    expect(corrected.events.at(-1)).toMatchObject({
      kind: "corrected",
      detail: "address,note",
    })
    expect(await refusal(sale.correct({ note: "x", revision: 1 }))).toBe(
      "409 stale_revision",
    )

    await sale.make("ship", { tracking_no: "TH1" })
    expect((await sale.correct({ address: ADDRESS })).status).toBe(409)
    expect(await ok(sale.correct({ tracking_no: "TH2" }))).toMatchObject({
      tracking_no: "TH2",
      note: "Fragile",
    })
  })

  test("of a stranger's phone that the customer typed leaves the stranger alone", async () => {
    const before = await record()
    const held = await place(LATER)
    await ok(
      held.customer.give({
        ...ADDRESS,
        name: "Ploy",
        phone: before.phone,
        line1: "1 Elsewhere",
      }),
    )
    await ok(held.correct({ customer: { name: "Ploy S." } }))
    const moved = await ok(
      held.correct({ customer: { id: before.id, phone: SOMCHAI.phone } }),
    )
    expect(moved.customer_id).not.toBe(before.id)
    expect(moved.emails).toEqual([])
    expect(await record()).toEqual(before)
  })
})

describe("who the customer is", () => {
  test("another customer gets a new link, with nothing of the first", async () => {
    await ok(sale.transfer(340))
    await sale.make("reject-payment", { reason: "Malee's slip is blurred" })
    const order = await ok(sale.correct({ customer: SOMCHAI }))
    expect(order).toMatchObject({
      customer: { email: null },
      address_snapshot: null,
      lacks_details: true,
    })
    expect((await sale.customer.open()).status).toBe(404)
    expect(await customerOf(order).read()).not.toMatch(/Malee|ซอยทดสอบ/)
    expect(await record()).toMatchObject({
      name: "Malee",
      phone: "+66812345678",
    })
  })

  describe("a phone that is already someone's", () => {
    const customer = { phone: SOMCHAI.phone }
    let somchai, before
    beforeEach(async () => {
      const { order } = await place({
        customer: { ...SOMCHAI, email: "somchai@example.com" },
        address: { ...ADDRESS, line1: "1 His Street" },
      })
      somchai = () => ok(shop.owner.get(`/customers/${order.customer_id}`))
      before = await somchai()
    })

    test.each([
      ["corrected", () => sale.correct({ customer })],
      [
        "edited",
        () =>
          sale.edit([[shirt, 2]], { customer: { ...customer, name: "Malee" } }),
      ],
      [
        "corrected after the customer's own typo",
        async () => {
          const held = await place(LATER)
          await ok(
            held.customer.give({
              ...ADDRESS,
              name: "Ploy",
              phone: MALEE.phone,
            }),
          )
          return held.correct({
            customer: { ...customer, id: sale.order.customer_id },
          })
        },
      ],
    ])("%s, mails them nothing and leaves their record", async (_, change) => {
      expect(await ok(change())).toMatchObject({
        customer: { id: before.id, email: null },
        customer_unverified: true,
        address_snapshot: { line1: ADDRESS.line1 },
      })
      expect(await somchai()).toEqual(before)
    })

    test("gets no mail though staff say that it is the same person", async () => {
      const order = await ok(sale.correct({ customer, same_person: true }))
      expect(order.customer).toMatchObject({ id: before.id, email: null })
      expect(order.emails).toHaveLength(sale.order.emails.length)
    })

    test("keeps its name when an order joins it under another", async () => {
      await ok((await place(LATER)).correct({ customer }))
      await ok(sale.correct({ customer, same_person: true }))
      expect(await somchai()).toMatchObject({
        name: "Somchai",
        email: before.email,
      })
    })
  })

  test("an order with money stays with its payer", async () => {
    await pay()
    const phone = SOMCHAI.phone
    expect(await refusal(sale.correct({ customer: { phone } }))).toBe(
      "409 holds_money",
    )
    const order = await ok(
      sale.correct({ customer: { id: sale.order.customer_id, phone } }),
    )
    expect(order.invoice_url).toBe(sale.order.invoice_url)
    expect((await record()).phone).toBe("+66899999999")
  })

  test("one that was filed under the wrong record moves with its money, and changes neither", async () => {
    const right = (await place({ customer: SOMCHAI })).order.customer_id
    await pay()
    const still = { id: sale.order.customer_id, phone: SOMCHAI.phone }
    expect(await refusal(sale.correct({ customer: still }))).toBe(
      "409 phone_taken",
    )
    const order = await ok(
      sale.correct({ customer: SOMCHAI, same_person: true }),
    )
    expect(order).toMatchObject({
      customer: { id: right, email: null },
      paid_minor: 34000,
      lacks_details: false,
    })
    expect(order.invoice_url).not.toBe(sale.order.invoice_url)
    expect((await record()).name).toBe("Malee")
  })

  test("an edit drafted before the record was corrected undoes nothing", async () => {
    const { customer_id, invoice_url } = sale.order
    await ok(
      shop.owner.patch(`/customers/${customer_id}`, {
        name: "Malee Jaidee",
        phone: "0877777777",
      }),
    )
    expect(await ok(sale.edit([[shirt, 3]]))).toMatchObject({
      customer_id,
      invoice_url,
      customer: { phone: "+66877777777" },
    })
    expect(await found("customers", {})).toMatchObject([
      { name: "Malee Jaidee", phone: "+66877777777" },
    ])
  })

  test("an order has the record's email, its own, or none", async () => {
    const emailOf = async (fields) => {
      const { order } = await place({ customer: { ...MALEE, ...fields } })
      return [order.customer.email, order.emails.length]
    }
    expect(await emailOf({ email: undefined })).toEqual([MALEE.email, 1])
    expect(await emailOf({ email: null })).toEqual([null, 0])
    const own = {
      name: "Lee",
      email: "lee@example.com",
      order_only: ["name", "email"],
    }
    expect(await emailOf(own)).toEqual([own.email, 1])
    expect(await record()).toMatchObject({ name: "Malee", email: MALEE.email })
  })
})

test("a pickup or cash on delivery is not what the next order starts from", async () => {
  await place({ payment_method_id: shop.cash.id })
  await place({ delivery_method_id: shop.pickup.id })
  expect(
    (await ok(shop.owner.get("/orders/overview"))).last_choices,
  ).toMatchObject({
    delivery_method_id: shop.delivery.id,
    payment_method_id: shop.payment.id,
  })
})

test("an edit sent again after a lost reply is answered as saved", async () => {
  const save = () => sale.edit([[shirt, 3]], { revision: 1 })
  expect([(await save()).status, await ok(save())]).toMatchObject([
    200,
    { revision: 2, item_count: 3 },
  ])
})

test("only free delivery follows the fee, not a discount that happens to equal it", async () => {
  const express = await ok(
    shop.owner.post("/delivery-methods", { name: "Express", fee_minor: 9000 }),
  )
  const edit = (terms) =>
    ok(sale.edit([[shirt, 2]], { discount_minor: 4000, ...terms }))
  expect(await edit({})).toMatchObject({ free_delivery: false })
  expect(
    await edit({ free_delivery: true, delivery_method_id: express.id }),
  ).toMatchObject({ free_delivery: true, discount_minor: 9000 })
})

test("searches find the recipient, tracking number, a corrected name and a phone as dialled", async () => {
  const address = {
    ...ADDRESS,
    recipient_name: "ยายศรี",
    recipient_phone: "0855550000",
  }
  const gift = await place({
    customer: { name: "Somchai", phone: "0896612345" },
    address,
  })
  await pay(gift)
  await gift.make("ship", { tracking_no: "EF 5825 68151 TH" })
  await ok(
    shop.owner.patch(`/customers/${gift.order.customer_id}`, { name: "สมชาย" }),
  )
  for (const q of [
    "ยายศรี",
    "085-555",
    "ef582568151th",
    "582568151",
    "สมชาย",
    "ออเดอร์ #2",
    "Order no. 2",
    "+66 89 661",
    "6689661",
  ]) {
    expect(await found("orders", { q }), q).toMatchObject([{ number: 2 }])
  }
  expect(await found("customers", { q: "66" })).toMatchObject([
    { name: "สมชาย" },
  ])
})
