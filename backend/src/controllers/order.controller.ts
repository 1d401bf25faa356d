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
import {
  moveRequestSchema,
  orderEditSchema,
  orderQuery,
  orderRequestSchema,
  rejectRequestSchema,
  shipRequestSchema,
} from "@chat-orders/common/schemas/order-request"
import * as actions from "../services/orders/order-action.service"
import { placeOrder } from "../services/orders/order-placing.service"
import * as queries from "../services/orders/order-query.service"
import { action } from "./action"

const oneOrder = { params: idParams, returns: orderSchema }

export const list = action(
  { query: orderQuery, returns: pageOf(orderSummarySchema) },
  ({ caller, query }) => queries.listOrders(caller.shop, query),
)

export const overview = action({ returns: orderOverviewSchema }, ({ caller }) =>
  queries.readOverview(caller),
)

export const read = action(oneOrder, ({ shopId, params }) =>
  queries.readOrder({ shop_id: shopId, id: params.id }),
)

export const place = action(
  {
    headers: retryHeaders,
    body: orderRequestSchema,
    returns: orderSchema,
    status: 201,
  },
  async ({ caller, body, headers, res }) => {
    const placed = await placeOrder(caller, body, headers["idempotency-key"])
    if (placed.repeated) res.status(200)
    return placed.order
  },
)

export const edit = action(
  { ...oneOrder, body: orderEditSchema },
  ({ caller, params, body }) => actions.editOrder(caller, params.id, body),
)

export const confirmPayment = action(
  { ...oneOrder, body: moveRequestSchema },
  ({ caller, params, body }) => actions.confirmPayment(caller, params.id, body),
)

export const rejectPayment = action(
  { ...oneOrder, body: rejectRequestSchema },
  ({ caller, params, body }) => actions.rejectPayment(caller, params.id, body),
)

export const ship = action(
  { ...oneOrder, body: shipRequestSchema },
  ({ caller, params, body }) => actions.shipOrder(caller, params.id, body),
)

export const cancel = action(
  { ...oneOrder, body: moveRequestSchema },
  ({ caller, params, body }) => actions.cancelOrder(caller, params.id, body),
)

export const resendEmail = action(oneOrder, ({ caller, params }) =>
  actions.resendEmail(caller, params.id),
)
