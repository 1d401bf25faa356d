// What each of a customer's clauses does to the goods.
import { synonymsOf } from "../words/lexicon"
import type { CustomerAct, Manner } from "./act"
import { type Clause, hasAny, hasVerb } from "./clauses"
import { describes, isForeign, isNamed, type Mention } from "./mention"

type Deed = CustomerAct extends infer Act
  ? Act extends unknown
    ? Omit<Act, "start" | "end">
    : never
  : never

function hasAmount({ count, measure, isEach, isEvery }: Mention): boolean {
  return Boolean(count ?? measure ?? isEach ?? isEvery)
}

function isSubstantial(mention: Mention): boolean {
  return describes(mention) || isForeign(mention)
}

function ask(goods: Mention[]): Deed[] {
  const about = goods.filter((each) => isSubstantial(each) || each.count?.unit)
  return about.length ? [{ kind: "ask", goods: about }] : []
}

function remarkOn(all: Mention[], isOminous = false): Deed[] {
  const goods = all.filter((each) => isSubstantial(each) || each.count?.unit)
  return goods.length ? [{ kind: "remark", goods, isOminous }] : []
}

function isQuestion(clause: Clause): boolean {
  return hasAny(clause, "question", "which", "howMuch")
}

function mannerOf(clause: Clause): Manner {
  if (hasAny(clause, "instead", "change")) return "instead"
  if (hasAny(clause, "only", "alone", "enough", "left")) return "only"
  if (hasAny(clause, "to")) return "rather"
  if (hasAny(clause, "more") || clause.goods.some(({ isMore }) => isMore))
    return "more"
  if (hasAny(clause, "too", "keep")) return "also"
  if (hasAny(clause, "recap")) return "recap"
  if (hasAny(clause, "rather", "better")) return "rather"
  return hasAny(clause, "then", "settle") ? "settling" : "plain"
}

/** A clause with no goods: an answer, or a word on the order as a whole. */
function answerOf(clause: Clause): Deed[] {
  const isBare = clause.otherWords === 0 && !hasAny(clause, "aside")
  if (hasAny(clause, "soldOut"))
    return clause.otherWords < 2 &&
      isQuestion(clause) &&
      !hasAny(clause, "gift", "aside", "less")
      ? [{ kind: "soldOut", goods: [] }]
      : []
  if (hasAny(clause, "if", "have") || isQuestion(clause))
    return [{ kind: "ask", goods: [] }]
  if (
    hasAny(clause, "resume") ||
    (hasAny(clause, "same") && hasAny(clause, "want") && isBare)
  )
    return [{ kind: "resume" }]
  if (hasAny(clause, "callOff"))
    return hasAny(clause, "aside", "cancel", "not") ? [] : [{ kind: "callOff" }]
  if (hasAny(clause, "change", "less"))
    return hasAny(clause, "label") && !hasAny(clause, "aside", "cancel", "not")
      ? [{ kind: "unclear", goods: [] }]
      : hasAny(clause, "yes")
        ? [{ kind: "accept", force: "agree" }]
        : []
  if (hasAny(clause, "takeAll")) return [{ kind: "accept", force: "all" }]
  if (hasAny(clause, "ponder", "notYet")) return [{ kind: "defer" }]
  if (hasAny(clause, "later")) return [{ kind: "decline" }]
  if (hasAny(clause, "cancel", "out"))
    return isBare && !hasAny(clause, "mayI") ? [{ kind: "withdraw" }] : []
  if (hasAny(clause, "no") || (isBare && hasAny(clause, "not", "enough")))
    return [{ kind: "decline" }]
  if (
    (hasAny(clause, "want") ||
      (hasAny(clause, "request", "more") && !clause.otherWords)) &&
    !hasAny(clause, "aside", "past", "not", "only", "same")
  ) {
    return clause.otherWords < 2
      ? [{ kind: "accept", force: clause.hasUnknown ? "agree" : "buy" }]
      : clause.opensWithVerb
        ? [{ kind: "accept", force: "vague" }]
        : []
  }
  if (hasAny(clause, "yes", "settle", "fancy") && !hasAny(clause, "mayI"))
    return [{ kind: "accept", force: "agree" }]
  return hasAny(clause, "nod") ? [{ kind: "accept", force: "nod" }] : []
}

