import { Gap } from "../text/scan"
import type { Span } from "../text/spans"
import { isThai } from "../text/spelling"
import { type Cue, isCloser, isOpener, synonymsOf } from "../words/lexicon"
import type { Part } from "./find-mentions"
import {
  describes,
  isForeign,
  isMention,
  isNamed,
  type Mention,
} from "./mention"
import type { Token } from "./tokens"

/** A "nod" is a polite ending with nothing before it. */
export type Sign = Cue | "yes" | "nod" | "no" | "or" | "and" | "label" | "sum"

/** A stretch of a line with one purpose. */
export type Clause = Span & {
  cues: Set<Sign>
  /** The goods that it acts on. */
  goods: Mention[]
  /** The goods named ahead of its verb: the soap of "สบู่เอาแค่ 2". */
  subjects: Mention[]
  /** Its words that are neither grammar nor goods: in all, and ahead of the goods. */
  otherWords: number
  leadingWords: number
  wordsAfterVerb: number
  opensWithVerb?: boolean
  /** Some of them are in no list. */
  hasUnknown?: boolean
}

/** These hold on through a clause that has no goods: "เอ้ย ... เอาสีดำ". */
const LINGERING: Cue[] = ["rather", "then", "recap"]
/** These may follow the goods that they act on. */
const FOLLOWS_SUBJECT = new Set<Cue>([
  "want",
  "request",
  "more",
  "less",
  "cancel",
  "callOff",
  "change",
  "to",
  "only",
  "left",
  "keep",
  "have",
  "ask",
  "later",
  "ponder",
  "notYet",
  "resume",
  "takeAll",
  "past",
  "aside",
  "if",
])
const ENDS_CLAUSE = new Set<Token["role"]>([
  "end",
  "question",
  "mayI",
  "soldOut",
])

function emptyClause(start: number): Clause {
  return {
    start,
    end: start,
    cues: new Set(),
    goods: [],
    subjects: [],
    otherWords: 0,
    leadingWords: 0,
    wordsAfterVerb: 0,
  }
}

export function hasAny({ cues }: Clause, ...wanted: Sign[]): boolean {
  return wanted.some((cue) => cues.has(cue))
}

export function hasVerb({ cues }: Clause): boolean {
  return [...cues].some(
    (cue) =>
      isOpener(cue) &&
      cue !== "now" &&
      cue !== "past" &&
      cue !== "later" &&
      !LINGERING.includes(cue),
  )
}

/** Unknown words are goods only with a count, or as what a verb asks for. */
function isGoods(mention: Mention, clause: Clause, next?: Part): boolean {
  if (!isForeign(mention) || mention.count || mention.measure) return true
  const isObject =
    (clause.cues.has("request") &&
      synonymsOf(mention.strange!.text) !== undefined &&
      !clause.otherWords) ||
    (hasAny(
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
    ) &&
      !clause.otherWords)
  const isSubject =
    !isMention(next) &&
    /^(?:cancel|callOff|change|howMuch|out|soldOut)$/.test(next?.role ?? "") &&
    (next?.gap === Gap.none || !isThai(next?.text ?? ""))
  return (
    (isObject && (!clause.goods.length || clause.cues.has("and"))) ||
    (isSubject && !clause.goods.length) ||
    mention.words.length > 0
  )
}

class ClauseSplitter {
  readonly clauses: Clause[] = []
  private clause = emptyClause(0)
  /** The clause that the subjects were taken from, should they go back. */
  private lender?: Clause
  private wordsUntilGoods = 0
  private wordsUntilVerb = 0

  constructor(
    private readonly parts: Part[],
    private readonly source: string,
  ) {
    parts.forEach((part, at) => {
      if (isMention(part)) this.takeMention(part, at)
      else this.takeToken(part, at)
    })
    this.close()
  }

  private textOf({ start, end }: Span): string {
    return this.source.slice(start, end)
  }

  private extend({ start, end }: Span): Clause {
    if (this.clause.start === this.clause.end) this.clause.start = start
    this.clause.end = Math.max(end, this.clause.end)
    return this.clause
  }

  private close(): void {
    const { clause, lender } = this
    const isOwnMatter =
      clause.goods.some((each) => isNamed(each) || isForeign(each)) &&
      !hasAny(clause, "change", "to")
    const isCounted =
      clause.subjects.some(({ count }) => count) &&
      (clause.goods.length > 0 ||
        clause.otherWords > 0 ||
        !hasAny(
          clause,
          "cancel",
          "callOff",
          "later",
          "notYet",
          "past",
          "keep",
        )) &&
      !hasAny(clause, "change", "to")
    if (lender && (isOwnMatter || isCounted)) {
      lender.goods.push(...clause.subjects.splice(0))
    } else if (clause.subjects[0])
      clause.start = Math.min(clause.start, clause.subjects[0].start)
    this.lender = undefined
    this.wordsUntilVerb = 0
    if (clause.start === clause.end) return
    this.clauses.push(clause)
    this.clause = emptyClause(clause.end)
    const isBare = !clause.goods.length && !clause.subjects.length
    for (const cue of LINGERING) {
      if (isBare && clause.cues.has(cue)) this.clause.cues.add(cue)
    }
  }

