// The shop's words order nothing. They say what a short answer is about, what
// is sold out, and what the shop takes the order to be.
import { anyOf, around, type Span, words } from "../text/spans"
import type { Cue } from "../words/lexicon"
import { deliveryWays } from "../words/methods"
import type { Bill, ShopAct } from "./act"
import { type Clause, hasAny, hasVerb } from "./clauses"
import { describes, isForeign, isNamed, type Mention } from "./mention"

const AMOUNT =
  /(?<![\d.,/:a-z-])(?:\d{1,3}(?:,\d{3})+|[1-9]\d{1,5})(?:\.\d\d)?(?![\d/:%]|-\d|,\d| ?(?:กรัม|มล|วัน|ชิ้น|ซม|นิ้ว|g\b|ml\b))/gi
const TOTAL = new RegExp(
  `(?<!ห|สุด|ไม่)${anyOf(words("รวม ฮวม ยอด ค่าของ ค่าสินค้า ทั้งหมด ทั้งสิ้น เป็นเงิน สุทธิ total ="))}[^\\d\\n]{0,18}$`,
  "i",
)
const FEE = new RegExp(
  `(?<!รวม|รวมค่า)${anyOf([...words("ส่ง ค่ารถ ค่ากล่อง ค่าแพ็ค ค่าบริการ ค่าห่อ ปลายทาง cod ship shipping delivery postage rider ไรเดอร์ ค่าวิ่ง"), ...deliveryWays.flat()])}[^\\d\\n]{0,12}$|\\+ ?$`,
  "i",
)
const SHIPPED =
  /(?:ส่ง(?:ของ|ออก|ให้|ไป){0,3}(?:เรียบร้อย)?แล้ว(?!จะ|แจ้ง))|(?:เลขพัสดุ|เลขแทร|tracking).{0,12}[a-z\d]{8}|\b[a-z]{2,4}\d{8,}[a-z]{0,2}\b|\bshipped\b/i

/** A larger amount after a bare "+" is more goods. */
const LARGEST_ADDED_FEE = 100

function billOf(text: string, span: Span): Bill {
  const bill: Bill = {
    ...span,
    fees: [],
    amounts: [],
    isSum: false,
    mayHoldFee:
      /(?<!ไม่)[รฮ]วม(?:ค่า|ส่ง)|ปลายทาง|ยอดโอน|incl|with (?:ship|deliv)/i.test(
        text,
      ),
  }
  for (const { 0: written, index } of text.matchAll(AMOUNT)) {
    const amount = Number(written.replaceAll(",", ""))
    const lead = text.slice(Math.max(0, index - 30), index)
    const [total, fee] = [TOTAL.exec(lead), FEE.exec(lead)]
    bill.amounts.push(amount)
    if (
      total ||
      /^ ?(?:baht |thb |บาท ?)?(?:(?:in )?total|รวม(?:ค่า)?ส่ง(?![^ ]* ?\d))/i.test(
        text.slice(index + written.length),
      )
    ) {
      bill.total = amount
      bill.start = span.start + index - (total?.[0].length ?? 0)
      bill.end = span.start + index + written.length
    } else if (
      fee &&
      !/ฟรี|free/i.test(fee[0]) &&
      (amount < LARGEST_ADDED_FEE || !/^\+ ?$/.test(fee[0]))
    )
      bill.fees.push(amount)
  }
  bill.isSum =
    bill.amounts.length === bill.fees.length + 1 && !/ละ|each|per\b/.test(text)
  return bill
}

function goodsOf(clause: Clause): Mention[] {
  const { subjects, goods, cues } = clause
  if (cues.has("aside")) return [...subjects, ...goods.filter(isNamed)]
  return [...subjects, ...goods].filter(
    (each) =>
      !isForeign(each) &&
      (describes({ ...each, price: undefined }) ||
        each.count?.unit ||
        (each.count && hasVerb(clause))),
  )
}

function isOffer(clause: Clause): boolean {
  return (
    hasAny(clause, "suggest", "mayI", "instead") || hasAny(clause, "question")
  )
}

