import AsyncStorage from "@react-native-async-storage/async-storage"
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister"
import type { InfiniteData } from "@tanstack/react-query"
import type {
  PersistedClient,
  Persister,
} from "@tanstack/react-query-persist-client"
import { buildId } from "@/lib/build-id"
import { hasKnownShape } from "./stored-shapes"

type StoredQuery = PersistedClient["clientState"]["queries"][number]

const KEY = "query-cache"
const PAGES_KEPT = 2

export const KEPT_MS = 7 * 24 * 3600 * 1000
/** Android cannot read back a value over 2 MB. */
export const STORED_BYTES = 1_000_000

/** The last good answer, even if a later refresh failed, and only a list's top. */
function trimmed(query: StoredQuery): StoredQuery {
  const list = query.state.data as InfiniteData<unknown> | null
  const data = list?.pageParams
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

/** There is no end to single records and filtered lists, so they give way first. */
function isOneOfMany({ queryKey: [, , which = {}] }: StoredQuery): boolean {
  return JSON.stringify(which) !== "{}"
}

/** Keeps what fits, the newest first. */
export function serialiseWithinBounds(client: PersistedClient): string {
  const encoder = new TextEncoder()
  let room = STORED_BYTES
  const queries = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt < KEPT_MS)
    .map(trimmed)
    .sort(
      (a, b) =>
        Number(isOneOfMany(a)) - Number(isOneOfMany(b)) ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .filter((query) => {
      const size = encoder.encode(JSON.stringify(query)).length + 1
      if (size > room) return false
      room -= size
      return true
    })
  const clientState = { mutations: [], queries }
  return JSON.stringify({ ...client, build: buildId, clientState })
}

/** Of what another build stored, only what still has this build's shape. */
export function deserialise(json: string): PersistedClient {
  const stored: PersistedClient & { build?: string } = JSON.parse(json)
  if (stored.build === buildId) return stored
  const queries = stored.clientState.queries.filter(({ queryKey, state }) =>
    hasKnownShape(queryKey, state.data),
  )
  return { ...stored, clientState: { mutations: [], queries } }
}

/** Saving is throttled, so `mayWrite` stops a save that falls due after sign-out. */
export function cachePersister(mayWrite: () => boolean): Persister {
  return createAsyncStoragePersister({
    key: KEY,
    serialize: serialiseWithinBounds,
    deserialize: deserialise,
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
