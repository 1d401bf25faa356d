// Groups a line's tokens into mentions: the words that fit one product, with
// their count. A word that fits no product together with them starts the next.
import type { Product } from "../catalogue/catalogue"
import { figureKey } from "../catalogue/figures"
import type { Term, Terms } from "../catalogue/terms"
import { Gap } from "../text/scan"
import { isThai } from "../text/spelling"
import { bundles, ranks } from "../words/lexicon"
import {
  describes,
  endsName,
  isInName,
  isMention,
  isNamed,
  type Mention,
  opensName,
} from "./mention"
import { isPlain, isUnknown, type Token } from "./tokens"

export type Part = Token | Mention

/** A bare number above this is a price. */
const LARGEST_BARE_COUNT = 50
/** A bare number above this is rather a size than a count, where it is one. */
const LARGEST_USUAL_COUNT = 12
const MOST_WORDS_BETWEEN = 5

export class MentionFinder {
  private readonly parts: Part[] = []
  private open?: Mention
  /** The open mention's count came after its words, which ends them. */
  private isCounted = false
  private at = 0
  /** The open mention's last token. */
  private openUntil = 0

  constructor(
    private readonly terms: Terms,
    private readonly tokens: Token[],
    /** The families that the chat was last about. */
    private topic: Product[],
    private readonly minorPerUnit: number,
  ) {}

  find(): Part[] {
    for (; this.at < this.tokens.length; this.at++) {
      const token = this.tokens[this.at]!
      if (token.gap === Gap.stop || this.wordsSinceOpen() > MOST_WORDS_BETWEEN)
        this.close()
      if (
        token.gap === Gap.comma &&
        this.open?.count &&
        this.open.products.length < 2
      )
        this.close()
      if (!this.take(token)) this.parts.push(token)
    }
    this.close()
    return this.parts
  }

  /** Whether the token became part of a mention. */
  private take(token: Token): boolean {
    const { role, term, trait, text } = token
    if (token.number) return this.takeNumber(token)
    if (term && role && this.continuesName(token)) return this.add(token)
    if (ranks.has(text) && !this.fitsOpen(term)) return this.takeRank(token)
    const loan =
      !role &&
      !this.fitsOpen(term) &&
      (!term ||
        (this.touchesOpen(token) && !trait && this.open!.words.length > 0))
        ? this.asLoanword(token)
        : undefined
    if (loan) return this.takeTerm({ ...token, term: loan }, loan)
    if (term && !role) return this.takeTerm(token, term)
    if (trait && !role) return this.takeMisfit(token)
    if (isUnknown(token)) return this.takeUnknown(token)
    if (term && role === "everyday" && this.near(-1)?.role === "label")
      return this.takeTerm(token, term)
    if (role === "classifier" && this.altersName(token))
      return this.takeUnknown(token)
    if (isPlain(token))
      return term !== undefined && this.takeCommon(token, term)
    if (role === "each" || role === "every") return this.takeSpread(token)
    if (role === "this") {
      if (this.open) return false
      return (this.start(token).points = true)
    }
    if (
      role === "more" &&
      this.open &&
      !this.open.count &&
      this.countComesNext()
    ) {
      return (this.extend(token).isMore = true)
    }
    // In "2 more soaps" and "สบู่ออก 1", a cue stands between goods and their count.
    const isInside =
      this.open &&
      (isThai(text)
        ? role === "out" && !this.open.count && this.countComesNext()
        : (role === "more" || role === "less") &&
          this.open.count &&
          !describes(this.open))
    if (this.open && isInside) {
      this.parts.splice(this.parts.lastIndexOf(this.open), 0, {
        ...token,
        role: role === "out" ? "less" : role,
        start: this.open.start,
        end: this.open.start,
        gap: this.open.gap,
      })
      this.extend(token).gap = Gap.none
      this.isCounted = false
      return true
    }
    const isWithin =
      role === "times" ||
      role === "beforePrice" ||
      role === "too" ||
      role === "codeLabel"
    if (!isWithin) this.close()
    return false
  }

  private close(): void {
    if (this.open && isPlainEnough(this.open)) this.open.strange = undefined
    if (this.open && isNamed(this.open))
      this.topic = familiesOf(this.open.products)
    this.open = undefined
    this.isCounted = false
  }