/** `text` is the whole turn, which starts at `span.start`. */
export function shopActs(
  clauses: Clause[],
  text: string,
  span: Span,
): ShopAct[] {
  const acts: ShopAct[] = []
  const told: Clause[] = []
  for (const clause of clauses) {
    const { start, end } = clause
    const all = [...clause.subjects, ...clause.goods]
    if (
      hasAny(clause, "gift", "cancel", "callOff") ||
      (hasAny(clause, "out") && !clause.otherWords) ||
      (hasAny(clause, "past") && !hasAny(clause, "want"))
    )
      continue
    if (hasAny(clause, "soldOut")) {
      if (hasAny(clause, "if", "question")) continue
      const isAboutGoods =
        all.some((each) => describes(each) || isForeign(each)) ||
        ((clause.otherWords < 2 ||
          /ไม่(?:มี|ได้ขาย)(?:ขาย|เลย|นะ)*(?:ค่|คะ|คร|จ้|ค้|$)/.test(
            text.slice(start - span.start, end - span.start),
          )) &&
          !all.some(({ count }) => count) &&
          !/เบอร์|ที่อยู่|ยอด|ขาดอีก/.test(
            text.slice(start - span.start, end - span.start + 3),
          )) ||
        /(?:ของ|สินค้า|นี้)(?:หมด|ขาด)|sold out|out of stock/i.test(
          text.slice(start - span.start, end - span.start),
        )
      if (isAboutGoods && !hasAny(clause, "aside"))
        acts.push({ kind: "soldOut", goods: all, start, end })
    } else if (
      (hasAny(clause, "left") ||
        (hasAny(clause, "only") && hasAny(clause, "have")) ||
        /\bleft\b/.test(
          text.slice(clause.start - span.start, clause.end - span.start),
        )) &&
      clause.goods.some(({ count }) => count)
    ) {
      if (clause.goods.length > 1 && /\d{3}|\d,\d/.test(text))
        told.push({ ...clause, cues: new Set() })
      else acts.push({ kind: "short", goods: goodsOf(clause), start, end })
    } else if (
      hasAny(clause, "left") &&
      /(?:มี|เหลือ)แต่|only have/.test(
        text.slice(start - span.start, end - span.start),
      )
    ) {
      acts.push({ kind: "hasOnly", goods: goodsOf(clause), start, end })
      told.push(clause)
    } else if (hasAny(clause, "change") && hasAny(clause, "to")) {
      told.push({ ...clause, subjects: [] })
    } else told.push(clause)
  }

  const bill = billOf(text, span)
  const firstPrice = span.start + text.search(AMOUNT)
  const offers = told.filter(isOffer)
  const asksWhich = told.some(
    (clause) =>
      hasAny(clause, "which", "or", "howMuch") && !hasAny(clause, "aside"),
  )
  const isQuestion = offers.some(
    (clause) =>
      hasAny(clause, "question", "mayI") &&
      !hasAny(clause, "aside", "which", "or"),
  )
  const offersTo = (...cues: Cue[]): boolean =>
    offers.some((clause) => hasAny(clause, ...cues) && !hasAny(clause, "aside"))
  const sells = offersTo(
    "want",
    "request",
    "fancy",
    "more",
    "instead",
    "change",
    "suggest",
    "too",
  )
  const manner = offersTo("instead", "change")
    ? "instead"
    : offersTo("more") && !offersTo("to")
      ? "more"
      : offersTo("to")
        ? "rather"
        : "also"
  const tell = (purpose: "list" | "offer" | "echo", from: Clause[]): void => {
    const goods = from.flatMap(goodsOf)
    if (
      goods.length ||
      (purpose === "offer" &&
        isQuestion &&
        (sells || !from.some(({ otherWords }) => otherWords)))
    ) {
      acts.push({
        kind: "tell",
        goods,
        purpose,
        isQuestion,
        sells,
        manner,
        isPriced: goods.some(
          (each) =>
            isNamed(each) &&
            each.start < firstPrice &&
            (firstPrice < each.end + 12 ||
              each.words.length > 1 ||
              each.words[0]!.text.length > 8),
        ),
        isBilled: bill.total !== undefined,
        ...around(from),
      })
    }
  }
  const statements = told.filter((clause) => !isOffer(clause))
  const heading = statements.find(
    (clause) =>
      hasAny(clause, "have", "left") &&
      !clause.goods.length &&
      text[clause.end - span.start] === "\n",
  )
  const isListing = (clause: Clause): boolean =>
    hasAny(clause, "have", "left", "if") ||
    (bill.total === undefined &&
      (asksWhich ||
        (heading !== undefined &&
          heading.end < clause.start &&
          clauses.length > 3)))
  const firstNamed = statements.find((clause) => goodsOf(clause).some(isNamed))
  const listsFirst = firstNamed !== undefined && isListing(firstNamed)
  if (listsFirst) tell("list", statements.filter(isListing))
  tell(
    "echo",
    statements.filter((clause) => !isListing(clause)),
  )
  if (bill.amounts.length)
    acts.push({
      kind: "bill",
      bill: {
        ...bill,
        isSum:
          bill.total !== undefined ||
          (bill.isSum &&
            !told.some((clause) =>
              goodsOf(clause).some(
                (each) =>
                  describes({ ...each, price: undefined }) &&
                  each.start < firstPrice,
              ),
            )),
      },
      ...span,
    })
  if (!listsFirst) tell("list", statements.filter(isListing))
  tell("offer", offers)
  if (
    offers.length &&
    !acts.some((act) => act.kind === "tell" && act.purpose === "offer")
  )
    acts.push({ kind: "asksAside", ...span })
  if (
    /กี่(?:ขวบ|เดือน|ปี|คน|ท่าน|โมง|วัน)|(?:มี|เลี้ยง)[^ ]{0,12}กี่|(?:อายุ|หนัก|สูง|งบ|กว้าง|ยาว)[^ ]{0,10}(?:เท่าไ|กี่)/.test(
      text,
    )
  )
    acts.push({ kind: "asksOther", ...span })
  if (SHIPPED.test(text)) acts.push({ kind: "shipped", ...span })
  return acts
}
