import {
  focusManager,
  QueryClient,
  useIsRestoring,
} from "@tanstack/react-query"
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client"
import { type ReactNode, useEffect, useState } from "react"
import { AppState } from "react-native"
import { type CallFailure, toFailure } from "@/services/failure"
import { useSession } from "./session"
import { cachePersister, KEPT_MS } from "./stored-cache"

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: CallFailure
    queryMeta: { transient?: boolean }
  }
}

focusManager.setEventListener((setFocused) => {
  const listener = AppState.addEventListener("change", (state) =>
    setFocused(state === "active"),
  )
  return () => listener.remove()
})

function newQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5000,
        gcTime: KEPT_MS,
        // One quiet second try, unless the first already kept the user waiting.
        retry: (failures, error) =>
          failures < 1 &&
          toFailure(error).retryable &&
          error.code !== "timeout",
      },
    },
  })
}

/** Otherwise the first screen would be drawn twice, once with a spinner. */
function OnceRestored({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children
}

type MemberCacheProps = { memberId: string; children: ReactNode }

/** One member's server data. Mount it with the member's id as its `key`. */
export function MemberCache({
  memberId,
  children,
}: MemberCacheProps): ReactNode {
  const [client] = useState(newQueryClient)
  const [persister] = useState(() =>
    cachePersister(() => useSession.getState().session?.member.id === memberId),
  )
  useEffect(() => () => client.clear(), [client])

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{
        persister,
        maxAge: KEPT_MS,
        // Another member's cache is thrown away.
        buster: memberId,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ state, meta }) =>
            state.data !== undefined && !meta?.transient,
        },
      }}
      onSuccess={() => void client.invalidateQueries()}
    >
      <OnceRestored>{children}</OnceRestored>
    </PersistQueryClientProvider>
  )
}
