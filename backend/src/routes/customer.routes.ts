import * as customer from "../controllers/customer.controller"
import { type Route, route } from "./route"

const ADDRESS = "/customers/:id/addresses/:address_id"

export const customerRoutes: Route[] = [
  route("GET /customers", "member", customer.list),
  route("GET /customers/:id", "member", customer.read),
  route("PATCH /customers/:id", "member", customer.edit),
  route("DELETE /customers/:id", "member", customer.remove),
  route(`PATCH ${ADDRESS}`, "member", customer.editAddress),
  route(`DELETE ${ADDRESS}`, "member", customer.removeAddress),
]
