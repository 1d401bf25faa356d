import { keepDailyBackup } from "./backup/automatic"
import { tidyEmbedded } from "./lib/database/upkeep"
import { type Stop, startJob } from "./lib/schedule"
import { settings } from "./lib/settings"
import { expireUnpaidOrders } from "./services/orders/order-expiry.service"
import { lapseReservations } from "./services/storefront/reservation.service"
import { dropExpiredSessions } from "./services/accounts/session.service"

/** Timed work. Each job is safe to run on several servers at once. */
export function startJobs(): Stop[] {
  const later = { later: true }
  const jobs = [
    startJob("expire orders", "* * * * * *", expireUnpaidOrders),
    startJob("lapse reservations", "* * * * * *", lapseReservations),
    startJob("drop sessions", "0 * * * *", dropExpiredSessions, later),
  ]
  if (!settings.databaseUrl) {
    jobs.push(
      startJob("tidy", "30 * * * * *", tidyEmbedded, later),
      startJob("daily backup", "* * * * *", keepDailyBackup, later),
    )
  }
  return jobs.map((job) => job.stop)
}
