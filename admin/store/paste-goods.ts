// What a message does to a draft's goods. It states a quantity unless it says
// "more", since customers repeat themselves far more often than they order twice.
import type { ChangeKind, ChatReading } from "@chat-orders/common/schemas/chat"
import { labelOf, lineFor, offerOf, setQuantity, takeFromChat } from "./cart"
import { type Draft, type Line, type News, type Offer, withNews } from "./draft"

/** Before the server's cap, which cannot know what an edited order holds. */
export function wantedIn({
  lines,
  shortages,
}: ChatReading): Map<string, number> {
  return new Map([
    ...lines.map(({ product_id, qty }) => [product_id, qty] as const),
    ...shortages.map(({ product_id, wanted }) => [product_id, wanted] as const),
  ])
}

function says(reading: ChatReading, kind: ChangeKind, id?: string): boolean {
  return reading.changes.some(
    (change) => change.kind === kind && change.product_ids[0] === id,
  )
}

function isAmong(options: Offer[], id: string): boolean {
  return options.some(({ product_id }) => product_id === id)
}

function newsOf(offer: Offer, kind: News["kind"], from = 0, to = 0): News {
  return { kind, id: offer.product_id, label: labelOf(offer), from, to }
}

function hearLine(draft: Draft, offer: Offer, wanted: number): Draft {
  const present = lineFor(draft, offer.product_id)
  if (!present) return takeFromChat(draft, offer, wanted)
  if (present.qty === wanted) return draft
  if (present.set_by === "staff") {
    return withNews(draft, newsOf(offer, "kept", wanted, present.qty))
  }
  const taken = takeFromChat(draft, offer, wanted)
  if (lineFor(taken, offer.product_id)?.qty !== wanted) return taken
  return withNews(taken, newsOf(offer, "recounted", present.qty, wanted))
}

/** A line goes only where no other can be meant, and never one that staff set. */
function takeBack(draft: Draft, meant: Line[], isSure: boolean): Draft {
  return meant.reduce(
    (rest, line) =>
      isSure && meant.length === 1 && line.set_by !== "staff"
        ? withNews(setQuantity(rest, line, 0), newsOf(line, "dropped"))
        : withNews(rest, newsOf(line, "doubted")),
    draft,
  )
}

function hearRefusals(draft: Draft, reading: ChatReading): Draft {
  const wanted = wantedIn(reading)
  const others = draft.lines.filter(({ product_id }) => !wanted.has(product_id))
  return reading.changes.reduce((rest, { kind, product_ids }) => {
    const isNamed = ({ product_id }: Offer): boolean =>
      product_ids.includes(product_id)
    if (kind === "more" || kind === "uncounted") return rest
    if (kind === "instead") {
      const isSettled = product_ids.every((id) => wanted.has(id))
      if (isSettled && draft.lines.some(isNamed)) return rest
      const names = reading.products
        .filter(({ id }) => product_ids.includes(id))
        .map(({ name }) => name)
      const variants = others.filter(({ name }) => names.includes(name))
      return takeBack(rest, variants, isSettled)
    }
    const isSure = kind === "refused"
    const questions = rest.questions.filter(
      ({ options }) => !(isSure && options.every(isNamed)),
    )
    return takeBack({ ...rest, questions }, others.filter(isNamed), isSure)
  }, draft)
}

export function hearGoods(draft: Draft, reading: ChatReading): Draft {
  const offers = (ids: string[]): Offer[] =>
    ids.flatMap((id) =>
      reading.products
        .filter((product) => product.id === id)
        .map((product) => offerOf(product, draft.agreed)),
    )
  const left = hearRefusals(draft, reading)
  const gone = draft.lines.filter((line) => !lineFor(left, line.product_id))
  const replacedBy = (offer?: Offer): Line | undefined =>
    gone.find(({ name }) => name === offer?.name)

  /** With no count, goods keep their own, their question's or their forerunner's. */
  function countOf(offer: Offer, stated: number): number {
    const id = offer.product_id
    const present = lineFor(draft, id)
    if (says(reading, "more", id)) return (present?.qty ?? 0) + stated
    if (!says(reading, "uncounted", id)) return stated
    const question = draft.questions.find(({ options }) => isAmong(options, id))
    return (present ?? question ?? replacedBy(offer))?.qty ?? stated
  }

  const wanted = wantedIn(reading)
  const taken = offers([...wanted.keys()]).reduce(
    (rest, offer) =>
      hearLine(rest, offer, countOf(offer, wanted.get(offer.product_id) ?? 0)),
    left,
  )
  const asked = reading.choices.map(({ text, qty, product_ids }) => {
    const options = offers(product_ids)
    const isUncounted = says(reading, "uncounted", product_ids[0])
    const forerunner = isUncounted ? replacedBy(options[0]) : undefined
    return { text, qty: forerunner?.qty ?? qty, options }
  })
  // "Size M, please" answers the question that an earlier message left.
  const answers = [...wanted.keys()].filter((id) => !says(reading, "more", id))
  const open = left.questions.filter(
    ({ options }) => !answers.some((id) => isAmong(options, id)),
  )
  const byText = new Map([...open, ...asked].map((each) => [each.text, each]))
  const heard = { ...taken, questions: [...byText.values()] }
  return reading.truncated
    ? withNews(heard, { kind: "truncated", id: "", label: "", from: 0, to: 0 })
    : heard
}