  private takeMention(mention: Mention, at: number): void {
    if (mention.gap === Gap.stop) this.close()
    const last = this.parts[at - 1]
    const isJoined =
      !isMention(last) && (last?.role === "and" || last?.role === "or")
    const isApart =
      last !== undefined &&
      last.end < mention.start &&
      (isThai(this.textOf(last)) || isThai(this.textOf(mention)))
    const isIdle =
      !this.clause.goods.length &&
      this.clause.otherWords > 0 &&
      [...this.clause.cues].every(
        (cue) =>
          LINGERING.includes(cue as Cue) || cue === "now" || cue === "yes",
      )
    if (
      last &&
      last.end < mention.start &&
      hasAny(this.clause, "enough", "better", "alone", "out", "remark") &&
      this.clause.goods.length > 0 &&
      !isMention(last) &&
      isCloser(last.role) &&
      last.role !== "remark" &&
      (last.role !== "out" || mention.words.length > 0)
    )
      this.close()
    if (
      isApart &&
      hasAny(this.clause, "soldOut") &&
      (this.clause.goods.length > 0 || this.textOf(this.clause).includes("หมด"))
    )
      this.close()
    if (
      isApart &&
      isIdle &&
      (!isForeign(mention) || mention.count || mention.measure) &&
      (mention.words.length > 0 ||
        mention.strange ||
        this.clause.cues.has("yes"))
    )
      this.close()
    const hasObject = this.clause.goods.length > 0
    if (
      hasObject &&
      !isJoined &&
      (hasAny(this.clause, "not") ||
        (hasAny(this.clause, "cancel", "callOff", "out") &&
          mention.count &&
          describes(mention)))
    )
      this.close()
    // In "ไม่ใช่ สีแดง", with its space, red is what is right.
    if (
      !hasObject &&
      (hasAny(this.clause, "rather") ? /ไม่ใช่ๆ? / : /ไม่ใช่ๆ? [ก-๛]/).test(
        this.textOf({ start: this.clause.start, end: mention.start + 1 }),
      ) &&
      this.clause.cues.has("not")
    ) {
      this.clause.cues.delete("not")
      this.clause.cues.add("rather")
    }
    // "เอา A แทน B"
    if (
      hasObject &&
      !isMention(last) &&
      hasAny(this.clause, "instead") &&
      !mention.count &&
      last?.end === mention.start &&
      !isForeign(mention)
    ) {
      this.extend(mention).subjects.push(mention)
      this.clause.cues.add("to")
      return
    }
    const clause = this.extend(mention)
    if (!isGoods(mention, clause, this.parts[at + 1])) {
      clause.otherWords++
      clause.hasUnknown = true
    } else {
      if (!clause.goods.length)
        Object.assign(clause, {
          leadingWords: clause.otherWords,
          wordsAfterVerb: clause.otherWords - this.wordsUntilVerb,
        })
      mention.isJoined = isJoined || clause.otherWords === this.wordsUntilGoods
      this.wordsUntilGoods = clause.otherWords
      clause.goods.push(mention)
    }
  }

