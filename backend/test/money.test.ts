import {
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from "vitest"
import { toWallClock } from "../src/lib/wall-clock"
import { expectBooksBalance } from "./support/books"
import { ok } from "./support/client"
import { drawSlip } from "./support/invoice"
import {
  dealings,
  ledgerOf,
  MALEE,
  moneyOf,
  refusal,
  tradingShop,
} from "./support/sale"
import { serve } from "./support/server"

serve()
let shop, shirt, sale
beforeAll(async () => {
  shop = await tradingShop()
  await ok(shop.owner.patch("/shop", { unpaid_limit_minutes: 60 }))
})
/** 2 × 390 + 40 = 820 */
const place = async (changed = {}) =>
  dealings(
    shop,
    await shop.place([[shirt, 2]], { customer: MALEE, ...changed }),
  )
beforeEach(async () => {
  shirt = await shop.product(10, { price_minor: 39000 })
  sale = await place()
})
afterEach(() => expectBooksBalance())

async function receive(baht, move = "accept-part-payment") {
  await ok(sale.transfer(baht))
  return sale.make(move)
}
async function isListed(flag) {
  const { items } = await ok(shop.owner.get(`/orders?flag=${flag}`))
  return items.some(({ id }) => id === sale.order.id)
}

describe("part payments", () => {
  test("a deposit holds the stock without a time limit, until the rest pays the order", async () => {
    const deposited = await receive(300)
    expect(moneyOf(deposited)).toEqual(["awaiting_payment", 300, 520])
    expect(deposited.expires_at).toBeNull()
    expect(await shop.stock(shirt)).toEqual([10, 2])

    const paid = await receive(520)
    expect(moneyOf(paid)).toEqual(["paid", 820, 0])
    expect(paid.transfer_notices.map((sent) => sent.amount_mismatch)).toEqual([
      true,
      false,
    ])
    expect(paid.emails.map((email) => email.kind)).toEqual([
      "order_placed",
      "payment_received",
    ])
    expect(await shop.stock(shirt)).toEqual([8, 0])
  })

  test("staff can record what the bank shows in place of what was typed", async () => {
    await ok(sale.transfer(820))
    const order = await sale.make("accept-part-payment", { amount_minor: 8200 })
    expect(moneyOf(order)).toEqual(["awaiting_payment", 82, 738])
  })

  test("an edit that leaves nothing owed pays the order, with its new goods", async () => {
    await receive(500)
    const edited = await ok(sale.edit([[shirt, 1]]))
    expect(moneyOf(edited)).toEqual(["paid", 500, -70])
    expect(await shop.stock(shirt)).toEqual([9, 0])
    expect([await isListed("we_owe"), await isListed("owes_us")]).toEqual([
      true,
      false,
    ])
  })

  test("Confirm writes off a shortfall, which later money reverses first", async () => {
    expect(moneyOf(await receive(800, "confirm-payment"))).toEqual([
      "paid",
      800,
      0,
    ])
    const order = await receive(50, "confirm-payment")
    expect(moneyOf(order)).toEqual(["paid", 850, -30])
    expect(ledgerOf(order)).toEqual([
      "received 800",
      "written_off 20",
      "received 50",
      "written_off -20",
    ])
  })
})

describe("slips", () => {
  test("the order stays in review while any waits, and staff say which they mean", async () => {
    await ok(sale.transfer(300))
    const [first, second] = (await ok(sale.transfer(520))).transfer_notices
    expect(await refusal(sale.attempt("confirm-payment"))).toBe(
      "409 several_notices",
    )
    const between = await sale.make("accept-part-payment", {
      notice_id: first.id,
    })
    expect([between.status, between.promptpay_qr_url]).toEqual([
      "payment_review",
      null,
    ])
    expect(
      await refusal(sale.attempt("confirm-payment", { notice_id: first.id })),
    ).toBe("409 notice_not_waiting")
    expect(
      moneyOf(await sale.make("reject-payment", { notice_id: second.id })),
    ).toEqual(["awaiting_payment", 300, 520])
  })

  test("one on a cancelled order waits in sight, and confirming it makes the shop owe", async () => {
    await ok(sale.transfer(820))
    await sale.make("cancel")
    expect(await isListed("slip_waiting")).toBe(true)
    expect(moneyOf(await sale.make("confirm-payment"))).toEqual([
      "cancelled",
      820,
      -820,
    ])
    expect(await isListed("slip_waiting")).toBe(false)
    expect(await shop.stock(shirt)).toEqual([10, 0])
  })

  test("an order takes twenty", async () => {
    for (let sent = 0; sent < 20; sent++) await ok(sale.transfer(1))
    expect(await refusal(sale.transfer(1))).toBe("409 too_many_notices")
  })

  test("a warning tells a slip sent again here from one rejected or accepted elsewhere", async () => {
    const slip = await drawSlip(
      "004100060000010103014022000111222233344ABCD125102TH910417DF",
    )
    const warning = async (to) => {
      const sent = (await ok(to.transfer(820, { slip }))).transfer_notices.at(
        -1,
      )
      return [sent.reused_on, sent.reused_state, sent.repeated_state]
    }
    const other = await place()
    expect(await warning(sale)).toEqual([null, null, null])
    await sale.make("reject-payment")
    expect(await warning(other)).toEqual([sale.order.number, "rejected", null])
    await other.make("confirm-payment")
    expect(await warning(sale)).toEqual([
      other.order.number,
      "accepted",
      "rejected",
    ])
  })

  test("a transfer dated over three days before the order is flagged", async () => {
    for (const hours of [71, 73]) {
      const paid_at = toWallClock(
        new Date(Date.now() - hours * 3600_000),
        "Asia/Bangkok",
      )
      await ok(sale.transfer(820, { paid_at }))
    }
    const { transfer_notices } = await sale.latest()
    expect(transfer_notices.map((sent) => sent.predates_order)).toEqual([
      false,
      true,
    ])
  })

  test("more money than an order can count is refused, and the slip stays", async () => {
    await receive(15_000_000)
    await ok(sale.transfer(15_000_000))
    expect(await refusal(sale.attempt("confirm-payment"))).toBe(
      "409 amount_too_big",
    )
    expect((await sale.latest()).waiting_notices).toBe(1)
  })
})

describe("undo", () => {
  test("reverses a Confirm with its write-off, and reserves the units again", async () => {
    await receive(800, "confirm-payment")
    const order = await sale.make("undo-payment")
    expect(moneyOf(order)).toEqual(["payment_review", 0, 820])
    expect(ledgerOf(order)).toEqual([
      "received 800",
      "written_off 20",
      "undone -800",
      "written_off -20",
    ])
    expect(await shop.stock(shirt)).toEqual([10, 2])
    expect(await refusal(sale.attempt("undo-payment"))).toBe(
      "409 move_not_allowed",
    )
  })

  test("leaves a shipped order shipped, and asks for the money once the slip is rejected", async () => {
    await receive(820)
    await sale.make("ship")
    expect(moneyOf(await sale.make("undo-payment"))).toEqual([
      "shipped",
      0,
      820,
    ])
    expect((await sale.make("reject-payment")).promptpay_qr_url).not.toBeNull()
    expect(await shop.stock(shirt)).toEqual([8, 0])
  })

  test("of a slip that the order did not need leaves it paid", async () => {
    await receive(820)
    await receive(820)
    expect(moneyOf(await sale.make("undo-payment"))).toEqual(["paid", 820, 0])
  })

  test("is for the owner and whoever recorded the payment", async () => {
    const [recorder, colleague] = [await shop.hire(), await shop.hire()]
    const path = `/orders/${sale.order.id}`
    await ok(sale.transfer(820))
    await ok(recorder.post(`${path}/confirm-payment`))
    expect((await colleague.post(`${path}/undo-payment`)).status).toBe(403)
    expect((await recorder.post(`${path}/undo-payment`)).status).toBe(200)
  })

  test("is over once a refund has followed", async () => {
    await receive(900)
    await sale.make("refund", { amount_minor: 8000 })
    expect(await refusal(sale.attempt("undo-payment"))).toBe(
      "409 move_not_allowed",
    )
  })
})

describe("refunds and returns", () => {
  const giveBack = (qty, restock = true) =>
    sale.attempt("return", { lines: [{ product_id: shirt.id, qty }], restock })

  test("a part return keeps the delivery fee, and the last one frees it", async () => {
    await receive(820)
    await sale.make("ship")
    expect(moneyOf(await ok(giveBack(1)))).toEqual(["shipped", 820, -390])
    expect(await refusal(giveBack(2))).toBe("409 more_than_ordered")
    expect(moneyOf(await ok(giveBack(1, false)))).toEqual([
      "shipped",
      820,
      -820,
    ])
    expect(await shop.stock(shirt)).toEqual([9, 0])
    expect(await refusal(sale.attempt("refund", { amount_minor: 82001 }))).toBe(
      "409 more_than_paid",
    )
    expect(moneyOf(await sale.make("refund", { amount_minor: 82000 }))).toEqual(
      ["shipped", 0, 0],
    )
  })

  test("the shop never owes what it was not paid, and a returned order cannot ship", async () => {
    await receive(300, "confirm-payment")
    expect(moneyOf(await ok(giveBack(1)))).toEqual(["paid", 300, 0])
    expect(moneyOf(await ok(giveBack(1)))).toEqual(["paid", 300, -300])
    expect(await refusal(sale.attempt("ship"))).toBe("409 move_not_allowed")
    expect(await isListed("to_ship")).toBe(false)
  })

  test("a deposit that was kept, and refunded after all, leaves nobody owing", async () => {
    await receive(300)
    await sale.make("cancel")
    expect(moneyOf(await sale.make("settle"))).toEqual(["cancelled", 300, 0])
    expect(moneyOf(await sale.make("refund", { amount_minor: 30000 }))).toEqual(
      ["cancelled", 0, 0],
    )
  })

  test("a refund given as a gift is not asked for again", async () => {
    await receive(820)
    const order = await sale.make("refund", {
      amount_minor: 5000,
      write_off: true,
    })
    expect(moneyOf(order)).toEqual(["paid", 770, 0])
  })

  test("a part refund sent again after a lost reply applies once", async () => {
    const { revision } = await receive(1000)
    const byRevision = () =>
      sale.attempt("refund", { amount_minor: 1000, revision })
    const byKey = () =>
      sale.attempt("refund", { amount_minor: 2000 }, { "idempotency-key": "k" })
    const replies = [
      await byRevision(),
      await byRevision(),
      await byKey(),
      await byKey(),
    ]
    expect(replies.map((reply) => reply.status)).toEqual([200, 409, 200, 200])
    expect(moneyOf(replies.at(-1).body)).toEqual(["paid", 970, -150])
  })
})

describe("cash on delivery", () => {
  beforeEach(async () => {
    await ok(sale.edit([[shirt, 2]], { payment_method_id: shop.cash.id }))
  })

  test("has no time limit, ships unpaid, and collects what a deposit left", async () => {
    expect((await sale.latest()).expires_at).toBeNull()
    expect(await isListed("to_ship")).toBe(true)
    expect(await refusal(sale.attempt("collect"))).toBe("409 move_not_allowed")
    await receive(100)
    expect(moneyOf(await sale.make("ship"))).toEqual(["shipped", 100, 720])
    expect(await shop.stock(shirt)).toEqual([8, 0])
    expect((await sale.make("collect")).payments).toMatchObject([
      { amount_minor: 10000, method_kind: "bank_transfer", method_label: null },
      {
        amount_minor: 72000,
        method_kind: "cash_on_delivery",
        method_label: "Cash",
      },
    ])
  })

  test("a parcel that comes back costs nothing and is on sale again", async () => {
    await sale.make("ship")
    const lines = [{ product_id: shirt.id, qty: 2 }]
    expect(
      moneyOf(await sale.make("return", { lines, restock: true })),
    ).toEqual(["shipped", 0, 0])
    expect(await shop.stock(shirt)).toEqual([10, 0])
  })
})

test("a double tap on Resend queues one email", async () => {
  await Promise.all([sale.make("resend-email"), sale.make("resend-email")])
  expect((await sale.latest()).emails).toHaveLength(2)
  await ok(sale.edit([[shirt, 3]]))
  expect((await sale.make("resend-email")).emails).toHaveLength(3)
})
