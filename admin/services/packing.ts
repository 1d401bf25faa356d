import { limits } from "@chat-orders/common/rules/limits"
import type { Page } from "@chat-orders/common/schemas/envelope"
import type { Order, OrderSummary } from "@chat-orders/common/schemas/order"
import { chunks } from "@/lib/chunks"
import { type PageRequest, readPage } from "./client"
import { ordersApi } from "./orders"

/** More than a day's parcels, and a bound for a shop that never marks any shipped. */
const BATCH = 500

/** Several of the server's pages as one, so that Select all reaches past the first. */
export async function readOrdersToShip({
  cursor,
  signal,
}: PageRequest): Promise<Page<OrderSummary>> {
  const filter = { flag: "to_ship", limit: limits.pageSize }
  const items: OrderSummary[] = []
  do {
    const page = await readPage<OrderSummary>("/orders", filter, {
      cursor,
      signal,
    })
    items.push(...page.items)
    cursor = page.next_cursor ?? undefined
  } while (cursor && items.length < BATCH)
  return { items, next_cursor: cursor ?? null }
}

/** Oldest first, which is the order of the labels and of their tracking numbers. */
export async function readParcels(ids: string[]): Promise<Order[]> {
  const pages = await Promise.all(
    chunks(ids, limits.pageSize).map(ordersApi.whole),
  )
  return pages.flatMap(({ items }) => items).sort((a, b) => a.number - b.number)
}
