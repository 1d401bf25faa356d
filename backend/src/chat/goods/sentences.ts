import { type Mood, moods, splitClauses } from "./clauses"
import {
  firstToken,
  isAfterthought,
  isEach,
  isPhrase,
  isQuantity,
  isUnknown,
  type Part,
  type Phrase,
} from "./parts"
import { Gap } from "./scan"
import { isThai } from "./spelling"
import type { Token } from "./tokens"

/** A phrase, with all that the sentence around it says about it. */
export type Mention = Phrase & {
  mood: Mood
  quantity?: Token
  /** Later words that raise or lower it: "เพิ่มอีก 1", "make it 3". */
  extra?: number
  /** How it stands to the mention before it. */
  link?: "and" | "or" | "more" | "replaces" | "prefers" | "recounts"
  /** The word that asks for every variant that fits, and may say how many. */
  every?: Token
  /** Whether other goods, unknown to the shop, came up since the last mention. */
  followsUnknown: boolean
  /** Whether it comes after a word such as สรุป. */
  isRecap: boolean
  unknownWords: number
  line: number
}

class SentenceReader {
  readonly mentions: Mention[] = []
  private mood: Mood = "plain"
  private link: Mention["link"]
  private line = 0
  /** The mentions since the sentence began. */
  private sentence: Mention[] = []
  /** The last mention, until the talk turns to something else. */
  private subject: Mention | undefined
  private nextQuantity: Token | undefined
  private eachQuantity: Token | undefined
  private every: Token | undefined
  private isChanging = false
  private isRecap = false

  readClause(clause: Part[]): void {
    const opener = firstToken(clause[0]!)
    this.openClause(opener)
    const phraseAt = clause.map(isPhrase)
    const [firstPhrase, lastPhrase] = [
      phraseAt.indexOf(true),
      phraseAt.lastIndexOf(true),
    ]
    const quantityAt = clause.map(isQuantity)
    const quantitiesLead =
      quantityAt.indexOf(true) < firstPhrase &&
      quantityAt.lastIndexOf(true) < lastPhrase
    const unknownWords = clause.filter(isUnknown).length

    clause.forEach((part, at) => {
      const before = clause[at - 1]
      if (at > 1 && at <= firstPhrase) this.lapseMood(firstToken(part))
      if (isPhrase(part)) this.mention(part, unknownWords)
      else if (isUnknown(part)) {
        const opensGoods =
          at <= firstPhrase || firstPhrase < 0 || isQuantity(before)
        if (opensGoods) this.subject = undefined
      } else if (part.role === "each")
        this.readEach(part, before, clause[at + 1])
      else if (!isQuantity(part)) this.readCue(part, before, clause[at + 1])
      else if (![before, clause[at + 1]].some(isEach)) {
        this.readQuantity(part, {
          leads: quantitiesLead,
          isFirst: at < firstPhrase || firstPhrase < 0,
          isLast: at > lastPhrase,
          isAlone: unknownWords === 0,
        })
      }
    })
    if (clause.slice(1).every(isAfterthought)) this.referBack(opener)
  }

  private openClause({ gap, role, text }: Token): void {
    if (gap === Gap.line) this.line++
    if (gap >= Gap.stop || role === "end") this.endSentence(gap === Gap.line)
    if (gap === Gap.comma && this.mood !== "want") this.mood = "plain"
    if (role === "and" && this.mood === "aside") this.mood = "plain"
    if (role === "and" || role === "or" || role === "more") this.link = role
    if (role === "change") this.isChanging = true
    if (role === "rather") this.link = "replaces"
    if (role === "to" && this.isChanging) {
      this.isChanging = false
      this.mood = "want"
      this.link = "replaces"
    }
    if (role === "prefer" && this.link !== "more") this.link = "prefers"
    // "ไม่ต้องเอา" keeps the mood that it opened with.
    const isSwayed =
      role === "want" &&
      this.sentence.length === 0 &&
      gap <= (isThai(text) ? Gap.none : Gap.space) &&
      this.mood === "refuse"
    if (!isSwayed) this.mood = moods[role ?? ""] ?? this.mood
    if (role === "ask" && this.link === "more") this.link = undefined
  }

  /** "ไม่เผ็ด ชาไทย 1": a Thai space ends a mood that has found no goods. */
  private lapseMood({ text, gap }: Token): void {
    if (this.mood !== "want" && gap === Gap.space && isThai(text))
      this.mood = "plain"
  }

  private endSentence(endsLine: boolean): void {
    this.mood = "plain"
    this.sentence = []
    this.isChanging = false
    if (endsLine) this.nextQuantity = undefined
  }

  private mention(phrase: Phrase, unknownWords: number): void {
    const mention: Mention = {
      ...phrase,
      mood: this.mood,
      link: this.link,
      quantity: this.nextQuantity ?? this.eachQuantity,
      every: this.every,
      followsUnknown: !this.subject && this.mentions.length > 0,
      isRecap: this.isRecap,
      unknownWords,
      line: this.line,
    }
    this.mentions.push(mention)
    this.sentence.push(mention)
    this.subject = mention
    this.link = this.nextQuantity = this.every = undefined
  }

