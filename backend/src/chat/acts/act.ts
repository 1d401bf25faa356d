import type { Details } from "../read-details"
import type { Span } from "../text/spans"
import type { Mention } from "./mention"

/** How newly wanted goods stand to those that are already ordered. */
export type Manner =
  /** Nothing says. */
  | "plain"
  /** On top of them. */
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

/** A way of delivery or payment. `id` is absent where the shop lacks it. */
export type Method = Span & { type: "delivery" | "payment"; id?: string }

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

export type CustomerAct = Span &
  (
    | { kind: "ask"; goods: Mention[]; isPast?: boolean; isEither?: boolean }
    | {
        kind: "order"
        goods: Mention[]
        manner: Manner
        /** Named or fancied, with no word that buys. */
        isTentative?: boolean
        isUnsure?: boolean
        /** "ไซส์เดิม": what it leaves open is as in the goods before. */
        isSame?: boolean
        /** It has other words, which may change its sense. */
        isShaky?: boolean
        /** "เท่ากัน": as many as of the goods before. */
        isAsMany?: boolean
        /** It has no verb. */
        isBare?: boolean
        /** It is about the goods of the act before it, and no others. */
        isScoped?: boolean
      }
    /** Speaks of goods in words that were not understood, and may bode a change. */
    | { kind: "remark"; goods: Mention[]; isOminous?: boolean }
    | { kind: "replace"; from: Mention[]; goods: Mention[] }
    /** `mayBeOther`: what is refused may be no goods at all, but ice or a bag. */
    | { kind: "remove"; goods: Mention[]; mayBeOther?: boolean }
    /** A change that was not understood. */
    | { kind: "unclear"; goods: Mention[] }
    /** "ค่ะ" only nods, "ok" agrees and "เอาค่ะ" buys. */
    | { kind: "accept"; force: "nod" | "agree" | "buy" | "all" | "vague" }
    | { kind: "decline" | "defer" | "withdraw" | "callOff" | "resume" }
    | { kind: "soldOut"; goods: Mention[] }
    | { kind: "paid" | "received" | "thisTime" | "object" }
    | {
        kind: "method"
        method: Method
        stance: "chosen" | "requested" | "asked" | "refused"
      }
    | { kind: "details"; details: Details; isCorrection: boolean }
    | { kind: "gift" | "sameAddress" }
  )

export type ShopAct = Span &
  (
    | {
        kind: "tell"
        goods: Mention[]
        /** Stock or prices; a proposal; or what it takes the order to be. */
        purpose: "list" | "offer" | "echo"
        /** A yes would answer it. */
        isQuestion: boolean
        /** It gives a total. */
        isBilled: boolean
        /** The turn's first price is that of goods which it names. */
        isPriced: boolean
        /** A yes would buy. */
        sells: boolean
        manner: Manner
      }
    | { kind: "soldOut" | "short" | "hasOnly"; goods: Mention[] }
    | { kind: "bill"; bill: Bill }
    | { kind: "shipped" | "asksOther" | "asksAside" }
    | {
        kind: "methods"
        offered: Method[]
        refused: Method[]
        refuses: boolean
        isEither: boolean
      }
  )

/** What one turn does. */
export type Move = { daysLater: number } & (
  { isShop: false; acts: CustomerAct[] } | { isShop: true; acts: ShopAct[] }
)
