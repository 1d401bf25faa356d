import type { PaymentKind } from "@chat-orders/common/rules/order-status"
import { isLikelyPromptPayId } from "@chat-orders/common/rules/promptpay"
import {
  type DeliveryMethod,
  type DeliveryMethodInput,
  type DeliveryMethodPatch,
  type PaymentMethod,
  type PaymentMethodInput,
  paymentMethodInputSchema,
  type PaymentMethodPatch,
  promptPayIdWords,
} from "@chat-orders/common/schemas/method"
import type { Shop } from "@chat-orders/common/schemas/shop"
import type { Language } from "@chat-orders/common/words/language"
import { announce } from "../../lib/changes"
import { withoutClash } from "../../lib/clash"
import { db } from "../../lib/database/connection"
import { violates } from "../../lib/database/errors"
import { lockRow } from "../../lib/database/rows"
import { select, type Sql, sql } from "../../lib/database/sql"
import { parseInput } from "../../lib/parse"
import { badField, found, notFound, Refusal } from "../../lib/refusal"
import { settings } from "../../lib/settings"
import {
  moveUnpaidOrders,
  requireNoUnpaidOrders,
} from "../payments/method-retiring.service"
import type { Caller } from "./session.service"

export function isOffered(method: {
  kind: PaymentKind
  active: boolean
}): boolean {
  return (
    method.active && (method.kind !== "online" || settings.takesOnlinePayment)
  )
}

/** Asked of the index. EXISTS would read every order to find that none uses it. */
function isInUse(column: Sql): Sql {
  return sql`m.id IS NOT DISTINCT FROM
    (SELECT ${column} FROM orders WHERE ${column} >= m.id ORDER BY 1 LIMIT 1)`
}

export function listDeliveryMethods(shopId: string): Promise<DeliveryMethod[]> {
  return select(
    db,
    sql`
      SELECT id, shop_id, name, fee_minor, pickup, active,
        ${isInUse(sql`delivery_method_id`)} AS in_use
      FROM delivery_methods m WHERE shop_id = ${shopId}::uuid ORDER BY position`,
  )
}

export async function listPaymentMethods(
  shopId: string,
): Promise<PaymentMethod[]> {
  const methods = await select<Omit<PaymentMethod, "offered">>(
    db,
    sql`
      SELECT id, shop_id, kind, label, bank_name, account_name, account_number,
        promptpay_id, active,
        ${isInUse(sql`payment_method_id`)} AS in_use
      FROM payment_methods m WHERE shop_id = ${shopId}::uuid ORDER BY position`,
  )
  return methods.map((method) => ({ ...method, offered: isOffered(method) }))
}

async function readDeliveryMethod(
  shopId: string,
  id: string,
): Promise<DeliveryMethod> {
  return found((await listDeliveryMethods(shopId)).find((m) => m.id === id))
}

export async function readPaymentMethod(
  shopId: string,
  id: string,
): Promise<PaymentMethod> {
  return found((await listPaymentMethods(shopId)).find((m) => m.id === id))
}

export async function addDeliveryMethod(
  shop_id: string,
  input: DeliveryMethodInput,
): Promise<DeliveryMethod> {
  const { id } = await db.deliveryMethod.create({ data: { ...input, shop_id } })
  announce(shop_id, "settings")
  return readDeliveryMethod(shop_id, id)
}

export async function editDeliveryMethod(
  shop_id: string,
  id: string,
  patch: DeliveryMethodPatch,
): Promise<DeliveryMethod> {
  await db.$transaction(async (tx) => {
    await lockRow(tx, "delivery_methods", id)
    const where = { id, shop_id }
    const stored = found(await tx.deliveryMethod.findFirst({ where }))
    await tx.deliveryMethod.update({ where, data: withoutClash(stored, patch) })
  })
  announce(shop_id, "settings")
  return readDeliveryMethod(shop_id, id)
}

/** An ID that is stored already keeps working, whatever its digits. */
function checkPromptPay(
  shop: Shop,
  method: PaymentMethodInput,
  stored?: string | null,
): void {
  const id = method.promptpay_id
  if (!id) return
  if (id !== stored && !isLikelyPromptPayId(id))
    throw badField("promptpay_id", promptPayIdWords)
  if (shop.currency === "THB" && method.kind === "bank_transfer") return
  throw badField("promptpay_id", {
    en: "PromptPay is only for bank transfers in Thai baht",
    th: "พร้อมเพย์ใช้ได้กับการโอนเงินสกุลบาทเท่านั้น",
  })
}

export async function addPaymentMethod(
  shop: Shop,
  input: PaymentMethodInput,
): Promise<PaymentMethod> {
  checkPromptPay(shop, input)
  const { id } = await db.paymentMethod.create({
    data: { ...input, shop_id: shop.id },
  })
  announce(shop.id, "settings")
  return readPaymentMethod(shop.id, id)
}

export async function editPaymentMethod(
  caller: Caller,
  id: string,
  { replacement_id, ...patch }: PaymentMethodPatch,
  language: Language,
): Promise<PaymentMethod> {
  const { shop } = caller
  const replacement = replacement_id
    ? await readPaymentMethod(shop.id, replacement_id)
    : undefined
  if (replacement && (!replacement.offered || replacement.id === id)) {
    throw badField("replacement_id", {
      en: "Choose another method that is offered",
      th: "โปรดเลือกวิธีอื่นที่เปิดใช้งานอยู่",
    })
  }
  await db.$transaction(async (tx) => {
    await lockRow(tx, "payment_methods", id)
    const where = { id, shop_id: shop.id }
    const stored = found(await tx.paymentMethod.findFirst({ where }))
    const data = withoutClash(stored, patch)
    const patched = { ...stored, ...data }
    parseInput(paymentMethodInputSchema, patched, language)
    checkPromptPay(shop, patched, stored.promptpay_id)
    await tx.paymentMethod.update({ where, data })
    if (patched.active) return
    if (replacement) await moveUnpaidOrders(tx, caller, id, replacement)
    else if (stored.active && replacement_id === undefined)
      await requireNoUnpaidOrders(tx, shop.id, id)
  })
  announce(shop.id, "settings", "orders")
  return readPaymentMethod(shop.id, id)
}

async function deleteUnused(
  shopId: string,
  deletion: Promise<{ count: number }>,
): Promise<void> {
  const { count } = await deletion.catch((error: unknown) => {
    if (!violates(error, "foreign_key")) throw error
    throw new Refusal(409, "method_in_use", {
      en: "Orders use this method, so it can only be deactivated",
      th: "มีออเดอร์ใช้วิธีนี้อยู่ จึงทำได้เพียงปิดใช้งาน",
    })
  })
  if (count === 0) throw notFound()
  announce(shopId, "settings")
}

export function deleteDeliveryMethod(
  shop_id: string,
  id: string,
): Promise<void> {
  const where = { id, shop_id }
  return deleteUnused(shop_id, db.deliveryMethod.deleteMany({ where }))
}

export function deletePaymentMethod(
  shop_id: string,
  id: string,
): Promise<void> {
  const where = { id, shop_id }
  return deleteUnused(shop_id, db.paymentMethod.deleteMany({ where }))
}
