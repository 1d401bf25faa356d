import { beforeEach, describe, expect, test } from "vitest"
import { db } from "../src/lib/database/connection"
import { expectBooksBalance } from "./support/books"
import { ok } from "./support/client"
import { dealings, refusal, tradingShop } from "./support/sale"
import { serve } from "./support/server"
import { ADDRESS } from "./support/shop"

serve()
let shop, owner, lines, sale
beforeEach(async () => {
  shop = await tradingShop()
  owner = shop.owner
  lines = [[await shop.product(9), 1]]
  sale = dealings(shop, await shop.place(lines))
})

test("a change to a field that a colleague has changed since is refused, with their value", async () => {
  for (const [path, field, was] of [
    [`/customers/${sale.order.customer_id}`, "name", "Malee Test"],
    [`/delivery-methods/${shop.delivery.id}`, "name", "Post"],
    [`/payment-methods/${shop.payment.id}`, "label", "Bank transfer"],
    ["/shop", "name", "Test Shop"],
  ]) {
    const save = (value) =>
      owner.patch(path, { [field]: value, was: { [field]: was } })
    const replies = await Promise.all([save("A"), save("B")])
    const [won, lost] = replies.sort((a, b) => a.status - b.status)
    expect(lost.body, path).toMatchObject({
      code: "edit_clash",
      current: { [field]: won.body[field] },
    })
    expect((await save(won.body[field])).status, "a repeat").toBe(200)
  }
})

test("saved addresses: one's own comes before a gift's, and either can be put right or removed", async () => {
  const path = `/customers/${sale.order.customer_id}`
  await shop.place(lines, { address: { ...ADDRESS, line1: "9 Typo" } })
  await shop.place(lines, {
    address: { ...ADDRESS, line1: "7 Gift", recipient_name: "Noi" },
  })
  const [typo, own, gift] = (await ok(owner.get(path))).addresses
  expect([typo, own, gift].map(({ line1 }) => line1)).toEqual([
    "9 Typo",
    ADDRESS.line1,
    "7 Gift",
  ])

  const correct = (fields) =>
    owner.patch(`${path}/addresses/${typo.id}`, fields)
  expect((await correct({ postcode: "1" })).body.fields).toHaveProperty(
    "postcode",
  )
  await ok(owner.delete(`${path}/addresses/${gift.id}`))
  expect((await ok(correct({ line1: own.line1 }))).addresses).toMatchObject([
    ADDRESS,
  ])
})

describe("a bank account", () => {
  const patch = (fields) =>
    owner.patch(`/payment-methods/${shop.payment.id}`, fields)

  test("shows its present label and number while unpaid, and keeps the label once paid", async () => {
    await ok(patch({ label: "KBank", account_number: "111-1" }))
    expect(await sale.customer.read()).toMatch(/111-1.*KBank/)
    await ok(shop.report(sale.order))
    await sale.make("confirm-payment")
    await ok(patch({ label: "SCB" }))
    expect((await sale.latest()).payment_method_label).toBe("KBank")
  })

  test("is deactivated only once its unpaid orders have somewhere to go", async () => {
    const next = {
      kind: "bank_transfer",
      label: "New",
      bank_name: "B",
      account_name: "A",
      account_number: "222-2",
    }
    const { id } = await ok(owner.post("/payment-methods", next))
    expect(await refusal(patch({ active: false }))).toBe(
      "409 method_has_unpaid_orders",
    )
    expect(
      (await patch({ active: false, replacement_id: shop.payment.id })).status,
    ).toBe(400)
    await ok(patch({ active: false, replacement_id: id }))

    expect(await sale.customer.read()).toContain("222-2")
    expect((await sale.customer.open("/promptpay.png")).status).toBe(404)
    expect((await sale.latest()).events.at(-1)).toMatchObject({
      kind: "method_replaced",
      detail: "New",
    })
    await expectBooksBalance()
  })

  test("that is retired with no replacement is on no page", async () => {
    await ok(patch({ active: false, replacement_id: null }))
    expect(await sale.customer.read()).not.toMatch(/000-0-00000-0|0812223333/)
  })

  test("takes only a PromptPay ID that can be one, but keeps what was stored", async () => {
    for (const promptpay_id of ["012-3-45678-9", "1101700230706"]) {
      expect((await patch({ promptpay_id })).body.fields.promptpay_id).toMatch(
        /mobile.*tax ID.*e-wallet/,
      )
    }
    for (const [promptpay_id, stored] of [
      ["0066 81 234 5678", "0812345678"],
      ["1-1017-00230-70-8", "1101700230708"],
    ]) {
      expect((await ok(patch({ promptpay_id }))).promptpay_id).toBe(stored)
    }
    const old = { promptpay_id: "0000000000" }
    await db.paymentMethod.update({ where: { id: shop.payment.id }, data: old })
    expect(await ok(patch({ ...old, label: "Renamed" }))).toMatchObject(old)
  })
})
