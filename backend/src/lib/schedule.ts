import cron from "node-cron"
import { log } from "./log"

/** Ends something that was started, once its work in hand is done. */
export type Stop = () => Promise<void>

export type Job = { wake: () => void; stop: Stop }

/**
 * Runs `work` now (unless `later`), by the cron pattern and whenever woken, but never twice at
 * once: a wake during a run makes one more run after it.
 */
export function startJob(
  name: string,
  pattern: string,
  work: () => Promise<void>,
  { later = false } = {},
): Job {
  let running: Promise<void> | undefined
  let wanted = false
  let stopped = false

  async function drain(): Promise<void> {
    while (wanted && !stopped) {
      wanted = false
      await work().catch((err: unknown) =>
        log.error({ err, job: name }, "job failed"),
      )
    }
    running = undefined
  }
  function wake(): void {
    wanted = true
    if (!stopped) running ??= drain()
  }

  const task = cron.schedule(pattern, wake, { suppressMissedWarning: true })
  if (!later) wake()
  return {
    wake,
    stop: async () => {
      stopped = true
      await task.destroy()
      await running
    },
  }
}