function refusalOf(clause: Clause): Deed[] {
  const { subjects, goods } = clause
  if (!goods.length) {
    if (clause.otherWords > 1 || hasAny(clause, "aside")) return ask(subjects)
    return [{ kind: "remove", goods: subjects }]
  }
  if (
    goods.every((each) => each.isEvery && !describes(each)) &&
    !subjects.length
  )
    return [{ kind: "callOff" }]
  if (goods.every(isForeign)) {
    return [
      { kind: "remove", goods, mayBeOther: !hasAny(clause, "callOff", "out") },
    ]
  }
  if (hasAny(clause, "not") && goods.some(({ count }) => count))
    return ask([...subjects, ...goods.filter(describes)])
  if (clause.leadingWords > 1 || hasAny(clause, "aside")) return []
  return [...ask(subjects), { kind: "remove", goods }]
}

function changeOf(clause: Clause): Deed[] {
  const { subjects, goods } = clause
  if (!goods.length || !hasAny(clause, "to", "left")) {
    const isTarget =
      goods.length > 0 &&
      (hasAny(clause, "want") || !goods.some(isNamed) || goods.some(hasAmount))
    const isChange =
      hasAny(clause, "change", "less", "more", "instead") &&
      [...subjects, ...goods].some(
        (each) => describes(each) || synonymsOf(each.strange?.text ?? ""),
      )
    if (!isTarget)
      return isChange
        ? [{ kind: "unclear", goods: [...subjects, ...goods] }]
        : remarkOn(
            [...subjects, ...goods],
            clause.hasUnknown && hasAny(clause, "request", "want"),
          )
  }
  if (!subjects.length)
    return [{ kind: "order", goods, manner: mannerOf(clause) }]
  return [{ kind: "replace", from: subjects, goods }]
}

function orderOf(clause: Clause): Deed[] {
  const { subjects, goods, otherWords, leadingWords } = clause
  const manner = mannerOf(clause)
  const buys =
    hasAny(clause, "want", "request", "keep", "resume", "takeAll") ||
    manner !== "plain"
  if (!goods.length) {
    if (!buys || isQuestion(clause) || otherWords > 2) return ask(subjects)
    const isObscure = otherWords > 0 && !hasAny(clause, "want", "keep", "too")
    return isObscure
      ? remarkOn(subjects, !hasAny(clause, "mayI") && clause.hasUnknown)
      : [
          {
            kind: "order",
            goods: subjects,
            manner,
            isSame: hasAny(clause, "same", "resume"),
          },
        ]
  }

  const isCounted = goods.some(hasAmount)
  const hasBuyVerb = hasAny(clause, "want", "request", "keep", "more")
  if (
    !hasBuyVerb &&
    !isQuestion(clause) &&
    !goods.some(describes) &&
    !goods.some(isForeign) &&
    (clause.hasUnknown || (otherWords > 0 && hasAny(clause, "left", "only")))
  )
    return remarkOn([...subjects, ...goods])
  const isAsking =
    hasAny(clause, "which") ||
    (buys
      ? isQuestion(clause) &&
        (!(
          isCounted ||
          (hasAny(clause, "mayI") && !hasAny(clause, "howMuch"))
        ) ||
          !hasBuyVerb)
      : isQuestion(clause) || hasAny(clause, "mayI"))
  const isTalk = buys
    ? clause.wordsAfterVerb > (isCounted ? 3 : 1) ||
      leadingWords > (isCounted ? 7 : 3)
    : !hasAny(clause, "fancy") &&
      otherWords > (isCounted ? (goods.some(isNamed) ? 6 : 1) : 0) &&
      (leadingWords > 0 || !goods.some(({ count }) => count))
  const checksSum = goods.some(({ price, count }) => price && count && goods.some((other) => other.price === price * count.value && other.price !== price))
  if (isAsking && !checksSum) return ask([...subjects, ...goods])
  const isVague =
    !buys &&
    !isCounted &&
    goods.every(({ strange }) => strange) &&
    !hasAny(clause, "fancy", "and", "too")
  if (
    (isTalk &&
      !(
        goods.length === 1 &&
        isForeign(goods[0]!) &&
        leadingWords === 1 &&
        goods[0]!.count
      )) ||
    isVague
  )
    return remarkOn([...subjects, ...goods])
  const isOtherMatter = (each: Mention): boolean =>
    isForeign(each) &&
    !each.words.length &&
    (each.count
      ? !Number.isInteger(each.count.value) ||
        (!hasAny(clause, "want", "request") &&
          (hasAny(clause, "left") ||
            (otherWords > 1 && !each.count.unit) ||
            leadingWords > 1 ||
            otherWords > 2))
      : otherWords > 0 ||
        !hasAny(clause, "want", "request", "fancy", "more", "and", "too"))
  if (goods.every(isOtherMatter)) return ask(subjects)
  const isInPassing =
    !buys &&
    (leadingWords > 0 || otherWords > 3) &&
    !hasAny(clause, "fancy") &&
    goods.some(isNamed)
  return [
    ...ask(subjects),
    {
      kind: "order",
      goods,
      manner,
      isTentative:
        isInPassing ||
        (!buys &&
          !goods.some(({ count }) => count) &&
          !hasAny(clause, "too", "yes") &&
          !(hasAny(clause, "and") && goods.length === 1) &&
          !goods.some((each) => hasAmount(each) && isNamed(each))),
      isUnsure: hasAny(clause, "or") || isInPassing,
      isSame: hasAny(clause, "same", "resume"),
      isShaky: otherWords > (buys && isCounted && goods.some(isNamed) ? 2 : 0),
      isAsMany: hasAny(clause, "asMany"),
      isBare: !buys,
      isScoped: subjects.length > 0,
    },
  ]
}

