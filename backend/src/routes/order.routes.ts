import * as order from "../controllers/order.controller"
import { type Route, route } from "./route"

export const orderRoutes: Route[] = [
  route("POST /orders", "member", order.place),
  route("GET /orders", "member", order.list),
  route("GET /orders/overview", "member", order.overview),
  route("GET /orders/:id", "member", order.read),
  route("PUT /orders/:id", "member", order.edit),
  route("POST /orders/:id/confirm-payment", "member", order.confirmPayment),
  route("POST /orders/:id/reject-payment", "member", order.rejectPayment),
  route("POST /orders/:id/ship", "member", order.ship),
  route("POST /orders/:id/cancel", "member", order.cancel),
  route("POST /orders/:id/resend-email", "member", order.resendEmail),
]
