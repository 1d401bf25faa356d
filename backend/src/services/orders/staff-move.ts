// The frame of whatever staff do to an order that is placed.
import type { OrderMove } from "@chat-orders/common/rules/order-moves"
import type { Order } from "@chat-orders/common/schemas/order"
import type { MoveRequest } from "@chat-orders/common/schemas/order-request"
import type { Tx } from "../../lib/database/connection"
import { sha256 } from "../../lib/secrets"
import type { Caller } from "../accounts/session.service"
import { readOrder } from "./order-query.service"
import {
  moveOrder,
  requireMove,
  type Step,
  withLockedOrder,
} from "./order-status.service"

/** Makes the move. An edit passes the order with its new goods as `order`. */
export type Move = (particulars?: Partial<Step>, order?: Order) => Promise<void>

export type MoveContext<Request> = {
  tx: Tx
  order: Order
  caller: Caller
  request: Request
  move: Move
}

/** With a `key`, the same request sent again is answered and not applied again. */
export type StaffMove<Request> = (
  caller: Caller,
  id: string,
  request: Request,
  key?: string,
) => Promise<Order>

/** `work` runs with the order locked, once the table of moves has allowed it. */
export function staffMove<Request extends MoveRequest = MoveRequest>(
  name: OrderMove,
  work: (context: MoveContext<Request>) => Promise<void>,
): StaffMove<Request> {
  return async (caller, id, request, key) => {
    const { revision, ...contents } = request
    const request_hash = key
      ? sha256(JSON.stringify([key, name, contents]))
      : undefined
    const orderKey = { shop_id: caller.shop_id, id }
    await withLockedOrder(orderKey, async (tx, order) => {
      const where = { order_id: id, request_hash }
      if (request_hash && (await tx.orderEvent.count({ where }))) return
      requireMove(order, name, revision)
      const move: Move = (particulars, moved = order) =>
        moveOrder(tx, moved, {
          ...particulars,
          move: name,
          actor: caller,
          request_hash,
        })
      await work({ tx, order, caller, request, move })
    })
    return readOrder(orderKey)
  }
}
