// An order in the making. The rules that change one are pure, in the files beside this.
import type { Country } from "@chat-orders/common/rules/phone"
import { chatReadingSchema } from "@chat-orders/common/schemas/chat"
import {
  addressSchema,
  customerSchema,
  orderSources,
} from "@chat-orders/common/schemas/customer"
import { countryField } from "@chat-orders/common/schemas/fields"
import { z } from "zod"

export const steps = ["products", "customer", "methods", "review"] as const
export type Step = (typeof steps)[number]

/** A product on the terms that this draft can have it. */
const offerSchema = z.object({
  product_id: z.string(),
  name: z.string(),
  variant: z.string().nullable(),
  image_url: z.string().nullable(),
  unit_price_minor: z.int(),
  /** With what the order being edited holds already. */
  available: z.int(),
  held_by_others: z.int(),
})
export type Offer = z.infer<typeof offerSchema>

const lineSchema = offerSchema.extend({ qty: z.int() })
export type Line = z.infer<typeof lineSchema>

/** Something that changed without staff doing it, kept until they have seen it. */
const newsSchema = z.object({
  kind: z.enum(["repriced", "withdrawn"]),
  /** The product's or method's. */
  id: z.string(),
  label: z.string(),
  from: z.int(),
  to: z.int(),
})
export type News = z.infer<typeof newsSchema>

const detailsSchema = z.object({
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  line1: z.string(),
  subdistrict: z.string(),
  district: z.string(),
  province: z.string(),
  postcode: z.string(),
  country: z.string(),
  recipient_name: z.string(),
  recipient_phone: z.string(),
})
export type Details = z.infer<typeof detailsSchema>
export type Detail = keyof Details

/** Only these, so that a field added to customers leaves stored drafts readable. */
const knownSchema = customerSchema.pick({
  id: true,
  name: true,
  phone: true,
  email: true,
  addresses: true,
  last_choices: true,
})
export type Known = z.infer<typeof knownSchema>

const methodSchema = z.object({
  id: z.string(),
  label: z.string(),
  fee_minor: z.int(),
  /** A pickup, or cash on delivery. */
  in_person: z.boolean(),
})
export type Method = z.infer<typeof methodSchema>

/** What the order being edited has, and may keep on the same terms. */
const agreedSchema = z.object({
  order_id: z.string(),
  number: z.int(),
  revision: z.int(),
  customer: z.object({
    id: z.string().nullable(),
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
  }),
  /** That record may be a stranger's, whose addresses the order's link must not show. */
  unverified: z.boolean().optional(),
  address: addressSchema.nullable(),
  lines: z.array(
    lineSchema.pick({
      product_id: true,
      name: true,
      variant: true,
      unit_price_minor: true,
      qty: true,
    }),
  ),
  delivery: methodSchema,
  payment: methodSchema,
  paid_minor: z.int(),
})
export type Agreed = z.infer<typeof agreedSchema>

/** The server's reading of all the pastes. Each replaces the one before. */
const heardSchema = chatReadingSchema
  .omit({ lines: true, shortages: true, products: true, customer: true })
  .extend({
    /** The `turn` of the draft that it answers. */
    turn: z.int(),
    /** Before any cap, with the words that asked for them. */
    goods: z.array(
      z.object({
        product_id: z.string(),
        qty: z.int(),
        quotes: z.array(z.string()),
      }),
    ),
  })
export type Heard = z.infer<typeof heardSchema>

