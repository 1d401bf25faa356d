import type { Order, OrderSummary } from "@chat-orders/common/schemas/order"
import { useQuery, useQueryClient } from "@tanstack/react-query"
import { ordersApi } from "@/services/orders"
import { orderQuery } from "./orders"
import { transient } from "./paged"

const WAITING_KEY = ["orders", "waiting"]

async function readWaiting(): Promise<OrderSummary[]> {
  return (await ordersApi.list({ flag: "slip_waiting" }, {})).items
}

type NextSlip = {
  /** The next order with a waiting slip, once it has been fetched ahead. */
  ahead: Order | undefined
  /** Its id, asking the server only if the list has not come yet. */
  find: () => Promise<string | undefined>
}

/** Goes down the Orders list from `order`, and then on from its top. */
export function useNextSlip(order: OrderSummary, enabled: boolean): NextSlip {
  const client = useQueryClient()

  function nextIn(rows: OrderSummary[] = []): string | undefined {
    const others = rows.filter((row) => {
      // The list may not have caught up with a slip that was just decided.
      const known = client.getQueryData<Order>(orderQuery(row.id).queryKey)
      const latest = known && known.revision > row.revision ? known : row
      return row.id !== order.id && latest.waiting_notices > 0
    })
    return (others.find(({ number }) => number < order.number) ?? others[0])?.id
  }

  const { data: waiting } = useQuery({
    queryKey: WAITING_KEY,
    queryFn: readWaiting,
    enabled,
    ...transient,
  })
  const id = enabled ? nextIn(waiting) : undefined
  const ahead = useQuery({ ...orderQuery(id ?? ""), enabled: Boolean(id) })
  return {
    ahead: ahead.data,
    find: async () =>
      nextIn(waiting) ?? nextIn(await readWaiting().catch(() => [])),
  }
}
