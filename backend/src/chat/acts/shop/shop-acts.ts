// The shop's words order nothing. They say what a short answer is about, what
// is sold out, and what the shop takes the order to be.
import { cover, type Span } from "../../text/spans"
import { isThai } from "../../text/spelling"
import { BILL_PHRASES, IDIOMS, SHOP_PHRASES } from "../../words/phrases"
import type { Bill, ShopAct, Telling } from "../act"
import {
  type Clause,
  has,
  hasCount,
  hasVerb,
  mentionsOf,
  type Sign,
} from "../clauses/clause"
import {
  describes,
  describesUnpriced,
  isForeign,
  isNamed,
  type Mention,
} from "../mentions/mention"
import { readBill } from "./read-bill"

/** A turn as one text, which starts at `start` of the chat. */
export type ShopTurn = Span & { text: string; clauses: Clause[] }
type Purpose = Telling["purpose"]

function wordsOf(turn: ShopTurn, { start, end }: Span): string {
  return turn.text.slice(start - turn.start, end - turn.start)
}

function goodsIn(clause: Clause): Mention[] {
  if (has(clause, "aside"))
    return [...clause.subjects, ...clause.goods.filter(isNamed)]
  const isCount = ({ count }: Mention): boolean =>
    Boolean(count && (count.unit ?? hasVerb(clause)))
  return mentionsOf(clause).filter(
    (each) => !isForeign(each) && (describesUnpriced(each) || isCount(each)),
  )
}

/** Free gifts, goods struck off and earlier orders are no part of this one. */
function isBesideTheOrder(clause: Clause): boolean {
  if (has(clause, "soldOut") && has(clause, "if", "question")) return true
  return (
    has(clause, "gift", "cancel", "callOff") ||
    (has(clause, "out") && !clause.otherWords) ||
    (has(clause, "past") && !has(clause, "want"))
  )
}

/** Whether it is goods that are lacking, and not a lining or a digit. */
function lacksGoods(clause: Clause, text: string): boolean {
  const all = mentionsOf(clause)
  if (has(clause, "aside")) return false
  if (all.some((each) => describes(each) || isForeign(each))) return true
  if (all.some(({ count }) => count) || SHOP_PHRASES.lacksOther.test(text))
    return false
  return (
    clause.otherWords < (IDIOMS.usedUp.test(text) || !isThai(text) ? 2 : 1) ||
    SHOP_PHRASES.lacksGoods.test(text)
  )
}

function stockActIn(turn: ShopTurn, clause: Clause): ShopAct | undefined {
  const { start, end } = clause
  const text = wordsOf(turn, clause)
  if (has(clause, "soldOut")) {
    return lacksGoods(clause, text)
      ? { kind: "soldOut", goods: mentionsOf(clause), start, end }
      : undefined
  }
  const tellsRest =
    has(clause, "left") ||
    (has(clause, "only") && has(clause, "have")) ||
    SHOP_PHRASES.hasLeft.test(text)
  if (tellsRest && hasCount(clause))
    return { kind: "short", goods: goodsIn(clause), start, end }
  return SHOP_PHRASES.hasOnly.test(text)
    ? { kind: "hasOnly", goods: goodsIn(clause), start, end }
    : undefined
}

/** "เหลือ A 1 B 3 รวม 500" tells what is left of the order, and "เปลี่ยน A เป็น B" has B. */
function asAccount(clause: Clause, bill: Bill): Clause {
  const isRemainder =
    has(clause, "left") &&
    clause.goods.length > 1 &&
    hasCount(clause) &&
    bill.amounts.some((amount) => amount >= 100)
  if (isRemainder) return { ...clause, signs: new Set() }
  return has(clause, "change") && has(clause, "to")
    ? { ...clause, subjects: [] }
    : clause
}

/** "เปลี่ยนเป็น L นะคะ" waits for a yes as a question does. */
function proposesChange(clause: Clause): boolean {
  return (
    has(clause, "change") &&
    has(clause, "to") &&
    clause.goods.length === 1 &&
    !hasCount(clause)
  )
}

function isOffer(clause: Clause): boolean {
  return (
    has(clause, "suggest", "mayI", "instead", "question") ||
    proposesChange(clause)
  )
}

/** What a yes to the turn's offers would do. */
function termsOf(
  offers: Clause[],
): Pick<Telling, "isQuestion" | "sells" | "manner"> {
  const own = offers.filter((clause) => !has(clause, "aside"))
  const say = (...signs: Sign[]): boolean =>
    own.some((clause) => has(clause, ...signs))
  const addition = say("more") ? "more" : "also"
  return {
    isQuestion: own.some(
      (clause) =>
        (has(clause, "question", "mayI") || proposesChange(clause)) &&
        !has(clause, "which", "or"),
    ),
    sells: say(
      "want",
      "request",
      "fancy",
      "more",
      "instead",
      "change",
      "suggest",
      "too",
    ),
    manner: say("instead", "change")
      ? "instead"
      : say("to")
        ? "rather"
        : addition,
  }
}

