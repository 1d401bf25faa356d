import { useQueryClient } from "@tanstack/react-query"
import { useEffect, useRef } from "react"
import { playChime } from "@/lib/chime"
import { readPreference } from "@/lib/preferences"
import { useOrderOverview } from "./orders"

/** So soon after this device's own write, a new slip is one that it entered. */
const OWN_WRITE_MS = 2000

export function isSoundOn(): boolean {
  return readPreference("sound") !== "off"
}

/** A device that will not play still shows the badge. */
export function chime(): void {
  if (isSoundOn()) playChime().catch(() => undefined)
}

/** Sounds when more orders have a slip to check than before. */
export function useSlipChime(): void {
  const writes = useQueryClient().getMutationCache()
  const waiting = useOrderOverview().data?.in_review
  const before = useRef(Infinity)
  const wroteAt = useRef(0)

  useEffect(
    () =>
      writes.subscribe(({ type }) => {
        if (type === "updated") wroteAt.current = Date.now()
      }),
    [writes],
  )

  useEffect(() => {
    if (waiting === undefined) return
    const own =
      Date.now() - wroteAt.current < OWN_WRITE_MS ||
      writes.find({ status: "pending" })
    if (waiting > before.current && !own) chime()
    before.current = waiting
  }, [waiting, writes])
}