export const draftSchema = z.object({
  /** Also the idempotency key of the order that it becomes. */
  id: z.string(),
  member_id: z.string(),
  country: countryField,
  step: z.enum(steps),
  /** It began with a paste, and so skips the steps that need nothing. */
  express: z.boolean(),
  /** When staff last changed it. Null until they do. */
  touched_at: z.string().nullable(),
  agreed: agreedSchema.nullable(),
  news: z.array(newsSchema),

  pastes: z.array(z.string()),
  /** Rises whenever the pastes need reading again. */
  turn: z.int(),
  heard: heardSchema.nullable(),
  /** The end of a paste that was too long, until staff take or leave it. */
  long_paste_end: z.string().nullable(),
  /** The questions that staff have dealt with, each with the product that they picked. */
  answers: z.record(z.string(), z.string().nullable()),

  lines: z.array(lineSchema),
  /** The products that the chat or the edited order names. */
  offers: z.array(offerSchema),
  /** The products that staff counted, each with the chat's count at the time. */
  counted: z.record(z.string(), z.int()),

  typed: detailsSchema.partial(),
  /** The typed fields that began as the record's. */
  reworked: z.array(detailsSchema.keyof()),
  /** What the chat said of each topic when staff last set it. */
  overruled: z.record(z.string(), z.string()),
  /** The record that has the form's phone. */
  customer: knownSchema.nullable(),
  /** Whose name the order takes, where the record has another. */
  naming: z.enum(["record", "order"]).nullable(),
  /** Whether an edited order's new phone is still its customer's. */
  same_customer: z.boolean().nullable(),
  /** One that staff picked, or began to change. */
  saved_address: addressSchema.nullable(),
  details_later: z.boolean(),

  source: z.enum(orderSources).nullable(),
  delivery: methodSchema.nullable(),
  payment: methodSchema.nullable(),
  /** Which of those three staff chose. The others are preselected. */
  picked: z.array(z.enum(["source", "delivery", "payment"])),
  /** As typed, in major units. */
  discount: z.string(),
  free_delivery: z.boolean(),
  note: z.string(),

  /** Sent with no answer yet, so the order may exist and hold the stock. */
  unanswered: z.boolean(),
  /** Placed or discarded. */
  closed: z.boolean(),
})
export type Draft = z.infer<typeof draftSchema>

export type DraftRule = (draft: Draft) => Draft

export function blankDraft(
  id: string,
  member_id: string,
  country: Country,
): Draft {
  return {
    id,
    member_id,
    country,
    step: "products",
    express: false,
    touched_at: null,
    agreed: null,
    news: [],
    pastes: [],
    turn: 0,
    heard: null,
    long_paste_end: null,
    answers: {},
    lines: [],
    offers: [],
    counted: {},
    typed: {},
    reworked: [],
    overruled: {},
    customer: null,
    naming: null,
    same_customer: null,
    saved_address: null,
    details_later: false,
    source: null,
    delivery: null,
    payment: null,
    picked: [],
    discount: "",
    free_delivery: false,
    note: "",
    unanswered: false,
    closed: false,
  }
}

/** Its pastes have changed since they were last read. */
export function awaitsReading({ pastes, turn, heard }: Draft): boolean {
  return pastes.length > 0 && heard?.turn !== turn
}

/** Whether leaving it would lose any work. */
export function isWorthKeeping(draft: Draft): boolean {
  const { heard } = draft
  const told = heard && [
    ...heard.goods,
    ...heard.choices,
    ...heard.unread,
    ...Object.values({ ...heard.contact, ...heard.address }),
  ]
  const filled =
    draft.lines.length > 0 ||
    awaitsReading(draft) ||
    draft.long_paste_end !== null ||
    [...(told ?? []), ...Object.values(draft.typed)].some(Boolean)
  return filled && draft.touched_at !== null && !draft.closed
}

/** Adds news. A second price change is told from the price that staff last saw. */
export function withNews(draft: Draft, item: News): Draft {
  const earlier = draft.news.find(
    ({ kind, id }) => kind === item.kind && id === item.id,
  )
  const others = draft.news.filter((each) => each !== earlier)
  if (item.kind !== "repriced") return { ...draft, news: [...others, item] }
  const from = earlier?.from ?? item.from
  return {
    ...draft,
    news: from === item.to ? others : [...others, { ...item, from }],
  }
}

/** Works something out once for each state of a draft, however many parts of a screen ask. */
export function perDraft<Result>(
  work: (draft: Draft) => Result,
): (draft: Draft) => Result {
  const results = new WeakMap<Draft, Result>()
  return (draft) => {
    if (!results.has(draft)) results.set(draft, work(draft))
    return results.get(draft) as Result
  }
}

export function without<Fields extends object>(
  fields: Fields,
  keys: readonly string[],
): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([key]) => !keys.includes(key)),
  ) as Fields
}
