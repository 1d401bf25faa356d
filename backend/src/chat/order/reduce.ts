import type { CustomerAct, Move, ShopAct } from "../acts/act"
import { isForeign, isNamed } from "../acts/mention"
import type { ShopFacts } from "../shop"
import { hearBill } from "./bill"
import { type Cart, emptyCart, giveUp, itemsAmong, shared } from "./cart"
import {
  accept,
  ask,
  decline,
  defer,
  doubt,
  remark,
  remove,
  replace,
  resume,
  withdraw,
} from "./changes"
import {
  acceptMethods,
  hearMethod,
  hearShopsMethods,
  type Methods,
  noMethods,
} from "./methods"
import { hearDetails, nobody, type People } from "./people"
import { letStand } from "./recap"
import { hasOnly, short, soldOut, tell } from "./shop-side"
import { qtyIn, takeOrder } from "./wishes"

/** The order as it stands. */
export type State = {
  cart: Cart
  methods: Methods
  people: People
  /** How far the order has come. Once sent, what follows is another order. */
  stage: "open" | "paid"
  isLaterDay: boolean
}

/** After so many silent days, an order that was settled is taken to be over. */
const DAYS_TO_CLOSE = 3

function startAnew(state: State): void {
  const { history, turn, items } = state.cart
  const focus = items.map(({ products, amount, quotes }) => ({
    products,
    amount,
    quote: quotes[0]!,
  }))
  state.cart = {
    ...emptyCart(state.cart),
    history,
    turn,
    focus,
    givenUp: items,
  }
  state.methods = noMethods()
  state.people.isGift = false
  state.stage = "open"
}

/** Paying or giving an address lets the shop's account of the order stand. */
function commit(cart: Cart): void {
  cart.isCommitted = true
  for (const { products, amount, quote } of cart.recap) {
    const wasSpokenOf =
      !cart.items.length &&
      cart.recap.length === 1 &&
      cart.beforeRecap.some((each) => shared(each, products).length > 0) &&
      cart.mooted.length > 0
    const asked =
      cart.asked.find((topic) => shared(topic.products, products).length > 0) ??
      (wasSpokenOf ? { quote } : undefined)
    if (
      itemsAmong(cart, products).length ||
      !asked ||
      (cart.items.length > 0 && !cart.bill)
    )
      continue
    cart.items.push({
      products,
      amount,
      quotes: [asked.quote, quote],
      turn: cart.turn,
      isInferred: true,
    })
  }
}

function hearCustomer(state: State, act: CustomerAct): void {
  const { cart, methods, people } = state
  for (const { count } of "goods" in act ? act.goods : [])
    if (count) cart.counts.add(count.value)
  switch (act.kind) {
    case "ask":
      return ask(cart, act.goods, act)
    case "remark":
      return remark(cart, act)
    case "order": {
      const method =
        methods.either.length > 1 &&
        methods.either.at(act.goods[0]?.position ?? Infinity)
      return method
        ? hearMethod(methods, {
            ...act,
            kind: "method",
            method,
            stance: "chosen",
          })
        : takeOrder(cart, act)
    }
    case "replace":
      return replace(cart, act)
    case "remove":
      return remove(cart, act)
    case "unclear":
      return doubt(cart, act.goods, act)
    case "accept":
      if (act.force !== "nod" || !cart.offer?.isQuestion) acceptMethods(methods)
      return accept(cart, act)
    case "decline":
      return decline(cart)
    case "defer":
      return defer(cart, act)
    case "withdraw":
      return withdraw(cart, act)
    case "resume":
      return resume(cart, act)
    case "callOff":
      giveUp(cart, cart.items)
      return decline(cart)
    case "soldOut":
      return soldOut(cart, act.goods)
    case "paid":
      state.stage = "paid"
      return commit(cart)
    case "received":
      cart.lookedBackTurn = cart.turn
      if (
        cart.items.some(({ turn }) => turn < cart.turn) &&
        (cart.isCommitted || state.isLaterDay)
      )
        startAnew(state)
      return
    case "thisTime":
      if (state.isLaterDay) startAnew(state)
      return
    case "method":
      return hearMethod(methods, act)
    case "details":
      if (act.details.person.phone ?? act.details.address.district) commit(cart)
      return hearDetails(people, act)
    case "gift":
      people.isGift = true
      return
    case "sameAddress":
      people.wantsSameAddress = true
      return commit(cart)
  }
}

