import type { LiveTopic } from "@chat-orders/common/schemas/live"
import type { QueryClient } from "@tanstack/react-query"

const REST_MS = 400

/** Marks every query whose key starts with a topic stale, and refetches those on show. */
export async function refreshTopics(
  client: QueryClient,
  topics: readonly LiveTopic[],
): Promise<void> {
  await Promise.all(
    topics.map(async (topic) => {
      // A read that began before the change may bring the old state.
      await client.cancelQueries({ queryKey: [topic] })
      await client.invalidateQueries({ queryKey: [topic] })
    }),
  )
}

/**
 * Runs `refresh` at once for the first change. Changes that come meanwhile are
 * gathered into one more run, so a burst never piles up requests.
 */
export function coalesced(
  refresh: (topics: LiveTopic[]) => Promise<void>,
): (topics: readonly LiveTopic[]) => Promise<void> {
  const due = new Set<LiveTopic>()
  let running = false
  return async (topics) => {
    topics.forEach((topic) => due.add(topic))
    if (running) return
    running = true
    while (due.size > 0) {
      const batch = [...due]
      due.clear()
      await refresh(batch)
      await new Promise((resolve) => setTimeout(resolve, REST_MS))
    }
    running = false
  }
}
