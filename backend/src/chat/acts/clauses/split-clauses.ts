import { type Span, textOf, words } from "../../text/spans"
import { isThai } from "../../text/spelling"
import { isOpener, synonymsOf } from "../../words/lexicon"
import { IDIOMS } from "../../words/phrases"
import type { Part } from "../mentions/gathering"
import {
  isForeign,
  isMention,
  isNamed,
  type Mention,
} from "../mentions/mention"
import { isGlued, plays, type Token } from "../tokens/token"
import {
  breaksAfterToken,
  breaksBeforeMention,
  breaksBeforeToken,
  standsApart,
} from "./breaks"
import {
  type Clause,
  emptyClause,
  has,
  hasVerb,
  LINGERING,
  mentionsOf,
  type Sign,
} from "./clause"
import { mentionAt, type Position, roleIn, signOf, tokenAt } from "./signs"

/** These may follow the goods that they act on. */
const FOLLOW_SUBJECTS = new Set(
  words(`want request more less cancel callOff change to only left keep have ask later
  ponder notYet resume takeAll past aside if`),
)
/** These go with a subject into its clause. */
const CARRIED: Sign[] = ["past", "remark", "if", "ordered"]
const MOST_WORDS_AFTER_SUBJECT = 4

type Splitting = Position & {
  done: Clause[]
  /** The clause that the subjects were taken from, should they go back. */
  lender?: Clause
  /** The clause's other words when it last took goods. */
  wordsAtGoods: number
}

/** Goods before a verb are an order of their own if they are counted, or the verb has others. */
function returnsSubjects(clause: Clause): boolean {
  if (has(clause, "change", "to")) return false
  if (clause.goods.some((each) => isNamed(each) || isForeign(each))) return true
  const isAboutThem =
    !clause.goods.length &&
    !clause.otherWords &&
    has(clause, "cancel", "callOff", "later", "notYet", "past", "keep")
  return clause.subjects.some(({ count }) => count) && !isAboutThem
}

function close(line: Splitting): void {
  const { clause, lender } = line
  if (lender && returnsSubjects(clause))
    lender.goods.push(...clause.subjects.splice(0))
  clause.start = Math.min(clause.start, clause.subjects[0]?.start ?? Infinity)
  line.lender = undefined
  if (clause.start === clause.end) return
  line.done.push(clause)
  line.clause = emptyClause(clause.end)
  if (mentionsOf(clause).length) return
  for (const sign of LINGERING)
    if (has(clause, sign)) line.clause.signs.add(sign)
}

function extend({ clause }: Splitting, { start, end }: Span): Clause {
  if (clause.start === clause.end) clause.start = start
  clause.end = Math.max(end, clause.end)
  return clause
}

/** Unknown words are goods only with a count, or as what a verb is about. */
function isGoods(line: Splitting, mention: Mention): boolean {
  const { clause } = line
  const { strange, count, measure, words: known } = mention
  if (!strange || count || measure || known.length) return true
  const isRequested =
    has(clause, "request") && synonymsOf(strange.text) !== undefined
  const isObject =
    !clause.otherWords &&
    (isRequested ||
      has(
        clause,
        "want",
        "fancy",
        "have",
        "cancel",
        "callOff",
        "change",
        "to",
        "more",
        "and",
        "too",
        "ask",
        "howMuch",
      ))
  if (clause.goods.length) return isObject && has(clause, "and")
  const verb = tokenAt(line, 1)
  return (
    isObject ||
    (plays(verb, "cancel", "callOff", "change", "howMuch", "out", "soldOut") &&
      !standsApart(verb!))
  )
}

/** In "ไม่ใช่ สีแดง" red is what is right, unlike in "ไม่ใช่สีแดง" and "ไม่ใช่ M". */
function isInterjectedNo(
  { clause, source }: Splitting,
  mention: Mention,
): boolean {
  if (clause.goods.length || !has(clause, "not")) return false
  const [, rest] = source
    .slice(clause.start, mention.end)
    .split(IDIOMS.interjectedNo)
  return rest !== undefined && (has(clause, "rather") || isThai(rest.charAt(0)))
}

function takeMention(line: Splitting, mention: Mention): void {
  if (breaksBeforeMention(line, mention)) close(line)
  if (isInterjectedNo(line, mention)) {
    line.clause.signs.delete("not")
    line.clause.signs.add("rather")
  }
  const clause = extend(line, mention)
  const lead = tokenAt(line, -1)
  // "เอา A แทน B"
  const givesWay =
    lead &&
    has(clause, "instead") &&
    isGlued(mention) &&
    !mention.count &&
    !isForeign(mention)
  if (givesWay && clause.goods.length) {
    clause.subjects.push(mention)
    clause.signs.add("to")
  } else if (isGoods(line, mention)) {
    if (!clause.goods.length) clause.wordsUntilGoods = clause.otherWords
    mention.isJoined =
      plays(lead, "and", "or") || clause.otherWords === line.wordsAtGoods
    line.wordsAtGoods = clause.otherWords
    clause.goods.push(mention)
  } else {
    clause.otherWords++
    clause.hasUnknown = true
  }
}

