import type { Page } from "@chat-orders/common/schemas/envelope"
import type { LiveTopic } from "@chat-orders/common/schemas/live"
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from "@tanstack/react-query"
import { useShop } from "@/providers/member"
import { useOnline } from "@/providers/online"
import type { PageRequest } from "@/services/client"
import { knownList } from "./listed"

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

/**
 * While a new search or filter loads, the previous items stay on show. Offline, a
 * key of `[topic, "list", filter]` is answered from the records that the device
 * knows, which may be newer than that list's own last answer.
 */
export function usePaged<Item extends { id: string | number }>({
  key,
  read,
  searching,
  enabled,
}: PagedOptions<Item>): Paged<Item> {
  const client = useQueryClient()
  const { country } = useShop()
  const online = useOnline()
  const [topic, kind, filter] = key
  const local = kind === "list" && !online && enabled !== false
  return useInfiniteQuery({
    queryKey: local ? ["offline", ...key] : key,
    queryFn: ({ pageParam, signal }) =>
      read({ cursor: pageParam || undefined, signal }),
    initialPageParam: "",
    getNextPageParam: (page) => page.next_cursor,
    select: itemsOnce<Item>,
    placeholderData: keepPreviousData,
    enabled,
    ...((searching || local) && transient),
    ...(local && {
      ...knownList<Item>(client, topic, filter, country),
      gcTime: 0,
    }),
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
