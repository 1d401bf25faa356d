import { BANGKOK, blank, editing, offer, passage, paste } from "@/test/drafts"
import { typeDetails } from "./buyer"
import { setQuantity } from "./cart"
import { billOf, requestOf } from "./checkout"
import { pick, preselect, refreshMethods } from "./methods"
import { firstAskingStep, stepAfter } from "./progress"

const method = (id, fee_minor = 0, in_person = false) => ({
  id,
  label: id,
  fee_minor,
  in_person,
})
const [post, ems, pickup] = [
  method("post", 4000),
  method("ems", 7000),
  method("pickup", 0, true),
]
const options = {
  delivery: [post, ems, pickup],
  payment: [method("bank"), method("cash", 0, true)],
}
const last = (delivery_method_id, payment_method_id?) => ({
  source: "line",
  delivery_method_id,
  payment_method_id,
})
const chosen = (draft, membersLast?) => {
  const { delivery, payment } = preselect(draft, options, membersLast)
  return [delivery?.id, payment?.id]
}
const sent = (draft) => requestOf(draft, billOf(draft, "THB").totals)

describe("a method", () => {
  test("is staff's pick, else the chat's, the customer's last, the member's or the only one", () => {
    const returning = {
      ...blank,
      customer: { last_choices: last("ems", "cash") },
    }
    const told = { ...returning, heard: { delivery_method_id: "pickup" } }
    expect(chosen(pick(told, "delivery", post))).toEqual(["post", "cash"])
    expect(chosen(told)).toEqual(["pickup", "cash"])
    expect(chosen(returning, last("post"))).toEqual(["ems", "cash"])
    expect(chosen(blank, last("post"))).toEqual(["post", "bank"])
  })

  test("is never a pickup or cash because another customer chose that", () => {
    expect(chosen(blank, last("pickup", "cash"))).toEqual([undefined, "bank"])
  })

  test("that is withdrawn is not replaced behind staff's back", () => {
    const draft = refreshMethods(
      { ...blank, delivery: method("gone") },
      options,
    )
    expect(draft.news).toMatchObject([{ kind: "withdrawn" }])
    expect(chosen(draft, last("post"))).toEqual([undefined, "bank"])
  })
})

describe("a discount", () => {
  test("follows the fee only if it was free delivery", () => {
    const after = (free_delivery) =>
      sent(
        pick(editing({ discount_minor: 4000, free_delivery }), "delivery", ems),
      )
    expect(after(false)).toMatchObject({
      discount_minor: 4000,
      free_delivery: undefined,
    })
    expect(after(true)).toMatchObject({
      discount_minor: 7000,
      free_delivery: true,
    })
  })

  test("adds to free delivery, and is a problem if unreadable", () => {
    const draft = { ...editing(), free_delivery: true, discount: "10" }
    expect(sent(draft)).toMatchObject({
      discount_minor: 5000,
      free_delivery: undefined,
    })
    expect(billOf({ ...draft, discount: "10%" }, "THB").problem?.en).toMatch(
      /^Enter an amount/,
    )
  })
})

test("an edit of an order that lacks only its phone keeps the address", () => {
  const customer = { id: null, name: "Nok", phone: null, email: null }
  const draft = editing({ customer, lacks_details: true })
  expect(firstAskingStep(draft)).toBe("review")
  expect(sent(draft)).toMatchObject({ address: BANGKOK, details_later: true })
})

describe("a pasted chat opens", () => {
  const whole = {
    counts: { 1: 1 },
    contact: { name: "Nok", phone: "+66891112233" },
    address: BANGKOK,
  }
  const doubt = (kind) => ({ doubts: [{ ...passage("?"), kind }] })

  test.each([
    ["review", "nothing is open", {}],
    [
      "review",
      "a pickup has no address",
      { address: {}, delivery_method_id: "pickup" },
    ],
    ["products", "words are unread", { unread: [{ ...passage("?"), qty: 1 }] }],
    ["products", "stock is short", { counts: { 1: 10 } }],
    ["products", "the shop's total differs", doubt("total")],
    ["customer", "it has no address", { address: {} }],
    ["customer", "the postcode is in doubt", doubt("postcode_queried")],
    ["methods", "the shop lacks its method", doubt("method_not_offered")],
  ])("%s when %s", (step, _, changed) => {
    const draft = paste(blank, { ...whole, ...changed })
    expect(firstAskingStep(preselect(draft, options, last("post")))).toBe(step)
  })
})

test("with the details left to the customer, a name is enough, and the chat's display name will do", () => {
  const later = {
    ...preselect(setQuantity(blank, offer(1), 1), options, last("post")),
    details_later: true,
  }
  for (const draft of [
    typeDetails(later, { name: "Nok", line1: "begun" }),
    paste(later, { display_name: "Nok" }),
  ]) {
    expect([firstAskingStep(draft), stepAfter(draft, "customer")]).toEqual([
      "review",
      "review",
    ])
    expect(sent(draft)).toMatchObject({
      customer: { name: "Nok", phone: undefined },
      address: undefined,
      details_later: true,
    })
  }
  expect(paste(later, { address: BANGKOK }).details_later).toBe(false)
})
