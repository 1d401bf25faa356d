// What each of a customer's clauses does to the goods.
import type { Line } from "../../turns/transcript"
import { synonymsOf } from "../../words/lexicon"
import { CUSTOMER_NEWS } from "../../words/phrases"
import type { CustomerAct, Deed } from "../act"
import {
  type Clause,
  has,
  hasCount,
  hasVerb,
  isQuestion,
  mentionsOf,
} from "../clauses/clause"
import {
  describes,
  isForeign,
  isNamed,
  type Mention,
} from "../mentions/mention"
import { answerIn } from "./answers"
import {
  askAbout,
  hasAmount,
  isSubstantial,
  mannerOf,
  orderIn,
  remarkOn,
} from "./orders"

/** "ลด 20" asks for a discount, where "ลด 2" may take two off. */
const SMALLEST_DISCOUNT = 10

function isCountedList(clause: Clause): boolean {
  const { goods } = clause
  return (
    goods.length > 1 &&
    !isQuestion(clause) &&
    goods.every((each) => each.count && isNamed(each))
  )
}

function refusalIn(clause: Clause): Deed[] {
  const { subjects, goods } = clause
  if (isQuestion(clause) && !hasVerb(clause))
    return askAbout(mentionsOf(clause))
  if (!goods.length) {
    const refusesOther = clause.otherWords > 1 || has(clause, "aside")
    return refusesOther
      ? askAbout(subjects)
      : [{ kind: "remove", goods: subjects }]
  }
  if (
    !subjects.length &&
    goods.every((each) => each.isEvery && !describes(each))
  )
    return [{ kind: "callOff" }]
  if (goods.every(isForeign))
    return [
      { kind: "remove", goods, mayBeOther: !has(clause, "callOff", "out") },
    ]
  // "ไม่ใช่ 3" denies a count, and takes nothing off.
  if (has(clause, "not") && hasCount(clause))
    return askAbout(mentionsOf(clause).filter(describes))
  if (clause.wordsUntilGoods > 1 || has(clause, "aside")) return []
  return [...askAbout(subjects), { kind: "remove", goods }]
}

function changeIn(clause: Clause): Deed[] {
  const { subjects, goods } = clause
  const all = mentionsOf(clause)
  const isAsked = has(
    clause,
    "change",
    "want",
    "request",
    "more",
    "less",
    "left",
    "instead",
    "mayI",
    "better",
    "settle",
  )
  const isTerse =
    (!isQuestion(clause) && !clause.otherWords) || isCountedList(clause)
  if (has(clause, "which") || !(isAsked || isTerse)) return askAbout(all)

  const saysToWhat =
    has(clause, "to", "left", "want") ||
    !goods.some(isNamed) ||
    goods.some(hasAmount)
  if (goods.length && saysToWhat) {
    return [
      subjects.length
        ? { kind: "replace", from: subjects, goods }
        : { kind: "order", goods, manner: mannerOf(clause) },
    ]
  }
  const isOfGoods = all.some(
    (each) => describes(each) || synonymsOf(each.strange?.text ?? ""),
  )
  if (isOfGoods && has(clause, "change", "less", "more", "instead"))
    return [{ kind: "unclear", goods: all }]
  return remarkOn(all, clause.hasUnknown && has(clause, "request", "want"))
}

/** Goods in a clause about delivery or payment: "ส่งมา 2 ชิ้น", "สบู่รวม 5". */
function asideIn(clause: Clause): Deed[] {
  const { subjects, goods } = clause
  const isStated = !isQuestion(clause) && !has(clause, "mayI")
  if (
    isStated &&
    has(clause, "sum") &&
    subjects.length === 1 &&
    hasCount(clause)
  ) {
    return [{ kind: "replace", from: subjects, goods }]
  }
  const counts =
    isStated && !subjects.length ? goods.filter(({ count }) => count?.unit) : []
  return counts.length
    ? remarkOn(counts)
    : askAbout(mentionsOf(clause).filter(isNamed))
}

