import { canMove } from "@chat-orders/common/rules/order-moves"
import type { Order, OrderSummary } from "@chat-orders/common/schemas/order"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { type CallFailure, toFailure } from "@/services/failure"
import { ordersApi } from "@/services/orders"
import { readOrdersToShip, readParcels } from "@/services/packing"
import { useMoveTarget } from "./orders"
import { type Paged, transient, usePaged } from "./paged"
import { useWrite, type Write, type WriteOptions } from "./write"

export function useOrdersToShip(enabled: boolean): Paged<OrderSummary> {
  return usePaged({
    key: ["orders", "to-ship"],
    read: readOrdersToShip,
    enabled,
  })
}

/** Read once and not live, so that no row moves while numbers are typed down them. */
export function useParcels(ids: string[]): UseQueryResult<Order[]> {
  return useQuery({
    queryKey: ["parcels", ids],
    queryFn: () => readParcels(ids),
    ...transient,
    staleTime: Infinity,
    gcTime: 0,
  })
}

export type Parcel = {
  order: Order
  /** As staff last saw it, or as its label has it. */
  revision: number
  tracking_no?: string | null
  /** Why the last try did not ship it. */
  failure?: CallFailure
}

/** The parcels with their orders as they now are, where the server can still say. */
async function refreshed(parcels: Parcel[]): Promise<Parcel[]> {
  const orders = await readParcels(parcels.map(({ order }) => order.id)).catch(
    () => [],
  )
  return parcels.map((parcel) => {
    const order =
      orders.find(({ id }) => id === parcel.order.id) ?? parcel.order
    // Only a change that staff are now told of lets the next try through.
    const told = parcel.failure?.code === "stale_revision"
    return {
      ...parcel,
      order,
      revision: told ? order.revision : parcel.revision,
    }
  })
}

/** Ships each parcel that can ship, and answers with those that are left. */
export function useShipTogether(
  options: WriteOptions<Parcel[], Parcel[]>,
): Write<Parcel[]> {
  const targetOf = useMoveTarget()

  function refusalOf({
    order,
    revision,
    tracking_no,
  }: Parcel): Promise<CallFailure | undefined> {
    return ordersApi
      .move(targetOf({ ...order, revision }), { move: "shipped", tracking_no })
      .then(() => undefined, toFailure)
  }

  async function send(parcels: Parcel[]): Promise<Parcel[]> {
    const left: Parcel[] = []
    let outage: CallFailure | undefined
    for (const parcel of parcels) {
      if (!canMove(parcel.order, "shipped")) {
        left.push(parcel)
        continue
      }
      const failure = outage ?? (await refusalOf(parcel))
      if (failure) left.push({ ...parcel, failure })
      // Otherwise each of the rest would wait out its own timeout.
      if (failure?.retryable) outage = failure
    }
    return outage ? left : refreshed(left)
  }

  return useWrite({ send, changes: ["orders", "products"] }, options)
}
