// What the device knows of orders, customers and products, from every cached answer.
import {
  filterCustomers,
  filterOrders,
  filterProducts,
} from "@chat-orders/common/rules/list-filters"
import type { Country } from "@chat-orders/common/rules/phone"
import type { Page } from "@chat-orders/common/schemas/envelope"
import type { LiveTopic } from "@chat-orders/common/schemas/live"
import {
  type InfiniteData,
  type Query,
  type QueryClient,
  useQueryClient,
} from "@tanstack/react-query"

type Entry = { id: string }

export function rowsOf<Item>(list: Query): Item[] {
  const data = list.state.data as InfiniteData<Page<Item>> | undefined
  return data?.pages.flatMap((page) => page.items) ?? []
}

/** The cached lists and single records of a topic, the newest first. */
function answersOn(client: QueryClient, topic: LiveTopic): Query[] {
  const keys = [
    [topic, "list"],
    [topic, "one"],
    ["reserve", topic],
  ]
  return keys
    .flatMap((queryKey) => client.getQueryCache().findAll({ queryKey }))
    .filter(({ state }) => state.data !== undefined)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
}

function recordsIn<Item>(answer: Query): Item[] {
  const single = answer.queryKey[1] === "one"
  return single ? [answer.state.data as Item] : rowsOf(answer)
}

type Head<Item> = {
  initialData: () => Item | undefined
  initialDataUpdatedAt: () => number | undefined
  refetchOnMount: "always"
}

/**
 * Query options that start a record from its row in a cached list. Its screen
 * then opens at once, and offline too.
 */
export function useListed<Item extends Entry>(
  topic: LiveTopic,
  id: string,
): Head<Item> {
  const client = useQueryClient()
  const within = (answer?: Query): Item | undefined =>
    answer && recordsIn<Item>(answer).find((item) => item.id === id)
  const newest = (): Query | undefined => answersOn(client, topic).find(within)
  return {
    initialData: () => within(newest()),
    initialDataUpdatedAt: () => newest()?.state.dataUpdatedAt,
    refetchOnMount: "always",
  }
}

/** Each record once, as it was last seen. */
function knownRecords(answers: Query[]): Entry[] {
  const known = new Map<string, Entry>()
  for (const answer of answers) {
    for (const record of recordsIn<Entry>(answer)) {
      // An order's row lacks fields that its whole record is searched by.
      known.set(record.id, { ...record, ...known.get(record.id) })
    }
    const { pages } = answer.state.data as InfiniteData<Page<Entry>>
    // A reserve that reached the end held them all, so any other was deleted.
    if (answer.queryKey[0] === "reserve" && !pages.at(-1)?.next_cursor) break
  }
  return [...known.values()]
}

type ListRule = (records: never, filter: never, country: Country) => unknown[]

const RULES: Partial<Record<LiveTopic, ListRule>> = {
  orders: filterOrders,
  customers: filterCustomers,
  products: filterProducts,
}

type KnownList<Item> = {
  initialData: () => InfiniteData<Page<Item>, string> | undefined
  initialDataUpdatedAt: () => number | undefined
}

/** Query options that start a filtered list from the records that the device knows. */
export function knownList<Item>(
  client: QueryClient,
  topic: LiveTopic,
  filter: unknown,
  country: Country,
): KnownList<Item> {
  return {
    initialData: () => {
      const [rule, answers] = [RULES[topic], answersOn(client, topic)]
      if (!rule || answers.length === 0) return undefined
      const records = knownRecords(answers) as never
      const items = rule(records, filter as never, country) as Item[]
      return { pages: [{ items, next_cursor: null }], pageParams: [""] }
    },
    initialDataUpdatedAt: () =>
      answersOn(client, topic)[0]?.state.dataUpdatedAt,
  }
}
