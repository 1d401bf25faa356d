import { z } from "zod"
import { limits } from "@chat-orders/common/rules/limits"
import { fail } from "@chat-orders/common/schemas/fields"
import type { Order } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { transferFormSchema } from "@chat-orders/common/schemas/transfer-notice"
import type { Language } from "@chat-orders/common/words/language"
import { db, type Tx } from "../../lib/database/connection"
import type { ImageUpload } from "../../lib/images"
import { parseInput } from "../../lib/parse"
import { found, Refusal } from "../../lib/refusal"
import { readSlip, type Slip, storeSlip } from "./slip.service"
import { fromWallClock } from "../../lib/wall-clock"
import type { Actor } from "../orders/order-events"
import { readOrder } from "../orders/order-query.service"
import { moveOrder, withLockedOrder } from "../orders/order-status.service"
import type { Caller } from "../accounts/session.service"

const DAY_MS = 24 * 3600_000

/** The transfer form as it was posted. */
export type PostedTransfer = {
  fields: unknown
  slip?: ImageUpload
  language: Language
}

type Notice = {
  amount_minor: number
  paid_at: Date
  note: string | null
  slip?: Slip
}

function transferTime(zone: string): z.ZodType<Date, string> {
  return z.string().transform((typed, context) => {
    const moment = fromWallClock(typed, zone)
    if (!moment) {
      return fail(context, {
        en: "Enter a date and time such as 2027-01-06 14:30",
        th: "กรอกวันและเวลา เช่น 2570-01-06 14:30",
      })
    }
    // People often pay before the order is placed, so the past is open.
    if (moment.getTime() <= Date.now() + DAY_MS) return moment
    return fail(context, {
      en: "This time is in the future. Check the date on your slip",
      th: "วันเวลานี้ยังมาไม่ถึง โปรดตรวจสอบวันที่บนสลิป",
    })
  })
}

/** All the slow work, done before any transaction begins. */
async function readNotice(
  shop: Shop,
  { fields, slip, language }: PostedTransfer,
): Promise<Notice> {
  const form = transferFormSchema(shop.currency)
  const paid_at = form.shape.paid_at.pipe(transferTime(shop.time_zone))
  const typed = parseInput(form.extend({ paid_at }), fields ?? {}, language)
  return {
    amount_minor: typed.amount,
    paid_at: typed.paid_at,
    note: typed.note ?? null,
    slip: slip ? await readSlip(slip) : undefined,
  }
}

async function isWaitingAlready(
  tx: Tx,
  order_id: string,
  { slip, ...notice }: Notice,
): Promise<boolean> {
  const sameSlip = slip ? { upload_hash: slip.upload_hash } : null
  const twins = await tx.transferNotice.count({
    where: { ...notice, order_id, state: "pending", slip: sameSlip },
  })
  return twins > 0
}

/**
 * Takes a notice in any status and asks for no revision, since the money has
 * already moved. The same form sent twice makes one notice.
 */
async function fileNotice(
  tx: Tx,
  order: Order,
  notice: Notice,
  actor: Actor,
): Promise<void> {
  if (await isWaitingAlready(tx, order.id, notice)) return
  if (order.transfer_notices.length >= limits.orderNotices) {
    throw new Refusal(409, "too_many_notices", {
      en: `This transfer was not recorded, because an order takes at most ${limits.orderNotices}. Send your slip to the shop in the chat`,
      th: `ยังไม่ได้บันทึกการโอนนี้ เพราะออเดอร์หนึ่งแจ้งโอนได้ไม่เกิน ${limits.orderNotices} ครั้ง โปรดส่งสลิปให้ร้านทางแชต`,
    })
  }
  const { slip, ...fields } = notice
  const { id } = await tx.transferNotice.create({
    data: {
      ...fields,
      order_id: order.id,
      order_revision: order.revision,
      due_minor: order.balance_minor,
    },
    select: { id: true },
  })
  if (slip) await storeSlip(tx, id, slip)
  await moveOrder(tx, order, {
    move: "transfer_reported",
    actor,
    amount_minor: notice.amount_minor,
  })
}

/** Staff enter a transfer that the customer reported in the chat. */
export async function enterTransfer(
  caller: Caller,
  id: string,
  posted: PostedTransfer,
): Promise<Order> {
  const key = { shop_id: caller.shop_id, id }
  found(await db.order.findFirst({ where: key, select: { id: true } }))
  const notice = await readNotice(caller.shop, posted)
  await withLockedOrder(key, (tx, order) =>
    fileNotice(tx, order, notice, caller),
  )
  return readOrder(key)
}

/** The customer reports a transfer. */
export async function reportTransfer(
  shop: Shop,
  invoice_token: string,
  posted: PostedTransfer,
): Promise<void> {
  const notice = await readNotice(shop, posted)
  await withLockedOrder({ invoice_token }, (tx, order) =>
    fileNotice(tx, order, notice, "customer"),
  )
}
