import type { Details } from "../read-details"
import type { Span } from "../text/spans"
import { CUSTOMER_NEWS } from "../words/phrases"
import type { Clause } from "./clauses/clause"
import type { Mention } from "./mentions/mention"

/** How newly wanted goods stand to those that are already ordered. */
export type Manner =
  /** Nothing says. */
  | "plain"
  /** On top of them: "อีก". */
  | "more"
  /** Beside them: "ด้วย". */
  | "also"
  /** In place of some, for certain: "แทน". */
  | "instead"
  /** Likely so: "เอาเป็น", "ดีกว่า". */
  | "rather"
  /** Perhaps so: "งั้น", "ก็ได้". */
  | "settling"
  /** In place of all: "เอาแค่". */
  | "only"
  /** The whole order once more: "สรุป". */
  | "recap"

export type Ordering = {
  goods: Mention[]
  manner: Manner
  /** No word asks for the goods. */
  isBare?: boolean
  /** They are named or fancied, with no count. */
  isTentative?: boolean
  isUnsure?: boolean
  /** It has other words, which may change its sense. */
  isShaky?: boolean
  /** "ไซส์เดิม": what it leaves open is as in the goods before. */
  isSame?: boolean
  /** "เท่ากัน": as many as of the goods before. */
  isAsMany?: boolean
  /** It is about the goods of the act before it, and no others. */
  isScoped?: boolean
}

/**
 * "ค่ะ" only nods, "ok" agrees, "เอาค่ะ" buys and "เหมาหมด" buys all that is left.
 * A vague yes buys something, in words that were not understood.
 */
export type Force = "nod" | "agree" | "buy" | "all" | "vague"

/** A way of delivery or payment. `id` is absent where the shop lacks it. */
export type Method = Span & { type: "delivery" | "payment"; id?: string }
/** A method that is requested, with "ได้ไหม", stands unless the shop says no. */
export type Stance = "chosen" | "requested" | "asked" | "refused"

/** What a customer does with one clause or line. */
export type Deed =
  | ({ kind: "order" } & Ordering)
  | { kind: "replace"; from: Mention[]; goods: Mention[] }
  /** `mayBeOther`: what is refused may be no goods at all, but ice or a bag. */
  | { kind: "remove"; goods: Mention[]; mayBeOther?: boolean }
  | { kind: "ask"; goods: Mention[]; isPast?: boolean; isEither?: boolean }
  /** Speaks of goods in words that were not understood, and that may bode a change. */
  | { kind: "remark"; goods: Mention[]; isOminous?: boolean }
  /** A change that was not understood. */
  | { kind: "unclear"; goods: Mention[] }
  | { kind: "soldOut"; goods: Mention[] }
  | { kind: "accept"; force: Force }
  /** `isEnough`: it declines only further goods. */
  | { kind: "decline"; isEnough?: boolean }
  | { kind: "defer" | "withdraw" | "callOff" | "resume" }
  | { kind: "method"; method: Method; stance: Stance }
  | { kind: "details"; details: Details; isCorrection: boolean }
  | { kind: keyof typeof CUSTOMER_NEWS }

export type CustomerAct<Kind = Deed["kind"]> = Span & Deed & { kind: Kind }

/** The sums in one of the shop's turns, in major units. */
export type Bill = Span & {
  total?: number
  fees: number[]
  amounts: number[]
  /** It has a total, or a lone amount that is no unit price and so may be one. */
  isSum: boolean
  /** It speaks of delivery, whose fee its total may then include. */
  mayHoldFee: boolean
}

export type Telling = {
  goods: Mention[]
  /** Stock or prices; a proposal; or what the shop takes the order to be. */
  purpose: "list" | "offer" | "echo"
  /** A yes would answer the turn. */
  isQuestion: boolean
  /** A yes would buy, and in this manner. */
  sells: boolean
  manner: Manner
  /** The turn gives a total. */
  isBilled: boolean
  /** The turn's first price is that of these goods. */
  isPriced: boolean
}

export type ShopMethods = {
  offered: Method[]
  refused: Method[]
  /** It says no, and not to what. */
  refuses: boolean
  /** It asks the customer to choose between those offered. */
  isEither: boolean
}

export type ShopAct = Span &
  (
    | ({ kind: "tell" } & Telling)
    | ({ kind: "methods" } & ShopMethods)
    | { kind: "soldOut" | "short" | "hasOnly"; goods: Mention[] }
    | { kind: "bill"; bill: Bill }
    /** It asks something beside the goods, or for a number that is no count. */
    | { kind: "asksAside" | "asksOther" | "shipped" | "calledOff" }
  )

/** What one turn does. */
export type Move = { daysLater: number; clauses: Clause[] } & (
  { isShop: false; acts: CustomerAct[] } | { isShop: true; acts: ShopAct[] }
)
