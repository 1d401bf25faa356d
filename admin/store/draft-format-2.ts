// From format 1, where the app merged each message into the draft, to format 2,
// where it keeps one reading of them all. What was merged becomes that reading.
import { type Country, normalisePhone } from "@chat-orders/common/rules/phone"

type Texts = Partial<Record<string, string>>
type Goods = { product_id: string; qty: number }
type Person = { id: string; name: string; phone: string; email: string | null }

/** The parts that change. The rest carries over as it is. */
type Format1 = {
  country: Country
  lines: (Goods & { set_by: "staff" | "chat" | "order" })[]
  questions: { text: string; qty: number; options: { product_id: string }[] }[]
  news: { kind: string; id: string; label: string; from: number; to: number }[]
  messages: string[]
  heard: Texts
  typed: Texts
  customer: Person | null
  saved_address: object | null
  source: string | null
  delivery: object | null
  payment: object | null
  agreed: {
    phone: string
    lines: Goods[]
    delivery: object
    payment: object
  } | null
}

const ADDRESS = ["line1", "subdistrict", "district", "province", "postcode"]

function method(old: object | null): object | null {
  return old && { ...old, in_person: false }
}

/** Format 1 took another name or phone beside a known customer's address as the recipient's. */
function peopleOf({ heard, customer }: Format1): object {
  const { name, phone, email } = heard
  if (!customer) return { contact: { name, phone, email } }
  const known = customer.name.toLowerCase().includes(name?.toLowerCase() ?? "")
  const other = {
    name: known ? undefined : name,
    phone: phone === customer.phone ? undefined : phone,
  }
  const gift =
    ADDRESS.some((part) => heard[part]) && (other.name ?? other.phone)
  return {
    contact: { phone: customer.phone, email },
    recipient: gift ? other : undefined,
  }
}

function readingOf(old: Format1): object {
  // Format 1 kept no positions. These mark nothing, and still key an answer each.
  const nowhere = (at: number): object => ({ paste: -1, start: at, end: at })
  const capOf = ({ product_id }: Goods): Format1["news"][number] | undefined =>
    old.news.find(({ kind, id }) => kind === "capped" && id === product_id)
  const caps = old.lines.map(capOf)
  const warnings = old.news.filter(
    (item) =>
      ["capped", "full", "doubted"].includes(item.kind) && !caps.includes(item),
  )
  return {
    turn: 0,
    ...peopleOf(old),
    address: old.heard,
    goods: old.lines
      .filter(({ set_by }) => set_by !== "staff")
      .map((line) => ({
        ...line,
        qty: capOf(line)?.from ?? line.qty,
        quotes: [],
      })),
    choices: old.questions.map(({ text, qty, options }, at) => ({
      ...nowhere(at),
      text,
      qty,
      product_ids: options.map(({ product_id }) => product_id),
    })),
    unread: warnings.map(({ label, from, to }, at) => ({
      ...nowhere(old.questions.length + at),
      text: label,
      qty: Math.max(1, from - to),
    })),
    doubts: [],
    used: [],
    truncated: old.news.some(({ kind }) => kind === "truncated"),
  }
}

export function toFormat2(stored: object): Record<string, unknown> {
  const old = stored as Format1
  const { lines, typed, agreed, messages } = old
  // Format 1 kept a record after its phone was typed over.
  const strayed =
    old.customer &&
    typed.phone !== undefined &&
    normalisePhone(typed.phone, old.country) !== old.customer.phone
  const own = agreed && old.customer?.phone === agreed.phone && old.customer
  const known = own || (!strayed && old.customer)
  const removed = (agreed?.lines ?? []).filter(
    ({ product_id }) => !lines.some((line) => line.product_id === product_id),
  )
  return {
    ...old,
    express: false,
    agreed: agreed && {
      ...agreed,
      customer: own || { id: null, name: "", phone: null, email: null },
      address: own ? old.saved_address : null,
      delivery: method(agreed.delivery),
      payment: method(agreed.payment),
      paid_minor: 0,
    },
    news: old.news.filter(({ kind }) =>
      ["repriced", "withdrawn"].includes(kind),
    ),
    pastes: messages,
    turn: 0,
    heard: messages.length > 0 ? readingOf(old) : null,
    long_paste_end: null,
    answers: {},
    offers: [...lines, ...old.questions.flatMap(({ options }) => options)],
    counted: Object.fromEntries([
      ...removed.map(({ product_id }) => [product_id, 0]),
      ...lines
        .filter(({ set_by }) => set_by === "staff")
        .map(({ product_id }) => [product_id, 0]),
    ]),
    reworked: known ? Object.keys(typed).filter((key) => key !== "phone") : [],
    overruled: {},
    customer: strayed ? null : old.customer,
    naming: null,
    same_customer: null,
    saved_address: strayed && !own ? null : old.saved_address,
    details_later: false,
    delivery: method(old.delivery),
    payment: method(old.payment),
    picked: (["source", "delivery", "payment"] as const).filter(
      (kind) => old[kind],
    ),
  }
}
