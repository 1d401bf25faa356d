import type { Page } from "@chat-orders/common/schemas/envelope"
import type { LiveTopic } from "@chat-orders/common/schemas/live"
import { type InfiniteData, useQueryClient } from "@tanstack/react-query"

type Head<Item> = {
  initialData: () => Item | undefined
  initialDataUpdatedAt: number
}

/**
 * Query options that start a record from its row in a cached list, marked
 * stale. Its screen then opens at once, and offline too.
 */
export function useListed<Item extends { id: string }>(
  topic: LiveTopic,
  id: string,
): Head<Item> {
  const client = useQueryClient()
  return {
    initialData: () =>
      client
        .getQueryCache()
        .findAll({ queryKey: [topic, "list"] })
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .flatMap(({ state }) => {
          const list = state.data as InfiniteData<Page<Item>> | undefined
          return list?.pages.flatMap((page) => page.items) ?? []
        })
        .find((item) => item.id === id),
    initialDataUpdatedAt: 0,
  }
}
