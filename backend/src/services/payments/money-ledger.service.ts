// The only writer of the money ledger. Its rows add up to the order's two sums.
import { limits } from "@chat-orders/common/rules/limits"
import type { OrderMove } from "@chat-orders/common/rules/order-moves"
import {
  type Outcome,
  undoablePayment,
} from "@chat-orders/common/rules/order-outcome"
import type { PaymentKind } from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"
import type { Prisma } from "../../generated/prisma/client"
import type { Tx } from "../../lib/database/connection"
import { insertRows } from "../../lib/database/rows"
import { prepared } from "../../lib/database/sql"
import { Refusal } from "../../lib/refusal"

/** Why money moved, as the ledger records it. */
type MoneyCause = {
  move: OrderMove
  event_id: number
  member_id?: string
  notice_id?: string
}

type Entry = Omit<
  Prisma.PaymentCreateManyInput,
  "order_id" | "shop_id" | "event_id"
>

function wayOf({ move, notice_id }: MoneyCause): PaymentKind {
  if (notice_id) return "bank_transfer"
  return move === "collected" ? "cash_on_delivery" : "online"
}

function entryFor(
  order: Order,
  amount_minor: number,
  cause: MoneyCause,
): Entry {
  const undone = cause.move === "payment_undone" && undoablePayment(order)
  if (undone) {
    const { id: undoes_id, method_kind, method_label, notice_id } = undone
    return {
      kind: "undone",
      amount_minor,
      method_kind,
      method_label,
      notice_id,
      undoes_id,
    }
  }
  if (amount_minor < 0) return { kind: "given_back", amount_minor }
  const method_kind = wayOf(cause)
  const agreed = method_kind === order.payment_kind
  return {
    kind: "received",
    amount_minor,
    method_kind,
    method_label: agreed ? order.payment_method_label : null,
    notice_id: cause.notice_id,
  }
}

export function requireCountable({ paid_minor }: Outcome): void {
  if (paid_minor <= limits.amountMinor) return
  throw new Refusal(409, "amount_too_big", {
    en: "This is more money than one order can hold",
    th: "ยอดเงินสูงเกินกว่าที่ออเดอร์เดียวรับได้",
  })
}

/** Writes the rows that lead from the order's sums to the outcome's. */
export async function recordMoney(
  tx: Tx,
  order: Order,
  outcome: Outcome,
  cause: MoneyCause,
): Promise<void> {
  const { event_id, member_id } = cause
  const entries: Entry[] = [
    entryFor(order, outcome.paid_minor - order.paid_minor, cause),
    {
      kind: "written_off",
      amount_minor: outcome.written_off_minor - order.written_off_minor,
    },
  ]
  const rows = entries
    .filter((entry) => entry.amount_minor !== 0)
    .map((entry) => ({
      ...entry,
      order_id: order.id,
      shop_id: order.shop_id,
      event_id,
      member_id,
    }))
  if (rows.length > 0) await prepared(tx, insertRows("payments", rows))
}
