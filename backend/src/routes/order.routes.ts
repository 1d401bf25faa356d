import * as order from "../controllers/order.controller"
import { type Route, route } from "./route"

export const orderRoutes: Route[] = [
  route("POST /orders", "member", order.place),
  route("GET /orders", "member", order.list),
  route("GET /orders/overview", "member", order.overview),
  route("GET /orders/whole", "member", order.readMany),
  route("GET /orders/:id", "member", order.read),
  route("PUT /orders/:id", "member", order.edit),
  route("PATCH /orders/:id", "member", order.correct),
  route("POST /orders/:id/confirm-payment", "member", order.confirm),
  route("POST /orders/:id/accept-part-payment", "member", order.acceptPart),
  route("POST /orders/:id/reject-payment", "member", order.reject),
  route("POST /orders/:id/undo-payment", "member", order.undo),
  route("POST /orders/:id/collect", "member", order.collect),
  route("POST /orders/:id/refund", "member", order.refund),
  route("POST /orders/:id/settle", "member", order.settle),
  route("POST /orders/:id/ship", "member", order.ship),
  route("POST /orders/:id/return", "member", order.takeBack),
  route("POST /orders/:id/cancel", "member", order.cancel),
  route("POST /orders/:id/resend-email", "member", order.resend),
]
