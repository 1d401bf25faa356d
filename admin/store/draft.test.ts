import { limits } from "@chat-orders/common/rules/limits"
import * as fc from "fast-check"
import {
  answerQuestion,
  fitToStock,
  isShort,
  offerOf,
  refreshProducts,
  setQuantity,
} from "./cart"
import { billOf } from "./checkout"
import {
  detailsOf,
  filledFromChat,
  pickCustomer,
  recognise,
  typeDetails,
} from "./details"
import { blankDraft, draftSchema } from "./draft"
import { chosenMethod } from "./methods"
import { applyReading, saysNothing, undoPaste, yieldToChat } from "./paste"

const blank = blankDraft("draft", "member", "TH")
const uuid = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, "0")}`

const product = (n, stock = 9, price_minor = 15000) => ({
  id: uuid(n),
  name: `Product ${n}`,
  variant: null,
  image_url: null,
  price_minor,
  stock_on_hand: stock,
  stock_reserved: 0,
  active: true,
})
const offer = (...args) => offerOf(product(...args), null)

const BANGKOK = {
  line1: "99/1",
  subdistrict: "คลองเตย",
  district: "คลองเตย",
  province: "กรุงเทพมหานคร",
  postcode: "10110",
}
const CHIANG_MAI = { line1: "45/6", province: "เชียงใหม่" }
const malee = {
  id: uuid(100),
  name: "Malee Jaidee",
  phone: "+66812345678",
  email: "malee@example.com",
  addresses: [
    {
      ...BANGKOK,
      id: uuid(101),
      country: "TH",
      recipient_name: null,
      recipient_phone: null,
    },
  ],
  last_choices: null,
}

const reading = (parts = {}) => ({
  contact: {},
  address: {},
  lines: [],
  shortages: [],
  choices: [],
  changes: [],
  truncated: false,
  products: [0, 1, 2, 3].map((n) => product(n)),
  ...parts,
})
const asking = (n, qty) => reading({ lines: [{ product_id: uuid(n), qty }] })
const hear = (draft, ...readings) =>
  readings.reduce(
    (rest, each) => applyReading(rest, JSON.stringify(each), each),
    draft,
  )
const quantities = (draft) => draft.lines.map(({ qty }) => qty)
const kinds = (draft) => draft.news.map(({ kind }) => kind)

describe("the cart", () => {
  test("holds at most 999 of a product and 100 products", () => {
    expect(quantities(setQuantity(blank, offer(1, 5000), 1000))).toEqual([999])
    const full = Array.from({ length: 101 }, (_, n) => offer(n + 10)).reduce(
      (draft, each) => setQuantity(draft, each, 1),
      blank,
    )
    expect(full.lines).toHaveLength(limits.orderLines)
    expect(kinds(hear(full, asking(1, 1)))).toEqual(["full"])
  })

  test("tells a new price from the one last seen, and forgets one that came back", () => {
    const priced = (draft, price) =>
      refreshProducts(draft, [product(1, 9, price)])
    const twice = priced(priced(setQuantity(blank, offer(1), 1), 16000), 17000)
    expect(twice.news).toMatchObject([{ from: 15000, to: 17000 }])
    expect(priced(twice, 15000).news).toEqual([])
  })

  test("leaves a short line for staff to lower", () => {
    const short = refreshProducts(setQuantity(blank, offer(1), 5), [
      product(1, 2),
    ])
    expect(short.lines.map(isShort)).toEqual([true])
    expect(quantities(fitToStock(short))).toEqual([2])
  })
})

describe("a pasted message", () => {
  test("corrects an earlier message's quantity but not that of staff, and says so", () => {
    const corrected = hear(blank, asking(1, 2), asking(1, 3))
    expect([quantities(corrected), kinds(corrected)]).toEqual([
      [3],
      ["recounted"],
    ])
    const kept = hear(setQuantity(blank, offer(1), 5), asking(1, 3))
    expect([quantities(kept), kinds(kept)]).toEqual([[5], ["kept"]])
  })

  const change = (kind, ...ns) => ({ kind, product_ids: ns.map(uuid) })
  const changing = (base, ...changes) => ({ ...base, changes })

  test("adds when it says more, and keeps the count when it gives none", () => {
    const two = hear(blank, asking(1, 2))
    const after = (kind) => hear(two, changing(asking(1, 1), change(kind, 1)))
    expect(quantities(after("more"))).toEqual([3])
    expect(quantities(after("uncounted"))).toEqual([2])
  })

  test("takes out refused goods, unless in doubt, and Undo brings them back", () => {
    const both = hear(blank, asking(1, 2), asking(2, 3))
    const refusal = changing(reading(), change("refused", 2))
    const left = hear(both, refusal)
    expect([quantities(left), kinds(left)]).toEqual([[2], ["dropped"]])
    expect(undoPaste(left).lines).toEqual(both.lines)
    expect([both, blank].map((d) => saysNothing(d, refusal))).toEqual([
      false,
      true,
    ])
    for (const doubtful of [
      hear(both, changing(reading(), change("refused", 1, 2))),
      hear(both, changing(reading(), change("doubted", 2))),
      hear(setQuantity(both, offer(2), 3), refusal),
    ]) {
      expect(quantities(doubtful)).toEqual([2, 3])
      expect(kinds(doubtful)).toContain("doubted")
    }
  })

  test("swaps a variant for another, with its count", () => {
    const products = [1, 2].map((n) => ({ ...product(n), name: "Shirt" }))
    const swapped = hear(
      blank,
      { ...asking(1, 2), products },
      changing(
        { ...asking(2, 1), products },
        change("instead", 2),
        change("uncounted", 2),
      ),
    )
    expect(swapped.lines).toMatchObject([{ product_id: uuid(2), qty: 2 }])
  })

  test("says when it was not read to its end", () => {
    expect(kinds(hear(blank, reading({ truncated: true })))).toEqual([
      "truncated",
    ])
  })

  test("with another address than staff typed says so, and offers it", () => {
    const typed = typeDetails(blank, { province: "ภูเก็ต" })
    const mixed = hear(typed, reading({ address: BANGKOK }))
    expect(mixed.last_paste.overruled).toBe(true)
    expect(detailsOf(yieldToChat(mixed))).toMatchObject(BANGKOK)
  })

  test("may ask for the units that the edited order holds", () => {
    const agreed = { lines: [{ ...offer(1), unit_price_minor: 9900, qty: 3 }] }
    const { lines } = hear(
      { ...blank, agreed },
      reading({
        shortages: [{ product_id: uuid(1), wanted: 2, available: 0 }],
        products: [{ ...product(1, 3), stock_reserved: 3 }],
      }),
    )
    expect(lines).toMatchObject([{ qty: 2, unit_price_minor: 9900 }])
  })

  test("leaves an open variant to staff or to a later message", () => {
    const choices = [{ text: "shirt", qty: 2, product_ids: [uuid(1), uuid(2)] }]
    const open = hear(blank, reading({ choices }))
    const [question] = open.questions
    expect(open.lines).toEqual([])
    expect(answerQuestion(open, question, question.options[1])).toMatchObject({
      lines: [{ product_id: uuid(2), qty: 2 }],
      questions: [],
    })
    expect(hear(open, asking(1, 2)).questions).toEqual([])
  })

  test("never mixes the places of two addresses", () => {
    const moved = hear(
      blank,
      reading({ address: BANGKOK }),
      reading({ address: CHIANG_MAI }),
    )
    expect(detailsOf(moved)).toMatchObject({
      ...CHIANG_MAI,
      district: "",
      postcode: "",
    })
    const returning = hear(
      pickCustomer(blank, malee),
      reading({ address: CHIANG_MAI }),
    )
    expect(detailsOf(returning)).toMatchObject({
      ...CHIANG_MAI,
      district: "",
      postcode: "",
    })
  })

  test("does not rename a returning customer, and finds their address", () => {
    const contact = { name: "Lee", phone: malee.phone }
    const draft = hear(blank, reading({ contact, customer: malee }))
    expect(detailsOf(draft)).toMatchObject({ name: "Malee Jaidee", ...BANGKOK })
  })

  test("with another phone names the recipient of a customer whom staff picked", () => {
    const gift = reading({
      contact: { name: "Somying", phone: "+66891112233" },
      address: CHIANG_MAI,
    })
    expect(detailsOf(hear(pickCustomer(blank, malee), gift))).toMatchObject({
      name: "Malee Jaidee",
      phone: "081 234 5678",
      recipient_name: "Somying",
      recipient_phone: "089 111 2233",
    })
  })

  test("with another phone and an address keeps a pasted customer, as for a gift", () => {
    const draft = hear(
      blank,
      reading({ contact: { phone: malee.phone }, customer: malee }),
      reading({
        contact: { name: "Somying", phone: "+66891112233" },
        address: CHIANG_MAI,
      }),
      asking(1, 1),
    )
    expect(detailsOf(draft)).toMatchObject({
      name: "Malee Jaidee",
      recipient_name: "Somying",
      recipient_phone: "089 111 2233",
      ...CHIANG_MAI,
    })
  })

  test("with another phone drops all of a customer who was only pasted", () => {
    const draft = hear(
      blank,
      reading({
        contact: { name: "Malee", phone: malee.phone },
        customer: malee,
      }),
      reading({ contact: { name: "Somying", phone: "+66891112233" } }),
    )
    expect(detailsOf(draft)).toMatchObject({
      name: "Somying",
      email: "",
      line1: "",
    })
  })

  test("is undone without the quantities that staff set since", () => {
    const lines = [1, 2].map((n) => ({ product_id: uuid(n), qty: 1 }))
    const stepped = setQuantity(hear(blank, reading({ lines })), offer(2), 4)
    expect(undoPaste(stepped).lines).toMatchObject([
      { product_id: uuid(2), qty: 4 },
    ])
  })
})

test("whatever is typed and pasted, typing stays, stock caps, and a paste is undone whole", () => {
  const word = fc.constantFrom("a", "b")
  const some = (fields) => fc.record(fields, { requiredKeys: [] })
  const line = fc.record({
    product_id: fc.nat(3).map(uuid),
    qty: fc.integer({ min: 1, max: 12 }),
  })
  const message = fc
    .record({
      contact: some({
        name: word,
        phone: fc.constantFrom(malee.phone, "+66891112233"),
      }),
      address: some({ line1: word, district: word, province: word }),
      lines: fc.uniqueArray(line, { selector: (each) => each.product_id }),
    })
    .map((parts) => reading(parts))
  const typing = some({ name: word, line1: word, province: word })

  fc.assert(
    fc.property(
      typing,
      fc.array(message, { maxLength: 3 }),
      message,
      (typed, earlier, last) => {
        const before = hear(typeDetails(blank, typed), ...earlier)
        const after = applyReading(before, "last", last)
        expect(detailsOf(after)).toMatchObject(typed)
        expect(
          filledFromChat(after).filter((detail) => detail in typed),
        ).toEqual([])
        expect(after.lines.some(isShort)).toBe(false)
        expect(applyReading(after, "again", last).lines).toEqual(after.lines)
        expect(undoPaste(after)).toEqual({ ...before, last_paste: null })
        expect(draftSchema.parse(JSON.parse(JSON.stringify(after)))).toEqual(
          after,
        )
      },
    ),
    { seed: 3 },
  )
})

test("a typed phone finds its holder, under what was typed", () => {
  const typed = typeDetails(blank, { name: "Lee", phone: "081-234-5678" })
  expect(detailsOf(recognise(typed, malee))).toMatchObject({
    name: "Lee",
    email: malee.email,
    ...BANGKOK,
  })
  expect(recognise(blank, malee)).toBe(blank)
})

test("preselects the customer's last method, else the member's, else the only one", () => {
  const [a, b] = ["a", "b"].map((id) => ({ id, label: id, fee_minor: 0 }))
  const last = (delivery_method_id) => ({ delivery_method_id })
  const after = (id) => ({ ...blank, customer: { last_choices: last(id) } })
  expect(chosenMethod(after("b"), "delivery", [a, b], last("a"))).toBe(b)
  expect(chosenMethod(after("withdrawn"), "delivery", [a, b], last("a"))).toBe(
    a,
  )
  expect(chosenMethod(blank, "delivery", [b], last("a"))).toBe(b)
  expect(chosenMethod(blank, "delivery", [a, b])).toBeNull()
})

test("free delivery follows the fee, and an unreadable discount is a problem", () => {
  const draft = {
    ...setQuantity(blank, offer(1), 2),
    delivery: { fee_minor: 7000 },
    free_delivery: true,
  }
  expect(billOf(draft, "THB")).toMatchObject({
    totals: { total_minor: 30000 },
    problem: null,
  })
  expect(billOf({ ...draft, discount: "10%" }, "THB").problem?.en).toMatch(
    /^Enter an amount/,
  )
})
