import { limits } from "@chat-orders/common/rules/limits"
import * as fc from "fast-check"
import {
  answer,
  asked,
  blank,
  counts,
  editing,
  offer,
  passage,
  paste,
  product,
  reading,
  uuid,
} from "@/test/drafts"
import {
  fitToStock,
  isShort,
  refreshProducts,
  setQuantity,
  uncount,
  wishFor,
} from "./cart"
import { awaitsReading, isWorthKeeping } from "./draft"
import { readDraft, writeDraft } from "./draft-format"
import {
  addPaste,
  conversationOf,
  pasteProblem,
  takeReading,
  undoPaste,
} from "./paste"
import { dismiss, newAliasesOf, pickProduct, questionsOf } from "./questions"

describe("the cart", () => {
  test("holds at most 999 of a product and 100 products", () => {
    expect(counts(setQuantity(blank, offer(1, 5000), 1000))).toEqual({ 1: 999 })
    const full = Array.from({ length: 101 }, (_, n) => offer(n + 10)).reduce(
      (draft, each) => setQuantity(draft, each, 1),
      blank,
    )
    expect(full.lines).toHaveLength(limits.orderLines)
    expect(asked(paste(full, { counts: { 1: 1 } }))).toEqual(["short"])
  })

  test("tells a new price from the one last seen, and forgets one that came back", () => {
    const priced = (draft, price) =>
      refreshProducts(draft, [product(1, 9, price)])
    const twice = priced(priced(setQuantity(blank, offer(1), 1), 16000), 17000)
    expect(twice.news).toMatchObject([{ from: 15000, to: 17000 }])
    expect(priced(twice, 15000).news).toEqual([])
  })

  test("leaves a short or deleted line for staff to lower", () => {
    const both = paste(blank, { counts: { 1: 5, 2: 1 } })
    const short = refreshProducts(both, [product(1, 2)], [uuid(1), uuid(2)])
    expect(short.lines.map(isShort)).toEqual([true, true])
    expect(counts(fitToStock(short))).toEqual({ 1: 2 })
  })
})

describe("a reading", () => {
  const first = paste(blank, { counts: { 1: 2, 2: 3 } })
  const choices = [
    { ...passage("shirt"), qty: 2, product_ids: [uuid(1), uuid(2)] },
  ]
  const open = paste(blank, { choices })
  const picked = pickProduct(open, questionsOf(open)[0], offer(1))

  test("replaces the one before", () => {
    const second = paste(first, { counts: { 2: 1, 3: 2 } })
    expect([counts(second), asked(second)]).toEqual([{ 2: 1, 3: 2 }, []])
    expect(wishFor(second, uuid(3)).words).toBe("Product 3 x2")
  })

  test("of other pastes than the draft has now is dropped", () => {
    const sent = addPaste(blank, "one")
    const late = { turn: sent.turn, reading: reading({ counts: { 1: 1 } }) }
    const replaced = addPaste(undoPaste(sent), "another")
    expect(takeReading(replaced, late)).toBe(replaced)
    expect(awaitsReading(replaced)).toBe(true)
  })

  test("leaves what staff counted or removed, and asks only once the chat changes it", () => {
    const byHand = setQuantity(setQuantity(first, offer(1), 5), offer(2), 0)
    const same = paste(byHand, { counts: { 1: 2, 2: 3 } })
    expect([counts(same), asked(same)]).toEqual([{ 1: 5 }, []])
    const changed = paste(same, { counts: { 1: 4, 2: 3 } })
    expect([counts(changed), asked(changed)]).toEqual([{ 1: 5 }, ["kept"]])
    expect(counts(uncount(changed, [uuid(1)]))).toEqual({ 1: 4 })
    expect(asked(setQuantity(changed, offer(1), 5))).toEqual([])
  })

  test("never doubles a pick, and asks if the customer then chooses otherwise", () => {
    expect([counts(open), asked(open)]).toEqual([{}, ["choice"]])
    for (const later of [{ choices }, { counts: { 1: 2 } }]) {
      const draft = paste(picked, later)
      expect([counts(draft), asked(draft)]).toEqual([{ 1: 2 }, []])
    }
    expect(asked(paste(picked, { counts: { 2: 2 } }))).toEqual(["kept"])
  })

  test("is undone with its picks, but not with counts that staff set", () => {
    expect(undoPaste(picked)).toMatchObject({ lines: [], answers: {} })
    expect(counts(undoPaste(setQuantity(first, offer(2), 4)))).toEqual({ 2: 4 })
  })

  test("offers to learn the words that staff resolved, once", () => {
    const unread = [
      { ...passage("the yellow one x2"), qty: 2, alias: "yellow" },
    ]
    const draft = paste(blank, { counts: { 1: 3 }, unread })
    const resolved = pickProduct(draft, questionsOf(draft)[0], offer(1))
    expect([counts(resolved), asked(resolved)]).toEqual([{ 1: 5 }, []])
    const [lesson] = newAliasesOf(resolved)
    expect(lesson).toMatchObject({ alias: "yellow", offer: offer(1) })
    expect(newAliasesOf(dismiss(resolved, lesson.key))).toEqual([])
  })

  test("doubts the shop's total until staff's answer makes it fit", () => {
    const doubts = [{ ...passage("300"), kind: "total", stated_minor: 30000 }]
    const draft = paste(blank, { choices, doubts })
    expect(asked(draft)).toEqual(["choice", "total"])
    expect(asked(pickProduct(draft, questionsOf(draft)[0], offer(1)))).toEqual(
      [],
    )
  })

  test("asks who the shop is before anything else", () => {
    const who_is_shop = [{ name: "A", sample: "" }]
    const draft = paste(blank, { choices, who_is_shop })
    expect(asked(draft)).toEqual(["who_is_shop"])
    expect(asked(dismiss(draft, "who_is_shop"))).toEqual(["choice"])
  })

  test("that finds nothing leaves no draft behind", () => {
    const sent = { ...addPaste(blank, "thanks"), touched_at: "now" }
    expect([sent, answer(sent, {})].map(isWorthKeeping)).toEqual([true, false])
  })
})

