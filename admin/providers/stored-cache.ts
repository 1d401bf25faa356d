import AsyncStorage from "@react-native-async-storage/async-storage"
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister"
import type { InfiniteData } from "@tanstack/react-query"
import type {
  PersistedClient,
  Persister,
} from "@tanstack/react-query-persist-client"

type StoredQuery = PersistedClient["clientState"]["queries"][number]

const KEY = "query-cache"
const PAGES_KEPT = 2

/** Android cannot read back a value over 2 MB, and a Thai letter takes 3 bytes. */
export const STORED_CHARACTERS = 600_000

function pagesOf(query: StoredQuery): InfiniteData<unknown> | null {
  const data = query.state.data as InfiniteData<unknown> | null
  return data?.pages ? data : null
}

/** The last good answer, even if a later refresh failed, and only a list's top. */
function trimmed(query: StoredQuery): StoredQuery {
  const list = pagesOf(query)
  const data = list
    ? {
        pages: list.pages.slice(0, PAGES_KEPT),
        pageParams: list.pageParams.slice(0, PAGES_KEPT),
      }
    : query.state.data
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: "success",
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  }
}

/** Keeps what fits: lists before single records, and of each the newest. */
export function serialiseWithinBounds(client: PersistedClient): string {
  let room = STORED_CHARACTERS
  const queries = client.clientState.queries
    .map(trimmed)
    .sort(
      (a, b) =>
        Number(!pagesOf(a)) - Number(!pagesOf(b)) ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .filter((query) => {
      const size = JSON.stringify(query).length + 1
      if (size > room) return false
      room -= size
      return true
    })
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

/** Saving is throttled, so `mayWrite` stops a save that falls due after sign-out. */
export function cachePersister(mayWrite: () => boolean): Persister {
  return createAsyncStoragePersister({
    key: KEY,
    serialize: serialiseWithinBounds,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: async (key, value) => {
        if (mayWrite()) await AsyncStorage.setItem(key, value)
      },
    },
  })
}

export function eraseStoredCache(): Promise<void> {
  return AsyncStorage.removeItem(KEY)
}
