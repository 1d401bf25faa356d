import type { LiveTopic } from "@chat-orders/common/schemas/live"
import { onlineManager, useQueryClient } from "@tanstack/react-query"
import { useEffect } from "react"
import { recheckConnection } from "@/services/connection"
import { openLiveSocket } from "@/services/live"
import { coalesced, refreshTopics } from "./refresher"

const EVERYTHING: LiveTopic[] = ["orders", "products", "customers", "settings"]

export function useLiveUpdates(token: string): void {
  const client = useQueryClient()

  useEffect(() => {
    const refresh = coalesced((topics) => refreshTopics(client, topics))
    const socket = openLiveSocket(token)
    socket.on("changed", refresh)
    // Whatever changed while there was no connection was never announced.
    socket.on("connect", () => refresh(EVERYTHING))
    socket.on("disconnect", (reason) => {
      // The server hangs up on an ended session; any call then gets its 401.
      if (reason === "io server disconnect") void refresh(["settings"])
      else recheckConnection()
    })
    const unsubscribe = onlineManager.subscribe((online) => {
      if (online) socket.connect()
    })
    return () => {
      unsubscribe()
      socket.off().disconnect()
    }
  }, [client, token])
}