  private start({ start, end, gap }: Token): Mention {
    this.close()
    this.open = {
      start,
      end,
      gap,
      words: [],
      products: [],
      hints: [],
      misfits: [],
    }
    this.openUntil = this.at
    this.parts.push(this.open)
    return this.open
  }

  private extend(token: Token): Mention {
    const mention = this.open ?? this.start(token)
    mention.end = token.end
    this.openUntil = this.at
    return mention
  }

  private add(token: Token, term = token.term!): true {
    const mention = this.extend(token)
    mention.products = mention.words.length
      ? term.among(mention.products)
      : term.products
    mention.words.push({ ...token, term })
    return true
  }

  private near(step: number): Token | undefined {
    const token = this.tokens[this.at + step]
    const gap = step > 0 ? token?.gap : this.tokens[this.at]!.gap
    return gap !== undefined && gap <= Gap.space ? token : undefined
  }

  private wordsSinceOpen(): number {
    return this.open ? this.at - 1 - this.openUntil : 0
  }

  private countComesNext(): boolean {
    return (
      this.tokens
        .slice(this.at + 1, this.at + 4)
        .find(({ role }) => role !== "more" && role !== "filler")?.number !==
      undefined
    )
  }

  private fitsOpen(term?: Term): boolean {
    return (
      !this.isCounted && Boolean(term?.among(this.open?.products ?? []).length)
    )
  }

  /** Whether the token is one word with the mention, as that script writes words. */
  private touchesOpen({ gap, text }: Token): boolean {
    const last = this.near(-1)
    if (!last || !this.open || this.wordsSinceOpen()) return false
    return gap === Gap.none || !isThai(text + last.text)
  }

  /** Grammar is part of a name where the name has it there: "Head to Toe". */
  private continuesName({ text, term, role, gap }: Token): boolean {
    const last = this.near(-1)
    if (
      !last ||
      !this.open?.words.length ||
      this.wordsSinceOpen() ||
      !this.fitsOpen(term)
    )
      return false
    if (
      role === "aside" &&
      gap === Gap.none &&
      term!.among(this.open.products).length < this.open.products.length
    )
      return true
    const phrases = (last.term?.forms ?? [last.text]).flatMap((form) => [
      `${form} ${text}`,
      form + text,
    ])
    return term!
      .among(this.open.products)
      .slice(0, 20)
      .some(({ name, variant }) =>
        phrases.some((phrase) =>
          [name, variant].some((each) => each.text.includes(phrase)),
        ),
      )
  }

  /** A short word's sound in the other script counts where a word beside it agrees. */
  private asLoanword(token: Token): Term | undefined {
    const next = this.near(1)
    const before =
      this.open && !this.isCounted && !this.wordsSinceOpen()
        ? this.open.products
        : []
    const after =
      next?.term && !next.role
        ? next.term.products
        : next?.number || next?.role === "times"
          ? this.topic
          : []
    const term =
      before.length + after.length > 0 && token.text.length > 2
        ? this.terms.echoOf(token.text)
        : undefined
    return term &&
      [before, after].some((products) => term.among(products).length > 0)
      ? term
      : undefined
  }

  private takeTerm(token: Token, term: Term): boolean {
    const { open } = this
    if (this.isInPassing(token, term)) return false
    if (open?.strange && !open.words.length) {
      const isPartOfIt =
        !isInName(term, term.products) ||
        token.trait ||
        (this.touchesOpen(token) && !opensName(term))
      if (!isPartOfIt && (open.count ?? open.measure) && !this.isCounted)
        open.strange = undefined
      else if (!isPartOfIt) this.close()
    }
    const isAfterWeight =
      open?.measure &&
      !open.words.length &&
      !open.strange &&
      token.gap > Gap.none &&
      isThai(token.text) &&
      !token.trait &&
      opensName(term) &&
      (this.restOfList().some(isCount) || !term.among(this.topic).length)
    const isAfterMeasure =
      open?.measure &&
      open.words.length > 0 &&
      this.tokens[this.openUntil]!.number &&
      !token.trait &&
      (!this.fitsOpen(term) || open.words.some((word) => word.term === term))
    if (
      this.isCounted ||
      isAfterMeasure ||
      isAfterWeight ||
      this.opensOtherName(token, term)
    )
      this.close()
    if (!this.open?.words.length || this.fitsOpen(term)) return this.add(token)
    if (this.startsAnother(token, term)) {
      this.close()
      return this.add(token)
    }
    return this.takeMisfit(token)
  }

