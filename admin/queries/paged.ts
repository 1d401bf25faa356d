import type { Page } from "@chat-orders/common/schemas/envelope"
import type { LiveTopic } from "@chat-orders/common/schemas/live"
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query"
import type { PageRequest } from "@/services/client"

/** A list whose `data` is every item loaded so far. */
export type Paged<Item> = UseInfiniteQueryResult<Item[]>

/** Query options for answers that are not worth storing, such as a search's. */
export const transient = { gcTime: 60_000, meta: { transient: true } }

/** A row can slip onto two pages when the list changes between the reads. */
function itemsOnce<Item extends { id: string | number }>({
  pages,
}: InfiniteData<Page<Item>>): Item[] {
  const items = pages.flatMap((page) => page.items)
  return [...new Map(items.map((item) => [item.id, item])).values()]
}

type PagedOptions<Item> = {
  key: readonly [LiveTopic, ...unknown[]]
  read: (page: PageRequest) => Promise<Page<Item>>
  searching?: boolean
  enabled?: boolean
}

/** While a new search or filter loads, the previous items stay on show. */
export function usePaged<Item extends { id: string | number }>({
  key,
  read,
  searching,
  enabled,
}: PagedOptions<Item>): Paged<Item> {
  return useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam, signal }) =>
      read({ cursor: pageParam || undefined, signal }),
    initialPageParam: "",
    getNextPageParam: (page) => page.next_cursor,
    select: itemsOnce<Item>,
    placeholderData: keepPreviousData,
    enabled,
    ...(searching && transient),
  })
}

/** Trims a filter's text and drops blanks, so that equal searches share a key. */
export function tidyFilter<Filter extends object>(filter: Filter): Filter {
  return Object.fromEntries(
    Object.entries(filter)
      .map(([name, value]) => [
        name,
        typeof value === "string" ? value.trim() : value,
      ])
      .filter(([, value]) => value !== "" && value !== undefined),
  )
}
