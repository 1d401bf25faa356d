import { EventEmitter } from "node:events"
import type { LiveTopic } from "@chat-orders/common/schemas/live"

/** Live updates and the mail queue listen here. */
export const changes = new EventEmitter<{
  changed: [shopId: string, topics: LiveTopic[]]
  sessionsEnded: [shopId: string]
}>()

/** Call it after the commit, so that whoever refetches sees the change. */
export function announce(shopId: string, ...topics: LiveTopic[]): void {
  changes.emit("changed", shopId, topics)
}