describe("a paste into an edit", () => {
  const opening = { counts: { 1: 2, 2: 3 } }

  test("goes on from the order's lines, at their agreed price", () => {
    const draft = paste(editing(), { counts: { 2: 5, 3: 2 } }, opening)
    expect(conversationOf(draft)[0]).toBe("Product 1 x2\nProduct 2 x3")
    expect(draft.lines).toMatchObject([
      { qty: 5, unit_price_minor: 9900 },
      { qty: 2, unit_price_minor: 15000 },
    ])
    expect(counts(undoPaste(draft))).toEqual(opening.counts)
  })

  test("leaves a line that the server cannot read back, and asks before changing it", () => {
    const unread = [{ ...passage("Product 1 x2"), qty: 2 }]
    const partly = { counts: { 2: 3 }, unread }
    const idle = paste(editing(), partly, partly)
    expect([counts(idle), asked(idle)]).toEqual([opening.counts, []])
    const more = paste(idle, { counts: { 1: 1, 2: 3 }, unread }, partly)
    expect([counts(more), asked(more)]).toEqual([opening.counts, ["kept"]])
  })
})

test("a paste that is too long waits as its last whole lines, and a full draft takes no more", () => {
  const long = addPaste(blank, `${"เสื้อ 2 ตัว\n".repeat(2000)}last`)
  expect([long.pastes, asked(long)]).toEqual([[], ["too_long"]])
  expect(long.long_paste_end).toMatch(/^เสื้อ 2 ตัว\n[^]*last$/)
  const end = long.long_paste_end
  const thrice = [end, end.slice(1), end.slice(2)].reduce(addPaste, long)
  expect(thrice.pastes).toHaveLength(3)
  expect(pasteProblem(thrice, end)).toBe("pastedBefore")
  expect(pasteProblem(thrice, "more")).toBe("pastesFull")
})

test("whatever is pasted and counted, the cart is the last reading under staff's counts", () => {
  const n = fc.constantFrom("0", "1", "2", "3")
  const step = fc.oneof(
    fc.record({ told: fc.dictionary(n, fc.integer({ min: 1, max: 12 })) }),
    fc.record({ n, qty: fc.nat(9) }),
  )
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      let [draft, chat, staff] = [blank, {}, {}]
      for (const { told, n, qty } of steps) {
        draft = told
          ? paste(draft, { counts: told })
          : setQuantity(draft, offer(n), qty)
        if (told) chat = told
        else staff = { ...staff, [n]: qty }
      }
      const expected = Object.entries({ ...chat, ...staff })
        .filter(([, qty]) => qty > 0)
        .map(([n, qty]) => [n, Math.min(qty, 9)])
      expect(counts(draft)).toEqual(Object.fromEntries(expected))
      expect(readDraft(writeDraft(draft))).toEqual(draft)
    }),
    { seed: 3 },
  )
})
