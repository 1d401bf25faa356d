import {
  asked,
  BANGKOK,
  blank,
  CHIANG_MAI,
  editing,
  malee,
  paste,
  saved,
  uuid,
} from "@/test/drafts"
import {
  answerSameCustomer,
  chooseName,
  overrule,
  pickAddress,
  pickCustomer,
  recognise,
  typeDetails,
  yieldToChat,
} from "./buyer"
import { partyOf } from "./checkout"
import { detailsOf, filledFromChat } from "./details"
import { isBuyerInDoubt } from "./progress"

const FRIEND = { name: "Somying", phone: "+66891112233" }
const gift = saved(102, CHIANG_MAI, FRIEND.name, FRIEND.phone)
const AS_RECIPIENT = {
  recipient_name: "Somying",
  recipient_phone: "089 111 2233",
}
const opening = { counts: { 1: 2, 2: 3 } }

const matched = (draft, customer = malee) =>
  recognise(
    typeDetails(draft, { phone: customer.phone }),
    customer.phone,
    customer,
  )

describe("a corrected phone", () => {
  test("takes the wrong customer's email and address with it, even where staff changed them a little", () => {
    const wrong = matched(blank)
    expect(detailsOf(wrong)).toMatchObject({ email: malee.email, ...BANGKOK })
    const touched = typeDetails(wrong, {
      name: "Nok",
      line1: `${BANGKOK.line1} ชั้น 2`,
    })
    expect(detailsOf(typeDetails(touched, { phone: "0891112233" }))).toEqual({
      ...detailsOf(blank),
      name: "Nok",
      phone: "0891112233",
    })
  })

  test("leaves what the chat gave, and does not become the recipient's", () => {
    const told = {
      contact: { ...FRIEND, email: "s@example.com" },
      address: CHIANG_MAI,
    }
    const fixed = typeDetails(paste(blank, told), { phone: "0891112234" })
    const later = paste(fixed, told)
    expect(detailsOf(later)).toEqual({
      ...detailsOf(blank),
      ...told.contact,
      ...CHIANG_MAI,
      phone: "0891112234",
    })
    expect(asked(later)).toEqual([])
  })
})

describe("a record", () => {
  test("gives the buyer's own address after a gift", () => {
    const giver = { ...malee, addresses: [gift, ...malee.addresses] }
    expect(detailsOf(pickCustomer(blank, giver))).toMatchObject({
      ...BANGKOK,
      recipient_name: "",
    })
    expect(
      detailsOf(pickCustomer(blank, { ...malee, addresses: [gift] })).line1,
    ).toBe("")
  })

  test("gives way to an address that differs only in its province", () => {
    const address = { line1: BANGKOK.line1, province: "นนทบุรี" }
    const draft = paste(matched(blank), { address, address_id: uuid(101) })
    expect(detailsOf(draft)).toMatchObject({ ...address, postcode: "" })
  })

  test("found after a nickname was typed is shown first, and not renamed", () => {
    const draft = matched(typeDetails(blank, { name: "Nok" }))
    expect([asked(draft), isBuyerInDoubt(draft)]).toEqual([["match"], true])
    expect(detailsOf(chooseName(draft, "record")).name).toBe(malee.name)
    expect(partyOf(chooseName(draft, "order")).customer).toMatchObject({
      name: "Nok",
      order_only: ["name", "email"],
    })
  })

  test("changes by what staff type over it, and never by the chat", () => {
    const contact = {
      name: "Malee",
      phone: malee.phone,
      email: "new@example.com",
    }
    const told = paste(blank, { contact, customer: malee })
    expect(partyOf(told).customer).toMatchObject({
      name: malee.name,
      email: contact.email,
      order_only: ["name", "email"],
    })
    expect(filledFromChat(told).sort()).toEqual(["email", "phone"])
    const renamed = typeDetails(told, { name: "Malee Sukjai" })
    expect(partyOf(renamed).customer.order_only).toEqual(["email"])
  })

  test("does not bring back an email that staff cleared, and nor does the same chat", () => {
    const told = {
      contact: { phone: malee.phone, email: "new@example.com" },
      customer: malee,
    }
    const cleared = typeDetails(paste(blank, told), { email: "" })
    expect(partyOf(paste(cleared, told)).customer.email).toBe("")
  })
})

describe("the chat", () => {
  test("names a recipient beside a buyer whom staff chose", () => {
    const told = {
      contact: { ...FRIEND, email: "s@example.com" },
      address: CHIANG_MAI,
    }
    const draft = [{ contact: FRIEND }, told, told].reduce(
      (rest, each) => paste(rest, each),
      pickCustomer(blank, malee),
    )
    expect(detailsOf(draft)).toMatchObject({
      name: malee.name,
      email: malee.email,
      ...CHIANG_MAI,
      ...AS_RECIPIENT,
    })
  })

  test("asks before it replaces what staff typed or picked", () => {
    for (const byHand of [
      typeDetails(blank, { province: "ภูเก็ต" }),
      pickAddress(matched(blank), malee.addresses[0]),
    ]) {
      const draft = paste(byHand, { address: CHIANG_MAI })
      expect(detailsOf(draft).province).toBe(detailsOf(byHand).province)
      expect(asked(draft)).toEqual(["contested"])
      expect(asked(overrule(draft, ["address"]))).toEqual([])
      expect(detailsOf(yieldToChat(draft, "address"))).toMatchObject(CHIANG_MAI)
    }
  })
})

describe("an edit", () => {
  test("keeps its recipient when the address is corrected", () => {
    for (const contact of [{}, { name: FRIEND.name }, FRIEND]) {
      const told = { ...opening, contact, address: BANGKOK }
      const draft = paste(editing({ address_snapshot: gift }), told, opening)
      expect(detailsOf(draft)).toMatchObject({
        name: malee.name,
        ...BANGKOK,
        ...AS_RECIPIENT,
      })
      expect(asked(draft)).toEqual([])
    }
  })

  test("stays with its customer when their phone is corrected elsewhere", () => {
    const draft = recognise(
      recognise(editing(), malee.phone, malee),
      malee.phone,
      null,
    )
    expect(partyOf(draft)).toMatchObject({
      customer: { id: malee.id, name: malee.name, phone: "081 234 5678" },
      address: BANGKOK,
    })
  })

  test("asks whose a new phone is", () => {
    const draft = typeDetails(editing(), { phone: FRIEND.phone })
    expect(isBuyerInDoubt(draft)).toBe(true)
    const same = answerSameCustomer(draft, true)
    expect(partyOf(same)).toMatchObject({
      customer: { id: malee.id, email: malee.email },
      address: BANGKOK,
    })
    expect(partyOf(answerSameCustomer(draft, false))).toMatchObject({
      customer: { id: undefined, name: "", email: "" },
      address: { line1: "", postcode: "" },
    })

    const taken = recognise(same, FRIEND.phone, {
      ...malee,
      ...FRIEND,
      id: uuid(7),
    })
    expect(isBuyerInDoubt(taken)).toBe(true)
    expect(partyOf(answerSameCustomer(taken, true))).toMatchObject({
      customer: { id: undefined },
      same_person: true,
    })
  })
})

test("an edit is offered the record's address, unless a typed phone alone led to that record", () => {
  const lineOffered = (unverified) => {
    const draft = editing()
    const agreed = { ...draft.agreed, address: null, unverified }
    return detailsOf({ ...draft, agreed, customer: malee }).line1
  }
  expect([lineOffered(false), lineOffered(true)]).toEqual([BANGKOK.line1, ""])
})
