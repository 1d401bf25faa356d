import * as product from "../controllers/product.controller"
import * as storefront from "../controllers/storefront.controller"
import { type Route, route } from "./route"

export const storefrontRoutes: Route[] = [
  route("GET /storefront-keys", "owner", storefront.listKeys),
  route("POST /storefront-keys", "owner", storefront.issueKey),
  route("DELETE /storefront-keys/:id", "owner", storefront.revokeKey),
  route("GET /storefront/products", "storefront", product.list),
  route("GET /storefront/products/:id", "storefront", product.read),
  route("POST /storefront/reservations", "storefront", storefront.reserve),
  route(
    "POST /storefront/reservations/:reference/commit",
    "storefront",
    storefront.commit,
  ),
  route(
    "POST /storefront/reservations/:reference/release",
    "storefront",
    storefront.release,
  ),
]
