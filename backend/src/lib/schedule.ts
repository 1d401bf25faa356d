import cron from "node-cron"
import { log } from "./log"

/** Ends something that was started, once its work in hand is done. */
export type Stop = () => Promise<void>

export type Job = { wake: () => void; stop: Stop }

/**
 * Runs `work` now (unless `later`), by the cron pattern and whenever woken, but
 * never twice at once: a wake during a run makes one more run after it. Long
 * work can give up when `stopping` says so.
 */
export function startJob(
  name: string,
  pattern: string,
  work: (stopping: AbortSignal) => Promise<void>,
  { later = false } = {},
): Job {
  let running: Promise<void> | undefined
  let wanted = false
  const stopping = new AbortController()
  const { signal } = stopping

  async function drain(): Promise<void> {
    while (wanted && !signal.aborted) {
      wanted = false
      await work(signal).catch((err: Error) => {
        const gaveUp = signal.aborted && err.name === "AbortError"
        if (!gaveUp) log.error({ err, job: name }, "job failed")
      })
    }
    running = undefined
  }
  function wake(): void {
    wanted = true
    if (!signal.aborted) running ??= drain()
  }

  const task = cron.schedule(pattern, wake, { suppressMissedWarning: true })
  if (!later) wake()
  return {
    wake,
    stop: async () => {
      stopping.abort()
      await task.destroy()
      await running
    },
  }
}
