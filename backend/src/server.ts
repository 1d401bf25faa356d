import { createApp } from "./app"
import { startMailQueue } from "./services/email/mail-queue"
import { startJobs } from "./jobs"
import { openDatabase } from "./lib/database/connection"
import { drain, listen } from "./lib/listen"
import type { Stop } from "./lib/schedule"
import { settings } from "./lib/settings"
import { startLiveUpdates } from "./live"
import { startPayments } from "./services/payments/start-payments"
import { routeTable } from "./routes/table"

/**
 * Serves by the current settings. Returns the function that shuts down.
 * `opening` lets a caller open the database while this module is loading.
 * `warmUp` runs last before the first request.
 */
export async function startServer(
  opening = openDatabase(),
  warmUp?: () => Promise<Stop>,
): Promise<Stop> {
  const started: Stop[] = []
  const stop = async (): Promise<void> => {
    for (const end of started.splice(0).reverse()) await end()
  }
  try {
    started.push(await opening)
    const demo =
      settings.mode === "demo"
        ? await (await import("./demo/prepare-demo")).prepareDemo()
        : undefined
    started.push(await startPayments(demo?.provider))
    started.push(startMailQueue(demo?.carrier), ...startJobs())
    if (warmUp) started.push(await warmUp())
    const routes = [...routeTable, ...(demo?.routes ?? [])]
    const http = await listen(createApp(routes))
    // Closing socket.io also closes the HTTP server that it is attached to.
    const closeLive = startLiveUpdates(http)
    started.push(() => drain(http, closeLive))
  } catch (error) {
    await stop()
    throw error
  }
  return stop
}
