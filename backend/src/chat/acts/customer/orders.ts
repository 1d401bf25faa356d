// Whether a clause that names goods orders them, and how firmly.
import type { Deed, Manner } from "../act"
import {
  type Clause,
  has,
  hasCount,
  isQuestion,
  mentionsOf,
} from "../clauses/clause"
import {
  describes,
  isForeign,
  isNamed,
  type Mention,
} from "../mentions/mention"

/** Whether it says which goods, known or not. */
export function isSubstantial(mention: Mention): boolean {
  return describes(mention) || isForeign(mention)
}

export function hasAmount({
  count,
  measure,
  isEach,
  isEvery,
}: Mention): boolean {
  return Boolean(count ?? measure ?? isEach ?? isEvery)
}

function worthNoting(mentions: Mention[]): Mention[] {
  return mentions.filter((each) => isSubstantial(each) || each.count?.unit)
}

export function askAbout(mentions: Mention[], isPast = false): Deed[] {
  const goods = worthNoting(mentions)
  return goods.length ? [{ kind: "ask", goods, isPast }] : []
}

export function remarkOn(mentions: Mention[], isOminous = false): Deed[] {
  const goods = worthNoting(mentions)
  return goods.length ? [{ kind: "remark", goods, isOminous }] : []
}

export function mannerOf(clause: Clause): Manner {
  if (has(clause, "instead", "change")) return "instead"
  if (has(clause, "only", "alone", "enough", "left")) return "only"
  if (has(clause, "to")) return "rather"
  if (has(clause, "more") || clause.goods.some(({ isMore }) => isMore))
    return "more"
  if (has(clause, "too", "keep")) return "also"
  if (has(clause, "recap")) return "recap"
  if (has(clause, "rather", "better")) return "rather"
  return has(clause, "then", "settle") ? "settling" : "plain"
}

function hasBuyingVerb(clause: Clause): boolean {
  return has(clause, "want", "request", "keep", "more", "resume", "takeAll")
}

/** Whether any word asks for the goods, be it only a "too" or an "instead". */
function buys(clause: Clause): boolean {
  return hasBuyingVerb(clause) || mannerOf(clause) !== "plain"
}

/** "2 หลอด 178 ใช่ไหม", at 89 each, checks the sum of an order. */
function checksSum({ goods }: Clause): boolean {
  return goods.some(
    ({ price, count }) =>
      price &&
      count &&
      count.value > 1 &&
      goods.some((other) => other.price === price * count.value),
  )
}

/** People ask as they order: "เอา 2 ตัวได้ไหม". Without a verb and a count they only ask. */
function onlyAsks(clause: Clause): boolean {
  if (has(clause, "which")) return true
  if (!buys(clause))
    return (isQuestion(clause) || has(clause, "mayI")) && !checksSum(clause)
  const isPolite = has(clause, "mayI") && !has(clause, "howMuch")
  return (
    isQuestion(clause) &&
    !(hasBuyingVerb(clause) && (isPolite || clause.goods.some(hasAmount)))
  )
}

/** Whether so many other words stand around the goods that it is about something else. */
function isTalk(clause: Clause): boolean {
  const { goods, otherWords, wordsUntilGoods, wordsUntilVerb } = clause
  const isCounted = goods.some(hasAmount)
  const isStrayNumber =
    !goods.some(isSubstantial) &&
    (clause.hasUnknown || (otherWords > 0 && has(clause, "left", "only")))
  if (isStrayNumber && !hasBuyingVerb(clause)) return true
  if (buys(clause))
    return (
      wordsUntilGoods - wordsUntilVerb > (isCounted ? 3 : 1) ||
      wordsUntilGoods > (isCounted ? 7 : 3)
    )
  if (has(clause, "fancy")) return false
  if (!isCounted)
    return (
      otherWords > 0 ||
      (goods.every(({ strange }) => strange) && !has(clause, "and"))
    )
  // A syllable that is a word too may lead an unknown name: the ดี of ดีแคฟ.
  if (hasCount(clause) && wordsUntilGoods <= Number(goods.every(isForeign)))
    return false
  return otherWords > (goods.some(isNamed) ? 6 : 1)
}

/** Whether unknown words are unlikely to be goods at all: "ฤกษ์ 9.09". */
function isOtherMatter(clause: Clause, mention: Mention): boolean {
  const { count, words: known } = mention
  const { otherWords } = clause
  if (!isForeign(mention) || known.length) return false
  if (!count)
    return (
      otherWords > 0 ||
      !has(clause, "want", "request", "fancy", "more", "and", "too")
    )
  if (!Number.isInteger(count.value)) return true
  const isWordy =
    otherWords > (count.unit ? 2 : 1) || clause.wordsUntilGoods > 1
  return !has(clause, "want", "request") && (isWordy || has(clause, "left"))
}

/** Whether goods with no verb are only named, as in answer to "which one?". */
function isOnlyNamed(clause: Clause): boolean {
  const { goods } = clause
  const continuesOrder =
    has(clause, "yes") || (has(clause, "and") && goods.length === 1)
  return (
    !hasCount(clause) &&
    !continuesOrder &&
    !goods.some((each) => hasAmount(each) && isNamed(each))
  )
}

/** "สบู่เอาเหมือนเดิม": the goods, and then a verb with nothing more. */
function orderOfSubjects(clause: Clause): Deed[] {
  const { subjects, otherWords } = clause
  if (!buys(clause) || isQuestion(clause) || otherWords > 2)
    return askAbout(subjects)
  if (otherWords > 0 && !has(clause, "want", "keep", "too"))
    return remarkOn(subjects, clause.hasUnknown && !has(clause, "mayI"))
  return [
    {
      kind: "order",
      goods: subjects,
      manner: mannerOf(clause),
      isSame: has(clause, "same", "resume"),
    },
  ]
}

export function orderIn(clause: Clause): Deed[] {
  const { subjects, goods, otherWords } = clause
  if (!goods.length) return orderOfSubjects(clause)
  if (onlyAsks(clause)) return askAbout(mentionsOf(clause))
  if (isTalk(clause)) return remarkOn(mentionsOf(clause))
  if (goods.every((each) => isOtherMatter(clause, each)))
    return askAbout(subjects)

  const isBare = !buys(clause)
  const isInPassing =
    isBare &&
    !has(clause, "fancy") &&
    goods.some(isNamed) &&
    (clause.wordsUntilGoods > 0 || otherWords > 3)
  const [first, ...rest] = goods
  // The words ahead of a list cast doubt only on its first entry.
  if (
    isInPassing &&
    otherWords === clause.wordsUntilGoods &&
    hasAmount(first!) &&
    rest.length &&
    rest.every((each) => isNamed(each) && hasAmount(each))
  ) {
    const list = {
      ...clause,
      start: rest[0]!.start,
      goods: rest,
      subjects: [],
      otherWords: 0,
      wordsUntilGoods: 0,
    }
    return [
      ...orderIn({ ...clause, end: first!.end, goods: [first!] }),
      ...orderIn(list),
    ]
  }
  const isOutright = !isBare && goods.some(hasAmount) && goods.some(isNamed)
  const order: Deed = {
    kind: "order",
    goods,
    manner: mannerOf(clause),
    isBare,
    isTentative: isInPassing || (isBare && isOnlyNamed(clause)),
    isUnsure: isInPassing || has(clause, "or"),
    isShaky: otherWords > (isOutright ? 2 : 0),
    isSame: has(clause, "same", "resume"),
    isAsMany: has(clause, "asMany"),
    isScoped: subjects.length > 0,
  }
  return [...askAbout(subjects), order]
}
