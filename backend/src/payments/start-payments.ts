import type { Stop } from "../lib/schedule"
import type { Route } from "../routes/route"

export async function startPayments(): Promise<{
  routes: Route[]
  stop: Stop
}> {
  return { routes: [], stop: async () => {} }
}
