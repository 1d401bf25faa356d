import { normalisePhone } from "@chat-orders/common/rules/phone"
import * as fc from "fast-check"
import { BANGKOK, blank, editing, paste, saved, uuid } from "@/test/drafts"
import {
  answerSameCustomer,
  dropCustomer,
  pickAddress,
  pickCustomer,
  recognise,
  typeDetails,
  yieldToChat,
} from "./buyer"
import { partyOf } from "./checkout"
import {
  detailsOf,
  hasNewPhone,
  phoneOf,
  savedAddressesOf,
  topicNames,
} from "./details"
import { undoPaste } from "./paste"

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
    "+66891112233",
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
