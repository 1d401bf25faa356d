import { afterEach, beforeEach, describe, expect, test } from "vitest"
import { db } from "../src/lib/database/connection"
import { expectBooksBalance } from "./support/books"
import { ok } from "./support/client"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

const server = serve()
let shop, shirt, order
beforeEach(async () => {
  shop = await openShop()
  shirt = await shop.product(5)
  order = await shop.place([[shirt, 2]], {
    customer: { name: "Malee", phone: "0812345678", email: "m@example.com" },
  })
})
afterEach(() => expectBooksBalance())

const act = (move, body?) =>
  shop.owner.post(`/orders/${order.id}/${move}`, body)
const edit = (lines, changed = {}) =>
  shop.owner.put(
    `/orders/${order.id}`,
    shop.request(lines, { revision: 1, ...changed }),
  )
const kinds = (list) => list.map((item) => item.kind)

describe("status", () => {
  test("each status allows its own moves and no others", async () => {
    const refused = async (...moves) => {
      for (const move of moves) expect((await act(move)).status, move).toBe(409)
    }
    await refused("confirm-payment", "reject-payment", "ship")
    await ok(shop.report(order))
    await refused("ship")
    await ok(act("reject-payment", { reason: "No such transfer" }))
    await ok(shop.report(order))
    await ok(act("confirm-payment"))
    await refused("confirm-payment", "reject-payment", "cancel")
    const shipped = await ok(act("ship", { tracking_no: "TH1" }))
    await refused("ship", "cancel")

    expect(shipped).toMatchObject({
      status: "shipped",
      tracking_no: "TH1",
      transfer_notices: [
        { state: "rejected", reject_reason: "No such transfer" },
        { state: "accepted" },
      ],
    })
    expect(kinds(shipped.events)).toEqual([
      "placed",
      "transfer_reported",
      "payment_rejected",
      "transfer_reported",
      "payment_confirmed",
      "shipped",
    ])
    expect(await shop.stock(shirt)).toEqual([3, 0])
  })

  test("two staff who confirm at once make one deduction, email and entry", async () => {
    await ok(shop.report(order))
    const replies = await Promise.all([
      act("confirm-payment"),
      act("confirm-payment"),
    ])
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409])
    expect(kinds((await shop.order(order)).emails)).toEqual([
      "order_placed",
      "payment_received",
    ])
    expect(await shop.stock(shirt)).toEqual([3, 0])
  })

  test("a Confirm meant for an earlier notice does not accept a later one", async () => {
    const { revision } = await ok(shop.report(order))
    await ok(act("reject-payment"))
    await ok(shop.report(order))
    expect((await act("confirm-payment", { revision })).body.code).toBe(
      "stale_revision",
    )
    expect((await shop.order(order)).transfer_notices.at(-1).state).toBe(
      "pending",
    )
  })

  test("cancelling releases the stock once", async () => {
    expect([
      (await act("cancel")).status,
      (await act("cancel")).status,
    ]).toEqual([200, 409])
    expect((await act("resend-email")).status).toBe(409)
    expect(await shop.stock(shirt)).toEqual([5, 0])
  })

  test("without a mail server, email fails at once and says why", async () => {
    const { emails } = await ok(act("resend-email"))
    const unsent = {
      kind: "order_placed",
      state: "failed",
      last_error: "Email is not set up",
    }
    expect(emails).toMatchObject([unsent, unsent])
  })
})

describe("editing", () => {
  test("keeps the number, link and agreed prices, and reserves the difference", async () => {
    const cap = await shop.product(5, { price_minor: 9900 })
    await shop.owner.patch(`/products/${shirt.id}`, { price_minor: 99900 })
    await shop.owner.patch(`/delivery-methods/${shop.delivery.id}`, {
      fee_minor: 9000,
      active: false,
    })
    const edited = await ok(
      edit(
        [
          [cap, 1],
          [shirt, 5],
        ],
        { discount_minor: 4000 },
      ),
    )

    expect(edited).toMatchObject({
      number: 1,
      revision: 2,
      invoice_url: order.invoice_url,
      total_minor: 9900 + 5 * 15000,
    })
    const ledger = await ok(
      shop.owner.get(`/products/${shirt.id}/stock-movements`),
    )
    expect(ledger.items.map((row) => row.reserved_delta)).toEqual([3, 2, 0])

    await ok(edit([[cap, 1]], { revision: 2 }))
    expect(await shop.stock(shirt)).toEqual([5, 0])
  })

  test("counts what the order holds as available to it", async () => {
    const { status, body } = await edit([[shirt, 6]], {
      customer: { name: "Changed", phone: "0812345678" },
    })
    expect([status, body.lines]).toEqual([
      409,
      [{ product_id: shirt.id, available: 5 }],
    ])
    expect(
      (await ok(shop.owner.get(`/customers/${order.customer_id}`))).name,
    ).toBe("Malee")
  })

  test("gives another customer another link", async () => {
    const edited = await ok(
      edit([[shirt, 2]], {
        customer: { name: "Somchai", phone: "0899999999" },
      }),
    )
    expect(edited.customer.name).toBe("Somchai")
    expect(
      (await shop.owner.get(`/invoice/${order.invoice_token}`)).status,
    ).toBe(404)
    expect(
      (await shop.owner.get(`/invoice/${edited.invoice_token}`)).status,
    ).toBe(200)
  })

  test("is refused against an old revision, and once a transfer is reported", async () => {
    await ok(edit([[shirt, 1]]))
    expect((await edit([[shirt, 3]])).body.code).toBe("stale_revision")
    const { revision } = await ok(shop.report(order))
    expect((await edit([[shirt, 3]], { revision })).body.code).toBe(
      "move_not_allowed",
    )
  })
})

describe("the time limit on unpaid orders", () => {
  const limit = (unpaid_limit_minutes) =>
    ok(shop.owner.patch("/shop", { unpaid_limit_minutes }))

  test("binds new orders only, pauses during review, and can be lifted", async () => {
    await limit(60)
    expect((await shop.order(order)).expires_at).toBeNull()
    order = await shop.place([[shirt, 1]])
    expect((Date.parse(order.expires_at) - Date.now()) / 60_000).toBeCloseTo(
      60,
      0,
    )
    expect((await ok(shop.report(order))).expires_at).toBeNull()
    expect((await ok(act("reject-payment"))).expires_at).not.toBeNull()
    await limit(null)
    expect((await shop.order(order)).expires_at).toBeNull()
  })

  test("releases the stock once when it passes while the server is down", async () => {
    await db.order.update({
      where: { id: order.id },
      data: { expires_at: new Date(Date.now() + 300) },
    })
    await server.stop()
    await new Promise((resolve) => setTimeout(resolve, 300))
    await server.start()

    await expect
      .poll(async () => (await shop.order(order)).status)
      .toBe("cancelled")
    expect((await shop.order(order)).events).toMatchObject([
      { kind: "placed" },
      { kind: "expired", actor: "system" },
    ])
    expect(await shop.stock(shirt)).toEqual([5, 0])
    const page = (await shop.owner.get(`/invoice/${order.invoice_token}`)).body
    expect(page).toContain("This order was cancelled")
    expect(page).not.toMatch(/Amount due|000-0-00000-0|promptpay\.png/)
  })
})
