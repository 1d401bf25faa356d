import { onlineManager } from "@tanstack/react-query"
import { useEffect, useSyncExternalStore } from "react"
import { watchConnection } from "@/services/connection"

/** Tells react-query, and through it the whole app, whether the server answers. */
export function useConnectionWatch(): void {
  useEffect(() => {
    onlineManager.setEventListener(watchConnection)
    return () => {
      onlineManager.setEventListener(() => undefined)
      onlineManager.setOnline(true)
    }
  }, [])
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  )
}
