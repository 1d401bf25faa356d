import { type Stop, startJob } from "../lib/schedule"
import { settings } from "../lib/settings"
import type { Route } from "../routes/route"
import { settleDueAttempts } from "../services/settlement.service"
import { adoptProvider, loadProvider } from "./provider"
import { sandboxRoutes } from "./sandbox/routes"
import { sandbox } from "./sandbox/sandbox"

/** The sandbox and its pages exist in the demo alone. */
export async function startPayments(): Promise<{
  routes: Route[]
  stop: Stop
}> {
  const demo = settings.mode === "demo"
  const path = settings.paymentProviderPath
  const chosen = demo ? sandbox : path ? await loadProvider(path) : undefined
  adoptProvider(chosen)
  const job =
    chosen && startJob("settle payments", "*/2 * * * * *", settleDueAttempts)
  return { routes: demo ? sandboxRoutes : [], stop: async () => job?.stop() }
}
