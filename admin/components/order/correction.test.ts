import { addressValues } from "@/lib/address-form"
import { changesOf, swapUntouched, withPaste } from "./correction"

const HOME = {
  line1: "99/1",
  district: "คลองเตย",
  province: "กรุงเทพมหานคร",
  postcode: "10110",
}
const NORTH = { line1: "45/2", province: "เชียงใหม่", postcode: "50200" }

const formOf = (customer, address) => ({
  customer,
  address: addressValues(address, "TH"),
  note: "",
  tracking_no: "",
})
const malee = {
  name: "Malee",
  phone: "081 234 5678",
  email: "malee@example.com",
}
const gift = formOf(malee, {
  ...HOME,
  recipient_name: "Mother",
  recipient_phone: "+66811110000",
})
const nobody = formOf({ name: "", phone: "", email: "" }, null)

const paste = (reading) =>
  withPaste(
    gift,
    { contact: {}, address: {}, ...reading },
    { hasBuyer: true, country: "TH" },
  )

test("a friend's contact with an address changes the parcel, and nothing of the buyer", () => {
  const contact = {
    name: "Somchai",
    phone: "+66899990000",
    email: "somchai@example.com",
  }
  expect(changesOf(gift, paste({ contact, address: NORTH }), false)).toEqual({
    address: addressValues(
      { ...NORTH, recipient_name: "Somchai", recipient_phone: contact.phone },
      "TH",
    ),
  })
})

test("the buyer's own name with an address ends the gift", () => {
  const pasted = paste({ contact: { name: "Malee" }, address: NORTH })
  expect(pasted).toEqual(formOf(malee, NORTH))
})

test("a postcode alone corrects only the postcode", () => {
  const { address } = paste({ address: { postcode: "10260" } })
  expect(address).toEqual({ ...gift.address, postcode: "10260" })
})

test("someone else keeps only what was typed for them, and the answer can be taken back", () => {
  const typed = {
    ...gift,
    customer: { ...malee, name: "Somchai", phone: "0899990000" },
  }
  const emptied = swapUntouched(typed, gift, nobody)
  expect(emptied).toEqual(formOf({ ...typed.customer, email: "" }, null))
  expect(swapUntouched(emptied, nobody, gift)).toEqual(typed)
})

test("someone else's address is sent even where it is the same", () => {
  expect(changesOf(gift, gift, true).address).toEqual(gift.address)
})
