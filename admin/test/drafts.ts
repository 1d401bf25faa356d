// Drafts and readings for the tests of the store.
import { offerOf } from "@/store/cart"
import { reopenOrder } from "@/store/checkout"
import { blankDraft } from "@/store/draft"
import { addPaste, takeReading } from "@/store/paste"
import { questionsOf } from "@/store/questions"

export const blank = blankDraft("draft", "member", "TH")
export const uuid = (n) =>
  `00000000-0000-4000-8000-${String(n).padStart(12, "0")}`

export const product = (n, stock = 9, price_minor = 15000) => ({
  id: uuid(n),
  name: `Product ${n}`,
  variant: null,
  image_url: null,
  price_minor,
  stock_on_hand: stock,
  stock_reserved: 0,
  active: true,
})
export const offer = (...args) => offerOf(product(...args), null)

export const BANGKOK = {
  line1: "99/1 ซอยมะลิ",
  subdistrict: "คลองตัน",
  district: "คลองเตย",
  province: "กรุงเทพมหานคร",
  postcode: "10110",
}
export const CHIANG_MAI = {
  line1: "45/6 หมู่ 2",
  subdistrict: "สุเทพ",
  district: "เมืองเชียงใหม่",
  province: "เชียงใหม่",
  postcode: "50200",
}

export const saved = (
  n,
  place,
  recipient_name = null,
  recipient_phone = null,
) => ({
  ...place,
  id: uuid(n),
  country: "TH",
  recipient_name,
  recipient_phone,
})

export const malee = {
  id: uuid(100),
  name: "Malee Jaidee",
  phone: "+66812345678",
  email: "malee@example.com",
  addresses: [saved(101, BANGKOK)],
  last_choices: null,
}

export const passage = (text, paste = 0, start = 0) => ({
  text,
  paste,
  start,
  end: start + text.length,
})

/** `counts` is by product number. */
export const reading = ({ counts = {}, ...parts } = {}) => ({
  contact: {},
  address: {},
  lines: Object.entries(counts).map(([n, qty]) => ({
    product_id: uuid(n),
    qty,
    quotes: [passage(`Product ${n} x${qty}`)],
  })),
  shortages: [],
  choices: [],
  unread: [],
  doubts: [],
  used: [],
  truncated: false,
  products: [0, 1, 2, 3].map((n) => product(n)),
  ...parts,
})

/** Answers the draft's pastes as they stand. */
export const answer = (draft, parts, opening?) =>
  takeReading(draft, {
    turn: draft.turn,
    reading: reading(parts),
    opening: opening && reading(opening),
  })

export const paste = (draft, parts, opening?) =>
  answer(addPaste(draft, `paste ${draft.turn}`), parts, opening)

/** An edit of Malee's order for 2 of product 1 and 3 of product 2. */
export const editing = (changed = {}) =>
  reopenOrder(
    blank,
    {
      products: [product(1), product(2)],
      order: {
        id: uuid(200),
        number: 1,
        revision: 1,
        source: "line",
        customer: malee,
        address_snapshot: malee.addresses[0],
        lines: [1, 2].map((n) => ({
          product_id: uuid(n),
          name_snapshot: `Product ${n}`,
          variant_snapshot: null,
          unit_price_minor: 9900,
          qty: n + 1,
        })),
        delivery_method_id: uuid(201),
        delivery_method_name: "Post",
        delivery_fee_minor: 4000,
        pickup: false,
        payment_method_id: uuid(202),
        payment_method_label: "Bank",
        discount_minor: 0,
        free_delivery: false,
        lacks_details: false,
        paid_minor: 0,
        ...changed,
      },
    },
    "THB",
  )

export const counts = ({ lines }) =>
  Object.fromEntries(
    lines.map(({ product_id, qty }) => [Number(product_id.slice(-4)), qty]),
  )

export const asked = (draft) => questionsOf(draft).map(({ kind }) => kind)