/** Stock and choices are listed. Other statements may be what the customer ordered. */
function purposesIn(
  turn: ShopTurn,
  told: Clause[],
  bill: Bill,
): Record<Purpose, Clause[]> {
  const statements = told.filter((clause) => !isOffer(clause))
  const asksWhich = told.some(
    (clause) => has(clause, "which", "or", "howMuch") && !has(clause, "aside"),
  )
  const heading = statements.find(
    (clause) =>
      has(clause, "have", "left") &&
      !clause.goods.length &&
      turn.text[clause.end - turn.start] === "\n",
  )
  const isList = (clause: Clause): boolean => {
    const isUnderHeading =
      heading !== undefined &&
      heading.end < clause.start &&
      turn.clauses.length > 3
    return (
      has(clause, "have", "left", "if") ||
      (bill.total === undefined && (asksWhich || isUnderHeading))
    )
  }
  return {
    list: statements.filter(isList),
    echo: statements.filter((clause) => !isList(clause)),
    offer: told.filter(isOffer),
  }
}

function tellings(turn: ShopTurn, told: Clause[], said: Bill): ShopAct[] {
  const { start, end } = turn
  const clauses = purposesIn(turn, told, said)
  const terms = termsOf(clauses.offer)
  const firstPrice = start + turn.text.search(BILL_PHRASES.amount)
  const ownsFirstPrice = (mention: Mention): boolean => {
    const isSpecific =
      mention.words.length > 1 || mention.end - mention.start > 8
    return (
      isNamed(mention) &&
      mention.start < firstPrice &&
      (isSpecific || firstPrice < mention.end + 12)
    )
  }
  const tell = (purpose: Purpose): ShopAct[] => {
    const goods = clauses[purpose].flatMap(goodsIn)
    // "รับไหมคะ" offers whatever is in focus.
    const offersFocus =
      purpose === "offer" &&
      terms.isQuestion &&
      clauses.offer.some(
        (clause) =>
          clause.otherWords <= (terms.sells ? 2 : 0) && !has(clause, "ask"),
      )
    if (!goods.length && !offersFocus)
      return purpose === "offer" && clauses.offer.length
        ? [{ kind: "asksAside", start, end }]
        : []
    return [
      {
        kind: "tell",
        purpose,
        goods,
        ...terms,
        isPriced: goods.some(ownsFirstPrice),
        isBilled: said.total !== undefined,
        start,
        end,
      },
    ]
  }
  const isPriceOfGoods = told
    .flatMap(goodsIn)
    .some((each) => describesUnpriced(each) && each.start < firstPrice)
  const bill = {
    ...said,
    isSum: said.total !== undefined || (said.isSum && !isPriceOfGoods),
  }
  const isPriceOfOffer =
    !bill.isSum &&
    clauses.offer.some(
      (clause) => clause.start < firstPrice && clause.goods.some(isNamed),
    )
  const account = [
    ...tell("echo"),
    ...(bill.amounts.length && !isPriceOfOffer
      ? [{ kind: "bill" as const, bill, start, end }]
      : []),
  ]
  const firstNamed = told.find(
    (clause) => !isOffer(clause) && goodsIn(clause).some(isNamed),
  )
  const listsFirst = firstNamed && clauses.list.includes(firstNamed)
  return [
    ...(listsFirst
      ? [...tell("list"), ...account]
      : [...account, ...tell("list")]),
    ...tell("offer"),
  ]
}

export function shopActs(turn: ShopTurn): ShopAct[] {
  const { text, start, end } = turn
  // The รวม of "ผักรวม 40" labels no total.
  const names = turn.clauses
    .flatMap(mentionsOf)
    .flatMap(({ words }) => words)
    .filter((word) => isThai(word.text))
  const bill = readBill(
    cover(
      text,
      names.map((word) => ({
        start: word.start - start,
        end: word.end - start,
      })),
    ),
    start,
  )
  const acts: ShopAct[] = []
  const told: Clause[] = []
  for (const said of turn.clauses.filter(
    (clause) => !isBesideTheOrder(clause),
  )) {
    const clause = asAccount(said, bill)
    const act = stockActIn(turn, clause)
    if (act) acts.push(act)
    if (!has(clause, "soldOut") && act?.kind !== "short") told.push(clause)
  }
  acts.push(...tellings(turn, told, bill))
  if (SHOP_PHRASES.asksOtherNumber.test(text))
    acts.push({ kind: "asksOther", start, end })
  for (const kind of ["shipped", "calledOff"] as const) {
    if (SHOP_PHRASES[kind].test(text)) acts.push({ kind, start, end })
  }
  return acts
}
