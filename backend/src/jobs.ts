import { type Stop, startJob } from "./lib/schedule"
import { expireUnpaidOrders } from "./services/order-expiry.service"
import { lapseReservations } from "./services/reservation.service"
import { dropExpiredSessions } from "./services/session.service"

/** Timed work. Each job is safe to run on several servers at once. */
export function startJobs(): Stop[] {
  return [
    startJob("expire orders", "*/2 * * * * *", expireUnpaidOrders),
    startJob("lapse reservations", "* * * * * *", lapseReservations),
    startJob("drop sessions", "0 * * * *", dropExpiredSessions),
  ].map((job) => job.stop)
}
