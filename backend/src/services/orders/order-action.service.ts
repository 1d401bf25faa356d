// What staff do with an order's goods once it is placed.
import { keptLines } from "@chat-orders/common/rules/balance"
import type { WantedLine } from "@chat-orders/common/rules/stock"
import type { Order } from "@chat-orders/common/schemas/order"
import type {
  ReturnRequest,
  ShipRequest,
} from "@chat-orders/common/schemas/order-request"
import { itemLabel } from "@chat-orders/common/words/order"
import { asRowsOf } from "../../lib/database/rows"
import { prepared, sql } from "../../lib/database/sql"
import { Refusal } from "../../lib/refusal"
import { staffMove } from "./staff-move"

export const shipOrder = staffMove<ShipRequest>(
  "shipped",
  ({ request: { tracking_no }, move }) =>
    move({ detail: tracking_no, changes: { tracking_no } }),
)

export const cancelOrder = staffMove("cancelled", ({ move }) => move())

/** "2 × Shirt (M)", or a refusal where the customer does not have that many. */
function describeReturned(
  order: Order,
  { product_id, qty }: WantedLine,
): string {
  const kept = keptLines(order.lines).find(
    (line) => line.product_id === product_id,
  )
  if (kept && qty <= kept.qty) {
    return `${qty} × ${itemLabel(kept.name_snapshot, kept.variant_snapshot)}`
  }
  const most = kept?.qty ?? 0
  throw new Refusal(
    409,
    "more_than_ordered",
    {
      en: `At most ${most} of this item can still be returned`,
      th: `สินค้านี้คืนได้อีกไม่เกิน ${most} ชิ้น`,
    },
    { field: "lines" },
  )
}

export const returnGoods = staffMove<ReturnRequest>(
  "returned",
  async ({ tx, order, request: { lines, restock }, move }) => {
    const detail = lines.map((line) => describeReturned(order, line)).join(", ")
    await prepared(
      tx,
      sql`
        UPDATE order_lines l SET returned_qty = l.returned_qty + back.qty
        FROM ${asRowsOf("order_lines", lines)} back
        WHERE l.order_id = ${order.id}::uuid AND l.product_id = back.product_id`,
    )
    await move({ lines, restock, detail })
  },
)
