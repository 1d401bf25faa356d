// All that was said of goods and sums, noted while the reducer plays the acts.
import type { Bill, CustomerAct, Move, ShopAct } from "../acts/act"
import { type Clause, mentionsOf } from "../acts/clauses/clause"
import { describes, isNamed, type Mention } from "../acts/mentions/mention"
import { readBill } from "../acts/shop/read-bill"
import type { Product } from "../catalogue/catalogue"
import { overlap } from "../catalogue/products"
import type { Cart } from "../order/cart"
import { type Portion, qtyIn } from "../order/item"
import { contextsOf, type Found, resolve } from "../order/products/resolve"
import { around, textOf } from "../text/spans"

type Act = CustomerAct | ShopAct

export const SIDES = ["customer", "shop"] as const

/** A clause, with what the reader made of it. */
export type Saying = Clause & {
  text: string
  side: (typeof SIDES)[number]
  turn: number
  /** The kind of its act, or "none". */
  deed: string
  /** It changed the cart. */
  isHeeded: boolean
}

/** A mention, as it read when it was made. */
export type Sighting = Found & { mention: Mention; saying: Saying }

/** Amounts of money that one side stated. `held` is the cart just afterwards. */
export type Sum = Bill & Pick<Saying, "side" | "turn"> & { held: Portion[] }

/** Each list is in the order of the chat, and is of its last order alone. */
export type Evidence = {
  cart: Cart
  sayings: Saying[]
  sightings: Sighting[]
  sums: Sum[]
  /** All that the cart has ever held. */
  once: Portion[]
  /** Where in the chat the evidence starts, and where the customer's last words end. */
  start: number
  customersEnd: number
}

/** A longer chat is weighed by its end, and by the cart that the rest left. */
const MOST_SAYINGS = 80
const MOST_SIGHTINGS = 60
const MOST_REMEMBERED = 60
const MOST_ALIKE = 12

export function mayBe(
  { products }: { products: Product[] },
  product: Product,
): boolean {
  return overlap([product], products)
}

/** Words that fit too many products single none of them out. */
export function isSpecific({ products }: { products: Product[] }): boolean {
  return products.length <= MOST_ALIKE
}

export function isCustomers({ saying }: Sighting): boolean {
  return saying.side === "customer"
}

function deedOf(clause: Clause, acts: Act[]): string {
  const mentions = mentionsOf(clause)
  const act = acts.findLast((each) =>
    each.kind === "tell"
      ? each.goods.some((mention) => mentions.includes(mention))
      : each.start === clause.start &&
        each.end === clause.end &&
        !["bill", "methods"].includes(each.kind),
  )
  return act?.kind === "tell" ? act.purpose : (act?.kind ?? "none")
}

function isSame(a: Portion, b: Portion): boolean {
  return (
    a.products.length === b.products.length &&
    a.products[0] === b.products[0] &&
    qtyIn(a) === qtyIn(b)
  )
}

/** Looks over the reducer's shoulder. */
export class Witness {
  private evidence?: Evidence
  private held: Portion[] = []
  private lastAct?: Act
  private readonly unheard: Saying[]
  private readonly bounds: Pick<Evidence, "start" | "customersEnd">

  /** `source` is the chat's text. */
  constructor(moves: Move[], source: string) {
    this.unheard = moves
      .flatMap((move, at) =>
        move.clauses.map((clause) => ({ clause, move, turn: at + 1 })),
      )
      .slice(-MOST_SAYINGS)
      .map(({ clause, move, turn }) => ({
        ...clause,
        text: textOf(source, clause),
        side: move.isShop ? "shop" : "customer",
        turn,
        deed: deedOf(clause, move.acts),
        isHeeded: false,
      }))
    const last = moves.findLast(
      ({ isShop, acts, clauses }) =>
        !isShop && acts.length + clauses.length > 0,
    )
    this.bounds = {
      start: this.unheard[0]?.start ?? 0,
      customersEnd: last ? around([...last.acts, ...last.clauses]).end : 0,
    }
  }

  /** To be called ahead of each act. */
  watch = (cart: Cart, act: Act): void => {
    const { sums } = this.catchUp(
      cart,
      "goods" in act ? act.end : act.start + 1,
    )
    if (act.kind === "bill")
      sums.push({ ...act.bill, side: "shop", turn: cart.turn, held: [] })
    this.lastAct = act
  }

  testify(cart: Cart): Evidence {
    return this.catchUp(cart, Infinity)
  }

  private catchUp(cart: Cart, until: number): Evidence {
    if (this.evidence?.cart !== cart)
      this.evidence = {
        cart,
        sayings: [],
        sightings: [],
        sums: [],
        once: [],
        ...this.bounds,
      }
    this.noteChanges(this.evidence)
    while (this.unheard[0] && this.unheard[0].start < until)
      this.hear(this.evidence, this.unheard.shift()!)
    return this.evidence
  }

  /** Notes what the last act did to the cart. */
  private noteChanges({ cart, sayings, sums, once }: Evidence): void {
    const { held, lastAct } = this
    const isChanged =
      held.length !== cart.items.length ||
      cart.items.some((item, at) => !isSame(item, held[at]!))
    if (isChanged) {
      this.held = cart.items.map(({ products, amount }) => ({
        products,
        amount,
      }))
      for (const portion of once.length < MOST_REMEMBERED ? this.held : [])
        if (!once.some((each) => isSame(each, portion))) once.push(portion)
      const cause = sayings.findLast(({ start }) => start === lastAct?.start)
      if (cause) cause.isHeeded = true
    }
    const sum = lastAct?.kind === "bill" && sums.at(-1)
    if (sum) sum.held = this.held
  }

  private hear(evidence: Evidence, saying: Saying): void {
    const { cart, sayings, sightings, sums } = evidence
    const { side, turn, text, start } = saying
    sayings.push(saying)
    const bill = side === "customer" && readBill(text, start)
    if (bill && bill.amounts.length)
      sums.push({ ...bill, side, turn, held: this.held })

    for (const mention of mentionsOf(saying).slice(-MOST_SIGHTINGS)) {
      if (sightings.length === MOST_SIGHTINGS) sightings.shift()
      // The reducer has yet to hear these, so its own context lacks them.
      const recent = sightings.filter((each) =>
        side === "shop" ? each.saying.turn === turn : each.saying === saying,
      )
      const named: Product[][] = recent
        .filter((each) => isNamed(each.mention))
        .slice(-1)
        .map(({ products }) => products)
      const found = resolve(cart, mention, [...named, ...contextsOf(cart)])
      const counted = !describes(mention) && !mention.strange && recent.at(-1)
      if (counted) found.products = counted.products
      sightings.push({ ...found, mention, saying })
    }
  }
}
