// What whoever holds an order's link may say of it. They can fill its gaps
// once, and never read or change a record that the shop already had.
import { displayMoney } from "@chat-orders/common/rules/money"
import { awaitsConfirmation } from "@chat-orders/common/rules/order-status"
import type { Country } from "@chat-orders/common/rules/phone"
import {
  type Address,
  addressInputSchema,
  contactInputSchema,
} from "@chat-orders/common/schemas/customer"
import { schemaPer } from "@chat-orders/common/schemas/fields"
import type { Invoice, TypedDetails } from "@chat-orders/common/schemas/invoice"
import type { Order } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import type { Language } from "@chat-orders/common/words/language"
import { announce } from "../../lib/changes"
import type { Tx } from "../../lib/database/connection"
import { prepared } from "../../lib/database/sql"
import { parseInput } from "../../lib/parse"
import { Refusal } from "../../lib/refusal"
import { sha256 } from "../../lib/secrets"
import { fileUnverified } from "./order-customer.service"
import { insertEvent } from "./order-events"
import {
  moveOrder,
  notAllowed,
  type OrderChanges,
  withLockedOrder,
} from "./order-status.service"

/**
 * For this long, the very same details are a double tap or a retry. It is short
 * because that answer would also confirm a guess at the masked phone.
 */
const REPEAT_MS = 10 * 60_000

type PostedDetails = { details: TypedDetails; language: Language }

/** `revision` is the one that the customer's page showed. */
export type Agreement = PostedDetails & { revision: number }

type GivenDetails = { name: string; phone: string; address: Address | null }

const withAddress = schemaPer((country: Country) =>
  contactInputSchema(country)
    .omit({ email: true })
    .and(addressInputSchema(country)),
)

export function hasDetails(details: TypedDetails): boolean {
  return Object.values(details).some((text) => text?.trim())
}

/** An address that the order already has stays, whatever was posted. */
function readDetails(
  order: Order,
  { country }: Shop,
  { details, language }: PostedDetails,
): GivenDetails {
  if (!order.lacks_address) {
    const { name, phone } = parseInput(
      contactInputSchema(country),
      details,
      language,
    )
    return { name, phone, address: order.address_snapshot }
  }
  const { name, phone, ...address } = parseInput(
    withAddress(country),
    details,
    language,
  )
  return { name, phone, address }
}

/** Staff have said who buys. So another phone is the recipient's. */
function addressTo(
  { customer }: Order,
  { name, phone, address }: GivenDetails,
): OrderChanges {
  if (phone === customer.phone)
    return { customer_name: name, address_snapshot: address }
  return {
    address_snapshot: address && {
      ...address,
      recipient_name: name,
      recipient_phone: phone,
    },
  }
}

const hashOf = (details: TypedDetails): string =>
  sha256(JSON.stringify(details))

async function wasJustGiven(
  tx: Tx,
  order: Order,
  details: TypedDetails,
): Promise<boolean> {
  if (order.lacks_details || !hasDetails(details)) return false
  const where = {
    order_id: order.id,
    request_hash: hashOf(details),
    created_at: { gt: new Date(Date.now() - REPEAT_MS) },
  }
  return (await tx.orderEvent.count({ where })) > 0
}

async function takeDetails(
  tx: Tx,
  order: Order,
  shop: Shop,
  posted: PostedDetails,
): Promise<void> {
  if (order.status === "cancelled") throw notAllowed(order)
  if (!order.lacks_details) {
    throw new Refusal(409, "details_given", {
      en: "This order already has its details, so they were not changed. Check them below, and tell the shop if they are wrong",
      th: "ออเดอร์นี้มีข้อมูลผู้รับอยู่แล้ว จึงไม่ได้เปลี่ยนแปลง โปรดตรวจสอบด้านล่าง และแจ้งร้านหากไม่ถูกต้อง",
    })
  }
  const given = readDetails(order, shop, posted)
  await moveOrder(tx, order, {
    move: "details_given",
    actor: "customer",
    request_hash: hashOf(posted.details),
    changes: order.customer.id
      ? addressTo(order, given)
      : await fileUnverified(tx, order, given),
  })
}

/** Asks for no revision: who the customer is does not depend on the goods. */
export async function giveDetails(
  { invoice_token, shop }: Invoice,
  posted: PostedDetails,
): Promise<void> {
  await withLockedOrder({ invoice_token }, async (tx, order) => {
    if (!(await wasJustGiven(tx, order, posted.details)))
      await takeDetails(tx, order, shop, posted)
  })
  announce(shop.id, "customers")
}

export function nothingToPay(): Refusal {
  return new Refusal(409, "move_not_allowed", {
    en: "There is nothing to pay on this order now",
    th: "ตอนนี้ออเดอร์นี้ไม่มียอดที่ต้องชำระ",
  })
}

export function orderChanged(
  { total_minor, balance_minor }: Order | Invoice,
  { currency }: Shop,
): Refusal {
  if (balance_minor <= 0) return nothingToPay()
  const owed = displayMoney(balance_minor, currency)
  const now =
    balance_minor === total_minor
      ? { en: `its total is now ${owed}`, th: `ยอดรวมตอนนี้คือ ${owed}` }
      : { en: `${owed} is now left to pay`, th: `ยอดคงเหลือตอนนี้คือ ${owed}` }
  return new Refusal(409, "stale_revision", {
    en: `This order has changed, and ${now.en}. Check it, then try again`,
    th: `ออเดอร์นี้มีการเปลี่ยนแปลง ${now.th} โปรดตรวจสอบแล้วลองอีกครั้ง`,
  })
}

async function confirm(tx: Tx, { id }: Order): Promise<void> {
  const now = new Date()
  await tx.order.updateMany({
    where: { id },
    data: { confirmed_at: now, updated_at: now },
  })
  await prepared(tx, insertEvent(id, "order_confirmed", { actor: "customer" }))
}

/**
 * The customer accepts the order as their page showed it, and gives what it
 * lacks. That raises the revision, so this answers the one to go on with.
 */
export async function agreeToOrder(
  { invoice_token, shop, lacks_details }: Invoice,
  { revision: shown, ...posted }: Agreement,
): Promise<number> {
  const agreed = await withLockedOrder({ invoice_token }, async (tx, order) => {
    const repeat = await wasJustGiven(tx, order, posted.details)
    const seen = repeat ? [shown, shown + 1] : [shown]
    if (!seen.includes(order.revision) || order.balance_minor <= 0)
      throw orderChanged(order, shop)
    const gives = !repeat && (order.lacks_details || hasDetails(posted.details))
    if (gives) await takeDetails(tx, order, shop, posted)
    if (awaitsConfirmation(order)) await confirm(tx, order)
    return order.revision + (gives ? 1 : 0)
  })
  if (lacks_details) announce(shop.id, "customers")
  return agreed
}
