import type {
  Order,
  OrderOverview,
  OrderSummary,
} from "@chat-orders/common/schemas/order"
import type { Correction } from "@chat-orders/common/schemas/order-request"
import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useMember } from "@/providers/member"
import {
  type MoveTarget,
  type OrderEditing,
  type OrderFilter,
  type OrderPlacing,
  ordersApi,
  type StaffDeed,
  type TransferEntry,
} from "@/services/orders"
import { type Paged, tidyFilter, usePaged } from "./paged"
import { useWrite, type Write, type WriteOptions } from "./write"

export function orderQuery(id: string): UseQueryOptions<Order> {
  return { queryKey: ["orders", "one", id], queryFn: () => ordersApi.one(id) }
}

export function useOrders(typed: OrderFilter = {}): Paged<OrderSummary> {
  const filter = tidyFilter(typed)
  return usePaged({
    key: ["orders", "list", filter],
    read: (page) => ordersApi.list(filter, page),
    searching: Boolean(filter.q),
  })
}

export function useOrder(id: string): UseQueryResult<Order> {
  return useQuery(orderQuery(id))
}

export function useOrderOverview(): UseQueryResult<OrderOverview> {
  return useQuery({
    queryKey: ["orders", "overview"],
    queryFn: ordersApi.overview,
  })
}

/** Every order write answers with the order, so Order detail shows it at once. */
function useOrderWrite<Input>(
  send: (input: Input) => Promise<Order>,
  options?: WriteOptions<Order, Input>,
): Write<Input> {
  const client = useQueryClient()
  return useWrite(
    {
      send: async (input: Input) => {
        const order = await send(input)
        const { queryKey } = orderQuery(order.id)
        await client.cancelQueries({ queryKey })
        client.setQueryData(queryKey, order)
        return order
      },
      changes: ["orders", "products", "customers"],
    },
    options,
  )
}

export function usePlaceOrder(
  options?: WriteOptions<Order, OrderPlacing>,
): Write<OrderPlacing> {
  return useOrderWrite(ordersApi.place, options)
}

export function useEditOrder(
  options?: WriteOptions<Order, OrderEditing>,
): Write<OrderEditing> {
  return useOrderWrite(ordersApi.edit, options)
}

/**
 * A member's request against one revision can only be meant once. So its key
 * needs no storing, and outlasts a retry, a reopened sheet and a restart.
 */
export function useMoveTarget(): (
  order: Pick<OrderSummary, "id" | "revision">,
) => MoveTarget {
  const member = useMember()
  return ({ id, revision }) => ({
    id,
    revision,
    key: `${member.id} ${revision}`,
  })
}

/** `order` is as staff saw it. The server refuses the move if it has changed. */
export type Moving = { order: OrderSummary; deed: StaffDeed }

export function useMoveOrder(
  options?: WriteOptions<Order, Moving>,
): Write<Moving> {
  const targetOf = useMoveTarget()
  return useOrderWrite(
    ({ order, deed }) => ordersApi.move(targetOf(order), deed),
    options,
  )
}

type Correcting = { order: OrderSummary; correction: Correction }

export function useCorrectOrder(
  options?: WriteOptions<Order, Correcting>,
): Write<Correcting> {
  const targetOf = useMoveTarget()
  return useOrderWrite(
    ({ order, correction }) => ordersApi.correct(targetOf(order), correction),
    options,
  )
}

export function useResendEmail(
  options?: WriteOptions<Order, string>,
): Write<string> {
  return useOrderWrite(ordersApi.resendEmail, options)
}

export function useEnterTransfer(
  id: string,
  options?: WriteOptions<Order, TransferEntry>,
): Write<TransferEntry> {
  return useOrderWrite((entry) => ordersApi.enterTransfer(id, entry), options)
}