  private readCue(cue: Token, before?: Part, next?: Part): void {
    const { role } = cue
    const last = this.sentence.at(-1)
    if (role === "every") {
      if (this.subject) this.subject.every = cue
      else this.every = cue
    }
    if (role === "past" && last && (isPhrase(before) || isQuantity(before))) {
      last.mood = "ask"
    }
    if (role === "recap") this.isRecap = true
    if (role === "remark" && last?.mood === "plain") last.mood = "ask"
    if (role === "complaint") {
      for (const mention of this.sentence) mention.mood = "ask"
    }
    if (role === "out" && last && isPhrase(before)) last.mood = "refuse"
    if (role === "better" && last) last.link = "prefers"
    if (role === "instead" && last) {
      const namesWhatGoes = isPhrase(next) && firstToken(next).gap === Gap.none
      if (namesWhatGoes) this.mood = "refuse"
      else last.link = "replaces"
    }
    if (role === "question" || role === "howMuch") this.readQuestion()
  }

  private readQuestion(): void {
    // "หมวกส่งวันไหน" asks after the hat, but "หมวก ส่งวันไหน" may order it.
    const isAboutGoods =
      this.mood !== "aside" || this.subject?.after?.gap === Gap.none
    for (const mention of isAboutGoods ? this.sentence : []) {
      if (mention.mood === "plain" && !mention.quantity) mention.mood = "ask"
    }
    if (this.sentence.length > 0) this.endSentence(false)
  }

  /** "อย่างละ 2" and "2 each" count all the goods that have no count yet. */
  private readEach(each: Token, before?: Part, after?: Part): void {
    const stated = isThai(each.text) ? [after, before] : [before, after]
    const quantity = stated.find(isQuantity) ?? { ...each, value: 1 }
    const counted = this.mentions.findLastIndex((mention) => mention.quantity)
    const waiting = this.mentions
      .slice(counted + 1)
      .filter(
        ({ line, unknownWords }) => line === this.line || unknownWords === 0,
      )
    for (const mention of waiting) {
      mention.quantity = quantity
      if (mention.mood === "ask" && this.mood === "want") mention.mood = "want"
    }
    if (waiting.length === 0) this.eachQuantity = quantity
    if (waiting.length === 1) waiting[0]!.every ??= each
  }

  private readQuantity(
    quantity: Token,
    place: {
      leads: boolean
      isFirst: boolean
      isLast: boolean
      isAlone: boolean
    },
  ): void {
    const { subject } = this
    const isMarked = quantity.role === "quantity"
    const isOpen = subject !== undefined && !subject.quantity
    // "กันแดดเอา 2 หลอด กระเป๋าด้วย": in Thai the count follows its goods.
    const trails =
      isOpen &&
      isThai(quantity.figure?.unit ?? "") &&
      subject.line === this.line
    const isForward = place.leads
      ? !(trails && isThai(subject.tokens[0]!.text))
      : !place.isLast &&
        (!isOpen || (place.isFirst && subject.line < this.line))

    if (isForward || this.mentions.length === 0) {
      if (place.isAlone || !place.isLast) this.nextQuantity = quantity
      return
    }
    if (!subject || (this.mood === "aside" && place.isFirst)) return
    if (place.isFirst && !isMarked && !place.isAlone) return

    if (this.link === "more") {
      subject.extra = (subject.extra ?? 0) + (quantity.value ?? 0)
      if (isOpen) subject.quantity = { ...quantity, value: 0 }
      this.link = undefined
    } else if (isOpen || this.corrects(subject, isMarked, place.isFirst)) {
      subject.quantity = quantity
      if (
        place.isFirst &&
        (this.link === "replaces" || this.link === "prefers")
      )
        subject.link ??= "recounts"
      if (place.isFirst) this.link = undefined
    }
    if (place.isFirst && this.mood === "want") subject.mood = "want"
    // "ไม่เอาหมวก กระเป๋า 2 ใบ": counted goods are no part of the refusal.
    const followsRefusal =
      this.mentions.at(-2)?.mood === "refuse" && !subject.link
    if (
      followsRefusal &&
      subject.mood === "refuse" &&
      this.sentence.length > 1 &&
      subject.tokens[0]!.gap > Gap.none
    )
      subject.mood = "plain"
  }

  /** Whether a second count for the same goods overrules the first. */
  private corrects(
    subject: Mention,
    isMarked: boolean,
    isApart: boolean,
  ): boolean {
    if (isApart) return this.mood === "want"
    return isMarked && subject.quantity?.role === "number"
  }

  /** "ไม่เอาแล้ว" or "เอาค่ะ" with nothing after it is about the last goods. */
  private referBack({ role }: Token): void {
    const { subject } = this
    if (!subject) return
    if (role === "want" && this.mood === "want" && subject.mood === "ask") {
      subject.mood = "want"
    }
    if (role === "cancel" && subject.line === this.line) {
      subject.mood = "refuse"
      this.mood = "plain"
    }
  }
}

export function readMentions(parts: Part[]): Mention[] {
  const reader = new SentenceReader()
  for (const clause of splitClauses(parts)) reader.readClause(clause)
  return reader.mentions
}
