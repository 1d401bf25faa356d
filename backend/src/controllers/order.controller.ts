import {
  idParams,
  pageOf,
  retryHeaders,
} from "@chat-orders/common/schemas/envelope"
import {
  orderOverviewSchema,
  orderSchema,
  orderSummarySchema,
} from "@chat-orders/common/schemas/order"
import * as requests from "@chat-orders/common/schemas/order-request"
import { onePage } from "../lib/paging"
import { resendEmail } from "../services/email/resend.service"
import * as goods from "../services/orders/order-action.service"
import { correctOrder, editOrder } from "../services/orders/order-edit.service"
import { listOrders, readOverview } from "../services/orders/order-list.service"
import { placeOrder } from "../services/orders/order-placing.service"
import { readOrder, readOrders } from "../services/orders/order-query.service"
import type { StaffMove } from "../services/orders/staff-move"
import * as money from "../services/payments/payment-action.service"
import { type Action, action, type Contract } from "./action"

const oneOrder = { params: idParams, returns: orderSchema }

export const list = action(
  { query: requests.orderQuery, returns: pageOf(orderSummarySchema) },
  ({ caller, query }) => listOrders(caller.shop, query),
)

export const overview = action({ returns: orderOverviewSchema }, ({ caller }) =>
  readOverview(caller),
)

export const read = action(oneOrder, ({ shopId, params }) =>
  readOrder({ shop_id: shopId, id: params.id }),
)

export const readMany = action(
  { query: requests.wholeOrdersQuery, returns: pageOf(orderSchema) },
  async ({ shopId, query }) => onePage(await readOrders(shopId, query.ids)),
)

export const place = action(
  {
    headers: retryHeaders,
    body: requests.orderRequestSchema,
    returns: orderSchema,
    status: 201,
  },
  async ({ caller, body, headers, res }) => {
    const placed = await placeOrder(caller, body, headers["idempotency-key"])
    if (placed.repeated) res.status(200)
    return placed.order
  },
)

function move<Body>(
  body: Contract<unknown, unknown, Body>["body"],
  make: StaffMove<Body>,
): Action {
  return action({ ...oneOrder, headers: retryHeaders, body }, (input) =>
    make(
      input.caller,
      input.params.id,
      input.body,
      input.headers["idempotency-key"],
    ),
  )
}

export const edit = move(requests.orderEditSchema, editOrder)
export const correct = move(requests.correctionSchema, correctOrder)
export const ship = move(requests.shipRequestSchema, goods.shipOrder)
export const cancel = move(requests.moveRequestSchema, goods.cancelOrder)
export const takeBack = move(requests.returnRequestSchema, goods.returnGoods)
export const confirm = move(requests.confirmRequestSchema, money.confirmPayment)
export const acceptPart = move(
  requests.partPaymentRequestSchema,
  money.acceptPartPayment,
)
export const reject = move(requests.rejectRequestSchema, money.rejectPayment)
export const undo = move(requests.moveRequestSchema, money.undoPayment)
export const collect = move(requests.moveRequestSchema, money.collectCash)
export const refund = move(requests.refundRequestSchema, money.recordRefund)
export const settle = move(requests.moveRequestSchema, money.settleBalance)

export const resend = action(oneOrder, ({ caller, params }) =>
  resendEmail(caller, params.id),
)