  /** A word from the middle of a name, with running text on both sides, is only a word. */
  private isInPassing(token: Token, term: Term): boolean {
    const runsOn = (other?: Token): boolean =>
      other !== undefined &&
      !other.isInPhrase &&
      (isUnknown(other) || other.role === "everyday" || other.text === "ที่")
    const next = this.near(1)
    return (
      !token.trait &&
      !token.isInPhrase &&
      token.gap === Gap.none &&
      next?.gap === Gap.none &&
      runsOn(next) &&
      runsOn(this.near(-1)) &&
      !this.fitsOpen(term) &&
      !opensName(term)
    )
  }

  /** In "ทองหยิบ ทองหยอด", the second ทอง fits the first goods, and the word after it does not. */
  private opensOtherName(token: Token, term: Term): boolean {
    const next = this.near(1)
    if (
      !this.open?.words.length ||
      !next?.term ||
      next.gap !== Gap.none ||
      !(next.isInPhrase && token.isInPhrase)
    )
      return false
    if (
      token.gap === Gap.none &&
      !this.open.words.some((word) => word.term === term)
    )
      return false
    return (
      opensName(term) && !next.term.among(term.among(this.open.products)).length
    )
  }

  /** For a word that no product has together with those of the open mention. */
  private startsAnother(token: Token, term: Term): boolean {
    const { words, products } = this.open!
    const last = words.at(-1)!
    const isSiblings = term.among(familiesOf(products)).length > 0
    if (token.trait && words.some(({ trait }) => trait === token.trait))
      return true
    if (isSiblings) return !token.trait || !last.trait
    if (
      token.trait === "figure" &&
      term.among(this.topic).length > 0 &&
      !opensName(words[0]!.term)
    )
      return true
    if (term.coded.length || token.gap > Gap.space || this.wordsSinceOpen() > 1)
      return true
    if (token.trait || this.near(-1)?.role === "label") return false
    if (!this.touchesOpen(token) || (!isNamed(this.open!) && opensName(term)))
      return true
    return (
      opensName(term) &&
      (endsName(last.term, products) || !isInName(last.term, products))
    )
  }

  private takeMisfit(token: Token): boolean {
    const isLabelled =
      this.near(-1)?.role === "label" || this.near(-1)?.role === "sizeLabel"
    if (this.isCounted) this.close()
    if (!isLabelled && this.wordsSinceOpen() > 1) return false
    const runsOn =
      this.near(1)?.gap === Gap.none &&
      (isUnknown(this.near(1)!) || this.near(1)!.role === "everyday")
    if (!this.open && (token.trait === "edition" || (runsOn && !isLabelled)))
      return false
    this.extend(token).misfits.push(token)
    return true
  }

  private takeRank(token: Token): boolean {
    if (
      this.open?.rank !== undefined ||
      (this.isCounted && this.near(1)?.number)
    )
      this.close()
    const mention = this.extend(token)
    mention.rank = ranks.get(token.text)
    if (token.term) mention.hints.unshift(token.term)
    return true
  }

  /** หมูแผ่น is not some other หมู, counted in แผ่น. */
  private altersName(token: Token): boolean {
    const next = this.near(1)
    const isClassifying =
      next &&
      (next.gap === Gap.none
        ? next.role !== "end" &&
          next.role !== "too" &&
          next.role !== "question" &&
          next.role !== "have"
        : next.number?.kind !== "count")
    return (
      !isClassifying &&
      this.open?.words.length === 1 &&
      token.gap === Gap.none &&
      !this.fitsOpen(token.term) &&
      this.open.words[0]!.text.length < 5
    )
  }

