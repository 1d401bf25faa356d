import { normalisePhone } from "@chat-orders/common/rules/phone"
import * as fc from "fast-check"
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
  dropCustomer,
  overrule,
  pickAddress,
  pickCustomer,
  recognise,
  typeDetails,
  yieldToChat,
} from "./buyer"
import { partyOf } from "./checkout"
import {
  detailsOf,
  filledFromChat,
  hasNewPhone,
  phoneOf,
  savedAddressesOf,
  topicNames,
} from "./details"
import { undoPaste } from "./paste"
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
    const draft = paste(paste(pickCustomer(blank, malee), told), told)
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

test("whatever is pasted, typed, matched and corrected, no field of one record is sent under another phone", () => {
  // Every field of a record starts with its mark, which nobody else writes.
  const records = ["Ⓐ", "Ⓑ"].map((mark, n) => {
    const marked = (fields) =>
      Object.fromEntries(Object.keys(fields).map((key) => [key, mark + key]))
    return {
      mark,
      ...marked({ name: 0, email: 0 }),
      id: uuid(n),
      phone: `+6681000000${n}`,
      addresses: [
        saved(10 + n, marked(BANGKOK), `${mark}friend`),
        saved(20 + n, marked(BANGKOK)),
      ],
    }
  })
  const holderOf = (phone) => records.find((record) => record.phone === phone)
  const some = (fields) => fc.record(fields, { requiredKeys: [] })
  const word = fc.constantFrom("kanya", "somchai")
  const phone = fc.constantFrom(
    ...records.map((each) => each.phone),
    FRIEND.phone,
  )
  const record = fc.constantFrom(...records)
  const detail = fc.constantFrom(
    "name",
    "email",
    "line1",
    "province",
    "recipient_name",
  )
  const act = (name, arbitraries, rule) =>
    fc.tuple(...arbitraries).map((args) => ({ name, args, rule }))

  const acts = fc.oneof(
    act(
      "paste",
      [
        some({
          contact: some({ name: word, email: word, phone }),
          recipient: some({ name: word, phone }),
          address: some({ line1: word, province: word }),
          address_id: fc.constantFrom(10, 11, 20, 21).map(uuid),
          customer: record,
        }),
      ],
      (draft, told) => {
        const given = told.contact?.phone
        const customer = given ? holderOf(given) : told.customer
        return paste(draft, { ...told, customer }, {})
      },
    ),
    act("undo", [], undoPaste),
    act("type", [detail, fc.oneof(word, fc.constant(""))], (draft, key, text) =>
      typeDetails(draft, { [key]: text }),
    ),
    act("add to", [detail], (draft, key) =>
      typeDetails(draft, { [key]: `${detailsOf(draft)[key]} 2` }),
    ),
    act(
      "correct",
      [fc.oneof(phone, phone, fc.constantFrom("", "081"))],
      (draft, text) => typeDetails(draft, { phone: text }),
    ),
    act("match", [], (draft) =>
      recognise(draft, phoneOf(draft), holderOf(phoneOf(draft)) ?? null),
    ),
    act("pick", [record], pickCustomer),
    act("clear", [], (draft) => dropCustomer(draft)),
    act("pick address", [fc.nat(2)], (draft, at) =>
      pickAddress(draft, savedAddressesOf(draft)[at] ?? null),
    ),
    act("yield", [fc.constantFrom(...topicNames)], yieldToChat),
    act("answer", [fc.boolean()], answerSameCustomer),
  )
  const starts = [
    blank,
    editing({
      customer: records[0],
      address_snapshot: records[0].addresses[0],
    }),
  ]

  let checked = 0
  fc.assert(
    fc.property(
      fc.nat(1),
      fc.array(acts, { minLength: 6, maxLength: 14 }),
      (start, steps) => {
        let draft = starts[start]
        for (const { rule, args } of steps) {
          draft = rule(draft, ...args)
          const party = partyOf(draft)
          const sentUnder = normalisePhone(party.customer.phone, "TH")
          if (!sentUnder) continue
          // An edit waits for the answer, and "same person" makes the phone theirs.
          const vouched = hasNewPhone(draft) && draft.same_customer !== false
          for (const { id, mark, phone } of records) {
            if (
              phone === sentUnder ||
              (vouched && id === draft.agreed.customer.id)
            )
              continue
            expect(JSON.stringify(party)).not.toContain(mark)
            checked++
          }
        }
      },
    ),
    { seed: 13, numRuns: 300 },
  )
  expect(checked).toBeGreaterThan(1000)
})
