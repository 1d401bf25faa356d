// What staff do with an order's money.
import { displayMoney } from "@chat-orders/common/rules/money"
import {
  mayUndo,
  undoablePayment,
} from "@chat-orders/common/rules/order-outcome"
import { cashToCollect } from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"
import type {
  ConfirmRequest,
  PartPaymentRequest,
  RefundRequest,
  RejectRequest,
} from "@chat-orders/common/schemas/order-request"
import type { TransferNotice } from "@chat-orders/common/schemas/payment"
import { Refusal } from "../../lib/refusal"
import { type MoveContext, staffMove } from "../orders/staff-move"

function waitingNotice(
  order: Order,
  { notice_id }: ConfirmRequest,
): TransferNotice {
  const [notice, another] = order.transfer_notices.filter(
    ({ id, state }) => state === "pending" && id === (notice_id ?? id),
  )
  if (notice && !another) return notice
  const wording = another
    ? {
        en: "Several transfers are waiting. Say which one",
        th: "มีรายการโอนรอตรวจหลายรายการ โปรดระบุรายการ",
      }
    : {
        en: "This transfer is not waiting for review",
        th: "รายการโอนนี้ไม่ได้รอตรวจสอบแล้ว",
      }
  const code = another ? "several_notices" : "notice_not_waiting"
  throw new Refusal(409, code, wording, { field: "notice_id" })
}

async function accept({
  tx,
  order,
  request,
  move,
}: MoveContext<PartPaymentRequest>): Promise<void> {
  const { id, amount_minor } = waitingNotice(order, request)
  await tx.transferNotice.updateMany({
    where: { id },
    data: { state: "accepted" },
  })
  await move({
    notice_id: id,
    amount_minor: request.amount_minor ?? amount_minor,
  })
}

export const confirmPayment = staffMove<ConfirmRequest>(
  "payment_confirmed",
  accept,
)

export const acceptPartPayment = staffMove("part_paid", accept)

export const rejectPayment = staffMove<RejectRequest>(
  "payment_rejected",
  async ({ tx, order, request, move }) => {
    const { id, amount_minor } = waitingNotice(order, request)
    await tx.transferNotice.updateMany({
      where: { id },
      data: { state: "rejected", reject_reason: request.reason },
    })
    await move({ amount_minor, detail: request.reason })
  },
)

export const undoPayment = staffMove(
  "payment_undone",
  async ({ tx, order, caller, move }) => {
    const payment = undoablePayment(order)
    if (!payment) {
      throw new Refusal(409, "move_not_allowed", {
        en: "Only a payment that staff recorded can be undone, and not after a refund or return",
        th: "ยกเลิกได้เฉพาะยอดที่พนักงานบันทึก และต้องยังไม่มีการคืนเงินหรือคืนสินค้า",
      })
    }
    if (!mayUndo(payment, caller)) {
      throw new Refusal(403, "not_yours_to_undo", {
        en: "Only the owner, or whoever recorded this payment, can undo it",
        th: "เฉพาะเจ้าของร้านหรือผู้ที่บันทึกยอดนี้เท่านั้นที่ยกเลิกได้",
      })
    }
    if (payment.notice_id) {
      await tx.transferNotice.updateMany({
        where: { id: payment.notice_id },
        data: { state: "pending" },
      })
    }
    await move({ amount_minor: payment.amount_minor })
  },
)

export const collectCash = staffMove("collected", ({ order, move }) =>
  move({ amount_minor: cashToCollect(order) }),
)

export const recordRefund = staffMove<RefundRequest>(
  "refunded",
  ({ order, caller, request: { amount_minor, write_off }, move }) => {
    if (amount_minor <= order.paid_minor)
      return move({ amount_minor, write_off })
    const most = displayMoney(order.paid_minor, caller.shop.currency)
    throw new Refusal(
      409,
      "more_than_paid",
      { en: `At most ${most} can be given back`, th: `คืนเงินได้ไม่เกิน ${most}` },
      { field: "amount_minor" },
    )
  },
)

export const settleBalance = staffMove("settled", ({ order, move }) =>
  move({ amount_minor: order.balance_minor }),
)