/** Whether it tells of goods that the customer has, and changes nothing in this order. */
function looksBack(clause: Clause): boolean {
  if (has(clause, "change", "cancel", "callOff")) return false
  if (has(clause, "remark")) return true
  return (
    !has(clause, "more") &&
    (has(clause, "past") ||
      (has(clause, "ordered") && !has(clause, "want", "request")))
  )
}

function isAboutGoods(clause: Clause): boolean {
  const isPointedAt = ({ points }: Mention): boolean =>
    points === true && has(clause, "want", "fancy", "to")
  return mentionsOf(clause).some(
    (each) =>
      isSubstantial(each) ||
      hasAmount(each) ||
      each.hints.length > 0 ||
      isPointedAt(each),
  )
}

function deedsIn(clause: Clause): Deed[] {
  if (!isAboutGoods(clause)) return [answerIn(clause) ?? []].flat()
  const all = mentionsOf(clause)
  if (has(clause, "gift")) return []
  if (has(clause, "takeAll") && !all.some(({ count }) => count))
    return [...askAbout(all), { kind: "accept", force: "all" }]
  if (looksBack(clause)) return askAbout(all, true)
  if (has(clause, "if", "ask")) return askAbout(all)
  // After a counted list, หมด is "all of them".
  if (has(clause, "soldOut") && !isCountedList(clause))
    return isQuestion(clause)
      ? [{ kind: "soldOut", goods: all }]
      : askAbout(all)
  if (has(clause, "ponder")) return [...askAbout(all), { kind: "defer" }]
  if (has(clause, "later", "notYet"))
    return [{ kind: "remove", goods: all.filter((each) => !isForeign(each)) }]
  if (has(clause, "change", "to")) return changeIn(clause)
  if (has(clause, "left") && isQuestion(clause)) return askAbout(all)
  if (has(clause, "left") && clause.subjects.length) return changeIn(clause)

  const denies = has(clause, "not") && !has(clause, "want")
  if (
    has(clause, "cancel", "callOff", "out", "insteadOf") ||
    (denies && !clause.wordsUntilGoods)
  )
    return refusalIn(clause)
  if (has(clause, "less") && !has(clause, "left")) {
    const takesOff = clause.goods.some(
      ({ count }) => count && (count.unit || count.value < SMALLEST_DISCOUNT),
    )
    return takesOff ? refusalIn(clause) : askAbout(all)
  }
  if (denies && !has(clause, "have") && !isQuestion(clause)) {
    return remarkOn(
      all.filter(isNamed),
      all.some((each) => each.words.length > 1),
    )
  }
  if (denies || (has(clause, "have") && !has(clause, "want")))
    return askAbout(all)
  const ordersToo = clause.goods.some(isNamed) && hasCount(clause)
  return has(clause, "aside") && !ordersToo ? asideIn(clause) : orderIn(clause)
}

/** Any word may follow goods that are talked about. Only in "มี…ไหม" is it their name. */
function asTalkedAbout(mention: Mention): Mention {
  const letters = mention.words.reduce((sum, { text }) => sum + text.length, 0)
  return isNamed(mention) && letters > 4
    ? { ...mention, strange: undefined, misfits: [] }
    : mention
}

export function customerActs(clause: Clause): CustomerAct[] {
  const { start, end } = clause
  return deedsIn(clause).map((deed) => {
    const isTalk =
      (deed.kind === "ask" || deed.kind === "remark") && !has(clause, "have")
    if (!isTalk) return { ...deed, start, end }
    return {
      ...deed,
      start,
      end,
      goods: deed.goods.map(asTalkedAbout),
      isEither: has(clause, "or"),
    }
  })
}

/** What a line says of the order as a whole: that it is paid, or a gift. */
export function newsIn({ text, start }: Line): CustomerAct[] {
  return Object.entries(CUSTOMER_NEWS).flatMap(([kind, sign]) => {
    const found = sign.exec(text)
    if (!found) return []
    const from = start + found.index
    return {
      kind: kind as keyof typeof CUSTOMER_NEWS,
      start: from,
      end: from + found[0].length,
    }
  })
}