/** Takes the goods that a verb is about from the end of the clause before it. */
function takeSubjects(
  line: Splitting,
  verb: Token,
  isApart: boolean,
): Mention[] {
  const { clause, parts, at, source } = line
  const { goods } = clause
  const last = goods.at(-1)!
  if (
    !FOLLOW_SUBJECTS.has(verb.role!) ||
    at - parts.lastIndexOf(last, at) - 1 > MOST_WORDS_AFTER_SUBJECT
  )
    return []
  // "ชา 1 ไม่เอาปลายทาง" refuses the way to pay, and not the tea.
  const object = tokenAt(line, 1)
  if (
    isApart &&
    plays(verb, "cancel") &&
    isGlued(object) &&
    plays(object, "aside")
  )
    return []
  const mayUndoCount =
    !isApart || plays(verb, "change", "to", "cancel", "callOff", "have")
  if (last.count && (plays(verb, "aside", "if") || !mayUndoCount)) return []
  if (last.measure && isApart && plays(verb, "aside")) return []

  const datesClause =
    plays(verb, "past") &&
    !isApart &&
    !IDIOMS.likeBefore.test(textOf(source, clause))
  const counted =
    goods.slice(0, -1).findLastIndex(({ count, measure }) => count ?? measure) +
    1
  if (!hasVerb(clause) || datesClause) return goods.splice(counted)
  const trailsList =
    counted > 0 && !last.count && !plays(verb, "want", "request")
  return isApart && !trailsList ? [] : goods.splice(Math.max(1, counted))
}

/** A verb joins the verbs before it, or starts a clause, perhaps about the last goods. */
function meetOpener(line: Splitting, verb: Token): void {
  const { clause } = line
  const isApart = standsApart(verb)
  const completes = plays(verb, "to", "left")
  if (plays(verb, "now") || has(clause, "soldOut")) return close(line)
  if (!clause.goods.length) {
    const isSpent = hasVerb(clause)
      ? !completes
      : clause.otherWords > 0 || has(clause, "yes", "no", "later")
    const followsQuestion =
      plays(verb, "want") && has(clause, "have") && !clause.subjects.length
    if ((isApart && isSpent) || followsQuestion) close(line)
    return
  }
  const isChange =
    has(clause, "change", "more", "less") ||
    (!isApart && has(clause, "request", "want"))
  if (completes && isChange && !has(clause, "to")) {
    clause.subjects.push(...clause.goods.splice(0))
    clause.otherWords = 0
    return
  }
  if (plays(verb, "more") && !isApart && !mentionAt(line, 1)) return

  const subjects = takeSubjects(line, verb, isApart)
  close(line)
  if (!subjects.length) return
  line.clause.subjects = subjects
  for (const sign of CARRIED)
    if (!isApart && has(clause, sign)) line.clause.signs.add(sign)
  if (isApart || (!plays(verb, "past") && subjects.some(({ count }) => count)))
    line.lender = clause
}

function takeToken(line: Splitting, said: Token): void {
  const role = roleIn(line, said)
  const token = role === said.role ? said : { ...said, role }
  if (breaksBeforeToken(line, token)) close(line)
  if (isOpener(role)) meetOpener(line, token)
  const clause = extend(line, token)
  const sign = signOf(line, token)
  if (sign === "word") clause.otherWords++
  else if (sign) clause.signs.add(sign)
  if (isOpener(role)) clause.wordsUntilVerb = clause.otherWords
  if (role === "aside" && IDIOMS.sum.test(token.text)) clause.signs.add("sum")
  if (role === "no" && IDIOMS.thatsAll.test(token.text))
    clause.signs.add("enough")
  if (breaksAfterToken(line, token)) close(line)
}

export function clausesIn(parts: Part[], source: string): Clause[] {
  const line: Splitting = {
    parts,
    source,
    at: 0,
    clause: emptyClause(0),
    done: [],
    wordsAtGoods: 0,
  }
  for (; line.at < parts.length; line.at++) {
    const part = parts[line.at]!
    if (isMention(part)) takeMention(line, part)
    else takeToken(line, part)
  }
  close(line)
  return line.done
}
