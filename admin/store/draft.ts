// An order in the making. The rules that change one are pure, in the files beside this.
import type { Country } from "@chat-orders/common/rules/phone"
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

const lineSchema = offerSchema.extend({
  qty: z.int(),
  /** Who set the quantity. A paste leaves those of staff alone. */
  set_by: z.enum(["staff", "chat", "order"]),
})
export type Line = z.infer<typeof lineSchema>

/** Goods that a message named without saying which variant. */
const questionSchema = z.object({
  text: z.string(),
  qty: z.int(),
  options: z.array(offerSchema),
})
export type Question = z.infer<typeof questionSchema>

/** Something that changed without staff doing it, kept until they have seen it. */
const newsSchema = z.object({
  kind: z.enum([
    "repriced",
    "withdrawn",
    "capped",
    "recounted",
    "kept",
    "full",
    "dropped",
    "doubted",
    "truncated",
  ]),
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

const methodSchema = z.object({
  id: z.string(),
  label: z.string(),
  fee_minor: z.int(),
})
export type Method = z.infer<typeof methodSchema>

/** What the order being edited has, and may keep on the same terms. */
const agreedSchema = z.object({
  order_id: z.string(),
  number: z.int(),
  revision: z.int(),
  phone: z.string(),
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
})
export type Agreed = z.infer<typeof agreedSchema>

/** All that a paste can change, and so all that undoing one restores. */
const pastableSchema = z.object({
  lines: z.array(lineSchema),
  questions: z.array(questionSchema),
  news: z.array(newsSchema),
  messages: z.array(z.string()),
  /** The details that those messages gave. */
  heard: detailsSchema.partial(),
  customer: customerSchema.nullable(),
  saved_address: addressSchema.nullable(),
})

export const draftSchema = pastableSchema.extend({
  /** Also the idempotency key of the order that it becomes. */
  id: z.string(),
  member_id: z.string(),
  country: countryField,
  step: z.enum(steps),
  /** When staff last changed it. Null until they do. */
  touched_at: z.string().nullable(),
  typed: detailsSchema.partial(),
  source: z.enum(orderSources).nullable(),
  delivery: methodSchema.nullable(),
  payment: methodSchema.nullable(),
  /** As typed, in major units. */
  discount: z.string(),
  free_delivery: z.boolean(),
  note: z.string(),
  agreed: agreedSchema.nullable(),
  last_paste: z
    .object({
      before: pastableSchema,
      item_count: z.int(),
      found: z.array(z.enum(["name", "phone", "email", "address"])),
      /** The products that it took out. */
      dropped: z.array(z.string()),
      /** It gave another address than staff had typed. */
      overruled: z.boolean(),
    })
    .nullable(),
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
    touched_at: null,
    lines: [],
    questions: [],
    news: [],
    messages: [],
    heard: {},
    typed: {},
    customer: null,
    saved_address: null,
    source: null,
    delivery: null,
    payment: null,
    discount: "",
    free_delivery: false,
    note: "",
    agreed: null,
    last_paste: null,
    unanswered: false,
    closed: false,
  }
}

/** Whether leaving it would lose any work. */
export function isWorthKeeping(draft: Draft): boolean {
  const filled =
    draft.lines.length > 0 ||
    draft.messages.length > 0 ||
    draft.customer !== null ||
    Object.values(draft.typed).some(Boolean)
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
