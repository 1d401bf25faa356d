import type { CustomerAct, Move, ShopAct } from "../acts/act"
import { isForeign, isNamed } from "../acts/mentions/mention"
import type { ShopFacts } from "../shop"
import type { Span } from "../text/spans"
import { type Cart, emptyCart } from "./cart"
import {
  accept,
  callOff,
  decline,
  defer,
  resume,
  withdraw,
} from "./customer/answers"
import { remove, replace, replaceAll } from "./customer/changes"
import { isManner } from "./customer/place"
import { takeOrder } from "./customer/take-order"
import { ask, doubt, remark } from "./customer/talk"
import { qtyIn, query, topicOf } from "./item"
import {
  acceptMethods,
  hearMethod,
  hearShopsMethods,
  type Methods,
  noMethods,
  picksMethod,
} from "./methods"
import { hearDetails, nobody, type People } from "./people"
import { hearBill } from "./shop/bill"
import { commit, letStand } from "./shop/recap"
import { hasOnly, short, soldOut } from "./shop/stock"
import { tell } from "./shop/tell"

/** The order as it stands. */
export type State = {
  cart: Cart
  methods: Methods
  people: People
  isPaid: boolean
  /** The turn in hand is on a later day than the one before it. */
  isLaterDay: boolean
  /** Is shown each act, with the cart as the act finds it. */
  watch?: (cart: Cart, act: CustomerAct | ShopAct) => void
}

/** After so many silent days an order is over: one that was paid and addressed, and any. */
const DAYS_TO_CLOSE = { settled: 3, any: 14 }

/** What follows is another order, of the same customer. */
function startAnew(state: State): void {
  const { history, turn, items } = state.cart
  const focus = items.map((item) => ({ ...topicOf(item), amount: item.amount }))
  state.cart = {
    ...emptyCart(state.cart),
    history,
    turn,
    focus,
    givenUp: items.length ? items : state.cart.givenUp,
  }
  state.methods = noMethods()
  state.people.isGift = false
  state.isPaid = false
}

function hearCustomer(state: State, act: CustomerAct): void {
  state.watch?.(state.cart, act)
  const { cart, methods, people } = state
  switch (act.kind) {
    case "order":
      if (
        isManner(act, "instead") &&
        act.goods.length === 1 &&
        act.goods[0]!.isEvery
      )
        return replaceAll(cart, act)
      return picksMethod(methods, act.goods[0]?.position)
        ? undefined
        : takeOrder(cart, act)
    case "replace":
      return replace(cart, act)
    case "remove":
      return remove(cart, act)
    case "ask":
      return ask(cart, act.goods, act)
    case "remark":
      return remark(cart, act)
    case "unclear":
      return doubt(cart, act.goods, act)
    case "soldOut":
      return soldOut(cart, act.goods, act)
    case "accept":
      if (act.force !== "nod" || !cart.offer?.isQuestion) acceptMethods(methods)
      return accept(cart, act)
    case "decline":
      return decline(cart, act.isEnough)
    case "defer":
      return defer(cart, act)
    case "withdraw":
      return withdraw(cart, act)
    case "callOff":
      return callOff(cart)
    case "resume":
      return resume(cart, act)
    case "method":
      return hearMethod(methods, act)
    case "details":
      if (act.details.person.phone ?? act.details.address.district) commit(cart)
      return hearDetails(people, act)
    case "gift":
      people.awaitsFriend ||= !people.isGift
      people.isGift = true
      return
    case "sameAddress":
      people.wantsSameAddress = true
      return commit(cart)
    case "paid":
      state.isPaid = true
      return commit(cart)
    case "received":
      if (
        (cart.isCommitted || state.isLaterDay) &&
        cart.items.some(({ turn }) => turn < cart.turn)
      )
        startAnew(state)
      else cart.last.lookedBack = cart.turn
      return
    case "thisTime":
      if (state.isLaterDay) startAnew(state)
  }
}

function hearShop(state: State, act: ShopAct): void {
  state.watch?.(state.cart, act)
  const { cart } = state
  switch (act.kind) {
    case "tell":
      return tell(cart, act)
    case "soldOut":
      return soldOut(cart, act.goods, act)
    case "short":
      return short(cart, act.goods, act)
    case "hasOnly":
      return hasOnly(cart, act.goods)
    case "bill":
      return hearBill(cart, act.bill)
    case "methods":
      return hearShopsMethods(state.methods, act)
    case "asksAside":
      cart.last.shopAskedAside = cart.turn
      return
    case "asksOther":
      cart.offer = { topics: [], asksOther: true }
      return
    case "calledOff":
      return query(
        cart.givenUp.length
          ? []
          : cart.items.filter(
              ({ turn, amount }) =>
                turn < cart.turn - 1 && !amount.count?.isDerived,
            ),
        act,
      )
    case "shipped":
      return startAnew(state)
  }
}

