import fc from "fast-check"
import { parse } from "promptparse"
import { expect, test } from "vitest"
import { payloadDue, readInvoice } from "../src/services/orders/invoice.service"
import { expectBooksBalance } from "./support/books"
import { ok } from "./support/client"
import { dealings, tradingShop } from "./support/sale"
import { serve } from "./support/server"

serve()

const [PRICE, FEE, DISCOUNT, OPENING] = [33300, 4000, 1001, 50]
const isUnpaid = (order) => /awaiting|review/.test(order.status)

/** One order, as a bookkeeper who has read the rules and not the code keeps it. */
class Book {
  status = "awaiting_payment"
  qty = 3
  returned = 0
  restocked = 0
  paid = 0
  forgiven = 0
  waiting = []
  undoable = []
  constructor(cash) {
    this.cash = cash
  }
  get cost() {
    if (this.status === "cancelled" || this.returned === this.qty) return 0
    const share = Math.floor((DISCOUNT * this.returned) / this.qty)
    return (this.qty - this.returned) * PRICE + FEE - DISCOUNT + share
  }
  get balance() {
    return this.cost - this.paid - this.forgiven
  }
  /** Reverses a write-off that now points the wrong way, and finds the status. */
  close() {
    if (this.forgiven > 0 && this.balance < 0)
      this.forgiven = Math.max(0, this.forgiven + this.balance)
    if (this.forgiven < 0 && this.balance > 0)
      this.forgiven = Math.min(0, this.forgiven + this.balance)
    if (!isUnpaid(this)) return
    if (this.balance <= 0) this.status = "paid"
    else
      this.status = this.waiting.length ? "payment_review" : "awaiting_payment"
  }
  receive(amount, notice, forgives) {
    const before = this.forgiven
    this.paid += amount
    if (forgives && isUnpaid(this)) this.forgiven += Math.max(0, this.balance)
    this.close()
    this.undoable.push({ amount, notice, forgiven: this.forgiven - before })
  }
}

const decided = (forgives) => (book) => ({
  body: { notice_id: book.waiting[0]?.id },
  allowed: book.waiting.length > 0,
  apply: () =>
    book.receive(book.waiting[0].amount_minor, book.waiting.shift(), forgives),
})

/** For each move: its request, whether the rules allow it, and what it does. */
const MOVES = {
  transfer: (book, { amount }, sale) => ({
    send: () => sale.transfer(amount / 100),
    allowed: true,
    apply: (order) => book.waiting.push(order.transfer_notices.at(-1)),
  }),
  "confirm-payment": decided(true),
  "accept-part-payment": decided(false),
  "reject-payment": (book) => ({
    ...decided()(book),
    apply: () => book.waiting.shift(),
  }),
  "undo-payment": (book) => ({
    allowed: book.undoable.length > 0,
    apply() {
      const { amount, notice, forgiven } = book.undoable.pop()
      book.paid -= amount
      book.forgiven -= forgiven
      if (notice) book.waiting.push(notice)
      if (book.status === "paid" && !book.returned)
        book.status = "payment_review"
    },
  }),
  collect: (book) => ({
    allowed: book.cash && book.status === "shipped" && book.balance > 0,
    apply: () => book.receive(book.balance),
  }),
  refund: (book, { amount }) => ({
    body: { amount_minor: amount },
    allowed: amount <= book.paid,
    apply: () =>
      Object.assign(book, { paid: book.paid - amount, undoable: [] }),
  }),
  return: (book, { qty, restock, product }) => ({
    body: { lines: [{ product_id: product.id, qty }], restock },
    allowed:
      /^(paid|shipped)/.test(book.status) && book.returned + qty <= book.qty,
    apply() {
      book.returned += qty
      book.restocked += restock ? qty : 0
      book.undoable = []
    },
  }),
  settle: (book) => ({
    allowed: !isUnpaid(book) && book.balance !== 0,
    apply: () => (book.forgiven += book.balance),
  }),
  ship: (book) => ({
    allowed:
      book.status === "paid"
        ? book.returned < book.qty
        : book.cash && book.status === "awaiting_payment",
    apply: () => (book.status = "shipped"),
  }),
  cancel: (book) => ({
    allowed: isUnpaid(book),
    apply: () => (book.status = "cancelled"),
  }),
  edit: (book, { qty, product }, sale) => ({
    send: () => sale.edit([[product, qty]], { discount_minor: DISCOUNT }),
    allowed: book.status === "awaiting_payment",
    apply: () => (book.qty = qty),
  }),
}

const step = fc.record({
  move: fc.constantFrom(
    ...Object.keys(MOVES),
    "transfer",
    "transfer",
    "confirm-payment",
  ),
  part: fc.constantFrom(1, 1, 0.3, 0.97, 1.2),
  qty: fc.integer({ min: 1, max: 3 }),
  restock: fc.boolean(),
})

test("any sequence of moves keeps both ledgers, and the QR, equal to the books", async () => {
  const shop = await tradingShop()
  const stories = fc.sample(fc.array(step, { minLength: 24, maxLength: 24 }), {
    seed: 20270109,
    numRuns: 24,
    unbiased: true,
  })
  const applied = new Set()

  async function play(steps, index) {
    const book = new Book(index % 3 === 0)
    const product = await shop.product(OPENING, { price_minor: PRICE })
    const terms = {
      discount_minor: DISCOUNT,
      ...(book.cash && { payment_method_id: shop.cash.id }),
    }
    const sale = dealings(shop, await shop.place([[product, book.qty]], terms))
    let story = `story ${index}:`
    for (const { move, part, ...drawn } of steps) {
      const amount = Math.ceil(Math.abs(book.balance || PRICE) * part)
      const { send, body, allowed, apply } = MOVES[move](
        book,
        { ...drawn, amount, product },
        sale,
      )
      const { status, body: order } = await (send?.() ??
        sale.attempt(move, body))
      expect(status < 300 || status, `${story} ${move}?`).toBe(allowed || 409)
      if (!allowed) continue
      story += ` ${move}`
      applied.add(move)
      apply(order)
      book.close()

      const sold = /^(paid|shipped)/.test(book.status) ? book.qty : 0
      expect(
        await ok(shop.owner.get(`/products/${product.id}`)),
        story,
      ).toMatchObject({
        stock_on_hand: OPENING - sold + book.restocked,
        stock_reserved: isUnpaid(book) ? book.qty : 0,
        to_ship: book.status === "paid" ? book.qty - book.returned : 0,
      })
      expect(order, story).toMatchObject({
        status: book.status,
        paid_minor: book.paid,
        balance_minor: book.balance,
      })
      const ledger = order.payments.reduce(
        (sum, row) => sum + row.amount_minor,
        0,
      )
      expect(book.cost - ledger, story).toBe(book.balance)
      const payload = payloadDue(await readInvoice(order.invoice_token))
      const asks = !book.cash && !book.waiting.length && book.balance > 0
      expect(payload && parse(payload).getTagValue("54"), story).toBe(
        asks ? (book.balance / 100).toFixed(2) : undefined,
      )
    }
  }

  await Promise.all(stories.map(play))
  expect([...applied].sort()).toEqual(Object.keys(MOVES).sort())
  await expectBooksBalance()
})
