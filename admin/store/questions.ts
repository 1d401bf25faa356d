// All that a draft has to ask staff. Questions are worked out from the latest
// reading and never stored, so none outlives its cause.
import { orderTotals } from "@chat-orders/common/rules/totals"
import type { Doubt } from "@chat-orders/common/schemas/chat"
import {
  hasRoomFor,
  keyOf,
  lineFor,
  mostOf,
  offerFor,
  setQuantity,
  wishFor,
} from "./cart"
import {
  contestedTopics,
  detailsOf,
  isMatchUnseen,
  needsAddress,
  personOf,
  toldOf,
  type Topic,
} from "./details"
import {
  type Draft,
  type Heard,
  type Offer,
  perDraft,
  type Step,
} from "./draft"

type About =
  | { kind: "too_long"; end: string }
  | { kind: "who_is_shop"; speakers: NonNullable<Heard["who_is_shop"]> }
  | { kind: "choice"; qty: number; options: Offer[] }
  | { kind: "unread"; qty: number }
  /** The chat asks for more than the order can have. */
  | { kind: "short"; offer: Offer; wanted: number; qty: number }
  /** The chat has changed a count that staff set. */
  | { kind: "kept"; offer: Offer; wanted: number; qty: number }
  | { kind: "recap"; offer: Offer; wanted: number; qty: number }
  | { kind: "truncated" }
  | { kind: "contested"; topic: Topic }
  | { kind: "match"; saved: string; given: string }
  | Exclude<Doubt, { kind: "recap" }>

export type Question = About & {
  key: string
  /** The chat's own words. */
  text?: string
}

const STEPS: Partial<Record<Question["kind"], Step>> = {
  contested: "customer",
  match: "customer",
  postcode_corrected: "customer",
  postcode_queried: "customer",
  method_not_offered: "methods",
}

export function stepOf({ kind }: Question): Step {
  return STEPS[kind] ?? "products"
}

function aboutPassages(draft: Draft, heard: Heard): Question[] {
  const choices = heard.choices.map(({ product_ids, ...choice }) => ({
    ...choice,
    kind: "choice" as const,
    options: product_ids.flatMap((id) => offerFor(draft, id) ?? []),
  }))
  const unread = heard.unread.map((each) => ({
    ...each,
    kind: "unread" as const,
  }))
  return [...choices, ...unread]
    .sort((a, b) => a.paste - b.paste || a.start - b.start)
    .map((question) => ({ ...question, key: keyOf(question) }))
}

function aboutCount(draft: Draft, id: string): Question | [] {
  const offer = offerFor(draft, id)
  const { qty: wanted, words: text } = wishFor(draft, id)
  const qty = lineFor(draft, id)?.qty ?? 0
  if (!offer || wanted === qty) return []
  const counts = { offer, wanted, qty, text }
  if (id in draft.counted && draft.counted[id] !== wanted) {
    return { ...counts, kind: "kept", key: `kept:${id}` }
  }
  const most = hasRoomFor(draft, offer) ? mostOf(offer) : 0
  return wanted > qty && (!(id in draft.counted) || qty >= most)
    ? { ...counts, kind: "short", key: `short:${id}:${wanted}` }
    : []
}

function aboutDoubt(draft: Draft, doubt: Doubt): Question | [] {
  if (doubt.kind === "total") {
    // Staff's answers may have closed the gap.
    const { subtotal_minor, total_minor } = orderTotals(
      draft.lines,
      draft.delivery?.fee_minor,
    )
    return [subtotal_minor, total_minor].includes(doubt.stated_minor)
      ? []
      : { ...doubt, subtotal_minor, key: keyOf(doubt, doubt.kind) }
  }
  if (doubt.kind !== "recap") {
    const moot =
      doubt.kind.startsWith("postcode") &&
      (!needsAddress(draft) || "postcode" in draft.typed)
    return moot ? [] : { ...doubt, key: keyOf(doubt, doubt.kind) }
  }
  const { kind, text, product_id, recap_qty: wanted } = doubt
  const offer = offerFor(draft, product_id)
  const qty = lineFor(draft, product_id)?.qty ?? 0
  return offer && qty !== wanted
    ? { kind, text, offer, wanted, qty, key: keyOf(doubt, product_id) }
    : []
}

function aboutChat(draft: Draft, heard: Heard): Question[] {
  const { who_is_shop: speakers, goods, doubts, truncated } = heard
  // Every other question may change with the answer to this one.
  if (speakers && !("who_is_shop" in draft.answers)) {
    return [{ kind: "who_is_shop", key: "who_is_shop", speakers }]
  }
  const ids = new Set([
    ...goods.map(({ product_id }) => product_id),
    ...Object.keys(draft.counted),
  ])
  return [
    ...aboutPassages(draft, heard),
    ...[...ids].flatMap((id) => aboutCount(draft, id)),
    ...doubts.flatMap((doubt) => aboutDoubt(draft, doubt)),
    ...(truncated ? [{ kind: "truncated", key: "truncated" } as const] : []),
    ...contestedTopics(draft).map((topic) => ({
      kind: "contested" as const,
      key: topic,
      topic,
      text: toldOf(draft, topic),
    })),
  ]
}

export const questionsOf = perDraft((draft: Draft): Question[] => {
  const { heard, long_paste_end: end } = draft
  const questions: Question[] = heard ? aboutChat(draft, heard) : []
  if (isMatchUnseen(draft)) {
    const saved = personOf(draft)?.name ?? ""
    const given = detailsOf(draft).name.trim()
    questions.unshift({ kind: "match", key: "match", saved, given })
  }
  if (end) questions.unshift({ kind: "too_long", key: "too_long", end })
  return questions.filter(({ key }) => !(key in draft.answers))
})

export function dismiss(draft: Draft, key: string): Draft {
  return { ...draft, answers: { ...draft.answers, [key]: null } }
}

/** Settles a choice or an unread passage as so many more of a product. */
export function pickProduct(
  draft: Draft,
  { key, qty }: { key: string; qty: number },
  offer: Offer,
): Draft {
  if (key in draft.answers) return draft
  const id = offer.product_id
  const answered = { ...draft, answers: { ...draft.answers, [key]: id } }
  return setQuantity(answered, offer, (lineFor(draft, id)?.qty ?? 0) + qty)
}

export type NewAlias = { key: string; alias: string; offer: Offer }

/** The words that staff have just resolved to products, which the shop could learn. */
export function newAliasesOf(draft: Draft): NewAlias[] {
  return (draft.heard?.unread ?? []).flatMap(({ alias, ...passage }) => {
    const offer = offerFor(draft, draft.answers[keyOf(passage)] ?? "")
    const key = keyOf(passage, "alias")
    return alias && offer && !(key in draft.answers)
      ? { key, alias, offer }
      : []
  })
}
