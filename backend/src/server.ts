import { once } from "node:events"
import { createServer } from "node:http"
import { createApp } from "./app"
import { prepareDemo } from "./demo/prepare-demo"
import { startMailQueue } from "./email/mail-queue"
import { startJobs } from "./jobs"
import { openDatabase } from "./lib/database/connection"
import type { Stop } from "./lib/schedule"
import { settings } from "./lib/settings"
import { startLiveUpdates } from "./live"
import { startPayments } from "./payments/start-payments"
import { routeTable } from "./routes/table"

/** Serves by the current settings. Returns the function that shuts down. */
export async function startServer(): Promise<Stop> {
  const started: Stop[] = []
  const stop = async (): Promise<void> => {
    for (const end of started.splice(0).reverse()) await end()
  }
  try {
    started.push(await openDatabase())
    const payments = await startPayments()
    started.push(payments.stop, startMailQueue(), ...startJobs())
    const demoRoutes = settings.mode === "demo" ? await prepareDemo() : []
    const http = createServer(
      createApp([...routeTable, ...payments.routes, ...demoRoutes]),
    )
    started.push(startLiveUpdates(http))
    await once(http.listen(settings.port, settings.host), "listening")
  } catch (error) {
    await stop()
    throw error
  }
  return stop
}