  /** A word such as แก้ว or เด็ก, which a product has and so does common speech. */
  private takeCommon(token: Token, term: Term): boolean {
    const next = this.near(1)
    const isHead = token.role !== "filler" && opensName(term)
    if (
      token.isInPhrase &&
      this.fitsOpen(term) &&
      (token.role === "everyday" || token.role === "filler")
    )
      return this.add(token)
    const phrase = this.tokens.slice(this.at + 1, this.at + 4)
    const hard = phrase.find(
      (each, i) =>
        !each.role &&
        phrase
          .slice(0, i + 1)
          .every(({ gap, term }) => gap === Gap.none && term),
    )?.term
    if (
      token.isInPhrase &&
      hard &&
      (opensName(term, hard.among(term.products)) ||
        ((token.role === "filler" ||
          token.role === "everyday" ||
          (token.role === "classifier" &&
            !phrase[0]!.trait &&
            hard.among(term.products).length === hard.products.length)) &&
          phrase[0]!.isInPhrase &&
          token.text !== "สำหรับ"))
    )
      return this.takeTerm(token, term)
    if (
      token.role !== "classifier" &&
      token.role !== "everyday" &&
      !(isHead && token.isInPhrase)
    )
      return false
    const describesTopic =
      ranks.has(next?.text ?? "") ||
      next?.role === "this" ||
      next?.role === "beforePrice" ||
      next?.role === "same"
    const isInTopic = term.among(this.topic).length > 0
    const isFree = !this.open?.words.length || this.isCounted
    const goesOn =
      next?.term &&
      (!next.role ||
        (next.role === "everyday" &&
          next.gap === Gap.none &&
          next.term.among(term.products).length > 0))
        ? next.term.among(term.products).length > 0
        : undefined
    if (
      isHead &&
      !describesTopic &&
      (goesOn ?? (isFree && (isInTopic || this.standsForGoods(term))))
    ) {
      return this.takeTerm(token, term)
    }
    if (isFree ? !isInTopic : this.wordsSinceOpen() > 1) return false
    if (this.isCounted) this.close()
    this.extend(token).hints.push(term)
    return true
  }

  /** Whether a count or a variant of its own follows a common word. */
  private standsForGoods(term: Term): boolean {
    const next = this.near(1)
    const isOwn = (each?: Term): boolean =>
      Boolean(each?.among(term.products).length)
    if (next?.number?.kind === "measure")
      return (
        isOwn(this.terms.of(figureKey(next.number.figure))) ||
        !this.topic.length
      )
    if (this.near(-1)?.role === "everyday") return false
    if (next?.gap === Gap.none && isUnknown(next))
      return (
        this.tokens[this.at]!.role === "everyday" &&
        this.restOfList().some(isCount)
      )
    if (next?.role === "label" || next?.role === "sizeLabel")
      return isOwn(this.near(2)?.term)
    return (
      next?.isInPhrase ||
      (next?.number
        ? (next.value ?? 0) <= LARGEST_BARE_COUNT
        : !next || !(isPlain(next) || isUnknown(next)))
    )
  }

  private takeUnknown(token: Token): boolean {
    const { open } = this
    const role = this.near(-1)?.role
    if (/^[ก-ฮ]$/.test(token.text) && !this.touchesOpen(token)) return false
    if ((role === "label" || role === "sizeLabel") && open?.words.length)
      return this.takeMisfit(token)
    const last = open?.words.at(-1)
    if (open && last && !this.isCounted) {
      const isModel =
        /^[a-z]+$/.test(token.text) &&
        !this.wordsSinceOpen() &&
        token.gap <= Gap.space &&
        this.near(1)?.number !== undefined
      const altersName =
        this.touchesOpen(token) &&
        isInName(last.term, open.products) &&
        (!endsName(last.term, open.products) ||
          (open.words.length === 1 &&
            last.text.length < 5 &&
            open.products.some(({ name }) => name !== open.products[0]!.name)))
      if (
        !altersName &&
        !isModel &&
        (isNamed(open) || !this.touchesOpen(token) || isThai(token.text))
      )
        return false
    } else if (
      open &&
      (this.isCounted ||
        (isThai(token.text)
          ? !open.strange || !this.touchesOpen(token)
          : this.wordsSinceOpen() >
            ((open.count ?? open.measure) && !open.strange ? 2 : 0)))
    ) {
      this.close()
    }
    const mention = this.extend(token)
    mention.strange = {
      start: mention.strange?.start ?? token.start,
      end: token.end,
      text: (mention.strange?.text ?? "") + token.text,
    }
    return true
  }

