import * as method from "../controllers/method.controller"
import { type Route, route } from "./route"

export const methodRoutes: Route[] = [
  route("GET /delivery-methods", "member", method.listDelivery),
  route("POST /delivery-methods", "owner", method.addDelivery),
  route("PATCH /delivery-methods/:id", "owner", method.editDelivery),
  route("DELETE /delivery-methods/:id", "owner", method.removeDelivery),
  route("GET /payment-methods", "member", method.listPayment),
  route("POST /payment-methods", "owner", method.addPayment),
  route("PATCH /payment-methods/:id", "owner", method.editPayment),
  route("DELETE /payment-methods/:id", "owner", method.removePayment),
]
