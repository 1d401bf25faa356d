import { type Stop, startJob } from "../../lib/schedule"
import { settings } from "../../lib/settings"
import { adoptProvider, loadProvider, type PaymentProvider } from "./provider"
import { settleDueAttempts } from "./settlement.service"

/** Takes online payment through `standIn`, or else the shop's own module. */
export async function startPayments(standIn?: PaymentProvider): Promise<Stop> {
  const path = settings.paymentProviderPath
  const chosen = standIn ?? (path ? await loadProvider(path) : undefined)
  adoptProvider(chosen)
  const job =
    chosen && startJob("settle payments", "*/2 * * * * *", settleDueAttempts)
  return async () => job?.stop()
}