  private takeSpread(token: Token): boolean {
    if (this.isCounted) this.close()
    const mention = this.extend(token)
    if (token.role === "every") mention.isEvery = true
    else mention.isEach = true
    // "2 each" has its count before it, and it may have gone to the last goods.
    const before = this.parts.findLast(
      (part) => isMention(part) && part !== mention,
    )
    if (
      !isThai(token.text) &&
      token.role === "each" &&
      isMention(before) &&
      this.near(-1)?.number
    ) {
      mention.count ??= before.count
    }
    return true
  }

  /** The tokens from here to the end of this list of goods. */
  private restOfList(): Token[] {
    const rest = this.tokens.slice(this.at + 1, this.at + 30)
    const stop = rest.findIndex(
      (token) =>
        token.gap > Gap.space ||
        (token.role &&
          !token.number &&
          !isPlain(token) &&
          token.role !== "times"),
    )
    return (stop < 0 ? rest : rest.slice(0, stop)).filter(
      (token) => isCount(token) || (token.term && !token.role),
    )
  }

  /** Whether a number that some variant has is meant as that. */
  private isVariantNumber(token: Token, term: Term): boolean {
    const pool =
      this.open?.words.length && !this.isCounted
        ? this.open.products
        : this.open?.words.length
          ? familiesOf(this.open.products)
          : this.topic
    const fitting = term.among(pool)
    const following = this.near(1)?.term?.forms ?? []
    if (
      token.number?.kind === "bare" &&
      (token.value! > LARGEST_USUAL_COUNT ||
        !this.open?.words.length ||
        this.isCounted ||
        fitting.length > 0) &&
      term.wordings
        .slice(0, 20)
        .some(({ text }) =>
          following.some((form) =>
            ` ${text}`.includes(` ${token.text} ${form}`),
          ),
        )
    )
      return true
    if (
      !this.open &&
      this.near(-1)?.role === "and" &&
      this.near(1)?.role === "each"
    )
      return true
    const isSizeLike =
      token.number?.kind === "bare" &&
      token.value! > LARGEST_USUAL_COUNT &&
      token.value! % 5 !== 0 &&
      token.value! % 12 !== 0
    if (
      !fitting.length &&
      isSizeLike &&
      term.wordings.some(({ kind }) => kind === "variant")
    )
      return true
    if (
      !fitting.length ||
      this.open?.words.some((word) => word.term === term && !this.isCounted)
    )
      return false
    const next = this.near(1)?.role === "times" ? this.near(2) : this.near(1)
    if (
      next &&
      isCount(next) &&
      (token.number?.kind === "bare" || next.number?.kind === "count")
    )
      return true
    if (
      token.number?.kind === "count" &&
      this.open?.words.some(({ text }) => bundles.has(text)) &&
      !this.isCounted &&
      fitting.every(({ name }) => term.isIn(name))
    )
      return true
    if (token.number?.kind !== "bare" || !/^\d/.test(token.text)) return false
    const isListed =
      this.tokens.slice(this.at + 1).some(({ role }) => role === "each") ||
      (this.near(-1)?.role === "and" &&
        this.parts.findLast(isMention)?.words.at(-1)?.trait === "figure")
    const isOpen = fitting.length < pool.length && !this.open?.measure
    return (
      /^0|\./.test(token.text) ||
      (token.value! > LARGEST_USUAL_COUNT &&
        (isOpen ||
          token.value! > LARGEST_BARE_COUNT ||
          next?.trait !== undefined ||
          next?.role === "label")) ||
      (isListed && isOpen) ||
      (!isThai(this.near(-1)?.term?.forms[0] ?? "ก") &&
        this.continuesName({ ...token, term }) &&
        (token.value! > 3 ||
          (!isOpen &&
            fitting.every(
              ({ name }) => term.isIn(name) && !name.figures.length,
            ))))
    )
  }