  private takeToken(token: Token, at: number): void {
    const { gap, text } = token
    const isAdverb =
      text === "just" &&
      !/^ (?:the|an?|one|two|\d|want|need|take|keep|send|give)/i.test(
        this.source.slice(token.end, token.end + 6),
      ) &&
      !(this.parts[at + 1] as Mention | undefined)?.words?.length
    const following = this.parts[at + 1]
    const isOtherVerb =
      text === "ออก" &&
      following?.start === token.end &&
      (isMention(following)
        ? !following.count
        : following.role === "everyday" ||
          following.role === "aside" ||
          following.role === "classifier" ||
          following.text === "ให้")
    const target = this.parts
      .slice(at + 1, at + 5)
      .find(
        (part) =>
          isMention(part) ||
          !/^(?:label|sizeLabel|classifier|filler|codeLabel|only)$/.test(
            part.role ?? "",
          ),
      )
    const isCopula =
      token.role === "to" &&
      !hasAny(this.clause, "change") &&
      (!isMention(target) ||
        (isForeign(target) &&
          !/^(?:เอา|ขอ|รับ)$/.test(this.textOf(this.parts[at - 1] ?? token))))
    const role = isAdverb || isOtherVerb || isCopula ? "everyday" : token.role
    const isApart = gap > Gap.space || (gap === Gap.space && isThai(text))
    const isInsideMention = token.end <= this.clause.end
    const isEnglishBreak =
      gap === Gap.comma &&
      !isThai(text) &&
      (role === "everyday" ||
        role === "yes" ||
        role === "no" ||
        /^(?:i|my|we)\b/.test(text))
    if (
      gap === Gap.stop ||
      isEnglishBreak ||
      (role === "yes" &&
        !isThai(text) &&
        !this.clause.goods.length &&
        !this.clause.cues.size &&
        text === "yes")
    )
      this.close()
    const lacksObject =
      role === "soldOut" &&
      isMention(following) &&
      following.start === token.end &&
      !text.includes("หมด") &&
      !text.includes("ขาด")
    const isAfterthought =
      role === "which" &&
      isApart &&
      this.isComplete() &&
      hasAny(this.clause, "want", "request", "too")
    if (
      (lacksObject &&
        (isNamed(following) ||
          isForeign(following) ||
          this.textOf({
            start: this.clause.goods.at(-1)?.end ?? token.start,
            end: token.start,
          }).includes(" "))) ||
      isAfterthought
    )
      this.close()
    if (isOpener(role)) this.openWith(role, isApart, at)
    else if (
      isApart &&
      !isInsideMention &&
      this.isComplete() &&
      !isCloser(role) &&
      role !== "end"
    ) {
      const goesOn =
        role === "and" ||
        role === "or" ||
        role === "label" ||
        role === "sizeLabel" ||
        role === "classifier" ||
        role === "filler" ||
        role === "codeLabel"
      if (!goesOn) this.close()
    }
    const clause = this.extend(token)
    if (text === "รวม" || text === "total") clause.cues.add("sum")
    if (role === "want" && !clause.otherWords) clause.opensWithVerb = true
    if (isOpener(role)) this.wordsUntilVerb = clause.otherWords
    if (isOpener(role) || isCloser(role)) clause.cues.add(role)
    else if (
      /^(?:ใส่|ลอง)$/.test(text) &&
      !clause.otherWords &&
      !clause.goods.length &&
      isMention(this.parts[at + 1]) &&
      (this.parts[at + 1] as Mention).count?.unit
    )
      clause.cues.add("request")
    else if (
      text === "ลอง" &&
      !clause.otherWords &&
      !clause.goods.length &&
      !clause.cues.size &&
      !/^ลอง(?:ถาม|คิด|เช็|วัด|หา|แล้ว|ใส่|ใช้|กิน|ทา)/.test(
        this.source.slice(token.start, token.start + 9),
      )
    )
      clause.cues.add("request")
    else if (
      role === "label" ||
      (role === "sizeLabel" && !text.startsWith("เบอ") && text !== "number") ||
      text === "จำนวน"
    )
      clause.cues.add("label")
    else if (
      (text === "off" || text === "out") &&
      clause.goods.length > 0 &&
      /\b(?:take|leave)\b/i.test(this.textOf(clause))
    )
      clause.cues.add("out")
    else if (
      !clause.otherWords &&
      !clause.goods.length &&
      !clause.cues.size &&
      /^(?:ใส่|ติด|ตำ|โดน|สอย|กด)(?:ไป|มา|เลย|ด้วย|ให้)*(?:ค่|คั|คร|จ้|นะ|$)/.test(
        this.source.slice(token.start, token.start + 16).split("\n")[0]!,
      )
    )
      clause.cues.add("request")
    else if (role === "and" || role === "or" || role === "no")
      clause.cues.add(role)
    else if (this.isPastTense(token, at)) clause.cues.add("remark")
    else if (
      role === "end" &&
      at === 0 &&
      isThai(text) &&
      this.source[token.start - 2] !== ";"
    )
      clause.cues.add("nod")
    else if (role === "yes" && !clause.otherWords && !clause.goods.length)
      clause.cues.add(role)
    else if (text === "to" || text === "for" || text === "with") {
      if (clause.cues.has("change")) {
        this.openWith("to", false, at)
        this.extend(token).cues.add("to")
      }
    } else if (
      !role ||
      role === "everyday" ||
      role === "yes" ||
      (clause.cues.has("cancel") &&
        !clause.goods.length &&
        (role === "beforePrice" ||
          (role === "classifier" && !isMention(following))))
    )
      clause.otherWords++
    const next = this.parts[at + 1]
    const runsOn =
      role === "soldOut" &&
      next?.start === token.end &&
      !isMention(next) &&
      !isOpener(next.role)
    const hasObject =
      role === "soldOut" &&
      !clause.goods.length &&
      !clause.subjects.length &&
      isMention(next) &&
      (next.start === token.end || !isThai(text)) &&
      !text.includes("หมด")
    if (
      ENDS_CLAUSE.has(role) &&
      !(role === "mayI" && !isThai(text)) &&
      !runsOn &&
      !hasObject
    )
      this.close()
  }