function deedsOf(clause: Clause): Deed[] {
  const all = [...clause.subjects, ...clause.goods]
  const isAboutGoods = all.some(
    (each) =>
      isSubstantial(each) ||
      hasAmount(each) ||
      each.hints.length > 0 ||
      (each.points && hasAny(clause, "want", "fancy")),
  )
  if (!isAboutGoods) return answerOf(clause)
  const changes =
    hasAny(clause, "change", "cancel", "callOff") ||
    (hasAny(clause, "more") && !hasAny(clause, "remark"))
  if (hasAny(clause, "gift")) return []
  if (hasAny(clause, "takeAll") && !all.some(({ count }) => count))
    return [...ask(all), { kind: "accept", force: "all" }]
  const isPast =
    hasAny(clause, "past", "remark") ||
    (hasAny(clause, "ordered") && !hasAny(clause, "want", "request"))
  if (isPast && !changes) return ask(all).map((deed) => ({ ...deed, isPast }))
  if (hasAny(clause, "if", "ask")) return ask(all)
  if (hasAny(clause, "soldOut"))
    return isQuestion(clause) ? [{ kind: "soldOut", goods: all }] : ask(all)
  if (hasAny(clause, "ponder")) return [...ask(all), { kind: "defer" }]
  if (hasAny(clause, "later", "notYet"))
    return [{ kind: "remove", goods: all.filter((each) => !isForeign(each)) }]
  if (
    hasAny(clause, "change", "to") ||
    (hasAny(clause, "left") &&
      clause.subjects.length > 0 &&
      !isQuestion(clause))
  ) {
    const isWish =
      hasAny(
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
      ) ||
      (!isQuestion(clause) && !clause.otherWords)
    return isWish && !hasAny(clause, "which") ? changeOf(clause) : ask(all)
  }
  if (
    hasAny(clause, "cancel", "callOff", "out", "insteadOf") ||
    (hasAny(clause, "not") && !clause.leadingWords && !hasAny(clause, "want"))
  ) {
    return isQuestion(clause) && !hasVerb(clause) ? ask(all) : refusalOf(clause)
  }
  if (hasAny(clause, "less") && !hasAny(clause, "left")) {
    return clause.goods.some(
      ({ count }) => count && (count.unit || count.value < 10),
    )
      ? refusalOf(clause)
      : ask(all)
  }
  if (
    hasAny(clause, "not") &&
    !hasAny(clause, "want", "have") &&
    !isQuestion(clause)
  )
    return remarkOn(
      all.filter(isNamed),
      all.some(({ words }) => words.length > 1),
    )
  if (hasAny(clause, "have", "not") && !hasAny(clause, "want")) return ask(all)
  if (hasAny(clause, "left") && isQuestion(clause)) return ask(all)
  if (
    hasAny(clause, "aside") &&
    !(clause.goods.some(isNamed) && clause.goods.some(({ count }) => count))
  ) {
    if (
      hasAny(clause, "sum") &&
      clause.subjects.length === 1 &&
      clause.goods.some(({ count }) => count) &&
      !isQuestion(clause)
    )
      return [{ kind: "replace", from: clause.subjects, goods: clause.goods }]
    const counts = all.filter(
      ({ count }) =>
        count?.unit && !isQuestion(clause) && !hasAny(clause, "mayI"),
    )
    return counts.length && !clause.subjects.length
      ? remarkOn(counts)
      : ask(all.filter(isNamed))
  }
  return orderOf(clause)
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
  return deedsOf(clause).map((deed) =>
    (deed.kind === "ask" || deed.kind === "remark") && !hasAny(clause, "have")
      ? {
          ...deed,
          goods: deed.goods.map(asTalkedAbout),
          isEither: hasAny(clause, "or"),
          start,
          end,
        }
      : { ...deed, start, end },
  )
}
