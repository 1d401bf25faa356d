// Reads ahead what staff will need if the signal goes.
import { limits } from "@chat-orders/common/rules/limits"
import type { Page } from "@chat-orders/common/schemas/envelope"
import type { LiveTopic } from "@chat-orders/common/schemas/live"
import type { Order, OrderSummary } from "@chat-orders/common/schemas/order"
import {
  type Query,
  type QueryClient,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query"
import { useEffect } from "react"
import { coalesced } from "@/providers/refresher"
import type { PageRequest } from "@/services/client"
import { customersApi } from "@/services/customers"
import { ordersApi } from "@/services/orders"
import { productsApi } from "@/services/products"
import { rowsOf } from "./listed"
import { useDeliveryMethods, usePaymentMethods } from "./methods"
import { orderQuery } from "./orders"

const WHOLE_ORDERS_PER_LIST = 200
const PRODUCT_PAGES = 3
const CUSTOMER_PAGES = 1
/** Also for an order whose revision stands, since that does not count its emails. */
const RENEWED_AFTER_MS = 10 * 60_000

/** No record may stay behind its row in a list that has just been read. */
function catchUpWith(client: QueryClient, list: Query): void {
  const [topic] = list.queryKey
  const rows = new Map(
    rowsOf<{ id: string; revision?: number }>(list).map((row) => [row.id, row]),
  )
  const cache = client.getQueryCache()
  for (const record of cache.findAll({ queryKey: [topic, "one"] })) {
    const row = rows.get(record.queryKey[2] as string)
    const readsForItself =
      record.isActive() || record.state.fetchStatus !== "idle"
    if (!row || readsForItself) continue
    const held = record.state.data as typeof row | undefined
    if (topic !== "orders") client.setQueryData(record.queryKey, row)
    else if ((held?.revision ?? 0) < (row.revision ?? 0)) cache.remove(record)
  }
}

function lacksWhole(client: QueryClient, row: OrderSummary): boolean {
  const held = client.getQueryState<Order>(orderQuery(row.id).queryKey)
  if (!held?.data) return true
  const aged = Date.now() - held.dataUpdatedAt > RENEWED_AFTER_MS
  return held.data.revision === row.revision
    ? aged
    : held.data.revision < row.revision
}

async function fetchWholeOrders(client: QueryClient): Promise<void> {
  const rows = client
    .getQueryCache()
    .findAll({ queryKey: ["orders", "list"], type: "active" })
    .flatMap((list) =>
      rowsOf<OrderSummary>(list).slice(0, WHOLE_ORDERS_PER_LIST),
    )
    .filter((row) => lacksWhole(client, row))
  const ids = [...new Set(rows.map(({ id }) => id))]
  while (ids.length > 0) {
    const { items } = await ordersApi.whole(ids.splice(0, limits.pageSize))
    // A write may have brought a later state meanwhile.
    for (const order of items.filter((each) => lacksWhole(client, each))) {
      client.setQueryData(orderQuery(order.id).queryKey, order)
    }
  }
}

/** Keeps a whole and current copy of each listed record. */
export function useWholeRecords(): void {
  const client = useQueryClient()
  useEffect(() => {
    // The next list to arrive makes up for a failure.
    const fetchDue = coalesced(() =>
      fetchWholeOrders(client).catch(() => undefined),
    )
    return client.getQueryCache().subscribe((event) => {
      const [topic, kind] = event.query.queryKey
      const arrived =
        event.type === "updated" && event.action.type === "success"
      if (!arrived || kind !== "list") return
      catchUpWith(client, event.query)
      if (topic === "orders") void fetchDue([topic])
    })
  }, [client])
}

function useReserveOf(
  topic: LiveTopic,
  most: number,
  read: (page: PageRequest) => Promise<Page<unknown>>,
): void {
  useQuery({
    // Not under its topic, which would have it read again for every sale.
    queryKey: ["reserve", topic],
    queryFn: async ({ signal }) => {
      const pages: Page<unknown>[] = []
      const limit = limits.pageSize
      let cursor: string | undefined
      do {
        const page = await read({ cursor, limit, signal })
        pages.push(page)
        cursor = page.next_cursor ?? undefined
      } while (cursor && pages.length < most)
      return { pages }
    },
    staleTime: RENEWED_AFTER_MS,
    refetchInterval: RENEWED_AFTER_MS,
  })
}

/** Keeps what New order needs, though staff have not opened it yet. */
export function useReserve(): void {
  useDeliveryMethods()
  usePaymentMethods()
  useReserveOf("products", PRODUCT_PAGES, (page) =>
    productsApi.list({ active: true }, page),
  )
  useReserveOf("customers", CUSTOMER_PAGES, (page) =>
    customersApi.list({}, page),
  )
}