  /** "ซื้อสบู่ไป 2 ก้อน" is done and over, unlike "ซื้อสบู่ไปฝากแม่". */
  private isPastTense({ text, end }: Token, at: number): boolean {
    if (text !== "ไป" || !this.clause.goods.length) return false
    const next = this.parts[at + 1]
    const hasPurpose =
      next?.start === end &&
      (isMention(next) ||
        next.role === "everyday" ||
        /^(?:ให้|ลอง|ด้วย|เลย|ก่อน)$/.test(next.text))
    return (
      !hasPurpose &&
      this.parts
        .slice(Math.max(0, at - 6), at)
        .some(
          (part) =>
            !isMention(part) &&
            part.start >= this.clause.start &&
            /^(?:ซื้อ|สั่ง)$/.test(part.text),
        )
    )
  }

  /** Whether it already says all that an order or a refusal needs. */
  private isComplete(): boolean {
    const { goods, subjects } = this.clause
    if (hasAny(this.clause, "if", "past", "ask", "have")) return false
    return (
      goods.some(({ count }) => count) ||
      (hasVerb(this.clause) && goods.length + subjects.length > 0) ||
      hasAny(this.clause, "cancel", "callOff", "yes", "no", "soldOut")
    )
  }

  private openWith(cue: Cue, isApart: boolean, at: number): void {
    const { clause } = this
    if (cue === "now" || clause.cues.has("soldOut")) this.close()
    else if (!clause.goods.length) {
      const isSpent =
        clause.otherWords > 0 ||
        hasVerb(clause) ||
        hasAny(clause, "yes", "no", "later")
      const goesOn = (cue === "to" || cue === "left") && hasVerb(clause)
      if (
        (isApart && isSpent && !goesOn) ||
        (cue === "want" && clause.cues.has("have") && !clause.subjects.length)
      )
        this.close()
    } else if (
      (cue === "to" || cue === "left") &&
      hasAny(clause, "change", "more", "less", "request", "want") &&
      !clause.cues.has("to") &&
      (!isApart || hasAny(clause, "change", "more", "less"))
    ) {
      clause.subjects.push(...clause.goods.splice(0))
      clause.otherWords = 0
    } else if (cue !== "more" || isApart || isMention(this.parts[at + 1])) {
      const subjects = FOLLOWS_SUBJECT.has(cue)
        ? this.subjectsBefore(cue, isApart, at)
        : []
      this.close()
      if (!subjects.length) return
      this.clause.subjects = subjects
      for (const carried of ["past", "remark", "if", "ordered"] as const) {
        if (clause.cues.has(carried) && !isApart) this.clause.cues.add(carried)
      }
      if (isApart || (cue !== "past" && subjects.some(({ count }) => count)))
        this.lender = clause
    }
  }

  /** Takes the goods that a verb is about from the end of the clause before it. */
  private subjectsBefore(cue: Cue, isApart: boolean, at: number): Mention[] {
    const { goods } = this.clause
    const last = goods.at(-1)!
    const between = this.parts.slice(this.parts.lastIndexOf(last, at) + 1, at)
    const isChange = cue === "change" || cue === "to"
    if (
      between.length > 4 ||
      (last.count &&
        (cue === "aside" ||
          cue === "if" ||
          (isApart &&
            !isChange &&
            cue !== "cancel" &&
            cue !== "callOff" &&
            cue !== "have")))
    )
      return []
    if (last.measure && isApart && cue === "aside") return []
    const ownObjects =
      hasVerb(this.clause) &&
      !(
        cue === "past" &&
        !isApart &&
        !/เหมือน|เดียวกับ|แบบ|เท่า|like|as/.test(
          this.textOf(this.clause).slice(-10),
        )
      )
        ? 1
        : 0
    const counted =
      goods
        .slice(0, -1)
        .findLastIndex(({ count, measure }) => count ?? measure) + 1
    return goods.splice(
      Math.max(
        ownObjects,
        counted,
        ownObjects &&
          isApart &&
          !(counted > 0 && !last.count && cue !== "want" && cue !== "request")
          ? goods.length
          : 0,
      ),
    )
  }
}

export function splitClauses(parts: Part[], source: string): Clause[] {
  return new ClauseSplitter(parts, source).clauses
}