function isOneOf(
  act: CustomerAct | undefined,
  ...kinds: CustomerAct["kind"][]
): boolean {
  return act !== undefined && kinds.includes(act.kind)
}

function concernsGoods(act: CustomerAct): boolean {
  return (
    "goods" in act || isOneOf(act, "decline", "defer", "withdraw", "callOff")
  )
}

/** A yes counts at the start of a turn, and a "cancel" alone, unless the rest says what is meant. */
function isOverruled(
  act: CustomerAct,
  at: number,
  acts: CustomerAct[],
): boolean {
  if (act.kind === "withdraw") return isOneOf(acts[at - 1], "defer")
  if (act.kind === "callOff") {
    const saysWhat = (later: CustomerAct): unknown =>
      later.kind === "order"
        ? later.manner === "only" || later.isScoped
        : isOneOf(later, "remove", "replace")
    return acts.slice(at + 1, at + 5).some(saysWhat)
  }
  if (act.kind !== "accept" || act.force === "all") return false
  const buys = act.force === "buy"
  const isLate =
    acts.findIndex((other) => concernsGoods(other) || other === act) < at ||
    (act.force === "nod" && acts[0]!.start < act.start)
  const followsOrder = isOneOf(
    acts.slice(Math.max(0, at - 5), at).findLast(concernsGoods),
    "order",
  )
  if (buys ? followsOrder : isLate) return true
  const next = acts.slice(at + 1, at + 10).find(concernsGoods)
  if (!next || isOneOf(next, "ask", "remark", "replace")) return false
  if (next.kind !== "order") return !buys
  return !next.goods.some(isNamed) || (!buys && !isManner(next, "more", "also"))
}

function summaryOf({ items }: Cart): string {
  return items
    .map((item) => `${item.products[0]?.position}:${qtyIn(item)}`)
    .join()
}

/** A recap and a sum hold only for the order as it was. */
function forgetAccount(cart: Cart): void {
  cart.recap = undefined
  cart.bill = undefined
}

/** "Wrong" or "change", with goods named and nothing done to them, was not understood. */
function heedObjection(cart: Cart, objection: Span, acts: CustomerAct[]): void {
  if (
    acts.some((act) =>
      isOneOf(act, "order", "method", "decline", "sameAddress"),
    )
  )
    return
  const named = acts
    .flatMap((act) =>
      "goods" in act && act.kind !== "remove" ? act.goods : [],
    )
    .filter((each) => !isForeign(each))
  if (named.length || acts.some(({ kind }) => kind === "change"))
    doubt(cart, named, objection)
}

function hearCustomersTurn(state: State, acts: CustomerAct[]): void {
  const { recap, turn } = state.cart
  const objection = acts.find(({ kind }) => kind === "object")
  if (objection) forgetAccount(state.cart)
  else if (recap?.turn === turn - 1) letStand(state.cart, recap)
  const atStart = objection && summaryOf(state.cart)

  acts.forEach((act, at) => {
    if (isOverruled(act, at, acts)) return
    const { cart } = state
    for (const { count } of "goods" in act ? act.goods : [])
      if (count) cart.counts.add(count.value)
    const billed =
      (cart.bill ?? cart.recap) &&
      !isOneOf(act, "paid", "details", "sameAddress")
        ? summaryOf(cart)
        : undefined
    hearCustomer(state, act)
    if (billed !== undefined && billed !== summaryOf(cart)) forgetAccount(cart)
  })
  state.methods.pending = []
  if (objection && atStart === summaryOf(state.cart))
    heedObjection(state.cart, objection, acts)
}

/** The third stage: plays the acts in order, to find the customer's last wish. */
export function reduce(
  moves: Move[],
  shop: ShopFacts,
  watch?: State["watch"],
): State {
  const state: State = {
    cart: emptyCart(shop),
    methods: noMethods(),
    people: nobody(),
    isPaid: false,
    isLaterDay: false,
    watch,
  }
  for (const move of moves) {
    const isSettled = state.isPaid && state.people.address.province
    if (move.daysLater >= DAYS_TO_CLOSE[isSettled ? "settled" : "any"])
      startAnew(state)
    state.isLaterDay = move.daysLater > 0
    state.cart.turn++
    if (move.isShop) {
      state.cart.offer = undefined
      for (const act of move.acts) hearShop(state, act)
    } else hearCustomersTurn(state, move.acts)
  }
  return state
}