function hearShop(state: State, act: ShopAct): void {
  const { cart } = state
  switch (act.kind) {
    case "tell":
      return tell(cart, act)
    case "soldOut":
      return soldOut(cart, act.goods)
    case "hasOnly":
      return hasOnly(cart, act.goods)
    case "short":
      return short(cart, act.goods, act)
    case "bill":
      if (cart.recapTurn === cart.turn) cart.recapBill = act.bill
      return hearBill(cart, act.bill)
    case "asksAside":
      cart.shopAskedTurn = cart.turn
      return
    case "asksOther":
      cart.offer = {
        topics: [],
        manner: "also",
        isQuestion: false,
        sells: false,
        asksOther: true,
      }
      return
    case "shipped":
      return startAnew(state)
    case "methods":
      return hearShopsMethods(state.methods, act)
  }
}

/** A yes counts at the start of a turn, unless what follows says what is meant. */
function isOverruled(
  act: CustomerAct,
  at: number,
  acts: CustomerAct[],
): boolean {
  if (act.kind === "callOff")
    return acts
      .slice(at + 1)
      .some(
        (later) =>
          (later.kind === "order" &&
            (later.manner === "only" || later.isScoped)) ||
          later.kind === "remove" ||
          later.kind === "replace",
      )
  if (act.kind !== "accept" || act.force === "all") return false
  const isAboutGoods = (other: CustomerAct): boolean =>
    "goods" in other || /decline|defer|withdraw|callOff/.test(other.kind)
  if (
    act.force !== "buy" &&
    acts
      .slice(0, at)
      .some(
        (other) =>
          isAboutGoods(other) ||
          (act.force === "nod" && other.start < act.start),
      )
  )
    return true
  const next = acts.slice(at + 1).find(isAboutGoods)
  if (!next || next.kind === "ask" || next.kind === "remark") return false
  if (next.kind !== "order")
    return act.force !== "buy" && next.kind !== "replace"
  return (
    !next.goods.some(isNamed) ||
    (act.force !== "buy" && next.manner !== "more" && next.manner !== "also")
  )
}

function summaryOf({ items }: Cart): string {
  return items.map((item) => `${item.products[0]?.id}:${qtyIn(item)}`).join()
}

/** The third stage: plays the acts in order, to find the customer's last wish. */
export function reduce(moves: Move[], shop: ShopFacts): State {
  const state: State = {
    cart: emptyCart(shop),
    methods: noMethods(),
    people: nobody(),
    stage: "open",
    isLaterDay: false,
  }
  for (const move of moves) {
    const isSettled =
      state.stage === "paid" && state.people.address.province !== undefined
    if (
      move.daysLater >= (isSettled ? DAYS_TO_CLOSE : 14) &&
      (state.cart.isCommitted || move.daysLater >= 14)
    )
      startAnew(state)
    state.isLaterDay = move.daysLater > 0
    state.cart.turn++
    if (move.isShop) {
      state.cart.offer = undefined
      for (const act of move.acts) hearShop(state, act)
      continue
    }
    const objects = move.acts.some(({ kind }) => kind === "object")
    if (objects) Object.assign(state.cart, { recap: [], bill: undefined })
    else if (state.cart.recapTurn === state.cart.turn - 1) letStand(state.cart)
    const atStart = summaryOf(state.cart)
    move.acts.forEach((act, at) => {
      if (isOverruled(act, at, move.acts)) return
      const isChange =
        ("goods" in act && act.kind !== "ask") ||
        /accept|resume|withdraw|callOff/.test(act.kind)
      const before =
        isChange &&
        (state.cart.bill ?? state.cart.recap[0]) &&
        summaryOf(state.cart)
      hearCustomer(state, act)
      if (typeof before === "string" && before !== summaryOf(state.cart)) {
        Object.assign(state.cart, { recap: [], bill: undefined })
      }
    })
    state.methods.pending = []
    const objection = move.acts.find(({ kind }) => kind === "object")
    const isAboutOther = move.acts.some(
      ({ kind }) =>
        kind === "method" || kind === "decline" || kind === "sameAddress",
    )
    const mentioned = move.acts.flatMap((act) =>
      "goods" in act && act.kind !== "order" && act.kind !== "remove"
        ? act.goods.filter((each) => !isForeign(each))
        : [],
    )
    if (
      objection &&
      atStart === summaryOf(state.cart) &&
      mentioned.length > 0 &&
      !isAboutOther &&
      !move.acts.some(({ kind }) => kind === "order")
    )
      doubt(state.cart, mentioned, objection)
  }
  return state
}
