import * as report from "../controllers/report.controller"
import { type Route, route } from "./route"

export const reportRoutes: Route[] = [
  route("GET /reports/day", "owner", report.day),
  route("GET /exports/orders.csv", "owner", report.orders),
  route("GET /exports/payments.csv", "owner", report.payments),
]