  private takeNumber(token: Token): boolean {
    const { value = 0 } = token
    const sense = token.number!
    if (sense.kind === "measure") {
      if (this.open?.measure || (this.isCounted && this.near(1)?.number))
        this.close()
      Object.assign(this.extend(token), {
        measure: sense.figure,
        measured: this.terms.ofFigure(figureKey(sense.figure)),
      })
      return true
    }
    if (sense.kind === "position") {
      if (this.open && describes(this.open)) return false
      this.extend(token).position = value
      return true
    }
    const unit = sense.kind === "count" ? sense.unit : undefined
    const term = this.terms.ofFigure(`${value}${unit ?? ""}`)
    const variant: Token = { ...token, role: undefined, term, trait: "figure" }
    const mayBeVariant = sense.kind === "bare" || unit !== undefined
    if (term && mayBeVariant && this.isVariantNumber(token, term))
      return this.takeTerm(variant, term)
    const isLarge = value > LARGEST_BARE_COUNT
    if (sense.kind === "labelled" && (term || !isLarge)) {
      return term ? this.takeTerm(variant, term) : this.takeMisfit(variant)
    }
    const isSecond =
      this.isCounted && !this.near(1)?.term && value > LARGEST_USUAL_COUNT
    const isOwnPrice =
      value > LARGEST_USUAL_COUNT &&
      (sense.kind === "bare" || (unit !== undefined && isLarge)) &&
      (this.open?.words.length ? this.open.products : this.topic)
        .slice(0, 50)
        .some(({ price_minor }) => price_minor === value * this.minorPerUnit)
    if (
      isOwnPrice ||
      sense.kind === "price" ||
      sense.kind === "labelled" ||
      (sense.kind === "bare" && (isLarge || isSecond))
    ) {
      if (this.open?.price !== undefined || this.wordsSinceOpen() > 2)
        this.close()
      this.extend(token).price = value
      this.isCounted =
        (describes({ ...this.open!, price: undefined }) &&
          !this.near(1)?.number) ||
        this.isCounted
      return true
    }
    return this.takeCount(token, unit, sense.kind === "bare" ? term : undefined)
  }

  private takeCount(token: Token, unit?: string, orVariant?: Term): boolean {
    const rest = this.restOfList()
    const isEnglish = !isThai(token.text + (this.near(1)?.text ?? "ก"))
    const leadsGoods =
      rest[0]?.term !== undefined &&
      !isCount(rest.at(-1)!) &&
      !(this.near(-1)?.role === "left")
    const isFar =
      token.number?.kind === "bare" &&
      this.parts
        .slice(this.parts.length - this.wordsSinceOpen())
        .some((part) => !isMention(part) && part.role === "everyday") &&
      this.wordsSinceOpen() > 2
    if (
      this.open?.count ||
      isFar ||
      (leadsGoods &&
        isEnglish &&
        (token.gap > Gap.space || !/^\d/.test(token.text)))
    )
      this.close()
    const mention = this.extend(token)
    const followsGoods =
      describes(mention) || mention.strange !== undefined || mention.isEach
    mention.count = {
      value: token.value!,
      unit,
      orVariant,
      isVague: token.number?.kind === "vague",
    }
    const hint = unit && this.terms.of(unit)
    if (hint) mention.hints.push(hint)
    this.isCounted = followsGoods || (rest.length > 0 && !leadsGoods)
    return true
  }
}

/** A code, or several words that agree, outweigh unknown words ahead of them or in English. */
function isPlainEnough({ words, strange }: Mention): boolean {
  const naming = words.filter(({ trait }) => !trait)
  const isTranslated = words.some(
    ({ text, term }) => !isThai(text) && term.forms.every(isThai),
  )
  const isAhead = (strange?.end ?? Infinity) <= (words[0]?.start ?? 0)
  return (
    words.some(({ term }) => term.coded.length > 0) ||
    (isTranslated && naming.length > 1) ||
    (isAhead && naming.length > 2)
  )
}

function isCount({ number, value = 0 }: Token): boolean {
  return (
    number?.kind === "count" ||
    (number?.kind === "bare" && value <= LARGEST_BARE_COUNT)
  )
}

/** So many products say too little to be worth following. */
const MOST_IN_TOPIC = 200

/** The products with all their fellow variants. */
export function familiesOf(products: Product[]): Product[] {
  if (products.length > MOST_IN_TOPIC) return products
  return [...new Set(products.map(({ name }) => name))].flatMap(
    (name) => name.products,
  )
}
