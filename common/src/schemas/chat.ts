import { z } from "zod"
import { limits } from "../rules/limits"
import { customerSchema, orderSources } from "./customer"
import { idField, requiredText, saying } from "./fields"
import { wantedLineSchema } from "./order-request"
import { productSchema } from "./product"

const pasteField = z.string().refine(
  (text) => text.length <= limits.chatTextLength,
  saying({
    en: `This message is too long. Paste at most ${limits.chatTextLength} characters at a time`,
    th: `ข้อความยาวเกินไป วางได้ครั้งละไม่เกิน ${limits.chatTextLength} ตัวอักษร`,
  }),
)

export const chatRequestSchema = z.object({
  /** The newest paste: one message, or a conversation as a chat app copies it. */
  text: pasteField,
  /** The draft's earlier pastes, oldest first and unchanged. They may overlap. */
  earlier: z
    .array(pasteField)
    .refine(
      (pastes) =>
        pastes.length <= limits.chatPastes &&
        pastes.join("").length <= limits.chatHistoryLength,
      saying({
        en: `One order takes at most ${limits.chatPastes} earlier pastes, of ${limits.chatHistoryLength} characters in all`,
        th: `หนึ่งออเดอร์มีข้อความที่วางก่อนหน้าได้ไม่เกิน ${limits.chatPastes} ครั้ง รวมไม่เกิน ${limits.chatHistoryLength} ตัวอักษร`,
      }),
    )
    .default([]),
  /**
   * Staff's answers to `who_is_shop`: names that the shop writes under. A name
   * that is not in this chat does no harm, so a client can keep them all and
   * send them with every chat.
   */
  shop_names: z
    .array(z.string().max(limits.nameLength))
    .max(limits.chatPastes)
    .default([]),
})
export type ChatRequest = z.input<typeof chatRequestSchema>

export const placeSchema = z.object({
  subdistrict: z.string().optional(),
  district: z.string().optional(),
  province: z.string().optional(),
  postcode: z.string().optional(),
})
export type Place = z.infer<typeof placeSchema>

export const placeQuery = z.object({ q: requiredText(limits.searchLength) })

/** A stretch of the chat: `[...earlier, text][paste].slice(start, end)`. */
const passageSchema = z.object({
  /** Counts the earlier pastes from 0; `text` is the last. */
  paste: z.int(),
  /** In UTF-16 code units of the paste as it was sent. */
  start: z.int(),
  end: z.int(),
})
export type Passage = z.infer<typeof passageSchema>

/** A passage with its words, exactly as they were pasted. */
const quoteSchema = passageSchema.extend({ text: z.string() })
export type Quote = z.infer<typeof quoteSchema>

/** The words that ordered some goods and those that changed them, oldest first. */
const quotesField = z.array(quoteSchema)

/**
 * Goods that the customer wants, or may want, where staff must pick or dismiss.
 * It is in no line yet, so a pick adds `qty`. With a single product, it asks
 * "this one, so many?". `paste` and `start` stay the same in later readings for
 * as long as it is open, so they can key staff's answer.
 */
const choiceSchema = quoteSchema.extend({
  qty: z.int(),
  /** A few candidates, the likeliest first and the sold-out last. */
  product_ids: z.array(idField),
})
export type Choice = z.infer<typeof choiceSchema>

/** Words that seem to order or change something. Keyed like a choice. */
const unreadSchema = quoteSchema.extend({
  /** The count that they give, or else 1. */
  qty: z.int(),
  /** The part that seems to name goods: what to offer to remember as an alias. */
  alias: z.string().optional(),
})

/** Something for staff to check. Each quotes the words that raise it. */
const doubtSchema = z.discriminatedUnion("kind", [
  /** The shop's recap has another count of a product. Either count may be 0. */
  quoteSchema.extend({
    kind: z.literal("recap"),
    product_id: idField,
    recap_qty: z.int(),
    read_qty: z.int(),
  }),
  /** The shop's total fits the goods neither alone nor with a delivery fee. */
  quoteSchema.extend({
    kind: z.literal("total"),
    stated_minor: z.int(),
    /** What the goods that were read come to, without delivery. */
    subtotal_minor: z.int(),
  }),
  /** The postcode does not fit the place, which has only `postcode`. `address` has that. */
  quoteSchema.extend({
    kind: z.literal("postcode_corrected"),
    postcode: z.string(),
  }),
  /** The postcode fits no place, or not the named one. `address` keeps it as written. */
  quoteSchema.extend({
    kind: z.literal("postcode_queried"),
    /** The named place's own postcodes, the likeliest first. May be empty. */
    postcodes: z.array(z.string()),
  }),
  /** The customer asks for a way of delivery or payment that the shop lacks. */
  quoteSchema.extend({
    kind: z.literal("method_not_offered"),
    method: z.enum(["delivery", "payment"]),
  }),
])
export type Doubt = z.infer<typeof doubtSchema>

/**
 * The order as it stands after all the pastes, so it replaces any reading
 * before it. A part that the chat does not determine is left out.
 */
export const chatReadingSchema = z.object({
  /** The buyer. Phones are E.164. */
  contact: z.object({
    name: z.string().optional(),
    phone: z.string().optional(),
    email: z.string().optional(),
  }),
  /** Who gets the parcel, where that is not the buyer. */
  recipient: z
    .object({ name: z.string().optional(), phone: z.string().optional() })
    .optional(),
  /** Where the parcel goes. Thai places are in Thai, without prefixes. */
  address: placeSchema.extend({ line1: z.string().optional() }),
  /** The returning customer with the buyer's phone, or the only one with that email. */
  customer: customerSchema.optional(),
  /** The saved address that agrees with every part of `address`, or that "same address" means. */
  address_id: idField.optional(),
  /** The customer's name in the chat app. It labels a draft, and is not the buyer's name. */
  display_name: z.string().optional(),
  /** The channel, where the layout of a paste tells it. */
  source: z.enum(orderSources).optional(),
  /** The customer's last wish, capped at available stock. A sold-out product has no line. */
  lines: z.array(wantedLineSchema.extend({ quotes: quotesField })),
  /** Goods of which the customer wants more than is available. */
  shortages: z.array(
    z.object({
      product_id: idField,
      wanted: z.int(),
      available: z.int(),
      quotes: quotesField,
    }),
  ),
  /** In the order of the chat. */
  choices: z.array(choiceSchema),
  /** In the order of the chat. */
  unread: z.array(unreadSchema),
  doubts: z.array(doubtSchema),
  /** The shop's method that the customer asked for or agreed to. */
  delivery_method_id: idField.optional(),
  payment_method_id: idField.optional(),
  /**
   * Present where it is unclear which speaker is the shop. The reading assumes
   * the first. Ask staff, and read again with their answer in `shop_names`.
   */
  who_is_shop: z
    .array(
      z.object({
        name: z.string(),
        /** The start of something that this speaker wrote. */
        sample: z.string(),
      }),
    )
    .optional(),
  /**
   * Every passage that the reading rests on: goods, choices, people, address and
   * methods. Sorted, and clear of each other and of `unread`. Where pastes
   * overlap, the first copy is the one marked.
   */
  used: z.array(passageSchema),
  /** The chat holds more lines, choices or unread passages than one reading lists. */
  truncated: z.boolean(),
  /** Every product of the lines, shortages, choices and doubts, with its price and stock. */
  products: z.array(productSchema),
})
export type ChatReading = z.infer<typeof chatReadingSchema>
